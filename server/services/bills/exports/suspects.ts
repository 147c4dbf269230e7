import type { BillRow } from '../../../utils/exports/bill-row';

export function amountOf({ amount, net, gross, debit, credit, debitCredit }: BillRow): number {
  const written = amount ?? net ?? gross ?? (debit ?? 0) - Math.abs(credit ?? 0);
  return debitCredit === 'credit' ? -Math.abs(written) : written;
}

/** The text, without its figures, of a row that is taken for a charge only because nothing says otherwise. */
export function suspectTextOf({ description, wording, connection, category }: BillRow): string | undefined {
  if (wording !== 'charge' || connection !== null || category !== null) return undefined;
  return description?.replace(/\d+/g, '');
}
