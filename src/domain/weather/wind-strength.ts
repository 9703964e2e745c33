import type { WindReading } from './weather-report';

/** The lower limits of Beaufort forces. */
const FORCE_1_MPS = 0.3;
const FORCE_4_MPS = 5.5;
const FORCE_5_MPS = 8;
const FORCE_6_MPS = 10.8;

export type WindStrength = 'light' | 'moderate' | 'strong';

/** Returns null when the direction is missing, or meaningless because the air is calm. */
export function getWindDirectionDeg({ windMps, windDirDeg }: WindReading): number | null {
  return windMps !== null && windMps < FORCE_1_MPS ? null : windDirDeg;
}

/** Returns null when the speed is missing and the gusts alone reach no limit. */
export function classifyWindStrength({ windMps, gustMps }: WindReading): WindStrength | null {
  const reachesLimit = (windLimitMps: number, gustLimitMps: number): boolean =>
    (windMps !== null && windMps >= windLimitMps) || (gustMps !== null && gustMps >= gustLimitMps);
  if (reachesLimit(FORCE_5_MPS, FORCE_6_MPS)) return 'strong';
  if (reachesLimit(FORCE_4_MPS, FORCE_5_MPS)) return 'moderate';
  return windMps === null ? null : 'light';
}
