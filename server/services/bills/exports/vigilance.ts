import type { Concern } from '../../../utils/exports/column-wording';
import { keyword } from '../../imports/cells/text';
import type { Vigilance } from '../../imports/unused-columns';
import type { BILL_FIELDS } from './bill-fields';
import { COLLECTION_WORDS, STATUS_WORDS, TYPE_WORDS } from './bill-words';

type Name = keyof typeof BILL_FIELDS;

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
  const values: [Name | undefined, string[]][] = [
    [
      unless('status', 'status', 'paymentStatus', 'balance', 'paid'),
      ['paid', ...STATUS_WORDS.paid, ...STATUS_WORDS['part-paid']],
    ],
    ['status', ['void', 'draft', 'returned', 'entwurf', ...STATUS_WORDS.void, ...STATUS_WORDS.returned]],
    [
      unless('type', 'type', 'debitCredit', 'credit'),
      ['credit note', ...TYPE_WORDS['credit-note'].filter((word) => word.length > 2), 'stornorechnung'],
    ],
    [fields.sign && unless('debitCredit', 'type'), ['h', 'cr', 'haben', 'credit']],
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
      if (fields.collection && /lastschrift|direct.debit/i.test(value)) return fields.collection;
      return /\d/.test(value) ? undefined : byKeyword.get(keyword(value));
    },
  };
}
