export default `
create table contests (
  id text primary key,
  title text not null,
  rules text not null,
  prize text not null,
  ends_at timestamptz not null,
  winner_count bigint not null,
  seed text not null default replace(gen_random_uuid()::text || gen_random_uuid()::text, '-', '')
);
create index on contests (ends_at);

-- When a customer is deleted, their ticket stays without them, so that the draw can still be checked.
create table contest_entries (
  contest_id text not null references contests on delete restrict,
  ticket text collate "C" not null,
  customer_id bigint references customers on delete set null,
  entered_at timestamptz not null,
  primary key (contest_id, ticket),
  unique (customer_id, contest_id)
);

create table contest_draws (
  contest_id text primary key references contests on delete restrict,
  drawn_at timestamptz not null,
  tickets_hash text not null,
  winning_tickets jsonb not null
);
`;
