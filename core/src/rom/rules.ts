import type {RuleSet} from '../analysis/ruleSet';

// SEAM: replaced by this area's rules.
export const romRules: RuleSet = {
  accepts: {measurements: () => ({}), specialTests: () => ({}), landmarks: () => ({})},
  evaluate: ({body}) => ({findings: [], measurements: body.measurements, topics: []}),
};
