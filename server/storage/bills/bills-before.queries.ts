import { sql } from 'kysely';
import type { Charge } from '../../../src/utils/charges';
import type { StatedBill } from '../../utils/exports/stated-bill';
import { jsonb, type Db } from '../database';
import type { Staging } from '../imports/staging';
import { STATED } from './stated-bills.queries';

export interface BillBefore {
  number: string;
  total: number;
  /** By its own figures. */
  lacking: number;
  lines: Charge[];
}

/** By number: the customer's latest bill of an earlier month, from the file or else as stored. */
export async function selectBillsBefore(
  db: Db,
  staging: Staging,
  bills: readonly StatedBill[],
): Promise<Map<string, BillBefore>> {
  const wanted = bills.map(({ number, username, email, period, issueDate, dueDate }) => ({
    later: number,
    username,
    email: username ? null : email,
    until: (period ?? issueDate ?? dueDate)?.slice(0, 7),
  }));
  const { rows } = await sql<BillBefore & { later: string }>`
    with wanted as (
      select * from jsonb_to_recordset(${jsonb(wanted)}) as w (later text, username text, email text, until text)
    ), holders as (
      select later, until, id from wanted join accounts using (username)
      union all
      select later, until, id from wanted w join accounts a on lower(a.email) = w.email
      where exists (select from wanted where email is not null)
    )
    select distinct on (later) later, number, total, lacking, lines from (
      select later, until, true as is_stated, number, total, coalesce(balance, total - coalesce(paid, paid_elsewhere, 0)) as lacking,
        lines, coalesce(period, to_char(coalesce(issue_date, due_date), 'YYYY-MM')) as period
      from wanted w join ${staging.table(STATED)} s on coalesce(s.username, s.email) = coalesce(w.username, w.email)
      where lines is not null and coalesce(state, 'issued') = 'issued'
      union all
      select later, until, false, number, total, total - greatest(reported_paid, paid_in + paid_elsewhere), lines, period
      from holders h, lateral (
        select * from bills where account_id = h.id and period < until and state = 'issued' order by period desc, total desc limit 1
      ) stored
    ) earlier
    where period < until and number <> later
    order by later, period desc, total desc, is_stated desc`.execute(db);
  return new Map(rows.map((row) => [row.later, row]));
}
