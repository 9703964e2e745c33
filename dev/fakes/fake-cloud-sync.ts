import { CloudError } from '@/services/cloud-functions/cloud-functions';
import type { CloudSync } from '@/services/cloud-sync/cloud-sync';

import type { FakeEnvironment } from './fake-environment';
import { FakeSyncServer } from './fake-sync-server';

/** With `lostResponse` the server handles the request. With an error code it does not. */
export const FAKE_SYNC_BEHAVIORS = [
  'normal',
  'unreachable',
  'lostResponse',
  'internal',
  'unauthenticated',
] as const;

export type FakeSyncBehavior = (typeof FAKE_SYNC_BEHAVIORS)[number];

/** One device's connection to `server`. */
export interface FakeCloudSync extends CloudSync {
  /** Give several devices the same server to sync them with each other. */
  server: FakeSyncServer;
  behavior: FakeSyncBehavior;
  /** Runs after the server has handled a request, and delays the response until it settles. */
  beforeResponse?: () => unknown;
}

export function createFakeCloudSync({ clock, connectivity }: FakeEnvironment): FakeCloudSync {
  async function simulateCall<Response>(handleRequest: () => Response): Promise<Response> {
    const behavior = connectivity.isOnline() ? cloudSync.behavior : 'unreachable';
    if (behavior !== 'normal' && behavior !== 'lostResponse') {
      throw new CloudError(behavior, `Simulated ${behavior} error`);
    }
    const response = handleRequest();
    await cloudSync.beforeResponse?.();
    if (behavior === 'lostResponse') throw new CloudError('unreachable', 'Simulated lost response');
    return response;
  }

  const cloudSync: FakeCloudSync = {
    server: new FakeSyncServer(clock),
    behavior: 'normal',
    pushSessions: (request) => simulateCall(() => cloudSync.server.pushSessions(request)),
    pullSessions: (request) => simulateCall(() => cloudSync.server.pullSessions(request)),
  };
  return cloudSync;
}
