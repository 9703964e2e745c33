import { CodeGenerator, withSettingsGradle, type ConfigPlugin } from 'expo/config-plugins';

import { withWearIcons } from './with-wear-icons';

/** The modules are built in place, so `expo prebuild --clean` cannot delete an edit to them. */
const GRADLE_SETTINGS = `include ':wear', ':wear-core'
project(':wear').projectDir = new File(rootDir, '../watch/wearos/app')
project(':wear-core').projectDir = new File(rootDir, '../watch/wearos/core')`;

/** Adds the Wear OS app to the Android project. The phone app does not depend on it. */
const withWearModule: ConfigPlugin = (config) =>
  withSettingsGradle(withWearIcons(config), (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: GRADLE_SETTINGS,
      tag: 'wakeline-wear-module',
      anchor: /^include ':app'/,
      offset: 1,
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withWearModule;
