import AsyncStorage from '@react-native-async-storage/async-storage';

import { registerApp } from '@/register-app';
import { nativeAppLifecycle } from '@/services/app-lifecycle/app-state-adapter';
import { expoAuthBrowser } from '@/services/auth-browser/expo-web-browser-adapter';
import { systemClock } from '@/services/clock/system-clock-adapter';
import { createNetInfoConnectivity } from '@/services/connectivity/net-info-adapter';
import { expoFilePicker } from '@/services/file-picker/expo-document-picker-adapter';
import { expoFileSharing } from '@/services/file-sharing/expo-sharing-adapter';
import { createCloudServices } from '@/services/firebase/cloud-services-adapter';
import { createFirebaseClient } from '@/services/firebase/firebase-app-adapter';
import { expoHaptics } from '@/services/haptics/expo-haptics-adapter';
import { platformHealthWriter } from '@/services/health/platform-health-adapter';
import { cryptoIdGenerator } from '@/services/ids/expo-crypto-adapter';
import { viewShotImageSharing } from '@/services/image-sharing/view-shot-adapter';
import { expoLocationService } from '@/services/location/expo-location-adapter';
import { expoNotifications } from '@/services/notifications/expo-notifications-adapter';
import { expoScreenWakeLock } from '@/services/screen-wake-lock/expo-keep-awake-adapter';
import { expoSpeech } from '@/services/speech/expo-speech-adapter';
import { nativeSystemAppearance } from '@/services/system-appearance/native-appearance-adapter';
import { nativeTextSharing } from '@/services/text-sharing/native-share-adapter';
import { nativeWatchLink } from '@/services/watch-link/native-watch-link-adapter';

registerApp({
  ...createCloudServices(createFirebaseClient()),
  appLifecycle: nativeAppLifecycle,
  authBrowser: expoAuthBrowser,
  clock: systemClock,
  connectivity: createNetInfoConnectivity(),
  filePicker: expoFilePicker,
  fileSharing: expoFileSharing,
  haptics: expoHaptics,
  health: platformHealthWriter,
  ids: cryptoIdGenerator,
  imageSharing: viewShotImageSharing,
  location: expoLocationService,
  notifications: expoNotifications,
  screenWakeLock: expoScreenWakeLock,
  speech: expoSpeech,
  storage: AsyncStorage,
  systemAppearance: nativeSystemAppearance,
  textSharing: nativeTextSharing,
  watchLink: nativeWatchLink,
});
