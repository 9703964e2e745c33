import type { DistanceUnit, PaceUnit } from './settings';

const METERS_PER_MILE = 1609.344;

export const MISSING_VALUE = '--';

export const DISTANCE_UNIT_METERS: Record<DistanceUnit, number> = { km: 1000, mi: METERS_PER_MILE };

export const SHORT_DISTANCE_UNITS: Record<DistanceUnit, { label: string; meters: number }> = {
  km: { label: 'm', meters: 1 },
  mi: { label: 'ft', meters: 0.3048 },
};

export const PACE_UNIT_METERS: Record<PaceUnit, number> = {
  perKm: 1000,
  perMi: METERS_PER_MILE,
  per500m: 500,
};

export const PACE_UNIT_LABELS: Record<PaceUnit, string> = {
  perKm: '/km',
  perMi: '/mi',
  per500m: '/500 m',
};

/** A formatted number and its unit, separate so that they can be set in different sizes. */
export interface Quantity {
  value: string;
  unit: string;
}

export function joinQuantity({ value, unit }: Quantity): string {
  return `${value} ${unit}`;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns `m:ss`, or `h:mm:ss` from one hour. Fractions of a second are truncated. */
export function formatDuration(durationSec: number): string {
  const totalSec = Math.max(0, Math.floor(durationSec));
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = padTwoDigits(totalSec % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Returns `42 min`, `2 h` or `2 h 42 min`, rounded to the minute. */
export function formatHoursAndMinutes(durationSec: number): string {
  const totalMinutes = Math.round(durationSec / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function formatDistance(
  distanceM: number,
  unit: DistanceUnit,
  fractionDigits = 2,
): Quantity {
  return { value: (distanceM / DISTANCE_UNIT_METERS[unit]).toFixed(fractionDigits), unit };
}

/** Returns whole metres or feet: `4 m`, `13 ft`. */
export function formatShortDistance(distanceM: number, unit: DistanceUnit): string {
  const { label, meters } = SHORT_DISTANCE_UNITS[unit];
  return `${formatInteger(distanceM / meters)} ${label}`;
}

/** Pace per 500 m has tenths of a second. Other units are rounded to the second. */
export function formatPace(paceSecPerKm: number | null, paceUnit: PaceUnit): Quantity {
  const unit = PACE_UNIT_LABELS[paceUnit];
  if (paceSecPerKm === null) return { value: MISSING_VALUE, unit };
  const paceSec = (paceSecPerKm * PACE_UNIT_METERS[paceUnit]) / 1000;
  if (paceUnit !== 'per500m') return { value: formatDuration(Math.round(paceSec)), unit };
  const tenths = Math.round(paceSec * 10);
  return { value: `${formatDuration(tenths / 10)}.${tenths % 10}`, unit };
}

/** Returns an integer with comma thousands separators: `3,394`. */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns `1 paddle` or `3 paddles`. `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}
