import {mapValues} from 'es-toolkit';
import {describe, expect, test} from 'vitest';
import {startStory} from '../../../dev/demo/story';
import {
  compareVisits,
  measurementTrends,
  previousMeasurements,
  progressBetween,
  visitsOf,
  visitsToCompare,
} from '.';

const story = startStory({id: 'facility', timeZone: 'UTC'}, Date.parse('2027-01-07T12:00Z'));
const newClient = () =>
  story.addClient('trainer', {name: 'A', birthDate: '1956-06-01', sex: 'F'}, 400);
const angles = values => ({measurements: mapValues(values, value => ({value, unit: 'deg'}))});
const rom = (client, daysAgo, values) => client.assess({type: 'rom'}, daysAgo, angles(values));

test("the previous value is the latest earlier one by the assessment's own date", () => {
  const client = newClient();
  rom(client, 60, {'shoulder.flexion.R': 100, 'knee.flexion.L': 120});
  rom(client, 30, {'shoulder.flexion.R': 118});
  const id = rom(client, 10, {'shoulder.flexion.R': 132, 'shoulder.flexion.L': 168});
  rom(client, 2, {'shoulder.flexion.R': 140});
  client.assess({type: 'rom', date: story.dayAgo(90)}, 0, angles({'shoulder.flexion.R': 90}));

  const previous = previousMeasurements(
    client.bundle,
    client.bundle.assessments.find(a => a.id === id),
  );
  expect(mapValues(Object.fromEntries(previous), ({value}) => value)).toEqual({
    'shoulder.flexion.R': 118,
    'knee.flexion.L': 120,
  });
});

test.each([
  ['rom', 'shoulder.flexion.R', 'deg', 118, 123, 'neither'],
  ['rom', 'shoulder.flexion.R', 'deg', 118, 124, 'better'],
  ['rom', 'shoulder.flexion.R', 'deg', 118, 112, 'worse'],
  ['rom', 'knee.extension.L', 'deg', -12, -2, 'better'],
  ['rom', 'knee.extension.L', 'deg', 0, 12, 'neither'],
  ['fitness_senior', 'up_and_go', 's', 7.8, 6.9, 'better'],
  ['fitness_general', 'step_test', 'bpm', 98, 110, 'worse'],
  ['fitness_senior', 'back_scratch', 'cm', -14, -11, 'better'],
  ['posture', 'posture.shoulder_tilt', 'deg', -6, 2, 'better'],
  ['posture', 'posture.shoulder_tilt', 'deg', 1, -4, 'worse'],
  ['posture', 'posture.forward_head', 'percent', -1, -4, 'neither'],
  ['dynamic', 'dynamic.squat.knee_valgus.L', 'deg', 16, 8, 'better'],
  ['dynamic', 'dynamic.squat.depth', 'deg', 80, 110, 'neither'],
])('%s %s (%s) from %d to %d is %s', (type, key, unit, before, after, progress) => {
  expect(
    progressBetween({key, unit, value: before, assessment: {type}}, {key, unit, value: after}),
  ).toBe(progress);
});

describe('trends', () => {
  test('both sides share one, led by the side under treatment, over the normal part of the range', () => {
    const client = newClient();
    rom(client, 60, {'neck.flexion': 50, 'shoulder.flexion.L': 165, 'shoulder.flexion.R': 101});
    rom(client, 30, {'neck.flexion': 52, 'shoulder.flexion.L': 168, 'shoulder.flexion.R': 132});
    rom(client, 5, {'knee.flexion.L': 60});

    const trends = measurementTrends(client.bundle);
    expect(trends.map(({focus}) => focus.latest.key)).toEqual([
      'shoulder.flexion.R',
      'neck.flexion',
      'knee.flexion.L',
    ]);
    expect(trends[0].lines.map(({points}) => points.map(({value}) => value))).toEqual([
      [165, 168],
      [101, 132],
    ]);
    expect(trends[0].band).toEqual({from: 144, to: 180});
  });

  test('a draft counts with its norm, and replaces an earlier value of the same day', () => {
    const client = newClient();
    const stands = value => ({measurements: {chair_stand: {value, unit: 'count'}}});
    client.assess({type: 'fitness_senior', date: story.dayAgo(0)}, 1, stands(7));
    client.fill(client.add('assessments', {type: 'fitness_senior'}), stands(9));
    expect(measurementTrends(client.bundle)).toMatchObject([
      {band: {from: 10, to: 15}, lines: [{points: [{value: 9}]}]},
    ]);
  });
});

describe('two visits', () => {
  test('the comparison opens on the latest pair that has something in common', () => {
    const client = newClient();
    rom(client, 60, {'neck.flexion': 40});
    expect(visitsToCompare(visitsOf(client.bundle))).toBeNull();
    client.assess({type: 'posture'}, 45, {});
    expect(visitsToCompare(visitsOf(client.bundle))).toEqual([60, 45].map(story.dayAgo));
    rom(client, 30, {'neck.flexion': 50});
    client.assess({type: 'special'}, 2, {});
    expect(visitsToCompare(visitsOf(client.bundle))).toEqual([60, 30].map(story.dayAgo));
  });

  test('figures pair by measurement and side, changes first, and one measured once has no verdict', () => {
    const client = newClient();
    const neer = (result, pain) => ({
      specialTests: {
        'shoulder.neer.R': {region: 'shoulder', testName: 'shoulder.neer', side: 'R', result, pain},
      },
    });
    rom(client, 60, {'shoulder.flexion.R': 101, 'shoulder.flexion.L': 165});
    client.assess({type: 'special'}, 60, neer('pos', 5));
    rom(client, 45, {'shoulder.flexion.R': 170});
    rom(client, 30, {'shoulder.flexion.R': 132, 'neck.flexion': 50});
    client.assess({type: 'special'}, 30, neer('neg', 0));

    const {figures, specialTests} = compareVisits(
      client.bundle,
      story.dayAgo(60),
      story.dayAgo(30),
    );
    expect(
      figures.map(({either, before, after, progress}) => [
        either.key,
        before?.value,
        after?.value,
        progress,
      ]),
    ).toEqual([
      ['shoulder.flexion.R', 101, 132, 'better'],
      ['shoulder.flexion.L', 165, undefined, undefined],
      ['neck.flexion', undefined, 50, undefined],
    ]);
    expect(specialTests).toMatchObject([{progress: 'better'}]);
  });
});
