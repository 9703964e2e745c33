import { router } from 'expo-router';

import { useAsyncAction } from './use-async-action';
import { useRuntime } from './use-runtime';

interface RecordingCompletion {
  saveRecording: () => void;
  discardRecording: () => void;
  isSaving: boolean;
}

/** The two ways to end a recording, each with its navigation and its error message. */
export function useRecordingCompletion(): RecordingCompletion {
  const { recorder, services } = useRuntime();

  const [saveRecording, isSaving] = useAsyncAction(async () => {
    const sessionId = await recorder.finishRecording();
    services.haptics.playPattern('success');
    router.replace(`/summary/${sessionId}`);
  }, 'Your paddle is still here, but there is no room to save it. Free up some space, then try again.');

  const [discardRecording] = useAsyncAction(async () => {
    await recorder.discardRecording();
    router.dismissTo('/record');
  }, 'Couldn’t discard this paddle. Try again.');

  return { saveRecording, discardRecording, isSaving };
}
