import type { Period } from './period-totals';

/** Returns `This week`, `Last month` or `3 years ago`. */
export function formatRelativePeriod({ unit, offset }: Period): string {
  if (offset === 0) return `This ${unit}`;
  return offset === 1 ? `Last ${unit}` : `${offset} ${unit}s ago`;
}

/** Returns `8 Jun – 14 Jun 2026`, `June 2026` or `2026`. */
export function formatPeriodDates({ unit, start }: Period): string {
  if (unit === 'year') return start.format('YYYY');
  if (unit === 'month') return start.format('MMMM YYYY');
  return `${start.format('D MMM')} – ${start.add(6, 'day').format('D MMM YYYY')}`;
}

/** Returns the label below a bar. Only the first week of each month has one. */
export function formatAxisLabel({ unit, start }: Period): string {
  if (unit === 'year') return start.format('YYYY');
  if (unit === 'month') return start.format('MMM').charAt(0);
  return start.date() <= 7 ? start.format('MMM') : '';
}
