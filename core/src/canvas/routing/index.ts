export * from './ArrowRouter';
export * from './types';
