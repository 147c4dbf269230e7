import { execFile, execFileSync, spawnSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const POSTGRES_BIN = process.env.TEST_POSTGRES_BIN;

/** PostgreSQL will not run as root. */
export function unprivileged() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

/**
 * A PostgreSQL of the caller's own, which ends with this process at the latest. It listens on a socket
 * file unless `settings` give it a port, so a restart cannot lose its port to another.
 */
export async function startCluster(settings: Record<string, string | number> = {}, binaries = POSTGRES_BIN) {
  if (!binaries) throw new Error('Set TEST_POSTGRES_BIN to the folder of initdb and pg_ctl.');
  const folder = mkdtempSync(join(tmpdir(), 'telecare-pg-'));
  const user = unprivileged();
  if (user) chownSync(folder, user.uid, user.gid);
  const env = { PATH: process.env.PATH, PGDATA: join(folder, 'data') };
  const how = { ...user, cwd: folder, env };
  const run = (program: string, ...args: string[]) => promisify(execFile)(join(binaries, program), args, how);
  // Only processes crash here, never the machine, so syncing would add nothing but time.
  const extra = Object.entries(settings).map(([name, value]) => `-c ${name}=${value}`);
  const options = `-h '' -k ${folder} -c fsync=off ${extra.join(' ')}`;
  const start = () => run('pg_ctl', 'start', '--wait', '--log', join(folder, 'log'), '--options', options);
  /** Without a checkpoint or a word to its clients, so the next start has to recover. */
  const halt = ['stop', '--wait', '--mode', 'immediate'];
  const crash = () => run('pg_ctl', ...halt);
  const remove = () => {
    spawnSync(join(binaries, 'pg_ctl'), halt, how);
    rmSync(folder, { recursive: true, force: true });
  };
  process.once('exit', remove);

  await run('initdb', '--auth=trust', '--username=postgres', '--encoding=UTF8', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@localhost/postgres?host=${encodeURIComponent(folder)}`,
    /** Holds its socket, `.s.PGSQL.5432`. */
    folder,
    start,
    crash,
    close() {
      process.off('exit', remove);
      remove();
    },
  };
}
