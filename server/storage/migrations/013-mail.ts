export default `
create table mail_sessions (
  token_hash text primary key,
  session_id bigint not null references sessions on delete cascade,
  sealed_login text not null,
  expires_at timestamptz not null
);
create index on mail_sessions (session_id);
create index on mail_sessions (expires_at);

create table mail_handovers (
  write_id uuid primary key,
  began_at timestamptz not null
);
create index on mail_handovers (began_at);
`;
