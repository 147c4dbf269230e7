import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { openJobRunner } from '../../services/plumbing/job-runner';
import { createLogger } from '../../services/plumbing/logger';
import { openDatabase } from '../database';
import { inLongTransaction } from '../transactions';
import { TIDY_EVERY_MS } from './embedded';

const root = fs.mkdtempSync(join(tmpdir(), 'telecare-embedded-'));
const folder = join(root, 'database');
const log = createLogger('silent');
let opened: Awaited<ReturnType<typeof openDatabase>> | undefined;
const open = async (where = folder) => (opened = await openDatabase({ folder: where, poolSize: 1 }, log));
const one = async (query) => Object.values((await query.execute(opened.db)).rows[0])[0];

afterEach(async () => {
  await opened?.db.destroy();
  opened = undefined;
  vi.useRealTimers();
  vi.restoreAllMocks();
  syncBuiltinESMExports();
});
afterAll(() => fs.rmSync(root, { recursive: true }));

test('a commit reaches the disk before it is acknowledged', async () => {
  const { db } = await open();
  const fsync = vi.spyOn(fs, 'fsyncSync');
  syncBuiltinESMExports();
  await db.insertInto('accounts').values({ username: 'synced', name: 'Synced' }).execute();
  expect(fsync).toHaveBeenCalled();
  expect(await one(sql`show fsync`)).toBe('on');
});

test('a second process is refused, and the folder opens at once after its holder is killed', async () => {
  const script = `
    import { openDatabase } from ${JSON.stringify(import.meta.resolve('../database.ts'))};
    const { db } = await openDatabase({ folder: ${JSON.stringify(folder)}, poolSize: 1 }, console);
    await db.insertInto('accounts').values({ username: 'before-kill', name: 'Kept' }).execute();
    console.log('written');
    setInterval(() => {}, 1000);`;
  const holder = spawn(process.execPath, ['--import', 'tsx', '--input-type=module', '-e', script]);
  try {
    await once(holder.stdout, 'data');
    await expect(open()).rejects.toThrow(/Another telecare process is using/);
  } finally {
    holder.kill('SIGKILL');
    await once(holder, 'exit');
  }
  await open();
  expect(await one(sql`select name from accounts where username = 'before-kill'`)).toBe('Kept');
});

test('a first start that is killed at its worst moment leaves a folder that opens', async () => {
  const fresh = join(root, 'fresh');
  // PG_VERSION, by which PGlite knows a finished database, is written before the settings.
  const script = `
    import fs from 'node:fs';
    import { openDatabase } from ${JSON.stringify(import.meta.resolve('../database.ts'))};
    const { writeFileSync } = fs;
    fs.writeFileSync = (...args) =>
      fs.existsSync(${JSON.stringify(join(fresh, 'PG_VERSION'))}) ? process.kill(process.pid, 'SIGKILL') : writeFileSync(...args);
    (await import('node:module')).syncBuiltinESMExports();
    await openDatabase({ folder: ${JSON.stringify(fresh)}, poolSize: 1 }, console);
    process.exit();`;
  const first = spawn(process.execPath, ['--import', 'tsx', '--input-type=module', '-e', script]);
  expect(await once(first, 'exit')).toEqual([null, 'SIGKILL']);
  await open(fresh);
  expect(await one(sql`select count(*) from accounts`)).toBe(0);
});

test('a job queued while another transaction rolls back is kept', async () => {
  const { db, engine } = await open();
  const job = { name: 'kept', run: async () => {} };
  const jobs = await openJobRunner(engine, [job], log);
  let queued;
  const rolledBack = db.transaction().execute(async (trx) => {
    await jobs.enqueue(trx, job, { from: 'inside' });
    queued = Promise.all([
      jobs.enqueue(db, job, { from: 'outside' }),
      engine.bossOptions.db.executeSql("insert into content_versions values ('by pg-boss', 1)"),
    ]);
    for (let n = 0; n < 5; n++) await sql`select 1`.execute(trx);
    throw new Error('roll back');
  });
  await expect(rolledBack).rejects.toThrow('roll back');
  await queued;
  await jobs.stop();
  expect(await one(sql`select string_agg(data->>'from', ',') from pgboss.job where name = 'kept'`)).toBe(
    'outside',
  );
  expect(await one(sql`select count(*) from content_versions where name = 'by pg-boss'`)).toBe(1);
});

test('a run of queries leaves turns for other work', async () => {
  await open();
  let turned = false;
  setImmediate(() => (turned = true));
  for (let n = 0; n < 3; n++) await one(sql`select 1`);
  expect(turned).toBe(true);
});

test('dead rows are vacuumed and the log is checkpointed on a schedule', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const { db } = await open();
  await sql`create table churn as select n, repeat('x', 200) as filler from generate_series(1, 2000) n`.execute(
    db,
  );
  const size = () => one(sql`select pg_relation_size('churn')`);
  const checkpoint = () => one(sql`select checkpoint_lsn::text from pg_control_checkpoint()`);
  const [sizeBefore, checkpointBefore] = [await size(), await checkpoint()];
  await sql`delete from churn`.execute(db);
  vi.advanceTimersByTime(TIDY_EVERY_MS);
  await expect.poll(checkpoint, { timeout: 60_000 }).not.toBe(checkpointBefore);
  expect(await size()).toBeLessThan(sizeBefore / 10);
});

test('reads are answered during a long transaction, and see none of it', async () => {
  const { db } = await open();
  await sql`create table ledger (id int primary key, note text, at timestamptz, bytes bytea, tags text[])`.execute(
    db,
  );
  await sql`insert into ledger values (1, 'it''s $1', '2026-01-01Z', '\\x01ff', '{a,"b c"}'), (2, 'two', null, null, null)`.execute(
    db,
  );
  const read = async () =>
    (
      await sql`
        select *, '$1' as literal, ${null}::text as nothing, ${JSON.stringify({ a: [1] })}::text::jsonb as json from ledger
        where id = any(${[1, 2, 3]}) and note <> ${"'; --"} and (at is null or at < ${new Date()})
          and bytes is distinct from ${Buffer.from([2])} order by id limit ${10}`.execute(db)
    ).rows;
  const before = await read();
  expect(before).toHaveLength(2);

  let late;
  await inLongTransaction(db, async (trx) => {
    await sql`insert into ledger values (3, 'new'); update ledger set note = 'changed' where id = 1; delete from ledger where id = 2`.execute(
      trx,
    );
    // Neither may run inside the transaction, nor break it.
    late = Promise.allSettled([
      sql`select 1 / 0`.execute(db),
      sql`with added as (insert into ledger values (4, 'waited') returning id) select * from added`.execute(
        db,
      ),
    ]);
    for (let round = 0; round < 2; round++) {
      let seen;
      void read().then((rows) => (seen = rows));
      while (!seen) await sql`select 1`.execute(trx);
      expect(seen).toEqual(before);
    }
    expect((await sql`select id from ledger order by id`.execute(trx)).rows).toEqual([{ id: 1 }, { id: 3 }]);
  });
  expect((await late).map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(await one(sql`select string_agg(note, ',' order by id) from ledger`)).toBe('changed,new,waited');
});

test('a copy that is taken during writes holds one moment', async () => {
  const { db, engine } = await open();
  await sql`create table pairs (side int, filler text); create unlogged table scratch as select 1`.execute(
    db,
  );
  let written = 0;
  let isCopied = false;
  const writePair = () =>
    sql`insert into pairs values (1, repeat('x', 999)); insert into pairs values (-1, '')`.execute(db);
  await writePair();
  const writing = (async () => {
    while (!isCopied) written += (await writePair()) && 1;
  })();
  await engine.withCopy(async (copy) => {
    isCopied = true;
    await writing;
    const other = (await openDatabase({ folder: copy, poolSize: 1 }, log)).db;
    const { rows } = await sql`select sum(side) as balance, count(*) from pairs`.execute(other);
    await other.destroy();
    expect(rows[0].balance).toBe(0);
    expect(rows[0].count).toBeGreaterThan(2);
  });
  expect(written).toBeGreaterThan(0);
  expect(fs.readdirSync(`${folder}.copies`)).toEqual([]);
});

test('one statement cannot use up the reserve of disk, and the database works on', async () => {
  const { db } = await open();
  await sql`create table growing (filler text)`.execute(db);
  const room = (bavail) => ({ bavail, bsize: 1e6 });
  const statfs = vi.spyOn(fs, 'statfsSync').mockReturnValue(room(60)).mockReturnValueOnce(room(70));
  syncBuiltinESMExports();
  const grow = (rows) =>
    sql`insert into growing select repeat('x', 500) from generate_series(1, ${rows}::int)`.execute(db);
  await expect(grow(50_000)).rejects.toThrow(/The disk of .* is too full: \d+ MB are free/);
  expect(await one(sql`select pg_relation_size('growing')`)).toBeLessThan(2e6);
  await expect(grow(1)).rejects.toThrow('too full');

  statfs.mockReturnValue(room(1000));
  await grow(5000);
  expect(await one(sql`select count(*) from growing`)).toBe(5000);
});
