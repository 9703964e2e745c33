import { quantile } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { area } from 'd3-shape';

import type { PlanarPoint } from '../geo';
import type { Size } from '../map/viewport';
import type { ChartSample } from './chart-runs';
import type { ChartSeries } from './chart-series';
import type { Timeline } from './timeline';

/** The distance of the value axis's ends from the top and the bottom of the plot. */
export const AXIS_INSET_PX = 10;
/** The least span of an axis as a fraction of its midpoint, so that a steady effort draws flat. */
const MIN_AXIS_SPAN_RATIO = 0.1;
/** Pace grows without limit near a stop, so its axis ends a margin beyond this quantile. */
const SLOW_PACE_QUANTILE = 0.9;
const SLOW_PACE_MARGIN_RATIO = 1.25;

export interface ValueAxis {
  topValue: number;
  bottomValue: number;
}

/** A chart in pixels. */
interface ChartLayout {
  linePath: string;
  areaPath: string;
  /** For each cursor index, the top of the cursor's line. */
  cursorLinePositions: PlanarPoint[];
  /** For each cursor index, the point on the chart's line, or null in a gap. */
  cursorDotPositions: (PlanarPoint | null)[];
}

function widenExtent(minValue: number, maxValue: number): [number, number] {
  const minSpan = Math.max(1, (MIN_AXIS_SPAN_RATIO * (minValue + maxValue)) / 2);
  const padding = Math.max(0, minSpan - (maxValue - minValue)) / 2;
  return [Math.max(0, Math.floor(minValue - padding)), Math.ceil(maxValue + padding)];
}

export function computeSensorAxis({ minValue, maxValue }: ChartSeries): ValueAxis {
  const [bottomValue, topValue] = widenExtent(minValue, maxValue);
  return { topValue, bottomValue };
}

/** The fastest pace is at the top. */
export function computePaceAxis({ minValue, maxValue, cursorValues }: ChartSeries): ValueAxis {
  const slowPace = quantile(cursorValues, SLOW_PACE_QUANTILE) ?? maxValue;
  const slowLimit = Math.min(maxValue, slowPace * SLOW_PACE_MARGIN_RATIO);
  const [topValue, bottomValue] = widenExtent(minValue, slowLimit);
  return { topValue, bottomValue };
}

export function layoutChart(
  { runs, cursorValues }: ChartSeries,
  { startTime, durationSec, cursorTimes }: Timeline,
  { topValue, bottomValue }: ValueAxis,
  { width, height }: Size,
): ChartLayout {
  const scaleTime = scaleLinear([startTime, startTime + durationSec * 1000], [0, width]).clamp(
    true,
  );
  const scaleValue = scaleLinear(
    [topValue, bottomValue],
    [AXIS_INSET_PX, height - AXIS_INSET_PX],
  ).clamp(true);
  const formatArea = area<ChartSample>(
    ({ t }) => scaleTime(t),
    height,
    ({ value }) => scaleValue(value),
  );
  const formatLine = formatArea.lineY1();
  return {
    linePath: runs.map((run) => formatLine(run)).join(''),
    areaPath: runs.map((run) => formatArea(run)).join(''),
    cursorLinePositions: cursorTimes.map((time) => ({ x: scaleTime(time), y: 0 })),
    cursorDotPositions: cursorValues.map((value, index) =>
      value === null ? null : { x: scaleTime(cursorTimes[index]), y: scaleValue(value) },
    ),
  };
}
