import { expect, test } from '@tests/support/browser-app';

const ROWING_GPX = `<gpx><trk><type>rowing</type><trkseg>
<trkpt lat="54.000" lon="-3"><time>2026-06-01T07:00:00Z</time></trkpt>
<trkpt lat="54.009" lon="-3"><time>2026-06-01T07:05:00Z</time></trkpt>
</trkseg></trk></gpx>`;

test('imports a file from the file input into History', async ({ app, page }) => {
  await app.openRoute('/settings');
  await page.getByRole('button', { name: /^Import GPX/ }).click();

  const fileChooser = page.waitForEvent('filechooser');
  await app.pressButton('Choose files');
  await (
    await fileChooser
  ).setFiles({ name: 'row.gpx', mimeType: 'application/gpx+xml', buffer: Buffer.from(ROWING_GPX) });
  await app.pressButton('View History');

  await expect(page.getByRole('button', { name: /^Crew, Mon 1 Jun, 1.00 km/ })).toBeVisible();
});

test('delivers a workout from the dev panel when the watch becomes reachable', async ({
  app,
  page,
}) => {
  await app.openRoute('/');
  await app.pressButton('Open dev panel');
  await page.getByRole('radiogroup', { name: /^Link/ }).getByText('unreachable').click();
  await app.pressButton('Save a kayak workout on the watch');
  await app.expectText('No paddles yet');

  await app.pressButton('Open dev panel');
  await page.getByRole('radio', { name: 'reachable', exact: true }).click();
  await app.pressButton('Close dev panel');

  await expect(page.getByRole('button', { name: /^Kayak, .*Watch$/ })).toBeVisible();
});
