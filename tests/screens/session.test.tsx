import { range } from 'd3-array';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { buildChunkKey, buildSummaryKey } from '@/storage/session-repository';
import { pressButton, pressControl, renderApp } from '@tests/support/render-app';
import { renderSessionDetail } from '@tests/support/render-session';
import { createFlag, createTestSession, START_TIME } from '@tests/support/test-data';
import { createTestServices, startTestRuntime } from '@tests/support/test-runtime';
import { createTrack } from '@tests/support/test-tracks';

/** 400 s at 60 spm and 140 bpm. */
const WATCH_INPUT = {
  source: 'watch',
  cadence: range(401).map((second) => ({
    t: START_TIME + second * 1000,
    spm: 60,
    strokesTotal: second,
  })),
  heartRate: range(401).map((second) => ({ t: START_TIME + second * 1000, bpm: 140 })),
};

function listChartTitles() {
  return screen.queryAllByRole('adjustable').map((readout) => readout.props['aria-label']);
}

describe('charts', () => {
  it.each([
    ['a phone session', {}, ['Pace']],
    ['a watch kayak session', WATCH_INPUT, ['Pace', 'Cadence', 'Heart rate']],
    ['a watch SUP session', { ...WATCH_INPUT, type: 'sup' }, ['Pace', 'Heart rate']],
    ['a watch session without samples', { source: 'watch' }, ['Pace']],
    ['a watch session without GPS', { ...WATCH_INPUT, points: [] }, ['Cadence', 'Heart rate']],
    ['an import with samples', { ...WATCH_INPUT, source: 'import' }, ['Pace']],
  ])('of %s', async (_description, input, expectedTitles) => {
    await renderSessionDetail(input);

    expect(listChartTitles()).toEqual(expectedTitles);
  });
});

describe('paddle type editor', () => {
  it('hides strokes and cadence after a change to SUP', async () => {
    const { getSession } = await renderSessionDetail(WATCH_INPUT);

    await pressControl('radio', 'SUP');

    expect(getSession()).toMatchObject({ type: 'sup', strokeCount: null, avgSpm: null });
    expect(screen.queryByText(/stroke|cadence|spm/i)).toBeNull();
  });

  it('restores strokes and cadence after a change back', async () => {
    await renderSessionDetail(WATCH_INPUT);
    await pressControl('radio', 'SUP');

    await pressControl('radio', 'Crew');

    expect(screen.getByLabelText('Strokes: 400')).toBeOnTheScreen();
    expect(screen.getByText('avg 60 spm')).toBeOnTheScreen();
  });
});

describe('splits', () => {
  it('follow the pace unit and end with a partial split', async () => {
    const { settingsStore } = await renderSessionDetail({
      points: createTrack({ durationSec: 480, speedMps: 2.5 }),
    });

    await act(() => settingsStore.updateSetting('paceUnit', 'per500m'));

    expect(screen.getAllByLabelText(/^Split \d: 3:20.0 \/500 m$/)).toHaveLength(3);
    expect(screen.getByText('Last 200 m in 1:20.0')).toBeOnTheScreen();
  });

  it('of a long session expand on request', async () => {
    await renderSessionDetail({ points: createTrack({ durationSec: 4000, speedMps: 5 }) });

    await pressButton('Show 8 more splits');

    expect(screen.getAllByLabelText(/^Split \d+:/)).toHaveLength(20);
  });
});

describe('map', () => {
  it('opens full screen and highlights the flag that was pressed in the list', async () => {
    await renderSessionDetail({ flags: [createFlag(100, 250, 'Heron')] });

    await pressButton(/^Heron/);

    const map = screen.getByTestId('zoomable-map');
    fireEvent(map, 'layout', { nativeEvent: { layout: { width: 390, height: 500 } } });
    expect(within(map).getByTestId('flag-highlight')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Heron' })).toBeOnTheScreen();
  });

  it('is replaced by an explanation for a session without points', async () => {
    await renderSessionDetail({ points: [] });

    expect(screen.getByText('No route recorded')).toBeOnTheScreen();
  });
});

describe('share image', () => {
  it('previews the route, the headline numbers and the app name', async () => {
    await renderSessionDetail();

    await pressButton('Share as an image');

    const card = screen.getByTestId('share-card');
    expect(within(card).getByTestId('pace-band-2')).toBeOnTheScreen();
    expect(card).toHaveTextContent(/1\.00 km.*6:40.*6:40 \/km.*Wakeline/);
  });

  it('opens the share sheet', async () => {
    const { services } = await renderSessionDetail();
    await pressButton('Share as an image');

    await pressButton('Share image');

    expect(services.imageSharing.sharedNames).toEqual(['kayak-2026-06-13']);
  });

  it('reports a failed capture', async () => {
    const { services } = await renderSessionDetail();
    services.imageSharing.isFailing = true;
    await pressButton('Share as an image');

    await pressButton('Share image');

    expect(screen.getByText(/^Couldn’t share the image/)).toBeOnTheScreen();
  });
});

describe('unavailable data', () => {
  async function renderWithCorruptChunk() {
    const runtime = await startTestRuntime();
    const { session, chunks } = createTestSession();
    const writeChunk = (text) =>
      runtime.services.storage.entries.set(buildChunkKey(session.id, 0), text);
    await runtime.sessionStore.addSession({ session, chunks });
    writeChunk('{');
    await renderApp({ path: `/session/${session.id}`, runtime });
    return { repairChunk: () => writeChunk(chunks[0]) };
  }

  it('says that a missing session was not found', async () => {
    await renderApp({ path: '/session/unknown' });

    expect(screen.getByText('Paddle not found')).toBeOnTheScreen();
  });

  it('says that a corrupt summary could not be read', async () => {
    const services = createTestServices();
    services.storage.entries.set(buildSummaryKey('corrupt'), '{');

    await renderApp({ path: '/session/corrupt', runtime: await startTestRuntime(services) });

    expect(screen.getByText('Couldn’t read this paddle')).toBeOnTheScreen();
  });

  it('keeps the stats of a session with a corrupt chunk', async () => {
    await renderWithCorruptChunk();

    expect(screen.getByText('Couldn’t read this route')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance: 1.00 km')).toBeOnTheScreen();
  });

  it('shows the map when a second read succeeds', async () => {
    const { repairChunk } = await renderWithCorruptChunk();
    repairChunk();

    await pressButton('Try again');

    expect(screen.getByLabelText(/^Map of the route/)).toBeOnTheScreen();
  });
});
