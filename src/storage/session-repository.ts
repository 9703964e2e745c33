import { range } from 'd3-array';

import { parseJson } from '@/domain/json';
import { UnreadableSeriesError } from '@/domain/series/series-codec';
import { sessionRecordSchema, type Session, type SessionRecord } from '@/domain/session/session';
import type { KeyValueStorage } from '@/services/key-value-storage/key-value-storage';

import { buildKey, listChildSegments } from './storage-keys';

interface StoredRecords {
  records: Map<string, SessionRecord>;
  /** Summaries that fail validation. They stay in storage. */
  unreadableIds: string[];
}

export interface RecordWrite {
  record: SessionRecord;
  /** Required when the session's series are not stored yet. */
  chunks?: readonly string[];
}

export type SeriesReference = Pick<Session, 'id' | 'chunkCount'>;

export function buildSummaryKey(sessionId: string): string {
  return buildKey('sessions', sessionId);
}

export function buildChunkKey(sessionId: string, chunkIndex: number): string {
  return buildKey('series', sessionId, chunkIndex);
}

function listChunkKeys({ id, chunkCount }: SeriesReference): string[] {
  return range(chunkCount).map((chunkIndex) => buildChunkKey(id, chunkIndex));
}

export class SessionRepository {
  constructor(private readonly storage: KeyValueStorage) {}

  /** Reads every summary and tombstone, and no series. */
  async readRecords(): Promise<StoredRecords> {
    const ids = listChildSegments(await this.storage.getAllKeys(), 'sessions').map(([id]) => id);
    const texts = new Map(await this.storage.multiGet(ids.map(buildSummaryKey)));
    const records = new Map<string, SessionRecord>();
    const unreadableIds: string[] = [];
    for (const id of ids) {
      const record = parseJson(texts.get(buildSummaryKey(id)) ?? '', sessionRecordSchema);
      if (record) records.set(id, record);
      else unreadableIds.push(id);
    }
    return { records, unreadableIds };
  }

  /** Writes the summary last, so that a stored summary always has all of its chunks. */
  async writeRecord({ record, chunks = [] }: RecordWrite): Promise<void> {
    for (const [chunkIndex, chunk] of chunks.entries()) {
      await this.storage.setItem(buildChunkKey(record.id, chunkIndex), chunk);
    }
    await this.storage.setItem(buildSummaryKey(record.id), JSON.stringify(record));
  }

  /** @throws UnreadableSeriesError when a chunk is missing. */
  async readChunks(session: SeriesReference): Promise<string[]> {
    const keys = listChunkKeys(session);
    const texts = new Map(await this.storage.multiGet(keys));
    return keys.map((key, chunkIndex) => {
      const text = texts.get(key);
      if (typeof text === 'string') return text;
      throw new UnreadableSeriesError(
        `chunkIndex ${chunkIndex} is missing for session ${session.id}`,
      );
    });
  }

  /** Removes the chunks of every tombstone in `records`. */
  async removeDeletedSeries(records: ReadonlyMap<string, SessionRecord>): Promise<void> {
    const keys = listChildSegments(await this.storage.getAllKeys(), 'series')
      .filter(([sessionId]) => records.get(sessionId)?.deleted)
      .map(([sessionId, chunkIndex]) => buildChunkKey(sessionId, Number(chunkIndex)));
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }
}
