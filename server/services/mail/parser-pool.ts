import { Piscina } from 'piscina';
import { MINUTE, SECOND } from '../../utils/durations';
import { packagePath } from '../../utils/package';
import { busy } from '../../utils/refusal';
import { perServer, type Context } from '../context';
import type { MailFile } from './parse-message';
import type { Download, View } from './parser.worker';

const DEADLINE_MS = 20 * SECOND;

function workerOptions(): { filename: string; execArgv: string[] } {
  if (!import.meta.url.endsWith('.ts'))
    return { filename: packagePath('dist/server/mail-parser.js'), execArgv: [] };
  // Run from source, a thread does not inherit the TypeScript loader.
  const tsx = import.meta.resolve('tsx/esm/api');
  const loader = `data:text/javascript,${encodeURIComponent(`import { register } from ${JSON.stringify(tsx)}; register();`)}`;
  return { filename: packagePath('server/services/mail/parser.worker.ts'), execArgv: ['--import', loader] };
}

// Anyone can send a customer a message that takes seconds to parse, and no other request may wait for that.
const threads = perServer(({ log, onClose }) => {
  const pool = new Piscina({
    ...workerOptions(),
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 30 * MINUTE,
    resourceLimits: { maxOldGenerationSizeMb: 512 },
  });
  pool.on('error', (err: unknown) => log.error({ err }, 'a mail parser failed'));
  onClose(() => pool.destroy());
  return pool;
});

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
