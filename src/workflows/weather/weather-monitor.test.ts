import { createFix, createFixes, START_TIME } from '@tests/support/test-data';
import { deliverFixes, restartRuntime, startTestRuntime } from '@tests/support/test-runtime';
import { MINUTE_MS } from '@tests/support/weather-data';

let runtime;
let services;

function getState() {
  return runtime.weather.state.getState();
}

/** Moves the clock and the timers forward. */
function advanceTime(durationMs) {
  services.clock.setTime(services.clock.getTime() + durationMs);
  return jest.advanceTimersByTimeAsync(durationMs);
}

async function startWatching() {
  const stopWatching = runtime.weather.watchWeather();
  await advanceTime(0);
  return stopWatching;
}

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await startTestRuntime();
  services = runtime.services;
  services.location.currentFix = createFix(0, 0);
});

afterEach(() => jest.useRealTimers());

describe('requests', () => {
  it('keeps a report for 30 minutes', async () => {
    await startWatching();

    await advanceTime(30 * MINUTE_MS);

    expect(services.weather.forecastRequests).toHaveLength(1);
  });

  it('refreshes a report that is over 30 minutes old', async () => {
    await startWatching();

    await advanceTime(31 * MINUTE_MS);

    expect(getState().reports[0].fetchedAt).toBe(START_TIME + 31 * MINUTE_MS);
  });

  it.each([
    [4900, 1],
    [5100, 2],
  ])('after a move of %d m, has made %d requests', async (northM, expectedCount) => {
    await startWatching();

    services.location.currentFix = createFix(0, northM);
    await advanceTime(10_000);

    expect(services.weather.forecastRequests).toHaveLength(expectedCount);
  });

  it('refreshes a fresh report on demand', async () => {
    await startWatching();

    await runtime.weather.refreshWeather();

    expect(services.weather.forecastRequests).toHaveLength(2);
  });

  it('repeats a failed request after a minute', async () => {
    services.weather.modes.setState({ forecast: 'error' });
    await startWatching();
    services.weather.modes.setState({ forecast: 'complete' });

    await advanceTime(50_000);
    expect(getState().requestFailure).toBe('failed');
    await advanceTime(10_000);
    expect(getState().requestFailure).toBeNull();
  });

  it('requests a report as soon as the connection returns', async () => {
    services.connectivity.setOnline(false);
    await startWatching();

    services.connectivity.setOnline(true);
    await advanceTime(0);

    expect(getState().reports).toHaveLength(1);
  });

  it('fails a request that has no response after 20 s', async () => {
    services.weather.modes.setState({ forecast: 'noResponse' });
    await startWatching();

    await advanceTime(20_000);

    expect(getState().requestFailure).toBe('failed');
  });

  it.each(['error', 'noResponse'])('keeps the forecast when the sun mode is %s', async (sun) => {
    services.weather.modes.setState({ sun });
    await startWatching();

    await advanceTime(3000);

    expect(getState()).toMatchObject({ reports: [{ sun: null }], requestFailure: null });
  });

  it('keeps a report in memory when storage is full', async () => {
    services.storage.isFull = true;

    await startWatching();

    expect(getState()).toMatchObject({
      reports: [{ fetchedAt: START_TIME }],
      requestFailure: null,
    });
  });
});

describe('the position', () => {
  it('is rounded before it is sent', async () => {
    services.location.currentFix = createFix(0, 0, { lat: 54.37219, lon: -2.93871 });

    await startWatching();

    expect(services.weather.forecastRequests).toEqual([{ lat: 54.37, lon: -2.94 }]);
  });

  it('is not sent once no screen shows weather', async () => {
    const stopWatching = await startWatching();
    stopWatching();

    services.connectivity.setOnline(false);
    await advanceTime(60 * MINUTE_MS);
    services.connectivity.setOnline(true);
    await advanceTime(0);

    expect(services.weather.forecastRequests).toHaveLength(1);
  });

  it('is not sent in the background', async () => {
    await startWatching();

    services.appLifecycle.setForeground(false);
    await advanceTime(60 * MINUTE_MS);

    expect(services.weather.forecastRequests).toHaveLength(1);
  });

  it('is neither read nor asked for without location access', async () => {
    services.location.access = 'undetermined';

    await startWatching();

    expect(services.location.access).toBe('undetermined');
    expect(getState().position).toBeNull();
  });

  it('expires while the next fix is pending after a long absence', async () => {
    const stopWatching = await startWatching();
    stopWatching();
    await advanceTime(20 * MINUTE_MS);
    services.location.getCurrentFix = () => new Promise(() => undefined);

    await startWatching();

    expect(getState()).toMatchObject({ position: null, hasPositionFailed: false });
  });

  it('fails when no fix arrives within 15 s', async () => {
    services.location.getCurrentFix = () => new Promise(() => undefined);
    await startWatching();

    await advanceTime(15_000);

    expect(getState().hasPositionFailed).toBe(true);
  });
});

describe('the wind of a three-hour paddle', () => {
  // The fake forecasts 8, 6, 7 and 10 km/h from 07:00 to 10:00, with gusts up to 17 km/h.
  const EXPECTED_WIND = { windMps: expect.closeTo(7.75 / 3.6), gustMps: expect.closeTo(17 / 3.6) };

  async function recordThreeHours() {
    await runtime.weather.refreshWeather();
    await runtime.recorder.startRecording('kayak');
    await deliverFixes(services, createFixes({ durationSec: 3 * 3600 }));
  }

  async function saveSession() {
    return runtime.sessionStore.findSession(await runtime.recorder.finishRecording());
  }

  it('comes from the report that was fetched before the start', async () => {
    await recordThreeHours();

    expect((await saveSession()).wind).toMatchObject(EXPECTED_WIND);
  });

  it('survives a restart', async () => {
    await recordThreeHours();

    runtime = await restartRuntime(runtime);

    expect((await saveSession()).wind).toMatchObject(EXPECTED_WIND);
  });

  it('survives a refresh at the finish', async () => {
    await recordThreeHours();

    await runtime.weather.refreshWeather();

    expect((await saveSession()).wind).toMatchObject(EXPECTED_WIND);
  });
});
