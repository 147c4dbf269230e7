import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** The customer who reads, or undefined for a guest. */
export type Reader = number | undefined;

/** True unless the reader has blocked the member in this column. */
export function notBlocked(reader: Reader, authorColumn: string): RawBuilder<SqlBool> {
  if (reader === undefined) return sql<SqlBool>`true`;
  return sql<SqlBool>`coalesce(${sql.ref(authorColumn)}, 0) <> all (
    array(select member_id from forum_blocks where person_id = ${reader}))`;
}

export function memberIdOf(reader: Reader): RawBuilder<number> {
  return sql<number>`(select id from forum_members where person_id = ${reader ?? null})`;
}
