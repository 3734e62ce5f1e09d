import type {FindingDraft, RuleSet} from '../analysis/ruleSet';
import type {FieldProblems, RuleFinding, Severity, SpecialTestResult} from '../records';
import {countsToward, tallyClusters} from './clusters';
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
  const referring = tallyClusters(results).filter(({cluster, isMet}) => isMet && cluster.refers);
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
    const done = body.specialTests.filter(({result}) => result !== 'not_done');
    return {
      findings: findingsOf(done),
      measurements: [],
      topics: done.map(({key}) => specialCodeOf(key)),
    };
  },
};
