module.exports = {
  roots: ['<rootDir>/src'],
  transform: { '\\.ts$': ['ts-jest', { diagnostics: false }] },
  setupFiles: ['<rootDir>/../scripts/seed-property-tests.js'],
};
