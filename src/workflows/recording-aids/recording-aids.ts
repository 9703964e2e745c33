import { createStore } from 'zustand/vanilla';

import type { RecordingSnapshot } from '@/domain/recording/recording';
import { AlertDetector, type RecordingAlert } from '@/domain/recording-aids/alert-detector';
import {
  countCompletedSplits,
  formatSplitAnnouncement,
} from '@/domain/recording-aids/split-announcement';
import type { Unsubscribe } from '@/services/unsubscribe';

import type { Recorder, RecorderState } from '../recorder/recorder';
import type { BackgroundWorkflow, WorkflowContext } from '../workflow';

/** Fixes also trigger the check. The timer covers a lost signal. */
const ALERT_CHECK_INTERVAL_MS = 30_000;
const SUNSET_BANNER_DURATION_MS = 3 * 60_000;

export const WRITE_FAILURE_TEXT = {
  title: 'Storage full',
  message: 'Still recording. Free up space so that your paddle can be saved.',
};

/** Spoken splits and the alerts of a recording. They work with the screen locked. */
export class RecordingAids implements BackgroundWorkflow {
  readonly state = createStore<{ alert: RecordingAlert | null }>(() => ({ alert: null }));
  private alertDetector = new AlertDetector();
  private checkTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly context: WorkflowContext,
    private readonly recorder: Recorder,
  ) {}

  startWorkflow(): Unsubscribe {
    const unsubscribe = this.recorder.state.subscribe((state, previousState) =>
      this.handleRecorderChange(state, previousState),
    );
    return () => {
      unsubscribe();
      clearTimeout(this.checkTimer);
    };
  }

  dismissAlert(): void {
    this.state.setState({ alert: null });
  }

  private handleRecorderChange(
    { recording, hasWriteFailed }: RecorderState,
    previous: RecorderState,
  ): void {
    if (!recording) {
      clearTimeout(this.checkTimer);
      this.alertDetector = new AlertDetector();
      this.dismissAlert();
      return;
    }
    if (hasWriteFailed && !previous.hasWriteFailed) this.notifyUser(WRITE_FAILURE_TEXT);
    if (previous.recording) this.announceSplit(recording, previous.recording);
    else this.context.services.notifications.requestPermission();
    this.checkAlerts(recording);
  }

  /** One call covers a whole batch of fixes, so a late batch announces only its newest split. */
  private announceSplit(recording: RecordingSnapshot, previous: RecordingSnapshot): void {
    const { spokenSplitsEnabled, paceUnit } = this.context.settingsStore.getSettings();
    const hasNewSplit =
      countCompletedSplits(recording.distanceM, paceUnit) >
      countCompletedSplits(previous.distanceM, paceUnit);
    if (spokenSplitsEnabled && hasNewSplit) {
      this.context.services.speech.speakText(formatSplitAnnouncement(recording, paceUnit));
    }
  }

  private checkAlerts(recording: RecordingSnapshot): void {
    const now = this.context.services.clock.getTime();
    const newAlert = this.alertDetector.detectAlert(recording, now);
    if (newAlert) this.raiseAlert(newAlert);
    else if (this.hasAlertExpired(recording, now)) this.dismissAlert();

    clearTimeout(this.checkTimer);
    this.checkTimer = setTimeout(() => this.checkAlerts(recording), ALERT_CHECK_INTERVAL_MS);
  }

  private hasAlertExpired(recording: RecordingSnapshot, now: number): boolean {
    const { alert } = this.state.getState();
    if (!alert) return false;
    return alert.kind === 'sunset'
      ? now - alert.time > SUNSET_BANNER_DURATION_MS
      : recording.state !== 'paused';
  }

  private raiseAlert(alert: RecordingAlert): void {
    this.state.setState({ alert });
    this.notifyUser(alert);
  }

  private notifyUser({ title, message }: Pick<RecordingAlert, 'title' | 'message'>): void {
    const { appLifecycle, haptics, notifications } = this.context.services;
    // A background app cannot play a haptic on iOS. A notification vibrates instead.
    if (appLifecycle.isForeground()) haptics.playPattern('warning');
    else notifications.showNotification(title, message);
  }
}
