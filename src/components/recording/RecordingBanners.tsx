import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Touchable } from '@/components/ui/Touchable';
import type { RecordingStatus } from '@/domain/recording/recording-status';
import { useRecorderState } from '@/hooks/use-recorder-state';
import { useRuntime } from '@/hooks/use-runtime';

import { STATUS_APPEARANCE, WRITE_FAILURE_APPEARANCE } from './status-appearance';
import { StatusBanner } from './StatusBanner';

export function RecordingBanners({
  status,
  isLocked,
}: {
  status: RecordingStatus;
  isLocked: boolean;
}): ReactNode {
  const { recordingAids } = useRuntime();
  const alert = useStore(recordingAids.state, (state) => state.alert);
  const hasWriteFailed = useRecorderState((state) => state.hasWriteFailed);
  const appearance = STATUS_APPEARANCE[status];
  const { title, message } = alert?.kind === 'movingWhilePaused' ? alert : appearance;
  return (
    <>
      {hasWriteFailed && <StatusBanner {...WRITE_FAILURE_APPEARANCE} />}
      {status !== 'recording' && <StatusBanner {...appearance} title={title} message={message} />}
      {alert?.kind === 'sunset' && (
        <Touchable
          accessibilityHint="Dismisses this message"
          disabled={isLocked}
          onPress={() => recordingAids.dismissAlert()}
        >
          <StatusBanner
            icon="weather-sunset-down"
            tone="warning"
            title={alert.title}
            message={alert.message}
          />
        </Touchable>
      )}
    </>
  );
}
