// Lets Expo load the config plugins that are written in TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.wakeline.paddle';
const BACKGROUND_COLOR = '#080A0D';
const NOTIFICATION_ICON_PATH = './assets/notification-icon.png';
const LOCATION_PERMISSION_TEXT =
  'Wakeline uses your location to draw your route, measure distance and pace, and show local weather.';

const config: ExpoConfig = {
  name: 'Wakeline',
  slug: 'wakeline',
  scheme: 'wakeline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    // Spoken splits play with the screen locked.
    infoPlist: { UIBackgroundModes: ['audio'] },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // expo-task-manager schedules persisted jobs, which crash without RECEIVE_BOOT_COMPLETED.
    permissions: ['RECEIVE_BOOT_COMPLETED', 'POST_NOTIFICATIONS'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PERMISSION_TEXT,
        // The app never asks for "Always", but App Store validation requires a text for the linked API.
        locationAlwaysAndWhenInUsePermission: LOCATION_PERMISSION_TEXT,
        locationAlwaysPermission: false,
        motionUsagePermission: 'Wakeline uses motion data on your watch to count strokes.',
        androidForegroundServiceIcon: NOTIFICATION_ICON_PATH,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    // Background playback would add an Android media service, which speech does not need.
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-notifications', { icon: NOTIFICATION_ICON_PATH }],
    './plugins/with-storage-limits.ts',
    './plugins/with-health.ts',
    './plugins/with-watchos-target.ts',
    './plugins/with-wear-module.ts',
  ],
};

export default config;
