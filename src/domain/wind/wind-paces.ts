import { group, sum } from 'd3-array';

import { computeBearingDeg, wrapDegrees } from '../geo';
import type { TrackPoint } from '../series/series';
import { computePace } from '../track/pace';
import { isMovingInterval } from '../track/segments';
import { accumulateInterval, type TrackTotals } from '../track/track-profile';

const WIND_SECTORS = ['into', 'across', 'with'] as const;
const SECTOR_HALF_WIDTH_DEG = 45;
const MIN_SECTOR_DISTANCE_M = 250;
/** Over a shorter distance, the bearing shows GPS noise instead of the boat's course. */
const LEG_DISTANCE_M = 25;

/** The direction of travel relative to the wind. */
export type WindSector = (typeof WIND_SECTORS)[number];

export interface WindPace {
  sector: WindSector;
  distanceM: number;
  paceSecPerKm: number | null;
}

interface Leg extends TrackTotals {
  start: TrackPoint;
  end: TrackPoint;
}

/** Divides the moving parts of a track into legs of about LEG_DISTANCE_M. */
function splitIntoLegs(points: readonly TrackPoint[]): Leg[] {
  const legs: Leg[] = [];
  let leg: Leg | undefined;
  for (let index = 1; index < points.length; index++) {
    const from = points[index - 1];
    const to = points[index];
    if (!isMovingInterval(from, to)) continue;
    if (!leg || leg.end !== from || leg.distanceM >= LEG_DISTANCE_M) {
      leg = { start: from, end: from, distanceM: 0, movingMs: 0 };
      legs.push(leg);
    }
    accumulateInterval(leg, from, to);
    leg.end = to;
  }
  return legs;
}

function classifyLeg({ start, end }: Leg, windDirDeg: number): WindSector {
  const angleDeg = Math.abs(wrapDegrees(computeBearingDeg(start, end) - windDirDeg));
  if (angleDeg <= SECTOR_HALF_WIDTH_DEG) return 'into';
  return angleDeg >= 180 - SECTOR_HALF_WIDTH_DEG ? 'with' : 'across';
}

/** Returns the average pace in each sector that has at least MIN_SECTOR_DISTANCE_M. */
export function computeWindPaces(points: readonly TrackPoint[], windDirDeg: number): WindPace[] {
  const legsBySector = group(splitIntoLegs(points), (leg) => classifyLeg(leg, windDirDeg));
  return WIND_SECTORS.map((sector) => {
    const legs = legsBySector.get(sector) ?? [];
    const distanceM = sum(legs, (leg) => leg.distanceM);
    const movingSec = sum(legs, (leg) => leg.movingMs) / 1000;
    return { sector, distanceM, paceSecPerKm: computePace(movingSec, distanceM) };
  }).filter(({ distanceM }) => distanceM >= MIN_SECTOR_DISTANCE_M);
}
