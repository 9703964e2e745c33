import { gzipSync, strToU8, zipSync } from 'fflate';

import { writeGpx } from '@/domain/gpx/write-gpx';
import { createFakePickedFile } from '@dev/fakes/fake-file-picker';
import { createTestSession, START_TIME } from '@tests/support/test-data';
import { createPaddleGpx } from '@tests/support/test-gpx';
import { restartRuntime, startTestRuntime } from '@tests/support/test-runtime';

import { GpxImporter } from './gpx-importer';

const KAYAK_GPX = createPaddleGpx(0, 'kayaking');

function createFiles(...contents) {
  return contents.map((content, index) => createFakePickedFile(`${index}.gpx`, content));
}

/** `onChange` receives each state and the importer, as a screen would. */
async function importFiles(runtime, files, onChange = () => undefined) {
  const importer = new GpxImporter(runtime);
  importer.state.subscribe((state) => onChange(state, importer));
  runtime.services.filePicker.nextFiles = [...files];
  await importer.importPickedFiles();
  return importer.state.getState().results;
}

async function importText(runtime, text) {
  return (await importFiles(runtime, createFiles(text)))[0];
}

function listStatuses(results) {
  return results.map(({ status }) => status);
}

let runtime;

beforeEach(async () => {
  runtime = await startTestRuntime();
});

describe('GpxImporter: batch', () => {
  it('stores a session that is readable after a restart', async () => {
    const { session } = await importText(runtime, KAYAK_GPX);

    const { sessionStore } = await restartRuntime(runtime);

    expect(sessionStore.state.getState().sessions).toEqual([session]);
    expect((await sessionStore.readSeries(session)).points).toHaveLength(41);
  });

  it('queues no upload and no health write', async () => {
    for (const name of ['autoUpload', 'networkConnected', 'healthEnabled']) {
      await runtime.settingsStore.updateSetting(name, true);
    }

    const { session } = await importText(runtime, KAYAK_GPX);

    expect(session).toMatchObject({ uploadState: 'none', healthPending: false });
  });

  it('continues after a file that fails', async () => {
    const results = await importFiles(runtime, createFiles(KAYAK_GPX.slice(0, 300), KAYAK_GPX));

    expect(listStatuses(results)).toEqual(['failed', 'imported']);
  });

  it('asks once for the type of all files that name none', async () => {
    const files = createFiles(createPaddleGpx(100), KAYAK_GPX, createPaddleGpx(200));
    const answers = ['sup', 'crew'];

    const results = await importFiles(runtime, files, (state) =>
      state.submitPaddleType?.(answers.shift()),
    );

    expect(results.map(({ session }) => session.type)).toEqual(['sup', 'kayak', 'sup']);
  });

  it('skips only the files without a type when the question is declined', async () => {
    const files = createFiles(createPaddleGpx(100), KAYAK_GPX, createPaddleGpx(200));

    const results = await importFiles(runtime, files, (state) => state.submitPaddleType?.(null));

    expect(listStatuses(results)).toEqual(['skipped', 'imported', 'skipped']);
  });

  it.each([
    ['between files', (state) => state.results.length === 1],
    ['during the type question', (state) => state.submitPaddleType !== null],
  ])('keeps the stored sessions when cancelled %s', async (_, shouldCancel) => {
    const files = createFiles(KAYAK_GPX, createPaddleGpx(100), createPaddleGpx(200, 'rowing'));

    const results = await importFiles(runtime, files, (state, importer) => {
      if (shouldCancel(state)) importer.cancelImport();
    });

    expect(listStatuses(results)).toEqual(['imported', 'cancelled', 'cancelled']);
    expect(runtime.sessionStore.state.getState().sessions).toHaveLength(1);
  });

  it('deletes the copy of every picked file', async () => {
    const deleteCopy = jest.fn();

    await importFiles(
      runtime,
      createFiles('', KAYAK_GPX).map((file) => ({ ...file, deleteCopy })),
    );

    expect(deleteCopy).toHaveBeenCalledTimes(2);
  });
});

describe('GpxImporter: failures', () => {
  it.each([
    ['zip archive', zipSync({ 'a.gpx': [strToU8(KAYAK_GPX), { level: 0 }] })],
    ['.gz file', gzipSync(strToU8(KAYAK_GPX))],
    ['FIT file', Buffer.from('0e10d9078c2a00002e4649549133', 'hex')],
    ['UTF-16', Buffer.from(`\uFEFF${KAYAK_GPX}`, 'utf16le')],
  ])('names the format "%s"', async (formatName, bytes) => {
    expect((await importText(runtime, bytes)).message).toContain(formatName);
  });

  it('rejects a file over 25 MB without reading it', async () => {
    const file = { ...createFiles('')[0], sizeBytes: 25 * 1024 * 1024 + 1, readBytes: jest.fn() };

    const [{ message }] = await importFiles(runtime, [file]);

    expect(message).toContain('25 MB');
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('reports a file that cannot be read', async () => {
    const file = { ...createFiles('')[0], readBytes: () => Promise.reject(new Error('EACCES')) };

    const [{ message }] = await importFiles(runtime, [file]);

    expect(message).toContain('couldn’t be opened');
  });

  it('reports full storage', async () => {
    runtime.services.storage.isFull = true;

    expect((await importText(runtime, KAYAK_GPX)).message).toContain('Free up some space');
  });
});

describe('GpxImporter: identity', () => {
  it('skips a duplicate without asking for its type', async () => {
    const results = await importFiles(runtime, createFiles(KAYAK_GPX, createPaddleGpx(0)));

    expect(listStatuses(results)).toEqual(['imported', 'duplicate']);
  });

  it('skips a copy whose times and coordinates are rounded differently', async () => {
    const preciseGpx = KAYAK_GPX.replaceAll('.000Z', '.600Z').replaceAll(
      '-3.0000000',
      '-3.0000090',
    );

    const results = await importFiles(runtime, createFiles(preciseGpx, KAYAK_GPX));

    expect(listStatuses(results)).toEqual(['imported', 'duplicate']);
  });

  it('imports a paddle that starts at the same time at another position', async () => {
    const results = await importFiles(
      runtime,
      createFiles(KAYAK_GPX, KAYAK_GPX.replaceAll('"-3.', '"-4.')),
    );

    expect(listStatuses(results)).toEqual(['imported', 'imported']);
  });

  it('skips the export of a recorded session', async () => {
    const { session, chunks } = createTestSession();
    await runtime.sessionStore.addSession({ session, chunks });
    const gpx = writeGpx(session, await runtime.sessionStore.readSeries(session));

    expect(await importText(runtime, gpx)).toMatchObject({ status: 'duplicate', session });
  });

  it('derives the same id on every device and in every release', async () => {
    expect((await importText(runtime, KAYAK_GPX)).session.id).toBe(
      '8da038d8-0a83-5552-b513-e5fe97fdf98d',
    );
  });

  it('restores a deleted session with an updatedAt after that of its tombstone', async () => {
    const { id } = (await importText(runtime, KAYAK_GPX)).session;
    runtime.services.clock.setTime(Date.UTC(2027, 0));
    await runtime.sessionStore.deleteSession(id);
    runtime.services.clock.setTime(START_TIME);

    await importText(runtime, KAYAK_GPX);

    expect(runtime.sessionStore.findSession(id)).toMatchObject({
      updatedAt: '2027-01-01T00:00:00.001Z',
      syncState: 'local',
    });
  });

  it('keeps the remoteActivityId of a deleted session, so that it is not uploaded twice', async () => {
    const { id } = (await importText(runtime, KAYAK_GPX)).session;
    await runtime.sessionStore.updateSession(id, (session) => ({
      ...session,
      remoteActivityId: '7',
    }));
    await runtime.sessionStore.deleteSession(id);

    expect((await importText(runtime, KAYAK_GPX)).session.remoteActivityId).toBe('7');
  });

  it('keeps the record of another account that imported the same file', async () => {
    for (const ownerUid of ['alice', 'bob']) {
      await runtime.sessionStore.setOwnerUid(ownerUid);
      await importText(runtime, KAYAK_GPX);
    }

    const { records } = runtime.sessionStore.state.getState();
    expect([...records.values()].map(({ ownerUid }) => ownerUid)).toEqual(['alice', 'bob']);
  });
});
