import { HttpsError, type CallableRequest } from 'firebase-functions/https';
import { z } from 'zod';

/** Returns the uid of the verified ID token. A request without a token still reaches the handler. */
export function requireUid(request: CallableRequest<unknown>): string {
  const uid = request.auth?.uid;
  if (!uid) throw new HttpsError('unauthenticated', 'The request has no valid ID token');
  return uid;
}

export function parseRequest<Data>(
  request: CallableRequest<unknown>,
  schema: z.ZodType<Data>,
): Data {
  const result = schema.safeParse(request.data);
  if (!result.success) throw new HttpsError('invalid-argument', z.prettifyError(result.error));
  return result.data;
}
