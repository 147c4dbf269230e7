import { beforeAll, beforeEach, expect, test } from 'vitest';
import { addDays, dayOf } from '../../src/utils/dates';
import { importRecords } from '../cli/import-client';
import { addBill } from '../testing/test-bills';
import { addToHousehold } from '../testing/test-customers';
import { useTestServer } from '../testing/test-server';
import { DAY } from '../utils/durations';

const server = useTestServer();
const item = (code, type, monthlyPrice, allowanceMb?) => ({
  code,
  kind: 'mobile',
  name: `The ${code}`,
  description: 'Made up',
  type,
  monthlyPrice,
  allowanceMb,
});

beforeAll(() =>
  importRecords(server.admin, 'services', [
    item('S', 'plan', '9.00', 5000),
    item('M', 'plan', '21.00', 20_000),
    item('GB', 'one-off', '3.00', 1000),
  ]),
);
beforeEach(() => {
  server.clock.set('2030-04-21T10:00:00Z');
  server.sandbox.provisioning.decide = () => undefined;
});

async function holder(fields = {}) {
  const customer = await server.addCustomer();
  const { id, number } = customer.connections[0]!;
  const path = `/v1/connections/${id}`;
  const reimport = (changes = {}) =>
    importRecords(server.admin, 'connections', [
      { username: customer.username, number, kind: 'mobile', plan: 'The M', ...fields, ...changes },
    ]);
  await reimport();
  const call = (method, tail, body?, headers?) =>
    server.call(method, path + tail, { token: customer.token, body, headers });
  const orders = async () => (await server.admin.all('/orders')).filter((order) => order.number === number);
  return {
    ...{ ...customer, number, path, call, orders, reimport },
    read: async () => (await call('GET', '')).body,
    order: (body, key?) => call('POST', '/orders', body, key && { 'idempotency-key': key }),
    settle: async (state = 'done') =>
      server.admin.post(`/orders/${(await orders())[0].id}/result`, { state }),
  };
}

test('a SIM is blocked once, also on a suspended account, and unblocked only with the password', async () => {
  const line = await holder();
  await server.context.db
    .updateTable('accounts')
    .set({ state: 'suspended' })
    .where('id', '=', line.id)
    .execute();
  await Promise.all([line.call('PUT', '/block'), line.call('PUT', '/block')]);
  expect(await line.read()).toMatchObject({
    blocked: false,
    orders: { sim: { action: 'block', state: 'pending' } },
  });
  await line.settle();
  await line.reimport();
  expect((await line.call('PUT', '/block')).body.blocked).toBe(true);
  expect(await line.orders()).toHaveLength(1);
  expect((await server.inbox(line))[0].body).toMatch(/^The SIM of .* is blocked/);

  expect((await line.call('DELETE', '/block', { password: 'not the password' })).body.code).toBe(
    'wrong-password',
  );
  await line.call('DELETE', '/block', { password: line.password });
  await line.settle();
  expect((await line.read()).blocked).toBe(false);
});

test('a pack is bought once at the price shown, and again only when asked for again', async () => {
  const line = await holder();
  const pack = { action: 'buy-pack', code: 'GB', price: '3.00' };
  expect((await line.order({ ...pack, price: '2.00' })).body).toMatchObject({
    code: 'price-changed',
    price: '3.00',
  });
  expect((await line.order({ ...pack, code: 'S' })).body.code).toBe('not-on-sale');
  await Promise.all([line.order(pack, 'one'), line.order(pack, 'one')]);
  await line.order(pack, 'another device');
  await line.settle();
  await line.order(pack, 'one');
  expect(await line.orders()).toMatchObject([
    { action: 'buy-pack', amount: '3.00', monthlyPrice: '0.00', state: 'done' },
  ]);
  await line.order(pack, 'two');
  expect(await line.orders()).toHaveLength(2);
  expect((await server.call('GET', '/v1/services', { token: line.token })).body.items).toEqual([]);
});

test('another plan shows the next bill first, and stands until the export changes it', async () => {
  const line = await holder();
  await addBill(server.context, line, { period: '2030-03', amount: 2100 });
  const { plans, monthlyPrice } = await line.read();
  expect(monthlyPrice).toBe('21.00');
  expect(plans).toMatchObject([{ code: 'S', price: '9.00', partMonth: '-4.00', nextBill: '17.00' }]);
  const change = { action: 'change-plan', code: 'S', price: '9.00', partMonth: '-4.00' };
  expect((await line.order({ ...change, partMonth: '-4.40' })).body.code).toBe('price-changed');
  await line.order(change);
  await line.settle();
  await line.reimport();
  expect(await line.read()).toMatchObject({
    monthlyPrice: '9.00',
    plans: [{ code: 'M', nextBill: '21.00' }],
  });
  await line.reimport({ plan: 'Legacy', monthlyPrice: '30.00' });
  expect((await line.read()).monthlyPrice).toBe('30.00');
});

test("a cap and roaming change only once confirmed, and do not pass to the number's next holder", async () => {
  const line = await holder();
  expect((await line.order({ action: 'set-cap', amount: '-1' })).body.code).toBe('bad-cap');
  await line.order({ action: 'set-cap', amount: '20' });
  expect((await line.order({ action: 'set-cap', amount: '30' })).body.code).toBe('order-in-progress');
  await line.settle();
  await line.order({ action: 'roaming-off' });
  await line.settle('failed');
  expect(await line.read()).toMatchObject({
    spendingCap: '20.00',
    roaming: true,
    orders: { roaming: { state: 'failed' } },
  });

  const next = await server.addCustomer([]);
  await line.reimport({ username: next.username });
  const { spendingCap, orders } = (await server.call('GET', line.path, { token: next.token })).body;
  expect([spendingCap, orders]).toEqual([undefined, {}]);
});

test('usage is kept by day and period, gives advice, and follows an undo', async () => {
  const line = await holder();
  const measure = (day, resetDate, usedMb) =>
    importRecords(server.admin, 'usage', [
      { number: line.number, usedMb, allowanceMb: 20_000, resetDate, measuredAt: `2030-${day}T12:00:00Z` },
    ]);
  await measure('02-28', '2030-03-01', 3000);
  await measure('03-31', '2030-04-01', 5500);
  for (const [day, used] of [
    ['04-17', 900],
    ['04-19', 1000],
    ['04-19', 1200],
  ])
    await measure(day, '2030-05-01', used);
  const wrong = await measure('04-20', '2030-05-01', 99_000);
  await server.admin.post(`/imports/${wrong.id}/undo`);
  expect(await line.read()).toMatchObject({
    periods: [{ usedMb: 3000 }, { usedMb: 5500 }, { resetDate: '2030-05-01', usedMb: 1200 }],
    days: [{ day: '2030-04-19', usedMb: 300 }],
    advice: { periods: 2, code: 'S', saving: '21.00' },
  });

  const { token } = await addToHousehold(server.context, line, 'member', line.connections[0]);
  const seen = (await server.call('GET', line.path, { token })).body;
  expect([seen.periods.length, seen.plans, seen.monthlyPrice, seen.advice]).toEqual([
    3,
    [],
    undefined,
    undefined,
  ]);
});

test('a customer is warned once, a month before the contract or a discount ends', async () => {
  const today = dayOf(server.clock.now().getTime(), 'UTC');
  const line = await holder({ contractEnd: addDays(today, 32), discountEnd: addDays(today, 33) });
  const told = [];
  for (let day = 0; day < 4; day++) {
    await server.runDueWork();
    told.push((await server.inbox(line)).map(({ kind }) => kind).join(' '));
    server.clock.advance(DAY);
  }
  expect(told).toEqual([
    '',
    'contract-ending',
    'discount-ending contract-ending',
    'discount-ending contract-ending',
  ]);
});

test("a catalogue in 1.0.0's columns is read as it was, and leaves plans and packs what they are", async () => {
  const old = { name: 'The S', description: 'Made up', monthlyPrice: '9.00' };
  await importRecords(server.admin, 'services', [{ ...old, code: 'S', Type: 'mobile' }]);
  await importRecords(server.admin, 'services', [
    { ...old, code: 'SPORT', kind: 'tv', 'Service type': 'Sports', Allowance: '20 hours' },
  ]);
  const stored = (code) => server.admin.get(`/records/services/${code}`);
  expect(await stored('S')).toMatchObject({ kind: 'mobile', type: 'plan', allowanceMb: 5000 });
  expect(await stored('SPORT')).toMatchObject({ kind: 'tv', type: 'add-on', allowanceMb: null });
});

test('a manager who is made a member no longer finds answers from the conversations that are closed to them', async () => {
  const line = await holder();
  const manager = await addToHousehold(server.context, line, 'manager');
  const write = async (token, path, body) => (await server.call('POST', path, { token, body })).body;
  const question = { kind: 'other', topic: 'other', description: 'A question that is made up' };
  const owners = await write(line.token, '/v1/reports', question);
  const own = await write(manager.token, '/v1/reports', question);
  await write(manager.token, `/v1/reports/${owners.id}/messages`, { body: 'I would like to know too' });
  await server.admin.post(`/reports/${owners.id}/updates`, { reply: 'For the owner' });
  await server.admin.post(`/reports/${own.id}/updates`, { reply: 'For the asker' });
  const answers = async () =>
    (await server.inbox(manager)).filter(({ kind }) => kind === 'report-answered').map(({ body }) => body);
  expect(await answers()).toHaveLength(2);

  const body = { role: 'member', connectionId: String(line.connections[0]!.id), password: line.password };
  await server.call('PUT', `/v1/household/people/${manager.id}`, { token: line.token, body });
  expect(await answers()).toEqual([expect.stringContaining('For the asker')]);
});
