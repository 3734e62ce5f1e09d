import {expect, test} from 'vitest';
import {nameInQuery, personKeyOf, searchTerms, searchTextOf} from './search';

const TOMAS = {
  name: "Tomás O'Neil-Søren",
  phone: '(010) 5550-0134',
  chartNotes: 'Left ANKLE.\n김순자 소개',
};
const finds = (query: string) =>
  searchTerms(query).every(term => searchTextOf(TOMAS).includes(term));

test.each([
  '',
  'TOMAS',
  'toma\u0301s',
  'o’neil',
  'oneil soren',
  'soren tomas',
  '01055500134',
  '010 5550',
  '5550-01',
  'ankle',
  '순자',
  '김ㅅ',
  '김수',
])('%j finds the client', query => {
  expect(finds(query)).toBe(true);
});

test.each(['thomas', 'tomas knee', '5551', '%', '김영'])('%j does not', query => {
  expect(finds(query)).toBe(false);
});

test.each([
  ['ㄱㅅㅈ', true],
  ['ㄳㅈ', true],
  ['ㅅㅈ', true],
  ['ㄱㅈ', false],
  ['ㅈㅅㄱ', false],
])('the initial consonants %s find 김순자: %s', (query, found) => {
  const text = searchTextOf({name: '김순자', phone: null, chartNotes: ''});
  expect(searchTerms(query).every(term => text.includes(term))).toBe(found);
});

test('only a search for a name becomes the name of a new client', () => {
  expect([' Ana Lima ', '김순자', 'ㄱㅅㅈ', '010 5550'].map(nameInQuery)).toEqual([
    'Ana Lima',
    '김순자',
    '',
    '',
  ]);
});

test('one person is the same name, however spelt, with the same birth date', () => {
  const keyOf = (name: string, birthDate = '1992-04-18') => personKeyOf({name, birthDate});
  expect(keyOf('Min-jun  Park')).toBe(keyOf('MIN JUN PARK'));
  expect(keyOf('김 순자')).toBe(keyOf('김순자'.normalize('NFD')));
  expect(keyOf('Min-jun Park')).not.toBe(keyOf('Min-jun Park', '1992-04-19'));
});
