import { act, fireEvent, screen } from 'expo-router/testing-library';

import { pressButton, pressControl, renderApp } from '@tests/support/render-app';
import { createFixes, createTestSession } from '@tests/support/test-data';
import { getRecorderState, startRecording } from '@tests/support/test-recorder';
import { deliverFixes, restartRuntime, startTestRuntime } from '@tests/support/test-runtime';

async function renderHistory(sessionOverrides = [{}]) {
  const runtime = await startTestRuntime();
  for (const overrides of sessionOverrides)
    await runtime.sessionStore.addSession(createTestSession({}, overrides));
  return renderApp({ runtime });
}

function requestDelete() {
  fireEvent(screen.getByRole('button', { name: /^Kayak, Sat 13 Jun/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

beforeEach(() => jest.useFakeTimers());

describe('History', () => {
  it('shows type, date, distance, duration, pace and source in a row', async () => {
    await renderHistory();
    expect(
      screen.getByLabelText('Kayak, Sat 13 Jun, 1.00 km, 6:40, 6:40 /km, Phone'),
    ).toBeOnTheScreen();
  });

  it('groups sessions by the month where they were paddled', async () => {
    await renderHistory([{}, { startedAt: '2026-06-01T02:00:00.000Z', utcOffsetMin: -420 }]);
    expect(screen.getAllByText(/ 2026$/).map((heading) => heading.props.children)).toEqual([
      'June 2026',
      'May 2026',
    ]);
  });

  it('renders only the first rows of a long history', async () => {
    await renderHistory(Array(100).fill({}));
    expect(screen.getAllByLabelText(/^Kayak, /).length).toBeLessThan(30);
  });

  it('opens a session', async () => {
    await renderHistory();
    await pressButton(/^Kayak, Sat 13 Jun/);
    expect(screen.getByText('Morning kayak')).toBeOnTheScreen();
  });

  it('deletes a session after confirmation', async () => {
    await renderHistory();
    requestDelete();
    await pressButton('Delete paddle');
    expect(screen.getByText('No paddles yet')).toBeOnTheScreen();
  });

  it('keeps a session when the delete is cancelled', async () => {
    const { sessionStore } = await renderHistory();
    requestDelete();
    await pressButton('Cancel');
    expect(sessionStore.state.getState().sessions).toHaveLength(1);
  });

  it('reports an unreadable session', async () => {
    await renderApp({
      runtime: await restartRuntime(await startTestRuntime(), [
        ['wakeline/v1/sessions/corrupt', '{'],
      ]),
    });
    expect(screen.getByText('1 paddle can’t be fully read')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('applies units to History at once', async () => {
    await renderHistory();
    await pressControl('button', 'Settings');
    await pressControl('radio', 'mi');
    await pressControl('radio', '/500 m');
    await pressControl('button', 'History');
    expect(screen.getByLabelText(/0.62 mi, 6:40, 3:20.0 \/500 m/)).toBeOnTheScreen();
  });

  it('applies the light theme at once', async () => {
    await renderApp({ path: '/settings' });
    await pressControl('radio', 'Light');
    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#06101C' });
  });

  it('applies the theme to system dialogs', async () => {
    const { services } = await renderApp({ path: '/settings' });
    await pressControl('radio', 'Light');
    expect(services.systemAppearance.appearance).toBe('light');
  });

  it('reports a failed write and shows the stored value again', async () => {
    const { services } = await renderApp({ path: '/settings' });
    services.storage.isFull = true;
    await pressControl('radio', 'mi');
    expect(screen.getByText(/That change wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'km' })).toBeChecked();
  });
});

describe('a screen that throws', () => {
  let consoleError;
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  });
  afterEach(() => consoleError.mockRestore());

  async function renderBrokenSettings() {
    const runtime = await renderApp({ path: '/settings', runtime: await startRecording(100) });
    act(() => runtime.settingsStore.state.setState({ unreadableNames: null }));
    return runtime;
  }

  it('does not stop the recording', async () => {
    const runtime = await renderBrokenSettings();
    await act(() => deliverFixes(runtime.services, createFixes({ durationSec: 200 })));
    expect(screen.getByText(/your paddle is still being recorded/)).toBeOnTheScreen();
    expect(getRecorderState(runtime).recording.pointCount).toBe(201);
  });

  it('renders again after "Try again"', async () => {
    const runtime = await renderBrokenSettings();
    act(() => runtime.settingsStore.state.setState({ unreadableNames: [] }));
    await pressButton('Try again');
    expect(screen.getByText('Units')).toBeOnTheScreen();
  });
});
