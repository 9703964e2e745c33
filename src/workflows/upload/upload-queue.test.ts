import { CloudError } from '@/services/cloud-functions/cloud-functions';
import { FAKE_RATE_LIMIT_MS } from '@dev/fakes/fake-fitness-network';
import {
  FIRST_USER,
  runBackgroundWork,
  saveRecordedSession,
  SECOND_USER,
  startConnectedRuntime,
  switchUser,
} from '@tests/support/connections';
import { createTestSession } from '@tests/support/test-data';

const HOUR_MS = 3_600_000;

let runtime;
let network;

beforeEach(async () => {
  runtime = await startConnectedRuntime();
  network = runtime.services.fitnessNetwork;
});

function getRecord(sessionId) {
  return runtime.sessionStore.state.getState().records.get(sessionId);
}

function saveWithBehavior(uploadBehavior) {
  network.state.setState({ uploadBehavior });
  return saveRecordedSession(runtime);
}

describe('a successful upload', () => {
  it('stores remoteActivityId without changing updatedAt', async () => {
    const sessionId = await saveRecordedSession(runtime);

    expect(getRecord(sessionId)).toMatchObject({
      uploadState: 'uploaded',
      remoteActivityId: '1001',
      updatedAt: '2026-06-13T07:06:40.000Z',
    });
  });

  it('does not send the notes', async () => {
    await saveRecordedSession(runtime, { notes: 'Sore shoulder' });

    expect(network.uploadRequests[0].session).not.toHaveProperty('notes');
  });

  it('is uploading while the network processes the file', async () => {
    const sessionId = await saveWithBehavior('process');

    await runBackgroundWork(120_000);

    expect(getRecord(sessionId)).toMatchObject({ uploadState: 'uploading', uploadAttemptCount: 0 });
  });
});

describe('failed attempts', () => {
  it.each([
    [4999, 1],
    [5000, 2],
    [19_999, 2],
    [20_000, 3],
    [HOUR_MS, 3],
  ])('within %i ms total %i', async (durationMs, expectedCount) => {
    await saveWithBehavior('fail');

    await runBackgroundWork(durationMs);

    expect(network.uploadRequests).toHaveLength(expectedCount);
  });

  it('start again from zero after Retry', async () => {
    const sessionId = await saveWithBehavior('fail');
    await runBackgroundWork(HOUR_MS);

    await runtime.uploadQueue.enqueueSession(sessionId);
    await runBackgroundWork(HOUR_MS);

    expect(network.uploadRequests).toHaveLength(6);
  });

  it('do not delay another session', async () => {
    await saveWithBehavior('fail');

    const sessionId = await saveWithBehavior('succeed');

    expect(getRecord(sessionId).uploadState).toBe('uploaded');
  });

  it('include an error of the function', async () => {
    jest.spyOn(network, 'uploadSession').mockRejectedValue(new CloudError('internal', 'INTERNAL'));
    const sessionId = await saveRecordedSession(runtime);

    await runBackgroundWork(HOUR_MS);

    expect(getRecord(sessionId).uploadState).toBe('failed');
  });

  it('include processing that never ends, without sending the file again', async () => {
    const sessionId = await saveWithBehavior('process');

    await runBackgroundWork(HOUR_MS);

    expect(getRecord(sessionId).uploadState).toBe('failed');
    expect(network.uploadRequests).toHaveLength(1);
  });
});

describe('an upload that has to wait', () => {
  const UNATTEMPTED = { uploadState: 'pending', uploadAttemptCount: 0 };

  it('uses no attempt while offline', async () => {
    runtime.services.connectivity.setOnline(false);
    const sessionId = await saveRecordedSession(runtime);

    await runBackgroundWork(HOUR_MS);

    expect(getRecord(sessionId)).toMatchObject(UNATTEMPTED);
  });

  it('starts when connectivity returns', async () => {
    runtime.services.connectivity.setOnline(false);
    const sessionId = await saveRecordedSession(runtime);

    runtime.services.connectivity.setOnline(true);
    await runBackgroundWork();

    expect(getRecord(sessionId).uploadState).toBe('uploaded');
  });

  it('uses no attempt while the server is unreachable', async () => {
    jest
      .spyOn(network, 'uploadSession')
      .mockRejectedValue(new CloudError('unreachable', 'No response'));
    const sessionId = await saveRecordedSession(runtime);

    await runBackgroundWork(HOUR_MS);

    expect(getRecord(sessionId)).toMatchObject(UNATTEMPTED);
  });

  it('uses no attempt while rate-limited', async () => {
    const sessionId = await saveWithBehavior('rateLimit');

    await runBackgroundWork(HOUR_MS);

    expect(getRecord(sessionId)).toMatchObject(UNATTEMPTED);
  });

  it('holds every session until the rate limit ends', async () => {
    await saveWithBehavior('rateLimit');
    const sessionId = await saveWithBehavior('succeed');

    await runBackgroundWork(FAKE_RATE_LIMIT_MS - 1);
    expect(getRecord(sessionId).uploadState).toBe('pending');
    await runBackgroundWork(1);
    expect(getRecord(sessionId).uploadState).toBe('uploaded');
  });

  it('reports a revoked connection and uses no attempt', async () => {
    network.setStatus('revoked');

    const sessionId = await saveRecordedSession(runtime);

    expect(runtime.networkConnection.state.getState().status).toBe('revoked');
    expect(getRecord(sessionId)).toMatchObject(UNATTEMPTED);
  });

  it('starts when its account signs in again', async () => {
    await switchUser(runtime.services, null);
    const sessionId = await saveRecordedSession(runtime);

    await switchUser(runtime.services, FIRST_USER);

    expect(getRecord(sessionId).uploadState).toBe('uploaded');
  });

  it('finishes once storage has space again', async () => {
    const sessionId = await saveWithBehavior('process');
    runtime.services.storage.isFull = true;
    network.state.setState({ uploadBehavior: 'succeed' });
    await runBackgroundWork(60_000);

    runtime.services.storage.isFull = false;
    await runBackgroundWork(HOUR_MS);

    expect(getRecord(sessionId).remoteActivityId).toBe('1001');
  });
});

describe('the queue sends no file', () => {
  it('for the second tap of a double tap', async () => {
    await runtime.settingsStore.updateSetting('autoUpload', false);
    const sessionId = await saveRecordedSession(runtime);

    await Promise.all([
      runtime.uploadQueue.enqueueSession(sessionId),
      runtime.uploadQueue.enqueueSession(sessionId),
    ]);
    await runBackgroundWork(HOUR_MS);

    expect(network.uploadRequests).toHaveLength(1);
  });

  it('for a queued session that another phone has uploaded', async () => {
    const encodedSession = createTestSession(
      {},
      { uploadState: 'pending', remoteActivityId: '77' },
    );

    await runtime.sessionStore.addSession(encodedSession);
    await runBackgroundWork();

    expect(network.uploadRequests).toEqual([]);
    expect(getRecord(encodedSession.session.id)).toMatchObject({
      uploadState: 'uploaded',
      remoteActivityId: '77',
    });
  });

  it('for a session that is deleted during the status request', async () => {
    jest.spyOn(network, 'getUploadStatus').mockImplementation(async (sessionId) => {
      await runtime.sessionStore.deleteSession(sessionId);
      return { status: 'notStarted' };
    });

    await saveRecordedSession(runtime);

    expect(network.uploadRequests).toEqual([]);
  });

  it('under an account that signs in during the status request', async () => {
    jest.spyOn(network, 'getUploadStatus').mockImplementation(async () => {
      runtime.services.auth.setUser(SECOND_USER);
      return { status: 'notStarted' };
    });

    await saveRecordedSession(runtime);
    await runBackgroundWork(HOUR_MS);

    expect(runtime.networkConnection.state.getState().connectedUid).toBe(SECOND_USER.uid);
    expect(network.uploadRequests).toEqual([]);
  });
});
