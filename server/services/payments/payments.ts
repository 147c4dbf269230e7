import { z } from 'zod';
import type { List, PageQuery } from '../../../src/shared/contract/common';
import type { Payment } from '../../../src/shared/contract/payments';
import { isPayable, type Balance } from '../../../src/utils/ledger/balance';
import { toDecimal } from '../../../src/utils/money';
import { selectShownPayments, type ShownPaymentRow } from '../../storage/payments/payments.queries';
import { readCursor, toPage } from '../../utils/paging';
import { found } from '../../utils/refusal';
import { checkoutStateOf } from '../ledger/balance';
import { loadBooks } from '../ledger/ledger';
import type { Context } from '../plumbing/context';
import { checkOnPayment } from './polls';

/** Without the account's balances, its checkout is left out. */
export function toPayment(row: ShownPaymentRow, balances: readonly Balance[] = []): Payment {
  const { currency, status, parts } = row;
  const payable = status === 'open' && !row.isPending && isPayable(balances, row.id);
  return {
    id: String(row.id),
    billId: String(parts[0].billId),
    billNumber: parts[0].number,
    period: parts[0].period,
    bills: parts.map(({ billId, number, period, amount }) => ({
      id: String(billId),
      number,
      period,
      amount: toDecimal(amount, currency),
    })),
    providerPaymentId: row.providerPaymentId,
    status,
    checkout: status === 'open' ? checkoutStateOf(row) : undefined,
    amount: toDecimal(row.amount, currency),
    currency,
    createdAt: row.createdAt.toISOString(),
    paidAt: row.paidAt?.toISOString(),
    method: row.method ?? undefined,
    refunded: row.refunded ? toDecimal(row.refunded, currency) : undefined,
    chargedBack: row.chargedBack ? toDecimal(row.chargedBack, currency) : undefined,
    underReview: row.wrongAmount ? true : undefined,
    autopay: row.isDebit ? true : undefined,
    checkoutUrl: payable ? (row.checkoutUrl ?? undefined) : undefined,
  };
}

async function balancesFor(
  context: Context,
  accountId: number,
  rows: readonly ShownPaymentRow[],
): Promise<Balance[]> {
  return rows.some(({ status }) => status === 'open')
    ? (await loadBooks(context, { accountId })).balances
    : [];
}

export async function readOwnPayment(context: Context, accountId: number, id: number): Promise<Payment> {
  const rows = await selectShownPayments(context.db, { accountId, ids: [id] }, 1);
  return toPayment(found(rows[0]), await balancesFor(context, accountId, rows));
}

/** For a customer who is waiting on it: an open payment is looked up at Mollie first. */
export async function pollOwnPayment(context: Context, accountId: number, id: number): Promise<Payment> {
  const payment = await readOwnPayment(context, accountId, id);
  const mayHaveChanged = payment.status === 'open' && (await checkOnPayment(context, id));
  return mayHaveChanged ? readOwnPayment(context, accountId, id) : payment;
}

export async function listPayments(
  context: Context,
  accountId: number,
  page: PageQuery,
): Promise<List<Payment>> {
  const beforeId = readCursor(page.cursor, z.int());
  const rows = await selectShownPayments(context.db, { accountId, beforeId }, page.limit + 1);
  const balances = await balancesFor(context, accountId, rows);
  return toPage(
    rows,
    page.limit,
    (row) => row.id,
    (row) => toPayment(row, balances),
  );
}
