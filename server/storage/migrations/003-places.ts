export default `
create table shops (
  id text primary key,
  name text not null,
  city text not null,
  address text,
  lat double precision not null,
  lng double precision not null,
  phone text,
  hours text,
  exceptions text,
  time_zone text,
  country text,
  region text
);

create table hotspots (
  id text primary key,
  name text not null,
  city text not null,
  address text,
  lat double precision not null,
  lng double precision not null,
  ssid text,
  login_url text
);
`;
