import { sql } from 'kysely';
import type { Db } from '../database';
import type { Sql } from '../imports/sql';

/**
 * Adds to a staged file the subscriptions that were confirmed since `since`. An export made before
 * then lacks them, and removing them would put them on sale to the same customer again.
 */
export async function keepRecentActivations(trx: Db, staged: Sql, since: Date): Promise<number> {
  const { numAffectedRows } = await sql`
    insert into ${staged} ("row", connection_id, service_id, state)
    select distinct 0, connection_id, service_id, held.state
    from subscriptions held join orders o using (connection_id, service_id)
    where held.state = 'active' and o.state = 'active' and o.settled_at > ${since} and not exists (
      select from ${staged} s where (s.connection_id, s.service_id) = (held.connection_id, held.service_id)
    )`.execute(trx);
  return Number(numAffectedRows ?? 0);
}
