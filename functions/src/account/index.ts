import { HttpsError, onCall, type CallableRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { requireUid } from '../callable-request';
import { firestore } from '../firebase-admin';
import { FITNESS_NETWORK_SECRETS } from '../fitness-network/network-config';
import { revokeConnection } from '../fitness-network/revoke-connection';
import { buildUserPath } from '../sync/documents';
import { deleteAuthUser } from './auth-users';

const MAX_SIGN_IN_AGE_SEC = 300;

function requireRecentSignIn(request: CallableRequest<unknown>): void {
  const signInAgeSec = Date.now() / 1000 - (request.auth?.token.auth_time ?? 0);
  if (signInAgeSec > MAX_SIGN_IN_AGE_SEC) {
    const message = `auth_time is more than ${MAX_SIGN_IN_AGE_SEC} s old`;
    throw new HttpsError('failed-precondition', message);
  }
}

async function deleteUserData(uid: string): Promise<void> {
  await revokeConnection(uid);
  await firestore.recursiveDelete(firestore.doc(buildUserPath(uid)));
}

/** Deletes the user after their data, so that they can repeat a request that failed. */
export const deleteAccount = onCall<unknown>(
  { timeoutSeconds: 540, maxInstances: 5, secrets: FITNESS_NETWORK_SECRETS },
  async (request) => {
    const uid = requireUid(request);
    requireRecentSignIn(request);
    await deleteUserData(uid);
    await deleteAuthUser(uid);
    // Another device may have pushed in between. The account is deleted, so the call must succeed.
    await deleteUserData(uid).catch((error: unknown) =>
      logger.error(`Documents of the deleted uid ${uid} may remain`, error),
    );
    return null;
  },
);
