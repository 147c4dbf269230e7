import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { importRecords } from '../../server/cli/import-client';
import { MEGABYTE } from '../../src/shared/limits';
import { billsOf, failureOf, Findings, startSmallOperator } from './small-operator';

const CUSTOMERS = 6000;
/** What the embedded database keeps free. */
const RESERVE = 64;

/** A real file system of 300 MB, which only the processes run `through` it see, and which ends with this one. */
async function mountDisk() {
  const folder = mkdtempSync(join(tmpdir(), 'telecare-disk-'));
  const script = 'mount -t tmpfs -o size=300m none "$0" && echo && exec cat';
  const holder = spawn('unshare', ['--map-root-user', '--mount', 'sh', '-c', script, folder]);
  const ended = once(holder, 'exit');
  await Promise.race([once(holder.stdout, 'data'), ended]);
  if (holder.exitCode !== null) throw new Error('Cannot mount a disk with unshare.');
  const seenFromHere = `/proc/${holder.pid}/root${folder}`;
  const filler = join(seenFromHere, 'filler');
  return {
    folder,
    through: [
      'nsenter',
      `--target=${holder.pid}`,
      '--user',
      '--mount',
      '--preserve-credentials',
      `--wd=${process.cwd()}`,
    ],
    leave(megabytes: number) {
      rmSync(filler, { force: true });
      const { bavail, bsize } = statfsSync(seenFromHere);
      writeFileSync(filler, Buffer.alloc(Math.max(0, bavail * bsize - megabytes * MEGABYTE)));
    },
    async close() {
      holder.stdin.end();
      await ended;
      rmSync(folder, { recursive: true });
    },
  };
}

/** The embedded database's disk fills: during an import, under paying customers, and before a start. */
export async function runFullDisk() {
  const disk = await mountDisk();
  const findings = new Findings();
  const site = await startSmallOperator(CUSTOMERS, { dataDir: disk.folder, through: disk.through });
  const importMonth = () => importRecords(site.server.admin, 'bills', billsOf(CUSTOMERS, '2026-02'));
  const namesDisk = (kind: string, said: string) =>
    findings.expect(kind, /The disk of .* is too full/.test(said), said);
  const answers = async (kind: string, reply: Promise<{ status: number }>, wanted: number) => {
    const { status } = await reply;
    findings.expect(kind, status === wanted, status);
  };
  try {
    // The first import is refused at once, and the second meets the reserve on its way.
    for (const free of [5, RESERVE + 1]) {
      disk.leave(free);
      namesDisk(`import with ${free} MB free`, await failureOf(importMonth()));
    }

    disk.leave(0);
    await answers('reading on a full disk', site.get('/v1/bills'), 200);
    await answers('paying on a full disk', site.pay(), 503);
    await answers('/readyz on a full disk', site.get('/readyz'), 503);
    namesDisk('doctor', JSON.stringify(await site.server.admin.all('/checks')));

    disk.leave(150);
    await answers('/readyz with room', site.get('/readyz'), 200);
    await answers('paying with room', site.pay(), 200);

    await site.server.kill();
    disk.leave(5);
    namesDisk('start', await failureOf(site.start()));
    disk.leave(150);
    await site.start();
    const { added } = await importMonth();
    findings.expect('import not whole', added === CUSTOMERS, added);
    const { items } = (await site.get('/v1/payments')).body;
    findings.expect('payment lost', items.length === 1, items);

    disk.leave(0);
    site.server.stop();
    const exitCode = await site.server.ended;
    disk.leave(150);
    await site.start();
    await answers('reading after a stop on a full disk', site.get('/v1/bills'), 200);
    return { findings: findings.list, figures: { exitCode } };
  } finally {
    await site.close();
    await disk.close();
  }
}
