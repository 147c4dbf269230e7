export default `
alter table orders add column wanted_on date, add column effective_on date, add column new_address jsonb;

create table visit_slots (
  id text primary key,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  places int not null,
  postcodes text[] not null
);
create index on visit_slots (starts_at);

create table visits (
  report_id bigint primary key references reports on delete cascade,
  slot_id text references visit_slots,
  revision int not null
);
create index on visits (slot_id);
`;
