import { sql, type Insertable, type RawBuilder, type Selectable } from 'kysely';
import type { Db } from '../database';
import type { Schema } from '../schema';
import { isIntricate, mattersOn } from './bill-conditions';

type Sql = RawBuilder<unknown>;
export type EntryRow = Selectable<Schema['ledgerEntries']>;
export type NewEntry = Insertable<Schema['ledgerEntries']>;

const COLUMNS = sql`(account_id, bill_id, amount, at, recorded_at, step, kind, currency, source, reference)`;

export async function insertEntries(trx: Db, entries: readonly NewEntry[]): Promise<void> {
  if (entries.length > 0) await trx.insertInto('ledgerEntries').values(entries).execute();
}

export function selectPaymentEntries(db: Db, paymentId: number): Promise<EntryRow[]> {
  return db
    .selectFrom('ledgerEntries')
    .selectAll()
    .where('paymentId', '=', paymentId)
    .orderBy('id')
    .execute();
}

/** Works the bills' `paid_in`, `is_simple` and `processing` out afresh. They must be locked. */
async function restateBills(trx: Db, ids: Sql): Promise<void> {
  await sql`
    update bills set (paid_in, is_simple) = (
      select coalesce(sum(amount) filter (where kind in ('payment', 'chargeback', 'imported', 'return')), 0),
        count(*) filter (where kind in ('refund', 'chargeback', 'return') or (kind = 'imported' and amount < 0)) = 0
          and coalesce(min(at) filter (where kind = 'reported') > max(at) filter (where kind in ('payment', 'imported')), true)
      from ledger_entries where bill_id = bills.id),
      processing = exists (
        select from payment_bills pb join payments p on p.id = pb.payment_id
        where pb.bill_id = bills.id and pb.is_live and (p.status = 'open' or p.is_debit))
    where id in (${ids})`.execute(trx);
}

export function restateBillsOfPayment(trx: Db, paymentId: number): Promise<void> {
  return restateBills(trx, sql`select bill_id from payment_bills where payment_id = ${paymentId}`);
}

/** Appends how each bill's figures differ from what the ledger has of them, and notes when one fell into credit. */
export async function postFigures(trx: Db, numbers: Sql, now: Date): Promise<void> {
  await sql`
    with touched as materialized (
      select t.id, t.account_id, t.number, t.currency, coalesce(t.reported_paid, 0) as reported, t.paid_elsewhere,
        t.paid_in, t.lowered_to, case when t.state = 'issued' then t.total else 0 end as charge
      from ${numbers} k join bills t on t.number = k.number
    ), lowered as (
      update bills set lowered_to = t.charge, lowered_at = ${now} from touched t
      where bills.id = t.id and t.lowered_to is distinct from t.charge
        and t.charge < greatest(t.reported, t.paid_in + t.paid_elsewhere)
    )
    insert into ledger_entries ${COLUMNS}
    select t.account_id, t.id, figure.change, ${now}, ${now}, posted.count, figure.kind, t.currency, 'import', t.number
    from touched t,
      lateral (
        select count(*), coalesce(sum(amount) filter (where kind = 'reported'), 0)::bigint as reported,
          coalesce(sum(amount) filter (where kind = 'elsewhere'), 0)::bigint as elsewhere
        from ledger_entries where bill_id = t.id) posted,
      lateral (values ('reported', t.reported - posted.reported), ('elsewhere', t.paid_elsewhere - posted.elsewhere))
        figure (kind, change)
    where figure.change <> 0`.execute(trx);
}

/** Notes that an export gave these bills' figures again, on the few where that can settle a doubt. */
export async function noteStated(trx: Db, numbers: Sql, now: Date, today: string): Promise<void> {
  await sql`
    update bills set stated_at = ${now} where id in (
      select id from (
        select id, number from bills where ${isIntricate} and carried is null
        union all
        select id, number from bills
        where ${mattersOn(today)} and account_id in (select account_id from ledger_entries where bill_id is null)
      ) doubtful where number in (select number from ${numbers} k))`.execute(trx);
}

export async function hasImportedPayments(db: Db): Promise<boolean> {
  return (await db.selectFrom('importedPayments').select('id').limit(1).executeTakeFirst()) !== undefined;
}

export function referencesOfBills(numbers: Sql): Sql {
  return sql`(select reference from imported_payments where bill_number in (select number from ${numbers} k))`;
}

/**
 * Appends what makes the ledger agree with these imported payments, whether they were added, changed
 * or removed. One that Mollie has told us of counts there. One for a bill that is not here waits for it.
 */
export async function postImportedPayments(trx: Db, references: Sql, now: Date): Promise<void> {
  await sql`
    create temporary table postings as
    with named as materialized (select distinct reference from ${references} k), parts as (
      select p.reference, p.account_id, b.id as bill_id, p.currency, p.amount,
        case when p.amount > 0 then 'imported' else 'return' end as kind, p.paid_on::timestamp at time zone 'UTC' as at,
        0 as posted
      from named join imported_payments p using (reference)
        left join bills b on b.number = p.bill_number and b.account_id = p.account_id and b.currency = p.currency
      where (p.bill_number is null or b.id is not null)
        and not exists (select from payments where provider_payment_id = p.reference)
        and not exists (select from reversals where provider_id = p.reference)
      union all
      select reference, account_id, bill_id, currency, -amount, kind, at, 1
      from named join ledger_entries using (reference) where kind in ('imported', 'return')
    )
    select * from (
      select reference, account_id, bill_id, currency, kind, at, sum(amount)::bigint as amount,
        sum(sum(posted)) over (partition by reference) as posted
      from parts group by reference, account_id, bill_id, currency, kind, at
    ) sums where amount <> 0`.execute(trx);
  await sql`analyze postings`.execute(trx);
  const bills = sql`select bill_id from postings`;
  await sql`select count(*) from (select from bills where id in (${bills}) order by id for update) locked`.execute(
    trx,
  );
  await sql`
    insert into ledger_entries ${COLUMNS}
    select account_id, bill_id, amount, at, ${now}, posted + row_number() over (partition by reference) - 1,
      kind, currency, 'import', reference
    from postings`.execute(trx);
  await restateBills(trx, bills);
  await sql`drop table postings`.execute(trx);
}

/** For when Mollie's id of a payment or reversal becomes known after the billing system has listed it. */
export async function dropImportedDoubles(trx: Db, providerIds: readonly string[], now: Date): Promise<void> {
  if (providerIds.length === 0) return;
  const doubles = trx
    .selectFrom('importedPayments')
    .select('reference')
    .where('reference', 'in', providerIds);
  if (await doubles.executeTakeFirst()) await postImportedPayments(trx, sql`${doubles}`, now);
}
