import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {addDays} from './calendar';
import {parseTypedDay, parseTypedNumber, parseTypedTime} from './typedInput';

test.each([
  ['6,4', 6.4],
  ['−3', -3],
  ['+2.', 2],
  ['.5', 0.5],
  ['１２', 12],
  [' ', null],
  ['1e3', NaN],
  ['1 2', NaN],
  ['-', NaN],
])('the figure %j is %d', (text, value) => {
  expect(parseTypedNumber(text)).toBe(value);
});

test.each([
  ['9', '09:00'],
  ['930', '09:30'],
  ['0930', '09:30'],
  ['9.30', '09:30'],
  ['14h', '14:00'],
  ['2 PM', '14:00'],
  ['12:15 a.m.', '00:15'],
  ['12pm', '12:00'],
  ['오후 2시 5분', '14:05'],
  ['오전 9:30', '09:30'],
  ['１４：３０', '14:30'],
  ['24:00', null],
  ['9:60', null],
  ['9:3', null],
  ['14 am', null],
  ['', null],
])('the time %j is %j', (text, time) => {
  expect(parseTypedTime(text)).toBe(time);
});

describe('a typed day', () => {
  test.each([
    '1990-05-14',
    '1990 5 14',
    '19900514',
    '1990. 5. 14.',
    '1990년 5월 14일',
    '1990년 5월 14일 월요일',
    '１９９０／５／１４',
    '14 May 1990',
    'May 14th, 1990',
    '14th of May 1990',
    'Monday, 14 May 1990',
    '14-MAY-1990',
    '14/05/1990',
    '5/14/1990',
    '1990-05-14T23:30:00-08:00',
    '5/14/1990 12:00:00 AM',
  ])('%j is 14 May 1990', text => {
    expect(parseTypedDay(text)).toEqual({day: '1990-05-14'});
  });

  test.each(['', '14/05/90', '1990-02-29', '31/04/1990', '14 Ma 1990', '1890-05-14', '1990-05'])(
    '%j is no date',
    text => {
      expect(parseTypedDay(text)).toEqual({problem: 'not_a_date'});
    },
  );

  test('is read rightly or called ambiguous, and is settled by naming the order', () => {
    fc.assert(
      fc.property(fc.nat(45_000), count => {
        const day = addDays('1900-01-01', count);
        const [year, month, date] = day.split('-').map(Number);
        const typed = `${date}/${month}/${year}`;
        expect(parseTypedDay(typed)).toEqual(
          date <= 12 && date !== month ? {problem: 'ambiguous_date'} : {day},
        );
        expect(parseTypedDay(typed, 'day_first')).toEqual({day});
        expect(parseTypedDay(`${month}/${date}/${year}`, 'month_first')).toEqual({day});
      }),
    );
  });
});
