import { test } from '@tests/support/browser-app';

const WATCH_SESSION = {
  source: 'watch',
  flagLabels: ['Heron', 'Lunch spot'],
  notes: 'Glassy until the point, then a steady headwind all the way home.',
};
const WIND = { windMps: 3.9, windDirDeg: 225, gustMps: 6 };

/** Captures the screen from the top of the card or section whose heading is `title`. */
async function captureFromHeading(app, name, title) {
  await app.page.addStyleTag({ content: '[role="heading"] { scroll-margin-top: 18px }' });
  await app.captureScreen(name, app.page.getByRole('heading', { name: title, exact: true }));
}

async function openSession(app, sessionId) {
  await app.openRoute(`/session/${sessionId}`);
  await app.page.getByRole('button', { name: 'Export GPX', disabled: false }).waitFor();
}

async function openSampleSession(app, options, overrides) {
  await app.openRoute('/');
  await openSession(app, await app.addSampleSession(options, overrides));
}

async function openEdgeCaseSession(app, name) {
  await app.openRoute('/');
  const sessionId = await app.page.evaluate(
    (value) => wakelineDev.addEdgeCaseSession(wakelineDev.runtime, value),
    name,
  );
  await openSession(app, sessionId);
}

function tapChart(page, x) {
  return page
    .getByTestId('chart-plot')
    .first()
    .click({ position: { x, y: 40 } });
}

test('watch session', async ({ app, page }) => {
  await openSampleSession(app, WATCH_SESSION, { wind: WIND });
  await app.captureScreen('session-watch');
  await tapChart(page, 110);
  await captureFromHeading(app, 'session-charts', 'Pace');
  await captureFromHeading(app, 'session-splits', 'Splits');
  await captureFromHeading(app, 'session-editor', 'Flags');
});

test('full-screen map, flag dialogs and share image', async ({ app, page }) => {
  await openSampleSession(app, WATCH_SESSION, { wind: WIND });
  await tapChart(page, 110);
  await page.getByRole('button', { name: /^Heron/ }).click();
  await app.captureScreen('session-map');
  await page.getByTestId('zoomable-map').dblclick({ position: { x: 110, y: 170 } });
  await page.waitForTimeout(1000);
  await page.screenshot({ path: 'screenshots/session-map-zoomed.390.dark.png' });
  await app.pressButton('Close');

  await app.pressButton('Edit Heron');
  await app.captureScreen('session-flag-edit');
  await app.pressButton('Delete flag');
  await app.captureScreen('session-flag-delete');
  await app.pressButton('Delete flag');

  await app.pressButton('Share as an image');
  await app.captureScreen('session-share');
});

test('phone session', async ({ app }) => {
  await openSampleSession(app, { seed: 2, type: 'crew', routeKind: 'river' });
  await app.captureScreen('session-phone');
  await captureFromHeading(app, 'session-phone-charts', 'Pace');
});

test('SUP session', async ({ app }) => {
  await openSampleSession(app, { seed: 3, type: 'sup', source: 'watch', routeKind: 'coast' });
  await app.applySettings({ distanceUnit: 'mi', paceUnit: 'perMi' });
  await app.captureScreen('session-sup');
  await captureFromHeading(app, 'session-sup-charts', 'Pace');
});

test('very short session', async ({ app }) => {
  await openEdgeCaseSession(app, 'veryShort');
  await app.captureScreen('session-short');
});

test('12-hour session', async ({ app, page }) => {
  await openEdgeCaseSession(app, 'twelveHours');
  await app.applySettings({ paceUnit: 'per500m' });
  await app.captureScreen('session-long');
  await tapChart(page, 276);
  await captureFromHeading(app, 'session-long-charts', 'Pace');
  await captureFromHeading(app, 'session-long-splits', 'Splits');
  await app.pressButton('Share as an image');
  await app.captureScreen('session-long-share');
});

test('session without GPS', async ({ app }) => {
  await openEdgeCaseSession(app, 'withoutGps');
  await app.captureScreen('session-no-route');
});

test('unreadable and missing sessions', async ({ app, page }) => {
  const corruptValue = (key) => page.evaluate((name) => localStorage.setItem(name, '{'), key);
  await app.openRoute('/session/unknown');
  await app.expectText('Paddle not found');
  await app.captureScreen('session-missing');

  const sessionId = await app.addSampleSession(WATCH_SESSION);
  await corruptValue(`wakeline/v1/series/${sessionId}/0`);
  await app.openRoute(`/session/${sessionId}`);
  await app.expectText('Couldn’t read this route');
  await app.captureScreen('session-unreadable-route');
  await page.evaluate(() => wakelineDev.signInTestUser(wakelineDev.runtime));
  await app.expectText('Restore from backup');
  await app.captureScreen('session-unreadable-route-signed-in');

  await corruptValue(`wakeline/v1/sessions/${sessionId}`);
  await app.openRoute(`/session/${sessionId}`);
  await app.expectText('Couldn’t read this paddle');
  await app.captureScreen('session-unreadable');
});
