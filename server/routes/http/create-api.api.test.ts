import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { emitEvent } from '../../services/events/events';
import { touchContent } from '../../storage/content-versions.queries';
import { copyRows } from '../../storage/copy-rows';
import { jsonb } from '../../storage/database';
import { OVERLOADED, STRAINED } from '../../storage/strain';
import { callAt } from '../../testing/call';
import { useTestServer } from '../../testing/test-server';
import { Refusal } from '../../utils/refusal';
import { createApi } from './create-api';
import { sendPublic } from './send-encoded';

const server = useTestServer({ settings: { TELECARE_MAX_REQUESTS: '10' } });
const stuck: (() => void)[] = [];
const runs = { writes: 0, builds: 0 };
let api, url;

beforeAll(async () => {
  api = await createApi(server.context, [
    (routes, context) => {
      const schema = { body: z.object({ text: z.string() }), response: { 200: z.object({ run: z.int() }) } };
      routes.post('/v1/notes', { config: { access: 'customer' }, schema }, async ({ body }) => {
        const run = ++runs.writes;
        await sql`select pg_sleep(0.05)`.execute(context.db);
        if (body.text === 'refuse') throw new Refusal('conflict', 'no', 'No');
        if (body.text === 'crash') throw new Error('a fault about someone@example.test');
        return { run, secret: 'not in the contract' };
      });
      routes.get(
        '/v1/stuck',
        { config: { access: 'public' } },
        () => new Promise((resolve) => stuck.push(() => resolve({}))),
      );
      routes.get('/v1/long', { config: { access: 'public' } }, () => ({ text: 'ü'.repeat(5000) }));
      routes.get('/v1/things', { config: { access: 'public' } }, (_request, reply) =>
        sendPublic(context, reply, { content: 'things' }, async () => ({ build: ++runs.builds })),
      );
    },
  ]);
  url = await api.listen({ host: '127.0.0.1', port: 0 });
});
afterAll(() => api.close());

const write = (token, text, key) =>
  callAt(url, 'POST', '/v1/notes', { token, body: { text }, headers: { 'idempotency-key': key } });

describe('Idempotency-Key', () => {
  test('simultaneous and later repeats get the one reply, for that customer alone', async () => {
    const [a, b] = [await server.addCustomer(), await server.addCustomer()];
    const run = runs.writes + 1;
    const replies = await Promise.all(Array.from({ length: 8 }, () => write(a.token, 'hello', 'k1')));
    expect(replies.map(({ body }) => body)).toEqual(Array(8).fill({ run }));
    expect((await write(a.token, 'hello', 'k1')).headers.get('idempotent-replayed')).toBe('true');
    expect((await write(a.token, 'other', 'k1')).body.code).toBe('idempotency-key-reused');
    expect((await write(b.token, 'hello', 'k1')).body).toEqual({ run: run + 1 });
  });

  test('a refused write may try again with its key', async () => {
    const { token } = await server.addCustomer();
    expect((await write(token, 'refuse', 'k2')).status).toBe(409);
    expect((await write(token, 'better', 'k2')).status).toBe(200);
  });
});

test('a route without an access rule stops the server from starting', async () => {
  const open = (routes) => void routes.get('/v1/open', () => 'hello');
  await expect(createApi(server.context, [open])).rejects.toThrow('does not say who may call it');
});

test('bad requests and faults are problem documents that give nothing away', async () => {
  const { token } = await server.addCustomer();
  const post = (body) =>
    fetch(`${url}/v1/notes`, {
      method: 'POST',
      body,
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    }).then((response) => response.json());
  expect(await post('{"text":')).toMatchObject({ status: 400, code: 'bad-request' });
  expect(await post('')).toMatchObject({ status: 422, code: 'invalid' });
  expect(await post(JSON.stringify({ text: 'x'.repeat(300_000) }))).toMatchObject({
    status: 413,
    code: 'too-large',
  });
  const fault = await post('{"text":"crash"}');
  expect(fault).toMatchObject({ status: 500, code: 'unexpected' });
  expect(JSON.stringify(fault) + server.logs.join()).not.toContain('someone@');
  expect((await server.call('GET', '/v1/nothing')).headers.get('content-type')).toMatch(
    'application/problem+json',
  );
});

test('a public list is built once for each version, compressed, and answers 304', async () => {
  const get = (headers) => callAt(url, 'GET', '/v1/things', { headers });
  const [first, second] = await Promise.all([
    get({ 'accept-encoding': 'br' }),
    get({ 'accept-encoding': 'gzip, br;q=0' }),
  ]);
  expect([first.body, second.body]).toEqual([{ build: 1 }, { build: 1 }]);
  expect([first, second].map(({ headers }) => headers.get('content-encoding'))).toEqual(['br', 'gzip']);
  const known = { 'if-none-match': first.headers.get('etag') };
  expect((await get(known)).status).toBe(304);
  await touchContent(server.context.db, 'things');
  await expect.poll(async () => (await get(known)).body).toEqual({ build: 2 });
});

test('an overloaded route sheds with 503, leaves the others alone, and recovers', async () => {
  const waiting = Array.from({ length: 10 }, () => callAt(url, 'GET', '/v1/stuck'));
  await expect.poll(() => stuck.length).toBe(10);
  const shed = await callAt(url, 'GET', '/v1/stuck');
  expect([shed.status, shed.headers.get('retry-after')]).toEqual([503, '2']);
  expect((await callAt(url, 'GET', '/v1/things')).status).toBe(200);
  for (const release of stuck.splice(0)) release();
  await Promise.all(waiting);
  const later = callAt(url, 'GET', '/v1/stuck');
  await expect.poll(() => stuck.length).toBe(1);
  stuck[0]();
  expect((await later).status).toBe(200);
});

test("the phone apps' origins may call with a token, and no other", async () => {
  const allowed = async (origin) => {
    const headers = { origin, 'access-control-request-method': 'DELETE' };
    return (await server.call('OPTIONS', '/v1/session', { headers })).headers;
  };
  for (const origin of ['capacitor://localhost', 'https://localhost']) {
    const headers = await allowed(origin);
    expect(headers.get('access-control-allow-origin')).toBe(origin);
    expect(headers.get('access-control-allow-methods')).toContain('DELETE');
    expect(headers.get('access-control-allow-headers')).toContain('authorization');
  }
  expect((await allowed('https://elsewhere.example')).get('access-control-allow-origin')).toBeNull();
});

test.each(['/v1/status', '/v1/bills', '/v1/nothing'])(
  'only the apps may read the reply to %s',
  async (path) => {
    const headersFor = async (origin) => (await server.call('GET', path, { headers: { origin } })).headers;
    for (const origin of ['capacitor://localhost', 'https://localhost']) {
      const headers = await headersFor(origin);
      expect(headers.get('access-control-allow-origin')).toBe(origin);
      expect(headers.get('access-control-expose-headers')).toBe(
        'etag, retry-after, content-disposition, date',
      );
    }
    const headers = await headersFor('https://localhost.elsewhere.example');
    expect(headers.get('access-control-allow-origin')).toBeNull();
    expect(headers.get('vary')).toContain('Origin');
    expect(headers.get('x-content-type-options')).toBe('nosniff');
  },
);

test('health checks answer, and OpenAPI says who may call each route', async () => {
  for (const path of ['/healthz', '/readyz'])
    expect((await server.call('GET', path)).body).toEqual({ status: 'ok' });
  const { paths } = (await server.call('GET', '/openapi.json')).body;
  expect(paths['/v1/session'].post.security).toEqual([]);
  expect(paths['/v1/session'].delete.security).toEqual([{ customer: [] }]);
  expect(paths['/admin/v1/tokens'].get.security).toEqual([{ admin: ['system'] }]);
});

test('admin tokens are named, scoped and revocable, and their writes are audited', async () => {
  const { username } = await server.addCustomer();
  const token = (await server.telecare(['token', 'create', 'crm', 'customers'])).stdout.trim();
  const path = `/admin/v1/customers/${username}/password`;
  const setPassword = () => server.call('PUT', path, { token, body: { password: 'set by the crm' } });
  expect((await setPassword()).status).toBe(204);
  expect((await server.call('GET', '/admin/v1/tokens', { token })).status).toBe(403);
  await expect
    .poll(() => server.logs.map((line) => JSON.parse(line)))
    .toContainEqual(expect.objectContaining({ level: 30, status: 403, staff: 'crm' }));
  expect((await server.admin.get('/audit-log?limit=1')).items).toMatchObject([
    { tokenName: 'crm', method: 'PUT', path, status: 204 },
  ]);
  await server.admin.delete('/tokens/crm');
  expect((await setPassword()).status).toBe(401);

  const keeper = await server.admin.post('/tokens', { name: 'keeper', scopes: ['system'] });
  const wider = { name: 'wider', scopes: ['billing'] };
  expect((await server.call('POST', '/admin/v1/tokens', { token: keeper.token, body: wider })).status).toBe(
    403,
  );
  expect(await server.admin.all('/audit-log?limit=2')).toEqual((await server.admin.get('/audit-log')).items);
});

test('an event is signed, retried until taken, and never sent for a transaction that rolled back', async () => {
  const { context, sandbox } = server;
  const refusals = [500];
  sandbox.backOffice.refuse = () => refusals.pop();
  const lost = context.db.transaction().execute(async (trx) => {
    await emitEvent(context, trx, 'test.lost', {});
    throw new Error('roll back');
  });
  await expect(lost).rejects.toThrow();
  await context.db.transaction().execute((trx) => emitEvent(context, trx, 'test.kept', { list: [1] }));
  await expect
    .poll(() => sandbox.backOffice.received)
    .toMatchObject([{ type: 'test.kept', data: { list: [1] } }]);
  expect(refusals).toEqual([]);
  await expect.poll(() => server.admin.all('/events?undelivered=true')).toEqual([]);
});

test('both databases give the same types, and load any text unchanged', async () => {
  const { db, engine } = server.context;
  const { rows } = await sql`select 9007199254740991::int8 as big, '2026-11-20'::date as day`.execute(db);
  expect(rows).toEqual([{ big: 9007199254740991, day: '2026-11-20' }]);
  const name = 'tab\t line\r\n \\N \\. Ελλάδα';
  await copyRows(engine, 'accounts', ['username', 'name', 'email'], [['copied', name, undefined]]);
  const copied = db.selectFrom('accounts').select(['name', 'email']).where('username', '=', 'copied');
  expect(await copied.execute()).toEqual([{ name, email: null }]);
});

test('a long reply is compressed for a client that takes brotli', async () => {
  for (const [accepted, encoding] of [
    ['gzip, br', 'br'],
    ['br;q=0', null],
  ]) {
    const reply = await fetch(`${url}/v1/long`, { headers: { 'accept-encoding': accepted } });
    expect(reply.headers.get('content-encoding')).toBe(encoding);
    expect(reply.headers.get('cache-control')).toBe('no-store');
    expect(await reply.json()).toEqual({ text: 'ü'.repeat(5000) });
  }
});

test('as the queue for the database grows, PDFs and jobs give way first, and paying and signing in never', async () => {
  const { token } = await server.addCustomer();
  const waiting = vi.spyOn(server.context.engine, 'waiting');
  async function refusedAt(length) {
    waiting.mockReturnValue(length);
    const routes = [
      'GET /v1/bills/1/pdf',
      'GET /v1/bills',
      'POST /v1/bills/1/payments',
      'POST /v1/session',
      'GET /readyz',
    ];
    const replies = await Promise.all(routes.map((route) => server.call(...route.split(' '), { token })));
    return routes.filter((_, index) => replies[index].status === 503);
  }
  expect(await refusedAt(STRAINED + 1)).toEqual(['GET /v1/bills/1/pdf']);
  expect(await refusedAt(OVERLOADED + 1)).toEqual(['GET /v1/bills/1/pdf', 'GET /v1/bills']);

  waiting.mockClear();
  await emitEvent(server.context, server.context.db, 'test.calm', {});
  const isDelivered = () => server.sandbox.backOffice.received.some(({ type }) => type === 'test.calm');
  await expect.poll(() => waiting.mock.calls.length, { timeout: 30_000 }).toBeGreaterThan(3);
  expect(isDelivered()).toBe(false);
  expect(await refusedAt(0)).toEqual([]);
  await expect.poll(isDelivered, { timeout: 30_000 }).toBe(true);
  waiting.mockRestore();

  const queued = Array.from({ length: 30 }, () => sql`select 1`.execute(server.context.db));
  await Promise.race(queued);
  expect(server.context.engine.waiting()).toBeGreaterThan(10);
  await Promise.all(queued);
});

test('times at the ends of the calendar are kept or refused, and break no list', async () => {
  const cursorOf = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');
  const staff = (method, path, body) =>
    server.call(method, `/admin/v1${path}`, { token: server.admin.token, body });
  const kept = ['1900-01-01T00:00:00Z', '9999-12-31T23:59:59Z'];
  const refused = ['0000-01-01T00:00:00Z', '0001-01-01T00:00:00+14:00', '9999-12-31T23:59:59-12:00'];
  for (const time of [...kept, ...refused]) {
    const replies = [
      await staff('POST', '/news', { topic: 'news', title: 'Far', body: 'Made up.', publishAt: time }),
      await staff('PUT', '/notices/far', { title: 'Far', services: ['mobile'], startsAt: time }),
      await staff('POST', '/mobile-sessions', {
        number: '+491713920011',
        address: '192.0.2.1',
        startedAt: time,
        expiresAt: time,
      }),
      await server.call('GET', `/v1/news?cursor=${cursorOf([time, 1])}`),
      await staff('GET', `/payments?from=2027-01-01&to=2027-01-02&cursor=${cursorOf([time, 1, 1])}`),
    ];
    for (const { status, body } of replies) {
      expect([time, status < 300 || status], JSON.stringify(body)).toEqual([
        time,
        kept.includes(time) || 422,
      ]);
    }
    const day = time.slice(0, 10);
    expect((await staff('GET', `/payments?from=${day}&to=${day}`)).status).toBeLessThan(500);
    expect((await staff('GET', '/notices')).status).toBe(200);
    for (const path of ['/v1/news', '/v1/status']) expect((await server.call('GET', path)).status).toBe(200);
  }
  expect(JSON.stringify(await server.admin.all('/news'))).toContain('9999-12-31T23:59:59.000Z');
});

test("--json spells out a text's control characters, and means the same", async () => {
  const title = 'Bill\u009b2J \u202efdp.exe';
  const event = {
    messageId: crypto.randomUUID(),
    type: 'test.text',
    data: jsonb({ title }),
    createdAt: new Date(),
  };
  await server.context.db.insertInto('events').values(event).execute();
  const { stdout } = await server.telecare(['events', 'undelivered', '--json']);
  expect(stdout).not.toMatch(/[\u009b\u202e]/);
  expect(JSON.parse(stdout)[0].data).toEqual({ title });
});
