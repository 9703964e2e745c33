import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { QuantityText } from '@/components/ui/QuantityText';
import type { PaceUnit } from '@/domain/settings';
import type { Split } from '@/domain/track/splits';
import {
  formatDistance,
  formatPace,
  formatShortDistance,
  joinQuantity,
  PACE_UNIT_METERS,
} from '@/domain/units';
import { radii, spacing } from '@/themes/tokens';

const MAX_FONT_SCALE = 1.15;

interface SplitRowProps {
  split: Split;
  splitNumber: number;
  paceUnit: PaceUnit;
  /** The bar's width and colour, or null for a split without a pace. */
  barStyle: ViewStyle | null;
}

/** Returns `Last 420 m in 2:51`. */
function describePartialSplit({ distanceM, movingSec }: Split, paceUnit: PaceUnit): string {
  const distance =
    paceUnit === 'perMi'
      ? joinQuantity(formatDistance(distanceM, 'mi'))
      : formatShortDistance(distanceM, 'km');
  // Formatting the time as the pace of a whole split gives it the precision of the other rows.
  const time = formatPace((movingSec * 1000) / PACE_UNIT_METERS[paceUnit], paceUnit).value;
  return `Last ${distance} in ${time}`;
}

export function SplitRow({ split, splitNumber, paceUnit, barStyle }: SplitRowProps): ReactNode {
  const pace = formatPace(split.paceSecPerKm, paceUnit);
  return (
    <>
      <View
        accessible
        aria-label={`Split ${splitNumber}: ${joinQuantity(pace)}`}
        style={styles.row}
      >
        <View style={[styles.values, paceUnit === 'per500m' && styles.wideValues]}>
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {split.isPartial ? 'Last' : splitNumber}
          </AppText>
          <QuantityText value={pace.value} fontSize={22} maxFontScale={MAX_FONT_SCALE} />
        </View>
        <View style={styles.barTrack}>{barStyle && <View style={[styles.bar, barStyle]} />}</View>
      </View>
      {split.isPartial && (
        <AppText variant="caption" color="textSecondary" style={styles.footnote}>
          {describePartialSplit(split, paceUnit)}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  values: {
    minWidth: 82,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  wideValues: { minWidth: 94 },
  barTrack: { flex: 1 },
  bar: { height: 10, borderRadius: radii.pill },
  footnote: { paddingTop: spacing.sm },
});
