import { convertGpx } from '@/domain/gpx/convert-gpx';
import { parseGpx } from '@/domain/gpx/parse-gpx';

import { createFixes } from './test-data';

function formatTrackPoint({ t, lat, lon }, content = '') {
  const time = new Date(t).toISOString();
  return `<trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"><time>${time}</time>${content}</trkpt>`;
}

/** Returns a `trkseg`. The default has 41 points over 100 m and 40 s. */
export function formatSegment(fixes = createFixes({ durationSec: 40 }), pointContent = '') {
  return `<trkseg>\n${fixes.map((fix) => formatTrackPoint(fix, pointContent)).join('\n')}\n</trkseg>`;
}

/** `header` precedes the track, and `details` precedes its segments. */
export function createGpx({ header = '', details = '', segments = formatSegment() } = {}) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Test" xmlns="http://www.topografix.com/GPX/1/1">${header}
<trk>${details}${segments}</trk>
</gpx>
`;
}

/** Returns a track of 100 m that starts `startSec` after START_TIME, with an optional `type`. */
export function createPaddleGpx(startSec, type = undefined) {
  return createGpx({
    details: type ? `<type>${type}</type>` : '',
    segments: formatSegment(createFixes({ durationSec: 40, startSec })),
  });
}

export async function readGpx(text) {
  return convertGpx(await parseGpx(text));
}
