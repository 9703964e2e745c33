import { z } from 'zod';

import { syncedSessionSchema, syncedTombstoneSchema, type SyncedSession } from '../session/session';

/** With the `u` flag, the range matches no half of a valid pair. */
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;

function replaceLoneSurrogates(text: string): string {
  return text.replace(LONE_SURROGATE, '\uFFFD');
}

/** A length limit can leave a lone surrogate. Firestore stores UTF-8, which cannot encode it. */
function normalizeText(session: SyncedSession): SyncedSession {
  return {
    ...session,
    notes: replaceLoneSurrogates(session.notes),
    flags: session.flags.map((flag) => ({ ...flag, label: replaceLoneSurrogates(flag.label) })),
  };
}

/** Parsing drops every field that the schema does not name, and puts the rest in schema order. */
export const syncedRecordSchema = z
  .discriminatedUnion('deleted', [syncedSessionSchema, syncedTombstoneSchema])
  .transform((record) => (record.deleted ? record : normalizeText(record)));

/** A session summary or a tombstone, without the fields that stay on a device. */
export type SyncedRecord = z.infer<typeof syncedRecordSchema>;

export function countChunks(record: SyncedRecord): number {
  return record.deleted ? 0 : record.chunkCount;
}
