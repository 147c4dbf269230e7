import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { AdminClient } from '../../server/cli/admin-client';
import type { SettingValues } from '../../server/services/plumbing/settings';
import { callAt, type CallOptions } from '../../server/testing/call';
import { packagePath } from '../../server/utils/package';
import { newToken } from '../../server/utils/tokens';

export const ADMIN_TOKEN = newToken('tca');
export const BUILT_SERVER = packagePath('dist/server');

export interface ServeOptions {
  settings?: SettingValues;
  dataDir?: string;
  /** The folder of the server bundle. */
  bundle?: string;
  heapMegabytes?: number;
  /** A command that runs Node. */
  through?: string[];
}

/** A real `telecare serve`, from the build. It can be killed before it is ready. */
export function spawnServe({
  settings,
  dataDir,
  bundle = BUILT_SERVER,
  heapMegabytes,
  through = [],
}: ServeOptions) {
  const node = heapMegabytes ? [`--max-old-space-size=${heapMegabytes}`] : [];
  const serve = [`${bundle}/telecare.js`, 'serve', '--port', '0', ...(dataDir ? ['--data', dataDir] : [])];
  const [program, ...args] = [...through, process.execPath, ...node, ...serve];
  const child = spawn(program, args, {
    cwd: packagePath(''),
    env: { PATH: process.env.PATH, TELECARE_ADMIN_TOKEN: ADMIN_TOKEN, ...settings },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const logs: string[] = [];
  const closed = once(child, 'close');
  createInterface({ input: child.stderr }).on('line', (line) => logs.push(line));
  const ready = new Promise<string>((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      logs.push(line);
      const url = /is ready at ([^"]+)/.exec(line)?.[1];
      if (url) resolve(url);
    });
    void closed.then(() => reject(new Error(`telecare serve ended:\n${logs.join('\n')}`)));
  });
  ready.catch(() => undefined);
  return {
    ready,
    logs,
    /** Gives the exit code. */
    ended: closed.then(([code]) => code as number | null),
    stop: () => child.kill('SIGTERM'),
    /** It ended without being killed. */
    hasCrashed: () => !child.killed && (child.exitCode !== null || child.signalCode !== null),
    async kill() {
      child.kill('SIGKILL');
      await closed;
    },
  };
}

export async function startServe(options: ServeOptions) {
  const serve = spawnServe(options);
  const url = await serve.ready;
  return {
    ...serve,
    url,
    admin: new AdminClient(url, ADMIN_TOKEN),
    call: (method: string, path: string, call?: CallOptions) => callAt(url, method, path, call),
  };
}

export type Serve = Awaited<ReturnType<typeof startServe>>;
