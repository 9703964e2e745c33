import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';

import { HOUR_MS } from '@/domain/weather/weather-report';
import { createFirebaseFunctions } from '@/services/cloud-functions/firebase-functions-adapter';
import { createCloudWeatherSource } from '@/services/weather/cloud-weather-adapter';
import { START_TIME } from '@tests/support/test-data';
import { createProviderResponse, createReport, MINUTE_MS } from '@tests/support/weather-data';

import { createEmulatorClient, PROJECT_ID } from './emulator-client';

/** The port of WEATHER_PROVIDER_URL in functions/.env.demo-wakeline. */
const PROVIDER_PORT = 5181;
const QUOTA_PATH = 'weatherQuota/provider';

const source = createCloudWeatherSource(createFirebaseFunctions(createEmulatorClient()));
// Each test has its own cache entry, also when the suite runs twice on one emulator.
const coordinate = { lat: 0, lon: randomInt(18_000) / 100 };
let providerRequests;
let sendResponse;
let testEnvironment;

const provider = createServer((request, response) => {
  providerRequests.push(new URL(request.url, 'http://127.0.0.1'));
  sendResponse(response);
});

function setProviderResponse(status, body) {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  sendResponse = (response) => response.writeHead(status).end(text);
}

function writeDocument(path, data) {
  return testEnvironment.withSecurityRulesDisabled((context) =>
    context.firestore().doc(path).set(data),
  );
}

function writeCacheEntry(forecastJson) {
  return writeDocument(`weatherCache/${coordinate.lat},${coordinate.lon}`, { forecastJson });
}

beforeAll(async () => {
  testEnvironment = await initializeTestEnvironment({ projectId: PROJECT_ID });
  await once(provider.listen(PROVIDER_PORT, '127.0.0.1'), 'listening');
});

beforeEach(() => {
  coordinate.lat += 1;
  providerRequests = [];
  setProviderResponse(200, createProviderResponse());
});

// emulator-client deletes every Firebase app, including those of testEnvironment.
afterAll(() => provider.close().closeAllConnections());

describe('getForecast', () => {
  it('returns a forecast to a caller who is signed out', async () => {
    expect(await source.fetchForecast(coordinate)).toMatchObject({
      ...coordinate,
      attribution: 'Test forecast data',
      current: { tempC: 17.5, windMps: 4, windDirDeg: 225, gustMps: 7, condition: 'partlyCloudy' },
      hourly: [
        { time: START_TIME, windMps: 3.5 },
        { time: START_TIME + HOUR_MS, windMps: 5 },
      ],
    });
  });

  it('sends the protocol parameters with a rounded coordinate', async () => {
    const variables =
      'temperature_2m,wind_speed_10m,wind_direction_10m,wind_gusts_10m,weather_code';

    await source.fetchForecast({ lat: -33.85678, lon: coordinate.lon + 0.00432 });

    expect(providerRequests[0].pathname).toBe('/v1/forecast');
    expect(Object.fromEntries(providerRequests[0].searchParams)).toEqual({
      latitude: '-33.86',
      longitude: String(coordinate.lon),
      current: variables,
      hourly: variables,
      forecast_hours: '48',
      wind_speed_unit: 'ms',
      timeformat: 'unixtime',
    });
  });

  it('keeps null values as null', async () => {
    const values = { current: { wind_speed_10m: null }, hourly: { wind_gusts_10m: [null, 0] } };
    setProviderResponse(200, createProviderResponse(values));

    expect(await source.fetchForecast(coordinate)).toMatchObject({
      current: { windMps: null },
      hourly: [{ gustMps: null }, { gustMps: 0 }],
    });
  });

  it.each([
    { lat: 91, lon: 0 },
    { lat: 0, lon: -181 },
    { lat: '54', lon: 0 },
    { lat: null, lon: null },
  ])('rejects %j without calling the provider', async (request) => {
    await expect(source.fetchForecast(request)).rejects.toMatchObject({ code: 'invalid-argument' });
    expect(providerRequests).toEqual([]);
  });
});

describe('getForecast when the provider fails', () => {
  it.each([
    ['HTML', 200, '<html>Maintenance</html>', 'unavailable'],
    ['JSON of another shape', 200, { current: { wind_speed_10m: 'strong' } }, 'unavailable'],
    ['status 400', 400, { error: true, reason: 'Invalid variable' }, 'unavailable'],
    ['status 500', 500, '', 'unavailable'],
    ['status 429', 429, { error: true, reason: 'Limit exceeded' }, 'resource-exhausted'],
  ])('reports a response of %s', async (_description, status, body, code) => {
    setProviderResponse(status, body);

    await expect(source.fetchForecast(coordinate)).rejects.toMatchObject({ code });
  });

  it('reports a closed connection', async () => {
    sendResponse = (response) => response.destroy();

    await expect(source.fetchForecast(coordinate)).rejects.toMatchObject({ code: 'unavailable' });
  });

  it('times out when the response never completes', async () => {
    sendResponse = (response) => response.write('{"current":');

    await expect(source.fetchForecast(coordinate)).rejects.toThrow('No forecast within 8000 ms');
  });

  it('does not pass the response text to the caller', async () => {
    setProviderResponse(400, { error: true, reason: 'The key secret-123 is invalid' });

    await expect(source.fetchForecast(coordinate)).rejects.toMatchObject({
      message: expect.not.stringContaining('secret-123'),
    });
  });
});

describe('the forecast cache', () => {
  it('serves a second caller within the same cell', async () => {
    const forecast = await source.fetchForecast(coordinate);

    expect(await source.fetchForecast({ ...coordinate, lat: coordinate.lat + 0.004 })).toEqual(
      forecast,
    );
    expect(providerRequests).toHaveLength(1);
  });

  it('replaces an entry that is over 10 minutes old', async () => {
    await writeCacheEntry(JSON.stringify(createReport({ fetchedAt: Date.now() - 11 * MINUTE_MS })));

    await source.fetchForecast(coordinate);

    expect(providerRequests).toHaveLength(1);
  });

  it('replaces an invalid entry', async () => {
    await writeCacheEntry('{');

    await source.fetchForecast(coordinate);

    expect(providerRequests).toHaveLength(1);
  });
});

describe('the provider quota', () => {
  // A future windowStart keeps the count when the hour changes during a test.
  beforeEach(() =>
    writeDocument(QUOTA_PATH, { windowStart: Date.now() + HOUR_MS, callCount: 399 }),
  );
  afterEach(() => writeDocument(QUOTA_PATH, { windowStart: 0, callCount: 0 }));

  it('allows 400 calls an hour, failed ones included', async () => {
    setProviderResponse(500, '');
    await expect(source.fetchForecast(coordinate)).rejects.toMatchObject({ code: 'unavailable' });

    await expect(source.fetchForecast(coordinate)).rejects.toMatchObject({
      code: 'resource-exhausted',
    });
    expect(providerRequests).toHaveLength(1);
  });

  it('does not apply to cached forecasts', async () => {
    const forecast = await source.fetchForecast(coordinate);

    expect(await source.fetchForecast(coordinate)).toEqual(forecast);
  });
});

describe('getSunTimes', () => {
  it('returns the local day without calling the provider', async () => {
    const sydney = { lat: -33.86, lon: 151.21 };

    const { sunrise } = await source.fetchSunTimes(
      sydney,
      Date.parse('2026-06-21T00:30+10:00'),
      600,
    );

    expect(Math.abs(sunrise - Date.parse('2026-06-21T07:00+10:00'))).toBeLessThan(2 * MINUTE_MS);
    expect(providerRequests).toEqual([]);
  });

  it('reports the polar day at the North Pole', async () => {
    expect(await source.fetchSunTimes({ lat: 90, lon: 0 }, START_TIME, 0)).toMatchObject({
      sunset: null,
      polarPeriod: 'day',
    });
  });

  it('rejects a time outside the range of a date', async () => {
    await expect(source.fetchSunTimes(coordinate, 9e15, 0)).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });
});
