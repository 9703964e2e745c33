import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

// These are plain variables because the Firebase CLI prompts for every `params` value that is unset.
const environmentSchema = z.object({
  WEATHER_PROVIDER_URL: z.url({ protocol: /^https?$/ }),
  WEATHER_ATTRIBUTION: z.string().trim().min(1),
  WEATHER_API_KEY: z.string().trim().optional(),
});

export interface ProviderConfig {
  /** Has no trailing slash. */
  baseUrl: string;
  attribution: string;
  apiKey?: string;
}

/** @throws HttpsError `failed-precondition` when a required variable is missing or invalid. */
export function readProviderConfig(environment: unknown): ProviderConfig {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) throw new HttpsError('failed-precondition', z.prettifyError(error));
  return {
    baseUrl: data.WEATHER_PROVIDER_URL.replace(/\/$/, ''),
    attribution: data.WEATHER_ATTRIBUTION,
    apiKey: data.WEATHER_API_KEY,
  };
}
