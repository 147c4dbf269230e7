import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { sql } from 'kysely';
import { PgBoss } from 'pg-boss';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { DEMO_MAILBOX } from '../sandbox/stand-ins/mailbox';
import { importRecords, undoImport } from '../server/cli/import-client';
import type { Context } from '../server/services/plumbing/context';
import { JOBS } from '../server/services/jobs';
import { addBill } from '../server/testing/test-bills';
import { addCustomer } from '../server/testing/test-customers';
import { plainMail } from '../server/testing/test-mail';
import { POSTGRES_BIN } from '../server/testing/cluster';
import { startServe } from './faults/serve';
import { startSite, type Site } from './faults/site';

/** A provider that takes connections and never says a word. */
async function startSilence(scheme: string) {
  const sockets = new Set<Socket>();
  const server = createServer((socket) => void sockets.add(socket.on('error', () => undefined)));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  /** From now on, too. */
  const hangUp = () => {
    server.on('connection', (socket) => socket.destroy());
    for (const socket of sockets) socket.destroy();
  };
  onTestFinished(() => (hangUp(), void server.close()));
  return { url: `${scheme}://127.0.0.1:${(server.address() as AddressInfo).port}`, sockets, hangUp };
}

describe.skipIf(!POSTGRES_BIN)('three processes on one PostgreSQL', () => {
  let site: Site;
  let context: Context;
  beforeAll(async () => {
    site = await startSite();
    context = { db: site.db, now: site.clock.now } as Context;
  });
  afterAll(() => site?.close());

  const onAll = (path: string, token?: string) =>
    Promise.all(site.servers.map((server) => server.call('GET', path, { token })));
  const statuses = async (path: string, token?: string) =>
    (await onAll(path, token)).map(({ status }) => status);

  test('a sign-in, a mailbox token and a sign-out on one hold on all', async () => {
    const [a, b, c] = site.servers;
    const { username, password } = await addCustomer(context);
    site.sandbox.mailbox.refill([{ raw: plainMail('Everywhere') }]);
    const token = (await a.call('POST', '/v1/session', { body: { username, password } })).body.accessToken;
    const mailToken = (await b.call('POST', '/v1/mail/session', { token, body: DEMO_MAILBOX })).body
      .accessToken;
    expect(await statuses('/v1/bills', token)).toEqual([200, 200, 200]);
    for (const { body } of await onAll('/v1/mail/messages', mailToken)) {
      expect(body.items).toMatchObject([{ subject: 'Everywhere' }]);
    }
    await c.call('DELETE', '/v1/session', { token });
    expect(await statuses('/v1/bills', token)).toEqual([401, 401, 401]);
    expect(await statuses('/v1/mail/messages', mailToken)).toEqual([401, 401, 401]);
  });

  test('an admin token that one revokes is dead on all', async () => {
    const { token } = await site.servers[0].admin.post('/tokens', { name: 'crm', scopes: ['orders'] });
    expect(await statuses('/admin/v1/orders', token)).toEqual([200, 200, 200]);
    await site.servers[1].admin.delete('/tokens/crm');
    expect(await statuses('/admin/v1/orders', token)).toEqual([401, 401, 401]);
  });

  test('guesses sent to all at once share one allowance', async () => {
    const body = { username: (await addCustomer(context)).username, password: 'a guess' };
    const guesses = Array.from({ length: 12 }, (_, n) =>
      site.servers[n % 3].call('POST', '/v1/session', { body }),
    );
    const answers = (await Promise.all(guesses)).map(({ status }) => status).sort();
    expect(answers).toEqual([...Array(5).fill(401), ...Array(7).fill(429)]);
  });

  test('a write that is repeated to all happens once', async () => {
    const options = {
      token: site.admin.token,
      body: { topic: 'news', title: 'Once', body: 'Made up.' },
      headers: { 'idempotency-key': 'one' },
    };
    await Promise.all(site.servers.map((server) => server.call('POST', '/admin/v1/news', options)));
    expect(await site.admin.all('/news')).toMatchObject([{ title: 'Once' }]);
  });

  test('an import on one, and its undoing on another, show in the cached lists of all', async () => {
    const counts = async () => (await onAll('/v1/faqs')).map(({ body }) => body.items.length);
    expect(await counts()).toEqual([0, 0, 0]);
    const faq = { id: 'why', category: 'internet', question: 'Why?', answer: 'Because.' };
    const { id } = await importRecords(site.servers[0].admin, 'faqs', [faq]);
    await expect.poll(counts).toEqual([1, 1, 1]);
    await undoImport(site.servers[1].admin, id);
    await expect.poll(counts).toEqual([0, 0, 0]);
  });

  test('a queued job runs on one process', async () => {
    const emails: string[] = [];
    for (let n = 0; n < 12; n++) {
      const { username, email } = await addCustomer(context, []);
      await site.servers[n % 3].call('POST', '/v1/password-resets', { body: { username } });
      emails.push(email);
    }
    const done = sql`select from pgboss.job where name = 'send-reset-code' and state = 'completed'`;
    await expect.poll(async () => (await done.execute(site.db)).rows).toHaveLength(12);
    expect(site.sandbox.relay.received.map(({ to }) => to[0].address).sort()).toEqual(emails.sort());
  });

  test('a job has one schedule, and one run at a time however often it is queued', async () => {
    const boss = await new PgBoss({
      connectionString: site.cluster.url,
      supervise: false,
      schedule: false,
    }).start();
    onTestFinished(() => boss.stop());
    const scheduled = JOBS.filter(({ cron }) => cron).map(({ name }) => name);
    expect((await boss.getSchedules()).map(({ name }) => name).sort()).toEqual(scheduled.sort());
    // Held back, so that none can finish and make room for the next.
    await Promise.all(site.servers.map(() => boss.send('sweep-payments', {}, { startAfter: 3600 })));
    const runs = await boss.findJobs('sweep-payments');
    expect(runs.filter(({ state }) => state !== 'completed').length).toBeLessThanOrEqual(1);
    expect(runs).not.toEqual([]);
  });

  test('while Mollie, FCM and the mail servers hang, the rest is answered; overload is shed, and passes', async () => {
    const places = 6;
    const silences = await Promise.all(['http', 'http', 'imap', 'smtp'].map(startSilence));
    const [mollie, fcm, imap, relay] = silences;
    await site.killAll();
    const server = await startServe({
      settings: {
        ...site.settings,
        ...{
          MOLLIE_API_URL: mollie.url,
          FCM_API_URL: fcm.url,
          MAILBOX_IMAP_URL: imap.url,
          SMTP_URL: relay.url,
        },
        // Fewer than will be waiting, so a call that held a connection would stop everything.
        DATABASE_POOL_SIZE: '2',
        TELECARE_MAX_REQUESTS: String(places),
      },
    });
    onTestFinished(server.kill);
    const customer = await addCustomer(context);
    const { token, username, password } = customer;
    const bills = await Promise.all(Array.from({ length: places + 1 }, () => addBill(context, customer)));
    const pay = ({ id }) => server.call('POST', `/v1/bills/${id}/payments`, { token });

    await server.admin.post('/news', { topic: 'news', title: 'Unpushed', body: 'Made up.' });
    await server.call('POST', '/v1/password-resets', { body: { username } });
    await expect.poll(() => [fcm, relay].every(({ sockets }) => sockets.size > 0)).toBe(true);
    const waiting = [
      ...bills.slice(1).map(pay),
      server.call('POST', '/v1/mail/session', { token, body: DEMO_MAILBOX }),
    ];
    await expect.poll(() => [mollie.sockets.size >= places, imap.sockets.size]).toEqual([true, 1]);

    const others = Promise.all([
      pay(bills[0]),
      server.call('POST', '/v1/session', { body: { username, password } }),
      ...['/v1/bills', '/v1/services', '/v1/news', '/readyz'].map((path) =>
        server.call('GET', path, { token }),
      ),
    ]);
    expect(await Promise.race([others, ...waiting])).toBe(await others);
    const [shed, ...answered] = await others;
    expect([shed.status, shed.body.code, shed.headers.get('retry-after')]).toEqual([503, 'busy', '2']);
    expect(answered.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);

    for (const { hangUp } of silences) hangUp();
    expect((await Promise.all(waiting)).map(({ status }) => status)).toEqual(waiting.map(() => 503));
    expect((await pay(bills[0])).body.code).toBe('provider-unreachable');
  });
});
