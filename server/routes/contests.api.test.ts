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
});
