import { splitIntoBatches } from '../batches';
import type { Coordinate } from '../geo';
import type { SessionSeries, TrackPoint } from '../series/series';
import type { Flag, PaddleType, Session } from '../session/session';
import { formatSessionTitle, getLocalDate } from '../session/session-labels';
import { splitIntoSegments } from '../track/segments';

const GPX_TRACK_TYPES: Record<PaddleType, string> = {
  kayak: 'kayaking',
  crew: 'rowing',
  sup: 'stand_up_paddleboarding',
};

const GPX_OPENING =
  '<?xml version="1.0" encoding="UTF-8"?>\n' +
  '<gpx version="1.1" creator="Wakeline" xmlns="http://www.topografix.com/GPX/1/1" ' +
  'xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">';

/** A point carries the latest heart rate and cadence sample that is at most this old. */
const MAX_SAMPLE_AGE_MS = 10_000;
/** Limits of TrackPointExtension v1. */
const MAX_HEART_RATE_BPM = 255;
const MAX_CADENCE_SPM = 254;
/** Joining points in batches frees their partial strings early, which halves the time to write. */
const POINT_BATCH_SIZE = 200;

/** Everything outside the Char production of XML 1.0, lone surrogates included. */
const INVALID_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

type GpxSession = Pick<Session, 'type' | 'startedAt' | 'utcOffsetMin' | 'flags' | 'notes'>;

function escapeXml(text: string): string {
  return text
    .replace(INVALID_XML_CHARACTERS, '')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}

function formatTextElement(name: string, text: string): string {
  return text === '' ? '' : `<${name}>${escapeXml(text)}</${name}>`;
}

/** GPX forbids exponents, and requires longitude to be below 180. */
function formatCoordinate({ lat, lon }: Coordinate): string {
  const lonText = lon.toFixed(7);
  return `lat="${lat.toFixed(7)}" lon="${lonText === '180.0000000' ? '-180.0000000' : lonText}"`;
}

function formatWaypoint(flag: Flag): string {
  const time = new Date(flag.t).toISOString();
  return `<wpt ${formatCoordinate(flag)}><time>${time}</time>${formatTextElement('name', flag.label)}</wpt>`;
}

/** Returns a lookup of the sample that is current at time `t`. Calls must be in ascending order of `t`. */
function createSampleLookup<Sample extends { t: number }>(
  samples: readonly Sample[],
): (t: number) => Sample | undefined {
  let index = -1;
  return (t) => {
    while (index + 1 < samples.length && samples[index + 1].t <= t) index++;
    return index >= 0 && t - samples[index].t <= MAX_SAMPLE_AGE_MS ? samples[index] : undefined;
  };
}

function formatExtensions(bpm: number | undefined, spm: number | undefined): string {
  const heartRate = bpm ? `<gpxtpx:hr>${Math.min(bpm, MAX_HEART_RATE_BPM)}</gpxtpx:hr>` : '';
  const cadence =
    spm === undefined
      ? ''
      : `<gpxtpx:cad>${Math.min(Math.round(spm), MAX_CADENCE_SPM)}</gpxtpx:cad>`;
  if (heartRate === '' && cadence === '') return '';
  return `<extensions><gpxtpx:TrackPointExtension>${heartRate}${cadence}</gpxtpx:TrackPointExtension></extensions>`;
}

/** Returns a GPX 1.1 document with every point, one `trkseg` a segment and one `wpt` a flag. */
export function writeGpx(session: GpxSession, series: SessionSeries): string {
  const findHeartRate = createSampleLookup(series.heartRate);
  const findCadence = createSampleLookup(session.type === 'sup' ? [] : series.cadence);
  const formatPoint = (point: TrackPoint): string => {
    const time = new Date(point.t).toISOString();
    const extensions = formatExtensions(findHeartRate(point.t)?.bpm, findCadence(point.t)?.spm);
    return `<trkpt ${formatCoordinate(point)}><time>${time}</time>${extensions}</trkpt>`;
  };
  const formatSegment = (segment: readonly TrackPoint[]): string => {
    const batches = splitIntoBatches(segment, POINT_BATCH_SIZE);
    const batchTexts = batches.map((batch) => batch.map(formatPoint).join('\n'));
    return `<trkseg>\n${batchTexts.join('\n')}\n</trkseg>`;
  };
  const name = formatTextElement('name', formatSessionTitle(session));

  return [
    GPX_OPENING,
    `<metadata>${name}<time>${session.startedAt}</time></metadata>`,
    ...session.flags.map(formatWaypoint),
    `<trk>${name}${formatTextElement('desc', session.notes)}<type>${GPX_TRACK_TYPES[session.type]}</type>`,
    ...splitIntoSegments(series.points).map(formatSegment),
    '</trk>\n</gpx>\n',
  ].join('\n');
}

/** Returns a name such as `kayak-2026-06-13.gpx`, with the date where the session was paddled. */
export function formatGpxFileName(session: GpxSession): string {
  return `${session.type}-${getLocalDate(session)}.gpx`;
}
