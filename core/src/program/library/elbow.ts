import type {Pose} from '../../figure';
import {hold, laddersFor, reps} from './ladder';
import {
  BUST,
  BUST_FACE_ON,
  DUMBBELL,
  HAND_IN_LAP,
  SEATED,
  STANDING,
  arc,
  ball,
  band,
  chair,
  hammer,
  table,
  wall,
} from './stances';

const ladder = laddersFor('elbow');

const HOLDING_HAMMER: Pose = {
  ...BUST_FACE_ON,
  arm: [12, [80, 0.3], [80, 0.3]],
  farArm: [-10, -4],
  props: [hammer(178)],
};

export const ELBOW = [
  ladder(
    'stretch',
    {sided: 'limb'},
    {
      id: 'assisted_elbow_bend',
      dose: hold(3, 20),
      start: {...BUST, arm: [25, 95], farArm: [0]},
      end: {arm: [45, 192], farArm: {to: [15, 76], tip: 230}, arrows: [[26, 80, -90]]},
    },
    {
      id: 'overhead_triceps_stretch',
      alsoLoads: ['shoulder'],
      dose: hold(3, 30),
      start: {...BUST, arm: [135], farArm: [0]},
      end: {head: [160, 150], arm: [196, -22], farArm: [150, 250], arrows: [[2, 103, -90]]},
    },
  ),
  ladder(
    'stretch',
    {sided: 'limb'},
    {
      id: 'elbow_hang',
      dose: hold(3, 60),
      start: {
        ...SEATED,
        arm: [68, 150],
        farArm: HAND_IN_LAP,
        props: [chair(), table(10, 52, 41), ball([14, 44], 3)],
      },
      end: {arm: [68, 76], arc: arc('elbow', 145, 95, 25)},
    },
  ),
  ladder(
    'stretch',
    {sided: 'limb', alsoLoads: ['wrist']},
    {
      id: 'palm_up_stretch',
      dose: hold(3, 20),
      start: HOLDING_HAMMER,
      end: {props: [hammer(78)], arc: arc('grip', 165, 100, 17)},
    },
  ),
  ladder(
    'stretch',
    {sided: 'limb', alsoLoads: ['wrist']},
    {
      id: 'palm_down_stretch',
      dose: hold(3, 20),
      start: HOLDING_HAMMER,
      end: {props: [hammer(275)], arc: arc('grip', 170, 245, 15)},
    },
  ),
  ladder(
    'strength',
    {sided: 'limb', alsoLoads: ['shoulder', 'wrist']},
    {
      id: 'seated_curl',
      dose: reps(2, 12),
      start: {...SEATED, arm: [0, 5], farArm: HAND_IN_LAP, props: [chair(), DUMBBELL]},
      end: {arm: [8, 148], arc: arc('elbow', 80, 135, 26)},
    },
  ),
  ladder(
    'strength',
    {sided: 'limb', alsoLoads: ['shoulder', 'wrist']},
    {
      id: 'band_press_down',
      dose: reps(2, 12),
      start: {...STANDING, arm: [5, 120], farArm: [0], props: [wall(34), band([34, 98], 'grip')]},
      end: {arm: [10, 22], arrows: [[24, 58, 0]]},
    },
  ),
  ladder(
    'strength',
    {sided: 'limb', alsoLoads: ['wrist']},
    {
      id: 'hammer_turn',
      dose: reps(2, 10),
      start: {...HOLDING_HAMMER, props: [hammer(240)]},
      end: {props: [hammer(110)], arc: arc('grip', 200, 128, 17)},
    },
  ),
].flat();
