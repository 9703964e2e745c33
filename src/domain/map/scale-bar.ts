import type { DistanceUnit } from '../settings';
import { DISTANCE_UNIT_METERS, formatInteger, SHORT_DISTANCE_UNITS } from '../units';

const MAX_BAR_LENGTH_PX = 90;

interface ScaleBar {
  /** Also the spacing of the map's grid. */
  lengthPx: number;
  label: string;
}

/** Returns the largest of 1, 2 or 5 times a power of ten that does not exceed `limit`. */
function roundDownToStep(limit: number): number {
  const power = 10 ** Math.floor(Math.log10(limit));
  return power * ([5, 2].find((factor) => factor * power <= limit) ?? 1);
}

export function computeScaleBar(metersPerPixel: number, distanceUnit: DistanceUnit): ScaleBar {
  const maxLengthM = MAX_BAR_LENGTH_PX * metersPerPixel;
  const longUnit = { label: distanceUnit, meters: DISTANCE_UNIT_METERS[distanceUnit] };
  const unit = maxLengthM >= longUnit.meters ? longUnit : SHORT_DISTANCE_UNITS[distanceUnit];
  const unitCount = roundDownToStep(Math.max(1, maxLengthM / unit.meters));
  return {
    lengthPx: (unitCount * unit.meters) / metersPerPixel,
    label: `${formatInteger(unitCount)} ${unit.label}`,
  };
}
