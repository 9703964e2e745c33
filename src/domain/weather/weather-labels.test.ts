import { describeWind, formatReportAge, formatReportTime } from './weather-labels';

const NOW = Date.UTC(2026, 5, 13, 14);

describe('formatReportTime', () => {
  it.each([
    ['today', Date.UTC(2026, 5, 13, 0, 5), '00:05'],
    ['yesterday', Date.UTC(2026, 5, 12, 23, 55), '12 Jun, 23:55'],
    ['the same date last year', Date.UTC(2025, 5, 13, 9), '13 Jun 2025, 09:00'],
  ])('formats a report from %s', (_description, fetchedAt, expected) => {
    expect(formatReportTime(fetchedAt, NOW)).toBe(expected);
  });
});

describe('formatReportAge', () => {
  it.each([
    [90, '90 minutes'],
    [200, '3 hours'],
    [3000, '2 days'],
  ])('formats an age of %d minutes as "%s"', (ageMin, expected) => {
    expect(formatReportAge(NOW - ageMin * 60_000, NOW)).toBe(expected);
  });
});

describe('describeWind', () => {
  it.each([
    [5, 225, '18 km/h from the southwest'],
    [5, 360, '18 km/h from the north'],
    [5, null, '18 km/h'],
    [0, 180, '0 km/h'],
    [null, 180, 'unknown'],
  ])('describes windMps %s and windDirDeg %s as "%s"', (windMps, windDirDeg, expected) => {
    expect(describeWind({ windMps, windDirDeg, gustMps: null }, 'kmh')).toBe(expected);
  });
});
