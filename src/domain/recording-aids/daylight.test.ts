import { computeDaylight, formatDaylight } from './daylight';

const LONDON = { lat: 51.5074, lon: -0.1278 };
const REYKJAVIK = { lat: 64.1466, lon: -21.9426 };
const LONGYEARBYEN = { lat: 78.22, lon: 15.65 };

describe('computeDaylight', () => {
  it.each([
    ['London sunset at 20:21 UTC', LONDON, Date.UTC(2026, 5, 21, 18), 'sunset', 141],
    [
      'London sunrise at 03:43 UTC on the next day',
      LONDON,
      Date.UTC(2026, 5, 21, 22),
      'sunrise',
      343,
    ],
    [
      'Reykjavik sunset at 00:04 UTC on the next day',
      REYKJAVIK,
      Date.UTC(2026, 5, 21, 23),
      'sunset',
      64,
    ],
  ])('finds %s within 2 minutes', (_, position, now, expectedEvent, expectedMinutes) => {
    const { nextEvent, remainingSec } = computeDaylight(position, now);
    expect(nextEvent).toBe(expectedEvent);
    expect(Math.abs(remainingSec / 60 - expectedMinutes)).toBeLessThan(2);
  });

  it.each([
    [Date.UTC(2026, 5, 21), 'No sunset today'],
    [Date.UTC(2026, 11, 21), 'No sunrise today'],
  ])('reports a polar period at time %d as "%s"', (now, expectedText) => {
    expect(formatDaylight(computeDaylight(LONGYEARBYEN, now))).toBe(expectedText);
  });
});
