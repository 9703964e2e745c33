import { HttpsError, onCall, type CallableOptions } from 'firebase-functions/https';

import { pullRequestSchema, pushRequestSchema, SYNC_TIMEOUT_SEC } from '@/domain/sync/protocol';

import { parseRequest, requireUid } from '../callable-request';
import { readChangedEntries } from './pull-sessions';
import { storePushedEntries } from './push-sessions';

/** A request at the size limit is held in memory several times over, which bounds `concurrency`. */
const SYNC_OPTIONS: CallableOptions<unknown> = {
  memory: '1GiB',
  concurrency: 8,
  maxInstances: 20,
  timeoutSeconds: SYNC_TIMEOUT_SEC,
};

/** A device can change account between building a request and attaching its token. */
function checkOwner(ownerUid: string, tokenUid: string): void {
  if (ownerUid !== tokenUid) {
    throw new HttpsError('permission-denied', 'ownerUid differs from the uid of the ID token');
  }
}

export const pushSessions = onCall(SYNC_OPTIONS, (request) => {
  const uid = requireUid(request);
  const { ownerUid, entries } = parseRequest(request, pushRequestSchema);
  checkOwner(ownerUid, uid);
  return storePushedEntries(uid, entries);
});

export const pullSessions = onCall(SYNC_OPTIONS, (request) => {
  const uid = requireUid(request);
  const { ownerUid, since } = parseRequest(request, pullRequestSchema);
  checkOwner(ownerUid, uid);
  return readChangedEntries(uid, since);
});
