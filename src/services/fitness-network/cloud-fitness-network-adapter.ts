import {
  authorizationResultSchema,
  authorizationStartSchema,
  connectionSchema,
} from '@/domain/fitness-network/connection';
import { uploadResultSchema } from '@/domain/fitness-network/upload';

import type { CloudFunctions } from '../cloud-functions/cloud-functions';
import type { FitnessNetwork } from './fitness-network';

export function createCloudFitnessNetwork({ callFunction }: CloudFunctions): FitnessNetwork {
  return {
    getConnection: () => callFunction('getNetworkConnection', {}, connectionSchema),
    startAuthorization: () =>
      callFunction('startNetworkAuthorization', {}, authorizationStartSchema),
    completeAuthorization: (redirectUrl) =>
      callFunction('completeNetworkAuthorization', { redirectUrl }, authorizationResultSchema),
    disconnectNetwork: () => callFunction('disconnectNetwork', {}, connectionSchema),
    uploadSession: (request) => callFunction('uploadSession', request, uploadResultSchema),
    getUploadStatus: (sessionId) =>
      callFunction('getUploadStatus', { sessionId }, uploadResultSchema),
  };
}
