import type { KeyValueStorage } from '@/services/key-value-storage/key-value-storage';

export interface FakeStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** While true, `setItem` rejects. */
  isFull: boolean;
  /** Called after each key is written or removed. A copy of `entries` is then a possible crash state. */
  onWrite?: (key: string) => void;
}

export function createFakeStorage(initialEntries: Iterable<[string, string]> = []): FakeStorage {
  const entries = new Map(initialEntries);
  const storage: FakeStorage = {
    entries,
    isFull: false,
    getItem: (key) => Promise.resolve(entries.get(key) ?? null),
    getAllKeys: () => Promise.resolve([...entries.keys()]),
    multiGet: (keys) => Promise.resolve(keys.map((key) => [key, entries.get(key) ?? null])),
    setItem(key, value) {
      if (storage.isFull) return Promise.reject(new Error(`No space left to write ${key}`));
      entries.set(key, value);
      storage.onWrite?.(key);
      return Promise.resolve();
    },
    removeItem: (key) => storage.multiRemove([key]),
    multiRemove(keys) {
      for (const key of keys) {
        entries.delete(key);
        storage.onWrite?.(key);
      }
      return Promise.resolve();
    },
  };
  return storage;
}
