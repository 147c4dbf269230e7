import { sql } from 'kysely';
import { fold } from '../../../src/utils/fold';
import { sha256 } from '../../utils/tokens';
import { identifier, instant, integer, text } from '../imports/cells';
import type { ImportKind } from '../imports/kind';
import { tableKind } from '../imports/table-kind';

const contests = tableKind({
  name: 'contests',
  scope: 'content',
  table: 'contests',
  noun: ['contest', 'contests'],
  key: ['id'],
  fields: {
    id: { type: identifier(), optional: true },
    title: { type: text(), aliases: ['name', 'titel'] },
    rules: { type: text(20_000, { multiline: true }), aliases: ['terms', 'regeln', 'teilnahmebedingungen'] },
    prize: { type: text(300), aliases: ['gift', 'gewinn', 'preis'] },
    endsAt: {
      type: instant({ bareDay: 'end' }),
      aliases: ['ends', 'end', 'end date', 'deadline', 'ende', 'enddatum'],
    },
    winners: {
      type: integer({ min: 1, max: 1000 }),
      default: '1',
      column: 'winner_count',
      aliases: ['winnerCount', 'gewinner'],
    },
  },
  refine(row) {
    // The letter keeps an id from beginning with a dash, which a command would take for a flag.
    row.id ??= `c${sha256(fold(row.title)).slice(0, 11)}`;
    return undefined;
  },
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
});

export const contestsImports: ImportKind[] = [contests];
