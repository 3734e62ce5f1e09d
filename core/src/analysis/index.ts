export * from './analyse';
export * from './clientFindings';
export * from './reviewedFindings';
export * from './ruleSet';
