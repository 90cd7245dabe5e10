export * from './columns';
export * from './filter';
export * from './labels';
export * from './lateness';
export * from './moves';
export * from './order';
export * from './records';
