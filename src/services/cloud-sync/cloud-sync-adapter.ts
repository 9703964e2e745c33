import { pullResponseSchema, pushResponseSchema, SYNC_TIMEOUT_SEC } from '@/domain/sync/protocol';

import type { CloudFunctions } from '../cloud-functions/cloud-functions';
import type { CloudSync } from './cloud-sync';

const TIMEOUT_MS = SYNC_TIMEOUT_SEC * 1000;

export function createCloudSync({ callFunction }: CloudFunctions): CloudSync {
  return {
    pushSessions: (request) =>
      callFunction('pushSessions', request, pushResponseSchema, TIMEOUT_MS),
    pullSessions: (request) =>
      callFunction('pullSessions', request, pullResponseSchema, TIMEOUT_MS),
  };
}
