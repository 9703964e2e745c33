import type { AppLifecycle } from './app-lifecycle/app-lifecycle';
import type { AuthBrowser } from './auth-browser/auth-browser';
import type { AuthService } from './auth/auth-service';
import type { Clock } from './clock/clock';
import type { CloudSync } from './cloud-sync/cloud-sync';
import type { Connectivity } from './connectivity/connectivity';
import type { FilePicker } from './file-picker/file-picker';
import type { FileSharing } from './file-sharing/file-sharing';
import type { FitnessNetwork } from './fitness-network/fitness-network';
import type { Haptics } from './haptics/haptics';
import type { HealthWriter } from './health/health-writer';
import type { IdGenerator } from './ids/id-generator';
import type { ImageSharing } from './image-sharing/image-sharing';
import type { KeyValueStorage } from './key-value-storage/key-value-storage';
import type { LocationService } from './location/location-service';
import type { Notifications } from './notifications/notifications';
import type { ScreenWakeLock } from './screen-wake-lock/screen-wake-lock';
import type { Speech } from './speech/speech';
import type { SystemAppearance } from './system-appearance/system-appearance';
import type { TextSharing } from './text-sharing/text-sharing';
import type { WatchLink } from './watch-link/watch-link';
import type { WeatherSource } from './weather/weather-source';

/** Each is null in a build that has no Firebase configuration. */
export interface CloudServices {
  auth: AuthService | null;
  cloudSync: CloudSync | null;
  fitnessNetwork: FitnessNetwork | null;
  weather: WeatherSource | null;
}

/** Every outside system that the app uses. The entry point supplies the implementations. */
export interface Services extends CloudServices {
  appLifecycle: AppLifecycle;
  authBrowser: AuthBrowser;
  clock: Clock;
  connectivity: Connectivity;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  haptics: Haptics;
  health: HealthWriter;
  ids: IdGenerator;
  imageSharing: ImageSharing;
  location: LocationService;
  notifications: Notifications;
  screenWakeLock: ScreenWakeLock;
  speech: Speech;
  storage: KeyValueStorage;
  systemAppearance: SystemAppearance;
  textSharing: TextSharing;
  watchLink: WatchLink;
}
