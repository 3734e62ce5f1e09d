export * from './clusters';
export * from './history';
export * from './rules';
export * from './tests';
