import { createFixes, createTestSession, filterFixes, START_TIME } from '@tests/support/test-data';
import { restartRuntime, startTestRuntime } from '@tests/support/test-runtime';

async function startWithSession(encodedSession = createTestSession({ notes: 'Private' })) {
  const runtime = await startTestRuntime();
  await runtime.sessionStore.addSession(encodedSession);
  return {
    runtime,
    store: runtime.sessionStore,
    services: runtime.services,
    id: encodedSession.session.id,
  };
}

describe('SessionStore', () => {
  it('lists sessions newest first', async () => {
    const { store } = await startWithSession();
    for (const startSec of [7200, 3600]) {
      await store.addSession(
        createTestSession({ points: filterFixes(createFixes({ startSec, durationSec: 5 })) }),
      );
    }
    expect(store.state.getState().sessions.map(({ startedAt }) => startedAt.slice(11, 16))).toEqual(
      ['09:00', '08:00', '07:00'],
    );
  });

  it('reads no series at launch', async () => {
    const { store, services } = await startWithSession();
    const multiGet = jest.spyOn(services.storage, 'multiGet');
    await store.loadSessions();
    expect(multiGet.mock.calls.flat(2)).toEqual([expect.stringContaining('/sessions/')]);
  });

  it('sets updatedAt to the time of an edit', async () => {
    const { store, services, id } = await startWithSession();
    services.clock.setTime(START_TIME + 3_600_000);
    await store.editSession(id, () => ({ notes: 'Edited' }));
    expect(store.findSession(id).updatedAt).toBe('2026-06-13T08:00:00.000Z');
  });

  it('advances updatedAt by 1 ms when the clock is behind it', async () => {
    const { store, id } = await startWithSession();
    await store.editSession(id, () => ({ notes: 'Edited' }));
    expect(store.findSession(id).updatedAt).toBe('2026-06-13T07:06:40.001Z');
  });

  it('keeps both of two concurrent edits', async () => {
    const { runtime, store, id } = await startWithSession();
    await Promise.all([
      store.editSession(id, () => ({ notes: 'Edited' })),
      store.editSession(id, () => ({ type: 'crew' })),
    ]);
    expect((await restartRuntime(runtime)).sessionStore.findSession(id)).toMatchObject({
      notes: 'Edited',
      type: 'crew',
    });
  });

  it('rejects an edit that cannot be written and keeps the stored state', async () => {
    const { store, services, id } = await startWithSession();
    services.storage.isFull = true;
    await expect(store.editSession(id, () => ({ notes: 'Edited' }))).rejects.toThrow(
      'No space left',
    );
    expect(store.findSession(id).notes).toBe('Private');
  });

  it('keeps no notes or route after a delete', async () => {
    const { store, services, id } = await startWithSession();
    await store.deleteSession(id);
    expect([...services.storage.entries.values()].join()).not.toMatch(/Private|"lat"/);
  });

  it('does not restore a deleted session that is added again', async () => {
    const encodedSession = createTestSession();
    const { store, id } = await startWithSession(encodedSession);
    await store.deleteSession(id);
    expect(await store.addSession(encodedSession)).toBe(false);
    expect(store.findSession(id)).toBeUndefined();
  });
});
