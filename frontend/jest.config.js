const project = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  testMatch,
  setupFiles: [
    '<rootDir>/../scripts/seed-property-tests.js',
    '<rootDir>/src/testing/setup.ts',
    '<rootDir>/src/testing/without-signed-in-layout.ts',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@react-native|react-native|@?expo|@shopify/flash-list|standard-navigation|uuid))',
    '/contract/dist/',
  ],
});

// Components run under both presets; plain modules need only one.
module.exports = {
  testTimeout: 60_000,
  projects: [project('ios', ['**/*.test.ts?(x)']), project('android', ['**/*.test.tsx'])],
};
