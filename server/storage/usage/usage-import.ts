import { sql } from 'kysely';
import type { Db } from '../database';
import type { Sql } from '../imports/sql';
import type { TableRules } from '../imports/table-shape';

export const usageRules = {
  computed: { account_id: sql`(select account_id from connections where number = s.number)` },
  // A measurement that is merely repeated stays with whoever held the number when it was taken.
  merge: {
    account_id: sql`case when s.measured_at = t.measured_at then coalesce(t.account_id, s.account_id) else s.account_id end`,
  },
  shared: ['account_id'],
} satisfies TableRules;

/** A staged row without a time was measured now, unless its figures are the ones that we already have. */
export async function stampUnmeasured(trx: Db, staged: Sql, now: Date): Promise<void> {
  await sql`
    update ${staged} s set measured_at = coalesce((
      select t.measured_at from usage t where t.number = s.number
        and (t.used_mb, t.allowance_mb, t.reset_date) is not distinct from (s.used_mb, s.allowance_mb, s.reset_date)
    ), ${now})
    where s.measured_at is null`.execute(trx);
}

/** Makes the staged rows that are older than the stored ones equal to those. A stored time in the future is not believed. */
export async function keepNewerFigures(trx: Db, staged: Sql, now: Date): Promise<number> {
  const { numAffectedRows } = await sql`
    update ${staged} s
    set (used_mb, allowance_mb, reset_date, measured_at) = (t.used_mb, t.allowance_mb, t.reset_date, t.measured_at)
    from usage t
    where t.number = s.number and s.problem is null and s.measured_at < t.measured_at and t.measured_at <= ${now}`.execute(
    trx,
  );
  return Number(numAffectedRows ?? 0);
}
