import { computeWeekTotals, groupSessionsByMonth } from './history-totals';

function createSession(startedAt, distanceM, utcOffsetMin = 0) {
  return { startedAt, utcOffsetMin, distanceM, movingSec: 600 };
}

describe('computeWeekTotals', () => {
  it('totals Monday to Sunday by day', () => {
    const sessions = [
      createSession('2026-06-14T09:00Z', 4000),
      createSession('2026-06-08T18:00Z', 2000),
      createSession('2026-06-08T07:00Z', 1000),
      createSession('2026-06-07T09:00Z', 9000),
    ];

    expect(computeWeekTotals(sessions, Date.UTC(2026, 5, 14, 12))).toEqual({
      distanceM: 7000,
      movingSec: 1800,
      sessionCount: 3,
      dailyDistancesM: [3000, 0, 0, 0, 0, 0, 4000],
      todayIndex: 6,
    });
  });
});

describe('groupSessionsByMonth', () => {
  it('groups by the month where each session was paddled', () => {
    const sessions = [
      createSession('2026-06-02T09:00Z', 1000),
      createSession('2026-06-01T02:00Z', 1000, -420),
    ];

    expect(groupSessionsByMonth(sessions).map(({ month }) => month)).toEqual([
      '2026-06',
      '2026-05',
    ]);
  });
});
