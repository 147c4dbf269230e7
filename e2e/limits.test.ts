import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { request, type ClientRequest } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { zipSync } from 'fflate';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { DEMO_PASSWORD } from '../sandbox/demo/people';
import { DEMO_MAILBOX, startMailbox, type Mailbox } from '../sandbox/stand-ins/mailbox';
import { importRecords } from '../server/cli/import-client';
import { MEGABYTE } from '../src/shared/limits';
import { ADMIN_TOKEN, BUILT_SERVER, spawnServe, startServe, type Serve } from './faults/serve';

// One production server with a small heap: what is over a limit must be refused before it is held.

const HEAP_MEGABYTES = 256;
const folder = mkdtempSync(join(tmpdir(), 'telecare-limits-'));
let server: Serve;
let mailbox: Mailbox;
let tokens: Record<string, string>;
let slowSignIn: ReturnType<typeof begin>;

/** Sends the head of a request. The body is the caller's to write, or to hold back. */
function begin(route: string, token: string | undefined, headers: Record<string, string | number> = {}) {
  const [method, path] = route.split(' ');
  let outgoing: ClientRequest;
  const answer = new Promise<Record<string, unknown>>((resolve, reject) => {
    const all = {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    };
    outgoing = request(server.url + path, { method, headers: all, agent: false }, (reply) => {
      json(reply)
        .catch(() => ({ status: reply.statusCode }))
        .then(resolve)
        .finally(() => outgoing.destroy());
    });
    outgoing.on('error', reject).flushHeaders();
  });
  answer.catch(() => undefined);
  return { outgoing, answer };
}

function send(route: string, token: string | undefined, body: string | Uint8Array) {
  const { outgoing, answer } = begin(route, token, { 'content-length': Buffer.byteLength(body) });
  outgoing.end(body);
  return answer;
}

beforeAll(async () => {
  mailbox = await startMailbox({ empty: true, now: () => new Date(), print() {}, admin: () => server.admin });
  const settings = { ...mailbox.settings, TELECARE_PUBLIC_URL: 'https://care.operator.example' };
  server = await startServe({ dataDir: join(folder, 'data'), heapMegabytes: HEAP_MEGABYTES, settings });
  // Begun here, so that its time runs out while the other tests run.
  slowSignIn = begin('POST /v1/session', undefined, { 'content-length': 100 });
  slowSignIn.outgoing.write('{"username":');

  const login = { username: 'ann', password: 'a password for tests' };
  await importRecords(server.admin, 'customers', [{ username: login.username, name: 'Ann' }]);
  await server.admin.put('/customers/ann/password', login);
  const customer = (await server.call('POST', '/v1/session', { body: login })).body.accessToken;
  const mail = await server.call('POST', '/v1/mail/session', { token: customer, body: DEMO_MAILBOX });
  tokens = { admin: ADMIN_TOKEN, customer, mailbox: mail.body.accessToken };
});
afterEach(async () => expect((await server.call('GET', '/readyz')).status).toBe(200));
afterAll(async () => {
  await Promise.all([server?.kill(), mailbox?.close()]);
  rmSync(folder, { recursive: true });
});

describe('request bodies', () => {
  test('every route that takes one refuses an oversized one unread', async () => {
    const { paths } = (await server.call('GET', '/openapi.json')).body;
    const answers = {};
    for (const [path, methods] of Object.entries(paths)) {
      for (const [method, { security }] of Object.entries(methods)) {
        if (method === 'get') continue;
        const route = `${method.toUpperCase()} ${path.replace('{kind}', 'faqs').replace(/\{\w+\}/g, '1')}`;
        const size = (path.startsWith('/admin/v1/imports/{kind}') ? 2049 : 16) * MEGABYTE;
        const token = tokens[Object.keys(security[0] ?? {})[0]];
        answers[route] = (await begin(route, token, { 'content-length': size }).answer).status;
      }
    }
    expect(Object.keys(answers).length).toBeGreaterThan(50);
    // These two are not for an account's owner, who is turned away sooner still.
    expect(Object.fromEntries(Object.entries(answers).filter(([, status]) => status !== 413))).toEqual({
      'POST /v1/services/1/wish': 403,
      'DELETE /v1/membership': 403,
    });
  });

  test('one that states no length is refused when it passes the limit', async () => {
    const { outgoing, answer } = begin('POST /v1/session', undefined);
    outgoing.write(' '.repeat(256 * 1024 + 1));
    expect(await answer).toMatchObject({ status: 413, detail: 'This is over the limit of 262144 bytes.' });
  });

  test('deep JSON, and JSON of very many values, is refused unparsed', async () => {
    const deep = `{"answer":${'['.repeat(100_000)}${']'.repeat(100_000)}}`;
    expect((await send('POST /admin/v1/records/faqs', ADMIN_TOKEN, deep)).detail).toMatch('32 levels deep');
    const many = `{"attachments":[${'{},'.repeat(5_000_000)}{}]}`;
    expect((await send('POST /v1/mail/messages', tokens.mailbox, many)).detail).toMatch(
      'more than 50000 values',
    );
  });

  test('large ones share a budget, which is free again when their senders leave', async () => {
    const upload = () => begin('POST /v1/mail/messages', tokens.mailbox, { 'content-length': 15 * MEGABYTE });
    const uploads = Array.from({ length: 7 }, upload);
    expect(await Promise.race(uploads.map(({ answer }) => answer))).toMatchObject({
      status: 503,
      code: 'busy',
    });
    const mail = { to: [DEMO_MAILBOX.username], subject: 'Hello', body: 'A small one still passes.' };
    const post = (body) => server.call('POST', '/v1/mail/messages', { token: tokens.mailbox, body });
    expect((await post(mail)).status).toBe(200);

    for (const { outgoing } of uploads) outgoing.destroy();
    const attachments = [{ name: 'largest.bin', data: Buffer.alloc(10 * MEGABYTE).toString('base64') }];
    await expect.poll(() => post({ ...mail, attachments }).then(({ status }) => status, String)).toBe(200);
  });

  test('overlong headers are refused', async () => {
    expect((await server.call('GET', '/v1/faqs', { headers: { 'x-long': 'a'.repeat(17_000) } })).status).toBe(
      431,
    );
  });
});

describe('imported files', () => {
  /** Gzip members may follow one another, so gigabytes are packed in a moment. */
  const inflating = (start: string, megabyte: string, times: number) =>
    Buffer.concat([gzipSync(start), ...Array(times).fill(gzipSync(megabyte))]);
  const letters = 'a'.repeat(MEGABYTE);
  const workbook = (sheet: string) =>
    zipSync({ 'xl/worksheets/sheet1.xml': Buffer.from(sheet) }, { level: 1 });
  const entities = Array.from({ length: 10 }, (_, n) => `<!ENTITY e${n + 1} "${`&e${n};`.repeat(10)}">`).join(
    '',
  );
  const shared = Object.fromEntries(Array.from({ length: 20 }, (_, n) => [`column${n}`, n]));

  test.each([
    ['a line of 5 GB', 'customers', () => inflating('username,name\nann,', letters, 5000), /1 MB/],
    [
      'a quote that never ends',
      'customers',
      () => inflating('username,name\nann,"', 'a\n'.repeat(MEGABYTE / 2), 5000),
      /1 MB/,
    ],
    [
      'a line of 5 GB of commas',
      'customers',
      () => inflating('username,name\nann,Ann\nbob,', ','.repeat(MEGABYTE), 5000),
      /1 MB|columns/,
    ],
    ['JSON of 5 GB', 'customers', () => inflating('[{"name":"', letters, 5000), /larger than 64 MB/],
    [
      'JSON of empty records',
      'customers',
      () => inflating('[', '{},'.repeat(300_000), 60),
      /5,000,000 values/,
    ],
    ['deep JSON', 'shops', () => inflating('[{"a":', '['.repeat(MEGABYTE), 30), /32 levels/],
    [
      'JSON whose lines multiply its values',
      'bills',
      () => JSON.stringify([{ ...shared, lines: Array(300_000).fill({}) }]),
      /5,000,000 values/,
    ],
    [
      'a workbook that unpacks to 80 MB',
      'customers',
      () => workbook(letters.repeat(80)),
      /larger than 64 MB/,
    ],
    [
      'a workbook of very many parts',
      'customers',
      () =>
        zipSync(
          Object.fromEntries(Array.from({ length: 10_001 }, (_, n) => [`${n}.xml`, new Uint8Array()])),
          { level: 0 },
        ),
      /10,000 parts/,
    ],
    [
      'a workbook with one far cell',
      'customers',
      () => workbook('<sheetData><c r="XFD1048576"><v>1</v></c></sheetData>'),
      /10,000,000 cells/,
    ],
    [
      'XML with an element of 5 GB',
      'listings',
      () => inflating('<tv><programme><title>', letters, 5000),
      /larger than 1 MB/,
    ],
    ['deep XML', 'listings', () => inflating('<tv>', '<a>'.repeat(300_000), 100), /32 levels/],
    [
      'XML whose entities multiply',
      'listings',
      () => `<!DOCTYPE tv [<!ENTITY e0 "a">${entities}]><tv><channel id="&e10;"/></tv>`,
      /undefined entity/,
    ],
  ])('%s is refused', async (_name, kind, file, reason) => {
    expect((await send(`POST /admin/v1/imports/${kind}`, ADMIN_TOKEN, file())).detail).toMatch(reason);
  });
});

describe('telecare serve', () => {
  test('has no demo account, no stand-in and no default token', async () => {
    const body = { username: 'demo', password: DEMO_PASSWORD };
    expect((await server.call('POST', '/v1/session', { body })).status).toBe(401);
    for (const path of ['/checkout/tr_1', '/v2/payments', '/webhook', '/token']) {
      expect((await server.call('POST', path)).status).toBe(404);
    }
    for (const token of [undefined, 'undefined']) {
      expect((await server.call('GET', '/metrics', { token })).status).toBe(401);
    }
    const tokenless = spawnServe({
      dataDir: join(folder, 'tokenless'),
      settings: { TELECARE_ADMIN_TOKEN: '' },
    });
    await expect(tokenless.ready.finally(tokenless.kill)).rejects.toThrow('TELECARE_ADMIN_TOKEN must be set');
  });

  test('loads none of the sandbox', () => {
    const read = (name: string) => readFileSync(join(BUILT_SERVER, name), 'utf8');
    const loaded = new Set(['telecare.js']);
    for (const name of loaded) {
      for (const [, next] of read(name).matchAll(/["']\.\/([\w.-]+\.js)["']/g)) {
        if (!/^(demo-server|rehearsal)/.test(next)) loaded.add(next);
      }
    }
    const sources = [...loaded].flatMap((name) => read(name).match(/^\/\/ \w+\/\S+\.ts$/gm) ?? []);
    expect(sources).toContain('// server/server.ts');
    expect(sources.filter((source) => /sandbox|testing/.test(source))).toEqual([]);
  });

  test('sends a strict policy with its page, and safe headers with everything', async () => {
    const page = await server.call('GET', '/');
    expect(page.headers.get('content-security-policy').split('; ')).toEqual(
      expect.arrayContaining([
        ...['default-src', 'script-src', 'connect-src', 'base-uri', 'form-action'].map(
          (name) => `${name} 'self'`,
        ),
        "object-src 'none'",
        "frame-ancestors 'none'",
      ]),
    );
    for (const { headers } of [
      page,
      await server.call('GET', '/ngsw-worker.js'),
      await server.call('GET', '/v1/faqs'),
      await server.call('GET', '/v1/bills'),
    ]) {
      expect(Object.fromEntries(headers)).toMatchObject({
        'strict-transport-security': 'max-age=31536000; includeSubDomains',
        'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
        'x-content-type-options': 'nosniff',
        'referrer-policy': 'strict-origin',
      });
    }
  });
});

test('a body that stops coming is refused', async () => {
  expect(await slowSignIn.answer).toMatchObject({ status: 408, code: 'too-slow' });
});
