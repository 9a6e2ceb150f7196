const serverUrl = process.env.SERVER_URL ?? 'http://localhost:3000';
const appId = process.env.APP_ID ?? 'org.example.contactcenter';

module.exports = {
  name: 'Contact Center',
  slug: 'contact-center',
  scheme: 'contact-center',
  version: require('../package.json').version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  extra: { serverUrl },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    associatedDomains: [`webcredentials:${new URL(serverUrl).hostname}`],
    infoPlist: { UIBackgroundModes: ['audio'] },
  },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/icon.png' },
    blockedPermissions: ['WRITE_CONTACTS', 'SYSTEM_ALERT_WINDOW', 'WRITE_EXTERNAL_STORAGE'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-audio', { microphonePermission: 'The microphone carries your voice on calls.' }],
    ['expo-contacts', { contactsPermission: 'Contacts can be chosen as SMS recipients.' }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Photos can be sent to customers.',
        cameraPermission: 'Photos can be taken and sent to customers.',
      },
    ],
    'expo-notifications',
    'expo-localization',
    '@react-native-community/datetimepicker',
  ],
};
