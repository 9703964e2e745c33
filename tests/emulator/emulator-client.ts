import { randomUUID } from 'node:crypto';

import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, createUserWithEmailAndPassword, getAuth } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

export const PROJECT_ID = 'demo-wakeline';

/** Returns a signed-out FirebaseClient with its own Auth state, as one phone has. */
export function createEmulatorClient() {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, randomUUID());
  const auth = getAuth(app);
  connectAuthEmulator(auth, 'http://127.0.0.1:9099', { disableWarnings: true });
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, '127.0.0.1', 5001);
  return { auth, functions };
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

afterAll(() => Promise.all(getApps().map(deleteApp)));
