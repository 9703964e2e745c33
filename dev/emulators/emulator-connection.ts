import { connectAuthEmulator } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { FirebaseClient } from '@/services/firebase/firebase-client';

import firebaseConfig from '../../firebase.json';

export const EMULATORS = firebaseConfig.emulators;

/** The `demo-` prefix keeps the emulators from contacting a real project. */
export const EMULATOR_OPTIONS = { projectId: 'demo-wakeline', apiKey: 'emulator' };

export function connectEmulators({ auth, functions }: FirebaseClient, host: string): void {
  connectAuthEmulator(auth, `http://${host}:${EMULATORS.auth.port}`, { disableWarnings: true });
  connectFunctionsEmulator(functions, host, EMULATORS.functions.port);
}
