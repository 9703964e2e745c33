import { expect, test } from '@tests/support/browser-app';

test('a recording survives a reload, resumes and finishes', async ({ app, page }) => {
  await app.openRoute('/', { access: 'undetermined' });
  await app.pressButton('Start');
  await app.pressButton('Allow location');
  await app.pressButton('Start');
  await app.advanceSimulation(600);
  await app.pressButton('Drop Flag');
  await page.getByRole('textbox').fill('Heron');
  await app.pressButton('Done');

  await page.reload();
  await app.pressButton('Resume');
  await app.expectText('Drop Flag');
  await app.advanceSimulation(600);
  await app.pressButton('Finish');
  await app.pressButton('Finish and save');

  await app.expectText('Best pace');
  await app.expectText('Heron');
  // 20 minutes at 2.35 m/s, with effort varying by up to 19%.
  await expect(page.getByLabel(/^Distance: (2\.[3-9]|3\.[0-4])\d km$/)).toBeVisible();
});

test('a long press releases the touch lock', async ({ app, page }) => {
  await app.openRoute('/record');
  await app.pressButton('Start');
  await app.pressButton('Lock touches');

  await page.getByRole('button', { name: 'Hold to unlock' }).hover();
  await page.mouse.down();

  await app.expectText('Drop Flag');
});
