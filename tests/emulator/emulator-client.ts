import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { createUserWithEmailAndPassword, getAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';

import { connectEmulators, EMULATOR_OPTIONS } from '@dev/emulators/emulator-connection';

// Otherwise the Admin SDK, when a test loads it, looks for a Google Cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

export const PROJECT_ID = EMULATOR_OPTIONS.projectId;
const SOCKET_CLOSE_DELAY_MS = 20;

/** Returns a signed-out FirebaseClient with its own Auth state, as one phone has. */
export function createEmulatorClient() {
  const app = initializeApp(EMULATOR_OPTIONS, randomUUID());
  const client = { auth: getAuth(app), functions: getFunctions(app) };
  connectEmulators(client, '127.0.0.1');
  return client;
}

export function createCredentials() {
  return { email: `${randomUUID()}@example.com`, password: randomUUID() };
}

export async function createSignedInClient() {
  const client = createEmulatorClient();
  const { email, password } = createCredentials();
  const { user } = await createUserWithEmailAndPassword(client.auth, email, password);
  return { ...client, uid: user.uid, email, password };
}

// The emulators close a connection that is idle for 5 s. After synchronous work that long, such as
// loading a test file, fetch would reuse the closed socket unless the event loop runs first.
beforeAll(() => sleep(SOCKET_CLOSE_DELAY_MS));
beforeEach(() => sleep(SOCKET_CLOSE_DELAY_MS));

afterAll(() => Promise.all(getApps().map(deleteApp)));
