import { START_TIME, test } from '@tests/support/browser-app';

function selectOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

test('progress: totals and personal bests', async ({ app, page }) => {
  await app.openRoute('/');
  await app.loadSampleHistory(90);
  await app.captureScreen('progress-link');
  await app.pressButton(/^Progress/);
  await app.expectText('8 Jun – 14 Jun 2026');
  await app.captureScreen('progress');

  await selectOption(page, 'Month');
  await selectOption(page, /^Time:/);
  await selectOption(page, /^April 2026/);
  await app.captureScreen('progress-months');

  await selectOption(page, 'SUP');
  await app.captureScreen('progress-bests', page.getByText('SUP personal bests'));
});

test('progress: the longest values, and a type with no paddles', async ({ app, page }) => {
  await app.openRoute('/progress');
  await app.expectText('Nothing to chart yet');
  await app.captureScreen('progress-empty');

  await app.applySettings({ paceUnit: 'per500m' });
  for (let seed = 1; seed <= 30; seed++) {
    await app.addSampleSession(
      {
        seed,
        startTime: START_TIME - seed * seed * 86_400_000,
        durationSec: 5400,
        sampleIntervalSec: 30,
      },
      { distanceM: 123_450, movingSec: 43_495 },
    );
  }
  await selectOption(page, 'Year');
  await app.captureScreen('progress-years');
  await app.captureScreen('progress-long-bests', page.getByText('Kayak personal bests'));

  await selectOption(page, 'Crew');
  await app.expectText('No crew paddles yet');
  await app.captureScreen('progress-empty-type');
});

test('progress: first and new bests on Summary', async ({ app, page }) => {
  await app.openRoute('/');
  const firstId = await app.addSampleSession(
    { startTime: START_TIME - 86_400_000, durationSec: 500 },
    {
      bestEfforts: [
        { distanceM: 500, durationSec: 150 },
        { distanceM: 1000, durationSec: 450 },
      ],
    },
  );
  await app.openRoute(`/summary/${firstId}`);
  await app.expectText('Your first kayak personal bests');
  await app.captureScreen('summary-first-bests', page.getByLabel(/^Avg pace/));

  await app.openRoute(`/summary/${await app.addSampleSession({ seed: 2, durationSec: 1500 })}`);
  await app.expectText('Your fastest kayak 1 km');
  await app.captureScreen('summary-new-bests', page.getByLabel(/^Avg pace/));
});
