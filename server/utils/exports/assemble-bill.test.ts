import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumOf } from '../../../src/utils/charges';
import { lineNamesIn } from '../texts/bill.texts';
import { assembleBill } from './assemble-bill';
import { BILL_WIDE } from './bill-row';
import { essenceOf, wordingOf } from './line-wording';
import { BillProblem } from './stated-bill';

const wordingFor = (text: string) => wordingOf(essenceOf(text), text.startsWith('-'));

// A leading minus stands for a negative amount.
test.each(
  Object.entries({
    carried: `Balance b/f | Carried forward from October | Outstanding from previous invoice | Arrears | Last month's bill |
      Saldo Vormonat | Übertrag aus Vormonat | Offener Betrag aus Rechnung R-1 | Betrag der letzten Rechnung | Rücklastschrift`,
    'carried-credit': '-Credit applied | Credit brought forward | -Verrechnung Guthaben',
    payment:
      '-Payment - thank you | Payment received | -Paid by card | -BACS | -Ihre Zahlung | Zahlungseingang 12.11.',
    total:
      'TOTAL DUE | Total (incl. 19% VAT) | Amount due by 20 Dec | Sub-total | Summe brutto | Rechnungsendbetrag | Zu zahlen',
    ignore: 'davon MwSt. 19 % | of which VAT',
    unclear:
      'Unpaid invoice R-1 | Previous charges | Ihre Zahlung vom 3.11. | Saldo | Balance brought forward (incl. fees)' +
      ` | Previous balance incl. late fee | Rückstand inkl. Mahnkosten | Rücklastschrift inkl. Gebühr | Restschuld |
      Außenstände | Offene Gebühren aus Oktober | Previously billed | Rest aus Oktober | Already paid | Bezahlt am 3.11.`,
    'unsigned-credit':
      'Kulanzgutschrift | Treuerabatt | Loyalty discount | Outage credit | Credit for the outage',
    'total-or-product': 'You pay | Endpreis | Abrechnungsbetrag | Amount to be debited | Invoice 1001',
    charge: `Call forwarding | Prepaid balance top-up | Monthly payment | Einmalzahlung | -Goodwill payment | Paid TV |
      Calls received abroad | Mahngebühr | Late payment fee | -Anzahlung | Data carried over | Mobile M with discount |
      Credit card fee | Prepaid credit | Paper bill | Rücklastschriftgebühr | Unpaid direct debit fee | Rest of world calls`,
  }),
)('these lines are %s', (wording, texts) => {
  for (const text of texts.split(/\s*\|\s*/)) expect(wordingFor(text), text).toBe(wording);
});

test('however a statement is laid out, its own charges are counted once', () => {
  const blank = Object.fromEntries(
    [
      ...BILL_WIDE,
      'connection',
      'category',
      'type',
      'role',
      'debitCredit',
      'net',
      'gross',
      'debit',
      'credit',
      'tax',
    ].map((name) => [name, null]),
  );
  const facts = {
    billWide: [],
    has: (name) => name === 'description',
    columnOf: String,
    names: lineNamesIn('en'),
  };
  const amounts = fc.array(fc.integer({ min: 1, max: 30 }), { minLength: 1, maxLength: 4 });
  const layout = fc.record({
    groups: fc.array(fc.record({ amounts, hasSubtotal: fc.boolean() }), { minLength: 1, maxLength: 3 }),
    old: fc.option(
      fc.record({ balance: fc.integer({ min: 1, max: 60 }), paid: fc.integer({ min: 0, max: 60 }) }),
    ),
    total: fc.constantFrom('none', 'first', 'last'),
  });
  fc.assert(
    fc.property(layout, ({ groups, old, total }) => {
      const own = groups.flatMap((group) => group.amounts).reduce((sum, amount) => sum + amount);
      const carried = old ? old.balance - old.paid : 0;
      const lines: [string, number][] = [
        ...(total === 'first' ? [['Amount due', own + carried]] : []),
        ...(old
          ? [
              ['Previous balance', old.balance],
              ['Payment received', -old.paid],
            ]
          : []),
        ...groups.flatMap((group) => [
          ...group.amounts.map((amount) => ['Plan', amount]),
          ...(group.hasSubtotal
            ? [['Summe Mobilfunk', group.amounts.reduce((sum, amount) => sum + amount)]]
            : []),
        ]),
        ...(total === 'last' ? [['Total', own + carried]] : []),
      ];
      const rows = lines.map(([description, amount], row) => ({
        ...blank,
        bill: 'R',
        row,
        description,
        amount,
        wording: wordingOf(essenceOf(description), amount < 0),
      }));
      const bill = assembleBill(rows, facts);
      expect(bill).not.toBeInstanceOf(BillProblem);
      expect([sumOf(bill.lines.filter((line) => !line.carried)), sumOf(bill.lines)]).toEqual([
        own,
        own + carried,
      ]);
    }),
    { seed: 14, numRuns: 500 },
  );
});
