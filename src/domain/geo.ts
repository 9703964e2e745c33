export interface Coordinate {
  lat: number;
  lon: number;
}

/** Metres east (`x`) and south (`y`) of a projection's origin, so `y` grows down a screen. */
export interface PlanarPoint {
  x: number;
  y: number;
}

const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns false for NaN and for values outside the latitude or longitude range. */
export function isValidCoordinate({ lat, lon }: Coordinate): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

/** Maps an angle in degrees to the range [-180, 180). */
export function wrapDegrees(degrees: number): number {
  return degrees - 360 * Math.floor((degrees + 180) / 360);
}

/** Returns the haversine distance in metres. */
export function computeDistanceM(from: Coordinate, to: Coordinate): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the initial great-circle bearing in degrees clockwise from true north, in [0, 360). */
export function computeBearingDeg(from: Coordinate, to: Coordinate): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Returns an equirectangular projection around `origin` that is continuous at longitude 180. */
export function createProjection(origin: Coordinate): (coordinate: Coordinate) => PlanarPoint {
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return ({ lat, lon }) => ({
    x: wrapDegrees(lon - origin.lon) * metersPerLonDegree,
    y: (origin.lat - lat) * METERS_PER_DEGREE,
  });
}

/** Returns the coordinate that lies `eastM` east and `northM` north of `origin`. */
export function offsetCoordinate(origin: Coordinate, eastM: number, northM: number): Coordinate {
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lon: wrapDegrees(origin.lon + eastM / metersPerLonDegree),
  };
}
