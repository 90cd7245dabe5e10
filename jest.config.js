const TYPESCRIPT = {
  jsc: {
    target: 'es2022',
    parser: { syntax: 'typescript', decorators: true },
    transform: { legacyDecorator: true, decoratorMetadata: true },
  },
};

// These ship only as ES modules, which Jest cannot require.
const ES_MODULES = ['uuid', 'rbush', 'quickselect', 'marked', 'jose'];

const onNode = (displayName, ...folders) => ({
  displayName,
  roots: folders.map(folder => `<rootDir>/${folder}`),
  testMatch: ['**/*.test.ts'],
  transform: { '\\.[tj]s$': ['@swc/jest', TYPESCRIPT] },
  transformIgnorePatterns: [`/node_modules/(?!(.*/node_modules/)?(${ES_MODULES.join('|')})/)`],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    onNode('core', 'core/src'),
    onNode('app', 'app/src'),
    onNode('server', 'server/src', 'test'),
  ],
};
