import { sum } from 'd3-array';
import { z } from 'zod';

import { countChunks, syncedRecordSchema } from './synced-record';

// Sizes are in characters. Chunks are ASCII, so a character of a chunk is one byte.

/** Of one session and of one push, which is one Firestore transaction of at most 10 MiB. */
export const MAX_PUSH_SIZE = 9_000_000;
/** A Firestore document holds at most 1 MiB. */
export const MAX_CHUNK_SIZE = 1_000_000;
export const MAX_CHUNK_COUNT = 200;
export const MAX_PAGE_ENTRY_COUNT = 50;
/** A session that is larger than this is sent in a page of its own. */
const TARGET_PAGE_SIZE = 2_000_000;
export const SYNC_TIMEOUT_SEC = 120;

/** Epoch milliseconds that the server assigns to a write. Strictly increasing for each user. */
export const changeTimeSchema = z.int().nonnegative();

/** A whole session: its summary and its encoded series. A tombstone has no chunks. */
export const sessionEntrySchema = z
  .object({ record: syncedRecordSchema, chunks: z.array(z.string()) })
  .refine(
    ({ record, chunks }) => chunks.length === countChunks(record),
    'chunks.length must equal record.chunkCount, or 0 for a tombstone',
  );

export const serverRecordSchema = z.object({
  record: syncedRecordSchema,
  changedAt: changeTimeSchema,
});

const requestSchema = z.object({
  /** The account that the device is syncing. The server refuses a token of any other account. */
  ownerUid: z.string(),
});

/** Entries are validated one at a time, so that an invalid one does not fail the request. */
export const pushRequestSchema = requestSchema.extend({
  entries: z.array(z.unknown()).max(MAX_PAGE_ENTRY_COUNT),
});

const refusalSchema = z.object({
  entryIndex: z.int().nonnegative(),
  reason: z.enum(['invalid', 'tooLarge']),
  message: z.string(),
});

export const pushResponseSchema = z.object({
  /** What the server now holds for each entry that it accepted. */
  merged: z.array(serverRecordSchema),
  refusals: z.array(refusalSchema),
  /** The user's latest change time before and after this push. */
  previousChangedAt: changeTimeSchema,
  lastChangedAt: changeTimeSchema,
});

export const pullRequestSchema = requestSchema.extend({ since: changeTimeSchema });

export const pullResponseSchema = z.object({
  entries: z.array(sessionEntrySchema),
  nextSince: changeTimeSchema,
  /** The number of changed records after this page. */
  remainingCount: z.int().nonnegative(),
});

export type SessionEntry = z.infer<typeof sessionEntrySchema>;
export type ServerRecord = z.infer<typeof serverRecordSchema>;
export type Refusal = z.infer<typeof refusalSchema>;
export type RefusalReason = Refusal['reason'];
export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type PullRequest = z.infer<typeof pullRequestSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;

export function measureEntry({ record, chunks }: SessionEntry): number {
  return JSON.stringify(record).length + sum(chunks, (chunk) => chunk.length);
}

/** Returns how many leading entries, of the given sizes, form one page. */
export function countPageEntries(entrySizes: readonly number[]): number {
  let pageSize = 0;
  for (const [entryIndex, entrySize] of entrySizes.entries()) {
    pageSize += entrySize;
    const isPageFull = entryIndex === MAX_PAGE_ENTRY_COUNT || pageSize > TARGET_PAGE_SIZE;
    if (isPageFull) return Math.max(1, entryIndex);
  }
  return entrySizes.length;
}
