import type {Pose} from '../../figure';
import {hold, laddersFor, reps} from './ladder';
import {
  LONG_SITTING,
  SEATED,
  STANDING,
  arc,
  band,
  footAt,
  palmAt,
  palmOnWall,
  table,
  wall,
} from './stances';

const ladder = laddersFor('ankle');

const AT_WALL: Pose = {...STANDING, arm: palmOnWall(28, 74), props: [wall(28)]};
const ON_TIPTOE: Pose = {hip: [3, 56], leg: [0, 0, 38], arrows: [[-8, 3, 180]]};
const FEET_FACE_ON: Pose = {
  ...STANDING,
  view: 'front',
  only: ['shin', 'foot', 'farShin', 'farFoot'],
  leg: [4, 0, [0, 0.7]],
  farLeg: [-4, 0, [-12, 0.7]],
};

export const ANKLE = [
  ladder(
    'posture',
    {alsoLoads: ['knee', 'pelvis']},
    {
      id: 'heel_to_toe_stand',
      dose: hold(3, 20),
      start: {...STANDING, arm: palmAt(19, 52), props: [table(18, 48, 52)]},
      end: {hip: [0, 49.4], leg: footAt(7), farLeg: footAt(-7)},
    },
    {
      id: 'single_leg_stance',
      sided: 'limb',
      dose: hold(3, 30),
      start: STANDING,
      end: {farLeg: [65, -10], arm: [40, 60], farArm: [-35, -20]},
    },
    {
      id: 'single_leg_reach',
      sided: 'limb',
      alsoLoads: ['knee', 'pelvis', 'lumbar'],
      dose: reps(3, 8),
      start: {...STANDING, farLeg: [0, -50]},
      end: {hip: [-4, 48.5], spine: [108], leg: footAt(0), farLeg: [-74], arm: [25]},
    },
  ),
  ladder(
    'stretch',
    {sided: 'limb', alsoLoads: ['knee', 'pelvis', 'elbow', 'wrist']},
    {
      id: 'towel_calf_stretch',
      dose: hold(3, 30),
      start: {
        ...LONG_SITTING,
        spine: [172],
        leg: [86, 86, 135],
        arm: {to: [27, 21]},
        props: [band('grip', 'toes')],
      },
      end: {leg: [86, 86, 198], arm: {to: [17, 22]}, arrows: [[52, 22, -90]]},
    },
    {
      id: 'wall_calf_stretch',
      dose: hold(3, 30),
      start: {
        hip: [2, 47],
        spine: [170],
        leg: footAt(-14),
        farLeg: footAt(18),
        arm: palmOnWall(39, 74),
        props: [wall(39)],
      },
      end: {hip: [10.5, 43], spine: [160], arrows: [[-14, 48, 90]]},
    },
  ),
  ladder(
    'stretch',
    {sided: 'limb', alsoLoads: ['knee']},
    {
      id: 'knee_to_wall',
      dose: reps(2, 10, 3),
      start: {
        hip: [-8, 48],
        leg: footAt(4),
        farLeg: footAt(-20),
        arm: palmOnWall(21, 72),
        props: [wall(21)],
      },
      end: {hip: [0, 41], arrows: [[-22, 42, 90]]},
    },
  ),
  ladder(
    'stretch',
    {sided: 'limb'},
    {
      id: 'toe_point',
      dose: reps(2, 10, 5),
      start: {...LONG_SITTING, leg: [86, 86, 185]},
      end: {leg: [86, 86, 105], arc: arc('ankle', 185, 115, 16)},
    },
  ),
  ladder(
    'stretch',
    {sided: 'limb'},
    {
      id: 'ankle_side_rock',
      dose: reps(2, 10, 3),
      start: {...FEET_FACE_ON, leg: [4, 0, [-42, 0.7]]},
      end: {leg: [4, 0, [45, 0.7]], arc: arc('ankle', -10, 60, 12)},
    },
  ),
  ladder(
    'strength',
    {},
    {
      id: 'seated_heel_raise',
      dose: reps(2, 15),
      start: SEATED,
      end: {leg: {to: [27, 9], tip: 38}, arm: [10, 74], arrows: [[40, 8, 180]]},
    },
    {id: 'heel_raise', alsoLoads: ['knee'], dose: reps(3, 12), start: AT_WALL, end: ON_TIPTOE},
    {
      id: 'single_leg_heel_raise',
      alsoLoads: ['knee', 'pelvis'],
      sided: 'limb',
      dose: reps(3, 10),
      start: {...AT_WALL, farLeg: [0, -85]},
      end: ON_TIPTOE,
    },
  ),
  ladder(
    'strength',
    {},
    {
      id: 'toe_raise',
      dose: reps(2, 15),
      start: SEATED,
      end: {leg: [85, 0, 125], arrows: [[40, 5, 180]]},
    },
  ),
  ladder(
    'strength',
    {sided: 'limb'},
    {
      id: 'band_foot_turn',
      dose: reps(3, 12),
      start: {...FEET_FACE_ON, props: [band('toes', 'farToes')]},
      end: {leg: [4, 0, [52, 0.8]], arc: arc('ankle', 10, 65, 13)},
    },
  ),
].flat();
