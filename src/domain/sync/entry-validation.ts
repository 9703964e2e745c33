import { z } from 'zod';

import { parseJson } from '../json';
import { chunkSchema } from '../series/chunk-schema';
import {
  MAX_CHUNK_COUNT,
  MAX_CHUNK_SIZE,
  MAX_PUSH_SIZE,
  measureEntry,
  sessionEntrySchema,
  type Refusal,
  type SessionEntry,
} from './protocol';

/** Leaves later edits room to advance `updatedAt` within a four-digit year. */
const MAX_UPDATED_AT = '9000-01-01T00:00:00.000Z';
const NON_ASCII_CHARACTER = /[^ -~]/;

type EntryError = Omit<Refusal, 'entryIndex'>;
export type EntryResult = { entry: SessionEntry; error?: undefined } | { error: EntryError };

function findSizeError(entry: SessionEntry): string | null {
  const { chunks } = entry;
  const size = measureEntry(entry);
  if (size > MAX_PUSH_SIZE) return `Session size ${size} exceeds the limit of ${MAX_PUSH_SIZE}`;
  if (chunks.length > MAX_CHUNK_COUNT) {
    return `chunkCount ${chunks.length} exceeds the limit of ${MAX_CHUNK_COUNT}`;
  }
  const chunkIndex = chunks.findIndex((chunk) => chunk.length > MAX_CHUNK_SIZE);
  if (chunkIndex === -1) return null;
  return `chunkIndex ${chunkIndex} exceeds the size limit of ${MAX_CHUNK_SIZE}`;
}

function findContentError({ record, chunks }: SessionEntry): string | null {
  if (record.updatedAt > MAX_UPDATED_AT) {
    return `updatedAt ${record.updatedAt} is later than ${MAX_UPDATED_AT}`;
  }
  const chunkIndex = chunks.findIndex(
    (chunk) => NON_ASCII_CHARACTER.test(chunk) || !parseJson(chunk, chunkSchema),
  );
  return chunkIndex === -1 ? null : `chunkIndex ${chunkIndex} failed validation`;
}

/** Checks the summary and the size limits. It decodes no chunk, so it is fast on a device. */
export function parseEntry(value: unknown): EntryResult {
  const { data: entry, error } = sessionEntrySchema.safeParse(value);
  if (error) return { error: { reason: 'invalid', message: z.prettifyError(error) } };
  const message = findSizeError(entry);
  return message === null ? { entry } : { error: { reason: 'tooLarge', message } };
}

function validateEntry(value: unknown): EntryResult {
  const result = parseEntry(value);
  if (result.error) return result;
  const message = findContentError(result.entry);
  return message === null ? result : { error: { reason: 'invalid', message } };
}

/** The server's full check of the entries of a push. */
export function validateEntries(values: readonly unknown[]): {
  entries: SessionEntry[];
  refusals: Refusal[];
} {
  const entries: SessionEntry[] = [];
  const refusals: Refusal[] = [];
  for (const [entryIndex, value] of values.entries()) {
    const result = validateEntry(value);
    if (result.error) refusals.push({ entryIndex, ...result.error });
    else entries.push(result.entry);
  }
  return { entries, refusals };
}
