import type {Pose} from '../../figure';
import {ON_HANDS_AND_KNEES, hold, laddersFor, reps} from './ladder';
import {
  ALL_FOURS,
  FACE_DOWN,
  FACE_UP,
  HAND_ON_HIP,
  KNEES_BENT,
  STANDING,
  footAt,
  palmAt,
  pole,
} from './stances';

const ladder = laddersFor('lumbar');

const ON_FOREARMS = ['shoulder', 'elbow', 'thoracic', 'pelvis', 'knee'] as const;

const PROPPED_UP: Pose = {spine: [95, 112, 131], head: [150], arm: [3, 90]};
const KNEE_PLANK: Pose = {hip: [0, 11], spine: [106], head: [104], leg: [-72, -120], arm: [0, 90]};
const ON_ONE_ELBOW: Pose = {
  view: 'front',
  hip: [0, 9.5],
  spine: [255, 238, 224],
  arm: [50, 62],
  farArm: [0, [-90, 0.5]],
};

export const LUMBAR = [
  ladder(
    'posture',
    {alsoLoads: ['pelvis']},
    {
      id: 'lying_pelvic_tilt',
      dose: reps(2, 10, 3),
      start: {...KNEES_BENT, spine: [232, 270, 288], arm: [135, 290]},
      end: {spine: [270], arrows: [[-7, 27, 0]]},
    },
    {
      id: 'standing_pelvic_tilt',
      alsoLoads: ['pelvis', 'knee', 'ankle'],
      dose: reps(2, 10, 3),
      start: {hip: [-4, 49], spine: [145, 178, 192], head: [180], leg: footAt(0), arm: [35, 210]},
      end: {hip: [3, 48], spine: [208, 182, 174], arrows: [[-17, 43, 90]]},
    },
  ),
  ladder(
    'posture',
    {alsoLoads: ['shoulder', 'pelvis', 'knee', 'ankle']},
    {
      id: 'hip_hinge',
      dose: reps(2, 10),
      start: {...STANDING, arm: HAND_ON_HIP, props: [pole([-7.5, 46], [-7.5, 100])]},
      end: {
        hip: [-12, 47],
        spine: [125],
        leg: footAt(0),
        arm: [-90, -13],
        props: [pole([-19, 51], [25, 82])],
        arrows: [[-21, 42, -90]],
      },
    },
  ),
  ladder(
    'posture',
    {alsoLoads: ON_HANDS_AND_KNEES},
    {
      id: 'kneeling_leg_slide',
      dose: reps(2, 8),
      start: ALL_FOURS,
      end: {leg: [-63, -63, -50], arrows: [[-26, 26, -90]]},
    },
    {
      id: 'bird_dog',
      alsoLoads: [...ON_HANDS_AND_KNEES, 'thoracic'],
      dose: reps(2, 8, 5),
      start: ALL_FOURS,
      end: {leg: [-91, -91, -30], farArm: [104], head: [88]},
    },
  ),
  ladder(
    'stretch',
    {alsoLoads: ['pelvis', 'knee']},
    {
      id: 'knee_to_chest',
      sided: 'limb',
      dose: hold(3, 20),
      start: KNEES_BENT,
      end: {leg: [218, 95], arm: {to: [-13, 25], tip: 120}, arrows: [[-8, 38, -90]]},
    },
    {
      id: 'heel_sit_reach',
      alsoLoads: [...ON_HANDS_AND_KNEES, 'thoracic'],
      dose: hold(3, 30),
      start: ALL_FOURS,
      end: {
        hip: [-20, 15],
        spine: [115, 92, 72],
        head: [72],
        leg: [61, -88, -88],
        farLeg: [61, -88, -88],
        arm: palmAt(34),
        farArm: palmAt(34),
        arrows: [[-6, 31, -90]],
      },
    },
  ),
  ladder(
    'stretch',
    {alsoLoads: ['thoracic', 'shoulder', 'elbow']},
    {
      id: 'prone_on_elbows',
      dose: hold(3, 30),
      start: FACE_DOWN,
      end: {...PROPPED_UP, arrows: [[48, 20, 180]]},
    },
    {
      id: 'prone_press_up',
      alsoLoads: ['thoracic', 'shoulder', 'elbow', 'wrist'],
      dose: reps(2, 10, 2),
      start: FACE_DOWN,
      end: {spine: [105, 135, 158], head: [165], arm: palmAt(30), arrows: [[40, 26, 180]]},
    },
  ),
  ladder(
    'stretch',
    {sided: 'direction', alsoLoads: ['pelvis', 'thoracic', 'knee']},
    {
      id: 'knee_roll',
      dose: reps(2, 8, 5),
      start: KNEES_BENT,
      end: {
        view: 'front',
        floor: false,
        hip: [0, 14],
        head: [270],
        arm: [110],
        leg: [
          [140, 0.95],
          [42, 0.95],
        ],
        farLeg: [
          [135, 0.95],
          [45, 0.85],
          [110, 0.5],
        ],
        props: [{kind: 'mat'}],
        arrows: [[46, 16, 180]],
      },
    },
  ),
  ladder(
    'strength',
    {alsoLoads: ['pelvis']},
    {
      id: 'lying_march',
      dose: reps(2, 10),
      start: KNEES_BENT,
      end: {leg: [180, 90], arrows: [[36, 22, 180]]},
    },
    {
      id: 'dead_bug',
      alsoLoads: ['pelvis', 'shoulder'],
      dose: reps(3, 8),
      start: {...FACE_UP, arm: [180], leg: [180, 90]},
      end: {arm: [180], farArm: [245], leg: [100], farLeg: [180, 90]},
    },
    {
      id: 'curl_up',
      alsoLoads: ['neck', 'thoracic'],
      dose: reps(3, 12),
      start: KNEES_BENT,
      end: {spine: [270, 258, 230], head: [220], arm: [102], arrows: [[-46, 16, 170]]},
    },
  ),
  ladder(
    'strength',
    {alsoLoads: ON_FOREARMS},
    {
      id: 'knee_plank',
      dose: hold(3, 20),
      start: {...FACE_DOWN, ...PROPPED_UP},
      end: {...KNEE_PLANK, arrows: [[0, 21, 180]]},
    },
    {
      id: 'plank',
      alsoLoads: [...ON_FOREARMS, 'ankle'],
      dose: hold(3, 30),
      start: {...FACE_DOWN, ...PROPPED_UP},
      end: {...KNEE_PLANK, hip: [0, 15.5], spine: [97], leg: [-83, -83, 0], arrows: [[0, 25, 180]]},
    },
  ),
  ladder(
    'strength',
    {sided: 'limb', alsoLoads: ON_FOREARMS},
    {
      id: 'knee_side_plank',
      dose: hold(3, 15),
      start: {...ON_ONE_ELBOW, leg: [82, [85, 0.4]], farLeg: [88, [90, 0.4], [90, 0.3]]},
      end: {
        hip: [2, 17],
        spine: [246],
        arm: [66],
        leg: [62, [85, 0.4]],
        farLeg: [68, [90, 0.4], [90, 0.3]],
        arrows: [[10, 32, 180]],
      },
    },
    {
      id: 'side_plank',
      alsoLoads: [...ON_FOREARMS, 'ankle'],
      dose: hold(3, 20),
      start: {...ON_ONE_ELBOW, leg: [82], farLeg: [88, 88, [90, 0.3]]},
      end: {
        hip: [2, 21],
        spine: [254],
        arm: [172],
        leg: [68],
        farLeg: [73, 73, [90, 0.3]],
        arrows: [[8, 35, 180]],
      },
    },
  ),
].flat();
