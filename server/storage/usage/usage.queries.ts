import { sql, type Insertable, type Selectable } from 'kysely';
import type { Db } from '../database';
import type { Schema } from '../schema';

export type UsageRow = Selectable<Schema['usage']>;
export type NewSessionRow = Insertable<Schema['mobileSessions']>;

/** Addresses share this many locks, so that a large batch cannot exhaust PostgreSQL's lock table. */
const SESSION_LOCKS = 64;

/** Never the figures of a number's last holder. */
export async function selectUsage(db: Db, numbers: string[]): Promise<UsageRow[]> {
  if (numbers.length === 0) return [];
  return db
    .selectFrom('usage')
    .leftJoin('connections', 'connections.number', 'usage.number')
    .selectAll('usage')
    .where('usage.number', 'in', numbers)
    .where(sql<boolean>`(usage.account_id is null or usage.account_id = connections.account_id)`)
    .execute();
}

/** Adds the sessions. Of any two that then share an address and a port, only the newer stays. */
export function saveSessions(db: Db, sessions: NewSessionRow[]): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await sql`
      select pg_advisory_xact_lock(hashtext('mobile_sessions'), lock) from (
        select distinct hashtext(network) & ${SESSION_LOCKS - 1}::int as lock
        from unnest(${sessions.map(({ network }) => network)}::text[]) as network
        order by lock
      ) as locks`.execute(trx);
    const added = await trx.insertInto('mobileSessions').values(sessions).returning('id').execute();
    await sql`
      delete from mobile_sessions where id = any(array(
        select case
          when a.started_at < b.started_at then a.id
          when a.started_at > b.started_at then b.id
          else least(a.id, b.id)
        end
        from mobile_sessions a
        join mobile_sessions b on b.network = a.network and b.id <> a.id
          and b.port_to >= a.port_from and b.port_from <= a.port_to
          and coalesce(a.host = b.host, true)
        where a.id = any(${added.map(({ id }) => id)}::bigint[])
      ))`.execute(trx);
  });
}

/** The line whose live session holds the whole of this port range. */
export async function findSessionNumber(
  db: Db,
  at: Pick<NewSessionRow, 'network' | 'host' | 'portFrom' | 'portTo'>,
  now: Date,
): Promise<string | undefined> {
  const row = await db
    .selectFrom('mobileSessions')
    .select('number')
    .where('network', '=', at.network)
    .where((eb) => eb('host', 'is', null).or('host', '=', at.host ?? ''))
    .where('portFrom', '<=', at.portFrom)
    .where('portTo', '>=', at.portTo)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return row?.number;
}

export async function deleteOutdatedUsage(db: Db, expiredBefore: Date, measuredBefore: Date): Promise<void> {
  await db.deleteFrom('mobileSessions').where('expiresAt', '<', expiredBefore).execute();
  await db.deleteFrom('usage').where('measuredAt', '<', measuredBefore).execute();
}
