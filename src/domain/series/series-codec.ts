import { splitIntoBatches } from '../batches';
import { parseJson } from '../json';
import { CHUNK_VERSION, chunkSchema, MAX_CHUNK_ROW_COUNT } from './chunk-schema';
import type { CadenceChunk, HeartRateChunk, PointChunk } from './chunk-schema';
import { decodeDeltas, decodeRuns, encodeDeltas, encodeRuns } from './column-codec';
import { STEPS_PER_DEGREE, STEPS_PER_MPS, STEPS_PER_SPM } from './series';
import type { CadenceSample, HrSample, SessionSeries, TrackPoint } from './series';

/** A chunk is missing or fails validation. */
export class UnreadableSeriesError extends Error {}

export function encodePointChunk(points: readonly TrackPoint[]): string {
  return JSON.stringify({
    version: CHUNK_VERSION,
    kind: 'points',
    t: encodeDeltas(points, (point) => point.t),
    lat: encodeDeltas(points, (point) => point.lat * STEPS_PER_DEGREE),
    lon: encodeDeltas(points, (point) => point.lon * STEPS_PER_DEGREE),
    accuracy: encodeDeltas(points, (point) => point.accuracyM),
    speed: encodeDeltas(points, (point) => point.speedMps * STEPS_PER_MPS),
    paused: encodeRuns(points, (point) => Number(point.paused)),
    segment: encodeRuns(points, (point) => point.segmentIndex),
  } satisfies PointChunk);
}

function encodeCadenceChunk(samples: readonly CadenceSample[]): string {
  return JSON.stringify({
    version: CHUNK_VERSION,
    kind: 'cadence',
    t: encodeDeltas(samples, (sample) => sample.t),
    spm: encodeDeltas(samples, (sample) => sample.spm * STEPS_PER_SPM),
    strokes: encodeDeltas(samples, (sample) => sample.strokesTotal),
  } satisfies CadenceChunk);
}

function encodeHeartRateChunk(samples: readonly HrSample[]): string {
  return JSON.stringify({
    version: CHUNK_VERSION,
    kind: 'heartRate',
    t: encodeDeltas(samples, (sample) => sample.t),
    bpm: encodeDeltas(samples, (sample) => sample.bpm),
  } satisfies HeartRateChunk);
}

function decodePoints(chunk: PointChunk): TrackPoint[] {
  const t = decodeDeltas(chunk.t);
  const lat = decodeDeltas(chunk.lat);
  const lon = decodeDeltas(chunk.lon);
  const accuracy = decodeDeltas(chunk.accuracy);
  const speed = decodeDeltas(chunk.speed);
  const paused = decodeRuns(chunk.paused);
  const segment = decodeRuns(chunk.segment);
  return chunk.t.map((_, index) => ({
    t: t[index],
    lat: lat[index] / STEPS_PER_DEGREE,
    lon: lon[index] / STEPS_PER_DEGREE,
    accuracyM: accuracy[index],
    speedMps: speed[index] / STEPS_PER_MPS,
    paused: paused[index] === 1,
    segmentIndex: segment[index],
  }));
}

function decodeCadence(chunk: CadenceChunk): CadenceSample[] {
  const t = decodeDeltas(chunk.t);
  const spm = decodeDeltas(chunk.spm);
  const strokes = decodeDeltas(chunk.strokes);
  return chunk.t.map((_, index) => ({
    t: t[index],
    spm: spm[index] / STEPS_PER_SPM,
    strokesTotal: strokes[index],
  }));
}

function decodeHeartRate(chunk: HeartRateChunk): HrSample[] {
  const t = decodeDeltas(chunk.t);
  const bpm = decodeDeltas(chunk.bpm);
  return chunk.t.map((_, index) => ({ t: t[index], bpm: bpm[index] }));
}

/** Returns null when `text` is not a valid point chunk. */
export function decodePointChunk(text: string): TrackPoint[] | null {
  const chunk = parseJson(text, chunkSchema);
  return chunk?.kind === 'points' ? decodePoints(chunk) : null;
}

/** Returns the chunks that both local storage and cloud sync hold. */
export function encodeSeries({ points, cadence, heartRate }: SessionSeries): string[] {
  return [
    ...splitIntoBatches(points, MAX_CHUNK_ROW_COUNT).map(encodePointChunk),
    ...splitIntoBatches(cadence, MAX_CHUNK_ROW_COUNT).map(encodeCadenceChunk),
    ...splitIntoBatches(heartRate, MAX_CHUNK_ROW_COUNT).map(encodeHeartRateChunk),
  ];
}

/** @throws UnreadableSeriesError when a chunk fails validation. */
export function decodeSeries(chunks: readonly string[]): SessionSeries {
  const points: TrackPoint[] = [];
  const cadence: CadenceSample[] = [];
  const heartRate: HrSample[] = [];
  for (const [chunkIndex, text] of chunks.entries()) {
    const chunk = parseJson(text, chunkSchema);
    if (!chunk) throw new UnreadableSeriesError(`chunkIndex ${chunkIndex} failed validation`);
    if (chunk.kind === 'points') points.push(...decodePoints(chunk));
    else if (chunk.kind === 'cadence') cadence.push(...decodeCadence(chunk));
    else heartRate.push(...decodeHeartRate(chunk));
  }
  return { points, cadence, heartRate };
}
