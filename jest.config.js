const { availableParallelism } = require('node:os');

const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native',
  '@react-navigation',
  '@badrap',
  '@noble',
  'immer',
  'react-redux',
  '@reduxjs',
];

module.exports = {
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  testTimeout: 60_000,
  // Jest's default leaves one core free, which doubles the duration on a 2-core machine.
  maxWorkers: Math.max(availableParallelism() - 1, 2),
};
