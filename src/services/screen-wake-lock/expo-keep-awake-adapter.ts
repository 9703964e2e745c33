import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { ScreenWakeLock } from './screen-wake-lock';

const LOCK_TAG = 'wakeline-recording';

function releaseLock(): void {
  deactivateKeepAwake(LOCK_TAG).catch(() => undefined);
}

export const expoScreenWakeLock: ScreenWakeLock = {
  acquireLock() {
    // Both calls reject when Android has destroyed the activity. The tag then stays registered,
    // and would keep the next activity from taking the lock.
    releaseLock();
    activateKeepAwakeAsync(LOCK_TAG).catch(() => undefined);
    return releaseLock;
  },
};
