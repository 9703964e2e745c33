import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useRuntime } from '@/hooks/use-runtime';
import { useSettings } from '@/hooks/use-settings';

export function StartButton({ disabled }: { disabled: boolean }): ReactNode {
  const { recorder } = useRuntime();
  const { lastPaddleType, startDelaySec } = useSettings();
  const [startRecording, isStarting] = useAsyncAction(async () => {
    await recorder.startRecording(lastPaddleType, startDelaySec);
    router.navigate('/recording');
  }, 'GPS couldn’t start. Check that location is on, then try again.');

  return (
    <Button
      size="large"
      icon="play"
      label="Start"
      disabled={disabled}
      isBusy={isStarting}
      onPress={startRecording}
    />
  );
}
