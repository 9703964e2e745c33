import * as healthKit from '@kingstinct/react-native-healthkit';
import { Platform } from 'react-native';

import { healthKitWriter } from './health-kit-adapter';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  WorkoutActivityType: { paddleSports: 31, rowing: 35 },
  authorizationStatusFor: jest.fn(),
  isHealthDataAvailableAsync: jest.fn(),
  requestAuthorization: jest.fn(),
  saveQuantitySample: jest.fn(),
  saveWorkoutSample: jest.fn(),
}));

const { sharingAuthorized, sharingDenied } = healthKit.AuthorizationStatus;
const START = new Date(1000);
const END = new Date(9000);

function listSavedSamples() {
  return healthKit.saveQuantitySample.mock.calls.map((call) => call.slice(0, 3));
}

beforeEach(() => {
  jest.resetAllMocks();
  Platform.Version = '18.1';
  healthKit.isHealthDataAvailableAsync.mockResolvedValue(true);
  healthKit.requestAuthorization.mockResolvedValue(true);
  healthKit.authorizationStatusFor.mockReturnValue(sharingAuthorized);
});

describe('healthKitWriter.requestPermission', () => {
  it('requests write access only', async () => {
    expect(await healthKitWriter.requestPermission()).toBe('granted');
    expect(healthKit.requestAuthorization).toHaveBeenCalledWith({
      toShare: expect.arrayContaining(['HKWorkoutTypeIdentifier']),
    });
  });

  it('reports a denial although the request resolves to true', async () => {
    healthKit.authorizationStatusFor.mockReturnValue(sharingDenied);

    expect(await healthKitWriter.requestPermission()).toBe('denied');
  });

  it('reports a device without HealthKit', async () => {
    healthKit.isHealthDataAvailableAsync.mockResolvedValue(false);

    expect(await healthKitWriter.requestPermission()).toBe('unavailable');
  });
});

describe('healthKitWriter.saveWorkout', () => {
  it.each([
    ['kayak', 31],
    ['sup', 31],
    ['crew', 35],
  ])('saves %s as activity type %i with a sync identifier', async (type, activityType) => {
    await healthKitWriter.saveWorkout(type, START, END, 1200);

    expect(healthKit.saveWorkoutSample).toHaveBeenCalledWith(
      activityType,
      [],
      START,
      END,
      { distance: 1200 },
      { HKSyncIdentifier: 'wakeline-1000-9000', HKSyncVersion: 1 },
    );
  });

  it('saves distance and energy samples', async () => {
    await healthKitWriter.saveWorkout('crew', START, END, 1200, 80);

    expect(listSavedSamples()).toEqual([
      ['HKQuantityTypeIdentifierDistanceRowing', 'm', 1200],
      ['HKQuantityTypeIdentifierActiveEnergyBurned', 'kcal', 80],
    ]);
  });

  it('gives each sample its own sync identifier', async () => {
    await healthKitWriter.saveWorkout('crew', START, END, 1200, 80);

    expect(
      healthKit.saveQuantitySample.mock.calls.map((call) => call.at(-1).HKSyncIdentifier),
    ).toEqual(['wakeline-1000-9000-distance', 'wakeline-1000-9000-energy']);
  });

  it('saves no distance sample before iOS 18', async () => {
    Platform.Version = '17.6';

    await healthKitWriter.saveWorkout('kayak', START, END, 1200);

    expect(listSavedSamples()).toEqual([]);
  });

  it('omits the samples that the user has not allowed', async () => {
    healthKit.authorizationStatusFor.mockImplementation((sampleType) =>
      sampleType === 'HKWorkoutTypeIdentifier' ? sharingAuthorized : sharingDenied,
    );

    await healthKitWriter.saveWorkout('kayak', START, END, 1200, 80);

    expect(listSavedSamples()).toEqual([]);
  });
});
