export * from './batteries';
export {readTypedScore, type TypedScore} from './entry';
export {
  fitnessLevel,
  fitnessNorms,
  fitnessTakerOf,
  gradeFitnessTest,
  hasOwnNorms,
  type FitnessGrading,
  type FitnessTaker,
} from './grade';
export type {FitnessNorm} from './norms';
export * from './poses';
export * from './rules';
export * from './scale';
export * from './seniorFlags';
export {NORM_SEXES} from './tables/normTable';
export * from './timing';
