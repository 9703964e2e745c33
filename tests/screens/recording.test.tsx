import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { advanceTimers, pressButton, pressControl, renderApp } from '@tests/support/render-app';
import { createFix, createFixes, START_TIME } from '@tests/support/test-data';
import { getRecorderState, startRecording } from '@tests/support/test-recorder';
import { deliverFixes, restartRuntime, startTestRuntime } from '@tests/support/test-runtime';

async function renderSetup(locationState = {}) {
  const runtime = await startTestRuntime();
  Object.assign(runtime.services.location, locationState);
  return renderApp({ path: '/record', runtime });
}

const renderRecording = async (durationSec) =>
  renderApp({ path: '/recording', runtime: await startRecording(durationSec) });
const renderRecovery = async () =>
  renderApp({ runtime: await restartRuntime(await startRecording(400)) });

beforeEach(() => jest.useFakeTimers());

describe('Record setup', () => {
  it.each([
    ['undetermined', 'Wakeline needs your location'],
    ['approximate', 'Precise location is off'],
    ['servicesOff', 'Location services are off'],
  ])('explains access "%s" and disables Start', async (access, expectedTitle) => {
    await renderSetup({ access });
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it('enables Start once location is allowed', async () => {
    await renderSetup({ access: 'undetermined' });
    await pressButton('Allow location');
    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  it('notices a permission that was granted in the system settings', async () => {
    const { services } = await renderSetup({ access: 'denied' });
    services.location.access = 'granted';
    await advanceTimers(2000);
    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  it.each([
    [4, 'GPS ready'],
    [45, 'Weak GPS signal'],
  ])('shows a fix with accuracy %d m as "%s"', async (accuracyM, expectedTitle) => {
    const { services } = await renderSetup();
    await act(() => deliverFixes(services, [createFix(0, 0, { accuracyM })]));
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('remembers the paddle type after a restart', async () => {
    const runtime = await renderSetup();
    await pressControl('radio', 'SUP');
    expect((await restartRuntime(runtime)).settingsStore.getSettings().lastPaddleType).toBe('sup');
  });
});

describe('Recording', () => {
  it('shows elapsed time, distance and both paces', async () => {
    await renderRecording(400);
    for (const label of [
      'Elapsed: 6:40',
      'Distance: 1.00 km',
      'Current pace: 6:40 /km',
      'Avg pace: 6:40 /km',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('renders background fixes only on returning to the foreground', async () => {
    const { services } = await renderRecording(100);
    act(() => services.appLifecycle.setForeground(false));
    await act(() => deliverFixes(services, createFixes({ durationSec: 400 })));
    expect(screen.getByLabelText('Distance: 0.25 km')).toBeOnTheScreen();
    await act(async () => services.appLifecycle.setForeground(true));
    expect(screen.getByLabelText('Distance: 1.00 km')).toBeOnTheScreen();
  });

  it('shows a banner while paused', async () => {
    await renderRecording(100);
    await pressButton('Pause');
    expect(screen.getByRole('alert', { name: /Paused/ })).toBeOnTheScreen();
  });

  it('shows a banner while auto-paused', async () => {
    const { services } = await renderRecording(100);
    await act(() =>
      deliverFixes(
        services,
        createFixes({ startSec: 101, startM: 250, durationSec: 15, speedMps: 0.1 }),
      ),
    );
    expect(screen.getByText('Auto-paused')).toBeOnTheScreen();
  });

  it('shows a banner after 15 s without a fix', async () => {
    const { services } = await renderRecording(100);
    services.clock.setTime(START_TIME + 116_000);
    await advanceTimers(1000);
    expect(screen.getByText('GPS signal lost')).toBeOnTheScreen();
  });

  it('shows a banner when a write fails', async () => {
    const { services } = await renderRecording(100);
    services.storage.isFull = true;
    await act(() => deliverFixes(services, [createFix(101, 252)]));
    expect(screen.getByText('Storage full')).toBeOnTheScreen();
  });

  it('continues when Finish is not confirmed', async () => {
    const runtime = await renderRecording(100);
    await pressButton('Finish');
    await pressButton('Not yet');
    expect(getRecorderState(runtime).recording.state).toBe('recording');
  });

  it('can be left and reopened from the tabs', async () => {
    await renderRecording(100);
    await pressButton('Hide, and keep recording');
    await pressButton(/^Recording/);
    expect(screen.getByLabelText('Distance: 0.25 km')).toBeOnTheScreen();
  });

  it('shares the position from the launch strip', async () => {
    const { services } = await renderRecording(400);
    await pressButton(/Launch 1.0 km S/);
    await pressButton('Share position');
    expect(services.textSharing.sharedTexts).toEqual([
      'My position at 07:06: 54° 00.540′ N, 003° 00.000′ W (54.00899, -3.00000), accurate to 5 m',
    ]);
  });

  it('keeps the screen on only while it is visible and the setting is on', async () => {
    const { services, settingsStore } = await renderRecording(100);
    const lockStates = [services.screenWakeLock.isHeld];
    await act(() => settingsStore.updateSetting('keepScreenOn', true));
    lockStates.push(services.screenWakeLock.isHeld);
    await pressButton('Hide, and keep recording');
    expect([...lockStates, services.screenWakeLock.isHeld]).toEqual([false, true, false]);
  });
});

describe('the short-session prompt', () => {
  it.each([
    ['Discard', 0],
    ['Keep', 1],
  ])('"%s" leaves %d sessions', async (buttonName, expectedCount) => {
    const { sessionStore } = await renderRecording(30);
    await pressButton('Finish');
    await pressButton(buttonName);
    expect(sessionStore.state.getState().sessions).toHaveLength(expectedCount);
    expect(screen.queryByText('Drop Flag')).toBeNull();
  });

  it('does not appear for a long paddle after the device clock is set back', async () => {
    const { services } = await renderRecording(400);
    services.clock.setTime(START_TIME - 3_600_000);
    await advanceTimers(1000);
    await pressButton('Finish');
    expect(screen.getByText('Finish this paddle?')).toBeOnTheScreen();
  });

  it('stops offering Discard once the paddle is no longer short', async () => {
    const { services } = await renderRecording(30);
    await pressButton('Finish');
    await act(() => deliverFixes(services, createFixes({ durationSec: 90 })));
    await advanceTimers(1000);
    expect(screen.queryByText('Discard')).toBeNull();
    expect(screen.getByText('Finish this paddle?')).toBeOnTheScreen();
  });
});

describe('the touch lock', () => {
  beforeEach(async () => {
    await renderRecording(100);
    await pressButton('Lock touches');
  });

  it('ignores a tap', async () => {
    await pressButton('Hold to unlock');
    expect(screen.queryByRole('button', { name: /Pause|Finish/ })).toBeNull();
  });

  it('blocks going back', () => {
    act(() => router.back());
    expect(screen.getByText('Hold to unlock')).toBeOnTheScreen();
  });

  it('is released by a long press', () => {
    fireEvent(screen.getByRole('button', { name: 'Hold to unlock' }), 'longPress');
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});

describe('a delayed start', () => {
  async function startCountdown() {
    const runtime = await renderSetup();
    await pressControl('radio', '30 s');
    await pressButton('Start');
    return runtime;
  }

  it('counts down, then shows the recording', async () => {
    const { services } = await startCountdown();
    expect(screen.getByText('0:30')).toBeOnTheScreen();
    services.clock.setTime(START_TIME + 35_000);
    await advanceTimers(1000);
    expect(screen.getByLabelText('Elapsed: 0:05')).toBeOnTheScreen();
  });

  it('can be cancelled', async () => {
    const runtime = await startCountdown();
    await pressButton('Cancel');
    expect(getRecorderState(runtime).recording).toBeNull();
  });
});

describe('the recovery prompt', () => {
  it('resumes the recording', async () => {
    await renderRecovery();
    await pressButton('Resume');
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('saves the recording', async () => {
    await renderRecovery();
    await pressButton('Save');
    expect(screen.getByLabelText('Avg pace: 6:40 /km')).toBeOnTheScreen();
  });

  it('deletes nothing when it is dismissed', async () => {
    await renderRecovery();
    await pressButton('Back');
    await pressButton(/Unfinished paddle/);
    expect(screen.getByLabelText('Distance: 1.00 km')).toBeOnTheScreen();
  });
});
