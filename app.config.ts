import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.pocketthyme';

// Apple does not read the manifests of statically linked dependencies, so their reasons are repeated.
const API_REASONS_BY_CATEGORY = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Pocket Thyme',
  slug: 'pocket-thyme',
  version,
  scheme: 'pocketthyme',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS_BY_CATEGORY).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: category,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: '#1d5a43',
    },
    permissions: [
      'android.permission.CAMERA',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 200,
        backgroundColor: '#fbfaf5',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#111714' },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Your child can take a photo to show you a finished task. It stays on this device.',
        photosPermission:
          'Your child can choose a photo to show you a finished task. It stays on this device.',
        microphonePermission: false,
      },
    ],
    // Mods run in reverse order, so this plugin must precede expo-notifications.
    './plugins/with-no-push-notifications',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#1d5a43' }],
    './plugins/with-no-device-transfer',
    './plugins/with-optional-camera',
  ],
};

export default config;
