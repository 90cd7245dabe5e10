export * from './applyOperations';
export * from './commit';
export * from './compose';
export * from './copyContents';
export * from './invert';
export * from './merge';
export * from './operation';
