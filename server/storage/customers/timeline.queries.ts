import { sql } from 'kysely';
import type { TimelineItem } from '../../../src/shared/contract/customers';
import type { Db } from '../database';

export interface TimelineRow extends Pick<TimelineItem, 'id' | 'type' | 'kind'> {
  at: Date;
  title: string | null;
  detail: string | null;
  by: string | null;
  amount: number | null;
  currency: string | null;
  reportId: number | null;
  /** With `read`, only of a notification. */
  data: object | null;
  read: boolean | null;
}

const EXCERPT = 160;
/** What staff did, by the part of the path that names it. Their answers and checks have rows of their own. */
const STAFF_ACTION = '^/admin/v1/(?:customers|payments)/[^/?]+(?:/(?!verification)([a-z-]+)|$)';

/** Newest first. Money that moved is not here, since the statement has it. */
export async function selectTimeline(
  db: Db,
  accountId: number,
  before: [Date, string] | undefined,
  limit: number,
): Promise<TimelineRow[]> {
  const own = sql`account_id = ${accountId}`;
  const household = sql`(select person_id from memberships where ${own})`;
  const older = before ? sql`(at, id) < (${before[0]}, ${before[1]})` : sql`true`;
  const { rows } = await sql<TimelineRow>`
    with happenings (type, key, moment, kind, title, detail, by, amount, currency, report_id, data, read) as (
      select 'told', n.id, n.created_at, n.kind, null::text, null::text, p.name, null::bigint, null::text, null::bigint,
          n.data, n.read_at is not null
        from notifications n join people p on p.id = n.person_id
        where n.person_id in ${household} and not n.held and coalesce(n.account_id, p.own_account_id) = ${accountId}
      union all select 'payment', id, created_at, status, null, null, null, amount, currency, null, null, null
        from payments where ${own} and status in ('open', 'failed', 'canceled', 'expired')
      union all select 'order', id, placed_at, action, name, concat_ws(' · ', number, coalesce(effective_on, wanted_on),
          new_address->>'address', new_address->>'postcode', new_address->>'city', reason), null, null, null, null, null, null
        from orders where ${own}
      union all select 'conversation', -r.id, r.created_at, 'customer', null, left(r.description, ${EXCERPT}), p.name,
          null, null, r.id, null, null
        from reports r join people p on p.id = r.person_id where r.${own}
      union all select 'conversation', m.id, m.created_at, case when m.person_id is null then 'staff' else 'customer' end,
          null, left(m.body, ${EXCERPT}), m.staff_name, null, null, r.id, null, null
        from reports r join report_messages m on m.report_id = r.id where r.${own}
      union all select 'sign-in', s.id, s.created_at, 'session', s.device_name, null, p.name, null, null, null, null, null
        from sessions s join people p on p.id = s.person_id where s.person_id in ${household}
      union all select 'verification', id, created_at, state, null, null, staff_name, null, null, null, null, null
        from verifications where ${own}
      union all select 'staff', id, at, coalesce(substring(path from ${STAFF_ACTION}), 'details'), null, reason, token_name,
          null, null, null, null, null
        from audit_log where ${own} and method not in ('GET', 'HEAD') and status < 300 and path ~ ${STAFF_ACTION})
    select * from (
      select *, date_trunc('milliseconds', moment) as at, (type || ' ' || key::text) collate "C" as id from happenings) items
    where ${older} order by at desc, id desc limit ${limit}
  `.execute(db);
  return rows;
}
