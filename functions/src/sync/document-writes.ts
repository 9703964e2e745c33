import { createHash } from 'node:crypto';

import { range, sum } from 'd3-array';

import type { PushPlan, ServerWrite } from '@/domain/sync/server-merge';

import { encodeChunkDocument, type ChunkDocument } from './chunk-documents';
import {
  buildChunkPath,
  buildSessionPath,
  buildUserPath,
  DOCUMENT_FORMAT_VERSION,
} from './documents';
import type { SessionDocument, UserDocument } from './documents';

export interface DocumentWrite {
  path: string;
  /** The top-level fields to replace, or null to delete the document. */
  fields: UserDocument | SessionDocument | ChunkDocument | null;
}

function hashChunk(chunk: string): string {
  return createHash('sha256').update(chunk).digest('base64');
}

function listSessionWrites(
  uid: string,
  { record, changedAt, chunks }: ServerWrite,
  stored: SessionDocument | undefined,
): DocumentWrite[] {
  const path = buildSessionPath(uid, record.id);
  if (stored && !chunks) return [{ path, fields: { ...stored, record, changedAt } }];

  const texts = chunks ?? [];
  const storedHashes = stored?.chunkHashes ?? [];
  const document: SessionDocument = {
    formatVersion: DOCUMENT_FORMAT_VERSION,
    record,
    changedAt,
    chunkHashes: texts.map(hashChunk),
    seriesSize: sum(texts, (text) => text.length),
  };
  const chunkWrites = range(Math.max(texts.length, storedHashes.length))
    .filter((chunkIndex) => document.chunkHashes[chunkIndex] !== storedHashes[chunkIndex])
    .map((chunkIndex) => ({
      path: buildChunkPath(uid, record.id, chunkIndex),
      fields: chunkIndex < texts.length ? encodeChunkDocument(texts[chunkIndex]) : null,
    }));
  return [{ path, fields: document }, ...chunkWrites];
}

/** Returns every Firestore write of `plan`. `storedDocuments` is keyed by session id. */
export function listDocumentWrites(
  uid: string,
  { writes, lastChangedAt }: PushPlan,
  storedDocuments: ReadonlyMap<string, SessionDocument>,
): DocumentWrite[] {
  if (writes.length === 0) return [];
  return [
    { path: buildUserPath(uid), fields: { lastChangedAt } },
    ...writes.flatMap((write) =>
      listSessionWrites(uid, write, storedDocuments.get(write.record.id)),
    ),
  ];
}
