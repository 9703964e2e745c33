import { test } from '@tests/support/browser-app';

/** Makes every storage read or write after the first `callCount` wait forever. */
function suspendStorage(page, methodName, callCount) {
  return page.evaluate(
    ([name, count]) => {
      const { storage } = wakelineDev.runtime.services;
      const callStorage = storage[name];
      let remainingCount = count;
      storage[name] = (...values) =>
        remainingCount-- > 0 ? callStorage(...values) : new Promise(() => undefined);
    },
    [methodName, callCount],
  );
}

async function importSampleFiles(app) {
  await app.page.evaluate(() => wakelineDev.setUsesSampleFiles(true));
  await app.pressButton('Choose files');
}

test('import: introduction, type question and results', async ({ app, page }) => {
  await app.openRoute('/');
  await app.pressButton('Import GPX files');
  await app.expectText('Bring your paddles');
  await app.captureScreen('import');

  await importSampleFiles(app);
  await app.expectText('What did you paddle?');
  await app.captureScreen('import-type');

  await app.pressButton('SUP');
  await app.expectText('3 paddles added');
  await app.captureScreen('import-results');
  await app.captureScreen('import-results-added', page.getByText('Added to History'));
});

test('import: progress', async ({ app, page }) => {
  await app.openRoute('/import');
  await suspendStorage(page, 'setItem', 5);
  await importSampleFiles(app);
  await app.expectText('Morning_Row.gpx');
  await app.captureScreen('import-progress');
});

test('import: storage full', async ({ app, page }) => {
  await app.openRoute('/import');
  await page.evaluate(() => wakelineDev.setStorageFull(true));
  await importSampleFiles(app);
  await app.pressButton('Skip those files');
  await app.expectText('No new paddles');
  await app.captureScreen('import-nothing-added');
});

test('export: empty, introduction, failure and result', async ({ app, page }) => {
  await app.openRoute('/export');
  await app.expectText('Nothing to export yet');
  await app.captureScreen('export-empty');

  await app.loadSampleHistory(5);
  await app.addSampleSession({ seed: 99, durationSec: 60 }, { pointCount: 0 });
  await app.captureScreen('export');

  await page.evaluate(() => {
    wakelineDev.runtime.services.fileSharing = wakelineDev.fakes.fileSharing;
    wakelineDev.fakes.fileSharing.isFull = true;
  });
  await app.pressButton('Export 6 paddles');
  await app.expectText('Export didn’t finish');
  await app.captureScreen('export-failed');

  await page.evaluate(() => (wakelineDev.fakes.fileSharing.isFull = false));
  await app.pressButton('Try again');
  await app.expectText('Your zip is ready');
  await app.captureScreen('export-ready');
});

test('export: progress', async ({ app, page }) => {
  await app.openRoute('/export');
  await app.loadSampleHistory(5);
  await suspendStorage(page, 'multiGet', 2);
  await app.pressButton('Export 5 paddles');
  await app.expectText('3 of 5');
  await app.captureScreen('export-progress');
});
