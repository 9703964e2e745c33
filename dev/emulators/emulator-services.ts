import Constants from 'expo-constants';
import { browserLocalPersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { createCloudServices } from '@/services/firebase/cloud-services-adapter';
import { initializeFirebaseClient } from '@/services/firebase/firebase-app-adapter';
import type { Services } from '@/services/services';

import { connectEmulators, EMULATOR_OPTIONS } from './emulator-connection';

/** The emulators run on the computer that serves the bundle. */
function getEmulatorHost(): string {
  if (Platform.OS === 'web') return globalThis.location.hostname;
  return Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
}

/** Returns the production adapters, connected to the emulators. */
export function createEmulatorServices(): Pick<Services, 'auth' | 'cloudSync'> {
  const persistence = Platform.OS === 'web' ? browserLocalPersistence : undefined;
  const client = initializeFirebaseClient(EMULATOR_OPTIONS, persistence);
  connectEmulators(client, getEmulatorHost());
  const { auth, cloudSync } = createCloudServices(client);
  return { auth, cloudSync };
}
