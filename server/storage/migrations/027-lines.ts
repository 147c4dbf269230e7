export default `
alter table services
  add column type text not null default 'add-on' check (type in ('add-on', 'plan', 'one-off')),
  add column allowance_mb double precision;

alter table connections
  add column discount_end date, add column blocked boolean, add column roaming boolean,
  add column spending_cap bigint, add column exported jsonb;
create index on connections (contract_end) where contract_end is not null;
create index on connections (discount_end) where discount_end is not null;

-- What the last holder set does not pass to the next, unless the same update sets it.
create function forget_last_holder() returns trigger language plpgsql as $$
begin
  new.exported := null;
  new.blocked := nullif(new.blocked, old.blocked);
  new.roaming := nullif(new.roaming, old.roaming);
  new.spending_cap := nullif(new.spending_cap, old.spending_cap);
  return new;
end $$;
create trigger forget_last_holder before update of account_id on connections for each row
  when (old.account_id <> new.account_id) execute function forget_last_holder();

alter table orders
  alter column service_id drop not null,
  drop constraint orders_action_check,
  drop constraint orders_state_check,
  add check (state in ('pending', 'active', 'ended', 'done', 'failed')),
  add column topic text,
  add column amount bigint;
create unique index one_pending_change on orders (connection_id, account_id, topic) where state = 'pending' and topic is not null;

-- One row for a line's period. days holds the counter on each of the 32 days up to the reset.
create table usage_periods (
  connection_id bigint not null references connections on delete cascade,
  account_id bigint not null,
  reset_date date not null,
  used_mb real not null,
  allowance_mb real,
  days real[] not null,
  primary key (connection_id, account_id, reset_date)
) with (fillfactor = 70);
`;
