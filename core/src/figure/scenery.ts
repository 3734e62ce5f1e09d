import {range} from 'es-toolkit';
import {SEGMENTS} from './body';
import {between, capsule, disc, headingOf, polyline, radians, step, type Capsule} from './geometry';
import {layer, type Layer} from './layer';
import type {FigureAnchor, FigureProp, Pose, StagePoint} from './pose';
import type {Joints} from './skeleton';

const RAIL = 1.1;
const SEAT = 20.8;
const CHAIR_BACK = 50;

export const furniture = (capsules: Capsule[]): Layer => layer('figure', capsules, 0.7);

const locate = (anchor: FigureAnchor, joints: Joints): StagePoint =>
  typeof anchor === 'string' ? joints[anchor] : anchor;

const post = (x: number, top: number): Capsule => capsule([x, 0], [x, top], RAIL);
const rail = (from: number, to: number, y: number): Capsule => capsule([from, y], [to, y], RAIL);

function chair(x: number, {view = 'side'}: Pose): Capsule[] {
  return view === 'side'
    ? [post(x - 8, CHAIR_BACK), rail(x - 8, x + 15, SEAT), post(x + 15, SEAT)]
    : [post(x - 13, SEAT), rail(x - 14, x + 14, SEAT), post(x + 13, SEAT)];
}

function propLayer(prop: FigureProp, pose: Pose, joints: Joints): Layer {
  switch (prop.kind) {
    case 'wall':
      return furniture([post(prop.x, Math.max(...Object.values(joints).map(([, y]) => y)) + 8)]);
    case 'mat': {
      const corners = [66, 114, 246, 294, 66].map(corner => step(joints.sacrum, corner, 60));
      return furniture(polyline(corners, RAIL / 2));
    }
    case 'chair':
      return furniture(chair(prop.x, pose));
    case 'box':
    case 'table': {
      const top = prop.height - RAIL;
      const inset = prop.kind === 'table' ? 4 : 0;
      const legs = [post(prop.from + inset, top), post(prop.to - inset, top)];
      const standing = pose.floor ?? !pose.only;
      return furniture([rail(prop.from, prop.to, top), ...(standing ? legs : [])]);
    }
    case 'band':
    case 'pole': {
      const points = prop.through.map(anchor => locate(anchor, joints));
      return layer(prop.kind === 'band' ? 'second' : 'ink', polyline(points, 1));
    }
    case 'ball':
      return layer('second', [disc(locate(prop.at, joints), prop.radius)]);
    case 'weight': {
      const grip = locate(prop.at, joints);
      const mass = prop.heading === undefined ? grip : step(grip, prop.heading, 13);
      return layer('ink', [capsule(grip, mass, 0.9), disc(mass, pose.only ? 2.2 : 3)]);
    }
  }
}

const HELD: FigureProp['kind'][] = ['band', 'pole', 'ball', 'weight'];

export function propLayers(pose: Pose, joints: Joints, place: 'behind' | 'held'): Layer[] {
  return (pose.props ?? [])
    .filter(prop => HELD.includes(prop.kind) === (place === 'held'))
    .map(prop => propLayer(prop, pose, joints));
}

function arrowhead(tip: StagePoint, heading: number, pen: number): Capsule[] {
  return [145, -145].map(back => capsule(tip, step(tip, heading + back, pen * 4.5), pen));
}

function arcOf(arc: NonNullable<Pose['arc']>, joints: Joints, pen: number): Capsule[] {
  const sweep = arc.to - arc.from;
  const at = (heading: number): StagePoint => step(locate(arc.at, joints), heading, arc.radius);
  const dots = Math.ceil((Math.abs(radians(sweep)) * arc.radius) / (pen * 4));
  return [
    ...range(dots).map(dot => disc(at(arc.from + (sweep * dot) / dots), pen)),
    ...arrowhead(at(arc.to), arc.to + Math.sign(sweep) * 85, pen),
  ];
}

function phoneLayers(phone: NonNullable<Pose['phone']>, joints: Joints, pen: number): Layer[] {
  const {on, along = on === 'head' ? 1 : 0.5, offset = 0, turn = 0} = phone;
  const [start, end] = SEGMENTS[on];
  const bone = headingOf(joints[start], joints[end]);
  const centre = step(between(joints[start], joints[end], along), bone + 90, offset);
  const corners = [14, 166, 194, 346, 14].map(corner =>
    step(centre, bone + turn + corner, 5.2 * pen),
  );
  return [layer('tint', polyline(corners, pen * 2)), layer('ink', polyline(corners, pen * 1.3))];
}

/** The phone and the arrows. A close-up is enlarged, so its marks start finer. */
export function markLayers(pose: Pose, joints: Joints): Layer[] {
  const pen = pose.only ? 0.45 : 0.8;
  const arrows = (pose.arrows ?? []).flatMap(([x, y, heading]) => {
    const tip = step([x, y], heading, pen * 13);
    return [capsule([x, y], tip, pen), ...arrowhead(tip, heading, pen)];
  });
  return [
    ...(pose.phone ? phoneLayers(pose.phone, joints, pen) : []),
    layer(pose.highlight ? 'accent' : 'ink', [
      ...(pose.arc ? arcOf(pose.arc, joints, pen) : []),
      ...arrows,
    ]),
  ];
}
