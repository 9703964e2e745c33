import { test } from '@tests/support/browser-app';

test('delayed start', async ({ app, page }) => {
  await app.openRoute('/record');
  await page.getByRole('radio', { name: '2 min' }).click();
  await app.pressButton('Start');
  await app.expectText('Recording starts in');
  await app.captureScreen('recording-countdown');
});

test('position, alerts and touch lock', async ({ app, page }) => {
  await app.openRoute('/record');
  await app.pressButton('Start');
  await app.advanceSimulation(1800);
  await page.getByRole('button', { name: /^Launch/ }).click();
  await app.captureScreen('recording-position');
  await app.pressButton('Close');

  await app.pressButton('Pause');
  await app.advanceSimulation(150);
  await app.expectText('Still paused');
  await app.captureScreen('recording-moving-while-paused');
  await app.pressButton('Resume');

  await page.evaluate(() => wakelineDev.skipToEvening());
  await app.advanceSimulation(40);
  await app.expectText('Allow time to get off the water');
  await app.pressButton('Lock touches');
  await app.captureScreen('recording-locked-before-sunset');
});
