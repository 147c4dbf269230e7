import { sql, type Insertable, type RawBuilder } from 'kysely';
import { jsonb, type Db } from '../database';
import type { Schema } from '../schema';

type DrawRow = Schema['contestDraws'];

export type ContestRow = Schema['contests'] & { winningTickets: string[] | null; ticket: string | null };

export interface EntryRow {
  ticket: string;
  enteredAt: Date;
  username: string | null;
  name: string | null;
  email: string | null;
}

/** With the customer's ticket, latest end first. */
export function selectContests(
  db: Db,
  personId: number | undefined,
  { id, endedAfter }: { id?: string; endedAfter?: Date },
): Promise<ContestRow[]> {
  const ticket = sql<string | null>`(select ticket from contest_entries
    where person_id = ${personId ?? null} and contest_id = contests.id)`;
  let query = db
    .selectFrom('contests')
    .leftJoin('contestDraws', 'contestDraws.contestId', 'contests.id')
    .selectAll('contests')
    .select(['winningTickets', ticket.as('ticket')])
    .orderBy('endsAt', 'desc')
    .orderBy('id');
  if (id !== undefined) query = query.where('id', '=', id);
  if (endedAfter)
    query = query.where((eb) => eb.or([eb('endsAt', '>', endedAfter), eb('drawnAt', '>', endedAfter)]));
  return query.execute();
}

/** Entries share the lock and the draw takes it alone, so the draw waits for every entry that was let in. */
export async function lockContest(trx: Db, id: string, purpose: 'entry' | 'draw'): Promise<void> {
  const row = trx.selectFrom('contests').select('id').where('id', '=', id);
  await (purpose === 'draw' ? row.forUpdate() : row.forShare()).execute();
}

export async function insertEntry(db: Db, entry: Insertable<Schema['contestEntries']>): Promise<void> {
  await db
    .insertInto('contestEntries')
    .values(entry)
    .onConflict((conflict) => conflict.columns(['personId', 'contestId']).doNothing())
    .execute();
}

export async function countEntries(db: Db): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('contestEntries')
    .select(['contestId', sql<number>`count(*)::int`.as('entries')])
    .groupBy('contestId')
    .execute();
  return new Map(rows.map(({ contestId, entries }) => [contestId, entries]));
}

/** In the order of their tickets. */
export function selectEntries(
  db: Db,
  contestId: string,
  which: { tickets: string[] } | { afterTicket: string; limit: number },
): Promise<EntryRow[]> {
  const query = db
    .selectFrom('contestEntries')
    .leftJoin('people', 'people.id', 'contestEntries.personId')
    .select(['ticket', 'enteredAt', 'username', 'name', 'email'])
    .where('contestId', '=', contestId)
    .orderBy('ticket');
  return 'tickets' in which
    ? query.where(sql<boolean>`ticket = any (${which.tickets}::text[])`).execute()
    : query.where('ticket', '>', which.afterTicket).limit(which.limit).execute();
}

/** Marked, not deleted, so that undoing their holder's removal after the draw leaves its record as it was. */
export async function leaveOutUnheldTickets(trx: Db, contestId: string): Promise<void> {
  await trx
    .updateTable('contestEntries')
    .set({ leftOut: true })
    .where('contestId', '=', contestId)
    .where('personId', 'is', null)
    .execute();
}

/** Those that take part in the draw. */
export async function selectTickets(db: Db, contestId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('contestEntries')
    .select('ticket')
    .where('contestId', '=', contestId)
    .where('leftOut', '=', false)
    .orderBy('ticket')
    .execute();
  return rows.map((row) => row.ticket);
}

export function findDraw(db: Db, contestId: string): Promise<DrawRow | undefined> {
  return db.selectFrom('contestDraws').selectAll().where('contestId', '=', contestId).executeTakeFirst();
}

export async function insertDraw(db: Db, draw: DrawRow): Promise<void> {
  await db
    .insertInto('contestDraws')
    .values({ ...draw, winningTickets: jsonb(draw.winningTickets) })
    .execute();
}

/** Those who hold a drawn contest's winning tickets, as `notifyAll` takes them. */
export function winnersAsCauses(contestId: string, data: object): RawBuilder<unknown> {
  return sql`
    select e.person_id, d.contest_id as key, ${JSON.stringify(data)}::jsonb as data, d.drawn_at as at
    from contest_draws d cross join jsonb_array_elements_text(d.winning_tickets) winning (ticket)
    join contest_entries e using (contest_id, ticket)
    where d.contest_id = ${contestId} and e.person_id is not null`;
}
