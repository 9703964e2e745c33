import { readFile } from 'node:fs/promises';

import { expect, test } from '@tests/support/browser-app';

const TOUCH_STEP_COUNT = 10;

test.use({ hasTouch: true });

test.beforeEach(async ({ app }) => {
  await app.openRoute('/');
  const sessionId = await app.addSampleSession({ source: 'watch', durationSec: 3600 });
  await app.openRoute(`/session/${sessionId}`);
});

async function locatePaceChart(page) {
  const plot = page.getByTestId('chart-plot').first();
  await plot.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  return plot.boundingBox();
}

/** `getTouchPoints` returns the position of each finger at a progress from 0 to 1. */
async function performTouchGesture(page, getTouchPoints) {
  const devTools = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', getTouchPoints(0));
  for (let step = 1; step <= TOUCH_STEP_COUNT; step++) {
    await sendTouch('touchMove', getTouchPoints(step / TOUCH_STEP_COUNT));
  }
  await sendTouch('touchEnd', []);
}

async function downloadFile(app, buttonName) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton(buttonName),
  ]);
  return { fileName: download.suggestedFilename(), content: await readFile(await download.path()) };
}

test('dragging a chart moves one cursor across all charts and along the map', async ({ page }) => {
  const { x, y, width } = await locatePaceChart(page);
  const mapCursor = page.getByTestId('map-cursor');
  await page.mouse.move(x + 10, y + 40);
  await page.mouse.down();

  await page.mouse.move(x + width / 4, y + 40, { steps: 5 });
  await expect(page.getByText(/^at 15:00 · \d\.\d\d km$/)).toHaveCount(3);
  const earlierMapPosition = await mapCursor.boundingBox();

  await page.mouse.move(x + width / 2, y + 60, { steps: 5 });
  await expect(page.getByText(/^at 30:00 · \d\.\d\d km$/)).toHaveCount(3);
  expect(await mapCursor.boundingBox()).not.toEqual(earlierMapPosition);
  for (const line of await page.getByTestId('chart-cursor').all()) {
    expect((await line.boundingBox()).x + 0.5).toBeCloseTo(x + width / 2, 0);
  }
});

test('dragging a chart does not re-render the screen', async ({ page }) => {
  const { x, y, width } = await locatePaceChart(page);
  // The screen looks up its session in the store on every render.
  await page.evaluate(() => {
    const { sessionStore } = wakelineDev.runtime;
    const findSession = sessionStore.findSession.bind(sessionStore);
    globalThis.lookupCount = 0;
    sessionStore.findSession = (sessionId) => {
      globalThis.lookupCount += 1;
      return findSession(sessionId);
    };
  });

  await performTouchGesture(page, (progress) => [
    { x: x + (width * (1 + progress)) / 4, y: y + 40 },
  ]);

  await expect(page.getByText(/^at 30:00 /)).toHaveCount(3);
  expect(await page.evaluate(() => globalThis.lookupCount)).toBe(0);
});

test('a vertical swipe on a chart scrolls and sets no cursor', async ({ page }) => {
  const { x, y } = await locatePaceChart(page);

  await performTouchGesture(page, (progress) => [
    { x: x + 100 + 20 * progress, y: y + 50 - 200 * progress },
  ]);

  await expect
    .poll(async () => (await page.getByTestId('chart-plot').first().boundingBox()).y)
    .toBeLessThan(y - 100);
  await expect(page.getByText('fastest 250 m')).toBeAttached();
});

test.describe('full-screen map', () => {
  let map;
  let scaleBar;

  test.beforeEach(async ({ app, page }) => {
    await page.getByTestId('chart-plot').first().click();
    await app.pressButton('Open full-screen map');
    map = page.getByTestId('zoomable-map');
    scaleBar = map.getByTestId('scale-bar');
    await expect(scaleBar).toHaveText('500 m');
  });

  test('zooms on a double tap and returns to the whole route', async ({ app }) => {
    await map.dblclick();
    await expect(scaleBar).toHaveText('200 m');

    await app.pressButton('Show the whole route');
    await expect(scaleBar).toHaveText('500 m');
  });

  test('zooms on a pinch', async ({ page }) => {
    await performTouchGesture(page, (progress) =>
      [-1, 1].map((side) => ({ x: 195 + side * (40 + 80 * progress), y: 350 })),
    );

    await expect(scaleBar).toHaveText('200 m');
  });

  test('pans with a drag', async ({ page }) => {
    const readCursorY = async () => (await map.getByTestId('map-cursor').boundingBox())?.y;
    const initialY = await readCursorY();

    await performTouchGesture(page, (progress) => [{ x: 195, y: 250 + 150 * progress }]);

    await expect.poll(readCursorY).toBeGreaterThan(initialY + 100);
  });
});

test('focused notes stay visible when the window shrinks by a keyboard', async ({ page }) => {
  const notes = page.getByRole('textbox', { name: 'Notes' });
  await locatePaceChart(page);
  await notes.evaluate((element) => element.scrollIntoView({ block: 'end' }));
  await notes.click();

  await page.setViewportSize({ width: 390, height: 300 });

  await expect(notes).toBeInViewport({ ratio: 1 });
});

test('Export GPX downloads every point', async ({ app }) => {
  const { fileName, content } = await downloadFile(app, 'Export GPX');

  expect(fileName).toBe('kayak-2026-06-13.gpx');
  expect(content.toString().match(/<trkpt /g)).toHaveLength(3601);
});

test('the share image is a PNG of the card', async ({ app }) => {
  await app.page.setViewportSize({ width: 430, height: 932 });
  await app.pressButton('Share as an image');

  const { content } = await downloadFile(app, 'Share image');

  // A PNG's header has the width at byte 16 and the height at byte 20.
  expect([content.readUInt32BE(16), content.readUInt32BE(20)]).toEqual([360, 450]);
});

test('a corrupt route is restored from the backup', async ({ app, page }) => {
  await app.pressButton('Back');
  await page.evaluate(() => wakelineDev.signInTestUser(wakelineDev.runtime));
  await app.expectText('Synced');
  await page.evaluate(() => {
    const [{ id }] = wakelineDev.runtime.sessionStore.state.getState().sessions;
    localStorage.setItem(`wakeline/v1/series/${id}/0`, '{');
  });
  await page.getByRole('button', { name: /^Kayak, / }).click();

  await app.pressButton('Restore from backup');

  await expect(page.getByLabel(/^Map of the route/)).toBeVisible();
});
