import type { ExpoConfig } from 'expo/config';

import colors from './constants/palette.json';
import { version } from './package.json';

const BUNDLE_ID = 'app.koyubi';

const config: ExpoConfig = {
  name: 'Koyubi',
  slug: 'koyubi',
  scheme: 'koyubi',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.canvas,
  icon: './assets/icon.png',
  locales: { en: './locales/en/native.json', ja: './locales/ja/native.json' },
  updates: { enabled: false },
  ios: {
    bundleIdentifier: BUNDLE_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: BUNDLE_ID,
    // Drafts and the cache must not reach a cloud backup.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: colors.canvas },
    // Requested by the app template or a library, and unused.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // Listed first, so that it runs last.
    './plugins/withoutPushEntitlement',
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: colors.canvas },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: colors.thread }],
    [
      '@sentry/react-native/expo',
      { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
    ],
    '@react-native-community/datetimepicker',
  ],
  extra: {
    FIREBASE_API_KEY: process.env.FIREBASE_API_KEY,
    FIREBASE_PROJECT_ID: process.env.FIREBASE_PROJECT_ID,
    FIREBASE_APP_ID: process.env.FIREBASE_APP_ID,
    SENTRY_DSN: process.env.SENTRY_DSN,
    OPERATOR_NAME: process.env.OPERATOR_NAME,
    OPERATOR_CONTACT: process.env.OPERATOR_CONTACT,
  },
};

export default config;
