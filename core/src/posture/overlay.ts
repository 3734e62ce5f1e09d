import {maxBy, meanBy, range} from 'es-toolkit';
import type {PicturePoint, PictureSize} from './geometry';
import {placedPixels, type MarkedPicture, type PictureReading} from './picture';

export type PictureLine = [PicturePoint, PicturePoint];

/**
 * What is drawn over a picture, in its pixels. The picture itself goes underneath, turned clockwise
 * about its centre by `straightenDeg`; these shapes are not turned.
 */
export interface PictureOverlay {
  grid: PictureLine[];
  plumbLine: PictureLine;
  /** Each label belongs beside its `labelAt`, on the side that `labelSide` names. */
  readings: {
    path: PicturePoint[];
    verdict: PictureReading['verdict'];
    label: string;
    labelAt: PicturePoint;
    labelSide: 'left' | 'right';
  }[];
  dots: (PicturePoint & {name: string})[];
}

const CELLS_ALONG_LONG_EDGE = 12;

/** Square cells, with a crossing at the picture's centre. */
function gridOver({width, height}: PictureSize): PictureLine[] {
  const cell = Math.max(width, height) / CELLS_ALONG_LONG_EDGE;
  const across = (length: number): number[] =>
    range(-CELLS_ALONG_LONG_EDGE / 2, CELLS_ALONG_LONG_EDGE / 2)
      .map(step => length / 2 + step * cell)
      .filter(at => at >= 1 && at <= length - 1);
  return [
    ...across(width).map((x): PictureLine => [
      {x, y: 0},
      {x, y: height},
    ]),
    ...across(height).map((y): PictureLine => [
      {x: 0, y},
      {x: width, y},
    ]),
  ];
}

export function pictureOverlay(picture: MarkedPicture, readings: PictureReading[]): PictureOverlay {
  // The plumb line hangs through the base of support, once that is marked.
  const ankles = placedPixels(picture, ['ankle', 'ankle.L', 'ankle.R']);
  const plumbX = ankles.length > 0 ? meanBy(ankles, ({x}) => x) : picture.width / 2;
  return {
    grid: gridOver(picture),
    plumbLine: [
      {x: plumbX, y: 0},
      {x: plumbX, y: picture.height},
    ],
    readings: readings.flatMap(({path, verdict, value, unit, side}) => {
      const isJoint = path.length === 3;
      const labelAt = isJoint ? path[1] : maxBy(path, ({x}) => x);
      if (!labelAt) return [];
      // A tilt's sign only names the higher end, which the line shows by itself.
      const sign = value < 0 && (isJoint || unit === 'percent') ? '−' : '';
      const onLeft = side === (picture.view === 'back' ? 'L' : 'R');
      return {
        path,
        verdict,
        label: `${sign}${Math.abs(value)}${unit === 'deg' ? '°' : ' %'}`,
        labelAt,
        labelSide: onLeft ? 'left' : 'right',
      };
    }),
    dots: picture.points.flatMap(({name}) =>
      placedPixels(picture, [name]).map(point => ({name, ...point})),
    ),
  };
}
