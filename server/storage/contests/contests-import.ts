import { sql } from 'kysely';
import type { Db } from '../database';
import type { Staging } from '../imports/staging';
import type { TableRules } from '../imports/table-shape';

/** An id that the import made: a hash of the title, a dash, and a hash of the end. Version 1.0.0 made only the first. */
const MADE_ID = '^c[\\w-]{11}-[\\w-]{6}$';

/**
 * A row without an id is the contest of that title and end. With another end it is a new contest, unless
 * one of that title is still open: that one is moved, or, once it has entrants, staff are asked.
 */
export async function matchContests(trx: Db, staging: Staging, now: Date): Promise<void> {
  const staged = staging.table('contests');
  const isNamesake = sql`s.problem is null and s.id ~ ${MADE_ID} and left(c.id, 12) = left(s.id, 12)
    and not exists (select from contests known where known.id = s.id)
    and not exists (select from ${staged} other where other.id = c.id)`;
  await sql`update ${staged} s set id = c.id from contests c where ${isNamesake} and c.ends_at = s.ends_at`.execute(
    trx,
  );
  await sql`
    with moves as (
      select distinct on (c.id) s.id as made, c.id, exists (select from contest_entries where contest_id = c.id) as entered
      from ${staged} s join contests c on ${isNamesake} and c.ends_at > ${now} order by c.id, s.ends_at)
    update ${staged} s set id = m.id, problem = case when entered then format(
      'A contest of this title is open and has entries. To move its end, give the id "%s". For a new contest, give another id.', m.id) end
    from moves m where m.made = s.id`.execute(trx);
  await sql`
    update ${staged} s
    set problem = format('Contest "%s" has been drawn and cannot change. Give a new contest an id of its own.', s.id)
    from contests c join contest_draws d on d.contest_id = c.id
    where c.id = s.id and s.problem is null
      and (c.title, c.rules, c.prize, c.ends_at, c.winner_count) <> (s.title, s.rules, s.prize, s.ends_at, s.winner_count)`.execute(
    trx,
  );
}

export const contestRules = {
  undoBlock: {
    because: 'the winners have been drawn',
    when: () => sql`exists (select from contest_draws where contest_id = t.id)`,
  },
  notices: [
    {
      what: 'rules, prize, end or number of winners',
      columns: ['rules', 'prize', 'ends_at', 'winner_count'],
      ofThem: {
        are: 'already entered',
        when: sql`exists (select from contest_entries where contest_id = t.id)`,
      },
    },
  ],
} satisfies TableRules;
