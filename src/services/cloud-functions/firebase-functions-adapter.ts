import { FunctionsError, httpsCallable } from 'firebase/functions';
import { z } from 'zod';

import { convertAuthError } from '../auth/firebase-auth-errors';
import type { FirebaseClient } from '../firebase/firebase-client';
import { CloudError, type CloudFunctions } from './cloud-functions';

/**
 * The SDK uses `internal` and `deadline-exceeded` both for a server's error and for no response.
 * Only the message of a server's error ends with an HTTP status.
 */
const HTTP_STATUS_SUFFIX = / \[\d{3}\]$/;

function convertCallError(error: unknown): CloudError {
  if (!(error instanceof FunctionsError)) return new CloudError('internal', String(error));
  if (!HTTP_STATUS_SUFFIX.test(error.message)) return new CloudError('unreachable', error.message);
  return new CloudError(
    error.code.replace('functions/', ''),
    error.message.replace(HTTP_STATUS_SUFFIX, ''),
  );
}

/** The SDK sends no token when it cannot refresh one, so a 401 alone does not end a sign-in. */
function convertRefreshError(error: unknown): CloudError {
  const { code, message } = convertAuthError(error);
  const isRevoked = code === 'signInExpired' || code === 'accountDisabled';
  return new CloudError(isRevoked ? 'unauthenticated' : 'unreachable', message);
}

export function createFirebaseFunctions({ auth, functions }: FirebaseClient): CloudFunctions {
  async function sendRequest(name: string, request: unknown, timeout?: number): Promise<unknown> {
    try {
      return (await httpsCallable(functions, name, { timeout })(request)).data;
    } catch (error) {
      throw convertCallError(error);
    }
  }

  /** Repeats `sendOnce` one time, with a new ID token, when the server responds with 401. */
  async function sendWithTokenRefresh(sendOnce: () => Promise<unknown>): Promise<unknown> {
    try {
      return await sendOnce();
    } catch (error) {
      const isTokenRefused = error instanceof CloudError && error.code === 'unauthenticated';
      if (!isTokenRefused || !auth.currentUser) throw error;
      await auth.currentUser.getIdToken(true).catch((refreshError: unknown) => {
        throw convertRefreshError(refreshError);
      });
      return sendOnce();
    }
  }

  return {
    async callFunction(name, request, responseSchema, timeoutMs) {
      const response = await sendWithTokenRefresh(() => sendRequest(name, request, timeoutMs));
      const result = responseSchema.safeParse(response);
      if (result.success) return result.data;
      throw new CloudError(
        'internal',
        `The response of ${name} failed validation: ${z.prettifyError(result.error)}`,
      );
    },
  };
}
