import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakePickedFile } from '@dev/fakes/fake-file-picker';
import { advanceTimers, pressButton, renderApp } from '@tests/support/render-app';
import { createTestSession } from '@tests/support/test-data';
import { createPaddleGpx } from '@tests/support/test-gpx';
import { startTestRuntime } from '@tests/support/test-runtime';

const ROWING_FILE = createFakePickedFile('row.gpx', createPaddleGpx(0, 'rowing'));
const READ_DELAY_MS = 60_000;
const SLOW_FILE = {
  ...ROWING_FILE,
  readBytes: () =>
    new Promise((resolve) => setTimeout(resolve, READ_DELAY_MS)).then(ROWING_FILE.readBytes),
};

async function chooseFiles({ services }, files) {
  services.filePicker.nextFiles = files;
  await pressButton('Choose files');
  await advanceTimers(100);
}

describe('Import', () => {
  it('adds a paddle with an Import badge to the empty History', async () => {
    const runtime = await renderApp();
    await pressButton('Import GPX files');

    await chooseFiles(runtime, [ROWING_FILE]);
    await pressButton('View History');

    expect(
      screen.getByRole('button', { name: /^Crew, Sat 13 Jun, 0.10 km.*Import$/ }),
    ).toBeOnTheScreen();
  });

  it('opens History from an import that started in Settings', async () => {
    const runtime = await renderApp({ path: '/settings' });
    await pressButton(/^Import GPX/);

    await chooseFiles(runtime, [ROWING_FILE]);
    await pressButton('View History');

    expect(screen).toHavePathname('/');
  });

  it('shows a result for each file', async () => {
    const runtime = await renderApp({ path: '/import' });

    await chooseFiles(runtime, [ROWING_FILE, createFakePickedFile('empty.gpx', ''), ROWING_FILE]);

    expect(screen.getByText('1 paddle added')).toBeOnTheScreen();
    expect(screen.getByText(/^This file is empty/)).toBeOnTheScreen();
    expect(screen.getByText('Already in History')).toBeOnTheScreen();
  });

  it('asks for the type of a file that names none', async () => {
    const runtime = await renderApp({ path: '/import' });
    await chooseFiles(runtime, [createFakePickedFile('lake.gpx', createPaddleGpx(0))]);

    await pressButton('SUP');

    expect(await screen.findByText('SUP · 0.10 km · 13 Jun 2026')).toBeOnTheScreen();
  });

  it('keeps the introduction when the picker is dismissed', async () => {
    await chooseFiles(await renderApp({ path: '/import' }), []);

    expect(screen.getByRole('button', { name: 'Choose files' })).toBeEnabled();
  });

  it('shows the progress of the batch', async () => {
    await chooseFiles(await renderApp({ path: '/import' }), [ROWING_FILE, SLOW_FILE]);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  });

  it.each(['Cancel', 'Back'])('stores nothing more after %s', async (buttonName) => {
    const runtime = await renderApp({ path: '/import' });
    await chooseFiles(runtime, [SLOW_FILE]);

    await pressButton(buttonName);
    await advanceTimers(2 * READ_DELAY_MS);

    expect(runtime.sessionStore.state.getState().sessions).toEqual([]);
  });
});

describe('Export all', () => {
  async function openExport() {
    const runtime = await startTestRuntime();
    await runtime.sessionStore.addSession(createTestSession());
    await renderApp({ path: '/settings', runtime });
    await pressButton(/^Export all/);
    return runtime.services.fileSharing;
  }

  it('offers one zip in the share sheet', async () => {
    const fileSharing = await openExport();

    await pressButton('Export 1 paddle');
    await pressButton('Save or share');

    expect(fileSharing.sharedFiles).toMatchObject([
      { fileName: 'wakeline-2026-06-13.zip', fileType: { mimeType: 'application/zip' } },
    ]);
  });

  it('returns to the introduction after Cancel', async () => {
    await openExport();

    fireEvent.press(screen.getByRole('button', { name: 'Export 1 paddle' }));
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(await screen.findByText('Take your paddles')).toBeOnTheScreen();
  });

  it('can be tried again after a failure', async () => {
    const fileSharing = await openExport();
    fileSharing.isFull = true;
    await pressButton('Export 1 paddle');
    await screen.findByText('Export didn’t finish');

    fileSharing.isFull = false;
    await pressButton('Try again');

    expect(await screen.findByText('Your zip is ready')).toBeOnTheScreen();
  });

  it('says that an empty History has nothing to export', async () => {
    await renderApp({ path: '/export' });

    expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
  });
});
