import { sql, type Selectable } from 'kysely';
import type { Db } from '../database';
import type { BillsTables } from './bills.tables';

export type BillRow = Selectable<BillsTables['bills']>;

const BILLS_IN_A_MONTH = 20;

export function findBill(db: Db, id: number): Promise<BillRow | undefined> {
  return db
    .selectFrom('bills')
    .selectAll()
    .where('id', '=', id)
    .where('state', '<>', 'draft')
    .executeTakeFirst();
}

/** The bills of the account's last billed month, or its last before `period`. Credit notes and void bills bill no month. */
export function selectLastBilledMonth(
  db: Db,
  { accountId, currency, period = '9999-99' }: { accountId: number; currency: string; period?: string },
): Promise<BillRow[]> {
  const theirs = db
    .selectFrom('bills')
    .where('accountId', '=', accountId)
    .where('currency', '=', currency)
    .where('state', '=', 'issued')
    .where(sql<boolean>`total >= coalesce(carried, 0)`);
  const month = theirs.select('period').where('period', '<', period).orderBy('period', 'desc').limit(1);
  return theirs
    .selectAll()
    .where('period', '=', month)
    .orderBy('id', 'desc')
    .limit(BILLS_IN_A_MONTH)
    .execute();
}

/** By bill, the finding that staff have dismissed. */
export async function selectDismissals(db: Db, billIds: number[]): Promise<Map<number, string | null>> {
  if (billIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('bills')
    .select(['id', 'reviewedAs'])
    .where(sql<boolean>`id = any (${billIds}::bigint[])`)
    .execute();
  return new Map(rows.map(({ id, reviewedAs }) => [id, reviewedAs]));
}

export async function updateDismissal(db: Db, id: number, reviewedAs: string): Promise<void> {
  await db.updateTable('bills').set({ reviewedAs }).where('id', '=', id).execute();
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
