import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { QuantityText } from '@/components/ui/QuantityText';
import { formatDuration } from '@/domain/units';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useRecordingCompletion } from '@/hooks/use-recording-completion';
import { useRuntime } from '@/hooks/use-runtime';

export function Countdown({ remainingMs }: { remainingMs: number }): ReactNode {
  const { isShort } = useCompactLayout();
  return (
    <View style={styles.countdown}>
      <AppText variant="heading" role="heading">
        Recording starts in
      </AppText>
      <QuantityText
        value={formatDuration(Math.ceil(remainingMs / 1000))}
        fontSize={isShort ? 120 : 160}
        color="accent"
        maxFontScale={1}
      />
      <AppText color="textSecondary" align="center" style={styles.hint}>
        Stow your phone and launch. Recording starts by itself, even with the screen locked.
      </AppText>
    </View>
  );
}

export function CountdownControls(): ReactNode {
  const { recorder } = useRuntime();
  const { discardRecording } = useRecordingCompletion();
  return (
    <>
      <Button
        size="large"
        icon="play"
        label="Start now"
        onPress={() => void recorder.resumeRecording()}
      />
      <Button size="large" variant="secondary" label="Cancel" onPress={discardRecording} />
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  hint: { maxWidth: 250 },
});
