import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { computeDaylight, formatDaylight } from '@/domain/recording-aids/daylight';
import { computeLaunchVector, formatLaunchVector } from '@/domain/recording-aids/launch';
import type { LocationFix, TrackPoint } from '@/domain/series/series';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useSettings } from '@/hooks/use-settings';
import { spacing, touchTargets } from '@/themes/tokens';

import { PositionDialog } from './PositionDialog';

interface LaunchStripProps {
  points: readonly TrackPoint[];
  position: LocationFix;
  now: number;
  disabled: boolean;
}

/** Shows no time to return, because wind and tide make any estimate unsafe. */
export function LaunchStrip({ points, position, now, disabled }: LaunchStripProps): ReactNode {
  const { distanceUnit } = useSettings();
  const { isNarrow } = useCompactLayout();
  const [isPositionVisible, setIsPositionVisible] = useState(false);
  const vector = computeLaunchVector(points, position);
  return (
    <>
      <Touchable
        accessibilityHint="Shows your position"
        disabled={disabled}
        onPress={() => setIsPositionVisible(true)}
        style={styles.strip}
      >
        <View style={{ transform: [{ rotate: `${Math.round(vector?.bearingDeg ?? 0)}deg` }] }}>
          <Icon name={vector ? 'navigation' : 'map-marker'} size={20} color="success" />
        </View>
        <View style={[styles.text, !isNarrow && styles.inlineText]}>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={1.3}>
            {formatLaunchVector(vector, distanceUnit)}
          </AppText>
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {formatDaylight(computeDaylight(position, now))}
          </AppText>
        </View>
        {isNarrow && <Icon name="chevron-right" color="textSecondary" />}
      </Touchable>
      {isPositionVisible && (
        <PositionDialog position={position} now={now} onClose={() => setIsPositionVisible(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: touchTargets.standard,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
  inlineText: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
