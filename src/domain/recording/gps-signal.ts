import type { LocationFix } from '../series/series';
import { isAccurateFix } from '../track/track-filter';

const SIGNAL_TIMEOUT_MS = 15_000;

export interface ReceivedFix extends LocationFix {
  /** The device's time at delivery. `t` is satellite time, which can differ from it by minutes. */
  receivedTime: number;
}

/** `weak` means that fixes arrive but the track rules discard them. */
type GpsSignal = 'searching' | 'weak' | 'ready';

export function classifyGpsSignal(latestFix: ReceivedFix | null, now: number): GpsSignal {
  if (!latestFix || now - latestFix.receivedTime > SIGNAL_TIMEOUT_MS) return 'searching';
  return isAccurateFix(latestFix) ? 'ready' : 'weak';
}
