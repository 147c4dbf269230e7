import { sql, type RawBuilder } from 'kysely';
import type { Reach } from '../../../src/utils/ledger/balance';
import type { Ledger, LedgerBill } from '../../../src/utils/ledger/ledger';
import { agreementOfBill } from '../agreements/agreements.queries';
import type { Db } from '../database';
import { isIntricate, mattersOn } from './bill-conditions';

type Sql = RawBuilder<unknown>;

/** What a list shows of a bill that is settled. */
export type ListedBill = Pick<
  LedgerBill,
  'id' | 'number' | 'period' | 'dueDate' | 'issueDate' | 'currency' | 'total' | 'carried'
> &
  Partial<Pick<LedgerBill, 'state' | 'collected' | 'debitReturned'>>;

export interface LedgerRequest {
  accountId: number;
  /** A page of its bills as well, newest first, as of the same moment. */
  page?: { before: [period: string, id: number] | undefined; limit: number };
}

export interface AccountLedger extends Ledger {
  page: ListedBill[];
}

const millis = (column: string): Sql => sql`(date_part('epoch', ${sql.ref(column)}) * 1000)::bigint`;

function entriesWhere(condition: Sql): Sql {
  return sql`coalesce((
    select json_agg(entry) from (
      select kind, amount, ${millis('at')} as at, ${millis('recorded_at')} as "recordedAt", reference,
        payment_id as "paymentId", currency
      from ledger_entries where ${condition} order by id
    ) entry), '[]')`;
}

function billsWithin(reach: Reach, today: string): Sql {
  if (reach === 'all') return sql`true`;
  return reach === 'booked'
    ? sql`(${mattersOn(today)} or collected or reported_paid > paid_in)`
    : mattersOn(today);
}

/** Several accounts' ledgers in one statement. Each comes as one JSON value, which is read quicker than rows. */
export async function selectLedgers(
  db: Db,
  requests: readonly LedgerRequest[],
  reach: Reach,
  today: string,
): Promise<AccountLedger[]> {
  const wanted = requests.map(({ accountId, page }) => {
    const [period, id] = page?.before ?? ['9999-99', 0];
    return { account: accountId, period, id, size: page?.limit ?? 0 };
  });
  const { rows } = await sql<Record<keyof AccountLedger, string | null>>`
    select (
      select json_strip_nulls(json_agg(bill))::text from (
        select id, number, period, due_date as "dueDate", issue_date as "issueDate", currency, total, carried, state,
          collected, debit_returned as "debitReturned", reported_paid as "reportedPaid", prepaid,
          paid_elsewhere as "paidElsewhere", ${millis('imported_at')} as "importedAt",
          ${millis('stated_at')} as "statedAt", ${millis('lowered_at')} as "loweredAt",
          case when paid_in = 0 and is_simple and reported_paid is null and paid_elsewhere = 0 then '[]'
            else ${entriesWhere(sql`bill_id = bills.id`)} end as entries,
          case when processing then (
            select json_build_object('paymentId', p.id, 'amount', pb.amount, 'isPending', p.is_pending, 'isDebit', p.is_debit)
            from payment_bills pb join payments p on p.id = pb.payment_id
            where pb.bill_id = bills.id and pb.is_live limit 1
          ) end as checkout,
          ${agreementOfBill} as agreement,
          (select json_agg(json_build_object('dueDate', c.due_date, 'amount', c.amount, 'collectOn', collect_on) order by collect_on)
            from collections c where c.bill_id = bills.id and c.account_id = bills.account_id and c.state = 'announced'
          ) as announced
        from bills where account_id = wanted.account and ${billsWithin(reach, today)}
      ) bill
    ) as bills,
    json_strip_nulls(${entriesWhere(sql`account_id = wanted.account and bill_id is null`)})::text as loose,
    case when wanted.size > 0 then (
      select json_strip_nulls(json_agg(page order by page.period desc, page.id desc))::text from (
        select id, number, period, due_date as "dueDate", issue_date as "issueDate", currency, total, carried,
          nullif(state, 'issued') as state, nullif(collected, false) as collected,
          nullif(debit_returned, false) as "debitReturned"
        from bills where account_id = wanted.account and (period, id) < (wanted.period, wanted.id) and state <> 'draft'
        order by period desc, id desc limit wanted.size
      ) page
    ) end as page
    from rows from (json_to_recordset(${JSON.stringify(wanted)}::text::json) as (account bigint, period text, id bigint, size int))
      with ordinality wanted
    order by ordinality`.execute(db);
  const listOf = <T>(json: string | null): T[] => (json ? (JSON.parse(json) as T[]) : []);
  return rows.map(({ bills, loose, page }) => ({
    bills: listOf(bills),
    loose: listOf(loose),
    page: listOf(page),
  }));
}

/**
 * Every change to an account's payments begins here, so they happen one after another. Locking the
 * bills makes an import that would move or remove one either come first or wait.
 */
async function lockLedger(trx: Db, accountId: number, bills: Sql): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`ledger ${accountId}`}, 0))`.execute(trx);
  await sql`select from bills where account_id = ${accountId} and ${bills} order by id for update`.execute(
    trx,
  );
}

export function lockOpenBills(trx: Db, accountId: number, today: string): Promise<void> {
  return lockLedger(trx, accountId, mattersOn(today));
}

export function lockBillsOfPayment(trx: Db, accountId: number, paymentId: number): Promise<void> {
  return lockLedger(
    trx,
    accountId,
    sql`id in (select bill_id from payment_bills where payment_id = ${paymentId})`,
  );
}

/** The next accounts whose balance is more than the sum of their unpaid bills. */
export async function selectIntricateAccounts(
  db: Db,
  afterId: number,
  limit: number,
): Promise<{ id: number; username: string }[]> {
  const { rows } = await sql<{ id: number; username: string }>`
    select id, username from accounts where id in (
      (select distinct account_id from bills where ${isIntricate} and account_id > ${afterId} order by 1 limit ${limit})
      union all
      (select distinct account_id from ledger_entries where bill_id is null and account_id > ${afterId} order by 1 limit ${limit}))
    order by id limit ${limit}`.execute(db);
  return rows;
}

/** The ids in a relation's column `account_id`, in batches. It is read once, and must be within a transaction. */
export async function* accountsIn(trx: Db, relation: Sql, size: number): AsyncGenerator<number[]> {
  await sql`declare ledger_accounts no scroll cursor for
    select distinct account_id as id from ${relation} r where account_id is not null order by 1`.execute(trx);
  for (;;) {
    const { rows } = await sql<{ id: number }>`fetch ${sql.lit(size)} from ledger_accounts`.execute(trx);
    if (rows.length === 0) break;
    yield rows.map(({ id }) => id);
  }
  await sql`close ledger_accounts`.execute(trx);
}

/** How each payment was made: by id for those in the app, and by reference for imported ones. */
export async function selectPaymentMethods(db: Db, accountId: number): Promise<Map<number | string, string>> {
  const { rows } = await sql<{ id: number | null; reference: string; method: string }>`
    select id, null as reference, method from payments where account_id = ${accountId} and method is not null
    union all
    select null, reference, method from imported_payments where account_id = ${accountId} and method is not null
  `.execute(db);
  return new Map(rows.map(({ id, reference, method }) => [id ?? reference, method]));
}
