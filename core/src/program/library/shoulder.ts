import {hold, laddersFor, reps} from './ladder';
import {
  BUST,
  BUST_FACE_ON,
  DUMBBELLS,
  FACE_DOWN,
  HAND_IN_LAP,
  KNEELING_LEG,
  KNEES_BENT,
  SEATED,
  STANDING,
  STANDING_FACE_ON,
  STICK,
  arc,
  band,
  box,
  chair,
  footAt,
  palmAt,
  table,
  wall,
} from './stances';

const ladder = laddersFor('shoulder');

const FOREARM_IN = [6, [-90, 0.8]] as const;
const FOREARM_OUT = [6, [90, 0.9]] as const;
const ONE_ARM_FACE_ON = {...STANDING_FACE_ON, farArm: [-10, -4]};

export const SHOULDER = [
  ladder(
    'posture',
    {alsoLoads: ['thoracic']},
    {
      id: 'blade_squeeze',
      dose: reps(2, 10, 5),
      start: {...BUST, view: 'back'},
      end: {
        arm: [14, 120],
        arrows: [
          [-8, 73, 90],
          [8, 73, -90],
        ],
      },
    },
    {
      id: 'wall_slide',
      alsoLoads: ['thoracic', 'elbow'],
      dose: reps(2, 10),
      start: {...STANDING_FACE_ON, arm: [70, 176]},
      end: {
        arm: [148, 165],
        arrows: [
          [34, 88, 180],
          [-34, 88, 180],
        ],
      },
    },
  ),
  ladder(
    'stretch',
    {sided: 'limb'},
    {
      id: 'table_slide',
      alsoLoads: ['elbow'],
      dose: reps(2, 10, 5),
      start: {
        ...SEATED,
        arm: palmAt(22, 40),
        farArm: HAND_IN_LAP,
        props: [chair(), table(20, 66, 40)],
      },
      end: {
        spine: [155, 140, 130],
        head: [140],
        arm: palmAt(48, 40),
        farArm: {to: [18, 33]},
        arrows: [[50, 50, 90]],
      },
    },
    {
      id: 'stick_overhead_reach',
      alsoLoads: ['elbow', 'wrist'],
      dose: reps(2, 10, 5),
      start: {...KNEES_BENT, arm: [166], farArm: [190], props: [STICK]},
      end: {arm: [258], farArm: [236], arc: arc('shoulder', 175, 225, 38)},
    },
    {
      id: 'kneeling_lat_stretch',
      alsoLoads: ['elbow', 'wrist', 'thoracic', 'lumbar', 'pelvis', 'knee', 'ankle'],
      dose: hold(3, 30),
      start: {
        hip: [0, 27.6],
        spine: [125],
        leg: KNEELING_LEG,
        arm: palmAt(47, 28),
        props: [box(43, 65, 28)],
      },
      end: {hip: [-10, 25.5], spine: [90], head: [70], leg: [24, -88, -88], arrows: [[16, 48, 0]]},
    },
  ),
  ladder(
    'stretch',
    {sided: 'limb'},
    {
      id: 'pendulum',
      alsoLoads: ['elbow', 'wrist', 'lumbar'],
      dose: hold(2, 30),
      start: {
        hip: [0, 48.5],
        spine: [115],
        leg: footAt(-8),
        farLeg: footAt(8),
        arm: [-18],
        farArm: palmAt(48, 44),
        props: [table(44, 72, 44)],
      },
      end: {arm: [16], arc: arc('shoulder', -18, 20, 44)},
    },
    {
      id: 'stick_side_raise',
      alsoLoads: ['elbow', 'wrist'],
      dose: reps(2, 10, 5),
      start: {...STANDING_FACE_ON, props: [STICK]},
      end: {arm: [122], farArm: [35, 110], arc: arc('shoulder', 40, 105, 42)},
    },
  ),
  ladder(
    'stretch',
    {sided: 'limb'},
    {
      id: 'stick_outward_turn',
      alsoLoads: ['elbow', 'wrist'],
      dose: reps(2, 10, 5),
      start: {...BUST_FACE_ON, arm: [6, [0, 0.1], [0, 0.3]], props: [STICK]},
      end: {arm: FOREARM_OUT, farArm: [0, [90, 0.7]], arrows: [[24, 69, 90]]},
    },
    {
      id: 'doorway_chest_stretch',
      alsoLoads: ['thoracic', 'elbow'],
      dose: hold(3, 30),
      start: {...ONE_ARM_FACE_ON, arm: [88, 180], props: [wall(30)]},
      end: {
        view: 'side',
        hip: [12, 47],
        spine: [176],
        arm: [[-88, 0.9], 180],
        farArm: [8],
        leg: footAt(-4),
        farLeg: footAt(26),
        props: [wall(-1)],
        arrows: [[25, 72, 90]],
      },
    },
  ),
  ladder(
    'stretch',
    {sided: 'limb'},
    {
      id: 'cross_body_stretch',
      dose: hold(3, 30),
      start: BUST_FACE_ON,
      end: {arm: [-78, -88], farArm: [8, 165], arrows: [[-19, 83, -90]]},
    },
    {
      id: 'towel_back_stretch',
      alsoLoads: ['elbow', 'wrist'],
      dose: hold(3, 20),
      start: {
        ...BUST,
        view: 'back',
        arm: [20, -55],
        farArm: [205, 85],
        props: [band('grip', 'farGrip')],
      },
      end: {arm: [22, -105], farArm: [190, 135], arrows: [[12, 96, 180]]},
    },
  ),
  ladder(
    'stretch',
    {sided: 'limb', alsoLoads: ['elbow', 'wrist']},
    {
      id: 'stick_back_lift',
      dose: reps(2, 10, 5),
      start: {...STANDING, arm: [-12], farArm: [-28], props: [STICK]},
      end: {arm: [-44], farArm: [-60], arc: arc('shoulder', -20, -58, 45)},
    },
  ),
  ladder(
    'strength',
    {sided: 'limb', alsoLoads: ['elbow', 'wrist']},
    {
      id: 'wall_outward_press',
      dose: reps(2, 6, 5),
      start: {...ONE_ARM_FACE_ON, props: [wall(23)]},
      end: {arm: [6, [90, 0.4], [90, 0.4]], arrows: [[27, 62, 90]]},
    },
    {
      id: 'band_outward_turn',
      dose: reps(3, 12),
      start: {...ONE_ARM_FACE_ON, arm: FOREARM_IN, props: [wall(-36), band([-36, 62], 'grip')]},
      end: {arm: FOREARM_OUT, arrows: [[23, 71, 90]]},
    },
    {
      id: 'high_outward_turn',
      dose: reps(3, 10),
      start: {
        ...STANDING,
        arm: [[-90, 0.1], 90],
        farArm: [0],
        props: [wall(50), band([50, 78], 'grip')],
      },
      end: {arm: [[-90, 0.65], 182], arc: arc('shoulder', 125, 190, 31)},
    },
  ),
  ladder(
    'strength',
    {sided: 'limb', alsoLoads: ['elbow', 'wrist']},
    {
      id: 'band_inward_turn',
      dose: reps(3, 12),
      start: {...ONE_ARM_FACE_ON, arm: FOREARM_OUT, props: [wall(52), band([52, 62], 'grip')]},
      end: {arm: FOREARM_IN, arrows: [[34, 70, -90]]},
    },
  ),
  ladder(
    'strength',
    {},
    {
      id: 'diagonal_raise',
      alsoLoads: ['elbow', 'wrist'],
      dose: reps(2, 12),
      start: {...STANDING_FACE_ON, props: DUMBBELLS},
      end: {
        arm: [
          [86, 0.85],
          [90, 0.85],
        ],
        arc: arc('shoulder', 25, 75, 35),
      },
    },
    {
      id: 'prone_y_raise',
      alsoLoads: ['neck', 'thoracic', 'lumbar'],
      dose: reps(2, 12),
      start: {
        view: 'back',
        floor: false,
        hip: [0, 12],
        spine: [90],
        arm: [62],
        leg: [-90],
        props: [{kind: 'mat'}],
      },
      end: {
        ...FACE_DOWN,
        view: 'side',
        floor: true,
        props: [],
        head: [92],
        arm: [122],
        arrows: [[62, 9, 180]],
      },
    },
  ),
].flat();
