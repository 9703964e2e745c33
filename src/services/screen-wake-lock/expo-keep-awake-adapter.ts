import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { ScreenWakeLock } from './screen-wake-lock';

const LOCK_TAG = 'wakeline-recording';

export const expoScreenWakeLock: ScreenWakeLock = {
  acquireLock() {
    // Both calls reject when Android has destroyed the activity, which then holds no lock.
    activateKeepAwakeAsync(LOCK_TAG).catch(() => undefined);
    return () => void deactivateKeepAwake(LOCK_TAG).catch(() => undefined);
  },
};
