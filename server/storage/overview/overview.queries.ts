import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../database';
import type { OverviewTables } from './overview.tables';

/** The instants between `from` and `until`, under a name. */
export interface Span {
  name: string;
  from: Date;
  until: Date;
}

export interface MoneyRow {
  name: string;
  currency: string;
  payments: number;
  collected: number;
  returned: number;
}

export interface ConversationRow {
  name: string;
  begun: number;
  answered: number;
  firstAnswerMinutes: number | null;
  helped: number;
  notHelped: number;
}

/** Each span is then one range of an index, and no row's time needs converting to a day. */
function tableOf(spans: Span[]): RawBuilder<unknown> {
  const rows = spans.map(
    ({ name, from, until }) => sql`(${name}, ${from}::timestamptz, ${until}::timestamptz)`,
  );
  return sql`(values ${sql.join(rows)}) as span (name, since, until)`;
}

export async function saveAccountCount(db: Db, day: string, seenSince: Date): Promise<void> {
  await sql`
    insert into account_counts (day, in_use, total)
    select ${day}::date, count(used.account_id), count(*)
    from accounts left join (
      select distinct account_id from memberships join sessions using (person_id) where last_seen_at >= ${seenSince}
    ) used on used.account_id = accounts.id
    where state <> 'closed'
    on conflict (day) do update set in_use = excluded.in_use, total = excluded.total`.execute(db);
}

export function selectAccountCounts(
  db: Db,
  from: string,
  to: string,
): Promise<OverviewTables['accountCounts'][]> {
  return db
    .selectFrom('accountCounts')
    .selectAll()
    .where('day', '>=', from)
    .where('day', '<=', to)
    .orderBy('day')
    .execute();
}

/** A span in which no money moved has no row. */
export async function sumMoney(db: Db, spans: Span[]): Promise<MoneyRow[]> {
  const { rows } = await sql<MoneyRow>`
    select span.name, sums.* from ${tableOf(spans)}, lateral (
      select currency,
        coalesce(sum(sign(amount)) filter (where kind = 'payment'), 0)::int as payments,
        coalesce(sum(amount) filter (where kind = 'payment'), 0)::bigint as collected,
        coalesce(-sum(amount) filter (where kind <> 'payment'), 0)::bigint as returned
      from ledger_entries
      where kind in ('payment', 'refund', 'chargeback') and at >= span.since and at < span.until
      group by currency
    ) sums`.execute(db);
  return rows;
}

/** One row for each span, about the conversations that began in it. */
export async function sumConversations(db: Db, spans: Span[]): Promise<ConversationRow[]> {
  const { rows } = await sql<ConversationRow>`
    select span.name, sums.* from ${tableOf(spans)}, lateral (
      select count(*)::int as begun,
        count(first_answered_at)::int as answered,
        ceil(percentile_cont(0.5) within group (order by date_part('epoch', first_answered_at - created_at)) / 60)::int
          as first_answer_minutes,
        (count(*) filter (where helped))::int as helped,
        (count(*) filter (where not helped))::int as not_helped
      from reports where created_at >= span.since and created_at < span.until
    ) sums
    order by span.name`.execute(db);
  return rows;
}
