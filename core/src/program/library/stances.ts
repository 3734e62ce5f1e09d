import type {FigureAnchor, FigureProp, FigureSegment, Limb, Pose} from '../../figure/pose';

export const footAt = (x: number, ground = 0): Limb => ({to: [x, ground + 2.8], tip: 84});
export const palmAt = (x: number, ground = 0): Limb => ({to: [x, ground + 2], tip: 90});
export const palmOnWall = (x: number, y: number): Limb => ({to: [x - 3, y], tip: 180});

export const wall = (x: number): FigureProp => ({kind: 'wall', x});
export const chair = (x = 0): FigureProp => ({kind: 'chair', x});
export const band = (...through: FigureAnchor[]): FigureProp => ({kind: 'band', through});
export const pole = (...through: FigureAnchor[]): FigureProp => ({kind: 'pole', through});
export const ball = (at: FigureAnchor, radius: number): FigureProp => ({kind: 'ball', at, radius});
export const hammer = (heading: number): FigureProp => ({kind: 'weight', at: 'grip', heading});

export function table(from: number, to: number, height: number): FigureProp {
  return {kind: 'table', from, to, height};
}

export function box(from: number, to: number, height: number): FigureProp {
  return {kind: 'box', from, to, height};
}

export function arc(at: FigureAnchor, from: number, to: number, radius: number): Pose['arc'] {
  return {at, from, to, radius};
}

export const STICK = pole('grip', 'farGrip');
export const DUMBBELL: FigureProp = {kind: 'weight', at: 'grip'};
export const DUMBBELLS: FigureProp[] = [DUMBBELL, {kind: 'weight', at: 'farGrip'}];

export const KNEELING_LEG: Limb = [0, -88, -88];
export const SEATED_LEG: Limb = [85, 0];
export const LYING_LEG: Limb = [86];
export const HAND_IN_LAP: Limb = [8, 62];
export const HAND_ON_HIP: Limb = [-35, 42];
export const HANDS_ON_HIPS_FACE_ON: Limb = [35, -38];

export const STANDING: Pose = {hip: [0, 50]};
export const STANDING_FACE_ON: Pose = {...STANDING, view: 'front'};

const UPPER_BODY: FigureSegment[] = [
  ...(['pelvis', 'lumbar', 'chest', 'neck', 'head'] as const),
  ...(['upperArm', 'forearm', 'hand', 'farUpperArm', 'farForearm', 'farHand'] as const),
];
export const BUST: Pose = {...STANDING, only: UPPER_BODY};
export const BUST_FACE_ON: Pose = {...BUST, view: 'front'};

export const SEATED: Pose = {hip: [0, 28], leg: SEATED_LEG, arm: HAND_IN_LAP, props: [chair()]};
export const SEATED_FACE_ON: Pose = {
  ...SEATED,
  view: 'front',
  leg: [[50, 0.14], 0],
  arm: [14, [-15, 0.7]],
};

export const FACE_UP: Pose = {
  hip: [0, 6.2],
  spine: [270],
  head: [266],
  leg: LYING_LEG,
  arm: [80, 86],
};
export const KNEES_BENT: Pose = {...FACE_UP, leg: footAt(26), farLeg: footAt(26)};
export const FACE_DOWN: Pose = {
  hip: [0, 6.2],
  spine: [90],
  head: [100],
  leg: [-85, -88, -84],
  arm: [-115, 48, 90],
};
export const ALL_FOURS: Pose = {
  hip: [0, 27.6],
  spine: [99],
  leg: KNEELING_LEG,
  farLeg: KNEELING_LEG,
  arm: palmAt(28),
  farArm: palmAt(28),
};
export const LONG_SITTING: Pose = {
  hip: [0, 6.2],
  spine: [202],
  head: [180],
  leg: LYING_LEG,
  arm: {to: [-18, 2], tip: -90},
};

export const ARM_REST = table(-5, 11, 37.4);
export const ARM_CLOSE_UP: Pose = {
  only: ['upperArm', 'forearm', 'hand'],
  hip: [0, 28],
  arm: [0, 90],
};
export const FOREARM_ON_TABLE: Pose = {...ARM_CLOSE_UP, props: [ARM_REST]};
