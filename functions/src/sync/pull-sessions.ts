import { range } from 'd3-array';
import type { Query, Transaction } from 'firebase-admin/firestore';

import {
  changeTimeSchema,
  countPageEntries,
  MAX_PAGE_ENTRY_COUNT,
  measureEntry,
} from '@/domain/sync/protocol';
import type { PullResponse, SessionEntry } from '@/domain/sync/protocol';
import { countChunks } from '@/domain/sync/synced-record';

import { firestore } from '../firebase-admin';
import { decodeChunkDocument } from './chunk-documents';
import {
  buildChunkPath,
  buildSessionCollectionPath,
  parseSessionDocument,
  type SessionDocument,
} from './documents';

function buildChangeQuery(uid: string, since: number): Query {
  return firestore
    .collection(buildSessionCollectionPath(uid))
    .where('changedAt', '>', since)
    .orderBy('changedAt');
}

function measureDocument(document: SessionDocument | null): number {
  if (!document) return 0;
  return measureEntry({ record: document.record, chunks: [] }) + document.seriesSize;
}

/** Returns null when a chunk is unreadable, so that the session blocks no other. */
async function readEntry(
  transaction: Transaction,
  uid: string,
  { record }: SessionDocument,
): Promise<SessionEntry | null> {
  const references = range(countChunks(record)).map((chunkIndex) =>
    firestore.doc(buildChunkPath(uid, record.id, chunkIndex)),
  );
  const snapshots = references.length > 0 ? await transaction.getAll(...references) : [];
  const chunks = snapshots.map(decodeChunkDocument);
  return chunks.every((chunk) => chunk !== null) ? { record, chunks } : null;
}

async function readPage(
  transaction: Transaction,
  uid: string,
  since: number,
): Promise<PullResponse> {
  const { docs } = await transaction.get(buildChangeQuery(uid, since).limit(MAX_PAGE_ENTRY_COUNT));
  if (docs.length === 0) return { entries: [], nextSince: since, remainingCount: 0 };

  const documents = docs.map(parseSessionDocument);
  const pageLength = countPageEntries(documents.map(measureDocument));
  const nextSince = changeTimeSchema.parse(docs[pageLength - 1].get('changedAt'));
  const pageDocuments = documents.slice(0, pageLength).filter((document) => document !== null);
  const [remainder, ...entries] = await Promise.all([
    transaction.get(buildChangeQuery(uid, nextSince).count()),
    ...pageDocuments.map((document) => readEntry(transaction, uid, document)),
  ]);
  return {
    entries: entries.filter((entry) => entry !== null),
    nextSince,
    remainingCount: remainder.data().count,
  };
}

/** Returns the first page of the records of `uid` whose change time is later than `since`. */
export function readChangedEntries(uid: string, since: number): Promise<PullResponse> {
  // The transaction reads summaries and chunks from one snapshot, and takes no lock.
  return firestore.runTransaction((transaction) => readPage(transaction, uid, since), {
    readOnly: true,
  });
}
