import { STEPS_PER_DEGREE, STEPS_PER_MPS, STEPS_PER_SPM } from '@/domain/series/series';
import type { SessionInput } from '@/domain/session/build-session';
import { WATCH_FILE_VERSION, type WatchFile } from '@/domain/watch/watch-file';

/** Returns the file that a watch would write for `input`. */
export function encodeWatchFile(input: SessionInput): string {
  const { id, type, startTime, endTime, utcOffsetMin, flags, series } = input;
  return JSON.stringify({
    version: WATCH_FILE_VERSION,
    id,
    type,
    startTime,
    endTime,
    utcOffsetMin,
    healthSaved: false,
    flags,
    points: series.points.map((point) => [
      point.t,
      Math.round(point.lat * STEPS_PER_DEGREE),
      Math.round(point.lon * STEPS_PER_DEGREE),
      point.accuracyM,
      Math.round(point.speedMps * STEPS_PER_MPS),
      Number(point.paused),
      point.segmentIndex,
    ]),
    cadence: series.cadence.map(({ t, spm, strokesTotal }) => [
      t,
      Math.round(spm * STEPS_PER_SPM),
      strokesTotal,
    ]),
    heartRate: series.heartRate.map(({ t, bpm }) => [t, bpm]),
  } satisfies WatchFile);
}
