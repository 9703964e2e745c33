import type { PullRequest, PullResponse, PushRequest, PushResponse } from '@/domain/sync/protocol';

/** Both methods reject with a CloudError, and are safe to repeat. */
export interface CloudSync {
  pushSessions: (request: PushRequest) => Promise<PushResponse>;
  pullSessions: (request: PullRequest) => Promise<PullResponse>;
}
