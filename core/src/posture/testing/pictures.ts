import fc from 'fast-check';
import {EMPTY_BODY} from '../../records';

export const anySize = fc.record({
  width: fc.integer({min: 200, max: 9000}),
  height: fc.integer({min: 200, max: 9000}),
});

/** A picture whose points are given in pixels. */
export function pictureWith(
  view,
  pixels: Record<string, number[]>,
  size = {width: 900, height: 1200},
  straightenDeg = 0,
) {
  const points = Object.entries(pixels).map(([name, [x, y]]) => ({
    name,
    x: x / size.width,
    y: y / size.height,
  }));
  return {view, ...size, points, frameMs: null, straightenDeg};
}

/** The same person in a mirror: every point crosses over, and left becomes right. */
export function mirrored(picture) {
  return {
    ...picture,
    view: {left: 'right', right: 'left'}[picture.view] ?? picture.view,
    straightenDeg: -picture.straightenDeg,
    points: picture.points.map(({name, x, y}) => ({
      name: name.replace(/[LR]$/, side => (side === 'L' ? 'R' : 'L')),
      x: 1 - x,
      y,
    })),
  };
}

/** Any placing of the named points, from the top of the picture down. */
export function anyPicture(view, names: string[]) {
  const share = fc.integer({min: 1, max: 1023}).map(steps => steps / 1024);
  const point = (name, row) =>
    fc.tuple(share, share).map(([x, y]) => ({name, x, y: (row + y) / names.length}));
  return fc
    .tuple(anySize, fc.tuple(...names.map(point)), fc.integer({min: -15, max: 15}))
    .map(([size, points, straightenDeg]) => ({
      view,
      ...size,
      points,
      frameMs: null,
      straightenDeg,
    }));
}

export function subjectWith(pictures, assessment = {}, measurements = []) {
  return {
    client: {},
    assessment: {dynamicTest: null, side: 'none', ...assessment},
    media: pictures.map(({view, width, height}, index) => ({
      id: `m${index}`,
      createdAt: `${index}`,
      view,
      width,
      height,
    })),
    body: {
      ...EMPTY_BODY,
      measurements,
      landmarks: pictures.map((picture, index) => ({key: `m${index}`, ...picture})),
    },
  };
}

/** A heading of 0 is to the right and 90 is down. */
export function along([x, y]: number[], degrees: number, length: number) {
  return [
    x + length * Math.cos((degrees * Math.PI) / 180),
    y + length * Math.sin((degrees * Math.PI) / 180),
  ];
}
