import type {Area, Region, Side} from '@plumbline/core';
import {maxBy} from 'es-toolkit';
import type {Tone} from '../themes/tones';

export interface BodyMark {
  region: Area;
  /** `both` and `none` mark the two halves. */
  side: Side;
  tone: Tone;
}

export const BODY_VIEWS = ['front', 'back'] as const;
export type BodyView = (typeof BODY_VIEWS)[number];

/** One view's drawing space, the same as react-native-body-highlighter's. */
export const BODY_BOX = {width: 724, height: 1448};
const MIDLINE = BODY_BOX.width / 2;

/** Distance from the midline, height, and the two radii. */
type Oval = readonly [number, number, number, number];

const OVALS: Record<Region, Partial<Record<BodyView, Oval>>> = {
  neck: {front: [20, 282, 22, 34], back: [20, 262, 22, 36]},
  shoulder: {front: [130, 348, 44, 48], back: [130, 350, 44, 48]},
  elbow: {front: [172, 512, 36, 36], back: [178, 526, 36, 36]},
  wrist: {front: [228, 690, 32, 32], back: [232, 690, 32, 32]},
  thoracic: {back: [38, 400, 38, 90]},
  lumbar: {back: [36, 570, 36, 58]},
  pelvis: {front: [66, 690, 48, 52], back: [56, 704, 52, 62]},
  knee: {front: [72, 990, 40, 46], back: [74, 990, 36, 36]},
  ankle: {front: [72, 1258, 32, 40], back: [78, 1284, 32, 36]},
};

export interface BodySpot {
  region: Region;
  /** The client's own side. */
  side: 'L' | 'R';
  /** The half of the picture that it lies in: seen from the front, the client's right is on the left. */
  half: 'left' | 'right';
  cx: number;
  cy: number;
  rx: number;
  ry: number;
}

export function bodySpots(view: BodyView): BodySpot[] {
  return (Object.keys(OVALS) as Region[]).flatMap(region => {
    const oval = OVALS[region][view];
    if (!oval) return [];
    const [offset, cy, rx, ry] = oval;
    return (['L', 'R'] as const).map((side): BodySpot => {
      const isLeftHalf = (side === 'R') === (view === 'front');
      const cx = MIDLINE + (isLeftHalf ? -offset : offset);
      return {region, side, half: isLeftHalf ? 'left' : 'right', cx, cy, rx, ry};
    });
  });
}

const TONES_BY_WEIGHT: Tone[] = ['neutral', 'good', 'mild', 'moderate', 'severe', 'accent'];

/** The marked spots of one view, each in the weightiest tone among its marks. */
export function markedSpots(
  view: BodyView,
  marks: readonly BodyMark[],
): (BodySpot & {tone: Tone})[] {
  return bodySpots(view).flatMap(spot => {
    const here = marks.filter(
      ({region, side}) => region === spot.region && [spot.side, 'both', 'none'].includes(side),
    );
    const weightiest = maxBy(here, ({tone}) => TONES_BY_WEIGHT.indexOf(tone));
    return weightiest ? {...spot, tone: weightiest.tone} : [];
  });
}

/** Half a figure, from the crown round the arm and the leg to the crotch: distance from the midline, and height. */
// prettier-ignore
const HALF_OUTLINE = [
  [34, 94], [62, 130], [60, 200], [38, 240], [40, 278], [100, 298], [160, 308], [178, 380],
  [190, 480], [222, 550], [246, 676], [290, 716], [304, 746], [280, 744], [284, 806], [224, 812],
  [212, 700], [150, 560], [140, 500], [118, 420], [104, 500], [92, 590], [116, 680], [128, 800],
  [104, 960], [120, 1080], [96, 1230], [98, 1290], [128, 1340], [50, 1342], [54, 1280], [54, 1220],
  [34, 1090], [40, 970], [18, 840], [8, 760],
] as const;

function smoothOutline(): string {
  const corners = [
    ...HALF_OUTLINE.map(([offset, y]) => ({x: MIDLINE + offset, y})),
    ...HALF_OUTLINE.map(([offset, y]) => ({x: MIDLINE - offset, y})).reverse(),
  ];
  const crown = `${MIDLINE} ${HALF_OUTLINE[0][1]}`;
  const curves = corners.map(({x, y}, index) => {
    const next = corners[index + 1];
    return `Q ${x} ${y} ${next ? `${(x + next.x) / 2} ${(y + next.y) / 2}` : crown}`;
  });
  return `M ${crown} ${curves.join(' ')} Z`;
}

/** A plain figure for paper, as an SVG path. It serves for both views, under `markedSpots`. */
export const BODY_OUTLINE = smoothOutline();
