import type { SessionStore } from '@/stores/session-store';

/**
 * Shows the sessions of `uid` and gives it those that have no owner. A tombstone with no owner is
 * not adopted: it would delete the account's own import of the same file, which has the same id.
 */
export async function adoptSessions(sessionStore: SessionStore, uid: string): Promise<void> {
  if (sessionStore.state.getState().ownerUid !== uid) await sessionStore.setOwnerUid(uid);
  await sessionStore.writeRecords(({ sessions }) =>
    sessions
      .filter(({ ownerUid }) => ownerUid === null)
      .map((session) => ({ record: { ...session, ownerUid: uid, syncState: 'local' } })),
  );
}

/** Leaves the records of the deleted account `uid` with no owner, for the next account to adopt. */
export async function releaseSessions(sessionStore: SessionStore, uid: string): Promise<void> {
  // In this order, a session that is saved in between has no owner either.
  await sessionStore.setOwnerUid(null);
  await sessionStore.writeRecords(({ records }) =>
    [...records.values()]
      .filter(({ ownerUid }) => ownerUid === uid)
      .map((record) => ({ record: { ...record, ownerUid: null, syncState: 'local' } })),
  );
}

/** Queues every record of `uid` to be pushed again. */
export async function requeueSessions(sessionStore: SessionStore, uid: string): Promise<void> {
  await sessionStore.writeRecords(({ records }) =>
    [...records.values()]
      .filter(({ ownerUid }) => ownerUid === uid)
      .map((record) => ({ record: { ...record, syncState: 'local' } })),
  );
}
