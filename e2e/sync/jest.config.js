const path = require('node:path');
const appConfig = require('../../jest.config');

const { moduleNameMapper, transformIgnorePatterns } = appConfig.projects[0];

module.exports = {
  rootDir: path.resolve(__dirname, '../..'),
  roots: ['<rootDir>/e2e/sync'],
  testMatch: ['**/*.test.ts'],
  testTimeout: appConfig.testTimeout,
  moduleNameMapper,
  transformIgnorePatterns,
  globalSetup: '<rootDir>/e2e/sync/support/globalSetup.ts',
  globalTeardown: '<rootDir>/e2e/sync/support/globalTeardown.ts',
};
