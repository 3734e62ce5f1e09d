import type {Pose} from '../figure';
import type {FitnessTest} from './batteries';

const SEATED = {hip: [0, 28], leg: [86, 0], props: [{kind: 'chair', x: 0}]} as const;

/** The telling moment of each test, for the drawing beside its protocol. */
export const FITNESS_POSES: Record<FitnessTest, Pose> = {
  push_ups: {spine: [107], hip: [0, 23], leg: [-73, -73, 10], arm: {to: [27, 2], tip: 90}},
  sit_ups: {spine: [235, 220, 205], hip: [0, 6], leg: {to: [32, 3], tip: 84}, arm: [110, 250]},
  sit_and_reach: {
    spine: [160, 140, 120],
    hip: [0, 6],
    leg: [88],
    arm: [85],
    props: [{kind: 'box', from: 51, to: 72, height: 20}],
  },
  step_test: {
    hip: [2, 49],
    spine: [174],
    leg: {to: [22, 21], tip: 84},
    farLeg: {to: [0, 3], tip: 84},
    arm: [-20, 30],
    farArm: [25, 90],
    props: [{kind: 'box', from: 15, to: 45, height: 18}],
  },
  grip: {...SEATED, arm: [0, 90], props: [...SEATED.props, {kind: 'ball', at: 'grip', radius: 5}]},
  chair_stand: {
    hip: [10, 38],
    spine: [150],
    leg: {to: [22, 3], tip: 84},
    arm: [20, [170, 0.5], [220, 0.6]],
    props: SEATED.props,
    arrows: [[48, 48, 180]],
  },
  arm_curl: {
    ...SEATED,
    arm: [0, 120],
    farArm: [0],
    props: [...SEATED.props, {kind: 'weight', at: 'grip'}],
  },
  six_min_walk: {leg: [22, 14], farLeg: [-12, -30], arm: [-25, 5], farArm: [22, 60]},
  two_min_step: {leg: [70, 0], farLeg: [0], arm: [-25, 40], farArm: [25, 100]},
  chair_sit_and_reach: {
    hip: [8, 28],
    spine: [145, 125, 110],
    leg: [59],
    farLeg: [86, 0],
    arm: [35],
    props: SEATED.props,
  },
  back_scratch: {
    view: 'back',
    arm: [170, -35, -10],
    farArm: [-8, 135, 165],
    highlight: ['upperArm', 'forearm', 'hand', 'farUpperArm', 'farForearm', 'farHand'],
  },
  up_and_go: {
    hip: [42, 48],
    spine: [172],
    leg: [22, 14],
    farLeg: [-12, -30],
    arm: [-25, 5],
    farArm: [22, 60],
    props: [...SEATED.props, {kind: 'box', from: 78, to: 84, height: 12}],
  },
};
