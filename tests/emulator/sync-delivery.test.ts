import { buildSession } from '@/domain/session/build-session';
import { CloudError } from '@/services/cloud-functions/cloud-functions';
import { createBenchSessionInput } from '@dev/bench/bench-sessions';
import {
  addSession,
  getRecord,
  listQueuedIds,
  listSessionIds,
  readSyncedData,
  syncDevices,
} from '@tests/support/sync-devices';

import { createCredentials } from './emulator-client';
import {
  startAnotherDevice,
  startDeviceWithNewAccount,
  startEmulatorDevice,
} from './emulator-devices';
import { readDocumentTree } from './server-documents';

let first;
let credentials;
let uid;

beforeEach(async () => {
  ({ device: first, credentials, uid } = await startDeviceWithNewAccount());
});

describe.each([12, 48])('a %i-hour watch session at 1 Hz', (hourCount) => {
  const encodedSession = buildSession(createBenchSessionInput(hourCount));

  it('arrives identical on the second device', async () => {
    const sessionId = await addSession(first, encodedSession);
    await syncDevices(first);

    const second = await startAnotherDevice(credentials);

    expect(getRecord(second, sessionId).pointCount).toBe(hourCount * 3600 + 1);
    expect(await readSyncedData(second)).toEqual(await readSyncedData(first));
  });
});

describe('a history of 300 sessions', () => {
  let second;
  let pageLengths;

  beforeEach(async () => {
    for (let index = 0; index < 300; index++) await addSession(first);
    await syncDevices(first);
    second = await startEmulatorDevice();
    pageLengths = [];
  });

  /** Signs in on the second device. The request after `pageLimit` pages gets no response. */
  async function restoreHistory(pageLimit = Infinity) {
    const { cloudSync } = second.services;
    const { pullSessions } = cloudSync;
    const spy = jest.spyOn(cloudSync, 'pullSessions').mockImplementation(async (request) => {
      if (pageLengths.length === pageLimit) throw new CloudError('unreachable', 'Simulated');
      const page = await pullSessions(request);
      if (page.entries.length > 0) pageLengths.push(page.entries.length);
      return page;
    });
    await second.account.signIn(credentials);
    await syncDevices(second);
    spy.mockRestore();
  }

  it('is restored over several pages', async () => {
    await restoreHistory();

    expect(pageLengths).toEqual([50, 50, 50, 50, 50, 50]);
    expect(await readSyncedData(second)).toEqual(await readSyncedData(first));
  });

  it('continues an interrupted restore without repeating a page', async () => {
    await restoreHistory(2);
    expect(listSessionIds(second)).toHaveLength(100);

    await restoreHistory();

    expect(pageLengths).toEqual([50, 50, 50, 50, 50, 50]);
    expect(listSessionIds(second)).toEqual(listSessionIds(first));
  });
});

describe('a lost response to a push', () => {
  it('causes no duplicate and no second write', async () => {
    const { cloudSync } = first.services;
    const { pushSessions } = cloudSync;
    jest.spyOn(cloudSync, 'pushSessions').mockImplementationOnce(async (request) => {
      await pushSessions(request);
      throw new CloudError('unreachable', 'Simulated');
    });
    // A successful pull would confirm the push, and it would not be repeated.
    jest
      .spyOn(cloudSync, 'pullSessions')
      .mockRejectedValueOnce(new CloudError('unreachable', 'Simulated'));
    const sessionId = await addSession(first);
    await syncDevices(first);
    const documents = await readDocumentTree(`users/${uid}`);
    expect(listQueuedIds(first)).toEqual([sessionId]);

    await syncDevices(first);

    expect(listQueuedIds(first)).toEqual([]);
    expect(await readDocumentTree(`users/${uid}`)).toEqual(documents);
  });
});

describe('a second account on the same device', () => {
  let sessionIds;

  beforeEach(async () => {
    const syncedId = await addSession(first);
    await syncDevices(first);
    await first.account.signOut();
    sessionIds = [syncedId, await addSession(first)].sort();
    await first.account.createAccount(createCredentials());
    await syncDevices(first);
  });

  it('sees none of the first account’s sessions', () => {
    expect(listSessionIds(first)).toEqual([]);
  });

  it('uploads none of the first account’s sessions', async () => {
    expect(await readDocumentTree(`users/${first.account.getSignedInUid()}`)).toEqual({});
  });

  it('leaves the first account’s unsent session to sync at its next sign-in', async () => {
    await first.account.signOut();
    await first.account.signIn(credentials);
    await syncDevices(first);

    expect(listSessionIds(await startAnotherDevice(credentials))).toEqual(sessionIds);
  });
});
