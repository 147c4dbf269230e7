import { groupBy } from '../../src/utils/group-by';
import { HOUR } from './durations';

/** A change of subtitle and of time at once is believed only over a short distance. */
const RETITLED_REACH_MS = 3 * HOUR;

export interface Slot {
  id: number;
  /** Epoch milliseconds. */
  start: number;
  title: string;
  subtitle: string | null;
  /** For a programme of the guide: a move of this many milliseconds or more makes it another programme. */
  reach: number;
}

type Pair = [before: Slot, after: Slot];

function groupInOrder(slots: readonly Slot[], keyOf: (slot: Slot) => string): Map<string, Slot[]> {
  const inOrder = slots.toSorted((a, b) => a.start - b.start || a.id - b.id);
  return groupBy(inOrder, keyOf);
}

function distance(a: Slot | undefined, b: Slot | undefined): number {
  return a && b ? Math.abs(a.start - b.start) : Infinity;
}

/** Pairs showings in their order. The side that has more gives up those that have a nearer rival. */
function align(before: readonly Slot[], after: readonly Slot[], maxReach: number): Pair[] {
  const pairs: Pair[] = [];
  for (let i = 0, j = 0; ;) {
    const [old, next] = [before[i], after[j]];
    if (!old || !next) return pairs;
    const gap = distance(old, next);
    const surplus = before.length - i - (after.length - j);
    if (gap >= Math.min(old.reach, maxReach)) {
      if (old.start < next.start) i++;
      else j++;
    } else if (surplus > 0 && distance(before[i + 1], next) < gap) i++;
    else if (surplus < 0 && distance(old, after[j + 1]) < gap) j++;
    else {
      pairs.push([old, next]);
      i++;
      j++;
    }
  }
}

function pairBy(
  before: readonly Slot[],
  after: readonly Slot[],
  keyOf: (slot: Slot) => string,
  maxReach: number,
): Pair[] {
  const arrivals = groupInOrder(after, keyOf);
  return [...groupInOrder(before, keyOf)].flatMap(([key, slots]) =>
    align(slots, arrivals.get(key) ?? [], maxReach),
  );
}

/** Among one channel's programmes that left their slot and those that are new, finds the ones that moved. */
export function pairMoves(before: readonly Slot[], after: readonly Slot[]): Pair[] {
  const episodes = pairBy(before, after, ({ title, subtitle }) => `${title}\n${subtitle ?? ''}`, Infinity);
  const paired = new Set(episodes.flat());
  const rest = (slots: readonly Slot[]): Slot[] => slots.filter((slot) => !paired.has(slot));
  return [...episodes, ...pairBy(rest(before), rest(after), ({ title }) => title, RETITLED_REACH_MS)];
}
