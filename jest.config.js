const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These packages ship only ES modules, so Babel has to transform them too.
const ES_MODULE_PACKAGES = ['modern-tar', 'react-error-boundary'];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.js?(x)'],
    modulePathIgnorePatterns: ['<rootDir>/dev/dist', '<rootDir>/dist'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file also pays for transforming the app on a cold cache.
  testTimeout: 120_000,
};
