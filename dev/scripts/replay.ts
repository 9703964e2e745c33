import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { writeGpx } from '@/domain/gpx/write-gpx';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import { replayGpx } from '../replay/replay-gpx';
import {
  recordingFileSchema,
  replayRecording,
  type ReplayResult,
} from '../replay/replay-recording';

/** A `.json` file is a recording. Any other file goes to the importer, which checks its content. */
async function replayInput(inputPath: string): Promise<ReplayResult> {
  if (path.extname(inputPath).toLowerCase() !== '.json') {
    return replayGpx(inputPath, DEFAULT_SETTINGS.lastPaddleType);
  }
  const text = new TextDecoder().decode(await readFile(inputPath));
  return replayRecording(recordingFileSchema.parse(JSON.parse(text)));
}

async function replayFile(inputPath: string, gpxOutputDirectory?: string): Promise<object> {
  const { session, runtime } = await replayInput(inputPath);
  if (gpxOutputDirectory !== undefined) {
    const outputPath = path.join(gpxOutputDirectory, `${path.parse(inputPath).name}.gpx`);
    await mkdir(gpxOutputDirectory, { recursive: true });
    await writeFile(outputPath, writeGpx(session, await runtime.sessionStore.readSeries(session)));
  }
  return { ...session, flagCount: session.flags.length };
}

function describeError(error: unknown): string {
  if (error instanceof z.ZodError) return z.prettifyError(error);
  return error instanceof Error ? error.message : String(error);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { 'gpx-output': { type: 'string' } },
    allowPositionals: true,
  });
  if (positionals.length === 0) {
    console.error('Usage: npm run replay -- [--gpx-output DIRECTORY] FILE...');
    process.exitCode = 2;
  }
  for (const inputPath of positionals) {
    try {
      console.log(JSON.stringify(await replayFile(inputPath, values['gpx-output'])));
    } catch (error) {
      console.log(JSON.stringify({ error: describeError(error) }));
      process.exitCode = 1;
    }
  }
}

void main();
