import type { Selectable } from 'kysely';
import { normaliseUsername } from '../../utils/username';
import type { Db } from '../database';
import type { Schema } from '../schema';

export type CustomerRow = Selectable<Schema['customers']>;

export function findCustomer(db: Db, id: number): Promise<CustomerRow | undefined> {
  return db.selectFrom('customers').selectAll().where('id', '=', id).executeTakeFirst();
}

export function findCustomerByUsername(db: Db, username: string): Promise<CustomerRow | undefined> {
  return db
    .selectFrom('customers')
    .selectAll()
    .where('username', '=', normaliseUsername(username))
    .executeTakeFirst();
}

export async function updatePasswordHash(db: Db, id: number, passwordHash: string): Promise<void> {
  await db.updateTable('customers').set({ passwordHash }).where('id', '=', id).execute();
}

/** Holds off a password change until the transaction ends. False when one has already happened. */
export async function holdPasswordHash(trx: Db, id: number, passwordHash: string): Promise<boolean> {
  const row = await trx
    .selectFrom('customers')
    .select('id')
    .where('id', '=', id)
    .where('passwordHash', '=', passwordHash)
    .forShare()
    .executeTakeFirst();
  return row !== undefined;
}
