import { act, fireEvent, screen } from 'expo-router/testing-library';

import { advanceTimers, pressButton } from '@tests/support/render-app';
import { renderSessionDetail } from '@tests/support/render-session';
import { createFlag } from '@tests/support/test-data';

const FLAGS = [createFlag(100, 250, 'Heron'), createFlag(300, 750, 'Weir')];

function typeNotes(text) {
  fireEvent.changeText(screen.getByLabelText('Notes'), text);
}

async function blurNotes() {
  fireEvent(screen.getByLabelText('Notes'), 'blur');
  await advanceTimers(0);
}

async function renameHeronFlag(label) {
  await pressButton('Edit Heron');
  fireEvent.changeText(screen.getByLabelText('Label'), label);
  await pressButton('Save');
}

describe('flags', () => {
  it('show their time and distance', async () => {
    await renderSessionDetail({ flags: FLAGS });

    expect(screen.getByText('5:00 · 0.75 km')).toBeOnTheScreen();
  });

  it('are renamed without surrounding spaces', async () => {
    const { getSession } = await renderSessionDetail({ flags: FLAGS });

    await renameHeronFlag(' Grey heron ');

    expect(getSession().flags).toEqual([{ ...FLAGS[0], label: 'Grey heron' }, FLAGS[1]]);
  });

  it('hold 60 characters', async () => {
    const { getSession } = await renderSessionDetail({ flags: FLAGS });

    await renameHeronFlag('a'.repeat(61));

    expect(getSession().flags[0].label).toBe('a'.repeat(60));
  });

  it('keep the typed label when the save fails', async () => {
    const { services } = await renderSessionDetail({ flags: FLAGS });
    services.storage.isFull = true;

    await renameHeronFlag('Grey heron');

    expect(screen.getByText(/^That change wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Grey heron');
  });

  it('are deleted only after confirmation', async () => {
    const { getSession } = await renderSessionDetail({ flags: FLAGS });
    await pressButton('Edit Heron');

    await pressButton('Delete flag');
    expect(getSession().flags).toEqual(FLAGS);

    await pressButton('Delete flag');
    expect(getSession().flags).toEqual([FLAGS[1]]);
  });
});

describe('notes', () => {
  it.each([
    ['the field loses focus', blurNotes],
    ['the screen closes', () => pressButton('Back')],
    [
      'the app goes to the background',
      ({ appLifecycle }) => act(async () => appLifecycle.setForeground(false)),
    ],
    ['typing stops for 3 s', () => advanceTimers(3000)],
  ])('are saved when %s', async (_description, triggerSave) => {
    const { services, getSession } = await renderSessionDetail();
    typeNotes('Flat calm');

    await triggerSave(services);

    expect(getSession().notes).toBe('Flat calm');
  });

  it('hold 500 characters and do not split an emoji', async () => {
    const { getSession } = await renderSessionDetail();
    typeNotes(`${'a'.repeat(499)}🦆`);

    await blurNotes();

    expect(getSession().notes).toBe('a'.repeat(499));
  });

  it('do not edit the session when nothing was typed', async () => {
    const { getSession } = await renderSessionDetail({ notes: 'Flat calm' });
    const { updatedAt } = getSession();

    await pressButton('Back');

    expect(getSession().updatedAt).toBe(updatedAt);
  });

  it('follow a change from elsewhere after they are saved', async () => {
    const { sessionStore, sessionId } = await renderSessionDetail();
    typeNotes('Typed here');
    await blurNotes();

    await act(() => sessionStore.editSession(sessionId, () => ({ notes: 'Restored' })));

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Restored');
  });

  it('keep unsaved text when a change arrives from elsewhere', async () => {
    const { sessionStore, sessionId } = await renderSessionDetail();
    typeNotes('Typed here');

    await act(() => sessionStore.editSession(sessionId, () => ({ notes: 'Synced' })));

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Typed here');
  });

  it('are saved by Try again after a failed save', async () => {
    const { services, getSession } = await renderSessionDetail();
    services.storage.isFull = true;
    typeNotes('Flat calm');
    await blurNotes();
    services.storage.isFull = false;

    await pressButton('Try again');

    expect(getSession().notes).toBe('Flat calm');
  });
});

describe('Delete', () => {
  async function confirmDelete() {
    await pressButton('Delete');
    await pressButton('Delete paddle');
  }

  it('removes the session and returns to History', async () => {
    await renderSessionDetail();

    await confirmDelete();

    expect(screen.getByText('No paddles yet')).toBeOnTheScreen();
  });

  it('stays on the session when the write fails', async () => {
    const { services } = await renderSessionDetail();
    services.storage.isFull = true;

    await confirmDelete();

    expect(screen.getByText(/^Couldn’t delete this paddle/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance: 1.00 km')).toBeOnTheScreen();
  });

  it('on another device replaces the open session with "Paddle not found"', async () => {
    const { sessionStore, sessionId } = await renderSessionDetail();

    await act(() => sessionStore.deleteSession(sessionId));

    expect(screen.getByText('Paddle not found')).toBeOnTheScreen();
  });
});
