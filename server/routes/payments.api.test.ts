import { afterEach, describe, expect, test } from 'vitest';
import { LOOKUPS_PER_SECOND } from '../services/payments/polls';
import { queueReversedPayments, sweepPayments } from '../services/payments/sweep';
import { addBill, payElsewhere, type TestBill } from '../testing/test-bills';
import { useTestServer } from '../testing/test-server';
import { MINUTE, SECOND } from '../utils/durations';

const server = useTestServer();
const mollie = () => server.sandbox.mollie;
afterEach(() => mollie().heal());

async function billed(details: TestBill = {}) {
  const customer = await server.addCustomer([]);
  const { token } = customer;
  const bill = await addBill(server.context, customer, details);
  const pay = (body?: object, as = token) =>
    server.call('POST', `/v1/bills/${bill.id}/payments`, { token: as, body });
  return {
    customer,
    bill,
    pay,
    start: async (): Promise<string> => (await pay()).body.providerPaymentId,
    /** As a waiting customer reads it, which may ask Mollie. */
    poll: async () => (await server.call('GET', `/v1/bills/${bill.id}`, { token })).body,
    /** From the list, which never asks Mollie. */
    listed: async () => (await server.call('GET', '/v1/bills', { token })).body.items[0],
    atMollie: () =>
      mollie()
        .payments()
        .filter(({ description }) => description.startsWith(bill.number)),
    events: async () => {
      const events = await server.context.db.selectFrom('events').selectAll().orderBy('id').execute();
      return events.filter(({ data }) => data.bill === bill.number);
    },
  };
}

const webhook = (id: string) =>
  fetch(`${server.url}/v1/webhooks/mollie`, { method: 'POST', body: new URLSearchParams({ id }) });

/** Holds the answer to Mollie's next request of a kind, and resolves once that request has arrived. */
async function hold<T>(operation: 'create' | 'get', cause: () => Promise<T>) {
  let release = () => {};
  const calls = mollie().calls[operation];
  mollie().failNext(operation, { wait: new Promise<void>((resolve) => (release = resolve)) });
  const result = cause();
  await expect.poll(() => mollie().calls[operation], { timeout: 10_000 }).toBeGreaterThan(calls);
  return () => (release(), result);
}

describe('starting a payment', () => {
  test('needs no body, and the checkout page pays the bill and tells the operator', async () => {
    const { bill, pay, listed, customer } = await billed();
    const { status, body } = await pay();
    expect([status, body.status, body.amount]).toEqual([200, 'open', '16.10']);
    expect((await listed()).status).toBe('processing');

    const form = {
      method: 'POST',
      body: new URLSearchParams({ status: 'paid' }),
      redirect: 'manual',
    } as const;
    const returned = await fetch(body.checkoutUrl, form);
    expect(returned.headers.get('location')).toBe(`${server.url}/account/bills/${bill.id}`);
    await expect
      .poll(listed, { timeout: 10_000 })
      .toMatchObject({ status: 'paid', amount: '16.10', owed: '0.00' });
    await expect
      .poll(() => server.sandbox.backOffice.received.find(({ data }) => data.bill === bill.number), {
        timeout: 20_000,
      })
      .toMatchObject({ type: 'payment.paid', data: { amount: '16.10', username: customer.username } });
    expect((await pay()).body.code).toBe('nothing-owed');
  });

  test.each([
    [1610, 'EUR', '16.10'],
    [123450, 'EUR', '1234.50'],
    [4800, 'JPY', '4800'],
    [499000, 'HUF', '4990.00'],
  ])('%i minor units of %s reach Mollie as "%s"', async (amount, currency, value) => {
    const { pay, atMollie } = await billed({ amount, currency });
    await pay();
    expect(atMollie().map((payment) => payment.amount)).toEqual([{ currency, value }]);
  });

  test('twenty simultaneous taps from two devices make one checkout', async () => {
    const { customer, pay, atMollie } = await billed();
    const other = (await server.call('POST', '/v1/session', { body: customer })).body.accessToken;
    mollie().failNext('create', { wait: 200 });
    const replies = await Promise.all(
      Array.from({ length: 20 }, (_, tap) => pay(undefined, tap % 2 ? other : customer.token)),
    );
    expect(replies.map(({ status }) => status)).toEqual(Array(20).fill(200));
    expect(new Set(replies.map(({ body }) => body.checkoutUrl)).size).toBe(1);
    expect(atMollie()).toHaveLength(1);
  });

  test('returns to the kind of device that last opened it, and never to an address of the caller', async () => {
    const { bill, pay, atMollie } = await billed();
    expect((await pay({ returnTo: 'https://elsewhere.example' })).status).toBe(422);
    await pay({ returnTo: 'app' });
    expect(atMollie()).toMatchObject([{ redirectUrl: `auroria://app/account/bills/${bill.id}` }]);
    await pay({ returnTo: 'web' });
    expect(atMollie()).toMatchObject([{ redirectUrl: `${server.url}/account/bills/${bill.id}` }]);
  });

  test('asks for what is still owed, and refuses another amount than the one shown', async () => {
    const { pay, atMollie } = await billed({ amount: 5000, paidElsewhere: 2000 });
    expect(await pay({ amount: '50.00' })).toMatchObject({
      status: 409,
      body: { code: 'amount-changed', owed: '30.00' },
    });
    expect(atMollie()).toEqual([]);
    expect((await pay({ amount: '30.00' })).body.amount).toBe('30.00');
  });

  test.each([0, -500])('a bill of %i cannot be paid', async (amount) => {
    const { pay, listed } = await billed({ amount });
    expect((await pay()).body.code).toBe('nothing-owed');
    expect(await listed()).toMatchObject({ status: 'paid', owed: '0.00' });
  });

  test('a checkout whose amount changes while Mollie makes it is never sent out', async () => {
    const { bill, pay, poll } = await billed();
    const finish = await hold('create', pay);
    await payElsewhere(server.context, bill, 1000);
    expect((await finish()).body.code).toBe('checkout-outdated');
    expect((await poll()).payments[0]).not.toHaveProperty('checkoutUrl');
  });
});

describe('when Mollie fails', () => {
  test.each([429, 500, 503, 'reset'] as const)(
    '%s gives an error, and the bill can still be paid',
    async (answer) => {
      const { pay, poll } = await billed();
      mollie().failNext('create', { answer });
      expect(await pay()).toMatchObject({ status: 503, body: { code: 'provider-unreachable' } });
      expect(await poll()).toMatchObject({ status: 'unpaid', payments: [] });
      expect((await pay()).body.status).toBe('open');
      server.clock.advance(MINUTE);
    },
  );

  test('after a timeout that made the payment, a retry gives that one checkout', async () => {
    const { pay, atMollie, listed } = await billed();
    mollie().failNext('create', { answer: 'hang', afterEffect: true });
    expect((await pay()).body.code).toBe('provider-unreachable');
    expect((await listed()).status).toBe('unpaid');
    const { body } = await pay();
    expect(atMollie().map(({ id }) => id)).toEqual([body.providerPaymentId]);
  }, 30_000);

  test('an attempt left by a killed process is taken over once its lease has run out', async () => {
    const { bill, pay, atMollie } = await billed();
    mollie().failNext('create', { answer: 502, afterEffect: true });
    await pay();
    const leasedUntil = new Date(server.clock.now().getTime() + 10 * SECOND);
    await server.context.db
      .updateTable('payments')
      .set({ leasedUntil })
      .where('accountId', '=', bill.accountId)
      .execute();
    const retry = pay();
    server.clock.advance(11 * SECOND);
    expect((await retry).body.status).toBe('open');
    expect(atMollie()).toHaveLength(1);
  });

  test('an amount that Mollie will not take leaves the bill unpaid', async () => {
    const { pay, listed } = await billed({ amount: 2_000_000 });
    expect((await pay()).body.code).toBe('provider-refused');
    expect((await listed()).status).toBe('unpaid');
  });

  test('a webhook that cannot be checked is refused, so that Mollie sends it again', async () => {
    const id = await (await billed()).start();
    mollie().failNext('get', { answer: 500 });
    expect((await webhook(id)).status).toBe(503);
  });

  test('a bill is still shown while Mollie hangs', async () => {
    const { start, poll } = await billed();
    await start();
    server.clock.advance(3 * SECOND);
    let shown: Promise<{ status: string }> | undefined;
    const finish = await hold('get', () => (shown = poll()));
    expect((await shown)?.status).toBe('processing');
    await finish();
  });
});

describe('settling', () => {
  test.each([
    ['canceled', '2099-01-01', 'unpaid'],
    ['failed', '2099-01-01', 'unpaid'],
    ['expired', '2020-01-01', 'overdue'],
  ] as const)('%s releases a bill due %s as %s', async (status, dueDate, expected) => {
    const { start, listed } = await billed({ dueDate });
    const first = await start();
    await mollie().setStatus(first, status);
    expect((await listed()).status).toBe(expected);
    expect(await start()).not.toBe(first);
  });

  test.each(['pending', 'authorized'] as const)('%s counts as open', async (status) => {
    const { start, poll } = await billed();
    const id = await start();
    await mollie().setStatus(id, status);
    await webhook(id);
    expect(await poll()).toMatchObject({ status: 'processing', payments: [{ status: 'open' }] });
  });

  test('webhooks and polls arriving together record one payment', async () => {
    const { start, poll, events } = await billed();
    const id = await start();
    mollie().tamper(id, { status: 'paid' });
    server.clock.advance(3 * SECOND);
    await Promise.all([1, 2, 3, 4, 5].flatMap(() => [webhook(id), poll()]));
    expect(await poll()).toMatchObject({
      status: 'paid',
      paidInApp: '16.10',
      payments: [{ status: 'paid' }],
    });
    expect((await events()).map(({ type }) => type)).toEqual(['payment.paid']);
  });

  test('a poll finds a payment whose webhook was lost', async () => {
    const { start, poll } = await billed();
    mollie().webhooks.fate = 'drop';
    await mollie().setStatus(await start(), 'paid');
    server.clock.advance(3 * SECOND);
    await expect.poll(async () => (await poll()).status, { timeout: 10_000 }).toBe('paid');
  });

  test('an old attempt that expires after a newer one was paid leaves the bill paid', async () => {
    const { pay, start, poll, atMollie } = await billed();
    mollie().failNext('create', { answer: 'reset', afterEffect: true });
    await pay();
    server.clock.advance(6 * MINUTE);
    await mollie().setStatus(await start(), 'paid');
    await sweepPayments(server.context);
    await mollie().setStatus(atMollie()[0]!.id, 'expired');
    expect(await poll()).toMatchObject({
      status: 'paid',
      payments: [{ status: 'paid' }, { status: 'expired' }],
    });
  });

  test('a forged webhook pays nothing, and an unknown id gets 200', async () => {
    const { start, listed } = await billed();
    const id = await start();
    const forged = await fetch(`${server.url}/v1/webhooks/mollie`, {
      method: 'POST',
      body: new URLSearchParams({ id, status: 'paid' }),
    });
    expect([forged.status, (await webhook('tr_unknown')).status]).toEqual([200, 200]);
    expect((await listed()).status).toBe('processing');
  });

  test.each([
    { currency: 'EUR', value: '0.01' },
    { currency: 'USD', value: '16.10' },
  ])('a payment of $currency $value pays nothing, and is flagged', async (amount) => {
    const { start, poll, events } = await billed();
    const id = await start();
    mollie().tamper(id, { amount });
    await mollie().setStatus(id, 'paid');
    expect(await poll()).toMatchObject({
      status: 'unpaid',
      owed: '16.10',
      payments: [{ status: 'failed', underReview: true }],
    });
    expect((await events()).map(({ type }) => type)).toEqual(['payment.wrong_amount']);
  });

  test('a chargeback reopens the bill, even if an older answer arrives after it', async () => {
    const { start, listed, events } = await billed();
    const id = await start();
    await mollie().setStatus(id, 'paid');
    const finish = await hold('get', () => webhook(id));
    await mollie().chargeBack(id);
    await finish();
    expect(await listed()).toMatchObject({ status: 'unpaid', owed: '16.10' });
    expect((await events()).map(({ type }) => type)).toEqual(['payment.paid', 'payment.charged_back']);
  });

  test('a partial refund leaves the bill paid', async () => {
    const { start, pay } = await billed();
    const id = await start();
    await mollie().setStatus(id, 'paid');
    await mollie().refund(id, '6.00');
    expect((await pay()).body.code).toBe('nothing-owed');
  });

  test('money taken after the bill was paid in a shop is recorded as overpaid', async () => {
    const { bill, start, poll, events } = await billed();
    const id = await start();
    await payElsewhere(server.context, bill, 1610);
    expect((await poll()).payments[0]).not.toHaveProperty('checkoutUrl');
    await mollie().setStatus(id, 'paid');
    expect(await poll()).toMatchObject({ status: 'paid', overpaid: '16.10' });
    expect(await events()).toMatchObject([
      { type: 'payment.paid', data: { overpaid: '16.10', billBalance: '-16.10' } },
    ]);
  });

  test('the sweep finds a payment and then its chargeback, with no webhook and no customer', async () => {
    const { start, listed } = await billed();
    mollie().webhooks.fate = 'drop';
    const id = await start();
    await mollie().setStatus(id, 'paid');
    server.clock.advance(MINUTE);
    await sweepPayments(server.context);
    expect((await listed()).status).toBe('paid');

    await mollie().chargeBack(id);
    await queueReversedPayments(server.context);
    await sweepPayments(server.context);
    expect((await listed()).status).toBe('unpaid');
  });

  test('many waiting customers share a fixed number of calls to Mollie', async () => {
    const waiting = await Promise.all(Array.from({ length: 3 * LOOKUPS_PER_SECOND }, () => billed()));
    await Promise.all(waiting.map(({ start }) => start()));
    const { context } = server;
    server.clock.advance(3 * SECOND);
    const frozen = server.clock.now();
    const { now } = context;
    Object.assign(context, { now: () => frozen });
    await Promise.all(waiting.flatMap(({ poll }) => [poll(), poll()])).finally(() =>
      Object.assign(context, { now }),
    );
    const asked = await context.db
      .selectFrom('payments')
      .select('id')
      .where('checkedAt', '>=', frozen)
      .where(
        'accountId',
        'in',
        waiting.map(({ bill }) => bill.accountId),
      )
      .execute();
    expect(asked.length).toBeGreaterThan(0);
    expect(asked.length).toBeLessThanOrEqual(LOOKUPS_PER_SECOND);
  });
});
