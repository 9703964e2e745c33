import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityActionEvent } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { QuantityText } from '@/components/ui/QuantityText';
import { formatTimelinePosition, type Timeline } from '@/domain/charts/timeline';
import { clampValue } from '@/domain/clamp';
import { joinQuantity } from '@/domain/units';
import { useSettings } from '@/hooks/use-settings';
import { spacing } from '@/themes/tokens';

import type { ChartDefinition } from './chart-definitions';
import { useCursorIndex, type Cursor } from './cursor';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A screen reader crosses the chart in this many swipes. */
const ACCESSIBILITY_STEP_COUNT = 20;
/** The layout depends on the window and not on the text, so the chart stays still during a drag. */
const MIN_SINGLE_LINE_WINDOW_WIDTH = 390;

interface ChartReadoutProps {
  chart: ChartDefinition;
  timeline: Timeline;
  cursor: Cursor;
}

/** The value, time and distance at the cursor. For a screen reader, it is the cursor's slider. */
export function ChartReadout({ chart, timeline, cursor }: ChartReadoutProps): ReactNode {
  const { distanceUnit } = useSettings();
  const { width, fontScale } = useWindowDimensions();
  const index = useCursorIndex(cursor);
  const { value, label } =
    index === null
      ? chart.headline
      : {
          value: chart.series.cursorValues[index],
          label: `at ${formatTimelinePosition(timeline, timeline.cursorTimes[index], distanceUnit)}`,
        };
  const quantity = chart.formatValue(value);

  const stepCursor = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const lastIndex = timeline.cursorTimes.length - 1;
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const step = direction * Math.ceil(lastIndex / ACCESSIBILITY_STEP_COUNT);
    cursor.set(clampValue((index ?? 0) + step, 0, lastIndex));
  };

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={chart.title}
      aria-valuetext={`${joinQuantity(quantity)} ${label}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={stepCursor}
      style={width / fontScale >= MIN_SINGLE_LINE_WINDOW_WIDTH && styles.row}
    >
      <QuantityText {...quantity} fontSize={30} color={chart.tone} />
      <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { flexShrink: 1 },
});
