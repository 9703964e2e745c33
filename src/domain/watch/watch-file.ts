import { z } from 'zod';

import { parseJson } from '../json';
import { STEPS_PER_DEGREE, STEPS_PER_MPS, STEPS_PER_SPM } from '../series/series';
import type { SessionSeries } from '../series/series';
import type { SessionInput } from '../session/build-session';
import {
  flagSchema,
  MAX_FLAG_COUNT,
  MAX_FLAG_LABEL_LENGTH,
  paddleTypeSchema,
  utcOffsetSchema,
} from '../session/session';
import { truncateText } from '../text';

export const WATCH_FILE_VERSION = 1;

interface IntegerRange {
  min: number;
  max: number;
}

/** A session's timestamps have four-digit years. */
const TIME_RANGE = { min: 0, max: Date.UTC(9999, 0) };
const LAT_RANGE = { min: -90 * STEPS_PER_DEGREE, max: 90 * STEPS_PER_DEGREE };
const LON_RANGE = { min: -180 * STEPS_PER_DEGREE, max: 180 * STEPS_PER_DEGREE };
const BOOLEAN_RANGE = { min: 0, max: 1 };
const UNSIGNED_RANGE = { min: 0, max: 2 ** 31 - 1 };

/** Rows of `t` and one integer for each of `valueRanges`, in ascending order of `t`. */
function createRowsSchema(...valueRanges: IntegerRange[]): z.ZodType<number[][], number[][]> {
  const ranges = [TIME_RANGE, ...valueRanges];
  const isInRange = (value: number, index: number): boolean =>
    Number.isInteger(value) && value >= ranges[index].min && value <= ranges[index].max;
  const isValidRow = (row: unknown): row is number[] =>
    Array.isArray(row) && row.length === ranges.length && row.every(isInRange);

  // Without a JIT, a zod check for each of several hundred thousand values takes seconds.
  return z.custom<number[][]>(
    (rows) =>
      Array.isArray(rows) &&
      rows.every(isValidRow) &&
      rows.every((row, index) => index === 0 || row[0] >= rows[index - 1][0]),
  );
}

const timeSchema = z.int().min(TIME_RANGE.min).max(TIME_RANGE.max);

const watchFileSchema = z.object({
  version: z.literal(WATCH_FILE_VERSION),
  id: z.uuid(),
  type: paddleTypeSchema,
  startTime: timeSchema,
  endTime: timeSchema,
  utcOffsetMin: utcOffsetSchema,
  healthSaved: z.boolean(),
  energyKcal: z.number().nonnegative().nullish(),
  flags: z.array(flagSchema.extend({ t: timeSchema, label: z.string() })),
  points: createRowsSchema(
    LAT_RANGE,
    LON_RANGE,
    UNSIGNED_RANGE,
    UNSIGNED_RANGE,
    BOOLEAN_RANGE,
    UNSIGNED_RANGE,
  ),
  cadence: createRowsSchema(UNSIGNED_RANGE, UNSIGNED_RANGE),
  heartRate: createRowsSchema(UNSIGNED_RANGE),
});

const newerFileSchema = z.object({ version: z.int().gt(WATCH_FILE_VERSION) });

export type WatchFile = z.infer<typeof watchFileSchema>;
export type WatchFileFault = 'invalid' | 'newerVersion';
type WatchFileResult = { input: SessionInput } | { fault: WatchFileFault };

function decodeRows({ points, cadence, heartRate }: WatchFile): SessionSeries {
  return {
    points: points.map(([t, lat, lon, accuracyM, speed, paused, segmentIndex]) => ({
      t,
      lat: lat / STEPS_PER_DEGREE,
      lon: lon / STEPS_PER_DEGREE,
      accuracyM,
      speedMps: speed / STEPS_PER_MPS,
      paused: paused === 1,
      segmentIndex,
    })),
    cadence: cadence.map(([t, spm, strokesTotal]) => ({
      t,
      spm: spm / STEPS_PER_SPM,
      strokesTotal,
    })),
    heartRate: heartRate.map(([t, bpm]) => ({ t, bpm })),
  };
}

function createSessionInput(file: WatchFile): SessionInput {
  const { id, type, startTime, endTime, utcOffsetMin, healthSaved, energyKcal } = file;
  return {
    id,
    type,
    source: 'watch',
    startTime,
    endTime,
    utcOffsetMin,
    healthSaved,
    energyKcal,
    // Excess flags and label text are truncated, so that they do not invalidate the file.
    flags: file.flags
      .slice(0, MAX_FLAG_COUNT)
      .map((flag) => ({ ...flag, label: truncateText(flag.label, MAX_FLAG_LABEL_LENGTH) })),
    series: decodeRows(file),
  };
}

/** Validates the file that the watch sent for `sessionId`. */
export function parseWatchFile(text: string, sessionId: string): WatchFileResult {
  const file = parseJson(text, watchFileSchema);
  if (file?.id === sessionId) return { input: createSessionInput(file) };
  return { fault: parseJson(text, newerFileSchema) ? 'newerVersion' : 'invalid' };
}
