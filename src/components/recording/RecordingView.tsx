import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LiveMap } from '@/components/route-map/LiveMap';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Surface } from '@/components/ui/Surface';
import type { RecordingSnapshot } from '@/domain/recording/recording';
import { computeElapsedSec, getRecordingStatus } from '@/domain/recording/recording-status';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useRecorderState } from '@/hooks/use-recorder-state';

import { LiveMetrics } from './LiveMetrics';
import { RecordingControls } from './RecordingControls';
import { RecordingHeader } from './RecordingHeader';
import { STATUS_APPEARANCE } from './status-appearance';
import { StatusBanner } from './StatusBanner';

/** Shorter than a second, so that timer drift never makes the elapsed time skip a value. */
const CLOCK_INTERVAL_MS = 500;

export function RecordingView({ recording }: { recording: RecordingSnapshot }): ReactNode {
  const now = useCurrentTime(CLOCK_INTERVAL_MS);
  const hasWriteFailed = useRecorderState((state) => state.hasWriteFailed);
  const status = getRecordingStatus(recording, now);
  const banner = status === 'recording' ? null : STATUS_APPEARANCE[status];

  return (
    <ScrollScreen
      bounces={false}
      header={<RecordingHeader recording={recording} status={status} />}
      footer={<RecordingControls recording={recording} now={now} />}
    >
      <Surface isPadded={false} tone={banner?.tone} style={styles.mapCard}>
        {hasWriteFailed && (
          <StatusBanner
            icon="content-save-alert-outline"
            tone="danger"
            title="Storage full"
            message="Free up space and keep Wakeline open. Saving retries by itself."
          />
        )}
        {banner && <StatusBanner {...banner} />}
        <LiveMap recording={recording} />
      </Surface>
      <LiveMetrics
        recording={recording}
        elapsedSec={computeElapsedSec(recording, now)}
        isMoving={status === 'recording'}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  mapCard: { flexGrow: 1 },
});
