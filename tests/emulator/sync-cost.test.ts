import { v1 } from 'firebase-admin/firestore';

import { buildSession } from '@/domain/session/build-session';
import { createBenchSessionInput } from '@dev/bench/bench-sessions';
import { addSession, editNotes, syncDevices } from '@tests/support/sync-devices';

import { firestore } from '../../functions/src/firebase-admin';
import { readChangedEntries } from '../../functions/src/sync/pull-sessions';
import { storePushedEntries } from '../../functions/src/sync/push-sessions';
import { startDeviceWithNewAccount } from './emulator-devices';

const RPC_NAMES = [
  'batchGetDocuments',
  'batchWrite',
  'beginTransaction',
  'commit',
  'runAggregationQuery',
  'runQuery',
];

let device;

// The handlers run in this process, so that their calls to the Firestore emulator can be counted.
beforeEach(async () => {
  ({ device } = await startDeviceWithNewAccount());
  Object.assign(device.services.cloudSync, {
    pushSessions: ({ ownerUid, entries }) => storePushedEntries(ownerUid, entries),
    pullSessions: ({ ownerUid, since }) => readChangedEntries(ownerUid, since),
  });
});

afterAll(() => firestore.terminate());

/** Syncs once. Returns the name of each Firestore call, and the collection of each write. */
async function measureSync() {
  const spies = RPC_NAMES.map((name) => jest.spyOn(v1.FirestoreClient.prototype, name));
  await syncDevices(device);
  const calls = spies.flatMap((spy, index) =>
    spy.mock.calls.map(([request]) => ({ name: RPC_NAMES[index], writes: request.writes ?? [] })),
  );
  jest.restoreAllMocks();
  return {
    rpcNames: calls.map(({ name }) => name),
    writtenCollections: calls
      .flatMap(({ writes }) => writes)
      .map((write) => (write.update?.name ?? write.delete).split('/').at(-2)),
  };
}

describe('the Firestore cost of a 6-hour watch session', () => {
  const encodedSession = buildSession(createBenchSessionInput(6));

  beforeEach(() => addSession(device, encodedSession));

  it('is 14 writes for the first push, within the limit of 20', async () => {
    const { writtenCollections } = await measureSync();

    // 21,601 rows fill 4 chunks in each of the 3 series.
    expect(writtenCollections).toEqual(['users', 'sessions', ...Array(12).fill('chunks')]);
  });

  it('includes no chunk write for an edit of the notes', async () => {
    await syncDevices(device);
    await editNotes(device, encodedSession.session.id, 'Calm');

    expect((await measureSync()).writtenCollections).toEqual(['users', 'sessions']);
  });

  it('is one query for a sync with no change', async () => {
    await syncDevices(device);

    expect((await measureSync()).rpcNames).toEqual(['runQuery']);
  });
});
