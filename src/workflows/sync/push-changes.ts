import { UnreadableSeriesError } from '@/domain/series/series-codec';
import type { SessionRecord } from '@/domain/session/session';
import { parseEntry, type EntryResult } from '@/domain/sync/entry-validation';
import { compareVersions } from '@/domain/sync/merge';
import { countPageEntries, measureEntry } from '@/domain/sync/protocol';
import type { PushResponse, RefusalReason, SessionEntry } from '@/domain/sync/protocol';
import { countChunks, type SyncedRecord } from '@/domain/sync/synced-record';
import type { RecordWrite } from '@/storage/session-repository';
import type { SessionStore } from '@/stores/session-store';

import { listQueuedRecords } from './sync-queue';
import { planMergeWrites, type SyncRun } from './sync-run';

/** A queued session that cannot be pushed. It stays queued. */
export interface RefusedSession {
  sessionId: string;
  reason: RefusalReason;
}

interface PushPage {
  entries: SessionEntry[];
  refusedSessions: RefusedSession[];
  /** The number of queued records that the page covers, whether or not they became entries. */
  recordCount: number;
}

async function readEntry(sessionStore: SessionStore, record: SessionRecord): Promise<EntryResult> {
  try {
    const chunks = record.deleted ? [] : await sessionStore.readChunks(record);
    return parseEntry({ record, chunks });
  } catch (error) {
    if (!(error instanceof UnreadableSeriesError)) throw error;
    return { error: { reason: 'invalid', message: error.message } };
  }
}

/** Reads one page from the start of `records`, so that only its series are in memory. */
async function readPage(
  sessionStore: SessionStore,
  records: readonly SessionRecord[],
): Promise<PushPage> {
  const page: PushPage = { entries: [], refusedSessions: [], recordCount: records.length };
  const entrySizes: number[] = [];
  for (const [recordIndex, record] of records.entries()) {
    const result = await readEntry(sessionStore, record);
    // The chunks may not match a record that has changed. That change has requested another sync.
    if (sessionStore.state.getState().records.get(record.id) !== record) continue;
    if (result.error) {
      page.refusedSessions.push({ sessionId: record.id, reason: result.error.reason });
      continue;
    }
    entrySizes.push(measureEntry(result.entry));
    const isPageFull = countPageEntries(entrySizes) < entrySizes.length;
    if (isPageFull) return { ...page, recordCount: recordIndex };
    page.entries.push(result.entry);
  }
  return page;
}

/** Dequeues what the server accepted, and moves the cursor to what the pull has to deliver. */
async function storeResponse(run: SyncRun, response: PushResponse): Promise<void> {
  const { since } = run.checkpoint.getValue();
  // When no other device wrote in between, there is no need to pull this page back.
  let nextSince = since === response.previousChangedAt ? response.lastChangedAt : since;
  const acknowledgedRecords: SyncedRecord[] = [];
  await run.sessionStore.writeRecords(({ records }) => {
    run.throwIfCancelled();
    const writes: RecordWrite[] = [];
    for (const { record, changedAt } of response.merged) {
      const local = records.get(record.id);
      if (local && compareVersions(local, record) >= 0) {
        acknowledgedRecords.push(record);
        writes.push(...planMergeWrites(run, local, record));
      } else {
        // The server's version won. It arrives by pull, because this device may lack its series.
        nextSince = Math.min(nextSince, changedAt - 1);
      }
    }
    return writes;
  });
  await run.checkpoint.savePage(nextSince, acknowledgedRecords);
}

async function pushEntries(run: SyncRun, entries: SessionEntry[]): Promise<RefusedSession[]> {
  if (entries.length === 0) return [];
  run.throwIfCancelled();
  const response = await run.cloudSync.pushSessions({ ownerUid: run.uid, entries });
  await storeResponse(run, response);
  return response.refusals.map(({ entryIndex, reason }) => ({
    sessionId: entries[entryIndex].record.id,
    reason,
  }));
}

/** Sends the queue in pages and returns the sessions that this device or the server refused. */
export async function pushChanges(run: SyncRun): Promise<RefusedSession[]> {
  // Smallest first, so that a session that times out on a slow network delays no other.
  const queue = listQueuedRecords(run.sessionStore.state.getState()).sort(
    (first, second) => countChunks(first) - countChunks(second),
  );
  const refusedSessions: RefusedSession[] = [];
  let completedCount = 0;
  while (completedCount < queue.length) {
    run.reportProgress({ direction: 'push', completedCount, totalCount: queue.length });
    const page = await readPage(run.sessionStore, queue.slice(completedCount));
    refusedSessions.push(...page.refusedSessions, ...(await pushEntries(run, page.entries)));
    completedCount += page.recordCount;
  }
  return refusedSessions;
}
