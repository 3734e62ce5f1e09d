import {FITNESS_TESTS} from './batteries';
import {agreed, normSexesFor, type FitnessScore} from './grade';
import {publishedLimit} from './norms';
import {rowFor, type NormTable} from './tables/normTable';
import {AT_RISK, FALL_RISK, INDEPENDENCE} from './tables/seniorStandards';

/** A score held against one published limit. */
interface SeniorStandard {
  met: boolean;
  /** The worst score that meets it. Null where both sexes' tables apply and differ. */
  limit: number | null;
}

/** Each is null where the test or the age has no such limit, or where two tables disagree. */
interface SeniorStandards {
  /** Missing this one flags a risk of falling. */
  falls: SeniorStandard | null;
  /** Missing this one flags a risk of losing everyday mobility. */
  mobility: SeniorStandard | null;
  independence: SeniorStandard | null;
}

function standardOf<Column extends string>(
  table: NormTable<Column>,
  column: Column | undefined,
  {test, value, sex, age}: FitnessScore,
): SeniorStandard | null {
  if (!column) return null;
  const {direction} = FITNESS_TESTS[test];
  const limits = normSexesFor(sex)
    .flatMap(normSex => rowFor(table, normSex, age) ?? [])
    .map(({cells}) => publishedLimit(test, cells[column], -direction));
  const met = agreed(limits.map(limit => direction * value >= direction * limit));
  return met === null ? null : {met, limit: agreed(limits)};
}

/** Each has limits of its own, so even a score graded normal may fall short. */
export function seniorStandards(score: FitnessScore): SeniorStandards {
  const isForTest = (column: string): boolean => column.startsWith(score.test);
  const fallsColumn = score.test === 'chair_stand' ? 'below_average_if_under' : undefined;
  return {
    falls: standardOf(FALL_RISK, fallsColumn, score),
    mobility: standardOf(AT_RISK, AT_RISK.columns.find(isForTest), score),
    independence: standardOf(INDEPENDENCE, INDEPENDENCE.columns.find(isForTest), score),
  };
}
