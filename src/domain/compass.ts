interface CompassPoint {
  abbreviation: string;
  name: string;
}

const COMPASS_POINTS: readonly CompassPoint[] = [
  { abbreviation: 'N', name: 'north' },
  { abbreviation: 'NE', name: 'northeast' },
  { abbreviation: 'E', name: 'east' },
  { abbreviation: 'SE', name: 'southeast' },
  { abbreviation: 'S', name: 'south' },
  { abbreviation: 'SW', name: 'southwest' },
  { abbreviation: 'W', name: 'west' },
  { abbreviation: 'NW', name: 'northwest' },
];

/** Returns the nearest of the eight compass points to `bearingDeg`, which is in [0, 360]. */
export function getCompassPoint(bearingDeg: number): CompassPoint {
  return COMPASS_POINTS[Math.round(bearingDeg / 45) % COMPASS_POINTS.length];
}
