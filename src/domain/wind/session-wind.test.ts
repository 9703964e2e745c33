import { createFix, START_TIME } from '@tests/support/test-data';
import { createReport, MINUTE_MS } from '@tests/support/weather-data';

import { computeSessionWind } from './session-wind';

function createSession({ startMin = 0, durationMin = 60, northM = 0 } = {}) {
  const startTime = START_TIME + startMin * MINUTE_MS;
  return {
    startedAt: new Date(startTime).toISOString(),
    endedAt: new Date(startTime + durationMin * MINUTE_MS).toISOString(),
    firstPoint: createFix(0, northM),
  };
}

describe('computeSessionWind', () => {
  it('takes the mean speed and the highest gust of the hours paddled', () => {
    const hours = [2, 4, 6, 8, 20].map((windMps) => ({ windMps, gustMps: windMps + 3 }));

    const wind = computeSessionWind([createReport({ hours })], createSession({ durationMin: 180 }));

    expect(wind).toEqual({ windMps: 5, windDirDeg: 225, gustMps: 11 });
  });

  it('takes the nearest hour for a short session', () => {
    const report = createReport({ hours: [{ windMps: 2 }, { windMps: 6 }] });
    const session = createSession({ startMin: 10, durationMin: 10 });

    expect(computeSessionWind([report], session).windMps).toBe(2);
  });

  it('averages directions across north', () => {
    const report = createReport({ hours: [{ windDirDeg: 340 }, { windDirDeg: 10 }] });

    expect(computeSessionWind([report], createSession()).windDirDeg).toBe(355);
  });

  it('does not count a missing hour as calm', () => {
    const report = createReport({ hours: [{ windMps: null }, { windMps: 6 }] });

    expect(computeSessionWind([report], createSession()).windMps).toBe(6);
  });

  it('prefers the report that was fetched closest to the start', () => {
    const hours = [{ windMps: 9 }, { windMps: 9 }, { windMps: 9 }];
    const reports = [
      createReport({ fetchedAt: START_TIME + 70 * MINUTE_MS, hours }),
      createReport(),
    ];

    expect(computeSessionWind(reports, createSession({ durationMin: 180 })).windMps).toBe(5);
  });

  it.each([
    ['was stale at the start', {}, { startMin: 31 }],
    ['is from over 5 km away', {}, { northM: 5100 }],
    [
      'begins in the second half',
      { fetchedAt: START_TIME + 180 * MINUTE_MS },
      { durationMin: 180 },
    ],
    ['has no wind for those hours', { hours: [{ windMps: null }, { windDirDeg: null }] }, {}],
  ])('returns null when the report %s', (_description, reportOptions, sessionOptions) => {
    const reports = [createReport(reportOptions)];

    expect(computeSessionWind(reports, createSession(sessionOptions))).toBeNull();
  });

  it('returns null for a session with no points', () => {
    const session = { ...createSession(), firstPoint: null };

    expect(computeSessionWind([createReport()], session)).toBeNull();
  });
});
