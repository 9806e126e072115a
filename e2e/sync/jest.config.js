const path = require('node:path');
const appConfig = require('../../jest.config');

const { moduleNameMapper, transformIgnorePatterns } = appConfig.projects[0];

module.exports = {
  rootDir: path.resolve(__dirname, '../..'),
  roots: ['<rootDir>/e2e/sync'],
  testMatch: ['**/*.test.ts'],
  testTimeout: appConfig.testTimeout,
  // Some tests purge or restore the database of the server that all files share.
  maxWorkers: 1,
  moduleNameMapper,
  transformIgnorePatterns,
  globalSetup: '<rootDir>/e2e/sync/support/globalSetup.ts',
  globalTeardown: '<rootDir>/e2e/sync/support/globalTeardown.ts',
};
