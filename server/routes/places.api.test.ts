import { beforeEach, expect, test } from 'vitest';
import { listOf } from '../../src/shared/contract/common';
import { Hotspot, Shop } from '../../src/shared/contract/places';
import { importFile, undoImport } from '../cli/import-client';
import { listShops } from '../services/places/places';
import { useTestServer } from '../testing/test-server';

const server = useTestServer();
const send = (kind: string, lines: string[], options = {}) =>
  importFile(server.admin, kind, lines.join('\n'), options);
const byName = <T extends { name: string }>(items: T[]) => items.sort((a, b) => a.name.localeCompare(b.name));
const hotspots = async () =>
  byName(listOf(Hotspot).parse((await server.call('GET', '/v1/hotspots')).body).items);
const shops = async () => byName(listOf(Shop).parse((await server.call('GET', '/v1/shops')).body).items);

beforeEach(async () => {
  await server.context.db.deleteFrom('shops').execute();
  await server.context.db.deleteFrom('hotspots').execute();
});

test('rows merge only when name and coordinates both match, and keep their ids', async () => {
  const rows = ['Park;;41.4,2.1', 'PARK;Gate 1;41.4,2.1', 'Park;;41.5,2.1', 'Pool;;41.4,2.1'];
  const options = { set: ['city=Barcelona'] };
  expect(await send('hotspots', ['Nom du site;Adresse;geo_point_2d', ...rows], options)).toMatchObject({
    added: 3,
  });
  const first = await hotspots();
  expect(first.map(({ address }) => address).sort()).toEqual(['', '', 'Gate 1']);
  await send('hotspots', ['Nom du site;Adresse;geo_point_2d', ...rows.reverse()], options);
  expect((await hotspots()).map(({ id }) => id).sort()).toEqual(first.map(({ id }) => id).sort());
});

test("a nameless place takes its address, else its SSID, else the operator's name", async () => {
  await send('hotspots', [
    'name,city,address,ssid,Lat,Long_',
    ',A,1 High St,Net,1,2',
    ',A,,Net,1.1,2',
    ',A,,,1.2,2',
  ]);
  const { name, hotspots: defaults } = server.context.operator;
  expect(await hotspots()).toMatchObject([
    { name: '1 High St' },
    { name, ...defaults },
    { name: 'Net', ssid: 'Net' },
  ]);
});

test('a city has one spelling, also across imports', async () => {
  await send('hotspots', ['name,city,lat,lng', 'A,BARCELONA,41,2', 'B,BARCELONA,41.1,2']);
  await send('hotspots', ['name,city,lat,lng', 'C,Barcelona,41.2,2']);
  expect((await hotspots()).map(({ city }) => city)).toEqual(['Barcelona', 'Barcelona', 'Barcelona']);
});

test('rejects swapped, projected and missing coordinates, and one id on two sites', async () => {
  const rows = [
    '1,A,38.0,23.7',
    '2,B,38.1,23.8',
    '3,C,23.75,38.05',
    '4,D,4583882,427389',
    '5,E,0,0',
    '6,F,,23.7',
    '7,G,37.9,23.7',
    '7,H,37.8,23.7',
  ];
  const { added, rejected } = await send('hotspots', ['id,name,lat,lng', ...rows], {
    set: ['city=Athens'],
    skipInvalid: true,
  });
  expect(added).toBe(2);
  const reasons = [
    'when swapped',
    'WGS 84',
    'unknown position',
    'is empty',
    'another site, in row 9',
    'another site, in row 8',
  ];
  expect(rejected).toEqual(
    reasons.map((reason, index) => ({ row: index + 4, reason: expect.stringContaining(reason) })),
  );
});

test('a file that is swapped throughout is pointed out, and one from abroad is not', async () => {
  const isPointedOut = async (position) =>
    (await send('hotspots', ['name,city,lat,lng', `A,B,${position}`], { dryRun: true })).notices.some(
      (notice) => notice.includes('swapped'),
    );
  const positions = { '13.4,52.5': true, '52.5,13.4': false, '40.7,-74': false, '1.3,103.8': false };
  for (const [position, isSwapped] of Object.entries(positions))
    expect(await isPointedOut(position), position).toBe(isSwapped);
});

test("another publisher's id does not overwrite a place far away", async () => {
  await send('hotspots', ['id,name,city,lat,lng', '1,Harbour,Hamburg,53.5,10']);
  const other = ['id,name,city,lat,lng', '1,Castle,Prague,50.1,14.4'];
  await expect(send('hotspots', other)).rejects.toThrow('already belongs to "Harbour"');
  expect(await send('hotspots', other, { map: ['id='] })).toMatchObject({ added: 1 });
});

test('a file without coordinates is refused with its columns', async () => {
  await expect(send('hotspots', ['name,city,north,east', 'A,B,1,2'])).rejects.toThrow(
    /"north", "east".*--map lat=/,
  );
});

test('reads GeoJSON with OpenStreetMap tags, and shows unreadable hours as unknown', async () => {
  const square = [
    [
      [33, 35],
      [33.2, 35],
      [33.2, 35.2],
      [33, 35.2],
      [33, 35],
    ],
  ];
  const features = [
    {
      geometry: { type: 'Polygon', coordinates: square },
      properties: {
        '@id': 'way/1',
        name: 'A',
        'addr:street': 'Ledra',
        'addr:housenumber': '5',
        'contact:phone': '22 000001;22 000002',
        opening_hours: 'Mo 20:00-02:00',
      },
    },
    {
      geometry: { type: 'Point', coordinates: [33.3, 35.1] },
      properties: { name: 'B', phone: '22 000003', opening_hours: 'Open until late' },
    },
  ];
  const file = JSON.stringify({
    type: 'FeatureCollection',
    features: features.map((feature) => ({ type: 'Feature', ...feature })),
  });
  const { warnings } = await send('shops', [file], { set: ['city=Nicosia'], timeZone: 'Asia/Nicosia' });
  expect(warnings).toEqual([{ row: 2, reason: expect.stringContaining('"Open until late" cannot be read') }]);
  const [a, b] = await shops();
  expect(a).toEqual({
    ...{
      id: 'way/1',
      name: 'A',
      city: 'Nicosia',
      address: 'Ledra 5',
      lat: 35.1,
      lng: 33.1,
      phone: '22 000001',
    },
    ...{ timeZone: 'Asia/Nicosia', hours: [{ weekday: 1, open: '20:00', close: '02:00' }], exceptions: [] },
  });
  expect(b).toMatchObject({ phone: '22 000003' });
  expect(b).not.toHaveProperty('hours');
});

const site = (name: string, lng: number) => ({ name, city: 'Ulm', lat: 48.4, lng });
const sites = [site('A', 9.9), site('B', 10)];
const feature = ({ lat, lng, ...properties }) => ({
  properties,
  geometry: { type: 'Point', coordinates: [lng, lat] },
});

test.each([
  [
    'a feature on each line',
    sites.map((each) => JSON.stringify({ type: 'Feature', ...feature(each) })).join('\r\n'),
  ],
  ['features without a type', { features: sites.map(feature) }],
  [
    "Overpass's answer",
    {
      elements: [
        { type: 'node', id: 1, lat: 48.4, lon: 9.9, tags: { name: 'A', 'addr:city': 'Ulm' } },
        { type: 'way', id: 1, center: { lat: 48.4, lon: 10 }, tags: { name: 'B', 'addr:city': 'Ulm' } },
        { type: 'node', id: 2, lat: 48.5, lon: 10 },
      ],
    },
  ],
  [
    "ArcGIS's answer",
    { features: sites.map(({ lat, lng, ...attributes }) => ({ attributes, geometry: { x: lng, y: lat } })) },
  ],
  [
    "a store locator's records",
    sites.map(({ name, city, lat, lng }) => ({
      name,
      brand: { id: 7, name: 'Chain' },
      address: { city },
      coordinates: { latitude: lat, longitude: lng },
      timezone: 'GMT+01:00 Europe/Berlin',
    })),
  ],
  [
    'metres beside degrees',
    'Name;Gemeinde;X;Y;WKT\nA;Ulm;566600;5361200;POINT (9.9 48.4)\nB;Ulm;574000;5361300;POINT (10 48.4)',
  ],
  [
    'metres before WGS 84',
    'Name,Suburb,X,Y,X_WGS84,Y_WGS84\nA,Ulm,566600,5361200,9.9,48.4\nB,Ulm,574000,5361300,10,48.4',
  ],
])('reads %s', async (_name, file) => {
  await send('shops', [typeof file === 'string' ? file : JSON.stringify(file)]);
  expect(await shops()).toMatchObject(sites);
});

test('reads a column per weekday, and a dry run counts changed hours', async () => {
  const file = (saturday: string) => [
    'name,city,lat,lng,Mon,Tue,Sat,Sun',
    `A,B,1,2,9:00-13:00 & 15:00-19:00,,${saturday},Closed`,
  ];
  await send('shops', file('10am-2pm'));
  expect((await shops())[0]?.hours).toEqual([
    { weekday: 1, open: '09:00', close: '13:00' },
    { weekday: 1, open: '15:00', close: '19:00' },
    { weekday: 6, open: '10:00', close: '14:00' },
  ]);
  expect((await send('shops', file('10-16'), { dryRun: true })).notices).toEqual(['1 shop changes hours']);
});

test('holiday exceptions follow the calendar without a new import', async () => {
  await send('shops', ['name,city,lat,lng,hours,exceptions', 'A,B,1,2,24/7,Dec 24 off']);
  const datesOn = async (today: string) =>
    (await listShops({ ...server.context, now: () => new Date(today) })).items[0]?.exceptions.map(
      ({ date }) => date,
    );
  expect(await datesOn('2030-12-01')).toEqual(['2030-12-24']);
  expect(await datesOn('2031-06-01')).toEqual([]);
  expect(await datesOn('2031-12-01')).toEqual(['2031-12-24']);
});

test('the list is compressed, keeps its ETag until something changes, and follows an undo', async () => {
  const file = ['name,city,lat,lng', 'A,B,1,2'];
  await send('hotspots', file);
  const { headers } = await server.call('GET', '/v1/hotspots', { headers: { 'accept-encoding': 'br' } });
  expect(headers.get('content-encoding')).toBe('br');
  const revalidate = async () =>
    (await server.call('GET', '/v1/hotspots', { headers: { 'if-none-match': headers.get('etag')! } })).status;

  const { id } = await send('hotspots', [...file, 'C,B,1,3']);
  expect(await revalidate()).toBe(200);
  await undoImport(server.admin, id);
  expect(await revalidate()).toBe(304);
});

test('a change with a value that cannot be read is refused, and the good value stays', async () => {
  await send('shops', [
    'id,name,city,lat,lng,hours,phone,country',
    's,A,B,1,2,Mo 09:00-18:00; PH off,+49 30 1234,AQ',
  ]);
  const change = (fields: object) => server.admin.send('PATCH', '/records/shops/s', fields);
  await expect(change({ hours: 'Mo-Fx 9-18' })).rejects.toThrow('cannot be read. Write them as');
  await expect(change({ phone: 'none' })).rejects.toThrow('is not a phone number.');
  await change({ name: 'C' });
  expect(await server.admin.get('/records/shops/s')).toMatchObject({
    name: 'C',
    hours: 'Mo 09:00-18:00; PH off',
    phone: '+49 30 1234',
  });
});
