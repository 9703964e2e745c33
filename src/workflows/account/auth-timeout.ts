import { AuthError } from '@/services/auth/auth-service';

import { applyTimeout } from '../timeout';

/** Overrides Firebase's 60 s timeout, during which the form would stay busy. */
const AUTH_TIMEOUT_MS = 15_000;

/** Rejects with a `timeout` AuthError when `request` is still pending after AUTH_TIMEOUT_MS. */
export function applyAuthTimeout(request: Promise<void>): Promise<void> {
  return applyTimeout(request, AUTH_TIMEOUT_MS, (message) => new AuthError('timeout', message));
}
