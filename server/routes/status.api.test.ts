import { beforeEach, describe, expect, test } from 'vitest';
import type { StaffReport } from '../../src/shared/contract/status';
import { useTestServer } from '../testing/test-server';
import { DAY, HOUR } from '../utils/durations';

const server = useTestServer();
beforeEach(() => server.clock.reset());

describe('service status', () => {
  const shown = async (id) =>
    (await server.call('GET', '/v1/status')).body.items.find((notice) => notice.id === id);

  test('guests see an outage as staff publish, update and resolve it, and for a day after', async () => {
    await server.telecare([
      'status',
      'publish',
      'INC-1',
      'Cable cut',
      '--service',
      'internet',
      'tv',
      '--area',
      'Köln',
    ]);
    const published = await shown('INC-1');
    expect(published).toMatchObject({
      kind: 'outage',
      title: 'Cable cut',
      services: ['internet', 'tv'],
      areas: ['Köln'],
    });

    server.clock.advance(HOUR);
    await server.admin.put('/notices/INC-1', {
      title: { en: 'Being mended', de: 'In Reparatur' },
      services: ['tv'],
    });
    expect(await shown('INC-1')).toMatchObject({
      title: { de: 'In Reparatur' },
      startsAt: published.startsAt,
    });

    await server.admin.post('/notices/INC-1/resolution');
    expect(await shown('INC-1')).toHaveProperty('resolvedAt');
    server.clock.advance(DAY + HOUR);
    expect(await shown('INC-1')).toBeUndefined();
  });

  test('planned work needs a start before its end, and can be withdrawn', async () => {
    const work = { kind: 'planned', title: 'Mast', services: ['mobile'], endsAt: '2099-01-01T05:00:00Z' };
    const publish = (startsAt?: string) => server.admin.put('/notices/work', { ...work, startsAt });
    await expect(publish()).rejects.toThrow('needs a start');
    await expect(publish('2099-01-01T06:00:00Z')).rejects.toThrow('after the start');
    await publish('2099-01-01T02:00:00+01:00');
    expect((await shown('work')).startsAt).toBe('2099-01-01T01:00:00.000Z');
    await server.admin.delete('/notices/work');
    expect(await shown('work')).toBeUndefined();
  });
});

describe('reports', () => {
  async function reporter() {
    const customer = await server.addCustomer(['internet']);
    const { token } = customer;
    const fault = {
      kind: 'fault',
      connectionId: String(customer.connections[0]!.id),
      description: 'No light on the router',
    };
    return {
      ...customer,
      fault,
      send: (fields = {}, key = 'key') =>
        server.call('POST', '/v1/reports', {
          token,
          body: { ...fault, ...fields },
          headers: { 'idempotency-key': key },
        }),
      mine: async () => (await server.call('GET', '/v1/reports', { token })).body.items,
    };
  }

  test('a retried report appears once, reaches the operator once, and its text stays text', async () => {
    const customer = await reporter();
    const description = `<script>alert(1)</script>'); drop table reports; -- javascript:x`;
    const replies = await Promise.all(
      Array.from({ length: 8 }, () => customer.send({ description, area: 'Köln' })),
    );
    expect(replies.map(({ status }) => status)).toEqual(Array(8).fill(201));
    expect(await customer.mine()).toMatchObject([
      { description, state: 'received', subject: { area: 'Köln' } },
    ]);

    const events = await server.admin.all<{ data: StaffReport }>('/events');
    expect(events.filter(({ data }) => data.username === customer.username)).toHaveLength(1);
    const delivered = () =>
      server.sandbox.backOffice.received.find(({ data }) => data.username === customer.username);
    await expect
      .poll(delivered, { timeout: 30_000 })
      .toMatchObject({ type: 'report.created', data: { description } });
  });

  test("staff's replies and the state come back, a repeated reply once", async () => {
    const customer = await reporter();
    const { id } = (await customer.send()).body;
    await server.admin.post(`/reports/${id}/updates`, { reply: 'An engineer is coming.' });
    await server.admin.post(`/reports/${id}/updates`, { reply: 'An engineer is coming.' });
    expect(await customer.mine()).toMatchObject([
      { state: 'in-progress', replies: [{ body: 'An engineer is coming.' }] },
    ]);
    await server.telecare(['reports', 'answer', id, 'Mended.', '--state', 'resolved']);
    expect(await customer.mine()).toMatchObject([{ state: 'resolved', replies: [{}, { body: 'Mended.' }] }]);
    expect(await server.admin.all('/reports?state=resolved')).toMatchObject([
      { id, username: customer.username },
    ]);
  });

  test("a report is never taken under another account, or about another's line", async () => {
    const [writer, other] = [await reporter(), await reporter()];
    expect((await other.send({ author: String(writer.id) })).body).toMatchObject({
      status: 403,
      code: 'other-account',
    });
    expect((await other.send(writer.fault)).status).toBe(404);
    await writer.send({ author: String(writer.id) });
    expect(await other.mine()).toEqual([]);
  });

  test('its length is counted in trimmed characters, with an emoji as one', async () => {
    const customer = await reporter();
    const short = await customer.send({ description: `  ${'📶'.repeat(9)}  ` });
    expect(short.body.errors).toMatchObject([
      { field: 'description', message: 'Use at least 10 characters.' },
    ]);
    expect((await customer.send({ description: '📶'.repeat(2001) })).status).toBe(422);
    expect((await customer.send({ description: '📶'.repeat(2000) })).status).toBe(201);
  });

  test('a question follows its bill line when the bill is reissued', async () => {
    const [customer, other] = [await reporter(), await reporter()];
    const lines = JSON.stringify([
      { description: 'Plan', amount: 3000 },
      { description: 'Roaming', amount: 1250 },
    ]) as never;
    const bill = {
      number: 'R-1',
      accountId: customer.id,
      period: '2026-12',
      dueDate: '2027-01-15',
      currency: 'EUR',
      total: 4250,
      lines,
    };
    const { id } = await server.context.db
      .insertInto('bills')
      .values(bill)
      .returning('id')
      .executeTakeFirstOrThrow();
    const question = { kind: 'bill', billId: String(id), line: 0 };
    const seen = { description: 'Roaming', amount: '12.50' };

    expect((await customer.send({ ...question, seen })).body.subject).toMatchObject({
      bill: 'R-1',
      line: 1,
      ...seen,
    });
    expect((await customer.send({ ...question, seen: { ...seen, amount: '99.00' } }, 'b')).body.code).toBe(
      'bill-changed',
    );
    expect((await customer.send({ ...question, line: 2 }, 'c')).status).toBe(404);
    expect((await other.send(question)).status).toBe(404);
  });
});
