import type { Coordinate } from '../geo';

const STEPS_PER_MINUTE = 1000;
const STEPS_PER_DEGREE = 60 * STEPS_PER_MINUTE;

function formatAngle(angleDeg: number, degreeDigitCount: number): string {
  // Rounding before the split carries 59.9996 minutes into the degrees.
  const stepCount = Math.round(Math.abs(angleDeg) * STEPS_PER_DEGREE);
  const degrees = String(Math.floor(stepCount / STEPS_PER_DEGREE));
  const minutes = ((stepCount % STEPS_PER_DEGREE) / STEPS_PER_MINUTE).toFixed(3);
  return `${degrees.padStart(degreeDigitCount, '0')}° ${minutes.padStart(6, '0')}′`;
}

/** Returns degrees and decimal minutes, the format used on marine radio. */
export function formatPosition({ lat, lon }: Coordinate): { latitude: string; longitude: string } {
  return {
    latitude: `${formatAngle(lat, 2)} ${lat < 0 ? 'S' : 'N'}`,
    longitude: `${formatAngle(lon, 3)} ${lon < 0 ? 'W' : 'E'}`,
  };
}
