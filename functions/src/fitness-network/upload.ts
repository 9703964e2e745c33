import type { DocumentReference } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import type { UploadResult } from '@/domain/fitness-network/upload';

import { firestore } from '../firebase-admin';
import { sendAuthorizedRequest } from './access-token';
import { getConnectionReference, parseConnectionDocument } from './connection-document';
import { readNetworkConfig } from './network-config';
import { createUpload, fetchUpload } from './network-requests';
import { NetworkError } from './network-responses';

/** The timeout of the functions, so a lock outlives its holder and never blocks for longer. */
export const UPLOAD_LOCK_DURATION_SEC = 120;
const MIN_POLL_INTERVAL_MS = 1000;
/** The network's rate limit resets at each quarter of the hour. */
const RATE_LIMIT_WINDOW_MS = 15 * 60_000;

/** One document a session, shared by every phone of the account. */
const uploadDocumentSchema = z.object({
  uploadId: z.string().nullable().default(null),
  activityId: z.string().nullable().default(null),
  lockExpiryTime: z.number().default(0),
});

/** Either the result is known without a request, or the caller holds the lock for one request. */
type UploadStep = { result: UploadResult } | { uploadId: string } | { form: FormData };

function getUploadReference(uid: string, sessionId: string): DocumentReference {
  return getConnectionReference(uid).collection('uploads').doc(sessionId);
}

function claimUploadStep(uid: string, sessionId: string, form?: FormData): Promise<UploadStep> {
  const reference = getUploadReference(uid, sessionId);
  return firestore.runTransaction(async (transaction): Promise<UploadStep> => {
    const [connection, upload] = await transaction.getAll(getConnectionReference(uid), reference);
    const { uploadId, activityId, lockExpiryTime } = uploadDocumentSchema.parse(
      upload.data() ?? {},
    );
    if (activityId !== null) return { result: { status: 'uploaded', activityId } };
    if (!parseConnectionDocument(connection).tokens) return { result: { status: 'notConnected' } };
    if (lockExpiryTime > Date.now()) return { result: { status: 'processing' } };

    const step = uploadId === null ? form && { form } : { uploadId };
    if (!step) return { result: { status: 'notStarted' } };
    const lock = { lockExpiryTime: Date.now() + UPLOAD_LOCK_DURATION_SEC * 1000 };
    transaction.set(reference, lock, { merge: true });
    return step;
  });
}

function convertNetworkError({ kind }: NetworkError): UploadResult {
  if (kind === 'unauthorized') return { status: 'notConnected' };
  if (kind !== 'rateLimited') return { status: 'failed' };
  const retryAfterMs = RATE_LIMIT_WINDOW_MS - (Date.now() % RATE_LIMIT_WINDOW_MS);
  return { status: 'rateLimited', retryAfterMs };
}

/**
 * Polls the session's upload or, when there is none, starts one from `form`. A file is sent again
 * only after a failure. If the network did receive it, it reports the second one as a duplicate.
 */
export async function advanceUpload(
  uid: string,
  sessionId: string,
  form?: FormData,
): Promise<UploadResult> {
  const config = readNetworkConfig();
  if (!config) return { status: 'notConnected' };
  const step = await claimUploadStep(uid, sessionId, form);
  if ('result' in step) return step.result;

  const reference = getUploadReference(uid, sessionId);
  try {
    const { uploadId, activityId } = await sendAuthorizedRequest(config, uid, (accessToken) =>
      'form' in step
        ? createUpload(config, accessToken, step.form)
        : fetchUpload(config, accessToken, step.uploadId),
    );
    await reference.update({
      uploadId,
      activityId,
      lockExpiryTime: Date.now() + MIN_POLL_INTERVAL_MS,
    });
    return activityId === null ? { status: 'processing' } : { status: 'uploaded', activityId };
  } catch (error) {
    if (!(error instanceof NetworkError)) throw error;
    logger.warn(`The upload of session ${sessionId} failed: ${error.message}`);
    const fields = error.kind === 'rejected' ? { uploadId: null } : {};
    await reference.update({ ...fields, lockExpiryTime: 0 });
    return convertNetworkError(error);
  }
}
