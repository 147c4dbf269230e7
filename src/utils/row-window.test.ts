import fc from 'fast-check';
import { expect, it } from 'vitest';
import { offsetOf, rowWindow } from './row-window';

it('draws every row in sight, and keeps the list its height', () => {
  const rows = fc.array(fc.integer({ min: 20, max: 900 }), { maxLength: 200 });
  fc.assert(
    fc.property(rows, fc.integer({ min: -2000, max: 50_000 }), (heights, top) => {
      const heightOf = (index) => heights[index];
      const offset = (index) => offsetOf(index, heightOf);
      const { start, end, above, below } = rowWindow(heights.length, heightOf, { top, height: 700 });
      const inSight = [...heights.keys()].filter((row) => offset(row + 1) > top && offset(row) < top + 700);
      expect(inSight.filter((row) => row < start || row >= end)).toEqual([]);
      expect([above, below]).toEqual([offset(start), offset(heights.length) - offset(end)]);
      expect(end - start).toBeLessThanOrEqual(62);
    }),
    { seed: 1 },
  );
});
