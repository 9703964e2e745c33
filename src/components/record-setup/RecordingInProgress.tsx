import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PADDLE_TYPE_ICONS } from '@/components/ui/Icon';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useRecorderState } from '@/hooks/use-recorder-state';

export function RecordingInProgress(): ReactNode {
  const type = useRecorderState((state) => state.recording?.type ?? 'kayak');
  return (
    <ScrollScreen>
      <ScreenTitle title="Record" />
      <EmptyState
        icon={PADDLE_TYPE_ICONS[type]}
        title="Paddle in progress"
        message="Finish it before you start another."
      >
        <Button label="Back to recording" onPress={() => router.navigate('/recording')} />
      </EmptyState>
    </ScrollScreen>
  );
}
