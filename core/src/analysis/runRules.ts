import {sortBy} from 'es-toolkit';
import {dynamicRules} from '../dynamic/rules';
import {fitnessRules} from '../fitness/rules';
import {postureRules} from '../posture/rules';
import {findingKey, type AssessmentType, type RuleFinding} from '../records';
import {romRules} from '../rom/rules';
import {specialRules} from '../special/rules';
import type {Evaluation, FindingDraft, RuleSet, Subject} from './ruleSet';

/** Raise this whenever a threshold or a table changes what is found. */
const RULES_VERSION = 1;

export const RULES_BY_TYPE: Record<AssessmentType, RuleSet> = {
  posture: postureRules,
  dynamic: dynamicRules,
  fitness_general: fitnessRules,
  fitness_senior: fitnessRules,
  rom: romRules,
  special: specialRules,
};

export interface Analysis extends Evaluation {
  findings: RuleFinding[];
}

/** For readers of the API. The app builds its own sentence from the code and the figures. */
function plainDescription({code, side, figures}: FindingDraft): string {
  const facts = Object.entries({side, ...figures}).map(
    ([name, value]) => `${name} ${String(value)}`,
  );
  return `${code.replace(/[._]/g, ' ')} (${facts.join(', ')})`;
}

/** The one analysis, run by the server and by the phone. */
export function analyse(subject: Subject): Analysis {
  const assessmentId = subject.assessment.id;
  const {findings, measurements, topics} = RULES_BY_TYPE[subject.assessment.type].evaluate(subject);
  const stored = findings.map((draft): RuleFinding => ({
    ...draft,
    id: `${assessmentId}:${findingKey(draft)}`,
    assessmentId,
    source: 'rule',
    description: plainDescription(draft),
    rulesVersion: RULES_VERSION,
  }));
  return {findings: sortBy(stored, ['id']), measurements: sortBy(measurements, ['key']), topics};
}
