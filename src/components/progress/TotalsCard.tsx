import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import { Surface } from '@/components/ui/Surface';
import {
  computeOldestOffset,
  computePeriodTotals,
  listPeriods,
  type PeriodUnit,
} from '@/domain/progress/period-totals';
import type { Session } from '@/domain/session/session';
import { useCurrentTime } from '@/hooks/use-current-time';
import { spacing } from '@/themes/tokens';

import { MetricPicker } from './MetricPicker';
import { PeriodChart } from './PeriodChart';
import { PeriodStepper } from './PeriodStepper';
import { PROGRESS_METRICS } from './progress-metrics';

const DATE_CHECK_INTERVAL_MS = 60_000;
const BAR_COUNTS: Record<PeriodUnit, number> = { week: 12, month: 12, year: 5 };
const UNIT_OPTIONS: SegmentOption<PeriodUnit>[] = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];

/** The totals of one period, above a chart of the page of periods that contains it. */
export function TotalsCard({ sessions }: { sessions: readonly Session[] }): ReactNode {
  const now = useCurrentTime(DATE_CHECK_INTERVAL_MS);
  const [metric, setMetric] = useState(PROGRESS_METRICS[0]);
  const [unit, setUnit] = useState<PeriodUnit>('week');
  const [offset, setOffset] = useState(0);

  const barCount = BAR_COUNTS[unit];
  const pageOffset = offset - (offset % barCount);
  const periods = useMemo(
    () => computePeriodTotals(sessions, listPeriods(unit, now, pageOffset, barCount)),
    [sessions, unit, now, pageOffset, barCount],
  );
  const maxOffset = useMemo(() => computeOldestOffset(sessions, unit, now), [sessions, unit, now]);
  const [selectedPeriod] = periods.filter((period) => period.offset === offset);

  const selectUnit = (nextUnit: PeriodUnit): void => {
    setUnit(nextUnit);
    setOffset(0);
  };

  return (
    <Surface style={styles.card}>
      <PeriodStepper period={selectedPeriod} maxOffset={maxOffset} onChange={setOffset} />
      <MetricPicker totals={selectedPeriod} value={metric} onChange={setMetric} />
      <PeriodChart periods={periods} metric={metric} selectedOffset={offset} onSelect={setOffset} />
      <SegmentedControl label="Period" options={UNIT_OPTIONS} value={unit} onChange={selectUnit} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
});
