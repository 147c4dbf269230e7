import type { Charge } from '../../../src/utils/charges';
import { billRules } from '../../storage/bills/bills-import';
import { toDecimal } from '../../../src/utils/money';
import { currency, day, identifier, money, month, text } from '../imports/cells';
import { customerField, numberField } from '../imports/common-fields';
import type { ImportKind } from '../imports/kind';
import { postImport } from '../ledger/post-import';
import { tableKind } from '../imports/table-kind';

const bills = tableKind({
  ...billRules,
  name: 'bills',
  scope: 'billing',
  table: 'bills',
  noun: ['bill', 'bills'],
  key: ['bill'],
  fields: {
    bill: {
      type: identifier(64),
      column: 'number',
      aliases: [
        'bill number',
        'bill id',
        'invoice',
        'invoice number',
        'invoice no',
        'rechnung',
        'rechnungsnummer',
      ],
    },
    username: customerField,
    period: { type: month, aliases: ['month', 'billing period', 'zeitraum', 'monat'] },
    dueDate: { type: day, aliases: ['due', 'pay by', 'fällig', 'fällig am', 'fälligkeit'] },
    currency: { type: currency, aliases: ['währung'] },
    description: { type: text(500), aliases: ['item', 'line description', 'beschreibung', 'leistung'] },
    amount: { type: money(), aliases: ['line amount', 'betrag'] },
    connection: {
      type: numberField.type,
      optional: true,
      // "Line" alone is as likely to count a bill's lines.
      aliases: ['connection number', 'msisdn', 'phone number', 'rufnummer', 'anschluss'],
    },
    category: { type: text(80), optional: true, aliases: ['charge type', 'kategorie'] },
    total: {
      type: money(),
      optional: true,
      column: false,
      aliases: ['bill total', 'invoice total', 'gesamtbetrag'],
    },
    paidElsewhere: { type: money({ negative: false }), optional: true, aliases: ['anderweitig bezahlt'] },
  },
  afterChange: (trx, bills, context, change) => postImport(context, trx, { ...change, bills }),
  show(shown, stored) {
    const decimal = (minor: unknown): string => toDecimal(Number(minor), String(stored['currency']));
    const lines = (stored['lines'] as Charge[]).map((line) => ({ ...line, amount: decimal(line.amount) }));
    return { ...shown, paidElsewhere: decimal(stored['paid_elsewhere']), lines };
  },
});

export const billsImports: ImportKind[] = [bills];
