import type { Unsubscribe } from '../unsubscribe';

export interface ScreenWakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquireLock: () => Unsubscribe;
}
