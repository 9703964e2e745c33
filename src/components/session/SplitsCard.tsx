import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Surface } from '@/components/ui/Surface';
import type { PaceUnit } from '@/domain/settings';
import { classifyPace } from '@/domain/track/pace-bands';
import { computeSplits, selectReferencePaces } from '@/domain/track/splits';
import { useSettings } from '@/hooks/use-settings';
import { useTheme } from '@/themes/theme-context';
import { spacing } from '@/themes/tokens';
import type { SessionAnalysis } from '@/workflows/session-analysis';

import { ExpandableRows } from './ExpandableRows';
import { SplitRow } from './SplitRow';

const INITIAL_ROW_COUNT = 12;
const UNIT_LABELS: Record<PaceUnit, string> = {
  perKm: 'per km',
  perMi: 'per mile',
  per500m: 'per 500 m',
};
const SHORTEST_BAR_PERCENTAGE = 45;
/** The shortest bar is at least this much slower than the longest, so even splits look even. */
const MIN_BAR_PACE_RATIO = 1.25;

export const SplitsCard = memo(function SplitsCard({
  analysis: { profile, bands },
}: {
  analysis: SessionAnalysis;
}): ReactNode {
  const { paceBands } = useTheme();
  const { paceUnit } = useSettings();
  const splits = computeSplits(profile, paceUnit);
  const [fastestPace, slowestPace] = extent(splits, (split) => split.paceSecPerKm);
  if (fastestPace === undefined) return null;

  const scalePace = scaleLinear(
    [fastestPace, Math.max(slowestPace, fastestPace * MIN_BAR_PACE_RATIO)],
    [100, SHORTEST_BAR_PERCENTAGE],
  );
  const referencePaces = selectReferencePaces(splits, bands);
  const createBarStyle = (paceSecPerKm: number): ViewStyle => ({
    width: `${scalePace(paceSecPerKm)}%`,
    backgroundColor: paceBands[classifyPace(referencePaces, paceSecPerKm)],
  });

  return (
    <Surface>
      <View style={styles.header}>
        <AppText variant="bodyStrong" role="heading">
          Splits
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {UNIT_LABELS[paceUnit]}
        </AppText>
      </View>
      <ExpandableRows
        items={splits}
        initialCount={INITIAL_ROW_COUNT}
        noun="split"
        renderRow={(split, index) => (
          <SplitRow
            key={index}
            split={split}
            splitNumber={index + 1}
            paceUnit={paceUnit}
            barStyle={split.paceSecPerKm === null ? null : createBarStyle(split.paceSecPerKm)}
          />
        )}
      />
    </Surface>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingBottom: spacing.sm,
  },
});
