import fc from 'fast-check';
import {expect, test} from 'vitest';
import {addDays} from '../calendar';
import {sheetDates} from './sheetDates';

const TODAY = '2027-01-07';

function readAll(texts: string[], answer?) {
  const {question, read} = sheetDates(texts, TODAY, answer);
  return {question, days: texts.map(read).map(result => Object.values(result)[0])};
}

test.each([
  [['04/05/1990', '25/12/2001']],
  [['5/4/1990', '12/25/2001']],
  [['04-May-90', '25-Dec-01']],
  [['4/5/90', '25/12/01']],
  [['90.05.04', '01.12.25']],
  [['90년 5월 4일', '01년 12월 25일']],
  [['900504', '011225']],
  [['900504', '11225']],
  [['32997', '37250']],
  [['1990-05-04', '25 December 2001']],
])('%j settle their own order', texts => {
  expect(readAll(texts)).toEqual({question: null, days: ['1990-05-04', '2001-12-25']});
});

test('dates that fit two orders raise one question, and wait for its answer', () => {
  const texts = ['01/01/1980', '04/05/1990', '1970-03-02'];
  expect(readAll(texts)).toEqual({
    days: ['1980-01-01', 'ambiguous_date', '1970-03-02'],
    question: {
      value: '04/05/1990',
      readings: [
        {order: 'day_first', day: '1990-05-04'},
        {order: 'month_first', day: '1990-04-05'},
      ],
    },
  });
  expect(readAll(texts, 'month_first').days).toEqual(['1980-01-01', '1990-04-05', '1970-03-02']);
});

test('a file that mixes orders is asked about, and its odd dates are named', () => {
  const texts = ['25/12/2001', '12/25/2001', '04/05/1990', '31/02/1990'];
  expect(readAll(texts).question.value).toBe('04/05/1990');
  expect(readAll(texts, 'day_first').days).toEqual([
    '2001-12-25',
    'other_date_order',
    '1990-05-04',
    'not_a_date',
  ]);
});

test('no list of dates in one order is ever misread without a question', () => {
  const spellings = fc.constantFrom(
    '$4/$3/$1$2',
    '$3/$4/$1$2',
    '$4.$3.$2',
    '$3/$4/$2',
    '$2.$3.$4',
    '$2$3$4',
  );
  fc.assert(
    fc.property(
      fc.array(fc.nat(30_000), {minLength: 1, maxLength: 4}),
      spellings,
      (counts, spelling) => {
        const days = counts.map(count => addDays('1940-01-01', count));
        const read = readAll(days.map(day => day.replace(/(..)(..)-(..)-(..)/, spelling)));
        if (read.question) expect(read.days).toContain('ambiguous_date');
        else expect(read.days).toEqual(days);
      },
    ),
  );
});
