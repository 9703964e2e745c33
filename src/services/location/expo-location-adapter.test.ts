import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { expoLocationService } from './expo-location-adapter';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-linking', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { Fitness: 3 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true };

beforeEach(() => jest.resetAllMocks());

describe('expoLocationService', () => {
  it.each([
    ['granted', GRANTED, true],
    ['undetermined', { status: 'undetermined' }, true],
    ['undetermined', { status: 'denied', canAskAgain: true }, true],
    ['denied', { status: 'denied', canAskAgain: false }, true],
    ['approximate', { ...GRANTED, ios: { accuracy: 'reduced' } }, true],
    ['approximate', { ...GRANTED, android: { accuracy: 'coarse' } }, true],
    ['servicesOff', GRANTED, false],
  ])('reports %s for permission %j', async (expectedAccess, permission, areServicesEnabled) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
    Location.hasServicesEnabledAsync.mockResolvedValue(areServicesEnabled);
    expect(await expoLocationService.getAccess()).toBe(expectedAccess);
  });

  it('tracks at navigation accuracy in a foreground service, with automatic pausing off', async () => {
    await expoLocationService.startTracking();
    expect(Location.startLocationUpdatesAsync.mock.calls[0][1]).toMatchObject({
      accuracy: 6,
      pausesUpdatesAutomatically: false,
      foregroundService: { killServiceOnDestroy: false },
    });
  });

  it('stops a task that is still registered before it starts tracking', async () => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
    await expoLocationService.startTracking();
    expect(Location.stopLocationUpdatesAsync.mock.invocationCallOrder[0]).toBeLessThan(
      Location.startLocationUpdatesAsync.mock.invocationCallOrder[0],
    );
  });

  it('reads the current position without a system dialog', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({ timestamp: 1000, coords: {} });
    await expoLocationService.getCurrentFix();
    expect(Location.getCurrentPositionAsync.mock.calls[0][0].mayShowUserSettingsDialog).toBe(false);
  });

  it('converts the locations of a task event to fixes', async () => {
    const handleFixes = jest.fn();
    expoLocationService.setTrackingHandler(handleFixes);
    const [[, runTask]] = TaskManager.defineTask.mock.calls;
    await runTask({
      data: {
        locations: [
          { timestamp: 1000, coords: { latitude: 54, longitude: -3, accuracy: 4, speed: -1 } },
        ],
      },
    });
    expect(handleFixes).toHaveBeenCalledWith([
      { t: 1000, lat: 54, lon: -3, accuracyM: 4, speedMps: -1 },
    ]);
  });
});
