import { test } from '@tests/support/browser-app';

async function recordWithFlag(app, page) {
  await app.openRoute('/record');
  await app.pressButton('Start');
  await app.advanceSimulation(700);
  await app.pressButton('Drop Flag');
  await page.getByRole('textbox').fill('Heron');
  await app.pressButton('Done');
  await app.advanceSimulation(1100);
}

test('recording and its dialogs', async ({ app, page }) => {
  await recordWithFlag(app, page);
  await app.captureScreen('recording');
  await app.pressButton('Drop Flag');
  await page.getByRole('textbox').fill('Lunch spot');
  await app.captureScreen('recording-flag');
  await app.pressButton('Done');
  await app.advanceSimulation(1500);
  await app.pressButton('Finish');
  await app.captureScreen('recording-finish');
  await app.pressButton('Finish and save');
  await app.expectText('Best pace');
  await app.captureScreen('summary');
});

test('recording states', async ({ app, page }) => {
  await recordWithFlag(app, page);
  await app.pressButton('Pause');
  await app.captureScreen('recording-paused');
  await app.pressButton('Resume');
  await app.setSimulation({ isBoatMoving: false });
  await app.advanceSimulation(30);
  await app.expectText('Auto-paused');
  await app.captureScreen('recording-auto-paused');
  await app.setSimulation({ isBoatMoving: true, signal: 'none' });
  await app.advanceSimulation(30);
  await app.expectText('GPS signal lost');
  await app.captureScreen('recording-signal-lost');
  await app.setSimulation({ signal: 'good' });
  await page.evaluate(() => wakelineDev.setStorageFull(true));
  await app.expectText('Storage full');
  await app.captureScreen('recording-storage-full');
});

test('recording with the longest values', async ({ app }) => {
  await app.openRoute('/record');
  await app.applySettings({ paceUnit: 'per500m' });
  await app.pressButton('Start');
  await app.advanceSimulation(12 * 3600 + 290);
  await app.expectText('Recording');
  await app.captureScreen('recording-long-values');
});

test('short recording', async ({ app }) => {
  await app.openRoute('/record', { access: 'granted', signal: 'none' });
  await app.pressButton('Start');
  await app.expectText('No position yet');
  await app.captureScreen('recording-searching');
  await app.pressButton('Finish');
  await app.expectText('Discard this paddle?');
  await app.captureScreen('recording-short');
});

test('recording behind the tabs, and after a crash', async ({ app, page }) => {
  await recordWithFlag(app, page);
  await app.pressButton('Hide, and keep recording');
  await app.expectText('Paddle in progress');
  await app.captureScreen('record-in-progress');
  await page.reload();
  await app.expectText('Your paddle is safe');
  await app.captureScreen('recovery');
});
