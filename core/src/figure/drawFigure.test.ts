import fc from 'fast-check';
import {expect, test} from 'vitest';
import {drawFigure} from './drawFigure';
import {distance, step} from './geometry';
import {jointsOf} from './skeleton';

const heading = fc.integer({min: -360, max: 360});
const bone = fc.oneof(heading, fc.tuple(heading, fc.constantFrom(0, 0.1, 0.5, 1)));
const bones = fc.array(bone, {maxLength: 3});

test('any pose is drawn inside its frame', () => {
  const poses = fc.record({
    view: fc.constantFrom('side', 'front', 'back'),
    spine: bones,
    head: bones,
    arm: bones,
    farLeg: bones,
  });
  fc.assert(
    fc.property(poses, pose => {
      const paths = drawFigure(pose, {width: 120, height: 80})
        .map(({path}) => path)
        .join('');
      const points = [...paths.matchAll(/(-?[\d.]+) (-?[\d.]+)(?=[ALZ])/g)];
      expect(paths).not.toContain('NaN');
      expect(points.length).toBeGreaterThan(100);
      expect(points.filter(([, x, y]) => +x < 0 || +x > 120 || +y < 0 || +y > 80)).toEqual([]);
    }),
  );
});

test('a limb reaches any point within its length, and keeps its bones whole', () => {
  fc.assert(
    fc.property(heading, fc.integer({min: 2, max: 47}), (towards, reach) => {
      const to = step([0, 50], towards, reach);
      const {hip, knee, ankle} = jointsOf({leg: {to}}, [0, 50]);
      expect(distance(ankle, to)).toBeCloseTo(0);
      expect(distance(hip, knee)).toBeCloseTo(24);
    }),
  );
});

test('face on, the far limbs mirror the near ones', () => {
  const {wrist, farWrist} = jointsOf({view: 'front', arm: [70, 160]}, [0, 50]);
  expect(farWrist[0]).toBeCloseTo(-wrist[0]);
  expect(farWrist[1]).toBeCloseTo(wrist[1]);
});
