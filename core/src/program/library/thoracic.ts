import {ON_HANDS_AND_KNEES, hold, laddersFor, reps} from './ladder';
import {
  ALL_FOURS,
  BUST_FACE_ON,
  DUMBBELL,
  KNEES_BENT,
  SEATED,
  SEATED_FACE_ON,
  STANDING,
  STANDING_FACE_ON,
  arc,
  ball,
  band,
  chair,
  footAt,
  wall,
} from './stances';

const ladder = laddersFor('thoracic');

export const THORACIC = [
  ladder(
    'posture',
    {},
    {
      id: 'rib_breathing',
      dose: reps(2, 6),
      start: {...BUST_FACE_ON, arm: [38, -85]},
      end: {
        arm: [55, -72],
        arrows: [
          [20, 59, 90],
          [-20, 59, -90],
        ],
      },
    },
    {
      id: 'wall_stand',
      alsoLoads: ['neck'],
      dose: hold(3, 30),
      start: {...STANDING, spine: [184, 176, 156], head: [135, 172], props: [wall(-8)]},
      end: {spine: [180], head: [180], arrows: [[16, 90, 180]]},
    },
  ),
  ladder(
    'stretch',
    {},
    {
      id: 'chair_back_arch',
      alsoLoads: ['lumbar'],
      dose: reps(2, 8, 3),
      start: {...SEATED, arm: [35, 210]},
      end: {spine: [178, 182, 210], head: [215], arm: [68, 240], arc: arc('ribs', 170, 205, 39)},
    },
    {
      id: 'roller_back_arch',
      alsoLoads: ['neck', 'lumbar', 'shoulder'],
      dose: reps(2, 8, 3),
      start: {
        ...KNEES_BENT,
        spine: [245, 240, 235],
        head: [228],
        arm: [170, 290],
        props: [ball([-19, 5], 5)],
      },
      end: {spine: [240, 240, 268], head: [280], arm: [215, 335], arc: arc('ribs', 225, 265, 40)},
    },
  ),
  ladder(
    'stretch',
    {alsoLoads: ['lumbar', 'shoulder']},
    {
      id: 'seated_back_rounding',
      dose: hold(3, 15),
      start: {...SEATED, arm: [85]},
      end: {spine: [188, 170, 138], head: [118], arm: [72], arrows: [[34, 54, 90]]},
    },
    {
      id: 'cat_cow',
      alsoLoads: ['neck', 'lumbar', ...ON_HANDS_AND_KNEES],
      dose: reps(2, 10),
      start: {...ALL_FOURS, spine: [68, 90, 124], head: [142]},
      end: {spine: [138, 108, 70], head: [48], arrows: [[13, 44, 180]]},
    },
  ),
  ladder(
    'stretch',
    {sided: 'direction', alsoLoads: ['neck', 'lumbar']},
    {
      id: 'seated_trunk_turn',
      dose: reps(2, 8, 3),
      start: {...SEATED_FACE_ON, arm: [8, -128]},
      end: {twist: 55, face: 75, arm: [45, -140], farArm: [35, 135], arrows: [[17, 60, 90]]},
    },
    {
      id: 'kneeling_trunk_turn',
      alsoLoads: ['neck', 'lumbar', ...ON_HANDS_AND_KNEES],
      dose: reps(2, 8, 3),
      start: ALL_FOURS,
      end: {arm: [182], face: 0, arc: arc('shoulder', 105, 165, 33)},
    },
  ),
  ladder(
    'stretch',
    {sided: 'direction', alsoLoads: ['lumbar', 'shoulder']},
    {
      id: 'seated_side_reach',
      dose: hold(3, 15),
      start: SEATED_FACE_ON,
      end: {
        spine: [180, 168, 150],
        arm: [8, -15],
        farArm: [172, 122],
        arc: arc('ribs', 140, 110, 40),
      },
    },
    {
      id: 'standing_side_reach',
      alsoLoads: ['lumbar', 'shoulder', 'pelvis'],
      dose: hold(3, 20),
      start: STANDING_FACE_ON,
      end: {
        spine: [176, 162, 144],
        arm: [0, -15],
        farArm: [166, 116],
        arc: arc('ribs', 135, 105, 40),
      },
    },
  ),
  ladder(
    'strength',
    {alsoLoads: ['shoulder', 'elbow', 'wrist']},
    {
      id: 'seated_band_row',
      dose: reps(3, 12),
      start: {...SEATED, arm: [74], props: [chair(), wall(56), band([56, 46], 'grip')]},
      end: {arm: [-40, 85], arrows: [[34, 54, -90]]},
    },
    {
      id: 'bent_over_row',
      alsoLoads: ['shoulder', 'elbow', 'wrist', 'lumbar', 'pelvis', 'knee', 'ankle'],
      dose: reps(3, 10),
      start: {hip: [-8, 47], spine: [118], leg: footAt(0), arm: [0], props: [DUMBBELL]},
      end: {arm: [-100, 5], arrows: [[20, 32, 180]]},
    },
  ),
].flat();
