import { ascending, bisectLeft, bisectRight, quantileSorted, range } from 'd3-array';

import { interpolateMovingMs, MIN_PACE_DISTANCE_M } from './pace';
import type { TrackProfile } from './track-profile';

export const PACE_BAND_COUNT = 5;
const MIDDLE_BAND_INDEX = 2;

/** The track is divided into sections of equal distance, and each section has one colour. */
const MIN_SECTION_LENGTH_M = 40;
const MAX_SECTION_COUNT = 60;
/** A section's pace is measured over this many section lengths on each side of its centre. */
export const SMOOTHING_RADIUS = 1.5;
/** Paces that differ by less than this ratio rank as equal, so a constant pace is one colour. */
const EQUAL_PACE_RATIO = 1.015;

export interface PaceBands {
  sectionLengthM: number;
  /** The band of each section along the track, from 0 (slow) to 4 (fast). */
  sectionBands: number[];
  /** The smoothed pace of every section in seconds per kilometre, ascending. */
  sortedPaces: number[];
}

/** Returns the moving time at which the track reaches `distanceM`. */
export function computeMovingMsAtDistance(profile: TrackProfile, distanceM: number): number {
  if (distanceM <= 0) return 0;
  if (distanceM >= profile.distanceM) return profile.movingMs;
  return interpolateMovingMs(
    profile,
    bisectLeft(profile.cumulativeDistanceM, distanceM),
    distanceM,
  );
}

function computeSmoothedPace(profile: TrackProfile, centerM: number, radiusM: number): number {
  const startM = Math.max(0, centerM - radiusM);
  const endM = Math.min(profile.distanceM, centerM + radiusM);
  const durationMs =
    computeMovingMsAtDistance(profile, endM) - computeMovingMsAtDistance(profile, startM);
  // Milliseconds per metre equal seconds per kilometre.
  return durationMs / (endM - startM);
}

/** Replaces each inner value with the median of three, so that no single section stands out. */
function applyMedianFilter(values: readonly number[]): number[] {
  const filtered = [...values];
  for (let index = 1; index < filtered.length - 1; index++) {
    filtered[index] = filtered.slice(index - 1, index + 2).sort(ascending)[1];
  }
  return filtered;
}

/** Returns the quantile band of `paceSecPerKm` among `sortedPaces`, from 0 (slow) to 4 (fast). */
export function classifyPace(sortedPaces: readonly number[], paceSecPerKm: number): number {
  if (sortedPaces.length === 0) return MIDDLE_BAND_INDEX;
  const firstEqualIndex = bisectLeft(sortedPaces, paceSecPerKm / EQUAL_PACE_RATIO);
  const firstSlowerIndex = bisectRight(sortedPaces, paceSecPerKm * EQUAL_PACE_RATIO);
  const slowerCount = sortedPaces.length - (firstEqualIndex + firstSlowerIndex) / 2;
  return Math.min(
    PACE_BAND_COUNT - 1,
    Math.floor((slowerCount * PACE_BAND_COUNT) / sortedPaces.length),
  );
}

export function computePaceBands(profile: TrackProfile): PaceBands {
  if (profile.distanceM < MIN_PACE_DISTANCE_M) {
    return {
      sectionLengthM: MIN_PACE_DISTANCE_M,
      sectionBands: [MIDDLE_BAND_INDEX],
      sortedPaces: [],
    };
  }
  const sectionCount = Math.min(
    MAX_SECTION_COUNT,
    Math.floor(profile.distanceM / MIN_SECTION_LENGTH_M),
  );
  const sectionLengthM = profile.distanceM / sectionCount;
  const smoothedPaces = range(sectionCount).map((index) =>
    computeSmoothedPace(profile, (index + 0.5) * sectionLengthM, SMOOTHING_RADIUS * sectionLengthM),
  );
  const paces = applyMedianFilter(smoothedPaces);
  const sortedPaces = [...paces].sort(ascending);
  return {
    sectionLengthM,
    sectionBands: paces.map((pace) => classifyPace(sortedPaces, pace)),
    sortedPaces,
  };
}

export function getBandAtDistance(
  { sectionLengthM, sectionBands }: PaceBands,
  distanceM: number,
): number {
  return sectionBands[Math.min(sectionBands.length - 1, Math.floor(distanceM / sectionLengthM))];
}

/** Returns the four paces that separate the bands, slowest first, or none when the route has one colour. */
export function listBandThresholds({ sectionBands, sortedPaces }: PaceBands): number[] {
  if (new Set(sectionBands).size === 1) return [];
  return range(PACE_BAND_COUNT - 1, 0, -1).flatMap(
    (index) => quantileSorted(sortedPaces, index / PACE_BAND_COUNT) ?? [],
  );
}
