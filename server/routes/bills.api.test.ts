import { parse } from 'csv-parse/sync';
import { afterEach, describe, expect, test } from 'vitest';
import { seedBilling } from '../../sandbox/demo/billing';
import { seedCustomers } from '../../sandbox/demo/customers';
import { DEMO_PASSWORD } from '../../sandbox/demo/people';
import { importFile, undoImport } from '../cli/import-client';
import { pdfStreams } from '../testing/pdf-streams';
import { addBill, payElsewhere } from '../testing/test-bills';
import { useTestServer } from '../testing/test-server';
import { MINUTE } from '../utils/durations';

const server = useTestServer();
const mollie = () => server.sandbox.mollie;
afterEach(() => {
  mollie().heal();
  server.clock.reset();
});

type Caller = { token: string };
const get = async (path: string, { token }: Caller) =>
  (await server.call('GET', `/v1${path}`, { token })).body;
const start = async (bill: { id: number | string }, { token }: Caller) =>
  (await server.call('POST', `/v1/bills/${bill.id}/payments`, { token })).body;
const payInFull = async (bill: { id: number | string }, caller: Caller) => {
  const payment = await start(bill, caller);
  await mollie().setStatus(payment.providerPaymentId, 'paid');
  return payment;
};

describe('bills', () => {
  test('are listed newest first, page by page', async () => {
    const customer = await server.addCustomer();
    for (const period of ['2026-09', '2026-11', '2026-10'])
      await addBill(server.context, customer, { period });
    const first = await get('/bills?limit=2', customer);
    const second = await get(`/bills?limit=2&cursor=${first.next}`, customer);
    expect([...first.items, ...second.items].map(({ period }) => period)).toEqual([
      '2026-11',
      '2026-10',
      '2026-09',
    ]);
    expect(second.next).toBeUndefined();
  });

  test("fall overdue when the due day ends in the operator's time zone", async () => {
    server.clock.set('2026-11-20T22:58:00Z');
    const customer = await server.addCustomer();
    await addBill(server.context, customer, { dueDate: '2026-11-20' });
    expect((await get('/bills', customer)).items).toMatchObject([
      { status: 'unpaid', dueDate: '2026-11-20' },
    ]);
    server.clock.advance(3 * MINUTE);
    expect((await get('/bills', customer)).items).toMatchObject([{ status: 'overdue' }]);
  });

  test('are compared with the earlier bill of the same connections', async () => {
    const customer = await server.addCustomer();
    const add = (period: string, connection: string, amount: number) =>
      addBill(server.context, customer, { period, lines: [{ description: 'Plan', amount, connection }] });
    const earlier = await add('2026-09', 'A', 1000);
    await add('2026-09', 'B', 4000);
    const bill = await add('2026-10', 'A', 1250);
    expect(await get(`/bills/${bill.id}`, customer)).toMatchObject({
      previous: { id: String(earlier.id), amount: '10.00' },
      changes: [{ cause: 'price-change', connection: 'A', before: '10.00', after: '12.50', amount: '2.50' }],
    });
    expect((await get(`/bills/${earlier.id}`, customer)).changes).toEqual([]);
  });

  test('another customer gets 404 for the bill, its PDF and its payment', async () => {
    const [a, b] = [await server.addCustomer(), await server.addCustomer()];
    const bill = await addBill(server.context, a);
    const payment = await start(bill, a);
    const calls = [
      `GET /bills/${bill.id}`,
      `GET /bills/${bill.id}/pdf`,
      `POST /bills/${bill.id}/payments`,
      `GET /payments/${payment.id}`,
    ];
    for (const [method, path] of calls.map((call) => call.split(' '))) {
      expect((await server.call(method!, `/v1${path}`, { token: b.token })).status, path).toBe(404);
      expect((await server.call(method!, `/v1${path}`, { token: a.token })).status, path).toBe(200);
    }
    expect([await get('/bills', b), await get('/payments', b)]).toEqual([{ items: [] }, { items: [] }]);
  });

  test('the demo has thirteen months, and its latest bill shows each cause', async () => {
    const target = {
      admin: server.admin,
      url: server.url,
      operator: server.context.operator,
      now: server.clock.now(),
    };
    for (const seed of [seedCustomers, seedBilling, seedBilling]) await seed(target);
    const session = await server.call('POST', '/v1/session', {
      body: { username: 'demo', password: DEMO_PASSWORD },
    });
    const demo = { token: session.body.accessToken };
    const { items } = await get('/bills', demo);
    expect(items.map(({ status }: { status: string }) => status)).toEqual([
      'unpaid',
      ...Array(12).fill('paid'),
    ]);
    const { changes } = await get(`/bills/${items[0].id}`, demo);
    expect(changes.map(({ cause }: { cause: string }) => cause).sort()).toEqual([
      'ended-charge',
      'ended-discount',
      'new-charge',
      'price-change',
      'usage',
    ]);
  });
});

describe('the PDF', () => {
  test('opens by a link that holds no token, fits one bill and expires', async () => {
    const customer = await server.addCustomer();
    const [bill, other] = [await addBill(server.context, customer), await addBill(server.context, customer)];
    const { pdfUrl } = await get(`/bills/${bill.id}`, customer);
    expect(pdfUrl).not.toContain(customer.token);
    expect((await fetch(pdfUrl)).headers.get('content-type')).toBe('application/pdf');
    expect((await fetch(pdfUrl.replace(`/${bill.id}/`, `/${other.id}/`))).status).toBe(404);
    expect((await fetch(pdfUrl.replace('link=1', 'link=2'))).status).toBe(404);
    expect((await fetch(pdfUrl.split('?')[0])).status).toBe(404);
    server.clock.advance(6 * MINUTE);
    expect(await (await fetch(pdfUrl)).json()).toMatchObject({ status: 404, code: 'link-expired' });
  });

  test('embeds a glyph for each letter of Greek, Cyrillic and Polish, over several pages', async () => {
    const customer = await server.addCustomer();
    const description = 'Συνδρομή Абонплата Łódź';
    const lines = Array.from({ length: 60 }, () => ({ description, amount: 100 }));
    const bill = await addBill(server.context, customer, { lines });
    const pdf = Buffer.from(
      await (await fetch((await get(`/bills/${bill.id}`, customer)).pdfUrl)).arrayBuffer(),
    );

    const streams = pdfStreams(pdf);
    const glyphMaps = streams.filter((stream) => stream.includes('begincmap')).join();
    for (const letter of description)
      expect(glyphMaps, letter).toContain(`<${letter.charCodeAt(0).toString(16).padStart(4, '0')}>`);
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(3);
  });
});

describe('the bills import', () => {
  const HEADER = 'bill,username,period,dueDate,currency,description,amount,total,paidElsewhere';
  const row = ({ username }: { username: string }, amount: string, rest = ',') =>
    `B-${username},${username},2026-10,2099-11-20,EUR,Plan,${amount},${rest}`;
  const load = (...rows: string[]) => importFile(server.admin, 'bills', [HEADER, ...rows].join('\n'));
  const billOf = async (customer: Caller) => (await get('/bills', customer)).items[0];

  test('importing the same file again leaves a paid bill paid, and it cannot be undone', async () => {
    const customer = await server.addCustomer();
    const rows = [row(customer, '10.00', '16.10,'), row(customer, '6.10')];
    const first = await load(...rows);
    await payInFull(await billOf(customer), customer);
    expect(await load(...rows)).toMatchObject({ added: 0, changed: 0, unchanged: 1 });
    expect(await billOf(customer)).toMatchObject({ status: 'paid', amount: '16.10' });
    await expect(undoImport(server.admin, first.id)).rejects.toThrow('a payment has since been made');
  });

  test('a corrected bill replaces its lines, and only the rest is owed', async () => {
    const customer = await server.addCustomer();
    await load(row(customer, '10.00'), row(customer, '6.10'));
    await payInFull(await billOf(customer), customer);
    await load(row(customer, '20.00'));
    const bill = await get(`/bills/${(await billOf(customer)).id}`, customer);
    expect(bill).toMatchObject({ status: 'unpaid', owed: '3.90', lines: [{ amount: '20.00' }] });
  });

  test('what was paid elsewhere reduces what is owed, and outlasts a file without that column', async () => {
    const customer = await server.addCustomer();
    await load(row(customer, '10.00', ',4.00'), row(customer, '6.10'));
    expect((await billOf(customer)).owed).toBe('12.10');
    await importFile(
      server.admin,
      'bills',
      `${HEADER.split(',total')[0]}\n${row(customer, '20.00').slice(0, -2)}`,
    );
    expect((await billOf(customer)).owed).toBe('16.00');
    await server.admin.send('PATCH', `/records/bills/B-${customer.username}`, { paidElsewhere: '20.00' });
    expect(await billOf(customer)).toMatchObject({ status: 'paid', amount: '20.00' });
  });

  test("refuses a total that is not the lines' sum, and two amounts paid elsewhere", async () => {
    const customer = await server.addCustomer();
    await expect(load(row(customer, '10.00', '16.10,'))).rejects.toThrow('not the sum of its lines');
    await expect(load(row(customer, '1', ',1'), row(customer, '2', ',2'))).rejects.toThrow(
      'differ in paidElsewhere',
    );
  });

  test('refuses a bill that is in the file twice, and charges like lines that are meant', async () => {
    const [a, b] = [await server.addCustomer(), await server.addCustomer()];
    await expect(load(row(a, '5'), row(b, '7'), row(a, '5'))).rejects.toThrow('in the file twice');
    await expect(load(row(a, '5'), row(a, '6'), HEADER, row(a, '5'), row(a, '6'))).rejects.toThrow(
      'in the file twice',
    );
    await load(row(a, '5'), row(a, '5'));
    expect((await billOf(a)).amount).toBe('10.00');
    await load(row(a, '6', '12,'), row(b, '7'), row(a, '6'));
    expect((await billOf(a)).amount).toBe('12.00');
    await load(row(a, '6'), row(b, '7'), row(a, '6'), row(a, '1'));
    expect((await billOf(a)).amount).toBe('13.00');
  });

  test('a number in another case or without its leading zeros makes no second bill', async () => {
    const customer = await server.addCustomer();
    const numbered = (number: string) => row(customer, '5').replace(`B-${customer.username}`, number);
    await load(numbered('00471A'));
    for (const number of ['471A', '00471a'])
      await expect(load(numbered(number))).rejects.toThrow('Write its number as before');
    expect((await get('/bills', customer)).items).toHaveLength(1);
  });

  test('an unquoted comma never shortens an amount, and a trailing one does no harm', async () => {
    const customer = await server.addCustomer();
    const header = HEADER.replace('total,paidElsewhere', 'connection,category');
    const loadAmount = (amount: string, rest?: string) =>
      importFile(server.admin, 'bills', `${header}\n${row(customer, amount, rest)}`);
    for (const amount of ['1,234.50', '12,50', '-1,200'])
      await expect(loadAmount(amount)).rejects.toThrow('Put quotation marks');
    await loadAmount('12', '01713920011,,');
    expect((await billOf(customer)).amount).toBe('12.00');
  });

  test('skipping invalid rows drops a totals row, but never a line that lacks its bill', async () => {
    const customer = await server.addCustomer();
    const loadWith = (last: string) =>
      importFile(server.admin, 'bills', [HEADER, row(customer, '30'), last].join('\n'), {
        skipInvalid: true,
      });
    await expect(loadWith(',,,,,Loyalty discount,-10,,')).rejects.toThrow('Row 3 cannot be skipped');
    expect(await loadWith(',,,,,Grand total,30,,')).toMatchObject({ added: 1, rejectedCount: 0 });
    expect(await loadWith(',,,,,,30,,')).toMatchObject({ unchanged: 1, rejectedCount: 1 });
  });

  test('a bill with payments keeps its customer and currency', async () => {
    const [a, b] = [await server.addCustomer(), await server.addCustomer()];
    await load(row(a, '5'));
    const bill = await billOf(a);
    await start(bill, a);
    await expect(load(row(a, '5').replace(`,${a.username},`, `,${b.username},`))).rejects.toThrow(
      'has payments',
    );
    const update = server.context.db
      .updateTable('bills')
      .set({ currency: 'USD' })
      .where('id', '=', Number(bill.id));
    await expect(update.execute()).rejects.toThrow('has payments');
  });
});

describe('staff', () => {
  const day = (date: string) => ['--from', date, '--to', date];

  test('export a day of payments, in which a formula is text and a credit a number', async () => {
    server.clock.set('2031-03-04T23:30:00Z');
    const customer = await server.addCustomer();
    const bill = await addBill(server.context, customer);
    await server.context.db.updateTable('bills').set({ number: '=1+2' }).where('id', '=', bill.id).execute();
    await payInFull(bill, customer);
    await payElsewhere(server.context, bill, 500);
    await start(await addBill(server.context, customer), customer);

    const [csv, json] = await Promise.all([
      server.telecare(['export', 'payments', ...day('2031-03-05')]),
      server.telecare(['export', 'payments', '--json', '--all', ...day('2031-03-05')]),
    ]);
    expect(parse(csv.stdout, { columns: true })).toMatchObject([
      { billNumber: "'=1+2", description: "'=1+2 Auroria 2026-10", amount: '16.10', billBalance: '-5.00' },
    ]);
    expect(JSON.parse(json.stdout)).toMatchObject([
      { billNumber: '=1+2', status: 'paid' },
      { status: 'open', net: '0.00' },
    ]);
    expect(await server.admin.all('/payments?all=true&limit=1&from=2031-03-05&to=2031-03-05')).toHaveLength(
      2,
    );
    expect(await server.admin.all('/payments?from=2031-03-04&to=2031-03-04')).toEqual([]);
    await expect(server.admin.get('/payments?from=2031-03-05&to=2031-03-04')).rejects.toThrow(
      'before the first',
    );
  }, 60_000);

  test('reconcile lists each mismatch and overpayment, and --fix mends what it can', async () => {
    server.clock.set('2032-06-10T10:00:00Z');
    const customer = await server.addCustomer();
    const other = await server.addCustomer();
    const overpaid = await addBill(server.context, other);
    await payInFull(overpaid, other);
    await payElsewhere(server.context, overpaid, 500);
    const [fine, repeated, outdated, lost, unknown] = await Promise.all(
      [1, 2, 3, 4, 5].map(() => addBill(server.context, customer)),
    );
    await payInFull(fine!, customer);
    await payInFull(repeated!, customer);
    await start(outdated!, customer);
    await payElsewhere(server.context, repeated!, 1610);
    await payElsewhere(server.context, outdated!, 1610);
    mollie().tamper((await start(lost!, customer)).providerPaymentId, { status: 'paid' });
    const stray = await start(unknown!, customer);
    mollie().tamper(stray.providerPaymentId, { status: 'paid' });
    const payments = server.context.db.updateTable('payments');
    await payments.set({ providerPaymentId: 'tr_gone' }).where('id', '=', Number(stray.id)).execute();
    // Keeps the scheduled sweep from mending them first.
    await payments.set({ nextCheckAt: null }).execute();

    const { code, stdout } = await server.telecare(['reconcile', '--json', '--fix', ...day('2032-06-10')]);
    const findings: { bill: string; kind: string }[] = JSON.parse(stdout);
    const kindsOf = (bill: typeof fine) =>
      findings.filter((each) => each.bill === bill!.number).map(({ kind }) => kind);
    expect([fine, overpaid, repeated, outdated, lost, unknown].map(kindsOf)).toEqual([
      [],
      ['overpaid'],
      ['review'],
      ['outdated-checkout'],
      ['differs'],
      ['missing-here', 'missing-at-mollie'],
    ]);
    expect(code).toBe(1);
    expect((await get(`/bills/${lost!.id}`, customer)).status).toBe('paid');
    expect((await get(`/bills/${unknown!.id}`, customer)).status).toBe('unpaid');
  }, 60_000);
});
