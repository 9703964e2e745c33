import type { RecordingHeader } from '@/domain/recording/recording-header';
import type { TrackPoint } from '@/domain/series/series';
import { encodePointChunk } from '@/domain/series/series-codec';
import type { KeyValueStorage } from '@/services/key-value-storage/key-value-storage';

import { buildKey } from './storage-keys';

const JOURNAL_CHUNK_POINT_COUNT = 120;

/** iOS keeps shorter values in one shared manifest file and rewrites all of it on each write. */
const MIN_CHUNK_LENGTH = 1025;

export function buildHeaderKey(recordingId: string): string {
  return buildKey('recordings', recordingId);
}

export function buildJournalChunkKey(recordingId: string, chunkIndex: number): string {
  return buildKey('journal', recordingId, chunkIndex);
}

/** The part of a journal that an earlier process wrote. */
interface JournalPrefix {
  pointCount: number;
  nextChunkIndex: number;
  readableChunkKeys: readonly string[];
}

const EMPTY_PREFIX: JournalPrefix = { pointCount: 0, nextChunkIndex: 0, readableChunkKeys: [] };

/** Writes one recording incrementally. The caller must not overlap calls. */
export class RecordingJournal {
  private storedHeader: RecordingHeader | null = null;
  private storedPointCount: number;
  private activeChunkIndex: number;
  private activeChunkOffset: number;
  private readonly chunkKeys: Set<string>;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly recordingId: string,
    prefix = EMPTY_PREFIX,
  ) {
    this.storedPointCount = prefix.pointCount;
    this.activeChunkIndex = prefix.nextChunkIndex;
    this.activeChunkOffset = prefix.pointCount;
    this.chunkKeys = new Set(prefix.readableChunkKeys);
  }

  /** Writes what is not stored yet. After a rejection, the next call continues from there. */
  async writeChanges(header: RecordingHeader, points: readonly TrackPoint[]): Promise<void> {
    if (header !== this.storedHeader) {
      await this.storage.setItem(buildHeaderKey(this.recordingId), JSON.stringify(header));
      this.storedHeader = header;
    }
    while (this.storedPointCount < points.length) await this.writeActiveChunk(points);
  }

  /** Removes the header last, so that an interrupted removal is found at the next launch. */
  async removeJournal(): Promise<void> {
    if (this.chunkKeys.size > 0) await this.storage.multiRemove([...this.chunkKeys]);
    await this.storage.removeItem(buildHeaderKey(this.recordingId));
  }

  private async writeActiveChunk(points: readonly TrackPoint[]): Promise<void> {
    const offset = this.activeChunkOffset;
    const chunkPoints = points.slice(offset, offset + JOURNAL_CHUNK_POINT_COUNT);
    const key = buildJournalChunkKey(this.recordingId, this.activeChunkIndex);
    this.chunkKeys.add(key);
    await this.storage.setItem(key, encodePointChunk(chunkPoints).padEnd(MIN_CHUNK_LENGTH));

    this.storedPointCount = offset + chunkPoints.length;
    if (chunkPoints.length === JOURNAL_CHUNK_POINT_COUNT) {
      this.activeChunkIndex += 1;
      this.activeChunkOffset = this.storedPointCount;
    }
  }
}
