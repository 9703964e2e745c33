import type { z } from 'zod';

/**
 * - `unreachable`: no response arrived, so the call may or may not have run.
 * - `unauthenticated`: the server refused a freshly issued token, or nobody is signed in.
 * - Any other value is the code of the function's `HttpsError`, such as `invalid-argument`.
 */
type CloudErrorCode = 'unreachable' | 'unauthenticated' | (string & {});

export class CloudError extends Error {
  constructor(
    readonly code: CloudErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** Calls the project's callable Cloud Functions with the signed-in user's ID token. */
export interface CloudFunctions {
  /**
   * `timeoutMs` defaults to 70 s.
   * @throws CloudError, also when the response does not satisfy `responseSchema`.
   */
  callFunction: <Response>(
    name: string,
    request: unknown,
    responseSchema: z.ZodType<Response>,
    timeoutMs?: number,
  ) => Promise<Response>;
}
