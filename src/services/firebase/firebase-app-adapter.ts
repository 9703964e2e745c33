import type { FirebaseClient } from './firebase-client';

/** Returns null when the build has no Firebase configuration. */
export function createFirebaseClient(): FirebaseClient | null {
  return null;
}
