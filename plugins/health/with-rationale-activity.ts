import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  withStringsXml,
  type ConfigPlugin,
} from 'expo/config-plugins';

const ACTIVITY_NAME = 'HealthRationaleActivity';
const ALIAS_NAME = 'ViewPermissionUsageActivity';

const STRING_RESOURCES = {
  health_rationale_title: 'Wakeline and Health Connect',
  health_rationale_message:
    'When Health is on, Wakeline saves each new paddle to Health Connect as an exercise with its ' +
    'time, its distance and any calories that your watch measured. It reads nothing from Health ' +
    'Connect. You can turn this off in the Settings tab.',
  privacy_policy_label: 'Privacy policy',
  privacy_policy_url: process.env.PRIVACY_POLICY_URL ?? '',
};

/** Android 13 and earlier open the activity itself. */
const ACTIVITY: AndroidConfig.Manifest.ManifestActivity = {
  $: {
    'android:name': `.${ACTIVITY_NAME}`,
    'android:exported': 'true',
    'android:configChanges': 'orientation|screenSize|screenLayout',
    'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
  },
  'intent-filter': [
    { action: [{ $: { 'android:name': 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE' } }] },
  ],
};

/** Android 14 and later open this alias, and grant no health permission without it. */
const ACTIVITY_ALIAS = {
  $: {
    'android:name': ALIAS_NAME,
    'android:exported': 'true',
    'android:targetActivity': `.${ACTIVITY_NAME}`,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  } as const,
  'intent-filter': [
    {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW_PERMISSION_USAGE' } }],
      category: [{ $: { 'android:name': 'android.intent.category.HEALTH_PERMISSIONS' } }],
    },
  ],
};

const withManifestEntries: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const activities = application.activity ?? [];
    if (!activities.some(({ $ }) => $['android:name'] === ACTIVITY.$['android:name'])) {
      application.activity = [...activities, ACTIVITY];
      application['activity-alias'] = [...(application['activity-alias'] ?? []), ACTIVITY_ALIAS];
    }
    return manifestConfig;
  });

const withStringResources: ConfigPlugin = (config) =>
  withStringsXml(config, (stringsConfig) => {
    const items = Object.entries(STRING_RESOURCES).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    stringsConfig.modResults = AndroidConfig.Strings.setStringItem(items, stringsConfig.modResults);
    return stringsConfig;
  });

/** The copy takes the app's package, in which the generated class `R` lives. */
const withActivitySource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (projectConfig) => {
      const { projectRoot, platformProjectRoot } = projectConfig.modRequest;
      const packageName = projectConfig.android?.package;
      if (!packageName) throw new Error('android.package is missing from the app config');
      const fileName = `${ACTIVITY_NAME}.kt`;
      const source = await readFile(path.join(projectRoot, 'plugins/health', fileName), 'utf8');
      const outputDirectory = path.join(
        platformProjectRoot,
        'app/src/main/java',
        ...packageName.split('.'),
      );
      await mkdir(outputDirectory, { recursive: true });
      await writeFile(
        path.join(outputDirectory, fileName),
        source.replace(/^package .*/, `package ${packageName}`),
      );
      return projectConfig;
    },
  ]);

/**
 * Replaces the plugin of react-native-health-connect, which only routes these two intents to the
 * main activity. That shows no rationale, and Google Play's review requires one.
 */
export const withRationaleActivity: ConfigPlugin = (config) =>
  withPlugins(config, [withManifestEntries, withStringResources, withActivitySource]);
