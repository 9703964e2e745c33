import {
  AndroidConfig,
  withGradleProperties,
  withInfoPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** The default of 6 MB holds about 80 hours of paddling. SQLite allocates only what is used. */
const ANDROID_DATABASE_LIMIT_MB = 2047;

const withStorageLimits: ConfigPlugin = (config) => {
  const androidConfig = withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ANDROID_DATABASE_LIMIT_MB),
    );
    return gradleConfig;
  });
  return withInfoPlist(androidConfig, (plistConfig) => {
    plistConfig.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return plistConfig;
  });
};

export default withStorageLimits;
