import { sql } from 'kysely';
import type { TableRules } from '../imports/table-shape';

export const contestRules = {
  checks: [
    {
      when: sql`exists (
        select from contests c join contest_draws d on d.contest_id = c.id
        where c.id = s.id and (c.title, c.rules, c.prize, c.ends_at, c.winner_count) <> (s.title, s.rules, s.prize, s.ends_at, s.winners))`,
      reason: sql`format('Contest "%s" has been drawn and cannot change. Give a new contest an id of its own.', s.id)`,
    },
  ],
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
