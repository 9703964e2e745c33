import { cp } from 'node:fs/promises';
import path from 'node:path';

import { withDangerousMod, withPlugins, type ConfigPlugin } from 'expo/config-plugins';

/** Xcode builds every file in this directory into the watch app. */
const TARGET_DIRECTORY = 'watch/watchos/App';

/** UIAppFonts in the target's Info.plist lists the same files. */
const FONT_MODULE_PATHS = [
  '@expo-google-fonts/barlow-condensed/500Medium/BarlowCondensed_500Medium.ttf',
  '@expo-google-fonts/barlow-condensed/600SemiBold/BarlowCondensed_600SemiBold.ttf',
  '@expo-google-fonts/manrope/500Medium/Manrope_500Medium.ttf',
  '@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf',
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf',
];

const withWatchFonts: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const fontDirectory = path.join(modConfig.modRequest.projectRoot, TARGET_DIRECTORY, 'Fonts');
      for (const modulePath of FONT_MODULE_PATHS) {
        await cp(require.resolve(modulePath), path.join(fontDirectory, path.basename(modulePath)));
      }
      return modConfig;
    },
  ]);

const withWatchosTarget: ConfigPlugin = (config) =>
  withPlugins(config, [
    withWatchFonts,
    ['@bacons/apple-targets', { root: path.dirname(TARGET_DIRECTORY) }],
  ]);

export default withWatchosTarget;
