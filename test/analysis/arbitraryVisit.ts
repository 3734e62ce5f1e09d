import {randomUUID} from 'node:crypto';
import {
  DYNAMIC_CHECKS,
  FITNESS_BATTERIES,
  FITNESS_TESTS,
  ROM_TARGETS,
  SPECIAL_TESTS,
  dynamicCheckKey,
  dynamicLandmarks,
  postureLandmarks,
  romBounds,
  sidesOfSpecialTest,
  specialResultKey,
  type AssessmentType,
  type Change,
  type FitnessBattery,
  type MediaView,
} from '@plumbline/core';
import fc from 'fast-check';

/** The writes that fill in one assessment. Ids are made at each use, so that a run can be repeated. */
type Filling = (assessmentId: string) => Change[];

const put =
  (kind: string, key: string, value: object): Filling =>
  assessmentId => [{op: 'put', kind, assessmentId, key, value} as Change];

const someOf = <T>(items: readonly T[], fill: (item: T) => fc.Arbitrary<Filling>) =>
  fc
    .subarray([...items], {minLength: 1, maxLength: Math.min(items.length, 6)})
    .chain(chosen => fc.tuple(...chosen.map(fill)));

const fraction = fc.integer({min: 0, max: 9999}).map(step => step / 9999);

function pictures(
  kind: 'photo' | 'video',
  views: MediaView[],
  namesFor: (view: MediaView) => readonly string[],
) {
  return someOf(views, view =>
    fc
      .record({
        points: fc.tuple(
          ...namesFor(view).map(name =>
            fc.record({name: fc.constant(name), x: fraction, y: fraction}),
          ),
        ),
        straightenDeg: fc.integer({min: -5, max: 5}),
      })
      .map((markup): Filling => assessmentId => {
        const id = randomUUID();
        const fields = {assessmentId, kind, view, width: 1200, height: 1600};
        return [
          {op: 'create', resource: 'media', id, fields},
          ...put('landmarks', id, markup)(assessmentId),
        ];
      }),
  );
}

const scores = (battery: FitnessBattery) =>
  someOf(FITNESS_BATTERIES[battery], test => {
    const {
      unit,
      likely: [min, max],
    } = FITNESS_TESTS[test];
    const steps = ['cm', 'kg', 's'].includes(unit) ? 10 : 1;
    return fc
      .integer({min: min * steps, max: max * steps})
      .map(value => put('measurements', test, {value: value / steps, unit}));
  });

/** Neighbouring rows of a table, so that pairs of sides and whole clusters come up. */
const runOf = <T>(table: readonly T[]) =>
  fc.noBias(fc.nat(table.length - 8)).map(start => table.slice(start, start + 8));

const FILLINGS: Record<AssessmentType, fc.Arbitrary<Filling[]>> = {
  posture: pictures('photo', ['front', 'back', 'left', 'right'], postureLandmarks),
  dynamic: fc
    .tuple(
      pictures('video', ['front', 'right'], view => dynamicLandmarks(view, 'both')),
      someOf(DYNAMIC_CHECKS, check =>
        fc.nat(1).map(value => put('measurements', dynamicCheckKey(check), {value, unit: 'count'})),
      ),
    )
    .map(parts => parts.flat()),
  fitness_general: scores('fitness_general'),
  fitness_senior: scores('fitness_senior'),
  rom: runOf(ROM_TARGETS).chain(targets =>
    someOf(targets, ({key, movement}) =>
      fc
        .record({value: fc.integer(romBounds(movement)), painful: fc.boolean()})
        .map(reading => put('measurements', key, {...reading, unit: 'deg'})),
    ),
  ),
  special: runOf(SPECIAL_TESTS).chain(tests =>
    someOf(tests, test =>
      fc
        .record({
          side: fc.constantFrom(...sidesOfSpecialTest(test)),
          result: fc.constantFrom('pos', 'neg', 'not_done'),
          pain: fc.nat(10),
          refers: fc.constantFrom(null, true, false),
        })
        .map(outcome =>
          put('specialTests', specialResultKey(test.key, outcome.side), {
            ...outcome,
            region: test.region,
            testName: test.key,
          }),
        ),
    ),
  ),
};

/** One filled-in assessment of a type, some days back. */
export function arbitraryVisit(type: AssessmentType) {
  const trials = [
    {dynamicTest: 'squat', side: 'both'},
    {dynamicTest: 'step_up', side: 'L'},
    {dynamicTest: 'single_leg_squat', side: 'R'},
  ];
  return fc.record({
    fields: fc
      .constantFrom(...(type === 'dynamic' ? trials : [{}]))
      .map(trial => ({type, ...trial})),
    daysAgo: fc.nat(3),
    fillings: FILLINGS[type],
    dismissesFirst: fc.boolean(),
  });
}
