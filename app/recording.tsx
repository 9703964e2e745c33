import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { RecordingView } from '@/components/recording/RecordingView';
import { RecoveryView } from '@/components/recording/RecoveryView';
import { Screen } from '@/components/ui/Screen';
import { useRecorderState } from '@/hooks/use-recorder-state';

export default function RecordingRoute(): ReactNode {
  const recording = useRecorderState((state) => state.recording);
  const isInterrupted = useRecorderState((state) => state.isInterrupted);
  // When a recording ends on this screen, the action that ended it navigates.
  const [wasOpenedWithoutRecording] = useState(recording === null);

  if (!recording) return wasOpenedWithoutRecording ? <Redirect href="/record" /> : <Screen />;
  return isInterrupted ? (
    <RecoveryView recording={recording} />
  ) : (
    <RecordingView recording={recording} />
  );
}
