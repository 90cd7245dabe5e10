export * from './applyOperations';
export * from './commit';
export * from './compose';
export * from './invert';
export * from './merge';
export * from './operation';
