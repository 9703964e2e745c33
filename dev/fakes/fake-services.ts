import type { Clock } from '@/services/clock/clock';
import type { Services } from '@/services/services';

import { createFakeAppLifecycle, type FakeAppLifecycle } from './fake-app-lifecycle';
import { createFakeAuthBrowser, type FakeAuthBrowser } from './fake-auth-browser';
import { createFakeAuthService, type FakeAuthService } from './fake-auth-service';
import { createFakeCloudSync, type FakeCloudSync } from './fake-cloud-sync';
import { createFakeConnectivity, type FakeConnectivity } from './fake-connectivity';
import { createFakeFilePicker, type FakeFilePicker } from './fake-file-picker';
import { createFakeFileSharing, type FakeFileSharing } from './fake-file-sharing';
import { createFakeFitnessNetwork, type FakeFitnessNetwork } from './fake-fitness-network';
import { createFakeHaptics, type FakeHaptics } from './fake-haptics';
import { createFakeHealthWriter, type FakeHealthWriter } from './fake-health-writer';
import { fakeIdGenerator } from './fake-id-generator';
import { createFakeImageSharing, type FakeImageSharing } from './fake-image-sharing';
import { createFakeLocationService, type FakeLocationService } from './fake-location-service';
import { createFakeNotifications, type FakeNotifications } from './fake-notifications';
import { createFakeScreenWakeLock, type FakeScreenWakeLock } from './fake-screen-wake-lock';
import { createFakeSpeech, type FakeSpeech } from './fake-speech';
import { createFakeStorage, type FakeStorage } from './fake-storage';
import { createFakeSystemAppearance, type FakeSystemAppearance } from './fake-system-appearance';
import { createFakeTextSharing, type FakeTextSharing } from './fake-text-sharing';
import { createFakeWatchLink, type FakeWatchLink } from './fake-watch-link';
import { createFakeWeatherSource, type FakeWeatherSource } from './fake-weather-source';

/** Every service in memory, with controls for tests and the dev panel. It also runs in Node. */
export interface FakeServices extends Services {
  appLifecycle: FakeAppLifecycle;
  auth: FakeAuthService;
  authBrowser: FakeAuthBrowser;
  cloudSync: FakeCloudSync;
  connectivity: FakeConnectivity;
  filePicker: FakeFilePicker;
  fileSharing: FakeFileSharing;
  fitnessNetwork: FakeFitnessNetwork;
  haptics: FakeHaptics;
  health: FakeHealthWriter;
  imageSharing: FakeImageSharing;
  location: FakeLocationService;
  notifications: FakeNotifications;
  screenWakeLock: FakeScreenWakeLock;
  speech: FakeSpeech;
  storage: FakeStorage;
  systemAppearance: FakeSystemAppearance;
  textSharing: FakeTextSharing;
  watchLink: FakeWatchLink;
  weather: FakeWeatherSource;
}

export function createFakeServices(clock: Clock): FakeServices {
  const environment = { clock, connectivity: createFakeConnectivity() };
  return {
    ...environment,
    ids: fakeIdGenerator,
    appLifecycle: createFakeAppLifecycle(),
    auth: createFakeAuthService(),
    authBrowser: createFakeAuthBrowser(),
    cloudSync: createFakeCloudSync(environment),
    filePicker: createFakeFilePicker(),
    fileSharing: createFakeFileSharing(),
    fitnessNetwork: createFakeFitnessNetwork(environment),
    haptics: createFakeHaptics(),
    health: createFakeHealthWriter(),
    imageSharing: createFakeImageSharing(),
    location: createFakeLocationService(),
    notifications: createFakeNotifications(),
    screenWakeLock: createFakeScreenWakeLock(),
    speech: createFakeSpeech(),
    storage: createFakeStorage(),
    systemAppearance: createFakeSystemAppearance(),
    textSharing: createFakeTextSharing(),
    watchLink: createFakeWatchLink(),
    weather: createFakeWeatherSource(environment),
  };
}
