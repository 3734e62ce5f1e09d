import type {PicturePoint} from '@plumbline/core';
import {clamp, range} from 'es-toolkit';
import type {TFunction} from 'i18next';
import {TONES} from '../../themes/tones';
import {TYPE, tonedText} from '../parts';
import {aligned, panel, row, stack, text, type Box} from '../pdf/boxes';
import type {Canvas} from '../pdf/canvas';
import type {Photo} from '../pdf/photo';
import {oval, polyline, roundedRect} from '../pdf/shapes';
import type {PictureOnPaper} from './resultsContent';

const MOST_HEIGHT = 200;
const FEWEST_COLUMNS = 3;
const RADIUS = 8;

function drawPhoto(
  canvas: Canvas,
  {image, upright}: Photo,
  width: number,
  height: number,
  degrees: number,
): void {
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  canvas.transformed(
    [
      [cos, sin, -sin, cos, width / 2, height / 2],
      [width, 0, 0, height, -width / 2, -height / 2],
      upright,
    ],
    () => canvas.image(image),
  );
}

function markedPicture({item, overlay}: PictureOnPaper, photo: Photo | undefined): Box {
  return (given, type) => {
    const scale = Math.min(given / item.width, MOST_HEIGHT / item.height);
    const [width, height] = [item.width * scale, item.height * scale];
    const line = (points: PicturePoint[]): string =>
      polyline(points.map(({x, y}) => ({x: x * scale, y: y * scale})));

    function draw(canvas: Canvas): void {
      canvas.path(roundedRect(0, 0, width, height, RADIUS), {fill: 'well'});
      if (photo) drawPhoto(canvas, photo, width, height, item.straightenDeg);
      canvas.path(overlay.grid.map(line).join(' '), {
        stroke: 'figure',
        strokeWidth: 0.3,
        opacity: 0.6,
      });
      canvas.path(line(overlay.plumbLine), {stroke: 'second'});
      for (const {path, verdict} of overlay.readings)
        canvas.path(line(path), {stroke: TONES[verdict ?? 'accent'].fill, strokeWidth: 1.4});
      for (const {x, y} of overlay.dots)
        canvas.path(oval(x * scale, y * scale, 1.7), {
          fill: 'card',
          stroke: 'ink',
          strokeWidth: 0.5,
        });
      for (const {label, labelAt, labelSide, verdict} of overlay.readings) {
        const words = tonedText({label, tone: verdict ?? 'neutral'}, {...TYPE.label, size: 7});
        const tag = panel({padding: [3.5, 1], radius: 6, fill: 'card'}, words)(width, type);
        const x = labelAt.x * scale + (labelSide === 'right' ? 6 : -6 - tag.width);
        const y = labelAt.y * scale - tag.height / 2;
        canvas.at(clamp(x, 0, width - tag.width), clamp(y, 0, height - tag.height), () =>
          tag.draw(canvas),
        );
      }
    }

    return {
      width,
      height,
      draw: canvas => canvas.clipped(width, height, RADIUS, () => draw(canvas)),
    };
  };
}

/** An assessment's views side by side. A clip, or a photo that is not at hand, shows its lines alone. */
export function markedPictures(
  pictures: PictureOnPaper[],
  photos: Map<string, Photo>,
  t: TFunction,
): Box {
  const boxes = pictures.map(picture => {
    const {id, kind} = picture.item;
    const photo = photos.get(id);
    const view = t(`reports:report.views.${picture.item.view}`);
    const caption = photo
      ? view
      : t(kind === 'video' ? 'reports:report.clip' : 'reports:report.noPhoto', {view});
    return stack(
      3,
      [markedPicture(picture, photo), text(caption, TYPE.caption)].map(box =>
        aligned('centre', box),
      ),
    );
  });
  return row(
    8,
    range(Math.max(boxes.length, FEWEST_COLUMNS)).map(column => [boxes[column]]),
  );
}
