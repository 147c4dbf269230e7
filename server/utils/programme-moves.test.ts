import fc from 'fast-check';
import { expect, it } from 'vitest';
import { HOUR } from './durations';
import { pairMoves } from './programme-moves';

const slot = (hour: number, subtitle: string | null = null, title = 'News') => ({
  id: hour,
  channelId: 'one',
  recurs: false,
  start: hour * HOUR,
  title,
  subtitle,
  reach: 12 * HOUR,
});
const moves = (before, after) => pairMoves(before, after).map(([old, next]) => [old.id, next.id]);

it('keeps the order of showings that all slipped', () => {
  expect(moves([slot(21), slot(22)], [slot(21.75), slot(22.75)])).toEqual([
    [21, 21.75],
    [22, 22.75],
  ]);
});

it('takes the nearest when a showing was also added or dropped', () => {
  expect(moves([slot(21)], [slot(15), slot(21.5)])).toEqual([[21, 21.5]]);
  expect(moves([slot(15), slot(21)], [slot(21.5)])).toEqual([[21, 21.5]]);
});

it('follows an episode before its slot, and a slot whose subtitle was filled in', () => {
  expect(moves([slot(20, 'A'), slot(21, 'B')], [slot(20, 'B'), slot(21, 'A')])).toEqual([
    [20, 21],
    [21, 20],
  ]);
  expect(moves([slot(20)], [slot(20, 'Final')])).toEqual([[20, 20]]);
  expect(moves([slot(12, 'A')], [slot(20, 'B')])).toEqual([]);
});

it('takes another subtitle for another match, however it is punctuated', () => {
  expect(moves([slot(20, 'A v B')], [slot(20, 'C v D')])).toEqual([]);
  expect(moves([slot(20, 'A v B')], [slot(21, 'A vs. B')])).toEqual([[20, 21]]);
  expect(moves([slot(20, 'TBC')], [slot(20, 'C v D')])).toEqual([[20, 20]]);
});

it("follows a label in the title, and a move to a sister channel, but not to that channel's own series", () => {
  expect(moves([slot(20, null, 'Quiz')], [slot(20, null, 'New: Quiz')])).toEqual([[20, 20]]);
  const sister = (each, recurs = false) => ({ ...each, channelId: 'two', recurs });
  expect(moves([slot(20, 'A v B')], [slot(20, 'C v D'), sister(slot(20.5, 'A v B'), true)])).toEqual([
    [20, 20.5],
  ]);
  expect(moves([slot(20)], [sister(slot(20), true)])).toEqual([]);
});

it('pairs a showing at most once, under its own title and within its reach', () => {
  const slots = fc.array(
    fc
      .tuple(fc.nat(48), fc.constantFrom(null, 'A'), fc.constantFrom('News', 'Film'))
      .map((parts) => slot(...parts)),
  );
  fc.assert(
    fc.property(slots, slots, (before, after) => {
      const pairs = pairMoves(before, after);
      expect(new Set(pairs.flat()).size).toBe(pairs.length * 2);
      for (const [old, next] of pairs) {
        expect(next.title).toBe(old.title);
        expect(Math.abs(next.start - old.start)).toBeLessThan(old.reach);
      }
    }),
    { seed: 1 },
  );
});
