export * from './frames';
export * from './readings';
export * from './rules';
