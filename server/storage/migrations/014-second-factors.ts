export default `
create table second_factors (
  customer_id bigint primary key references customers on delete cascade,
  secret text not null,
  recovery_hashes jsonb not null,
  last_step bigint not null,
  enabled_at timestamptz
);

alter table admin_tokens add column expires_at timestamptz;
`;
