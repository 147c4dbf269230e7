import { sql } from 'kysely';
import { afterEach, describe, expect, test } from 'vitest';
import { requireAccount } from '../services/accounts/corrections';
import { collectDue } from '../services/autopay/collect';
import { erasePersonalData, hasBusinessUnderWay } from '../storage/operations/privacy.queries';
import { openPayer, pass } from '../testing/test-autopay';
import { addToHousehold } from '../testing/test-customers';
import { onPostgres } from '../testing/test-database';
import { useTestServer } from '../testing/test-server';
import { HOUR } from '../utils/durations';

const server = useTestServer();
const mollie = () => server.sandbox.mollie;
const values = (payments) => payments.map(({ amount }) => amount.value);

let payers = [];
async function open() {
  payers.push(await openPayer(server));
  return payers.at(-1);
}
async function withAutopay(amount = '50.00', body?: object) {
  const payer = await open();
  const first = await payer.setUp(body);
  await payer.bill(amount);
  return { ...payer, first };
}
const events = async (payer, type: string) =>
  (await server.admin.all('/events')).filter(
    (each) => each.type === type && each.data.username === payer.customer.username,
  );

const close = (payer) =>
  server.admin.send('PATCH', `/customers/${payer.customer.username}`, { state: 'closed' });

afterEach(async () => {
  mollie().heal();
  mollie().customers.newMandateStatus = 'valid';
  for (const payer of payers) await payer.call('DELETE', '/autopay');
  payers = [];
});

describe('setting up', () => {
  test('takes one checkout, keeps the consent, and returns the cent that a bank needs', async () => {
    const payer = await open();
    const { state, terms } = await payer.autopay();
    expect(state).toBe('off');
    const begun = (await payer.call('PUT', '/autopay', { methodKind: 'bank', limit: '80' })).body;
    expect(begun).toMatchObject({ state: 'pending', setUp: 'unfinished', limit: '80.00' });
    const first = await payer.setUp();
    expect(begun.checkoutUrl).toContain(first.id);
    expect(values([first, ...first.refunds])).toEqual(['0.01', '0.01']);
    expect(await payer.autopay()).toMatchObject({
      state: 'on',
      mandate: {
        method: 'directdebit',
        lastDigits: '0000',
        reference: first.mandateId,
        acceptedTerms: terms,
      },
    });
    expect(await events(payer, 'autopay.started')).toHaveLength(1);
    expect((await payer.call('PUT', '/autopay', { limit: '0' })).status).toBe(422);
  });

  test('can pay a bill on the way, without a webhook', async () => {
    const payer = await open();
    await payer.bill('30.00');
    mollie().webhooks.fate = 'drop';
    await payer.setUp({ billId: (await payer.listed('R-1')).id, amount: '30.00' });
    expect(await payer.autopay()).toMatchObject({ state: 'on', mandate: { lastDigits: '4242' } });
    await pass(server, 21);
    expect(values(payer.atMollie())).toEqual(['30.00']);
    expect((await payer.listed('R-1')).status).toBe('paid');
  });

  test('a pending mandate says so, and leads to no second checkout', async () => {
    const payer = await open();
    mollie().customers.newMandateStatus = 'pending';
    const { mandateId } = await payer.setUp();
    const before = mollie().payments().length;
    const { body } = await payer.call('PUT', '/autopay', { newMethod: true });
    expect([body.state, body.setUp, body.checkoutUrl]).toEqual(['pending', 'confirming', undefined]);
    expect(mollie().payments()).toHaveLength(before);
    mollie().customers.changeMandate(mandateId, { status: 'valid' });
    await pass(server, 1);
    expect((await payer.autopay()).state).toBe('on');
  });

  test('a new method replaces the old one, and turning off revokes, even if Mollie is down', async () => {
    const payer = await withAutopay();
    const { mandateId } = await payer.setUp({ newMethod: true, methodKind: 'card' });
    await pass(server, 0);
    expect(mollie().customers.mandate(payer.first.mandateId).status).toBe('revoked');
    expect((await payer.told('autopay-notice'))[0].body).toContain(mandateId);
    mollie().failNext('revoke', { answer: 503 });
    expect((await payer.call('DELETE', '/autopay')).body).toMatchObject({ state: 'off', collections: [] });
    await pass(server, 1);
    expect(mollie().customers.mandate(mandateId).status).toBe('revoked');
  });

  test('a checkout that is finished after turning off gives no autopay', async () => {
    const payer = await open();
    const id = (await payer.call('PUT', '/autopay', {})).body.checkoutUrl.split('/').at(-1);
    await payer.call('DELETE', '/autopay');
    await mollie().setStatus(id, 'paid');
    expect((await payer.autopay()).state).toBe('off');
    expect(mollie().customers.mandate(mollie().payments().at(-1).mandateId).status).toBe('revoked');
  });
});

describe('collecting', () => {
  test('is announced, made on the due date, and cannot be paid again meanwhile', async () => {
    const payer = await withAutopay();
    const [notice] = await payer.told('autopay-notice');
    expect(notice.body).toContain('50.00');
    expect(notice.body).toContain(payer.first.mandateId);
    expect(await payer.balance()).toMatchObject({
      due: '0.00',
      collecting: '50.00',
      collectOn: payer.day(20),
    });
    await pass(server, 17);
    await pass(server, 2);
    expect([payer.debits(), await payer.told('bill-due')]).toEqual([[], []]);
    await pass(server, 1);
    await pass(server, 1);
    expect(values(payer.debits())).toEqual(['50.00']);
    expect(await payer.listed('R-1')).toMatchObject({
      status: 'processing',
      owed: '50.00',
      autopay: 'on-its-way',
    });
    expect(await payer.balance()).toMatchObject({ due: '0.00', collecting: '50.00', checkouts: [] });
    expect((await payer.start('R-1')).code).toBe('debit-on-its-way');
    await mollie().setStatus(payer.debits()[0].id, 'paid');
    await pass(server, 20);
    expect((await payer.listed('R-1')).status).toBe('paid');
    expect([payer.debits().length, (await payer.autopay()).collections[0].state]).toEqual([1, 'collected']);
  });

  test('a bill that comes late waits for its notice, and is not overdue meanwhile', async () => {
    const payer = await open();
    await payer.setUp();
    await payer.bill('50.00', { dueDate: payer.day(3) });
    await pass(server, 13);
    expect(await payer.listed('R-1')).toMatchObject({ status: 'unpaid', autopay: 'announced' });
    expect([(await payer.balance()).overdue, payer.debits()]).toEqual(['0.00', []]);
    await pass(server, 1);
    expect(payer.debits()).toHaveLength(1);
  });

  const same = (payer, row) =>
    payer.export([{ bill: 'R-1', amount: '50.00', dueDate: payer.day(0), ...row }]);
  const skip = async (payer) =>
    payer.call('PUT', `/autopay/collections/${(await payer.autopay()).collections[0].id}/skip`);
  test.each([
    ['a payment by hand', (payer) => payer.pay('R-1'), []],
    [
      'an open checkout',
      async (payer) => mollie().setStatus((await payer.start('R-1')).providerPaymentId, 'pending'),
      [],
    ],
    [
      'a payment by bank',
      (payer) => payer.importPayments([{ reference: payer.numberOf('T'), amount: '50.00' }]),
      [],
    ],
    [
      'a credit',
      (payer) => payer.export([{ bill: 'C-1', amount: '-20.00', dueDate: payer.day(0) }]),
      ['30.00'],
    ],
    ['a lowered bill', (payer) => same(payer, { amount: '35.00' }), ['35.00']],
    ['a raised bill', (payer) => same(payer, { amount: '70.00' }), ['50.00']],
    ['a void bill', (payer) => same(payer, { status: 'void' }), []],
    ['a later due date', (payer) => same(payer, { dueDate: payer.day(5) }), []],
    ['a lower limit', (payer) => payer.call('PUT', '/autopay', { limit: '40' }), []],
    ['skipping', skip, []],
    ['a closed account', close, []],
    ['turning off', (payer) => payer.call('DELETE', '/autopay'), []],
  ])('heeds %s just before', async (_, act, debits) => {
    const payer = await withAutopay();
    server.clock.advance(20 * 24 * HOUR);
    // The scheduled job must not get in first.
    mollie().fault = (operation) => (operation === 'list' ? { answer: 503 } : undefined);
    await act(payer);
    mollie().heal();
    await pass(server, 0);
    expect(values(payer.debits())).toEqual(debits);
  });

  // It needs two connections at once, and the embedded database has one.
  if (onPostgres)
    test('a debit waits for an erasure in progress, and is then not made', async () => {
      const payer = await withAutopay();
      const { db } = server.context;
      const { id } = await requireAccount(server.context, payer.customer.username);
      const waiting = sql`select from pg_stat_activity where wait_event_type = 'Lock' and datname = current_database()`;
      const { collecting } = await db.transaction().execute(async (trx) => {
        expect(await hasBusinessUnderWay(trx, id)).toBe(false);
        await erasePersonalData(trx, id, `erased-${id}`, server.clock.now());
        server.clock.advance(20 * 24 * HOUR);
        const collecting = collectDue(server.context);
        await expect.poll(async () => (await waiting.execute(db)).rows, { timeout: 20_000 }).not.toEqual([]);
        return { collecting };
      });
      await collecting;
      expect(payer.debits()).toEqual([]);
    });
});

describe('holding', () => {
  test('names the reason and the rise, and one call approves', async () => {
    const payer = await open();
    await payer.export([{ bill: 'R-0', period: '2026-09', amount: '30.00', paid: '30.00' }]);
    await payer.setUp();
    const month = { bill: 'R-1', dueDate: payer.day(20) };
    await payer.export([
      { ...month, amount: '30.00' },
      { ...month, amount: '45.00', description: 'Roaming' },
    ]);
    await pass(server, 0);
    expect((await payer.told('autopay-held'))[0].body).toMatch(
      /far above your usual.*45\.00.*Roaming.*75\.00/,
    );
    await pass(server, 21);
    expect([payer.debits(), (await payer.listed('R-1')).status]).toEqual([[], 'overdue']);
    const [held] = (await payer.autopay()).collections;
    await payer.call('PUT', `/autopay/collections/${held.id}/approval`);
    await pass(server, 0);
    expect(values(payer.debits())).toEqual(['75.00']);
  });

  test('a question holds it until it is answered, and then it is announced anew', async () => {
    const payer = await withAutopay();
    const question = {
      kind: 'bill',
      billId: (await payer.listed('R-1')).id,
      line: 0,
      description: 'What is this for?',
    };
    const { id } = await payer.post('/reports', question);
    await pass(server, 20);
    expect((await payer.autopay()).collections).toMatchObject([{ state: 'held', holdReason: 'questioned' }]);
    await server.admin.post(`/reports/${id}/updates`, { reply: 'It is right.', state: 'resolved' });
    await pass(server, 0);
    expect((await payer.autopay()).collections).toMatchObject([
      { state: 'announced', collectOn: payer.day(14) },
    ]);
    expect(payer.debits()).toEqual([]);
  });
});

describe('failing', () => {
  test('lack of funds is tried once more, after a notice', async () => {
    const payer = await withAutopay();
    await pass(server, 20);
    await mollie().failDebit(payer.debits()[0].id, 'AM04');
    expect((await payer.told('autopay-failed'))[0].body).toMatch(/not enough money.*once more/);
    await pass(server, 13);
    expect([payer.debits().length, (await payer.told('autopay-notice')).length]).toEqual([1, 2]);
    await pass(server, 1);
    await mollie().failDebit(payer.debits()[1].id, 'AM04');
    await pass(server, 1);
    await pass(server, 15);
    expect(payer.debits()).toHaveLength(2);
    expect(await payer.listed('R-1')).toMatchObject({ status: 'overdue', owed: '50.00' });
  });

  test.each([
    ['MD06', 'on', /taken back/],
    ['AC04', 'failed', /closed/],
  ])('a return with %s weeks later reopens the bill', async (code, state, words) => {
    const payer = await withAutopay();
    await pass(server, 20);
    await mollie().setStatus(payer.debits()[0].id, 'paid');
    await pass(server, 30);
    await mollie().chargeBack(payer.debits()[0].id, undefined, code);
    await pass(server, 1);
    await pass(server, 15);
    expect((await payer.told('autopay-failed')).map(({ body }) => body)).toEqual([
      expect.stringMatching(words),
    ]);
    expect([(await payer.autopay()).state, (await payer.owes()).due, payer.debits().length]).toEqual([
      state,
      50,
      1,
    ]);
  });

  test("a card's end is warned of, and a dead mandate turns autopay off", async () => {
    const payer = await open();
    mollie().customers.newMandateStatus = 'pending';
    const { mandateId } = await payer.setUp({});
    const details = { cardNumber: '1234', cardExpiryDate: payer.day(10) };
    mollie().customers.changeMandate(mandateId, { status: 'valid', details });
    await payer.autopay();
    await payer.bill('50.00');
    await pass(server, 1);
    expect(await payer.told('card-expiring')).toHaveLength(1);
    mollie().customers.changeMandate(mandateId, { status: 'invalid' });
    await pass(server, 19);
    expect(await payer.autopay()).toMatchObject({
      state: 'failed',
      failure: 'card-unusable',
      collections: [],
    });
    expect([payer.debits().length, (await payer.told('autopay-off')).length]).toEqual([0, 1]);
  });

  test('the card of a manager who has left is not charged', async () => {
    const payer = await open();
    const { id, token } = await addToHousehold(server.context, payer.customer, 'manager');
    const { checkoutUrl } = (await server.call('PUT', '/v1/autopay', { token, body: {} })).body;
    await mollie().setStatus(checkoutUrl.split('/').at(-1), 'paid');
    await payer.bill('50.00');
    await payer.call('DELETE', `/household/people/${id}`);
    await pass(server, 0);
    expect([(await payer.told('autopay-off')).length, (await payer.balance()).due]).toEqual([1, '50.00']);
    await pass(server, 20);
    expect([(await payer.autopay()).state, payer.debits()]).toEqual(['failed', []]);
  });

  test('a closed account loses its mandate, and can give no other', async () => {
    const payer = await withAutopay();
    await close(payer);
    await pass(server, 0);
    expect([(await payer.told('autopay-off')).length, (await payer.balance()).due]).toEqual([1, '50.00']);
    expect((await payer.call('PUT', '/autopay', {})).body.code).toBe('account-closed');
    await pass(server, 20);
    expect(mollie().customers.mandate(payer.first.mandateId).status).toBe('revoked');
    expect(payer.debits()).toEqual([]);
  });

  test('a debit that Mollie refuses is left to the customer', async () => {
    const payer = await withAutopay('1500.00');
    await pass(server, 20);
    expect((await payer.autopay()).collections).toMatchObject([{ state: 'failed', failure: 'refused' }]);
    expect((await payer.start('R-1')).checkoutUrl).toBeDefined();
  });
});

describe('nothing is collected twice', () => {
  test.each([
    ['an answer that is lost', { answer: 'reset', afterEffect: true }],
    ['an error after the debit was made', { answer: 503, afterEffect: true }],
    ['a request that never arrived', { answer: 'reset' }],
    ['a 429', { answer: 429 }],
  ])('after %s, when Mollie has forgotten the key', async (_, fault) => {
    const payer = await withAutopay();
    mollie().failNext('create', fault);
    await pass(server, 20);
    if (fault.answer !== 429) expect((await payer.start('R-1')).code).toBe('debit-on-its-way');
    await pass(server, 2 / 24);
    await pass(server, 2 / 24);
    expect(values(payer.debits())).toEqual(['50.00']);
    await mollie().setStatus(payer.debits()[0].id, 'paid');
    expect((await payer.listed('R-1')).status).toBe('paid');
  });

  test('a lost request is not repeated once autopay is off', async () => {
    const payer = await withAutopay();
    mollie().failNext('create', { answer: 'reset' });
    await pass(server, 20);
    await payer.call('DELETE', '/autopay');
    await pass(server, 1);
    expect([payer.debits(), (await payer.listed('R-1')).status]).toEqual([[], 'overdue']);
  });

  /** Gives the way back to how the tables about money stand now. */
  async function backUp() {
    const tables = [
      'collections',
      'payments',
      'payment_bills',
      'reversals',
      'ledger_entries',
      'payment_scans',
    ];
    const run = (db, statement: string) => sql.raw(statement).execute(db);
    const saved = {};
    for (const table of [...tables, 'bills'])
      saved[table] = (
        await run(server.context.db, `select coalesce(json_agg(t), '[]')::text as rows from ${table} t`)
      ).rows[0].rows;
    const rowsOf = (table) =>
      sql`json_populate_recordset(null::${sql.id(table)}, ${saved[table]}::text::json)`;
    return () =>
      server.context.db.transaction().execute(async (trx) => {
        await run(trx, `truncate ${tables.join(', ')}`);
        for (const table of tables)
          await sql`insert into ${sql.id(table)} select * from ${rowsOf(table)}`.execute(trx);
        await sql`update bills set (paid_in, is_simple, processing) = (s.paid_in, s.is_simple, s.processing)
          from ${rowsOf('bills')} s where s.id = bills.id`.execute(trx);
      });
  }

  test('a restored backup finds debits, failures and payments by hand at Mollie', async () => {
    const [collected, byHand, refused] = [await withAutopay(), await withAutopay(), await withAutopay()];
    const restore = await backUp();
    await byHand.pay('R-1');
    await pass(server, 20);
    await mollie().setStatus(collected.debits()[0].id, 'paid');
    await mollie().failDebit(refused.debits()[0].id, 'MS02');
    await pass(server, 1);
    mollie().fault = (operation) => (operation === 'list' ? { answer: 503 } : undefined);
    await restore();
    expect((await collected.listed('R-1')).owed).toBe('50.00');
    await pass(server, 1);
    mollie().heal();
    await pass(server, 0);
    await pass(server, 15);
    const all = [collected, byHand, refused];
    expect(all.map((payer) => payer.atMollie().length)).toEqual([1, 1, 1]);
    expect(await Promise.all(all.map(async (payer) => (await payer.listed('R-1')).status))).toEqual([
      'paid',
      'paid',
      'overdue',
    ]);
  });
});

describe('more time', () => {
  const ask = async (payer, body) => (await payer.call('POST', '/more-time', body)).body;

  test('a moved date outlasts the next export, and reminders follow it', async () => {
    const payer = await open();
    const dueDate = payer.day(5);
    await payer.bill('50.00', { dueDate });
    const moved = payer.day(20);
    expect((await ask(payer, { dueDate: moved, amount: '49.00' })).code).toBe('amount-changed');
    expect((await ask(payer, { dueDate: moved })).agreement).toMatchObject({
      kind: 'later-date',
      state: 'running',
    });
    expect((await events(payer, 'agreement.made'))[0].data.parts).toMatchObject([
      { dueDate: moved, amount: '50.00' },
    ]);
    await payer.bill('50.00', { dueDate, description: 'Fibre' });
    await pass(server, 6);
    expect(await payer.listed('R-1')).toMatchObject({
      status: 'unpaid',
      dueDate: moved,
      billedDueDate: dueDate,
    });
    expect(await payer.told('bill-overdue')).toEqual([]);
    await pass(server, 11);
    expect(await payer.told('bill-due')).toHaveLength(1);
    await payer.bill('50.00', { dueDate: payer.day(-1) });
    expect((await payer.listed('R-1')).status).toBe('overdue');
  });

  test('instalments add up, are paid one by one, and end when one stays missed', async () => {
    const payer = await open();
    await payer.export([
      { bill: 'R-1', amount: '20.00', dueDate: payer.day(-3) },
      { bill: 'R-2', amount: '80.00', dueDate: payer.day(7) },
    ]);
    const { instalments } = (await ask(payer, { instalments: 3 })).agreement;
    expect(instalments.map(({ amount }) => amount)).toEqual(['33.34', '33.33', '33.33']);
    expect(await payer.balance()).toMatchObject({ overdue: '0.00', instalment: { amount: '33.34' } });
    const payment = await payer.post('/payments', { amount: '33.34', instalment: true });
    expect(payment.checkoutUrl).toBeDefined();
    await mollie().setStatus(payment.providerPaymentId, 'paid');
    await pass(server, 40);
    expect(await payer.balance()).toMatchObject({ due: '66.66', overdue: '33.33' });
    expect(await payer.told('instalment-missed')).toHaveLength(1);
    await pass(server, 8);
    expect((await payer.balance()).overdue).toBe('66.66');
    expect(await payer.told('agreement-ended')).toHaveLength(1);
    expect((await events(payer, 'agreement.ended'))[0].data.state).toBe('missed');
  });

  test('autopay collects each instalment in place of the bill', async () => {
    const payer = await withAutopay('90.00');
    await ask(payer, { instalments: 2 });
    for (const days of [20, 1, 31]) {
      await pass(server, days);
      await mollie().setStatus(payer.debits().at(-1).id, 'paid');
    }
    await pass(server, 1);
    expect(values(payer.debits())).toEqual(['45.00', '45.00']);
    expect((await payer.get('/more-time')).agreement.state).toBe('kept');
    expect(await payer.told('instalment-missed')).toEqual([]);
  });

  test('outside the policy it is a conversation, and staff can grant it', async () => {
    const payer = await open();
    await payer.bill('500.00');
    const { conversationId } = await ask(payer, { instalments: 2 });
    expect((await payer.get(`/reports/${conversationId}`)).subject.topic).toBe('More time to pay');
    expect((await payer.get('/more-time')).agreement).toBeUndefined();
    expect((await ask(payer, { dueDate: payer.day(3) })).code).toBe('bad-date');
    await server.admin.post(`/customers/${payer.customer.username}/more-time`, { instalments: 5 });
    expect((await payer.balance()).instalment.amount).toBe('100.00');
    expect(await payer.told('agreement-made')).toHaveLength(1);
  });
});
