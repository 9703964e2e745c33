import { findDuplicateSession } from '@/domain/gpx/import-identity';
import { UnreadableSeriesError } from '@/domain/series/series-codec';
import { createTombstone } from '@/domain/session/edit-session';
import type { SessionRecord } from '@/domain/session/session';
import { createPulledRecord, isEdited } from '@/domain/sync/device-merge';
import { compareVersions } from '@/domain/sync/merge';
import type { SessionEntry } from '@/domain/sync/protocol';
import type { SyncedRecord } from '@/domain/sync/synced-record';
import type { RecordWrite } from '@/storage/session-repository';
import type { SessionStore } from '@/stores/session-store';

import { planMergeWrites, type SyncRun } from './sync-run';

async function isSeriesStored(
  sessionStore: SessionStore,
  { record, chunks }: SessionEntry,
): Promise<boolean> {
  try {
    const stored = await sessionStore.readChunks({ id: record.id, chunkCount: chunks.length });
    return chunks.every((chunk, chunkIndex) => chunk === stored[chunkIndex]);
  } catch (error) {
    if (error instanceof UnreadableSeriesError) return false;
    throw error;
  }
}

/** Returns the local records whose chunks equal those of their entry, and need no rewrite. */
async function findRecordsWithSeries(
  sessionStore: SessionStore,
  entries: readonly SessionEntry[],
): Promise<Set<SessionRecord>> {
  const recordsWithSeries = new Set<SessionRecord>();
  for (const entry of entries) {
    const local = sessionStore.state.getState().records.get(entry.record.id);
    if (!local || local.deleted) continue;
    if (await isSeriesStored(sessionStore, entry)) recordsWithSeries.add(local);
  }
  return recordsWithSeries;
}

/**
 * Two accounts that import one file get the same session id, and a device stores one record for
 * each id. Another account's record is replaced unless that would lose an unsent change.
 */
function isReplaceable(record: SessionRecord): boolean {
  return record.ownerUid === null ? record.deleted : record.syncState === 'synced';
}

async function storeEntries(run: SyncRun, entries: readonly SessionEntry[]): Promise<void> {
  const recordsWithSeries = await findRecordsWithSeries(run.sessionStore, entries);
  await run.sessionStore.writeRecords(({ records }) => {
    run.throwIfCancelled();
    return entries.flatMap(({ record, chunks }): RecordWrite[] => {
      const local = records.get(record.id);
      if (local?.ownerUid === run.uid) {
        const needsChunks = !recordsWithSeries.has(local) && compareVersions(record, local) >= 0;
        return planMergeWrites(run, local, record, needsChunks ? chunks : []);
      }
      if (local && !isReplaceable(local)) return [];
      return [{ record: createPulledRecord(record, run.uid), chunks }];
    });
  });
}

/** A session's own export can be imported before the session is pulled. Deletes such unedited copies. */
async function deleteImportedCopies(run: SyncRun, records: readonly SyncedRecord[]): Promise<void> {
  await run.sessionStore.writeRecords(({ sessions }) => {
    run.throwIfCancelled();
    const imports = sessions.filter((session) => session.source === 'import' && !isEdited(session));
    return records.flatMap((record) => {
      if (record.deleted || record.source === 'import') return [];
      const copy = findDuplicateSession(record.firstPoint, imports);
      // The earliest time that wins, so that an edit of the copy on another device survives.
      return copy ? [{ record: createTombstone(copy, Date.parse(copy.updatedAt)) }] : [];
    });
  });
}

/** Stores every change after the checkpoint, page by page, so that an interrupted pull continues. */
export async function pullChanges(run: SyncRun): Promise<void> {
  let completedCount = 0;
  let remainingCount: number;
  do {
    run.throwIfCancelled();
    const { since } = run.checkpoint.getValue();
    const page = await run.cloudSync.pullSessions({ ownerUid: run.uid, since });
    if (page.nextSince === since) return;
    await storeEntries(run, page.entries);
    const records = page.entries.map(({ record }) => record);
    await deleteImportedCopies(run, records);
    await run.checkpoint.savePage(page.nextSince, records);

    completedCount += records.length;
    remainingCount = page.remainingCount;
    const totalCount = completedCount + remainingCount;
    run.reportProgress({ direction: 'pull', completedCount, totalCount });
  } while (remainingCount > 0);
}
