const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', '**/fixtures/**', '**/fixtures.js'];
const PLATFORM_MODULES = [
  'axios',
  'expo-*',
  '!expo-font',
  '!expo-status-bar',
  '@react-native-async-storage/*',
  '@react-native-community/*',
];

const restrictPath = (target, from, message) => ({ target, from, message });

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // CommonJS packages such as pg and axios are used through their default export.
      'import/no-named-as-default-member': 'off',
      'import/no-named-as-default': 'off',
    },
  },
  {
    files: ['server/**', 'dev/**', 'test/**', 'scripts/**', 'benchmarks/**', '*.config.js', 'metro.shared.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['src/**/*.test.js', 'test/jest/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['index.js', 'src/**', 'server/**', 'packages/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            restrictPath('.', ['./dev', './test', './benchmarks'], 'Pass stand-ins in from a dev entry point.'),
            restrictPath('./packages', ['./src', './server'], 'The domain package depends on neither app nor server.'),
            restrictPath('./src', './server', 'The app reaches the server through its API.'),
            restrictPath('./server', './src', 'Move code that app and server share to the domain package.'),
            restrictPath(['./src/screens', './src/components'], './src/services', 'Use a store or useServices().'),
            restrictPath('./src/services', './src/stores', 'Stores call services, never the reverse.'),
            restrictPath(
              ['./src/hooks', './src/feedback', './src/i18n'],
              ['./src/screens', './src/components'],
              'Components call hooks, never the reverse.',
            ),
            restrictPath(
              ['./src/stores', './src/services'],
              ['./src/screens', './src/components', './src/hooks', './src/feedback'],
              'Stores and services do not depend on the user interface.',
            ),
          ],
        },
      ],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Pass stand-ins in from a dev entry point.' }],
    },
  },
  {
    files: ['src/{screens,components,hooks,stores}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: PLATFORM_MODULES, message: 'Only services touch the platform.' }] },
      ],
    },
  },
  {
    files: ['packages/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*', 'react', 'react-native'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Take the current time as a parameter.',
        },
      ],
    },
  },
]);
