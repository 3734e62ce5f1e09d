export * from './analyse';
export * from './clientFindings';
export * from './dates';
export * from './findingCodes';
export * from './reviewedFindings';
export * from './ruleSet';
