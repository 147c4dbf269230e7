import { leadsOutside } from './outside-link';

export interface Inline {
  readonly text: string;
  /** Only ever an `http:`, `https:`, `mailto:` or `tel:` address. */
  readonly href?: string;
}

export interface Block {
  readonly kind: 'paragraph' | 'steps' | 'bullets';
  /** The number of the first step. */
  readonly start: number;
  /** A paragraph's lines, or a list's items. */
  readonly lines: Inline[][];
}

const LIST_ITEM = /^(?:(\d{1,2})[.)]|[-*•])\s+/;
const ADDRESS = String.raw`(?:https?:\/\/|mailto:|tel:)[^\s()<>]{1,2000}`;
const BARE_LINK = String.raw`https?:\/\/[^\s<>"]*[^\s<>".,;:!?)']`;
const LINKS = {
  labelled: new RegExp(String.raw`\[(?<label>[^\[\]]{1,200})\]\((?<address>${ADDRESS})\)|${BARE_LINK}`, 'gi'),
  bare: new RegExp(BARE_LINK, 'gi'),
};

/** Customers' posts get `bare` links only, so that a link always shows where it leads. */
export type LinkStyle = keyof typeof LINKS;

export function parseLine(line: string, links: LinkStyle): Inline[] {
  const parts: Inline[] = [];
  let done = 0;
  for (const { 0: written, index, groups } of line.matchAll(LINKS[links])) {
    const href = groups?.['address'] ?? written;
    if (!leadsOutside(href)) continue;
    if (index > done) parts.push({ text: line.slice(done, index) });
    parts.push({ text: groups?.['label'] ?? written, href });
    done = index + written.length;
  }
  if (done < line.length) parts.push({ text: line.slice(done) });
  return parts;
}

/** Reads paragraphs, numbered steps, bullets and links. Everything else, markup included, stays text. */
export function parseRichText(text: string, links: LinkStyle): Block[] {
  const blocks: Block[] = [];
  let open: Block | undefined;
  for (const line of text.split('\n').map((written) => written.trim())) {
    if (line === '') {
      open = undefined;
      continue;
    }
    const [marker = '', step] = LIST_ITEM.exec(line) ?? [];
    const kind = step ? 'steps' : marker ? 'bullets' : 'paragraph';
    // A number out of sequence starts a list of its own, so that each step keeps the number written.
    const inSequence = !step || Number(step) === (open ? open.start + open.lines.length : 0);
    if (open?.kind !== kind || !inSequence)
      blocks.push((open = { kind, start: Number(step ?? 1), lines: [] }));
    open.lines.push(parseLine(line.slice(marker.length), links));
  }
  return blocks;
}

/** The words alone, on one line: no step numbers, bullets or addresses behind labels. */
export function plainText(text: string): string {
  return parseRichText(text, 'labelled')
    .flatMap((block) => block.lines.map((line) => line.map((part) => part.text).join('')))
    .join(' ');
}
