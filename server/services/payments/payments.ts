import { z } from 'zod';
import type { ExportedPayment, Payment, PaymentExportQuery } from '../../../src/shared/contract/bills';
import type { List, PageQuery } from '../../../src/shared/contract/common';
import { balanceOf, owedOn } from '../../../src/utils/bill-balance';
import { addDays, startOfDay } from '../../../src/utils/dates';
import { toDecimal } from '../../../src/utils/money';
import {
  selectPaymentsInRange,
  selectShownPayments,
  type ShownPaymentRow,
} from '../../storage/payments/payments.queries';
import { CursorTime, readCursor, toPage } from '../../utils/paging';
import { found, Refusal } from '../../utils/refusal';
import type { Context } from '../plumbing/context';
import { netOf } from './payment-state';

export function toPayment(row: ShownPaymentRow): Payment {
  const { currency, status } = row;
  const payable = status === 'open' && row.amount === owedOn(row);
  return {
    id: String(row.id),
    billId: String(row.billId),
    billNumber: row.billNumber,
    period: row.period,
    providerPaymentId: row.providerPaymentId,
    status,
    amount: toDecimal(row.amount, currency),
    currency,
    createdAt: row.createdAt.toISOString(),
    paidAt: row.paidAt?.toISOString(),
    method: row.method ?? undefined,
    refunded: row.refunded ? toDecimal(row.refunded, currency) : undefined,
    chargedBack: row.chargedBack ? toDecimal(row.chargedBack, currency) : undefined,
    underReview: row.wrongAmount ? true : undefined,
    checkoutUrl: payable ? (row.checkoutUrl ?? undefined) : undefined,
  };
}

export async function readOwnPayment(context: Context, accountId: number, id: number): Promise<Payment> {
  const [row] = await selectShownPayments(context.db, { accountId, id }, 1);
  return toPayment(found(row));
}

export async function listPayments(
  context: Context,
  accountId: number,
  page: PageQuery,
): Promise<List<Payment>> {
  const beforeId = readCursor(page.cursor, z.int());
  const rows = await selectShownPayments(context.db, { accountId, beforeId }, page.limit + 1);
  return toPage(rows, page.limit, (row) => row.id, toPayment);
}

/** From the start of one of the operator's days to the end of another. */
export function instantsOf(
  context: Context,
  days: { from: string; to: string },
): { from: Date; before: Date } {
  if (days.to < days.from) {
    throw new Refusal('invalid', 'bad-range', 'The last day is before the first.', { field: 'to' });
  }
  const startOf = (day: string): Date => new Date(startOfDay(day, context.operator.timeZone));
  return { from: startOf(days.from), before: startOf(addDays(days.to, 1)) };
}

/** Paid payments by the day they were paid or, with `all`, every payment by the day it began. */
export async function exportPayments(
  context: Context,
  query: PaymentExportQuery,
): Promise<List<ExportedPayment>> {
  const { from, before } = instantsOf(context, query);
  const column = query.all ? 'createdAt' : 'paidAt';
  const after = readCursor(query.cursor, z.tuple([CursorTime, z.int()])) ?? [from, 0];
  const rows = await selectPaymentsInRange(context.db, column, { after, before }, query.limit + 1);
  return toPage(
    rows,
    query.limit,
    (row) => [row[column], row.id],
    (row) => ({
      ...toPayment(row),
      username: row.username,
      description: row.request.description,
      refunded: toDecimal(row.refunded, row.currency),
      chargedBack: toDecimal(row.chargedBack, row.currency),
      net: toDecimal(netOf(row), row.currency),
      billBalance: toDecimal(balanceOf(row), row.currency),
    }),
  );
}
