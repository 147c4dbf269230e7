import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, describe, expect, onTestFinished, test } from 'vitest';
import { importFile, importRecords, undoImport } from '../cli/import-client';
import { useTestServer } from '../testing/test-server';
import { DAY } from '../utils/durations';

const server = useTestServer();
afterEach(() => server.clock.reset());

async function publish(id, more = {}) {
  const contest = {
    id,
    title: id,
    prize: 'A tablet',
    rules: 'One entry each.',
    endsAt: new Date(Date.now() + DAY),
    ...more,
  };
  await importRecords(server.admin, 'contests', [contest]);
  return contest;
}
const enter = (id, { token }) => server.call('POST', `/v1/contests/${id}/entry`, { token });
const read = async (id, token = undefined) =>
  (await server.call('GET', `/v1/contests/${id}`, { token })).body;
const entries = async (id) => (await server.admin.all('/draws')).find((contest) => contest.id === id).entries;

describe('contests', () => {
  test('twenty simultaneous entries make one, which only its customer sees', async () => {
    await publish('rush');
    const customer = await server.addCustomer([]);
    expect((await enter('rush', { token: undefined })).status).toBe(401);
    const replies = await Promise.all(Array.from({ length: 20 }, () => enter('rush', customer)));
    expect(new Set(replies.map(({ status, body }) => `${status} ${body.ticket}`)).size).toBe(1);
    expect(await entries('rush')).toBe(1);
    expect((await read('rush', customer.token)).entered).toBe(true);
    const list = await server.call('GET', '/v1/contests');
    expect(list.body.items).toMatchObject([{ entered: false, disclaimer: expect.stringContaining('Apple') }]);
    expect(list.headers.get('cache-control')).toBe('no-store');
  });

  test("an entry a second after the end is refused, whatever the phone's clock says", async () => {
    const { endsAt } = await publish('late');
    const { token } = await server.addCustomer([]);
    server.clock.set(new Date(endsAt.getTime() + 1000));
    const refused = await server.call('POST', '/v1/contests/late/entry', {
      token,
      headers: { date: new Date().toUTCString() },
    });
    expect([refused.status, refused.body.code]).toEqual([409, 'contest-closed']);
    expect([(await read('late')).state, await entries('late')]).toEqual(['closed', 0]);
  });

  test('a draw happens once, after the end, and can be checked even when an entrant has left', async () => {
    const contest = await publish('drawn', { winners: 2 });
    const customers = await Promise.all([1, 2, 3, 4].map(() => server.addCustomer([])));
    for (const customer of customers) await enter('drawn', customer);
    const { commitment } = await read('drawn');
    await expect(server.admin.post('/draws/drawn')).rejects.toThrow('open until');
    expect((await server.call('GET', '/v1/contests/drawn/draw')).status).toBe(404);

    server.clock.advance(2 * DAY);
    const [draw, again] = await Promise.all([
      server.admin.post('/draws/drawn'),
      server.admin.post('/draws/drawn'),
    ]);
    expect(again).toEqual(draw);
    const winners = draw.items.map((winner) => winner.username);
    expect(new Set(winners).size).toBe(2);
    for (const { username, token } of customers) {
      expect(await read('drawn', token)).toMatchObject({ state: 'drawn', won: winners.includes(username) });
    }
    await expect(importRecords(server.admin, 'contests', [{ ...contest, prize: 'A pen' }])).rejects.toThrow(
      'has been drawn',
    );
    expect((await importRecords(server.admin, 'contests', [contest])).unchanged).toBe(1);

    await server.context.db.deleteFrom('people').where('id', '=', customers[0].id).execute();
    const record = (await server.call('GET', '/v1/contests/drawn/draw')).body;
    expect(record.commitment).toBe(commitment);
    expect(JSON.stringify(record)).not.toContain('customer');
    const folder = await mkdtemp(join(tmpdir(), 'draw-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    await writeFile(join(folder, 'record.json'), JSON.stringify(record));
    expect((await server.telecare(['contest', 'verify', join(folder, 'record.json')])).stdout).toContain(
      '2 of 4',
    );
  });

  test("undoing a customer's removal gives them their ticket back", async () => {
    await publish('returning');
    const customer = await server.addCustomer();
    const { ticket } = (await enter('returning', customer)).body;
    await server.admin.delete(`/records/customers/${customer.username}`);
    await undoImport(server.admin, (await server.admin.get('/imports?limit=1')).items[0].id);
    expect((await enter('returning', customer)).body.ticket).toBe(ticket);
    expect(await entries('returning')).toBe(1);
  });

  test("a removed customer's ticket cannot win, and their return leaves the record whole", async () => {
    await publish('gone', { winners: 2 });
    const [stays, leaves] = [await server.addCustomer([]), await server.addCustomer([])];
    const { ticket } = (await enter('gone', stays)).body;
    await enter('gone', leaves);
    await server.admin.delete(`/records/customers/${leaves.username}`);
    server.clock.advance(DAY + 1000);
    expect((await server.admin.post('/draws/gone')).items).toMatchObject([{ username: stays.username }]);
    await undoImport(server.admin, (await server.admin.get('/imports?limit=1')).items[0].id);
    expect(await server.admin.get('/draws/gone')).toMatchObject({
      tickets: [ticket],
      winningTickets: [ticket],
    });
  });

  test('the export keeps a name from becoming a formula', async () => {
    await publish('export');
    const customer = await server.addCustomer([]);
    await server.context.db
      .updateTable('people')
      .set({ name: '=1+1' })
      .where('id', '=', customer.id)
      .execute();
    const { ticket } = (await enter('export', customer)).body;
    const { stdout } = await server.telecare(['contest', 'entries', 'export']);
    expect(stdout).toContain(
      `ticket,username,name,email,enteredAt,place\n${ticket},${customer.username},'=1+1,`,
    );
  });

  test('only the winner is told, once', async () => {
    await publish('told');
    const entrants = [await server.addCustomer([]), await server.addCustomer([])];
    for (const entrant of entrants) await enter('told', entrant);
    server.clock.advance(DAY + 1000);
    await server.admin.post('/draws/told');
    const [winner] = (await server.admin.post('/draws/told')).items;
    for (const { username, token } of entrants) {
      const { items } = (await server.call('GET', '/v1/notifications', { token })).body;
      const won = items.filter(({ kind }) => kind === 'contest-won');
      expect(won).toMatchObject(username === winner.username ? [{ path: '/help/contests/told' }] : []);
    }
  });

  test('a row without an id never takes over the entrants of another contest of its title', async () => {
    const send = (endsAt) => publish(undefined, { title: 'Monthly', endsAt });
    const monthly = async () => (await server.admin.all('/draws')).filter(({ title }) => title === 'Monthly');
    await send('2041-01-30');
    await send('2041-01-31');
    const [{ id }, ...others] = await monthly();
    expect(others).toEqual([]);
    await enter(id, await server.addCustomer([]));
    await expect(send('2041-02-28')).rejects.toThrow(`give the id "${id}"`);

    server.clock.set(new Date('2041-02-01T12:00:00Z'));
    for (const endsAt of ['2041-02-28', '2041-01-31', '2041-02-28']) await send(endsAt);
    expect((await monthly()).map(({ state, entries }) => `${state} ${entries}`).sort()).toEqual([
      'closed 1',
      'open 0',
    ]);
  });

  test("a day without a time runs to its end in the operator's time zone", async () => {
    await publish('day', { endsAt: '2040-06-30' });
    expect(Date.parse('2040-06-30T22:00:00Z') - Date.parse((await read('day')).endsAt)).toBeOneOf([
      0, 1, 1000,
    ]);
  });
});

describe('FAQs', () => {
  test('are served in the order of the file, and found again without an id', async () => {
    const file = (answer) =>
      `Kategorie;Frage;Antwort;Sprache\nFestnetz;Zuerst?;"1. Eins\n2. Zwei";Deutsch\nTV;Another <b>one</b>?;${answer};\n`;
    await importFile(server.admin, 'faqs', file('Old'));
    await server.call('GET', '/v1/faqs');
    expect(await importFile(server.admin, 'faqs', file('New'))).toMatchObject({
      added: 0,
      changed: 1,
      unchanged: 1,
    });
    expect((await server.call('GET', '/v1/faqs')).body.items).toEqual([
      {
        id: expect.any(String),
        category: 'telephony',
        question: 'Zuerst?',
        answer: '1. Eins\n2. Zwei',
        language: 'de',
      },
      { id: expect.any(String), category: 'tv', question: 'Another <b>one</b>?', answer: 'New' },
    ]);
  });

  test('about billing stand apart from those that the 1.0.0 app reads, and link only to screens', async () => {
    const faq = {
      id: 'debit',
      category: 'Rechnung',
      question: 'Debit?',
      answer: 'Yes.',
      link: '/account/bills',
    };
    await importRecords(server.admin, 'faqs', [faq]);
    const { items, accountItems } = (await server.call('GET', '/v1/faqs')).body;
    expect(items.map(({ id }) => id)).not.toContain('debit');
    expect(accountItems).toEqual([{ ...faq, category: 'billing' }]);
    const elsewhere = { ...faq, link: 'https://x.example' };
    await expect(importRecords(server.admin, 'faqs', [elsewhere])).rejects.toThrow(/not a screen/);
  });

  test('and searches that failed are counted by day, without what could name someone', async () => {
    await importRecords(server.admin, 'faqs', [
      { id: 'vote', category: 'tv', question: 'Why?', answer: 'So.' },
    ]);
    const post = async (path, body) => (await server.call('POST', `/v1${path}`, { body })).status;
    for (const helped of [false, false, true]) await post('/faqs/vote/votes', { helped });
    expect(await post('/faqs/none/votes', { helped: true })).toBe(404);
    for (const query of [
      'eSIM',
      ' esim ',
      '5G',
      '5g router',
      'ann@example.org',
      '0171 3920011',
      'Beispielweg 1',
    ])
      expect(await post('/empty-searches', { area: 'faqs', query })).toBe(204);

    const counts = async (days) => [
      (await server.admin.get(`/faq-scores?days=${days}`)).items,
      (await server.admin.get(`/empty-searches?days=${days}`)).items,
    ];
    server.clock.advance(3 * DAY);
    expect(await counts(7)).toEqual([
      [{ id: 'vote', category: 'tv', question: 'Why?', helped: 1, notHelped: 2 }],
      [
        { area: 'faqs', query: 'esim', count: 2 },
        { area: 'faqs', query: '5g router', count: 1 },
      ],
    ]);
    expect(await counts(2)).toEqual([[], []]);
  });
});
