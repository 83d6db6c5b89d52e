/** Prefixes of the packages that publish ES modules or untranspiled source. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@sentry',
  '@shopify/flash-list',
  '@tanstack',
  'standard-navigation',
];

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  cacheDirectory: '<rootDir>/.cache/jest',
  testMatch: [
    '<rootDir>/{components,hooks,contexts,lib,constants}/**/__tests__/**/*.test.{ts,tsx}',
    '<rootDir>/__tests__/**/*.test.{ts,tsx}',
  ],
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/.cache/'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The default leaves one core idle, which halves the speed on two cores.
  maxWorkers: 2,
  // With an empty cache, the first render of a file also transpiles React Native.
  testTimeout: 60_000,
};
