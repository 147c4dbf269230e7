import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { extractText } from 'unpdf';
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { importFile, undoImport, type ImportFailure } from '../cli/import-client';
import { pruneOriginals } from '../services/imports/imports.jobs';
import { expand, REFUSED, UNDERSTOOD } from '../testing/billing-exports';
import { ciiInvoice, testPdf, ublInvoice, zipOf, type TestInvoice } from '../testing/test-invoices';
import { useTestServer } from '../testing/test-server';

/** Stands in for the operator's archive. */
const archive = {
  replies: new Map<string, [status: number, body: string | Buffer]>(),
  asked: [] as string[],
};
const archiveServer = createServer(({ url = '', headers }, response) => {
  archive.asked.push(url);
  const [status, body] =
    headers.authorization === 'Bearer key' ? (archive.replies.get(url) ?? [404, '']) : [401, ''];
  response.writeHead(status, { location: '/elsewhere' }).end(body);
});
await new Promise<void>((listening) => archiveServer.listen(0, '127.0.0.1', listening));
const archiveUrl = `http://127.0.0.1:${(archiveServer.address() as AddressInfo).port}`;
afterAll(() => void archiveServer.close());

const server = useTestServer({
  settings: {
    INVOICE_ARCHIVE_URL: `${archiveUrl}/{year}/{number}.pdf`,
    INVOICE_ARCHIVE_AUTHORIZATION: 'Bearer key',
  },
});
let customer: Awaited<ReturnType<typeof server.addCustomer>>;

beforeEach(async () => {
  server.clock.set('2026-12-05T10:00:00Z');
  // The files share their numbers, so the bills of earlier tests give way.
  await sql`update bills set number = 'old-' || id; update imported_payments set reference = 'old-' || id, bill_number = null`.execute(
    server.context.db,
  );
  customer = await server.addCustomer([]);
});

const own = (file: string) => expand(file).replace(/\bk1\b/gi, customer.username);
const load = (file: string, options = {}, kind = 'bills') =>
  importFile(server.admin, kind, own(file), options);
const get = async (path: string) => (await server.call('GET', `/v1${path}`, { token: customer.token })).body;
const due = async () => (await get('/balance')).items[0].due;
const bill = async (number = 'R-1') => {
  const { items } = await get('/bills');
  return get(`/bills/${items.find((item) => item.number === number).id}`);
};
const refusal = (attempt: Promise<unknown>) =>
  attempt.then(
    () => expect.unreachable('it was not refused'),
    (error: ImportFailure) => error.message,
  );
const pdfOf = async (number?: string) =>
  Buffer.from(await (await fetch((await bill(number)).pdfUrl)).arrayBuffer());
const textOf = async (pdf: Buffer) => (await extractText(new Uint8Array(pdf), { mergePages: true })).text;

describe('a billing export', () => {
  test.each(UNDERSTOOD)('with %s leaves %s due, also the second time', async (_, amount, file) => {
    await load(file);
    expect(await load(file)).toMatchObject({ added: 0, changed: 0 });
    expect(await due()).toBe(amount);
  });

  test.each(REFUSED)('is refused with %s, and taken with %j', async (words, flags, amount, file) => {
    expect(await refusal(load(file))).toContain(words);
    await load(file, flags);
    expect(await due()).toBe(amount);
  });

  test('of net lines gets its tax as a line, and its month from the issue date', async () => {
    await load(UNDERSTOOD.find(([name]) => name === 'Zoho Books')![2]);
    expect(await bill('INV-1')).toMatchObject({
      period: '2026-11',
      amount: '60.00',
      lines: [
        { amount: '40.00' },
        { amount: '10.00' },
        { description: 'Adjustment' },
        { amount: '9.50', kind: 'tax' },
      ],
    });
  });

  test('of only numbers and figures updates those bills, and keeps their lines', async () => {
    await load('@\n#R-1,Fibre,40.00\n#R-1,Calls,10.00\n#R-2,Fibre,40.00');
    const steps = [
      ['Invoice Number,Balance\nR-1,20.00', '60.00'],
      ['Rechnungsnummer;Status\nR-2;storniert', '20.00'],
      ['@\n#R-1,Fibre,40.00\n#R-1,Calls,10.00\n#R-2,Fibre,40.00', '20.00'],
      ['bill,username,date,total,status\nR-1,k1,2026-11-30,50.00,paid', '0.00'],
      ['bill,status\nR-1,open', '50.00'],
    ];
    for (const [file, amount] of steps) {
      await load(file!);
      expect(await due(), file).toBe(amount);
    }
    expect((await bill()).lines).toHaveLength(2);
    expect(await refusal(load('bill,balance\nR-9,5.00'))).toContain('"R-9" is not here yet');
  });

  test("is refused for a line under unknown words that repeats last month's file", async () => {
    await load('@,paid\nR-0,k1,2026-10,2026-11-20,EUR,Fibre,40.00,15.00');
    const file = '@\n#R-1,Report,25.00\n#R-1,Fibre,40.00';
    expect(await refusal(load(file))).toContain('bill "R-0"');
    await load(file, { means: ['Report=carried'] });
    expect(await due()).toBe('65.00');
  });

  test('is refused when a header says that its amounts are cents, or in another currency', async () => {
    const withHeader = (header: string, set: string[] = []) =>
      load(`bill,username,date,${header}\nR-1,k1,2026-11-30,4999`, { map: [`amount=${header}`], set });
    expect(await refusal(withHeader('amount_cents'))).toContain('is in cents');
    expect(await refusal(withHeader('Amount (USD)'))).toContain('--set currency=USD');
    await withHeader('Amount (USD)', ['currency=USD']);
    await load('@\n#G-1,Outage,-30.00');
    expect((await get('/balance')).items).toMatchObject([
      { currency: 'EUR', due: '0.00', credit: '30.00' },
      { currency: 'USD', due: '4999.00', credit: '0.00' },
    ]);
  });

  test('makes no credit of a total due that has fallen, or of a balance with the other sign', async () => {
    const file = (amount: string) => `Invoice,Customer,Date,Total Due\nR-1,k1,2026-11-30,${amount}`;
    await load(file('40.00'));
    expect(await refusal(load(file('15.00')))).toContain('--map total= --map balance=');
    await load(file('15.00'), { map: ['total=', 'balance=Total Due'] });
    expect(await bill()).toMatchObject({ amount: '40.00', owed: '15.00' });
    await load(file('35.00'), { map: ['total=Total Due'] });
    expect((await bill()).amount).toBe('35.00');
    expect(await refusal(load('@,Saldo\n#R-2,Fibre,40.00,-40.00'))).toContain('with a minus');
  });

  test('makes a debit payable when it says so, or still shows it open over five days late', async () => {
    const file = withBalance('39.99');
    await load(file);
    for (const [day, amount] of [
      ['2026-12-25', '0.00'],
      ['2026-12-26', '79.98'],
    ]) {
      server.clock.set(`${day}T10:00:00Z`);
      await load('@\n#R-1,Fibre,39.99');
      expect(await due()).toBe('0.00');
      await load(file);
      expect(await due(), day).toBe(amount);
    }
    await load('@,Zahlart,Status\n#R-3,Fibre,10.00,Lastschrift,Rücklastschrift');
    expect(await due()).toBe('89.98');

    function withBalance(balance: string) {
      return `@,collection,balance\n#R-1,Fibre,39.99,direct debit,${balance}\n#R-2,Fibre,39.99,direct debit,${balance}`;
    }
  });

  test('does not take back a due date that staff corrected, until it changes that date itself', async () => {
    const file = '@,paid\n#R-1,Total Protect,5.00,1.00\n#R-1,SIM,5.00,';
    const options = { means: ['Total Protect=charge'] };
    await load(file, options);
    await server.admin.send('PATCH', '/records/bills/R-1', { dueDate: '2027-01-31' });
    await load('bill,paid\nR-1,2.00');
    await load(file, options);
    expect(await bill()).toMatchObject({ dueDate: '2027-01-31', owed: '9.00' });
    await load(own(file).replaceAll('12-20', '12-28'), options);
    expect((await bill()).dueDate).toBe('2026-12-28');
  });

  test('in a dry run says how the total due changes and which checkouts that touches', async () => {
    await load('@\n#R-1,Fibre,50.00');
    await server.call('POST', `/v1/bills/${(await bill()).id}/payments`, { token: customer.token });
    const { notices } = await load('@,balance\n#R-1,Fibre,50.00,20.00\n#R-2,Fibre,45.00,45.00', {
      dryRun: true,
    });
    expect(notices.join('\n')).toMatch(/total due rises by EUR 15.00[^]*1 open checkout/);
    expect(await due()).toBe('50.00');
  });

  test('says once when our PDF cannot print its script', async () => {
    const { warnings } = await load('@\n#R-1,Συνδρομή,1.00\n#R-1,光纤,2.00\n#R-1,ألياف,3.00');
    expect(warnings).toEqual([{ row: 3, reason: expect.stringContaining('cannot print "光"') }]);
    expect((await load('username,name\nk1,山田', {}, 'customers')).notes.join()).toContain('cannot print');
  });

  test('is matched by sight, and then read by a saved preset', async () => {
    const file = own(
      'Title\n\nFacture;Client;Datum;Montant;Etat\nF-1;k1;30.11.2026;50,00;payée\nF-2;k1;30.11.2026;45,00;due',
    );
    const preview = async (query = '') =>
      (await server.admin.fetch(`/imports/bills/preview${query}`, { method: 'POST', body: file })).json();
    const first = await preview('?map=bill%3DFacture');
    expect(first).toMatchObject({
      unused: ['Client', 'Montant', 'Etat'],
      rows: [['F-1', customer.username, '30.11.2026', '50,00', 'payée'], expect.anything()],
    });
    expect(first.fields).toContainEqual({ name: 'issueDate', isRequired: false, column: 'Datum' });
    expect((await preview()).problem).toContain('No column holds bill');

    const flags = ['bill=Facture', 'username=Client', 'amount=Montant', 'status=Etat'].flatMap((pair) => [
      '--map',
      pair,
    ]);
    const saved = await server.telecare(
      ['import', 'bills', '-', '--dry-run', ...flags, '--means', 'payée=paid', '--save-preset', 'Factures'],
      file,
    );
    expect(saved.code, saved.stderr).toBe(0);
    expect((await preview('?preset=Factures')).unused).toEqual([]);
    await load(file, { preset: 'Factures' });
    expect(await due()).toBe('45.00');
    await load(file, { preset: 'Factures', means: ['payée=open'] });
    expect(await due()).toBe('95.00');
    await server.admin.send('DELETE', '/import-presets/bills/Factures');
    expect(await refusal(load(file, { preset: 'Factures' }))).toContain('There is no preset');
  }, 60_000);
});

describe('a file of payments', () => {
  const pay = (file: string, options = {}) => load(file, options, 'payments');

  test('pays bills once, takes returns, leaves out what failed, and is undone', async () => {
    await load('@\n#R-1,Fibre,50.00\n#R-2,Fibre,40.00');
    const file = `Referenz;Kundennummer;Buchungstag;Betrag;S/H;Rechnungsnummer;Status
      P-1;k1;01.12.2026;50,00;H;R-1;gebucht
      P-2;k1;01.12.2026;30,00;H;;gebucht
      P-3;k1;03.12.2026;50,00;S;R-1;gebucht
      P-4;k1;03.12.2026;9,00;H;;fehlgeschlagen
      P-5;k1;03.12.2026;7,00;H;R-77;gebucht`;
    expect((await pay(file, { dryRun: true })).notices.join()).toContain('total due falls by EUR 30.00');
    const first = await pay(file);
    expect(first).toMatchObject({ added: 4, warnings: [{ row: 5 }] });
    expect(first.notes.join()).toContain('1 payment names a bill that is not here');
    await pay(file);
    expect(await due()).toBe('60.00');
    await undoImport(server.admin, first.id);
    expect(await due()).toBe('90.00');
  });

  test('that writes payments with a minus is refused until staff say so', async () => {
    await load('@\n#R-1,Fibre,50.00');
    const files = [
      'reference,username,amount,date\nP-1,k1,-20,2026-12-01\nP-2,k1,-5,2026-12-01',
      'reference,username,amount,date,type\nP-1,k1,-20,2026-12-01,Payment',
    ];
    for (const file of files) expect(await refusal(pay(file))).toContain('--set debitCredit=credit');
    for (const file of files) await pay(file, { set: ['debitCredit=credit'] });
    expect(await due()).toBe('25.00');
  });

  test("is refused for another customer's bill, a sign that flips, or a word that says it failed", async () => {
    const other = await server.addCustomer([]);
    await load(`@\nR-1,${other.username},2026-11,2026-12-20,EUR,Fibre,50.00`);
    const header = 'reference,username,amount,currency,date';
    expect(await refusal(pay(`${header},bill\nP-1,k1,5,EUR,2026-12-01,R-1`))).toContain('another customer');
    expect(await refusal(pay(`${header},Result\nP-1,k1,5,EUR,2026-12-01,failed`))).toContain(
      '--map status="Result"',
    );
    await pay(`${header}\nP-1,k1,5.00 CR,EUR,2026-12-01`);
    expect(await refusal(pay(`${header}\nP-1,k1,-5,EUR,2026-12-03`))).toContain('a reference of its own');
  });
});

describe.each([
  ['UBL', ublInvoice],
  ['CII', ciiInvoice],
])('an invoice in %s', (_, write) => {
  const send = (invoice: Partial<TestInvoice>, options = {}) =>
    importFile(
      server.admin,
      'invoices',
      write({ number: 'R-1', buyer: customer.username, ...invoice }),
      options,
    );

  test('gives lines that add up, asks for what is payable, and undoes no payment when it comes again', async () => {
    const invoice = {
      allowance: '5.00',
      tax: '8.55',
      total: '53.55',
      rounding: '0.45',
      prepaid: '4.00',
      payable: '50.00',
    };
    await send(invoice);
    const { lines, ...rest } = await bill();
    expect(rest).toMatchObject({ amount: '54.00', owed: '50.00', period: '2026-11', dueDate: '2026-12-14' });
    expect(lines.map(({ description, amount }) => `${description} ${amount}`)).toEqual([
      'Fibre 300 40.00',
      'Extra SIM 10.00',
      'Discount -5.00',
      'Tax 19 % 8.55',
      'Rounding 0.45',
    ]);
    await load('bill,balance\nR-1,0');
    expect(await send(invoice)).toMatchObject({ unchanged: 1 });
    expect(await due()).toBe('0.00');
  });

  test('is announced, as its payment is, and a dry run counts who would be told', async () => {
    const payment = `reference,username,amount,date\nP-${customer.username},k1,59.50,2026-12-05`;
    const told = async () => {
      server.clock.advance(16 * 60_000);
      await server.runDueWork();
      return (await get('/notifications')).items.map(({ kind }) => kind);
    };
    expect(await send({ number: `N-${customer.username}` }, { dryRun: true })).toMatchObject({
      peopleToTell: 1,
    });
    await send({ number: `N-${customer.username}` });
    expect(await told()).toEqual(['bill-ready']);
    expect(await load(payment, { dryRun: true }, 'payments')).toMatchObject({ peopleToTell: 1 });
    await load(payment, {}, 'payments');
    expect(await told()).toEqual(['payment-received', 'bill-ready']);
  });

  test('is credit as a credit note, and never payable as a direct debit, however late it comes', async () => {
    await send({ type: '381', number: 'G-1', buyer: undefined }, { set: [`username=${customer.username}`] });
    expect((await get('/balance')).items).toMatchObject([{ due: '0.00', credit: '59.50' }]);
    await send({ means: '59', issued: '2026-01-01', due: '2026-01-20' });
    expect(await bill()).toMatchObject({ status: 'paid', dueDate: '2026-01-20' });
  });

  test('is refused when its sums, its sign or its purpose are in doubt', async () => {
    await send({});
    const negative: Partial<TestInvoice> = { lines: [['Outage', '-10.00']], tax: '-1.90', total: '-11.90' };
    const doubts: [Partial<TestInvoice>, string][] = [
      [{ total: '60.00' }, 'add up to 59.50'],
      [{ prepaid: '5.00' }, 'less 5.00 already paid'],
      [{ buyer: undefined }, '--set username='],
      [{ type: '325' }, '--means 325=invoice'],
      [{ ...negative, type: '381' }, 'negative total'],
      [{ number: 'K-1', type: '384', corrects: 'R-1' }, 'both would be asked for'],
    ];
    for (const [invoice, words] of doubts) expect(await refusal(send(invoice))).toContain(words);
    await send({ ...negative, number: 'K-2', type: '384', corrects: 'R-1' });
    expect(await due()).toBe('47.60');
  });
});

describe('files of invoices', () => {
  const invoice = (number: string, more = {}) => ({ number, buyer: customer.username, ...more });
  const send = (file: string | Uint8Array, options = {}) =>
    importFile(server.admin, 'invoices', file, options);

  test('come from a folder with their originals: around, inside or beside the XML', async () => {
    const folder = mkdtempSync(join(tmpdir(), 'telecare-invoices-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    const pdfs = [
      await testPdf('A', ciiInvoice(invoice('A')), '<notes/>'),
      await testPdf('B'),
      await testPdf('C'.repeat(9)),
    ];
    pdfs[2] = Buffer.concat([pdfs[2]!, Buffer.alloc(40_000, 'x'), pdfs[2]!]);
    mkdirSync(join(folder, 'more'));
    const files = {
      'a.pdf': pdfs[0]!,
      'again.xml': ciiInvoice(invoice('A')),
      'b.xml': ublInvoice(invoice('B', { attachment: pdfs[1] })),
      'more/c.xml': ublInvoice(invoice('C')),
      'more/c.PDF': pdfs[2],
      'more/d.xml': ublInvoice(invoice('D', { attachment: Buffer.from('Labelled as a PDF') })),
      '.DS_Store': 'x',
    };
    for (const [name, content] of Object.entries(files)) writeFileSync(join(folder, name), content);
    const { stdout, stderr } = await server.telecare(['import', 'invoices', folder, '--json']);
    expect(JSON.parse(stdout), stderr).toMatchObject({ added: 4, rejected: [] });
    expect(await due()).toBe('238.00');
    for (const [index, number] of ['A', 'B', 'C'].entries())
      expect((await pdfOf(number)).equals(pdfs[index]!)).toBe(true);
    expect(await textOf(await pdfOf('D'))).toContain('Extra SIM');

    // An original is for one amount, and outlives its bill's change for as long as that can be undone.
    const lowered = await load('@\n#A,Fibre,1.00');
    expect(await textOf(await pdfOf('A'))).toContain('Fibre');
    await pruneOriginals.run(server.context, {});
    await undoImport(server.admin, lowered.id);
    expect((await pdfOf('A')).equals(pdfs[0]!)).toBe(true);
    await undoImport(server.admin, JSON.parse(stdout).id);
    await pruneOriginals.run(server.context, {});
    expect(await server.context.db.selectFrom('billOriginals').select('hash').execute()).toEqual([]);
  }, 60_000);

  test('are each refused by name when they are no whole invoice, and no address in them is opened', async () => {
    const good = ublInvoice(invoice('A'));
    const zip = zipOf({
      'good.xml': good,
      'doctype.xml': good.replace(
        '<Invoice',
        `<!DOCTYPE Invoice [<!ENTITY e SYSTEM "${archiveUrl}/entity">]><Invoice`,
      ),
      'entity.xml': good.replace('Fibre', '&e;'),
      'cut.xml': good.slice(0, 900),
      'deep.xml': '<a>'.repeat(50),
      'order.xml': '<Order/>',
      'inner.zip': zipOf({ 'a.xml': good }),
      'large.xml': Buffer.alloc(33 << 20),
      'scan.pdf': await testPdf('No invoice'),
      'two.pdf': await testPdf('Two', ciiInvoice(invoice('B')), ciiInvoice(invoice('C'))),
      'swollen.pdf': await testPdf('Large', Buffer.alloc(33 << 20)),
      'one.xml': ublInvoice(invoice('D')),
      'other.xml': ublInvoice(invoice('D', { due: '2027-01-01' })),
    });
    await expect(send(zip)).rejects.toThrow('12 rows are invalid');
    const { added, rejected } = await send(zip, { skipInvalid: true });
    const words = [
      'DOCTYPE',
      'undefined entity',
      'not well-formed',
      'nested',
      '"Order"',
      'inside another',
      'larger than 32 MB',
      'no invoice attached',
      'two different',
      'too large',
      'and differ',
      'and differ',
    ];
    expect([added, ...rejected.map(({ reason }) => reason)]).toEqual([
      1,
      ...words.map((text) => expect.stringContaining(text)),
    ]);
    expect(archive.asked).not.toContain('/entity');
    await expect(send(zip.subarray(0, 3000))).rejects.toThrow('damaged or cut off');
    await expect(send(good, { replace: true })).rejects.toThrow('--replace');
  }, 60_000);
});

test("a bill's PDF comes from the archive, and is ours whenever that has no PDF to give", async () => {
  await load('@\n#R/1?a,Gebühr für Anrufe,5.00\n#R-2,ua,5.00');
  const original = await testPdf('From the archive');
  const path = '/2026/R%2F1%3Fa.pdf';
  archive.replies.set(path, [200, original]);
  expect((await pdfOf('R/1?a')).equals(original)).toBe(true);
  for (const reply of [
    [404, ''],
    [500, original],
    [302, ''],
    [200, '<html>Sign in</html>'],
    [200, original.subarray(0, 500)],
  ] as const) {
    archive.replies.set(path, [...reply]);
    expect(await textOf(await pdfOf('R/1?a'))).toContain('Gebühr für Anrufe');
  }
  expect(archive.asked).not.toContain('/elsewhere');
  expect(await textOf(await pdfOf('R-2'))).toContain('ua €5.00');
}, 60_000);
