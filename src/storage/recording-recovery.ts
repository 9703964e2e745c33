import { ascending } from 'd3-array';

import { parseJson } from '@/domain/json';
import { recordingHeaderSchema, type RecordingHeader } from '@/domain/recording/recording-header';
import type { TrackPoint } from '@/domain/series/series';
import { decodePointChunk } from '@/domain/series/series-codec';
import type { KeyValueStorage } from '@/services/key-value-storage/key-value-storage';

import { buildHeaderKey, buildJournalChunkKey, RecordingJournal } from './recording-journal';
import { listChildSegments } from './storage-keys';

interface StoredRecording {
  /** Null when the stored header fails validation. */
  header: RecordingHeader | null;
  /** The points of every readable chunk. */
  points: TrackPoint[];
  /** Appends after the stored chunks, and never overwrites or removes an unreadable one. */
  journal: RecordingJournal;
  hasUnreadableData: boolean;
}

async function readRecording(
  storage: KeyValueStorage,
  allKeys: readonly string[],
  recordingId: string,
): Promise<StoredRecording> {
  const headerText = await storage.getItem(buildHeaderKey(recordingId));
  const header = parseJson(headerText ?? '', recordingHeaderSchema) ?? null;

  const chunkIndexes = listChildSegments(allKeys, 'journal', recordingId)
    .map(([chunkIndex]) => Number(chunkIndex))
    .sort(ascending);
  const chunkKeys = chunkIndexes.map((chunkIndex) => buildJournalChunkKey(recordingId, chunkIndex));
  const texts = new Map(await storage.multiGet(chunkKeys));
  const chunks = chunkKeys.map((key) => decodePointChunk(texts.get(key) ?? ''));
  const points = chunks.flatMap((chunkPoints) => chunkPoints ?? []);

  const journal = new RecordingJournal(storage, recordingId, {
    pointCount: points.length,
    nextChunkIndex: (chunkIndexes.at(-1) ?? -1) + 1,
    readableChunkKeys: chunkKeys.filter((_, index) => chunks[index] !== null),
  });
  return { header, points, journal, hasUnreadableData: !header || chunks.includes(null) };
}

/** Reads the recordings that an earlier process did not finish or did not remove. */
export async function readStoredRecordings(storage: KeyValueStorage): Promise<StoredRecording[]> {
  const allKeys = await storage.getAllKeys();
  return Promise.all(
    listChildSegments(allKeys, 'recordings').map(([id]) => readRecording(storage, allKeys, id)),
  );
}
