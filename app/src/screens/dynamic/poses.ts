import type {DynamicTest, Pose} from '@plumbline/core';

/** The lowest point of each test, as each clip should show it. The working leg is the near one. */
export const TEST_POSES: Record<DynamicTest, Record<'front' | 'side', Pose>> = {
  squat: {
    front: {
      view: 'front',
      spine: [
        [180, 0.85],
        [180, 0.85],
        [180, 0.85],
      ],
      leg: [[40, 0.55], -4],
      arm: [
        [25, 0.7],
        [-125, 0.9],
      ],
    },
    side: {spine: [148], head: [165], leg: [82, -28, 84], arm: [90]},
  },
  step_up: {
    front: {
      view: 'front',
      hip: [0, 50],
      leg: [[4, 0.3], 0],
      farLeg: [0, 0],
      props: [{kind: 'box', from: 0, to: 24, height: 17}],
    },
    side: {
      hip: [0, 50],
      spine: [170],
      leg: {to: [18, 20], tip: 84},
      farLeg: [-6, -8, 84],
      props: [{kind: 'box', from: 10, to: 40, height: 17}],
    },
  },
  single_leg_squat: {
    front: {
      view: 'front',
      leg: [[0, 0.7], -3],
      farLeg: [
        [-8, 0.6],
        [-4, 0.55],
      ],
      arm: [70, 80],
    },
    side: {spine: [156], head: [168], leg: [52, -24, 84], farLeg: [62, 58], arm: [90]},
  },
};
