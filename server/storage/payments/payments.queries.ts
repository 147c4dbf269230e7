import { sql, type Insertable, type Selectable, type SelectQueryBuilder, type Updateable } from 'kysely';
import type { PaymentStatus } from '../../../src/shared/contract/bills';
import type { Db } from '../database';
import type { Schema } from '../schema';

export type PaymentRow = Selectable<Schema['payments']>;
export type PaymentChanges = Updateable<Schema['payments']>;

/** A payment that customers and staff may see, with what they need of its bill. */
export interface ShownPaymentRow extends PaymentRow {
  status: PaymentStatus;
  providerPaymentId: string;
  billNumber: string;
  period: string;
  total: number;
  paidElsewhere: number;
  paidInApp: number;
}

export function insertPayment(trx: Db, payment: Insertable<Schema['payments']>): Promise<PaymentRow> {
  return trx.insertInto('payments').values(payment).returningAll().executeTakeFirstOrThrow();
}

/** For what Mollie's answers are weighed against. The bill must be locked. */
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

export function findLivePayment(db: Db, billId: number): Promise<PaymentRow | undefined> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('billId', '=', billId)
    .where('status', 'in', ['starting', 'open'])
    .executeTakeFirst();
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
    .where('billId', '=', billId)
    .where('createdAt', '>', since)
    .executeTakeFirstOrThrow();
  return count;
}

/** Gives the bill's open payment to the one caller, of any process, whose turn it is to ask Mollie. */
export function claimLookup(
  db: Db,
  billId: number,
  now: Date,
  uncheckedSince: Date,
): Promise<PaymentRow | undefined> {
  return db
    .updateTable('payments')
    .set({ checkedAt: now })
    .where('billId', '=', billId)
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

export function selectUnlistedPayments(
  db: Db,
  range: { from: Date; before: Date; listedSince: Date; afterId: number },
  limit: number,
): Promise<PaymentRow[]> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('createdAt', '>=', range.from)
    .where('createdAt', '<', range.before)
    .where('providerPaymentId', 'is not', null)
    .where((row) => row.or([row('listedAt', 'is', null), row('listedAt', '<', range.listedSince)]))
    .where('id', '>', range.afterId)
    .orderBy('id')
    .limit(limit)
    .execute();
}

function shownPayments(db: Db): SelectQueryBuilder<Schema, 'payments' | 'bills', ShownPaymentRow> {
  return db
    .selectFrom('payments')
    .innerJoin('bills', 'bills.id', 'payments.billId')
    .selectAll('payments')
    .select(['bills.number as billNumber', 'period', 'total', 'paidElsewhere', 'paidInApp'])
    .where('status', 'not in', ['starting', 'abandoned'])
    .$castTo<ShownPaymentRow>();
}

/** Newest first. */
export function selectShownPayments(
  db: Db,
  filter: { accountId: number; id?: number; billId?: number; beforeId?: number | undefined },
  limit: number,
): Promise<ShownPaymentRow[]> {
  let query = shownPayments(db).where('payments.accountId', '=', filter.accountId);
  if (filter.id) query = query.where('payments.id', '=', filter.id);
  if (filter.billId) query = query.where('billId', '=', filter.billId);
  if (filter.beforeId) query = query.where('payments.id', '<', filter.beforeId);
  return query.orderBy('payments.id', 'desc').limit(limit).execute();
}

/** Oldest first, from just after the position `[instant, id]`. */
export function selectPaymentsInRange(
  db: Db,
  column: 'paidAt' | 'createdAt',
  range: { after: [Date, number]; before: Date },
  limit: number,
): Promise<(ShownPaymentRow & { username: string })[]> {
  const instant = sql.ref(`payments.${column}`);
  return shownPayments(db)
    .innerJoin('accounts', 'accounts.id', 'payments.accountId')
    .select('username')
    .where(sql<boolean>`(${instant}, payments.id) > (${range.after[0]}, ${range.after[1]})`)
    .where(instant, '<', range.before)
    .orderBy(instant)
    .orderBy('payments.id')
    .limit(limit)
    .execute();
}
