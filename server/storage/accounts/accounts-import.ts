import { sql } from 'kysely';
import type { Db } from '../database';
import type { WrittenRows } from '../imports/written-rows';
import type { Causes } from '../notifications/writing.queries';
import type { TableRules } from '../imports/table-shape';
import { ERASED_REASON, wasErased } from './erasures.queries';

const BELONGS_ELSEWHERE = sql`exists (select from memberships m where m.person_id = t.id and m.account_id <> t.id)`;

export const customerRules = {
  skips: [{ when: wasErased(sql`s.username`), reason: ERASED_REASON }],
  computed: { is_delisted: sql`false` },
  merge: {
    // An imported hash is for a holder who has no password yet.
    password_hash: sql`
      case when s.password_hash is not null
        and not exists (select from people p where p.id = t.id and p.password_hash is not null) then s.password_hash end`,
  },
  // A customer who was closed only for being left out of a file is back when the next one lists them.
  whenAbsent: { state: sql`case when t.is_delisted then 'active' else t.state end` },
  shared: ['password_hash'],
  correctable: ['name', 'email', 'language', 'state', 'address', 'postcode', 'city'],
  parts: ['people', 'memberships'],
  spared: sql`t.erased_at is not null`,
  holds: [
    { when: sql`t.erased_at is not null`, what: 'the records that an erasure keeps' },
    { when: BELONGS_ELSEWHERE, what: 'a place in another household' },
  ],
  insteadOfRemoval: {
    set: {
      state: sql`'closed'`,
      is_delisted: sql`t.is_delisted or t.state <> 'closed'`,
      exported: sql`nullif(t.exported - 'state', '{}')`,
    },
    notice: ['is closed', 'are closed'],
  },
  notices: [
    { what: 'name', columns: ['name'] },
    { what: 'e-mail address', columns: ['email'] },
    { what: 'postal address', columns: ['address', 'postcode', 'city'] },
    { what: 'language', columns: ['language'] },
    {
      what: 'state',
      columns: ['state'],
      ofThem: { are: 'no longer active', when: sql`s.state <> 'active'` },
    },
    { what: 'from no password to one', columns: ['password_hash'] },
  ],
} satisfies TableRules;

/** Takes back the first passwords that an import gave, where they have not been changed since. */
export async function withdrawImportedPasswords(trx: Db, importId: number): Promise<void> {
  await sql`
    update people p set password_hash = null from import_changes c
    where c.import_id = ${importId} and c.table_name = 'accounts' and c.action = 'changed'
      and c.before->>'password_hash' is null
      and p.username = c.key->>'username' and p.password_hash = c.after->>'password_hash'`.execute(trx);
}

/**
 * The holders in use whose e-mail address is among these changes, with the former one. A dry run still
 * finds that on the account, and the import itself in the history that it has just written.
 */
export function changedAddresses({ changed, importId }: WrittenRows, at: Date): Causes {
  const written = sql`(
    select key->>'username' as username, before->>'email' as email from import_changes
    where table_name = 'accounts' and action = 'changed' and import_id = ${importId ?? null})`;
  return sql`
    select p.id as person_id, gen_random_uuid() as key, jsonb_build_object('alsoMailTo', former) as data, ${at}::timestamptz as at
    from ${changed} s join people p using (username) left join ${written} h using (username),
      lateral (select case when h.username is null then p.email else h.email end as former) f
    where p.first_signed_in_at is not null and lower(former) is distinct from lower(s.email)`;
}
