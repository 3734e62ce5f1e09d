import {hold, laddersFor, reps} from './ladder';
import {BUST, BUST_FACE_ON, KNEES_BENT, arc, band} from './stances';

const ladder = laddersFor('neck');

export const NECK = [
  ladder(
    'posture',
    {},
    {
      id: 'lying_chin_nod',
      dose: reps(2, 8, 5),
      start: {...KNEES_BENT, head: [258, 285]},
      end: {head: [274, 245], arc: arc('head', 200, 130, 16)},
    },
    {
      id: 'chin_tuck',
      dose: reps(2, 10, 5),
      start: {...BUST, head: [140, 185]},
      end: {head: [188, 175], arrows: [[18, 88, -90]]},
    },
  ),
  ladder(
    'stretch',
    {sided: 'direction'},
    {
      id: 'neck_side_tilt',
      dose: reps(2, 5, 5),
      start: BUST_FACE_ON,
      end: {head: [160, 142], arc: arc('collar', 182, 140, 27)},
    },
    {
      id: 'upper_trapezius_stretch',
      alsoLoads: ['shoulder'],
      dose: hold(3, 20),
      start: {...BUST_FACE_ON, arm: [155, 228, 275], farArm: [-10]},
      end: {head: [158, 138], arm: [138, 218, 275], arc: arc('collar', 205, 170, 29)},
    },
  ),
  ladder(
    'stretch',
    {sided: 'direction'},
    {
      id: 'neck_turn',
      dose: reps(2, 6, 5),
      start: BUST_FACE_ON,
      end: {face: 75, arrows: [[11, 93, 90]]},
    },
  ),
  ladder(
    'stretch',
    {},
    {
      id: 'chin_to_chest',
      dose: hold(3, 20),
      start: BUST,
      end: {head: [145, 112], arc: arc('collar', 175, 120, 27)},
    },
  ),
  ladder(
    'stretch',
    {alsoLoads: ['elbow', 'wrist']},
    {
      id: 'towel_look_up',
      dose: reps(2, 8),
      start: {...BUST, arm: {to: [16, 76]}, props: [band([-3, 85], 'grip')]},
      end: {head: [198, 228], arm: {to: [17, 82]}, arc: arc('collar', 170, 215, 27)},
    },
  ),
  ladder(
    'strength',
    {},
    {
      id: 'forehead_press',
      alsoLoads: ['shoulder', 'elbow', 'wrist'],
      dose: reps(2, 5, 5),
      start: BUST,
      end: {
        arm: {to: [11, 91], tip: 200},
        arrows: [
          [21, 97, -90],
          [-16, 97, 90],
        ],
      },
    },
    {
      id: 'head_lift',
      dose: reps(2, 8, 5),
      start: KNEES_BENT,
      end: {head: [248, 228], arrows: [[-42, 24, 180]]},
    },
  ),
  ladder(
    'strength',
    {sided: 'direction', alsoLoads: ['shoulder', 'elbow', 'wrist']},
    {
      id: 'neck_side_press',
      dose: reps(2, 5, 5),
      start: BUST_FACE_ON,
      end: {
        arm: {to: [10, 91], tip: 195},
        farArm: [-10, -4],
        arrows: [
          [21, 98, -90],
          [-16, 95, 90],
        ],
      },
    },
  ),
].flat();
