import { sql } from 'kysely';
import type { WrittenRows } from '../imports/written-rows';
import type { Causes, Recheck } from '../notifications/writing.queries';

/** A payment or a return takes some days to reach an export. One older than this is history. */
const NEWS_FOR_DAYS = 7;

/** New imported payments, or returns, that Mollie has not already told of. */
export function importedPayments(
  { added }: WrittenRows,
  which: 'payments' | 'returns',
  today: string,
): Causes {
  return sql`
    select s.account_id, 'imported ' || s.reference as key, 'infinity'::timestamptz as at,
      jsonb_build_object('amount', abs(s.amount), 'currency', s.currency, 'imported', s.reference) as data
    from ${added} s
    where (s.amount > 0) = ${which === 'payments'} and s.paid_on >= ${today}::date - ${sql.lit(NEWS_FOR_DAYS)}
      and not exists (select from payments where provider_payment_id = s.reference)
      and not exists (select from reversals where provider_id = s.reference)`;
}

/** What the notification tells of has not been undone, corrected or charged back. */
export const movementStands: Recheck = sql`case
  when n.data->>'imported' is not null then exists (
    select from imported_payments
    where reference = n.data->>'imported' and account_id = n.account_id and abs(amount) = (n.data->>'amount')::bigint)
  when n.data->>'reference' is not null then exists (
    select from reversals where provider_id = n.data->>'reference' and undone_at is null)
  when n.data->>'billId' is not null then exists (
    select from bills where id = (n.data->>'billId')::bigint and account_id = n.account_id and debit_returned
      and state = 'issued' and total > greatest(reported_paid, paid_in + paid_elsewhere))
  else exists (select from payments where id = (n.data->>'paymentId')::bigint and charged_back = 0) end`;

/** The customer has not tried again since. */
export const isLastAttempt: Recheck = sql`not exists (
  select from payments
  where account_id = n.account_id and id >= (n.data->>'paymentId')::bigint and status in ('open', 'paid'))`;
