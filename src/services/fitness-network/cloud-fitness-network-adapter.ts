import {
  authorizationResultSchema,
  authorizationStartSchema,
  connectionSchema,
} from '@/domain/fitness-network/connection';
import { uploadResultSchema } from '@/domain/fitness-network/upload';

import type { CloudFunctions } from '../cloud-functions/cloud-functions';
import type { FitnessNetwork } from './fitness-network';

/** A long session is several megabytes, and a launch site may have a weak signal. */
const UPLOAD_TIMEOUT_MS = 5 * 60_000;

export function createCloudFitnessNetwork({ callFunction }: CloudFunctions): FitnessNetwork {
  return {
    getConnection: () => callFunction('getNetworkConnection', {}, connectionSchema),
    startAuthorization: () =>
      callFunction('startNetworkAuthorization', {}, authorizationStartSchema),
    completeAuthorization: (redirectUrl) =>
      callFunction('completeNetworkAuthorization', { redirectUrl }, authorizationResultSchema),
    disconnectNetwork: () => callFunction('disconnectNetwork', {}, connectionSchema),
    uploadSession: (request) =>
      callFunction('uploadSession', request, uploadResultSchema, UPLOAD_TIMEOUT_MS),
    getUploadStatus: (sessionId) =>
      callFunction('getUploadStatus', { sessionId }, uploadResultSchema),
  };
}
