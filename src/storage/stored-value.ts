import type { z } from 'zod';

import { parseJson } from '@/domain/json';
import type { KeyValueStorage } from '@/services/key-value-storage/key-value-storage';

import { buildKey } from './storage-keys';

/** One JSON value that the app can rebuild, such as a cache or a cursor. Not for user data. */
export class StoredValue<Value> {
  private readonly key: string;

  constructor(
    private readonly storage: KeyValueStorage,
    name: string,
    private readonly schema: z.ZodType<Value>,
  ) {
    this.key = buildKey(name);
  }

  /** Returns null when the value is absent or fails validation. */
  async readValue(): Promise<Value | null> {
    const text = await this.storage.getItem(this.key);
    return text === null ? null : (parseJson(text, this.schema) ?? null);
  }

  writeValue(value: Value): Promise<void> {
    return this.storage.setItem(this.key, JSON.stringify(value));
  }

  removeValue(): Promise<void> {
    return this.storage.removeItem(this.key);
  }
}
