import { AuthError } from '@/services/auth/auth-service';
import { TEST_LOGIN, TEST_USER } from '@dev/sample-data/test-login';
import {
  addSession,
  advanceClock,
  createShortSession,
  editNotes,
  getRecord,
  listQueuedIds,
  listSessionIds,
  startSignedInDevice,
  syncDevices,
} from '@tests/support/sync-devices';
import { createTestServices, restartRuntime, startTestRuntime } from '@tests/support/test-runtime';

const SECOND_LOGIN = { email: 'second@example.com', password: 'another password' };

let device;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await startSignedInDevice();
});

function getAccountState({ account }) {
  return account.state.getState();
}

async function switchToSecondAccount() {
  await device.account.signOut();
  await device.account.createAccount(SECOND_LOGIN);
  await syncDevices(device);
}

async function switchToFirstAccount() {
  await device.account.signOut();
  await device.account.signIn(TEST_LOGIN);
  await syncDevices(device);
}

function addCloudSession(ownerUid, { session, chunks }) {
  device.services.cloudSync.server.pushSessions({
    ownerUid,
    entries: [{ record: session, chunks }],
  });
}

describe('launch', () => {
  it('is unavailable in a build without Firebase configuration', async () => {
    const runtime = await startTestRuntime(createTestServices({ auth: null, cloudSync: null }));

    expect(getAccountState(runtime).status).toBe('unavailable');
  });

  it('shows the last account and its sessions before Firebase responds', async () => {
    const sessionId = await addSession(device);
    device.services.auth.addUserListener = () => () => undefined;

    const restarted = await restartRuntime(device);
    await jest.advanceTimersByTimeAsync(0);

    expect(getAccountState(restarted)).toEqual({ status: 'checking', user: TEST_USER });
    expect(listSessionIds(restarted)).toEqual([sessionId]);
  });

  it('reports a sign-in that ended by itself as expired', async () => {
    device.services.auth.setUser(null);

    const restarted = await restartRuntime(device);
    await jest.advanceTimersByTimeAsync(0);

    expect(getAccountState(restarted)).toEqual({ status: 'expired', user: TEST_USER });
  });
});

describe('signIn', () => {
  beforeEach(async () => {
    device = await startTestRuntime();
  });

  it('adopts the sessions that have no owner', async () => {
    const sessionId = await addSession(device);

    await device.account.signIn(TEST_LOGIN);

    expect(getRecord(device, sessionId).ownerUid).toBe(TEST_USER.uid);
  });

  it('does not let a deletion made before sign-in delete the account’s copy', async () => {
    const imported = createShortSession({ source: 'import' });
    addCloudSession(TEST_USER.uid, imported);
    await device.sessionStore.deleteSession(await addSession(device, imported));

    await device.account.signIn(TEST_LOGIN);
    await syncDevices(device);

    expect(listSessionIds(device)).toEqual([imported.session.id]);
  });

  it('rejects with timeout after 15 s without a response', async () => {
    device.services.auth.behavior = 'noResponse';
    const outcome = device.account.signIn(TEST_LOGIN).catch((error) => error);

    await jest.advanceTimersByTimeAsync(15_000);

    expect(await outcome).toMatchObject({ code: 'timeout' });
  });

  it('stays signed out when storage is full', async () => {
    device.services.storage.isFull = true;

    await expect(device.account.signIn(TEST_LOGIN)).rejects.toThrow('No space left');

    expect(getAccountState(device).status).toBe('signedOut');
  });
});

describe('signOut', () => {
  it('keeps History and the queue', async () => {
    const sessionId = await addSession(device);

    await device.account.signOut();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(listSessionIds(device)).toEqual([sessionId]);
    expect(listQueuedIds(device)).toEqual([sessionId]);
  });
});

describe('two accounts with the same imported session', () => {
  const imported = createShortSession({ source: 'import' });
  const sessionId = imported.session.id;

  async function pullIntoSecondAccount() {
    await switchToSecondAccount();
    addCloudSession(device.account.getSignedInUid(), imported);
    await syncDevices(device);
  }

  beforeEach(async () => {
    await addSession(device, imported);
    await editNotes(device, sessionId, 'Private');
  });

  it('shows the second account its own copy', async () => {
    await syncDevices(device);

    await pullIntoSecondAccount();

    expect(device.sessionStore.findSession(sessionId).notes).toBe('');
  });

  it('restores the first account’s copy when it signs in again', async () => {
    await syncDevices(device);
    await pullIntoSecondAccount();

    await switchToFirstAccount();

    expect(device.sessionStore.findSession(sessionId).notes).toBe('Private');
  });

  it('loses no unsent change of the first account', async () => {
    await pullIntoSecondAccount();

    await switchToFirstAccount();

    expect(device.sessionStore.findSession(sessionId).notes).toBe('Private');
  });
});

describe('deleteAccount', () => {
  let sessionId;

  beforeEach(async () => {
    sessionId = await addSession(device);
    await syncDevices(device);
  });

  async function failDeletion(code) {
    jest.spyOn(device.services.auth, 'deleteAccount').mockRejectedValue(new AuthError(code, code));
    await expect(device.account.deleteAccount(TEST_LOGIN.password)).rejects.toMatchObject({ code });
  }

  it('leaves the sessions in History with no owner', async () => {
    await device.account.deleteAccount(TEST_LOGIN.password);

    expect(device.sessionStore.findSession(sessionId)).toMatchObject({
      ownerUid: null,
      syncState: 'local',
    });
  });

  it('ignores the response to a push that was in progress', async () => {
    await editNotes(device, sessionId, 'Calm');
    device.services.cloudSync.beforeResponse = () =>
      device.account.deleteAccount(TEST_LOGIN.password);

    await syncDevices(device);

    expect(getRecord(device, sessionId)).toMatchObject({ ownerUid: null, syncState: 'local' });
  });

  it('releases the sessions when the sign-in ends after a lost response', async () => {
    await failDeletion('unreachable');

    device.services.auth.setUser(null);
    await jest.advanceTimersByTimeAsync(0);

    expect(getRecord(device, sessionId).ownerUid).toBeNull();
  });

  it('keeps the sessions private when the sign-in lasts a day after a lost request', async () => {
    await failDeletion('unreachable');
    advanceClock(device, 86_400_000);

    await switchToSecondAccount();

    expect(listSessionIds(device)).toEqual([]);
  });

  it('queues the sessions again after a failure', async () => {
    await failDeletion('unknown');

    expect(listQueuedIds(device)).toEqual([sessionId]);
  });

  it('on another device leaves the sessions to a new account with the same email address', async () => {
    await device.services.auth.deleteAccount();
    await device.account.signOut();

    await device.account.createAccount(TEST_LOGIN);
    await syncDevices(device);

    const { records } = device.services.cloudSync.server.getUserData(
      device.account.getSignedInUid(),
    );
    expect([...records.keys()]).toEqual([sessionId]);
  });

  it('keeps the sessions private after the server refused', async () => {
    await failDeletion('unknown');

    await switchToSecondAccount();

    expect(listSessionIds(device)).toEqual([]);
  });
});
