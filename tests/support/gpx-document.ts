import { XMLParser, XMLValidator } from 'fast-xml-parser';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  isArray: (name) => ['wpt', 'trkseg', 'trkpt'].includes(name),
});

/** Returns the `gpx` element of well-formed XML, read by a parser that the app does not use. */
export function readGpxDocument(text) {
  expect(XMLValidator.validate(text)).toBe(true);
  return parser.parse(text).gpx;
}
