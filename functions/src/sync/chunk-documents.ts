import { gunzipSync, gzipSync } from 'node:zlib';

import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

const chunkDocumentSchema = z.object({ gzip: z.instanceof(Buffer) });

export type ChunkDocument = z.infer<typeof chunkDocumentSchema>;

/** Compression cuts the cost of storage, and the size of the transaction that writes a session. */
export function encodeChunkDocument(chunk: string): ChunkDocument {
  return { gzip: gzipSync(chunk) };
}

/** Returns the chunk's text, or null when the document is absent or corrupt. */
export function decodeChunkDocument(snapshot: DocumentSnapshot): string | null {
  try {
    return gunzipSync(chunkDocumentSchema.parse(snapshot.data()).gzip).toString();
  } catch (error) {
    logger.error(`${snapshot.ref.path} is missing or corrupt`, error);
    return null;
  }
}
