module.exports = {
  roots: ['<rootDir>/src'],
  transform: { '\\.ts$': ['ts-jest', { diagnostics: false, tsconfig: '../tsconfig.base.json' }] },
  setupFiles: ['<rootDir>/../scripts/seed-property-tests.js'],
};
