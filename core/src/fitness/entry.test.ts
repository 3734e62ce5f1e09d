import fc from 'fast-check';
import {expect, test} from 'vitest';
import {readTypedScore} from './entry';
import {REACH_BOX_TOES, scoreScale} from './scale';

const read = (name, text, units = 'metric', zeroAt = 0) =>
  readTypedScore(name, text, scoreScale(name, units, zeroAt));

test.each([
  ['push_ups', '', null],
  ['push_ups', '  ', null],
  ['push_ups', '0', 0],
  ['push_ups', '１２', 12],
  ['up_and_go', '6,4', 6.4],
  ['up_and_go', '6.45', 6.5],
  ['back_scratch', '−3,5', -3.5],
  ['back_scratch', '-0', 0],
])('%s typed as "%s" is %s', (name, text, value) => {
  const typed = read(name, text);
  expect([typed.value, typed.doubt]).toEqual([value, undefined]);
});

test.each([
  ['chair_stand', '30', undefined],
  ['chair_stand', '31', 'unlikely'],
  ['chair_stand', '60', 'unlikely'],
  ['chair_stand', '61', 'out_of_range'],
  ['chair_stand', '-1', 'out_of_range'],
  ['chair_stand', '8.5', 'not_whole'],
  ['chair_stand', 'eight', 'not_a_number'],
  ['up_and_go', '1.9', 'out_of_range'],
  ['up_and_go', '2.9', 'unlikely'],
  ['step_test', '29', 'out_of_range'],
])('%s typed as "%s" raises %s', (name, text, doubt) => {
  expect(read(name, text).doubt).toBe(doubt);
});

test('a walk of 1,020 yards is not read as one yard', () => {
  expect(read('six_min_walk', '1,020', 'imperial').value).toBe(932.688);
});

test('bounds apply to the stored score, whatever the units', () => {
  expect(read('grip', '130', 'imperial').doubt).toBeUndefined();
  expect(read('grip', '130').doubt).toBe('out_of_range');
});

test('only a figure that more digits could mend may be unfinished', () => {
  expect(['10', '1040'].map(text => read('step_test', text).mayBeUnfinished)).toEqual([
    true,
    false,
  ]);
  expect(['-', '-90'].map(text => read('back_scratch', text).mayBeUnfinished)).toEqual([
    true,
    false,
  ]);
});

test('a reach is stored with the toes at 0 on any box', () => {
  expect(REACH_BOX_TOES.map(toes => read('sit_and_reach', '24.1', 'metric', toes).value)).toEqual([
    24.1, 1.1, -1.9,
  ]);
});

test('an imperial score reopens as it was typed, and saves again unchanged', () => {
  const cases = fc.constantFrom(
    ['grip', 0, 10],
    ['back_scratch', 0, 10],
    ['sit_and_reach', 26, 10],
    ['six_min_walk', 0, 1],
  );
  fc.assert(
    fc.property(
      cases,
      fc.integer({min: -300, max: 1300}),
      ([name, zeroAt, marksPerUnit], marks) => {
        const text = String(marks / marksPerUnit);
        const {value} = read(name, text, 'imperial', zeroAt);
        const reopened = String(scoreScale(name, 'imperial', zeroAt).toReading(value));
        expect(reopened).toBe(text);
        expect(read(name, reopened, 'imperial', zeroAt).value).toBe(value);
      },
    ),
  );
});
