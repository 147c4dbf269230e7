import { sql } from 'kysely';
import type { Db } from '../database';
import type { Sql } from '../imports/sql';

/** Gives each of these accounts a holder with its details. `usernames` is a relation. */
export async function alignHolders(trx: Db, usernames: Sql): Promise<void> {
  const accounts = sql`(select a.* from accounts a join ${usernames} k using (username)) a`;
  await sql`
    update people p set name = a.name, email = a.email, language = coalesce(a.language, p.language),
      password_hash = coalesce(p.password_hash, a.password_hash)
    from ${accounts}
    where p.id = a.id
      and ((p.name, p.email, p.language) is distinct from (a.name, a.email, coalesce(a.language, p.language))
        or a.password_hash is not null)
  `.execute(trx);
  // Sorted, so that all are found before the first is added: a plan made for an empty table would scan it anew each time.
  await sql`
    with missing as materialized (
      select a.* from ${accounts} where not exists (select from people p where p.id = a.id) order by a.id + 0
    ), added as (
      insert into people (id, own_account_id, username, name, email, language, password_hash)
      select id, id, username, name, email, language, password_hash from missing returning id
    )
    insert into memberships (person_id, account_id, role) select id, id, 'owner' from added
  `.execute(trx);
  await sql`
    update accounts a set password_hash = null from ${usernames} k
    where k.username = a.username and a.password_hash is not null
  `.execute(trx);
}

export function alignHolder(trx: Db, username: string): Promise<void> {
  return alignHolders(trx, sql`(select ${username}::text as username)`);
}
