import type { Coordinate } from '../geo';

/** A location as the platform reports it. Every `t` in the project is in epoch milliseconds. */
export interface LocationFix extends Coordinate {
  t: number;
  /** Null when the source reports no accuracy, as in a GPX file. */
  accuracyM: number | null;
  speedMps: number | null;
}

/** A fix that passed the track rules. */
export interface TrackPoint extends Coordinate {
  t: number;
  /** 0 when the source reported no accuracy. */
  accuracyM: number;
  speedMps: number;
  /** True when auto-pause excludes the interval that ends at this point. */
  paused: boolean;
  /** Nothing is measured or drawn between points whose `segmentIndex` differs. */
  segmentIndex: number;
}

export interface CadenceSample {
  t: number;
  spm: number;
  strokesTotal: number;
}

export interface HrSample {
  t: number;
  bpm: number;
}

/** The time series of one session, each in ascending order of `t`. Immutable after save. */
export interface SessionSeries {
  points: readonly TrackPoint[];
  cadence: readonly CadenceSample[];
  heartRate: readonly HrSample[];
}

/** Stored integer steps per unit: 1e-7 degrees, 0.1 m/s and 0.1 spm. Other values are integers. */
export const STEPS_PER_DEGREE = 1e7;
export const STEPS_PER_MPS = 10;
export const STEPS_PER_SPM = 10;

/** Rounds `value` to the precision that storage keeps. */
export function quantizeValue(value: number, stepsPerUnit: number): number {
  // Adding 0 converts -0, which JSON cannot represent, to 0.
  return Math.round(value * stepsPerUnit) / stepsPerUnit + 0;
}
