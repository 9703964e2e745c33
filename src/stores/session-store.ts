import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { SessionSeries } from '@/domain/series/series';
import { decodeSeries } from '@/domain/series/series-codec';
import type { EncodedSession } from '@/domain/session/build-session';
import { applySessionEdit, createTombstone, type SessionEdit } from '@/domain/session/edit-session';
import type { Session, SessionRecord } from '@/domain/session/session';
import type { Clock } from '@/services/clock/clock';
import type { KeyValueStorage } from '@/services/key-value-storage/key-value-storage';
import {
  SessionRepository,
  type RecordWrite,
  type SeriesReference,
} from '@/storage/session-repository';
import { StoredValue } from '@/storage/stored-value';

export interface SessionState {
  /** Every readable summary and tombstone on this device, of every account. */
  records: ReadonlyMap<string, SessionRecord>;
  /** The sessions that screens may show: those of `ownerUid` or of no owner, newest first. */
  sessions: readonly Session[];
  unreadableIds: readonly string[];
  /** The account that signed in last. Signing out does not clear it. */
  ownerUid: string | null;
}

function listVisibleSessions(records: SessionState['records'], ownerUid: string | null): Session[] {
  return [...records.values()]
    .filter((record) => !record.deleted)
    .filter((session) => session.ownerUid === null || session.ownerUid === ownerUid)
    .sort((first, second) => (first.startedAt < second.startedAt ? 1 : -1));
}

/** The only writer of saved sessions. State changes after the write, so it never runs ahead of storage. */
export class SessionStore {
  readonly state = createStore<SessionState>(() => ({
    records: new Map(),
    sessions: [],
    unreadableIds: [],
    ownerUid: null,
  }));
  private readonly writeMutex = new Mutex();
  private readonly repository: SessionRepository;
  private readonly storedOwnerUid: StoredValue<string | null>;

  constructor(
    storage: KeyValueStorage,
    private readonly clock: Clock,
  ) {
    this.repository = new SessionRepository(storage);
    this.storedOwnerUid = new StoredValue(storage, 'ownerUid', z.string().nullable());
  }

  loadSessions(): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      const { records, unreadableIds } = await this.repository.readRecords();
      const ownerUid = await this.storedOwnerUid.readValue();
      this.publishState({ records, unreadableIds, ownerUid });
      await this.removeDeletedSeries();
    });
  }

  setOwnerUid(ownerUid: string | null): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      await this.storedOwnerUid.writeValue(ownerUid);
      this.publishState({ ownerUid });
    });
  }

  /** Returns the session when screens may show it. */
  findSession(sessionId: string): Session | undefined {
    return this.state.getState().sessions.find(({ id }) => id === sessionId);
  }

  /** @throws UnreadableSeriesError when a chunk is missing. */
  readChunks(session: SeriesReference): Promise<string[]> {
    return this.repository.readChunks(session);
  }

  /** @throws UnreadableSeriesError when a chunk is missing or fails validation. */
  async readSeries(session: SeriesReference): Promise<SessionSeries> {
    return decodeSeries(await this.readChunks(session));
  }

  /** Stores a session for the current owner. Returns false when a session or tombstone has its id. */
  async addSession({ session, chunks }: EncodedSession): Promise<boolean> {
    const writeCount = await this.writeRecords(({ records, ownerUid }) =>
      records.has(session.id) ? [] : [{ record: { ...session, ownerUid }, chunks }],
    );
    return writeCount > 0;
  }

  /** Applies a user's edit: advances `updatedAt` and queues the session for sync. */
  editSession(sessionId: string, createEdit: (session: Session) => SessionEdit): Promise<void> {
    return this.updateSession(sessionId, (session) =>
      applySessionEdit(session, createEdit(session), this.clock.getTime()),
    );
  }

  deleteSession(sessionId: string): Promise<void> {
    return this.updateSession(sessionId, (session) =>
      createTombstone(session, this.clock.getTime()),
    );
  }

  /** Replaces a session with the result of `createRecord`. Does nothing when it is deleted or absent. */
  async updateSession(
    sessionId: string,
    createRecord: (session: Session) => SessionRecord,
  ): Promise<void> {
    await this.writeRecords(({ records }) => {
      const record = records.get(sessionId);
      return record && !record.deleted ? [{ record: createRecord(record) }] : [];
    });
  }

  /**
   * Performs the writes that `planWrites` derives from the current state, with no other write in
   * between, and returns their count. When one fails, the earlier ones stay applied.
   */
  writeRecords(planWrites: (state: SessionState) => RecordWrite[]): Promise<number> {
    return this.writeMutex.runExclusive(async () => {
      const writes = planWrites(this.state.getState());
      if (writes.length === 0) return 0;
      const records = new Map(this.state.getState().records);
      let writeCount = 0;
      try {
        for (const write of writes) {
          await this.repository.writeRecord(write);
          records.set(write.record.id, write.record);
          writeCount += 1;
        }
      } finally {
        if (writeCount > 0) this.publishState({ records });
      }
      if (writes.some(({ record }) => record.deleted)) await this.removeDeletedSeries();
      return writeCount;
    });
  }

  private async removeDeletedSeries(): Promise<void> {
    // The tombstone has already deleted the session. A failed removal is repeated at the next launch.
    await this.repository.removeDeletedSeries(this.state.getState().records).catch(() => undefined);
  }

  private publishState(changes: Partial<Omit<SessionState, 'sessions'>>): void {
    const { records, unreadableIds, ownerUid } = { ...this.state.getState(), ...changes };
    this.state.setState({
      records,
      ownerUid,
      sessions: listVisibleSessions(records, ownerUid),
      unreadableIds: unreadableIds.filter((id) => !records.has(id)),
    });
  }
}
