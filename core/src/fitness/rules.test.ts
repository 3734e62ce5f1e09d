import {expect, test} from 'vitest';
import {startStory} from '../../../dev/demo/story';
import {ageOn} from '../calendar';
import {openingBattery, suggestedBattery} from './batteries';

const story = startStory({id: 'facility', timeZone: 'UTC'}, Date.parse('2027-06-01'));
const count = value => ({value, unit: 'count'});

function analysed(measurements, {date = '2027-01-07', type = 'fitness_senior', ...fields} = {}) {
  const client = story.addClient(
    'trainer',
    {name: 'A', birthDate: '1956-06-01', sex: 'M', ...fields},
    0,
  );
  const id = client.assess({type, date}, 0, {measurements});
  return client.bundle.bodies[id];
}

test('below is a mild finding, low a moderate one, and better grades none', () => {
  const body = analysed({chair_stand: count(8), arm_curl: count(8), two_min_step: count(90)});
  expect(body.ruleFindings).toMatchObject([
    {code: 'fitness.arm_curl', severity: 'moderate', region: 'general'},
    {code: 'fitness.chair_stand', severity: 'mild', figures: {value: 8, normLow: 12, normHigh: 17}},
  ]);
  expect(body.measurements.map(({grade}) => grade)).toEqual(['low', 'below', 'normal']);
});

test('a test left blank is not graded, while 0 is a score', () => {
  expect(analysed({})).toMatchObject({measurements: [], ruleFindings: []});
  expect(analysed({chair_stand: count(0)}).measurements).toMatchObject([{value: 0, grade: 'low'}]);
});

test.each([
  ['1967-03-10', '2027-03-09', 'fitness_general', null],
  ['1967-03-10', '2027-03-10', 'fitness_senior', 'normal'],
  ['1964-02-29', '2024-02-28', 'fitness_general', null],
  ['1964-02-29', '2024-02-29', 'fitness_senior', 'normal'],
  ['1960-02-29', '2025-02-28', 'fitness_senior', 'normal'],
  ['1960-02-29', '2025-03-01', 'fitness_senior', 'good'],
])('born %s and tested on %s: %s, and 19 stands are %s', (birthDate, date, battery, grade) => {
  expect(suggestedBattery(ageOn(birthDate, date))).toBe(battery);
  expect(analysed({chair_stand: count(19)}, {birthDate, date}).measurements).toMatchObject([
    {value: 19, grade},
  ]);
});

test('a reference table settles the grade only for a client whose sex has no table', () => {
  const gradeFor = fields => analysed({chair_stand: count(11)}, fields).measurements[0].grade;
  expect(gradeFor({sex: 'other'})).toBeNull();
  expect(gradeFor({sex: 'other', referenceSex: 'F'})).toBe('normal');
  expect(gradeFor({sex: 'M', referenceSex: 'F'})).toBe('below');
});

test.each([
  [{push_ups: count(10)}, {key: 'unknown'}],
  [{constructor: count(10)}, {key: 'unknown'}],
  [{chair_stand: {value: 10, unit: 'kg'}}, {unit: 'invalid'}],
  [{chair_stand: count(61)}, {value: 'out_of_range'}],
  [{chair_stand: count(8.5)}, {value: 'not_whole'}],
])('%j is refused', (measurements, fields) => {
  expect(() => analysed(measurements)).toThrow(expect.objectContaining({fields}));
});

test('the form resumes an override only once it holds a score', () => {
  const client = story.addClient('trainer', {name: 'A', birthDate: '1962-01-01'}, 0);
  const id = client.add('assessments', {type: 'fitness_general'});
  expect(openingBattery(client.bundle, story.dayAgo(0))).toBe('fitness_senior');
  expect(openingBattery(client.bundle, story.dayAgo(0), id)).toBe('fitness_general');
  client.fill(id, {measurements: {push_ups: count(12)}});
  expect(openingBattery(client.bundle, story.dayAgo(0))).toBe('fitness_general');
  expect(openingBattery(client.bundle, story.dayAgo(-1))).toBe('fitness_senior');
});
