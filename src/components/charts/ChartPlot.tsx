import { useId, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { AXIS_INSET_PX, layoutChart } from '@/domain/charts/chart-layout';
import type { Timeline } from '@/domain/charts/timeline';
import { clampValue } from '@/domain/clamp';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useTheme } from '@/themes/theme-context';

import type { ChartDefinition } from './chart-definitions';
import type { Cursor } from './cursor';
import { CursorFollower } from './CursorFollower';
import { createDotStyle } from './dot-style';

const ESTIMATED_WIDTH = 280;
/** A touch belongs to the chart or to the scroll view, by the axis on which it first moves this far. */
const DRAG_THRESHOLD_PX = 7;

interface ChartPlotProps {
  chart: ChartDefinition;
  timeline: Timeline;
  cursor: Cursor;
  height: number;
}

function createCursorGesture(cursor: Cursor, width: number, lastIndex: number): ComposedGesture {
  const moveCursor = (event: { x: number }): void => {
    'worklet';
    cursor.set(clampValue(Math.round((event.x / width) * lastIndex), 0, lastIndex));
  };
  const drag = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD_PX, DRAG_THRESHOLD_PX])
    .failOffsetY([-DRAG_THRESHOLD_PX, DRAG_THRESHOLD_PX])
    .onStart(moveCursor)
    .onUpdate(moveCursor);
  const tap = Gesture.Tap().maxDistance(DRAG_THRESHOLD_PX).onStart(moveCursor);
  return Gesture.Race(drag, tap);
}

/** A chart's line and cursor. A tap or a horizontal drag moves the cursor. */
export function ChartPlot({ chart, timeline, cursor, height }: ChartPlotProps): ReactNode {
  const { colors } = useTheme();
  const color = colors[chart.tone];
  const gradientId = useId();
  const [{ width }, handleLayout] = useLayoutSize({ width: ESTIMATED_WIDTH, height });
  const layout = useMemo(
    () => layoutChart(chart.series, timeline, chart.axis, { width, height }),
    [chart, timeline, width, height],
  );
  const gesture = useMemo(
    () => createCursorGesture(cursor, width, timeline.cursorTimes.length - 1),
    [cursor, width, timeline],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View testID="chart-plot" onLayout={handleLayout} style={{ height }}>
        <Svg width={width} height={height} style={styles.drawing}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={color} stopOpacity={0.4} />
              <Stop offset={1} stopColor={color} stopOpacity={0.02} />
            </LinearGradient>
          </Defs>
          <Path
            d={`M0 ${AXIS_INSET_PX}H${width}M0 ${height - AXIS_INSET_PX}H${width}`}
            stroke={colors.divider}
          />
          <Path d={layout.areaPath} fill={`url(#${gradientId})`} />
          <Path
            d={layout.linePath}
            fill="none"
            stroke={color}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
        <CursorFollower
          testID="chart-cursor"
          cursor={cursor}
          positions={layout.cursorLinePositions}
          style={[styles.cursorLine, { backgroundColor: colors.textSecondary }]}
        />
        <CursorFollower
          cursor={cursor}
          positions={layout.cursorDotPositions}
          style={[styles.cursorDot, { backgroundColor: color, borderColor: colors.control }]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute' },
  cursorLine: { top: 0, bottom: 0, left: -0.5, width: 1 },
  cursorDot: { ...createDotStyle(16), borderWidth: 3 },
});
