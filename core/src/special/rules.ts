import type {FindingDraft, RuleSet} from '../analysis/ruleSet';
import type {FieldProblems, RuleFinding, Severity, Side, SpecialTestResult} from '../records';
import type {PutChange} from '../sync/change';
import {countsToward, tallyClusters} from './clusters';
import {specialTestsDone} from './history';
import {
  sidesOfSpecialTest,
  specialCodeOf,
  specialResultKey,
  specialTestOfCode,
  type ReferralUrgency,
  type SpecialTest,
} from './tests';

/** `unanswered` while a conditional test's question is open. */
export type ReferralState = ReferralUrgency | 'unanswered' | 'none';

export function referralOf({figures}: Pick<RuleFinding, 'figures'>): ReferralState {
  return (figures.referral ?? 'none') as ReferralState;
}

export const MAX_PAIN = 10;

export function severityOfPain(pain: number): Severity {
  if (pain >= 7) return 'severe';
  return pain >= 4 ? 'moderate' : 'mild';
}

function referralFor(test: SpecialTest, answer: boolean | null): ReferralState {
  if (!test.question) return test.urgency ?? 'none';
  if (answer === null) return 'unanswered';
  return answer ? 'before_exercise' : 'none';
}

function problemsWith({key, testName, region, side}: SpecialTestResult): FieldProblems {
  const test = specialTestOfCode(specialCodeOf(testName));
  if (!test) return {testName: 'unknown'};
  if (region !== test.region) return {region: 'invalid'};
  if (!sidesOfSpecialTest(test).includes(side)) return {side: 'invalid'};
  return key === specialResultKey(testName, side) ? {} : {key: 'invalid'};
}

function findingsOf(results: SpecialTestResult[]): FindingDraft[] {
  const referring = tallyClusters(results).filter(
    ({cluster, verdict}) => verdict === 'met' && cluster.refers,
  );
  return results.flatMap(result => {
    const code = specialCodeOf(result.testName);
    const test = specialTestOfCode(code);
    if (!test || result.result !== 'pos') return [];
    const met = test.question ? referring.find(tally => countsToward(result, tally)) : undefined;
    const referral = referralFor(test, met ? true : result.refers);
    const isGradedByPain = referral === 'none' || referral === 'unanswered';
    return {
      code,
      topic: specialCodeOf(result.key),
      region: test.region,
      side: result.side,
      severity: isGradedByPain ? severityOfPain(result.pain) : 'severe',
      figures: {pain: result.pain, referral, ...(met && {cluster: met.cluster.key})},
    };
  });
}

export const specialRules: RuleSet = {
  accepts: {specialTests: problemsWith},
  evaluate: ({body}) => {
    const done = specialTestsDone(body);
    return {
      findings: findingsOf(done),
      measurements: [],
      topics: done.map(({key}) => specialCodeOf(key)),
    };
  },
};

export type SpecialResultEdit = Partial<Pick<SpecialTestResult, 'result' | 'pain' | 'refers'>>;

/** The write that changes part of one result and keeps the rest. */
export function specialResultChange(
  assessmentId: string,
  results: SpecialTestResult[],
  test: SpecialTest,
  side: Side,
  edit: SpecialResultEdit,
): PutChange {
  const key = specialResultKey(test.key, side);
  const {result = 'not_done', pain, refers} = results.find(other => other.key === key) ?? {};
  const value = {region: test.region, testName: test.key, side, result, pain, refers, ...edit};
  return {op: 'put', kind: 'specialTests', assessmentId, key, value};
}
