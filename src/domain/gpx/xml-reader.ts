// The package root imports node:stream, which React Native lacks.
import { parse, type TNode } from 'txml/txml';

import { GpxError } from './gpx-error';

export type XmlElement = TNode;

/** Matches a comment, a CDATA section, or a start tag whose name it captures. */
const MARKUP_PATTERN = /<([A-Za-z_][^\s/>]*)|<!--[\s\S]*?(?:-->|$)|<!\[CDATA\[[\s\S]*?(?:\]\]>|$)/g;

/** Returns `tagName` in lower case without its namespace prefix: `hr` for `ns3:HR`. */
export function getLocalName(tagName: string): string {
  return tagName.slice(tagName.indexOf(':') + 1).toLowerCase();
}

export function listChildElements(element: XmlElement): XmlElement[] {
  return element.children.filter((child) => typeof child !== 'string');
}

/** Returns the trimmed text of each of `elements` that is named `localName` and is not blank. */
export function listElementTexts(elements: readonly XmlElement[], localName: string): string[] {
  return elements
    .filter(({ tagName }) => getLocalName(tagName) === localName)
    .map(({ children }) => children.filter((child) => typeof child === 'string').join(''))
    .map((text) => text.replace(/\r\n?/g, '\n').trim())
    .filter((text) => text !== '');
}

/**
 * Reads a document one element at a time. A tree of the whole document would take many times the
 * size of the file, and could not be built in steps.
 */
export class XmlReader {
  /** The index in `text` of the first unread character. */
  offset = 0;
  private tagOffset = 0;
  /** Decoding runs a regular expression on every value, and most files have no entity. */
  private readonly hasEntities: boolean;

  constructor(private readonly text: string) {
    this.hasEntities = text.includes('&');
  }

  /** Advances to the next start tag at any depth. Returns its name, or null at the end. */
  findNextTag(): string | null {
    MARKUP_PATTERN.lastIndex = this.offset;
    let match = MARKUP_PATTERN.exec(this.text);
    while (match && !match[1]) match = MARKUP_PATTERN.exec(this.text);
    if (!match) return null;
    this.tagOffset = match.index;
    this.offset = MARKUP_PATTERN.lastIndex;
    return match[1];
  }

  /**
   * Parses the element whose start tag was found last, and advances past its end tag.
   * @throws GpxError when the element is not well-formed.
   */
  readElement({ keepWhitespace = true } = {}): XmlElement {
    try {
      const element = parse(this.text, {
        pos: this.tagOffset,
        parseNode: true,
        setPos: true,
        decodeEntities: this.hasEntities,
        keepWhitespace,
        // The default is HTML's list, which has `link` and `hr`.
        selfClosingTags: [],
      });
      if (element.pos <= this.tagOffset) throw new SyntaxError('Unterminated tag or attribute');
      this.offset = element.pos;
      return element;
    } catch (cause) {
      const lineNumber = this.text.slice(0, this.tagOffset).split('\n').length;
      throw new GpxError({ code: 'malformed', lineNumber }, { cause });
    }
  }
}
