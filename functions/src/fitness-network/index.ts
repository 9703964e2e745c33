import { onCall, type CallableOptions } from 'firebase-functions/https';
import { z } from 'zod';

import type { Connection } from '@/domain/fitness-network/connection';
import { uploadRequestSchema } from '@/domain/fitness-network/upload';

import { requireExistingUser } from '../account/auth-users';
import { parseRequest, requireUid } from '../callable-request';
import { completeAuthorization, startAuthorization } from './authorization';
import { readConnectionDocument } from './connection-document';
import { FITNESS_NETWORK_SECRETS, readNetworkConfig, requireNetworkConfig } from './network-config';
import { revokeConnection } from './revoke-connection';
import { advanceUpload, UPLOAD_LOCK_DURATION_SEC } from './upload';
import { buildUploadForm } from './upload-form';

const OPTIONS: CallableOptions = {
  secrets: FITNESS_NETWORK_SECRETS,
  timeoutSeconds: UPLOAD_LOCK_DURATION_SEC,
  maxInstances: 10,
};
/** Writing the GPX file of a 48-hour session takes about 320 MB. */
const UPLOAD_OPTIONS: CallableOptions = { ...OPTIONS, memory: '1GiB', concurrency: 4 };

const redirectRequestSchema = z.object({ redirectUrl: z.string().max(4000) });
const statusRequestSchema = z.object({ sessionId: z.uuid() });

async function readConnection(uid: string): Promise<Connection> {
  const config = readNetworkConfig();
  if (!config) return { status: 'notConfigured', networkName: null };
  const { status } = await readConnectionDocument(uid);
  return { status, networkName: config.name };
}

export const getNetworkConnection = onCall(OPTIONS, (request) =>
  readConnection(requireUid(request)),
);

export const startNetworkAuthorization = onCall(OPTIONS, async (request) => {
  const uid = requireUid(request);
  // An ID token stays valid for up to an hour after its account is deleted.
  await requireExistingUser(uid);
  return { authorizationUrl: await startAuthorization(requireNetworkConfig(), uid) };
});

export const completeNetworkAuthorization = onCall(OPTIONS, (request) => {
  const uid = requireUid(request);
  const { redirectUrl } = parseRequest(request, redirectRequestSchema);
  return completeAuthorization(requireNetworkConfig(), uid, redirectUrl);
});

export const disconnectNetwork = onCall(OPTIONS, async (request) => {
  const uid = requireUid(request);
  await revokeConnection(uid);
  return readConnection(uid);
});

export const uploadSession = onCall(UPLOAD_OPTIONS, (request) => {
  const uid = requireUid(request);
  const upload = parseRequest(request, uploadRequestSchema);
  return advanceUpload(uid, upload.session.id, buildUploadForm(upload));
});

export const getUploadStatus = onCall(OPTIONS, (request) => {
  const uid = requireUid(request);
  return advanceUpload(uid, parseRequest(request, statusRequestSchema).sessionId);
});
