import { SaxesParser } from 'saxes';

/** Why a file is no usable invoice, as the rest of a sentence that begins with its name. */
export class InvoiceFault extends Error {}

/** An element, named without its prefix: each writer chooses its own. */
export class XmlNode {
  readonly children: XmlNode[] = [];
  content = '';

  constructor(
    readonly name: string,
    readonly attributes: Readonly<Record<string, string | undefined>>,
  ) {}

  /** The elements at a path such as `Party/Name`. */
  all(path: string): XmlNode[] {
    let found: XmlNode[] = [this];
    for (const step of path.split('/'))
      found = found.flatMap(({ children }) => children.filter(({ name }) => name === step));
    return found;
  }

  /** The first text at any of these paths. */
  text(...paths: string[]): string | undefined {
    for (const path of paths) {
      for (const { content } of this.all(path)) if (content.trim() !== '') return content.trim();
    }
    return undefined;
  }
}

export interface TreeBuilder {
  write(text: string): void;
  finish(): XmlNode;
}

/** The parser knows XML's five entities and no others, and opens no file or address. */
export function buildTree(limits: { depth: number; elements: number }): TreeBuilder {
  const parser = new SaxesParser();
  const document = new XmlNode('', {});
  const open = [document];
  let [current, elements] = [document, 0];
  const append = (text: string): void => {
    if (current.children.length === 0) current.content += text;
  };

  parser.on('error', ({ message }) => {
    throw new InvoiceFault(
      `is not well-formed XML (line ${parser.line}: ${message.replace(/^\d+:\d+: |\.$/g, '').slice(0, 200)}). Export it again`,
    );
  });
  parser.on('doctype', () => {
    throw new InvoiceFault('has a DOCTYPE, which no invoice needs. Export it without one');
  });
  parser.on('opentag', ({ name, attributes }) => {
    if (open.length > limits.depth) throw new InvoiceFault(`is nested more than ${limits.depth} levels deep`);
    if (++elements > limits.elements)
      throw new InvoiceFault(`has over ${limits.elements} elements. Sum up single calls`);
    const node = new XmlNode(name.slice(name.indexOf(':') + 1), attributes);
    current.children.push(node);
    open.push((current = node));
  });
  parser.on('closetag', () => {
    open.pop();
    current = open.at(-1) ?? document;
  });
  parser.on('text', append);
  parser.on('cdata', append);
  return {
    write: (text) => void parser.write(text),
    finish() {
      parser.close();
      return document.children[0] ?? document;
    },
  };
}
