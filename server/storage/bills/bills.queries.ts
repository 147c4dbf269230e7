import { sql, type Selectable } from 'kysely';
import type { Db } from '../database';
import type { BillsTables } from './bills.tables';

export type BillRow = Selectable<BillsTables['bills']>;
export type BillSummaryRow = Omit<BillRow, 'lines'>;

const SUMMARY = [
  'id',
  'number',
  'accountId',
  'period',
  'dueDate',
  'currency',
  'total',
  'paidElsewhere',
  'paidInApp',
  'processing',
] as const;

export interface BillPage {
  accountId: number;
  before: [period: string, id: number] | undefined;
  limit: number;
}

/** Several customers' pages in one statement, each newest first. */
export async function selectBillPages(db: Db, pages: readonly BillPage[]): Promise<BillSummaryRow[][]> {
  const wanted = pages.map(({ accountId, before: [period, id] = ['9999-99', 0], limit }) => ({
    customer: accountId,
    period,
    id,
    size: limit,
  }));
  // A page comes as one JSON value, which is read several times quicker than its rows' fields one by one.
  const { rows } = await sql<{ bills: BillSummaryRow[] | null }>`
    select (
      select json_agg(page order by page.period desc, page.id desc) from (
        select id, number, account_id as "accountId", period, due_date as "dueDate", currency, total,
          paid_elsewhere as "paidElsewhere", paid_in_app as "paidInApp", processing
        from bills where account_id = wanted.customer and (period, id) < (wanted.period, wanted.id)
        order by period desc, id desc limit wanted.size
      ) page
    ) as bills
    from rows from (json_to_recordset(${JSON.stringify(wanted)}::text::json) as (customer bigint, period text, id bigint, size int))
      with ordinality wanted
    order by ordinality`.execute(db);
  return rows.map(({ bills }) => bills ?? []);
}

export function findBill(db: Db, id: number): Promise<BillRow | undefined> {
  return db.selectFrom('bills').selectAll().where('id', '=', id).executeTakeFirst();
}

export function findLatestBill(db: Db, accountId: number): Promise<BillRow | undefined> {
  return db
    .selectFrom('bills')
    .selectAll()
    .where('accountId', '=', accountId)
    .orderBy('period', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** The bills of the customer's last billed month before this one. */
export function selectPrecedingBills(db: Db, bill: BillSummaryRow, limit: number): Promise<BillRow[]> {
  const theirs = db
    .selectFrom('bills')
    .where('accountId', '=', bill.accountId)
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

export function readBillHolder(db: Db, accountId: number): Promise<{ username: string; name: string }> {
  return db
    .selectFrom('accounts')
    .select(['username', 'name'])
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
}

export async function readLinkSecret(db: Db): Promise<string> {
  return (await db.selectFrom('billLinkKey').select('secret').executeTakeFirstOrThrow()).secret;
}

export async function updateLinkSecret(db: Db, secret: string): Promise<void> {
  await db.updateTable('billLinkKey').set({ secret }).execute();
}
