import { z } from 'zod';
import type { Bill, BillDetail } from '../../../src/shared/contract/bills';
import type { Language, List, PageQuery } from '../../../src/shared/contract/common';
import { overpaidOn, owedOn, statusOf } from '../../../src/utils/bill-balance';
import { compareBills } from '../../../src/utils/bill-changes';
import { chargeKind } from '../../../src/utils/charges';
import { dayOf } from '../../../src/utils/dates';
import { toDecimal } from '../../../src/utils/money';
import {
  findBill,
  selectBillPages,
  selectPrecedingBills,
  type BillRow,
  type BillSummaryRow,
} from '../../storage/bills/bills.queries';
import { selectShownPayments } from '../../storage/payments/payments.queries';
import { MINUTE } from '../../utils/durations';
import { readCursor, toPage } from '../../utils/paging';
import { notFound } from '../../utils/refusal';
import { batched } from '../plumbing/batching';
import { perServer, type Context } from '../plumbing/context';
import { toPayment } from '../payments/payments';
import { pdfLink } from './pdf-link';
import { checkOnPayment } from '../payments/prompts';

const PAYMENTS_SHOWN = 20;
const BILLS_IN_A_MONTH = 20;
const Position = z.tuple([z.string().regex(/^\d{4}-\d\d$/), z.int()]);

const calendarOf = perServer(() => ({ minute: 0, today: '' }));

/** Worked out once a minute, since that costs more than the rest of a bill list. */
function todayOf(context: Context): string {
  const calendar = calendarOf(context);
  const minute = Math.floor(context.now().getTime() / MINUTE);
  if (calendar.minute !== minute) {
    Object.assign(calendar, { minute, today: dayOf(minute * MINUTE, context.operator.timeZone) });
  }
  return calendar.today;
}

function toBill(row: BillSummaryRow, today: string): Bill {
  const { number, period, currency, dueDate } = row;
  return {
    id: String(row.id),
    number,
    period,
    amount: toDecimal(row.total, currency),
    owed: toDecimal(owedOn(row), currency),
    currency,
    dueDate,
    status: statusOf(row, today),
  };
}

const readBillPage = batched(100, selectBillPages);

export async function listBills(context: Context, accountId: number, page: PageQuery): Promise<List<Bill>> {
  const before = readCursor(page.cursor, Position);
  const rows = await readBillPage(context, { accountId, before, limit: page.limit + 1 });
  const today = todayOf(context);
  return toPage(
    rows,
    page.limit,
    (row) => [row.period, row.id],
    (row) => toBill(row, today),
  );
}

export async function ownBill(context: Context, accountId: number, id: number): Promise<BillRow> {
  const bill = await findBill(context.db, id);
  if (bill?.accountId !== accountId) throw notFound();
  return bill;
}

/** Where connections are billed separately, a month has several bills: take the one most like this. */
function predecessorOf(bill: BillRow, candidates: BillRow[]): BillRow | undefined {
  const connections = new Set(bill.lines.flatMap(({ connection }) => connection ?? []));
  const likeness = ({ lines }: BillRow): number =>
    lines.filter(({ connection }) => connection && connections.has(connection)).length;
  return candidates.toSorted((one, other) => likeness(other) - likeness(one))[0];
}

export async function readBill(
  context: Context,
  accountId: number,
  id: number,
  language: Language,
): Promise<BillDetail> {
  let bill = await ownBill(context, accountId, id);
  if (bill.processing) await checkOnPayment(context, id);
  const [payments, preceding] = await Promise.all([
    selectShownPayments(context.db, { accountId, billId: id }, PAYMENTS_SHOWN),
    selectPrecedingBills(context.db, bill, BILLS_IN_A_MONTH),
  ]);
  // The payments were read later, and in one statement with the bill's sums: the two must not disagree.
  const [latest] = payments;
  if (latest) {
    const processing = payments.some(({ status }) => status === 'open');
    bill = { ...bill, paidInApp: latest.paidInApp, processing };
  }
  const previous = predecessorOf(bill, preceding);
  const money = (minor: number): string => toDecimal(minor, bill.currency);
  return {
    ...toBill(bill, todayOf(context)),
    pdfUrl: await pdfLink(context, bill, language),
    paidElsewhere: money(bill.paidElsewhere),
    paidInApp: money(bill.paidInApp),
    overpaid: overpaidOn(bill) > 0 ? money(overpaidOn(bill)) : undefined,
    lines: bill.lines.map((line) => ({ ...line, amount: money(line.amount), kind: chargeKind(line) })),
    previous: previous && { id: String(previous.id), period: previous.period, amount: money(previous.total) },
    changes: (previous ? compareBills(previous.lines, bill.lines) : []).map((change) => ({
      ...change,
      before: money(change.before),
      after: money(change.after),
      amount: money(change.amount),
    })),
    payments: payments.map(toPayment),
  };
}
