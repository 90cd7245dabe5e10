import js from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import globals from 'globals';
import typescript from 'typescript-eslint';

const SOURCE = ['{core,server,app,dev}/**/*.{ts,tsx}'];
const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];
const FEATURES = ['canvas', 'board', 'clients'];

const NO_TOOLING = {
  regex: '^@corkloom/(dev|test|bench)|(^|/)\\.\\./(dev|test|bench)/',
  message:
    'The product works with dev/, test/ and bench/ deleted. An entry point hands stand-ins in.',
};
const onlyCore = other => ({
  regex: `^@corkloom/${other}|(^|/)\\.\\./(${other}|core)/`,
  message: 'The app and the server share code only through @corkloom/core.',
});
const restrictImports = (files, ...patterns) => ({
  files: [files],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [NO_TOOLING, ...patterns] }] },
});

const WORKLET =
  'CallExpression[callee.name=/^use(Animated(Style|Props|Reaction|ScrollHandler)|DerivedValue|FrameCallback)$/] > :function';
const SAFE_CALL =
  '[callee.object.name="Math"], [callee.property.name=/^(get|set)$/], [callee.name=/^(with[A-Z]|interpolate|scheduleOnRN)/]';

export default typescript.config(
  { ignores: ['**/dist', '**/.cache', '**/test-results', 'app/android', 'app/ios'] },
  js.configs.recommended,
  { languageOptions: { globals: globals.node } },
  ...reactNative.map(config => ({ ...config, basePath: 'app' })),
  { files: ['app/**/*.js'], languageOptions: { parserOptions: { requireConfigFile: false } } },
  {
    files: ['app/**'],
    rules: {
      curly: 'off',
      'no-void': 'off',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
  },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  { files: TESTS, languageOptions: { globals: { ...globals.jest, ...globals.browser } } },
  {
    files: SOURCE,
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  restrictImports('core/**', {
    regex: '^(react|@react-|@nestjs|@corkloom/(app|server)|node:)',
    message: 'core is plain TypeScript, for phone, browser and server.',
  }),
  restrictImports('server/**', onlyCore('app')),
  restrictImports('app/**', onlyCore('server')),
  ...FEATURES.map(feature =>
    restrictImports(`app/src/${feature}/**`, onlyCore('server'), {
      regex: `\\.\\./(${FEATURES.filter(other => other !== feature).join('|')})/`,
      message: 'Features do not import each other. Move what they share to a shared layer.',
    }),
  ),
  {
    files: ['app/src/**'],
    ignores: TESTS,
    rules: {
      // On a phone these crash, and neither a browser nor Jest shows it.
      'no-restricted-syntax': [
        'error',
        {
          selector: `${WORKLET} CallExpression:not(${SAFE_CALL})`,
          message: 'A worklet cannot call an ordinary function.',
        },
        {
          selector:
            'CallExpression[callee.name=/^use[A-Z][A-Za-z]+Gesture$/] > ObjectExpression:not(:has(Property[key.name="disableReanimated"]))',
          message: 'Gesture callbacks run on the JavaScript thread: set disableReanimated.',
        },
      ],
    },
  },
);
