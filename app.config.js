const BRAND_COLOR = '#286655';
const LIGHT_BACKGROUND = '#F9F7F2';
const DARK_BACKGROUND = '#111514';
const APPLICATION_ID = 'au.saltbush.app';

/** The reasons that React Native and the Expo modules give for Apple's required-reason APIs. */
const ACCESSED_APIS = {
  DiskSpace: ['E174.1', '85F4.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

/** What an account stores on the server. Plans can hold health notes and other people's numbers. */
const ACCOUNT_DATA_TYPES = [
  'CoarseLocation',
  'Contacts',
  'DeviceID',
  'EmailAddress',
  'Health',
  'Name',
  'OtherUserContent',
  'PhysicalAddress',
  'UserID',
];

function declareCollectedData(type, { isLinkedToUser }) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: isLinkedToUser,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  };
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Saltbush',
  slug: 'saltbush',
  scheme: 'saltbush',
  version: require('./package.json').version,
  description: 'Make a household bushfire plan in 15 minutes, and open it with no signal.',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_APIS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: [
        ...ACCOUNT_DATA_TYPES.map((type) => declareCollectedData(type, { isLinkedToUser: true })),
        declareCollectedData('CrashData', { isLinkedToUser: false }),
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      backgroundColor: BRAND_COLOR,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
    },
    // Libraries declare these for features that Saltbush does not use.
    blockedPermissions: [
      'ACCESS_NOTIFICATION_POLICY',
      'READ_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
      'SYSTEM_ALERT_WINDOW',
      'USE_FULL_SCREEN_INTENT',
      'WRITE_CONTACTS',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'expo-build-properties',
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    [
      'expo-contacts',
      {
        contactsPermission:
          'Saltbush opens your contacts so you can choose who gets your plan. Only the person you pick is used.',
      },
    ],
    './plugins/with-notification-icon',
  ],
  experiments: { reactCompiler: true },
  extra: {
    apiUrl: process.env.API_URL ?? 'http://localhost:5050',
    bugsnag: { apiKey: process.env.BUGSNAG_API_KEY },
  },
};
