import { dismissConflict, restoreConflictNotes } from '@/domain/sync/device-merge';
import {
  addSession,
  advanceClock,
  applySetOnceFields,
  createShortSession,
  editNotes,
  getRecord,
  startSignedInDevice,
  syncDevices,
} from '@tests/support/sync-devices';

const HOUR_MS = 3_600_000;

let device;
/** Its clock is an hour ahead of that of `device`, so its edits win. */
let laterDevice;
let sessionId;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await startSignedInDevice();
  laterDevice = await startSignedInDevice(device);
  sessionId = await addSession(device);
  await syncDevices(device, laterDevice);
  advanceClock(device, HOUR_MS);
  advanceClock(laterDevice, 2 * HOUR_MS);
});

async function receiveNewerNotes(notes) {
  await editNotes(laterDevice, sessionId, notes);
  await syncDevices(laterDevice, device);
}

describe('an unsent edit that loses to a newer one', () => {
  beforeEach(async () => {
    await editNotes(device, sessionId, 'Older');
    await receiveNewerNotes('Newer');
  });

  it('becomes a conflict that keeps the losing notes', () => {
    expect(getRecord(device, sessionId)).toMatchObject({
      notes: 'Newer',
      syncState: 'conflict',
      conflictNotes: 'Older',
    });
  });

  it('stays a conflict after a set-once field syncs', async () => {
    await applySetOnceFields(device, sessionId, { remoteActivityId: '42' });

    await syncDevices(device);

    expect(getRecord(device, sessionId)).toMatchObject({
      syncState: 'conflict',
      conflictNotes: 'Older',
    });
  });

  it('keeps its notes when an edit of the type loses too', async () => {
    await device.sessionStore.editSession(sessionId, () => ({ type: 'sup' }));
    advanceClock(laterDevice, HOUR_MS);
    await laterDevice.sessionStore.editSession(sessionId, () => ({ type: 'crew' }));

    await syncDevices(laterDevice, device);

    expect(getRecord(device, sessionId)).toMatchObject({ type: 'crew', conflictNotes: 'Older' });
  });

  it('reaches the other device once its notes are restored', async () => {
    await device.sessionStore.updateSession(sessionId, (session) =>
      restoreConflictNotes(session, device.services.clock.getTime()),
    );

    await syncDevices(device, laterDevice);

    expect(getRecord(laterDevice, sessionId).notes).toBe('Older');
  });

  it('is synced once the conflict is dismissed', async () => {
    await device.sessionStore.updateSession(sessionId, dismissConflict);

    expect(getRecord(device, sessionId)).toMatchObject({
      syncState: 'synced',
      conflictNotes: null,
    });
  });
});

describe('no conflict arises from', () => {
  const noConflict = { syncState: 'synced', conflictNotes: null };

  it('an unsent set-once field', async () => {
    await applySetOnceFields(device, sessionId, { healthSaved: true });

    await receiveNewerNotes('Newer');

    expect(getRecord(device, sessionId)).toMatchObject({
      ...noConflict,
      notes: 'Newer',
      healthSaved: true,
    });
  });

  it('an unsent set-once field after a synced edit', async () => {
    await editNotes(device, sessionId, 'Older');
    await syncDevices(device);
    await applySetOnceFields(device, sessionId, { remoteActivityId: '42' });

    await receiveNewerNotes('Newer');

    expect(getRecord(device, sessionId)).toMatchObject({ ...noConflict, notes: 'Newer' });
  });

  it('the same edit on both devices', async () => {
    await editNotes(device, sessionId, 'Calm');

    await receiveNewerNotes('Calm');

    expect(getRecord(device, sessionId)).toMatchObject(noConflict);
  });

  it('importing a file that another device has imported and edited', async () => {
    const imported = createShortSession({ source: 'import' });
    sessionId = await addSession(laterDevice, imported);
    await addSession(device, imported);

    await receiveNewerNotes('Newer');

    expect(getRecord(device, sessionId)).toMatchObject({ ...noConflict, notes: 'Newer' });
  });
});
