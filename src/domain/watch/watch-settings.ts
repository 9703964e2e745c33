import type { Settings } from '../settings';

const WATCH_SETTINGS_VERSION = 1;

/** Returns the JSON of the settings that a workout on the watch uses. */
export function encodeWatchSettings(settings: Settings): string {
  return JSON.stringify({
    version: WATCH_SETTINGS_VERSION,
    distanceUnit: settings.distanceUnit,
    paceUnit: settings.paceUnit,
    healthEnabled: settings.healthEnabled,
    minCadenceEnabled: settings.minCadenceEnabled,
    minCadenceSpm: settings.minCadenceSpm,
    alertGraceSec: settings.alertGraceSec,
  });
}
