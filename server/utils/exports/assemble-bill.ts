import { sumOf } from '../../../src/utils/charges';
import { linesOf, type BillLines } from './bill-lines';
import type { BILL_WIDE, BillRow, ExportFacts } from './bill-row';
import { BillProblem, type StatedBill } from './stated-bill';

export const MAX_LINES = 5000;

const CREDIT_NOTE_NUMBER = /^(cn|crn|gs|gut|gutschrift|credit|storno)[-_/ ]?\d/i;

type BillWide = (typeof BILL_WIDE)[number];

function disagreement(name: BillWide, first: BillRow, other: BillRow, facts: ExportFacts): BillProblem {
  const column = facts.columnOf(name);
  const remedies: Partial<Record<BillWide, string>> = {
    total: `If that is each line's amount, pass --map amount=${column}.`,
    balance: `If that is the account's running balance, pass --ignore ${column}.`,
    email: `If the customer is named otherwise, pass --ignore ${column}.`,
  };
  return new BillProblem(
    first.row,
    `The rows of bill "${first.bill}", from row ${first.row} to row ${other.row}, differ in ${name}. ${remedies[name] ?? 'Give one value for the whole bill.'}`,
  );
}

/** The first row, with each bill-wide value from whichever row has it. */
function merged(first: BillRow, rows: readonly BillRow[], facts: ExportFacts): BillRow | BillProblem {
  let bill = first;
  for (const row of rows) {
    if (row === first) continue;
    for (const name of facts.billWide) {
      if (row[name] === null || row[name] === bill[name]) continue;
      if (bill[name] !== null) return disagreement(name, first, row, facts);
      bill = { ...bill, [name]: row[name] };
    }
  }
  return bill;
}

/** Like lines are real charges, but a whole bill repeated further down is two exports that overlap. */
function isThereTwice(rows: readonly BillRow[], bill: BillRow, facts: ExportFacts): boolean {
  const isScattered = (rows.at(-1)?.row ?? 0) - bill.row >= rows.length;
  if (rows.length < 2 || bill.total !== null || (!isScattered && facts.has('description'))) return false;
  const counts = new Map<string, number>();
  for (const row of rows) {
    const content = JSON.stringify({ ...row, row: 0 });
    counts.set(content, (counts.get(content) ?? 0) + 1);
  }
  return [...counts.values()].every((count) => count > 1);
}

function stateOf({ status, paymentStatus, void: isVoid }: BillRow): StatedBill['state'] {
  if (isVoid || status === 'void' || paymentStatus === 'void') return 'void';
  if (status === 'draft' || paymentStatus === 'draft') return 'draft';
  return status === null && isVoid === null ? null : 'issued';
}

function paymentOf({ status, paymentStatus, paid, paidOn, balance }: BillRow): StatedBill['payment'] {
  const says = (wanted: string): boolean => status === wanted || paymentStatus === wanted;
  if (says('paid') || paid === 'yes') return 'paid';
  if (says('returned')) return 'returned';
  if (says('open') || says('part-paid') || paid === 'no') return 'open';
  // Beside a figure, the date may be that of a part payment.
  return paidOn !== null && paid === null && balance === null ? 'paid' : null;
}

function figuresOf(bill: BillRow, content: BillLines | null): Record<'paid' | 'balance', number | null> {
  const received = bill.previousBalance === null ? bill.paymentsReceived : null;
  const written = typeof bill.paid === 'number' ? bill.paid : (received ?? content?.paid ?? null);
  const paid = written === null ? null : Math.abs(written);
  const { balance } = bill;
  const ownTotal = content?.ownTotal;
  if (ownTotal === undefined || (paid ?? balance) === null || (balance ?? 0) > ownTotal)
    return { paid, balance };
  // These figures leave out what is carried, which a payment on the whole bill would cover first.
  const own = Math.max(paid ?? 0, ownTotal - (balance ?? ownTotal));
  return { paid: own > 0 ? own + Math.max(0, sumOf(content?.lines ?? []) - ownTotal) : 0, balance: null };
}

function collectedOf({ collection, directDebit }: BillRow, facts: ExportFacts): boolean | null {
  if (!facts.has('collection') && !facts.has('directDebit')) return null;
  return collection === 'debit' || directDebit === true;
}

/** What the rows of one bill say of it, or why that cannot be told. */
export function assembleBill(
  rows: readonly [BillRow, ...BillRow[]],
  facts: ExportFacts,
): StatedBill | BillProblem {
  const [first] = rows;
  const refused = (reason: string): BillProblem => new BillProblem(first.row, reason);
  const number = first.bill;
  if (rows.length > MAX_LINES)
    return refused(`Bill "${number}" has over ${MAX_LINES} lines. Sum up single calls.`);
  const bill = merged(first, rows, facts);
  if (bill instanceof BillProblem) return bill;
  if (isThereTwice(rows, bill, facts)) {
    return refused(
      `Bill "${number}" seems to be in the file twice. Remove one copy or, if every line is meant more than once, give its total.`,
    );
  }

  const state = stateOf(bill);
  const content = linesOf(rows, bill, facts);
  if (content instanceof BillProblem) return content;
  const { paid, balance } = figuresOf(bill, content);
  const payment = paymentOf(bill);
  const hasFigure = paid !== null || balance !== null || bill.paidElsewhere !== null;
  if (!hasFigure && (bill.status === 'part-paid' || bill.paymentStatus === 'part-paid')) {
    return refused(
      `Bill "${number}" is partly paid, and nothing says how much. Name that column with --map balance=COLUMN or --map paid=COLUMN.`,
    );
  }
  const isAskedFor = state !== 'void' && state !== 'draft' && sumOf(content?.lines ?? []) > 0;
  if (isAskedFor && facts.has('balance') && !hasFigure && payment === null) {
    const column = facts.columnOf('balance');
    return refused(
      `Column ${column} is empty for bill "${number}". If that means that nothing is left to pay, pass --set balance=0. Otherwise fill it in.`,
    );
  }
  if (isAskedFor && paid === null && payment !== 'paid' && balance === -sumOf(content?.lines ?? [])) {
    return refused(
      `Column ${facts.columnOf('balance')} has the amount of bill "${number}" with a minus, which would be credit. Export what is owed without a minus or, if the bill was paid twice, add a column "paid".`,
    );
  }
  if (isAskedFor && bill.type === null && bill.debitCredit === null && CREDIT_NOTE_NUMBER.test(number)) {
    return refused(
      `"${number}" is numbered like a credit note, and its amount would be charged. Give credit notes a minus or a type column or, if all are invoices, pass --set type=invoice.`,
    );
  }
  // The bill that it cancels is usually void already, and the two together would be credit that nobody is owed.
  if (
    bill.type === 'cancellation' &&
    balance === null &&
    payment !== 'paid' &&
    state !== 'void' &&
    sumOf(content?.lines ?? []) !== 0
  ) {
    return refused(
      `"${number}" cancels another bill. If that one is marked void, pass --means "TYPE=ignore" with the word in column ${facts.columnOf('type')}, and otherwise --means "TYPE=credit-note".`,
    );
  }
  return {
    number,
    username: bill.username,
    email: bill.email,
    period: bill.period,
    issueDate: bill.issueDate,
    dueDate: bill.dueDate,
    currency: bill.currency,
    lines: content?.lines ?? null,
    isSummary: content?.isSummary ?? false,
    totalMayBeBalance: facts.totalMayBeBalance,
    state,
    payment,
    collected: collectedOf(bill, facts),
    paid,
    balance: balance !== null && bill.debitCredit === 'credit' && !content ? -Math.abs(balance) : balance,
    paidElsewhere: facts.has('paidElsewhere') ? (bill.paidElsewhere ?? 0) : null,
  };
}
