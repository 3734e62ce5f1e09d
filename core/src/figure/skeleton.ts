import {angleOfCosine, between, distance, headingOf, radians, step} from './geometry';
import type {Bone, FigureJoint, Limb, Pose, StagePoint} from './pose';

export type Joints = Record<FigureJoint, StagePoint>;

/** How far each view has turned the body from facing the viewer. */
export const TURN_OF_VIEW = {front: 0, side: 90, back: 180};

interface LimbBuild {
  lengths: readonly [number, number, number];
  /** Which way the middle joint points when the limb folds. */
  fold: 1 | -1;
  restingTip: (heading: number) => Bone;
}

type Bones = readonly [Bone, Bone, Bone];

const headingOfBone = (bone: Bone): number => (typeof bone === 'number' ? bone : bone[0]);
const shareOfBone = (bone: Bone): number => (typeof bone === 'number' ? 1 : bone[1]);

const follow = (from: StagePoint, bone: Bone, length: number): StagePoint =>
  step(from, headingOfBone(bone), length * shareOfBone(bone));

const ARM: LimbBuild = {lengths: [16, 14, 7], fold: -1, restingTip: heading => heading};
const LEG: LimbBuild = {lengths: [24, 23, 9], fold: 1, restingTip: heading => heading + 84};
const LEG_FACE_ON: LimbBuild = {...LEG, restingTip: heading => [heading + 75, 0.4]};

function bonesOf(limb: Limb, root: StagePoint, {lengths, fold, restingTip}: LimbBuild): Bones {
  if (!('to' in limb)) {
    const [upper = 0, lower = headingOfBone(upper), tip = restingTip(headingOfBone(lower))] = limb;
    return [upper, lower, tip];
  }
  const [first, second] = lengths;
  const reach = distance(root, limb.to);
  const opening = angleOfCosine((first ** 2 + reach ** 2 - second ** 2) / (2 * first * reach));
  const upper = headingOf(root, limb.to) + opening * (limb.flip ? -fold : fold);
  const lower = headingOf(step(root, upper, first), limb.to);
  return [upper, lower, limb.tip ?? restingTip(lower)];
}

function mirrored(bones: Bones, axis: number): Bone[] {
  return bones.map(bone => [2 * axis - headingOfBone(bone), shareOfBone(bone)]);
}

/** Root, middle joint, wrist or ankle, the middle of the hand or foot, and its tip. */
type LimbPoints = [StagePoint, StagePoint, StagePoint, StagePoint, StagePoint];

function pointsOf(root: StagePoint, bones: Bones, {lengths}: LimbBuild): LimbPoints {
  const middle = follow(root, bones[0], lengths[0]);
  const end = follow(middle, bones[1], lengths[1]);
  const tip = follow(end, bones[2], lengths[2]);
  return [root, middle, end, between(end, tip, 0.55), tip];
}

export const isFromSide = ({view = 'side'}: Pose): boolean => view === 'side';

/** How much of the body's breadth shows: all of it face on, none from the side. */
export function breadthOf(pose: Pose, twist = 0): number {
  return Math.cos(radians((isFromSide(pose) ? 90 : 0) + twist));
}

export function jointsOf(pose: Pose, sacrum: StagePoint): Joints {
  const faceOn = !isFromSide(pose);
  const [pelvis = 180, lumbar = pelvis, chest = lumbar] = pose.spine ?? [];
  const [neck = headingOfBone(chest), skull = headingOfBone(neck)] = pose.head ?? [];
  const waist = follow(sacrum, pelvis, 6);
  const ribs = follow(waist, lumbar, 10);
  const collar = follow(ribs, chest, 12);
  const nape = follow(follow(collar, chest, 3), neck, 7);

  function pair(
    [near = [], far]: [Limb?, Limb?],
    centre: StagePoint,
    trunk: Bone,
    halfSpan: number,
    build: LimbBuild,
  ): [LimbPoints, LimbPoints] {
    const axis = headingOfBone(trunk);
    const nearRoot = step(centre, axis - 90, halfSpan);
    const farRoot = step(centre, axis + 90, halfSpan);
    const nearBones = bonesOf(near, nearRoot, build);
    const farLimb = far ?? (faceOn ? mirrored(nearBones, axis) : nearBones);
    return [
      pointsOf(nearRoot, nearBones, build),
      pointsOf(farRoot, bonesOf(farLimb, farRoot, build), build),
    ];
  }

  const [
    [shoulder, elbow, wrist, grip, fingers],
    [farShoulder, farElbow, farWrist, farGrip, farFingers],
  ] = pair(
    [pose.arm ?? (faceOn ? [10, 4] : [-3, 6]), pose.farArm],
    follow(collar, chest, pose.shrug ?? 0),
    chest,
    10.5 * breadthOf(pose, pose.twist),
    ARM,
  );
  const [[hip, knee, ankle, sole, toes], [farHip, farKnee, farAnkle, farSole, farToes]] = pair(
    [pose.leg, faceOn ? withFootTurnedOut(pose.farLeg) : pose.farLeg],
    sacrum,
    pelvis,
    4.8 * breadthOf(pose),
    faceOn ? LEG_FACE_ON : LEG,
  );

  return {
    ...{sacrum, waist, ribs, collar, nape, head: follow(nape, skull, 5)},
    ...{shoulder, elbow, wrist, grip, fingers, hip, knee, ankle, sole, toes},
    ...{farShoulder, farElbow, farWrist, farGrip, farFingers},
    ...{farHip, farKnee, farAnkle, farSole, farToes},
  };
}

/** Face on, the foot on the page's left rests pointing left. */
function withFootTurnedOut(leg: Limb | undefined): Limb | undefined {
  if (!leg) return undefined;
  if ('to' in leg) return {tip: [-75, 0.4], ...leg};
  const [thigh = 0, shin = headingOfBone(thigh), foot] = leg;
  return [thigh, shin, foot ?? [headingOfBone(shin) - 75, 0.4]];
}
