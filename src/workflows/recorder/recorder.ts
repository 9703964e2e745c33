import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { Recording, type RecordingSnapshot } from '@/domain/recording/recording';
import type { RecordingFlag } from '@/domain/recording/recording-header';
import type { LocationFix } from '@/domain/series/series';
import type { PaddleType } from '@/domain/session/session';
import { getDeviceUtcOffsetMin } from '@/domain/utc-offset';
import type { Services } from '@/services/services';
import { RecordingJournal } from '@/storage/recording-journal';
import { readStoredRecordings } from '@/storage/recording-recovery';
import type { SessionStore } from '@/stores/session-store';

import type { SessionSaver } from '../session-saver';

const WRITE_RETRY_DELAY_MS = 5000;

/**
 * When the system restarts the process during a paddle, fixes keep arriving and nobody sees the
 * recovery prompt. They are recorded if they follow the last event within this time.
 */
const MAX_RECOVERY_GAP_MS = 15 * 60_000;

export interface RecorderState {
  recording: RecordingSnapshot | null;
  /** True while a recording from an earlier process waits for Resume or Save. */
  isInterrupted: boolean;
  /** True while part of the recording exists only in memory. */
  hasWriteFailed: boolean;
  /** True when storage holds recording data that fails validation. */
  hasUnreadableData: boolean;
}

interface ActiveRecording {
  recording: Recording;
  journal: RecordingJournal;
}

/** Records one paddle at a time. It needs no mounted screen. */
export class Recorder {
  readonly state = createStore<RecorderState>(() => ({
    recording: null,
    isInterrupted: false,
    hasWriteFailed: false,
    hasUnreadableData: false,
  }));
  /** Serialises fixes, user actions and their writes. */
  private readonly mutex = new Mutex();
  private active: ActiveRecording | null = null;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly services: Pick<Services, 'clock' | 'ids' | 'location' | 'storage'>,
    private readonly sessionStore: SessionStore,
    private readonly sessionSaver: SessionSaver,
  ) {}

  /** Loads an unfinished recording. `sessionStore` must be loaded first. */
  loadInterruptedRecording(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const storedRecordings = await readStoredRecordings(this.services.storage);
      for (const { header, points, journal } of storedRecordings) {
        if (!header) continue;
        const isSaved = this.sessionStore.state.getState().records.has(header.id);
        if (isSaved) await this.removeSavedJournal(journal);
        else this.active = { recording: new Recording(header, points), journal };
      }
      this.state.setState({
        recording: this.active?.recording.createSnapshot() ?? null,
        isInterrupted: this.active !== null,
        hasUnreadableData: storedRecordings.some((stored) => stored.hasUnreadableData),
      });
    });
  }

  /** Does nothing while a recording exists. Rejects when location updates cannot start. */
  startRecording(type: PaddleType, delaySec = 0): Promise<void> {
    const now = this.services.clock.getTime();
    const startTime = now + delaySec * 1000;
    return this.mutex.runExclusive(async () => {
      if (this.active) return;
      await this.services.location.startTracking();
      const id = this.services.ids.generateId();
      const recording = new Recording({
        id,
        type,
        state: 'recording',
        startTime,
        utcOffsetMin: getDeviceUtcOffsetMin(now),
        stateChangeTime: startTime,
        lastActionTime: now,
        flags: [],
      });
      this.active = { recording, journal: new RecordingJournal(this.services.storage, id) };
      await this.commitChanges(this.active);
    });
  }

  /** Continues an interrupted recording in the state it had. Rejects when location updates cannot start. */
  recoverRecording(): Promise<void> {
    return this.changeRecording(async (recording, now) => {
      await this.services.location.startTracking();
      if (recording.header.state === 'recording') recording.resumeTrack(now);
      this.state.setState({ isInterrupted: false });
    });
  }

  processFixes(fixes: readonly LocationFix[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (fixes.length === 0) return;
      const sortedFixes = [...fixes].sort((first, second) => first.t - second.t);
      const { active } = this;
      if (!active || this.exceedsRecoveryGap(active.recording, sortedFixes[0].t)) {
        await this.stopTracking();
        return;
      }
      const now = this.services.clock.getTime();
      for (const fix of sortedFixes) active.recording.addFix(fix, now);
      await this.commitChanges(active);
    });
  }

  pauseRecording(): Promise<void> {
    return this.changeRecording((recording, now) => recording.pauseTrack(now));
  }

  /** Ends a pause or the countdown of a delayed start. */
  resumeRecording(): Promise<void> {
    return this.changeRecording((recording, now) => {
      const { state, startTime } = recording.header;
      if (state === 'paused' || now < startTime) recording.resumeTrack(now);
    });
  }

  dropFlag(): Promise<RecordingFlag> {
    const flagId = this.services.ids.generateId();
    return this.changeRecording((recording, now) => recording.addFlag(flagId, now));
  }

  labelFlag(flagId: string, label: string): Promise<void> {
    return this.changeRecording((recording) => recording.setFlagLabel(flagId, label));
  }

  /**
   * Saves the recording and returns the session id. An interrupted recording ends at its last
   * event. When the save fails, this rejects and the recording stays available, paused.
   */
  finishRecording(): Promise<string> {
    const now = this.services.clock.getTime();
    return this.mutex.runExclusive(async () => {
      const active = this.getActiveRecording();
      const { recording, journal } = active;
      recording.pauseTrack(
        this.state.getState().isInterrupted ? recording.getLastEventTime() : now,
      );
      await this.commitChanges(active);
      await this.sessionSaver.saveRecordedSession(recording.createSessionInput());
      await this.removeSavedJournal(journal);
      await this.closeRecording();
      return recording.header.id;
    });
  }

  discardRecording(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.getActiveRecording().journal.removeJournal();
      await this.closeRecording();
    });
  }

  private getActiveRecording(): ActiveRecording {
    if (!this.active) throw new Error('No recording is active');
    return this.active;
  }

  private exceedsRecoveryGap(recording: Recording, fixTime: number): boolean {
    const gapMs = fixTime - recording.getLastEventTime();
    const { isInterrupted, recording: snapshot } = this.state.getState();
    // Once this process has recorded a fix, a later gap is an ordinary loss of signal.
    return isInterrupted && !snapshot?.latestFix && gapMs > MAX_RECOVERY_GAP_MS;
  }

  /** Passes `applyChange` the time of the user's action, not the time at which it gets the mutex. */
  private changeRecording<Result>(
    applyChange: (recording: Recording, now: number) => Result | Promise<Result>,
  ): Promise<Result> {
    const now = this.services.clock.getTime();
    return this.mutex.runExclusive(async () => {
      const active = this.getActiveRecording();
      const result = await applyChange(active.recording, now);
      await this.commitChanges(active);
      return result;
    });
  }

  private async commitChanges({ recording, journal }: ActiveRecording): Promise<void> {
    this.state.setState({ recording: recording.createSnapshot() });
    clearTimeout(this.retryTimer);
    try {
      await journal.writeChanges(recording.header, recording.points);
      if (this.state.getState().hasWriteFailed) this.state.setState({ hasWriteFailed: false });
    } catch {
      this.state.setState({ hasWriteFailed: true });
      this.retryTimer = setTimeout(() => void this.retryWrite(), WRITE_RETRY_DELAY_MS);
    }
  }

  private retryWrite(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.active) await this.commitChanges(this.active);
    });
  }

  private async closeRecording(): Promise<void> {
    clearTimeout(this.retryTimer);
    await this.stopTracking();
    this.active = null;
    this.state.setState({ recording: null, isInterrupted: false, hasWriteFailed: false });
  }

  private async stopTracking(): Promise<void> {
    // After a failure, the next fix that arrives without a recording repeats this call.
    await this.services.location.stopTracking().catch(() => undefined);
  }

  private async removeSavedJournal(journal: RecordingJournal): Promise<void> {
    // The session is stored, so a failed removal loses nothing. The next launch repeats it.
    await journal.removeJournal().catch(() => undefined);
  }
}
