import type { Coordinate } from '../geo';
import type { LocationFix, TrackPoint } from '../series/series';
import type { SessionInput } from '../session/build-session';
import {
  MAX_FLAG_COUNT,
  MAX_FLAG_LABEL_LENGTH,
  MAX_NOTES_LENGTH,
  type Flag,
} from '../session/session';
import { truncateText } from '../text';
import { computeCurrentPace, computePace } from '../track/pace';
import { TrackFilter } from '../track/track-filter';
import { accumulateInterval, buildTrackProfile, type TrackTotals } from '../track/track-profile';
import type { ReceivedFix } from './gps-signal';
import { PositionTracker } from './position-tracker';
import type { RecordingFlag, RecordingHeader } from './recording-header';

/** A fix that is this much further ahead of the device clock than the last one has a wrong time. */
const MAX_CLOCK_LEAD_STEP_MS = 60_000;
const MAX_FLAG_POSITION_AGE_MS = 30_000;

export interface RecordingSnapshot extends RecordingHeader, TrackTotals {
  /** The same append-only array in every snapshot. Compare `pointCount` to detect a change. */
  points: readonly TrackPoint[];
  pointCount: number;
  currentPaceSecPerKm: number | null;
  avgPaceSecPerKm: number | null;
  isAutoPaused: boolean;
  /** The time of the latest point or user action. */
  lastEventTime: number;
  /** The best estimate of the current position. It also updates while paused. */
  position: LocationFix | null;
  /** The fix that arrived last, for the signal indicator. */
  latestFix: ReceivedFix | null;
}

export function listPositionedFlags(flags: readonly RecordingFlag[]): Flag[] {
  return flags.flatMap(({ position, ...flag }) => (position ? [{ ...flag, ...position }] : []));
}

function computeClockLeadMs(fix: ReceivedFix | null): number {
  return fix ? Math.max(0, fix.t - fix.receivedTime) : 0;
}

/** A saved flag needs a position. The labels of flags that never got one become the notes. */
function formatUnpositionedFlags(flags: readonly RecordingFlag[]): string {
  const lines = flags
    .filter(({ position, label }) => !position && label !== '')
    .map(({ label }) => `Flag: ${label}`);
  return truncateText(lines.join('\n'), MAX_NOTES_LENGTH);
}

/** The in-memory state of one phone recording. Each fix costs constant time. */
export class Recording {
  private readonly totals: TrackTotals;
  private readonly positionTracker: PositionTracker;
  private filter: TrackFilter;
  private latestFix: ReceivedFix | null = null;

  /** `header` is replaced on every change, never mutated. New points start a new segment. */
  constructor(
    public header: RecordingHeader,
    readonly points: TrackPoint[] = [],
  ) {
    const { distanceM, movingMs } = buildTrackProfile(points);
    this.totals = { distanceM, movingMs };
    this.positionTracker = new PositionTracker(header.lastActionTime);
    this.filter = new TrackFilter(header.stateChangeTime, points.at(-1));
  }

  addFix(fix: LocationFix, receivedTime: number): void {
    const previousLeadMs = computeClockLeadMs(this.latestFix);
    this.latestFix = { ...fix, receivedTime };
    // Accepting one fix from the future would make the track rules drop every fix until that time.
    if (computeClockLeadMs(this.latestFix) - previousLeadMs > MAX_CLOCK_LEAD_STEP_MS) return;

    this.positionTracker.addFix(fix);
    this.positionPendingFlags();

    // A batch delivered after Pause can still hold fixes from before it.
    if (this.header.state === 'paused' && fix.t > this.header.stateChangeTime) return;
    const point = this.filter.processFix(fix);
    if (!point) return;
    const previousPoint = this.points.at(-1);
    if (previousPoint) accumulateInterval(this.totals, previousPoint, point);
    this.points.push(point);
  }

  pauseTrack(now: number): void {
    const { state, stateChangeTime } = this.header;
    this.updateHeader({
      state: 'paused',
      stateChangeTime: state === 'paused' ? stateChangeTime : now,
      lastActionTime: now,
    });
  }

  /** Starts a new segment at `now`. During a delayed start, it also ends the countdown. */
  resumeTrack(now: number): void {
    this.updateHeader({
      state: 'recording',
      startTime:
        this.points.length === 0 ? Math.min(this.header.startTime, now) : this.header.startTime,
      stateChangeTime: now,
      lastActionTime: now,
    });
    this.filter = new TrackFilter(now, this.points.at(-1));
  }

  /** @throws RangeError when the recording already has MAX_FLAG_COUNT flags. */
  addFlag(id: string, now: number): RecordingFlag {
    if (this.header.flags.length >= MAX_FLAG_COUNT) {
      throw new RangeError(`Recording ${this.header.id} already has ${MAX_FLAG_COUNT} flags`);
    }
    const hasSignal = now - (this.latestFix?.receivedTime ?? -Infinity) <= MAX_FLAG_POSITION_AGE_MS;
    const flag = { id, t: now, label: '', position: hasSignal ? this.getCoordinate() : null };
    this.updateHeader({ flags: [...this.header.flags, flag], lastActionTime: now });
    return flag;
  }

  setFlagLabel(flagId: string, text: string): void {
    const label = truncateText(text.trim(), MAX_FLAG_LABEL_LENGTH);
    const flags = this.header.flags.map((flag) => (flag.id === flagId ? { ...flag, label } : flag));
    this.updateHeader({ flags });
  }

  getLastEventTime(): number {
    return Math.max(this.header.lastActionTime, this.points.at(-1)?.t ?? -Infinity);
  }

  createSnapshot(): RecordingSnapshot {
    const { distanceM, movingMs } = this.totals;
    return {
      ...this.header,
      distanceM,
      movingMs,
      points: this.points,
      pointCount: this.points.length,
      currentPaceSecPerKm: computeCurrentPace(this.points, distanceM),
      avgPaceSecPerKm: computePace(Math.round(movingMs / 1000), distanceM),
      isAutoPaused: this.points.at(-1)?.paused ?? false,
      lastEventTime: this.getLastEventTime(),
      position: this.getPosition(),
      latestFix: this.latestFix,
    };
  }

  /** Flags that still wait for a fix take the last known position. */
  createSessionInput(): SessionInput {
    this.positionPendingFlags();
    const { id, type, startTime, utcOffsetMin, flags } = this.header;
    return {
      id,
      type,
      source: 'phone',
      startTime,
      endTime: this.getLastEventTime(),
      utcOffsetMin,
      flags: listPositionedFlags(flags),
      notes: formatUnpositionedFlags(flags),
      series: { points: this.points, cadence: [], heartRate: [] },
    };
  }

  private getPosition(): LocationFix | null {
    return this.positionTracker.getPosition() ?? this.points.at(-1) ?? null;
  }

  private getCoordinate(): Coordinate | null {
    const position = this.getPosition();
    return position && { lat: position.lat, lon: position.lon };
  }

  private positionPendingFlags(): void {
    // Flags without a position are always the newest, so checking the last one is enough.
    if (this.header.flags.at(-1)?.position !== null) return;
    const position = this.getCoordinate();
    if (!position) return;
    const flags = this.header.flags.map((flag) => (flag.position ? flag : { ...flag, position }));
    this.updateHeader({ flags });
  }

  private updateHeader(changes: Partial<RecordingHeader>): void {
    this.header = { ...this.header, ...changes };
  }
}
