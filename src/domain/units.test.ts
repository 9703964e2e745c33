import {
  formatDistance,
  formatDuration,
  formatHoursAndMinutes,
  formatInteger,
  formatPace,
  joinQuantity,
} from './units';

describe('formatPace', () => {
  it.each([
    [360, 'perKm', '6:00 /km'],
    [359.6, 'perKm', '6:00 /km'],
    [360, 'perMi', '9:39 /mi'],
    [268.6, 'per500m', '2:14.3 /500 m'],
    [239.95, 'per500m', '2:00.0 /500 m'],
    [null, 'perKm', '-- /km'],
  ])('formats %p s/km in %s as %s', (pace, unit, expectedText) => {
    expect(joinQuantity(formatPace(pace, unit))).toBe(expectedText);
  });
});

describe('formatDuration', () => {
  it.each([
    [0, '0:00'],
    [59.9, '0:59'],
    [3599, '59:59'],
    [3600, '1:00:00'],
    [172_800, '48:00:00'],
  ])('formats %d s as %s', (durationSec, expectedText) => {
    expect(formatDuration(durationSec)).toBe(expectedText);
  });
});

describe('formatHoursAndMinutes', () => {
  it.each([
    [2520, '42 min'],
    [7190, '2 h'],
    [9720, '2 h 42 min'],
  ])('formats %d s as %s', (durationSec, expectedText) => {
    expect(formatHoursAndMinutes(durationSec)).toBe(expectedText);
  });
});

describe('formatDistance', () => {
  it('converts to miles', () => {
    expect(formatDistance(10_000, 'mi')).toEqual({ value: '6.21', unit: 'mi' });
  });
});

describe('formatInteger', () => {
  it('separates thousands', () => {
    expect(formatInteger(1_233_394)).toBe('1,233,394');
  });
});
