import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterEach, describe, expect, test } from 'vitest';
import { addDays, addMonths, dayOf } from '../../src/utils/dates';
import { importRecords, undoImport } from '../cli/import-client';
import { readBooks } from '../services/ledger/ledger';
import { queueReversedPayments, sweepPayments } from '../services/payments/sweep';
import { openAccount } from '../testing/test-account';
import { useTestServer } from '../testing/test-server';
import { DAY, HOUR, MINUTE } from '../utils/durations';

const server = useTestServer();
const mollie = () => server.sandbox.mollie;
afterEach(() => mollie().heal());

const SETTLED = { due: 0, credit: 0 };
const NOVEMBER = { period: '2026-11', dueDate: '2026-12-20' };
const inDays = (days: number) => addDays(dayOf(server.clock.now().getTime(), 'Europe/Berlin'), days);

async function withBills(...rows: Record<string, string | number>[]) {
  const account = await openAccount(server);
  await account.export(rows);
  return account;
}

async function paidBill(amount = 50) {
  const account = await withBills({ bill: 'R-1', amount });
  return { ...account, id: await account.pay('R-1') };
}

async function sweepAfter(milliseconds: number) {
  server.clock.advance(milliseconds);
  await queueReversedPayments(server.context);
  await sweepPayments(server.context);
}

describe('sequences of exports and payments', () => {
  test('bills of -70 and 30 leave a credit of 40', async () => {
    const a = await withBills({ bill: 'G-1', amount: -70 }, { bill: 'R-2', amount: 30, ...NOVEMBER });
    expect(await a.owes()).toEqual({ due: 0, credit: 40 });
    expect(await a.listed('R-2')).toMatchObject({ status: 'paid', owed: '0.00', covered: '30.00' });
  });

  test('credit that the billing system applies too counts once', async () => {
    const bills = [
      { bill: 'G-1', amount: -30 },
      { bill: 'R-2', amount: 50, ...NOVEMBER },
    ];
    const a = await withBills(...bills);
    expect((await a.start('R-2')).amount).toBe('20.00');
    await a.pay('R-2');
    await a.export(bills.map((bill) => ({ ...bill, balance: 0 })));
    expect(await a.owes()).toEqual(SETTLED);
    expect(await a.reviews()).toEqual([]);
  });

  test('a payment in the app stands, before and after the export shows it', async () => {
    const a = await paidBill();
    for (const paid of [0, 50]) {
      await a.export([{ bill: 'R-1', amount: 50, paid }]);
      expect([await a.owes(), await a.reviews()]).toEqual([SETTLED, []]);
    }
  });

  test('so does one for the rest of a part-paid bill', async () => {
    const a = await withBills({ bill: 'R-1', amount: 50, paid: 20 });
    expect(await a.detail('R-1')).toMatchObject({ amount: '50.00', owed: '30.00', paidElsewhere: '20.00' });
    await a.pay('R-1');
    for (const paid of [20, 50]) {
      await a.export([{ bill: 'R-1', amount: 50, paid }]);
      expect([await a.owes(), await a.reviews()]).toEqual([SETTLED, []]);
    }
  });

  test('an export that says paid 100 of 50 makes a credit of 50', async () => {
    const a = await paidBill();
    await a.export([{ bill: 'R-1', amount: 50, paid: 100 }]);
    expect(await a.owes()).toEqual({ due: 0, credit: 50 });
  });

  test('paidElsewhere that rises by just the payment makes no credit, and is listed until staff dismiss it', async () => {
    const a = await paidBill();
    await a.export([{ bill: 'R-1', amount: 50, paidElsewhere: 50 }]);
    expect(await a.owes()).toEqual(SETTLED);
    const [review] = await a.reviews();
    expect(review).toMatchObject({ reason: 'repeated-payment', bill: a.numberOf('R-1') });
    expect((await server.telecare(['bills', 'review'])).stdout).toContain(a.numberOf('R-1'));
    await server.admin.delete(`/bill-reviews/${review!.billId}`);
    expect(await a.reviews()).toEqual([]);
  }, 60_000);

  test('an export that takes a payment back reopens the bill, and undoing it closes the bill again', async () => {
    const a = await withBills({ bill: 'R-1', amount: 50, paid: 50 });
    const { id } = await a.export([{ bill: 'R-1', amount: 50, paid: 0 }]);
    expect(await a.owes()).toEqual({ due: 50, credit: 0 });
    await undoImport(server.admin, id);
    expect(await a.owes()).toEqual(SETTLED);
  });

  test("the payments import that lists a payment by Mollie's id, twice, adds none", async () => {
    const a = await paidBill();
    for (let time = 0; time < 2; time++)
      await a.importPayments([{ reference: a.id, amount: 50, bill: 'R-1' }]);
    expect(await a.owes()).toEqual(SETTLED);
    expect((await a.get('/statement')).items.map(({ kind }) => kind)).toEqual(['payment', 'bill']);
  });

  test.each(['refund first', 'lowered first'])(
    '5 refunded and the bill lowered to 45 settle it: %s',
    async (order) => {
      const a = await paidBill();
      const steps = [() => a.refund(a.id, '5.00'), () => a.export([{ bill: 'R-1', amount: 45 }])];
      for (const step of order === 'refund first' ? steps : steps.toReversed()) {
        await step();
        expect((await a.listed('R-1')).status).toBe('paid');
      }
      expect(await a.owes()).toEqual(SETTLED);
    },
  );

  test('what a lowered bill has too much goes off the next one, and 1.0.0 would have asked for more', async () => {
    const a = await paidBill();
    await a.export([
      { bill: 'R-1', amount: 30 },
      { bill: 'R-2', amount: 60, ...NOVEMBER },
    ]);
    expect(await a.owes()).toEqual({ due: 40, credit: 0 });
    expect(await server.admin.all('/balance-changes')).toContainEqual(
      expect.objectContaining({ username: a.customer.username, before: '60.00', due: '40.00' }),
    );
  });

  test('a chargeback reopens the bill, and its reversal, months later and with no webhook, pays it again', async () => {
    const a = await paidBill();
    const chargeback = await mollie().chargeBack(a.id);
    await sweepAfter(HOUR);
    expect(await a.owes()).toEqual({ due: 50, credit: 0 });
    await sweepAfter(20 * DAY);
    await mollie().reverseChargeback(chargeback);
    await sweepAfter(DAY);
    expect(await a.owes()).toEqual(SETTLED);
    expect((await a.get('/statement')).items.map(({ kind, balance }) => `${kind} ${balance}`)).toEqual([
      'chargeback-reversed 0.00',
      'chargeback 50.00',
      'payment 0.00',
      'bill 50.00',
    ]);
  });

  const FIRST = { bill: 'R-1', amount: 40 };
  const SECOND = { bill: 'R-2', amount: 40, ...NOVEMBER };
  const BROUGHT = { ...SECOND, description: 'Balance brought forward' };

  test('a carried balance is due when its own bill is missing, and no more once that arrives', async () => {
    const a = await withBills(BROUGHT, SECOND);
    expect(await a.owes()).toEqual({ due: 80, credit: 0 });
    await a.export([FIRST]);
    expect((await a.balance()).bills.map(({ owed }) => owed)).toEqual(['40.00', '40.00']);
  });

  test.each(['before', 'after'])(
    'a carried balance that was paid in the app %s it was imported is not due',
    async (when) => {
      const a = await withBills(FIRST);
      if (when === 'before') await a.pay('R-1');
      await a.export([FIRST, BROUGHT, SECOND]);
      if (when === 'after') await a.pay('R-1');
      expect([await a.owes(), await a.reviews()]).toEqual([{ due: 40, credit: 0 }, []]);
      expect(await a.detail('R-2')).toMatchObject({
        amount: '80.00',
        onEarlierBills: '40.00',
        owed: '40.00',
      });
    },
  );

  test('a "payment received" line for a payment in the app is no credit', async () => {
    const a = await paidBill(40);
    const received = { ...SECOND, description: 'Payment received, thank you', amount: -40 };
    await a.export([FIRST, { ...SECOND, description: 'Previous balance' }, received, SECOND]);
    expect([await a.owes(), await a.reviews()]).toEqual([{ due: 40, credit: 0 }, []]);
    expect((await a.detail('R-2')).changes).toEqual([]);
  });

  test('one unpaid bill under 200 newer paid ones is due, and the statement pages through them all', async () => {
    const a = await withBills(
      ...Array.from({ length: 201 }, (_, n) => {
        const period = addMonths('2010-01', n);
        return { bill: `R-${n}`, amount: 10, paid: n ? 10 : 0, period, dueDate: `${period}-28` };
      }),
    );
    expect(await a.balance()).toMatchObject({
      due: '10.00',
      overdue: '10.00',
      bills: [{ period: '2010-01' }],
    });
    const rows = [];
    for (let page = { next: '' }; page.next !== undefined; rows.push(...page['items'])) {
      page = await a.get(`/statement?limit=150${page.next && `&cursor=${page.next}`}`);
    }
    expect([rows.length, rows[0].balance, rows.at(-1).balance]).toEqual([401, '10.00', '10.00']);
  });

  test("a cancelled checkout lets its bill move to someone else or go, and stays in the first one's list", async () => {
    const a = await withBills({ bill: 'R-1', amount: 50 }, { bill: 'R-2', amount: 5 });
    await mollie().setStatus((await a.start()).providerPaymentId, 'canceled');
    const { id } = await a.listed('R-1');
    const other = await openAccount(server);
    await a.export([{ bill: 'R-1', amount: 50, username: other.customer.username }]);
    await server.admin.delete(`/records/bills/${encodeURIComponent(a.numberOf('R-2'))}`);
    expect([await a.owes(), await other.owes()]).toEqual([SETTLED, { due: 50, credit: 0 }]);
    expect((await a.get(`/bills/${id}`)).status).toBe(404);
    expect((await other.get(`/bills/${id}`)).payments).toEqual([]);
    expect((await a.get('/payments')).items).toMatchObject([{ status: 'canceled', amount: '55.00' }]);
  });

  test("a credit note is not taken for a month's bill, in the comparison or the estimate", async () => {
    const [before, last] = [addMonths(inDays(0), -2), addMonths(inDays(0), -1)];
    const a = await withBills(
      { bill: 'R-1', amount: 40, period: before },
      { bill: 'G-1', amount: -5, period: before },
      { bill: 'R-2', amount: 40, period: last },
      { bill: 'G-2', amount: -5, period: addMonths(last, 1) },
    );
    expect(await a.detail('R-2')).toMatchObject({
      previous: { period: before, amount: '40.00' },
      changes: [],
    });
    await importRecords(server.admin, 'services', [
      { code: 'FREE', kind: 'mobile', name: 'Free', description: 'Free', monthlyPrice: '0' },
    ]);
    const [service] = (await a.get('/services')).items;
    expect((await a.get(`/services/${service.id}`)).quote.nextBill).toBe('40.00');
  });
});

describe('bills that are not asked for', () => {
  test('a draft is not shown, and what was paid on a bill that becomes void is credit', async () => {
    const a = await paidBill();
    await a.export([
      { bill: 'R-1', amount: 50, status: 'Void' },
      { bill: 'R-2', amount: 20, status: 'Draft' },
    ]);
    expect((await a.get('/bills')).items).toMatchObject([{ void: true, status: 'paid', owed: '0.00' }]);
    expect(await a.owes()).toEqual({ due: 0, credit: 50 });
  });

  test("the operator's debit is processing, then paid, and payable once it is returned", async () => {
    const dueDate = inDays(2);
    const a = await withBills({ bill: 'R-1', amount: 40, dueDate, collection: 'Direct debit' });
    expect(await a.balance()).toMatchObject({ due: '0.00', collecting: '40.00', collectOn: dueDate });
    expect(await a.listed('R-1')).toMatchObject({ status: 'processing', owed: '0.00', debit: 'collected' });
    expect((await a.start('R-1')).code).toBe('nothing-owed');
    server.clock.advance(3 * DAY);
    expect(await a.listed('R-1')).toMatchObject({ status: 'paid' });
    expect((await a.get('/statement')).items[0]).toMatchObject({ kind: 'direct-debit', date: dueDate });

    const { id } = await a.importPayments([{ reference: randomUUID(), amount: -40, bill: 'R-1' }]);
    expect(await a.listed('R-1')).toMatchObject({ status: 'overdue', owed: '40.00', debit: 'returned' });
    await undoImport(server.admin, id);
    expect(await a.owes()).toEqual(SETTLED);
  });
});

describe('paying everything', () => {
  const twoBills = () => withBills({ bill: 'R-1', amount: 50 }, { bill: 'R-2', amount: 30, ...NOVEMBER });

  test('is one checkout for the amount shown, which stays overdue until it is being confirmed', async () => {
    const a = await twoBills();
    expect(await a.post('/payments', { amount: '50.00' })).toMatchObject({
      code: 'amount-changed',
      owed: '80.00',
    });
    const payment = await a.start();
    expect(payment).toMatchObject({ amount: '80.00', bills: [{ amount: '50.00' }, { amount: '30.00' }] });
    expect(await a.start('R-2')).toMatchObject({ code: 'other-checkout', paymentId: payment.id });
    expect((await a.post(`/payments/${payment.id}/checkout`)).checkoutUrl).toBe(payment.checkoutUrl);
    expect(await a.listed('R-1')).toMatchObject({
      status: 'processing',
      checkout: 'unfinished',
      overdue: true,
    });

    await mollie().setStatus(payment.providerPaymentId, 'pending');
    await sweepAfter(MINUTE);
    expect(await a.balance()).toMatchObject({
      due: '80.00',
      overdue: '0.00',
      checkouts: [{ state: 'confirming' }],
    });
    await mollie().setStatus(payment.providerPaymentId, 'paid');
    expect(await a.owes()).toEqual(SETTLED);
    expect(await a.detail('R-2')).toMatchObject({ paidInApp: '30.00', payments: [{ id: payment.id }] });
    await mollie().chargeBack(payment.providerPaymentId, '40.00');
    expect((await a.balance()).bills.map(({ owed }) => owed)).toEqual(['10.00', '30.00']);
  });

  test('and paying each bill, all at once, never makes two checkouts for one debt', async () => {
    for (const first of [0, 1, 2]) {
      const a = await twoBills();
      const paths = [
        '/payments',
        `/bills/${(await a.listed('R-1')).id}/payments`,
        `/bills/${(await a.listed('R-2')).id}/payments`,
      ];
      const taps = Array.from({ length: 9 }, (_, tap) => (tap + first) % 3);
      await Promise.all(taps.map((tap) => a.post(paths[tap]!, tap ? {} : { amount: '80.00' })));
      const theirs = mollie()
        .payments()
        .filter(({ description }) => description.includes(a.customer.username));
      expect(theirs.reduce((sum, { amount }) => sum + Number(amount.value), 0)).toBe(80);
    }
  });

  test('is held back once a credit note has lowered what is due', async () => {
    const a = await twoBills();
    const { id } = await a.start();
    await a.export([{ bill: 'G-1', amount: -10 }]);
    expect((await a.start()).code).toBe('checkout-outdated');
    expect((await a.post(`/payments/${id}/checkout`)).code).toBe('checkout-outdated');
    expect(await a.get(`/payments/${id}`)).not.toHaveProperty('checkoutUrl');
  });
});

describe('refunds', () => {
  const atMollie = (id: string) =>
    mollie()
      .payments()
      .find((each) => each.id === id)!.refunds;

  test('by command leave the bill paid, have a ceiling, and are exported on their own day', async () => {
    const a = await paidBill();
    server.clock.advance(2 * DAY);
    const { stdout } = await server.telecare(['refund', a.id, '5.00', '--reason', 'Outage']);
    expect(stdout).toMatch(/^Refund re_\w+ of EUR 5.00 is pending/);
    expect([await a.owes(), (await a.listed('R-1')).status]).toEqual([SETTLED, 'paid']);
    expect((await a.refund(a.id, '45.01')).body).toMatchObject({
      code: 'refund-too-large',
      refundable: '45.00',
    });
    expect((await a.refund(a.id, '5.00')).body.code).toBe('duplicate-refund');
    expect((await a.refund(a.id, '0.001')).status).toBe(422);
    expect(await server.admin.get(`/payments/${a.id}`)).toMatchObject({
      refundable: '45.00',
      refunds: [{ reason: 'Outage' }],
    });
    const rows = await server.admin.all<{ providerPaymentId: string }>(
      `/payments?from=${inDays(0)}&to=${inDays(0)}`,
    );
    expect(rows.filter((row) => row.providerPaymentId === a.id)).toMatchObject([
      { type: 'refund', amount: '-5.00', net: '0.00' },
    ]);
  }, 60_000);

  test.each([
    ['at once', 0, 'same'],
    ['after Mollie has forgotten the key', 2 * HOUR, 'same'],
    ['without the key', 0, undefined],
  ])('whose answer is lost are made once, when asked for again %s', async (_, wait, key) => {
    const a = await paidBill();
    const ask = () => a.refund(a.id, '5.00', key && a.id);
    mollie().failNext('refund', { answer: 'reset', afterEffect: true });
    expect((await ask()).body.code).toBe('provider-unreachable');
    server.clock.advance(wait);
    expect((await ask()).status).toBe(201);
    expect(atMollie(a.id)).toHaveLength(1);
    expect((await a.get('/payments')).items[0].refunded).toBe('5.00');
  });

  test('asked for many times at once are made once, and one that Mollie never got is given up', async () => {
    const a = await paidBill();
    await Promise.all([1, 2, 3, 4].map(() => a.refund(a.id, '5.00')));
    mollie().failNext('refund', { answer: 503 });
    await a.refund(a.id, '45.00');
    expect(await server.admin.get(`/payments/${a.id}`)).toMatchObject({ refundable: '0.00' });
    await sweepAfter(10 * MINUTE);
    expect(await server.admin.get(`/payments/${a.id}`)).toMatchObject({ refundable: '45.00' });
    expect(atMollie(a.id)).toHaveLength(1);
  });

  test('are followed without webhooks: one made weeks later uses up credit, and gives it back when it fails', async () => {
    const a = await paidBill();
    await a.export([{ bill: 'R-1', amount: 30 }]);
    mollie().webhooks.fate = 'drop';
    await sweepAfter(10 * DAY);
    const refund = await mollie().refund(a.id, '20.00', 'queued');
    await sweepAfter(5 * DAY);
    expect(await a.owes()).toEqual(SETTLED);
    await mollie().setRefundStatus(refund, 'failed');
    await sweepAfter(2 * HOUR);
    expect(await a.owes()).toEqual({ due: 0, credit: 20 });
  });

  test('of an old payment are found by reconciling the day on which they were made', async () => {
    const a = await paidBill();
    server.clock.advance(20 * DAY);
    mollie().webhooks.fate = 'drop';
    await mollie().refund(a.id, '7.00');
    const { stdout } = await server.telecare([
      'reconcile',
      '--json',
      '--fix',
      '--from',
      inDays(0),
      '--to',
      inDays(0),
    ]);
    const findings = JSON.parse(stdout).filter(({ providerPaymentId }) => providerPaymentId === a.id);
    // The scheduled scan may have come first.
    expect(findings.filter(({ kind, fixed }) => kind !== 'differs' || !fixed)).toEqual([]);
    expect((await a.get('/payments')).items[0].refunded).toBe('7.00');
  }, 60_000);
});

describe('notifications', () => {
  const inbox = async ({ customer }: { customer: { token: string } }) =>
    (await server.inbox(customer)).map(({ kind, body }) => `${kind}: ${body}`).reverse();

  async function after(milliseconds: number) {
    server.clock.advance(milliseconds);
    await server.runDueWork();
    await server.deliver();
  }

  test('a new bill is announced with its main reason, then chased until it is paid; history is not', async () => {
    const [dueDate, period] = [inDays(5), '2026-12'];
    const rows = [
      { bill: 'R-1', amount: 40, paid: 0 },
      { bill: 'R-2', amount: 40, paid: 0, period, dueDate },
      { bill: 'R-2', amount: 25, paid: 0, period, dueDate, description: 'Roaming', category: 'usage' },
    ];
    const [late, prompt] = [await openAccount(server), await withBills(...rows)];
    expect(await late.export(rows, { dryRun: true })).toMatchObject({ peopleToTell: 1 });
    for (let time = 0; time < 2; time++) await late.export(rows);
    await after(16 * MINUTE);
    await prompt.pay();
    await after(2 * DAY);
    await late.export(rows.map((row) => ({ ...row, paid: row.bill === 'R-2' ? 5 : 0 })));
    await after(4 * DAY);
    await after(HOUR);
    const ready =
      'bill-ready: Your bill for December 2026 comes to €65.00, which is more than usual. The main reason: “Roaming” adds €25.00.';
    expect(await inbox(late)).toEqual([
      ready,
      expect.stringMatching(/^bill-due: €65.00 is due/),
      expect.stringMatching(/^bill-overdue: €60.00 was due/),
    ]);
    expect(await inbox(prompt)).toEqual([ready, 'payment-received: Thank you. We have received €105.00.']);
  });

  test('a draft is announced when it is issued, and a bill that is void by then never', async () => {
    const bill = { bill: 'R-1', amount: 40, dueDate: inDays(20) };
    const [drafted, voided] = [await withBills({ ...bill, status: 'Draft' }), await withBills(bill)];
    await voided.export([{ ...bill, status: 'Void' }]);
    await after(16 * MINUTE);
    expect([await inbox(drafted), await inbox(voided)]).toEqual([[], []]);
    await drafted.export([{ ...bill, status: 'Open' }]);
    await after(16 * MINUTE);
    expect(await inbox(drafted)).toEqual(['bill-ready: Your bill for October 2026 comes to €40.00.']);
  });

  test('each thing that happens to a payment is told once, by whatever means it was paid', async () => {
    const debit = { bill: 'R-2', amount: 9, collection: 'Direct debit' };
    const a = await withBills({ bill: 'R-1', amount: 50 }, debit);
    await mollie().setStatus((await a.start()).providerPaymentId, 'failed');
    mollie().webhooks.fate = { times: 2 };
    const id = await a.pay();
    await mollie().setRefundStatus((await a.refund(id, '5.00')).body.providerRefundId, 'refunded');
    await mollie().chargeBack(id, '45.00');
    await a.importPayments([
      { reference: id, amount: 50 },
      { reference: randomUUID(), amount: 45, bill: 'R-1' },
      { reference: randomUUID(), amount: 1, date: '2025-01-01' },
    ]);
    await after(16 * MINUTE);
    await a.export([{ ...debit, balance: 9 }]);
    await after(16 * MINUTE);
    expect((await inbox(a)).map((told) => told.split(':')[0])).toEqual(
      ['failed', 'received', 'refunded', 'returned', 'received', 'returned'].map((what) => `payment-${what}`),
    );
  });
});

test('the ledger takes no change but a new entry', async () => {
  const { db } = server.context;
  await expect(db.deleteFrom('ledgerEntries').execute()).rejects.toThrow('append-only');
  await expect(db.updateTable('ledgerEntries').set({ amount: 0 }).execute()).rejects.toThrow('append-only');
});

describe('against a plain model', () => {
  const bill = fc.nat(2);
  const step = fc.oneof(
    fc.record({ does: fc.constantFrom('pay', 'pay all', 'bank', 'refund', 'charge back', 'reverse'), bill }),
    fc.record({
      does: fc.constantFrom('book', 'export', 'export', 'list payments', 'webhooks', 'webhooks backwards'),
      bill,
    }),
  );
  const scenario = fc.record({
    totals: fc.tuple(fc.constantFrom(-30, 20, 50), fc.constantFrom(40, 50), fc.constantFrom(25, 60)),
    steps: fc.array(step, { minLength: 6, maxLength: 14 }),
  });

  test('shuffled and repeated exports, payments, refunds and chargebacks never ask twice, and end on the true balance', async () => {
    const property = fc.asyncProperty(scenario, async ({ totals, steps }) => {
      // The model: what truly moved for each bill, and what the billing system has booked of it.
      const bills = totals.map((total, n) => ({ name: `R-${n}`, total, app: 0, bank: 0, booked: 0 }));
      const transfers: Record<string, string | number>[] = [];
      const payments: {
        id: string;
        parts: { number: string; amount: string }[];
        refunds: number;
        chargeback?: string;
        isBack?: boolean;
      }[] = [];
      const a = await openAccount(server);
      const send = () =>
        a.export(bills.map(({ name, total, booked }) => ({ bill: name, amount: total, paid: booked })));
      const truth = () => bills.reduce((sum, { total, app, bank }) => sum + total - app - bank, 0);
      const move = (payment: (typeof payments)[0], sign: number) => {
        for (const { number, amount } of payment.parts)
          bills.find(({ name }) => a.numberOf(name) === number)!.app += sign * Number(amount);
      };
      await send();
      mollie().webhooks.fate = 'hold';

      for (const { does, bill: index } of steps) {
        const [own, payment] = [bills[index]!, payments[index % payments.length]];
        if (does === 'pay' || does === 'pay all') {
          const checkout = await a.start(does === 'pay' ? own.name : undefined);
          const isNew = checkout.checkoutUrl && !payments.some(({ id }) => id === checkout.providerPaymentId);
          if (!isNew) continue;
          await mollie().setStatus(checkout.providerPaymentId, 'paid');
          payments.push({ id: checkout.providerPaymentId, parts: checkout.bills, refunds: 0 });
          move(payments.at(-1)!, 1);
        } else if (does === 'bank' && own.total - own.app - own.bank >= 10 && truth() >= 10) {
          own.bank += 10;
          transfers.push({ reference: randomUUID(), amount: 10, bill: own.name });
          await a.importPayments(transfers);
        } else if (does === 'refund' && payment)
          await mollie().refund(payment.id, `0.0${++payment.refunds % 9 || 9}`);
        else if (does === 'charge back' && payment && !payment.chargeback) {
          Object.assign(payment, { chargeback: await mollie().chargeBack(payment.id), isBack: true });
          move(payment, -1);
        } else if (
          does === 'reverse' &&
          payment?.isBack &&
          payments.at(-1) === payment &&
          transfers.length === 0
        ) {
          await mollie().reverseChargeback(payment.chargeback!);
          await mollie().setStatus(payment.id, 'paid');
          await mollie().webhooks.release();
          payment.isBack = false;
          move(payment, 1);
        } else if (does === 'book') own.booked = own.app + own.bank;
        else if (does === 'export') await send();
        else if (does === 'list payments' && payment)
          await a.importPayments([...transfers, { reference: payment.id, amount: 1 }]);
        else if (does.startsWith('webhooks')) {
          await mollie().webhooks.release(does === 'webhooks' ? 'oldest-first' : 'newest-first');
          const { due, credit } = await a.owes();
          expect(due, 'asked twice').toBeLessThanOrEqual(Math.max(0, truth()));
          expect(credit, 'invented credit').toBeLessThanOrEqual(Math.max(0, -truth()));
        }
        expect(truth(), 'paid twice').toBeGreaterThanOrEqual(0);
      }

      await mollie().webhooks.release('newest-first');
      for (const each of bills) each.booked = each.app + each.bank;
      await send();
      const { due, credit } = await a.owes();
      expect([due <= truth(), credit]).toEqual([true, 0]);
      if ((await a.reviews()).length === 0) expect(due).toBe(truth());
      expect(Number((await a.get('/statement')).items[0].balance)).toBe(due);
      const whole = await readBooks(server.context, server.context.db, a.customer.id, 'all');
      expect(whole.balances[0]!.due, 'with the settled bills read too').toBe(due * 100);
    });
    await fc.assert(property, { seed: 14, numRuns: 15, endOnFailure: true });
  }, 120_000);
});
