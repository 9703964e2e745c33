import { computeDistanceM } from '../geo';
import type { LocationFix } from '../series/series';

export const MIN_MOVING_SPEED_MPS = 0.3;
const AUTO_PAUSE_DELAY_MS = 10_000;
const DISPLACEMENT_WINDOW_MS = 10_000;

export interface Movement {
  speedMps: number;
  paused: boolean;
}

/** Classifies each interval of one segment as moving or auto-paused. */
export class AutoPauseDetector {
  /** Starts at the newest fix that is at least DISPLACEMENT_WINDOW_MS old, if there is one. */
  private readonly window: LocationFix[];
  private lastMovingTime: number;

  constructor(firstFix: LocationFix) {
    this.window = [firstFix];
    this.lastMovingTime = firstFix.t;
  }

  /** Classifies the interval that ends at `fix`, which must be newer than the previous fix. */
  classifyInterval(fix: LocationFix): Movement {
    this.window.push(fix);
    while (fix.t - this.window[1].t >= DISPLACEMENT_WINDOW_MS) this.window.shift();

    const speedMps = this.estimateSpeedMps(fix);
    if (speedMps >= MIN_MOVING_SPEED_MPS) this.lastMovingTime = fix.t;
    return { speedMps, paused: fix.t - this.lastMovingTime > AUTO_PAUSE_DELAY_MS };
  }

  private estimateSpeedMps(fix: LocationFix): number {
    const previousFix = this.window[this.window.length - 2];
    const followsSignalGap = fix.t - previousFix.t > DISPLACEMENT_WINDOW_MS;
    // An unknown speed is -1 on iOS and 0 on Android.
    if (!followsSignalGap && fix.speedMps !== null && fix.speedMps > 0) return fix.speedMps;

    const oldestFix = this.window[0];
    return computeDistanceM(oldestFix, fix) / ((fix.t - oldestFix.t) / 1000);
  }
}
