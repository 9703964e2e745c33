import { cumsum, range } from 'd3-array';

import type { TrackPoint } from '@/domain/series/series';
import type { SessionInput } from '@/domain/session/build-session';
import type { PaddleType, SessionSource } from '@/domain/session/session';
import { TrackFilter } from '@/domain/track/track-filter';
import { getDeviceUtcOffsetMin } from '@/domain/utc-offset';

import { generateUuid } from '../fakes/fake-id-generator';
import { computeEffort, createRoute, type RouteKind } from './sample-routes';
import { createSeededRandom } from './seeded-random';

export const CRUISING_SPEEDS_MPS: Record<PaddleType, number> = { kayak: 2.35, crew: 3.5, sup: 1.5 };
const CRUISING_CADENCES_SPM: Record<PaddleType, number> = { kayak: 58, crew: 23, sup: 0 };

export interface SampleSessionOptions {
  /** Decides the session id, the route's shape and the noise. */
  seed: number;
  type: PaddleType;
  source: SessionSource;
  routeKind: RouteKind;
  startTime: number;
  durationSec: number;
  /** Defaults to 1. */
  sampleIntervalSec?: number;
  flagLabels?: string[];
  notes?: string;
}

/** Generates a session whose fixes pass through the real track rules. */
export function createSampleSessionInput(options: SampleSessionOptions): SessionInput {
  const {
    seed,
    type,
    source,
    startTime,
    durationSec,
    sampleIntervalSec = 1,
    flagLabels = [],
  } = options;
  const generateRandom = createSeededRandom(seed);
  const id = generateUuid(generateRandom);
  const generateNoise = (amplitude: number): number => (generateRandom() * 2 - 1) * amplitude;

  const baseSpeedMps = CRUISING_SPEEDS_MPS[type] * (1 + generateNoise(0.08));
  const samples = range(0, durationSec + 1, sampleIntervalSec).map((elapsedSec) => {
    const effort = computeEffort(elapsedSec, seed);
    const warmUpDeficitBpm = 40 * Math.exp(-elapsedSec / 180);
    return {
      t: startTime + elapsedSec * 1000,
      speedMps: baseSpeedMps * (effort + generateNoise(0.08)),
      spm: Math.round(CRUISING_CADENCES_SPM[type] * effort + generateNoise(0.6)),
      bpm: Math.round(140 + 110 * (effort - 1) - warmUpDeficitBpm + generateNoise(1)),
    };
  });

  const distancesM = cumsum(samples, ({ speedMps }) => speedMps * sampleIntervalSec);
  const strokeTotals = cumsum(samples, ({ spm }) => (spm * sampleIntervalSec) / 60);
  const getPosition = createRoute(
    options.routeKind,
    Math.max(2000, distancesM[samples.length - 1] + 1),
    seed,
  );
  const filter = new TrackFilter(startTime);
  const points = samples.flatMap(({ t, speedMps }, index): TrackPoint | [] => {
    const fix = {
      t,
      ...getPosition(distancesM[index]),
      accuracyM: 4.5 + generateNoise(1.2),
      speedMps,
    };
    return filter.processFix(fix) ?? [];
  });

  const flags = flagLabels.map((label, index) => {
    const { t, lat, lon } =
      points[Math.floor((points.length * (index + 0.7)) / (flagLabels.length + 0.5))];
    return { id: generateUuid(generateRandom), t, lat, lon, label };
  });
  const cadence = samples.map(({ t, spm }, index) => ({
    t,
    spm,
    strokesTotal: Math.floor(strokeTotals[index]),
  }));
  const heartRate = samples.map(({ t, bpm }) => ({ t, bpm }));
  const isFromWatch = source === 'watch';

  return {
    id,
    type,
    source,
    startTime,
    endTime: startTime + durationSec * 1000,
    utcOffsetMin: getDeviceUtcOffsetMin(startTime),
    flags,
    notes: options.notes,
    series: {
      points,
      cadence: isFromWatch && type !== 'sup' ? cadence : [],
      heartRate: isFromWatch ? heartRate : [],
    },
  };
}
