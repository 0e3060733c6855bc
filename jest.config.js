const { availableParallelism } = require('node:os');

// Name prefixes of the packages that publish ES modules, JSX or Flow, which Babel must transform.
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@dr.pogodin',
  '@expo',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'color',
  'expo',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
];

const sharedConfig = {
  testEnvironment: '<rootDir>/test/setup/environment.js',
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/e2e/'],
  modulePathIgnorePatterns: ['<rootDir>/(android|ios|build|dev/dist)/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
    // Babel loads these itself while Jest transforms the test environment.
    '/node_modules/(@react-native/(babel-|codegen)|react-native-(paper/babel|worklets/plugin))',
  ],
};

const logicProject = {
  ...sharedConfig,
  displayName: 'logic',
  testMatch: ['**/*.test.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/common.ts'],
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/libraryMocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/rendering.ts', '<rootDir>/test/setup/common.ts'],
  };
}

module.exports = {
  projects: [logicProject, createPlatformProject('ios'), createPlatformProject('android')],
  // With an empty cache, the first render also transforms React Native's lazily required modules.
  testTimeout: 180_000,
  // Together these bound the memory of a run: a worker over the limit restarts between files.
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: '1GB',
};
