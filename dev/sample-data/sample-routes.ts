import { cumsum, range } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import { offsetCoordinate, type Coordinate } from '@/domain/geo';

import { createSeededRandom } from './seeded-random';

export type RouteKind = 'lake' | 'river' | 'coast';

/** Returns the position after `distanceM` along the route. The route repeats after its length. */
export type Route = (distanceM: number) => Coordinate;

/** Returns [east, north] in arbitrary units at `progress` from 0 to 1. `phase` varies the shape. */
type Shape = (progress: number, phase: number) => [number, number];

const VERTEX_COUNT = 1500;
const FULL_TURN = 2 * Math.PI;

const LAUNCH_SITES: Record<RouteKind, Coordinate> = {
  lake: { lat: 54.3642, lon: -2.9361 },
  river: { lat: 51.5412, lon: -0.8981 },
  coast: { lat: 50.1478, lon: -5.0483 },
};

const SHAPES: Record<RouteKind, Shape> = {
  // A circuit that follows an irregular shore.
  lake(progress, phase) {
    const angle = progress * FULL_TURN * 0.985;
    const radius =
      1 +
      0.2 * Math.sin(3 * angle + phase) +
      0.1 * Math.sin(5 * angle + 2 * phase) +
      0.03 * Math.sin(11 * angle);
    return [1.25 * radius * Math.cos(angle), 0.85 * radius * Math.sin(angle)];
  },
  // Upstream along one bank and back along the other.
  river(progress, phase) {
    const along = (1 - Math.cos(progress * FULL_TURN * 0.97)) / 2;
    const meander = 0.11 * Math.sin(8 * along + phase) + 0.03 * Math.sin(19 * along + 3 * phase);
    return [along, meander + 0.024 * Math.tanh(4 * Math.sin(progress * FULL_TURN * 0.97))];
  },
  // One way, in and out of bays.
  coast(progress, phase) {
    const bays = 0.06 * Math.sin(17 * progress + phase) + 0.015 * Math.sin(43 * progress + phase);
    return [progress + 0.03 * Math.sin(23 * progress), 0.3 * Math.sin(2.8 * progress) + bays];
  },
};

export function createRoute(kind: RouteKind, lengthM: number, seed: number): Route {
  const generateRandom = createSeededRandom(seed);
  const phase = generateRandom() * FULL_TURN;
  const rotation = generateRandom() * FULL_TURN;
  const vertices = range(VERTEX_COUNT + 1).map((index) => {
    const [x, y] = SHAPES[kind](index / VERTEX_COUNT, phase);
    return {
      east: x * Math.cos(rotation) - y * Math.sin(rotation),
      north: x * Math.sin(rotation) + y * Math.cos(rotation),
    };
  });
  const arcLengths = cumsum(vertices, ({ east, north }, index) => {
    const previous = vertices[Math.max(0, index - 1)];
    return Math.hypot(east - previous.east, north - previous.north);
  });
  const metersPerUnit = lengthM / arcLengths[VERTEX_COUNT];
  const interpolateEastM = scaleLinear(
    arcLengths,
    vertices.map(({ east }) => east * metersPerUnit),
  );
  const interpolateNorthM = scaleLinear(
    arcLengths,
    vertices.map(({ north }) => north * metersPerUnit),
  );

  return (distanceM) => {
    const arcLength = (distanceM % lengthM) / metersPerUnit;
    return offsetCoordinate(
      LAUNCH_SITES[kind],
      interpolateEastM(arcLength),
      interpolateNorthM(arcLength),
    );
  };
}

/** Returns a speed factor near 1 that drifts over minutes and hours, as a paddler's effort does. */
export function computeEffort(elapsedSec: number, seed: number): number {
  return (
    1 +
    0.07 * Math.sin(elapsedSec / 4000) ** 3 +
    0.11 * Math.sin(elapsedSec / 310 + seed) +
    0.06 * Math.sin(elapsedSec / 127 + 2 * seed) +
    0.02 * Math.sin(elapsedSec / 23)
  );
}
