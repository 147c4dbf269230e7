export default `
alter table programmes add column other_categories text;
alter table movies add column price bigint, add column watch_url text;

create table spare_channel_numbers (
  id text collate "C" primary key,
  number integer not null
);

create table listing_spans (
  channel_id text collate "C" not null,
  covered_from timestamptz not null,
  covered_to timestamptz not null,
  primary key (channel_id, covered_from)
);

alter table faqs add column link text, add column link_label text,
  drop constraint faqs_category_check,
  add constraint faqs_category_check check (category in ('internet', 'tv', 'mobile', 'telephony', 'billing', 'account'));

-- Both hold counts by day, and nothing about who asked.
create table faq_votes (
  day date not null,
  faq_id text not null,
  language text not null,
  helped integer not null,
  not_helped integer not null,
  primary key (day, faq_id, language)
);
create table empty_searches (
  day date not null,
  area text not null,
  query text not null,
  count integer not null,
  primary key (day, area, query)
);

alter table contest_entries add column left_out boolean not null default false;
alter table contest_draws add column ticket_count integer not null default 0;
update contest_draws d set ticket_count = (select count(*) from contest_entries e where e.contest_id = d.contest_id);

-- A complaint keeps its own copy of the post, so that deleting the post does not take it from the moderators.
alter table forum_reports rename to forum_complaints;
update import_changes set table_name = 'forum_complaints' where table_name = 'forum_reports';
alter table forum_complaints
  drop constraint forum_reports_post_id_fkey,
  add column author_id bigint references forum_members on delete cascade,
  add column discussion_id bigint,
  add column title text,
  add column opening boolean,
  add column posted_at timestamptz;
create index on forum_complaints (author_id);
update forum_complaints c
  set (author_id, discussion_id, title, opening, posted_at) = (p.author_id, d.id, d.title, p.opening, p.created_at)
  from posts p join discussions d on d.id = p.discussion_id where p.id = c.post_id;

-- Undoing an import may yet bring some of these authors back.
update discussions set title = '' where author_id is null and id not in (
  select (before ->> 'id')::bigint from import_changes where table_name = 'discussions' and action = 'unlinked');

-- As before, but a solution that is only hidden keeps its mark.
create or replace function forum_post_changed() returns trigger language plpgsql as $$
declare
  shown boolean := tg_op = 'UPDATE' and not new.hidden;
  latest record;
  has_opening boolean;
begin
  select opening into has_opening from posts where discussion_id >= old.discussion_id and discussion_id <= old.discussion_id
    order by discussion_id, id limit 1;
  if not found then
    delete from discussions where id = old.discussion_id;
    return null;
  end if;
  select id, created_at into latest from posts
    where discussion_id >= old.discussion_id and discussion_id <= old.discussion_id and not hidden
    order by discussion_id desc, id desc limit 1;
  update discussions set
    reply_count = reply_count + case when old.opening then 0 else shown::int - (not old.hidden)::int end,
    last_post_id = coalesce(latest.id, last_post_id),
    last_activity = coalesce(latest.created_at, last_activity),
    solution_id = case when tg_op = 'DELETE' then nullif(solution_id, old.id) else solution_id end,
    author_id = case when has_opening then author_id end,
    hidden = case
      when not has_opening then latest.id is null or (hidden and not shown)
      when old.opening then not shown
      else hidden end
  where id = old.discussion_id;
  return null;
end $$;
`;
