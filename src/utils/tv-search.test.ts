import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Search } from './search';
import { EarliestMatches, MAX_SEARCH_RESULTS } from './tv-search';

const HOUR = 3_600_000;
const at = (hour) => new Date(hour * HOUR).toISOString();

it('finds the earliest matches that have not ended, in whichever lists they stand', () => {
  const entry = fc.record({ hour: fc.nat(500), title: fc.constantFrom('Fußball live', 'FUSSBALL', 'News') });
  const entries = fc.uniqueArray(entry, { selector: ({ hour }) => hour, maxLength: 400, size: 'max' });
  const check = (all, lists) => {
    const programmes = all.map(({ hour, title }) => ({
      id: `${hour}`,
      title,
      start: at(hour),
      end: at(hour + 1),
    }));
    const matches = new EarliestMatches(new Search('fussb').matches, new Map(), 50 * HOUR);
    for (let list = 0; list < lists; list++)
      matches.add(programmes.filter((_, index) => index % lists === list));
    // Sport stands in the day's guide too.
    matches.add(programmes.slice(0, 20));
    const hours = all.filter(({ hour, title }) => hour >= 50 && title !== 'News').map(({ hour }) => hour);
    expect(matches.found.map(({ id }) => Number(id))).toEqual(
      hours.sort((a, b) => a - b).slice(0, MAX_SEARCH_RESULTS),
    );
  };
  fc.assert(fc.property(entries, fc.integer({ min: 1, max: 30 }), check), { seed: 1 });
});
