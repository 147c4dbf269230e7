import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import type { Charge } from '../../src/utils/charges';
import type { Context } from '../services/plumbing/context';
import { postImport } from '../services/ledger/post-import';
import { jsonb } from '../storage/database';

export interface TestBill {
  amount?: number;
  lines?: Charge[];
  period?: string;
  dueDate?: string;
  currency?: string;
  paidElsewhere?: number;
}

/** An unpaid bill, straight into the database. Amounts are minor units. */
export async function addBill(context: Context, customer: { id: number }, bill: TestBill = {}) {
  const { amount = 1610, lines = [{ description: 'Mobile M', amount }], ...rest } = bill;
  return context.db
    .insertInto('bills')
    .values({
      number: `T-${randomBytes(4).toString('hex')}`,
      accountId: customer.id,
      period: '2026-10',
      dueDate: '2099-11-20',
      currency: 'EUR',
      total: lines.reduce((sum, line) => sum + line.amount, 0),
      lines: jsonb(lines),
      importedAt: context.now(),
      ...rest,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** What an import does when the billing system hears of a payment in a shop. */
export async function payElsewhere(context: Context, bill: { id: number }, paidElsewhere: number) {
  await context.db.transaction().execute(async (trx) => {
    await trx.updateTable('bills').set({ paidElsewhere }).where('id', '=', bill.id).execute();
    const bills = sql`(select number from bills where id = ${bill.id})`;
    await postImport(context, trx, { bills, importId: 0, isUndo: false });
  });
}
