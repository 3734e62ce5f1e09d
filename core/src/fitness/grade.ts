import {clamp, compact, meanBy, uniq} from 'es-toolkit';
import {ageOn, type Day} from '../calendar';
import {GRADES, type Client, type Grade, type Sex} from '../records';
import {FITNESS_TESTS, type FitnessTest} from './batteries';
import {fitnessNormFor, type FitnessNorm} from './norms';
import {percentileOf, type FitnessPercentile} from './percentile';
import {NORM_SEXES, type NormSex} from './tables/normTable';

export interface FitnessTaker {
  sex: Sex | null;
  /** On the day of the test. */
  age: number;
}

export interface FitnessScore extends FitnessTaker {
  test: FitnessTest;
  /** Metric, and for a reach test with the toes at 0. */
  value: number;
}

export interface FitnessGrading {
  /** Null outside the tables' ages, and where both sexes' tables apply and disagree. */
  grade: Grade | null;
  /** None outside the tables' ages, and both sexes' where the taker's sex names neither. */
  norms: FitnessNorm[];
  /** Where the score lies across the five grades, from 0 to 5: 2.5 is the middle of normal. */
  position: number | null;
  percentile: FitnessPercentile | null;
  /** The next grade up, and the worst score that earns it. */
  next: {grade: Grade; score: number} | null;
}

export function fitnessTakerOf({sex, referenceSex, birthDate}: Client, day: Day): FitnessTaker {
  return {sex: hasOwnNorms(sex) ? sex : referenceSex, age: ageOn(birthDate, day)};
}

export function hasOwnNorms(sex: Sex | null): sex is NormSex {
  return sex === 'M' || sex === 'F';
}

export function normSexesFor(sex: Sex | null): readonly NormSex[] {
  return hasOwnNorms(sex) ? [sex] : NORM_SEXES;
}

/** The one answer that every table gives, or null. */
export function agreed<T>(answers: T[]): NonNullable<T> | null {
  return uniq(answers).length === 1 ? (answers[0] ?? null) : null;
}

export function fitnessNorms(test: FitnessTest, {sex, age}: FitnessTaker): FitnessNorm[] {
  return compact(normSexesFor(sex).map(normSex => fitnessNormFor(test, normSex, age)));
}

function gradeIndex({cuts}: FitnessNorm, value: number, direction: number): number {
  return cuts.filter(cut => direction * value >= direction * cut).length;
}

function positionOf(norm: FitnessNorm, value: number, direction: number): number {
  const index = gradeIndex(norm, value, direction);
  // Low and high have no far end, so each is drawn half as wide as the three grades between.
  const openWidth = (direction * (Math.max(...norm.cuts) - Math.min(...norm.cuts))) / 2;
  const start = norm.cuts[index - 1] ?? (norm.cuts[0] ?? value) - openWidth;
  const end = norm.cuts[index] ?? start + openWidth;
  return index + clamp((value - start) / (end - start), 0, 0.99);
}

export function gradeFitnessTest({test, value, ...taker}: FitnessScore): FitnessGrading {
  const {direction} = FITNESS_TESTS[test];
  const norms = fitnessNorms(test, taker);
  const index = Number.isFinite(value)
    ? agreed(norms.map(norm => gradeIndex(norm, value, direction)))
    : null;
  if (index === null) return {grade: null, norms, position: null, percentile: null, next: null};

  const onlyNorm = agreed(norms);
  const nextGrade = GRADES[index + 1];
  const nextCut = onlyNorm?.cuts[index];
  return {
    grade: GRADES[index] ?? null,
    norms,
    position: meanBy(norms, norm => positionOf(norm, value, direction)),
    percentile: onlyNorm && percentileOf(onlyNorm, value, direction),
    next: nextGrade && nextCut !== undefined ? {grade: nextGrade, score: nextCut} : null,
  };
}

/** The median of the grades, and the lower of the middle two. Ungraded tests do not count. */
export function fitnessLevel(grades: (Grade | null)[]): Grade | null {
  const ordered = compact(grades).sort((a, b) => GRADES.indexOf(a) - GRADES.indexOf(b));
  return ordered[Math.ceil(ordered.length / 2) - 1] ?? null;
}
