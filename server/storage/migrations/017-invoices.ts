/** What 1.0.0's fingerprints cover, beside the key. */
const HASHED_IN_1_0_0 = {
  accounts: ['name', 'email'],
  connections: ['account_id', 'kind', 'plan'],
  bills: ['account_id', 'period', 'due_date', 'currency', 'lines', 'total', 'paid_elsewhere'],
  services: ['kind', 'name', 'description', 'monthly_price', 'on_sale'],
  subscriptions: [],
  usage: ['used_mb', 'allowance_mb', 'reset_date', 'measured_at'],
};

// The plainest wordings only. Importing a bill again reads it by all the rules.
const CARRIED =
  '(balance )?(brought|carried) forward|balance forward|(previous|prior|opening) balance|saldovortrag|vorsaldo|alter saldo';
const RECEIVED = 'payments? received|payment\\W+thank|(ihre )?zahlung(seingang|en)?\\M';
const NO_FEE = `line ->> 'description' !~* 'fee|interest|geb.hr|zins'`;
const IS_CARRIED = `line ->> 'description' ~* '^(${CARRIED})' and ${NO_FEE}`;
const IS_RECEIVED = `line ->> 'description' ~* '^(${RECEIVED})' and (line ->> 'amount')::bigint <= 0`;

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

-- An operator whose latest bills carry no balance is spared reading all the others.
update bills set (lines, carried) = (
  select jsonb_agg(case when is_carried then line || '{"carried": true}' else line end order by position),
    sum((line ->> 'amount')::bigint) filter (where is_carried)
  from jsonb_array_elements(lines) with ordinality l (line, position),
    lateral (select (${IS_CARRIED}) or (${IS_RECEIVED}) as is_carried) marks)
where exists (select from (select lines from bills order by id desc limit 50000) latest where lines::text ~* '${CARRIED}')
  and exists (select from jsonb_array_elements(lines) line where ${IS_CARRIED});

-- Named by their hash, so that undo needs no copy, and in parts, so that no batch of rows is large.
create table bill_originals (
  hash text not null,
  part integer not null,
  bytes bytea not null,
  primary key (hash, part)
);
`;
