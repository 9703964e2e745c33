import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { connectionSchema, type Connection } from '@/domain/fitness-network/connection';
import { isUploadQueued } from '@/domain/fitness-network/upload';
import { StoredValue } from '@/storage/stored-value';

import type { WorkflowContext } from '../workflow';

const accountConnectionSchema = connectionSchema.extend({ uid: z.string() });

type AccountConnection = z.infer<typeof accountConnectionSchema>;

/** New sessions are still queued while a connection is revoked, and upload after reconnecting. */
function acceptsUploads({ status }: Connection): boolean {
  return status === 'connected' || status === 'revoked';
}

/**
 * This phone's copy of one account's connection, with the settings and queued uploads that
 * depend on it. The stored copy changes last, so a change that a crash interrupts is repeated.
 */
export class ConnectionCache {
  readonly state = createStore<AccountConnection | null>(() => null);
  private readonly writeMutex = new Mutex();
  private readonly storedConnection: StoredValue<AccountConnection>;

  constructor(private readonly context: WorkflowContext) {
    const { storage } = context.services;
    this.storedConnection = new StoredValue(storage, 'networkConnection', accountConnectionSchema);
  }

  /** Loads the connection of account `uid` and discards any other. Null means no account. */
  selectAccount(uid: string | null): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      const connection = this.state.getState() ?? (await this.storedConnection.readValue());
      this.state.setState(connection?.uid === uid ? connection : null, true);
      if (!connection || connection.uid === uid) return;

      await this.resetSettings();
      // A deleted account's sessions lose their owner, and must not upload under the next one.
      if (uid === null) await this.cancelUploads(connection.uid);
      await this.storedConnection.removeValue();
    });
  }

  saveConnection(connection: AccountConnection): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      const previousConnection = await this.storedConnection.readValue();
      this.state.setState(connection, true);
      if (acceptsUploads(connection)) {
        await this.context.settingsStore.updateSetting('networkConnected', true);
      } else {
        await this.resetSettings();
        if (previousConnection && acceptsUploads(previousConnection)) {
          await this.cancelUploads(connection.uid);
        }
      }
      await this.storedConnection.writeValue(connection);
    });
  }

  /** Consent to automatic upload applies to one connection of one account. */
  private async resetSettings(): Promise<void> {
    const { settingsStore } = this.context;
    for (const name of ['autoUpload', 'networkConnected'] as const) {
      if (settingsStore.getSettings()[name]) await settingsStore.updateSetting(name, false);
    }
  }

  private async cancelUploads(uid: string): Promise<void> {
    await this.context.sessionStore.writeRecords(({ records }) =>
      [...records.values()]
        .filter((record) => isUploadQueued(record) && [uid, null].includes(record.ownerUid))
        .map((record) => ({ record: { ...record, uploadState: 'none', uploadAttemptCount: 0 } })),
    );
  }
}
