import { act, fireEvent, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';

import { TEST_LOGIN } from '@dev/sample-data/test-login';
import { advanceTimers, pressButton, renderApp } from '@tests/support/render-app';
import {
  addSession,
  advanceClock,
  applySetOnceFields,
  createShortSession,
  editNotes,
  startSignedInDevice,
  syncDevices,
} from '@tests/support/sync-devices';
import { createTestServices, startTestRuntime } from '@tests/support/test-runtime';

beforeEach(() => jest.useFakeTimers());

async function submitForm(buttonName, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), value);
  }
  await pressButton(buttonName);
}

function submitSignIn(overrides = {}) {
  return submitForm('Sign in', {
    Email: TEST_LOGIN.email,
    Password: TEST_LOGIN.password,
    ...overrides,
  });
}

describe('sign-in', () => {
  it('accepts an address with a capital and a trailing space', async () => {
    await renderApp();
    await pressButton('Sign in to sync');

    await submitSignIn({ Email: 'Paddler@example.com ' });

    expect(screen.getByText('paddler@example.com')).toBeOnTheScreen();
  });

  it('shows an error beside each invalid field', async () => {
    await renderApp({ path: '/account' });

    await submitSignIn({ Email: 'paddler@', Password: '' });

    expect(screen.getByText('Enter an email address like name@example.com.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  });

  it('explains a wrong password', async () => {
    await renderApp({ path: '/account' });

    await submitSignIn({ Password: 'wrong' });

    expect(screen.getByText(/^That email and password don’t match/)).toBeOnTheScreen();
  });

  it('shows a spinner, then a retry message, when there is no response', async () => {
    const { services } = await renderApp({ path: '/account' });
    services.auth.behavior = 'noResponse';

    await submitSignIn();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
    await advanceTimers(15_000);

    expect(screen.getByText(/^This is taking longer than usual/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
  });

  it('succeeds on a second try after an error', async () => {
    await renderApp({ path: '/account' });
    await submitSignIn({ Password: 'wrong' });

    await submitSignIn();

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });

  it('asks only for the password after the server refuses the token', async () => {
    const runtime = await startSignedInDevice();
    runtime.services.cloudSync.behavior = 'unauthenticated';
    await syncDevices(runtime);
    runtime.services.cloudSync.behavior = 'normal';
    await renderApp({ runtime });
    await pressButton('Sign in again');

    await submitForm('Sign in', { Password: TEST_LOGIN.password });

    expect(screen.getByText('Up to date')).toBeOnTheScreen();
  });
});

describe('account screens', () => {
  it('creates an account and shows it', async () => {
    await renderApp({ path: '/account' });
    await pressButton('Create an account');

    await submitForm('Create account', { Email: 'new@example.com', Password: 'long enough' });

    expect(screen).toHavePathname('/account');
    expect(screen.getByText('new@example.com')).toBeOnTheScreen();
  });

  it('sends a reset link to the address typed in the sign-in form', async () => {
    const { services } = await renderApp({ path: '/account' });
    await submitForm('Forgot password?', { Email: TEST_LOGIN.email });

    await pressButton('Send link');

    expect(services.auth.resetEmails).toEqual([TEST_LOGIN.email]);
    expect(screen.getByText('Check your email')).toBeOnTheScreen();
  });

  it('signs out after confirmation', async () => {
    await renderApp({ path: '/account', runtime: await startSignedInDevice() });
    await pressButton('Paddles stay on this phone');

    fireEvent.press(screen.getByLabelText('Sign out'));
    await advanceTimers(0);

    expect(screen.getByText('Keep every paddle')).toBeOnTheScreen();
  });

  it('deletes the account and says that the paddles stay', async () => {
    await renderApp({ path: '/account', runtime: await startSignedInDevice() });
    await pressButton('Delete account');

    await submitForm('Delete my account', { Password: TEST_LOGIN.password });

    expect(screen).toHavePathname('/account');
    expect(
      screen.getByText('Account deleted. Your paddles are still on this phone.'),
    ).toBeOnTheScreen();
  });
});

describe('sync status', () => {
  let runtime;

  beforeEach(async () => {
    runtime = await startSignedInDevice();
    await addSession(runtime);
    await addSession(runtime);
  });

  it('shows the count and the time of the last sync', async () => {
    await syncDevices(runtime);
    advanceClock(runtime, 120_000);

    await renderApp({ path: '/settings', runtime });

    expect(screen.getByText('All 2 paddles synced')).toBeOnTheScreen();
    expect(screen.getByText('Last synced 2 minutes ago')).toBeOnTheScreen();
  });

  it('counts the unsent changes while offline', async () => {
    runtime.services.connectivity.setOnline(false);

    await renderApp({ runtime });

    expect(screen.getByText('Offline · 2 waiting')).toBeOnTheScreen();
  });

  it('shows progress during a push', async () => {
    runtime.services.cloudSync.beforeResponse = () => new Promise(() => undefined);
    void runtime.sync.syncSessions();

    await renderApp({ path: '/settings', runtime });

    expect(screen.getByRole('progressbar', { name: 'Backing up your paddles' })).toBeOnTheScreen();
  });

  it('recovers from a failure with Try again', async () => {
    runtime.services.cloudSync.behavior = 'internal';
    await syncDevices(runtime);
    runtime.services.cloudSync.behavior = 'normal';
    await renderApp({ runtime });
    await pressButton('Sync failed');

    await pressButton('Try again');

    expect(screen.getByText('All 2 paddles synced')).toBeOnTheScreen();
  });

  it('names the paddle that cannot sync, and why', async () => {
    await addSession(runtime, { ...createShortSession(), chunks: ['{'] });
    await syncDevices(runtime);

    await renderApp({ path: '/account', runtime });

    expect(screen.getByRole('button', { name: 'Sat 13 Jun 2026 · 07:00' })).toHaveTextContent(
      /damaged/,
    );
  });

  it('syncs on pull-to-refresh', async () => {
    await renderApp({ runtime });

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTimers(0);

    expect(screen.getByText('Synced')).toBeOnTheScreen();
  });

  it('says that sync is unavailable in a build without Firebase configuration', async () => {
    const services = createTestServices({ auth: null, cloudSync: null });

    await renderApp({ path: '/settings', runtime: await startTestRuntime(services) });

    expect(screen.getByText('Sync is unavailable')).toBeOnTheScreen();
  });
});

describe('conflict notice', () => {
  let runtime;
  let sessionId;

  beforeEach(async () => {
    runtime = await startSignedInDevice();
    const otherDevice = await startSignedInDevice(runtime);
    sessionId = await addSession(runtime);
    await syncDevices(runtime, otherDevice);
    await editNotes(runtime, sessionId, 'Saw an otter');
    advanceClock(otherDevice, 60_000);
    await editNotes(otherDevice, sessionId, 'Easy paddle');
    await syncDevices(otherDevice, runtime);
    await renderApp({ path: `/session/${sessionId}`, runtime });
  });

  it.each([
    ['Restore my notes', 'Saw an otter'],
    ['Keep newer notes', 'Easy paddle'],
  ])('closes after "%s", with the notes "%s"', async (buttonName, expectedNotes) => {
    await pressButton(buttonName);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(expectedNotes);
    expect(screen.queryByText('Edited on two phones')).toBeNull();
  });

  it('stays when an upload queues the session', async () => {
    await act(() => applySetOnceFields(runtime, sessionId, { remoteActivityId: '42' }));

    expect(screen.getByText('Edited on two phones')).toBeOnTheScreen();
  });
});
