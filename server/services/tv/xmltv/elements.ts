import { on } from 'node:events';
import { MessageChannel } from 'node:worker_threads';
import { IMPORT_LIMITS } from '../../imports/limits';
import { ImportRefused } from '../../imports/problems';
import { startOf, type Source } from '../../imports/readers/source';
import type { ImportRun } from '../../imports/run';
import { threadsOf } from '../../plumbing/threads';
import { withSlipsEscaped } from './escaping';
import type { Answer, Element } from './parser.worker';

const DECLARED_ENCODING = /^\s*<\?xml[^>]*\sencoding\s*=\s*["']([\w.:-]+)["']/;
const UTF_16_MARKS: Partial<Record<string, string>> = { '\xff\xfe': 'UTF-16LE', '\xfe\xff': 'UTF-16BE' };
/** Enough to keep the parser busy while a batch of rows is sent to the database. */
const PIECES_AHEAD = 16;

// Parsing takes as long as checking and staging the entries, so it runs beside them.
const threads = threadsOf('xmltv-parser', IMPORT_LIMITS.atOnce);

/** XML names its own encoding: by a byte-order mark, else in its declaration. */
async function encodingOf(source: Source): Promise<string | undefined> {
  const start = Buffer.concat(await startOf(source.bytes(), 200)).toString('latin1', 0, 200);
  return UTF_16_MARKS[start.slice(0, 2)] ?? DECLARED_ENCODING.exec(start)?.[1];
}

/** Streams the children of `<tv>`. */
export async function* readElements({ context, source }: ImportRun): AsyncGenerator<Element[]> {
  const { port1: port, port2: theirs } = new MessageChannel();
  const crashed = new AbortController();
  const answers = on(port, 'message', { signal: crashed.signal });
  threads(context)
    .run(theirs, { transferList: [theirs] })
    .catch((error: unknown) => crashed.abort(error));

  async function nextAnswer(): Promise<Element[]> {
    const [answer] = (await answers.next()).value as [Answer];
    if (typeof answer !== 'string') throw new ImportRefused(...answer);
    return JSON.parse(answer) as Element[];
  }

  try {
    let sent = 0;
    for await (const piece of withSlipsEscaped(source.text(await encodingOf(source)))) {
      port.postMessage(piece);
      if (++sent > PIECES_AHEAD) yield await nextAnswer();
    }
    port.postMessage(null);
    for (let left = Math.min(sent, PIECES_AHEAD) + 1; left > 0; left--) yield await nextAnswer();
  } finally {
    port.close();
  }
}
