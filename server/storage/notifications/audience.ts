import { sql, type RawBuilder } from 'kysely';
import { ROLES_TOLD, type AccountAudience } from '../../../src/utils/notification-rules';

/** Whether the membership `m` may hear of the cause or notification that has this alias. */
export function mayHear(audience: AccountAudience, alias: string): RawBuilder<boolean> {
  const hasRole = sql`m.role in (${sql.join(ROLES_TOLD[audience].map((role) => sql.lit(role)))})`;
  const isTheirLine =
    audience === 'line' ? sql`m.connection_id = ${sql.id(alias, 'connection_id')}` : sql`false`;
  return sql`(${hasRole} or ${isTheirLine})`;
}

/** A manager who is made a member keeps only their own conversations, and none about a bill. */
const MAY_READ_REPORT = sql<boolean>`(m.role <> 'member' or not exists (
  select from reports r where r.id = (n.data->>'reportId')::bigint
    and (r.person_id is distinct from m.person_id or r.subject->>'kind' = 'bill')))`;

const byAudience = (Object.keys(ROLES_TOLD) as AccountAudience[]).map(
  (audience) =>
    sql`when ${sql.lit(audience)} then ${audience === 'participant' ? MAY_READ_REPORT : mayHear(audience, 'n')}`,
);

/** Whether the notification `n` is still its person's business: they may have left the account, or lost a role. */
export const STILL_THEIRS = sql<boolean>`(n.audience = 'person' or coalesce((
  select case n.audience ${sql.join(byAudience, sql` `)} end
  from memberships m where m.person_id = n.person_id and m.account_id = n.account_id), false))`;
