import { Linking } from 'react-native';
import {
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
  type HealthConnectRecord,
  type RecordType,
} from 'react-native-health-connect';

import { buildWorkoutId, type HealthPermission, type HealthWriter } from './health-writer';

const STORE_LISTING_URL = 'market://details?id=com.google.android.apps.healthdata';
/** plugins/with-health.ts declares the matching manifest permissions. */
const RECORD_TYPES: RecordType[] = ['ExerciseSession', 'Distance', 'ActiveCaloriesBurned'];

/** Returns false when Health Connect is absent or needs an update. Other calls require true. */
async function initializeClient(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function canWrite(recordType: RecordType): Promise<boolean> {
  const permissions = await getGrantedPermissions();
  return permissions.some(
    (permission) => permission.accessType === 'write' && permission.recordType === recordType,
  );
}

async function getPermission(): Promise<HealthPermission> {
  if (!(await initializeClient())) return 'unavailable';
  return (await canWrite('ExerciseSession')) ? 'granted' : 'denied';
}

/** Health Connect keeps one record for each `clientRecordId`. A call takes one record type only. */
async function upsertRecord(workoutId: string, record: HealthConnectRecord): Promise<void> {
  const metadata = {
    clientRecordId: `${workoutId}-${record.recordType}`,
    recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
  };
  await insertRecords([{ ...record, metadata }]);
}

export const healthConnectWriter: HealthWriter = {
  getPermission,

  async requestPermission() {
    if (await initializeClient()) {
      await requestPermission(
        RECORD_TYPES.map((recordType) => ({ accessType: 'write', recordType })),
      );
    }
    return getPermission();
  },

  async saveWorkout(type, start, end, distanceM, energyKcal) {
    await initialize();
    const workoutId = buildWorkoutId(start, end);
    const interval = { startTime: start.toISOString(), endTime: end.toISOString() };
    const exerciseType = type === 'crew' ? ExerciseType.ROWING : ExerciseType.PADDLING;
    await upsertRecord(workoutId, { ...interval, recordType: 'ExerciseSession', exerciseType });

    if (distanceM > 0 && (await canWrite('Distance'))) {
      const distance = { value: distanceM, unit: 'meters' } as const;
      await upsertRecord(workoutId, { ...interval, recordType: 'Distance', distance });
    }
    if (energyKcal && (await canWrite('ActiveCaloriesBurned'))) {
      const energy = { value: energyKcal, unit: 'kilocalories' } as const;
      await upsertRecord(workoutId, { ...interval, recordType: 'ActiveCaloriesBurned', energy });
    }
  },

  async openSettings() {
    if (await initializeClient()) openHealthConnectSettings();
    else await Linking.openURL(STORE_LISTING_URL);
  },
};
