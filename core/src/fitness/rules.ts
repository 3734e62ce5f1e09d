import type {RuleSet} from '../analysis/ruleSet';

// SEAM: replaced by this area's rules.
export const fitnessRules: RuleSet = {
  accepts: {measurements: () => ({}), specialTests: () => ({}), landmarks: () => ({})},
  evaluate: ({body}) => ({findings: [], measurements: body.measurements, topics: []}),
};
