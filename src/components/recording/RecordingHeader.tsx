import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon, PADDLE_TYPE_ICONS } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { navigateBack } from '@/components/ui/NavigationHeader';
import type { RecordingSnapshot } from '@/domain/recording/recording';
import type { RecordingStatus } from '@/domain/recording/recording-status';
import { PADDLE_TYPE_LABELS } from '@/domain/session/session-labels';
import { formatShortDistance } from '@/domain/units';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useSettings } from '@/hooks/use-settings';
import { spacing, touchTargets } from '@/themes/tokens';

interface RecordingHeaderProps {
  recording: RecordingSnapshot;
  status: RecordingStatus;
  isLocked: boolean;
  onLock: () => void;
}

export function RecordingHeader({
  recording,
  status,
  isLocked,
  onLock,
}: RecordingHeaderProps): ReactNode {
  const { distanceUnit } = useSettings();
  const { isNarrow } = useCompactLayout();
  const isRecording = status === 'recording';
  const accuracyM = recording.latestFix?.accuracyM ?? null;
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-down"
        label="Hide, and keep recording"
        disabled={isLocked}
        onPress={navigateBack}
      />
      <View style={styles.type}>
        <Icon name={PADDLE_TYPE_ICONS[recording.type]} size={24} color="accent" />
        {!(isNarrow && isRecording) && (
          <AppText variant="bodyStrong">{PADDLE_TYPE_LABELS[recording.type]}</AppText>
        )}
      </View>
      {isRecording && <Badge icon="record" tone="danger" label="Recording" />}
      {isRecording && accuracyM !== null && (
        <Badge
          icon="crosshairs-gps"
          tone="success"
          label={formatShortDistance(accuracyM, distanceUnit)}
        />
      )}
      <IconButton
        isTinted
        icon={isLocked ? 'lock' : 'lock-open-variant-outline'}
        label="Lock touches"
        hitSlop={(touchTargets.onWater - touchTargets.standard) / 2}
        disabled={isLocked}
        onPress={onLock}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    paddingVertical: spacing.xs,
  },
  type: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
