const TYPESCRIPT = {
  jsc: {
    target: 'es2022',
    parser: { syntax: 'typescript', decorators: true },
    transform: { legacyDecorator: true, decoratorMetadata: true },
  },
};

// These ship only as ES modules, which Jest cannot require.
const ES_MODULES = ['uuid', 'rbush', 'quickselect', 'marked', 'jose'];
const PHONE_MODULES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@reduxjs',
  'react-redux',
  'immer',
];

const allPackagesBut = names => [`/node_modules/(?!(.*/node_modules/)?(${names.join('|')})/)`];

const onNode = (displayName, ...folders) => ({
  displayName,
  roots: folders.map(folder => `<rootDir>/${folder}`),
  testMatch: ['**/*.test.ts'],
  transform: { '\\.[tj]s$': ['@swc/jest', TYPESCRIPT] },
  transformIgnorePatterns: allPackagesBut(ES_MODULES),
});

const onPhone = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/app/src', '<rootDir>/test'],
  testMatch: ['**/*.test.tsx'],
  // Its source, as Metro takes. A worklet in its CommonJS build captures all of react-native.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  transform: {
    '^.+\\.(js|ts|tsx)$': ['babel-jest', { configFile: `${__dirname}/app/babel.config.js` }],
  },
  transformIgnorePatterns: allPackagesBut([...ES_MODULES, ...PHONE_MODULES]),
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/nativeFakes.js'],
});

module.exports = {
  testTimeout: 180_000,
  projects: [
    onNode('core', 'core/src'),
    onNode('app', 'app/src'),
    onNode('server', 'server/src', 'test'),
    onPhone('ios'),
    onPhone('android'),
  ],
};
