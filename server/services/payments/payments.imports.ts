import { targetOf } from '../../storage/imports/table-shape';
import {
  areAllUnmarkedReturns,
  countAwaitingTheirBill,
  paymentRules,
} from '../../storage/payments/payments-import';
import { isCurrency } from '../../utils/exports/column-wording';
import { counted } from '../../utils/wording';
import { billField, sideField } from '../bills/exports/bill-fields';
import { foreseeDue } from '../bills/foresee-due';
import { currency, day, identifier, money, oneOf, text } from '../imports/cells';
import { customerField } from '../imports/common-fields';
import type { ImportKind } from '../imports/kind';
import { ImportRefused, RowProblem } from '../imports/problems';
import { tableKind } from '../imports/table-kind';
import { postImport } from '../ledger/post-import';
import { tellsOfPayments } from '../ledger/tidings';

const CAME_BACK = /r(ü|ue)ck(lastschrift|belastung|läufer|buchung)|chargeback|returned|bounced/i;
const PAID_OUT = /refund|erstattung|auszahlung/i;
const IF_PAYMENTS_ARE_NEGATIVE = 'If this file writes payments with a minus, pass --set debitCredit=credit';
const NOT_MADE = /^(failed|cancell?ed|expired|void(ed)?|pending|storniert|fehlgeschlagen|vorgemerkt)$/i;

const shape = {
  ...paymentRules,
  table: 'imported_payments',
  noun: ['payment', 'payments'],
  key: ['reference'],
  fields: {
    reference: {
      type: identifier(140),
      aliases: [
        'payment id',
        'payment number',
        'transaction id',
        'payment reference',
        'zahlungsnummer',
        'zahlungs-id',
        'transaktions-id',
        'belegnummer',
        'referenz',
        'id',
      ],
    },
    username: customerField,
    currency: { type: currency, optional: true, aliases: ['currency code', 'ccy', 'währung', 'whg', 'wkz'] },
    // On a customer's account and on a bank statement alike, money that arrives is a credit.
    amount: {
      type: money({ creditSign: 1 }),
      aliases: ['payment amount', 'amount paid', 'amount received', 'betrag', 'zahlbetrag', 'umsatz'],
    },
    date: {
      type: day,
      column: 'paid_on',
      aliases: [
        'payment date',
        'paid on',
        'paid at',
        'booking date',
        'value date',
        'zahldatum',
        'zahlungsdatum',
        'buchungsdatum',
        'buchungstag',
        'datum',
        'valuta',
      ],
    },
    bill: {
      ...billField,
      optional: true,
      column: 'bill_number',
      aliases: billField.aliases.filter((alias) => !/^(doc|beleg)/.test(alias)),
    },
    method: {
      type: text(80),
      optional: true,
      aliases: ['payment method', 'payment mode', 'mode', 'zahlart', 'zahlungsart', 'zahlweg'],
    },
    debitCredit: { ...sideField, column: false },
    type: {
      type: oneOf({
        payment: [
          'receipt',
          'customer payment',
          'invoice payment',
          'zahlung',
          'zahlungseingang',
          'einzahlung',
          'dz',
        ],
        return: [
          'returned',
          'returned debit',
          'chargeback',
          'reversal',
          'rücklastschrift',
          'ruecklastschrift',
          'rückbelastung',
        ],
      }),
      optional: true,
      column: false,
      aliases: ['transaction type', 'belegart', 'buchungsart', 'typ', 'art'],
    },
    status: {
      type: oneOf({
        booked: [
          'paid',
          'received',
          'succeeded',
          'success',
          'settled',
          'completed',
          'cleared',
          'posted',
          'gebucht',
          'bezahlt',
          'eingegangen',
        ],
        unbooked: [
          'failed',
          'cancelled',
          'canceled',
          'expired',
          'void',
          'voided',
          'draft',
          'open',
          'pending',
          'storniert',
          'fehlgeschlagen',
          'offen',
          'vorgemerkt',
        ],
      }),
      optional: true,
      column: false,
      aliases: ['payment status', 'zahlungsstatus'],
    },
  },
} as const;

const payments = tableKind({
  ...shape,
  name: 'payments',
  scope: 'billing',
  refine(row, { operator }) {
    row.currency ??= operator.currency;
    if (row.amount === 0) return new RowProblem('amount', 'is no payment. Remove the row');
    if (row.debitCredit === 'credit') row.amount = Math.abs(row.amount);
    if (row.debitCredit === 'debit' || CAME_BACK.test(row.method ?? '')) row.type = 'return';
    if (row.type === 'return') row.amount = -Math.abs(row.amount);
    else if (row.type === 'payment' && row.amount < 0)
      return new RowProblem('amount', `is negative, as a return is. ${IF_PAYMENTS_ARE_NEGATIVE}`);
    return PAID_OUT.test(row.method ?? '')
      ? new RowProblem('method', 'is a refund, which would be owed again as a return is. Remove the row')
      : undefined;
  },
  vigilance: (has) => ({
    fieldFor: (concern) =>
      concern === 'status' && !has('status')
        ? 'status'
        : concern === 'sign' && !has('debitCredit')
          ? 'debitCredit'
          : undefined,
    fieldOfValue: (value) =>
      NOT_MADE.test(value)
        ? 'status'
        : !has('type') && (CAME_BACK.test(value) || PAID_OUT.test(value))
          ? 'type'
          : !has('currency') && isCurrency(value)
            ? 'currency'
            : undefined,
  }),
  async match(trx, { staging, notes }) {
    // A customer's account is often kept the other way round, and each payment would then reopen a bill.
    if (await areAllUnmarkedReturns(trx, staging)) {
      throw new ImportRefused(
        `Every amount is negative, as a return is. ${IF_PAYMENTS_ARE_NEGATIVE}. If all are returns, pass --set type=return.`,
      );
    }
    const count = await countAwaitingTheirBill(trx, staging.table(shape.table));
    if (count === 0) return;
    notes.push(
      `${counted(count, ['payment names', 'payments name'])} a bill that is not here. Such a payment counts once its bill is imported.`,
    );
  },
  tells: tellsOfPayments,
  foresee: foreseeDue(targetOf(shape)),
  afterChange: (trx, references, context, change) =>
    postImport(context, trx, { ...change, payments: references }),
});

export const paymentsImports: ImportKind[] = [payments];
