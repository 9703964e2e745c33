import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { QuantityText } from '@/components/ui/QuantityText';
import { Touchable } from '@/components/ui/Touchable';
import type { RecordingSnapshot } from '@/domain/recording/recording';
import { computeElapsedSec, getRecordingStatus } from '@/domain/recording/recording-status';
import { formatDistance, formatDuration } from '@/domain/units';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useRecorderState } from '@/hooks/use-recorder-state';
import { useSettings } from '@/hooks/use-settings';
import { useTheme } from '@/themes/theme-context';
import { radii, spacing } from '@/themes/tokens';

import { STATUS_APPEARANCE, WRITE_FAILURE_APPEARANCE } from './status-appearance';

export const ACTIVE_RECORDING_BAR_HEIGHT = 52;

const INTERRUPTED_APPEARANCE = {
  title: 'Unfinished paddle',
  icon: 'restore',
  tone: 'warning',
} as const;

function RecordingLink({ recording }: { recording: RecordingSnapshot }): ReactNode {
  const { colors } = useTheme();
  const { distanceUnit } = useSettings();
  const { isNarrow } = useCompactLayout();
  const now = useCurrentTime(1000);
  const isInterrupted = useRecorderState((state) => state.isInterrupted);
  const hasWriteFailed = useRecorderState((state) => state.hasWriteFailed);
  const liveAppearance = hasWriteFailed
    ? WRITE_FAILURE_APPEARANCE
    : STATUS_APPEARANCE[getRecordingStatus(recording, now)];
  const { title, icon, tone } = isInterrupted ? INTERRUPTED_APPEARANCE : liveAppearance;
  return (
    <Touchable
      accessibilityHint="Opens the recording"
      onPress={() => router.navigate('/recording')}
      style={[styles.bar, { backgroundColor: colors.control, borderColor: colors[tone] }]}
    >
      <Icon name={icon} color={tone} />
      <AppText
        variant="bodyStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </AppText>
      {!isInterrupted && (
        <QuantityText value={formatDuration(computeElapsedSec(recording, now))} fontSize={24} />
      )}
      {!isNarrow && (
        <QuantityText {...formatDistance(recording.distanceM, distanceUnit)} fontSize={24} />
      )}
      <Icon name="chevron-up" color="textSecondary" />
    </Touchable>
  );
}

/** The way back to a recording from any tab. */
export function ActiveRecordingBar(): ReactNode {
  const recording = useRecorderState((state) => state.recording);
  return recording && <RecordingLink recording={recording} />;
}

const styles = StyleSheet.create({
  bar: {
    height: ACTIVE_RECORDING_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  title: { flex: 1 },
});
