import type { LocationFix } from '@/domain/series/series';

import type { Unsubscribe } from '../unsubscribe';

export type LocationAccess = 'undetermined' | 'denied' | 'approximate' | 'servicesOff' | 'granted';

/** The returned promise keeps the background task alive until the fixes are stored. */
export type FixHandler = (fixes: readonly LocationFix[]) => Promise<void>;

export interface LocationService {
  getAccess: () => Promise<LocationAccess>;
  requestAccess: () => Promise<LocationAccess>;
  /** Opens the system settings page on which the user can correct `access`. */
  openSettings: (access: LocationAccess) => Promise<void>;
  /** Returns a recent fix of any accuracy. Rejects when there is none. */
  getCurrentFix: () => Promise<LocationFix>;
  /** Delivers fixes while the app is in the foreground. */
  watchFixes: (listener: (fix: LocationFix) => void) => Promise<Unsubscribe>;
  /** Sets the receiver of tracking fixes. Must be called while the entry point loads. */
  setTrackingHandler: (handler: FixHandler) => void;
  /** Starts or restarts updates that continue with the screen locked. Needs the foreground. */
  startTracking: () => Promise<void>;
  stopTracking: () => Promise<void>;
}
