import {describe, expect, test} from 'vitest';
import {clientFindings, holdingFindings, painfulRegions} from './clientFindings';
import {reviewChange} from './reviewedFindings';
import {caseFile} from './testing/caseFile';

const FLEXION = 'shoulder.flexion.R';
const [OCTOBER, NOVEMBER, DECEMBER] = ['2026-10-01', '2026-11-01', '2026-12-01'];

describe('current and resolved findings', () => {
  test('a newer measurement supersedes, and not measuring again resolves nothing', () => {
    const file = caseFile();
    file.assess('rom', {[FLEXION]: 100, 'neck.flexion': 33}, OCTOBER);
    file.assess('rom', {[FLEXION]: 135}, NOVEMBER);
    expect(clientFindings(file.bundle)).toMatchObject({
      current: [
        {region: 'shoulder', severity: 'mild', date: NOVEMBER},
        {region: 'neck', date: OCTOBER},
      ],
      resolved: [],
    });

    file.assess('rom', {[FLEXION]: 170}, DECEMBER);
    file.assess('rom', {[FLEXION]: 175});
    expect(clientFindings(file.bundle)).toMatchObject({
      current: [{region: 'neck'}],
      resolved: [{region: 'shoulder', date: NOVEMBER, resolvedOn: DECEMBER}],
    });
  });

  test('a finding that comes back is current, and no longer resolved', () => {
    const file = caseFile();
    file.assess('rom', {[FLEXION]: 100}, OCTOBER);
    file.assess('rom', {[FLEXION]: 170}, NOVEMBER);
    file.assess('rom', {[FLEXION]: 100}, DECEMBER);
    expect(clientFindings(file.bundle)).toMatchObject({current: [{date: DECEMBER}], resolved: []});
  });

  test('a fault that has only changed sides is not resolved', () => {
    const file = caseFile();
    file.assess('rom', {'shoulder.flexion.L': 175, [FLEXION]: 150}, OCTOBER);
    file.assess('rom', {'shoulder.flexion.L': 150, [FLEXION]: 175}, NOVEMBER);
    expect(clientFindings(file.bundle)).toMatchObject({current: [{side: 'L'}], resolved: []});
  });

  test('a knee cave on both sides is not resolved by measuring valgus on one', () => {
    const file = caseFile();
    file.apply({
      op: 'put',
      kind: 'measurements',
      assessmentId: file.add('assessments', {type: 'dynamic', date: OCTOBER}),
      key: 'dynamic.knee_cave',
      value: {value: 1, unit: 'count'},
    });
    const assessmentId = file.add('assessments', {type: 'dynamic', date: NOVEMBER});
    const clip = {
      assessmentId,
      kind: 'video',
      view: 'front',
      width: 1000,
      height: 1000,
      durationMs: 5000,
    };
    const points = [
      {name: 'hip.R', x: 0.4, y: 0.4},
      {name: 'knee.R', x: 0.45, y: 0.6},
      {name: 'ankle.R', x: 0.4, y: 0.8},
    ];
    const key = file.add('media', clip);
    file.apply({op: 'put', kind: 'landmarks', assessmentId, key, value: {points}});
    expect(clientFindings(file.bundle)).toMatchObject({
      current: [{code: 'dynamic.knee_valgus', side: 'R', severity: 'moderate'}],
      resolved: [],
    });
  });

  test('a score with no norm supersedes a finding without resolving it', () => {
    const file = caseFile();
    const turnsSeventy = {birthDate: '1956-11-01'};
    file.apply({op: 'patch', resource: 'clients', id: file.bundle.client.id, fields: turnsSeventy});
    const pushUps = (value, date) => {
      const assessmentId = file.add('assessments', {type: 'fitness_general', date});
      const measurements = [{key: 'push_ups', value, unit: 'count'}];
      file.apply({op: 'analyse', assessmentId, measurements});
      return clientFindings(file.bundle);
    };
    expect(pushUps(1, OCTOBER).current).toMatchObject([{code: 'fitness.push_ups'}]);
    expect(pushUps(0, DECEMBER)).toMatchObject({current: [], resolved: []});
  });

  test("go by the assessment's own date, not by when it was typed in", () => {
    const file = caseFile();
    file.assess('rom', {[FLEXION]: 170}, NOVEMBER);
    const id = file.assess('rom', {[FLEXION]: 100});
    file.apply({op: 'patch', resource: 'assessments', id, fields: {date: OCTOBER}});
    expect(clientFindings(file.bundle)).toMatchObject({
      current: [],
      resolved: [{resolvedOn: NOVEMBER}],
    });
  });

  test("a draft's findings follow its values before it is sent again", () => {
    const file = caseFile();
    const id = file.assess('rom', {[FLEXION]: 100});
    file.enter(id, {[FLEXION]: 170, 'neck.flexion': 20});
    expect(clientFindings(file.bundle).current).toMatchObject([{region: 'neck'}]);
  });

  test("the trainer's own finding stays until they resolve it", () => {
    const file = caseFile();
    const assessmentId = file.assess('rom', {[FLEXION]: 170}, OCTOBER);
    file.add('findings', {
      assessmentId,
      region: 'shoulder',
      severity: 'mild',
      description: 'Winging',
    });
    file.assess('rom', {[FLEXION]: 175}, NOVEMBER);
    file.apply(reviewChange(clientFindings(file.bundle).current[0], {clearedOn: DECEMBER}));
    expect(clientFindings(file.bundle)).toMatchObject({
      current: [],
      resolved: [{description: 'Winging', resolvedOn: DECEMBER}],
    });
  });

  test('a region is painful until the same thing is done again without pain', () => {
    const file = caseFile();
    file.assess(
      'special',
      {'knee.squat_pain.R': 4, 'elbow.cozen.R': 2, 'pelvis.ober.L': 0},
      OCTOBER,
    );
    file.assess('special', {'knee.squat_pain.R': 'neg', 'elbow.cozen.R': 'not_done'});
    const value = {value: 170, unit: 'deg', painful: true};
    file.apply({
      op: 'put',
      kind: 'measurements',
      assessmentId: file.assess('rom', {}),
      key: FLEXION,
      value,
    });
    expect([...painfulRegions(file.bundle)]).toEqual(['shoulder', 'elbow']);
  });
});

describe('reviews', () => {
  test('a dismissal outlasts another analysis, and is void once the finding is worse', () => {
    const file = caseFile();
    const id = file.assess('rom', {[FLEXION]: 135});
    file.apply(reviewChange(file.findingsOf(id)[0], {dismissed: true}));
    file.enter(id, {[FLEXION]: 130});
    file.send(id);
    expect(clientFindings(file.bundle)).toMatchObject({
      current: [],
      dismissed: [{severity: 'mild'}],
    });
    file.enter(id, {[FLEXION]: 100});
    expect(clientFindings(file.bundle)).toMatchObject({
      current: [{severity: 'moderate'}],
      dismissed: [],
    });
  });

  test('each edit keeps the others, and can be undone', () => {
    const file = caseFile();
    const id = file.assess('rom', {[FLEXION]: 100});
    file.apply(
      reviewChange(file.findingsOf(id)[0], {severity: 'mild', description: 'Old fracture'}),
    );
    const [regraded] = file.findingsOf(id);
    file.apply(reviewChange(regraded, {dismissed: true}));
    expect(file.findingsOf(id)).toMatchObject([
      {severity: 'mild', severitySeen: 'moderate', note: 'Old fracture', dismissed: true},
    ]);
    file.apply(reviewChange(regraded));
    expect(file.findingsOf(id)).toEqual([regraded]);
    expect(file.bundle.assessments[0].status).toBe('analysed');
  });

  test('a note does not pin the severity, and is kept when the finding is worse', () => {
    const file = caseFile();
    const id = file.assess('special', {'elbow.cozen.R': 5});
    file.apply(reviewChange(file.findingsOf(id)[0], {description: 'After tennis'}));
    file.enter(id, {'elbow.cozen.R': 1});
    expect(file.findingsOf(id)).toMatchObject([{severity: 'mild', note: 'After tennis'}]);
    file.enter(id, {'elbow.cozen.R': 8});
    expect(file.findingsOf(id)).toMatchObject([{severity: 'severe', note: 'After tennis'}]);
  });
});

describe('referrals', () => {
  test('stand first, by urgency, above a finding that is as severe', () => {
    const file = caseFile();
    const id = file.assess('special', {
      'elbow.cozen.R': 9,
      'knee.mcmurray.R': 1,
      'knee.lachman.R': 0,
      'wrist.snuffbox_tenderness.L': 2,
    });
    expect(file.findingsOf(id).map(({hold}) => hold)).toEqual([
      'same_day',
      'before_exercise',
      'unanswered',
      null,
    ]);
  });

  test('hold until clearance: not a dismissal, a regrading or a later negative', () => {
    const file = caseFile();
    const id = file.assess('special', {'knee.lachman.R': 0}, OCTOBER);
    file.apply(reviewChange(file.findingsOf(id)[0], {dismissed: true, severity: 'mild'}));
    file.assess('special', {'knee.lachman.R': 'neg'}, NOVEMBER);
    expect(holdingFindings(file.bundle)).toMatchObject([{region: 'knee', severity: 'severe'}]);

    file.apply(reviewChange(file.findingsOf(id)[0], {clearedOn: DECEMBER}));
    expect(clientFindings(file.bundle)).toMatchObject({
      current: [],
      resolved: [{clearedOn: DECEMBER}],
    });
  });

  test('made again after clearance hold again, and made twice are cleared once', () => {
    const file = caseFile();
    const first = file.assess('special', {'knee.lachman.R': 0}, OCTOBER);
    file.apply(reviewChange(file.findingsOf(first)[0], {clearedOn: OCTOBER}));
    file.assess('special', {'knee.lachman.R': 0}, NOVEMBER);
    const last = file.assess('special', {'knee.lachman.R': 0}, DECEMBER);
    expect(holdingFindings(file.bundle)).toMatchObject([{assessmentId: last}]);
    file.apply(reviewChange(file.findingsOf(last)[0], {clearedOn: DECEMBER}));
    expect(holdingFindings(file.bundle)).toEqual([]);
  });
});
