import { once } from 'node:events';
import type { MessagePort } from 'node:worker_threads';
import { SaxesParser } from 'saxes';
import { IMPORT_LIMITS } from '../../imports/limits';
import { ImportRefused, quote } from '../../imports/problems';
import { tooLarge } from '../../imports/readers/source';
import { unescaped } from './escaping';

const MAX_DEPTH = 32;
const WANTED_PARTS = new Set(['title', 'sub-title', 'desc', 'category', 'display-name', 'lcn', 'icon']);

// Tuples, since spelling out the names would double the cost of handing them to the other thread.

/** An icon's text is its address. */
export type Part = [name: string, language: string, text: string];

/** A `<channel>` or `<programme>`, with those of its children that the guide uses. */
export type Element = [
  name: string,
  line: number,
  channelId: string,
  start: string,
  stop: string,
  parts: Part[],
];

/** The elements that a piece of text completed, as JSON, or why the file is refused. */
export type Answer = string | ConstructorParameters<typeof ImportRefused>;

/** Takes the file's text piece by piece, and null at its end. */
function createParser(): (text: string | null) => Element[] {
  const parser = new SaxesParser();
  const ready: Element[] = [];
  let element: Element | undefined;
  let parts: Part[] = [];
  let part: Part | undefined;
  let depth = 0;
  let read = 0;
  let lastBoundary = 0;
  let fault = 'The file is not well-formed XML';

  parser.on('error', ({ message }) => {
    const cause = message.replace(/^\d+:\d+: |\.$/g, '').slice(0, 200);
    throw new ImportRefused(`${fault} (line ${parser.line}: ${cause}). Fetch or export it again.`);
  });
  parser.on('opentag', ({ name, attributes }) => {
    depth++;
    if (depth === 1 && name !== 'tv') {
      throw new ImportRefused(`The file is not XMLTV: its root element is ${quote(name)}, not "tv".`);
    }
    if (depth > MAX_DEPTH) {
      throw new ImportRefused(`Line ${parser.line} is nested more than ${MAX_DEPTH} levels deep.`);
    }
    if (depth === 2) {
      const id = unescaped(attributes[name === 'channel' ? 'id' : 'channel'] ?? '');
      element = [name, parser.line, id, attributes['start'] ?? '', attributes['stop'] ?? '', (parts = [])];
    }
    if (depth === 3 && WANTED_PARTS.has(name)) {
      if (name === 'icon') parts.push([name, '', unescaped(attributes['src'] ?? '')]);
      else parts.push((part = [name, attributes['lang'] ?? '', '']));
    }
  });
  parser.on('closetag', () => {
    if (depth === 3) part = undefined;
    if (depth === 2 && element) {
      ready.push(element);
      lastBoundary = parser.position;
    }
    depth--;
  });
  const addText = (text: string): void => {
    if (part) part[2] += unescaped(text);
  };
  parser.on('text', addText);
  parser.on('cdata', addText);

  return (piece) => {
    if (piece === null && depth > 0) fault = 'The file is cut off';
    // Feeds made by web scripts often begin with blank lines, which XML forbids before its declaration.
    const text = piece && read === 0 ? piece.trimStart() : piece;
    parser.write(text);
    read += text?.length ?? 0;
    if (read - lastBoundary > IMPORT_LIMITS.rowBytes) {
      throw tooLarge(`The element before line ${parser.line}`, IMPORT_LIMITS.rowBytes);
    }
    return ready.splice(0);
  };
}

/** Answers each piece of one file. A DOCTYPE is skipped: nothing is fetched, and no entity of its own is expanded. */
export default async function parseFile(port: MessagePort): Promise<void> {
  const parse = createParser();
  port.on('message', (piece: string | null) => {
    try {
      port.postMessage(JSON.stringify(parse(piece)) satisfies Answer);
    } catch (error) {
      if (!(error instanceof ImportRefused)) throw error;
      port.postMessage([error.message, error.kind] satisfies Answer);
      port.close();
    }
  });
  await once(port, 'close');
}
