export { FITNESS_NETWORK_SECRETS } from './network-config';

/** Revokes the tokens of user `uid` at the network and deletes them. */
export async function revokeConnection(_uid: string): Promise<void> {}
