import { isValidCoordinate } from '../geo';
import type { LocationFix } from '../series/series';
import { TrackFilter } from '../track/track-filter';

const MAX_FILTERED_FIX_AGE_MS = 30_000;

/** Estimates where the boat is now, also while the recording is paused or counting down. */
export class PositionTracker {
  /** The newest fix of any accuracy. */
  private latestFix: LocationFix | null = null;
  private filteredFix: LocationFix | null = null;
  private readonly filter: TrackFilter;

  constructor(private readonly startTime: number) {
    this.filter = new TrackFilter(startTime);
  }

  addFix(fix: LocationFix): void {
    const isNewest = fix.t >= (this.latestFix?.t ?? this.startTime);
    if (!isNewest || !isValidCoordinate(fix) || (fix.accuracyM ?? 0) < 0) return;
    this.latestFix = fix;
    this.filteredFix = this.filter.processFix(fix) ?? this.filteredFix;
  }

  /** Prefers a fix that passed the track rules, unless an inaccurate one is much newer. */
  getPosition(): LocationFix | null {
    const { filteredFix, latestFix } = this;
    if (!filteredFix || !latestFix) return latestFix;
    return latestFix.t - filteredFix.t > MAX_FILTERED_FIX_AGE_MS ? latestFix : filteredFix;
  }
}
