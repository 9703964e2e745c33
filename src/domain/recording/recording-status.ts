import { findFirstRoutePoint } from '../track/segments';
import { classifyGpsSignal } from './gps-signal';
import type { RecordingSnapshot } from './recording';

const MIN_SESSION_DURATION_SEC = 60;

export type RecordingStatus =
  'countdown' | 'recording' | 'paused' | 'autoPaused' | 'searching' | 'weakSignal' | 'signalLost';

export function getRecordingStatus(recording: RecordingSnapshot, now: number): RecordingStatus {
  if (recording.state === 'paused') return 'paused';
  // The point count excludes a recording whose device clock was set back.
  if (now < recording.startTime && recording.pointCount === 0) return 'countdown';
  if (!recording.latestFix) return 'searching';
  const signal = classifyGpsSignal(recording.latestFix, now);
  if (signal === 'searching') return 'signalLost';
  if (signal === 'weak') return 'weakSignal';
  return recording.isAutoPaused ? 'autoPaused' : 'recording';
}

/** Elapsed time includes pauses. It is 0 while a delayed start counts down. */
export function computeElapsedSec({ startTime }: { startTime: number }, now: number): number {
  return Math.max(0, (now - startTime) / 1000);
}

/** Returns whether at least 2 points would be saved. */
export function hasRoute({ points }: RecordingSnapshot): boolean {
  return findFirstRoutePoint(points) !== undefined;
}

/** Returns whether ending the recording at `endTime` prompts the user to discard it. */
export function isShortRecording(recording: RecordingSnapshot, endTime: number): boolean {
  return computeElapsedSec(recording, endTime) < MIN_SESSION_DURATION_SEC || !hasRoute(recording);
}
