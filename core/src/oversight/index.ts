export * from './buckets';
export * from './directory';
export * from './lecture';
export * from './ownAccount';
export * from './period';
export * from './staff';
export * from './stats';
