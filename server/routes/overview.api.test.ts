import { expect, test } from 'vitest';
import { openAccount } from '../testing/test-account';
import { useTestServer } from '../testing/test-server';
import { addStaff } from '../testing/test-staff';
import { DAY, MINUTE } from '../utils/durations';

const server = useTestServer();

test("sums money, answers and accounts by the operator's days", async () => {
  // Summer time ends in Berlin on the 31st, so that day runs from 22:00 to 23:00 UTC.
  server.clock.set('2027-10-30T21:50:00Z');
  const account = await openAccount(server);
  const { token } = account.customer;
  await account.export([
    { bill: 'R-1', amount: '30.00' },
    { bill: 'R-2', amount: '12.50', period: '2026-11' },
  ]);
  const payment = await account.pay('R-1');
  await server.admin.get('/overview');

  server.clock.set('2027-10-31T22:30:00Z');
  await account.pay('R-2');
  expect((await account.refund(payment, '5.00')).status).toBe(201);
  const ask = async () =>
    (await account.post('/reports', { kind: 'other', topic: 'Moving', description: 'Can my line move too?' }))
      .id;
  const [quick, slow, slowest] = [await ask(), await ask(), await ask(), await ask()];
  for (const [id, minutes, helped] of [
    [quick, 4, true],
    [slow, 15, false],
    [slowest, 600, null],
  ] as const) {
    server.clock.advance(minutes * MINUTE);
    await server.admin.post(`/reports/${id}/updates`, { reply: 'Yes, it can.', state: 'resolved' });
    await server.call('PUT', `/v1/reports/${id}/rating`, { token, body: { helped } });
  }

  const { days, money, conversations, accounts } = await server.admin.get('/overview?days=4');
  expect(days).toEqual(['2027-10-29', '2027-10-30', '2027-10-31', '2027-11-01']);
  expect(money).toMatchObject([{ currency: 'EUR', payments: 2, collected: '42.50', returned: '5.00' }]);
  expect(money[0].daily.map(({ collected }) => collected)).toEqual(['0.00', '30.00', '12.50', '0.00']);
  expect(conversations).toMatchObject({
    begun: 4,
    answered: 3,
    firstAnswerMinutes: 20,
    helped: 1,
    notHelped: 1,
  });
  expect(conversations.daily.map(({ firstAnswerMinutes }) => firstAnswerMinutes)).toEqual([
    null,
    null,
    20,
    null,
  ]);
  expect(accounts).toEqual([
    { day: '2027-10-30', inUse: 1, total: 1 },
    { day: '2027-11-01', inUse: 1, total: 1 },
  ]);

  server.clock.advance(31 * DAY);
  await server.admin.get('/overview');
  await server.addCustomer();
  await server.runDueWork();
  expect((await server.admin.get('/overview?days=1')).accounts).toMatchObject([{ inUse: 1, total: 2 }]);
});

test.each([
  ['agent', ['conversations']],
  ['billing', ['money']],
  ['editor', []],
] as const)('shows the role %s only its own figures', async (role, parts) => {
  const { api } = await addStaff(server, role);
  expect(Object.keys(await api.get('/overview'))).toEqual(['days', 'accounts', ...parts]);
  await expect(api.get('/overview?days=91')).rejects.toThrow('days');
});
