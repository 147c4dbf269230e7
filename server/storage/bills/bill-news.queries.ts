import { sql } from 'kysely';
import { USUAL_BILLS } from '../../../src/utils/usual-bill';
import { jsonb, type Db } from '../database';
import type { Sql } from '../imports/sql';
import type { WrittenRows } from '../imports/written-rows';
import { mattersOn } from '../ledger/bill-conditions';
import type { Causes, Recheck } from '../notifications/writing.queries';

/**
 * The changed rows whose bill had this value before. A dry run still finds it in the table, as `t`. A real
 * import finds it in its own history, which is the latest, since no other can touch bills meanwhile.
 */
function hadBefore(column: string, value: string): Sql {
  return sql`(${sql.id('t', column)}::text = ${value} or s.number in (
    select key->>'number' from import_changes
    where import_id = (select max(id) from imports where kind in ('bills', 'invoices'))
      and table_name = 'bills' and action = 'changed' and before->>${column} = ${value}))`;
}

function billCauses(rows: Sql, condition: Sql): Causes {
  return sql`
    select s.account_id, s.number as key, jsonb_build_object('billId', t.id, 'period', s.period) as data,
      'infinity'::timestamptz as at
    from ${rows} s left join bills t on t.number = s.number where s.state = 'issued' and ${condition}`;
}

/** Bills that are new, or no longer drafts. One that arrives paid or past its due date is history. */
export function readyBills({ added, changed }: WrittenRows, today: string): Causes {
  const isNews = sql`s.due_date >= ${today} and s.total - coalesce(s.carried, 0) > 0
    and (s.collected or s.total > greatest(s.reported_paid, s.paid_elsewhere, s.prepaid))`;
  return sql`${billCauses(added, isNews)} union all ${billCauses(changed, sql`${isNews} and ${hadBefore('state', 'draft')}`)}`;
}

export function returnedDebits({ changed }: WrittenRows): Causes {
  const isNews = sql`s.collected and s.debit_returned and ${hadBefore('debit_returned', 'false')}`;
  return sql`select account_id, 'bill ' || key as key, data, at from (${billCauses(changed, isNews)}) debits`;
}

export const billStands: Recheck = sql`exists (
  select from bills where id = (n.data->>'billId')::bigint and account_id = n.account_id and state = 'issued')`;

export interface Charges {
  id: number;
  currency: string;
  charge: number;
  /** Those of the account's latest earlier bills. */
  earlier: number[];
}

export async function selectCharges(db: Db, billIds: readonly number[]): Promise<Charges[]> {
  const { rows } = await sql<Charges>`
    select id, currency, total - coalesce(carried, 0) as charge, to_json(array(
      select e.total - coalesce(e.carried, 0) from bills e
      where e.account_id = b.account_id and e.period < b.period and e.currency = b.currency
        and e.state = 'issued' and e.total >= coalesce(e.carried, 0)
      order by e.period desc, e.id desc limit ${USUAL_BILLS})) as earlier
    from bills b where id = any (${billIds}::bigint[])`.execute(db);
  return rows;
}

/** The accounts with an open bill due on that day, which was here before `at`, and that have not been told as `kind`. */
export async function selectAccountsToRemind(
  db: Db,
  { kind, dueDate, at }: { kind: string; dueDate: string; at: Date },
  afterId: number,
  limit: number,
): Promise<number[]> {
  const { rows } = await sql<{ accountId: number }>`
    select distinct account_id from bills
    where ${mattersOn('9999-12-31')} and account_id > ${afterId} and imported_at < ${at}
      and (due_date = ${dueDate} or id in (select bill_id from agreement_parts where due_date = ${dueDate}))
      and not exists (
        select from memberships m join notifications n on n.person_id = m.person_id
        where m.account_id = bills.account_id and n.kind = ${kind}
          and n.key = concat_ws(' ', bills.account_id, ${dueDate}::text, bills.currency))
    order by account_id limit ${limit}`.execute(db);
  return rows.map(({ accountId }) => accountId);
}

export function reminderCauses(
  reminders: readonly { accountId: number; data: { dueDate: string; currency: string } }[],
  at: Date,
): Causes {
  return sql`
    select "accountId" as account_id, concat_ws(' ', "accountId", data->>'dueDate', data->>'currency') as key, data,
      ${at}::timestamptz as at
    from jsonb_to_recordset(${jsonb(reminders)}) as r ("accountId" bigint, data jsonb)`;
}
