const { PALETTES } = require('tsx/cjs/api').require('./src/constants/tokens.ts', __filename);
const { version } = require('./package.json');
const { ios: REASONS } = require('./src/locales/en/native.json');

const APP_ID = 'app.sinan.almanac';
/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;
const FIREBASE_CONFIG_JSON = process.env.SINAN_FIREBASE_CONFIG;
const SENTRY_DSN = process.env.SINAN_SENTRY_DSN;

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Sinan',
  slug: 'sinan',
  scheme: 'sinan',
  version,
  platforms: ['android', 'ios', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: {
    en: './src/locales/en/native.json',
    'zh-Hant': './src/locales/zh-Hant/native.json',
    'zh-Hans': './src/locales/zh-Hans/native.json',
  },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    // The only encryption is HTTPS, which is exempt from export declarations.
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    privacyManifests: require('./plugins/privacyManifest'),
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    // Birth data stays out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      backgroundImage: './assets/icons/adaptive-background.png',
    },
    permissions: ['SCHEDULE_EXACT_ALARM', 'HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: [
      'RECORD_AUDIO',
      'ACTIVITY_RECOGNITION',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'READ_MEDIA_VISUAL_USER_SELECTED',
    ].map((name) => `android.permission.${name}`),
  },
  web: { name: '司南黃曆 Sinan', output: 'single', favicon: './assets/icons/favicon.png' },
  plugins: [
    'expo-router',
    'expo-localization',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 180,
        backgroundColor: PALETTES.paper.canvas,
        dark: { backgroundColor: PALETTES.night.canvas },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: REASONS.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: REASONS.NSMotionUsageDescription,
      },
    ],
    ['expo-sensors', { motionPermission: REASONS.NSMotionUsageDescription }],
    [
      'expo-notifications',
      { icon: './assets/icons/notification.png', color: PALETTES.paper.accent },
    ],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-media-library',
      { granularPermissions: ['audio'], photosPermission: false, savePhotosPermission: false },
    ],
    ['expo-file-system', { enableFileSharing: true, supportsOpeningDocumentsInPlace: true }],
    './plugins/withWidgets',
    // The plugin uploads source maps, and fails a build that has no Sentry project.
    ...(SENTRY_DSN ? ['@sentry/react-native/expo'] : []),
  ],
  extra: {
    sentryDsn: SENTRY_DSN,
    firebase: FIREBASE_CONFIG_JSON ? JSON.parse(FIREBASE_CONFIG_JSON) : undefined,
  },
};
