import { sql, type Selectable } from 'kysely';
import type { Db } from '../database';
import type { Sql } from '../imports/sql';
import type { Schema } from '../schema';
import type { PersonRow } from './people.queries';

export type WelcomeRunRow = Omit<Selectable<Schema['welcomeRuns']>, 'id'>;

/** The holders of open accounts who have an address, have never signed in, and were not invited lately. */
const awaitingWelcome = (afterId: number, invitedBefore: Date): Sql => sql`
  people p join accounts a on a.id = p.own_account_id
  where p.id > ${afterId} and p.first_signed_in_at is null and p.email is not null and a.state <> 'closed'
    and (p.invited_at is null or p.invited_at < ${invitedBefore})`;

export async function countAwaitingWelcome(db: Db, afterId: number, invitedBefore: Date): Promise<number> {
  const count = sql<{
    count: number;
  }>`select count(*)::int as count from ${awaitingWelcome(afterId, invitedBefore)}`;
  return (await count.execute(db)).rows[0]?.count ?? 0;
}

export async function selectAwaitingWelcome(
  db: Db,
  afterId: number,
  invitedBefore: Date,
  limit: number,
): Promise<PersonRow[]> {
  const people = sql<PersonRow>`select p.* from ${awaitingWelcome(afterId, invitedBefore)} order by p.id limit ${limit}`;
  return (await people.execute(db)).rows;
}

export function findWelcomeRun(db: Db): Promise<WelcomeRunRow | undefined> {
  return db.selectFrom('welcomeRuns').selectAll().executeTakeFirst();
}

/** There is one run at a time. */
export async function saveWelcomeRun(db: Db, run: WelcomeRunRow): Promise<void> {
  await db
    .insertInto('welcomeRuns')
    .values(run)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(run))
    .execute();
}

/** False when the run has ended. */
export async function updateWelcomeRun(db: Db, changes: Partial<WelcomeRunRow>): Promise<boolean> {
  const result = await db
    .updateTable('welcomeRuns')
    .set(changes)
    .where('endedAt', 'is', null)
    .executeTakeFirst();
  return result.numUpdatedRows > 0;
}
