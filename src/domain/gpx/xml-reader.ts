// The package root imports node:stream, which React Native lacks.
import { parse, type TNode } from 'txml/txml';

import { GpxError } from './gpx-error';

export type XmlElement = TNode;

/** Matches a comment, a CDATA section, or a start tag whose name it captures. */
const MARKUP_PATTERN = /<([A-Za-z_][^\s/>]*)|<!--[\s\S]*?(?:-->|$)|<!\[CDATA\[[\s\S]*?(?:\]\]>|$)/g;

/** Appended to the document, because txml loops forever when either of these end tags is missing. */
const END_SENTINEL = ' </script></style>';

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
  /** The index in the document of the first unread character. */
  offset = 0;
  private markupOffset = 0;
  private readonly text: string;
  /** Decoding runs a regular expression on every value, and most files have no entity. */
  private readonly hasEntities: boolean;

  constructor(documentText: string) {
    this.text = documentText + END_SENTINEL;
    this.hasEntities = documentText.includes('&');
  }

  /**
   * Advances to the next start tag at any depth. Returns its name, or null at the end.
   * @throws GpxError when a comment or CDATA section is not closed.
   */
  findNextTag(): string | null {
    MARKUP_PATTERN.lastIndex = this.offset;
    for (
      let match = MARKUP_PATTERN.exec(this.text);
      match;
      match = MARKUP_PATTERN.exec(this.text)
    ) {
      this.markupOffset = match.index;
      this.advanceTo(MARKUP_PATTERN.lastIndex);
      if (match[1]) return match[1];
    }
    return null;
  }

  /**
   * Parses the element whose start tag was found last, and advances past its end tag.
   * @throws GpxError when the element is not well-formed.
   */
  readElement({ keepWhitespace = true } = {}): XmlElement {
    try {
      const element = parse(this.text, {
        pos: this.markupOffset,
        parseNode: true,
        setPos: true,
        decodeEntities: this.hasEntities,
        keepWhitespace,
        // The default is HTML's list, which has `link` and `hr`.
        selfClosingTags: [],
      });
      this.advanceTo(element.pos);
      return element;
    } catch (cause) {
      throw this.createSyntaxError({ cause });
    }
  }

  /** Advances past the element that was found last if the sticky `pattern` matches all of it. */
  matchElement(pattern: RegExp): RegExpExecArray | null {
    pattern.lastIndex = this.markupOffset;
    const match = pattern.exec(this.text);
    if (match) this.advanceTo(pattern.lastIndex);
    return match;
  }

  /** Markup that is never closed ends at offset -1 or in the sentinel. */
  private advanceTo(endOffset: number): void {
    const documentLength = this.text.length - END_SENTINEL.length;
    if (endOffset <= this.markupOffset || endOffset > documentLength)
      throw this.createSyntaxError();
    this.offset = endOffset;
  }

  private createSyntaxError(options?: ErrorOptions): GpxError {
    const lineNumber = this.text.slice(0, this.markupOffset).split('\n').length;
    return new GpxError({ code: 'malformed', lineNumber }, options);
  }
}
