import { sql } from 'kysely';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { releaseNews } from '../services/news/archive';
import { tidyPushTokens } from '../services/push/push-tokens';
import { pushNews } from '../services/news/push';
import { silenceThePast } from '../storage/notifications/writing.queries';
import { useTestServer } from '../testing/test-server';
import { after, DAY, HOUR } from '../utils/durations';

const server = useTestServer();
afterEach(() => server.clock.reset());

const publish = (item = {}) =>
  server.admin.post('/news', { topic: 'news', title: 'Title', body: 'Body', ...item });
const archive = async (query = '') => (await server.call('GET', `/v1/news${query}`)).body;
const archivedIds = async () => (await archive()).items.map(({ id }) => id);
const pushesOf = (id) => server.sandbox.fcm.sent.filter(({ data }) => data.id === id);
const staffView = async (id) => (await server.admin.all('/news')).find((item) => item.id === id);
const register = (token, topics) => server.call('PUT', '/v1/devices', { body: { token, topics } });
const topicsOf = (token) => [...(server.sandbox.fcm.subscriptions.get(token) ?? [])].sort();
const knownTokens = async () =>
  (await server.context.db.selectFrom('pushTokens').selectAll().execute()).map(({ token }) => token);

async function waitingPush(id) {
  const { rows } = await sql`
    select state, extract(epoch from start_after - created_on)::int as wait from pgboss.job
    where name = 'push-news' and data->>'id' = ${id} and state in ('created', 'retry') and start_after > now()
  `.execute(server.context.db);
  return rows[0];
}

test('a 5,000-character Greek item is pushed within the byte limit, and opens whole', async () => {
  const body = 'Καλημέρα σας.'.repeat(400).slice(0, 5000);
  const args = [
    '--topic',
    'offers',
    '--title',
    'Νέα',
    '--body',
    '-',
    '--url',
    'https://a.example/x',
    '--json',
  ];
  const { id } = JSON.parse((await server.telecare(['news', 'publish', ...args], body)).stdout);
  await expect
    .poll(() => pushesOf(id))
    .toMatchObject([{ topic: 'offers', data: { title: 'Νέα', url: 'https://a.example/x' } }]);
  expect((await server.call('GET', `/v1/news/${id}`)).body.body).toBe(body);
  await expect.poll(async () => (await staffView(id)).pushedAt).toBeDefined();
  await pushNews.run(server.context, { id: Number(id) });
  expect(pushesOf(id)).toHaveLength(1);
});

test('a scheduled item stays out of the archive until its time, and a withdrawn one for good', async () => {
  const soon = await publish({ publishAt: after(new Date(), 1500).toISOString() });
  const withdrawn = await publish({ publishAt: after(new Date(), HOUR).toISOString() });
  expect(await archivedIds()).not.toContain(withdrawn.id);
  await server.admin.delete(`/news/${withdrawn.id}`);
  await releaseNews.run(server.context, { id: Number(withdrawn.id) });
  await expect.poll(() => pushesOf(soon.id)).toHaveLength(1);
  await expect.poll(archivedIds).toContain(soon.id);
  expect(await archivedIds()).not.toContain(withdrawn.id);
  expect(pushesOf(withdrawn.id)).toEqual([]);
  await server.admin.delete(`/news/${soon.id}`);
  expect((await server.call('GET', `/v1/news/${soon.id}`)).status).toBe(404);
});

test('an item whose time came before a restore is in the archive, and is not pushed again', async () => {
  const { db } = server.context;
  const { id, publishAt } = await publish({ publishAt: after(new Date(), HOUR).toISOString() });
  server.clock.advance(2 * HOUR);
  await silenceThePast(db, server.clock.now());
  onTestFinished(
    async () => void (await db.updateTable('notificationSetup').set({ silentBefore: null }).execute()),
  );
  for (const job of [releaseNews, pushNews]) await job.run(server.context, { id: Number(id) });
  expect(await staffView(id)).toMatchObject({ state: 'published', publishAt });
  expect(pushesOf(id)).toEqual([]);
  await server.admin.delete(`/news/${id}`);
});

test('a correction shows in the archive and is not pushed, and a scheduled item can be put off', async () => {
  const { id } = await publish({ title: 'Tpyo', url: 'https://a.example' });
  await expect.poll(() => pushesOf(id)).toHaveLength(1);
  expect((await server.telecare(['news', 'correct', id, '--title', 'Typo', '--url', ''])).code).toBe(0);
  const [item] = (await archive()).items;
  expect([item.title, item.body, item.url]).toEqual(['Typo', 'Body', undefined]);
  const patch = (newsId, change) => server.admin.send('PATCH', `/news/${newsId}`, change);
  await expect(patch(id, { topic: 'offers' })).rejects.toThrow(/is published/);
  await expect(patch(id, { titel: 'Typo' })).rejects.toThrow();

  const later = await publish({ publishAt: after(new Date(), HOUR).toISOString() });
  await patch(later.id, { publishAt: after(new Date(), DAY).toISOString() });
  await releaseNews.run(server.context, { id: Number(later.id), at: later.publishAt });
  expect((await server.admin.get(`/news/${later.id}`)).state).toBe('scheduled');
  await patch(later.id, { publishAt: new Date().toISOString() });
  await expect.poll(() => pushesOf(later.id)).toHaveLength(1);
  expect(pushesOf(id)).toHaveLength(1);
});

test("a push follows FCM's retry rules", async () => {
  async function pushWith(fault) {
    server.sandbox.fcm.faults.push(fault);
    const { id } = await publish();
    await expect.poll(async () => (await staffView(id)).pushError).toMatch(String(fault.status));
    return id;
  }
  const told = await pushWith({ status: 429, retryAfter: 600 });
  await expect.poll(async () => (await waitingPush(told))?.wait).toBeCloseTo(600, -2);
  const untold = await pushWith({ status: 429 });
  await expect.poll(async () => (await waitingPush(untold))?.wait).toBeCloseTo(60, -2);
  const refused = await pushWith({ status: 400 });
  expect(await waitingPush(refused)).toBeUndefined();
  const failed = await pushWith({ status: 500 });
  await expect.poll(async () => (await waitingPush(failed))?.state).toBe('retry');
  await pushNews.run(server.context, { id: Number(failed) });
  expect(pushesOf(failed)).toHaveLength(1);
  expect(await archivedIds()).toEqual(expect.arrayContaining([told, untold, refused, failed]));
  for (const id of [told, untold]) await server.admin.delete(`/news/${id}`);
});

test('the archive pages without gaps, and takes only web links', async () => {
  for (let n = 0; n < 3; n++) await publish();
  const first = await archive('?limit=2');
  const rest = await archive(`?cursor=${first.next}`);
  expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual(await archivedIds());
  await expect(publish({ url: 'javascript:alert(1)' })).rejects.toThrow(/url/);
});

test("subscriptions follow a device's last wish, and dead or forgotten tokens are dropped", async () => {
  await register('phone:1', ['offers', 'news', 'news']);
  await expect.poll(() => topicsOf('phone:1')).toEqual(['news', 'offers']);
  for (const topics of [[], ['offers'], ['news']]) await register('phone:1', topics);
  await expect.poll(() => topicsOf('phone:1')).toEqual(['news']);

  server.sandbox.fcm.unregistered.add('phone:gone');
  expect((await register('phone:gone', ['news'])).status).toBe(204);
  await expect.poll(knownTokens).toEqual(['phone:1']);
  expect((await register('..', ['news'])).status).toBe(422);

  server.clock.advance(271 * DAY);
  await tidyPushTokens.run(server.context, {});
  expect(await knownTokens()).toEqual([]);
});

test('a time without an offset is refused with an example', async () => {
  const body = { topic: 'news', title: 'Soon', body: 'Text', publishAt: '2099-03-01 09:00' };
  const reply = await server.call('POST', '/admin/v1/news', { token: server.admin.token, body });
  expect(reply.body.errors).toMatchObject([
    { field: 'publishAt', message: expect.stringContaining('T09:00:00+01:00') },
  ]);
});
