import { randomUUID } from 'node:crypto';

import * as logger from 'firebase-functions/logger';
import { HttpsError } from 'firebase-functions/https';

import {
  parseAuthorizationRedirect,
  type AuthorizationResult,
} from '@/domain/fitness-network/connection';

import { firestore } from '../firebase-admin';
import { getConnectionReference, parseConnectionDocument } from './connection-document';
import type { NetworkConfig } from './network-config';
import { buildAuthorizationUrl, requestTokens } from './network-requests';
import { NetworkError } from './network-responses';

/** Long enough to create an account at the network first. */
const AUTHORIZATION_LIFETIME_MS = 30 * 60_000;

/** Returns the URL of the consent page. Its `state` is valid once, and only for user `uid`. */
export async function startAuthorization(config: NetworkConfig, uid: string): Promise<string> {
  const state = randomUUID();
  const pendingAuthorization = { state, expiryTime: Date.now() + AUTHORIZATION_LIFETIME_MS };
  await getConnectionReference(uid).set({ pendingAuthorization }, { merge: true });
  return buildAuthorizationUrl(config, state);
}

/** Checks `redirectUrl` against the pending authorisation, and ends that if the URL has a code. */
function consumeRedirect(
  uid: string,
  redirectUrl: string,
): Promise<ReturnType<typeof parseAuthorizationRedirect>> {
  const reference = getConnectionReference(uid);
  return firestore.runTransaction(async (transaction) => {
    const pending = parseConnectionDocument(await transaction.get(reference)).pendingAuthorization;
    const expectedState = pending && pending.expiryTime > Date.now() ? pending.state : null;
    const redirect = parseAuthorizationRedirect(redirectUrl, expectedState);
    if ('code' in redirect) transaction.update(reference, { pendingAuthorization: null });
    return redirect;
  });
}

export async function completeAuthorization(
  config: NetworkConfig,
  uid: string,
  redirectUrl: string,
): Promise<AuthorizationResult> {
  const redirect = await consumeRedirect(uid, redirectUrl);
  if ('failure' in redirect) return redirect;
  try {
    const { code } = redirect;
    const tokens = await requestTokens(config, { grant_type: 'authorization_code', code });
    // Unlike `set`, `update` cannot recreate the document of an account that was just deleted.
    await getConnectionReference(uid).update({ status: 'connected', tokens });
    return { connection: { status: 'connected', networkName: config.name } };
  } catch (error) {
    if (!(error instanceof NetworkError)) throw error;
    logger.warn(`The code exchange for uid ${uid} failed: ${error.message}`);
    if (error.kind === 'unauthorized') return { failure: 'invalid' };
    throw new HttpsError('unavailable', 'The fitness network did not exchange the code');
  }
}
