import { range } from 'd3-array';

import { ORIGIN } from '@tests/support/test-data';
import { createPoint, createTrack } from '@tests/support/test-tracks';

import { LiveRoute, MAX_LIVE_VERTEX_COUNT } from './live-route';

function createRoute(points) {
  const route = new LiveRoute(ORIGIN);
  route.appendNewPoints(points);
  return route;
}

describe('LiveRoute', () => {
  it('draws each point once across calls', () => {
    const points = createTrack({ durationSec: 2, speedMps: 3 });
    const route = createRoute(points.slice(0, 2));

    route.appendNewPoints(points);
    route.appendNewPoints(points);

    expect(route.path).toBe('M0.0 0.0L0.0 -3.0L0.0 -6.0');
  });

  it('starts a subpath after a pause', () => {
    const interval = { durationSec: 1, speedMps: 3 };

    expect(createRoute(createTrack(interval, { pauseSec: 60 }, interval)).path).toBe(
      'M0.0 0.0L0.0 -3.0M0.0 -3.0L0.0 -6.0',
    );
  });

  it('leaves a segment of one point out of the bounds', () => {
    const route = createRoute([
      createPoint(0, 5000, 0),
      createPoint(5, 0, 0, { segmentIndex: 1 }),
      createPoint(6, 3, 0, { segmentIndex: 1 }),
    ]);

    expect(route.bounds.maxX).toBeCloseTo(3);
  });

  it('adds no vertices while the boat is stationary', () => {
    expect(createRoute(createTrack({ durationSec: 100, speedMps: 0 })).path).toBe('M0.0 0.0');
  });

  it('limits the vertex count over 12 hours of laps', () => {
    const points = range(12 * 3600).map((second) =>
      createPoint(second, 200 * Math.cos(second / 80), 200 * Math.sin(second / 80)),
    );

    expect(createRoute(points).path.match(/[ML]/g).length).toBeLessThanOrEqual(
      MAX_LIVE_VERTEX_COUNT,
    );
  });
});
