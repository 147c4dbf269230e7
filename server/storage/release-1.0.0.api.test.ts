import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createLogger } from '../services/plumbing/logger';
import { fromLine } from '../services/operations/backup-format';
import { restoreBackup } from '../services/operations/restore';
import { createTestDatabase, onPostgres } from '../testing/test-database';
import { startTestServer } from '../testing/test-server';
import { sha256 } from '../utils/tokens';
import { MIGRATIONS } from './migrations';

// What 1.0.0 stored for a made-up operator. It must open whole in every later release.
const read = (name) => readFileSync(`e2e/fixtures/1.0.0/${name}`, 'utf8');
const release = JSON.parse(read('server.json'));
const backup = read('server-backup.txt');

test("1.0.0's migrations are as they were released", () => {
  for (const [name, hash] of Object.entries(release.migrations))
    expect(sha256(MIGRATIONS[name]), name).toBe(hash);
});

test('what 1.0.0 stored on the server opens whole', async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'telecare-release-'));
  const postgres = onPostgres ? await createTestDatabase() : undefined;
  const file = join(dataDir, 'backup.gz');
  writeFileSync(file, gzipSync(backup));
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

  // No code, the authenticator app's code at `storedAt`, and a recovery code.
  const statuses = [];
  for (const oneTimeCode of [undefined, ...release.twoStep.codes]) {
    const body = { ...release.twoStep.login, oneTimeCode };
    statuses.push((await server.call('POST', '/v1/session', { body })).status);
  }
  expect(statuses).toEqual([422, 200, 200]);
}, 180_000);
