import { sum } from 'd3-array';
import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { validateEntries } from '@/domain/sync/entry-validation';
import { MAX_PUSH_SIZE, measureEntry } from '@/domain/sync/protocol';
import type { PushResponse, SessionEntry } from '@/domain/sync/protocol';
import { planPush } from '@/domain/sync/server-merge';

import { requireExistingUser } from '../account/auth-users';
import { firestore } from '../firebase-admin';
import { listDocumentWrites, type DocumentWrite } from './document-writes';
import {
  buildSessionPath,
  buildUserPath,
  parseSessionDocument,
  userDocumentSchema,
  type SessionDocument,
} from './documents';

interface StoredState {
  records: Map<string, SessionDocument>;
  lastChangedAt: number;
}

function checkRequestLimits(entries: readonly SessionEntry[]): void {
  const size = sum(entries, measureEntry);
  if (size > MAX_PUSH_SIZE) {
    const message = `Request size ${size} exceeds the limit of ${MAX_PUSH_SIZE}`;
    throw new HttpsError('invalid-argument', message);
  }
  if (new Set(entries.map(({ record }) => record.id)).size < entries.length) {
    throw new HttpsError('invalid-argument', 'entries contains a session id more than once');
  }
}

async function readStoredState(
  transaction: Transaction,
  uid: string,
  entries: readonly SessionEntry[],
): Promise<StoredState> {
  // Every push reads and writes the user document, so one user's pushes commit in change-time order.
  const [userSnapshot, ...sessionSnapshots] = await transaction.getAll(
    firestore.doc(buildUserPath(uid)),
    ...entries.map(({ record }) => firestore.doc(buildSessionPath(uid, record.id))),
  );
  // An ID token stays valid for up to an hour after its account is deleted.
  if (!userSnapshot.exists) await requireExistingUser(uid);
  const documents = sessionSnapshots.flatMap((snapshot) => parseSessionDocument(snapshot) ?? []);
  return {
    records: new Map(documents.map((document) => [document.record.id, document])),
    lastChangedAt: userDocumentSchema.parse(userSnapshot.data() ?? {}).lastChangedAt,
  };
}

function applyWrite(transaction: Transaction, { path, fields }: DocumentWrite): void {
  if (fields) transaction.set(firestore.doc(path), fields, { mergeFields: Object.keys(fields) });
  else transaction.delete(firestore.doc(path));
}

/** Validates `values` and merges the valid ones into the sessions of `uid`, in one transaction. */
export function storePushedEntries(uid: string, values: readonly unknown[]): Promise<PushResponse> {
  const { entries, refusals } = validateEntries(values);
  checkRequestLimits(entries);
  return firestore.runTransaction(async (transaction) => {
    const state = await readStoredState(transaction, uid, entries);
    const plan = planPush(entries, state, Date.now());
    for (const write of listDocumentWrites(uid, plan, state.records)) {
      applyWrite(transaction, write);
    }
    return {
      merged: plan.merged,
      refusals,
      previousChangedAt: state.lastChangedAt,
      lastChangedAt: plan.lastChangedAt,
    };
  });
}
