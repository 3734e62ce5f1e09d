export * from './analyse';
export * from './ruleSet';
