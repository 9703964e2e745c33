import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import type { LocationFix } from '@/domain/series/series';

import type { LocationAccess, LocationService } from './location-service';

const TRACKING_TASK_NAME = 'wakeline-recording';
const ANDROID_BATCH_INTERVAL_MS = 5000;
const MAX_CACHED_FIX_AGE_MS = 5 * 60_000;

const TRACKING_OPTIONS: Location.LocationTaskOptions = {
  // On Android, lower presets report only every 25 to 50 m.
  accuracy: Location.Accuracy.BestForNavigation,
  activityType: Location.ActivityType.Fitness,
  // The native default is true, and iOS does not resume paused updates in the background.
  pausesUpdatesAutomatically: false,
  // Android runs one job for each delivery, and from version 16 those jobs have a daily quota.
  // Deferral applies only in the background and keeps every fix.
  deferredUpdatesInterval: Platform.OS === 'android' ? ANDROID_BATCH_INTERVAL_MS : 0,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Recording your paddle',
    notificationBody: 'Open Wakeline to pause or finish.',
    killServiceOnDestroy: false,
  },
};

function convertLocation({ timestamp, coords }: Location.LocationObject): LocationFix {
  return {
    t: timestamp,
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: coords.speed,
  };
}

async function resolveAccess(
  permission: Location.LocationPermissionResponse,
): Promise<LocationAccess> {
  // iOS reports the permission as denied while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  if (permission.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  // Android reports "denied" after a one-time grant expires, but still shows the prompt.
  if (!permission.granted) return permission.canAskAgain ? 'undetermined' : 'denied';
  const isApproximate =
    permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'granted';
}

async function stopTracking(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TRACKING_TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TRACKING_TASK_NAME);
  }
}

export const expoLocationService: LocationService = {
  getAccess: async () => resolveAccess(await Location.getForegroundPermissionsAsync()),

  requestAccess: async () => resolveAccess(await Location.requestForegroundPermissionsAsync()),

  openSettings: (access) =>
    access === 'servicesOff' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),

  async getCurrentFix() {
    const location =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_FIX_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        // By default, Android opens its location accuracy dialog on every call.
        mayShowUserSettingsDialog: false,
      }));
    return convertLocation(location);
  },

  async watchFixes(listener) {
    const subscription = await Location.watchPositionAsync(
      { accuracy: Location.Accuracy.BestForNavigation, mayShowUserSettingsDialog: false },
      (location) => listener(convertLocation(location)),
    );
    return () => subscription.remove();
  },

  setTrackingHandler(handler) {
    TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
      TRACKING_TASK_NAME,
      async ({ data, error }) => {
        // An error event has no fixes. The Recording screen reports their absence as lost signal.
        if (!error) await handler(data.locations.map(convertLocation));
      },
    );
  },

  async startTracking() {
    // After a force close, the task can be registered but deliver nothing.
    await stopTracking();
    await Location.startLocationUpdatesAsync(TRACKING_TASK_NAME, TRACKING_OPTIONS);
  },

  stopTracking,
};
