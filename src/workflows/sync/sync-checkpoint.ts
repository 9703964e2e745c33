import { z } from 'zod';

import { isEdited } from '@/domain/sync/device-merge';
import { changeTimeSchema } from '@/domain/sync/protocol';
import type { SyncedRecord } from '@/domain/sync/synced-record';
import type { KeyValueStorage } from '@/services/key-value-storage/key-value-storage';
import { StoredValue } from '@/storage/stored-value';

const checkpointSchema = z.object({
  uid: z.string(),
  /** The pull cursor: this device has every change up to this change time. */
  since: changeTimeSchema,
  /** The server's `updatedAt` of each edited session, by session id. */
  syncedEditTimes: z.record(z.string(), z.string()),
  lastSyncTime: z.number().nullable(),
});

type CheckpointValue = z.infer<typeof checkpointSchema>;

/**
 * What this device knows of one account's server state. Without it, the next sync pulls everything
 * again. Only the last account has one, because another account can replace its imported sessions.
 */
export class SyncCheckpoint {
  private constructor(
    private readonly storedValue: StoredValue<CheckpointValue>,
    private value: CheckpointValue,
  ) {}

  static async loadCheckpoint(storage: KeyValueStorage, uid: string): Promise<SyncCheckpoint> {
    const storedValue = new StoredValue(storage, 'sync/checkpoint', checkpointSchema);
    const value = await storedValue.readValue();
    return new SyncCheckpoint(
      storedValue,
      value?.uid === uid ? value : { uid, since: 0, syncedEditTimes: {}, lastSyncTime: null },
    );
  }

  getValue(): Readonly<CheckpointValue> {
    return this.value;
  }

  /** Call this after `serverRecords` are stored, so that a crash in between repeats the page. */
  savePage(since: number, serverRecords: readonly SyncedRecord[]): Promise<void> {
    const syncedEditTimes = { ...this.value.syncedEditTimes };
    for (const record of serverRecords) {
      if (!record.deleted && isEdited(record)) syncedEditTimes[record.id] = record.updatedAt;
      else delete syncedEditTimes[record.id];
    }
    return this.saveChanges({ since, syncedEditTimes });
  }

  saveLastSyncTime(lastSyncTime: number): Promise<void> {
    return this.saveChanges({ lastSyncTime });
  }

  private saveChanges(changes: Partial<CheckpointValue>): Promise<void> {
    this.value = { ...this.value, ...changes };
    return this.storedValue.writeValue(this.value);
  }
}
