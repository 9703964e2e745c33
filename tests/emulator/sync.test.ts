import {
  addSession,
  advanceClock,
  applySetOnceFields,
  editNotes,
  getRecord,
  listSessionIds,
  readChunks,
  syncDevices,
} from '@tests/support/sync-devices';

import { startAnotherDevice, startDeviceWithNewAccount } from './emulator-devices';
import { readDocumentTree } from './server-documents';

const MINUTE_MS = 60_000;
const HOUR_MS = 3_600_000;

let first;
let credentials;
let uid;

beforeEach(async () => {
  ({ device: first, credentials, uid } = await startDeviceWithNewAccount());
});

describe('two devices with one synced session', () => {
  let second;
  let sessionId;

  beforeEach(async () => {
    sessionId = await addSession(first);
    await syncDevices(first);
    second = await startAnotherDevice(credentials);
    advanceClock(first, HOUR_MS);
    advanceClock(second, HOUR_MS);
  });

  function listNotes() {
    return [first, second].map((device) => getRecord(device, sessionId).notes);
  }

  describe('acceptance check 11: delete', () => {
    it('removes the session from the second device', async () => {
      expect(listSessionIds(second)).toEqual([sessionId]);

      await first.sessionStore.deleteSession(sessionId);
      await syncDevices(first, second);

      expect(listSessionIds(second)).toEqual([]);
    });

    it('leaves only a tombstone on the server', async () => {
      const path = `users/${uid}/sessions/${sessionId}`;

      await first.sessionStore.deleteSession(sessionId);
      await syncDevices(first);

      const record = {
        id: sessionId,
        updatedAt: '2026-06-13T08:00:00.000Z',
        remoteActivityId: null,
        healthSaved: false,
        deleted: true,
      };
      expect(await readDocumentTree(path)).toEqual({ [path]: expect.objectContaining({ record }) });
    });
  });

  it('delivers an old offline edit to a device that has pulled since', async () => {
    first.services.connectivity.setOnline(false);
    await editNotes(first, sessionId, 'Written offline');
    advanceClock(second, 24 * HOUR_MS);
    await editNotes(second, await addSession(second), 'A day later');
    await syncDevices(second);

    first.services.connectivity.setOnline(true);
    await syncDevices(first, second);

    expect(listNotes()).toEqual(['Written offline', 'Written offline']);
  });

  it('converges on the later of two concurrent edits', async () => {
    advanceClock(first, MINUTE_MS);
    await editNotes(first, sessionId, 'Later');
    await editNotes(second, sessionId, 'Earlier');

    await Promise.all([syncDevices(first), syncDevices(second)]);
    await syncDevices(first, second);

    expect(listNotes()).toEqual(['Later', 'Later']);
  });

  it('converges on one of two edits with the same updatedAt', async () => {
    await editNotes(first, sessionId, 'Calm');
    await editNotes(second, sessionId, 'Windy');

    await syncDevices(first, second, first);

    expect(listNotes()).toEqual(['Windy', 'Windy']);
  });

  it('converges on a delete that is later than an edit', async () => {
    await editNotes(first, sessionId, 'Earlier');
    advanceClock(second, MINUTE_MS);
    await second.sessionStore.deleteSession(sessionId);

    await syncDevices(second, first, second);

    expect([first, second].flatMap(listSessionIds)).toEqual([]);
  });

  it('restores the route with an edit that is later than a delete', async () => {
    const chunks = await readChunks(first, sessionId);
    await first.sessionStore.deleteSession(sessionId);
    await syncDevices(first);
    advanceClock(second, MINUTE_MS);
    await editNotes(second, sessionId, 'Keep this one');

    await syncDevices(second, first);

    expect(listNotes()).toEqual(['Keep this one', 'Keep this one']);
    expect(await readChunks(first, sessionId)).toEqual(chunks);
  });

  it.each([
    ['an hour', HOUR_MS],
    ['a century', 876_000 * HOUR_MS],
  ])('accepts an edit after one from a clock that is %s ahead', async (_, skewMs) => {
    advanceClock(first, skewMs);
    await editNotes(first, sessionId, 'From the fast clock');
    await syncDevices(first, second);

    await editNotes(second, sessionId, 'Corrected');
    await syncDevices(second, first);

    expect(listNotes()).toEqual(['Corrected', 'Corrected']);
  });

  it('keeps a set-once field from each device', async () => {
    await applySetOnceFields(first, sessionId, { remoteActivityId: '42' });
    await applySetOnceFields(second, sessionId, { healthSaved: true });

    await syncDevices(first, second, first);

    const expected = expect.objectContaining({
      remoteActivityId: '42',
      healthSaved: true,
      syncState: 'synced',
    });
    expect([getRecord(first, sessionId), getRecord(second, sessionId)]).toEqual([
      expected,
      expected,
    ]);
  });

  it('syncs notes that end in a lone surrogate', async () => {
    await editNotes(first, sessionId, 'Île 🛶 \uD83D');

    await syncDevices(first, second);

    expect(getRecord(second, sessionId).notes).toBe('Île 🛶 \uFFFD');
    expect(getRecord(first, sessionId).syncState).toBe('synced');
  });
});
