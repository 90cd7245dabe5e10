export * from './accounts';
export * from './canvas';
export * from './files';
export * from './projects';
export * from './sync';
export * from './board';
export * from './clients';
export * from './invites';
