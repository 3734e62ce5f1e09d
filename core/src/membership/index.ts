export * from './money';
export * from './search';
export * from './standing';
