import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../dates';
import { balancesOf } from './balance';
import type { EntryKind, LedgerBill, LooseEntry } from './ledger';
import { statementOf } from './statement';

/** An account whose steps happen a minute apart, in whole euros. */
function account() {
  let now = Date.parse('2027-01-05T12:00:00Z');
  const bills: LedgerBill[] = [];
  const loose: LooseEntry[] = [];
  let payments = 0;
  const tick = () => (now += 120_000);
  const today = () => new Date(now).toISOString().slice(0, 10);
  const enter = (bill: LedgerBill, kind: EntryKind, amount: number, rest = {}) => {
    const entry = { kind, amount, at: now, recordedAt: now, reference: `${kind} ${now}`, ...rest };
    if (amount !== 0) bill.entries = [...bill.entries, entry];
  };
  return {
    wait: (days: number) => void (now += days * DAY_MS),
    bill(total: number, details: Partial<LedgerBill> = {}) {
      const id = bills.length + 1;
      const bill: LedgerBill = {
        ...{
          id,
          number: `R-${id}`,
          period: `2026-0${id}`,
          dueDate: `2026-0${id + 1}-20`,
          currency: 'EUR',
          total,
        },
        ...{ state: 'issued', collected: false, debitReturned: false, prepaid: 0, paidElsewhere: 0 },
        ...{ importedAt: tick(), entries: [], ...details },
      };
      enter(bill, 'reported', bill.reportedPaid ?? 0);
      bills.push(bill);
      return bill;
    },
    /** One export, with each of these bills' "paid" figure. */
    export(...figures: [LedgerBill, number][]) {
      tick();
      for (const [bill, paid] of figures) {
        enter(bill, 'reported', paid - (bill.reportedPaid ?? 0));
        Object.assign(bill, { reportedPaid: paid, statedAt: now });
      }
    },
    elsewhere(bill: LedgerBill, paid: number) {
      tick();
      enter(bill, 'elsewhere', paid - bill.paidElsewhere);
      bill.paidElsewhere = paid;
    },
    change: (bill: LedgerBill, changes: Partial<LedgerBill>) =>
      Object.assign(bill, changes, { loweredAt: tick() }),
    pay(...parts: [LedgerBill, number][]) {
      tick();
      const paymentId = ++payments;
      for (const [bill, amount] of parts) enter(bill, 'payment', amount, { paymentId });
      return paymentId;
    },
    back(kind: 'refund' | 'chargeback', bill: LedgerBill, amount: number, paymentId = payments) {
      tick();
      enter(bill, kind, -amount, { paymentId });
    },
    /** From the payments import. A negative amount is a return. */
    transfer(amount: number, day: string, bill?: LedgerBill) {
      const [kind, at] = [amount > 0 ? 'imported' : 'return', Date.parse(day)] as const;
      tick();
      if (bill) enter(bill, kind, amount, { at });
      else loose.push({ kind, amount, at, recordedAt: now, reference: `${now}`, currency: 'EUR' });
    },
    /** Due, credit, and the doubts. On the way, checks that the statement ends on the same balance. */
    result() {
      const [balance] = balancesOf({ bills, loose }, today());
      const { due, credit, collecting } = balance!;
      const rows = statementOf(balance!, loose, 'UTC', today());
      expect(rows.reduce((sum, { amount }) => sum + amount, 0)).toBe(due + collecting - credit);
      return [due, credit, ...balance!.bills.flatMap(({ doubt }) => doubt ?? [])];
    },
    standings: () => balancesOf({ bills, loose }, today())[0]!.bills,
    statement: () =>
      statementOf(balancesOf({ bills, loose }, today())[0]!, loose, 'UTC', today()).map(
        ({ kind, amount }) => `${kind} ${amount}`,
      ),
  };
}

describe("an export's figure", () => {
  test('that may hold a payment lowers what a raised bill asks for, and is listed', () => {
    const a = account();
    const bill = a.bill(50);
    a.pay([bill, 50]);
    a.change(bill, { total: 80 });
    expect(a.result()).toEqual([30, 0]);
    a.export([bill, 50]);
    expect(a.result()).toEqual([0, 0, 'unclear-payment']);
  });

  test('that was there before a payment does not hold it, so the surplus is credit', () => {
    const a = account();
    const bill = a.bill(50);
    a.export([bill, 50]);
    a.pay([bill, 50]);
    expect(a.result()).toEqual([0, 50]);
  });

  test('never frees credit for another bill by being in doubt', () => {
    const a = account();
    const [note, bill] = [a.bill(-30), a.bill(50)];
    a.pay([bill, 20]);
    a.export([note, 0], [bill, 20]);
    a.bill(60);
    expect(a.result()).toEqual([60, 0]);
  });

  test('does not keep a bill paid after a chargeback, until it is given again days later', () => {
    const a = account();
    const bill = a.bill(50);
    a.pay([bill, 50]);
    a.export([bill, 50]);
    a.back('chargeback', bill, 50);
    a.export([bill, 50]);
    expect(a.result()).toEqual([50, 0]);
    a.wait(6);
    a.export([bill, 50]);
    expect(a.result()).toEqual([0, 0, 'paid-after-return']);
    a.export([bill, 0]);
    expect(a.result()).toEqual([50, 0]);
    a.export([bill, 50]);
    expect(a.result()).toEqual([0, 0]);
  });

  test('keeps what was paid by bank when the rest is charged back', () => {
    const a = account();
    const bill = a.bill(50, { reportedPaid: 20 });
    a.pay([bill, 30]);
    a.back('chargeback', bill, 30);
    expect(a.result()).toEqual([30, 0]);
  });

  test('`paidElsewhere` adds to a payment, unless it rises by just that', () => {
    const a = account();
    const bill = a.bill(50);
    a.pay([bill, 50]);
    a.elsewhere(bill, 20);
    expect(a.result()).toEqual([0, 20]);
  });

  test("an e-invoice's prepaid part stands beside later payments and figures", () => {
    const a = account();
    const bill = a.bill(50, { prepaid: 20 });
    expect(a.result()).toEqual([30, 0]);
    a.pay([bill, 30]);
    a.export([bill, 50]);
    expect(a.result()).toEqual([0, 0]);
  });
});

describe('credit', () => {
  test('that the billing system moves to a bill is not counted again, though the export leaves out its source', () => {
    const a = account();
    a.bill(-30);
    const bill = a.bill(50);
    a.export([bill, 50]);
    a.bill(60);
    expect(a.result()).toEqual([60, 0, 'credit-applied']);
  });

  test('stands while the export still shows it', () => {
    const a = account();
    const [note, bill] = [a.bill(-30), a.bill(50)];
    a.export([note, 0], [bill, 50]);
    expect(a.result()).toEqual([0, 30]);
  });

  test('is not used up by bills that were paid before it arose', () => {
    const a = account();
    const [first, second] = [a.bill(50), a.bill(50)];
    a.pay([first, 50]);
    a.export([second, 50]);
    a.change(first, { state: 'void' });
    expect(a.result()).toEqual([0, 50]);
  });

  test('covers the oldest bill first, and goes off a debit to come but not off past ones', () => {
    const a = account();
    a.bill(40, { collected: true });
    a.bill(-30);
    a.bill(40, { collected: true, dueDate: '2027-01-20' });
    expect(a.standings().map(({ collecting, status }) => [collecting, status])).toEqual([
      [0, 'paid'],
      [0, 'paid'],
      [10, 'processing'],
    ]);
    a.wait(20);
    expect(a.result()).toEqual([0, 0]);
  });

  test('of any bill in a payment is used up by its refund', () => {
    const a = account();
    const [first, second] = [a.bill(50), a.bill(40)];
    a.pay([first, 50], [second, 40]);
    a.back('refund', second, 5);
    a.change(first, { total: 42 });
    expect(a.result()).toEqual([0, 3]);
  });
});

describe('a carried balance', () => {
  test('is asked for with the bills that lack it, newest first', () => {
    const a = account();
    a.bill(40);
    a.bill(80, { carried: 40 });
    a.bill(90, { carried: 50 });
    expect(a.standings().map(({ owed }) => owed)).toEqual([10, 40, 40]);
  });

  test('is not asked for again after its bill was paid, whenever that was', () => {
    const a = account();
    const first = a.bill(80, { carried: 40 });
    a.pay([first, 80]);
    a.bill(120, { carried: 80 });
    expect(a.result().slice(0, 2)).toEqual([40, 0]);
  });

  test('below zero is the credit that an earlier credit note was', () => {
    const a = account();
    a.bill(-30);
    a.bill(20, { carried: -30 });
    expect(a.result()).toEqual([20, 0]);
  });

  test('does not hide a later chargeback, or a later credit note for an earlier month', () => {
    const a = account();
    const first = a.bill(40);
    a.pay([first, 40]);
    a.bill(40, { carried: 0 });
    a.back('chargeback', first, 40);
    a.bill(-10, { period: '2026-01', dueDate: '2026-02-01' });
    expect(a.result()).toEqual([70, 0]);
  });

  test('that is paid shows once, in the figures of both bills', () => {
    const a = account();
    const [first, second] = [a.bill(40), a.bill(80, { carried: 40 })];
    a.export([first, 40], [second, 40]);
    expect(a.result()).toEqual([40, 0]);
    a.export([second, 80]);
    expect(a.result()).toEqual([0, 0]);
  });

  test("makes no credit when a payment shows in the other bill's figure too", () => {
    const a = account();
    const [first, second] = [a.bill(40), a.bill(80, { carried: 40 })];
    a.pay([first, 40]);
    a.export([second, 40]);
    expect(a.result()).toEqual([40, 0]);

    const b = account();
    const [one, other] = [b.bill(40), b.bill(80, { carried: 40 })];
    b.transfer(80, '2027-01-05', other);
    expect(b.result()).toEqual([0, 0]);
    b.export([one, 40], [other, 80]);
    expect(b.result()).toEqual([0, 0]);
  });

  test('that was paid twice under 1.0.0 is credit', () => {
    const a = account();
    const [first, second] = [a.bill(40), a.bill(80, { carried: 40 })];
    a.pay([first, 40]);
    a.pay([second, 80]);
    expect(a.result()).toEqual([0, 40]);
  });

  test('that was paid with its bill before the upgrade pays the earlier one', () => {
    const a = account();
    const [first, second] = [a.bill(40), a.bill(80, { carried: 40 })];
    a.pay([second, 80]);
    for (const bill of [first, second]) bill.importedAt += DAY_MS;
    a.wait(1);
    expect(a.result()).toEqual([0, 0]);
  });
});

describe('imported payments', () => {
  test('count once beside the figure that holds them', () => {
    const a = account();
    const bill = a.bill(50, { reportedPaid: 20 });
    a.transfer(20, '2026-02-10', bill);
    expect(a.result()).toEqual([30, 0]);
    a.transfer(30, '2027-01-05', bill);
    a.export([bill, 50]);
    expect(a.result()).toEqual([0, 0]);
    expect(a.statement()).toEqual(['bill 50', 'payment -20', 'payment -30']);
  });

  test('without a bill are credit, unless a figure or a debit already shows them', () => {
    const a = account();
    a.bill(50, { reportedPaid: 50 });
    a.bill(40, { collected: true });
    a.bill(30, { dueDate: '2027-01-20' });
    a.transfer(50, '2026-02-18');
    a.transfer(40, '2026-03-20');
    expect(a.result()).toEqual([30, 0]);
    expect(a.statement()).toEqual(['bill 50', 'payment -50', 'bill 40', 'payment -40', 'bill 30']);
    a.wait(2);
    a.transfer(45, '2027-01-07');
    expect(a.result()).toEqual([0, 15]);
  });

  test('that may be for an open bill or in an older figure are not asked for again', () => {
    const a = account();
    a.bill(50, { reportedPaid: 50 });
    const open = a.bill(50, { reportedPaid: 0 });
    a.transfer(50, '2027-01-04');
    expect(a.result()).toEqual([0, 0, 'unclear-payment']);
    a.export([open, 0]);
    expect(a.result()).toEqual([50, 0]);
  });

  test.each([true, false])('a return reopens a debit, whether or not it names the bill (%s)', (named) => {
    const a = account();
    const bill = a.bill(40, { collected: true, reportedPaid: 40 });
    a.transfer(40, '2026-02-20');
    a.transfer(-40, '2026-02-25', named ? bill : undefined);
    expect(a.result()).toEqual([40, 0]);
    a.export([bill, 0]);
    expect(a.result()).toEqual([40, 0]);
    a.pay([bill, 40]);
    expect(a.result()).toEqual([0, 0]);
  });
});

test('the statement names goodwill, and lists credit that the billing system applied only once', () => {
  const a = account();
  const [note, bill] = [a.bill(-30), a.bill(50)];
  a.pay([bill, 20]);
  a.export([note, -30], [bill, 50]);
  a.back('refund', bill, 5);
  expect(a.statement()).toEqual(['credit-note -30', 'bill 50', 'payment -20', 'goodwill -5', 'refund 5']);
});
