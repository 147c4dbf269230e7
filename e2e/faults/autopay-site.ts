import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { sql } from 'kysely';
import { startMollie } from '../../sandbox/stand-ins/mollie';
import { AdminClient } from '../../server/cli/admin-client';
import { writeBackup } from '../../server/services/operations/backup-file';
import { restoreBackup } from '../../server/services/operations/restore';
import { createLogger } from '../../server/services/plumbing/logger';
import { openDatabase } from '../../server/storage/database';
import { startCluster } from '../../server/testing/cluster';
import { packagePath } from '../../server/utils/package';
import { startBalancer } from './balancer';
import { ADMIN_TOKEN } from './serve';

const PROCESSES = 3;

/** A text in a source file, and what replaces it. */
export type Edit = [file: string, from: string, to: string];

async function bundle(outfile: string, edits: Edit[]) {
  const sources = new Map<string, string>();
  for (const [file, from, to] of edits) {
    const path = packagePath(file);
    const pieces = (sources.get(path) ?? readFileSync(path, 'utf8')).split(from);
    if (pieces.length !== 2)
      throw new Error(`${file} holds this ${pieces.length - 1} times, not once: ${from}`);
    sources.set(path, pieces.join(to));
  }
  const edit = ({ path }) =>
    sources.has(path) ? { contents: sources.get(path), loader: 'ts' as const } : undefined;
  await build({
    ...{ bundle: true, platform: 'node', format: 'esm', packages: 'external', outfile },
    entryPoints: [packagePath('e2e/faults/autopay-process.ts')],
    plugins: [{ name: 'edits', setup: (each) => each.onLoad({ filter: /\.ts$/ }, edit) }],
  });
}

/** Three processes on one PostgreSQL, with Mollie's stand-in and one clock for all. */
export async function startAutopaySite(edits: Edit[]) {
  // Two folders deep, like the real bundle, which finds the package from there.
  mkdirSync(packagePath('.cache'), { recursive: true });
  const folder = mkdtempSync(packagePath('.cache/autopay-'));
  const [script, backup] = [join(folder, 'process.js'), join(folder, 'backup')];
  await bundle(script, edits);
  let aheadMs = 0;
  const now = () => new Date(Date.now() + aheadMs);
  const log = createLogger('silent');
  const [cluster, balancer, mollie] = await Promise.all([
    startCluster(),
    startBalancer(),
    startMollie({ now }),
  ]);
  let url = cluster.url;
  let processes: { child: ReturnType<typeof fork>; ended: Promise<unknown> }[] = [];

  async function start() {
    const env = {
      ...{ ...mollie.settings, DATABASE_URL: url, TELECARE_PUBLIC_URL: balancer.url },
      ...{ TELECARE_ADMIN_TOKEN: ADMIN_TOKEN, TELECARE_LOG_LEVEL: 'error' },
    };
    processes = Array.from({ length: PROCESSES }, () => {
      const child = fork(script, [String(aheadMs)], { env, cwd: packagePath(''), execArgv: [] });
      return { child, ended: once(child, 'exit') };
    });
    for (const address of await answers()) {
      if (!address) throw new Error('A process did not start.');
      balancer.upstreams.add(address);
    }
  }
  const answers = () =>
    Promise.all(
      processes.map(({ child, ended }) =>
        Promise.race([once(child, 'message').then(([answer]) => answer), ended.then(() => undefined)]),
      ),
    );
  async function kill() {
    balancer.upstreams.clear();
    for (const { child } of processes) child.kill('SIGKILL');
    await Promise.all(processes.map(({ ended }) => ended));
  }
  /** Every process does the same work at once. Those that were killed meanwhile start again. */
  async function tell(work: boolean) {
    for (const { child } of processes) child.send({ aheadMs, work });
    await answers();
    if (processes.some(({ child }) => child.killed)) await kill().then(start);
  }
  const open = async () => (await openDatabase({ url, poolSize: 4 }, log)).db;

  await start();
  const site = {
    ...{ mollie, now, kill, url: balancer.url, db: await open() },
    admin: new AdminClient(balancer.url, ADMIN_TOKEN),
    work: () => tell(true),
    moveTo(instant: number) {
      aheadMs = Math.max(aheadMs, instant - Date.now());
      return tell(false);
    },
    backUp: () => writeBackup(site.db, backup),
    async restore() {
      await kill();
      await sql`create database restored`.execute(site.db);
      await site.db.destroy();
      url = cluster.url.replace('/postgres?', '/restored?');
      await restoreBackup(backup, { url, poolSize: 2 }, log);
      site.db = await open();
      await start();
    },
    async close() {
      await Promise.all([kill(), site.db.destroy(), mollie.close()]);
      balancer.close();
      cluster.close();
      rmSync(folder, { recursive: true });
    },
  };
  return site;
}

export type AutopaySite = Awaited<ReturnType<typeof startAutopaySite>>;
