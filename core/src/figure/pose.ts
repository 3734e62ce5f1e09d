/**
 * A pose is laid out on a stage where the figure is 100 tall, x runs right, y runs up and the
 * floor is at 0. Standing, the hip is at 50 and the shoulder at 78; seated, the hip is at 28;
 * lying, at 6. A leg reaches 47 to the ankle and an arm 30 to the wrist.
 */
export type StagePoint = readonly [x: number, y: number];

/**
 * The way a bone points on the page, in degrees: 0 down, 90 right, 180 up, 270 or -90 left.
 * A second number foreshortens it: `[0, 0.2]` points almost at the viewer.
 */
export type Bone = number | readonly [heading: number, share: number];

/** Puts the wrist or ankle on a point. The elbow or knee bends the natural way unless flipped. */
export interface LimbReach {
  to: StagePoint;
  tip?: Bone;
  flip?: boolean;
}

/** Bones from the trunk outward. One left out carries straight on; a foot stays square to its shin. */
export type Limb = readonly Bone[] | LimbReach;

type NearAndFar<Name extends string> = Name | `far${Capitalize<Name>}`;

export type FigureJoint =
  | 'sacrum'
  | 'waist'
  | 'ribs'
  | 'collar'
  | 'nape'
  | 'head'
  | NearAndFar<'shoulder' | 'elbow' | 'wrist' | 'grip' | 'fingers'>
  | NearAndFar<'hip' | 'knee' | 'ankle' | 'sole' | 'toes'>;

export type FigureSegment =
  | 'pelvis'
  | 'lumbar'
  | 'chest'
  | 'neck'
  | 'head'
  | NearAndFar<'upperArm' | 'forearm' | 'hand' | 'thigh' | 'shin' | 'foot'>;

export type FigureAnchor = FigureJoint | StagePoint;

export type FigureProp =
  | {kind: 'wall'; x: number}
  /** Under a figure that lies across the page and is seen from above. */
  | {kind: 'mat'}
  /** For a figure whose hip is at `[x, 28]`. It is seen as the figure is. */
  | {kind: 'chair'; x: number}
  | {kind: 'box' | 'table'; from: number; to: number; height: number}
  | {kind: 'band' | 'pole'; through: readonly FigureAnchor[]}
  | {kind: 'ball'; at: FigureAnchor; radius: number}
  /** A dumbbell seen end on or, with a heading, a hammer held by its handle. */
  | {kind: 'weight'; at: FigureAnchor; heading?: number};

export interface Pose {
  /** From the side it faces right: with `spine: [270]` it lies face up, with `[90]` face down. */
  view?: 'side' | 'front' | 'back';
  /** Left out, the figure settles onto the floor. Give it when a limb reaches for a point. */
  hip?: StagePoint;
  /** Pelvis, low back and chest, from the hip upward. */
  spine?: readonly Bone[];
  /** Neck and skull. */
  head?: readonly Bone[];
  /** Where the face points: 0 at the viewer, 90 right, -90 left, 180 away. */
  face?: number;
  /** How far the shoulders have turned on the hips, in degrees. */
  twist?: number;
  /** How far the shoulders are lifted. */
  shrug?: number;
  /** The limbs nearer the viewer or, from the front or back, on the page's right. */
  arm?: Limb;
  leg?: Limb;
  /** Left out, these do the same as the near limbs: mirrored, from the front or back. */
  farArm?: Limb;
  farLeg?: Limb;
  /** The heading of the near thumb, for close-ups of the hand. */
  thumb?: number;
  /** A close-up: only these are drawn, and no floor unless it is asked for. */
  only?: readonly FigureSegment[];
  /** False for a view from above. */
  floor?: boolean;
  props?: readonly FigureProp[];
  /** Drawn in the accent colour on a grey body. Left out, the whole body takes the accent. */
  highlight?: readonly FigureSegment[];
  /** `along` runs 0 to 1 outward; `offset` moves it to the bone's left; `turn` 90 lays it across. */
  phone?: {on: FigureSegment; along?: number; offset?: number; turn?: number};
  /** A dotted arrow round a joint, between two headings. */
  arc?: {at: FigureAnchor; from: number; to: number; radius: number};
  /** Short straight arrows, each from a point along a heading. */
  arrows?: readonly (readonly [x: number, y: number, heading: number])[];
}
