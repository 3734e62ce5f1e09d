import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {cameraAttitude} from './level';
import {pictureOverlay} from './overlay';
import {crossedLandmarks, uncrossedLandmarks} from './views';
import {facesOtherWay, postureLandmarks, readPosture} from './readings';
import {evaluatePosture, postureRules} from './rules';
import {along, anyPicture, anySize, mirrored, pictureWith, subjectWith} from './testing/pictures';

/** A line whose right end, the client's, is higher by `degrees`, as a camera rolled by `roll` sees it. */
function tilted(view, part, degrees, size = {width: 900, height: 1200}, roll = 0) {
  const right = [size.width / 2, size.height / 2];
  const heading = view === 'front' ? degrees : 180 - degrees;
  const left = along(right, heading + roll, Math.min(size.width, size.height) / 4);
  return pictureWith(view, {[`${part}.R`]: right, [`${part}.L`]: left}, size, -roll);
}

const sidePhoto = (view, earX, more = {}) =>
  pictureWith(view, {ear: [earX, 170], acromion: [450, 290], ...more});
const found = (...pictures) =>
  evaluatePosture(pictures).findings.map(({code, side, severity}) => `${code} ${side} ${severity}`);

describe('a tilt', () => {
  it('reads a true 6° at any aspect ratio, from the front and the back, once straightened', () => {
    fc.assert(
      fc.property(
        anySize,
        fc.constantFrom('front', 'back'),
        fc.integer({min: -15, max: 15}),
        (size, view, roll) => {
          expect(evaluatePosture([tilted(view, 'acromion', 6, size, roll)]).findings).toMatchObject(
            [{code: 'posture.shoulder_tilt', side: 'R', severity: 'moderate', figures: {value: 6}}],
          );
        },
      ),
    );
  });

  it.each([
    [2, []],
    [2.04, []],
    [2.1, ['posture.pelvic_tilt R mild']],
    [-5, ['posture.pelvic_tilt L mild']],
    [-5.1, ['posture.pelvic_tilt L moderate']],
    [80, ['posture.pelvic_tilt R moderate']],
  ])('of %d° finds %j', (degrees, findings) => {
    expect(found(tilted('front', 'asis', degrees))).toEqual(findings);
  });

  it('gives one finding from the larger of front and back', () => {
    expect(found(tilted('front', 'asis', 3), tilted('back', 'psis', -6))).toEqual([
      'posture.pelvic_tilt L moderate',
    ]);
  });

  it('is measured but not graded at the ears, and nothing else counts as examined', () => {
    expect(evaluatePosture([tilted('front', 'ear', 12)])).toMatchObject({
      findings: [],
      measurements: [{key: 'posture.ear_tilt', value: 12, normHigh: null}],
      topics: ['posture.ear_tilt'],
    });
  });

  it('is not read from one point, or from two on the same spot', () => {
    expect(
      readPosture(pictureWith('front', {'ear.L': [1, 1], 'asis.L': [9, 9], 'asis.R': [9, 9]})),
    ).toEqual([]);
  });
});

it('reads a mirrored pose alike, with the sides swapped', () => {
  const anyPhoto = fc
    .constantFrom('front', 'back', 'left', 'right')
    .chain(view => anyPicture(view, postureLandmarks(view)));
  fc.assert(
    fc.property(anyPhoto, photo => {
      const expected = readPosture(photo).map(({value, unit}) =>
        unit === 'deg' ? 0 - value : value,
      );
      expect(readPosture(mirrored(photo)).map(({value}) => value)).toEqual(expected);
    }),
  );
});

it.each([
  ['right', 495, []],
  ['right', 500, ['posture.forward_head none mild']],
  ['left', 360, ['posture.forward_head none mild']],
  ['left', 355, ['posture.forward_head none moderate']],
  ['right', 355, []],
])('facing %s with the ear at %d of 900 finds %j', (view, earX, findings) => {
  expect(found(sidePhoto(view, earX))).toEqual(findings);
});

describe('points that contradict the view', () => {
  it('are noticed pair by pair, and swapped back', () => {
    const photo = pictureWith('back', {
      'ear.L': [400, 170],
      'ear.R': [500, 170],
      'psis.L': [490, 560],
      'psis.R': [410, 550],
    });
    expect(crossedLandmarks(photo)).toEqual(['psis']);
    const mended = {...photo, points: uncrossedLandmarks(photo)};
    expect(crossedLandmarks(mended)).toEqual([]);
    expect(found(mended)).toEqual(['posture.pelvic_tilt L moderate']);
  });

  it('are noticed from the side, where the ASIS outweighs a retracted head', () => {
    const legs = {asis: [500, 560], knee: [450, 830]};
    expect(facesOtherWay(sidePhoto('left', 460, legs))).toBe(true);
    expect(facesOtherWay(sidePhoto('left', 520))).toBe(true);
    expect(facesOtherWay(sidePhoto('right', 380, legs))).toBe(false);
  });
});

describe('the rules', () => {
  it('work from the newest photo of a view, whatever figures were sent', () => {
    const claimed = [{key: 'posture.shoulder_tilt', value: 0, unit: 'deg', source: 'landmarks'}];
    const subject = subjectWith(
      [tilted('front', 'acromion', 9), tilted('front', 'acromion', 4)],
      {},
      claimed,
    );
    expect(postureRules.evaluate(subject).measurements).toMatchObject([{value: 4}]);
  });

  it('refuse points that do not belong, and typed angles', () => {
    const subject = subjectWith([pictureWith('back', {})]);
    const {landmarks, measurements} = postureRules.accepts;
    const set = (key, ...names) => ({key, points: names.map(name => ({name, x: 0, y: 0}))});
    expect(landmarks(set('m0', 'psis.L', 'ear.R'), subject)).toEqual({});
    expect(landmarks(set('m0', 'asis.L'), subject)).toEqual({'points.0.name': 'invalid'});
    expect(landmarks(set('m0', 'ear.L', 'ear.L'), subject)).toEqual({'points.1.name': 'invalid'});
    expect(landmarks(set('m1'), subject)).toEqual({key: 'unknown'});
    expect(measurements({key: 'posture.ear_tilt', source: 'manual'}, subject)).toEqual({
      source: 'invalid',
    });
  });
});

it('hangs the plumb line through the ankle and labels each reading', () => {
  const photo = sidePhoto('right', 513, {ankle: [432, 1070]});
  const {plumbLine, readings, dots} = pictureOverlay(photo, readPosture(photo));
  expect(plumbLine[0].x).toBeCloseTo(432);
  expect(readings).toMatchObject([{label: '7 %', verdict: 'mild'}]);
  expect(dots).toHaveLength(3);
});

it.each([
  [[0.05, 9.8, 0.5], 'level', 0.3],
  [[0.51, 9.8, 0], 'rolled', 3],
  [[-0.51, 9.8, 2], 'pitched', -3],
  [[0.02, 0.01, 9.8], 'pitched', 0],
])('calls a phone that reads %j %s', (acceleration, verdict, roll) => {
  expect(cameraAttitude(acceleration)).toEqual({verdict, rollDeg: expect.closeTo(roll, 1)});
});
