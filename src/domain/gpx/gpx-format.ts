import { GpxError, type ForeignFormat } from './gpx-error';
import { getLocalName, XmlReader } from './xml-reader';

const SIGNATURE_LENGTH = 1024;

/** How the files that people mistake for GPX start, after UTF-8 decoding. */
const BINARY_SIGNATURES: readonly { format: ForeignFormat; pattern: RegExp }[] = [
  { format: 'zip', pattern: /^PK\x03\x04/ },
  { format: 'gzip', pattern: /^\x1F\uFFFD/ },
  { format: 'fit', pattern: /^[\s\S]{4,8}\.FIT/ },
  { format: 'utf16', pattern: /<\0g\0p\0x\0/ },
];

const FORMATS_BY_ROOT_NAME = new Map<string, ForeignFormat>([
  ['trainingcenterdatabase', 'tcx'],
  ['kml', 'kml'],
]);

function hasEndTag(text: string, tagName: string): boolean {
  const tagStart = `</${tagName}`;
  const tagOffset = text.lastIndexOf(tagStart);
  // In a truncated file, the last `</gpx` can belong to `</gpxtpx:hr>`.
  return tagOffset >= 0 && /^\s*>/.test(text.slice(tagOffset + tagStart.length));
}

/** @throws GpxError unless the root element of `text` is `gpx` and is closed. */
export function assertCompleteGpx(text: string): void {
  const signature = text.slice(0, SIGNATURE_LENGTH);
  const binaryFormat = BINARY_SIGNATURES.find(({ pattern }) => pattern.test(signature))?.format;
  if (binaryFormat) throw new GpxError({ code: 'foreignFormat', format: binaryFormat });

  const rootTagName = new XmlReader(text).findNextTag();
  if (rootTagName === null) throw new GpxError({ code: text.trim() === '' ? 'empty' : 'notGpx' });
  if (getLocalName(rootTagName) !== 'gpx') {
    const format = FORMATS_BY_ROOT_NAME.get(getLocalName(rootTagName));
    throw new GpxError(format ? { code: 'foreignFormat', format } : { code: 'notGpx' });
  }

  if (hasEndTag(text, rootTagName)) return;
  const isRootSelfClosing = /^<[^>]*\/>/.test(text.slice(text.indexOf(`<${rootTagName}`)));
  throw new GpxError({ code: isRootSelfClosing ? 'noTrack' : 'truncated' });
}
