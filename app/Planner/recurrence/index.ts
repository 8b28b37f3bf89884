export * from './describe';
export * from './rules';
export * from './split';
export * from './times';
