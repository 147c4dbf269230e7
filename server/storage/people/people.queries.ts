import type { Selectable } from 'kysely';
import { normaliseUsername } from '../../utils/username';
import type { Db } from '../database';
import type { Schema } from '../schema';

export type PersonRow = Selectable<Schema['people']>;

export function findPerson(db: Db, id: number): Promise<PersonRow | undefined> {
  return db.selectFrom('people').selectAll().where('id', '=', id).executeTakeFirst();
}

export function findPersonByUsername(db: Db, username: string): Promise<PersonRow | undefined> {
  return db
    .selectFrom('people')
    .selectAll()
    .where('username', '=', normaliseUsername(username))
    .executeTakeFirst();
}

export async function updatePasswordHash(db: Db, id: number, passwordHash: string): Promise<void> {
  await db.updateTable('people').set({ passwordHash }).where('id', '=', id).execute();
}

/** Holds off a password change until the transaction ends. False when one has already happened. */
export async function holdPasswordHash(trx: Db, id: number, passwordHash: string): Promise<boolean> {
  const row = await trx
    .selectFrom('people')
    .select('id')
    .where('id', '=', id)
    .where('passwordHash', '=', passwordHash)
    .forShare()
    .executeTakeFirst();
  return row !== undefined;
}

/** Waits for the sign-ins that hold the password, and holds off new ones until the transaction ends. */
export async function holdOffSignIns(trx: Db, id: number): Promise<void> {
  await trx.selectFrom('people').select('id').where('id', '=', id).forNoKeyUpdate().execute();
}

/** Another hash of the same password, unless the password has changed meanwhile. */
export async function swapPasswordHash(db: Db, id: number, from: string, to: string): Promise<void> {
  await db
    .updateTable('people')
    .set({ passwordHash: to })
    .where('id', '=', id)
    .where('passwordHash', '=', from)
    .execute();
}
