import { SECOND } from '../../utils/durations';
import { busy } from '../../utils/refusal';
import type { Context } from '../plumbing/context';
import { threadsOf } from '../plumbing/threads';
import type { MailFile } from './parse-message';
import type { Download, View } from './parser.worker';

const DEADLINE_MS = 20 * SECOND;

// Anyone can send a customer a message that takes seconds to parse, and no other request may wait for that.
const threads = threadsOf('mail-parser', 2);

async function run<T>(context: Context, name: 'view' | 'files', download: Download): Promise<T> {
  try {
    return (await threads(context).run(download, { name, signal: AbortSignal.timeout(DEADLINE_MS) })) as T;
  } catch (error) {
    throw busy(error);
  }
}

export const parseView = (context: Context, download: Download): Promise<View> =>
  run(context, 'view', download);

export const parseFiles = (context: Context, download: Download): Promise<MailFile[]> =>
  run(context, 'files', download);
