import { beforeEach, expect, test } from 'vitest';
import { addToHousehold } from '../testing/test-customers';
import { useTestServer } from '../testing/test-server';

const server = useTestServer();

beforeEach(() => {
  server.clock.set('2030-04-21T10:00:00Z');
  Object.assign(server.sandbox.provisioning, { decide: () => undefined, answer: () => undefined });
});

async function holder(postcode = '10115') {
  const customer = await server.addCustomer(['internet', 'mobile']);
  await server.context.db.updateTable('accounts').set({ postcode }).where('id', '=', customer.id).execute();
  const call = (method, path, body?, key?) =>
    server.call(method, `/v1${path}`, {
      token: customer.token,
      body,
      headers: key && { 'idempotency-key': key },
    });
  const connectionId = String(customer.connections[0].id);
  return {
    ...{ ...customer, call, line: `/connections/${connectionId}` },
    orders: async () =>
      (await server.admin.all('/orders')).filter(({ username }) => username === customer.username),
    report: async (tried?) =>
      `/reports/${(await call('POST', '/reports', { kind: 'fault', connectionId, description: 'The router blinks red', tried })).body.id}`,
  };
}

const offer = (id, day, more = {}) =>
  server.admin.put(`/visit-slots/${id}`, {
    startsAt: `2030-04-${day}T06:00:00Z`,
    endsAt: `2030-04-${day}T10:00:00Z`,
    places: 1,
    ...more,
  });

test('a line test is ordered once and shows its finding, and the report carries what was tried', async () => {
  const { call, line, orders, report, connections } = await holder();
  await Promise.all([1, 2].map(() => call('POST', `${line}/checks`, { action: 'line-test' })));
  const placed = await orders();
  expect(placed).toMatchObject([{ action: 'line-test' }]);
  await server.admin.post(`/orders/${placed[0].id}/result`, { state: 'done', reason: 'Weak signal' });
  expect((await call('GET', line)).body.orders['line-test']).toMatchObject({
    state: 'done',
    reason: 'Weak signal',
  });
  expect(
    (await call('POST', `/connections/${connections[1].id}/checks`, { action: 'restart-router' })).status,
  ).toBe(409);
  expect((await server.admin.get(await report(['Cables: done']))).subject.tried).toEqual(['Cables: done']);
});

test('of many who want the last place, one gets it, and calling off frees it', async () => {
  await offer('last', 22, { postcodes: ['20'] });
  const rivals = await Promise.all([1, 2, 3, 4, 5].map(() => holder('20095')));
  const reports = await Promise.all(rivals.map(({ report }) => report()));
  const book = (index) => rivals[index].call('PUT', `${reports[index]}/visit`, { slotId: 'last' });
  const replies = await Promise.all(rivals.map((_, index) => book(index)));
  expect(replies.map(({ body }) => body.code ?? 'booked').sort()).toEqual([
    'booked',
    ...Array(4).fill('slot-taken'),
  ]);

  const winner = replies.findIndex(({ status }) => status === 200);
  expect((await book(winner)).body.visit).toMatchObject({ id: 'last', revision: 1 });
  await expect(offer('last', 23)).rejects.toThrow(/cannot change/);
  await rivals[winner].call('DELETE', `${reports[winner]}/visit`);
  expect((await book((winner + 1) % 5)).status).toBe(200);
});

test('a visit moves only to a slot that is free, ahead and nearby, and staff and customer hear of it', async () => {
  const near = { postcodes: ['101'] };
  await Promise.all([
    offer('a', 22, near),
    offer('b', 23, near),
    offer('past', 20, near),
    offer('full', 24, { places: 0 }),
    offer('far', 24, { postcodes: ['8'] }),
  ]);
  const customer = await holder();
  const { call } = customer;
  const report = await customer.report();
  const book = async (slotId, path = report) => (await call('PUT', `${path}/visit`, { slotId })).body;
  expect((await call('GET', `${report}/visit`)).body.slots.map(({ id }) => id)).toEqual(['a', 'b']);
  await book('a');
  for (const id of ['past', 'full', 'far', 'unknown']) expect((await book(id)).code).toBe('slot-taken');
  expect((await book('b', await customer.report())).code).toBe('already-booked');
  expect(await book('b')).toMatchObject({ visit: { id: 'b', revision: 2 }, slots: [{ id: 'a' }] });

  const told = /engineer will come between .*23.*08:00 and .*12:00/;
  expect((await server.admin.get(report)).messages.at(-1).body).toMatch(told);
  expect((await server.inbox(customer))[0].body).toMatch(told);
  await server.admin.post(`${report}/updates`, { state: 'resolved' });
  expect((await book('a')).code).toBe('not-bookable');
});

test('a cancellation is taken once, also when suspended, and its confirmation outlasts the connection', async () => {
  const customer = await holder();
  const { call, line, orders, connections } = customer;
  const member = await addToHousehold(server.context, customer, 'member', connections[0]);
  const { db } = server.context;
  await db.updateTable('accounts').set({ state: 'suspended' }).where('id', '=', customer.id).execute();
  const cancel = (key, more = {}) =>
    call('POST', `${line}/contract-requests`, { action: 'cancel', ...more }, key);
  await Promise.all([cancel('phone'), cancel('tablet')]);
  expect((await cancel('later', { wantedOn: '2030-12-31' })).body.code).toBe('order-in-progress');
  expect((await server.inbox(customer))[0].body).toMatch(/gave notice.*earliest.*21 April 2030.*12:00/);
  expect((await server.call('GET', `/v1${line}`, { token: member.token })).body.orders).toEqual({});

  const [{ id }] = await orders();
  await db.deleteFrom('connections').where('id', '=', connections[0].id).execute();
  await expect(server.admin.post(`/orders/${id}/result`, { state: 'done' })).rejects.toThrow(/which day/);
  expect((await server.telecare(['orders', 'confirm', id, '--on', '2030-05-31'])).code).toBe(0);
  expect((await call('GET', '/contract-requests')).body.items).toMatchObject([
    { id, state: 'done', effectiveOn: '2030-05-31', receivedAt: expect.stringMatching(/^2030-04-21T10/) },
  ]);
  expect((await server.inbox(customer))[0].body).toContain('takes effect on 31 May 2030');
  expect(await server.inbox(member)).toEqual([]);
  await server.deliver();
  await expect
    .poll(() => server.sandbox.relay.received.map(({ subject }) => subject).join())
    .toContain('We have received your request');
});

test('a move names the new address and a day that is still to come', async () => {
  const { call, line, orders } = await holder();
  const newAddress = { address: 'Neuer Weg 2', postcode: '20095', city: 'Hamburg' };
  const move = (wantedOn) =>
    call('POST', `${line}/contract-requests`, { action: 'move', wantedOn, newAddress });
  expect((await move('2030-04-20')).body.code).toBe('bad-day');
  expect((await move('2030-06-01')).status).toBe(204);
  expect((await move('2030-06-01')).status).toBe(204);
  expect(await orders()).toMatchObject([{ action: 'move', wantedOn: '2030-06-01', newAddress }]);
});
