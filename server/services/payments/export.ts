import { z } from 'zod';
import type { List } from '../../../src/shared/contract/common';
import type { ExportedPayment, PaymentExportQuery } from '../../../src/shared/contract/payments';
import { addDays, startOfDay } from '../../../src/utils/dates';
import { toDecimal } from '../../../src/utils/money';
import { selectMovements, type MovementRow } from '../../storage/payments/movements.queries';
import { selectShownPayments } from '../../storage/payments/payments.queries';
import { CursorTime, readCursor, toPage } from '../../utils/paging';
import { found, Refusal } from '../../utils/refusal';
import { readBooksOf } from '../ledger/ledger';
import { todayOf } from '../ledger/today';
import type { Context } from '../plumbing/context';
import { balanceOfBills, netOf } from './payment-state';
import { toPayment } from './payments';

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

function typeOf({ kind, rank }: MovementRow): ExportedPayment['type'] {
  if (rank < 2) return kind;
  return kind === 'refund' ? 'refund-failed' : 'chargeback-reversed';
}

/** Payments by the day they were paid or, with `all`, began; and refunds and chargebacks by their own days. */
export async function exportPayments(
  context: Context,
  query: PaymentExportQuery,
): Promise<List<ExportedPayment>> {
  const { from, before } = instantsOf(context, query);
  const after = readCursor(query.cursor, z.tuple([CursorTime, z.int(), z.int()])) ?? [from, 0, 0];
  const movements = await selectMovements(context.db, { after, before, all: query.all }, query.limit + 1);
  const rows = await selectShownPayments(
    context.db,
    { ids: movements.map(({ paymentId }) => paymentId) },
    movements.length,
  );
  const accounts = [...new Set(rows.map(({ accountId }) => accountId))].map((accountId) => ({ accountId }));
  const books = await readBooksOf(context.db, accounts, todayOf(context));
  const standings = new Map(books.flatMap((each) => [...each.standings]));
  const payments = new Map(rows.map((row) => [row.id, row]));
  return toPage(
    movements,
    query.limit,
    ({ at, rank, id }) => [at, rank, id],
    (movement) => {
      const row = found(payments.get(movement.paymentId));
      const money = (minor: number): string => toDecimal(minor, row.currency);
      // The totals stand on the payment's row alone, so that adding up a column counts nothing twice.
      const total = (minor: number): string => money(movement.rank === 0 ? minor : 0);
      return {
        ...toPayment(row),
        type: typeOf(movement),
        date: movement.at.toISOString(),
        reference: movement.providerId ?? row.providerPaymentId,
        username: movement.username,
        description: row.request.description,
        amount: money(movement.rank === 1 ? -movement.amount : movement.amount),
        refunded: total(row.refunded),
        chargedBack: total(row.chargedBack),
        net: total(netOf(row)),
        billBalance: money(balanceOfBills(standings, row.parts)),
      };
    },
  );
}
