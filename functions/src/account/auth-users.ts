import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { HttpsError } from 'firebase-functions/https';

import { adminApp } from '../firebase-admin';

function isUserNotFound(error: unknown): boolean {
  return error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
}

export async function requireExistingUser(uid: string): Promise<void> {
  try {
    await getAuth(adminApp).getUser(uid);
  } catch (error) {
    if (!isUserNotFound(error)) throw error;
    throw new HttpsError('unauthenticated', `The account with uid ${uid} was deleted`);
  }
}

/** Succeeds when the user is already deleted, so that a request can be repeated. */
export async function deleteAuthUser(uid: string): Promise<void> {
  try {
    await getAuth(adminApp).deleteUser(uid);
  } catch (error) {
    if (!isUserNotFound(error)) throw error;
  }
}
