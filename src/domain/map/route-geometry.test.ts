import { pairs, range } from 'd3-array';

import { createPoint, createTrack } from '@tests/support/test-tracks';

import { computePaceBands } from '../track/pace-bands';
import { buildTrackProfile } from '../track/track-profile';
import { countVertices } from './polylines';
import {
  buildRouteDrawing,
  buildRouteGeometry,
  computeMapBounds,
  formatBandPaths,
} from './route-geometry';
import { fitViewport } from './viewport';

const SIZE = { width: 400, height: 300 };

function createGeometry(points) {
  const profile = buildTrackProfile(points);
  return buildRouteGeometry(points, profile, computePaceBands(profile));
}

function drawFittedRoute(points) {
  const geometry = createGeometry(points);
  return buildRouteDrawing(geometry, fitViewport(geometry.bounds, SIZE, 50));
}

function createLaps(durationSec, options) {
  return range(durationSec).map((second) =>
    createPoint(second, 200 * Math.cos(second / 80), 200 * Math.sin(second / 80), options),
  );
}

describe('buildRouteGeometry', () => {
  it.each([
    ['across longitude 180', { lat: -17, lon: 180 }],
    ['at latitude 78', { lat: 78, lon: 15 }],
  ])('keeps a circle of 400 m round %s', (_description, origin) => {
    const { minX, maxX, minY, maxY } = createGeometry(createLaps(510, { origin })).bounds;

    expect(maxX - minX).toBeCloseTo(400, 0);
    expect(maxY - minY).toBeCloseTo(400, 0);
  });
});

describe('computeMapBounds', () => {
  it('includes a flag that is off the route', () => {
    const geometry = createGeometry(createTrack({ durationSec: 100, speedMps: 2 }));

    expect(computeMapBounds(geometry, [createPoint(0, 900, 0)]).maxX).toBeCloseTo(900);
  });

  it('ignores a flag that is 50 km away', () => {
    const geometry = createGeometry(createTrack({ durationSec: 100, speedMps: 2 }));

    expect(computeMapBounds(geometry, [createPoint(0, 50_000, 0)])).toEqual(geometry.bounds);
  });
});

describe('buildRouteDrawing', () => {
  it('draws one point as markers at the centre', () => {
    expect(drawFittedRoute([createPoint(0, 0, 0)])).toEqual({
      lines: [],
      start: { x: 200, y: 150 },
      finish: { x: 200, y: 150 },
    });
  });

  it('draws a steady straight line as two vertices in the middle band', () => {
    const { lines } = drawFittedRoute(createTrack({ durationSec: 400, speedMps: 2.5 }));

    expect(formatBandPaths(lines, 0)).toEqual(['', '', 'M200.0 250.0L200.0 50.0', '', '']);
  });

  it('draws nothing between segments', () => {
    const points = [0, 100, 300, 400].map((northM, index) =>
      createPoint(northM / 2, 0, northM, { segmentIndex: Math.floor(index / 2) }),
    );

    expect(formatBandPaths(drawFittedRoute(points).lines, 0)[2]).toBe(
      'M200.0 250.0L200.0 200.0M200.0 100.0L200.0 50.0',
    );
  });

  it('draws 48 hours of laps with at most 2,000 vertices', () => {
    expect(countVertices(drawFittedRoute(createLaps(48 * 3600)).lines)).toBeLessThanOrEqual(2000);
  });

  it('keeps each of 86 laps within 3 pixels of its circle', () => {
    const [{ vertices }] = drawFittedRoute(createLaps(12 * 3600)).lines;

    const midpointRadiiPx = pairs(vertices, (from, to) =>
      Math.hypot((from.x + to.x) / 2 - 200, (from.y + to.y) / 2 - 150),
    );
    expect(Math.min(...midpointRadiiPx)).toBeGreaterThan(97);
  });

  it('shows detail at a close zoom that the fitted map omits', () => {
    const geometry = createGeometry(
      range(20_000).map((second) => createPoint(second, second * 2, second % 2)),
    );
    const viewport = { ...SIZE, center: { x: 10_000, y: 0 }, metersPerPixel: 0.1 };

    // 42 m are visible with the margin: 21 points, and one beyond each side.
    expect(countVertices(buildRouteDrawing(geometry, viewport).lines)).toBe(23);
  });
});

describe('formatBandPaths', () => {
  it('draws the two directions of an out-and-back side by side', () => {
    const [west, east] = [
      { x: 0, y: 100 },
      { x: 50, y: 100 },
    ];
    const lines = [
      { bandIndex: 0, vertices: [west, east] },
      { bandIndex: 4, vertices: [east, west] },
    ];

    expect(formatBandPaths(lines, 2)).toEqual([
      'M0.0 102.0L50.0 102.0',
      '',
      '',
      '',
      'M50.0 98.0L0.0 98.0',
    ]);
  });
});
