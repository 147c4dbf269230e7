import type { Selectable } from 'kysely';
import type { Correction } from '../../../src/shared/contract/details';
import { normaliseUsername } from '../../utils/username';
import type { Db } from '../database';
import { asCorrected } from '../imports/corrections';
import type { Schema } from '../schema';

export type AccountRow = Selectable<Schema['accounts']>;

export function findAccount(db: Db, id: number): Promise<AccountRow | undefined> {
  return db.selectFrom('accounts').selectAll().where('id', '=', id).executeTakeFirst();
}

export function findAccountByUsername(db: Db, username: string): Promise<AccountRow | undefined> {
  return db
    .selectFrom('accounts')
    .selectAll()
    .where('username', '=', normaliseUsername(username))
    .executeTakeFirst();
}

export function lockAccount(trx: Db, id: number): Promise<AccountRow | undefined> {
  return trx.selectFrom('accounts').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
}

/** The changes stand until the billing system's export changes the same field. */
export async function saveCorrection(trx: Db, id: number, changes: Correction): Promise<void> {
  await trx
    .updateTable('accounts')
    .set({
      ...changes,
      exported: asCorrected(...Object.keys(changes)),
      ...(changes.state && { isDelisted: false }),
    })
    .where('id', '=', id)
    .execute();
}

export async function hasConnection(db: Db, accountId: number, id: number): Promise<boolean> {
  const line = db
    .selectFrom('connections')
    .select('id')
    .where('accountId', '=', accountId)
    .where('id', '=', id);
  return (await line.executeTakeFirst()) !== undefined;
}
