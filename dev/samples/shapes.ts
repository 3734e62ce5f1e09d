import {chunk} from 'es-toolkit';

export type Point = [x: number, y: number];

/** A person on the canvas, and where their landmarks truly are. */
export interface Drawing {
  svg: string;
  landmarks: Record<string, Point>;
}

export const CANVAS = {width: 900, height: 1200};

export const PAINT = {
  skin: '#E2AE8C',
  crease: '#B27A5A',
  hair: '#3A2820',
  lips: '#BC6A62',
  top: '#2A9D9A',
  shorts: '#2B3446',
};

const radians = (degrees: number): number => (degrees * Math.PI) / 180;
export const mix = (from: number, to: number, share: number): number => from + (to - from) * share;

/** A heading of 0 is down and 90 is to the right. */
export function reach([x, y]: Point, heading: number, length: number): Point {
  return [x + length * Math.sin(radians(heading)), y + length * Math.cos(radians(heading))];
}

export type Frame = (point: Point) => Point;

/** Places points that are given around an origin which is turned clockwise. */
export function frameAt(origin: Point, degrees = 0): Frame {
  return ([x, y]) => reach(reach(origin, 90 - degrees, x), -degrees, y);
}

/** Reads "x,y x,y …". */
export function pointsOf(text: string): Point[] {
  return chunk(text.split(/[ ,]/).map(Number), 2) as Point[];
}

/** The right half of an outline, from top to bottom, completed by its mirror image. */
export function symmetric(half: string): Point[] {
  const right = pointsOf(half);
  const left = right.filter(([x]) => x !== 0).map(([x, y]): Point => [-x, y]);
  return [...right, ...left.reverse()];
}

/** A smooth closed curve through the points. */
export function blob(points: Point[], fill: string): string {
  const at = (index: number): Point => points.at(index % points.length) ?? [0, 0];
  const handle = (index: number, way: number): Point => [
    at(index)[0] + (way * (at(index + 1)[0] - at(index - 1)[0])) / 6.5,
    at(index)[1] + (way * (at(index + 1)[1] - at(index - 1)[1])) / 6.5,
  ];
  const curves = points.map((_, i) => `C${[handle(i, 1), handle(i + 1, -1), at(i + 1)].join(' ')}`);
  return `<path d="M${at(0).join()}${curves.join('')}Z" fill="${fill}"/>`;
}

/** Flesh on a bone. Each "share,right,left" gives its thickness either side as it hangs. */
export function limb(from: Point, to: Point, profile: string, fill: string, flip = 1): string {
  const heading = (Math.atan2(to[0] - from[0], to[1] - from[1]) * 180) / Math.PI;
  const rows = chunk(profile.split(/[ ,]/).map(Number), 3);
  const edge = (share = 0, out = 0): Point =>
    reach([mix(from[0], to[0], share), mix(from[1], to[1], share)], heading + 90, out * flip);
  const right = rows.map(([share, out]) => edge(share, out));
  const left = rows.map(([share, , out = 0]) => edge(share, -out));
  return blob([...right, ...left.reverse()], fill);
}

export function oval([x, y]: Point, rx: number, ry: number, fill: string, opacity = 1): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}" opacity="${opacity}"/>`;
}

/** A bowed line: its start, its control point and its end. */
export function stroke(
  [from, ...rest]: Point[],
  colour: string,
  width: number,
  opacity = 1,
): string {
  return `<path d="M${from?.join()}Q${rest.join(' ')}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" opacity="${opacity}"/>`;
}

/** Shades several shapes as one rounded body. */
export const rounded = (...shapes: string[]): string =>
  `<g filter="url(#round)">${shapes.join('')}</g>`;

/** The paper dots that a trainer sticks on bony landmarks before the photo. */
export function stickers(landmarks: Drawing['landmarks']): string {
  return Object.entries(landmarks)
    .filter(([name]) => !name.startsWith('ear'))
    .map(([, point]) => oval(point, 5, 5, '#FFFDF4'))
    .join('');
}
