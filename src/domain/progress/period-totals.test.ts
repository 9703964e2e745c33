import { computeOldestOffset, computePeriodTotals, listPeriods } from './period-totals';

/** Saturday 13 June 2026. */
const NOW = Date.UTC(2026, 5, 13, 12);

function createSession(startedAt, utcOffsetMin = 0) {
  return { startedAt, utcOffsetMin, distanceM: 5000, movingSec: 1800 };
}

function listSessionCounts(sessions, unit, now = NOW) {
  const totals = computePeriodTotals(sessions, listPeriods(unit, now, 0, 3));
  return totals.map(({ sessionCount }) => sessionCount);
}

describe('listPeriods', () => {
  it('lists consecutive months from the last day of a long month', () => {
    const periods = listPeriods('month', Date.UTC(2026, 2, 31), 1, 3);

    expect(periods.map(({ start }) => start.format('YYYY-MM-DD'))).toEqual([
      '2025-12-01',
      '2026-01-01',
      '2026-02-01',
    ]);
  });
});

describe('computePeriodTotals', () => {
  it('sums distance, moving time and sessions', () => {
    const sessions = [createSession('2026-06-12T09:00Z'), createSession('2026-06-10T09:00Z')];

    expect(computePeriodTotals(sessions, listPeriods('week', NOW, 0, 1))).toMatchObject([
      { distanceM: 10_000, movingSec: 3600, sessionCount: 2 },
    ]);
  });

  it.each([
    ['week', '2026-06-07T23:59Z', '2026-06-08T00:00Z'],
    ['month', '2026-05-31T23:59Z', '2026-06-01T00:00Z'],
    ['year', '2025-12-31T23:59Z', '2026-01-01T00:00Z'],
  ])('starts a new %s between %s and %s', (unit, before, after) => {
    expect(listSessionCounts([createSession(after), createSession(before)], unit)).toEqual([
      0, 1, 1,
    ]);
  });

  it('uses the date where the session was paddled', () => {
    const mondayInAuckland = createSession('2026-06-07T20:00Z', 720);

    expect(listSessionCounts([mondayInAuckland], 'week')).toEqual([0, 0, 1]);
  });

  it('keeps a week together across the new year', () => {
    const sessions = [createSession('2026-01-02T09:00Z'), createSession('2025-12-30T09:00Z')];

    expect(listSessionCounts(sessions, 'week', Date.UTC(2026, 0, 3))).toEqual([0, 0, 2]);
  });
});

describe('computeOldestOffset', () => {
  it.each([
    ['week', 23],
    ['month', 6],
    ['year', 1],
  ])('counts each %s back to the oldest session', (unit, expected) => {
    const sessions = [createSession('2026-06-12T09:00Z'), createSession('2025-12-31T09:00Z')];

    expect(computeOldestOffset(sessions, unit, NOW)).toBe(expected);
  });

  it('returns 0 when every session is dated in the future', () => {
    expect(computeOldestOffset([createSession('2030-01-01T09:00Z')], 'year', NOW)).toBe(0);
  });
});
