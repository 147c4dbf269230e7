import { sql, type Selectable } from 'kysely';
import type { Db } from '../database';
import type { BillingTables } from './billing.tables';

export type BillRow = Selectable<BillingTables['bills']>;
export type BillSummaryRow = Omit<BillRow, 'lines'>;

const SUMMARY = [
  'id',
  'number',
  'customerId',
  'period',
  'dueDate',
  'currency',
  'total',
  'paidElsewhere',
  'paidInApp',
  'processing',
] as const;

/** Newest first. */
export function selectBills(
  db: Db,
  customerId: number,
  before: [period: string, id: number] | undefined,
  limit: number,
): Promise<BillSummaryRow[]> {
  let query = db.selectFrom('bills').select(SUMMARY).where('customerId', '=', customerId);
  if (before) query = query.where(sql<boolean>`(period, id) < (${before[0]}, ${before[1]})`);
  return query.orderBy('period', 'desc').orderBy('id', 'desc').limit(limit).execute();
}

export function findBill(db: Db, id: number): Promise<BillRow | undefined> {
  return db.selectFrom('bills').selectAll().where('id', '=', id).executeTakeFirst();
}

export function findLatestBill(db: Db, customerId: number): Promise<BillRow | undefined> {
  return db
    .selectFrom('bills')
    .selectAll()
    .where('customerId', '=', customerId)
    .orderBy('period', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** The bills of the customer's last billed month before this one. */
export function selectPrecedingBills(db: Db, bill: BillSummaryRow, limit: number): Promise<BillRow[]> {
  const theirs = db
    .selectFrom('bills')
    .where('customerId', '=', bill.customerId)
    .where('currency', '=', bill.currency);
  const month = theirs.select('period').where('period', '<', bill.period).orderBy('period', 'desc').limit(1);
  return theirs.selectAll().where('period', '=', month).orderBy('id', 'desc').limit(limit).execute();
}

/** Every change to a bill's payments begins here, so they happen one after another. */
export function lockBill(trx: Db, id: number): Promise<BillSummaryRow | undefined> {
  return trx.selectFrom('bills').select(SUMMARY).where('id', '=', id).forUpdate().executeTakeFirst();
}

/** Works `paidInApp` and `processing` out afresh from the payments. The bill must be locked. */
export function restatePayments(trx: Db, id: number): Promise<BillSummaryRow> {
  return trx
    .updateTable('bills')
    .set({
      paidInApp: sql`(select coalesce(sum(greatest(amount - refunded - charged_back, 0)), 0)
        from payments where bill_id = ${id} and status = 'paid')`,
      processing: sql`exists (select from payments where bill_id = ${id} and status = 'open')`,
    })
    .where('id', '=', id)
    .returning(SUMMARY)
    .executeTakeFirstOrThrow();
}

/** Bills that are overpaid or have an open checkout. The condition is that of a partial index. */
export function selectBillsToReview(
  db: Db,
  afterId: number,
  limit: number,
): Promise<(BillSummaryRow & { openAmount: number | null })[]> {
  return db
    .selectFrom('bills')
    .select(SUMMARY)
    .select(
      sql<number | null>`(select amount from payments where bill_id = bills.id and status = 'open')`.as(
        'openAmount',
      ),
    )
    .where(sql<boolean>`(processing or (paid_in_app > 0 and paid_in_app + paid_elsewhere > total))`)
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(limit)
    .execute();
}

export function readBillHolder(db: Db, customerId: number): Promise<{ username: string; name: string }> {
  return db
    .selectFrom('customers')
    .select(['username', 'name'])
    .where('id', '=', customerId)
    .executeTakeFirstOrThrow();
}

export async function readLinkSecret(db: Db): Promise<string> {
  return (await db.selectFrom('billLinkKey').select('secret').executeTakeFirstOrThrow()).secret;
}
