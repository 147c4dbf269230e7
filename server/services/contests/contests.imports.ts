import { contestRules, matchContests } from '../../storage/contests/contests-import';
import { fold } from '../../../src/utils/fold';
import { sha256 } from '../../utils/tokens';
import { identifier, instant, integer, text } from '../imports/cells';
import type { ImportKind } from '../imports/kind';
import { tableKind } from '../imports/table-kind';

const contests = tableKind({
  ...contestRules,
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
    row.id ??= `c${sha256(fold(row.title)).slice(0, 11)}-${sha256(row.endsAt).slice(0, 6)}`;
    return undefined;
  },
  match: (trx, { staging, context }) => matchContests(trx, staging, context.now()),
});

export const contestsImports: ImportKind[] = [contests];
