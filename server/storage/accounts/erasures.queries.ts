import { sql } from 'kysely';
import type { Db } from '../database';
import type { Sql } from '../imports/sql';

// The operator's exports may list an erased customer for a long time. Only a hash is kept to know them by.

export type ErasedKey = 'username' | 'number';

const hashOf = (kind: ErasedKey, key: Sql | string): Sql =>
  sql`encode(sha256(convert_to(${sql.lit(`${kind} `)} || ${key}::text, 'UTF8')), 'hex')`;

export function wasErased(key: Sql, kind: ErasedKey = 'username'): Sql {
  // The first test spares a file of millions of rows their hashing, until someone is erased.
  return sql`(exists (select from erasures) and ${hashOf(kind, key)} in (select key_hash from erasures))`;
}

export function ofErasedAccount(accountId: Sql): Sql {
  return sql`${accountId} in (select id from accounts where erased_at is not null)`;
}

export const ERASED_REASON = sql`'This row is about a customer who was erased, so it is left out. Take them out of your export.'`;

/** For a kind whose rows name a line that need not be a connection. */
export const SKIP_ERASED_LINE = {
  when: sql`${wasErased(sql`s.number`, 'number')} and not exists (select from connections c where c.number = s.number)`,
  reason: ERASED_REASON,
};

/** A username stays out for good. A number is given to someone else in time, so it has `until`. */
export async function noteErased(
  trx: Db,
  kind: ErasedKey,
  keys: readonly string[],
  until?: Date,
): Promise<void> {
  await sql`
    insert into erasures (key_hash, expires_at)
    select distinct ${hashOf(kind, sql`key`)}, ${until ?? null}::timestamptz from unnest(${keys}::text[]) key
    on conflict (key_hash) do update set expires_at = excluded.expires_at`.execute(trx);
}

/** False when the username was never erased. */
export async function forgetErased(db: Db, username: string): Promise<boolean> {
  const deletion = sql`delete from erasures where key_hash = ${hashOf('username', username)}`;
  return Number((await deletion.execute(db)).numAffectedRows) > 0;
}
