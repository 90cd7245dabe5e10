export * from './kinds';
export * from './fromText';
