import { sql } from 'kysely';
import { ERASED_REASON, ofErasedAccount, wasErased } from '../accounts/erasures.queries';
import type { Db } from '../database';
import { changedOf, goneOf, newOf } from '../imports/compare';
import { countOf, type Sql } from '../imports/sql';
import { NOTED, type Staging } from '../imports/staging';
import type { Target } from '../imports/target';
import { hasPayments, paidSince } from '../ledger/bill-conditions';
import { STATED } from './stated-bills.queries';

/** A debit that the billing system has not booked this long after its due date has come back. */
const DEBIT_GRACE_DAYS = 5;

const isSettled = sql`t.total > 0 and greatest(t.reported_paid, t.paid_in + t.paid_elsewhere) >= t.total`;

export const BILLS: Target = {
  table: 'bills',
  noun: ['bill', 'bills'],
  key: ['number'],
  columns: [
    ...[
      'account_id',
      'period',
      'due_date',
      'currency',
      'lines',
      'total',
      'paid_elsewhere',
      'carried',
      'issue_date',
    ],
    ...['state', 'collected', 'debit_returned', 'reported_paid', 'prepaid', 'original'],
  ],
  onInsert: { imported_at: sql`s.imported_at` },
  correctable: ['due_date'],
  spared: ofErasedAccount(sql`t.account_id`),
  notices: [
    { what: 'amount', columns: ['total'], ofThem: { are: 'already paid', when: isSettled } },
    { what: 'in what has been paid', columns: ['reported_paid', 'prepaid'] },
    {
      what: 'in what was paid elsewhere',
      columns: ['paid_elsewhere'],
      ofThem: { are: 'now overpaid', when: sql`t.paid_in > 0 and t.paid_in + s.paid_elsewhere > s.total` },
    },
    { what: 'status', columns: ['state'], ofThem: { are: 'to void', when: sql`s.state = 'void'` } },
    {
      what: 'in direct debit',
      columns: ['collected', 'debit_returned'],
      ofThem: { are: 'returned and so payable', when: sql`s.debit_returned` },
    },
    { what: 'owner', columns: ['account_id'] },
    { what: 'period or due date', columns: ['period', 'due_date'] },
    { what: 'lines', columns: ['lines'] },
    { what: 'original invoice', columns: ['original'] },
  ],
  undoBlock: { because: 'a payment has since been made', when: paidSince },
};

export interface Circumstances {
  now: Date;
  today: string;
  currency: string;
  termDays: number;
}

// Below, `f` is what the file says, `t` the stored bill, and `s` what follows from the two.

/** The billing system knows a customer by the address that it exports, whatever staff have made of it. */
const BY_EMAIL = sql`
  left join (
    select lower(coalesce(exported ->> 'email', email)) as email, min(id) as id, count(*) as holders from accounts group by 1
  ) e on e.email = f.email and f.username is null`;

/** How much of the bill the file says is settled, without a sign. Where its figures disagree, the highest counts. */
const SETTLED = sql`
  case
    when f.balance is not null then greatest(
      abs(amount) - case when amount < 0 then abs(f.balance) else f.balance end, least(coalesce(f.paid, 0), abs(amount)), by_status)
    when f.paid is not null then greatest(f.paid, by_status)
    else by_status
  end`;

const REPORTED_PAID = sql`
  case
    when s.state = 'void' then coalesce(s.paid, t.reported_paid)
    when s.settled is null then
      case when s.payment is not null and abs(t.reported_paid) >= abs(s.total) then 0 else t.reported_paid end
    when s.balance is null and s.paid is null and abs(t.reported_paid) > abs(s.total) then t.reported_paid
    when s.amount < 0 then -s.settled
    -- A figure for a bill's own charges comes on top of the balance that it carries, which is paid first.
    when s.settled > 0 then s.settled + greatest(s.total - s.amount, 0)
    else 0
  end`;

function problems({ currency }: Circumstances): Sql[] {
  const check = (when: Sql, reason: string, ...values: Sql[]): Sql =>
    sql`case when ${when} then format(${sql.join([sql.lit(reason), sql`s.number`, ...values])}) end`;
  return [
    check(
      sql`s.total is null`,
      'Bill "%s" is not here yet, and the file gives no amount for it. Import the bill first, or name its amount with --map total=COLUMN.',
    ),
    check(
      sql`s.username is not null and s.account_id is null`,
      'Bill "%s": "%s" is not a customer. Import the customers first.',
      sql`s.username`,
    ),
    check(
      sql`s.holders > 1`,
      'Bill "%s": several customers have the address "%s". Name the customer with --map username=COLUMN.',
      sql`s.email`,
    ),
    check(
      sql`s.account_id is null and s.email is not null`,
      'Bill "%s": no customer has the address "%s". Import the customers first, or name the customer with --map username=COLUMN.',
      sql`s.email`,
    ),
    check(
      sql`s.account_id is null`,
      'Bill "%s" names no customer. Name that column with --map username=COLUMN, or --map email=COLUMN.',
    ),
    check(
      sql`s.due_date is null`,
      'Bill "%s" has no date. Name that column with --map dueDate=COLUMN, or --map issueDate=COLUMN.',
    ),
    check(
      sql`s.stated_currency is null and t.currency <> ${currency} and coalesce(s.stated_total, s.paid, s.balance, s.stated_elsewhere) is not null`,
      'Bill "%s" is in %s, and the file names no currency. Add that column, or pass --set currency=%2$s.',
      sql`t.currency`,
    ),
    check(
      sql`s.stated_total is null and s.currency <> t.currency`,
      'Bill "%s" is in %s, and the file gives its figures in %s.',
      sql`t.currency`,
      sql`s.currency`,
    ),
    check(
      sql`s.state = 'issued' and case when s.amount < 0 then abs(s.balance) else s.balance end > abs(s.amount)`,
      'The balance of bill "%s" is more than its amount. If that column is the balance of the whole account, pass --ignore with its name.',
    ),
    check(
      sql`s.may_be_balance and s.stated_total < t.total and s.total <> t.total`,
      'The total due of bill "%s" is less than its amount here. If that is what is left to pay, pass --map total= --map balance=COLUMN. If the bill was lowered, pass --map total=COLUMN.',
    ),
    // A spreadsheet drops leading zeros, and the customer would then owe both.
    check(
      sql`t.id is null and exists (
        select from bills o where o.account_id = s.account_id and o.period = s.period
          and ltrim(lower(o.number), '0') = ltrim(lower(s.number), '0'))`,
      'Bill "%s" is already here in another letter case or with other leading zeros. Write its number as before.',
    ),
    // A trigger holds the same rule against a payment that begins after this check.
    check(
      sql`(t.account_id <> s.account_id or t.currency <> s.currency) and ${hasPayments}`,
      'Bill "%s" has payments, so its customer and currency cannot change.',
    ),
  ];
}

function repeatsAnother(staging: Staging): Sql {
  return sql`
    case when s.corrects <> s.number and t.id is null and (
        exists (select from bills o where o.number = s.corrects and o.state = 'issued')
        or s.corrects in (select number from ${staging.table(STATED)}))
      then format('Invoice "%s" corrects "%s", and both would be asked for. If it replaces that one, first import that bill with the status void. If it adds to it, pass --means 384=invoice.', s.number, s.corrects)
    end`;
}

/** Stages each bill as it will be: what the file says, laid over what is stored. Gives how many stay void or draft unasked. */
export async function layOverStored(
  trx: Db,
  staging: Staging,
  circumstances: Circumstances,
): Promise<number> {
  const { now, today, currency, termDays } = circumstances;
  const stated = staging.table(STATED);
  const usesEmail =
    (await countOf(
      trx,
      sql`(select from ${stated} where email is not null and username is null limit 1) one`,
    )) > 0;
  // A corrected due date is told from a repeated one by what the export said last.
  const dueDate = sql`coalesce(f.due_date, (t.exported ->> 'due_date')::date, t.due_date, f.issue_date + ${sql.lit(termDays)})`;
  const combined = (rows: Sql): Sql => sql`
    select f.row, f.problem, f.number, f.username, f.email, f.payment, f.paid, f.balance, f.corrects, f.may_be_balance, amount,
      f.currency as stated_currency, f.total as stated_total, f.paid_elsewhere as stated_elsewhere, f.state as stated_state,
      ${usesEmail ? sql`e.holders` : sql`null::int`} as holders, ${SETTLED} as settled, ${dueDate} as due_date,
      case when f.username is null then coalesce(${usesEmail ? sql`e.id,` : sql``} t.account_id) else a.id end as account_id,
      coalesce(f.period, t.period, to_char(coalesce(f.issue_date, f.due_date), 'YYYY-MM')) as period,
      coalesce(f.issue_date, t.issue_date) as issue_date,
      coalesce(f.currency, t.currency, ${currency}) as currency,
      case when keeps_lines then t.lines else f.lines end as lines,
      case when keeps_lines then t.total else f.total end as total,
      case when keeps_lines then t.carried else f.carried end as carried,
      coalesce(f.original, case when keeps_lines or f.total = t.total then t.original end) as original,
      coalesce(f.state, case when f.prepaid is null or t.state = 'void' then t.state end, 'issued') as state,
      coalesce(f.collected, t.collected, false) as collected,
      coalesce(f.paid_elsewhere, t.paid_elsewhere, 0) as paid_elsewhere,
      coalesce(f.prepaid, t.prepaid, 0) as prepaid, t as stored
    from ${rows} f
      left join bills t on t.number = f.number
      left join accounts a on a.username = f.username
      ${usesEmail ? BY_EMAIL : sql``},
      lateral (select coalesce(f.total, t.total) as amount) amounts,
      lateral (
        select case when f.payment = 'paid' then abs(amount) end as by_status,
          f.lines is null or (f.is_summary and f.total in (t.total, t.total - t.carried)) as keeps_lines
      ) rules`;
  const showsOpen = sql`coalesce(s.settled < s.amount, s.payment = 'open') and s.amount > s.paid_elsewhere`;
  const isErased = sql`((s.account_id is null and ${wasErased(sql`s.username`)}) or (t.id is not null and ${ofErasedAccount(sql`t.account_id`)}))`;
  await staging.deriveByRow(
    BILLS.table,
    STATED,
    (rows) => sql`
      select s.row, s.number, s.account_id, s.period, s.due_date, s.currency, s.lines, s.total, s.paid_elsewhere,
        s.carried, s.issue_date, s.state, s.collected, s.prepaid, s.original, ${now}::timestamptz as imported_at,
        ${REPORTED_PAID} as reported_paid,
        (t.debit_returned or s.payment = 'returned'
          or (s.collected and s.state = 'issued' and ${showsOpen} and s.due_date + ${sql.lit(DEBIT_GRACE_DAYS)} < ${today}::date)
        ) is true as debit_returned,
        coalesce(${sql.join([sql`s.problem`, sql`case when ${isErased} then ${sql.lit(NOTED)} end`, ...problems(circumstances), repeatsAnother(staging)])}) as problem,
        case when s.problem is null and ${isErased} then ${ERASED_REASON} end as skipped,
        s.settled is not null or s.payment is not null as has_figure,
        s.stated_state is null and s.stated_total is not null and s.state <> 'issued' as stays_unasked
      from (${combined(rows)}) s, lateral (select (s.stored).*) t`,
    trx,
  );
  return countOf(trx, sql`${staging.table(BILLS.table)} where stays_unasked and problem is null`);
}

/** The numbers of the bills for which the file says what has been paid. */
export function billsWithFigures(staging: Staging): Sql {
  return sql`(select number from ${staging.table(BILLS.table)} where has_figure and problem is null)`;
}

/** The accounts whose balance the staged records may change. `removes` says whether any are staged for removal. */
export function touchedAccounts(staging: Staging, target: Target, removes: boolean): Sql {
  const [key = ''] = target.key;
  const stored = (name: string): Sql =>
    sql`select t.account_id from ${sql.id(target.table)} t join ${staging.table(name)} using (${sql.id(key)})`;
  const parts = [
    sql`select account_id from ${staging.table(target.table)} join ${staging.table(newOf(target))} using (${sql.id(key)})`,
    sql`select account_id from ${staging.table(changedOf(target))}`,
    stored(changedOf(target)),
    ...(removes ? [stored(goneOf(target))] : []),
  ];
  return sql`(${sql.join(parts, sql` union `)})`;
}

/** A bill as jsonb, with its customer's username. */
export const BILL_WITH_USERNAME = sql`
  to_jsonb(t.*) || jsonb_build_object('username', (select username from accounts where id = t.account_id))`;
