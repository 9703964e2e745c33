import { setTimeout as sleep } from 'node:timers/promises';

import { firestore } from '../firebase-admin';
import {
  getConnectionReference,
  parseConnectionDocument,
  type ConnectionDocument,
} from './connection-document';
import type { NetworkConfig } from './network-config';
import { REQUEST_TIMEOUT_MS, requestTokens } from './network-requests';
import { isNetworkError, NetworkError, type Tokens } from './network-responses';

const EXPIRY_MARGIN_MS = 5 * 60_000;
const REFRESH_LOCK_DURATION_MS = REQUEST_TIMEOUT_MS + 10_000;
const LOCK_POLL_INTERVAL_MS = 500;
const REVOKED_FIELDS = { status: 'revoked', tokens: null } as const;

/** Applies `fields` unless the user has disconnected or reconnected since `tokens` were read. */
function updateConnection(
  uid: string,
  tokens: Tokens,
  fields: Partial<ConnectionDocument>,
): Promise<void> {
  const reference = getConnectionReference(uid);
  return firestore.runTransaction(async (transaction) => {
    const storedTokens = parseConnectionDocument(await transaction.get(reference)).tokens;
    if (storedTokens?.accessToken === tokens.accessToken) transaction.update(reference, fields);
  });
}

/** Returns the stored tokens and what to do with them. `refresh` means that the caller holds the lock. */
function claimTokens(
  uid: string,
  refusedTokens?: Tokens,
): Promise<{ tokens: Tokens; action: 'use' | 'refresh' | 'wait' }> {
  const reference = getConnectionReference(uid);
  return firestore.runTransaction(async (transaction) => {
    const { tokens, refreshLockExpiryTime } = parseConnectionDocument(
      await transaction.get(reference),
    );
    if (!tokens) throw new NetworkError('unauthorized', `No tokens are stored for uid ${uid}`);
    const now = Date.now();
    const isRefused = tokens.accessToken === refusedTokens?.accessToken;
    if (!isRefused && tokens.expiryTime > now + EXPIRY_MARGIN_MS) return { tokens, action: 'use' };
    if (refreshLockExpiryTime > now) return { tokens, action: 'wait' };
    transaction.update(reference, { refreshLockExpiryTime: now + REFRESH_LOCK_DURATION_MS });
    return { tokens, action: 'refresh' };
  });
}

async function refreshTokens(config: NetworkConfig, uid: string, tokens: Tokens): Promise<Tokens> {
  try {
    const grant = { grant_type: 'refresh_token', refresh_token: tokens.refreshToken } as const;
    const nextTokens = await requestTokens(config, grant);
    await updateConnection(uid, tokens, { tokens: nextTokens, refreshLockExpiryTime: 0 });
    return nextTokens;
  } catch (error) {
    const fields = isNetworkError(error, 'unauthorized') ? REVOKED_FIELDS : {};
    await updateConnection(uid, tokens, { ...fields, refreshLockExpiryTime: 0 });
    throw error;
  }
}

/** A new refresh token invalidates the previous one at once, so a lock serialises refreshes. */
async function getValidTokens(
  config: NetworkConfig,
  uid: string,
  refusedTokens?: Tokens,
): Promise<Tokens> {
  const { tokens, action } = await claimTokens(uid, refusedTokens);
  if (action === 'use') return tokens;
  if (action === 'refresh') return refreshTokens(config, uid, tokens);
  await sleep(LOCK_POLL_INTERVAL_MS);
  return getValidTokens(config, uid, refusedTokens);
}

/**
 * Calls `sendRequest` with the access token of user `uid`, and once more with a refreshed token
 * after a 401. When the network refuses that too, the connection becomes `revoked`.
 */
export async function sendAuthorizedRequest<Result>(
  config: NetworkConfig,
  uid: string,
  sendRequest: (accessToken: string) => Promise<Result>,
): Promise<Result> {
  const tokens = await getValidTokens(config, uid);
  try {
    return await sendRequest(tokens.accessToken);
  } catch (error) {
    if (!isNetworkError(error, 'unauthorized')) throw error;
  }

  const refreshedTokens = await getValidTokens(config, uid, tokens);
  try {
    return await sendRequest(refreshedTokens.accessToken);
  } catch (error) {
    if (isNetworkError(error, 'unauthorized')) {
      await updateConnection(uid, refreshedTokens, REVOKED_FIELDS);
    }
    throw error;
  }
}
