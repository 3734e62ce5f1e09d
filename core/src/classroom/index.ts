export * from './agreement';
export * from './comparisons';
export * from './records';
