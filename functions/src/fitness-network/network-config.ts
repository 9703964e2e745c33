import * as logger from 'firebase-functions/logger';
import { HttpsError } from 'firebase-functions/https';
import { defineSecret } from 'firebase-functions/params';
import { z } from 'zod';

/** The `secrets` option of every function that calls the network. */
export const FITNESS_NETWORK_SECRETS = [defineSecret('FITNESS_NETWORK_CLIENT_SECRET')];

const textSchema = z.string().trim().min(1);
const baseUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

const configSchema = z
  .object({
    FITNESS_NETWORK_NAME: textSchema,
    FITNESS_NETWORK_OAUTH_URL: baseUrlSchema,
    FITNESS_NETWORK_API_URL: baseUrlSchema,
    FITNESS_NETWORK_CLIENT_ID: textSchema,
    FITNESS_NETWORK_CLIENT_SECRET: textSchema,
  })
  .transform((environment) => ({
    name: environment.FITNESS_NETWORK_NAME,
    oauthUrl: environment.FITNESS_NETWORK_OAUTH_URL,
    apiUrl: environment.FITNESS_NETWORK_API_URL,
    clientId: environment.FITNESS_NETWORK_CLIENT_ID,
    clientSecret: environment.FITNESS_NETWORK_CLIENT_SECRET,
  }));

export type NetworkConfig = z.infer<typeof configSchema>;

/** Returns null when the deployment names no network, or when one of its variables is invalid. */
export function readNetworkConfig(): NetworkConfig | null {
  if (!process.env.FITNESS_NETWORK_NAME) return null;
  const result = configSchema.safeParse(process.env);
  if (result.success) return result.data;
  logger.error(`The fitness network configuration is invalid:\n${z.prettifyError(result.error)}`);
  return null;
}

export function requireNetworkConfig(): NetworkConfig {
  const config = readNetworkConfig();
  if (!config) throw new HttpsError('failed-precondition', 'No fitness network is configured');
  return config;
}
