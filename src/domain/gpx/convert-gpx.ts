import type { CadenceSample, HrSample, SessionSeries, TrackPoint } from '../series/series';
import type { SessionInput } from '../session/build-session';
import type { PaddleType } from '../session/session';
import { dropSinglePointSegments } from '../track/segments';
import { TrackFilter } from '../track/track-filter';
import { getDeviceUtcOffsetMin } from '../utc-offset';
import { buildNotes, findPaddleType } from './gpx-details';
import { GpxError } from './gpx-error';
import { buildFlags } from './gpx-flags';
import type { GpxPoint } from './gpx-point';
import { diagnoseMissingRoute, listRecordedSegments } from './gpx-segments';
import { parseLocalOffsetMin } from './gpx-time';
import { deriveSessionId } from './import-identity';
import type { GpxDocument } from './parse-gpx';

/** Files converted from FIT have this heart rate or cadence where the sensor gave none. */
const INVALID_SENSOR_VALUE = 255;

export interface GpxSessionInput extends Omit<SessionInput, 'type'> {
  /** Null when the file names no paddle type. */
  type: PaddleType | null;
}

/** Applies the track rules. Each of `segments` starts a new segment, as Resume does. */
function buildSeries(segments: readonly GpxPoint[][]): SessionSeries {
  const points: TrackPoint[] = [];
  const cadence: CadenceSample[] = [];
  const heartRate: HrSample[] = [];
  for (const segment of segments) {
    const filter = new TrackFilter(-Infinity, points.at(-1));
    for (const gpxPoint of segment) {
      const point = filter.processFix(gpxPoint);
      if (!point) continue;
      points.push(point);
      const { t, bpm, spm } = gpxPoint;
      if (bpm >= 1 && bpm < INVALID_SENSOR_VALUE) heartRate.push({ t, bpm: Math.round(bpm) });
      // GPX has no stroke count.
      if (spm >= 0 && spm < INVALID_SENSOR_VALUE) cadence.push({ t, spm, strokesTotal: 0 });
    }
  }
  return { points: dropSinglePointSegments(points), cadence, heartRate };
}

/**
 * Converts all tracks of `document` to one session.
 * @throws GpxError when no route remains after the track rules.
 */
export function convertGpx(document: GpxDocument): GpxSessionInput {
  const segments = listRecordedSegments(document);
  const series = buildSeries(segments);
  const firstPoint = series.points.at(0);
  const lastPoint = series.points.at(-1);
  if (!firstPoint || !lastPoint) throw new GpxError(diagnoseMissingRoute(document));

  const id = deriveSessionId(firstPoint);
  const localOffsetMin = parseLocalOffsetMin(segments[0][0].timeText);
  return {
    id,
    type: findPaddleType(document),
    source: 'import',
    startTime: firstPoint.t,
    endTime: lastPoint.t,
    utcOffsetMin: localOffsetMin ?? getDeviceUtcOffsetMin(firstPoint.t),
    notes: buildNotes(document),
    flags: buildFlags(document.waypoints, series.points, id),
    series,
  };
}
