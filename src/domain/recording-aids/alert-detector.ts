import { computeDistanceM, type Coordinate } from '../geo';
import type { RecordingSnapshot } from '../recording/recording';
import { isAccurateFix } from '../track/track-filter';
import { computeDaylight, formatDaylight } from './daylight';

const SUNSET_THRESHOLDS_SEC = [30 * 60, 60 * 60];
const MAX_PAUSED_DISTANCE_M = 200;

export interface RecordingAlert {
  kind: 'sunset' | 'movingWhilePaused';
  title: string;
  message: string;
  time: number;
}

/** Raises each alert of one recording once: per sunset threshold, and per pause. */
export class AlertDetector {
  private lastSunsetThresholdSec = Infinity;
  private pausePosition: Coordinate | null = null;
  private hasPauseAlertFired = false;

  detectAlert(recording: RecordingSnapshot, now: number): RecordingAlert | null {
    return this.detectMovementWhilePaused(recording, now) ?? this.detectSunset(recording, now);
  }

  private detectMovementWhilePaused(
    { state, position }: RecordingSnapshot,
    now: number,
  ): RecordingAlert | null {
    if (state !== 'paused') {
      this.pausePosition = null;
      this.hasPauseAlertFired = false;
      return null;
    }
    if (this.hasPauseAlertFired || !position || !isAccurateFix(position)) return null;
    this.pausePosition ??= position;
    if (computeDistanceM(this.pausePosition, position) < MAX_PAUSED_DISTANCE_M) return null;

    this.hasPauseAlertFired = true;
    return {
      kind: 'movingWhilePaused',
      title: 'Still paused',
      message: 'You’re moving, but not recording',
      time: now,
    };
  }

  private detectSunset({ position }: RecordingSnapshot, now: number): RecordingAlert | null {
    if (!position) return null;
    const daylight = computeDaylight(position, now);
    if (daylight.nextEvent !== 'sunset') {
      // Re-arms the thresholds for the next evening of a multi-day recording.
      this.lastSunsetThresholdSec = Infinity;
      return null;
    }
    const thresholdSec = SUNSET_THRESHOLDS_SEC.find(
      (limitSec) => daylight.remainingSec <= limitSec,
    );
    if (thresholdSec === undefined || thresholdSec >= this.lastSunsetThresholdSec) return null;

    this.lastSunsetThresholdSec = thresholdSec;
    return {
      kind: 'sunset',
      title: formatDaylight(daylight),
      message: 'Allow time to get off the water',
      time: now,
    };
  }
}
