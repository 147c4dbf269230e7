import { sql, type RawBuilder } from 'kysely';
import { IS_INTRICATE, MATTERS_UNTIL } from '../migrations/016-ledger';

type Sql = RawBuilder<unknown>;

/** The bill may bear on its account's balance on that day. This and the next name the columns of `bills` without an alias. */
export function mattersOn(today: Sql | string): Sql {
  return sql`(${sql.raw(MATTERS_UNTIL)} is not null and ${sql.raw(MATTERS_UNTIL)} >= ${today}::date)`;
}

/** There is more to the bill than an amount that is simply unpaid. */
export const isIntricate: Sql = sql.raw(`(${MATTERS_UNTIL} is not null and ${IS_INTRICATE})`);

/** Bill `t` was paid in the app, or is being paid. */
export const hasPayments: Sql = sql`exists (select from payment_bills where held_bill_id = t.id)`;

/** Bill `t` is being paid in the app, or was paid there since that instant. Mollie gives whole seconds. */
export function paidSince(instant: unknown): Sql {
  return sql`exists (
    select from payment_bills pb join payments p on p.id = pb.payment_id
    where pb.held_bill_id = t.id and (p.status = 'open' or p.paid_at >= date_trunc('second', ${instant}::timestamptz)))`;
}
