import type { Unsubscribe } from '../unsubscribe';

export interface AppLifecycle {
  isForeground: () => boolean;
  /** Calls `listener` each time the app enters or leaves the foreground. */
  addListener: (listener: (isForeground: boolean) => void) => Unsubscribe;
}
