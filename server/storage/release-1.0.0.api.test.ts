import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { undoImport } from '../cli/import-client';
import { createLogger } from '../services/plumbing/logger';
import { fromLine, toLine } from '../services/operations/backup-format';
import { restoreBackup } from '../services/operations/restore';
import { reversalDifferences } from '../services/payments/reversal-state';
import { recordChange, withLockedPayment } from '../services/payments/settle';
import { createTestDatabase, onPostgres } from '../testing/test-database';
import { startTestServer } from '../testing/test-server';
import { sha256 } from '../utils/tokens';
import { openDatabase } from './database';
import { MIGRATIONS } from './migrations';
import { selectReversals } from './payments/reversals.queries';

// What 1.0.0 stored for a made-up operator. It must open whole in every later release.
const read = (name) => readFileSync(`e2e/fixtures/1.0.0/${name}`, 'utf8');
const release = JSON.parse(read('server.json'));
const backup = read('server-backup.txt');

/** The history that 1.0.0 wrote when an import removed a customer who had a line, a session and a report. */
function removalOfACustomer() {
  const at = release.storedAt;
  const [customer] = JSON.parse(/^customers\t(.*)/m.exec(backup)[1]).filter(
    ({ username }) => username === release.login.username,
  );
  const own = { id: 90, customer_id: 90 };
  const rows = {
    customers: { ...customer, id: 90, username: 'removed', email: null },
    connections: { ...own, number: 'NET-90', kind: 'internet', plan: 'Fibre' },
    sessions: {
      ...own,
      token_hash: sha256('tcs_removed'),
      device_name: null,
      created_at: at,
      last_seen_at: at,
      expires_at: '2099-01-01T00:00:00Z',
    },
    reports: {
      ...own,
      write_id: randomUUID(),
      subject: { kind: 'fault', number: 'NET-90', connectionKind: 'internet' },
      description: 'Slow',
      state: 'received',
      replies: [],
      created_at: at,
      updated_at: at,
    },
  };
  const counts = { added: 0, changed: 0, unchanged: 0, removed: 1, rejected_count: 0 };
  const changes = Object.entries(rows).map(([table_name, before]) => ({
    ...{ import_id: 90, table_name, before, action: 'cascaded' },
    ...(table_name === 'customers' && { action: 'removed', key: { username: 'removed' } }),
  }));
  const entry = { id: 90, kind: 'customers', actor: 'test', created_at: at, ...counts };
  return `imports\t${JSON.stringify([entry])}\nimport_changes\t${JSON.stringify(changes)}\n`;
}

test("1.0.0's migrations are as they were released", () => {
  for (const [name, hash] of Object.entries(release.migrations))
    expect(sha256(MIGRATIONS[name]), name).toBe(hash);
});

async function open(text: string) {
  const dataDir = mkdtempSync(join(tmpdir(), 'telecare-release-'));
  const postgres = onPostgres ? await createTestDatabase() : undefined;
  const file = join(dataDir, 'backup.gz');
  writeFileSync(file, gzipSync(text.replace(/^#end/m, `${removalOfACustomer()}#end`)));
  await restoreBackup(
    file,
    { url: postgres?.url, poolSize: 2, folder: join(dataDir, 'database') },
    createLogger('silent'),
  );
  const clock = () => new Date(release.storedAt);
  const server = await startTestServer({ dataDir, clock, settings: { DATABASE_URL: postgres?.url } });
  onTestFinished(async () => {
    await server.close();
    await postgres?.drop();
    rmSync(dataDir, { recursive: true });
  });
  return { server, postgres, dataDir };
}

test('what 1.0.0 stored on the server opens whole', async () => {
  const { server, postgres, dataDir } = await open(backup);

  // An embedded folder is PostgreSQL's own format, which another major version cannot open.
  if (!postgres)
    expect(Number(readFileSync(join(dataDir, 'database/PG_VERSION'), 'utf8'))).toBe(
      release.embeddedPostgresVersion,
    );

  for (const { label, json } of backup.trimEnd().split('\n').slice(1, -1).map(fromLine)) {
    const { rows } =
      await sql`select count(*) from ${sql.id({ customers: 'accounts', devices: 'push_tokens' }[label] ?? label)}`.execute(
        server.context.db,
      );
    expect(rows[0].count, label).toBeGreaterThanOrEqual(JSON.parse(json).length);
  }

  const { accessToken: token } = (await server.call('POST', '/v1/session', { body: release.login })).body;
  const list = async (path) => (await server.call('GET', `/v1${path}`, { token })).body.items;
  expect(await list('/sessions')).toHaveLength(2);
  expect(await list('/bills')).toMatchObject([{ period: '2026-10', amount: '61.18', status: 'paid' }]);
  expect(await list('/payments')).toMatchObject([{ amount: '61.18', status: 'paid' }]);
  expect(await server.admin.all('/orders')).toMatchObject([{ code: 'DATA-5GB', action: 'deactivate' }]);
  expect(await list('/forum/search?q=routers')).toHaveLength(1);
  expect(await list('/contests')).toContainEqual(expect.objectContaining({ id: 'spring', entered: true }));
  expect(await list('/channels/kept.example/programmes')).toMatchObject([{ title: 'Kept film' }]);
  expect(await list('/shops')).toHaveLength(3);
  expect(await list('/news')).toMatchObject([{ title: 'Kept news' }]);

  await undoImport(server.admin, '90');
  for (const path of ['/connections', '/reports'])
    expect((await server.call('GET', `/v1${path}`, { token: 'tcs_removed' })).body.items, path).toHaveLength(
      1,
    );
  expect(
    (await server.call('POST', '/v1/session', { body: { ...release.login, username: 'removed' } })).status,
  ).toBe(200);
  // It gets past the check that the customers are as the import left them.
  await expect(undoImport(server.admin, '1')).rejects.toThrow('what it added now has');

  // No code, the authenticator app's code at `storedAt`, and a recovery code.
  const statuses = [];
  for (const oneTimeCode of [undefined, ...release.twoStep.codes]) {
    const body = { ...release.twoStep.login, oneTimeCode };
    statuses.push((await server.call('POST', '/v1/session', { body })).status);
  }
  expect(statuses).toEqual([422, 200, 200]);
}, 180_000);

test('an import of bills that 1.0.0 made can be undone, unless one was paid since', async () => {
  // The import that added the unpaid bill becomes one of its own, with the fingerprint that 1.0.0 gave it.
  const lines = backup
    .trimEnd()
    .split('\n')
    .map(fromLine)
    .map(({ label, json }) => {
      if (label === 'import_changes')
        return toLine(label, json.replace(/("R-2026-118205"\}[^}]*"import_id": )3/, '$189'));
      if (label !== 'imports') return toLine(label, json);
      const rows = JSON.parse(json);
      return toLine(label, JSON.stringify([...rows, { ...rows.find(({ id }) => id === 3), id: 89 }]));
    });
  const { server } = await open(lines.join(''));
  const { twoStep } = release;
  const body = { ...twoStep.login, oneTimeCode: twoStep.codes[1] };
  const { accessToken: token } = (await server.call('POST', '/v1/session', { body })).body;
  const list = async (path) => (await server.call('GET', `/v1${path}`, { token })).body.items;
  expect(await list('/balance')).toMatchObject([{ due: '59.99' }]);
  await undoImport(server.admin, '89');
  expect(await list('/balance')).toMatchObject([{ due: '0.00', credit: '0.00' }]);
  expect([await list('/bills'), await list('/statement')]).toEqual([[], []]);
  await expect(undoImport(server.admin, '3')).rejects.toThrow('a payment has since been made');
}, 180_000);

test('a balance that a bill of 1.0.0 carries is no longer taken for a charge', async () => {
  const postgres = onPostgres ? await createTestDatabase() : undefined;
  const { db } = await openDatabase(
    { url: postgres?.url, poolSize: 2, upTo: '016-ledger' },
    createLogger('silent'),
  );
  onTestFinished(async () => {
    await db.destroy();
    await postgres?.drop();
  });
  const bills = [
    { 'Previous balance': 4000, 'Payment received, thank you': -2500, 'Fibre 300': 4000 },
    { 'Previous balance fee': 300, 'Payment received': -100 },
  ];
  await sql`insert into accounts (id, username, name) values (1, 'k1', 'K')`.execute(db);
  for (const [index, bill] of bills.entries()) {
    const lines = JSON.stringify(
      Object.entries(bill).map(([description, amount]) => ({ description, amount })),
    );
    await sql`insert into bills (number, account_id, period, due_date, currency, total, lines)
      values (${index}, 1, '2026-11', '2026-12-20', 'EUR', 0, ${lines}::text::jsonb)`.execute(db);
  }
  await sql.raw(MIGRATIONS['017-invoices']).execute(db);
  const rows = await db.selectFrom('bills').select(['carried', 'lines']).orderBy('id').execute();
  expect(rows.map(({ carried, lines }) => [carried, lines.map((line) => !!line.carried)])).toEqual([
    [1500, [true, true, false]],
    [null, [false, false]],
  ]);
}, 120_000);

test("1.0.0's refunds, chargebacks, credit notes and checkouts enter the ledger, and staff can list whose amount changes", async () => {
  const more = {
    bills: (bill) => [
      { ...bill, id: 3, number: 'REFUNDED', total: 5000, paid_in_app: 4500 },
      { ...bill, id: 4, number: 'CHARGED-BACK', total: 3000, paid_in_app: 0 },
      { ...bill, id: 5, number: 'CREDIT', total: -1000, paid_in_app: 0 },
      {
        ...bill,
        id: 6,
        number: 'OPEN',
        total: 700,
        paid_in_app: 0,
        processing: true,
        due_date: '2026-12-20',
      },
    ],
    payments: (payment) =>
      [
        { bill_id: 3, amount: 5000, refunded: 500 },
        { bill_id: 4, amount: 3000, charged_back: 3000 },
        { bill_id: 6, amount: 700, status: 'open', paid_at: null, checkout_url: 'https://checkout.example/' },
      ].map((each, n) => ({
        ...payment,
        ...each,
        id: n + 2,
        attempt_key: randomUUID(),
        provider_payment_id: `tr_${n}`,
      })),
  };
  const lines = backup
    .trimEnd()
    .split('\n')
    .map(fromLine)
    .map(({ label, json }) => {
      const rows = more[label] && JSON.parse(json);
      return toLine(
        label,
        rows ? JSON.stringify([...rows, ...more[label](rows.find(({ id }) => id === 1))]) : json,
      );
    });
  const { server } = await open(lines.join(''));
  const { accessToken: token } = (await server.call('POST', '/v1/session', { body: release.login })).body;
  const list = async (path) => (await server.call('GET', `/v1${path}`, { token })).body.items;
  const expectBalance = async () =>
    expect(await list('/balance')).toMatchObject([
      { due: '27.00', credit: '0.00', checkouts: [{ billIds: ['6'] }] },
    ]);
  await expectBalance();
  expect(await server.admin.all('/balance-changes')).toEqual([
    { username: release.login.username, currency: 'EUR', before: '42.00', due: '27.00', credit: '0.00' },
  ]);

  // The sweep puts Mollie's dated refunds in the place of the sum, and tells nobody.
  const { context } = server;
  const refunds = [200, 300].map((amount) => ({
    id: `re_${amount}`,
    paymentId: 'tr_0',
    amount: { currency: 'EUR', value: `${amount / 100}.00` },
    createdAt: new Date(release.storedAt),
  }));
  await withLockedPayment(context, { id: 2, accountId: 1 }, async (trx, payment) => {
    const changes = reversalDifferences(await selectReversals(trx, 2), { refund: refunds }, context.now());
    await recordChange(context, trx, payment, {}, changes);
  });
  await expectBalance();
  const refunded = (await list('/statement')).filter(({ kind }) => kind.startsWith('refund'));
  expect(refunded.map(({ amount }) => amount).sort()).toEqual(['2.00', '3.00']);
  await server.runDueWork();
  expect(await list('/notifications')).not.toContainEqual(
    expect.objectContaining({ kind: expect.stringMatching(/^(bill|payment)-/) }),
  );
});
