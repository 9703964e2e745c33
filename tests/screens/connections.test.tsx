import { act, fireEvent, screen } from 'expo-router/testing-library';

import { REDIRECT_URI } from '@/domain/fitness-network/connection';
import {
  saveRecordedSession,
  startConnectedRuntime,
  startSignedInRuntime,
} from '@tests/support/connections';
import { advanceTimers, pressButton, pressControl, renderApp } from '@tests/support/render-app';
import { createTestServices, startTestRuntime } from '@tests/support/test-runtime';

import { redirectSystemPath } from '../../app/+native-intent';

function renderSettings(runtime) {
  return renderApp({ path: '/settings', runtime });
}

async function renderNewSession(runtime, inputOverrides) {
  const sessionId = await saveRecordedSession(runtime, inputOverrides);
  await renderApp({ path: `/session/${sessionId}`, runtime });
}

async function confirmDisconnection() {
  await pressButton('Disconnect');
  // The row behind the dialog has the same text, but only the dialog's button has it as its label.
  fireEvent.press(screen.getByLabelText('Disconnect'));
  await advanceTimers(0);
}

function getHealthSwitch() {
  return screen.getByRole('switch', { name: /^Health/ });
}

describe('the Health setting', () => {
  it('turns on when permission is granted', async () => {
    await renderSettings();

    await pressControl('switch', /^Health/);

    expect(getHealthSwitch()).toBeChecked();
  });

  it('stays off after a denial and links to the system settings', async () => {
    const { services } = await renderSettings();
    services.health.state.setState({ permission: 'denied' });

    await pressControl('switch', /^Health/);
    await pressButton('Open Health');

    expect(getHealthSwitch()).not.toBeChecked();
    expect(services.health.openSettingsCount).toBe(1);
  });

  it('turns off with a message after a later denial', async () => {
    const { services } = await renderSettings();
    await pressControl('switch', /^Health/);
    await act(async () => services.appLifecycle.setForeground(false));

    services.health.state.setState({ permission: 'denied' });
    await act(async () => services.appLifecycle.setForeground(true));
    await advanceTimers(0);

    expect(getHealthSwitch()).not.toBeChecked();
    expect(screen.getByText('Health permission denied')).toBeOnTheScreen();
  });
});

describe('the fitness network setting', () => {
  it('says that connecting needs an account and opens sign-in', async () => {
    await renderSettings();

    await pressButton(/Needs a Wakeline account/);

    expect(screen).toHavePathname('/account');
  });

  it('says that no network is set up in a build without Firebase', async () => {
    jest.useFakeTimers();
    await renderSettings(
      await startTestRuntime(createTestServices({ auth: null, fitnessNetwork: null })),
    );

    expect(screen.getByText('Not set up in this version of Wakeline')).toBeOnTheScreen();
  });

  it('offers automatic upload after connecting', async () => {
    await renderSettings(await startSignedInRuntime());

    await pressButton(/Not connected/);

    expect(screen.getByRole('switch', { name: /^Upload automatically/ })).toBeEnabled();
  });

  it('explains a withheld upload permission', async () => {
    const { services } = await renderSettings(await startSignedInRuntime());
    services.authBrowser.consentResponse.setState('withholdScope');

    await pressButton(/Not connected/);

    expect(screen.getByText(/needs permission to upload activities/)).toBeOnTheScreen();
  });

  it('disconnects after confirmation', async () => {
    await renderSettings(await startConnectedRuntime());

    await confirmDisconnection();

    expect(screen.getByText('Not connected')).toBeOnTheScreen();
  });

  it('stays connected, with a message, when disconnecting offline', async () => {
    const runtime = await startConnectedRuntime();
    runtime.services.connectivity.setOnline(false);
    await renderSettings(runtime);

    await confirmDisconnection();

    expect(screen.getByText(/^Couldn’t disconnect/)).toBeOnTheScreen();
    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });
});

describe('Session Detail', () => {
  it('uploads with Upload now and shows each state', async () => {
    const runtime = await startConnectedRuntime({ autoUpload: false });
    runtime.services.fitnessNetwork.state.setState({ uploadBehavior: 'process' });
    await renderNewSession(runtime);

    await pressButton(/Upload now/);
    expect(screen.getByText('Uploading…')).toBeOnTheScreen();

    runtime.services.fitnessNetwork.state.setState({ uploadBehavior: 'succeed' });
    await advanceTimers(2000);
    expect(screen.getByText('Uploaded to Paddle Club')).toBeOnTheScreen();
  });

  it('says that an upload waits for connectivity', async () => {
    const runtime = await startConnectedRuntime();
    runtime.services.connectivity.setOnline(false);

    await renderNewSession(runtime);

    expect(screen.getByText('Starts when you’re back online')).toBeOnTheScreen();
  });

  it('asks to reconnect after a revocation, and then uploads', async () => {
    const runtime = await startConnectedRuntime();
    runtime.services.fitnessNetwork.setStatus('revoked');
    await renderNewSession(runtime);

    await pressButton(/Reconnect Paddle Club first/);
    await pressButton(/Access was removed/);
    await pressButton('Back');

    expect(screen.getByText('Uploaded to Paddle Club')).toBeOnTheScreen();
  });

  it('offers no upload for a session without a route', async () => {
    await renderNewSession(await startConnectedRuntime(), { points: [] });

    expect(screen.getByText('Upload not available')).toBeOnTheScreen();
  });

  it('shows a failed health write until a retry succeeds', async () => {
    const runtime = await startSignedInRuntime();
    await runtime.health.enableHealth();
    runtime.services.health.state.setState({ isFailing: true });
    await renderNewSession(runtime);

    runtime.services.health.state.setState({ isFailing: false });
    await pressButton(/Not saved to Health yet/);

    expect(screen.getByText('Saved to Health')).toBeOnTheScreen();
  });
});

describe('redirectSystemPath', () => {
  const redirectUrl = `${REDIRECT_URI}?state=s1&code=c1`;

  it('stays on the current screen for the OAuth redirect', () => {
    expect(redirectSystemPath({ path: redirectUrl, initial: false })).toBeNull();
  });

  it('opens Connections when the OAuth redirect launches the app', () => {
    expect(redirectSystemPath({ path: redirectUrl, initial: true })).toBe('/connections');
  });

  it('passes every other link through', () => {
    expect(redirectSystemPath({ path: 'wakeline://record', initial: false })).toBe(
      'wakeline://record',
    );
  });
});
