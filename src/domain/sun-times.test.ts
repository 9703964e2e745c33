import { computeSunTimes } from './sun-times';

const LONDON = { lat: 51.51, lon: -0.13 };
const TROMSO = { lat: 69.65, lon: 18.96 };

function expectTimeNear(time, expectedIsoTime) {
  expect(Math.abs(time - Date.parse(expectedIsoTime))).toBeLessThan(90_000);
}

describe('computeSunTimes', () => {
  it('returns the times of the summer solstice in London', () => {
    const times = computeSunTimes(LONDON, Date.parse('2026-06-21T12:00+01:00'), 60);

    expectTimeNear(times.civilBegin, '2026-06-21T03:55+01:00');
    expectTimeNear(times.sunrise, '2026-06-21T04:43+01:00');
    expectTimeNear(times.sunset, '2026-06-21T21:21+01:00');
    expectTimeNear(times.civilEnd, '2026-06-21T22:09+01:00');
    expect(times.polarPeriod).toBeNull();
  });

  it('returns the new day just after local midnight', () => {
    const { sunset } = computeSunTimes(LONDON, Date.parse('2026-06-21T00:05+01:00'), 60);

    expectTimeNear(sunset, '2026-06-21T21:21+01:00');
  });

  it('has no times in a polar day', () => {
    expect(computeSunTimes(TROMSO, Date.UTC(2026, 5, 21, 12), 120)).toEqual({
      civilBegin: null,
      sunrise: null,
      sunset: null,
      civilEnd: null,
      polarPeriod: 'day',
    });
  });

  it('keeps civil twilight in a polar night', () => {
    expect(computeSunTimes(TROMSO, Date.UTC(2026, 11, 21, 12), 60)).toEqual({
      civilBegin: expect.any(Number),
      sunrise: null,
      sunset: null,
      civilEnd: expect.any(Number),
      polarPeriod: 'night',
    });
  });
});
