import type { RecordingSnapshot } from '../recording/recording';
import type { PaceUnit } from '../settings';
import { accumulateInterval, type TrackTotals } from '../track/track-profile';
import { formatCount, PACE_UNIT_METERS } from '../units';

type LiveTrack = Pick<RecordingSnapshot, 'points' | 'distanceM' | 'movingMs'>;

export const SPLIT_NAMES: Record<PaceUnit, string> = {
  perKm: 'kilometre',
  perMi: 'mile',
  per500m: '500 metres',
};

export function countCompletedSplits(distanceM: number, paceUnit: PaceUnit): number {
  return Math.floor(distanceM / PACE_UNIT_METERS[paceUnit]);
}

/** Searches from the end of the track, so that the cost does not grow with its length. */
function findMovingSecAtDistance(
  { points, distanceM, movingMs }: LiveTrack,
  targetM: number,
): number {
  const tail: TrackTotals = { distanceM: 0, movingMs: 0 };
  const tailLengthM = distanceM - targetM;
  for (let index = points.length - 1; index > 0; index--) {
    const shorterTail = { ...tail };
    accumulateInterval(tail, points[index - 1], points[index]);
    if (tail.distanceM <= tailLengthM) continue;
    const fraction =
      (tailLengthM - shorterTail.distanceM) / (tail.distanceM - shorterTail.distanceM);
    const tailMs = shorterTail.movingMs + fraction * (tail.movingMs - shorterTail.movingMs);
    return Math.round((movingMs - tailMs) / 1000);
  }
  return 0;
}

function formatSpokenDuration(durationSec: number): string {
  const parts = [
    { count: Math.floor(durationSec / 3600), noun: 'hour' },
    { count: Math.floor(durationSec / 60) % 60, noun: 'minute' },
    { count: durationSec % 60, noun: 'second' },
  ];
  return parts
    .filter(({ count }) => count > 0)
    .map(({ count, noun }) => formatCount(count, noun))
    .join(' ');
}

/** Returns the sentence for the newest completed split of `track`, which must have one. */
export function formatSplitAnnouncement(track: LiveTrack, paceUnit: PaceUnit): string {
  const splitCount = countCompletedSplits(track.distanceM, paceUnit);
  const splitLengthM = PACE_UNIT_METERS[paceUnit];
  const endSec = findMovingSecAtDistance(track, splitCount * splitLengthM);
  const startSec = findMovingSecAtDistance(track, (splitCount - 1) * splitLengthM);
  const distance =
    paceUnit === 'per500m'
      ? `${splitCount * splitLengthM} metres`
      : formatCount(splitCount, SPLIT_NAMES[paceUnit]);

  const total = `${distance} in ${formatSpokenDuration(endSec)}.`;
  if (splitCount === 1) return total;
  return `${total} Last ${SPLIT_NAMES[paceUnit]}, ${formatSpokenDuration(endSec - startSec)}.`;
}
