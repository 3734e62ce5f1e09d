import type {Day} from '../calendar';
import {suggestProgram} from '../program/suggest';
import type {Assessment, Bundle} from '../records';
import {subjectOf} from './ruleSet';
import {analyse} from './runRules';

export * from './runRules';

/** Replaces an assessment's rule findings and the client's suggestion, and nothing of the trainer's. */
export function withAnalysis(bundle: Bundle, assessment: Assessment, today: Day): Bundle {
  const subject = subjectOf(bundle, assessment);
  const {findings, measurements} = analyse(subject);
  const body = {...subject.body, measurements, ruleFindings: findings};
  const analysed = {...bundle, bodies: {...bundle.bodies, [assessment.id]: body}};
  return {...analysed, suggestion: suggestProgram(analysed, today)};
}
