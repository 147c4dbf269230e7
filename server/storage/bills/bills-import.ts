import { sql } from 'kysely';
import { hasPayments, paidSince } from '../ledger/bill-conditions';
import type { TableRules } from '../imports/table-shape';

const MAX_LINES = 5000;

export const billRules = {
  group: {
    // The last two may stand on every row of a bill or on one. Their aggregates are null where they are wrong.
    perRow: ['description', 'amount', 'connection', 'category', 'total', 'paidElsewhere'],
    aggregates: {
      lines: sql`jsonb_strip_nulls(jsonb_agg(jsonb_build_object(
        'description', r.description, 'amount', r.amount, 'connection', r.connection, 'category', r.category) order by r.row))`,
      total: sql`case when min(r.total) <> sum(r.amount) or max(r.total) <> sum(r.amount) then null else sum(r.amount)::bigint end`,
      paid_elsewhere: sql`case when min(r.paid_elsewhere) <> max(r.paid_elsewhere) then null else coalesce(max(r.paid_elsewhere), 0) end`,
    },
    facts: { scattered_without_total: sql`max(r.row) - min(r.row) >= count(*) and count(r.total) = 0` },
  },
  checks: [
    {
      when: sql`s.total is null`,
      reason: sql`format('The total of bill "%s" is not the sum of its lines. Check for a missing or repeated line.', s.bill)`,
    },
    {
      when: sql`s.paid_elsewhere is null`,
      reason: sql`format('The rows of bill "%s" differ in paidElsewhere. Give one amount for the whole bill.', s.bill)`,
    },
    {
      when: sql`jsonb_array_length(s.lines) > ${sql.lit(MAX_LINES)}`,
      reason: sql`format('Bill "%s" has over %s lines. Sum up single calls.', s.bill, ${sql.lit(MAX_LINES)})`,
    },
    {
      // Like lines are real charges, but a whole bill repeated further down is two exports that overlap.
      when: sql`case when s.scattered_without_total then not exists (
        select from jsonb_array_elements(s.lines) line group by line having count(*) = 1) end`,
      reason: sql`format('Bill "%s" seems to be in the file twice. Remove one copy or, if every line is meant more than once, give its total.', s.bill)`,
    },
    {
      // A spreadsheet drops leading zeros, and the customer would then owe both.
      when: sql`case when exists (
        select from bills t where t.account_id = s.account_id and t.period = s.period and t.number <> s.bill
          and ltrim(lower(t.number), '0') = ltrim(lower(s.bill), '0'))
        then not exists (select from bills t where t.number = s.bill) end`,
      reason: sql`format('Bill "%s" is already here in another letter case or with other leading zeros. Write its number as before.', s.bill)`,
    },
    {
      // A trigger holds the same rule against a payment that begins after this check.
      when: sql`exists (
        select from bills t
        where t.number = s.bill and (t.account_id <> s.account_id or t.currency <> s.currency) and ${hasPayments})`,
      reason: sql`format('Bill "%s" has payments, so its customer and currency cannot change.', s.bill)`,
    },
  ],
  correctable: ['due_date'],
  notices: [
    {
      what: 'amount',
      columns: ['total'],
      ofThem: { are: 'already paid', when: sql`t.total > 0 and t.paid_in + t.paid_elsewhere >= t.total` },
    },
    {
      what: 'in what was paid elsewhere',
      columns: ['paid_elsewhere'],
      ofThem: {
        are: 'now overpaid',
        when: sql`t.paid_in > 0 and t.paid_in + s.paid_elsewhere > s.total`,
      },
    },
    { what: 'owner', columns: ['account_id'] },
    { what: 'period or due date', columns: ['period', 'due_date'] },
    { what: 'lines', columns: ['lines'] },
  ],
  undoBlock: {
    because: 'a payment has since been made',
    when: paidSince,
  },
} satisfies TableRules;
