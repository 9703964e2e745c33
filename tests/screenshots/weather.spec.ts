import { expect, test } from '@tests/support/browser-app';

function setModes(page, modes) {
  return page.evaluate((value) => wakelineDev.fakes.weather.modes.setState(value), modes);
}

function setOffline(page) {
  return page.evaluate(() => wakelineDev.fakes.connectivity.setOnline(false));
}

function ageReports(page, hourCount) {
  return page.evaluate(
    (value) => wakelineDev.ageWeatherReports(wakelineDev.runtime, value),
    hourCount,
  );
}

test('weather: report, then offline, old and distant', async ({ app, page }) => {
  await app.openRoute('/weather');
  await app.expectText('Wind from SW');
  await app.captureScreen('weather');

  await setOffline(page);
  await app.captureScreen('weather-offline');

  await ageReports(page, 18);
  await page.evaluate(() => wakelineDev.moveWeatherReports(wakelineDev.runtime, 42_000));
  await app.expectText('Report from 42 km away');
  await app.captureScreen('weather-old-and-distant');

  await app.applySettings({ windUnit: 'mps', temperatureUnit: 'fahrenheit' });
  await app.captureScreen('weather-last-hours', page.getByText('Sample forecast data'));
});

test('weather: failed with a cached report', async ({ app, page }) => {
  await app.openRoute('/weather');
  await app.expectText('Wind from SW');
  await setModes(page, { forecast: 'error' });
  await page.evaluate(() => wakelineDev.runtime.weather.refreshWeather());
  await app.expectText(/^Not updated/);
  await app.captureScreen('weather-not-updated');
});

test('weather: the longest values', async ({ app, page }) => {
  await app.openRoute('/weather');
  await app.expectText('Wind from SW');
  await page.evaluate(() => {
    const storm = { windMps: 31.2, gustMps: 44.4, tempC: -22, condition: 'thunderstorm' };
    const { state } = wakelineDev.runtime.weather;
    const [report] = state.getState().reports;
    const hourly = report.hourly.with(1, { ...report.hourly[1], ...storm });
    state.setState({ reports: [{ ...report, current: { ...report.current, ...storm }, hourly }] });
  });
  await app.captureScreen('weather-long-values');

  // The narrowest window that has the regular layout.
  await page.setViewportSize({ width: 360, height: 740 });
  const speed = page.getByText('112 km/h', { exact: true });
  expect(await speed.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
});

const RESPONSE_STATES = [
  ['loading', { forecast: 'noResponse' }, 'Getting the forecast…'],
  ['failed', { forecast: 'error' }, 'No forecast yet'],
  ['not-configured', { forecast: 'notConfigured' }, 'Weather isn’t set up'],
  ['missing-values', { forecast: 'missingValues' }, 'No wind data'],
  ['no-sun-times', { sun: 'error' }, 'Wind from SW'],
  ['polar-day', { sun: 'polarDay' }, 'Midnight sun'],
  ['polar-night', { sun: 'polarNight' }, 'Polar night'],
];

for (const [name, modes, expectedText] of RESPONSE_STATES) {
  test(`weather: ${name}`, async ({ app, page }) => {
    await app.openRoute('/');
    await setModes(page, modes);
    await app.openTab('Weather');
    await app.expectText(expectedText);
    await app.captureScreen(`weather-${name}`);
  });
}

const LOCATION_STATES = [
  ['not-asked', { access: 'undetermined' }, 'Allow location'],
  ['denied', { access: 'denied' }, 'Open settings'],
  ['no-position', { access: 'granted', signal: 'none' }, 'No position yet'],
];

for (const [name, simulation, expectedText] of LOCATION_STATES) {
  test(`weather: ${name}`, async ({ app, page }) => {
    await app.openRoute('/', simulation);
    await page.evaluate(() => (wakelineDev.fakes.location.currentFix = null));
    await app.openTab('Weather');
    await app.expectText(expectedText);
    await app.captureScreen(`weather-${name}`);
  });
}

test('weather: offline with no report', async ({ app, page }) => {
  await app.openRoute('/');
  await setOffline(page);
  await app.openTab('Weather');
  await app.expectText('You’re offline');
  await app.captureScreen('weather-offline-empty');
});

test('record setup: fresh and stale wind', async ({ app, page }) => {
  await app.openRoute('/record');
  await app.expectText('14 km/h from the southwest');
  await app.captureScreen('record-weather', page.getByText('Before you launch'));

  await setOffline(page);
  await ageReports(page, 3);
  await app.expectText(/Forecast from 3 hours ago/);
  await app.captureScreen('record-weather-stale', page.getByText('Before you launch'));
});

test('session detail: wind', async ({ app, page }) => {
  await app.openRoute('/');
  const wind = { windMps: 3.9, windDirDeg: 225, gustMps: 6.7 };
  await app.openRoute(`/session/${await app.addSampleSession({}, { wind })}`);
  await app.expectText('Into the wind');
  await app.captureScreen('session-wind-map');

  await app.applySettings({ paceUnit: 'per500m', windUnit: 'knots' });
  await app.captureScreen('session-wind', page.getByText(/^Your first kayak/));
});
