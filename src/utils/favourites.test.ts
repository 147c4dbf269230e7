import fc from 'fast-check';
import { expect, it } from 'vitest';
import { favouriteKey, withFavouriteAt, withoutFavourite, type Favourite } from './favourites';

const channel = (id: string) => ({ kind: 'channel', id, name: id }) as const;

it('moves the third to the top', () => {
  const three = ['a', 'b', 'c'].reduce<Favourite[]>((list, id) => withFavouriteAt(list, channel(id)), []);
  expect(withFavouriteAt(three, channel('c'), 0).map(({ id }) => id)).toEqual(['c', 'a', 'b']);
});

it('tells a film from a channel with the same id', () => {
  expect(withFavouriteAt(withFavouriteAt([], channel('1')), { ...channel('1'), kind: 'movie' })).toHaveLength(
    2,
  );
});

it('numbers favourites 0…n−1, each once, after any changes', () => {
  const change = fc.tuple(fc.constantFrom('a', 'b', 'c', 'd'), fc.option(fc.integer({ min: -1, max: 5 })));
  fc.assert(
    fc.property(fc.array(change), (changes) => {
      const list = changes.reduce<Favourite[]>(
        (before, [id, to]) =>
          to === null ? withoutFavourite(before, channel(id)) : withFavouriteAt(before, channel(id), to),
        [],
      );
      expect(list.map(({ favOrder }) => favOrder)).toEqual([...list.keys()]);
      expect(new Set(list.map(favouriteKey)).size).toBe(list.length);
    }),
    { seed: 1 },
  );
});
