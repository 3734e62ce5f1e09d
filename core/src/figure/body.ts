import {partition} from 'es-toolkit';
import {between, capsule, disc, distance, headingOf, radians, step, type Capsule} from './geometry';
import {layer, type Layer} from './layer';
import type {FigureJoint, FigureSegment, Pose} from './pose';
import {TURN_OF_VIEW, breadthOf, isFromSide, type Joints} from './skeleton';

const HEAD_RADIUS = 6.8;
const FAR_OPACITY = 0.42;
const OUTLINE = 1;

const UPPER_ARM = [3.2, 2.6] as const;
const FOREARM = [2.6, 1.8] as const;
const HAND = [1.8, 1.3] as const;
const THIGH = [4.9, 3.6] as const;
const SHIN = [3.6, 2.3] as const;
const FOOT = [2.8, 1.8] as const;

/** Each segment's two joints, and its radius at each. */
export const SEGMENTS: Record<FigureSegment, [FigureJoint, FigureJoint, number, number]> = {
  pelvis: ['sacrum', 'waist', 6.1, 5.6],
  lumbar: ['waist', 'ribs', 5.6, 6],
  chest: ['ribs', 'collar', 6, 5.6],
  neck: ['collar', 'nape', 2.8, 2.5],
  head: ['nape', 'head', 2.5, HEAD_RADIUS],
  upperArm: ['shoulder', 'elbow', ...UPPER_ARM],
  forearm: ['elbow', 'wrist', ...FOREARM],
  hand: ['wrist', 'fingers', ...HAND],
  thigh: ['hip', 'knee', ...THIGH],
  shin: ['knee', 'ankle', ...SHIN],
  foot: ['ankle', 'toes', ...FOOT],
  farUpperArm: ['farShoulder', 'farElbow', ...UPPER_ARM],
  farForearm: ['farElbow', 'farWrist', ...FOREARM],
  farHand: ['farWrist', 'farFingers', ...HAND],
  farThigh: ['farHip', 'farKnee', ...THIGH],
  farShin: ['farKnee', 'farAnkle', ...SHIN],
  farFoot: ['farAnkle', 'farToes', ...FOOT],
};

/** How much broader than deep the trunk is, each side of the spine. */
const FLANKS: Partial<Record<FigureSegment, [number, number]>> = {
  pelvis: [3.2, 2.4],
  lumbar: [2.4, 2.4],
  chest: [2.4, 4.6],
};

const faceTurn = (pose: Pose): number => pose.face ?? TURN_OF_VIEW[pose.view ?? 'side'];

function nose(pose: Pose, {nape, head}: Joints): Capsule {
  const up = headingOf(nape, head);
  const out = (HEAD_RADIUS + 0.7) * Math.sin(radians(faceTurn(pose)));
  return capsule(head, step(step(head, up, -1.2), up - 90, out), 4.5, 0.9);
}

function eyes(pose: Pose, {nape, head}: Joints): Capsule[] {
  const up = headingOf(nape, head);
  return [-32, 32]
    .map(apart => radians(faceTurn(pose) + apart))
    .filter(turn => Math.cos(turn) > 0)
    .map(turn => disc(step(step(head, up, 1), up - 90, 4.7 * Math.sin(turn)), 0.9));
}

function fleshOf(segment: FigureSegment, pose: Pose, joints: Joints): Capsule[] {
  const [start, end, fromRadius, toRadius] = SEGMENTS[segment];
  const [from, to] = [joints[start], joints[end]];
  const flesh = [capsule(from, to, fromRadius, toRadius)];
  const flanks = FLANKS[segment];
  if (flanks && (pose.twist || !isFromSide(pose))) {
    const lower = flanks[0] * breadthOf(pose);
    const upper = flanks[1] * breadthOf(pose, segment === 'chest' ? pose.twist : 0);
    for (const across of [90, -90].map(turn => headingOf(from, to) + turn)) {
      flesh.push(capsule(step(from, across, lower), step(to, across, upper), fromRadius, toRadius));
    }
  }
  if (segment === 'chest') {
    flesh.push(
      ...[joints.shoulder, joints.farShoulder].map(tip => capsule(to, tip, toRadius, 3.2)),
    );
  }
  if (segment === 'head') flesh.push(nose(pose, joints));
  if (segment === 'hand' && pose.thumb !== undefined) {
    const root = between(from, to, 0.15);
    flesh.push(capsule(root, step(root, pose.thumb, 3.8), 1.2, 0.8));
  }
  return flesh;
}

/** The body from back to front. */
export function bodyLayers(pose: Pose, joints: Joints): Layer[] {
  const shown = (segment: FigureSegment): boolean => pose.only?.includes(segment) ?? true;
  const flesh = (segments: FigureSegment[]): Capsule[] =>
    segments.filter(shown).flatMap(segment => fleshOf(segment, pose, joints));

  function part(segments: FigureSegment[], opacity = 1): Layer[] {
    const [lit, plain] = partition(segments, each => pose.highlight?.includes(each) ?? true);
    return [layer('figure', flesh(plain), opacity), layer('accent', flesh(lit), opacity)];
  }

  // The outline keeps a limb readable across the trunk. It fades out where the limb joins on.
  function outlined(segments: FigureSegment[]): Layer[] {
    const outline = flesh(segments).map((each, index) => ({
      ...each,
      fromRadius: each.fromRadius + (index === 0 ? -0.2 : OUTLINE),
      toRadius: each.toRadius + OUTLINE,
    }));
    return [layer('tint', shown('chest') ? outline : []), ...part(segments)];
  }

  const farLeg: FigureSegment[] = ['farThigh', 'farShin', 'farFoot'];
  const farArm: FigureSegment[] = ['farUpperArm', 'farForearm', 'farHand'];
  const fromSide = isFromSide(pose);
  const kneeRaised = distance(joints.knee, joints.collar) < 36;
  return [
    ...(fromSide ? part([...farLeg, ...farArm], FAR_OPACITY) : []),
    ...part(['pelvis', 'lumbar', 'chest', 'neck', 'head']),
    layer('tint', shown('head') ? eyes(pose, joints) : []),
    ...(fromSide ? [] : part(farLeg)),
    ...(kneeRaised ? outlined : part)(['thigh', 'shin', 'foot']),
    ...(fromSide ? [] : outlined(farArm)),
    ...outlined(['upperArm', 'forearm', 'hand']),
  ];
}
