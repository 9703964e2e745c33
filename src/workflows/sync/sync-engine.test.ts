import { CloudError } from '@/services/cloud-functions/cloud-functions';
import { buildChunkKey, buildSummaryKey } from '@/storage/session-repository';
import { TEST_LOGIN, TEST_USER } from '@dev/sample-data/test-login';
import {
  addSession,
  createShortSession,
  editNotes,
  getRecord,
  listQueuedIds,
  listSessionIds,
  readChunks,
  startSignedInDevice,
  syncDevices,
} from '@tests/support/sync-devices';
import { restartRuntime } from '@tests/support/test-runtime';

let device;
let cloudSync;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await startSignedInDevice();
  cloudSync = device.services.cloudSync;
});

function getServerRecords() {
  return cloudSync.server.getUserData(TEST_USER.uid).records;
}

/** Leaves one session queued after a sync that failed with `behavior`. */
async function queueSessionAfterFailure(behavior = 'unreachable') {
  cloudSync.behavior = behavior;
  const sessionId = await addSession(device);
  await syncDevices(device);
  cloudSync.behavior = 'normal';
  return sessionId;
}

describe('sync triggers', () => {
  it('sends changes in quick succession in one push', async () => {
    const pushSessions = jest.spyOn(cloudSync, 'pushSessions');
    const sessionId = await addSession(device);
    await editNotes(device, sessionId, 'Calm');

    await jest.advanceTimersByTimeAsync(10_000);

    expect(pushSessions).toHaveBeenCalledTimes(1);
    expect(getServerRecords().get(sessionId).record.notes).toBe('Calm');
  });

  it.each([
    ['at launch', () => restartRuntime(device)],
    ['after 60 s', () => jest.advanceTimersByTimeAsync(60_000)],
    ['on leaving the foreground', () => device.services.appLifecycle.setForeground(false)],
    [
      'when connectivity returns',
      () => {
        device.services.connectivity.setOnline(false);
        device.services.connectivity.setOnline(true);
      },
    ],
  ])('sends the queue %s', async (_, triggerSync) => {
    const sessionId = await queueSessionAfterFailure();

    await triggerSync();
    await jest.advanceTimersByTimeAsync(0);

    expect(getServerRecords().has(sessionId)).toBe(true);
  });

  it('pulls on returning to the foreground', async () => {
    device.services.appLifecycle.setForeground(false);
    const otherDevice = await startSignedInDevice(device);
    const sessionId = await addSession(otherDevice);
    await syncDevices(otherDevice);

    device.services.appLifecycle.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(listSessionIds(device)).toEqual([sessionId]);
  });

  it('sets no retry timer in the background', async () => {
    device.services.appLifecycle.setForeground(false);
    await queueSessionAfterFailure();

    await jest.advanceTimersByTimeAsync(600_000);

    expect(getServerRecords().size).toBe(0);
  });

  it('resumes after the same user signs in again', async () => {
    const sessionId = await queueSessionAfterFailure('unauthenticated');

    await device.account.signIn(TEST_LOGIN);
    await jest.advanceTimersByTimeAsync(0);

    expect(getServerRecords().has(sessionId)).toBe(true);
  });
});

describe('push', () => {
  it.each([
    ['unreachable', 'unreachable'],
    ['lostResponse', 'unreachable'],
    ['internal', 'server'],
    ['unauthenticated', 'unauthenticated'],
  ])('keeps the queue after %s and reports %s', async (behavior, failure) => {
    const sessionId = await queueSessionAfterFailure(behavior);

    expect(listQueuedIds(device)).toEqual([sessionId]);
    expect(device.sync.state.getState().failure).toBe(failure);
  });

  it('keeps an edit made during the push queued', async () => {
    const sessionId = await addSession(device);
    cloudSync.beforeResponse = jest
      .fn()
      .mockImplementationOnce(() => editNotes(device, sessionId, 'Typed meanwhile'));

    await syncDevices(device);

    expect(getRecord(device, sessionId)).toMatchObject({
      notes: 'Typed meanwhile',
      syncState: 'local',
    });
  });

  it('does not pull back what it pushed', async () => {
    const pullSessions = jest.spyOn(cloudSync.server, 'pullSessions');
    await addSession(device);

    await syncDevices(device);

    expect(pullSessions).toHaveLastReturnedWith(expect.objectContaining({ entries: [] }));
  });

  it.each([
    ['a missing chunk', [], 'invalid'],
    ['a corrupt chunk', ['{'], 'invalid'],
    ['an oversized chunk', ['0'.repeat(1_000_001)], 'tooLarge'],
  ])('reports a session with %s and sends the others', async (_, chunks, reason) => {
    const sessionId = await addSession(device, { ...createShortSession(), chunks });
    const validId = await addSession(device);

    await syncDevices(device);

    expect([...getServerRecords().keys()]).toEqual([validId]);
    expect(device.sync.state.getState().refusedSessions).toEqual([{ sessionId, reason }]);
  });

  it('reports progress before each page', async () => {
    for (let index = 0; index < 120; index++) await addSession(device);
    const completedCounts = new Set();
    device.sync.state.subscribe(({ progress }) => {
      if (progress) completedCounts.add(`${progress.completedCount}/${progress.totalCount}`);
    });

    await syncDevices(device);

    expect([...completedCounts]).toEqual(['0/120', '50/120', '100/120']);
  });
});

describe('pull', () => {
  let otherDevice;
  let sessionId;

  beforeEach(async () => {
    otherDevice = await startSignedInDevice(device);
    const { session, chunks } = createShortSession();
    sessionId = await addSession(otherDevice, {
      session: { ...session, uploadState: 'failed', uploadAttemptCount: 3, healthPending: true },
      chunks,
    });
    await syncDevices(otherDevice);
  });

  it('queues no upload or health write for a pulled session', async () => {
    await syncDevices(device);

    expect(getRecord(device, sessionId)).toMatchObject({
      syncState: 'synced',
      uploadState: 'none',
      healthPending: false,
    });
  });

  it('rewrites no stored chunk for an edit', async () => {
    await syncDevices(device);
    await editNotes(otherDevice, sessionId, 'Calm');
    const writtenKeys = [];
    device.services.storage.onWrite = (key) => writtenKeys.push(key);

    await syncDevices(otherDevice, device);

    expect(getRecord(device, sessionId).notes).toBe('Calm');
    expect(writtenKeys.filter((key) => key.includes('/series/'))).toEqual([]);
  });

  it('replaces the series of a session that was deleted and imported again', async () => {
    await syncDevices(device);
    const { session, chunks } = createShortSession({ id: sessionId, durationSec: 9 });
    await otherDevice.sessionStore.deleteSession(sessionId);
    await otherDevice.sessionStore.writeRecords(({ ownerUid }) => [
      { record: { ...session, ownerUid }, chunks },
    ]);

    await syncDevices(otherDevice, device);

    expect(await readChunks(device, sessionId)).toEqual(chunks);
  });

  it('reports full storage', async () => {
    device.services.storage.isFull = true;

    await syncDevices(device);

    expect(device.sync.state.getState().failure).toBe('storage');
  });

  it('pulls a page again that it could not store', async () => {
    device.services.storage.isFull = true;
    await syncDevices(device);
    device.services.storage.isFull = false;

    await syncDevices(device);

    expect(listSessionIds(device)).toEqual([sessionId]);
  });
});

describe('a pull', () => {
  async function pushFromOtherDevice() {
    const otherDevice = await startSignedInDevice(device);
    const sessionId = await addSession(otherDevice);
    await syncDevices(otherDevice);
    return sessionId;
  }

  it('runs although the push timed out', async () => {
    const sessionId = await pushFromOtherDevice();
    await addSession(device);
    jest
      .spyOn(cloudSync, 'pushSessions')
      .mockRejectedValue(new CloudError('unreachable', 'Timeout'));

    await syncDevices(device);

    expect(listSessionIds(device)).toContain(sessionId);
  });

  it('replaces an imported copy of the session', async () => {
    const sessionId = await pushFromOtherDevice();
    await addSession(device, createShortSession({ source: 'import' }));

    await syncDevices(device);

    expect(listSessionIds(device)).toEqual([sessionId]);
  });

  it('keeps an imported copy that the user has edited', async () => {
    await pushFromOtherDevice();
    const copyId = await addSession(device, createShortSession({ source: 'import' }));
    await editNotes(device, copyId, 'Calm');

    await syncDevices(device);

    expect(listSessionIds(device)).toContain(copyId);
  });
});

describe('restoreSessions', () => {
  it.each([
    ['chunk', (sessionId) => buildChunkKey(sessionId, 0)],
    ['summary', buildSummaryKey],
  ])('replaces a corrupt %s with the cloud copy', async (_, buildKey) => {
    const encodedSession = createShortSession();
    const sessionId = await addSession(device, encodedSession);
    await syncDevices(device);
    device.services.storage.entries.set(buildKey(sessionId), '{');
    const restartedDevice = await restartRuntime(device);
    await jest.advanceTimersByTimeAsync(0);

    await restartedDevice.sync.restoreSessions();

    expect(await readChunks(restartedDevice, sessionId)).toEqual(encodedSession.chunks);
  });
});
