import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../database';

/** A payment (rank 0), a refund or chargeback (1), or the undoing of one (2), on its own date. */
export interface MovementRow {
  at: Date;
  rank: number;
  id: number;
  paymentId: number;
  username: string;
  kind: 'payment' | 'refund' | 'chargeback';
  amount: number;
  providerId: string | null;
}

export type MovementPosition = [at: Date, rank: number, id: number];

/** Oldest first, from just after a position. Payments go by the day they were paid or, with `all`, began. */
export async function selectMovements(
  db: Db,
  { after, before, all }: { after: MovementPosition; before: Date; all: boolean },
  limit: number,
): Promise<MovementRow[]> {
  const next = (rank: number, column: string, columns: RawBuilder<unknown>): RawBuilder<unknown> => sql`(
    select ${sql.ref(column)} as at, ${sql.lit(rank)} as rank, id, ${columns}
      and ${sql.ref(column)} >= ${after[0]} and ${sql.ref(column)} < ${before}
      and (${sql.ref(column)}, ${sql.lit(rank)}, id) > (${after[0]}, ${after[1]}, ${after[2]})
    order by ${sql.ref(column)}, id limit ${limit})`;
  const payments = sql`id as payment_id, 'payment' as kind, amount, provider_payment_id as provider_id
    from payments where status not in ('starting', 'abandoned')`;
  const reversals = sql`payment_id, kind, amount, provider_id from reversals where status <> 'replaced'`;
  const { rows } = await sql<MovementRow>`
    select m.*, username from (
      ${next(0, all ? 'created_at' : 'paid_at', payments)}
      union all ${next(1, 'counted_at', reversals)} union all ${next(2, 'undone_at', reversals)}
      order by at, rank, id limit ${limit}
    ) m join payments p on p.id = m.payment_id join accounts a on a.id = p.account_id
    order by m.at, m.rank, m.id`.execute(db);
  return rows;
}
