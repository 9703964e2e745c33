import { readFileSync } from 'node:fs';
import path from 'node:path';

/** The session file that the Swift and Kotlin cores both write. */
export const WATCH_FILE_TEXT = readFileSync(
  path.join(__dirname, '../../watch/fixtures/session-v1.json'),
  'utf8',
);
export const WATCH_SESSION_ID = JSON.parse(WATCH_FILE_TEXT).id;

export function editWatchFile(changes) {
  return JSON.stringify({ ...JSON.parse(WATCH_FILE_TEXT), ...changes });
}
