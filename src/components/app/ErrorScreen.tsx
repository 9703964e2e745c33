import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useRecorderState } from '@/hooks/use-recorder-state';

/** Replaces a screen that throws while rendering. The recorder runs outside React and continues. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const isRecording = useRecorderState((state) => state.recording !== null && !state.isInterrupted);
  return (
    <ScrollScreen>
      <EmptyState
        icon="lifebuoy"
        tone="warning"
        title="Something went wrong"
        message={
          isRecording
            ? 'This screen stopped working, but your paddle is still being recorded.'
            : 'This screen stopped working. Your paddles are safe.'
        }
      >
        <Button label="Try again" onPress={() => void retry()} />
        {router.canGoBack() && (
          <Button variant="text" label="Go back" onPress={() => router.back()} />
        )}
      </EmptyState>
    </ScrollScreen>
  );
}
