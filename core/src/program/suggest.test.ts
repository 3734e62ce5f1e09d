import fc from 'fast-check';
import {expect, test} from 'vitest';
import {clientAged} from '../../../test/support/programs';
import {
  ALL_FINDING_CODES,
  CATEGORIES,
  MAX_SUGGESTED_EXERCISES,
  ROM_TARGETS,
  SPECIAL_TESTS,
  areaSchema,
  currentSuggestion,
  exerciseFamily,
  forbidsStretching,
  libraryExercise,
  precautionsFor,
  programItemSchema,
  programOffers,
  reviewChange,
  sidesOfSpecialTest,
  specialResultKey,
  specialTestOfCode,
} from '..';
import {MAINTENANCE, remediesForCode} from './remedies';

const TEST_KEYS = SPECIAL_TESTS.flatMap(each =>
  sidesOfSpecialTest(each).map(side => specialResultKey(each.key, side)),
);

function clearReferrals({client, findings}: ReturnType<typeof clientAged>) {
  for (const finding of findings().filter(({hold}) => hold))
    client.apply(reviewChange(finding, {clearedOn: '2027-01-06'}));
}

test('every finding code leads to an exercise or a referral', () => {
  expect(ALL_FINDING_CODES.length).toBeGreaterThan(160);
  for (const code of ALL_FINDING_CODES.filter(code => !specialTestOfCode(code)?.urgency)) {
    const remedies = remediesForCode(code) ?? [];
    expect.soft(remedies.length, code).toBeGreaterThan(0);
    for (const remedy of remedies)
      expect
        .soft(libraryExercise(typeof remedy === 'string' ? remedy : remedy.awayFromSide), code)
        .toBeDefined();
  }
});

test('each special test alone gives exercises: at once, or after its referral is cleared', () => {
  for (const special of SPECIAL_TESTS) {
    const visit = clientAged().examine([
      specialResultKey(special.key, sidesOfSpecialTest(special)[0]),
    ]);
    if (special.urgency) expect(visit.suggested(), special.key).toEqual([]);
    clearReferrals(visit);
    expect(visit.suggested(), special.key).not.toEqual([]);
  }
});

test('a finding gives exercises in the three categories, with its side and itself as the reason', () => {
  const visit = clientAged().measure({'shoulder.flexion.R': 120});
  expect(visit.suggested()).toEqual([
    'kneeling_lat_stretch R',
    'wall_slide none',
    'prone_y_raise none',
  ]);
  expect(visit.client.bundle.suggestion).toEqual(visit.suggestion());
  for (const {reasons} of visit.suggestion())
    expect(reasons).toMatchObject([{code: 'rom.limited.shoulder.flexion', side: 'R'}]);
});

test('findings on both sides share one exercise, and the worst finding comes first', () => {
  const visit = clientAged().measure({
    'neck.flexion': 35,
    'knee.flexion.L': 80,
    'knee.flexion.R': 85,
  });
  expect(visit.suggested()).toEqual([
    'standing_quad_stretch both',
    'sit_to_stand none',
    'chin_to_chest none',
    'chin_tuck none',
  ]);
  expect(visit.suggestion()[0].reasons.map(({side}) => side)).toEqual(['L', 'R']);
});

test('a stiff first rib is stretched away from its side', () => {
  expect(
    clientAged().examine(['thoracic.cervical_rotation_lateral_flexion.R']).suggested(),
  ).toContain('upper_trapezius_stretch L');
});

test('seniors and painful regions get the easier version', () => {
  const easier = ['stick_overhead_reach R', 'blade_squeeze none', 'diagonal_raise none'];
  const stiff = {'shoulder.flexion.R': 120};
  expect(clientAged(59).measure(stiff).suggested()).not.toEqual(easier);
  expect(clientAged(60).measure(stiff).suggested()).toEqual(easier);
  expect(clientAged(30).measure(stiff, true).suggested()).toEqual(easier);
  expect(clientAged(70).examine(['knee.squat_pain.L']).suggested()).toContain(
    'side_lying_leg_lift L',
  );
});

test('a referral holds back its region, and whatever else would load it, until it is cleared', () => {
  const visit = clientAged()
    .measure({'knee.flexion.R': 90, 'shoulder.flexion.R': 120})
    .examine(['knee.sweep.R']);
  expect(visit.suggested()).toEqual([
    'stick_overhead_reach R',
    'wall_slide none',
    'prone_y_raise none',
  ]);
  clearReferrals(visit);
  expect(visit.suggested()).toEqual(
    expect.arrayContaining(['thigh_squeeze R', 'kneeling_lat_stretch R']),
  );
});

test.each([
  'neck.babinski_sign.L',
  'neck.sharp_purser',
  'thoracic.closed_fist_percussion',
  'thoracic.supine_sign',
  'thoracic.rib_compression.R',
])('%s, a same-day referral in the spine, holds every exercise until it is cleared', key => {
  const visit = clientAged().measure({'wrist.flexion.R': 30, 'ankle.plantarflexion.L': 20});
  const saved = [...visit.suggestion(), {...visit.suggestion()[0], exerciseId: 'our-own'}];
  visit.examine([key]);
  expect(precautionsFor(visit.findings()).held).toEqual(new Set(areaSchema.options));
  expect(visit.suggested()).toEqual([]);
  expect(programOffers(saved, [], visit.findings())).toMatchObject(
    saved.map(item => ({kind: 'held', item})),
  );
  clearReferrals(visit);
  expect(visit.suggested()).toEqual(expect.arrayContaining(['wrist_curl R', 'toe_point L']));
});

test.each(['neck.hoffmann_sign.L', 'lumbar.crossed_straight_leg_raise.L', 'ankle.thompson.L'])(
  '%s, which is less urgent or outside the spine, leaves a far region its exercises',
  key => {
    const visit = clientAged().measure({'wrist.flexion.R': 30}).examine([key]);
    expect(visit.suggested()).toContain('wrist_curl R');
  },
);

test.each([
  ['ankle.thompson.L', {'pelvis.straight_leg_raise.L': 40}, []],
  ['knee.lachman.L', {'pelvis.straight_leg_raise.L': 40}, []],
  ['ankle.heel_bump.L', {'knee.extension.L': -12}, ['thigh_squeeze L']],
  ['ankle.thompson.L', {'pelvis.hip_extension.L': 5}, []],
  ['knee.lachman.L', {'pelvis.hip_adduction.L': 10}, []],
  ['wrist.snuffbox_tenderness.R', {'shoulder.internal_rotation.R': 30}, ['cross_body_stretch R']],
  ['elbow.elbow_extension_sign.R', {'shoulder.extension.R': 20}, []],
])('after %s, the exercises for %o spare the held joint', (key, angles, spared) => {
  expect(clientAged().measure(angles).examine([key]).suggested()).toEqual(spared);
});

test('an unanswered question holds its region back too', () => {
  expect(clientAged().examine(['knee.mcmurray.R'], {refers: null}).suggested()).toEqual([]);
});

test.each([
  ['a loose ankle', {'ankle.inversion.L': 15}, ['ankle.talar_tilt.L']],
  [
    'a sciatic nerve sign',
    {'pelvis.straight_leg_raise.L': 40, 'ankle.dorsiflexion.L': 8},
    ['lumbar.slump.L'],
  ],
  ['a neck nerve sign', {'neck.rotation.L': 30, 'wrist.extension.L': 30}, ['neck.spurling.L']],
  ['a knee that goes past straight', {'knee.extension.L': 0, 'knee.extension.R': 12}, []],
])('nothing is stretched with %s', (_, angles, positives) => {
  const categories = clientAged()
    .measure(angles)
    .examine(positives)
    .suggestion()
    .map(({category}) => category);
  expect(categories).toContain('strength');
  expect(categories).not.toContain('stretch');
});

test('with no findings, or only dismissed ones, it is a maintenance program', () => {
  const visit = clientAged().measure({'neck.flexion': 20});
  visit.client.apply(reviewChange(visit.findings()[0], {dismissed: true}));
  expect(visit.suggestion().map(({exerciseId}) => exerciseId)).toEqual(MAINTENANCE);
  expect(clientAged(75).suggested()).toContain('sit_to_stand none');
  expect(currentSuggestion(clientAged().client.bundle, '2027-01-07')).toEqual([]);
});

test("a trainer's own finding gets its region's gentlest exercises", () => {
  const visit = clientAged().measure({'neck.flexion': 45});
  const assessmentId = visit.client.bundle.assessments[0].id;
  visit.client.add('findings', {
    assessmentId,
    region: 'knee',
    side: 'L',
    severity: 'mild',
    description: 'Wasted thigh',
  });
  expect(visit.suggested()).toEqual(['thigh_squeeze L', 'heel_to_toe_stand none']);
});

test('many stiff joints still leave room for balance and strength', () => {
  const stiff = Object.fromEntries(ROM_TARGETS.map(({key}) => [key, 1]));
  const items = clientAged().measure(stiff).suggestion();
  expect(items).toHaveLength(MAX_SUGGESTED_EXERCISES);
  expect(new Set(items.map(({category}) => category))).toEqual(new Set(CATEGORIES));
});

test('whatever the findings, a suggestion is short, valid, free of repeats and safe', () => {
  const some = (keys: string[]) => fc.uniqueArray(fc.constantFrom(...keys), {maxLength: 8});
  fc.assert(
    fc.property(
      fc.integer({min: 19, max: 90}),
      some(ROM_TARGETS.map(({key}) => key)),
      some(TEST_KEYS),
      fc.nat(10),
      (age, stiff, positives, pain) => {
        const visit = clientAged(age)
          .measure(Object.fromEntries(stiff.map(key => [key, 5])))
          .examine(positives, {pain});
        const items = visit.suggestion();
        expect(items.length).toBeLessThanOrEqual(MAX_SUGGESTED_EXERCISES);
        expect(items.map(item => programItemSchema.parse(item))).toEqual(items);
        expect(new Set(items.map(({exerciseId}) => exerciseFamily(exerciseId))).size).toBe(
          items.length,
        );
        for (const item of items) {
          const {targetRegion, alsoLoads, sided} = libraryExercise(item.exerciseId);
          const objections = visit
            .findings()
            .filter(
              finding =>
                finding.source === 'rule' &&
                [targetRegion, ...alsoLoads].includes(finding.region) &&
                (finding.hold || (item.category === 'stretch' && forbidsStretching(finding.code))),
            );
          expect(objections).toEqual([]);
          expect(item.side === 'none').toBe(!sided);
        }
      },
    ),
  );
});
