import { createHash } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { DrawRecord } from '../../src/shared/contract/contests';

const TICKETS_PER_TURN = 10_000;

/** In hexadecimal, as `sha256sum` prints it, so that a draw can be checked with a shell alone. */
const hash = (text: string): string => createHash('sha256').update(text).digest('hex');

export const commitmentTo = hash;

type Outcome = Pick<DrawRecord, 'ticketsHash' | 'winningTickets'>;

/**
 * The tickets with the lowest scores win, best first. Each score depends on the seed and on the whole
 * list, so nobody can tell a winner while entries are still taken.
 */
export async function drawTickets(
  seed: string,
  tickets: readonly string[],
  winnerCount: number,
): Promise<Outcome> {
  const ticketsHash = hash(
    [...tickets]
      .sort()
      .map((ticket) => `${ticket}\n`)
      .join(''),
  );
  let best: string[] = [];
  for (let start = 0; start < tickets.length; start += TICKETS_PER_TURN) {
    const batch = tickets.slice(start, start + TICKETS_PER_TURN);
    const scored = batch.map((ticket) => `${hash(`${seed}:${ticketsHash}:${ticket}`)} ${ticket}`);
    best = [...best, ...scored].sort().slice(0, winnerCount);
    await nextTurn();
  }
  return { ticketsHash, winningTickets: best.map((line) => line.slice(line.indexOf(' ') + 1)) };
}

/** What is wrong with a record, if anything. */
export async function faultsOfDraw(record: DrawRecord): Promise<string[]> {
  const repeated = await drawTickets(record.seed, record.tickets, record.winnerCount);
  return [
    commitmentTo(record.seed) !== record.commitment && 'The seed is not the one that was committed to.',
    repeated.ticketsHash !== record.ticketsHash && 'The tickets have changed since the draw.',
    repeated.winningTickets.join() !== record.winningTickets.join() && 'The draw gives other winners.',
  ].filter((fault) => fault !== false);
}
