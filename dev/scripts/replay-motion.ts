import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { parseMotionCsv } from '../replay/motion-csv';

const CORE_DIRECTORIES = { swift: 'watch/watchos', kotlin: 'watch/wearos' };

const argumentsSchema = z.tuple(
  [z.enum(['swift', 'kotlin']), z.enum(['kayak', 'crew']), z.string()],
  z.string(),
);

type Recording = { file: string; input: string } | { file: string; error: string };

function readRecording(file: string): Recording {
  try {
    const rows = parseMotionCsv(new TextDecoder().decode(readFileSync(file)));
    // A blank line ends a recording.
    return { file, input: `${rows.map((row) => row.join(',')).join('\n')}\n\n` };
  } catch (error) {
    return { file, error: error instanceof Error ? error.message : String(error) };
  }
}

function replayFiles([language, paddleType, ...files]: z.infer<typeof argumentsSchema>): void {
  const recordings = files.map(readRecording);
  const output = execFileSync('bash', ['scripts/replay-motion.sh', paddleType], {
    cwd: path.resolve(__dirname, '../..', CORE_DIRECTORIES[language]),
    input: recordings.map((recording) => ('input' in recording ? recording.input : '')).join(''),
    stdio: ['pipe', 'pipe', 'inherit'],
    encoding: 'utf8',
  });
  const strokeCounts = output.trim().split('\n').map(Number);

  for (const recording of recordings) {
    if ('error' in recording) {
      console.log(JSON.stringify(recording));
      process.exitCode = 1;
    } else {
      console.log(JSON.stringify({ file: recording.file, strokeCount: strokeCounts.shift() }));
    }
  }
}

const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
if (parsedArguments.success) {
  replayFiles(parsedArguments.data);
} else {
  console.error('Usage: npm run replay:motion -- <swift|kotlin> <kayak|crew> FILE...');
  process.exitCode = 2;
}
