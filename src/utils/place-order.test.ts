import { distance } from '@turf/distance';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceKm } from './distance';
import { byCity, byDistance } from './place-order';

const place = (name, city = '', lat = 0, lng = 0) => ({ name, city, lat, lng, address: '' });
const names = (places) => places.map(({ name }) => name);

test('distances agree with Turf, also across the 180th meridian', () => {
  const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
  const point = fc.record({ lat: degrees(89), lng: degrees(180) });
  fc.assert(
    fc.property(point, point, (a, b) => {
      expect(distanceKm(a, b)).toBeCloseTo(distance([a.lng, a.lat], [b.lng, b.lat]), 2);
    }),
    {
      seed: 5,
      examples: [
        [
          { lat: -16.8, lng: 179.9 },
          { lat: -16.7, lng: -179.9 },
        ],
      ],
    },
  );
  expect(distanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111.2, 1);
});

test('the nearest comes first, and a tie goes by name', () => {
  const places = [place('Far', '', 2), place('Zulu', '', 1), place('alpha', '', 1)];
  expect(names(byDistance(places, { lat: 0, lng: 0 }, 'en'))).toEqual(['alpha', 'Zulu', 'Far']);
});

test('any list comes out whole, in the order of distance and then of name', () => {
  const spot = fc.record({ name: fc.constantFrom('a', 'b', 'c'), lat: fc.integer({ min: 0, max: 80 }) });
  fc.assert(
    fc.property(fc.array(spot, { maxLength: 200, size: 'max' }), (spots) => {
      const places = spots.map(({ name, lat }) => place(name, '', lat));
      const expected = places.toSorted((a, b) => a.lat - b.lat || a.name.localeCompare(b.name));
      expect(byDistance(places, { lat: -5, lng: 0 }, 'en')).toEqual(expected);
    }),
    { seed: 5 },
  );
});

test("cities sort by the language's rules, whatever their case", () => {
  const places = [
    place('none'),
    place('z', 'Zürich'),
    place('ö', 'Örebro'),
    place('c', 'BARCELONA'),
    place('b', 'Barcelona'),
    place('a', 'BARCELONA'),
  ];
  expect(names(byCity(places, 'de'))).toEqual(['a', 'b', 'c', 'ö', 'z', 'none']);
  expect(names(byCity(places, 'sv'))).toEqual(['a', 'b', 'c', 'z', 'ö', 'none']);
});
