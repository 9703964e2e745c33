import { expoLocationService } from '@/services/location/expo-location-adapter';
import type { FixHandler, LocationService } from '@/services/location/location-service';
import type { Unsubscribe } from '@/services/unsubscribe';

/** A browser has no background task, so tracking uses the foreground watcher. */
export function createBrowserLocation(): LocationService {
  let trackingHandler: FixHandler | undefined;
  let unsubscribe: Unsubscribe | undefined;
  return {
    ...expoLocationService,
    setTrackingHandler(handler) {
      trackingHandler = handler;
    },
    async startTracking() {
      unsubscribe?.();
      unsubscribe = await expoLocationService.watchFixes((fix) => void trackingHandler?.([fix]));
    },
    stopTracking() {
      unsubscribe?.();
      return Promise.resolve();
    },
  };
}
