import {memoize, uniqBy} from 'es-toolkit';
import type {Day} from '../calendar';
import {
  REGIONS,
  bodyOf,
  findingKey,
  newestFirst,
  type Area,
  type Assessment,
  type Bundle,
  type RuleFinding,
} from '../records';
import {specialTestsDone} from '../special/history';
import {referralOf} from '../special/rules';
import {assessmentFindings, worstFindingsFirst, type ReviewedFinding} from './reviewedFindings';
import {subjectOf} from './ruleSet';
import {RULES_BY_TYPE} from './runRules';

export type ResolvedFinding = ReviewedFinding & {resolvedOn: Day};

export interface ClientFindings {
  /** Referrals first, then the worst. */
  current: ReviewedFinding[];
  /** Measured again and no longer found, or closed by the trainer. The latest first. */
  resolved: ResolvedFinding[];
  /** These would be current, had the trainer not dismissed them. */
  dismissed: ReviewedFinding[];
}

const isUrgency = (state: string | null): boolean =>
  state === 'before_exercise' || state === 'same_day';

/** A finding on both sides is the same fault as one on either. */
function keysBySide({code, side}: RuleFinding): string[] {
  const sides = side === 'both' ? (['L', 'R'] as const) : [side];
  return sides.map(each => findingKey({code, side: each}));
}

/**
 * Where a client stands across all their assessments, drafts included. A newer look at the same
 * topic supersedes a finding, except a referral, which stays until it is cleared or made again.
 */
export function clientFindings(bundle: Bundle): ClientFindings {
  const standing: ReviewedFinding[] = [];
  const resolved: ResolvedFinding[] = [];
  const later: Assessment[] = [];
  // Running the rules is the costly part of a long history, so only those that are asked about run.
  const evaluated = memoize((assessment: Assessment) =>
    RULES_BY_TYPE[assessment.type].evaluate(subjectOf(bundle, assessment)),
  );
  const topicsFoundLater = new Set<string>();
  const foundLater = new Set<string>();
  const referredLater = new Set<string>();

  for (const assessment of [...bundle.assessments].sort(newestFirst)) {
    for (const finding of assessmentFindings(bundle, assessment)) {
      if (finding.source === 'trainer') {
        const {resolvedOn} = finding;
        if (resolvedOn) resolved.push({...finding, resolvedOn});
        else standing.push(finding);
        continue;
      }
      const identity = findingKey(finding);
      const awaitsClearance = isUrgency(finding.hold) && !referredLater.has(identity);
      if (isUrgency(referralOf(finding))) referredLater.add(identity);
      if (!awaitsClearance && topicsFoundLater.has(finding.topic)) continue;
      const nextLook = later.find(
        other => other.type === assessment.type && evaluated(other).topics.includes(finding.topic),
      );
      const keys = keysBySide(finding);
      if (!nextLook || awaitsClearance) standing.push(finding);
      else if (
        !finding.dismissed &&
        !keys.some(key => foundLater.has(key)) &&
        !evaluated(nextLook).ungraded?.includes(finding.topic)
      )
        resolved.push({...finding, resolvedOn: nextLook.date});
      for (const key of keys) foundLater.add(key);
      topicsFoundLater.add(finding.topic);
    }
    later.unshift(assessment);
  }

  const sorted = worstFindingsFirst(standing);
  return {
    current: sorted.filter(({dismissed}) => !dismissed),
    resolved: resolved.sort((a, b) => b.resolvedOn.localeCompare(a.resolvedOn)),
    dismissed: sorted.filter(({dismissed}) => dismissed),
  };
}

/** The findings that keep their regions' exercises waiting, for clearance or for an answer. */
export function holdingFindings(bundle: Bundle): ReviewedFinding[] {
  const assessments = bundle.assessments.filter(({type}) => type === 'special');
  return clientFindings({...bundle, assessments}).current.filter(({hold}) => hold);
}

/** The regions where a test or a movement hurt the last time that it was done. */
export function painfulRegions(bundle: Bundle): Set<Area> {
  const readings = [...bundle.assessments].sort(newestFirst).flatMap(({id}) => {
    const body = bodyOf(bundle, id);
    return [
      ...specialTestsDone(body).map(({key, pain}) => ({key: `${key}/test`, painful: pain > 0})),
      ...body.measurements,
    ];
  });
  const hurting = uniqBy(readings, ({key}) => key).filter(({painful}) => painful);
  return new Set(REGIONS.filter(region => hurting.some(({key}) => key.startsWith(`${region}.`))));
}
