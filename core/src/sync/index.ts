export * from './answers';
export * from './applyChange';
export {recordsOf} from './applyToRecord';
export * from './change';
export * from './decideWrite';
export * from './fieldMerge';
export * from './lists';
export * from './resources';
