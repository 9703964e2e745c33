import { getCompassPoint } from '@/domain/compass';
import { wrapDegrees } from '@/domain/geo';
import { computeCourseDeg } from '@/domain/track/course';
import { computeCurrentPace, computePace } from '@/domain/track/pace';
import { TrackFilter } from '@/domain/track/track-filter';
import { buildTrackProfile } from '@/domain/track/track-profile';
import { formatDistance, formatDuration, formatInteger, formatPace } from '@/domain/units';

import compass from '../../watch/fixtures/compass.json';
import formatting from '../../watch/fixtures/formatting.json';
import sessionFile from '../../watch/fixtures/session-v1.json';
import trackRules from '../../watch/fixtures/track-rules.json';
import workout from '../../watch/fixtures/workout.json';

function filterStreams(streams) {
  const points = [];
  for (const { startTime, fixes } of streams) {
    const filter = new TrackFilter(startTime, points.at(-1));
    for (const [t, lat, lon, accuracyM, speedMps] of fixes) {
      const point = filter.processFix({ t, lat, lon, accuracyM, speedMps });
      if (point) points.push(point);
    }
  }
  return points;
}

function decodePointRow([t, latE7, lonE7, accuracyM, speedTenths, paused, segmentIndex]) {
  const [lat, lon, speedMps] = [latE7 / 1e7, lonE7 / 1e7, speedTenths / 10];
  return { t, lat, lon, accuracyM, speedMps, paused: paused === 1, segmentIndex };
}

function matchApproximately(expected) {
  return expected === null ? null : expect.closeTo(expected, 2);
}

describe('track-rules.json', () => {
  it.each(trackRules.cases)('$name', ({ streams, expected }) => {
    const points = filterStreams(streams);
    const { distanceM, movingMs } = buildTrackProfile(points);

    expect({
      points,
      distanceM,
      movingMs,
      averagePaceSecPerKm: computePace(movingMs / 1000, distanceM),
      currentPaceSecPerKm: computeCurrentPace(points, distanceM),
      courseDeg: computeCourseDeg(points),
    }).toEqual({
      points: expected.points.map(decodePointRow),
      distanceM: matchApproximately(expected.distanceM),
      movingMs: expected.movingMs,
      averagePaceSecPerKm: matchApproximately(expected.averagePaceSecPerKm),
      currentPaceSecPerKm: matchApproximately(expected.currentPaceSecPerKm),
      courseDeg: matchApproximately(expected.courseDeg),
    });
  });
});

describe('formatting.json', () => {
  it.each(formatting.durations)('formats $durationSec s', ({ durationSec, expected }) => {
    expect(formatDuration(durationSec)).toBe(expected);
  });

  it.each(formatting.distances)(
    'formats $distanceM m in $distanceUnit',
    ({ distanceM, distanceUnit, value, unit }) => {
      expect(formatDistance(distanceM, distanceUnit)).toEqual({ value, unit });
    },
  );

  it.each(formatting.paces)(
    'formats $paceSecPerKm s/km as $paceUnit',
    ({ paceSecPerKm, paceUnit, value, unit }) => {
      expect(formatPace(paceSecPerKm, paceUnit)).toEqual({ value, unit });
    },
  );

  it.each(formatting.integers)('formats $value as an integer', ({ value, expected }) => {
    expect(formatInteger(value)).toBe(expected);
  });
});

describe('compass.json', () => {
  it.each(compass.cardinals)('names $headingDeg degrees $cardinal', ({ headingDeg, cardinal }) => {
    expect(getCompassPoint(headingDeg).abbreviation).toBe(cardinal);
  });

  it.each(compass.turns)(
    'turns $turnDeg degrees from $headingDeg to $targetDeg',
    ({ headingDeg, targetDeg, turnDeg }) => {
      expect(wrapDegrees(targetDeg - headingDeg)).toBe(turnDeg);
    },
  );
});

describe('session-v1.json', () => {
  it('gives the phone the totals that the watch showed', () => {
    expect(buildTrackProfile(sessionFile.points.map(decodePointRow))).toMatchObject({
      distanceM: matchApproximately(workout.expected.distanceM),
      movingMs: workout.expected.movingMs,
    });
  });
});
