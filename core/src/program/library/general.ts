import type {Pose} from '../../figure';
import {hold, laddersFor, reps} from './ladder';
import {
  DUMBBELL,
  SEATED,
  SEATED_LEG,
  STANDING,
  box,
  footAt,
  palmAt,
  palmOnWall,
  wall,
} from './stances';

const ladder = laddersFor('general');

const LEGS = ['pelvis', 'knee', 'ankle'] as const;
const ARMS_AND_CHEST = ['shoulder', 'elbow', 'wrist', 'thoracic'] as const;

const STRIDE: Pose = {
  hip: [0, 47.5],
  leg: [22, 16, 112],
  farLeg: [-14, -42, 52],
  arrows: [[22, 84, 90]],
};

export const GENERAL = [
  ladder(
    'strength',
    {alsoLoads: LEGS},
    {
      id: 'seated_march',
      alsoLoads: ['pelvis', 'ankle'],
      dose: hold(3, 45),
      start: {...SEATED, farLeg: SEATED_LEG},
      end: {leg: [118, 5], arm: [-20, 70], farArm: [40, 140], arrows: [[38, 24, 180]]},
    },
    {
      id: 'standing_march',
      dose: hold(3, 60),
      start: STANDING,
      end: {leg: [82, 0], farLeg: [0], arm: [-40, 40], farArm: [35, 130]},
    },
    {
      id: 'step_up',
      dose: hold(3, 90),
      start: {
        ...STANDING,
        spine: [174],
        leg: footAt(20, 14),
        farLeg: [0],
        props: [box(14, 42, 14)],
      },
      end: {hip: [21, 64], spine: [180], farLeg: footAt(24, 14), arrows: [[2, 56, 150]]},
    },
  ),
  ladder(
    'strength',
    {alsoLoads: LEGS},
    {
      id: 'brisk_walk',
      dose: hold(1, 1200),
      start: STANDING,
      end: {...STRIDE, arm: [-35, 35], farArm: [28, 110]},
    },
  ),
  ladder(
    'strength',
    {alsoLoads: [...ARMS_AND_CHEST, ...LEGS, 'neck', 'lumbar']},
    {id: 'loaded_carry', dose: hold(3, 40), start: {...STANDING, props: [DUMBBELL]}, end: STRIDE},
  ),
  ladder(
    'strength',
    {},
    {
      id: 'wall_push_up',
      alsoLoads: [...ARMS_AND_CHEST, 'ankle'],
      dose: reps(2, 12),
      start: {
        hip: [9.8, 49],
        spine: [168],
        leg: footAt(0),
        arm: palmOnWall(48, 74),
        props: [wall(48)],
      },
      end: {hip: [19, 46], spine: [156], arrows: [[6, 74, 90]]},
    },
    {
      id: 'knee_push_up',
      alsoLoads: [...ARMS_AND_CHEST, 'lumbar', 'pelvis', 'knee'],
      dose: reps(3, 10),
      start: {hip: [20, 16.7], spine: [123], leg: [-57, -115], arm: palmAt(44)},
      end: {hip: [23.5, 8.6], spine: [102], leg: [-78, -115], arrows: [[44, 40, 0]]},
    },
    {
      id: 'push_up',
      alsoLoads: [...ARMS_AND_CHEST, ...LEGS, 'lumbar'],
      dose: reps(3, 10),
      start: {hip: [45, 23.7], spine: [107], leg: [-73, -73, 0], arm: palmAt(70)},
      end: {hip: [47, 12], spine: [92], leg: [-88, -88, 0], arrows: [[68, 38, 0]]},
    },
  ),
].flat();
