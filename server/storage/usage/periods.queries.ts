import { sql, type Selectable } from 'kysely';
import { PERIOD_DAYS } from '../../../src/utils/usage-days';
import type { Db } from '../database';
import type { Sql } from '../imports/sql';
import type { Schema } from '../schema';

export type PeriodRow = Selectable<Schema['usagePeriods']>;

/**
 * Copies these numbers' present figures into their periods. Whatever is later than those figures came
 * from an import that was undone, and goes.
 */
export async function recordPeriods(trx: Db, numbers: Sql, timeZone: string, isUndo: boolean): Promise<void> {
  const last = sql.lit(PERIOD_DAYS);
  if (isUndo) {
    await sql`
      delete from usage_periods p using ${numbers} k join connections c using (number) left join usage u using (number)
      where p.connection_id = c.id and p.account_id = c.account_id and coalesce(p.reset_date > u.reset_date, true)`.execute(
      trx,
    );
  }
  await sql`
    insert into usage_periods as p (connection_id, account_id, reset_date, used_mb, allowance_mb, days)
    select c.id, c.account_id, u.reset_date, u.used_mb, u.allowance_mb,
      array_fill(null::real, array[
        greatest(1, least(${last}, ${last} - (u.reset_date - (u.measured_at at time zone ${timeZone}::text)::date))) - 1
      ]) || u.used_mb::real
    from ${numbers} k join usage u using (number) join connections c on (c.number, c.account_id) = (u.number, u.account_id)
    on conflict (connection_id, account_id, reset_date) do update set
      used_mb = excluded.used_mb, allowance_mb = excluded.allowance_mb,
      days = p.days[:cardinality(excluded.days) - 1]
        || excluded.days[least(cardinality(p.days) + 1, cardinality(excluded.days)):]`.execute(trx);
}

/** Newest first. */
export function selectPeriods(
  db: Db,
  accountId: number,
  connectionId: number,
  limit: number,
): Promise<PeriodRow[]> {
  return db
    .selectFrom('usagePeriods')
    .select(['connectionId', 'accountId', 'resetDate', 'usedMb', 'allowanceMb'])
    .select(sql<PeriodRow['days']>`to_jsonb(days)`.as('days'))
    .where((eb) => eb.and({ connectionId, accountId }))
    .orderBy('resetDate', 'desc')
    .limit(limit)
    .execute();
}

export async function deletePeriodsBefore(db: Db, day: string): Promise<void> {
  await db.deleteFrom('usagePeriods').where('resetDate', '<', day).execute();
}
