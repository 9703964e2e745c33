import { z } from 'zod';

import { countRunRows } from './column-codec';

export const CHUNK_VERSION = 1;

/** Two hours at 1 Hz: about 150 KB, below the value limits of Android storage and Firestore. */
export const MAX_CHUNK_ROW_COUNT = 7200;

// One native `every` call is much faster without a JIT than a zod check per element.
const columnSchema = z.custom<number[]>(
  (value) =>
    Array.isArray(value) &&
    value.length <= MAX_CHUNK_ROW_COUNT &&
    value.every(Number.isSafeInteger),
  `Expected an array of at most ${MAX_CHUNK_ROW_COUNT} integers`,
);
const runsSchema = z.array(z.tuple([z.int().nonnegative(), z.int().positive()]));
const baseSchema = z.object({ version: z.literal(CHUNK_VERSION), t: columnSchema });
const ROW_COUNT_MESSAGE = 'Every column must have as many rows as column t';

const pointChunkSchema = baseSchema
  .extend({
    kind: z.literal('points'),
    lat: columnSchema,
    lon: columnSchema,
    accuracy: columnSchema,
    speed: columnSchema,
    paused: runsSchema,
    segment: runsSchema,
  })
  .refine(
    ({ t, lat, lon, accuracy, speed, paused, segment }) =>
      [lat, lon, accuracy, speed].every((column) => column.length === t.length) &&
      [paused, segment].every((runs) => countRunRows(runs) === t.length),
    ROW_COUNT_MESSAGE,
  );

const cadenceChunkSchema = baseSchema
  .extend({ kind: z.literal('cadence'), spm: columnSchema, strokes: columnSchema })
  .refine(
    ({ t, spm, strokes }) => spm.length === t.length && strokes.length === t.length,
    ROW_COUNT_MESSAGE,
  );

const heartRateChunkSchema = baseSchema
  .extend({ kind: z.literal('heartRate'), bpm: columnSchema })
  .refine(({ t, bpm }) => bpm.length === t.length, ROW_COUNT_MESSAGE);

export const chunkSchema = z.discriminatedUnion('kind', [
  pointChunkSchema,
  cadenceChunkSchema,
  heartRateChunkSchema,
]);

export type PointChunk = z.infer<typeof pointChunkSchema>;
export type CadenceChunk = z.infer<typeof cadenceChunkSchema>;
export type HeartRateChunk = z.infer<typeof heartRateChunkSchema>;
