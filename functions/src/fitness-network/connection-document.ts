import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';

import { firestore } from '../firebase-admin';

/** Every time is in epoch milliseconds. The defaults describe a document that does not exist. */
const connectionDocumentSchema = z.object({
  status: z.enum(['disconnected', 'connected', 'revoked']).default('disconnected'),
  /** Null unless `status` is `connected`. */
  tokens: z
    .object({ accessToken: z.string(), refreshToken: z.string(), expiryTime: z.number() })
    .nullable()
    .default(null),
  refreshLockExpiryTime: z.number().default(0),
  pendingAuthorization: z
    .object({ state: z.string(), expiryTime: z.number() })
    .nullable()
    .default(null),
});

export type ConnectionDocument = z.infer<typeof connectionDocumentSchema>;

/** The security rules deny every client access to this document and to its subcollection. */
export function getConnectionReference(uid: string): DocumentReference {
  return firestore.collection('fitnessConnections').doc(uid);
}

export function parseConnectionDocument(snapshot: DocumentSnapshot): ConnectionDocument {
  return connectionDocumentSchema.parse(snapshot.data() ?? {});
}

export async function readConnectionDocument(uid: string): Promise<ConnectionDocument> {
  return parseConnectionDocument(await getConnectionReference(uid).get());
}
