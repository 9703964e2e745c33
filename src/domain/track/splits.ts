import { ascending, pairs, range } from 'd3-array';

import type { PaceUnit } from '../settings';
import { PACE_UNIT_METERS } from '../units';
import { computePace, MIN_PACE_DISTANCE_M } from './pace';
import { computeMovingMsAtDistance, SMOOTHING_RADIUS, type PaceBands } from './pace-bands';
import type { TrackProfile } from './track-profile';

/** A last split this close to a whole number of splits counts as whole, as 1.00 km reads. */
const WHOLE_SPLIT_TOLERANCE_M = 5;

/** The precision with which each unit's times are shown. */
const TIME_STEPS_MS: Record<PaceUnit, number> = { perKm: 1000, perMi: 1000, per500m: 100 };

export interface Split {
  distanceM: number;
  movingSec: number;
  /** Null for a partial split below MIN_PACE_DISTANCE_M. */
  paceSecPerKm: number | null;
  isPartial: boolean;
}

function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

/**
 * Returns one split for each `paceUnit` of distance, or none below MIN_PACE_DISTANCE_M. Times are
 * rounded at the boundaries, so the times that are shown add up to the session's moving time.
 */
export function computeSplits(profile: TrackProfile, paceUnit: PaceUnit): Split[] {
  if (profile.distanceM < MIN_PACE_DISTANCE_M) return [];
  const splitLengthM = PACE_UNIT_METERS[paceUnit];
  const starts = range(0, profile.distanceM - WHOLE_SPLIT_TOLERANCE_M, splitLengthM).map(
    (distanceM) => ({
      distanceM,
      movingMs: roundToStep(computeMovingMsAtDistance(profile, distanceM), TIME_STEPS_MS[paceUnit]),
    }),
  );
  const finish = { distanceM: profile.distanceM, movingMs: roundToStep(profile.movingMs, 1000) };

  return pairs([...starts, finish], (from, to) => {
    const distanceM = to.distanceM - from.distanceM;
    const movingSec = (to.movingMs - from.movingMs) / 1000;
    const isPartial = distanceM < splitLengthM - WHOLE_SPLIT_TOLERANCE_M;
    const paceSecPerKm = computePace(movingSec, isPartial ? distanceM : splitLengthM);
    return { distanceM, movingSec, paceSecPerKm, isPartial };
  });
}

/**
 * Returns the sorted paces that rank `splits` into bands: the map's, so that colours match its
 * legend. Splits shorter than the map's smoothing window vary more, so they rank among themselves.
 */
export function selectReferencePaces(splits: readonly Split[], bands: PaceBands): number[] {
  const smoothingWindowM = 2 * SMOOTHING_RADIUS * bands.sectionLengthM;
  if (splits.some(({ distanceM }) => distanceM >= smoothingWindowM)) return bands.sortedPaces;
  return splits.flatMap(({ paceSecPerKm }) => paceSecPerKm ?? []).sort(ascending);
}
