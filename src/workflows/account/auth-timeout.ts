import { AuthError } from '@/services/auth/auth-service';

/** Firebase's own timeout is 60 s, which is too long to watch a spinner. */
const AUTH_TIMEOUT_MS = 15_000;

/** Rejects with a `timeout` AuthError when `request` is still pending after AUTH_TIMEOUT_MS. */
export function applyAuthTimeout(request: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AuthError('timeout', `No response after ${AUTH_TIMEOUT_MS} ms`)),
      AUTH_TIMEOUT_MS,
    );
    request.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
