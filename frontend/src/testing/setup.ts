jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@/platform/Root', () => require('@/platform/Root.web'));
jest.mock('@/platform/token-store', () => require('@/platform/token-store.web'));
jest.mock('@/platform/file-vault', () => ({
  fileVault: { forget: async () => {}, preview: async () => undefined },
}));
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));
