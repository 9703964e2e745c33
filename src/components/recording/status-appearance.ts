import type { IconName } from '@/components/ui/Icon';
import type { RecordingStatus } from '@/domain/recording/recording-status';
import type { Tone } from '@/themes/theme';
import { WRITE_FAILURE_TEXT } from '@/workflows/recording-aids/recording-aids';

export interface StatusAppearance {
  title: string;
  message: string;
  icon: IconName;
  tone: Tone;
}

export const STATUS_APPEARANCE: Record<RecordingStatus, StatusAppearance> = {
  countdown: {
    title: 'Starting soon',
    message: 'Stow your phone and launch',
    icon: 'timer-outline',
    tone: 'accent',
  },
  recording: {
    title: 'Recording',
    message: 'Your route is being recorded',
    icon: 'record',
    tone: 'danger',
  },
  paused: {
    title: 'Paused',
    message: 'Your route is not being recorded',
    icon: 'pause',
    tone: 'warning',
  },
  autoPaused: {
    title: 'Auto-paused',
    message: 'Resumes when you move',
    icon: 'motion-pause-outline',
    tone: 'accent',
  },
  searching: {
    title: 'Finding GPS',
    message: 'The clock is running',
    icon: 'crosshairs',
    tone: 'textSecondary',
  },
  weakSignal: {
    title: 'Weak GPS',
    message: 'Distance catches up later',
    icon: 'crosshairs-question',
    tone: 'danger',
  },
  signalLost: {
    title: 'GPS signal lost',
    message: 'Distance catches up later',
    icon: 'crosshairs-off',
    tone: 'danger',
  },
};

export const WRITE_FAILURE_APPEARANCE: StatusAppearance = {
  ...WRITE_FAILURE_TEXT,
  icon: 'content-save-alert-outline',
  tone: 'danger',
};
