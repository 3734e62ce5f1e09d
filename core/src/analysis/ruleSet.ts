import {
  bodyOf,
  type Assessment,
  type AssessmentBody,
  type Bundle,
  type Client,
  type FieldProblems,
  type Measurement,
  type MediaItem,
  type RuleFinding,
} from '../records';

/** Everything that the rules may read about one assessment. */
export interface Subject {
  client: Client;
  assessment: Assessment;
  body: AssessmentBody;
  media: MediaItem[];
}

export type FindingDraft = Pick<
  RuleFinding,
  'code' | 'topic' | 'region' | 'side' | 'severity' | 'figures'
>;

export interface Evaluation {
  findings: FindingDraft[];
  /** The assessment's measurements with norms and grades, and any derived from landmarks. */
  measurements: Measurement[];
  /** Every topic that was examined, whether or not it gave a finding. */
  topics: string[];
  /** Those of the topics that no norm could judge, so that finding nothing there resolves nothing. */
  ungraded?: string[];
}

/** The rules of one kind of assessment. */
export interface RuleSet {
  /** A check for each kind of value that belongs in this assessment. Other kinds are refused. */
  accepts: {
    [K in 'measurements' | 'specialTests' | 'landmarks']?: (
      value: AssessmentBody[K][number],
      subject: Subject,
    ) => FieldProblems;
  };
  evaluate: (subject: Subject) => Evaluation;
}

export function subjectOf(bundle: Bundle, assessment: Assessment): Subject {
  return {
    client: bundle.client,
    assessment,
    body: bodyOf(bundle, assessment.id),
    media: bundle.media.filter(item => item.assessmentId === assessment.id),
  };
}
