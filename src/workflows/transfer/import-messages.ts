import type { ForeignFormat, GpxFault } from '@/domain/gpx/gpx-error';
import { truncateText } from '@/domain/text';
import { formatInteger } from '@/domain/units';

export const MAX_GPX_SIZE_MB = 25;
const MAX_QUOTED_TIME_LENGTH = 40;

export const READ_FAILED_MESSAGE =
  'This file couldn’t be opened. Save it to your phone and try again.';
export const SAVE_FAILED_MESSAGE =
  'This paddle couldn’t be saved. Free up some space on your phone and try again.';

const FOREIGN_FORMAT_MESSAGES: Record<ForeignFormat, string> = {
  zip: 'This is a zip archive, not a GPX file. Unzip it, then choose the files inside.',
  gzip: 'This is a compressed .gz file, not a GPX file. Unpack it, then choose the file inside.',
  fit: 'This is a FIT file, not a GPX file. Export the paddle as GPX instead.',
  tcx: 'This is a TCX file, not a GPX file. Export the paddle as GPX instead.',
  kml: 'This is a KML file, not a GPX file. Export the paddle as GPX instead.',
  utf16: 'This file is saved with UTF-16 encoding. Save it as UTF-8 and try again.',
};

/** Returns the cause and the next step, in the paddler's words. */
export function describeGpxFault(fault: GpxFault): string {
  switch (fault.code) {
    case 'tooLarge':
      return `This file is too large: the limit is ${MAX_GPX_SIZE_MB} MB. Export one paddle to each file.`;
    case 'empty':
      return 'This file is empty. Export or download it again.';
    case 'notGpx':
      return 'This isn’t a GPX file. Export the paddle as GPX and try again.';
    case 'foreignFormat':
      return FOREIGN_FORMAT_MESSAGES[fault.format];
    case 'truncated':
      return 'This file is incomplete: its end is cut off. Export or download it again.';
    case 'malformed':
      return `This file is damaged near line ${formatInteger(fault.lineNumber)}. Export it again.`;
    case 'noTrack':
      return 'This file has no recorded track in it.';
    case 'noPositions':
      return 'This track has no GPS positions. It may be an indoor workout.';
    case 'noTimes':
      return 'This route has no recorded times. Export the activity itself, not a route or course.';
    case 'invalidTime':
      return `The time “${truncateText(fault.timeText, MAX_QUOTED_TIME_LENGTH)}” in this file can’t be read. GPX times look like 2026-06-13T07:00:00Z.`;
    case 'tooFewPoints':
      return 'Not enough route data: this track has only one point.';
    case 'filteredOut':
      return 'Not enough route data: the points are too inaccurate, or too fast for a paddle.';
  }
}
