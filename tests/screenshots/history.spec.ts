import { test } from '@tests/support/browser-app';

test('empty history', async ({ app }) => {
  await app.openRoute('/');
  await app.expectText('No paddles yet');
  await app.captureScreen('history-empty');
});

test('history, swipe and delete confirmation', async ({ app, page }) => {
  await app.openRoute('/');
  await app.loadSampleHistory();
  await app.expectText('June 2026');
  await app.captureScreen('history');

  const { y } = await page.getByRole('button', { name: /^Kayak, Fri 12 Jun/ }).boundingBox();
  await page.mouse.move(320, y + 40);
  await page.mouse.down();
  await page.mouse.move(180, y + 40, { steps: 10 });
  await page.mouse.up();
  await app.captureScreen('history-swiped');

  await page.mouse.click(340, y + 40);
  await app.expectText('Delete this paddle?');
  await app.captureScreen('history-delete');
});

test('history with the longest values and an unreadable summary', async ({ app, page }) => {
  await page.addInitScript(() => localStorage.setItem('wakeline/v1/sessions/corrupt', '{'));
  await app.openRoute('/');
  await app.applySettings({ paceUnit: 'per500m' });
  await app.addSampleSession({}, { distanceM: 123_450, movingSec: 43_495, source: 'import' });
  await app.expectText('12:04:55');
  await app.captureScreen('history-long-values');
});

test('settings', async ({ app }) => {
  await app.openRoute('/settings');
  await app.expectText('Units');
  await app.captureScreen('settings');
});

test('dev panel', async ({ app }) => {
  await app.openRoute('/');
  await app.pressButton('Open dev panel');
  await app.expectText('Dev panel');
  await app.captureScreen('dev-panel');
});
