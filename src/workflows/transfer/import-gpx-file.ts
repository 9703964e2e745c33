import { convertGpx, type GpxSessionInput } from '@/domain/gpx/convert-gpx';
import { GpxError } from '@/domain/gpx/gpx-error';
import { createImportRecord, findDuplicateSession } from '@/domain/gpx/import-identity';
import { parseGpx } from '@/domain/gpx/parse-gpx';
import { buildSession, type EncodedSession } from '@/domain/session/build-session';
import type { PaddleType, Session } from '@/domain/session/session';
import type { PickedFile } from '@/services/file-picker/file-picker';

import type { WorkflowContext } from '../workflow';
import {
  describeGpxFault,
  MAX_GPX_SIZE_MB,
  READ_FAILED_MESSAGE,
  SAVE_FAILED_MESSAGE,
} from './import-messages';
import { yieldToEventLoop } from '../yield-to-event-loop';

const BYTES_PER_MB = 1024 * 1024;

export type ImportOutcome =
  | { status: 'imported' | 'duplicate'; session: Session }
  | { status: 'failed'; message: string }
  | { status: 'skipped' | 'cancelled' };

interface ImportOptions {
  signal: AbortSignal;
  /** Supplies the type of a file that names none. Null skips the file. */
  requestPaddleType: () => Promise<PaddleType | null>;
  onProgress?: (parsedFraction: number) => void;
}

async function readGpxFile(
  file: PickedFile,
  { signal, onProgress }: ImportOptions,
): Promise<GpxSessionInput> {
  const reportProgress = (parsedFraction: number): Promise<void> => {
    onProgress?.(parsedFraction);
    return yieldToEventLoop(signal);
  };
  await reportProgress(0);
  if (file.sizeBytes > MAX_GPX_SIZE_MB * BYTES_PER_MB) throw new GpxError({ code: 'tooLarge' });
  const text = new TextDecoder().decode(await file.readBytes());
  const input = convertGpx(await parseGpx(text, reportProgress));
  await reportProgress(1);
  return input;
}

async function storeSession(
  { sessionStore, services }: WorkflowContext,
  { session, chunks }: EncodedSession,
): Promise<ImportOutcome> {
  let outcome: ImportOutcome = { status: 'imported', session };
  try {
    await sessionStore.writeRecords((state) => {
      // Checked again under the write lock, because sync can store the same paddle meanwhile.
      const duplicate = findDuplicateSession(session.firstPoint, state.sessions);
      const record = duplicate ?? createImportRecord(session, state, services.clock.getTime());
      outcome = { status: duplicate ? 'duplicate' : 'imported', session: record };
      return duplicate ? [] : [{ record, chunks }];
    });
    return outcome;
  } catch {
    return { status: 'failed', message: SAVE_FAILED_MESSAGE };
  }
}

/** Imports one file as one session. An imported session is not uploaded or written to health. */
export async function importGpxFile(
  context: WorkflowContext,
  file: PickedFile,
  options: ImportOptions,
): Promise<ImportOutcome> {
  try {
    const input = await readGpxFile(file, options);
    const { sessions } = context.sessionStore.state.getState();
    const duplicate = findDuplicateSession(input.series.points[0], sessions);
    if (duplicate) return { status: 'duplicate', session: duplicate };

    const type = input.type ?? (await options.requestPaddleType());
    await yieldToEventLoop(options.signal);
    if (type === null) return { status: 'skipped' };
    return await storeSession(context, buildSession({ ...input, type }));
  } catch (error) {
    if (options.signal.aborted) return { status: 'cancelled' };
    const message = error instanceof GpxError ? describeGpxFault(error.fault) : READ_FAILED_MESSAGE;
    return { status: 'failed', message };
  }
}
