import {orderBy} from 'es-toolkit';
import type {Day} from '../calendar';
import {
  SEVERITIES,
  bodyOf,
  findingKey,
  type Assessment,
  type Bundle,
  type Finding,
  type Review,
  type Severity,
} from '../records';
import {referralOf, type ReferralState} from '../special/rules';
import type {PutChange} from '../sync/change';
import {subjectOf} from './ruleSet';
import {analyse} from './runRules';

/** A finding with the trainer's word on it. Its `severity` is the trainer's where they changed it. */
export type ReviewedFinding = Finding & {
  /** The date of its assessment. */
  date: Day;
  /** The severity before any review. */
  severitySeen: Severity;
  /** What the trainer wrote on a rule's finding. */
  note: string | null;
  dismissed: boolean;
  /** Why it keeps its region's exercises waiting, if it does. */
  hold: Exclude<ReferralState, 'none'> | null;
  /** When a clinician cleared a referral, or when the trainer closed a finding of their own. */
  clearedOn: Day | null;
  clearanceNote: string;
  /** A rule's finding gets this only from `clientFindings`, which sees the later assessments. */
  resolvedOn: Day | null;
};

export function severityRank(severity: Severity): number {
  return SEVERITIES.indexOf(severity);
}

function reviewKeyOf(finding: Finding): string {
  return finding.source === 'rule' ? findingKey(finding) : finding.id;
}

function withReview(finding: Finding, date: Day, reviews: Review[]): ReviewedFinding {
  const stored = reviews.find(({key}) => key === reviewKeyOf(finding));
  const review =
    stored && severityRank(finding.severity) <= severityRank(stored.severitySeen)
      ? stored
      : undefined;
  const referral = finding.source === 'rule' ? referralOf(finding) : 'none';
  const hold = referral === 'none' || review?.clearedOn ? null : referral;
  // Only clearance lifts a hold, so until then the finding can be neither hidden nor played down.
  const verdict = hold ? undefined : review;
  return {
    date,
    severitySeen: finding.severity,
    // What the trainer typed outlasts a verdict that has become void.
    note: stored?.description ?? null,
    dismissed: verdict?.dismissed ?? false,
    hold,
    clearedOn: review?.clearedOn ?? null,
    clearanceNote: review?.clearanceNote ?? '',
    resolvedOn: finding.source === 'trainer' ? (review?.clearedOn ?? null) : null,
    // Spread last: V8 adds new fields to a copied object several times more slowly.
    ...finding,
    severity: verdict?.severity ?? finding.severity,
  };
}

const HOLDS_BY_URGENCY = ['same_day', 'before_exercise', 'unanswered', null];

/** Referrals by urgency, then the worst, then the newest. */
export function worstFindingsFirst<T extends ReviewedFinding>(findings: T[]): T[] {
  return orderBy(
    findings,
    [
      ({hold}) => HOLDS_BY_URGENCY.indexOf(hold),
      ({severity}) => severityRank(severity),
      'date',
      'id',
    ],
    ['asc', 'desc', 'desc', 'asc'],
  );
}

/** One assessment's findings, dismissed ones included, worst first. A draft's follow its values live. */
export function assessmentFindings(bundle: Bundle, assessment: Assessment): ReviewedFinding[] {
  const {ruleFindings, reviews} = bodyOf(bundle, assessment.id);
  const byRule =
    assessment.status === 'draft' ? analyse(subjectOf(bundle, assessment)).findings : ruleFindings;
  const byTrainer = bundle.findings.filter(({assessmentId}) => assessmentId === assessment.id);
  return worstFindingsFirst(
    [...byRule, ...byTrainer].map(finding => withReview(finding, assessment.date, reviews)),
  );
}

export type ReviewEdit = Partial<Omit<Review, 'key' | 'severitySeen'>>;

/** The write that changes part of a finding's review. With no edit it puts the review back as shown. */
export function reviewChange(finding: ReviewedFinding, edit: ReviewEdit = {}): PutChange {
  const {assessmentId, severitySeen, dismissed, note, clearedOn, clearanceNote} = finding;
  const {severity = finding.severity} = edit;
  return {
    op: 'put',
    kind: 'reviews',
    assessmentId,
    key: reviewKeyOf(finding),
    value: {
      severitySeen,
      dismissed,
      description: note,
      clearedOn,
      clearanceNote,
      ...edit,
      // Agreeing with the rules is no override: the finding then follows them if it eases.
      severity: severity === severitySeen ? null : severity,
    },
  };
}
