import type { LocationFix } from '@/domain/series/series';
import type {
  FixHandler,
  LocationAccess,
  LocationService,
} from '@/services/location/location-service';

export interface FakeLocationService extends LocationService {
  access: LocationAccess;
  currentFix: LocationFix | null;
  isTracking: boolean;
  openSettingsCount: number;
  /** Delivers one batch to the watchers and, while tracking, to the tracking handler. */
  emitFixes: (fixes: readonly LocationFix[]) => Promise<void>;
}

export function createFakeLocationService(): FakeLocationService {
  const watchers = new Set<(fix: LocationFix) => void>();
  let trackingHandler: FixHandler | undefined;

  const service: FakeLocationService = {
    access: 'granted',
    currentFix: null,
    isTracking: false,
    openSettingsCount: 0,

    async emitFixes(fixes) {
      const lastFix = fixes.at(-1);
      if (!lastFix) return;
      service.currentFix = lastFix;
      for (const watcher of watchers) watcher(lastFix);
      if (service.isTracking) await trackingHandler?.(fixes);
    },
    getAccess: () => Promise.resolve(service.access),
    requestAccess() {
      if (service.access === 'undetermined') service.access = 'granted';
      return service.getAccess();
    },
    openSettings() {
      service.openSettingsCount += 1;
      return Promise.resolve();
    },
    getCurrentFix: () =>
      service.currentFix
        ? Promise.resolve(service.currentFix)
        : Promise.reject(new Error('currentFix is null')),
    watchFixes(listener) {
      watchers.add(listener);
      return Promise.resolve(() => watchers.delete(listener));
    },
    setTrackingHandler(handler) {
      trackingHandler = handler;
    },
    startTracking() {
      if (service.access !== 'granted') {
        return Promise.reject(new Error(`Location access is ${service.access}`));
      }
      service.isTracking = true;
      return Promise.resolve();
    },
    stopTracking() {
      service.isTracking = false;
      return Promise.resolve();
    },
  };
  return service;
}
