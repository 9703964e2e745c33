import { areRecordsEqual, compareVersions, mergeRecords } from './merge';
import type { ServerRecord, SessionEntry } from './protocol';

export interface ServerWrite extends ServerRecord {
  /** Null when the stored version wins, and so keeps its series. */
  chunks: string[] | null;
}

/** What the server holds for one user. `records` needs only the sessions that are pushed. */
interface ServerState {
  records: ReadonlyMap<string, ServerRecord>;
  lastChangedAt: number;
}

export interface PushPlan {
  merged: ServerRecord[];
  writes: ServerWrite[];
  lastChangedAt: number;
}

/** Merges `entries`, whose ids are distinct. A repeated push results in no write. */
export function planPush(
  entries: readonly SessionEntry[],
  state: ServerState,
  now: number,
): PushPlan {
  const plan: PushPlan = { merged: [], writes: [], lastChangedAt: state.lastChangedAt };
  for (const entry of entries) {
    const stored = state.records.get(entry.record.id);
    const record = stored ? mergeRecords(stored.record, entry.record) : entry.record;
    if (stored && areRecordsEqual(record, stored.record)) {
      plan.merged.push({ record, changedAt: stored.changedAt });
      continue;
    }
    const changedAt = Math.max(now, plan.lastChangedAt + 1);
    const isEntryNewer = !stored || compareVersions(entry.record, stored.record) > 0;
    plan.merged.push({ record, changedAt });
    plan.writes.push({ record, changedAt, chunks: isEntryNewer ? entry.chunks : null });
    plan.lastChangedAt = changedAt;
  }
  return plan;
}
