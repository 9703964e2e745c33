import { test } from '@tests/support/browser-app';

function signIn(page) {
  return page.evaluate(() => wakelineDev.signInTestUser(wakelineDev.runtime));
}

/** `serviceName` is `health` or `fitnessNetwork`. */
function setFakeState(page, serviceName, state) {
  return page.evaluate(
    ([name, value]) => wakelineDev.fakes[name].state.setState(value),
    [serviceName, state],
  );
}

function setOnline(page, isOnline) {
  return page.evaluate((value) => wakelineDev.fakes.connectivity.setOnline(value), isOnline);
}

function setConnectionStatus(page, status) {
  return page.evaluate((value) => {
    wakelineDev.fakes.fitnessNetwork.setStatus(value);
    return wakelineDev.runtime.networkConnection.refreshConnection();
  }, status);
}

function findText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

async function captureSettings(app, name, expectedText) {
  await app.expectText(expectedText);
  await app.captureScreen(name, findText(app.page, 'Connections'));
}

async function captureSession(app, name, expectedText) {
  await app.expectText(expectedText);
  await app.captureScreen(name, findText(app.page, expectedText));
}

test('health setting', async ({ app, page }) => {
  await app.openRoute('/settings');
  await captureSettings(app, 'connections-signed-out', 'Needs a Wakeline account');

  await setFakeState(page, 'health', { permission: 'denied' });
  await findText(page, 'Health').click();
  await captureSettings(app, 'connections-health-denied', 'Health permission denied');

  await setFakeState(page, 'health', { permission: 'unavailable' });
  await findText(page, 'Health').click();
  await captureSettings(app, 'connections-health-unavailable', 'Health Connect is needed');
});

test('fitness network setting', async ({ app, page }) => {
  await app.openRoute('/settings');
  await findText(page, 'Health').click();
  await setOnline(page, false);
  await signIn(page);
  await captureSettings(app, 'connections-unreachable', 'Couldn’t check the connection');

  await setOnline(page, true);
  await captureSettings(app, 'connections-disconnected', 'Not connected');

  await findText(page, 'Connect').click();
  await findText(page, 'Connected to Paddle Club.').click();
  await findText(page, 'Upload automatically').click();
  await captureSettings(app, 'connections-connected', 'Connected');

  await findText(page, 'Disconnect').click();
  await captureSettings(app, 'connections-disconnect', 'Disconnect Paddle Club?');
  await app.pressButton('Cancel');

  await setConnectionStatus(page, 'revoked');
  await captureSettings(app, 'connections-revoked', 'Reconnect');

  await setFakeState(page, 'fitnessNetwork', { isConfigured: false });
  await setConnectionStatus(page, 'disconnected');
  await captureSettings(
    app,
    'connections-not-configured',
    'Not set up in this version of Wakeline',
  );
});

test('session that needs a connection', async ({ app, page }) => {
  await app.openRoute('/');
  await app.openRoute(`/session/${await app.addSampleSession({}, { healthPending: true })}`);
  await signIn(page);
  await captureSession(app, 'upload-not-connected', 'Connect Paddle Club first');

  await findText(page, 'Upload now').click();
  await app.expectText('Not connected');
  await app.captureScreen('connections-screen');

  await setFakeState(page, 'health', { isFailing: true });
  await findText(page, 'Health').click();
  await setConnectionStatus(page, 'connected');
  await app.pressButton('Back');
  await captureSession(app, 'upload-none-health-failed', 'Not saved to Health yet');
});

test('session upload states', async ({ app, page }) => {
  const overrides = { uploadState: 'failed', healthSaved: true };
  await app.openRoute('/');
  await app.openRoute(`/session/${await app.addSampleSession({}, overrides)}`);
  await signIn(page);
  await setConnectionStatus(page, 'revoked');
  await captureSession(app, 'upload-failed', 'Upload failed');

  await findText(page, 'Retry').click();
  await captureSession(app, 'upload-revoked', 'Reconnect Paddle Club first');

  await setFakeState(page, 'fitnessNetwork', { uploadBehavior: 'process' });
  await setConnectionStatus(page, 'connected');
  await captureSession(app, 'upload-uploading', 'Uploading…');

  await setOnline(page, false);
  await captureSession(app, 'upload-offline', 'Starts when you’re back online');

  await setFakeState(page, 'fitnessNetwork', { uploadBehavior: 'succeed' });
  await setOnline(page, true);
  await captureSession(app, 'upload-uploaded', 'Uploaded to Paddle Club');
});

test('rate-limited upload', async ({ app, page }) => {
  await app.openRoute('/');
  await app.openRoute(`/session/${await app.addSampleSession({}, { uploadState: 'pending' })}`);
  await signIn(page);
  await setFakeState(page, 'fitnessNetwork', { uploadBehavior: 'rateLimit' });
  await setConnectionStatus(page, 'connected');
  await captureSession(app, 'upload-rate-limited', 'Waiting to upload');
});
