import { sql } from 'kysely';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { asCorrected } from '../../storage/imports/corrections';
import { onPostgres } from '../../testing/test-database';
import { useTestServer } from '../../testing/test-server';
import { currency, day, identifier, money, text } from './cells';
import { customerField } from './common-fields';
import { undoImport } from './history';
import type { ImportKind } from './kind';
import { KINDS } from './kinds';
import { changeRecord, deleteRecord, readRecord } from './records';
import { runImport } from './run-import';
import { tableKind } from './table-kind';

const server = useTestServer();
const query = async (statement: string) => (await sql.raw<any>(statement).execute(server.context.db)).rows; // eslint-disable-line @typescript-eslint/no-explicit-any
const run = (kind: ImportKind, file: string, options = {}) =>
  runImport(server.context, kind, [Buffer.from(file)], { actor: 'test', options });
const undo = (kind: ImportKind, { id }: { id: string | null }) =>
  undoImport(server.context, kind, Number(id));
const refusal = (attempt: Promise<unknown>) =>
  attempt.then(
    () => expect.unreachable('it was not refused'),
    (error) => ({ message: error.message, ...error.details?.extra }),
  );

beforeAll(() =>
  query(`
    create table slips (
      id bigint generated always as identity primary key, slip text not null unique,
      account_id bigint not null references accounts on delete cascade,
      due date not null, currency text not null, lines jsonb not null, total bigint not null, seen integer not null default 0);
    create table slip_payments (slip_id bigint not null references slips, at timestamptz not null);
    create table desks (id text primary key, note text, state text not null default 'open', exported jsonb);
    create table desk_bookings (desk_id text not null references desks);
    create table rooms (id text primary key, name text not null);
    create table talks (id text primary key, room_id text not null references rooms on delete cascade, hour integer not null)`),
);

describe('a kind whose rows are grouped', () => {
  const slips = tableKind({
    name: 'slips',
    scope: 'billing',
    table: 'slips',
    noun: ['slip', 'slips'],
    key: ['slip'],
    fields: {
      slip: { type: identifier() },
      username: customerField,
      due: { type: day },
      currency: { type: currency },
      description: { type: text() },
      amount: { type: money() },
      statedTotal: { type: money(), optional: true, column: false },
    },
    group: {
      perRow: ['description', 'amount'],
      aggregates: {
        lines: sql`jsonb_agg(jsonb_build_object('description', r.description, 'amount', r.amount) order by r.row)`,
        total: sql`sum(r.amount)::bigint`,
      },
    },
    checks: [
      { when: sql`s.stated_total <> s.total`, reason: sql`format('The lines of %s do not add up.', s.slip)` },
    ],
    notices: [
      {
        what: 'amount',
        columns: ['total'],
        ofThem: { are: 'already paid', when: sql`exists (select from slip_payments where slip_id = t.id)` },
      },
    ],
    undoBlock: {
      because: 'a payment has since been made',
      when: (importedAt) =>
        sql`exists (select from slip_payments where slip_id = t.id and at >= ${importedAt})`,
    },
    afterChange: async (trx, keys) =>
      void (await sql`update slips t set seen = seen + 1 from ${keys} k where k.slip = t.slip`.execute(trx)),
    show: (shown, stored) => ({
      ...shown,
      lines: (stored.lines as { amount: number }[]).map((line) => ({ ...line, amount: line.amount / 100 })),
    }),
  });
  const customers = KINDS[0]!;
  const file = (...rows: string[]) =>
    ['slip,username,due,currency,description,amount,statedTotal', ...rows].join('\n');
  const line = (slip: string, amount: string, rest = '') =>
    `${slip},ann,2027-02-01,EUR,Line,${amount},${rest}`;
  const totals = async () =>
    Object.fromEntries((await query('select slip, total from slips')).map((row) => [row.slip, row.total]));
  const payment = (slip: string) =>
    `insert into slip_payments select id, '${server.clock.now().toISOString()}' from slips where slip = '${slip}'`;

  beforeEach(async () => {
    await query('delete from slip_payments; delete from slips');
    await run(customers, 'username,name\nann,Ann\nbob,Bob');
  });

  test('gathers rows that are not adjacent, in file order', async () => {
    const result = await run(slips, file(line('A', '1.10', '3.40'), line('B', '5'), line('A', '2.30')));
    expect(result).toMatchObject({ added: 2, rejected: [] });
    expect(await query("select total, lines, seen from slips where slip = 'A'")).toEqual([
      {
        total: 340,
        seen: 1,
        lines: [
          { description: 'Line', amount: 110 },
          { description: 'Line', amount: 230 },
        ],
      },
    ]);
  });

  test('one bad row rejects its whole record, and spares it from --replace', async () => {
    await run(slips, file(line('A', '9'), line('E', '1')));
    const rows = [
      line('A', '1'),
      line('B', '5'),
      line('A', 'x'),
      line('C', '1', '2'),
      line('D', '1'),
      line('D', '1').replace('ann', 'bob'),
      line('F', '1').replace('ann', 'eve'),
    ];
    const result = await run(slips, file(...rows), { skipInvalid: true, replace: true, force: true });
    expect(result.rejected).toEqual([
      { row: 4, reason: expect.stringMatching(/"amount": "x".*whole slip "A" is left out/) },
      { row: 5, reason: 'The lines of C do not add up.' },
      { row: 6, reason: expect.stringContaining('differ in username') },
      { row: 8, reason: expect.stringContaining('"eve" is not a customer') },
    ]);
    expect(await totals()).toEqual({ A: 900, B: 500 });
  });

  test('a row without its key is never skipped, since some record would lack it', async () => {
    const { message } = await refusal(run(slips, file(line('A', '1'), line('', '2')), { skipInvalid: true }));
    expect(message).toContain('Row 3 cannot be skipped');
  });

  test('a dry run says how many changed records are paid', async () => {
    await run(slips, file(line('A', '1'), line('B', '1')));
    await query(payment('A'));
    const { notices } = await run(slips, file(line('A', '2'), line('B', '2')), { dryRun: true });
    expect(notices).toEqual(['2 slips change amount, 1 of them already paid']);
    expect(await totals()).toEqual({ A: 100, B: 100 });
  });

  test('a payment keeps its record and its customer, and stops an undo', async () => {
    await run(slips, file(line('A', '1'), line('B', '1')));
    const second = await run(slips, file(line('A', '2')));
    await query(payment('A'));
    expect((await refusal(undo(slips, second))).message).toContain('a payment has since been made');

    const replaced = await run(slips, file(line('C', '1')), { replace: true, force: true });
    expect(replaced.notices).toContain('1 slip stays, since it has slip payments');
    expect(await run(customers, 'username,name\nbob,Bob', { replace: true, force: true })).toMatchObject({
      removed: 0,
    });
    await expect(deleteRecord(server.context, customers, 'test', 'ann')).rejects.toThrow('has slip payments');
    expect(await totals()).toEqual({ A: 200, C: 100 });
  });

  test('undo brings back a customer with everything that went with them', async () => {
    await run(slips, file(line('A', '1')));
    const before = await query('select * from slips');
    const removal = await run(customers, 'username,name\nbob,Bob', { replace: true, force: true });
    expect(removal.notices).toEqual(['1 customer disappears, with its slips']);
    expect(await totals()).toEqual({});
    await undo(customers, removal);
    expect(await query('select * from slips')).toEqual(before);
  });

  test('a single record is read and changed with its lines', async () => {
    await run(slips, file(line('A', '1.10'), line('A', '2')));
    expect(await readRecord(server.context, slips, 'A')).toMatchObject({
      key: 'A',
      username: 'ann',
      lines: [{ amount: 1.1 }, { amount: 2 }],
    });
    await changeRecord(server.context, slips, 'test', { due: '2027-03-01' }, 'A');
    expect(await query('select due, total from slips')).toEqual([{ due: '2027-03-01', total: 310 }]);
  });

  // It needs two connections at once, and the embedded database has one.
  if (onPostgres)
    test('a removal waits for a payment in progress, and then keeps the record', async () => {
      await run(slips, file(line('A', '1')));
      const { replacing } = await server.context.db.transaction().execute(async (trx) => {
        await sql.raw(payment('A')).execute(trx);
        const replacing = run(slips, file(line('B', '1')), { replace: true, force: true });
        await expect
          .poll(() =>
            query(
              "select 1 from pg_stat_activity where wait_event_type = 'Lock' and datname = current_database()",
            ),
          )
          .toHaveLength(1);
        return { replacing };
      });
      expect(await replacing).toMatchObject({ added: 1, removed: 0 });
    });
});

describe('a kind with its own reader and two tables', () => {
  const talks: ImportKind = {
    name: 'talks',
    scope: 'content',
    targets: [
      { table: 'rooms', noun: ['room', 'rooms'], key: ['id'], columns: ['name'], isSupporting: true },
      {
        table: 'talks',
        noun: ['talk', 'talks'],
        key: ['id'],
        columns: ['room_id', 'hour'],
        covers: (staging) => sql`t.room_id in (select id from ${staging.table('rooms')})`,
      },
    ],
    async stage({ source, staging }) {
      let content = '';
      for await (const piece of source.text()) content += piece;
      const entries = content.split(' ').map((entry) => entry.split('@'));
      const common = { row: 'integer', problem: 'text', id: 'text' };
      const rooms = await staging.create('rooms', { ...common, name: 'text' });
      const slots = await staging.create('talks', { ...common, room_id: 'text', hour: 'integer' });
      await rooms.write(
        [...new Set(entries.map(([room]) => room))].map((room) => [0, null, room, `Room ${room}`]),
      );
      await slots.write(entries.map(([room, hour], index) => [index + 1, null, null, room, hour]));
      await rooms.close();
      await slots.close();
    },
    async match(trx, { staging }) {
      await sql`
        update ${staging.table('talks')} s set id = coalesce(
          (select id from talks t where t.room_id = s.room_id and abs(t.hour - s.hour) <= 1), s.room_id || s.hour)`.execute(
        trx,
      );
    },
  };
  const guide = async () =>
    (await query('select id, hour from talks order by id')).map(({ id, hour }) => `${id}@${hour}`);

  test('matches ids, replaces only what it covers, and undoes both tables', async () => {
    expect(await run(talks, 'a@9 a@14 b@9')).toMatchObject({ added: 3 });
    const second = await run(talks, 'a@10 c@8');
    expect(second).toMatchObject({ added: 1, changed: 1, removed: 1 });
    expect(await guide()).toEqual(['a9@10', 'b9@9', 'c8@8']);

    await undo(talks, second);
    expect(await guide()).toEqual(['a14@14', 'a9@9', 'b9@9']);
    expect(await query('select id from rooms order by id')).toEqual([{ id: 'a' }, { id: 'b' }]);
  });
});

describe('a kind that staff correct, and whose records may have to stay', () => {
  const desks = tableKind({
    name: 'desks',
    scope: 'content',
    table: 'desks',
    noun: ['desk', 'desks'],
    key: ['id'],
    fields: {
      id: { type: identifier() },
      note: { type: text(), optional: true },
      state: { type: text(), default: 'open' },
    },
    correctable: ['note'],
    spared: sql`t.id = 'spared'`,
    insteadOfRemoval: { set: { state: sql`'closed'` }, notice: ['is closed', 'are closed'] },
    skips: [{ when: sql`s.id = 'gone'`, reason: sql`'It has gone.'` }],
    undoDepth: 4,
  });
  const load = (rows: string, options = {}) => run(desks, `id,note\n${rows}`, options);
  const correct = (note: unknown) => changeRecord(server.context, desks, 'test', { note }, 'a');
  const note = async () => (await readRecord(server.context, desks, 'a')).note;
  beforeEach(() => query('delete from desk_bookings; delete from desks'));

  test.each(['old', ''])('a correction of "%s" stands until the export changes that field', async (old) => {
    await load(`a,${old}`);
    await correct('first');
    await correct('second');
    expect(await load(`a,${old}`)).toMatchObject({ changed: 0 });
    await run(desks, 'id,state\na,open');
    expect(await note()).toBe('second');
    const changed = await load('a,new');
    expect(await note()).toBe('new');
    await undo(desks, changed);
    await load(`a,${old}`);
    expect(await note()).toBe('second');
    await load('a,new');
    await load(`a,${old}`);
    expect(await note()).toBe(old || null);
    expect(
      await query("select data from events where type = 'record.corrected' order by id desc limit 1"),
    ).toEqual([{ data: { kind: 'desks', key: 'a', changes: { note: 'second' } } }]);
  });

  test('so does one made outside the imports', async () => {
    await load('a,old');
    await sql`update desks set note = 'mine', exported = ${asCorrected('note')}`.execute(server.context.db);
    await load('a,old');
    expect(await note()).toBe('mine');
  });

  test('a list or object is no value, and clears nothing', async () => {
    await load('a,old');
    for (const value of [['x'], { text: 'x' }]) await expect(correct(value)).rejects.toThrow('Give text');
    expect(await note()).toBe('old');
  });

  test('--replace closes what it cannot remove, spares some, and is undone', async () => {
    await load('a,\nbooked,\nfree,\nspared,');
    await query("insert into desk_bookings values ('booked')");
    const states = async () =>
      (await query('select id, state from desks order by id')).map(Object.values).join(' ');
    await expect(load('a,\nfree,\nspared,', { replace: true, dryRun: true })).resolves.toMatchObject({
      changed: 1,
    });
    const result = await load('a,\ngone,', { replace: true, force: true });
    expect(result).toMatchObject({ changed: 1, removed: 1, warnings: [{ row: 3, reason: 'It has gone.' }] });
    expect(result.notices).toContain('1 desk is closed');
    expect(await states()).toBe('a,open booked,closed spared,open');
    await undo(desks, result);
    expect(await states()).toBe('a,open booked,open free,open spared,open');
  });

  test('undo goes in order, even where a record has been deleted since', async () => {
    const imported = await load('a,old');
    const corrected = await correct('new');
    await deleteRecord(server.context, desks, 'test', 'a');
    await expect(undo(desks, imported)).rejects.toThrow('a later change stands in the way');
    const [deletion] = await query('select max(id)::text as id from imports');
    for (const step of [deletion, corrected, imported]) await undo(desks, step);
    expect(await query('select from desks')).toEqual([]);
  });

  test('only the latest imports keep what undo needs', async () => {
    const results = [];
    for (let hour = 0; hour < 9; hour++) results.push(await load(`a,${hour}`));
    expect(await query("select from import_changes where table_name = 'desks'")).toHaveLength(4);
    for (const result of results.slice(5).reverse()) await undo(desks, result);
    await expect(undo(desks, results[4]!)).rejects.toThrow('only the latest 4');
  });
});
