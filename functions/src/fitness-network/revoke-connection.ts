import * as logger from 'firebase-functions/logger';

import { firestore } from '../firebase-admin';
import { getConnectionReference, readConnectionDocument } from './connection-document';
import { readNetworkConfig } from './network-config';
import { revokeToken } from './network-requests';

/** Revokes the tokens of user `uid` at the network. Deletes the documents even when that fails. */
export async function revokeConnection(uid: string): Promise<void> {
  try {
    const { tokens } = await readConnectionDocument(uid);
    const config = readNetworkConfig();
    if (tokens && config) await revokeToken(config, tokens.refreshToken);
  } catch (error) {
    logger.warn(`The tokens of uid ${uid} were not revoked: ${String(error)}`);
  }
  const reference = getConnectionReference(uid);
  // `recursiveDelete` deletes the parent last. Until then, a concurrent call could add an upload.
  await reference.delete();
  await firestore.recursiveDelete(reference);
}
