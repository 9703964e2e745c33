import { Platform } from 'react-native';

import type { HealthWriter } from './health-writer';

/** Each library looks up its native module when it loads, so it is imported only on its platform. */
async function loadWriter(): Promise<HealthWriter> {
  return Platform.OS === 'ios'
    ? (await import('./health-kit-adapter')).healthKitWriter
    : (await import('./health-connect-adapter')).healthConnectWriter;
}

export const platformHealthWriter: HealthWriter = {
  getPermission: async () => (await loadWriter()).getPermission(),
  requestPermission: async () => (await loadWriter()).requestPermission(),
  saveWorkout: async (...workout) => (await loadWriter()).saveWorkout(...workout),
  openSettings: async () => (await loadWriter()).openSettings(),
};
