import { AndroidConfig, withPlugins, type ConfigPlugin } from 'expo/config-plugins';

import { withRationaleActivity } from './health/with-rationale-activity';

const HEALTH_CONNECT_MIN_SDK_VERSION = 26;
const HEALTH_CONNECT_PERMISSIONS = [
  'android.permission.health.WRITE_EXERCISE',
  'android.permission.health.WRITE_DISTANCE',
  'android.permission.health.WRITE_ACTIVE_CALORIES_BURNED',
];

const HEALTH_KIT_OPTIONS = {
  background: false,
  NSHealthUpdateUsageDescription:
    'Wakeline saves your paddles as workouts, so that they count toward your activity goals.',
  // Only the watch app asks to read, but App Store validation requires the text here too.
  NSHealthShareUsageDescription:
    'Wakeline shows your heart rate and calories when you record a paddle on your Apple Watch.',
};

const withHealth: ConfigPlugin = (config) =>
  withPlugins(config, [
    ['@kingstinct/react-native-healthkit', HEALTH_KIT_OPTIONS],
    ['expo-build-properties', { android: { minSdkVersion: HEALTH_CONNECT_MIN_SDK_VERSION } }],
    [AndroidConfig.Permissions.withPermissions, HEALTH_CONNECT_PERMISSIONS],
    withRationaleActivity,
  ]);

export default withHealth;
