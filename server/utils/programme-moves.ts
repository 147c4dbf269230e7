import { groupBy } from '../../src/utils/group-by';
import { subtitleKey, titleKey } from '../../src/utils/programme-identity';
import { HOUR } from './durations';

/** A change of channel, or a subtitle that came or went, is believed only over a short distance. */
const CHANGED_REACH_MS = 3 * HOUR;

export interface Slot {
  id: number;
  channelId: string;
  /** Epoch milliseconds. */
  start: number;
  title: string;
  subtitle: string | null;
  /** Its channel shows the title in other slots too. */
  recurs: boolean;
  /** For a programme of the guide: a move of this many milliseconds or more makes it another programme. */
  reach: number;
}

type Pair = [before: Slot, after: Slot];
type SlotTest = (slot: Slot) => boolean;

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

/** Among programmes that left their slot and those that are new, finds the ones that moved. */
export function pairMoves(before: readonly Slot[], after: readonly Slot[]): Pair[] {
  const pairs: Pair[] = [];
  const paired = new Set<Slot>();
  const pairBy = (keyOf: (slot: Slot) => string, maxReach: number, ...tests: [SlotTest, SlotTest]): void => {
    const open = (slots: readonly Slot[], test: SlotTest): Map<string, Slot[]> =>
      groupInOrder(
        slots.filter((slot) => !paired.has(slot) && test(slot)),
        keyOf,
      );
    const arrivals = open(after, tests[1]);
    for (const [key, slots] of open(before, tests[0])) {
      for (const pair of align(slots, arrivals.get(key) ?? [], maxReach)) {
        pairs.push(pair);
        paired.add(pair[0]).add(pair[1]);
      }
    }
  };
  const series = (slot: Slot): string => `${slot.channelId}\n${titleKey(slot)}`;
  const any: SlotTest = () => true;
  const isUnnamed: SlotTest = (slot) => subtitleKey(slot) === '';
  // One channel's "News" is not another's.
  const isOneOff: SlotTest = (slot) => !slot.recurs || !isUnnamed(slot);

  pairBy((slot) => `${series(slot)}\n${subtitleKey(slot)}`, Infinity, any, any);
  pairBy((slot) => `${titleKey(slot)}\n${subtitleKey(slot)}`, CHANGED_REACH_MS, isOneOff, isOneOff);
  pairBy(series, CHANGED_REACH_MS, isUnnamed, any);
  pairBy(series, CHANGED_REACH_MS, any, isUnnamed);
  return pairs;
}
