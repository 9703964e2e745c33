import type { SessionRecord } from '@/domain/session/session';
import type { SessionState } from '@/stores/session-store';

/** Returns the unsent changes of the account that signed in last. */
export function listQueuedRecords({ records, ownerUid }: SessionState): SessionRecord[] {
  if (ownerUid === null) return [];
  return [...records.values()].filter(
    (record) => record.syncState === 'local' && record.ownerUid === ownerUid,
  );
}

export function hasNewQueuedChange(state: SessionState, previousState: SessionState): boolean {
  return listQueuedRecords(state).some((record) => record !== previousState.records.get(record.id));
}
