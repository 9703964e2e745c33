import { TEST_LOGIN } from '@dev/sample-data/test-login';
import {
  addSession,
  advanceClock,
  editNotes,
  getRecord,
  listQueuedIds,
  listSessionIds,
  readSyncedData,
  startSignedInDevice,
  syncDevices,
} from '@tests/support/sync-devices';
import { captureCrashStates, restartRuntime, startTestRuntime } from '@tests/support/test-runtime';

beforeEach(() => jest.useFakeTimers());

/** Restarts `device` from each of `crashStates`, lets it sync, and passes it to `checkDevice`. */
async function checkEveryRestart(device, crashStates, checkDevice) {
  for (const entries of crashStates) {
    const restarted = await restartRuntime(device, entries);
    await jest.advanceTimersByTimeAsync(0);
    await checkDevice(restarted);
    restarted.stopRuntime();
  }
}

function listChunkKeys({ services }) {
  return [...services.storage.entries.keys()].filter((key) => key.includes('/series/')).sort();
}

describe('a crash at any write of a pull', () => {
  let device;
  let otherDevice;
  let conflictId;
  let crashStates;

  // The pull has two pages: an edit, a deletion, an edit that undoes a deletion, and new sessions.
  beforeEach(async () => {
    device = await startSignedInDevice();
    otherDevice = await startSignedInDevice(device);
    conflictId = await addSession(device);
    const deletedId = await addSession(device);
    const restoredId = await addSession(device);
    await syncDevices(device, otherDevice);

    await editNotes(device, conflictId, 'Older');
    await device.sessionStore.deleteSession(restoredId);
    advanceClock(otherDevice, 60_000);
    await editNotes(otherDevice, conflictId, 'Newer');
    await editNotes(otherDevice, restoredId, 'Keep this one');
    await otherDevice.sessionStore.deleteSession(deletedId);
    for (let index = 0; index < 50; index++) await addSession(otherDevice);
    await syncDevices(otherDevice);

    crashStates = await captureCrashStates(device.services.storage, () => syncDevices(device));
  });

  it('leaves every stored session readable while offline', async () => {
    device.services.connectivity.setOnline(false);

    await checkEveryRestart(device, crashStates, async (restarted) => {
      await expect(readSyncedData(restarted)).resolves.toHaveProperty(conflictId);
    });
  });

  it('loses and duplicates nothing after the next sync', async () => {
    const expectedData = await readSyncedData(otherDevice);

    expect(crashStates.length).toBeGreaterThan(100);
    await checkEveryRestart(device, crashStates, async (restarted) => {
      expect(await readSyncedData(restarted)).toEqual(expectedData);
      expect(listChunkKeys(restarted)).toEqual(listChunkKeys(otherDevice));
    });
  });

  it('keeps the notes that lost a conflict', async () => {
    await checkEveryRestart(device, crashStates, (restarted) => {
      expect(getRecord(restarted, conflictId).conflictNotes).toBe('Older');
    });
  });
});

describe('a crash at any write of the first sign-in and push', () => {
  it('ends with every session synced once', async () => {
    const device = await startTestRuntime();
    const sessionIds = [await addSession(device), await addSession(device)].sort();

    const crashStates = await captureCrashStates(device.services.storage, async () => {
      await device.account.signIn(TEST_LOGIN);
      await syncDevices(device);
    });

    await checkEveryRestart(device, crashStates, (restarted) => {
      expect(listSessionIds(restarted)).toEqual(sessionIds);
      expect(sessionIds.map((id) => getRecord(restarted, id).syncState)).toEqual([
        'synced',
        'synced',
      ]);
    });
  });
});

describe('a crash at any write after the server deleted the account', () => {
  it('leaves the sessions for the next account', async () => {
    const device = await startSignedInDevice();
    const sessionIds = [await addSession(device), await addSession(device)];
    await syncDevices(device);
    device.services.connectivity.setOnline(false);

    // The first state precedes the request to the server.
    const [, ...crashStates] = await captureCrashStates(device.services.storage, () =>
      device.account.deleteAccount(TEST_LOGIN.password),
    );
    device.services.auth.setUser({ uid: 'next', email: 'next@example.com' });

    await checkEveryRestart(device, crashStates, (restarted) => {
      expect(listQueuedIds(restarted)).toEqual(sessionIds);
    });
  });
});
