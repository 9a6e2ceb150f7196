module.exports = {
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.spec.ts'],
  transform: {
    '\\.ts$': ['ts-jest', { diagnostics: false, tsconfig: '<rootDir>/src/testing/tsconfig.json' }],
  },
  moduleNameMapper: { '^(\\.{1,2}/.*)\\.js$': ['$1.ts', '$1.js'] },
  setupFiles: ['reflect-metadata', '<rootDir>/../scripts/seed-property-tests.js'],
  globalSetup: '<rootDir>/src/testing/start-database.ts',
  globalTeardown: '<rootDir>/src/testing/stop-database.ts',
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
};
