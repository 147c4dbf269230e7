import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { PaymentStatus } from '../../../src/shared/contract/payments';
import type { Db } from '../database';
import type { Schema } from '../schema';

export type PaymentRow = Selectable<Schema['payments']>;
export type PaymentChanges = Updateable<Schema['payments']>;

export type PaymentPart = Pick<Selectable<Schema['paymentBills']>, 'billId' | 'number' | 'period' | 'amount'>;

export interface PaymentWithParts extends PaymentRow {
  /** Oldest bill first. */
  parts: [PaymentPart, ...PaymentPart[]];
}

/** A payment that customers and staff may see. */
export interface ShownPaymentRow extends PaymentWithParts {
  status: PaymentStatus;
  providerPaymentId: string;
}

const PARTS = sql<PaymentWithParts['parts']>`(
  select json_agg(json_build_object('billId', bill_id, 'number', number, 'period', period, 'amount', pb.amount) order by position)
  from payment_bills pb where payment_id = payments.id)`.as('parts');

export async function insertPayment(
  trx: Db,
  payment: Insertable<Schema['payments']>,
  parts: readonly PaymentPart[],
): Promise<PaymentRow> {
  const row = await trx.insertInto('payments').values(payment).returningAll().executeTakeFirstOrThrow();
  const held = parts.map((part, position) => ({
    ...part,
    position,
    paymentId: row.id,
    isLive: true,
    heldBillId: part.billId,
  }));
  await trx.insertInto('paymentBills').values(held).execute();
  return row;
}

/** Frees or holds the payment's bills, as its state now asks. A bill that has left the account is not held again. */
export function updatePaymentParts(
  trx: Db,
  { id, accountId, currency }: PaymentRow,
  { isLive, isHeld }: { isLive: boolean; isHeld: boolean },
): Promise<(PaymentPart & { position: number; heldBillId: number | null })[]> {
  const own = sql<number>`(select id from bills where id = bill_id and account_id = ${accountId} and currency = ${currency})`;
  return trx
    .updateTable('paymentBills')
    .set({ isLive, heldBillId: isHeld ? own : null })
    .where('paymentId', '=', id)
    .returningAll()
    .execute();
}

/** For what Mollie's answers are weighed against. The ledger must be locked. */
export function revisePayment(trx: Db, id: number, changes: PaymentChanges): Promise<PaymentRow> {
  return trx
    .updateTable('payments')
    .set({ ...changes, revision: sql`revision + 1` })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** For bookkeeping that says nothing about money, and so needs no lock. */
export async function notePayments(
  db: Db,
  ids: number[],
  notes: Pick<PaymentChanges, 'leasedUntil' | 'checkedAt' | 'nextCheckAt' | 'listedAt' | 'request'>,
): Promise<void> {
  if (ids.length > 0) await db.updateTable('payments').set(notes).where('id', 'in', ids).execute();
}

export function readPayment(db: Db, id: number): Promise<PaymentRow> {
  return db.selectFrom('payments').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export function selectLivePayments(db: Db, accountId: number): Promise<PaymentWithParts[]> {
  return db
    .selectFrom('payments')
    .selectAll()
    .select(PARTS)
    .where('accountId', '=', accountId)
    .where('status', 'in', ['starting', 'open'])
    .execute();
}

export async function selectPaymentsBy(
  db: Db,
  column: 'providerPaymentId' | 'attemptKey',
  values: string[],
): Promise<PaymentRow[]> {
  return values.length > 0 ? db.selectFrom('payments').selectAll().where(column, 'in', values).execute() : [];
}

export async function countAttemptsSince(db: Db, billId: number, since: Date): Promise<number> {
  const { count } = await db
    .selectFrom('payments')
    .select((row) => row.fn.countAll<number>().as('count'))
    .innerJoin('paymentBills', 'paymentId', 'payments.id')
    .where('billId', '=', billId)
    .where('createdAt', '>', since)
    .executeTakeFirstOrThrow();
  return count;
}

/** Gives an open payment to the one caller, of any process, whose turn it is to ask Mollie. */
export function claimLookup(
  db: Db,
  id: number,
  now: Date,
  uncheckedSince: Date,
): Promise<PaymentRow | undefined> {
  return db
    .updateTable('payments')
    .set({ checkedAt: now })
    .where('id', '=', id)
    .where('status', '=', 'open')
    .where('checkedAt', '<=', uncheckedSince)
    .returningAll()
    .executeTakeFirst();
}

/** Longest waiting first. `known` tells those with an id at Mollie from those whose answer was lost. */
export function selectDuePayments(db: Db, now: Date, known: boolean, limit: number): Promise<PaymentRow[]> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('nextCheckAt', '<=', now)
    .where('providerPaymentId', known ? 'is not' : 'is', null)
    .orderBy('nextCheckAt')
    .limit(limit)
    .execute();
}

/** Those that began or were paid in the range, or may still move, and that Mollie's lists did not show. */
export function selectUnlistedPayments(
  db: Db,
  { from, before, listedSince, afterId }: { from: Date; before: Date; listedSince: Date; afterId: number },
  limit: number,
): Promise<PaymentRow[]> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('providerPaymentId', 'is not', null)
    .where(
      sql<boolean>`id in (
        select id from payments where (listed_at is null or listed_at < ${listedSince}) and (
          created_at >= ${from} and created_at < ${before} or paid_at >= ${from} and paid_at < ${before}
          or next_check_at is not null and status = 'open' and created_at < ${before})
        union all
        select payment_id from reversals
        where status in ('starting', 'queued', 'pending', 'undated') and created_at < ${before})`,
    )
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(limit)
    .execute();
}

/** Newest first. */
export function selectShownPayments(
  db: Db,
  filter: {
    accountId?: number;
    ids?: number[];
    providerId?: string;
    billId?: number;
    beforeId?: number | undefined;
  },
  limit: number,
): Promise<ShownPaymentRow[]> {
  const { accountId, ids, providerId, billId, beforeId } = filter;
  let query = db
    .selectFrom('payments')
    .selectAll()
    .select(PARTS)
    .where('status', 'not in', ['starting', 'abandoned']);
  if (accountId !== undefined) query = query.where('accountId', '=', accountId);
  if (ids) query = query.where(sql<boolean>`id = any (${ids}::bigint[])`);
  if (providerId !== undefined) query = query.where('providerPaymentId', '=', providerId);
  if (billId)
    query = query.where(
      'id',
      'in',
      db.selectFrom('paymentBills').select('paymentId').where('billId', '=', billId),
    );
  if (beforeId) query = query.where('id', '<', beforeId);
  return query.orderBy('id', 'desc').limit(limit).$castTo<ShownPaymentRow>().execute();
}
