import type { ParseOptions, TNode } from 'txml/txml';

declare module 'txml/txml' {
  /** With these two options txml returns one element and its end offset. Its types omit that. */
  export function parse(
    xml: string,
    options: ParseOptions & { parseNode: true; setPos: true },
  ): TNode & { pos: number };
}
