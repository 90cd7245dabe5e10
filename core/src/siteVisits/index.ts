export * from './exitPin';
export * from './followUps';
export * from './signature';
