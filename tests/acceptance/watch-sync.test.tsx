import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { advanceTimers, pressButton, pressControl, renderApp } from '@tests/support/render-app';
import { editWatchFile, WATCH_FILE_TEXT, WATCH_SESSION_ID } from '@tests/support/watch-fixture';

async function changeLink(applyChange) {
  act(applyChange);
  await advanceTimers(0);
}

async function renderWithQueuedFile(text, path = '/') {
  const { services } = await renderApp({ path });
  await changeLink(() => {
    services.watchLink.setStatus('unreachable');
    services.watchLink.saveWatchFile(WATCH_SESSION_ID, text);
  });
  return services;
}

function connectWatch({ watchLink }) {
  return changeLink(() => watchLink.setStatus('reachable'));
}

describe('acceptance check 7: watch sync', () => {
  it('adds the session to History, with a watch badge, when the phone becomes reachable', async () => {
    const services = await renderWithQueuedFile(WATCH_FILE_TEXT);
    expect(screen.getByText('No paddles yet')).toBeOnTheScreen();

    await connectWatch(services);

    const row = screen.getByRole('button', { name: /^Kayak, Sun 14 Jun/ });
    expect(within(row).getByText('Watch')).toBeOnTheScreen();
  });

  it('shows its strokes and its cadence and heart rate charts', async () => {
    await connectWatch(await renderWithQueuedFile(WATCH_FILE_TEXT));

    await pressButton(/^Kayak, Sun 14 Jun/);

    expect(screen.getByLabelText('Strokes: 111')).toBeOnTheScreen();
    expect(await screen.findByLabelText(/^Cadence chart/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Heart rate chart/)).toBeOnTheScreen();
  });
});

describe('acceptance check 5: SUP on the watch', () => {
  it('shows no strokes and no cadence chart after save', async () => {
    await connectWatch(await renderWithQueuedFile(editWatchFile({ type: 'sup', cadence: [] })));

    await pressButton(/^SUP, Sun 14 Jun/);

    expect(await screen.findByLabelText(/^Heart rate chart/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Cadence chart/)).toBeNull();
    expect(screen.queryByText('Strokes')).toBeNull();
  });
});

describe('Watch settings', () => {
  it('follows the status of the watch', async () => {
    const { services } = await renderApp({ path: '/settings' });

    await changeLink(() => services.watchLink.setStatus('appMissing'));

    expect(screen.getByText('Wakeline isn’t on your watch')).toBeOnTheScreen();
  });

  it('sends the cadence alert to the watch', async () => {
    const { services } = await renderApp({ path: '/settings' });

    await pressControl('switch', /^Low cadence alert/);
    await pressButton('Decrease minimum cadence');
    await pressButton('Increase grace period');

    expect(JSON.parse(services.watchLink.sentSettings)).toMatchObject({
      minCadenceEnabled: true,
      minCadenceSpm: 39,
      alertGraceSec: 25,
    });
  });

  it('repeats a held button up to the limit of 120 spm', async () => {
    const { settingsStore } = await renderApp({ path: '/settings' });
    await act(() => settingsStore.updateSetting('minCadenceSpm', 117));

    fireEvent(screen.getByLabelText('Increase minimum cadence'), 'longPress');
    for (let tickIndex = 0; tickIndex < 5; tickIndex++) await advanceTimers(100);

    expect(screen.getByText('120 spm')).toBeOnTheScreen();
    expect(screen.getByLabelText('Increase minimum cadence')).toBeDisabled();
  });

  it('reports an unreadable file and shares a copy of it', async () => {
    const services = await renderWithQueuedFile('{"version":1,', '/settings');
    await connectWatch(services);

    await pressButton('Save a copy');

    expect(screen.getByText('1 watch paddle couldn’t be added')).toBeOnTheScreen();
    expect(services.fileSharing.sharedFiles).toMatchObject([{ parts: ['{"version":1,'] }]);
  });

  it('offers "Try again" after a link error', async () => {
    const { services } = await renderApp({ path: '/settings' });
    services.watchLink.isFailing = true;
    await connectWatch(services);
    services.watchLink.isFailing = false;

    await pressButton(/^Watch didn’t sync/);

    expect(screen.getByText('Watch connected')).toBeOnTheScreen();
  });
});
