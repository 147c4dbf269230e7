import { once } from 'node:events';
import { request } from 'node:http';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import { AdminClient } from '../cli/admin-client';
import { importFile, undoImport, type ImportFailure } from '../cli/import-client';
import { hashSecret } from '../services/sign-in/password-hash';
import { withStaging } from '../services/imports/change';
import { pruneImports } from '../services/imports/imports.jobs';
import { KINDS } from '../services/imports/kinds';
import { IMPORT_LIMITS } from '../services/imports/limits';
import { changeRecord } from '../services/imports/records';
import { Staging } from '../storage/imports/staging';
import { useTestServer } from '../testing/test-server';
import { DAY } from '../utils/durations';

const server = useTestServer();
const send = (kind: string, lines: string[], options = {}) =>
  importFile(server.admin, kind, lines.join('\n'), options);
const people = (rows: string[], options = {}) => send('customers', ['username,name', ...rows], options);
const many = (count: number, name = 'Name') =>
  Array.from({ length: count }, (_, index) => `user${index},${name}`);
const refusal = (attempt: Promise<unknown>) =>
  attempt.then(
    () => expect.unreachable('it was not refused'),
    (error: ImportFailure) => error,
  );
const names = async () =>
  (
    await server.context.db.selectFrom('accounts').select(['username', 'name']).orderBy('username').execute()
  ).map(({ username, name }) => `${username},${name}`);
const stagedTables = async () =>
  (await sql`select from pg_tables where schemaname = 'staging'`.execute(server.context.db)).rows.length;
const signIn = async (username: string, password: string) =>
  (await server.call('POST', '/v1/session', { body: { username, password } })).status;

beforeEach(() => server.context.db.deleteFrom('accounts').execute());

describe('importing', () => {
  test('adds and updates, and removes nothing', async () => {
    expect(await people(['ann,Ann', 'bob,Bob', 'cy,Cy'])).toMatchObject({
      added: 3,
      changed: 0,
      rejected: [],
    });
    expect(await people(['ANN,Ann', 'bob,Robert', 'di,Di'])).toMatchObject({
      added: 1,
      changed: 1,
      unchanged: 1,
      removed: 0,
    });
    expect(await names()).toEqual(['ann,Ann', 'bob,Robert', 'cy,Cy', 'di,Di']);
    expect(await stagedTables()).toBe(0);
  });

  test('a dry run says what customers would notice, and changes nothing', async () => {
    await people(['ann,Ann']);
    expect(await people(['ann,Anna', 'bob,Bob'], { dryRun: true })).toMatchObject({
      id: null,
      notices: ['1 customer is new', '1 customer changes name'],
    });
    expect(await names()).toEqual(['ann,Ann']);
  });

  test('one invalid row stops everything, unless it is skipped', async () => {
    const { result, detail } = await refusal(people(['ann,Ann', 'bob,']));
    expect(detail).toContain('--skip-invalid');
    expect(result).toMatchObject({
      id: null,
      added: 0,
      rejected: [{ row: 3, reason: expect.stringContaining('"name" is empty') }],
    });
    expect(await names()).toEqual([]);
    expect(await people(['ann,Ann', 'bob,'], { skipInvalid: true })).toMatchObject({
      added: 1,
      rejectedCount: 1,
    });
  });

  test('a repeated row counts once, and rows that disagree are all rejected', async () => {
    const result = await people(['ann,Ann', 'ann,Ann', 'bob,Bob', 'Bob,Robert'], { skipInvalid: true });
    expect(result.rejected).toEqual([
      { row: 4, reason: expect.stringContaining('also in row 5') },
      { row: 5, reason: expect.stringContaining('also in row 4') },
    ]);
    expect(await names()).toEqual(['ann,Ann']);
  });

  test('--replace removes up to 30%, more with --force, and never a skipped row', async () => {
    await people(many(10));
    expect((await refusal(people(many(6), { replace: true }))).detail).toContain('4 of 10 customers');
    expect(await people([...many(6), 'user6,'], { replace: true, skipInvalid: true })).toMatchObject({
      removed: 3,
    });
    expect(await people(many(1), { replace: true, force: true })).toMatchObject({ removed: 6 });
  });

  test.each([[''], ['\n\n'], ['username,name\n'], ['username,name\nann,'], ['[]']])(
    'refuses %j whatever the flags',
    async (file) => {
      await people(['ann,Ann']);
      const { detail } = await refusal(
        send('customers', [file], { replace: true, force: true, skipInvalid: true }),
      );
      expect(detail).toMatch(/empty|no valid rows/);
      expect(await names()).toEqual(['ann,Ann']);
    },
  );

  test('a missing column keeps its values, and an empty cell clears one', async () => {
    await send('customers', ['username,name,email', 'ann,Ann,ann@example.test']);
    expect(await people(['ann,Ann'])).toMatchObject({ unchanged: 1 });
    expect(await send('customers', ['username,name,email', 'ann,Ann,'])).toMatchObject({ changed: 1 });
  });

  test('a hash applies only to a customer without a password, and is never quoted', async () => {
    const withHash = (hash: string) => send('customers', ['username,name,passwordHash', `ann,Ann,"${hash}"`]);
    await people(['ann,Ann']);
    await withHash(await hashSecret('the first password'));
    expect(await withHash(await hashSecret('the second password'))).toMatchObject({ unchanged: 1 });
    expect(await signIn('ann', 'the first password')).toBeLessThan(300);
    expect(JSON.stringify((await refusal(withHash('plain-secret'))).result)).not.toContain('plain-secret');
  });

  test('connections need their customer, and match however the number is written', async () => {
    await people(['ann,Ann']);
    const lines = (...rows: string[]) => send('connections', ['Username;Phone number;Type;Tariff', ...rows]);
    expect((await refusal(lines('eve;0171 3920001;mobile;M'))).message).toContain('"eve" is not a customer');
    await lines('Ann;0171 3920001;Mobile;M');
    expect(await lines('ann;+49 (0)171 392-0001;mobile;L')).toMatchObject({ added: 0, changed: 1 });
  });

  test('text that looks like SQL or COPY data stays text', async () => {
    await people(["ann,'); drop table customers; -- \\. \\t %s"]);
    expect(await names()).toEqual(["ann,'); drop table customers; -- \\. \\t %s"]);
  });

  test('imports at the same time take turns, and each applies whole', async () => {
    const results = await Promise.all(['A', 'B', 'C', 'D'].map((name) => people(many(300, name))));
    expect(results.map(({ added }) => added).sort()).toEqual([0, 0, 0, 300]);
    expect(new Set((await names()).map((entry) => entry.split(',')[1])).size).toBe(1);
  });

  test('a dropped upload changes nothing', async () => {
    const audited = async () =>
      (await server.admin.get<{ items: { path: string; status?: number }[] }>('/audit-log')).items[0];
    const upload = request(`${server.url}/admin/v1/imports/customers?fileName=dropped`, {
      method: 'POST',
      headers: { authorization: `Bearer ${server.admin.token}` },
    });
    upload.write('username,name\nann,Ann\n');
    await expect.poll(async () => (await audited())?.status ?? 'running').toBe('running');
    upload.destroy();
    await once(upload, 'error');
    await expect.poll(async () => (await audited())?.status).toBe(422);
    expect(await names()).toEqual([]);
  });

  test.each([
    ['ann,Ann', { added: 1 }],
    ['ann,', { result: { rejectedCount: 1 } }],
  ])('a long import of %j reports progress, then its outcome', async (row, outcome) => {
    let release = () => {};
    const held = new Promise<void>((resolve) => (release = resolve));
    for (let turn = 0; turn < IMPORT_LIMITS.atOnce; turn++) void withStaging(server.context, () => held);
    const result = importFile(server.admin, 'customers', `username,name\n${row}`, {}, release);
    expect(await result.catch((error: unknown) => error)).toMatchObject(outcome);
  });

  test('each kind needs its own scope', async () => {
    const { token } = await server.admin.post<{ token: string }>('/tokens', {
      name: 'editor',
      scopes: ['content'],
    });
    const editor = new AdminClient(server.url, token);
    const { id } = await people(['ann,Ann']);
    await expect(importFile(editor, 'customers', 'username,name\nbob,Bob')).rejects.toThrow(
      'scope customers',
    );
    await expect(undoImport(editor, id)).rejects.toThrow('scope customers');
    await expect(editor.get('/records/customers')).rejects.toThrow('scope customers');
    expect(await editor.get('/imports')).toEqual({ items: [] });
  });
});

describe('undo', () => {
  test('restores what was added, changed and removed, with the same ids', async () => {
    await people(['ann,Ann', 'bob,Bob']);
    await send('connections', ['username,number,kind,plan', 'bob,NET-1,internet,Fibre']);
    const everything = () =>
      server.context.db
        .selectFrom('accounts')
        .leftJoin('connections', 'accountId', 'accounts.id')
        .selectAll()
        .orderBy('username')
        .execute();
    const before = await everything();
    const { id } = await people(['ann,Anna', 'cy,Cy'], { replace: true, force: true });
    await undoImport(server.admin, id);
    expect(await everything()).toEqual(before);
    await expect(undoImport(server.admin, id)).rejects.toThrow('undone already');
  });

  test('refuses while a later change stands in the way', async () => {
    const first = await people(['ann,Ann']);
    const second = await people(['ann,Anna']);
    const third = await send('connections', ['username,number,kind,plan', 'ann,NET-1,internet,Fibre']);
    await expect(undoImport(server.admin, first.id)).rejects.toThrow(/a later change .*"ann"/);
    await undoImport(server.admin, second.id);
    await expect(undoImport(server.admin, first.id)).rejects.toThrow('now has connections');
    await undoImport(server.admin, third.id);
    await undoImport(server.admin, first.id);
    expect(await names()).toEqual([]);
  });

  test('keeps a password that was set since', async () => {
    await people(['ann,Ann']);
    const { id } = await people(['ann,Anna']);
    await server.admin.put('/customers/ann/password', { password: 'a later password' });
    await undoImport(server.admin, id);
    expect(await names()).toEqual(['ann,Ann']);
    expect(await signIn('ann', 'a later password')).toBeLessThan(300);
  });
});

describe('single records', () => {
  const call = (method: string, path: string, body?: unknown) =>
    server.call(method, `/admin/v1/records/${path}`, { token: server.admin.token, body });

  test('are created, read, changed and deleted under the rules of a file', async () => {
    await people(['ann,Ann']);
    const line = { username: 'ann', number: '0171 3920001', kind: 'mobile', plan: 'M' };
    expect((await call('POST', 'connections', line)).status).toBe(201);
    expect((await call('PATCH', 'connections/01713920001', { plan: 'L' })).body).toMatchObject({
      changed: 1,
    });
    expect((await call('GET', 'connections/+491713920001')).body).toEqual({
      ...line,
      key: '+491713920001',
      number: '+491713920001',
      plan: 'L',
      ...{ postcode: null, city: null, monthlyPrice: null, contractEnd: null },
      ...{ discountEnd: null, blocked: null, roaming: null, spendingCap: null },
    });
    expect(await call('PATCH', 'connections/01713920001', { kind: 'pager' })).toMatchObject({
      status: 422,
      body: { detail: expect.stringContaining('"pager" is not known') },
    });
    expect(await call('PATCH', 'connections/01713920001', { plann: 'S' })).toMatchObject({ status: 422 });
    expect(await call('PATCH', 'connections/01713920001', { number: 'NET-1' })).toMatchObject({
      status: 422,
    });
    expect((await call('DELETE', 'connections/01713920001')).status).toBe(204);
    expect((await call('DELETE', 'connections/01713920001')).status).toBe(404);
  });

  test('keep every one of several simultaneous changes', async () => {
    await people(['ann,Ann', 'bob,Bob']);
    await call('POST', 'connections', { username: 'ann', number: 'NET-1', kind: 'mobile', plan: 'M' });
    const changes = [{ plan: 'L' }, { kind: 'internet' }, { username: 'bob' }];
    const replies = await Promise.all(changes.map((change) => call('PATCH', 'connections/NET-1', change)));
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect((await call('GET', 'connections/NET-1')).body).toMatchObject(Object.assign({}, ...changes));
  });

  /** Renames Ann, while another process writes between the reading of her record and the publishing. */
  async function renameOvertaken(write: () => Promise<unknown>) {
    await people(['ann,Ann']);
    const customers = KINDS.find(({ name }) => name === 'customers');
    const stage = async (run) => {
      await write();
      await customers.stage(run);
    };
    await changeRecord(server.context, { ...customers, stage }, 'test', { name: 'Anne' }, 'ann');
  }

  test('are changed on top of an import that came in between', async () => {
    let imported;
    await renameOvertaken(
      () => (imported ??= send('customers', ['username,name,email', 'ann,Ann,a@example.test'])),
    );
    expect((await call('GET', 'customers/ann')).body).toMatchObject({
      name: 'Anne',
      email: 'a@example.test',
    });
  });

  test('are not brought back by a change that their deletion overtook', async () => {
    await expect(renameOvertaken(() => call('DELETE', 'customers/ann'))).rejects.toMatchObject({
      kind: 'not-found',
    });
    expect(await names()).toEqual([]);
  });

  test('refuse a change that is overtaken again and again', async () => {
    let count = 0;
    const write = () =>
      server.context.db
        .updateTable('accounts')
        .set({ name: `Other ${++count}` })
        .execute();
    await expect(renameOvertaken(write)).rejects.toMatchObject({ code: 'record-busy' });
    expect(await names()).toEqual([`ann,Other ${count}`]);
  });

  test('are listed in pages, without secrets', async () => {
    await people(many(5));
    const listed = await server.admin.all('/records/customers?limit=2');
    expect(listed).toEqual(
      [0, 1, 2, 3, 4].map((index) => ({
        key: `user${index}`,
        username: `user${index}`,
        name: 'Name',
        state: 'active',
        ...{ email: null, language: null, address: null, postcode: null, city: null },
      })),
    );
  });
});

test('the command imports, refuses, lists and undoes', async () => {
  const args = ['import', 'customers', '-', '--json', '--map', 'username=Who', '--set', 'name=Unknown'];
  const [applied, refused] = await Promise.all([
    server.telecare(args, 'Who\nann\n'),
    server.telecare(args, 'Who,email\nbob,nope\n'),
  ]);
  expect(refused.code).toBe(1);
  expect(JSON.parse(refused.stdout)).toMatchObject({ id: null, rejected: [{ row: 2 }] });
  expect(applied.code).toBe(0);
  const { id } = JSON.parse(applied.stdout);
  expect(await names()).toEqual(['ann,Unknown']);

  const [list, undone] = await Promise.all([
    server.telecare(['import', 'list', '--json']),
    server.telecare(['import', 'undo', id]),
  ]);
  expect(JSON.parse(list.stdout)[0]).toMatchObject({ id, kind: 'customers', added: 1 });
  expect(undone.code).toBe(0);
  expect(await names()).toEqual([]);
});

test('a job drops old history and what a killed server left staged', async () => {
  const { id } = await people(['ann,Ann']);
  await new Staging(server.context).create('rows', { row: 'integer' });
  await pruneImports.run(server.context, {});
  expect(await stagedTables()).toBe(1);

  const later = new Date(server.context.now().getTime() + 91 * DAY);
  await pruneImports.run({ ...server.context, now: () => later }, {});
  expect(await stagedTables()).toBe(0);
  expect(await server.context.db.selectFrom('importChanges').selectAll().execute()).toEqual([]);
  await expect(undoImport(server.admin, id)).rejects.toThrow('There is no import');
});
