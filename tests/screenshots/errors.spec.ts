import { expect, test } from '@tests/support/browser-app';

test('a screen that throws during a recording', async ({ app, page }) => {
  await app.openRoute('/record');
  await app.pressButton('Start');
  await app.pressButton('Hide, and keep recording');
  await app.openTab('Settings');
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none !important }' });
  await page.evaluate(() =>
    wakelineDev.runtime.settingsStore.state.setState({ unreadableNames: null }),
  );
  await app.expectText('Something went wrong');
  await app.captureScreen('error-screen');
  expect(app.loggedProblems.splice(0).join()).toContain("reading 'length'");
});

test('storage that cannot be read at launch', async ({ app, page }) => {
  await app.openRoute('/');
  await page.evaluate(() => wakelineDev.runtime.loadStatus.setState('failed'));
  await app.expectText('Couldn’t open your paddles');
  await app.captureScreen('error-startup');
});

test('a setting that cannot be saved', async ({ app, page }) => {
  await app.openRoute('/settings');
  await page.evaluate(() => wakelineDev.setStorageFull(true));
  await page.getByRole('radio', { name: 'mi', exact: true }).click();
  await app.expectText(/^That change wasn’t saved/);
  await app.captureScreen('error-toast');
});
