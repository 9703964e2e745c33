import { MAX_NOTES_LENGTH, PADDLE_TYPES, type PaddleType } from '../session/session';
import { truncateText } from '../text';
import type { GpxDocument } from './parse-gpx';
import { listElementTexts } from './xml-reader';

/** Most reliable first. OsmAnd and Locus write `activity`; Suunto has the sport only in `name`. */
const TYPE_ELEMENT_NAMES = ['type', 'activity', 'sport', 'name'];

const TYPE_PATTERNS: Record<PaddleType, RegExp> = {
  kayak: /ka[yj]ak|\bcanoe|\bkanu|\bsurf ?ski/,
  crew: /\b(row|rowing|crew|sculls?|sculling|rudern|aviron|roeien)\b/,
  sup: /\bsup(ping)?\b|\bstand ?up|\bpaddle ?board/,
};

/** Returns the one type that `texts` name, or null when they name none or several. */
function matchPaddleType(texts: readonly string[]): PaddleType | null {
  const words = texts
    .join(' ')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[\d_-]/g, ' ')
    .toLowerCase();
  const types = PADDLE_TYPES.filter((type) => TYPE_PATTERNS[type].test(words));
  return types.length === 1 ? types[0] : null;
}

/** Returns the type that the file names. A numeric `type` names none: each app has its own codes. */
export function findPaddleType({ trackDetails, fileDetails }: GpxDocument): PaddleType | null {
  const details = [...trackDetails, ...fileDetails];
  const types = TYPE_ELEMENT_NAMES.map((name) => matchPaddleType(listElementTexts(details, name)));
  return types.find((type) => type !== null) ?? null;
}

/** Returns the track's name and description. A session has no other field for the name. */
export function buildNotes({ creator, trackDetails, fileDetails }: GpxDocument): string {
  const details = [...trackDetails, ...fileDetails];
  // Wakeline generates the name from the type and the time of day.
  const elementNames = creator === 'Wakeline' ? ['desc'] : ['name', 'desc'];
  const lines = elementNames.flatMap((name) => listElementTexts(details, name).slice(0, 1));
  return truncateText([...new Set(lines)].join('\n'), MAX_NOTES_LENGTH);
}
