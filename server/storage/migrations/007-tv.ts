export default `
create table channels (
  id text collate "C" primary key,
  number integer,
  name text not null,
  logo_url text
);

create table feed_channels (
  id text collate "C" primary key,
  number integer,
  name text not null,
  logo_url text,
  position integer not null
);

create sequence programme_ids increment 10000;

create table programmes (
  id bigint primary key,
  channel_id text collate "C" not null,
  starts_at timestamptz not null,
  ends_at timestamptz,
  title text not null,
  subtitle text,
  category text,
  description text,
  is_sport boolean not null
);
create index on programmes (channel_id, starts_at);
create index on programmes (starts_at, id) where is_sport;

create table movies (
  id text primary key,
  title text not null,
  poster_url text,
  synopsis text,
  available_from date not null
);
`;
