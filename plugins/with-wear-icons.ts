import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import * as icons from '@mdi/js';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

/** Relative to `android/`. watch/wearos/app/build.gradle adds its parent as a resource directory. */
const DRAWABLE_DIRECTORY = 'wear-resources/drawable';

const PATH_DATA_BY_DRAWABLE_NAME = {
  ic_crew: icons.mdiRowing,
  ic_flag: icons.mdiFlagVariant,
  ic_kayak: icons.mdiKayaking,
  ic_location_off: icons.mdiMapMarkerOff,
  ic_lock: icons.mdiLock,
  ic_lock_open: icons.mdiLockOpenVariant,
  ic_minus: icons.mdiMinus,
  ic_pause: icons.mdiPause,
  ic_play: icons.mdiPlay,
  ic_plus: icons.mdiPlus,
  ic_stop: icons.mdiStop,
  ic_sync: icons.mdiSync,
  ic_water: icons.mdiWater,
};

function formatVectorDrawable(pathData: string): string {
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path android:fillColor="#FFFFFF" android:pathData="${pathData}" />
</vector>
`;
}

/** Generates the Wear OS app's drawables from the icon set that the phone app uses. */
export const withWearIcons: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, DRAWABLE_DIRECTORY);
      await mkdir(directory, { recursive: true });
      for (const [name, pathData] of Object.entries(PATH_DATA_BY_DRAWABLE_NAME)) {
        await writeFile(path.join(directory, `${name}.xml`), formatVectorDrawable(pathData));
      }
      return modConfig;
    },
  ]);
