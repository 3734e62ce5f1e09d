import {expect, test} from 'vitest';
import {checkInput} from '../records';
import {newLectureSchema} from './lecture';

const check = url => checkInput(newLectureSchema, {title: 'Gait', date: '2027-01-07', url});

test.each([
  [' youtu.be/abc ', 'https://youtu.be/abc'],
  ['HTTPS://Example.COM', 'https://example.com/'],
  ['example.com:8443/a b', 'https://example.com:8443/a%20b'],
  ['https://example.com/보행', 'https://example.com/%EB%B3%B4%ED%96%89'],
])('the address "%s" is stored as %s', (typed, url) => {
  expect(check(typed)).toMatchObject({value: {url}});
});

test.each([
  'http://example.com',
  'javascript:alert(1)',
  'java\nscript:alert(1.5)',
  'file:///etc/hosts',
  'data:text/html,hello',
  'https://example.com@other.example',
  'our weekly lecture',
  'lecture',
  'https://',
])('the address "%s" is refused', typed => {
  expect(check(typed).problems).toEqual({url: 'not_https'});
});

test('a blank address, and one that is too long once encoded, each name their cause', () => {
  expect(check(' ').problems).toEqual({url: 'required'});
  expect(check(`example.com/${'보'.repeat(300)}`).problems).toEqual({url: 'too_long'});
});
