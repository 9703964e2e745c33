import { unzipSync } from 'fflate';

import { buildSession } from '@/domain/session/build-session';
import { buildChunkKey } from '@/storage/session-repository';
import { createFakePickedFile } from '@dev/fakes/fake-file-picker';
import { createSampleSessionInput } from '@dev/sample-data/sample-session';
import { createFixes, createTestSession, filterFixes, START_TIME } from '@tests/support/test-data';
import { startTestRuntime } from '@tests/support/test-runtime';

import { ArchiveExporter } from './archive-exporter';
import { GpxImporter } from './gpx-importer';

let runtime;
let exporter;

beforeEach(async () => {
  runtime = await startTestRuntime();
  exporter = new ArchiveExporter(runtime);
});

async function addSession(startSec, overrides = {}) {
  const points = filterFixes(createFixes({ durationSec: 60, startSec }));
  const encodedSession = createTestSession({ points, ...overrides });
  await runtime.sessionStore.addSession(encodedSession);
  return encodedSession.session;
}

async function exportEntries() {
  await exporter.exportSessions();
  await exporter.state.getState().archive.openShareSheet();
  return unzipSync(Buffer.concat(runtime.services.fileSharing.sharedFiles[0].parts));
}

/** Replaces the next file with mocks of its methods. */
function mockFile() {
  const file = { appendContent: jest.fn(), deleteFile: jest.fn() };
  runtime.services.fileSharing.createFile = () => file;
  return file;
}

describe('ArchiveExporter', () => {
  it('gives the sessions of one day unique file names', async () => {
    await addSession(0);
    await addSession(100, { type: 'crew' });
    await addSession(200);

    expect(Object.keys(await exportEntries())).toEqual([
      'kayak-2026-06-13.gpx',
      'crew-2026-06-13.gpx',
      'kayak-2026-06-13-2.gpx',
    ]);
  });

  it('writes each session to the file before it reads the next', async () => {
    await addSession(0);
    await addSession(100);
    const file = mockFile();
    const readSeries = jest.spyOn(runtime.sessionStore, 'readSeries');

    await exporter.exportSessions();

    expect(file.appendContent.mock.invocationCallOrder[0]).toBeLessThan(
      readSeries.mock.invocationCallOrder[1],
    );
  });

  it('omits and reports sessions without a readable route', async () => {
    await addSession(0, { points: [] });
    const corruptSession = await addSession(100);
    await addSession(200);
    runtime.services.storage.entries.set(buildChunkKey(corruptSession.id, 0), '{');

    expect(Object.keys(await exportEntries())).toHaveLength(1);
    expect(exporter.state.getState().omittedSessions).toMatchObject([
      { reason: 'noRoute' },
      { reason: 'unreadable' },
    ]);
  });

  it('offers no archive when no session has a route', async () => {
    await addSession(0, { points: [] });

    await exporter.exportSessions();

    expect(exporter.state.getState()).toMatchObject({ status: 'finished', archive: null });
  });

  it('deletes the partial archive when cancelled', async () => {
    await addSession(0);
    await addSession(100);
    const file = mockFile();
    file.appendContent.mockImplementation(() => exporter.cancelExport());

    await exporter.exportSessions();

    expect(exporter.state.getState()).toMatchObject({ status: 'idle', archive: null });
    expect(file.deleteFile).toHaveBeenCalled();
  });

  it('fails when the file cannot be written', async () => {
    await addSession(0);
    runtime.services.fileSharing.isFull = true;

    await exporter.exportSessions();

    expect(exporter.state.getState()).toMatchObject({ status: 'failed', archive: null });
  });

  it('writes a session that imports into an empty app with the same content', async () => {
    const input = createSampleSessionInput({
      seed: 1,
      type: 'crew',
      source: 'watch',
      routeKind: 'river',
      startTime: START_TIME,
      durationSec: 1200,
      flagLabels: ['Tom & Jerry’s <café> 🦆', ''],
      notes: 'Line one\n]]> &amp; "two"',
    });
    const original = buildSession(input);
    await runtime.sessionStore.addSession(original);
    const emptyRuntime = await startTestRuntime();
    emptyRuntime.services.filePicker.nextFiles = Object.entries(await exportEntries()).map(
      (entry) => createFakePickedFile(...entry),
    );

    await new GpxImporter(emptyRuntime).importPickedFiles();

    const [session] = emptyRuntime.sessionStore.state.getState().sessions;
    expect(session).toMatchObject({
      type: 'crew',
      notes: input.notes,
      distanceM: original.session.distanceM,
      flags: input.flags.map(({ t, lat, lon, label }) => ({ t, lat, lon, label })),
    });
    expect(await emptyRuntime.sessionStore.readSeries(session)).toMatchObject({
      points: input.series.points.map(({ t, lat, lon }) => ({ t, lat, lon })),
      cadence: input.series.cadence.map(({ t, spm }) => ({ t, spm })),
      heartRate: input.series.heartRate,
    });
  });
});
