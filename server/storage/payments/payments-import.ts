import { sql } from 'kysely';
import { ofErasedAccount } from '../accounts/erasures.queries';
import type { Db } from '../database';
import { countOf, type Sql } from '../imports/sql';
import type { Staging } from '../imports/staging';
import { ROWS } from '../imports/table-rows';
import type { TableRules } from '../imports/table-shape';

const billDiffers = (column: string): Sql =>
  sql`exists (select from bills b where b.number = s.bill and ${sql.id('b', column)} <> ${sql.id('s', column)})`;

export const paymentRules = {
  spared: ofErasedAccount(sql`t.account_id`),
  skips: [
    {
      when: sql`s.status = 'unbooked' and not exists (select from imported_payments t where t.reference = s.reference)`,
      reason: sql`format('Payment "%s" has not been made, so it is left out.', s.reference)`,
    },
  ],
  checks: [
    {
      when: sql`s.status = 'unbooked'`,
      reason: sql`format('Payment "%s" is booked here, and the file says that it was not made. Import its return as a negative amount, under a reference of its own.', s.reference)`,
    },
    {
      when: billDiffers('account_id'),
      reason: sql`format('Payment "%s" names bill "%s", which belongs to another customer.', s.reference, s.bill)`,
    },
    {
      when: billDiffers('currency'),
      reason: sql`format('Payment "%s" names bill "%s", which is in another currency.', s.reference, s.bill)`,
    },
    {
      // A return under the payment's own reference would replace it, and the customer would owe the sum twice.
      when: sql`exists (select from imported_payments t where t.reference = s.reference and sign(t.amount) <> sign(s.amount))`,
      reason: sql`format('Payment "%s" is here with the other sign. Give a return a reference of its own.', s.reference)`,
    },
  ],
  notices: [
    { what: 'amount', columns: ['amount', 'currency'] },
    { what: 'customer or bill', columns: ['account_id', 'bill_number'] },
    { what: 'date or method', columns: ['paid_on', 'method'] },
  ],
} satisfies TableRules;

export function countAwaitingTheirBill(trx: Db, staged: Sql): Promise<number> {
  return countOf(
    trx,
    sql`${staged} s where s.problem is null and s.bill_number is not null and not exists (select from bills where number = s.bill_number)`,
  );
}

/** Whether there are several rows, each negative with nothing to say that it came back. */
export async function areAllUnmarkedReturns(trx: Db, staging: Staging): Promise<boolean> {
  const staged = staging.table(ROWS);
  const others = sql`(select from ${staged} where amount > 0 or type is not null limit 1) one`;
  const returns = sql`(select from ${staged} where amount < 0 limit 2) two`;
  return (await countOf(trx, others)) === 0 && (await countOf(trx, returns)) > 1;
}
