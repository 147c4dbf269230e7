import { z } from 'zod';
import type { Bill, BillDetail } from '../../../src/shared/contract/bills';
import type { Language, List, PageQuery } from '../../../src/shared/contract/common';
import { chargeKind } from '../../../src/utils/charges';
import type { Standing } from '../../../src/utils/ledger/balance';
import { isCollected } from '../../../src/utils/ledger/bill-balance';
import { chargeOf } from '../../../src/utils/ledger/ledger';
import { toDecimal } from '../../../src/utils/money';
import { findBill, type BillRow } from '../../storage/bills/bills.queries';
import type { ListedBill } from '../../storage/ledger/ledger.queries';
import { selectShownPayments } from '../../storage/payments/payments.queries';
import { readCursor, toPage } from '../../utils/paging';
import { found, notFound } from '../../utils/refusal';
import { checkoutStateOf } from '../ledger/balance';
import { loadBooks, readBooks } from '../ledger/ledger';
import { statementRowsOf } from '../ledger/statement';
import { toPayment } from '../payments/payments';
import { checkOnPayment } from '../payments/polls';
import type { Context } from '../plumbing/context';
import { pdfLink } from './pdf/pdf-link';
import { explainBill } from './comparison';

const PAYMENTS_SHOWN = 20;
const Position = z.tuple([z.string().regex(/^\d{4}-\d\d$/), z.int()]);

/** A bill without a standing is one that the ledger left out, because it is settled. */
function toBill(row: ListedBill, standing: Standing | undefined): Bill {
  const { number, period, currency, dueDate, issueDate } = row;
  const ifAny = (minor = 0): string | undefined => (minor ? toDecimal(minor, currency) : undefined);
  const isReturned = standing ? !isCollected(standing.bill) : row.debitReturned;
  const checkout = standing?.bill.checkout;
  // Shown like any payment that is being confirmed, for which the 1.0.0 app disables Pay.
  const onItsWay = checkout?.isDebit ? (standing?.collecting ?? 0) : 0;
  return {
    id: String(row.id),
    number,
    period,
    amount: toDecimal(row.total, currency),
    owed: toDecimal((standing?.owed ?? 0) + onItsWay, currency),
    currency,
    dueDate: standing?.dueDate ?? dueDate,
    status: standing?.status ?? 'paid',
    issueDate,
    carried: ifAny(row.carried),
    covered: ifAny(standing?.covered),
    collecting: ifAny((standing?.collecting ?? 0) - onItsWay),
    debit: row.collected ? (isReturned ? 'returned' : 'collected') : undefined,
    autopay: checkout?.isDebit ? 'on-its-way' : standing?.awaitsCollection ? 'announced' : undefined,
    billedDueDate: standing?.bill.agreement && dueDate,
    checkout: checkout && checkoutStateOf(checkout),
    overdue: standing?.isOverdue ? true : undefined,
    void: row.state === 'void' ? true : undefined,
  };
}

export async function listBills(context: Context, accountId: number, query: PageQuery): Promise<List<Bill>> {
  const before = readCursor(query.cursor, Position);
  const { page, standings } = await loadBooks(context, {
    accountId,
    page: { before, limit: query.limit + 1 },
  });
  return toPage(
    page,
    query.limit,
    (row) => [row.period, row.id],
    (row) => toBill(row, standings.get(row.id)),
  );
}

export async function ownBill(context: Context, accountId: number, id: number): Promise<BillRow> {
  const bill = await findBill(context.db, id);
  if (bill?.accountId !== accountId) throw notFound();
  return bill;
}

/** How a bill's total comes down to what it lacks. In minor units. */
export interface BillSums {
  onEarlierBills: number;
  paidInApp: number;
  paidElsewhere: number;
  /** After the account's credit, and with what a debit will take. Negative when the bill is in credit. */
  balance: number;
}

function sumsOf({ bill, balance, covered, opening, paidInApp }: Standing): BillSums {
  return {
    onEarlierBills: bill.state === 'issued' ? (bill.carried ?? 0) - opening : 0,
    paidInApp,
    paidElsewhere: Math.max(0, chargeOf(bill) + opening - paidInApp - balance),
    balance: balance - covered,
  };
}

export async function readBillSums(context: Context, { id, accountId }: BillRow): Promise<BillSums> {
  return sumsOf(found((await readBooks(context, context.db, accountId, 'all')).standings.get(id)));
}

export async function readBill(
  context: Context,
  accountId: number,
  id: number,
  language: Language,
): Promise<BillDetail> {
  const bill = await ownBill(context, accountId, id);
  const readPayments = (): ReturnType<typeof selectShownPayments> =>
    selectShownPayments(context.db, { accountId, billId: id }, PAYMENTS_SHOWN);
  let payments = await readPayments();
  const open = payments.find(({ status }) => status === 'open');
  if (open && !open.isDebit) await checkOnPayment(context, open.id);
  let books = await readBooks(context, context.db, accountId, 'all');
  // A payment that began or ended between the two readings would make them disagree.
  if (books.standings.get(id)?.bill.checkout?.paymentId !== open?.id) {
    payments = await readPayments();
    books = await readBooks(context, context.db, accountId, 'all');
  }
  const standing = found(books.standings.get(id));
  const [{ previous, changes }, statement] = await Promise.all([
    explainBill(context.db, bill),
    statementRowsOf(context, books),
  ]);
  const sums = sumsOf(standing);
  const money = (minor: number): string => toDecimal(minor, bill.currency);
  const ifAny = (minor: number | null): string | undefined => (minor ? money(minor) : undefined);
  const paidBy = new Set(payments.map((payment) => String(payment.id)));
  return {
    ...toBill(standing.bill, standing),
    pdfUrl: await pdfLink(context, bill, language),
    paidElsewhere: money(sums.paidElsewhere),
    paidInApp: money(sums.paidInApp),
    onEarlierBills: ifAny(sums.onEarlierBills),
    overpaid: ifAny(Math.min(sums.paidInApp + sums.paidElsewhere, Math.max(0, -standing.balance))),
    lines: bill.lines.map((line) => ({ ...line, amount: money(line.amount), kind: chargeKind(line) })),
    previous: previous && {
      id: String(previous.id),
      period: previous.period,
      amount: money(previous.total),
      carried: ifAny(previous.carried),
    },
    changes: changes.map((change) => ({
      ...change,
      before: money(change.before),
      after: money(change.after),
      amount: money(change.amount),
    })),
    // The 1.0.0 app would take an instalment's debit for a checkout that must not be finished.
    payments: payments
      .filter(({ isDebit, status }) => !(isDebit && status === 'open' && standing.owed > 0))
      .map((payment) => toPayment(payment, books.balances)),
    movements: statement
      .filter((row) => row.bill?.id === String(id) || paidBy.has(row.paymentId ?? ''))
      .map(({ balance: _balance, ...row }) => row),
  };
}
