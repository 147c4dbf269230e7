import { chargeKind, sumOf } from '../../../src/utils/charges';
import type { BillRow } from './bill-row';
import { BillProblem } from './stated-bill';

/** A row with its amounts signed so that what the customer is to pay is positive. */
export interface Entry {
  source: BillRow;
  amount: number;
  tax: number;
}

export interface SortedRows {
  charges: Entry[];
  /** Balances brought forward, and the payments received against them. */
  carried: Entry[];
  /** What rows say was paid on this very bill. */
  paid: Entry[];
}

const isSum = ({ source: { wording } }: Entry): boolean =>
  wording === 'total' || wording === 'subtotal' || wording === 'total-or-product';
export const isTax = ({ source, amount }: Entry): boolean =>
  chargeKind({ category: source.category ?? source.description ?? '', amount }) === 'tax';
const negative = (entry: Entry): Entry => ({
  ...entry,
  amount: -Math.abs(entry.amount),
  tax: -Math.abs(entry.tax),
});

function unclear({ source }: Entry, what: string, choices: string): BillProblem {
  const text = source.description ?? source.category ?? source.type;
  return new BillProblem(
    source.row,
    `"${text}" in bill "${source.bill}" ${what}. Say what such rows are with --means "${text}=ROLE", where ROLE is ${choices}.`,
  );
}

function addsUp(entries: readonly Entry[], { amount }: Entry): boolean {
  const net = sumOf(entries);
  return (
    entries.length > 0 && (net === amount || entries.reduce((sum, { tax }) => sum + tax, net) === amount)
  );
}

/** How many of the first entries add up to `sum`, at most. */
function longestRun(entries: readonly Entry[], { amount }: Entry): number {
  let [net, gross, longest] = [0, 0, 0];
  for (const [index, entry] of entries.entries()) {
    net += entry.amount;
    gross += entry.amount + entry.tax;
    if (net === amount || gross === amount) longest = index + 1;
  }
  return longest;
}

/** A total row is known by its words and proved by its amount. Gives its problem, or whether it is a charge after all. */
function judgeSum(
  entry: Entry,
  sorted: SortedRows,
  later: readonly Entry[],
  hasTotal: boolean,
): BillProblem | boolean {
  const { carried, paid } = sorted;
  const before = sorted.charges.filter(({ source }) => source.row < entry.source.row);
  const all = [...before, ...later];
  const wholes = [all, before, all.filter((other) => !isTax(other))].flatMap((own) =>
    own.length > 0 ? [own, [...own, ...carried], [...own, ...carried, ...paid]] : [],
  );
  const summed = Math.max(
    longestRun(before.toReversed(), entry),
    longestRun(later, entry),
    ...wholes.map((whole) => (addsUp(whole, entry) ? whole.length : 0)),
  );
  const { wording } = entry.source;
  if (wording === 'total') {
    if (summed > 0 || addsUp(carried, entry)) return false;
    if (all.length + carried.length === 0) return true;
    return hasTotal
      ? false
      : unclear(entry, 'is not the sum of its lines, so one may be missing', 'charge or ignore');
  }
  if (summed === 1 && wording === 'total-or-product' && entry.amount !== 0) {
    if (!hasTotal) return unclear(entry, 'may be a charge, or repeat the line beside it', 'charge or total');
    return entry.source.total !== sumOf([...all, ...carried]);
  }
  return summed === 0;
}

/** A statement may sum up the old balance and the payments, or a page, under the words for a carried balance. */
function restates(entry: Entry, { charges, carried }: SortedRows): boolean {
  const { description } = entry.source;
  if (/^(ü|ue)bertrag$/i.test(description ?? '') && addsUp(charges, entry)) return true;
  const last = carried.at(-1)?.source;
  const isAlike = last?.description?.replace(/\d/g, '') === description?.replace(/\d/g, '');
  return (
    entry.source.wording === 'carried' &&
    !isAlike &&
    carried.some(({ source }) => source.wording === 'payment') &&
    addsUp(carried, entry)
  );
}

/** Tells a bill's own charges from what only restates other rows or earlier bills. */
export function sortRows(
  entries: readonly Entry[],
  isSigned: boolean,
  hasTotal: boolean,
): SortedRows | BillProblem {
  const sorted: SortedRows = { charges: [], carried: [], paid: [] };
  const sums: Entry[] = [];
  for (const entry of entries) {
    const { wording } = entry.source;
    if (wording === 'charge') sorted.charges.push(entry);
    else if (isSum(entry)) sums.push(entry);
    else if (wording === 'credit') sorted.charges.push(negative(entry));
    else if (wording === 'paid') sorted.paid.push(negative(entry));
    else if (wording === 'payment' || wording === 'carried-credit') sorted.carried.push(negative(entry));
    else if (wording === 'carried' && !restates(entry, sorted)) sorted.carried.push(entry);
    else if (wording === 'unclear' && entry.amount !== 0) {
      return unclear(entry, 'may be no new charge', 'charge, carried, payment, total or ignore');
    } else if (wording === 'unsigned-credit') {
      if (entry.amount > 0 && !isSigned && !(hasTotal && entries.length > 1))
        return unclear(entry, 'is positive, and would be charged', 'credit or charge');
      sorted.charges.push(entry);
    }
  }

  // Plain totals last, when it is known which of the others are charges.
  for (const entry of sums.toSorted(
    (a, b) => Number(a.source.wording === 'total') - Number(b.source.wording === 'total'),
  )) {
    const later = sorted.charges.filter(({ source }) => source.row > entry.source.row);
    const verdict = judgeSum(entry, sorted, later, hasTotal);
    if (verdict instanceof BillProblem) return verdict;
    if (verdict) sorted.charges.splice(sorted.charges.length - later.length, 0, entry);
  }

  const payment = sorted.carried.find(({ source, amount }) => source.wording === 'payment' && amount !== 0);
  if (
    payment &&
    payment.source.previousBalance === null &&
    sorted.carried.every(({ source }) => source.wording === 'payment')
  ) {
    return unclear(
      payment,
      'is a payment, but no balance is brought forward for it to lower',
      'paid (on this bill), credit or ignore',
    );
  }
  return sorted;
}
