import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { usualResult } from '../../sandbox/stand-ins/provisioning';
import type { Order } from '../../src/shared/contract/orders';
import { importFile, importRecords } from '../cli/import-client';
import { remindOfOverdueOrders } from '../services/orders/orders';
import { useTestServer } from '../testing/test-server';
import { DAY, MINUTE } from '../utils/durations';

const server = useTestServer();
const WAIT = { timeout: 30_000 };
const item = (code, fields = {}) => ({
  code,
  kind: 'mobile',
  name: code,
  description: 'Made up',
  monthlyPrice: '9.00',
  ...fields,
});
const stock = (...items) => importRecords(server.admin, 'services', items);

beforeAll(() => stock(item('DATA'), item('ROAM'), item('SPORT', { kind: 'tv' })));
beforeEach(() => {
  server.clock.reset();
  Object.assign(server.sandbox.provisioning, { delayMs: 0, decide: () => undefined });
});

async function shopper(code = 'DATA') {
  const customer = await server.addCustomer();
  const { token } = customer;
  const { number } = customer.connections[0]!;
  const list = async () => (await server.call('GET', '/v1/services', { token })).body.items;
  const path = `/v1/services/${(await list()).find((service) => service.code === code).id}`;
  const keyed = (key) => (key ? { 'idempotency-key': key } : undefined);
  return {
    ...{ ...customer, number, path, list },
    read: async () => (await server.call('GET', path, { token })).body,
    activate: (key?: string, monthlyPrice = '9.00') =>
      server.call('POST', `${path}/activation`, { token, body: { monthlyPrice }, headers: keyed(key) }),
    deactivate: (key?: string) => server.call('POST', `${path}/deactivation`, { token, headers: keyed(key) }),
    orders: async () => (await server.admin.all<Order>('/orders')).filter((order) => order.number === number),
    events: async (type) =>
      (await server.admin.all<{ type: string; data: Order }>('/events')).filter(
        (event) => event.type === type && event.data.number === number,
      ),
  };
}

const settle = (placed, state, reason?: string) =>
  server.call('POST', `/admin/v1/orders/${placed.body.order.id}/result`, {
    token: server.admin.token,
    body: { state, reason },
  });

describe('connections and services', () => {
  test("each connection is offered its own kind's services, page by page", async () => {
    const { token, connections } = await server.addCustomer(['mobile', 'tv', 'fixed']);
    const listed = (await server.call('GET', '/v1/connections', { token })).body.items;
    expect(listed).toEqual(
      connections.map(({ id, number, kind, plan }) => ({
        id: String(id),
        number,
        displayNumber: expect.stringMatching(/^\+49 \d+ \d+$/),
        kind,
        plan,
      })),
    );

    const first = (await server.call('GET', '/v1/services?limit=2', { token })).body;
    const second = (await server.call('GET', `/v1/services?limit=2&cursor=${first.next}`, { token })).body;
    expect([...first.items, ...second.items]).toMatchObject([
      { connectionId: listed[0].id, monthlyPrice: '9.00', state: 'available' },
      { connectionId: listed[0].id },
      { connectionId: listed[1].id, code: 'SPORT' },
    ]);
    expect(second.next).toBeUndefined();
  });

  test("nobody can see or order on another's connection", async () => {
    const owner = await shopper();
    const { token } = await server.addCustomer();
    const body = { monthlyPrice: '9.00' };
    expect((await server.call('GET', owner.path, { token })).status).toBe(404);
    expect((await server.call('POST', `${owner.path}/activation`, { token, body })).status).toBe(404);
    expect((await server.call('POST', `${owner.path}/deactivation`, { token })).status).toBe(404);
    expect((await server.call('POST', `${owner.path}/activation`, { body })).status).toBe(401);
    expect((await server.call('GET', '/v1/services/1-x', { token })).status).toBe(404);
    expect(await owner.orders()).toEqual([]);
  });

  test('the quote has the part month and, once there is a bill, the next one without its one-off charges', async () => {
    server.clock.set('2026-11-20T23:30:00Z');
    const customer = await shopper();
    expect((await customer.read()).quote).toEqual({
      partMonth: '3.00',
      from: '2026-11-21',
      until: '2026-11-30',
    });

    const lines = [
      { description: 'Plan', amount: 3000 },
      { description: 'Loyalty', amount: -500 },
      { description: 'Calls abroad', amount: 1200, category: 'usage' },
    ];
    const bill = {
      number: 'Q-1',
      accountId: customer.id,
      period: '2026-10',
      dueDate: '2026-11-15',
      currency: 'EUR',
      total: 3700,
    };
    await server.context.db
      .insertInto('bills')
      .values({ ...bill, lines: JSON.stringify(lines) as never })
      .execute();
    expect((await customer.read()).quote.nextBill).toBe('28.00');

    await customer.activate();
    const other = (await customer.list()).find(({ code }) => code === 'ROAM');
    const { quote } = (await server.call('GET', `/v1/services/${other.id}`, customer)).body;
    expect(quote.nextBill).toBe('31.00');
    expect(await customer.orders()).toMatchObject([{ partMonth: '3.00', monthlyPrice: '9.00' }]);
  });
});

describe('ordering', () => {
  test('provisioning hears of an activation by webhook, and its answer makes the service active', async () => {
    const customer = await shopper();
    server.sandbox.provisioning.decide = (order) =>
      order.number === customer.number ? usualResult(order) : undefined;
    const { status, body } = await customer.activate();
    expect([status, body.state]).toEqual([200, 'pending']);
    await expect.poll(async () => (await customer.read()).state, WAIT).toBe('active');
    expect(server.sandbox.provisioning.orders.get(body.order.id)).toMatchObject({
      username: customer.username,
      code: 'DATA',
    });
    expect((await customer.activate()).body).toMatchObject({ status: 409, code: 'already-active' });
  });

  test('twenty taps at once, with and without a key, make one order and one webhook', async () => {
    const customer = await shopper();
    const taps = Array.from({ length: 20 }, (_, tap) =>
      customer.activate([undefined, 'same', `own ${tap}`][tap % 3]),
    );
    const replies = await Promise.all(taps);
    expect(new Set(replies.map(({ status, body }) => `${status} ${body.state} ${body.order.id}`)).size).toBe(
      1,
    );
    expect(await customer.orders()).toHaveLength(1);
    expect(await customer.events('order.placed')).toHaveLength(1);
  });

  test('a failure gives its reason; a late retry of that request orders nothing, and a new one does', async () => {
    const customer = await shopper();
    await settle(await customer.activate('first'), 'failed', 'No coverage');
    expect((await customer.activate('first')).body).toMatchObject({ state: 'failed', reason: 'No coverage' });
    expect(await customer.orders()).toHaveLength(1);

    const retried = await customer.activate('second');
    expect(retried.body).not.toHaveProperty('reason');
    await settle(retried, 'active');
    expect((await customer.read()).state).toBe('active');
  });

  test('a price that changed since it was shown is refused, and named', async () => {
    await stock(item('RISING'));
    const customer = await shopper('RISING');
    await stock(item('RISING', { monthlyPrice: '11.50' }));
    expect((await customer.activate('key')).body).toMatchObject({
      status: 409,
      code: 'price-changed',
      monthlyPrice: '11.50',
    });
    expect((await customer.activate('key', '11.501')).status).toBe(409);
    expect(await customer.orders()).toEqual([]);
    expect((await customer.activate('key', '11.5')).body.state).toBe('pending');
  });

  test('a service is ended by an order too, and stays active if that fails', async () => {
    const customer = await shopper();
    expect((await customer.deactivate()).body.code).toBe('not-active');
    const activation = await customer.activate();
    expect((await customer.deactivate()).body.code).toBe('order-in-progress');
    await settle(activation, 'active');

    const refused = await customer.deactivate();
    expect(refused.body).toMatchObject({ state: 'pending', order: { action: 'deactivate' } });
    expect((await customer.activate()).body.code).toBe('order-in-progress');
    expect((await settle(refused, 'active')).body.code).toBe('wrong-result');
    await settle(refused, 'failed', 'Minimum term');
    expect(await customer.read()).toMatchObject({ state: 'active', reason: 'Minimum term' });

    await settle(await customer.deactivate(), 'ended');
    expect((await customer.read()).state).toBe('available');
  });

  test('repeated, late and contradicting results change nothing', async () => {
    const customer = await shopper();
    const activation = await customer.activate();
    await Promise.all([settle(activation, 'active'), settle(activation, 'active')]);
    await settle(await customer.deactivate(), 'ended');
    expect((await settle(activation, 'active')).status).toBe(200);
    expect((await settle(activation, 'failed')).body.code).toBe('order-settled');
    expect((await customer.read()).state).toBe('available');
  });

  test('an order without a result is listed as stuck, and sent again until it has one', async () => {
    const customer = await shopper();
    const { id } = (await customer.activate()).body.order;
    const stuck = async () =>
      JSON.parse((await server.telecare(['orders', 'stuck', '--json'])).stdout).map((order) => order.id);
    await remindOfOverdueOrders(server.context);
    expect(await customer.events('order.reminder')).toEqual([]);
    expect(await server.admin.all('/orders?state=pending&olderThanMinutes=15')).not.toContainEqual(
      expect.objectContaining({ id }),
    );

    server.clock.advance(16 * MINUTE);
    expect(await stuck()).toContain(id);
    server.sandbox.provisioning.decide = usualResult;
    await Promise.all([remindOfOverdueOrders(server.context), remindOfOverdueOrders(server.context)]);
    await expect.poll(async () => (await customer.read()).state, WAIT).toBe('active');
    server.clock.advance(DAY);
    await remindOfOverdueOrders(server.context);
    expect(await customer.events('order.reminder')).toHaveLength(1);
  });

  test('a service cannot be switched more than twenty times a day', async () => {
    const customer = await shopper();
    for (let order = 0; order < 20; order++) await settle(await customer.activate(), 'failed');
    expect((await customer.activate()).body).toMatchObject({ status: 429, code: 'too-many-orders' });
  });
});

describe('the subscriptions import', () => {
  const subscribe = (rows: string[], options = {}) =>
    importFile(server.admin, 'subscriptions', ['number,code', ...rows].join('\n'), options);

  test('what a customer already has is active and cannot be bought, even if they once ended it', async () => {
    const customer = await shopper();
    await subscribe([`${customer.number},data`]);
    expect((await customer.activate()).status).toBe(409);
    await settle(await customer.deactivate(), 'ended');
    server.clock.advance(DAY + MINUTE);
    await subscribe([`${customer.number},DATA`]);
    expect((await customer.read()).state).toBe('active');
  });

  test("last night's export does not bring back what was ended today", async () => {
    const customer = await shopper();
    await subscribe([`${customer.number},DATA`]);
    await settle(await customer.deactivate(), 'ended');
    expect((await subscribe([`${customer.number},DATA`])).notes.join()).toContain('left that way: 1');
    expect((await customer.read()).state).toBe('available');
  });

  test('an unknown service, or one for another kind of line, is named', async () => {
    const { number } = await shopper();
    await expect(subscribe([`${number},NOPE`])).rejects.toThrow('is not in the catalogue');
    await expect(subscribe([`${number},SPORT`])).rejects.toThrow('another kind of connection');
  });

  test("last night's full export does not undo today's activation", async () => {
    const [buyer, other] = [await shopper(), await shopper()];
    await settle(await buyer.activate(), 'active');
    const lastNight = () => subscribe([`${other.number},DATA`], { replace: true, force: true });
    await lastNight();
    expect((await buyer.read()).state).toBe('active');
    server.clock.advance(DAY + MINUTE);
    await lastNight();
    expect((await buyer.read()).state).toBe('available');
  });

  test('a service that is off sale stays only with those who have it', async () => {
    await stock(item('OLD'));
    const [holder, other] = [await shopper('OLD'), await shopper('OLD')];
    await subscribe([`${holder.number},OLD`]);
    await stock(item('OLD', { onSale: 'no' }));
    expect((await other.list()).map(({ code }) => code)).not.toContain('OLD');
    expect((await other.activate()).status).toBe(404);
    await settle(await holder.deactivate(), 'ended');
    expect((await holder.activate()).body.code).toBe('not-on-sale');
  });
});

describe('what was agreed', () => {
  test('days that are already charged are not ordered again, and the next month is', async () => {
    const { activate, deactivate, read, orders } = await shopper();
    const { quote } = await read();
    await settle(await activate(), 'active');
    expect((await read()).chargedUntil).toBe(quote.until);
    await settle(await deactivate(), 'ended');
    expect((await read()).quote.partMonth).toBe('0.00');
    await settle(await activate(), 'active');
    await settle(await deactivate(), 'ended');
    expect((await orders()).map(({ partMonth }) => partMonth)).toEqual([
      '0.00',
      '0.00',
      '0.00',
      quote.partMonth,
    ]);

    const nextMonth = Date.parse(quote.until) + 1.5 * DAY;
    server.clock.advance((nextMonth - server.clock.now().getTime()) / 2);
    await read();
    server.clock.set(new Date(nextMonth));
    expect((await read()).quote.partMonth).toBe('9.00');
  });

  test('a held service keeps its price when the catalogue changes, until an import names another', async () => {
    await stock(item('HELD'));
    const { activate, deactivate, read, orders, number } = await shopper('HELD');
    const placed = await activate();
    await stock(item('HELD', { monthlyPrice: '12.00' }));
    expect((await read()).monthlyPrice).toBe('9.00');
    await settle(placed, 'active');
    await importRecords(server.admin, 'subscriptions', [{ number, code: 'HELD' }]);
    expect(await read()).toMatchObject({ state: 'active', monthlyPrice: '9.00' });

    await importRecords(server.admin, 'subscriptions', [{ number, code: 'HELD', monthlyPrice: '7.50' }]);
    await settle(await deactivate(), 'ended');
    expect((await orders())[0].monthlyPrice).toBe('7.50');
    expect(await read()).toMatchObject({ state: 'available', monthlyPrice: '12.00' });
  });

  test("a number's next holder gets neither the last holder's services nor their price", async () => {
    await stock(item('MOVED'));
    const { activate, number, path } = await shopper('MOVED');
    await settle(await activate(), 'active');
    await stock(item('MOVED', { monthlyPrice: '12.00' }));
    const { username, token } = await server.addCustomer([]);
    await importRecords(server.admin, 'connections', [{ username, number, kind: 'mobile', plan: 'New' }]);
    const read = async () => (await server.call('GET', path, { token })).body;
    expect(await read()).toMatchObject({ state: 'available', monthlyPrice: '12.00' });
    await importRecords(server.admin, 'subscriptions', [{ number, code: 'MOVED' }]);
    expect(await read()).toMatchObject({ state: 'active', monthlyPrice: '12.00' });
  });
});

test('the customer is told of each result once', async () => {
  const customer = await shopper();
  await settle(await customer.activate(), 'failed', 'The line is barred.');
  const second = await customer.activate();
  await settle(second, 'active');
  await settle(second, 'active');
  expect(await server.inbox(customer)).toMatchObject([
    { kind: 'order-finished', path: customer.path.replace('/v1', '/account') },
    { kind: 'order-failed', body: expect.stringMatching(/charge nothing for it. The line is barred.$/) },
  ]);
});
