import { SaxesParser } from 'saxes';
import { IMPORT_LIMITS } from '../../imports/limits';
import { ImportRefused, quote } from '../../imports/problems';
import { startOf, tooLarge, type Source } from '../../imports/readers/source';
import { unescaped, withSlipsEscaped } from './escaping';

const MAX_DEPTH = 32;
const DECLARED_ENCODING = /^\s*<\?xml[^>]*\sencoding\s*=\s*["']([\w.:-]+)["']/;
const UTF_16_MARKS: Partial<Record<string, string>> = { '\xff\xfe': 'UTF-16LE', '\xfe\xff': 'UTF-16BE' };
const WANTED_PARTS = new Set(['title', 'sub-title', 'desc', 'category', 'display-name', 'lcn', 'icon']);

type Attributes = Partial<Record<string, string>>;

export interface Part {
  name: string;
  attributes: Attributes;
  text: string;
}

/** A `<channel>` or `<programme>`, with those of its children that the guide uses. */
export interface Element {
  name: string;
  attributes: Attributes;
  line: number;
  parts: Part[];
}

/** The parser's strings are slices that keep a whole chunk of the file alive. What is kept for long is copied. */
export function detached(text: string): string {
  return Buffer.from(text).toString();
}

/** XML names its own encoding: by a byte-order mark, else in its declaration. */
async function encodingOf(source: Source): Promise<string | undefined> {
  const start = Buffer.concat(await startOf(source.bytes(), 200)).toString('latin1', 0, 200);
  return UTF_16_MARKS[start.slice(0, 2)] ?? DECLARED_ENCODING.exec(start)?.[1];
}

/** Streams the children of `<tv>`. A DOCTYPE is skipped: nothing is fetched, and no entity of its own is expanded. */
export async function* readElements(source: Source): AsyncGenerator<Element[]> {
  const parser = new SaxesParser();
  let ready: Element[] = [];
  let element: Element | undefined;
  let part: Part | undefined;
  let depth = 0;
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
    if (depth === 2) element = { name, attributes, line: parser.line, parts: [] };
    if (depth === 3 && WANTED_PARTS.has(name)) element?.parts.push((part = { name, attributes, text: '' }));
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
    if (part) part.text += unescaped(text);
  };
  parser.on('text', addText);
  parser.on('cdata', addText);

  let read = 0;
  for await (const chunk of withSlipsEscaped(source.text(await encodingOf(source)))) {
    // Feeds made by web scripts often begin with blank lines, which XML forbids before its declaration.
    const text = read === 0 ? chunk.trimStart() : chunk;
    parser.write(text);
    read += text.length;
    if (read - lastBoundary > IMPORT_LIMITS.rowBytes) {
      throw tooLarge(`The element before line ${parser.line}`, IMPORT_LIMITS.rowBytes);
    }
    yield ready;
    ready = [];
  }
  if (depth > 0) fault = 'The file is cut off';
  parser.close();
}
