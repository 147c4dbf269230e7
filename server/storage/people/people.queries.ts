import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Language } from '../../../src/shared/contract/common';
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

export async function insertPerson(db: Db, person: Insertable<Schema['people']>): Promise<number> {
  return (await db.insertInto('people').values(person).returning('id').executeTakeFirstOrThrow()).id;
}

export async function updatePerson(db: Db, id: number, changes: Updateable<Schema['people']>): Promise<void> {
  await db.updateTable('people').set(changes).where('id', '=', id).execute();
}

/** Holds off a password change until the transaction ends. False when one has already happened. */
export async function holdPasswordHash(trx: Db, id: number, passwordHash: string): Promise<boolean> {
  const row = await trx
    .selectFrom('people')
    .select('id')
    .where('id', '=', id)
    .where('passwordHash', '=', passwordHash)
    .forNoKeyUpdate()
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

/**
 * Those who belong to an account and have this username, e-mail address or mobile number, the first of these
 * first. A line names whoever it was given to, and otherwise the account's holder.
 */
export async function selectPeopleNamed(
  db: Db,
  name: string,
  number: string,
  limit: number,
): Promise<PersonRow[]> {
  const { rows } = await sql<PersonRow>`
    select * from people p
    where id = any (array(
      select id from people where username = ${name}
      union (select id from people o where lower(email) = lower(${name})
        and exists (select from memberships where person_id = o.id) limit ${limit})
      union select coalesce(m.person_id, c.account_id) from connections c
        left join memberships m on m.connection_id = c.id and m.account_id = c.account_id
        where c.number = ${number} and c.kind = 'mobile'))
      and exists (select from memberships where person_id = p.id)
    order by username <> ${name}, id limit ${limit}`.execute(db);
  return rows;
}

/** True the first time. */
export async function markSignedIn(trx: Db, id: number, firstSignedInAt: Date): Promise<boolean> {
  const result = await trx
    .updateTable('people')
    .set({ firstSignedInAt })
    .where('id', '=', id)
    .where('firstSignedInAt', 'is', null)
    .executeTakeFirst();
  return result.numUpdatedRows > 0;
}

/** Someone who was only invited has no username that staff or they themselves would know. */
export function findInvitedPerson(db: Db, email: string): Promise<PersonRow | undefined> {
  return db
    .selectFrom('people')
    .selectAll()
    .where(sql`lower(email)`, '=', sql`lower(${email.trim()})`)
    .where('ownAccountId', 'is', null)
    .orderBy('id')
    .executeTakeFirst();
}

export async function adoptLanguage(db: Db, id: number, language: Language): Promise<void> {
  await db
    .updateTable('people')
    .set({ language })
    .where('id', '=', id)
    .where('language', 'is', null)
    .execute();
}
