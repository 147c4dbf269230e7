import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { spawn } from 'node:child_process';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { canMountDisk } from '../scripts/test/programs';
import { restoreBackup } from '../server/services/operations/restore';
import { createLogger } from '../server/services/plumbing/logger';
import { openDatabase } from '../server/storage/database';
import { MIGRATIONS } from '../server/storage/migrations';
import { listTables, readTable } from '../server/storage/operations/snapshot.queries';
import { POSTGRES_BIN, startCluster } from '../server/testing/cluster';
import { runFullDisk } from './faults/full-disk';
import { runFrozenConnections, runOrphanedImport } from './faults/lost-connections';
import { startServe } from './faults/serve';

const log = createLogger('silent');
const LAST_OF_1_0_0 = '014-second-factors';

async function contentsOf(where) {
  const { db } = await openDatabase({ ...where, upTo: LAST_OF_1_0_0 }, log);
  const contents: Record<string, string[]> = {};
  await db.transaction().execute(async (trx) => {
    for (const table of await listTables(trx)) {
      for await (const rows of readTable(trx, table)) (contents[table] ??= []).push(rows);
    }
  });
  await db.destroy();
  return contents;
}

// They spend most of their time waiting for timeouts.
describe.concurrent('trouble on the host', () => {
  test.skipIf(!POSTGRES_BIN)('after frozen connections, requests, jobs and imports work again', async () => {
    expect((await runFrozenConnections()).findings).toEqual([]);
  });

  test.skipIf(!POSTGRES_BIN)("an import's orphaned transaction holds up no payment", async () => {
    expect((await runOrphanedImport()).findings).toEqual([]);
  });

  test.skipIf(!canMountDisk())('a full disk is named, stops writes only, and loses nothing', async () => {
    expect((await runFullDisk()).findings).toEqual([]);
  });

  test.for(['embedded', 'PostgreSQL'])(
    'an upgrade of 1.0.0 that is killed halfway loses nothing, and finishes at the next start: %s',
    async (engine, { skip, onTestFinished }) => {
      skip(engine === 'PostgreSQL' && !POSTGRES_BIN);
      const dataDir = mkdtempSync(join(tmpdir(), 'telecare-upgrade-'));
      onTestFinished(() => rmSync(dataDir, { recursive: true }));
      const cluster = engine === 'PostgreSQL' ? await startCluster() : undefined;
      onTestFinished(() => cluster?.close());
      const where = { url: cluster?.url, poolSize: 2, folder: join(dataDir, 'database') };
      const backup = join(dataDir, 'backup');
      writeFileSync(backup, gzipSync(readFileSync('e2e/fixtures/1.0.0/server-backup.txt')));
      await restoreBackup(backup, where, log);
      const before = await contentsOf(where);

      // The process dies as the last migration is fetched, when all the others have run.
      const script = `
        import { openDatabase } from './server/storage/database.ts';
        import { MIGRATIONS } from './server/storage/migrations/index.ts';
        MIGRATIONS['999-last'] = { toString: () => process.kill(process.pid, 'SIGKILL') };
        await openDatabase(${JSON.stringify(where)}, console);`;
      const upgrade = spawn(process.execPath, ['--import', 'tsx', '--input-type=module', '-e', script]);
      expect(await once(upgrade, 'exit')).toEqual([null, 'SIGKILL']);
      expect(await contentsOf(where)).toEqual(before);

      const server = await startServe({ dataDir, settings: { DATABASE_URL: cluster?.url } });
      const bills = await server.admin.all('/records/bills').finally(server.kill);
      expect(bills).toHaveLength(before.bills.flatMap((rows) => JSON.parse(rows)).length);
      const { db } = await openDatabase(where, log);
      const { rows } = await sql`select name from kysely_migration order by 1`
        .execute(db)
        .finally(() => db.destroy());
      expect(rows.map(({ name }) => name)).toEqual(Object.keys(MIGRATIONS).sort());
    },
  );
});
