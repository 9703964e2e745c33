import { GpxImporter } from '@/workflows/transfer/gpx-importer';
import { createFakePickedFile } from '@dev/fakes/fake-file-picker';
import { createPaddleGpx } from '@tests/support/test-gpx';
import { captureCrashStates, restartRuntime, startTestRuntime } from '@tests/support/test-runtime';
import { WATCH_FILE_TEXT, WATCH_SESSION_ID } from '@tests/support/watch-fixture';

function readHistory({ sessionStore }) {
  const { sessions } = sessionStore.state.getState();
  return Promise.all(
    sessions.map(async (session) => ({ session, series: await sessionStore.readSeries(session) })),
  );
}

function deliverWatchFile({ services, watch }) {
  services.watchLink.saveWatchFile(WATCH_SESSION_ID, WATCH_FILE_TEXT);
  return watch.syncWatch();
}

function importGpx(runtime) {
  runtime.services.filePicker.nextFiles = [
    createFakePickedFile('row.gpx', createPaddleGpx(0, 'rowing')),
  ];
  return new GpxImporter(runtime).importPickedFiles();
}

describe('a crash during watch import', () => {
  it('leaves the file in the inbox at every write', async () => {
    const runtime = await startTestRuntime();
    const { storage, watchLink } = runtime.services;
    const inboxSizes = [];
    storage.onWrite = () => inboxSizes.push(watchLink.inboxFiles.size);

    await deliverWatchFile(runtime);

    // Three chunks and the summary.
    expect(inboxSizes).toEqual([1, 1, 1, 1]);
  });

  it('leaves one complete, acknowledged session after a restart from every write', async () => {
    const runtime = await startTestRuntime();
    const { storage, watchLink } = runtime.services;
    const crashStates = await captureCrashStates(storage, () => deliverWatchFile(runtime));
    const expectedHistory = await readHistory(runtime);
    runtime.stopRuntime();
    expect(expectedHistory).toHaveLength(1);

    for (const crashState of crashStates) {
      watchLink.saveWatchFile(WATCH_SESSION_ID, WATCH_FILE_TEXT);
      const restartedRuntime = await restartRuntime(runtime, crashState);
      await restartedRuntime.watch.syncWatch();
      restartedRuntime.stopRuntime();

      expect(await readHistory(restartedRuntime)).toEqual(expectedHistory);
      expect(watchLink.watchFiles.size).toBe(0);
    }
  });
});

describe('a crash during GPX import', () => {
  it('leaves one complete session when the import is repeated after every write', async () => {
    const runtime = await startTestRuntime();
    const crashStates = await captureCrashStates(runtime.services.storage, () =>
      importGpx(runtime),
    );
    const expectedHistory = await readHistory(runtime);
    expect(expectedHistory).toHaveLength(1);

    for (const crashState of crashStates) {
      const restartedRuntime = await restartRuntime(runtime, crashState);
      await importGpx(restartedRuntime);

      expect(await readHistory(restartedRuntime)).toEqual(expectedHistory);
    }
  });
});
