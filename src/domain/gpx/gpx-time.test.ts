import { parseGpxTime, parseLocalOffsetMin } from './gpx-time';

describe('parseGpxTime', () => {
  it.each([
    '2026-06-13T07:00:00Z',
    '2026-06-13T07:00:00.0000000Z',
    '2026-06-13T09:00:00+02:00',
    '2026-06-12T23:00:00-0800',
    '2026-06-13T12:30:00+05:30',
    '2026-06-13T08:00:00+01',
    '2026-06-13T07:00:00',
    '2026-06-13T07:00Z',
    '2026-06-13 07:00:00 UTC',
    '2026-6-13T7:0:0z',
  ])('reads %s as 07:00 UTC', (timeText) => {
    expect(parseGpxTime(timeText)).toBe(Date.UTC(2026, 5, 13, 7));
  });

  it('rounds seven fractional digits to the millisecond', () => {
    expect(parseGpxTime('2026-06-13T07:00:00.1236789Z') % 1000).toBe(124);
  });

  it.each([
    '',
    '06/07/2026 07:00',
    '2026-13-06T07:00:00Z',
    '2000-00-00T00:00:00Z',
    '0001-01-01T00:00:00',
  ])('returns NaN for "%s"', (timeText) => {
    expect(parseGpxTime(timeText)).toBeNaN();
  });
});

describe('parseLocalOffsetMin', () => {
  it.each([
    ['2026-06-13T07:00:00-03:30', -210],
    ['2026-06-13T07:00:00+00:00', null],
    ['2026-06-13T07:00:00Z', null],
  ])('reads the offset of %s as %s', (timeText, expectedOffsetMin) => {
    expect(parseLocalOffsetMin(timeText)).toBe(expectedOffsetMin);
  });
});
