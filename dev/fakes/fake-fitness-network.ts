import { createStore, type StoreApi } from 'zustand/vanilla';

import { parseAuthorizationRedirect, type Connection } from '@/domain/fitness-network/connection';
import type { UploadRequest, UploadResult } from '@/domain/fitness-network/upload';
import { CloudError } from '@/services/cloud-functions/cloud-functions';
import type { FitnessNetwork } from '@/services/fitness-network/fitness-network';

import type { FakeEnvironment } from './fake-environment';

/** With `process`, a file is accepted and stays in processing until the behaviour changes. */
export const UPLOAD_BEHAVIORS = ['succeed', 'process', 'fail', 'rateLimit'] as const;
export const FAKE_RATE_LIMIT_MS = 60_000;

const NETWORK_NAME = 'Paddle Club';
const OAUTH_STATE = 'test-state';
const FIRST_ACTIVITY_ID = 1001;

interface FakeNetworkState {
  isConfigured: boolean;
  uploadBehavior: (typeof UPLOAD_BEHAVIORS)[number];
  statusByUid: Partial<Record<string, Connection['status']>>;
}

export interface FakeFitnessNetwork extends FitnessNetwork {
  state: StoreApi<FakeNetworkState>;
  /** Every call of `uploadSession` that arrived, failed ones included. */
  uploadRequests: UploadRequest[];
  /** Stands in for the ID token. The default puts every caller in one account. */
  getCallerUid: () => string;
  /** Changes the caller's connection on the server, as another phone or the network would. */
  setStatus: (status: Connection['status']) => Connection;
}

export function createFakeFitnessNetwork({ connectivity }: FakeEnvironment): FakeFitnessNetwork {
  const state = createStore<FakeNetworkState>(() => ({
    isConfigured: true,
    uploadBehavior: 'succeed',
    statusByUid: {},
  }));
  const activityIdBySessionId = new Map<string, string>();

  function sendResponse<Response>(createResponse: () => Response): Promise<Response> {
    return connectivity.isOnline()
      ? Promise.resolve(createResponse())
      : Promise.reject(new CloudError('unreachable', 'The device is offline'));
  }

  function getConnection(): Connection {
    const { isConfigured, statusByUid } = state.getState();
    if (!isConfigured) return { status: 'notConfigured', networkName: null };
    return {
      status: statusByUid[network.getCallerUid()] ?? 'disconnected',
      networkName: NETWORK_NAME,
    };
  }

  function getUploadStatus(sessionId: string): UploadResult {
    if (getConnection().status !== 'connected') return { status: 'notConnected' };
    const activityId = activityIdBySessionId.get(sessionId);
    if (activityId === undefined) return { status: 'notStarted' };
    const isProcessing = state.getState().uploadBehavior === 'process';
    return isProcessing ? { status: 'processing' } : { status: 'uploaded', activityId };
  }

  function receiveUpload(request: UploadRequest): UploadResult {
    const activityId = String(FIRST_ACTIVITY_ID + network.uploadRequests.length);
    network.uploadRequests.push(request);
    const { uploadBehavior } = state.getState();
    if (uploadBehavior === 'fail') return { status: 'failed' };
    if (uploadBehavior === 'rateLimit')
      return { status: 'rateLimited', retryAfterMs: FAKE_RATE_LIMIT_MS };
    activityIdBySessionId.set(request.session.id, activityId);
    return getUploadStatus(request.session.id);
  }

  const network: FakeFitnessNetwork = {
    state,
    uploadRequests: [],
    getCallerUid: () => 'default',
    setStatus(status) {
      const { statusByUid } = state.getState();
      state.setState({ statusByUid: { ...statusByUid, [network.getCallerUid()]: status } });
      return getConnection();
    },
    getConnection: () => sendResponse(getConnection),
    startAuthorization: () =>
      sendResponse(() => ({
        authorizationUrl: `https://network.invalid/authorize?state=${OAUTH_STATE}`,
      })),
    completeAuthorization: (redirectUrl) =>
      sendResponse(() => {
        const redirect = parseAuthorizationRedirect(redirectUrl, OAUTH_STATE);
        return 'failure' in redirect ? redirect : { connection: network.setStatus('connected') };
      }),
    disconnectNetwork: () => sendResponse(() => network.setStatus('disconnected')),
    uploadSession: (request) => sendResponse(() => receiveUpload(request)),
    getUploadStatus: (sessionId) => sendResponse(() => getUploadStatus(sessionId)),
  };
  return network;
}
