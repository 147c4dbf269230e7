import { sql, type RawBuilder } from 'kysely';
import type { AccountState } from '../../../src/shared/contract/accounts';
import type { FoundCustomer } from '../../../src/shared/contract/customers';
import type { Db } from '../database';

export interface FoundRow extends Pick<FoundCustomer, 'username' | 'name' | 'foundBy' | 'match'> {
  state: AccountState;
  email: string | null;
  postcode: string | null;
  city: string | null;
}

/** One query, in each form in which it could be stored. */
export interface Identifiers {
  username: string;
  email: string;
  numbers: string[];
  references: string[];
  paymentId: number | null;
}

/** That start with the same word, for one person: one for each other word of a name of six. */
const MOST_KEYS = 5;

/** `hits` selects `account_id`, `found_by`, `match` and `rank`. */
async function describe(db: Db, hits: RawBuilder<unknown>): Promise<FoundRow[]> {
  const { rows } = await sql<FoundRow>`
    select a.username, a.name, a.state, a.email, a.postcode, a.city, hit.found_by, hit.match
    from (${hits}) hit join accounts a on a.id = hit.account_id
    order by hit.rank, a.name, a.id
  `.execute(db);
  return rows;
}

export function selectByIdentifier(db: Db, typed: Identifiers, limit: number): Promise<FoundRow[]> {
  const references = sql`any (${typed.references}::text[])`;
  return describe(
    db,
    sql`
      select account_id, 'number' as found_by, number as match, 1 as rank
        from connections where number = any (${typed.numbers}::text[])
      union all select id, 'username', username, 0 from accounts where username = ${typed.username}
      union all (select m.account_id, 'email', p.email, 2
        from people p join memberships m on m.person_id = p.id where lower(p.email) = ${typed.email} limit ${limit})
      union all select account_id, 'bill', number, 3 from bills where number = ${references}
      union all select account_id, 'payment', provider_payment_id, 4 from payments
        where provider_payment_id = ${references} or (id = ${typed.paymentId} and provider_payment_id is not null)`,
  );
}

/** Folded by the function that made the index, so that the two cannot disagree. */
export async function splitName(db: Db, name: string): Promise<string[]> {
  const { rows } = await sql<{ words: string[] }>`select name_words(${name}) as words`.execute(db);
  return rows[0]?.words ?? [];
}

const startsWith = (prefix: RawBuilder<unknown>): RawBuilder<unknown> =>
  sql`key >= ${prefix} collate "C" and key < (${prefix} || chr(1114111)) collate "C"`;

/** Those of the words that are in somebody's name, in their order. */
export async function selectKnownWords(db: Db, words: string[]): Promise<string[]> {
  const { rows } = await sql<{ word: string }>`
    select word from unnest(${words}::text[]) with ordinality typed (word, place),
      lateral (select from name_index where ${startsWith(sql`(word || ' ')`)} order by key limit 1) known
    order by place
  `.execute(db);
  return rows.map(({ word }) => word);
}

/** The accounts of people who have a key that starts so. An earlier prefix ranks higher. */
export function selectByNameKeys(
  db: Db,
  prefixes: string[],
  foundBy: FoundRow['foundBy'],
  limit: number,
): Promise<FoundRow[]> {
  return describe(
    db,
    sql`
      select m.account_id, ${foundBy}::text as found_by, p.name as match, named.place as rank
      from (
        select min(place) as place, named_id from unnest(${prefixes}::text[]) with ordinality typed (prefix, place),
          lateral (
            select key, named_id from name_index where ${startsWith(sql`prefix`)} order by key limit ${limit * MOST_KEYS}) keys
        group by named_id order by 1, min(key) limit ${limit}) named
      join people p on p.id = named.named_id join memberships m on m.person_id = p.id`,
  );
}
