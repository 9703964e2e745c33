import { v4 as createUuid } from 'uuid';

import type { IdGenerator } from '@/services/ids/id-generator';

/** Returns a UUID whose bytes come from `generateRandom`, which needs no crypto module. */
export function generateUuid(generateRandom: () => number): string {
  return createUuid({ random: Uint8Array.from({ length: 16 }, () => generateRandom() * 256) });
}

export const fakeIdGenerator: IdGenerator = { generateId: () => generateUuid(Math.random) };
