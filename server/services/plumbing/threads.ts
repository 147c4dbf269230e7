import { Piscina } from 'piscina';
import { MINUTE } from '../../utils/durations';
import { IS_BUILT, packagePath } from '../../utils/package';
import { WORKERS } from '../../utils/workers';
import { perServer, type Context } from './context';

type Worker = keyof typeof WORKERS;

function filesOf(name: Worker): { filename: string; execArgv: string[] } {
  if (IS_BUILT) return { filename: packagePath(`dist/server/${name}.js`), execArgv: [] };
  // Run from source, a thread does not inherit the TypeScript loader.
  const tsx = import.meta.resolve('tsx/esm/api');
  const loader = `data:text/javascript,${encodeURIComponent(`import { register } from ${JSON.stringify(tsx)}; register();`)}`;
  return { filename: packagePath(WORKERS[name]), execArgv: ['--import', loader] };
}

/** A server's threads for one worker. They start when first needed, and end when idle for long. */
export function threadsOf(
  name: Worker,
  maxThreads: number,
  { idleTimeout = 30 * MINUTE } = {},
): (context: Context) => Piscina {
  return perServer(({ log, onClose }) => {
    const pool = new Piscina({
      ...filesOf(name),
      minThreads: 0,
      maxThreads,
      idleTimeout,
      resourceLimits: { maxOldGenerationSizeMb: 512 },
    });
    pool.on('error', (err: unknown) => log.error({ err }, `a ${name} thread failed`));
    onClose(() => pool.destroy());
    return pool;
  });
}
