import { ZodError } from 'zod';

import { START_TIME } from '@tests/support/test-data';
import { createProviderResponse } from '@tests/support/weather-data';

import { parseForecastResponse } from './forecast-response';

function parseResponse(options) {
  return parseForecastResponse(createProviderResponse(options));
}

describe('parseForecastResponse', () => {
  it('converts the hourly columns to readings', () => {
    expect(parseResponse().hourly[1]).toEqual({
      time: START_TIME + 3_600_000,
      tempC: 18,
      windMps: 5,
      windDirDeg: 240,
      gustMps: 9,
      condition: 'rain',
    });
  });

  it.each([
    ['km/h', 36],
    ['mp/h', 22.37],
    ['kn', 19.44],
  ])('converts a speed that is declared in %s', (unit, speed) => {
    const { current } = parseResponse({
      units: { wind_speed_10m: unit },
      current: { wind_speed_10m: speed },
    });

    expect(current.windMps).toBeCloseTo(10);
  });

  it('converts wall-clock times with utc_offset_seconds', () => {
    const response = createProviderResponse({
      current: { time: '2026-06-13T03:15' },
      hourly: { time: ['2026-06-13T03:00', '2026-06-13T04:00'] },
    });

    const { hourly } = parseForecastResponse({ ...response, utc_offset_seconds: -14_400 });

    expect(hourly[0].time).toBe(Date.UTC(2026, 5, 13, 7));
  });

  it('keeps 48 hours from the current one', () => {
    const time = Array.from({ length: 72 }, (_, index) => START_TIME / 1000 + (index - 7) * 3600);

    const { hourly } = parseResponse({ hourly: { time } });

    expect(hourly).toHaveLength(48);
    expect(hourly[0].time).toBe(START_TIME);
  });

  it('returns null for the values of an absent or short column', () => {
    const { hourly } = parseResponse({
      hourly: { wind_gusts_10m: undefined, wind_speed_10m: [0] },
    });

    expect(hourly).toMatchObject([
      { windMps: 0, gustMps: null },
      { windMps: null, gustMps: null },
    ]);
  });

  it.each([
    [0, 'clear'],
    [2, 'partlyCloudy'],
    [3, 'overcast'],
    [48, 'fog'],
    [55, 'drizzle'],
    [67, 'rain'],
    [71, 'snow'],
    [82, 'showers'],
    [85, 'snowShowers'],
    [99, 'thunderstorm'],
    [20, null],
    [null, null],
  ])('maps weather_code %s to %s', (code, expected) => {
    expect(parseResponse({ current: { weather_code: code } }).current.condition).toBe(expected);
  });

  it.each([
    ['an unknown speed unit', { units: { wind_speed_10m: 'Beaufort' } }],
    ['another temperature unit', { units: { temperature_2m: '°F' } }],
    ['a negative speed', { current: { wind_speed_10m: -999 } }],
    ['a direction above 360', { hourly: { wind_direction_10m: [999, 0] } }],
    ['no hours', { hourly: { time: [] } }],
  ])('rejects a response with %s', (_description, options) => {
    expect(() => parseResponse(options)).toThrow(ZodError);
  });
});
