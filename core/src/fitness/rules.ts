import type {FindingDraft, RuleSet, Subject} from '../analysis/ruleSet';
import type {AssessmentType, FieldProblems, Grade, Measurement, Severity} from '../records';
import {FITNESS_BATTERIES, FITNESS_TESTS, isFitnessBattery, type FitnessTest} from './batteries';
import {scoreProblem} from './entry';
import {
  agreed,
  fitnessTakerOf,
  gradeFitnessTest,
  type FitnessGrading,
  type FitnessScore,
} from './grade';

const codeOf = (test: FitnessTest): `fitness.${FitnessTest}` => `fitness.${test}`;

export const FITNESS_FINDING_CODES = Object.values(FITNESS_BATTERIES).flat().map(codeOf);

const SEVERITY_OF: Partial<Record<Grade, Severity>> = {below: 'mild', low: 'moderate'};

export interface FitnessResult extends FitnessScore, FitnessGrading {
  /** With its grade and normal range. */
  measurement: Measurement;
}

/** What a fitness finding keeps. The range is absent where both sexes' tables gave the grade. */
export type FitnessFigures = {
  test: FitnessTest;
  value: number;
  grade: Grade;
  normLow?: number;
  normHigh?: number;
};

function testsOf(type: AssessmentType): readonly FitnessTest[] {
  return isFitnessBattery(type) ? FITNESS_BATTERIES[type] : [];
}

/** The tests that were done, graded, in the battery's order. */
export function fitnessResults({client, assessment, body}: Subject): FitnessResult[] {
  const taker = fitnessTakerOf(client, assessment.date);
  return testsOf(assessment.type).flatMap(test => {
    const entered = body.measurements.find(({key}) => key === test);
    if (!entered) return [];
    const score = {test, value: entered.value, ...taker};
    const grading = gradeFitnessTest(score);
    const [normLow = null, normHigh = null] = agreed(grading.norms)?.normal ?? [];
    return {
      ...score,
      ...grading,
      measurement: {...entered, normLow, normHigh, grade: grading.grade},
    };
  });
}

function findingsOf({test, value, grade, measurement}: FitnessResult): FindingDraft[] {
  const severity = grade && SEVERITY_OF[grade];
  if (!severity) return [];
  const {normLow, normHigh} = measurement;
  const range = normLow === null || normHigh === null ? {} : {normLow, normHigh};
  const figures: FitnessFigures = {test, value, grade, ...range};
  const code = codeOf(test);
  return [{code, topic: code, region: 'general', side: 'none', severity, figures}];
}

function problemsWith({key, unit, value}: Measurement, {assessment}: Subject): FieldProblems {
  const test = testsOf(assessment.type).find(name => name === key);
  if (!test) return {key: 'unknown'};
  if (unit !== FITNESS_TESTS[test].unit) return {unit: 'invalid'};
  const problem = scoreProblem(test, value);
  return problem ? {value: problem} : {};
}

export const fitnessRules: RuleSet = {
  accepts: {measurements: problemsWith},
  evaluate: subject => {
    const results = fitnessResults(subject);
    return {
      findings: results.flatMap(findingsOf),
      measurements: results.map(({measurement}) => measurement),
      topics: results.map(({test}) => codeOf(test)),
      ungraded: results.filter(({grade}) => !grade).map(({test}) => codeOf(test)),
    };
  },
};
