import type { SessionTotals } from '@/domain/history/history-totals';
import type { DistanceUnit } from '@/domain/settings';
import { DISTANCE_UNIT_METERS, formatDistance, formatInteger } from '@/domain/units';

/** From this value, a total is shown as a whole number. */
const MIN_ROUNDED_TOTAL = 100;

export interface ProgressMetric {
  label: string;
  /** Returns the height of a bar, in the unit of the chart's axis. */
  getChartValue: (totals: SessionTotals, distanceUnit: DistanceUnit) => number;
  formatTotal: (
    totals: SessionTotals,
    distanceUnit: DistanceUnit,
  ) => { value: string; unit?: string };
}

export const PROGRESS_METRICS: readonly ProgressMetric[] = [
  {
    label: 'Distance',
    getChartValue: ({ distanceM }, unit) => distanceM / DISTANCE_UNIT_METERS[unit],
    formatTotal({ distanceM }, unit) {
      const distance = distanceM / DISTANCE_UNIT_METERS[unit];
      if (distance >= MIN_ROUNDED_TOTAL) return { value: formatInteger(distance), unit };
      return formatDistance(distanceM, unit, 1);
    },
  },
  {
    label: 'Time',
    getChartValue: ({ movingSec }) => movingSec / 3600,
    formatTotal({ movingSec }) {
      const totalMinutes = Math.round(movingSec / 60);
      const hours = totalMinutes / 60;
      if (hours >= MIN_ROUNDED_TOTAL) return { value: formatInteger(hours), unit: 'h' };
      const minutes = String(totalMinutes % 60).padStart(2, '0');
      return { value: `${Math.floor(hours)}:${minutes}`, unit: 'h' };
    },
  },
  {
    label: 'Paddles',
    getChartValue: ({ sessionCount }) => sessionCount,
    formatTotal: ({ sessionCount }) => ({ value: formatInteger(sessionCount) }),
  },
];

/** Returns `Distance: 24.7 km`, for screen readers. */
export function describeTotal(
  metric: ProgressMetric,
  totals: SessionTotals,
  distanceUnit: DistanceUnit,
): string {
  const { value, unit } = metric.formatTotal(totals, distanceUnit);
  return [`${metric.label}:`, value, unit].filter(Boolean).join(' ');
}
