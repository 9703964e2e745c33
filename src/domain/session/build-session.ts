import { mean } from 'd3-array';

import type { SessionSeries } from '../series/series';
import { encodeSeries } from '../series/series-codec';
import { computeBestPace, computeFastestTimeSec, computePace } from '../track/pace';
import { buildRoutePreview } from '../track/route-preview';
import { dropSinglePointSegments } from '../track/segments';
import { buildTrackProfile, type TrackProfile } from '../track/track-profile';
import { BEST_EFFORT_DISTANCES_M, INITIAL_DEVICE_FIELDS, type Session } from './session';
import { computeStrokeStats } from './strokes';

export const MIN_ROUTE_POINT_COUNT = 2;

/** What the phone recorder, a watch or a GPX file supplies. */
export interface SessionInput
  extends
    Pick<Session, 'id' | 'type' | 'source' | 'utcOffsetMin' | 'flags'>,
    Partial<Pick<Session, 'notes' | 'energyKcal' | 'healthSaved'>> {
  startTime: number;
  endTime: number;
  series: SessionSeries;
}

/** A summary and its encoded series, ready to store. */
export interface EncodedSession {
  session: Session;
  chunks: string[];
}

function computeBestEfforts(profile: TrackProfile): Session['bestEfforts'] {
  return BEST_EFFORT_DISTANCES_M.flatMap((distanceM) => {
    const durationSec = computeFastestTimeSec(profile, distanceM);
    return durationSec === null ? [] : [{ distanceM, durationSec }];
  });
}

/** Computes every derived field. All session sources pass through this function. */
export function buildSession(input: SessionInput): EncodedSession {
  const points = dropSinglePointSegments(input.series.points);
  const chunks = encodeSeries({ ...input.series, points });
  const profile = buildTrackProfile(points);
  const movingSec = Math.round(profile.movingMs / 1000);
  const meanBpm = mean(input.series.heartRate, ({ bpm }) => bpm);
  const firstPoint = points.at(0);
  // Fix timestamps come from the satellites and can be ahead of the device clock.
  const endTime = Math.max(input.startTime, input.endTime, points.at(-1)?.t ?? -Infinity);
  const endedAt = new Date(endTime).toISOString();

  const session: Session = {
    id: input.id,
    type: input.type,
    source: input.source,
    state: 'saved',
    startedAt: new Date(input.startTime).toISOString(),
    endedAt,
    utcOffsetMin: input.utcOffsetMin,
    elapsedSec: Math.round((endTime - input.startTime) / 1000),
    movingSec,
    distanceM: profile.distanceM,
    avgPaceSecPerKm: computePace(movingSec, profile.distanceM),
    bestPaceSecPerKm: computeBestPace(profile),
    ...computeStrokeStats(input, input.series.cadence),
    avgHr: meanBpm === undefined ? null : Math.round(meanBpm),
    energyKcal: input.energyKcal ?? null,
    bestEfforts: computeBestEfforts(profile),
    wind: null,
    notes: input.notes ?? '',
    flags: input.flags,
    firstPoint: firstPoint ? { t: firstPoint.t, lat: firstPoint.lat, lon: firstPoint.lon } : null,
    routePreview: buildRoutePreview(points),
    pointCount: points.length,
    chunkCount: chunks.length,
    remoteActivityId: null,
    healthSaved: input.healthSaved ?? false,
    updatedAt: endedAt,
    deleted: false,
    ...INITIAL_DEVICE_FIELDS,
  };
  return { session, chunks };
}
