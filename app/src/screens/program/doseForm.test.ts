import {libraryExercise, programItemFor} from '@plumbline/core';
import {expect, test} from 'vitest';
import {checkDoseForm, doseValuesOf} from './doseForm';

const squat = programItemFor(libraryExercise('squat'));
const check = typed => checkDoseForm(squat, {...doseValuesOf(squat), ...typed});

test('counts are read as people type them, and a blank is no value', () => {
  expect(check({})).toEqual({value: squat});
  expect(check({sets: ' ４ ', reps: '', holdSec: '45.'})).toEqual({
    value: {...squat, sets: 4, reps: null, holdSec: 45},
  });
});

test.each([
  [{sets: ''}, {sets: 'required'}],
  [{sets: '0'}, {sets: 'too_small'}],
  [{reps: '2,5'}, {reps: 'not_whole'}],
  [{reps: '8-12'}, {reps: 'not_whole'}],
  [{daysPerWeek: '8'}, {daysPerWeek: 'too_big'}],
  [{reps: ''}, {reps: 'program:problems.repsOrHold'}],
  [{note: 'x'.repeat(501)}, {note: 'too_long'}],
])('a bad dose names its field: %#', (typed, problems) => {
  expect(check(typed)).toEqual({problems});
});
