import { AuthError } from '@/services/auth/auth-service';

import { applyTimeout } from '../timeout';

/** Firebase's own timeout is 60 s, which is too long to watch a spinner. */
const AUTH_TIMEOUT_MS = 15_000;

/** Rejects with a `timeout` AuthError when `request` is still pending after AUTH_TIMEOUT_MS. */
export function applyAuthTimeout(request: Promise<void>): Promise<void> {
  return applyTimeout(request, AUTH_TIMEOUT_MS, (message) => new AuthError('timeout', message));
}
