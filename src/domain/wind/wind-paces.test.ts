import { ORIGIN } from '@tests/support/test-data';

import { offsetCoordinate } from '../geo';
import { computeWindPaces } from './wind-paces';

/** Returns one point a second along straight `legs`. */
function createTrack(legs) {
  const points = [{ ...ORIGIN, t: 0, paused: false, segmentIndex: 0 }];
  for (const { courseDeg, distanceM, speedMps = 2.5, paused = false, segmentIndex = 0 } of legs) {
    const eastM = speedMps * Math.sin((courseDeg * Math.PI) / 180);
    const northM = speedMps * Math.cos((courseDeg * Math.PI) / 180);
    for (let second = 0; second < distanceM / speedMps; second++) {
      const coordinate = offsetCoordinate(points.at(-1), eastM, northM);
      points.push({ ...coordinate, t: points.length * 1000, paused, segmentIndex });
    }
  }
  return points;
}

function createExpectedPace(sector, distanceM, paceSecPerKm) {
  return {
    sector,
    distanceM: expect.closeTo(distanceM, -1.5),
    paceSecPerKm: expect.closeTo(paceSecPerKm, -1),
  };
}

function listSectors(points, windDirDeg) {
  return computeWindPaces(points, windDirDeg).map(({ sector }) => sector);
}

describe('computeWindPaces', () => {
  it('gives the pace into, across and with a north wind', () => {
    const points = createTrack([
      { courseDeg: 0, distanceM: 2000, speedMps: 2 },
      { courseDeg: 90, distanceM: 1000, speedMps: 2.5 },
      { courseDeg: 180, distanceM: 2000, speedMps: 4 },
    ]);

    expect(computeWindPaces(points, 0)).toEqual([
      createExpectedPace('into', 2000, 500),
      createExpectedPace('across', 1000, 400),
      createExpectedPace('with', 2000, 250),
    ]);
  });

  it.each([
    [30, 'into'],
    [40, 'across'],
    [130, 'with'],
    [220, 'across'],
    [310, 'into'],
  ])('classifies a course of %d degrees in a wind from 350 as %s', (courseDeg, expected) => {
    expect(listSectors(createTrack([{ courseDeg, distanceM: 500 }]), 350)).toEqual([expected]);
  });

  it('omits a sector that has under 250 m', () => {
    expect(listSectors(createTrack([{ courseDeg: 0, distanceM: 245 }]), 0)).toEqual([]);
    expect(listSectors(createTrack([{ courseDeg: 0, distanceM: 255 }]), 0)).toEqual(['into']);
  });

  it('excludes auto-paused time', () => {
    const points = createTrack([
      { courseDeg: 0, distanceM: 500 },
      { courseDeg: 0, distanceM: 30, speedMps: 0.1, paused: true },
      { courseDeg: 0, distanceM: 500 },
    ]);

    expect(computeWindPaces(points, 0)).toEqual([createExpectedPace('into', 1000, 400)]);
  });

  it('measures nothing between segments', () => {
    const points = createTrack([
      { courseDeg: 0, distanceM: 500 },
      { courseDeg: 90, distanceM: 900, speedMps: 900, segmentIndex: 1 },
      { courseDeg: 0, distanceM: 500, segmentIndex: 1 },
    ]);

    expect(computeWindPaces(points, 0)).toEqual([createExpectedPace('into', 1000, 400)]);
  });

  it('does not take sideways GPS noise for a course across the wind', () => {
    const points = createTrack([{ courseDeg: 0, distanceM: 1000, speedMps: 1 }]).map(
      (point, index) => ({ ...point, ...offsetCoordinate(point, (index % 2) * 1.5, 0) }),
    );

    expect(listSectors(points, 0)).toEqual(['into']);
  });
});
