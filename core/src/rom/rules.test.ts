import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {startStory} from '../../../dev/demo/story';
import {drawFigure} from '../figure';
import {REGIONS} from '../records';
import {checkTypedRom, outcomeOfReading} from './entry';
import {romPercent, romVerdict} from './grading';
import {romHistoryBefore} from './history';
import {ROM_MOVEMENTS, ROM_TARGETS, parseRomKey, romMovement} from './movements';
import {romPose} from './poses';
import {ROM_FINDING_CODES, evaluateRom, romValueProblems} from './rules';
import {ROM_SETS, nextRomTarget} from './sets';

const evaluate = angles =>
  evaluateRom(
    Object.entries(angles).map(([key, value]) => ({key, value, unit: 'deg', painful: false})),
  );
const found = angles =>
  evaluate(angles).findings.map(({code, side, severity}) => [code, side, severity]);

test('there are 44 movements in the nine regions, each with a drawing of its own', () => {
  expect([...new Set(ROM_MOVEMENTS.map(({region}) => region))]).toEqual(REGIONS);
  const drawings = ROM_MOVEMENTS.map(({key}) =>
    JSON.stringify(drawFigure(romPose(key, 'first'), {width: 100, height: 100})),
  );
  expect(new Set(drawings).size).toBe(44);
  expect(drawings.join()).not.toContain('NaN');
  for (const {key, method} of ROM_MOVEMENTS)
    expect(romPose(key, 'second').phone === romPose(key, 'first').phone, key).toBe(
      method === 'single',
    );
});

describe('findings', () => {
  test.each([
    ['shoulder.flexion', 200, 'normal'],
    ['shoulder.flexion', 144, 'normal'],
    ['shoulder.flexion', 143, 'mild'],
    ['shoulder.flexion', 126, 'mild'],
    ['shoulder.flexion', 125, 'moderate'],
    ['shoulder.flexion', 0, 'moderate'],
    ['ankle.eversion', 12, 'normal'],
    ['ankle.eversion', 11, 'mild'],
    ['ankle.eversion', 10, 'moderate'],
    ['knee.extension', 15, 'normal'],
    ['knee.extension', -4, 'normal'],
    ['knee.extension', -5, 'mild'],
    ['knee.extension', -10, 'mild'],
    ['knee.extension', -11, 'moderate'],
    ['lumbar.rotation', 0, null],
  ])('%s at %d° is %s', (key, value, verdict) => {
    expect(romVerdict(romMovement(key), value)).toBe(verdict);
  });

  test('the percentage shown never contradicts the verdict', () => {
    for (const movement of ROM_MOVEMENTS.filter(({rule}) => rule === 'percent')) {
      for (let value = 0; value <= movement.normal; value++) {
        const percent = romPercent(value, movement.normal);
        expect(romVerdict(movement, value)).toBe(
          percent >= 80 ? 'normal' : percent >= 70 ? 'mild' : 'moderate',
        );
      }
    }
  });

  test('a limited movement carries its figures, and its measurement the norm', () => {
    expect(evaluate({'shoulder.flexion.L': 90})).toMatchObject({
      findings: [
        {
          code: 'rom.limited.shoulder.flexion',
          region: 'shoulder',
          side: 'L',
          severity: 'moderate',
          figures: {value: 90, normal: 180, limit: 144},
        },
      ],
      measurements: [{normLow: 0, normHigh: 180, grade: 'low'}],
      topics: ['shoulder.flexion.L'],
    });
  });

  test('a knee 12° short of straight is a moderate deficit', () => {
    expect(found({'knee.extension.R': -12})).toEqual([
      ['rom.deficit.knee.extension', 'R', 'moderate'],
    ]);
  });

  test.each([
    [170, 160, []],
    [170, 159, [['R', 'mild']]],
    [170, 150, [['R', 'mild']]],
    [149, 170, [['L', 'moderate']]],
  ])('left %d° against right %d° gives the asymmetry %j', (left, right, expected) => {
    expect(found({'shoulder.flexion.L': left, 'shoulder.flexion.R': right})).toEqual(
      expected.map(rest => ['rom.asymmetry.shoulder.flexion', ...rest]),
    );
  });

  test('a movement without a norm is only compared', () => {
    expect(found({'shoulder.adduction.L': 5, 'shoulder.adduction.R': 20})).toEqual([
      ['rom.asymmetry.shoulder.adduction', 'L', 'mild'],
    ]);
  });

  test('an asymmetry that comes of going past straight says so', () => {
    const figuresOf = (left, right) =>
      evaluate({'knee.extension.L': left, 'knee.extension.R': right}).findings.at(-1).figures;
    expect(figuresOf(12, 0).pastStraight).toBe(true);
    expect(figuresOf(6, -6).pastStraight).toBeUndefined();
  });

  test('every finding has a listed code and an examined topic, and none is severe', () => {
    const angles = fc.dictionary(
      fc.constantFrom(...ROM_TARGETS.map(({key}) => key)),
      fc.integer({min: -30, max: 200}),
      {minKeys: 30},
    );
    fc.assert(
      fc.property(angles, given => {
        const {findings, topics} = evaluate(given);
        return findings.every(
          ({code, topic, severity}) =>
            ROM_FINDING_CODES.includes(code) && topics.includes(topic) && severity !== 'severe',
        );
      }),
    );
  });

  test.each([
    ['shoulder.flexion', 90, 'deg', {key: 'unknown'}],
    ['neck.flexion.L', 40, 'deg', {key: 'unknown'}],
    ['constructor', 40, 'deg', {key: 'unknown'}],
    ['neck.flexion', 40, 'cm', {unit: 'invalid'}],
    ['neck.flexion', -1, 'deg', {value: 'out_of_range'}],
    ['shoulder.flexion.L', 1700, 'deg', {value: 'out_of_range'}],
    ['knee.extension.L', -12, 'deg', {}],
  ])('storing %s at %d %s meets the problems %j', (key, value, unit, problems) => {
    expect(romValueProblems({key, value, unit})).toEqual(problems);
  });
});

describe('typed angles', () => {
  const read = (key, text, way = 'short') => {
    const checked = checkTypedRom(romMovement(key), text, way);
    return checked.problems?.angle ?? checked.value.value;
  };

  test.each([
    '132',
    ' 132 ',
    '132°',
    '132º',
    '131,6',
    '132.4 deg',
    '132 Degrees',
    '１３２도',
    '+132',
  ])('"%s" is 132°', text => expect(read('shoulder.flexion', text)).toBe(132));

  test.each([
    ['', 'required'],
    ['0-132', 'not_a_number'],
    ['1e2', 'not_a_number'],
    ['-5', 'out_of_range'],
    ['1320', 'out_of_range'],
  ])('"%s" is refused as %s', (text, problem) =>
    expect(read('shoulder.flexion', text)).toBe(problem),
  );

  test.each([
    ['12', 'short', -12],
    ['−12', 'short', -12],
    ['0', 'short', 0],
    ['5', 'past', 5],
    ['+5', 'short', 'wrong_sign'],
    ['-5', 'past', 'wrong_sign'],
  ])('a knee at "%s", marked %s, gives %s', (text, way, expected) => {
    expect(read('knee.extension', text, way)).toBe(expected);
  });
});

describe('captured angles', () => {
  const outcome = (key, degrees, upperReading = null) =>
    outcomeOfReading(romMovement(key), {degrees}, {upperReading, offStraight: 'short'});

  test('the spine takes two readings, keeps both, and refuses a negative difference', () => {
    expect(outcome('lumbar.flexion', 94.6)).toEqual({kind: 'upper', degrees: 95});
    expect(outcome('lumbar.flexion', 45.2, 95).entry).toEqual({
      value: 50,
      readings: [95, 45],
      doubt: null,
    });
    expect(outcome('lumbar.flexion', 96, 95)).toEqual({
      kind: 'again',
      reason: 'lower_exceeds_upper',
    });
  });

  test.each([
    ['shoulder.flexion', 2, 'near_zero'],
    ['shoulder.flexion', 90, null],
    ['shoulder.flexion', 190, null],
    ['shoulder.flexion', 205, 'far_from_normal'],
    ['ankle.dorsiflexion', 70, 'far_from_normal'],
    ['knee.extension', 0, null],
    ['knee.extension', 90, 'far_from_normal'],
  ])('%s at %d° raises the doubt %s', (key, degrees, doubt) => {
    expect(outcome(key, degrees).entry.doubt).toBe(doubt);
  });

  test('a phone turned end for end across a straight knee is measured again', () => {
    expect(outcome('knee.extension', 176)).toEqual({kind: 'again', reason: 'impossible'});
  });
});

test('a set goes left then right, skips what is done, comes back to what was missed, and ends', () => {
  const {quick} = ROM_SETS;
  const after = (key, done) => nextRomTarget(quick, parseRomKey(key), done)?.key;
  expect(after('shoulder.flexion.L', [])).toBe('shoulder.flexion.R');
  expect(after('shoulder.flexion.L', [quick[1]])).toBe('neck.rotation.L');
  expect(after(quick.at(-1).key, quick.slice(1))).toBe('shoulder.flexion.L');
  expect(after('shoulder.flexion.L', quick.slice(1))).toBeUndefined();
});

test('history has each latest earlier value, and the last visit that measured anything', () => {
  const story = startStory({id: crypto.randomUUID(), timeZone: 'UTC'}, Date.UTC(2026, 5, 1));
  const client = story.addClient(crypto.randomUUID(), {name: 'Ana', birthDate: '1990-01-01'}, 90);
  const visit = (daysAgo, angles) =>
    client.assess({type: 'rom'}, daysAgo, {
      measurements: Object.fromEntries(
        Object.entries(angles).map(([key, value]) => [key, {value, unit: 'deg'}]),
      ),
    });
  visit(30, {'neck.flexion': 35});
  visit(60, {'neck.flexion': 30, 'neck.extension': 40});
  visit(20, {});
  const current = visit(10, {'neck.flexion': 40});
  visit(1, {'neck.flexion': 45});

  const {values, lastVisit} = romHistoryBefore(
    client.bundle,
    client.bundle.assessments.find(({id}) => id === current),
  );
  expect([values.get('neck.flexion').value, values.get('neck.extension').value]).toEqual([35, 40]);
  expect(lastVisit.map(({key}) => key)).toEqual(['neck.flexion']);
});
