import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {
  along,
  anyPicture,
  anySize,
  mirrored,
  pictureWith,
  subjectWith,
} from '../posture/testing/pictures';
import {clipFrameAt, clipFrameTime, isDynamicClipTooLong} from './frames';
import {dynamicLandmarks, readDynamic} from './readings';
import {DYNAMIC_CHECKS, dynamicRules, watchedDynamicChecks} from './rules';

/** From the front, with the knee `degrees` towards the midline and the whole leg slanted. */
function frontClip(leg, degrees, size = {width: 900, height: 1200}, slant = 0) {
  const towardsRight = leg === 'R' ? degrees : -degrees;
  const knee = [size.width / 2, size.height / 2];
  const hip = along(knee, slant - 90 - towardsRight / 2, 60);
  const ankle = along(knee, slant + 90 + towardsRight / 2, 90);
  return pictureWith(
    'front',
    {[`hip.${leg}`]: hip, [`knee.${leg}`]: knee, [`ankle.${leg}`]: ankle},
    size,
  );
}

function sideClip(lean) {
  const hip = [300, 800];
  return pictureWith('right', {
    hip,
    knee: [540, 800],
    ankle: [540, 1040],
    shoulder: along(hip, lean - 90, 280),
  });
}

const ticked = (...checks) =>
  checks.map(check => ({key: `dynamic.${check}`, value: 1, unit: 'count'}));
const evaluate = (...parts) => dynamicRules.evaluate(subjectWith(...parts));
const found = (...parts) =>
  evaluate(...parts).findings.map(({code, side, severity}) => `${code} ${side} ${severity}`);

describe('valgus', () => {
  it('is the true angle at any aspect ratio and slant, and bow legs are never valgus', () => {
    fc.assert(
      fc.property(
        fc.constantFrom('L', 'R'),
        fc.integer({min: -60, max: 60}),
        anySize,
        fc.integer({min: -25, max: 25}),
        (leg, degrees, size, slant) => {
          const {measurements, findings} = evaluate([frontClip(leg, degrees, size, slant)]);
          expect(measurements).toMatchObject([
            {key: `dynamic.squat.knee_valgus.${leg}`, value: degrees},
          ]);
          expect(findings).toHaveLength(degrees > 10 ? 1 : 0);
        },
      ),
    );
  });

  it.each([
    [10, []],
    [20, ['dynamic.knee_valgus L mild']],
    [20.1, ['dynamic.knee_valgus L moderate']],
  ])('of %d° finds %j', (degrees, findings) => {
    expect(found([frontClip('L', degrees)])).toEqual(findings);
  });

  it('is read only on the working leg', () => {
    expect(found([frontClip('L', 25)], {dynamicTest: 'step_up', side: 'R'})).toEqual([]);
  });
});

it('gives a mirrored pose, with the side swapped, the same angles', () => {
  const anyClip = fc
    .constantFrom('front', 'back', 'left', 'right')
    .chain(view => anyPicture(view, dynamicLandmarks(view, 'L')));
  const angles = (clip, side) => readDynamic(clip, side).map(({metric, value}) => [metric, value]);
  fc.assert(
    fc.property(anyClip, clip => {
      expect(angles(clip, 'L')).not.toEqual([]);
      expect(angles(mirrored(clip), 'R')).toEqual(angles(clip, 'L'));
    }),
  );
});

it.each([
  [45, []],
  [60, ['dynamic.trunk_lean none mild']],
  [100, ['dynamic.trunk_lean none moderate']],
])('reads a lean of %d° and the depth from the side, and finds %j', (lean, findings) => {
  expect(evaluate([sideClip(lean)]).measurements).toMatchObject([
    {key: 'dynamic.squat.trunk_lean', value: lean},
    {key: 'dynamic.squat.depth', value: 90, normHigh: null},
  ]);
  expect(found([sideClip(lean)])).toEqual(findings);
});

describe('the checklist', () => {
  const onLeft = {dynamicTest: 'single_leg_squat', side: 'L'};

  it('gives a mild finding on the working leg for each switch', () => {
    expect(found([], onLeft, ticked('heel_rise', 'knee_cave', 'pelvic_drop'))).toEqual([
      'dynamic.heel_rise L mild',
      'dynamic.knee_valgus L mild',
      'dynamic.pelvic_drop L mild',
    ]);
  });

  it('merges knee cave with a measured valgus', () => {
    expect(found([frontClip('R', 25)], {}, ticked('knee_cave'))).toEqual([
      'dynamic.knee_valgus R moderate',
    ]);
  });

  it('is resolved by a later filming of the same test and leg, and by nothing else', () => {
    const [{topic}] = evaluate([], onLeft, ticked('pelvic_drop')).findings;
    const clips = [frontClip('L', 0)];
    expect(evaluate(clips, onLeft).topics).toContain(topic);
    expect(evaluate(clips, {...onLeft, side: 'R'}).topics).not.toContain(topic);
    expect(evaluate(clips).topics).not.toContain(topic);
    expect(evaluate([sideClip(10)], onLeft).topics).not.toContain(topic);
    expect(evaluate([], onLeft).topics).toEqual([]);
  });

  it('counts as watched only what the clips can show, or everything when done by eye', () => {
    const fromSide = [sideClip(10)];
    expect(watchedDynamicChecks(fromSide, [])).toEqual(['heel_rise']);
    expect(watchedDynamicChecks(fromSide, ticked('knee_cave'))).toEqual(['heel_rise', 'knee_cave']);
    expect(watchedDynamicChecks([frontClip('L', 0)], [])).toEqual(DYNAMIC_CHECKS);
    expect(watchedDynamicChecks([], ticked('heel_rise'))).toEqual(DYNAMIC_CHECKS);
  });

  it('takes only a count of 0 or 1 under its own keys', () => {
    const check = fields =>
      dynamicRules.accepts.measurements({...ticked('heel_rise')[0], ...fields});
    expect(check({})).toEqual({});
    expect(check({value: 2})).toEqual({value: 'out_of_range'});
    expect(check({unit: 'deg'})).toEqual({unit: 'invalid'});
    expect(check({key: 'dynamic.wobble'})).toEqual({key: 'unknown'});
  });
});

describe('a clip', () => {
  it('may overrun 15 s by a moment, and no more', () => {
    expect([15_000, 15_400, 16_000].map(isDynamicClipTooLong)).toEqual([false, false, true]);
  });

  it('gives back each frame from its stored time, and has no frame past its end', () => {
    for (let frame = 0; frame < 450; frame++)
      expect(clipFrameAt(clipFrameTime(frame), 15_000)).toBe(frame);
    expect(clipFrameAt(15_000, 15_000)).toBe(449);
  });
});
