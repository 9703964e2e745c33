import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { advanceTimers, pressButton, renderApp } from '@tests/support/render-app';
import { createFixes } from '@tests/support/test-data';
import { deliverFixes, startTestRuntime } from '@tests/support/test-runtime';

async function recordOneKilometer() {
  const { services } = await renderApp({ path: '/record' });
  await pressButton('Start');
  await act(() => deliverFixes(services, createFixes({ durationSec: 360, speedMps: 1000 / 360 })));
  await advanceTimers(1000);
}

async function finishRecording() {
  await pressButton('Finish');
  await pressButton('Finish and save');
}

async function dropFlag(label) {
  await pressButton('Drop Flag');
  fireEvent.changeText(screen.getByLabelText('Label (optional)'), label);
  await pressButton('Done');
}

describe('acceptance check 1: empty start', () => {
  it('shows "No paddles yet" and a Start button on a fresh install', async () => {
    await renderApp();

    expect(screen.getByText('No paddles yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });
});

describe('acceptance check 2: permission denied', () => {
  it('disables Start and links to the system settings', async () => {
    const runtime = await startTestRuntime();
    runtime.services.location.access = 'denied';
    await renderApp({ path: '/record', runtime });

    await pressButton('Open settings');

    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
    expect(runtime.services.location.openSettingsCount).toBe(1);
  });
});

describe('acceptance check 3: phone session', () => {
  it('shows 1.00 km, 6:00 /km, a pace-coloured track and no stroke count', async () => {
    await recordOneKilometer();

    await finishRecording();

    expect(screen.getByLabelText('Distance: 1.00 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Avg pace: 6:00 /km')).toBeOnTheScreen();
    expect(await screen.findByTestId('pace-band-2')).toBeOnTheScreen();
    expect(screen.queryByText('Strokes')).toBeNull();
  });
});

describe('acceptance check 4: flags', () => {
  it('shows the flag on the live map', async () => {
    await recordOneKilometer();

    await dropFlag('Heron');

    expect(
      within(screen.getByLabelText(/^Map of your route/)).getByText('Heron'),
    ).toBeOnTheScreen();
  });

  it('shows the flag on the saved map and in the detail list', async () => {
    await recordOneKilometer();
    await dropFlag('Heron');

    await finishRecording();

    expect(
      within(await screen.findByLabelText(/^Map of the route/)).getByText('Heron'),
    ).toBeOnTheScreen();
    expect(screen.getAllByText('Heron')).toHaveLength(2);
  });
});
