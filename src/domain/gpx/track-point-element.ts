import type { XmlElement, XmlReader } from './xml-reader';

/** Matches a `trkpt` without entities, comments or CDATA. Captures `lat`, `lon` and the content. */
const PLAIN_POINT_PATTERN =
  /<trkpt lat="([^"&]*)" lon="([^"&]*)">((?:[^<&]*<(?!!|\/?trkpt)){0,100}[^<&]*)<\/trkpt>/y;

/** Matches an element that has only text. Captures the tag name and the text. */
const TEXT_ELEMENT_PATTERN = /<([^\s/>]+)(?:\s[^<>]*)?>([^<]+)<\/\1>/g;

function listTextElements(content: string): XmlElement[] {
  const elements: XmlElement[] = [];
  for (
    let match = TEXT_ELEMENT_PATTERN.exec(content);
    match;
    match = TEXT_ELEMENT_PATTERN.exec(content)
  ) {
    elements.push({ tagName: match[1], attributes: {}, children: [match[2]] });
  }
  return elements;
}

/**
 * Reads the `trkpt` that `reader` found last. A point in the usual form is returned without its
 * nesting, which no field depends on and which takes most of the time to parse.
 */
export function readTrackPointElement(reader: XmlReader): XmlElement {
  const match = reader.matchElement(PLAIN_POINT_PATTERN);
  if (!match) return reader.readElement({ keepWhitespace: false });
  return {
    tagName: 'trkpt',
    attributes: { lat: match[1], lon: match[2] },
    children: listTextElements(match[3]),
  };
}
