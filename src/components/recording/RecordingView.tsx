import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LiveMap } from '@/components/route-map/LiveMap';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Surface } from '@/components/ui/Surface';
import type { RecordingSnapshot } from '@/domain/recording/recording';
import { computeElapsedSec, getRecordingStatus } from '@/domain/recording/recording-status';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useServices } from '@/hooks/use-runtime';
import { useSettings } from '@/hooks/use-settings';

import { Countdown, CountdownControls } from './Countdown';
import { LaunchStrip } from './LaunchStrip';
import { LiveMetrics } from './LiveMetrics';
import { RecordingBanners } from './RecordingBanners';
import { RecordingControls } from './RecordingControls';
import { RecordingHeader } from './RecordingHeader';
import { UnlockControl } from './UnlockControl';

/** Shorter than a second, so that timer drift never makes the elapsed time skip a value. */
const CLOCK_INTERVAL_MS = 500;

export function RecordingView({ recording }: { recording: RecordingSnapshot }): ReactNode {
  const { screenWakeLock } = useServices();
  const { keepScreenOn } = useSettings();
  const [isLocked, setIsLocked] = useState(false);
  const now = useCurrentTime(CLOCK_INTERVAL_MS);
  const status = getRecordingStatus(recording, now);
  const { points, position } = recording;

  useEffect(
    () => (keepScreenOn ? screenWakeLock.acquireLock() : undefined),
    [keepScreenOn, screenWakeLock],
  );

  const controls =
    status === 'countdown' ? (
      <CountdownControls />
    ) : (
      <RecordingControls recording={recording} now={now} />
    );

  return (
    <ScrollScreen
      bounces={false}
      header={
        <RecordingHeader
          recording={recording}
          status={status}
          isLocked={isLocked}
          onLock={() => setIsLocked(true)}
        />
      }
      footer={isLocked ? <UnlockControl onUnlock={() => setIsLocked(false)} /> : controls}
    >
      {status === 'countdown' ? (
        <Countdown remainingMs={recording.startTime - now} />
      ) : (
        <>
          <Surface isPadded={false} style={styles.mapCard}>
            <RecordingBanners status={status} isLocked={isLocked} />
            <LiveMap recording={recording} />
            {position && (
              <LaunchStrip points={points} position={position} now={now} disabled={isLocked} />
            )}
          </Surface>
          <LiveMetrics
            recording={recording}
            elapsedSec={computeElapsedSec(recording, now)}
            isMoving={status === 'recording'}
          />
        </>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  mapCard: { flexGrow: 1 },
});
