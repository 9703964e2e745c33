import { fireEvent, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';

import { advanceTimers, pressButton, pressControl, renderApp } from '@tests/support/render-app';
import { createFix, createTestSession, START_TIME } from '@tests/support/test-data';
import { createTestServices, restartRuntime, startTestRuntime } from '@tests/support/test-runtime';
import { MINUTE_MS } from '@tests/support/weather-data';

/** The fake's reading at START_TIME. */
const CURRENT_READING = 'Wind 8 km/h from the west. Gusts to 13 km/h. 15°C · Clear';
const HOURLY_ROW = /^\d\d:00\. Wind/;

async function startRuntimeWithFix(modes = {}) {
  const runtime = await startTestRuntime();
  runtime.services.location.currentFix = createFix(0, 0);
  runtime.services.weather.modes.setState(modes);
  return runtime;
}

async function renderWeather(modes) {
  return renderApp({ path: '/weather', runtime: await startRuntimeWithFix(modes) });
}

/** Fetches a report at START_TIME, then restarts offline `elapsedMin` later and `northM` away. */
async function renderOffline(path, { elapsedMin = 45, northM = 0 } = {}) {
  const runtime = await startRuntimeWithFix();
  const { clock, connectivity, location } = runtime.services;
  await runtime.weather.refreshWeather();
  connectivity.setOnline(false);
  clock.setTime(START_TIME + elapsedMin * MINUTE_MS);
  location.currentFix = createFix(elapsedMin * 60, northM);
  return renderApp({ path, runtime: await restartRuntime(runtime) });
}

async function renderWithAccess(access) {
  const runtime = await startRuntimeWithFix();
  runtime.services.location.access = access;
  return renderApp({ path: '/weather', runtime });
}

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTimers(0);
}

describe('acceptance check 10: offline weather', () => {
  it('shows the cached report with its "as of" time', async () => {
    await renderOffline('/weather');

    expect(screen.getByText('Offline · as of 07:00')).toBeOnTheScreen();
    expect(screen.getByLabelText(CURRENT_READING)).toBeOnTheScreen();
  });

  it('adds the date when the report is not from today', async () => {
    await renderOffline('/weather', { elapsedMin: 20 * 60 });

    expect(screen.getByText('Offline · as of 13 Jun, 07:00')).toBeOnTheScreen();
  });

  it('lists only the hours that are still ahead', async () => {
    await renderOffline('/weather', { elapsedMin: 40 * 60 });

    expect(screen.getAllByLabelText(HOURLY_ROW)).toHaveLength(7);
  });

  it('says how far away a distant report is', async () => {
    await renderOffline('/weather', { northM: 20_000 });

    expect(screen.getByText('Report from 20 km away')).toBeOnTheScreen();
  });
});

describe('the Weather tab', () => {
  it('shows the current reading, sun times, 24 hours and the attribution', async () => {
    await renderWeather();

    expect(screen.getByLabelText(CURRENT_READING)).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^(First light|Sunrise|Sunset|Last light): /)).toHaveLength(4);
    expect(screen.getAllByLabelText(HOURLY_ROW)).toHaveLength(24);
    expect(screen.getByText('Sample forecast data')).toBeOnTheScreen();
  });

  it('shows a missing wind speed as missing', async () => {
    await renderWeather({ forecast: 'missingValues' });

    expect(screen.getByLabelText(/^08:00\. Wind unknown/)).toHaveTextContent(/-- \/ --$/);
  });

  it('hides the sun row when sun times fail', async () => {
    await renderWeather({ sun: 'error' });

    expect(screen.getByLabelText(CURRENT_READING)).toBeOnTheScreen();
    expect(screen.queryByText('Sunrise')).toBeNull();
  });

  it.each([
    [{ forecast: 'noResponse' }, 'Getting the forecast…'],
    [{ forecast: 'error' }, 'No forecast yet'],
    [{ forecast: 'notConfigured' }, 'Weather isn’t set up'],
    [{ sun: 'polarDay' }, 'Midnight sun'],
    [{ sun: 'polarNight' }, 'Polar night'],
  ])('for the response %j, shows "%s"', async (modes, expectedText) => {
    await renderWeather(modes);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says that weather is not set up in a build without Firebase', async () => {
    const runtime = await startTestRuntime(createTestServices({ weather: null }));

    await renderApp({ path: '/weather', runtime });

    expect(screen.getByText('Weather isn’t set up')).toBeOnTheScreen();
  });

  it('loads the report on "Try again"', async () => {
    const { services } = await renderWeather({ forecast: 'error' });
    services.weather.modes.setState({ forecast: 'complete' });

    await pressButton('Try again');

    expect(screen.getByLabelText(CURRENT_READING)).toBeOnTheScreen();
  });

  it('refreshes on pull', async () => {
    const { services } = await renderWeather();
    services.clock.setTime(START_TIME + 12 * MINUTE_MS);

    await pullToRefresh();

    expect(screen.getByText('Updated 07:12')).toBeOnTheScreen();
  });

  it('keeps the report when a refresh fails', async () => {
    const { services } = await renderWeather();
    services.weather.modes.setState({ forecast: 'error' });

    await pullToRefresh();

    expect(screen.getByText('Not updated · as of 07:00')).toBeOnTheScreen();
    expect(screen.getByLabelText(CURRENT_READING)).toBeOnTheScreen();
  });

  it('loads the report after "Allow location"', async () => {
    await renderWithAccess('undetermined');

    await pressButton('Allow location');

    expect(await screen.findByLabelText(CURRENT_READING)).toBeOnTheScreen();
  });

  it('links to the system settings when location is denied', async () => {
    const { services } = await renderWithAccess('denied');

    await pressButton('Open settings');

    expect(services.location.openSettingsCount).toBe(1);
  });

  it('works with approximate location', async () => {
    await renderWithAccess('approximate');

    expect(screen.getByLabelText(CURRENT_READING)).toBeOnTheScreen();
  });

  it('uses the units chosen in Settings', async () => {
    await renderApp({ path: '/settings', runtime: await startRuntimeWithFix() });

    await pressControl('radio', 'kts');
    await pressControl('radio', '°F');
    await pressControl('button', 'Weather');

    const expectedLabel = 'Wind 4 knots from the west. Gusts to 7 knots. 59°F · Clear';
    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('weather in Record setup', () => {
  it('shows the wind and sunset', async () => {
    await renderApp({ path: '/record', runtime: await startRuntimeWithFix() });

    expect(await screen.findByText('8 km/h from the west')).toBeOnTheScreen();
    expect(screen.getByText(/^Sunset at 20:4\d$/)).toBeOnTheScreen();
  });

  it('gives the age of a stale report', async () => {
    await renderOffline('/record');

    expect(await screen.findByText(/Forecast from 45 minutes ago/)).toBeOnTheScreen();
  });

  it('shows no wind from a distant report', async () => {
    await renderOffline('/record', { northM: 20_000 });

    expect(await screen.findByText(/^Sunset at/)).toBeOnTheScreen();
    expect(screen.queryByText(/km\/h from the/)).toBeNull();
  });
});

describe('wind in Session Detail', () => {
  async function renderNorthboundSession(wind) {
    const runtime = await startTestRuntime();
    const encodedSession = createTestSession({}, { wind });
    await runtime.sessionStore.addSession(encodedSession);
    await renderApp({ path: `/session/${encodedSession.session.id}`, runtime });
  }

  it('shows the wind on the map', async () => {
    await renderNorthboundSession({ windMps: 5, windDirDeg: 0, gustMps: 7.5 });

    expect(
      await screen.findByRole('img', { name: 'Wind 18 km/h from the north' }),
    ).toBeOnTheScreen();
  });

  it('shows the pace only for the directions that were paddled', async () => {
    await renderNorthboundSession({ windMps: 5, windDirDeg: 0, gustMps: 7.5 });

    expect(await screen.findByLabelText('Into the wind: 6:40 /km over 1.0 km')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Across|With) the wind$/)).toBeNull();
  });
});
