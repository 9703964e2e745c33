import type { LocationFix } from '../series/series';
import { parseGpxTime } from './gpx-time';
import { getLocalName, type XmlElement } from './xml-reader';

/** A `trkpt`, `rtept` or `wpt`. `t`, `lat`, `lon`, `bpm` and `spm` are NaN when absent or invalid. */
export interface GpxPoint extends LocationFix {
  timeText: string;
  bpm: number;
  spm: number;
}

/** Accepts a decimal comma, which apps write when they format numbers in the user's locale. */
function parseDecimal(text: string | null | undefined): number {
  if (!text?.trim()) return NaN;
  const value = Number(text);
  return Number.isNaN(value) ? Number(text.replace(',', '.')) : value;
}

/** Each vendor has its own namespace and nesting for sensor values, so only the name decides. */
function assignField(point: GpxPoint, localName: string, text: string): void {
  switch (localName) {
    case 'time':
      // The point's own time precedes any `time` in its extensions.
      point.timeText ||= text.trim();
      break;
    case 'hr':
    case 'heartrate':
    case 'heart_rate':
      point.bpm = parseDecimal(text);
      break;
    case 'cad':
    case 'cadence':
      point.spm = parseDecimal(text);
      break;
    case 'hacc':
    case 'accuracy':
    case 'accuracy_horizontal': {
      // Apple Health writes -1 when the accuracy is unknown.
      const accuracyM = parseDecimal(text);
      point.accuracyM = accuracyM >= 0 ? accuracyM : null;
      break;
    }
  }
}

function assignFields(point: GpxPoint, { tagName, children }: XmlElement): void {
  for (let index = 0; index < children.length; index++) {
    const child = children[index];
    if (typeof child === 'string') assignField(point, getLocalName(tagName), child);
    else assignFields(point, child);
  }
}

/** Ignores `speed`: apps write it in m/s, km/h or cm/s without naming the unit. */
export function readGpxPoint(element: XmlElement): GpxPoint {
  const point: GpxPoint = {
    t: NaN,
    lat: parseDecimal(element.attributes.lat),
    lon: parseDecimal(element.attributes.lon),
    accuracyM: null,
    speedMps: null,
    timeText: '',
    bpm: NaN,
    spm: NaN,
  };
  assignFields(point, element);
  point.t = parseGpxTime(point.timeText);
  return point;
}
