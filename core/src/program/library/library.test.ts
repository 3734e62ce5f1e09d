import {expect, test} from 'vitest';
import {drawFigure} from '../../figure';
import {bodyLayers} from '../../figure/body';
import {boundsOf} from '../../figure/geometry';
import {jointsOf} from '../../figure/skeleton';
import {CATEGORIES, areaSchema, programItemSchema} from '../../records';
import {itemVersion, programItemFor} from '../items';
import {EFFORTS, LIBRARY_EXERCISES} from '.';

test('the library has 90 or more exercises, in every region and category', () => {
  const valuesOf = field => new Set(LIBRARY_EXERCISES.map(exercise => exercise[field]));
  expect(valuesOf('id').size).toBe(LIBRARY_EXERCISES.length);
  expect(LIBRARY_EXERCISES.length).toBeGreaterThanOrEqual(90);
  expect(valuesOf('targetRegion')).toEqual(new Set(areaSchema.options));
  expect(valuesOf('category')).toEqual(new Set(CATEGORIES));
});

test('every exercise has a valid dose, an easier version and a harder one', () => {
  for (const exercise of LIBRARY_EXERCISES) {
    const usual = programItemFor(exercise);
    for (const item of [usual, ...EFFORTS.map(effort => itemVersion(usual, effort))])
      expect(programItemSchema.parse(item), exercise.id).toEqual(item);
  }
});

test('every exercise has two different drawings, and nobody sinks into the floor', () => {
  const frame = {width: 100, height: 100};
  for (const {id, poses} of LIBRARY_EXERCISES) {
    expect(drawFigure(poses.start, frame), id).not.toEqual(drawFigure(poses.end, frame));
    for (const pose of Object.values(poses)) {
      expect(JSON.stringify(drawFigure(pose, frame)), id).not.toContain('NaN');
      if (pose.floor === false || pose.only) continue;
      const body = bodyLayers(pose, jointsOf(pose, pose.hip)).filter(
        ({colour}) => colour !== 'tint',
      );
      expect.soft(boundsOf(body.flatMap(({capsules}) => capsules)).bottom, id).toBeGreaterThan(-2);
    }
  }
});

test('an exercise drawn with something in the hand loads the wrist and the elbow', () => {
  const gripping = LIBRARY_EXERCISES.filter(({poses}) =>
    poses.start.props?.some(prop => Object.values(prop).flat().includes('grip')),
  );
  expect(gripping.length).toBeGreaterThan(15);
  for (const {id, targetRegion, alsoLoads} of gripping)
    expect
      .soft([targetRegion, ...alsoLoads], id)
      .toEqual(expect.arrayContaining(['wrist', 'elbow']));
});
