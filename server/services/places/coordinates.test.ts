import { expect, test } from 'vitest';
import { Invalid } from '../imports/problems';
import { readDegrees, readPoint, swapDetector } from './coordinates';

test.each([
  ['52.520', 52.52],
  ['52,520', 52.52],
  ['33.5° S', -33.5],
  ['52°31′12″N', 52.52],
])('latitude %s', (cell, degrees) => expect(readDegrees(cell, 'lat')).toBeCloseTo(degrees, 6));

test.each(['13.4 E', '52.520.810', 'n/a'])('%s is no latitude', (cell) =>
  expect(readDegrees(cell, 'lat')).toBeInstanceOf(Invalid),
);

test.each([
  '48.5,2.25',
  '(48.5, 2.25)',
  '48,5; 2,25',
  '48,5 2,25',
  '48.5° N, 2.25° E',
  'POINT (2.25 48.5)',
  '{"type":"Point","coordinates":[2.25,48.5]}',
  'POLYGON ((2 48, 2.1 48, 2.5 48, 2.5 49, 2 49, 2 48))',
])('one cell: %s', (cell) =>
  expect(readPoint(cell)).toEqual({ lat: expect.closeTo(48.5, 6), lng: expect.closeTo(2.25, 6) }),
);

test.each(['48,52', '12 High Street', '12 14', '{broken', 'POINT (a b)'])('%s is no position', (cell) =>
  expect(readPoint(cell)).toBeUndefined(),
);

test('a polygon across the 180th meridian has its centre on it', () => {
  expect(readPoint('POLYGON ((179.9 -17, -179.7 -17, -179.7 -16, 179.9 -16, 179.9 -17))')?.lng).toBeCloseTo(
    -179.9,
  );
});

test('only a far point that swapping brings home counts as swapped', () => {
  const town = [0, 1, 2, 3, 4].map((step) => ({ lat: 35.1 + step / 100, lng: 33.3 + step / 100 }));
  const [swapped, elsewhere] = [
    { lat: 33.32, lng: 35.11 },
    { lat: 51.5, lng: -0.1 },
  ];
  const points = [...town, swapped, elsewhere];
  expect(points.filter(swapDetector(points))).toEqual([swapped]);

  const countryOnTheDiagonal = [
    [41, 29],
    [40, 33],
    [37, 35],
    [37, 41],
    [41, 37],
    [38, 27],
    [39, 43],
  ].map(([lat, lng]) => ({ lat: lat!, lng: lng! }));
  expect(countryOnTheDiagonal.filter(swapDetector(countryOnTheDiagonal))).toEqual([]);
});
