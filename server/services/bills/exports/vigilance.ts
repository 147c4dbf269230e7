import { isCurrency, type Concern } from '../../../utils/exports/column-wording';
import { keyword } from '../../imports/cells/text';
import type { Vigilance } from '../../imports/unused-columns';
import type { BILL_FIELDS } from './bill-fields';
import { COLLECTION_WORDS, STATUS_WORDS, TYPE_WORDS } from './bill-words';

type Name = keyof typeof BILL_FIELDS;

/** How a remark begins that says what a status would. */
const SAYS_PAID = /^(already |bereits )?(paid|settled|bezahlt|gezahlt|beglichen|ausgeglichen)\b/i;
const SAYS_VOID =
  /^((voided|cancell?ed|storniert) (on|am|by|durch|\d)|uncollectible|written off|ausgebucht)/i;
const NO_INVOICE = ['quote', 'estimate', 'pro forma', 'angebot', 'auftragsbestätigung', 'mahnung'];

/** Which columns of a billing export cannot be passed over, given the fields that it has. */
export function billVigilance(has: (field: Name) => boolean): Vigilance {
  const unless = (field: Name, ...settling: Name[]): Name | undefined =>
    settling.some(has) ? undefined : field;
  // A file without amounts only updates bills, and a stated total has every part of the amount in it.
  const isAmountSure = has('total') || has('gross') || !(['amount', 'net', 'debit'] as const).some(has);
  const fields: Record<Concern, Name | undefined> = {
    part: isAmountSure ? undefined : 'total',
    tax: isAmountSure ? undefined : unless('tax', 'tax', 'taxTotal'),
    settlement: unless('balance', 'balance'),
    status: unless('status', 'status', 'paymentStatus'),
    collection: unless('collection', 'collection', 'directDebit'),
    sign: unless('debitCredit', 'debitCredit', 'credit'),
    amount: isAmountSure && has('balance') ? undefined : (unless('total', 'total', 'gross') ?? 'balance'),
  };
  const paidField = unless('status', 'status', 'paymentStatus', 'balance', 'paid');
  const values: [Name | undefined, string[]][] = [
    [paidField, ['paid', ...STATUS_WORDS.paid, ...STATUS_WORDS['part-paid']]],
    [unless('type', 'type', 'status'), NO_INVOICE],
    ['status', ['void', 'draft', 'returned', 'entwurf', ...STATUS_WORDS.void, ...STATUS_WORDS.returned]],
    [
      unless('type', 'type', 'debitCredit', 'credit'),
      ['credit note', ...TYPE_WORDS['credit-note'].filter((word) => word.length > 2), 'stornorechnung'],
    ],
    [fields.sign && unless('debitCredit', 'type'), ['h', 'c', 'cn', 'gs', 'cr', 'haben', 'credit']],
    [fields.collection, COLLECTION_WORDS.debit],
  ];
  const byKeyword = new Map(
    values.flatMap(([field, words]) => (field ? words.map((word) => [keyword(word), field] as const) : [])),
  );
  return {
    fieldFor: (concern) => fields[concern],
    fieldOfValue(value) {
      if (
        !has('description') &&
        /balance|brought forward|payment received|saldo|zahlungseingang/i.test(value)
      )
        return 'description';
      if (fields.collection && /lastschrift|direct.debit|abgebucht|be debited/i.test(value))
        return fields.collection;
      if (paidField && SAYS_PAID.test(value)) return paidField;
      if (fields.status && SAYS_VOID.test(value)) return fields.status;
      if (!has('currency') && isCurrency(value)) return 'currency';
      return /\d/.test(value) ? undefined : byKeyword.get(keyword(value));
    },
  };
}
