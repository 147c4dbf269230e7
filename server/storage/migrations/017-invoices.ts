/** What 1.0.0's fingerprints cover, beside the key. */
const HASHED_IN_1_0_0 = {
  accounts: ['name', 'email'],
  connections: ['account_id', 'kind', 'plan'],
  bills: ['account_id', 'period', 'due_date', 'currency', 'lines', 'total', 'paid_elsewhere'],
  services: ['kind', 'name', 'description', 'monthly_price', 'on_sale'],
  subscriptions: [],
  usage: ['used_mb', 'allowance_mb', 'reset_date', 'measured_at'],
};

export default `
alter table imports add undoable boolean not null default true, add hashed jsonb not null default '{}';
update imports set undoable = undone_at is null, hashed = '${JSON.stringify(HASHED_IN_1_0_0)}';

create table import_presets (
  kind text not null,
  name text not null,
  reading jsonb not null,
  updated_at timestamptz not null,
  updated_by text not null,
  primary key (kind, name)
);

alter table bills add exported jsonb, add original text;
create index on bills (original) where original is not null;

-- Named by their hash, so that undo needs no copy, and in parts, so that no batch of rows is large.
create table bill_originals (
  hash text not null,
  part integer not null,
  bytes bytea not null,
  primary key (hash, part)
);
`;
