import {
  buildPaceRuns,
  buildSensorRuns,
  listPauses,
  type ChartRun,
} from '@/domain/charts/chart-runs';
import { buildChartSeries, type ChartSeries } from '@/domain/charts/chart-series';
import { buildTimeline, type Timeline } from '@/domain/charts/timeline';
import { buildRouteGeometry } from '@/domain/map/route-geometry';
import { buildSessionRoute, type SessionRoute } from '@/domain/map/session-route';
import type { SessionSeries } from '@/domain/series/series';
import { decodeSeries } from '@/domain/series/series-codec';
import type { Session } from '@/domain/session/session';
import { computePaceBands, type PaceBands } from '@/domain/track/pace-bands';
import { buildTrackProfile, type TrackProfile } from '@/domain/track/track-profile';

import { yieldToEventLoop } from './yield-to-event-loop';

/** One chunk of each series holds two hours, which is too little work to divide. */
const MAX_UNINTERRUPTED_CHUNK_COUNT = 3;

/** What Session Detail draws. No edit, setting or screen size changes it. */
export interface SessionAnalysis {
  series: SessionSeries;
  profile: TrackProfile;
  bands: PaceBands;
  timeline: Timeline;
  /** Null for a session without points. */
  route: SessionRoute | null;
  /** A chart is null when it has no samples. */
  charts: Record<'pace' | 'cadence' | 'heartRate', ChartSeries | null>;
}

function joinSeries(parts: readonly SessionSeries[]): SessionSeries {
  return {
    points: parts.flatMap((part) => part.points),
    cadence: parts.flatMap((part) => part.cadence),
    heartRate: parts.flatMap((part) => part.heartRate),
  };
}

/**
 * Decodes and analyses `chunks`. For a long session, touches and renders run between the steps, and
 * aborting `signal` rejects at the next step.
 * @throws UnreadableSeriesError when a chunk fails validation.
 */
export async function analyzeSession(
  session: Pick<Session, 'startedAt' | 'elapsedSec'>,
  chunks: readonly string[],
  signal: AbortSignal,
): Promise<SessionAnalysis> {
  const runStep = async <Result>(computeResult: () => Result): Promise<Result> => {
    if (chunks.length > MAX_UNINTERRUPTED_CHUNK_COUNT) await yieldToEventLoop(signal);
    return computeResult();
  };

  const parts: SessionSeries[] = [];
  for (const chunk of chunks) parts.push(await runStep(() => decodeSeries([chunk])));
  const series = joinSeries(parts);
  const { points, cadence, heartRate } = series;

  const profile = await runStep(() => buildTrackProfile(points));
  const bands = computePaceBands(profile);
  const timeline = buildTimeline(session, points, profile);
  const geometry = await runStep(() =>
    points.length > 0 ? buildRouteGeometry(points, profile, bands) : null,
  );
  const route = geometry && buildSessionRoute(points, geometry, timeline.cursorTimes);

  const pauses = listPauses(points);
  const buildChart = (buildRuns: () => ChartRun[]): Promise<ChartSeries | null> =>
    runStep(() => buildChartSeries(buildRuns(), timeline));
  const charts = {
    pace: await buildChart(() => buildPaceRuns(points, profile)),
    cadence: await buildChart(() => buildSensorRuns(cadence, ({ spm }) => spm, pauses)),
    heartRate: await buildChart(() => buildSensorRuns(heartRate, ({ bpm }) => bpm, pauses)),
  };
  return { series, profile, bands, timeline, route, charts };
}
