import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveMap } from '@/components/route-map/LiveMap';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Metric } from '@/components/ui/Metric';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Surface } from '@/components/ui/Surface';
import type { RecordingSnapshot } from '@/domain/recording/recording';
import { computeElapsedSec, isShortRecording } from '@/domain/recording/recording-status';
import { PADDLE_TYPE_LABELS } from '@/domain/session/session-labels';
import { formatDistance, formatDuration } from '@/domain/units';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useRecordingCompletion } from '@/hooks/use-recording-completion';
import { useRuntime } from '@/hooks/use-runtime';
import { useSettings } from '@/hooks/use-settings';
import { spacing } from '@/themes/tokens';

import { FinishDialog } from './FinishDialog';

/** Offers Resume or Save for a recording from an earlier process. Leaving it deletes nothing. */
export function RecoveryView({ recording }: { recording: RecordingSnapshot }): ReactNode {
  const { recorder, services } = useRuntime();
  const { distanceUnit } = useSettings();
  const { saveRecording, discardRecording, isSaving } = useRecordingCompletion();
  const [isSaveRequested, setIsSaveRequested] = useState(false);
  const { lastEventTime } = recording;
  const needsDiscardPrompt = isShortRecording(recording, lastEventTime);

  const [resumeRecording, isResuming] = useAsyncAction(async () => {
    // An "Allow once" grant ends with the process.
    await services.location.requestAccess();
    await recorder.recoverRecording();
  }, 'GPS couldn’t start. Allow location for Wakeline in your phone’s settings, or save this paddle.');

  return (
    <ScrollScreen
      header={
        <NavigationHeader
          title="Unfinished paddle"
          subtitle={`${PADDLE_TYPE_LABELS[recording.type]} · ${dayjs(recording.startTime).format('ddd D MMM · HH:mm')}`}
        />
      }
      footer={
        <View style={styles.row}>
          <Button
            size="large"
            variant="secondary"
            label="Save"
            isBusy={isSaving}
            onPress={needsDiscardPrompt ? () => setIsSaveRequested(true) : saveRecording}
            style={styles.cell}
          />
          <Button
            size="large"
            icon="play"
            label="Resume"
            isBusy={isResuming}
            onPress={resumeRecording}
            style={styles.wideCell}
          />
        </View>
      }
    >
      <AppText variant="heading" role="heading">
        Your paddle is safe
      </AppText>
      <AppText color="textSecondary">
        {`Wakeline closed while ${recording.state}. Resume to carry on, or save it up to ${dayjs(lastEventTime).format('HH:mm')}.`}
      </AppText>
      <Surface isPadded={false} style={styles.card}>
        <LiveMap recording={recording} />
        <View style={[styles.row, styles.metrics]}>
          <Metric
            label="Distance"
            {...formatDistance(recording.distanceM, distanceUnit)}
            fontSize={36}
            style={styles.wideCell}
          />
          <Metric
            label="Elapsed"
            value={formatDuration(computeElapsedSec(recording, lastEventTime))}
            fontSize={36}
            style={styles.wideCell}
          />
          <Metric
            label="Flags"
            value={String(recording.flags.length)}
            fontSize={36}
            style={styles.cell}
          />
        </View>
      </Surface>
      {isSaveRequested && (
        <FinishDialog
          recording={recording}
          endTime={lastEventTime}
          onSave={saveRecording}
          onDiscard={discardRecording}
          onClose={() => setIsSaveRequested(false)}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  row: { flexDirection: 'row', gap: spacing.md },
  metrics: { alignItems: 'flex-end', padding: spacing.lg },
  cell: { flex: 1 },
  wideCell: { flex: 1.6 },
});
