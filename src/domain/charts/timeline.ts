import { range } from 'd3-array';

import { interpolateAtTime } from '../series/interpolate';
import type { TrackPoint } from '../series/series';
import type { Session } from '../session/session';
import type { DistanceUnit } from '../settings';
import type { TrackProfile } from '../track/track-profile';
import { formatDistance, formatDuration, joinQuantity } from '../units';

/** More than a chart's width in points on a phone, so the cursor moves smoothly. */
const MAX_CURSOR_INTERVAL_COUNT = 400;

/** The elapsed-time axis that the charts, the map's cursor and the flags share. */
export interface Timeline {
  startTime: number;
  /** At least 1, so that the axis has a length. */
  durationSec: number;
  /** The evenly spaced times that the cursor can select, both ends included. */
  cursorTimes: number[];
  getDistanceM: (time: number) => number;
}

export function buildTimeline(
  { startedAt, elapsedSec }: Pick<Session, 'startedAt' | 'elapsedSec'>,
  points: readonly TrackPoint[],
  { cumulativeDistanceM }: TrackProfile,
): Timeline {
  const startTime = Date.parse(startedAt);
  const durationSec = Math.max(1, elapsedSec);
  const intervalCount = Math.min(MAX_CURSOR_INTERVAL_COUNT, durationSec);
  return {
    startTime,
    durationSec,
    cursorTimes: range(intervalCount + 1).map(
      (index) => startTime + Math.round((index * durationSec) / intervalCount) * 1000,
    ),
    getDistanceM: (time) =>
      points.length === 0
        ? 0
        : interpolateAtTime(points, time, (index) => cumulativeDistanceM[index]),
  };
}

/** Returns the elapsed time and the distance at `time`: `24:10 · 3.29 km`. */
export function formatTimelinePosition(
  timeline: Timeline,
  time: number,
  distanceUnit: DistanceUnit,
): string {
  const distance = formatDistance(timeline.getDistanceM(time), distanceUnit);
  return `${formatDuration((time - timeline.startTime) / 1000)} · ${joinQuantity(distance)}`;
}
