import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Db } from '../database';
import { mattersOn } from '../ledger/bill-conditions';
import type { Recheck } from '../notifications/writing.queries';
import type { Schema } from '../schema';

export type CollectionRow = Selectable<Schema['collections']>;

const IS_WAITING = sql<boolean>`state in ('held', 'announced')`;

export function insertCollection(trx: Db, row: Insertable<Schema['collections']>): Promise<CollectionRow> {
  return trx.insertInto('collections').values(row).returningAll().executeTakeFirstOrThrow();
}

export function updateCollection(
  trx: Db,
  id: number,
  changes: Updateable<Schema['collections']>,
): Promise<CollectionRow> {
  return trx
    .updateTable('collections')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function findCollection(db: Db, accountId: number, id: number): Promise<CollectionRow | undefined> {
  return db
    .selectFrom('collections')
    .selectAll()
    .where('accountId', '=', accountId)
    .where('id', '=', id)
    .executeTakeFirst();
}

export function findCollectionByKey(db: Db, attemptKey: string): Promise<CollectionRow | undefined> {
  return db.selectFrom('collections').selectAll().where('attemptKey', '=', attemptKey).executeTakeFirst();
}

/** The accounts' waiting collections, and all for these bills. */
export function selectCollections(
  db: Db,
  accountIds: readonly number[],
  billIds: readonly number[],
): Promise<CollectionRow[]> {
  return db
    .selectFrom('collections')
    .selectAll()
    .where(sql<boolean>`account_id = any (${accountIds}::bigint[])`)
    .where(sql<boolean>`(${IS_WAITING} or bill_id = any (${billIds}::bigint[]))`)
    .orderBy('id')
    .execute();
}

/** Every waiting one and the latest others, newest first. */
export function selectShownCollections(db: Db, accountId: number, past: number): Promise<CollectionRow[]> {
  return db
    .selectFrom('collections')
    .selectAll()
    .where('accountId', '=', accountId)
    .where(
      sql<boolean>`(${IS_WAITING} or id in (
        select id from collections where account_id = ${accountId} and state not in ('held', 'announced', 'cancelled')
        order by id desc limit ${past}))`,
    )
    .orderBy('collectOn', 'desc')
    .orderBy('id', 'desc')
    .execute();
}

/** Without an account, everyone's. */
export async function cancelWaitingCollections(db: Db, accountId?: number): Promise<void> {
  const waiting = db.updateTable('collections').set({ state: 'cancelled' }).where(IS_WAITING);
  await (accountId === undefined ? waiting : waiting.where('accountId', '=', accountId)).execute();
}

/** The next accounts with autopay that have an open bill or a waiting collection. */
export async function selectAccountsToPlan(db: Db, afterId: number, limit: number): Promise<number[]> {
  const { rows } = await sql<{ accountId: number }>`
    select account_id from mandates m where is_wanted and state = 'valid' and account_id > ${afterId} and (
      exists (select from bills where account_id = m.account_id and ${mattersOn('9999-12-31')})
      or exists (select from collections where account_id = m.account_id and ${IS_WAITING}))
    order by account_id limit ${limit}`.execute(db);
  return rows.map(({ accountId }) => accountId);
}

export async function selectAccountsToCollect(
  db: Db,
  today: string,
  afterId: number,
  limit: number,
): Promise<number[]> {
  const { rows } = await sql<{ accountId: number }>`
    select distinct account_id from collections
    where state = 'announced' and collect_on <= ${today} and account_id > ${afterId}
    order by account_id limit ${limit}`.execute(db);
  return rows.map(({ accountId }) => accountId);
}

/** By bill number: when one of its lines was last questioned, where that is still open. */
export async function selectOpenQuestions(db: Db, accountIds: readonly number[]): Promise<Map<string, Date>> {
  const { rows } = await sql<{ bill: string; at: Date }>`
    select subject->>'bill' as bill, max(created_at) as at from reports
    where account_id = any (${accountIds}::bigint[]) and subject->>'kind' = 'bill' and state in ('received', 'in-progress')
    group by 1`.execute(db);
  return new Map(rows.map(({ bill, at }) => [bill, at]));
}

export function collectionIs(...states: CollectionRow['state'][]): Recheck {
  return sql`exists (
    select from collections where id = (n.data->>'collectionId')::bigint and state = any (${states}::text[]))`;
}
