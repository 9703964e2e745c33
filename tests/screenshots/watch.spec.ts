import { randomUUID } from 'node:crypto';

import { test } from '@tests/support/browser-app';

const STATUS_TITLES = {
  reachable: 'Watch connected',
  unreachable: 'Watch paired',
  appMissing: 'Wakeline isn’t on your watch',
  unpaired: 'No watch paired',
};

function captureWatchSection(app, name) {
  return app.captureScreen(name, app.page.getByRole('heading', { name: 'Watch', exact: true }));
}

test('watch settings in each status', async ({ app, page }) => {
  await app.openRoute('/settings');
  await page.getByRole('switch', { name: /^Low cadence alert/ }).click();
  for (const [status, title] of Object.entries(STATUS_TITLES)) {
    await page.evaluate((value) => wakelineDev.fakes.watchLink.setStatus(value), status);
    await app.expectText(title);
    await captureWatchSection(app, `watch-${status}`);
  }
});

test('watch settings with an unreadable file and a failing link', async ({ app, page }) => {
  await app.openRoute('/settings');
  await app.applySettings({ minCadenceSpm: 120, alertGraceSec: 5 });
  await page.evaluate((sessionId) => {
    wakelineDev.fakes.watchLink.isFailing = true;
    wakelineDev.fakes.watchLink.saveWatchFile(sessionId, '{');
  }, randomUUID());
  await app.expectText('1 watch paddle couldn’t be added');
  await captureWatchSection(app, 'watch-unreadable');
});
