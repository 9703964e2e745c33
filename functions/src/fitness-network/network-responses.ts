import { z } from 'zod';

import { parseJson } from '@/domain/json';

const MAX_LOGGED_BODY_LENGTH = 300;
const DUPLICATE_PATTERN = /duplicate of (?:activity |<a href=['"][^'"]*\/activities\/)(\d+)/;

/**
 * - `unauthorized`: the network refused the user's authorisation code or token.
 * - `rejected`: the network will never create an activity from this upload.
 * - `unavailable`: no usable response arrived, so the request may or may not have had an effect.
 */
type NetworkErrorKind = 'unauthorized' | 'rateLimited' | 'rejected' | 'unavailable';

export class NetworkError extends Error {
  constructor(
    readonly kind: NetworkErrorKind,
    message: string,
  ) {
    super(message);
  }
}

export function isNetworkError(error: unknown, kind: NetworkErrorKind): boolean {
  return error instanceof NetworkError && error.kind === kind;
}

export interface NetworkResponse {
  status: number;
  body: string;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
  /** When `accessToken` expires, in epoch milliseconds. */
  expiryTime: number;
}

export interface UploadProgress {
  uploadId: string;
  /** Null while the network is processing the file. */
  activityId: string | null;
}

const tokenBodySchema = z.object({
  access_token: z.string().min(1),
  refresh_token: z.string().min(1),
  expires_at: z.number(),
});

const clientErrorBodySchema = z.union([
  z.object({ error: z.literal('invalid_client') }),
  z.object({ errors: z.array(z.object({ resource: z.literal('Application') })).min(1) }),
]);

const uploadBodySchema = z.object({
  id_str: z.string().regex(/^\w+$/),
  activity_id: z.int().nullish(),
  error: z.string().nullish(),
});

function createStatusError(
  kind: NetworkErrorKind,
  { status, body }: NetworkResponse,
): NetworkError {
  const bodyExcerpt = body.slice(0, MAX_LOGGED_BODY_LENGTH);
  return new NetworkError(kind, `The network responded with status ${status}: ${bodyExcerpt}`);
}

/** Returns the error for a response that lacks the expected body. */
function createResponseError(response: NetworkResponse): NetworkError {
  if (response.status === 429) return createStatusError('rateLimited', response);
  if (response.status >= 300) return createStatusError('unavailable', response);
  // The message omits the body, which may contain a token.
  return new NetworkError('unavailable', `A response with status ${response.status} is malformed`);
}

/** Parses the response of `POST /oauth/token`. @throws NetworkError */
export function parseTokenResponse(response: NetworkResponse): Tokens {
  // Wrong client credentials are a deployment fault, which must not end the user's connection.
  if ([400, 401].includes(response.status) && !parseJson(response.body, clientErrorBodySchema)) {
    throw createStatusError('unauthorized', response);
  }
  const body = parseJson(response.body, tokenBodySchema);
  if (!body) throw createResponseError(response);
  return {
    accessToken: body.access_token,
    refreshToken: body.refresh_token,
    expiryTime: body.expires_at * 1000,
  };
}

/** Parses the response of `POST /uploads` or `GET /uploads/{id}`. @throws NetworkError */
export function parseUploadResponse(response: NetworkResponse): UploadProgress {
  if (response.status === 401) throw createStatusError('unauthorized', response);
  if (response.status === 404) throw createStatusError('rejected', response);
  // A file that is refused at submission has status 400 and the same body as a processing error.
  const body = parseJson(response.body, uploadBodySchema);
  if (!body) throw createResponseError(response);
  const { id_str: uploadId, activity_id, error } = body;
  const activityId = activity_id?.toString() ?? error?.match(DUPLICATE_PATTERN)?.[1] ?? null;
  if (error && activityId === null) {
    throw new NetworkError('rejected', `Processing of upload ${uploadId} failed: ${error}`);
  }
  return { uploadId, activityId };
}
