export * from './limits';
export * from './mediaOf';
