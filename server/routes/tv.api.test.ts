import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { afterAll, afterEach, describe, expect, it } from 'vitest';
import { toXmltv } from '../../sandbox/demo/tv/listings';
import { importFile, importRecords, undoImport } from '../cli/import-client';
import { fetchListings, pruneListings } from '../services/tv/tv.jobs';
import { useTestServer } from '../testing/test-server';
import { packagePath } from '../utils/package';

const feed = {
  status: 200,
  movedTo: '',
  body: Buffer.alloc(0),
  requests: [] as { url?: string; login?: string }[],
};
const provider = createServer(({ url, headers }, response) => {
  feed.requests.push({ url, login: headers.authorization });
  if (feed.movedTo && url === '/epg.gz') response.writeHead(302, { location: feed.movedTo }).end();
  else response.writeHead(feed.status).end(feed.body);
});
await new Promise<void>((resolve) => provider.listen(0, '127.0.0.1', resolve));
const providerHost = `127.0.0.1:${(provider.address() as AddressInfo).port}`;
afterAll(() => void provider.close());

const server = useTestServer({
  settings: { TELECARE_LISTINGS_URL: `http://me:p%40ss@${providerHost}/epg.gz` },
});
afterEach(() => server.clock.reset());

const at = (time: string, day = 10) => Date.parse(`2030-03-${day}T${time}:00Z`);
const show = (channel: string, title: string, from: string, to?: string, day?: number) => ({
  channel,
  title,
  start: at(from, day),
  stop: to ? at(to, day) : undefined,
});
const send = (file: string | Uint8Array, options = {}) => importFile(server.admin, 'listings', file, options);
const load = (listings: Parameters<typeof toXmltv>[1], options = {}) => send(toXmltv([], listings), options);
const get = async (path: string) => (await server.call('GET', `/v1${path}`)).body;
const guideOf = async (channel: string) =>
  (await get(`/channels/${channel}/programmes?from=2030-03-01T00:00:00Z&to=2030-03-31T00:00:00Z`)).items;
const slotsOf = async (channel: string) =>
  (await guideOf(channel)).map(
    ({ title, start, end }) => `${start.slice(11, 16)}-${end.slice(11, 16)} ${title}`,
  );
const channelOf = async (id: string) => (await get('/channels')).items.find((channel) => channel.id === id);

describe('importing listings', () => {
  it('takes the template through the command, and finds nothing new the second time', async () => {
    const args = ['import', 'listings', packagePath('docs/templates/listings.xml'), '--json'];
    const { code, stdout } = await server.telecare(args);
    expect([code, JSON.parse(stdout)]).toMatchObject([0, { added: 2, rejected: [] }]);
    expect(await send(gzipSync(await readFile(args[2])))).toMatchObject({
      added: 0,
      changed: 0,
      unchanged: 2,
    });
    expect(await channelOf('one.example')).toMatchObject({ number: 1, name: 'Meridian One' });
    expect((await get('/sports?from=2027-01-15T00:00:00Z')).items).toMatchObject([
      { title: 'Northern League', subtitle: 'Nordhafen v Eisental', start: '2027-01-15T19:30:00.000Z' },
    ]);
  });

  it('keeps the id of a programme moved from 21:00 to 21:30, also through undo', async () => {
    await load([show('move', 'Quiz', '20:00', '21:00'), show('move', 'Film', '21:00', '22:00')]);
    const [quiz, film] = await guideOf('move');
    const moved = [
      show('move', 'Quiz', '20:00', '21:00'),
      show('move', 'Special', '21:00', '21:30'),
      show('move', 'Film', '21:30', '22:30'),
    ];

    expect(await load(moved, { dryRun: true })).toMatchObject({ id: null, added: 1, changed: 1 });
    expect(await guideOf('move')).toEqual([quiz, film]);
    const report = await load(moved);
    expect(report).toMatchObject({ added: 1, changed: 1, unchanged: 1, removed: 0 });
    expect(await get(`/programmes/${film.id}`)).toMatchObject({
      title: 'Film',
      start: '2030-03-10T21:30:00.000Z',
    });

    await undoImport(server.admin, report.id);
    expect(await guideOf('move')).toEqual([quiz, film]);
  });

  it('follows a move when the file holds only that programme, and one across midnight', async () => {
    await load([show('alone', 'Film', '21:00', '22:00')]);
    const [{ id }] = await guideOf('alone');
    await load([show('alone', 'Film', '21:30', '22:30')]);
    expect(await guideOf('alone')).toMatchObject([{ id, start: '2030-03-10T21:30:00.000Z' }]);
    await load([show('alone', 'Match', '21:00', '23:59'), show('alone', 'Film', '00:15', '01:15', 11)]);
    expect(await guideOf('alone')).toMatchObject([
      { title: 'Match' },
      { id, start: '2030-03-11T00:15:00.000Z' },
    ]);
  });

  it.each([
    ['later', ['21:00', '21:30'], ['21:30', '22:00']],
    ['earlier', ['21:00', '21:30'], ['20:15', '20:45']],
    ['open-ended', ['21:00'], ['21:30']],
  ])('follows a lone programme that moves clear of its old slot: %s', async (channel, before, after) => {
    await load([show(channel, 'Film', ...before)]);
    const [film] = await guideOf(channel);
    const report = await load([show(channel, 'Film', ...after)]);
    expect(await guideOf(channel)).toMatchObject([{ id: film.id, start: `2030-03-10T${after[0]}:00.000Z` }]);
    await undoImport(server.admin, report.id);
    expect(await guideOf(channel)).toEqual([film]);
  });

  it('follows the first programme of a long file out of the time that it covers', async () => {
    const morning = show('first', 'Morning', '09:00', '10:00', 11);
    await load([show('first', 'Film', '21:00', '21:30'), morning]);
    const moved = await load([show('first', 'Film', '21:30', '22:00'), morning]);
    expect(moved).toMatchObject({ added: 0, changed: 1, unchanged: 1 });
  });

  it("does not take the neighbouring day's file, or another episode, for a move", async () => {
    const day = (date: number) => [
      show('days', 'Sitcom', '00:00', '00:30', date),
      show('days', 'Daytime', '00:30', '23:30', date),
      show('days', 'Sitcom', '23:30', '23:59', date),
    ];
    for (const date of [11, 12, 10, 14, 13])
      expect(await load(day(date))).toMatchObject({ added: 3, changed: 0 });

    const episode = (subtitle: string, from: string, to: string) => ({
      ...show('series', 'Soap', from, to),
      subtitle,
    });
    await load([episode('One', '21:00', '21:30')]);
    expect(await load([episode('Two', '21:30', '22:00')])).toMatchObject({ added: 1, changed: 0 });
    await load([show('hourly', 'News', '19:00', '20:00'), show('hourly', 'News', '20:00', '21:00')]);
    expect(await load([show('hourly', 'News', '21:00', '22:00')])).toMatchObject({ added: 1, changed: 0 });
    await load([show('nightly', 'News', '21:00', '21:30')]);
    expect(await load([show('nightly', 'News', '21:00', '21:30', 11)])).toMatchObject({
      added: 1,
      changed: 0,
    });
  });

  it('does not take a later edition of a daily show for a cancelled one', async () => {
    const news = (day: number) => show('daily', 'News', '20:00', '20:30', day);
    await load([news(10), news(11)]);
    const [first, cancelled] = await guideOf('daily');
    expect(await load([news(10), news(12)])).toMatchObject({ added: 1, changed: 0, removed: 1 });
    expect((await get(`/programmes?ids=${first.id},${cancelled.id}`)).items).toEqual([first]);
    expect((await server.call('GET', `/v1/programmes/${cancelled.id}`)).status).toBe(404);
  });

  it('keeps the id through a label and a move to a sister channel, and not for another match', async () => {
    const match = (channel: string, subtitle: string) => ({
      ...show(channel, 'Cup', '20:00', '22:00'),
      subtitle,
    });
    await load([
      show('main', 'Panel', '19:00', '20:00'),
      match('main', 'A v B'),
      show('sister', 'Filler', '20:00', '22:00'),
    ]);
    const [panel, cup] = await guideOf('main');
    await load([
      show('main', 'New: Panel', '19:00', '20:00'),
      match('main', 'C v D'),
      match('sister', 'A v B'),
    ]);
    expect((await get(`/programmes?ids=${panel.id},${cup.id}`)).items).toMatchObject([
      { title: 'New: Panel' },
      { channelId: 'sister', subtitle: 'A v B' },
    ]);
    await load([match('sister', 'E v F')]);
    expect((await get(`/programmes?ids=${cup.id}`)).items).toEqual([]);
  });

  it("drops what is missing from either end of a day's file, and leaves the days around it", async () => {
    const day = (date: number) => [
      show('ends', 'First', '06:00', '07:00', date),
      show('ends', 'Daytime', '07:00', '22:00', date),
      show('ends', 'Last', '22:00', '23:00', date),
    ];
    for (const date of [10, 11, 12]) await load(day(date));
    const whole = await guideOf('ends');
    const report = await load(day(11).slice(1, 2));
    expect(report).toMatchObject({ removed: 2, unchanged: 1 });
    expect(await guideOf('ends')).toEqual(whole.filter((_, index) => index !== 3 && index !== 5));
    await undoImport(server.admin, report.id);
    expect(await guideOf('ends')).toEqual(whole);

    // A rolling feed begins with what is on now.
    server.clock.set(new Date(at('08:00', 12)));
    expect(await load(day(12).slice(1))).toMatchObject({ removed: 0 });
  });

  it('replaces only the channels and the time that the file covers', async () => {
    await load([
      show('part', 'Early', '18:00', '20:30'),
      show('part', 'Dropped', '20:30', '21:00'),
      show('part', 'Late', '21:00', '22:00'),
      show('other', 'Untouched', '20:00', '21:00'),
    ]);
    await load([show('part', 'Special', '20:00', '21:00')], { replace: true });
    expect(await slotsOf('part')).toEqual(['18:00-20:00 Early', '20:00-21:00 Special', '21:00-22:00 Late']);
    expect(await slotsOf('other')).toEqual(['20:00-21:00 Untouched']);
  });

  it('takes undeclared channels, missing stops, repeats and zero-length entries', async () => {
    const report = await load([
      show('odd', 'Open', '18:00'),
      show('odd', 'Bulletin', '19:30', '19:30'),
      show('odd', 'Soap', '19:30', '20:00'),
      show('odd', 'Soap', '19:30', '20:00'),
      show('odd', 'Last', '20:00'),
    ]);
    expect(report).toMatchObject({ added: 4, rejected: [], warnings: [] });
    expect(await slotsOf('odd')).toEqual([
      '18:00-19:30 Open',
      '19:30-20:00 Bulletin',
      '19:30-20:00 Soap',
      '20:00-21:00 Last',
    ]);
    await load([show('odd', 'Next file', '22:15', '23:00')]);
    expect(await slotsOf('odd')).toContain('20:00-22:15 Last');
    expect(await channelOf('odd')).toEqual({
      id: 'odd',
      name: 'odd',
      number: expect.any(Number),
      logoUrl: '',
    });
  });

  it('honours the encoding, the language order and --time-zone, and fetches no DOCTYPE', async () => {
    const file = `<?xml version="1.0" encoding="ISO-8859-1"?><!DOCTYPE tv SYSTEM "http://${providerHost}/xmltv.dtd">
      <tv><programme channel="zone" start="203003102100"><title lang="fr">Cuisine</title><title lang="de-AT">Küche &lt;b&gt;</title>
      <desc>
        Two <![CDATA[& more]]>
        lines</desc><category>Transport</category></programme></tv>`;
    await send(Buffer.from(file, 'latin1'), { timeZone: 'Europe/Athens' });
    expect(await guideOf('zone')).toMatchObject([
      {
        title: 'Küche <b>',
        description: 'Two & more lines',
        start: '2030-03-10T19:00:00.000Z',
        isSport: false,
      },
    ]);
    expect(feed.requests).toEqual([]);
  });

  it("takes a web script's slips in escaping, wherever a chunk of the file ends", async () => {
    const title = 'R&B &amp; Caf&eacute;\x1a &amp;#34;Live&#x22; <![CDATA[Q&A]]>';
    const programme = (index: number) =>
      `<programme channel="A&E" start="${2030_03_10_00_00 + Math.floor(index / 60) * 100 + (index % 60)}"><title>${title}</title><desc>${'&nbsp;&amp;'.repeat(index % 90)}</desc></programme>`;
    const channel = '<channel id="A&#38;E"><icon src="https://logos.example/?a=1&copy=2"/></channel>';
    await send(`<tv>${channel}${Array.from({ length: 1400 }, (_, index) => programme(index)).join('')}</tv>`);
    const guide = await guideOf('A%26E');
    expect(new Set(guide.map(({ title }) => title))).toEqual(new Set(['R&B & Café "Live" Q&A']));
    expect(guide.map(({ description }) => description).join('')).toMatch(/^[ &]+$/);
    expect(await channelOf('A&E')).toMatchObject({ logoUrl: 'https://logos.example/?a=1&copy=2' });
  });

  const whole = toXmltv([], [show('safe', 'Replacement', '20:00', '21:00')]);
  it.each([
    ['no programmes', '<tv></tv>', /no programmes/],
    ['only channels', '<tv><channel id="safe"/></tv>', /no programmes/],
    ['a missing end', whole.replace('</tv>', ''), /cut off/],
    ['a cut-off gzip stream', gzipSync(whole).subarray(0, -10), /cut off/],
    ['another root', '<html><body>Sign in</body></html>', /not XMLTV/],
    ['an entity of its own', `<!DOCTYPE tv [<!ENTITY a "b">]><tv>&a;</tv>`, /undefined entity/],
    ['deep nesting', `<tv>${'<a>'.repeat(40)}`, /nested/],
    ['an endless element', `<tv><programme><desc>${'x'.repeat(1_200_000)}`, /larger than 1 MB/],
    [
      'a bad start',
      whole.replace(/start="[^"]*"/, 'start="tonight"'),
      /Row 3: start: "tonight" is not a time/,
    ],
  ])('refuses a file with %s, and the guide stays as it was', async (_name, file, message) => {
    await load([show('safe', 'Original', '20:00', '21:00')]);
    await expect(send(file)).rejects.toThrow(message);
    expect(await slotsOf('safe')).toEqual(['20:00-21:00 Original']);
  });

  it('will not undo the import of a channel that a later import uses', async () => {
    const first = await load([show('shared', 'Monday', '20:00', '21:00')]);
    await load([show('shared', 'Tuesday', '20:00', '21:00', 11)]);
    await expect(undoImport(server.admin, first.id)).rejects.toThrow(/later import/);
    expect(await guideOf('shared')).toHaveLength(2);
  });
});

describe('channels and films', () => {
  it("keeps staff's name and number when the feed comes again", async () => {
    const file = toXmltv([{ id: 'ours', name: 'FEED NAME' }], [show('ours', 'News', '20:00', '21:00')]);
    await send(file);
    await importRecords(server.admin, 'channels', [{ id: 'ours', number: 7, name: 'Our Name' }]);
    await send(file);
    expect(await channelOf('ours')).toMatchObject({ number: 7, name: 'Our Name' });
    const numbers = (await get('/channels')).items.map(({ number }) => number);
    expect(numbers).toEqual(numbers.toSorted((a, b) => a - b));
  });

  it('keeps the number that it gave a channel, until staff give it to another', async () => {
    await load([show('spare', 'News', '20:00', '21:00')]);
    const { number } = await channelOf('spare');
    await importRecords(server.admin, 'channels', [{ id: 'high', number: 900, name: 'High' }]);
    expect(await channelOf('spare')).toMatchObject({ number });
    await importRecords(server.admin, 'channels', [{ id: 'high', number, name: 'High' }]);
    const numbers = (await get('/channels')).items.map((channel) => channel.number);
    expect(numbers.filter((each) => each === number)).toHaveLength(1);
  });

  it('takes the templates, and lists the latest film first', async () => {
    for (const kind of ['channels', 'movies']) {
      await importFile(server.admin, kind, await readFile(packagePath(`docs/templates/${kind}.csv`)));
    }
    await importFile(server.admin, 'movies', 'Title;Available from\nNo Id;01.01.2026');
    expect(await channelOf('kueche.example')).toMatchObject({ number: 50, name: 'Küche & Co' });
    expect((await get('/movies')).items).toMatchObject([
      { id: 'ppv-1002', posterUrl: '', availableFrom: '2027-02-03' },
      {
        id: 'ppv-1001',
        title: 'Neon Harbour',
        price: '4.99',
        currency: 'EUR',
        watchUrl: expect.stringMatching(/^https:/),
      },
      { id: 'No Id', synopsis: '' },
    ]);
  });

  it('rejects a poster that is not a picture address', async () => {
    const film = { title: 'X', availableFrom: '2027-01-01', posterUrl: 'javascript:alert(1)' };
    await expect(importRecords(server.admin, 'movies', [film])).rejects.toThrow(/address of a picture/);
  });
});

describe('reading the guide', () => {
  it("lists a programme across the operator's midnight on both days", async () => {
    await load([show('night', 'Across', '22:30', '23:30', 20)]);
    for (const day of ['20', '21'])
      expect((await get(`/guide/2030-03-${day}`)).items).toMatchObject([{ title: 'Across' }]);
    expect((await get('/guide/2030-03-22')).items).toEqual([]);
  });

  it('pages through sport that has not ended', async () => {
    const heats = Array.from({ length: 2002 }, (_, index) => {
      const start = at('00:00', 25) + index * 60_000;
      return {
        channel: 'sport',
        title: `Heat ${index}`,
        category: 'Sports event',
        start,
        stop: start + 60_000,
      };
    });
    await load(heats);
    server.clock.set(new Date(at('00:01', 25)));
    const first = await get('/sports');
    const rest = await get(`/sports?cursor=${first.next}`);
    expect([...first.items, ...rest.items].map(({ title }) => title)).toEqual(
      heats.slice(1).map(({ title }) => title),
    );
    expect(rest.next).toBeUndefined();
  });

  it('searches what is still to come, whatever the case, accents and word order', async () => {
    server.clock.set(new Date(at('12:00', 15)));
    const search = async (q: string) => (await get(`/programmes/search?q=${encodeURIComponent(q)}`)).items;
    expect(await search('cafe')).toEqual([]);
    await load([
      show('find', 'Café Society', '10:00', '11:00', 15),
      show('find', 'Café Society', '20:00', '21:00', 15),
    ]);
    expect(await search('SOC cafe')).toMatchObject([{ start: '2030-03-15T20:00:00.000Z' }]);
    expect(await search('%')).toEqual([]);

    await send(`<tv><channel id="find"><display-name>Köln TV</display-name></channel>
      <programme channel="find" start="203003152100"><title>Spider-Man</title></programme>
      <programme channel="find" start="203003152200"><title>Derby</title><category>Sports</category><category>Soccer</category></programme></tv>`);
    const titles = async (q: string) => (await search(q)).map(({ title }) => title);
    expect(
      await Promise.all(['spiderman', 'spidreman', 'football', 'koeln derby', 'koeln'].map(titles)),
    ).toEqual([
      ['Spider-Man'],
      ['Spider-Man'],
      ['Derby'],
      ['Derby'],
      ['Café Society', 'Spider-Man', 'Derby'],
    ]);
  });

  it.each([
    ['/channels/none/programmes', 404],
    ['/channels/safe/programmes?from=2030-03-01T00:00:00+01:00&to=2030-03-02T00:00:00Z', 200],
    ['/channels/safe/programmes?from=2030-03-01T00:00:00Z&to=2030-04-02T00:00:00Z', 422],
    ['/channels/safe/programmes?from=2030-03-02T00:00:00Z&to=2030-03-01T00:00:00Z', 422],
    ['/channels/safe/programmes?from=tomorrow', 422],
    ['/guide/0000-01-01', 422],
    ['/programmes?ids=1,x', 422],
    ['/sports?cursor=x', 422],
  ])('answers %s with %i', async (path, status) => {
    await load([show('safe', 'Original', '20:00', '21:00')]);
    expect((await server.call('GET', `/v1${path}`)).status).toBe(status);
  });
});

describe('jobs', () => {
  it('imports the feed past a bad entry, and keeps the guide when the provider fails', async () => {
    const file = toXmltv([], [show('feed', 'Fetched', '20:00', '21:00')]);
    feed.body = gzipSync(file.replace('</tv>', '<programme channel="feed" start="?"/></tv>'));
    await fetchListings.run(server.context, {});
    expect(feed.requests.at(-1)).toEqual({ url: '/epg.gz', login: `Basic ${btoa('me:p@ss')}` });

    feed.status = 503;
    await expect(fetchListings.run(server.context, {})).rejects.toThrow('answered 503');
    Object.assign(feed, { status: 200, body: Buffer.from('<tv></tv>') });
    await expect(fetchListings.run(server.context, {})).rejects.toThrow('no programmes');
    expect(await slotsOf('feed')).toEqual(['20:00-21:00 Fetched']);
  });

  it("follows the provider's redirect, but not to another host without TLS", async () => {
    Object.assign(feed, {
      movedTo: '/today.xml',
      body: Buffer.from(toXmltv([], [show('moved', 'There', '20:00', '21:00')])),
    });
    await fetchListings.run(server.context, {});
    expect(await slotsOf('moved')).toEqual(['20:00-21:00 There']);
    feed.movedTo = `http://${providerHost.replace('127.0.0.1', 'localhost')}/today.xml`;
    await expect(fetchListings.run(server.context, {})).rejects.toThrow('redirects to http');
    feed.movedTo = '';
  });

  it('is on the schedule, and runs from the queue', async () => {
    feed.body = Buffer.from(toXmltv([], [show('queued', 'Queued', '20:00', '21:00')]));
    const { rows } = await sql`select cron from pgboss.schedule where name = ${fetchListings.name}`.execute(
      server.context.db,
    );
    expect(rows).toEqual([{ cron: '23 */3 * * *' }]);
    await server.context.jobs.enqueue(server.context.db, fetchListings, {});
    await expect.poll(() => channelOf('queued')).toBeDefined();
  });

  it('drops programmes over two weeks old, and channels that are left with none', async () => {
    await load([
      show('aged', 'Old', '20:00', '21:00', 10),
      show('aged', 'Recent', '20:00', '21:00', 12),
      show('gone', 'Old', '20:00', '21:00', 10),
    ]);
    server.clock.set(new Date(at('12:00', 25)));
    await pruneListings.run(server.context, {});
    expect(await slotsOf('aged')).toEqual(['20:00-21:00 Recent']);
    expect(await channelOf('gone')).toBeUndefined();
  });
});
