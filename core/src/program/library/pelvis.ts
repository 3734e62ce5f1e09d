import type {Pose} from '../../figure';
import {hold, laddersFor, reps} from './ladder';
import {
  FACE_UP,
  HANDS_ON_HIPS_FACE_ON,
  HAND_ON_HIP,
  KNEELING_LEG,
  KNEES_BENT,
  LYING_LEG,
  SEATED,
  SEATED_FACE_ON,
  SEATED_LEG,
  STANDING_FACE_ON,
  arc,
  ball,
  band,
  box,
  chair,
  footAt,
  palmOnWall,
  table,
  wall,
} from './stances';

const ladder = laddersFor('pelvis');

const HIPS_LIFTED: Pose = {hip: [-3.3, 19.3], spine: [298], arrows: [[-6, 30, 180]]};
const HANDS_ON_HIPS: Pose = {...STANDING_FACE_ON, arm: HANDS_ON_HIPS_FACE_ON};
const ONE_LEG_SEATED: Pose = {...SEATED_FACE_ON, farLeg: [[-50, 0.14], 0]};

export const PELVIS = [
  ladder(
    'posture',
    {sided: 'limb', alsoLoads: ['lumbar', 'knee', 'ankle']},
    {
      id: 'hip_hitch',
      dose: reps(2, 10),
      start: {
        view: 'front',
        hip: [0, 58],
        spine: [204, 176, 174],
        leg: [0],
        farLeg: [-2],
        arm: palmOnWall(34, 82),
        farArm: [-10],
        props: [box(1, 28, 10), wall(34)],
      },
      end: {hip: [0, 61.5], spine: [162, 186, 184], arrows: [[-17, 14, 180]]},
    },
  ),
  ladder(
    'stretch',
    {sided: 'limb', alsoLoads: ['lumbar', 'knee', 'ankle']},
    {
      id: 'standing_hip_flexor_stretch',
      dose: hold(3, 30),
      start: {hip: [-1, 46], leg: footAt(-19), farLeg: footAt(17), arm: HAND_ON_HIP},
      end: {hip: [9, 43], spine: [186], leg: {to: [-19, 6], tip: 60}, arrows: [[-18, 45, 90]]},
    },
    {
      id: 'kneeling_hip_flexor_stretch',
      dose: hold(3, 30),
      start: {hip: [0, 27.6], leg: KNEELING_LEG, farLeg: footAt(27), arm: HAND_ON_HIP},
      end: {hip: [11, 25], leg: [-27, -88, -88], arrows: [[-14, 26, 90]]},
    },
  ),
  ladder(
    'stretch',
    {sided: 'limb', alsoLoads: ['lumbar', 'knee', 'ankle']},
    {
      id: 'seated_hamstring_stretch',
      dose: hold(3, 30),
      start: {...SEATED, leg: [58, 58, 155], farLeg: SEATED_LEG, props: [chair(-10)]},
      end: {spine: [140], arm: {to: [22, 30]}, arc: arc('sacrum', 172, 142, 56)},
    },
    {
      id: 'strap_hamstring_stretch',
      alsoLoads: ['lumbar', 'knee', 'ankle', 'elbow', 'wrist'],
      dose: hold(3, 30),
      start: {
        ...FACE_UP,
        leg: [175, 100],
        farLeg: LYING_LEG,
        arm: {to: [-12, 26]},
        props: [band('grip', 'sole')],
      },
      end: {leg: [170], arc: arc('hip', 125, 155, 50)},
    },
  ),
  ladder(
    'stretch',
    {sided: 'limb', alsoLoads: ['lumbar', 'knee', 'ankle']},
    {
      id: 'seated_figure_four',
      dose: hold(3, 30),
      start: ONE_LEG_SEATED,
      end: {
        leg: [[88, 0.62], -100, [-130, 0.8]],
        arm: [24, [8, 0.5]],
        farArm: [-18, [10, 0.4]],
        arrows: [[29, 40, 0]],
      },
    },
  ),
  ladder(
    'stretch',
    {sided: 'limb', alsoLoads: ['knee']},
    {
      id: 'seated_hip_turn',
      dose: reps(2, 10, 5),
      start: ONE_LEG_SEATED,
      end: {leg: [[40, 0.12], 40], arc: arc('knee', 25, 58, 31)},
    },
  ),
  ladder(
    'stretch',
    {alsoLoads: ['knee', 'ankle']},
    {
      id: 'butterfly_stretch',
      dose: hold(3, 30),
      start: {
        view: 'front',
        hip: [0, 8],
        leg: [
          [132, 0.9],
          [-42, 1],
          [-60, 0.3],
        ],
        arm: [0, -22],
      },
      end: {
        leg: [
          [100, 0.95],
          [-68, 1],
          [-60, 0.3],
        ],
        arrows: [
          [28, 30, 0],
          [-28, 30, 0],
        ],
      },
    },
    {
      id: 'side_lunge_stretch',
      sided: 'limb',
      alsoLoads: ['knee', 'ankle'],
      dose: hold(3, 30),
      start: {
        ...HANDS_ON_HIPS,
        hip: [0, 45],
        leg: {to: [25, 3], tip: [80, 0.4]},
        farLeg: {to: [-25, 3], flip: true},
      },
      end: {hip: [-13, 36], arrows: [[22, 42, -90]]},
    },
  ),
  ladder(
    'stretch',
    {sided: 'limb', alsoLoads: ['lumbar', 'knee', 'ankle']},
    {
      id: 'outer_hip_stretch',
      dose: hold(3, 30),
      start: {...STANDING_FACE_ON, arm: palmOnWall(38, 76), farArm: [-35, 38], props: [wall(38)]},
      end: {
        hip: [9, 49.5],
        spine: [190, 198, 200],
        leg: [-24],
        farLeg: [2],
        arrows: [[22, 46, 90]],
      },
    },
  ),
  ladder(
    'strength',
    {alsoLoads: ['lumbar', 'knee', 'ankle']},
    {id: 'bridge', dose: reps(3, 12), start: KNEES_BENT, end: HIPS_LIFTED},
    {
      id: 'single_leg_bridge',
      sided: 'limb',
      dose: reps(3, 8),
      start: {...KNEES_BENT, farLeg: [128]},
      end: {...HIPS_LIFTED, farLeg: [120]},
    },
  ),
  ladder(
    'strength',
    {sided: 'limb'},
    {
      id: 'standing_side_leg_lift',
      alsoLoads: ['knee', 'ankle'],
      dose: reps(2, 10),
      start: {
        ...HANDS_ON_HIPS,
        farArm: {to: [-25, 53], tip: -90},
        farLeg: [0],
        props: [table(-48, -22, 51)],
      },
      end: {leg: [30], arc: arc('hip', 22, 42, 56)},
    },
    {
      id: 'side_lying_leg_lift',
      dose: reps(3, 12),
      start: {
        view: 'front',
        hip: [0, 9.5],
        spine: [262],
        arm: [84],
        farArm: [-90],
        leg: [83],
        farLeg: [88, 88, [90, 0.3]],
      },
      end: {leg: [118], arc: arc('hip', 90, 115, 57)},
    },
    {
      id: 'band_side_step',
      sided: null,
      alsoLoads: ['knee', 'ankle'],
      dose: reps(3, 10),
      start: {
        ...HANDS_ON_HIPS,
        hip: [0, 46],
        leg: [[8, 0.85], 0],
        props: [band('knee', 'farKnee')],
      },
      end: {hip: [6, 44.5], leg: [[30, 0.9], 8], arrows: [[32, 24, 90]]},
    },
  ),
  ladder(
    'strength',
    {alsoLoads: ['knee']},
    {
      id: 'knee_squeeze',
      dose: reps(2, 10, 5),
      start: {...SEATED_FACE_ON, leg: [[72, 0.28], 0], props: [chair(), ball([0, 25], 7)]},
      end: {
        leg: [[58, 0.17], 7],
        props: [chair(), ball([0, 25], 5)],
        arrows: [
          [29, 26, -90],
          [-29, 26, 90],
        ],
      },
    },
  ),
].flat();
