import type { Unsubscribe } from '../unsubscribe';

export interface Connectivity {
  /** True until the platform reports otherwise. A request can still fail while this is true. */
  isOnline: () => boolean;
  /** Calls `listener` each time the value of `isOnline` changes. */
  addListener: (listener: (isOnline: boolean) => void) => Unsubscribe;
}
