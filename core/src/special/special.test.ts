import {countBy} from 'es-toolkit';
import {describe, expect, test} from 'vitest';
import {caseFile} from '../analysis/testing/caseFile';
import {TEST_CLUSTERS, tallyClusters} from './clusters';
import {previousSpecialResults} from './history';
import {SPECIAL_FINDING_CODES, SPECIAL_TESTS, forbidsStretching} from './tests';

function examine(entries) {
  const file = caseFile();
  const id = file.assess('special', entries);
  const tallies = tallyClusters(file.bundle.bodies[id].specialTests);
  return {
    findings: file.findingsOf(id),
    tallies: tallies.map(({cluster, ...tally}) => ({key: cluster.key, ...tally})),
  };
}

test('the table has 77 tests over the nine regions, and holds every item of its clusters', () => {
  expect(SPECIAL_FINDING_CODES).toHaveLength(77);
  expect(countBy(SPECIAL_TESTS, ({region}) => region)).toEqual({
    neck: 8,
    shoulder: 9,
    elbow: 9,
    wrist: 8,
    thoracic: 8,
    lumbar: 8,
    pelvis: 9,
    knee: 9,
    ankle: 9,
  });
  expect(SPECIAL_TESTS.map(({key}) => key)).toEqual(
    expect.arrayContaining(TEST_CLUSTERS.flatMap(({tests}) => tests)),
  );
});

test.each([
  ['shoulder.neer.R', 0, 'mild', null],
  ['shoulder.neer.R', 3, 'mild', null],
  ['shoulder.neer.R', 4, 'moderate', null],
  ['shoulder.neer.R', 6, 'moderate', null],
  ['shoulder.neer.R', 7, 'severe', null],
  ['shoulder.neer.R', [2, true], 'mild', null],
  ['knee.lachman.L', 0, 'severe', 'before_exercise'],
  ['knee.lachman.L', [0, false], 'severe', 'before_exercise'],
  ['ankle.thompson.R', 0, 'severe', 'same_day'],
  ['knee.mcmurray.R', 5, 'moderate', 'unanswered'],
  ['knee.mcmurray.R', [5, false], 'moderate', null],
  ['knee.mcmurray.R', [1, true], 'severe', 'before_exercise'],
])('%s positive with %j is %s, and holds: %s', (key, entry, severity, hold) => {
  expect(examine({[key]: entry}).findings).toMatchObject([{side: key.at(-1), severity, hold}]);
});

test('a negative and a test not done are no findings', () => {
  expect(examine({'knee.lachman.L': 'neg', 'knee.lachman.R': 'not_done'}).findings).toEqual([]);
});

test.each([
  ['knee.made_up.L', {testName: 'knee.made_up'}, 'testName'],
  ['knee.lachman.L', {region: 'ankle'}, 'region'],
  ['knee.lachman', {side: 'none'}, 'side'],
  ['knee.lachman.R', {}, 'key'],
])('a result at %s with %j is refused for its %s', (key, fault, field) => {
  const file = caseFile();
  const assessmentId = file.add('assessments', {type: 'special'});
  const value = {region: 'knee', testName: 'knee.lachman', side: 'L', result: 'pos', ...fault};
  expect(() => file.apply({op: 'put', kind: 'specialTests', assessmentId, key, value})).toThrow(
    `: ${field}`,
  );
});

test('nerve signs, instability, fractures and a pinched hip rule out stretching, and tightness does not', () => {
  const forbids = (key: string) => forbidsStretching(`special.${key}`);
  expect(
    ['lumbar.slump', 'ankle.talar_tilt', 'ankle.heel_bump', 'pelvis.fadir', 'pelvis.thomas'].map(
      forbids,
    ),
  ).toEqual([true, true, true, true, false]);
});

test("a retest is shown each test's last result from before it", () => {
  const file = caseFile();
  file.assess('special', {'pelvis.ober.L': 2, 'pelvis.thomas.L': 0}, '2026-10-01');
  file.assess('special', {'pelvis.ober.L': 'neg', 'pelvis.thomas.L': 'not_done'}, '2026-11-01');
  file.assess('special', {'pelvis.ober.L': 5});
  expect(previousSpecialResults(file.bundle, file.bundle.assessments[2])).toMatchObject([
    {key: 'pelvis.ober.L', result: 'neg', date: '2026-11-01'},
    {key: 'pelvis.thomas.L', result: 'pos', date: '2026-10-01'},
  ]);
});

describe('clusters', () => {
  test('count each side apart, and never take not done for negative', () => {
    const {tallies} = examine({
      'shoulder.neer.R': 2,
      'shoulder.hawkins_kennedy.R': 2,
      'shoulder.empty_can.R': 2,
      'shoulder.painful_arc.R': 'neg',
      'shoulder.neer.L': 1,
      'shoulder.empty_can.L': 'not_done',
    });
    expect(tallies).toEqual([
      {key: 'michener', side: 'L', positive: 1, negative: 0, notDone: 4, verdict: 'open'},
      {key: 'michener', side: 'R', positive: 3, negative: 1, notDone: 1, verdict: 'met'},
      {key: 'park_subacromial', side: 'R', positive: 1, negative: 1, notDone: 1, verdict: 'notMet'},
    ]);
  });

  test('count a test without a side for either side', () => {
    const {tallies} = examine({
      'pelvis.sacral_thrust': 3,
      'pelvis.thigh_thrust.L': 3,
      'pelvis.thigh_thrust.R': 'neg',
    });
    expect(tallies).toMatchObject([
      {side: 'L', positive: 2, verdict: 'met'},
      {side: 'R', positive: 1, verdict: 'open'},
    ]);
  });

  test('refer once the neck nerve root cluster is met, whatever was answered', () => {
    const two = {'neck.spurling.R': [2, false], 'neck.cervical_distraction': [0, false]};
    const holds = entries => examine(entries).findings.map(({hold}) => hold);
    expect(holds({...two, 'neck.rotation_under_60_degrees.L': 1})).toEqual([null, null, null]);
    expect(holds({...two, 'neck.rotation_under_60_degrees.R': 1})).toEqual([
      'before_exercise',
      'before_exercise',
      null,
    ]);
  });
});
