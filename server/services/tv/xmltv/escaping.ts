import { decodeHTMLStrict } from 'entities';

// Many feeds are pasted together by web scripts, with bare ampersands, HTML's entities, text that is
// escaped twice, and control characters. One of them must not keep the whole guide out of date.

const LONGEST_REFERENCE = 34;
const SLIP = /&(?!(?:amp|lt|gt|quot|apos);)(#?\w{1,32};)?|[^\0\t\n\r -\uffff]/g;

function mend(slip: string, reference: string | undefined): string {
  if (!slip.startsWith('&')) return ' ';
  // An entity of the file's own is left for the parser to refuse.
  return reference && decodeHTMLStrict(slip) === slip ? slip : `&amp;${reference ?? ''}`;
}

/** Escapes what XML would refuse. `unescaped` then gives the parser's strings their meaning. */
export async function* withSlipsEscaped(chunks: AsyncIterable<string>): AsyncGenerator<string> {
  let held = '';
  for await (const chunk of chunks) {
    const text = held + chunk;
    const open = text.indexOf('&', text.length - LONGEST_REFERENCE);
    held = open < 0 ? '' : text.slice(open);
    yield (open < 0 ? text : text.slice(0, open)).replace(SLIP, mend);
  }
  yield held.replace(SLIP, mend);
}

export function unescaped(text: string): string {
  return text.includes('&') ? decodeHTMLStrict(text) : text;
}
