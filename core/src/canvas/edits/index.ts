export * from './arrows';
export * from './clip';
export * from './Edit';
export * from './moving';
export * from './sections';
export * from './makeRoom';
