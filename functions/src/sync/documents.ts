import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { changeTimeSchema, serverRecordSchema } from '@/domain/sync/protocol';

/** A format change increments this and keeps reading every earlier version. */
export const DOCUMENT_FORMAT_VERSION = 1;

export const userDocumentSchema = z.object({ lastChangedAt: changeTimeSchema.default(0) });

const sessionDocumentSchema = serverRecordSchema.extend({
  formatVersion: z.literal(DOCUMENT_FORMAT_VERSION),
  /** The SHA-256 digest of each chunk, so that a push can skip a chunk without reading it. */
  chunkHashes: z.array(z.string()),
  /** The total length of the chunks, so that a pull can size a page without reading them. */
  seriesSize: z.int().nonnegative(),
});

export type UserDocument = z.infer<typeof userDocumentSchema>;
export type SessionDocument = z.infer<typeof sessionDocumentSchema>;

export function buildUserPath(uid: string): string {
  return `users/${uid}`;
}

export function buildSessionCollectionPath(uid: string): string {
  return `${buildUserPath(uid)}/sessions`;
}

export function buildSessionPath(uid: string, sessionId: string): string {
  return `${buildSessionCollectionPath(uid)}/${sessionId}`;
}

export function buildChunkPath(uid: string, sessionId: string, chunkIndex: number): string {
  return `${buildSessionPath(uid, sessionId)}/chunks/${chunkIndex}`;
}

/** Returns null when the document is absent or invalid, so that it blocks no other session. */
export function parseSessionDocument(snapshot: DocumentSnapshot): SessionDocument | null {
  if (!snapshot.exists) return null;
  const { data, error } = sessionDocumentSchema.safeParse(snapshot.data());
  if (error) logger.error(`${snapshot.ref.path} failed validation: ${z.prettifyError(error)}`);
  return data ?? null;
}
