import type { z } from 'zod';

/** Returns the validated value, or undefined when `text` is not JSON that satisfies `schema`. */
export function parseJson<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}
