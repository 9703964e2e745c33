import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

export const usageSchema = z.object({ windowStart: z.int(), callCount: z.int() });

export type Usage = z.infer<typeof usageSchema>;

export interface RateLimit {
  maxCallCount: number;
  windowMs: number;
}

/**
 * Returns `usage` with one more call in the fixed window that contains `now`.
 * @throws HttpsError `resource-exhausted` when that window already has `maxCallCount` calls.
 */
export function incrementUsage(
  usage: Usage | undefined,
  { maxCallCount, windowMs }: RateLimit,
  now: number,
): Usage {
  const windowStart = now - (now % windowMs);
  // A call that began just before the stored window opened counts in it, and must not reset it.
  const current = usage && usage.windowStart >= windowStart ? usage : { windowStart, callCount: 0 };
  if (current.callCount >= maxCallCount) {
    throw new HttpsError('resource-exhausted', `Over ${maxCallCount} calls in ${windowMs} ms`);
  }
  return { ...current, callCount: current.callCount + 1 };
}
