import { sql, type Selectable } from 'kysely';
import type { Db } from '../database';
import type { Schema } from '../schema';

export type SlotRow = Selectable<Schema['visitSlots']>;

export function lockSlot(trx: Db, id: string): Promise<SlotRow | undefined> {
  return trx.selectFrom('visitSlots').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
}

export async function saveSlot(db: Db, slot: SlotRow): Promise<void> {
  const row = { ...slot, postcodes: sql<string[]>`${slot.postcodes}::text[]` };
  await db
    .insertInto('visitSlots')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
}

export async function countVisits(db: Db, slotId: string): Promise<number> {
  const { count } = await db
    .selectFrom('visits')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('slotId', '=', slotId)
    .executeTakeFirstOrThrow();
  return count;
}

/** The earliest slots that are still to come, have room and serve that postcode. */
export function selectFreeSlots(
  db: Db,
  { postcode, now, id, limit }: { postcode: string; now: Date; id?: string; limit: number },
): Promise<SlotRow[]> {
  const query = db
    .selectFrom('visitSlots')
    .selectAll()
    .where('startsAt', '>', now)
    .where(
      sql<boolean>`(postcodes = '{}' or exists (select from unnest(postcodes) p where starts_with(${postcode}, p)))`,
    )
    .where(sql<boolean>`places > (select count(*) from visits where slot_id = visit_slots.id)`)
    .orderBy('startsAt')
    .orderBy('id')
    .limit(limit);
  return (id === undefined ? query : query.where('id', '=', id)).execute();
}

export function findVisit(db: Db, reportId: number): Promise<(SlotRow & { revision: number }) | undefined> {
  return db
    .selectFrom('visits')
    .innerJoin('visitSlots', 'visitSlots.id', 'visits.slotId')
    .selectAll('visitSlots')
    .select('revision')
    .where('reportId', '=', reportId)
    .executeTakeFirst();
}

/** Whether another report already brings an engineer to that line. The account's other bookings wait for the transaction. */
export async function hasOtherVisit(
  trx: Db,
  { id, accountId }: { id: number; accountId: number },
  number: string,
  now: Date,
): Promise<boolean> {
  await trx.selectFrom('accounts').select('id').where('id', '=', accountId).forNoKeyUpdate().execute();
  const other = await trx
    .selectFrom('reports')
    .innerJoin('visits', 'visits.reportId', 'reports.id')
    .innerJoin('visitSlots', 'visitSlots.id', 'visits.slotId')
    .select('reports.id')
    .where('accountId', '=', accountId)
    .where('reports.id', '!=', id)
    .where(sql<boolean>`subject->>'number' = ${number}`)
    .where('endsAt', '>', now)
    .executeTakeFirst();
  return other !== undefined;
}

/** Gives the visit's new revision. */
export async function saveVisit(trx: Db, reportId: number, slotId: string | null): Promise<number> {
  const { revision } = await trx
    .insertInto('visits')
    .values({ reportId, slotId, revision: 1 })
    .onConflict((conflict) =>
      conflict.column('reportId').doUpdateSet({ slotId, revision: sql`visits.revision + 1` }),
    )
    .returning('revision')
    .executeTakeFirstOrThrow();
  return revision;
}
