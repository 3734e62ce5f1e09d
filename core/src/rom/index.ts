export * from './grading';
export * from './movements';
export * from './rules';
