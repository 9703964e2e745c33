import { defineSecret } from 'firebase-functions/params';

const clientSecret = defineSecret('FITNESS_NETWORK_CLIENT_SECRET');

/** The `secrets` option of every function that calls the network. */
export const FITNESS_NETWORK_SECRETS = [clientSecret];
