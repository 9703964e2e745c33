export type ForeignFormat = 'zip' | 'gzip' | 'fit' | 'tcx' | 'kml' | 'utf16';

/** Why a file yields no session. */
export type GpxFault =
  | { code: 'tooLarge' | 'empty' | 'notGpx' | 'truncated' }
  | { code: 'foreignFormat'; format: ForeignFormat }
  | { code: 'malformed'; lineNumber: number }
  | { code: 'noTrack' | 'noPositions' | 'noTimes' | 'tooFewPoints' | 'filteredOut' }
  | { code: 'invalidTime'; timeText: string };

export class GpxError extends Error {
  constructor(
    readonly fault: GpxFault,
    options?: ErrorOptions,
  ) {
    super(`GPX file rejected: ${JSON.stringify(fault)}`, options);
  }
}
