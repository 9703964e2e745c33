import { act, screen } from 'expo-router/testing-library';

import { createSummary } from '@tests/support/progress-data';
import { pressButton, pressControl, renderApp } from '@tests/support/render-app';
import { startTestRuntime } from '@tests/support/test-runtime';

// The clock is at Saturday 13 June 2026.
const FAST_KAYAK = createSummary(12, { 1000: 364 });
const CREW = createSummary(10, { 1000: 240 }, { type: 'crew', distanceM: 8000 });
const LONG_KAYAK = createSummary(3, { 1000: 373 }, { distanceM: 12_000, movingSec: 5400 });

async function renderWithSessions(path = '/progress') {
  const runtime = await startTestRuntime();
  for (const session of [FAST_KAYAK, CREW, LONG_KAYAK]) {
    await runtime.sessionStore.addSession({ session, chunks: [] });
  }
  return renderApp({ path, runtime });
}

function expectControl(role, name) {
  expect(screen.getByRole(role, { name })).toBeOnTheScreen();
}

describe('Progress totals', () => {
  it('opens from the week card with the totals of this week', async () => {
    await renderWithSessions('/');

    await pressButton(/^Progress/);

    expectControl('radio', 'Distance: 11.0 km');
    expectControl('radio', 'Time: 1:00 h');
    expectControl('radio', 'Paddles: 2');
  });

  it.each(['Month', 'Year'])('totals by %s', async (unitLabel) => {
    await renderWithSessions();

    await pressControl('radio', unitLabel);

    expectControl('radio', 'Distance: 23.0 km');
  });

  it('filters by paddle type', async () => {
    await renderWithSessions();

    await pressControl('radio', 'Crew');

    expectControl('radio', 'Distance: 8.0 km');
    expect(screen.queryByText('Kayak personal bests')).toBeNull();
  });

  it('steps back as far as the oldest paddle', async () => {
    await renderWithSessions();

    await pressButton('Previous week');

    expectControl('radio', 'Distance: 12.0 km');
    expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
  });

  it('selects a period by its bar', async () => {
    await renderWithSessions();

    await pressControl('radio', '1 Jun – 7 Jun 2026. Distance: 12.0 km');

    expect(screen.getByText('Last week')).toBeOnTheScreen();
  });

  it('charts the total that is pressed', async () => {
    await renderWithSessions();

    await pressControl('radio', 'Time: 1:00 h');

    expectControl('radio', '1 Jun – 7 Jun 2026. Time: 1:30 h');
  });

  it('offers to record a type that has no paddles', async () => {
    await renderWithSessions();
    await pressControl('radio', 'SUP');

    await pressButton('Record a paddle');

    expect(screen).toHavePathname('/record');
  });
});

describe('personal bests', () => {
  it('opens the session that holds a best', async () => {
    await renderWithSessions();

    await pressButton('Kayak, Longest: 12.00 km, 3 Jun 2026');

    expect(screen).toHavePathname(`/session/${LONG_KAYAK.id}`);
  });

  it('passes to the next session after a delete', async () => {
    const { sessionStore } = await renderWithSessions();

    await act(() => sessionStore.deleteSession(FAST_KAYAK.id));

    expectControl('button', 'Kayak, 1 km: 6:13, 3 Jun 2026');
  });

  it('follows a change of type', async () => {
    const { sessionStore } = await renderWithSessions();

    await act(() => sessionStore.editSession(FAST_KAYAK.id, () => ({ type: 'sup' })));

    expectControl('button', 'Kayak, 1 km: 6:13, 3 Jun 2026');
    expectControl('button', 'SUP, 1 km: 6:04, 12 Jun 2026');
  });

  it('includes a session that sync stores while the screen is open', async () => {
    const { sessionStore } = await renderWithSessions();
    const record = createSummary(5, { 1000: 300 }, { syncState: 'synced' });

    await act(() => sessionStore.writeRecords(() => [{ record }]));

    expectControl('button', 'Kayak, 1 km: 5:00, 5 Jun 2026');
  });

  it('marks a new best on Summary', async () => {
    await renderWithSessions(`/summary/${FAST_KAYAK.id}`);

    expect(screen.getByText('Your fastest kayak 1 km')).toBeOnTheScreen();
    expect(screen.getByText('6:04, 9 seconds faster than before')).toBeOnTheScreen();
  });
});
