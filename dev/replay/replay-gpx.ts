import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import type { PaddleType } from '@/domain/session/session';
import type { PickedFile } from '@/services/file-picker/file-picker';
import { AppRuntime } from '@/workflows/app-runtime';
import { importGpxFile } from '@/workflows/transfer/import-gpx-file';

import { createFakeClock } from '../fakes/fake-clock';
import { createFakeServices } from '../fakes/fake-services';
import type { ReplayResult } from './replay-recording';

/**
 * Runs a file through the real importer into an empty app.
 * @param defaultType The type of a file that names none.
 * @throws Error with the message that the Import screen shows, when the file is rejected.
 */
export async function replayGpx(inputPath: string, defaultType: PaddleType): Promise<ReplayResult> {
  // An empty app has nothing to load, and the importer needs no background workflow.
  const runtime = new AppRuntime(createFakeServices(createFakeClock(0)));
  const file: PickedFile = {
    name: path.basename(inputPath),
    sizeBytes: (await stat(inputPath)).size,
    readBytes: () => readFile(inputPath),
    deleteCopy: () => undefined,
  };
  const outcome = await importGpxFile(runtime, file, {
    signal: new AbortController().signal,
    requestPaddleType: () => Promise.resolve(defaultType),
  });
  if (outcome.status === 'imported') return { session: outcome.session, runtime };
  throw new Error(outcome.status === 'failed' ? outcome.message : `Import was ${outcome.status}`);
}
