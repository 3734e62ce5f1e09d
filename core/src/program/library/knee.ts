import {hold, laddersFor, reps} from './ladder';
import {
  FACE_UP,
  HANDS_ON_HIPS_FACE_ON,
  HAND_ON_HIP,
  KNEES_BENT,
  LONG_SITTING,
  LYING_LEG,
  SEATED,
  SEATED_LEG,
  STANDING,
  STANDING_FACE_ON,
  arc,
  ball,
  box,
  chair,
  footAt,
  palmOnWall,
  wall,
} from './stances';

const ladder = laddersFor('knee');

export const KNEE = [
  ladder(
    'posture',
    {alsoLoads: ['pelvis', 'ankle']},
    {
      id: 'mirror_knee_bend',
      dose: reps(2, 10),
      start: {...STANDING_FACE_ON, leg: [6], arm: HANDS_ON_HIPS_FACE_ON},
      end: {
        hip: [0, 39],
        leg: [
          [26, 0.68],
          [-6, 0.94],
        ],
        arrows: [
          [22, 26, 0],
          [-22, 26, 0],
        ],
      },
    },
    {
      id: 'step_down',
      sided: 'limb',
      dose: reps(3, 8),
      start: {hip: [2, 62], leg: footAt(2, 12), arm: HAND_ON_HIP, props: [box(-14, 13, 12)]},
      end: {hip: [-1, 49], spine: [164], arm: [70], farLeg: [25, 25, 115], arrows: [[-16, 54, 0]]},
    },
  ),
  ladder(
    'stretch',
    {sided: 'limb', alsoLoads: ['pelvis']},
    {
      id: 'heel_slide',
      dose: reps(2, 10, 5),
      start: {...FACE_UP, farLeg: LYING_LEG},
      end: {leg: footAt(18), arrows: [[38, 18, -90]]},
    },
    {
      id: 'standing_quad_stretch',
      alsoLoads: ['pelvis', 'ankle'],
      dose: hold(3, 30),
      start: {...STANDING, farArm: palmOnWall(30, 76), farLeg: [0], props: [wall(30)]},
      end: {leg: [-8, -150, -110], arm: {to: [-14, 51]}, arc: arc('knee', -60, -110, 24)},
    },
  ),
  ladder(
    'stretch',
    {sided: 'limb', alsoLoads: ['ankle']},
    {
      id: 'heel_prop',
      dose: hold(2, 120),
      start: {...LONG_SITTING, leg: {to: [44, 10.5]}, farLeg: LYING_LEG, props: [ball([45, 4], 4)]},
      end: {leg: [95], arrows: [[24, 28, 0]]},
    },
  ),
  ladder(
    'strength',
    {sided: 'limb'},
    {
      id: 'thigh_squeeze',
      dose: reps(2, 10, 5),
      start: {...LONG_SITTING, leg: {to: [45.5, 3]}, props: [ball([23, 3.2], 3.2)]},
      end: {leg: [94, 90, 186], props: [ball([23, 2.3], 2.3)], arrows: [[23, 27, 0]]},
    },
    {
      id: 'straight_leg_lift',
      alsoLoads: ['pelvis', 'lumbar'],
      dose: reps(3, 10),
      start: {...KNEES_BENT, leg: LYING_LEG},
      end: {leg: [120], arc: arc('hip', 92, 118, 56)},
    },
    {
      id: 'seated_knee_straightening',
      alsoLoads: ['ankle'],
      dose: reps(3, 12, 3),
      start: {...SEATED, farLeg: SEATED_LEG, props: [chair(), {kind: 'weight', at: 'ankle'}]},
      end: {leg: [88, 88], arc: arc('knee', 35, 72, 27)},
    },
  ),
  ladder(
    'strength',
    {alsoLoads: ['pelvis', 'ankle']},
    {
      id: 'sit_to_stand',
      dose: reps(2, 10),
      start: {hip: [0, 28], spine: [155], leg: footAt(19), arm: [15, 190], props: [chair(-5)]},
      end: {hip: [19, 50], spine: [180], arm: [35, 210], arrows: [[38, 46, 180]]},
    },
    {
      id: 'squat',
      alsoLoads: ['pelvis', 'ankle', 'lumbar'],
      dose: reps(3, 12),
      start: {...STANDING, leg: footAt(0)},
      end: {hip: [-14, 29], spine: [145], head: [168], arm: [88], arrows: [[-27, 46, 0]]},
    },
    {
      id: 'split_squat',
      alsoLoads: ['pelvis', 'ankle', 'lumbar'],
      sided: 'limb',
      dose: reps(3, 10),
      start: {hip: [0, 46], leg: footAt(18), farLeg: {to: [-25, 8], tip: 45}, arm: HAND_ON_HIP},
      end: {hip: [-3, 31], arrows: [[16, 60, 0]]},
    },
  ),
].flat();
