import { syncedRecordSchema } from '@/domain/sync/synced-record';
import { listQueuedRecords } from '@/workflows/sync/sync-queue';
import { TEST_LOGIN } from '@dev/sample-data/test-login';

import { createFixes, createTestSession, filterFixes } from './test-data';
import { createTestServices, startTestRuntime } from './test-runtime';

/** Starts a runtime on fakes, signed in and synced. It shares the fake server of `otherDevice`. */
export async function startSignedInDevice(otherDevice = undefined) {
  const services = createTestServices();
  if (otherDevice) services.cloudSync.server = otherDevice.services.cloudSync.server;
  const device = await startTestRuntime(services);
  await device.account.signIn(TEST_LOGIN);
  await syncDevices(device);
  return device;
}

/** Syncs each of `devices` in turn. */
export async function syncDevices(...devices) {
  for (const device of devices) await device.sync.syncSessions();
}

export function advanceClock({ services: { clock } }, durationMs) {
  clock.setTime(clock.getTime() + durationMs);
}

/** Returns `{ session, chunks }` with few points, for tests whose subject is not the series. */
export function createShortSession({ durationSec = 5, ...inputOverrides } = {}) {
  return createTestSession({
    points: filterFixes(createFixes({ durationSec })),
    ...inputOverrides,
  });
}

/** Stores `encodedSession` and returns its id. */
export async function addSession(device, encodedSession = createShortSession()) {
  await device.sessionStore.addSession(encodedSession);
  return encodedSession.session.id;
}

export function editNotes(device, sessionId, notes) {
  return device.sessionStore.editSession(sessionId, () => ({ notes }));
}

/** Sets `remoteActivityId` or `healthSaved`, as the upload and health workflows do. */
export function applySetOnceFields(device, sessionId, fields) {
  return device.sessionStore.updateSession(sessionId, (session) => ({
    ...session,
    ...fields,
    syncState: 'local',
  }));
}

export function getRecord(device, sessionId) {
  return device.sessionStore.state.getState().records.get(sessionId);
}

export function readChunks(device, sessionId) {
  return device.sessionStore.readChunks(getRecord(device, sessionId));
}

/** Returns the ids of the sessions in History, sorted. */
export function listSessionIds(device) {
  const { sessions } = device.sessionStore.state.getState();
  return sessions.map(({ id }) => id).sort();
}

export function listQueuedIds(device) {
  return listQueuedRecords(device.sessionStore.state.getState()).map(({ id }) => id);
}

/** Returns everything that must be equal on synced devices, by session id. */
export async function readSyncedData(device) {
  const data = {};
  for (const record of device.sessionStore.state.getState().records.values()) {
    const chunks = record.deleted ? [] : await readChunks(device, record.id);
    data[record.id] = { record: syncedRecordSchema.parse(record), chunks };
  }
  return data;
}
