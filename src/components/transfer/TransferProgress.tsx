import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QuantityText } from '@/components/ui/QuantityText';
import { Surface } from '@/components/ui/Surface';
import { formatInteger } from '@/domain/units';
import { spacing } from '@/themes/tokens';

interface TransferProgressProps {
  label: string;
  completedCount: number;
  totalCount: number;
  /** The progress of the current item, from 0 to 1. */
  currentFraction?: number;
  fileName: string;
}

export function TransferProgress({
  label,
  completedCount,
  totalCount,
  currentFraction = 0,
  fileName,
}: TransferProgressProps): ReactNode {
  return (
    <Surface style={styles.card}>
      <View accessible>
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
        <QuantityText
          value={formatInteger(Math.min(totalCount, completedCount + 1))}
          unit={`of ${formatInteger(totalCount)}`}
          fontSize={64}
        />
      </View>
      <ProgressBar
        label={label}
        completedCount={completedCount + currentFraction}
        totalCount={totalCount}
      />
      <View>
        <AppText variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          Stay on this screen until it finishes.
        </AppText>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
