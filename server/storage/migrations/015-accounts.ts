const OF_ACCOUNTS = ['connections', 'bills', 'payments', 'orders', 'reports'];
const OF_PEOPLE = {
  sessions: 'cascade',
  password_resets: 'cascade',
  second_factors: 'cascade',
  forum_members: 'cascade',
  forum_blocks: 'cascade',
  forum_reports: 'cascade',
  contest_entries: 'set null',
};

const toAccounts = OF_ACCOUNTS.map((table) => `alter table ${table} rename customer_id to account_id;`);
const toPeople = Object.entries(OF_PEOPLE).map(
  ([table, onDelete]) => `
    alter table ${table} rename customer_id to person_id;
    alter table ${table} drop constraint ${table}_customer_id_fkey,
      add foreign key (person_id) references people on delete ${onDelete};`,
);

// The customers' table becomes the accounts', so that no key of a bill has to be checked again.
export default `
alter table customers rename to accounts;
alter sequence customers_id_seq rename to accounts_id_seq;
alter index customers_pkey rename to accounts_pkey;
alter index customers_username_key rename to accounts_username_key;

-- An account's holder has the account's id, and an invited person takes the next one that is free.
create table people (
  id bigint not null default nextval('accounts_id_seq'),
  own_account_id bigint check (own_account_id = id),
  username text not null,
  name text not null,
  email text,
  language text check (language in ('en', 'de')),
  password_hash text,
  first_signed_in_at timestamptz,
  invited_at timestamptz
);
-- 1.0.0 did not note who had signed in, so whoever has a password is taken to have.
insert into people (id, own_account_id, username, name, email, password_hash, first_signed_in_at)
  select id, id, username, name, email, password_hash, case when password_hash is not null then now() end from accounts;
create index on people (lower(email));
alter table people add primary key (id), add unique (username), add unique (own_account_id),
  add foreign key (own_account_id) references accounts on delete cascade;

alter table accounts drop column password_hash;
alter table accounts
  add column password_hash text,
  add column state text not null default 'active' check (state in ('active', 'suspended', 'closed')),
  add column language text check (language in ('en', 'de')),
  add column address text,
  add column postcode text,
  add column city text,
  add column exported jsonb,
  add column is_delisted boolean not null default false,
  add column erased_at timestamptz;
update accounts set erased_at = now(), state = 'closed' where username = 'erased-' || id and name = username;
create index on accounts (id) where erased_at is not null;

create table erasures (
  key_hash text primary key,
  expires_at timestamptz
);

create table memberships (
  person_id bigint not null,
  account_id bigint not null,
  role text not null check (role in ('owner', 'manager', 'member')),
  connection_id bigint
);
insert into memberships (person_id, account_id, role) select id, id, 'owner' from accounts;
alter table memberships add primary key (person_id, account_id),
  add foreign key (person_id) references people on delete cascade,
  add foreign key (account_id) references accounts on delete cascade,
  add foreign key (connection_id) references connections on delete set null;
create index on memberships (account_id);
create index on memberships (connection_id) where connection_id is not null;

${toAccounts.join('\n')}
${toPeople.join('\n')}
alter table idempotent_writes rename customer_id to person_id;

alter table sessions add column attempt_hash text, add column password_changed_at timestamptz;

create table known_installations (
  person_id bigint not null references people on delete cascade,
  installation_hash text not null,
  signed_in_at timestamptz not null,
  primary key (person_id, installation_hash)
);

alter table password_resets add column email text;
update password_resets r set email = coalesce(p.email, '') from people p where p.id = r.person_id;
alter table password_resets alter email set not null;
delete from import_changes where table_name = 'password_resets';

create table email_changes (
  person_id bigint primary key references people on delete cascade,
  email text not null,
  code_hash text not null,
  attempts integer not null default 0,
  expires_at timestamptz not null
);

alter table connections
  add column postcode text,
  add column city text,
  add column monthly_price bigint check (monthly_price >= 0),
  add column contract_end date;

alter table reports add column person_id bigint;
update reports set person_id = account_id;
alter table reports alter person_id set not null, add foreign key (person_id) references people on delete cascade;
create index on reports (person_id);

-- The import history holds rows as they were, and undo must find them in today's shape.
insert into import_changes (import_id, action, table_name, before)
  select import_id, 'cascaded', part.table_name, part.before
  from import_changes c, lateral (values
    ('people', c.before || jsonb_build_object('own_account_id', c.before->'id')),
    ('memberships', jsonb_build_object('person_id', c.before->'id', 'account_id', c.before->'id', 'role', 'owner'))
  ) part (table_name, before)
  where c.table_name = 'customers' and c.action = 'removed';
update import_changes set table_name = 'accounts',
  before = case when action = 'removed' then before - 'password_hash' || '{"state": "active"}' else before end
  where table_name = 'customers';
update import_changes
  set before = before - 'customer_id' || case
    when table_name = 'reports' then jsonb_build_object('account_id', before->'customer_id', 'person_id', before->'customer_id')
    when table_name in ('${OF_ACCOUNTS.join("', '")}') then jsonb_build_object('account_id', before->'customer_id')
    else jsonb_build_object('person_id', before->'customer_id') end
  where before->'customer_id' is not null;

analyze people, memberships;
`;
