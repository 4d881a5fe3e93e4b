// React Native's Babel preset injects helpers, which `page.evaluate` cannot send to the browser.
const BABEL_OPTIONS = {
  configFile: false,
  presets: ['@babel/preset-typescript'],
  plugins: ['@babel/plugin-transform-modules-commonjs'],
};

module.exports = {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  transform: { '\\.[jt]sx?$': ['babel-jest', BABEL_OPTIONS] },
  transformIgnorePatterns: ['node_modules/(?!@noble/)'],
  globalSetup: '<rootDir>/support/globalSetup.ts',
  globalTeardown: '<rootDir>/support/globalTeardown.ts',
  maxWorkers: 2,
  testTimeout: 90_000,
};
