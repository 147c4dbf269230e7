export default `
create table faqs (
  id text not null,
  language text not null check (language in ('en', 'de', 'all')),
  category text not null check (category in ('internet', 'tv', 'mobile', 'telephony')),
  question text not null,
  answer text not null,
  position bigint,
  arrival bigint not null,
  primary key (id, language)
);
`;
