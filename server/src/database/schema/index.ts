export * from './accounts';
export * from './canvas';
export * from './projects';
export * from './sync';
