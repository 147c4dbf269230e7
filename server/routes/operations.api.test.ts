import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { importRecords, undoImport } from '../cli/import-client';
import { createLogger } from '../services/plumbing/logger';
import { runChecks } from '../services/operations/doctor';
import { pruneRecords } from '../services/plumbing/pruning';
import { openDatabase } from '../storage/database';
import { personalRows } from '../storage/operations/privacy.queries';
import { listTables, readUnfinishedJobs } from '../storage/operations/snapshot.queries';
import { findWelcomeRun, saveWelcomeRun } from '../storage/people/welcome.queries';
import { readSetup } from '../storage/notifications/choices.queries';
import { createTestDatabase, onPostgres } from '../testing/test-database';
import { runTelecare, useTestServer } from '../testing/test-server';
import { after, DAY } from '../utils/durations';

const metricsToken = 'a-token-for-the-metrics';
const server = useTestServer({ empty: false, settings: { TELECARE_METRICS_TOKEN: metricsToken } });
const folder = mkdtempSync(join(tmpdir(), 'telecare-operations-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function everything(db, except = []) {
  const tables = {};
  for (const table of (await listTables(db)).filter((name) => !except.includes(name))) {
    const { rows } = await sql`select to_jsonb(t)::text as row from ${sql.id(table)} t order by 1`.execute(
      db,
    );
    tables[table] = rows.map(({ row }) => row);
  }
  return tables;
}

test('metrics need their own token, and name routes but no ids', async () => {
  await server.call('GET', '/v1/news/987654321');
  for (const token of [undefined, server.admin.token])
    expect((await server.call('GET', '/metrics', { token })).status).toBe(401);
  const { body } = await server.call('GET', '/metrics', { token: metricsToken });
  expect(body).toContain('telecare_request_seconds_count{method="GET",route="/v1/news/:id",status="404"} 1');
  expect(body).toMatch(/telecare_backlog\{kind="live_payments"\} \d/);
  expect(body).not.toMatch(/route="[^"]*(987654321|demo)/);
});

test('doctor passes each service that answers, and names the one that does not', async () => {
  const { code, stdout } = await server.telecare(['doctor']);
  expect(stdout).not.toMatch(/failed|not set/);
  expect([code, stdout.match(/^ok /gm).length]).toEqual([0, 7]);
  const { settings } = server.context;
  const broken = {
    ...settings,
    MOLLIE_API_KEY: 'test_wrong',
    MAILBOX_IMAP_URL: 'imap://127.0.0.1:1',
    SMTP_URL: undefined,
  };
  expect(
    (await runChecks({ ...server.context, settings: broken })).filter(({ result }) => result !== 'ok'),
  ).toMatchObject([
    { name: 'MOLLIE_API_KEY', result: 'failed', detail: expect.stringContaining('401') },
    { name: 'MAILBOX_IMAP_URL', result: 'failed' },
    { name: 'SMTP_URL', result: 'not set' },
  ]);
});

// The embedded run restores into PostgreSQL where there is one, and the PostgreSQL run into a folder.
test('a backup restores whole into the other database, and only a whole backup into an empty one', async () => {
  const later = { topic: 'news', title: 'Later', body: 'Text', publishAt: '2099-01-01T00:00:00.000Z' };
  const scheduled = await server.admin.post('/news', later);
  // Nobody is left to invite, so the run changes no customer while the backup is compared.
  const run = { perHour: 1, startedAt: new Date(), endedAt: null, lastPersonId: 1e9, sent: 0 };
  await saveWelcomeRun(server.context.db, run);
  const [file, cut, data] = ['backup.gz', 'cut.gz', 'data'].map((name) => join(folder, name));
  expect((await server.telecare(['backup', file])).code).toBe(0);
  const changing = [
    'audit_log',
    'news',
    'welcome_runs',
    'events',
    'content_versions',
    'deliveries',
    'notification_setup',
    'bill_link_key',
  ];
  const original = await everything(server.context.db, changing);

  const postgres = !onPostgres && process.env.TEST_DATABASE_URL ? await createTestDatabase() : undefined;
  const restore = (from) =>
    runTelecare(['restore', from, '--data', data], { DATABASE_URL: postgres?.url ?? '' });
  writeFileSync(cut, readFileSync(file).subarray(0, -4));
  expect(await restore(cut)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Cannot read the backup'),
  });
  expect(await restore(file)).toMatchObject({ code: 0, stderr: '' });
  expect(await restore(file)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Restore into an empty one'),
  });

  const { db } = await openDatabase(
    { url: postgres?.url, poolSize: 2, folder: join(data, 'database') },
    createLogger('silent'),
  );
  onTestFinished(() => db.destroy().then(() => postgres?.drop()));
  expect(original.bills.length).toBeGreaterThan(10);
  // What an import still held back was in nobody's inbox, and never arrives.
  const notifications = original.notifications.filter((row) => !JSON.parse(row).held);
  expect(await everything(db, changing)).toEqual({ ...original, notifications });
  // Whoever reads a backup must not be able to sign links to the live server's bills.
  const { secret } = await server.context.db.selectFrom('billLinkKey').selectAll().executeTakeFirstOrThrow();
  expect(gunzipSync(readFileSync(file)).toString()).not.toContain(secret);
  expect(await db.selectFrom('billLinkKey').selectAll().execute()).toEqual([
    { secret: expect.stringMatching(/^.{72}$/) },
  ]);
  // A restore tells nobody of the past, and keeps the keys that links and browsers depend on.
  expect(await db.selectFrom('deliveries').select('id').execute()).toEqual([]);
  expect(await readSetup(db)).toEqual({
    ...(await readSetup(server.context.db)),
    silentBefore: expect.any(Date),
  });
  expect(await findWelcomeRun(db)).toMatchObject({ perHour: 1, endedAt: expect.any(Date) });
  expect(await readUnfinishedJobs(db)).toContainEqual({
    name: 'release-news',
    data: { id: Number(scheduled.id), at: scheduled.publishAt },
    startAfter: new Date(later.publishAt),
  });
  await db.insertInto('accounts').values({ username: 'after-restore', name: 'New' }).execute();
  const orphan = { accountId: 99_999, number: '1', kind: 'tv', plan: 'None' };
  await expect(db.insertInto('connections').values(orphan).execute()).rejects.toThrow(/foreign key/);
}, 180_000);

test('every table that points at a customer is in the export', async () => {
  const { rows } = await sql`
    select conrelid::regclass::text as name from pg_constraint where confrelid in ('accounts'::regclass, 'people'::regclass)
  `.execute(server.context.db);
  expect(rows.map(({ name }) => name).filter((name) => !(name in personalRows(1)))).toEqual([
    'password_resets',
  ]);
});

test('a customer is exported without secrets, then erased except for the financial records', async () => {
  const { accessToken: token } = (
    await server.call('POST', '/v1/session', { body: { username: 'demo2', password: 'demo-password' } })
  ).body;
  await server.call('PUT', '/v1/forum/profile', {
    token,
    body: { nickname: 'SoonGone', acceptsTerms: true },
  });
  await server.call('POST', '/v1/discussions', {
    token,
    body: { category: 'general', title: 'Soon gone title', body: 'Soon gone body text' },
  });
  const { stdout } = await server.telecare(['customer', 'export', 'demo2']);
  const exported = JSON.parse(stdout);
  expect(exported).toMatchObject({
    customers: [{ name: 'Demo Student' }],
    posts: [{ body: 'Soon gone body text' }],
  });
  expect(stdout).not.toMatch(/argon2|token_hash|Demo Household/);

  expect((await server.telecare(['customer', 'erase', 'demo2'])).stdout).toMatch(/remain under erased-\d+/);
  expect((await server.call('GET', '/v1/session', { token })).status).toBe(401);
  const left = Object.entries(await everything(server.context.db)).flatMap(([table, rows]) =>
    rows.map((row) => `${table} ${row}`),
  );
  expect(left.filter((row) => /demo2|Demo Student|Soon ?gone/i.test(row))).toEqual([]);
  const kept = await server.admin.post(`/customers/erased-${exported.customers[0].id}/export`);
  expect(exported.bills.length).toBeGreaterThan(0);
  expect(kept).toMatchObject({ bills: exported.bills, connections: [], sessions: [] });
});

/** Rows, the job queue's too, that match. */
async function traces(pattern) {
  const { db } = server.context;
  const { rows } = await sql`select data::text from pgboss.job`.execute(db);
  const tables = { ...(await everything(db)), jobs: rows.map(({ data }) => data) };
  return Object.entries(tables)
    .flatMap(([table, texts]) => texts.map((text) => `${table} ${text}`))
    .filter((row) => pattern.test(row));
}

/** Deletes a record, and gives the import that did it. */
async function remove(path) {
  await server.admin.delete(`/records/${path}`);
  return (await server.admin.get('/imports?limit=1')).items[0];
}

/** An imported customer who has a line, a post and a report, all written with Idempotency-Keys. */
async function addTalker(username, number, word) {
  const { admin } = server;
  const imports = [
    await importRecords(admin, 'customers', [{ username, name: `${word} Before` }]),
    await importRecords(admin, 'customers', [{ username, name: `${word} After` }]),
    await importRecords(admin, 'connections', [{ username, number, kind: 'mobile', plan: 'Small' }]),
    await importRecords(admin, 'usage', [{ number, usedMb: 1, resetDate: '2099-01-01' }]),
  ];
  const password = 'a password for tests';
  await admin.put(`/customers/${username.toUpperCase()}/password`, { password });
  const { accessToken: token } = (await server.call('POST', '/v1/session', { body: { username, password } }))
    .body;
  async function write(method, path, body, as = token) {
    const reply = await server.call(method, path, { token: as, body, headers: { 'idempotency-key': word } });
    expect(reply.status, path).toBeLessThan(300);
    return reply.body;
  }
  await write('PUT', '/v1/forum/profile', { nickname: word, acceptsTerms: true });
  await write('POST', '/v1/discussions', {
    category: 'tv',
    title: `${word} asks`,
    body: `${word} wrote this`,
  });
  const [line] = (await server.call('GET', '/v1/connections', { token })).body.items;
  const fault = { kind: 'fault', connectionId: line.id, description: `${word} has no signal` };
  const report = await write('POST', '/v1/reports', fault);
  await write('POST', `/admin/v1/reports/${report.id}/updates`, { reply: 'We are on it' }, admin.token);
  await write('PATCH', `/admin/v1/records/connections/0${number.slice(3)}`, { plan: 'Large' }, admin.token);
  await server.call('POST', '/v1/password-resets', { body: { username: ` ${username.toUpperCase()}` } });
  return imports;
}

test('erasing leaves no copy, and no undo brings the customer back', async () => {
  const imports = await addTalker('ann@quux.example', '+4915170000001', 'Quillon');
  await sql`update events set delivered_at = null`.execute(server.context.db);
  const pattern = /quux|Quillon|15170000001/i;
  const tables = new Set((await traces(pattern)).map((row) => row.split(' ')[0]));
  expect([...tables]).toEqual(
    expect.arrayContaining(['audit_log', 'events', 'idempotent_writes', 'import_changes', 'jobs']),
  );
  const removal = await remove('connections/+4915170000001');

  await server.admin.post('/customers/ann%40quux.example/erasure');
  expect(await traces(pattern)).toEqual([]);
  for (const { id } of [removal, ...imports.toReversed()]) await undoImport(server.admin, id);
  expect(await traces(pattern)).toEqual([]);
});

test('a customer whom an import removed is erased from its history', async () => {
  await addTalker('k-plugh', '+4915170000002', 'Zanzibar');
  const removal = await remove('customers/k-plugh');
  await server.admin.post('/customers/k-plugh/erasure');
  await undoImport(server.admin, removal.id);
  expect(await traces(/plugh|Zanzibar|15170000002/i)).toEqual([]);
});

test("a username that reads like an id or a column erases nothing of others'", async () => {
  for (const username of ['1', 'name'])
    await importRecords(server.admin, 'customers', [{ username, name: 'Odd' }]);
  const others = async () => (await traces(/^import_changes|^events .*(discussion|payment|order)/)).length;
  const before = await others();
  for (const username of ['1', 'name']) await server.admin.post(`/customers/${username}/erasure`);
  expect(await others()).toBe(before - 2);
});

test('pruning takes each kind of record at its own age', async () => {
  await addTalker('k-pruned', '+4915170000003', 'Ephemeral');
  async function leftAfter(days) {
    await pruneRecords.run({ ...server.context, now: () => after(new Date(), days * DAY) }, {});
    const tables = await everything(server.context.db);
    return ['idempotent_writes', 'sessions', 'events', 'audit_log'].filter((name) => tables[name].length > 0);
  }
  expect(await leftAfter(6)).toEqual(['idempotent_writes', 'sessions', 'events', 'audit_log']);
  expect(await leftAfter(8)).toEqual(['sessions', 'events', 'audit_log']);
  const { db } = server.context;
  await db.updateTable('events').set({ deliveredAt: new Date() }).execute();
  const unheard = { messageId: crypto.randomUUID(), type: 'payment.paid', data: '{}', createdAt: new Date() };
  await db.insertInto('events').values(unheard).execute();
  await leftAfter(91);
  expect(await db.selectFrom('events').select('messageId').execute()).toEqual([
    { messageId: unheard.messageId },
  ]);
  await db.updateTable('events').set({ deliveredAt: new Date() }).execute();
  expect(await leftAfter(91)).toEqual(['audit_log']);
  expect(await leftAfter(401)).toEqual([]);
});
