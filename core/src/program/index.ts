export * from './items';
export * from './library';
export * from './offers';
export * from './precautions';
export * from './saving';
export * from './suggest';
