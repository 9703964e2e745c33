import { hasRoute } from '../track/segments';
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
export function computeElapsedSec(
  { startTime, lastEventTime }: RecordingSnapshot,
  now: number,
): number {
  // `now` is before the last event when the device clock has been set back.
  return (Math.max(now, lastEventTime, startTime) - startTime) / 1000;
}

/** Returns whether ending the recording at `endTime` prompts the user to discard it. */
export function isShortRecording(recording: RecordingSnapshot, endTime: number): boolean {
  return (
    computeElapsedSec(recording, endTime) < MIN_SESSION_DURATION_SEC || !hasRoute(recording.points)
  );
}
