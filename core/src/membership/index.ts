export * from './search';
export * from './standing';
