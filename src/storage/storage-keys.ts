/** Part of every key. A format change increments it and migrates the previous version's keys. */
const STORAGE_FORMAT_VERSION = 1;

/** Returns a key such as `wakeline/v1/series/<sessionId>/0`. */
export function buildKey(...segments: (string | number)[]): string {
  return `wakeline/v${STORAGE_FORMAT_VERSION}/${segments.join('/')}`;
}

/** Returns the remaining segments of each of `keys` that starts with `parentSegments`. */
export function listChildSegments(
  keys: readonly string[],
  ...parentSegments: string[]
): string[][] {
  const prefix = `${buildKey(...parentSegments)}/`;
  return keys
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length).split('/'));
}
