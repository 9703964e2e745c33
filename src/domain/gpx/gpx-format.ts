import { GpxError, type ForeignFormat, type GpxFault } from './gpx-error';
import { getLocalName, XmlReader } from './xml-reader';

const SIGNATURE_LENGTH = 1024;

/** What other apps export beside GPX, as it starts after UTF-8 decoding. */
const FOREIGN_SIGNATURES: readonly { format: ForeignFormat; pattern: RegExp }[] = [
  { format: 'zip', pattern: /^PK\x03\x04/ },
  { format: 'gzip', pattern: /^\x1F\uFFFD/ },
  { format: 'fit', pattern: /^[\s\S]{4,8}\.FIT/ },
  { format: 'tcx', pattern: /<(\w+:)?TrainingCenterDatabase\b/ },
  { format: 'kml', pattern: /<(\w+:)?kml\b/ },
  { format: 'utf16', pattern: /<\0g\0p\0x\0/ },
];

function identifyOtherContent(text: string): GpxFault {
  if (text.trim() === '') return { code: 'empty' };
  const signature = text.slice(0, SIGNATURE_LENGTH);
  const format = FOREIGN_SIGNATURES.find(({ pattern }) => pattern.test(signature))?.format;
  return format ? { code: 'foreignFormat', format } : { code: 'notGpx' };
}

function hasEndTag(text: string, tagName: string): boolean {
  const tagStart = `</${tagName}`;
  const tagOffset = text.lastIndexOf(tagStart);
  // In a truncated file, the last `</gpx` can belong to `</gpxtpx:hr>`.
  return tagOffset >= 0 && /^\s*>/.test(text.slice(tagOffset + tagStart.length));
}

/** @throws GpxError unless the root element of `text` is `gpx` and is closed. */
export function assertCompleteGpx(text: string): void {
  const rootTagName = new XmlReader(text).findNextTag();
  if (rootTagName === null || getLocalName(rootTagName) !== 'gpx') {
    throw new GpxError(identifyOtherContent(text));
  }
  if (hasEndTag(text, rootTagName)) return;
  const isRootSelfClosing = /^<[^>]*\/>/.test(text.slice(text.indexOf(`<${rootTagName}`)));
  throw new GpxError({ code: isRootSelfClosing ? 'noTrack' : 'truncated' });
}
