import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { PgBoss } from 'pg-boss';
import { startServer } from '../../server/server';
import { queueReversedPayments, sweepPayments } from '../../server/services/payments/sweep';
import { EXAMPLE_OPERATOR_FILE, loadOperator } from '../../server/services/plumbing/operator-file';
import { remindOfOverdueOrders } from '../../server/services/orders/orders';
import { readSettings } from '../../server/services/plumbing/settings';
import type { Db } from '../../server/storage/database';
import { MINUTE } from '../../server/utils/durations';
import type { Site } from './site';

const PATIENCE_MS = 3 * MINUTE;
/** Past a checkout's expiry and an order's first reminders. */
const LEAP_MS = 20 * MINUTE;

export async function countUnfinished(db: Db) {
  const { rows } = await sql<Record<string, number>>`select
    (select count(*) from payments where status in ('starting', 'open') 
      or next_check_at is not null and status <> 'paid') as payments,
    (select count(*) from reversals where status in ('starting', 'pending')) as refunds,
    (select count(*) from bills where processing) as bills,
    (select count(*) from orders where state = 'pending') as orders,
    (select count(*) from events where delivered_at is null) as events`.execute(db);
  return rows[0];
}

/** The queue reads the database's clock, so its jobs are made older instead. Then it hands on the dead ones. */
async function ageJobs({ db, cluster }: Site, killedAt: Date) {
  await sql`update pgboss.job set heartbeat_on = heartbeat_on - interval '20 minutes'
    where state = 'active' and started_on < ${killedAt}`.execute(db);
  await sql`update pgboss.queue set monitor_claim_on = null`.execute(db);
  const boss = new PgBoss({ connectionString: cluster.url, supervise: false, schedule: false });
  await boss.start();
  await boss.supervise();
  await boss.stop();
  await sql`update pgboss.job set start_after = now() where state = 'retry'`.execute(db);
}

/**
 * Kills every process, and lets a fresh server whose clock leaps ahead finish their work. It runs only
 * what the product runs on its schedule; there is no reconciliation and no other repair.
 */
export async function settle(site: Site) {
  const { db, clock, balancer } = site;
  await site.killAll();
  await ageJobs(site, new Date());
  const { url, context, close } = await startServer({
    settings: readSettings({ ...site.settings, TELECARE_LOG_LEVEL: 'silent' }),
    operator: await loadOperator(EXAMPLE_OPERATOR_FILE),
    port: 0,
    clock: clock.now,
  });
  balancer.upstreams.add(url);
  try {
    const patience = AbortSignal.timeout(PATIENCE_MS);
    clock.advance(LEAP_MS);
    await queueReversedPayments(context);
    await sweepPayments(context);
    while (!patience.aborted) {
      const unfinished = await countUnfinished(db);
      if (Object.values(unfinished).every((count) => count === 0)) return;
      if (unfinished.events === 0) {
        clock.advance(LEAP_MS);
        await sweepPayments(context);
        await remindOfOverdueOrders(context);
      }
      await sleep(500);
    }
  } finally {
    balancer.upstreams.delete(url);
    await close();
  }
}
