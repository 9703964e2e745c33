import {
  AuthorizationStatus,
  authorizationStatusFor,
  isHealthDataAvailableAsync,
  requestAuthorization,
  saveQuantitySample,
  saveWorkoutSample,
  WorkoutActivityType,
  type SampleTypeIdentifierWriteable,
} from '@kingstinct/react-native-healthkit';
import { Linking, Platform } from 'react-native';

import { buildWorkoutId, type HealthPermission, type HealthWriter } from './health-writer';

const HEALTH_APP_URL = 'x-apple-health://';
const MIN_DISTANCE_TYPES_IOS_VERSION = 18;

const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
const ENERGY_TYPE = 'HKQuantityTypeIdentifierActiveEnergyBurned';
const PADDLING = {
  activityType: WorkoutActivityType.paddleSports,
  distanceType: 'HKQuantityTypeIdentifierDistancePaddleSports',
} as const;
const ROWING = {
  activityType: WorkoutActivityType.rowing,
  distanceType: 'HKQuantityTypeIdentifierDistanceRowing',
} as const;

function listSupportedTypes(): SampleTypeIdentifierWriteable[] {
  const iosVersion = parseInt(String(Platform.Version), 10);
  return iosVersion >= MIN_DISTANCE_TYPES_IOS_VERSION
    ? [WORKOUT_TYPE, ENERGY_TYPE, PADDLING.distanceType, ROWING.distanceType]
    : [WORKOUT_TYPE, ENERGY_TYPE];
}

function canWrite(sampleType: SampleTypeIdentifierWriteable): boolean {
  return (
    listSupportedTypes().includes(sampleType) &&
    authorizationStatusFor(sampleType) === AuthorizationStatus.sharingAuthorized
  );
}

/** HealthKit keeps one object for each sync identifier. */
function buildSyncMetadata(id: string): { HKSyncIdentifier: string; HKSyncVersion: number } {
  return { HKSyncIdentifier: id, HKSyncVersion: 1 };
}

async function getPermission(): Promise<HealthPermission> {
  if (!(await isHealthDataAvailableAsync())) return 'unavailable';
  return canWrite(WORKOUT_TYPE) ? 'granted' : 'denied';
}

export const healthKitWriter: HealthWriter = {
  getPermission,

  async requestPermission() {
    // The result says only that the request completed, and is also true after a denial.
    if (await isHealthDataAvailableAsync()) {
      await requestAuthorization({ toShare: listSupportedTypes() });
    }
    return getPermission();
  },

  async saveWorkout(type, start, end, distanceM, energyKcal) {
    const { activityType, distanceType } = type === 'crew' ? ROWING : PADDLING;
    const workoutId = buildWorkoutId(start, end);
    const totals = { distance: distanceM, energyBurned: energyKcal };
    // Samples passed to saveWorkoutSample would all receive the workout's sync identifier.
    await saveWorkoutSample(activityType, [], start, end, totals, buildSyncMetadata(workoutId));

    if (distanceM > 0 && canWrite(distanceType)) {
      const metadata = buildSyncMetadata(`${workoutId}-distance`);
      await saveQuantitySample(distanceType, 'm', distanceM, start, end, metadata);
    }
    if (energyKcal && canWrite(ENERGY_TYPE)) {
      const metadata = buildSyncMetadata(`${workoutId}-energy`);
      await saveQuantitySample(ENERGY_TYPE, 'kcal', energyKcal, start, end, metadata);
    }
  },

  openSettings: () => Linking.openURL(HEALTH_APP_URL),
};
