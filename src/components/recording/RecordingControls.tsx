import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecordingSnapshot } from '@/domain/recording/recording';
import type { RecordingFlag } from '@/domain/recording/recording-header';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useRecordingCompletion } from '@/hooks/use-recording-completion';
import { useRuntime } from '@/hooks/use-runtime';

import { FinishDialog } from './FinishDialog';
import { FlagLabelDialog } from './FlagLabelDialog';
import { RoundControl } from './RoundControl';

export function RecordingControls({
  recording,
  now,
}: {
  recording: RecordingSnapshot;
  now: number;
}): ReactNode {
  const { recorder } = useRuntime();
  const { isShort } = useCompactLayout();
  const { saveRecording, discardRecording, isSaving } = useRecordingCompletion();
  const [droppedFlag, setDroppedFlag] = useState<RecordingFlag | null>(null);
  const [isFinishRequested, setIsFinishRequested] = useState(false);
  const isPaused = recording.state === 'paused';

  const [dropFlag] = useAsyncAction(
    async () => setDroppedFlag(await recorder.dropFlag()),
    'This paddle can’t hold any more flags.',
  );
  const [togglePause] = useAsyncAction(
    () => (isPaused ? recorder.resumeRecording() : recorder.pauseRecording()),
    'This paddle has already finished.',
  );

  return (
    <View style={styles.controls}>
      <RoundControl label="Drop Flag" icon="flag-variant" onPress={dropFlag} />
      <RoundControl
        label={isPaused ? 'Resume' : 'Pause'}
        icon={isPaused ? 'play' : 'pause'}
        iconColor="textOnAccent"
        fillColor={isPaused ? 'warning' : 'accent'}
        size={isShort ? 72 : 84}
        onPress={togglePause}
      />
      <RoundControl
        label="Finish"
        icon="stop"
        iconColor="danger"
        isBusy={isSaving}
        onPress={() => setIsFinishRequested(true)}
      />

      {droppedFlag && <FlagLabelDialog flag={droppedFlag} onClose={() => setDroppedFlag(null)} />}
      {isFinishRequested && (
        <FinishDialog
          recording={recording}
          endTime={now}
          onSave={saveRecording}
          onDiscard={discardRecording}
          onClose={() => setIsFinishRequested(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'flex-end' },
});
