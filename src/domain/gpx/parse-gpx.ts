import { assertCompleteGpx } from './gpx-format';
import { readGpxPoint, type GpxPoint } from './gpx-point';
import { readTrackPointElement } from './track-point-element';
import { getLocalName, listChildElements, listElementTexts, XmlReader } from './xml-reader';
import type { XmlElement } from './xml-reader';

/** The number of characters that are parsed between two progress reports. */
const STEP_LENGTH = 128 * 1024;
const WAYPOINT_LABEL_NAMES = ['name', 'desc', 'cmt'];

export interface GpxWaypoint extends GpxPoint {
  label: string;
}

export interface GpxDocument {
  creator: string;
  /** The points of each `trkseg` of every track, in document order. */
  segments: GpxPoint[][];
  routes: GpxPoint[][];
  waypoints: GpxWaypoint[];
  /** The descriptive elements of the file, such as `name` and `desc`, with their extensions. */
  fileDetails: XmlElement[];
  /** The same for its tracks and routes. */
  trackDetails: XmlElement[];
}

function readWaypoint(element: XmlElement): GpxWaypoint {
  const children = listChildElements(element);
  const [label = ''] = WAYPOINT_LABEL_NAMES.flatMap((name) => listElementTexts(children, name));
  return { ...readGpxPoint(element), label };
}

function readTag(reader: XmlReader, localName: string, document: GpxDocument): void {
  const { segments, routes } = document;
  switch (localName) {
    case 'trkpt':
      segments.at(-1)?.push(readGpxPoint(readTrackPointElement(reader)));
      break;
    case 'rtept':
      routes.at(-1)?.push(readGpxPoint(reader.readElement({ keepWhitespace: false })));
      break;
    case 'wpt':
      document.waypoints.push(readWaypoint(reader.readElement()));
      break;
    // Some loggers put their points directly in `trk`.
    case 'trk':
    case 'trkseg':
      segments.push([]);
      break;
    case 'rte':
      routes.push([]);
      break;
    // The reader continues with the children of these.
    case 'gpx':
    case 'metadata':
    case 'extensions':
      break;
    default: {
      const isInTrack = segments.length + routes.length > 0;
      (isInTrack ? document.trackDetails : document.fileDetails).push(reader.readElement());
    }
  }
}

/**
 * Parses GPX 1.0 or 1.1.
 * @param reportProgress Is awaited between steps, with the fraction of `text` parsed so far.
 * @throws GpxError when `text` is another format, is truncated or is not well-formed.
 */
export async function parseGpx(
  text: string,
  reportProgress?: (parsedFraction: number) => Promise<void>,
): Promise<GpxDocument> {
  assertCompleteGpx(text);
  const document: GpxDocument = {
    creator: /\screator=["']([^"']*)/.exec(text.slice(0, STEP_LENGTH))?.[1] ?? '',
    segments: [],
    routes: [],
    waypoints: [],
    fileDetails: [],
    trackDetails: [],
  };
  const reader = new XmlReader(text);
  let stepEndOffset = STEP_LENGTH;
  for (let tagName = reader.findNextTag(); tagName !== null; tagName = reader.findNextTag()) {
    readTag(reader, getLocalName(tagName), document);
    if (reader.offset >= stepEndOffset) {
      await reportProgress?.(reader.offset / text.length);
      stepEndOffset = reader.offset + STEP_LENGTH;
    }
  }
  return document;
}
