import { randomInt } from 'node:crypto';
import type { Language, List } from '../../../src/shared/contract/common';
import type { Contest } from '../../../src/shared/contract/contests';
import {
  findDraw,
  insertEntry,
  lockContest,
  selectContests,
  type ContestRow,
} from '../../storage/contests/contests.queries';
import type { Db } from '../../storage/database';
import { commitmentTo } from '../../utils/draw';
import { after, DAY } from '../../utils/durations';
import { found, Refusal } from '../../utils/refusal';
import { CONTEST_TEXTS } from '../../utils/texts/contest.texts';
import type { Context } from '../plumbing/context';

const LISTED_AFTER_END_MS = 90 * DAY;
/** Without the characters that are easily misread: 0, O, 1 and I. */
const TICKET_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

/** Who asks: a customer or a guest, in a language. */
export interface Viewer {
  personId: number | undefined;
  language: Language;
}

function newTicket(): string {
  const group = (): string =>
    Array.from({ length: 4 }, () => TICKET_ALPHABET[randomInt(TICKET_ALPHABET.length)]).join('');
  return `${group()}-${group()}-${group()}`;
}

export function stateOf(row: ContestRow, now: Date): Contest['state'] {
  if (row.winningTickets) return 'drawn';
  return now < row.endsAt ? 'open' : 'closed';
}

function toContest(context: Context, language: Language, row: ContestRow): Contest {
  const { id, title, rules, prize, winnerCount, ticket } = row;
  const winningTickets = row.winningTickets ?? [];
  return {
    id,
    title,
    rules,
    prize,
    winnerCount,
    winningTickets,
    disclaimer: CONTEST_TEXTS.disclaimer(context.operator.name)[language],
    endsAt: row.endsAt.toISOString(),
    state: stateOf(row, context.now()),
    commitment: commitmentTo(row.seed),
    entered: ticket !== null,
    ticket: ticket ?? undefined,
    won: ticket !== null && winningTickets.includes(ticket),
  };
}

export async function findContest(db: Db, id: string, personId?: number): Promise<ContestRow> {
  return found((await selectContests(db, personId, { id }))[0]);
}

/** Open ones first, soonest end first; then those that ended or were drawn lately. */
export async function listContests(context: Context, { personId, language }: Viewer): Promise<List<Contest>> {
  const endedAfter = after(context.now(), -LISTED_AFTER_END_MS);
  const rows = await selectContests(context.db, personId, { endedAfter });
  const contests = rows.map((row) => toContest(context, language, row));
  const open = contests.filter(({ state }) => state === 'open').reverse();
  return { items: [...open, ...contests.filter(({ state }) => state !== 'open')] };
}

export async function readContest(
  context: Context,
  { personId, language }: Viewer,
  id: string,
): Promise<Contest> {
  const row = await findContest(context.db, id, personId);
  const draw = row.winningTickets ? await findDraw(context.db, id) : undefined;
  return {
    ...toContest(context, language, row),
    draw: draw && { ...draw, drawnAt: draw.drawnAt.toISOString(), seed: row.seed },
  };
}

/** Entering again changes nothing and gives the same ticket. */
export async function enterContest(
  context: Context,
  viewer: Viewer & { personId: number },
  id: string,
): Promise<Contest> {
  const { personId } = viewer;
  await context.db.transaction().execute(async (trx) => {
    await lockContest(trx, id, 'entry');
    const enteredAt = context.now();
    if (stateOf(await findContest(trx, id), enteredAt) !== 'open') {
      throw new Refusal('conflict', 'contest-closed', CONTEST_TEXTS.ended);
    }
    await insertEntry(trx, { contestId: id, personId, ticket: newTicket(), enteredAt });
  });
  return readContest(context, viewer, id);
}
