import {hold, laddersFor, reps} from './ladder';
import {
  ARM_CLOSE_UP,
  ARM_REST,
  BUST,
  BUST_FACE_ON,
  DUMBBELL,
  FOREARM_ON_TABLE,
  arc,
  ball,
  hammer,
} from './stances';

const ladder = laddersFor('wrist');

const ARM_HELD_OUT = {...BUST, twist: 20, arm: [88], farArm: [5]};
const WEIGHT_IN_HAND = {...FOREARM_ON_TABLE, props: [ARM_REST, DUMBBELL]};

export const WRIST = [
  ladder(
    'posture',
    {sided: 'limb'},
    {
      id: 'tendon_glide',
      dose: reps(2, 8),
      start: {...ARM_CLOSE_UP, arm: [70, 180, 228], thumb: 165},
      end: {arm: [70, 180, 118], thumb: 65, arc: arc('wrist', 215, 125, 11)},
    },
  ),
  ladder(
    'stretch',
    {alsoLoads: ['elbow']},
    {
      id: 'prayer_stretch',
      dose: hold(3, 20),
      start: {...BUST_FACE_ON, arm: {to: [2, 73], tip: 180, flip: true}},
      end: {
        arm: {to: [2, 63], tip: 180, flip: true},
        arrows: [
          [23, 72, 0],
          [-23, 72, 0],
        ],
      },
    },
    {
      id: 'wrist_flexor_stretch',
      sided: 'limb',
      dose: hold(3, 30),
      start: ARM_HELD_OUT,
      end: {arm: [88, 88, 185], farArm: {to: [30, 77], tip: 195}, arrows: [[40, 83, -90]]},
    },
  ),
  ladder(
    'stretch',
    {sided: 'limb'},
    {
      id: 'wrist_drop',
      dose: reps(2, 8, 5),
      start: {...FOREARM_ON_TABLE, thumb: 55},
      end: {arm: [0, 90, 25], thumb: -5, arc: arc('wrist', 90, 35, 11)},
    },
    {
      id: 'wrist_extensor_stretch',
      alsoLoads: ['elbow'],
      dose: hold(3, 30),
      start: ARM_HELD_OUT,
      end: {arm: [88, 88, 0], farArm: {to: [29, 67], tip: 170}, arrows: [[40, 72, -90]]},
    },
  ),
  ladder(
    'stretch',
    {sided: 'limb'},
    {
      id: 'wrist_side_glide',
      dose: reps(2, 10, 3),
      start: {...FOREARM_ON_TABLE, arm: [0, 90, 112], thumb: 170},
      end: {arm: [0, 90, 56], thumb: 115, arc: arc('wrist', 112, 55, 11)},
    },
  ),
  ladder(
    'strength',
    {sided: 'limb', alsoLoads: ['elbow']},
    {
      id: 'wrist_hold',
      dose: hold(3, 20),
      start: {...WEIGHT_IN_HAND, arm: [0, 90, 40]},
      end: {arm: [0, 90, 98], arc: arc('wrist', 45, 98, 11)},
    },
    {
      id: 'slow_wrist_lowering',
      dose: reps(3, 12),
      start: {...WEIGHT_IN_HAND, arm: [0, 90, 145]},
      end: {arm: [0, 90, 38], arc: arc('wrist', 135, 45, 11)},
    },
  ),
  ladder(
    'strength',
    {sided: 'limb', alsoLoads: ['elbow']},
    {
      id: 'wrist_curl',
      dose: reps(3, 12),
      start: {...WEIGHT_IN_HAND, arm: [0, 90, 50], thumb: 125},
      end: {arm: [0, 90, 145], thumb: 215, arc: arc('wrist', 55, 140, 11)},
    },
  ),
  ladder(
    'strength',
    {sided: 'limb', alsoLoads: ['elbow']},
    {
      id: 'hammer_lift',
      dose: reps(2, 10),
      start: {...ARM_CLOSE_UP, arm: [0, 90, 62], props: [ARM_REST, hammer(140)]},
      end: {arm: [0, 90, 108], props: [ARM_REST, hammer(192)], arc: arc('grip', 130, 172, 14)},
    },
  ),
  ladder(
    'strength',
    {sided: 'limb', alsoLoads: ['elbow']},
    {
      id: 'ball_squeeze',
      dose: reps(2, 10, 5),
      start: {...ARM_CLOSE_UP, thumb: 175, props: [ball([18.8, 44], 3)]},
      end: {
        arm: [0, 90, 112],
        thumb: 160,
        props: [ball([18, 44], 2)],
        arrows: [
          [18, 54, 0],
          [20, 32, 180],
        ],
      },
    },
  ),
].flat();
