import { sql } from 'kysely';
import type { Db } from '../database';

/** Work that is waiting, by kind. Each count reads a partial index. */
export async function countBacklog(db: Db): Promise<Record<string, number>> {
  const { rows } = await sql<{ kind: string; count: number }>`
    select 'undelivered_events' as kind, count(*) from events where delivered_at is null
    union all select 'live_payments', count(*) from payments where status in ('starting', 'open')
    union all select 'pending_orders', count(*) from orders where state = 'pending'
    union all select 'due_jobs', count(*) from pgboss.job where state < 'active' and start_after <= now()
  `.execute(db);
  return Object.fromEntries(rows.map(({ kind, count }) => [kind, count]));
}
