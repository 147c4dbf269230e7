import { stringify } from 'csv-stringify/sync';
import type { List } from '../../../src/shared/contract/common';
import type { DrawRecord, StaffContest, Winner } from '../../../src/shared/contract/contests';
import {
  countEntries,
  findDraw,
  insertDraw,
  leaveOutUnheldTickets,
  lockContest,
  selectContests,
  selectEntries,
  selectTickets,
  winnersAsCauses,
} from '../../storage/contests/contests.queries';
import { touchContent } from '../../storage/content-versions.queries';
import type { Db } from '../../storage/database';
import { commitmentTo, drawTickets } from '../../utils/draw';
import { found, Refusal } from '../../utils/refusal';
import type { Context } from '../plumbing/context';
import { emitEvent } from '../events/events';
import { notifyAll } from '../notifications/notify';
import type { Staff } from '../staff/staff';
import { findContest, stateOf } from './contests';
import { contestWon } from './contests.notifications';

const EXPORT_BATCH = 5000;
const EXPORT_COLUMNS = ['ticket', 'username', 'name', 'email', 'enteredAt', 'place'];

/** A person whose role reads no customer sees tickets alone. A token with `content` sees who holds them. */
export function shownTo<Entry extends object>({ member, scopes }: Staff, entry: Entry): Entry {
  if (!member || scopes.includes('care')) return entry;
  return { ...entry, username: undefined, name: undefined, email: undefined };
}

export async function listContestsForStaff(context: Context): Promise<List<StaffContest>> {
  const entries = await countEntries(context.db);
  const rows = await selectContests(context.db, undefined, {});
  return {
    items: rows.map((row) => ({
      id: row.id,
      title: row.title,
      endsAt: row.endsAt.toISOString(),
      state: stateOf(row, context.now()),
      winnerCount: row.winnerCount,
      entries: entries.get(row.id) ?? 0,
    })),
  };
}

async function winnersOf(db: Db, id: string, tickets: string[]): Promise<Winner[]> {
  const entries = await selectEntries(db, id, { tickets });
  return entries
    .map(({ ticket, username, name, email }) => ({
      place: tickets.indexOf(ticket) + 1,
      ticket,
      username: username ?? undefined,
      name: name ?? undefined,
      email: email ?? undefined,
    }))
    .sort((a, b) => a.place - b.place);
}

/** There is one draw a contest. Asking again gives its winners, so nobody can draw until they like the result. */
export function drawContest(context: Context, id: string): Promise<List<Winner>> {
  return context.db.transaction().execute(async (trx) => {
    await lockContest(trx, id, 'draw');
    const contest = await findContest(trx, id);
    if (contest.winningTickets) return { items: await winnersOf(trx, id, contest.winningTickets) };
    const drawnAt = context.now();
    if (stateOf(contest, drawnAt) === 'open') {
      throw new Refusal(
        'conflict',
        'contest-open',
        `The contest is open until ${contest.endsAt.toISOString()}.`,
      );
    }
    await leaveOutUnheldTickets(trx, id);
    const tickets = await selectTickets(trx, id);
    const outcome = await drawTickets(contest.seed, tickets, contest.winnerCount);
    await insertDraw(trx, { contestId: id, drawnAt, ticketCount: tickets.length, ...outcome });
    await touchContent(trx, 'contests');
    const items = await winnersOf(trx, id, outcome.winningTickets);
    const winners = items.map(({ place, ticket, username }) => ({ place, ticket, username }));
    await emitEvent(context, trx, 'contest.drawn', { contestId: id, winners });
    const data = { contestId: id, title: contest.title, prize: contest.prize };
    await notifyAll(context, trx, contestWon, winnersAsCauses(id, data));
    return { items };
  });
}

export async function readDrawRecord(context: Context, id: string): Promise<DrawRecord> {
  const draw = found(await findDraw(context.db, id));
  const { seed } = await findContest(context.db, id);
  const winnerCount = draw.winningTickets.length;
  const tickets = await selectTickets(context.db, id);
  return {
    ...draw,
    drawnAt: draw.drawnAt.toISOString(),
    commitment: commitmentTo(seed),
    seed,
    winnerCount,
    tickets,
  };
}

/** CSV, in pieces. A name that a spreadsheet would take for a formula is escaped. */
export async function exportEntries(
  context: Context,
  staff: Staff,
  id: string,
): Promise<AsyncIterable<string>> {
  const { winningTickets } = await findContest(context.db, id);
  const places = new Map(winningTickets?.map((ticket, index) => [ticket, index + 1]));
  return (async function* () {
    yield stringify([EXPORT_COLUMNS], { bom: true });
    for (let afterTicket: string | undefined = ''; afterTicket !== undefined;) {
      const entries = await selectEntries(context.db, id, { afterTicket, limit: EXPORT_BATCH });
      const rows = entries.map((entry) => ({
        ...shownTo(staff, entry),
        enteredAt: entry.enteredAt.toISOString(),
        place: places.get(entry.ticket),
      }));
      yield stringify(rows, { columns: EXPORT_COLUMNS, escape_formulas: true });
      afterTicket = entries[EXPORT_BATCH - 1]?.ticket;
    }
  })();
}
