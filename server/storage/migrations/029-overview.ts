export default `
create table account_counts (day date primary key, in_use integer not null, total integer not null);

-- The overview sums months of these without reading the table.
create index money_through_the_app on ledger_entries (at) include (currency, kind, amount)
  where kind in ('payment', 'refund', 'chargeback');
`;
