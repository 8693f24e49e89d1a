const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/react-native-skia',
  'victory-native',
  'd3-',
  'internmap',
];
const IMPORT_ALIAS = { '^@/(.*)$': '<rootDir>/$1' };
const ROOTS = ['app', 'src', 'test', 'scripts', 'modules'].map((directory) => `<rootDir>/${directory}`);

/** Pure code: every `*.test.ts` file outside `src/platform`. */
const nodeProject = {
  displayName: 'node',
  roots: ROOTS,
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/src/platform/'],
  moduleNameMapper: IMPORT_ALIAS,
};

/** Components, flows and phone adapters: every `*.test.tsx` file, and the tests in `src/platform`. */
function createPlatformProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    roots: ROOTS,
    testMatch: ['**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
    testEnvironment: '<rootDir>/test/support/skia-environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      ...IMPORT_ALIAS,
      // The entry that Metro resolves. The worklets plugin does not recognise the gestures in the CommonJS build.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
  // On a cold cache, the first flow test of a run also transforms every route.
  testTimeout: 300_000,
  // Restarts a worker whose heap has grown past this. On two cores, one process would otherwise run every suite.
  workerIdleMemoryLimit: '1GB',
};
