export * from './clusters';
export * from './rules';
export * from './tests';
