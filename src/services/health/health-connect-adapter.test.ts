import { Linking, NativeModules } from 'react-native';

import { healthConnectWriter } from './health-connect-adapter';

// The library's JavaScript runs unchanged over a mock of its native module.
jest.mock('react-native', () => ({
  Linking: { openURL: jest.fn() },
  Platform: { select: (options) => options.android },
  NativeModules: {
    HealthConnect: {
      getGrantedPermissions: jest.fn(),
      getSdkStatus: jest.fn(),
      initialize: jest.fn(),
      insertRecords: jest.fn(),
      requestPermission: jest.fn(),
    },
  },
}));

const nativeModule = NativeModules.HealthConnect;
const SDK_STATUS = { updateRequired: 2, available: 3 };
const START = new Date(1000);
const END = new Date(9000);
const ALL_PERMISSIONS = createPermissions('ExerciseSession', 'Distance', 'ActiveCaloriesBurned');

function createPermissions(...recordTypes) {
  return recordTypes.map((recordType) => ({ accessType: 'write', recordType }));
}

function listInsertedRecords() {
  return nativeModule.insertRecords.mock.calls.flat(2);
}

beforeEach(() => {
  jest.resetAllMocks();
  nativeModule.getSdkStatus.mockResolvedValue(SDK_STATUS.available);
  nativeModule.initialize.mockResolvedValue(true);
  nativeModule.getGrantedPermissions.mockResolvedValue(ALL_PERMISSIONS);
});

describe('healthConnectWriter.requestPermission', () => {
  it('requests write access only', async () => {
    expect(await healthConnectWriter.requestPermission()).toBe('granted');
    expect(nativeModule.requestPermission).toHaveBeenCalledWith(ALL_PERMISSIONS);
  });

  it('reports a denial when exercise is not among the granted permissions', async () => {
    nativeModule.getGrantedPermissions.mockResolvedValue(createPermissions('Distance'));

    expect(await healthConnectWriter.requestPermission()).toBe('denied');
  });

  it('reports a provider that needs an update', async () => {
    nativeModule.getSdkStatus.mockResolvedValue(SDK_STATUS.updateRequired);

    expect(await healthConnectWriter.requestPermission()).toBe('unavailable');
  });
});

describe('healthConnectWriter.saveWorkout', () => {
  it.each([
    ['kayak', 46],
    ['sup', 46],
    ['crew', 53],
  ])('saves %s as exercise type %i with a client record id', async (type, exerciseType) => {
    await healthConnectWriter.saveWorkout(type, START, END, 0);

    expect(listInsertedRecords()).toMatchObject([
      {
        recordType: 'ExerciseSession',
        exerciseType,
        startTime: '1970-01-01T00:00:01.000Z',
        endTime: '1970-01-01T00:00:09.000Z',
        metadata: { clientRecordId: 'wakeline-1000-9000-ExerciseSession' },
      },
    ]);
  });

  it('saves distance and energy records', async () => {
    await healthConnectWriter.saveWorkout('kayak', START, END, 1200, 80);

    expect(listInsertedRecords().slice(1)).toMatchObject([
      { recordType: 'Distance', distance: { value: 1200, unit: 'meters' } },
      { recordType: 'ActiveCaloriesBurned', energy: { value: 80, unit: 'kilocalories' } },
    ]);
  });

  it('omits the records that the user has not allowed', async () => {
    nativeModule.getGrantedPermissions.mockResolvedValue(createPermissions('ExerciseSession'));

    await healthConnectWriter.saveWorkout('kayak', START, END, 1200, 80);

    expect(listInsertedRecords()).toMatchObject([{ recordType: 'ExerciseSession' }]);
  });
});

describe('healthConnectWriter.openSettings', () => {
  it('opens the store listing when the provider needs an update', async () => {
    nativeModule.getSdkStatus.mockResolvedValue(SDK_STATUS.updateRequired);

    await healthConnectWriter.openSettings();

    expect(Linking.openURL).toHaveBeenCalledWith(
      'market://details?id=com.google.android.apps.healthdata',
    );
  });
});
