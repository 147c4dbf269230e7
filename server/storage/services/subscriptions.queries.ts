import { sql } from 'kysely';
import type { Db } from '../database';
import type { Sql } from '../imports/sql';

/**
 * Mends a staged file with the results that came in since `since`. An export made before then would
 * bring back what was ended or, by `replacing`, put on sale again what was bought. A row that says
 * `ended` is believed, so that staff can always end a service. Gives the number of subscriptions kept.
 */
export async function keepRecentResults(
  trx: Db,
  staged: Sql,
  since: Date,
  replacing: boolean,
): Promise<number> {
  const { rows } = await sql<{ kept: number }>`
    with recent as (
      select distinct connection_id, service_id, state, s.account_id
      from subscriptions s join orders using (connection_id, service_id, state, account_id)
      join connections c on (c.id, c.account_id) = (s.connection_id, s.account_id)
      where settled_at > ${since}
    ), overruled as (
      update ${staged} s set state = r.state from recent r
      where (s.connection_id, s.service_id) = (r.connection_id, r.service_id) and s.state not in (r.state, 'ended')
      returning 1
    ), restored as (
      insert into ${staged} ("row", connection_id, service_id, state, account_id)
      select 0, r.* from recent r where ${replacing}::boolean and r.state = 'active' and not exists (
        select from ${staged} s where (s.connection_id, s.service_id) = (r.connection_id, r.service_id)
      )
      returning 1
    )
    select ((select count(*) from overruled) + (select count(*) from restored))::int as kept`.execute(trx);
  return rows[0]?.kept ?? 0;
}
