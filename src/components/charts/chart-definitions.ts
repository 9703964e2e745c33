import { computePaceAxis, computeSensorAxis, type ValueAxis } from '@/domain/charts/chart-layout';
import type { ChartSeries } from '@/domain/charts/chart-series';
import type { Session } from '@/domain/session/session';
import { supportsStrokes } from '@/domain/session/strokes';
import type { PaceUnit } from '@/domain/settings';
import { formatInteger, formatPace, MISSING_VALUE, type Quantity } from '@/domain/units';
import type { Tone } from '@/themes/theme';
import type { SessionAnalysis } from '@/workflows/session-analysis';

const SENSOR_LABELS = {
  cadence: { title: 'Cadence', unit: 'spm' },
  heartRate: { title: 'Heart rate', unit: 'bpm' },
};

export interface ChartDefinition {
  title: string;
  tone: Tone;
  series: ChartSeries;
  axis: ValueAxis;
  average: number | null;
  /** Shown until the cursor is set. */
  headline: { value: number; label: string };
  formatValue: (value: number | null) => Quantity;
}

export function definePaceChart(
  { avgPaceSecPerKm, bestPaceSecPerKm }: Session,
  series: ChartSeries,
  paceUnit: PaceUnit,
): ChartDefinition {
  return {
    title: 'Pace',
    tone: 'accent',
    series,
    axis: computePaceAxis(series),
    average: avgPaceSecPerKm,
    headline:
      bestPaceSecPerKm === null
        ? { value: series.minValue, label: 'fastest' }
        : { value: bestPaceSecPerKm, label: 'fastest 250 m' },
    formatValue: (value) => formatPace(value, paceUnit),
  };
}

function defineSensorChart(
  kind: keyof typeof SENSOR_LABELS,
  series: ChartSeries,
  average: number | null,
): ChartDefinition {
  const { title, unit } = SENSOR_LABELS[kind];
  return {
    title,
    tone: kind,
    series,
    axis: computeSensorAxis(series),
    average,
    headline: { value: series.maxValue, label: 'highest' },
    formatValue: (value) => ({
      value: value === null ? MISSING_VALUE : formatInteger(value),
      unit,
    }),
  };
}

/** Imported samples and the cadence of a SUP session are stored but not charted. */
export function defineSensorCharts(
  session: Session,
  { cadence, heartRate }: SessionAnalysis['charts'],
): ChartDefinition[] {
  const charts: ChartDefinition[] = [];
  if (cadence && supportsStrokes(session)) {
    charts.push(defineSensorChart('cadence', cadence, session.avgSpm));
  }
  if (heartRate && session.source === 'watch') {
    charts.push(defineSensorChart('heartRate', heartRate, session.avgHr));
  }
  return charts;
}
