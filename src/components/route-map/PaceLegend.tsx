import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { listBandThresholds, type PaceBands } from '@/domain/track/pace-bands';
import { formatPace } from '@/domain/units';
import { useSettings } from '@/hooks/use-settings';
import { useTheme } from '@/themes/theme-context';
import { radii, spacing } from '@/themes/tokens';

const LABEL_PROPS = {
  variant: 'small',
  color: 'textSecondary',
  maxFontSizeMultiplier: 1.1,
} as const;

export function PaceLegend({ bands }: { bands: PaceBands }): ReactNode {
  const { paceBands } = useTheme();
  const { paceUnit } = useSettings();
  const thresholds = listBandThresholds(bands).map((pace) => formatPace(pace, paceUnit).value);
  const singleBandLabel = bands.sortedPaces.length > 0 ? 'Steady pace' : 'Too short for a pace';
  const labels = thresholds.length > 0 ? thresholds : [singleBandLabel];
  return (
    <View
      accessible
      aria-label={`Pace colours from slow, blue, to fast, red: ${labels.join(', ')}`}
      style={styles.legend}
    >
      <View style={styles.swatches}>
        {paceBands.map((backgroundColor) => (
          <View key={backgroundColor} style={[styles.swatch, { backgroundColor }]} />
        ))}
      </View>
      <View style={styles.labels}>
        <AppText {...LABEL_PROPS} style={styles.endLabel}>
          Slow
        </AppText>
        {labels.map((label, index) => (
          <AppText key={index} {...LABEL_PROPS} align="center" style={styles.threshold}>
            {label}
          </AppText>
        ))}
        <AppText {...LABEL_PROPS} align="right" style={styles.endLabel}>
          Fast
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  swatches: { flexDirection: 'row', gap: 3 },
  swatch: { flex: 1, height: 6, borderRadius: radii.pill },
  labels: { flexDirection: 'row' },
  // End labels take half a swatch, which centres each threshold between two swatches.
  endLabel: { minWidth: '10%' },
  threshold: { flex: 1 },
});
