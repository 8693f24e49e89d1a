const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** A layer imports only from itself and from the layers after it. */
const LAYERS = [
  ['src/platform'],
  ['src/AppRoot.tsx'],
  ['app'],
  ['src/components'],
  ['src/hooks', 'src/stores'],
  ['src/sessions'],
  ['src/storage'],
  ['src/services'],
  ['src/overlay'],
  ['src/format'],
  ['src/theme'],
  ['src/analysis'],
];
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: ['modules', ...LAYERS.slice(0, index + 1).flat()],
  message: 'A layer imports only from lower layers (docs/architecture.md).',
}));
const releaseZone = {
  target: ['index.tsx', 'app', 'src', 'modules'],
  from: ['dev', 'test', 'e2e', 'scripts'],
  message: 'Release code must not import development or test code.',
};

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_MESSAGE = 'The app makes no network calls.';
const HERMES_MESSAGE = 'Hermes does not implement this built-in.';
const ITERATOR_HELPERS = 'map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find';

const RELEASE_FILES = ['index.tsx', '{app,src,modules}/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'test-results', '**/expo-env.d.ts']),
  expoConfig,
  { settings: { 'import/resolver': { typescript: true } } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: RELEASE_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: [...layerZones, releaseZone] }],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        { name: 'Iterator', message: HERMES_MESSAGE },
        { name: '__DEV__', message: 'Only the dev entry point selects stand-ins.' },
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, 'sendBeacon', 'downloadFileAsync'].map((property) => ({
          property,
          message: NETWORK_MESSAGE,
        })),
        ...['toSorted', 'groupBy', 'fromAsync'].map((property) => ({ property, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]`,
          message: `${HERMES_MESSAGE} Spread the iterator into an array first.`,
        },
      ],
    },
  },
  {
    files: ['src/{analysis,overlay,format}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!\\.|@/src/)', message: 'This layer is pure and imports no package.' }] },
      ],
    },
  },
]);
