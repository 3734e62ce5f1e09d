import {FITNESS_TESTS, type FitnessTest} from './batteries';
import {scoreScale, type ScoreScale} from './scale';
import {GRIP, YOUTH_GRIP} from './tables/grip';
import {rowFor, type NormGroup, type NormSex, type NormTable} from './tables/normTable';
import {PUSH_UPS, YOUTH_PUSH_UPS} from './tables/pushUps';
import {UP_AND_GO} from './tables/seniorAgility';
import {SIX_MIN_WALK_TAILS, TWO_MIN_STEP} from './tables/seniorEndurance';
import {BACK_SCRATCH, CHAIR_SIT_AND_REACH} from './tables/seniorFlexibility';
import {SENIOR_RANGES} from './tables/seniorRanges';
import {ARM_CURL, CHAIR_STAND} from './tables/seniorStrength';
import {SIT_AND_REACH, YOUTH_SIT_AND_REACH} from './tables/sitAndReach';
import {SIT_UPS, YOUTH_SIT_UPS} from './tables/sitUps';
import {STEP_TEST} from './tables/stepTest';

/** One row of a table, in stored units and mapped to our five grades. */
export interface FitnessNorm extends NormGroup {
  /** The worst scores that earn below, normal, good and high, in that order. */
  cuts: number[];
  /** The least and the greatest normal score. */
  normal: [number, number];
  /** From the worst score to the best. Empty where the table has categories only. */
  percentiles: {rank: number; score: number}[];
}

type NormReader = (test: FitnessTest, sex: NormSex, age: number) => FitnessNorm | undefined;

/** Finer than any scale is read, so that "better than x" can be kept as a cut like the others. */
const HAIR = 1e-6;

const ascending = (a: number, b: number): [number, number] => (a < b ? [a, b] : [b, a]);

function percentilesOf(
  cells: Record<string, number>,
  scale: ScoreScale,
): FitnessNorm['percentiles'] {
  return Object.entries(cells)
    .filter(([column]) => /^p\d+$/.test(column))
    .map(([column, cell]) => ({rank: Number(column.slice(1)), score: scale.toStored(cell)}));
}

/** A General table, which gives the score where each grade starts. */
function general<Column extends string>(
  table: NormTable<Column>,
  starts: NoInfer<readonly [below: Column, normal: Column, good: Column, high: Column]>,
  zeroAt = 0,
): NormReader {
  return (test, sex, age) => {
    const row = rowFor(table, sex, age);
    if (!row) return undefined;
    const {direction} = FITNESS_TESTS[test];
    const published = scoreScale(test, 'metric', zeroAt);
    const cutAt = (column: Column): number => published.toStored(row.cells[column]);
    const bestNormal = scoreScale(test, 'metric').toReading(
      cutAt(starts[2]) - direction * HAIR,
      direction > 0 ? Math.floor : Math.ceil,
    );
    return {
      ...row.group,
      cuts: starts.map(cutAt),
      normal: ascending(cutAt(starts[1]), bestNormal),
      percentiles: percentilesOf(row.cells, published),
    };
  };
}

/**
 * A limit printed in inches or yards, as a stored score. It takes in both the printed figure and
 * that figure rounded to metric marks, by lying at whichever of the two is further `outward`.
 */
export function publishedLimit(test: FitnessTest, cell: number, outward: number): number {
  const converted = scoreScale(test, 'imperial').toStored(cell);
  const rounded = scoreScale(test, 'metric').toReading(converted);
  return outward > 0 ? Math.max(converted, rounded) : Math.min(converted, rounded);
}

type RangeColumn = (typeof SENIOR_RANGES.columns)[number];

/** A Senior test: a normal range with both ends included, between the 5th and 95th percentiles. */
function senior<Column extends string>(
  table: NormTable<Column>,
  [worstNormal, bestNormal]: [RangeColumn, RangeColumn],
  [p5, p95]: NoInfer<readonly [Column, Column]>,
): NormReader {
  return (test, sex, age) => {
    const ranges = rowFor(SENIOR_RANGES, sex, age)?.cells;
    const row = rowFor(table, sex, age);
    if (!ranges || !row) return undefined;
    const {direction, unit} = FITNESS_TESTS[test];
    const worst = publishedLimit(test, ranges[worstNormal], -direction);
    const best = publishedLimit(test, ranges[bestNormal], direction);
    const tail = publishedLimit(test, row.cells[p5], -direction);
    return {
      ...row.group,
      cuts: [
        // No repetitions at all is low, even where the 5th percentile is 0.
        unit === 'count' ? Math.max(tail, 1) : tail,
        worst,
        best + direction * HAIR,
        publishedLimit(test, row.cells[p95], direction) + direction * HAIR,
      ],
      normal: ascending(worst, best),
      percentiles: percentilesOf(row.cells, scoreScale(test, 'imperial')),
    };
  };
}

const FIFTHS = ['p20', 'p40', 'p60', 'p80'] as const;
const PAPS_GRADES = ['grade4_min', 'grade3_min', 'grade2_min', 'grade1_min'] as const;
const TAILS = ['p5', 'p95'] as const;

const adultGrip = general(GRIP, FIFTHS);
// The school table ends at 18 and the adult one starts at 20.
const gripAt19: NormReader = (test, sex, age) =>
  age === 19 ? adultGrip(test, sex, 20) : undefined;

/** Where two tables cover an age, the first is used. */
const READERS: Record<FitnessTest, NormReader[]> = {
  push_ups: [
    general(PUSH_UPS, ['fair_min', 'good_min', 'very_good_min', 'excellent_min']),
    general(YOUTH_PUSH_UPS, FIFTHS),
  ],
  sit_ups: [
    general(SIT_UPS, ['below_average_min', 'average_min', 'above_average_min', 'excellent_min']),
    general(YOUTH_SIT_UPS, ['grade_e_min', 'grade_c_min', 'grade_b_min', 'grade_a_min']),
  ],
  sit_and_reach: [general(SIT_AND_REACH, FIFTHS, 26), general(YOUTH_SIT_AND_REACH, PAPS_GRADES)],
  step_test: [
    general(STEP_TEST, ['poor_max', 'average_max', 'above_average_max', 'excellent_max']),
  ],
  grip: [adultGrip, gripAt19, general(YOUTH_GRIP, PAPS_GRADES)],
  chair_stand: [senior(CHAIR_STAND, ['chair_stand_min', 'chair_stand_max'], TAILS)],
  arm_curl: [senior(ARM_CURL, ['arm_curl_min', 'arm_curl_max'], TAILS)],
  six_min_walk: [
    senior(
      SIX_MIN_WALK_TAILS,
      ['six_min_walk_yd_min', 'six_min_walk_yd_max'],
      ['p5_estimated', 'p95_estimated'],
    ),
  ],
  two_min_step: [senior(TWO_MIN_STEP, ['two_min_step_min', 'two_min_step_max'], TAILS)],
  chair_sit_and_reach: [
    senior(CHAIR_SIT_AND_REACH, ['chair_sit_reach_in_min', 'chair_sit_reach_in_max'], TAILS),
  ],
  back_scratch: [senior(BACK_SCRATCH, ['back_scratch_in_min', 'back_scratch_in_max'], TAILS)],
  up_and_go: [senior(UP_AND_GO, ['up_and_go_s_max', 'up_and_go_s_min'], TAILS)],
};

export function fitnessNormFor(
  test: FitnessTest,
  sex: NormSex,
  age: number,
): FitnessNorm | undefined {
  return READERS[test].map(read => read(test, sex, Math.floor(age))).find(Boolean);
}
