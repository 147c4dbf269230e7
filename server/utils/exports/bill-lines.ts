import { sumOf, type Charge } from '../../../src/utils/charges';
import type { BillRow, ExportFacts } from './bill-row';
import type { Wording } from './line-wording';
import { isTax, sortRows, type Entry, type SortedRows } from './sort-rows';
import { BillProblem } from './stated-bill';
import { couldBeTaxOn, isDoubtfulTax } from './tax';

export interface BillLines {
  lines: Charge[];
  isSummary: boolean;
  /** What rows of the bill say was paid on it. */
  paid: number | null;
  /** The stated total, where it counts only the new charges and not what is carried. */
  ownTotal?: number;
}

const STANDS_FOR_A_BILL: Wording[] = ['charge', 'total', 'subtotal', 'total-or-product'];

const netOf = ({ amount, net, debit, credit }: BillRow): number | null =>
  amount ?? net ?? (debit === null && credit === null ? null : (debit ?? 0) - Math.abs(credit ?? 0));

function hasCreditBesideAmount({ amount, net, gross, debit, credit }: BillRow): boolean {
  const own = gross ?? amount ?? net;
  return !!credit && own !== null && own !== (debit ?? 0) - Math.abs(credit);
}

/** Many exports repeat the bill's gross amount on each of its net lines. */
function isGrossTheTotal(rows: readonly BillRow[]): boolean {
  const gross = rows[0]?.gross ?? null;
  if (gross === null || rows.length < 2 || rows.some((row) => row.gross !== gross || netOf(row) === null))
    return false;
  return Math.abs(rows.reduce((sum, row) => sum + (netOf(row) ?? 0), 0)) <= Math.abs(gross);
}

function toEntries(rows: readonly BillRow[], useGross: boolean, isCreditNote: boolean): Entry[] {
  const entries: Entry[] = [];
  for (const source of rows) {
    const gross = useGross ? source.gross : null;
    const written = gross ?? netOf(source);
    if (written === null) continue;
    const isCredit = source.debitCredit === 'credit' || (source.type === 'credit-note' && !isCreditNote);
    const amount = isCredit ? -Math.abs(written) : written;
    const tax = gross === null ? (source.tax ?? 0) : 0;
    entries.push({ source, amount, tax: amount < 0 ? -Math.abs(tax) : tax });
  }
  return entries;
}

function toCharge({ source, amount }: Entry, facts: ExportFacts): Charge {
  return {
    description:
      source.description ?? source.category ?? (amount < 0 ? facts.names.credit : facts.names.charges),
    amount,
    connection: source.connection ?? undefined,
    category: source.category ?? (source.description === null && amount < 0 ? 'credit' : undefined),
  };
}

function made(description: string, amount: number | null, category: string): Charge[] {
  return amount ? [{ description, amount, category }] : [];
}

function carriedLines({ carried }: SortedRows, bill: BillRow, facts: ExportFacts): Charge[] {
  const lines = carried.map((entry) => toCharge(entry, facts));
  if (bill.previousBalance !== null && carried.length === 0) {
    lines.push({ description: facts.names.carried, amount: bill.previousBalance });
    if (bill.paymentsReceived)
      lines.push({ description: facts.names.payments, amount: -Math.abs(bill.paymentsReceived) });
  }
  return lines.map((line) => ({ ...line, carried: true }));
}

/** The tax to add to the lines, where no total can prove it. */
function unprovenTax(charges: readonly Entry[], bill: BillRow, facts: ExportFacts): number | BillProblem {
  const ofLines = charges.reduce((sum, { tax }) => sum + tax, 0);
  const isNet = charges.some(
    ({ source }) => source.net !== null && source.amount === null && source.gross === null,
  );
  const taxLines = charges.filter(isTax);
  const tax = bill.taxTotal === null ? ofLines : Math.abs(bill.taxTotal) * Math.sign(sumOf(charges));
  if (taxLines.length > 0 && sumOf(taxLines) === tax) return 0;
  if (isNet && taxLines.length === 0 && !facts.has('tax') && !facts.has('taxTotal')) {
    const column = facts.columnOf('net');
    return new BillProblem(
      bill.row,
      `Column ${column} is before tax, and nothing gives the tax or the total. Export them too or, if no tax is due, pass --map amount=${column}.`,
    );
  }
  const isDoubtful =
    bill.taxTotal === null
      ? charges.some((entry) => isDoubtfulTax(entry.amount, entry.tax))
      : isDoubtfulTax(sumOf(charges), tax);
  if (!isDoubtful) return tax;
  const column = facts.columnOf(bill.taxTotal === null ? 'tax' : 'taxTotal');
  return new BillProblem(
    bill.row,
    `Column ${column} does not look like tax on top of the amounts of bill "${bill.bill}". If they include tax, pass --ignore ${column}. Otherwise export each bill's total too.`,
  );
}

/** Whether the file's own figures show the gap between the lines and the total to be tax. */
function explainsGap(gap: number, charges: readonly Entry[], bill: BillRow): boolean {
  if (gap === 0 || Math.abs(gap) === Math.abs(bill.taxTotal ?? 0)) return true;
  const taxed = charges.filter(({ tax }) => tax !== 0);
  if (taxed.length === 0)
    return (
      bill.taxTotal === null &&
      charges.every(({ source }) => source.net !== null && source.tax === null) &&
      couldBeTaxOn(sumOf(charges), gap)
    );
  // Tax is rounded for each line, or once for the bill. Some exports repeat the bill's tax on each line.
  const ofLines = taxed.reduce((sum, { tax }) => sum + tax, 0);
  return Math.abs(gap - ofLines) < taxed.length || taxed.every(({ tax }) => Math.abs(tax) === Math.abs(gap));
}

function summaryOf(
  rows: readonly BillRow[],
  bill: BillRow,
  total: number,
  facts: ExportFacts,
): BillLines | BillProblem {
  if (rows.some(({ description }) => description !== rows[0]?.description)) {
    return new BillProblem(
      bill.row,
      `Bill "${bill.bill}" has several lines, and no column holds their amounts. Name it with --map amount=COLUMN, or take only the total with --ignore ${facts.columnOf('description')}.`,
    );
  }
  const carried = carriedLines({ charges: [], carried: [], paid: [] }, bill, facts);
  if (carried.length > 0 && sumOf(carried) !== 0) {
    return new BillProblem(
      bill.row,
      `Nothing tells whether the total of bill "${bill.bill}" includes ${facts.columnOf('previousBalance')}. Name the column of the new charges with --map amount=COLUMN.`,
    );
  }
  const line = toCharge(
    { source: { ...bill, description: rows[0]?.description ?? null }, amount: total, tax: 0 },
    facts,
  );
  return { lines: [...carried, line], isSummary: true, paid: null };
}

/** A bill's lines, which add up to its amount. `bill` has the values that its rows share. Null if the rows give no amount. */
export function linesOf(
  rows: readonly BillRow[],
  bill: BillRow,
  facts: ExportFacts,
): BillLines | BillProblem | null {
  const twofold = rows.find(hasCreditBesideAmount);
  if (twofold) {
    const column = facts.columnOf('credit');
    return new BillProblem(
      twofold.row,
      `Bill "${bill.bill}" has an amount, and another in column ${column}. If that was paid or credited on it, pass --map paid=${column}, and otherwise --ignore ${column}.`,
    );
  }
  const isCreditNote = rows.every(({ type }) => type === 'credit-note' || type === 'cancellation');
  const grossIsTotal = isGrossTheTotal(rows);
  const entries = toEntries(rows, !grossIsTotal, isCreditNote);
  let total = bill.total ?? (grossIsTotal ? bill.gross : null);
  // Credit notes come with either sign, and their own lines may again be of both.
  if (isCreditNote && sumOf(entries) > 0) {
    for (const entry of entries) Object.assign(entry, { amount: -entry.amount, tax: -entry.tax });
  }
  const isCredit =
    isCreditNote || rows.every((row) => row.debitCredit === 'credit' || (row.credit && !row.debit));
  if (total !== null && isCredit) total = -Math.abs(total);
  if (entries.length === 0) {
    if (total === null) return null;
    if (isCreditNote || STANDS_FOR_A_BILL.includes(bill.wording)) return summaryOf(rows, bill, total, facts);
    // A list of open items also has payments and old balances, each under a number of its own.
    entries.push({ source: bill, amount: total, tax: 0 });
    total = null;
  }

  // Only its words tell a charge from a total or an old balance.
  const nameless = entries.find(
    ({ source }) => source.description === null && source.type !== 'charge' && source.wording === 'charge',
  );
  if (nameless && entries.length > 1) {
    return new BillProblem(
      nameless.source.row,
      `Bill "${bill.bill}" has several lines, and this one has no description. Name that column with --map description=COLUMN or, if all are new charges, pass --set description=TEXT.`,
    );
  }

  const isSigned = isCreditNote || bill.debitCredit !== null || facts.has('credit');
  const sorted = sortRows(entries, isSigned, total !== null);
  if (sorted instanceof BillProblem) return sorted;
  const { charges } = sorted;
  const { names } = facts;
  const carried = carriedLines(sorted, bill, facts);
  const own = charges.map((entry) => toCharge(entry, facts));
  if (own.length + carried.length === 0) {
    return new BillProblem(
      bill.row,
      `Bill "${bill.bill}" has no charge. Payments alone come with telecare import payments.`,
    );
  }
  const sign = isCredit && (bill.total ?? 1) > 0 ? -1 : 1;
  const extras = [
    ...made(names.shipping, sign * (bill.shipping ?? 0), 'one-off'),
    ...made(names.adjustment, sign * (bill.adjustment ?? 0), 'adjustment'),
  ];
  const discount = made(names.discount, (isCredit ? 1 : -1) * Math.abs(bill.billDiscount ?? 0), 'discount');
  const result = (tax: number, added: Charge[], ownTotal?: number): BillLines => ({
    lines: [...carried, ...own, ...added, ...made(names.tax, tax, 'tax')],
    isSummary: !facts.has('description') && carried.length === 0,
    paid: sorted.paid.length > 0 ? -sumOf(sorted.paid) : null,
    ownTotal,
  });

  if (total === null) {
    const tax = unprovenTax(charges, bill, facts);
    return tax instanceof BillProblem ? tax : result(tax, [...extras, ...discount]);
  }
  // The lines may or may not have the bill's discount in them, and the total what is carried.
  for (const brought of new Set([sumOf(carried), 0])) {
    for (const added of [[...extras, ...discount], extras, []]) {
      const gap = total - brought - sumOf(own) - sumOf(added);
      if (explainsGap(gap, charges, bill))
        return result(gap, added, brought === sumOf(carried) ? undefined : total);
    }
  }
  return new BillProblem(
    bill.row,
    `The total of bill "${bill.bill}" is not the sum of its lines. Check for a missing or repeated line, or name a column of tax or adjustments with --map.`,
  );
}
