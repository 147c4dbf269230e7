import { sql } from 'kysely';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { undoImport } from '../services/imports/history';
import { identifier } from '../services/imports/cells';
import { customerField } from '../services/imports/common-fields';
import { runImport } from '../services/imports/run-import';
import { tableKind } from '../services/imports/table-kind';
import type { NotificationKind } from '../services/notifications/kind';
import { NOTIFICATION_KINDS } from '../services/notifications/kinds';
import { notify, notifyAll } from '../services/notifications/notify';
import { openSession } from '../services/sign-in/open-session';
import { silenceThePast } from '../storage/notifications/writing.queries';
import { useTestServer } from '../testing/test-server';
import { DAY, HOUR, MINUTE } from '../utils/durations';

const server = useTestServer();

const kindOf = (name: string, rest: Partial<NotificationKind>): NotificationKind<{ text?: string }> => ({
  name,
  subject: 'payments',
  audience: 'billing',
  title: () => ({ en: 'Something happened', de: 'Etwas ist geschehen' }),
  body: ({ text = '' }, formats) => ({
    en: `Paid ${formats.money(1610, 'EUR')} ${text}`,
    de: `Gezahlt ${formats.money(1610, 'EUR')} ${text}`,
  }),
  path: () => '/account/bills',
  ...rest,
});
const paid = kindOf('test-paid', {});
const ofLine = kindOf('test-line', { subject: 'data', audience: 'line' });
const alarm = kindOf('test-alarm', { subject: 'security', audience: 'person' });
const slipDue = kindOf('test-slip', {
  subject: 'bills',
  stillTrue: () => sql`exists (select from slips where slip = n.key)`,
});

beforeAll(async () => {
  (NOTIFICATION_KINDS as NotificationKind[]).push(paid, ofLine, alarm, slipDue);
  await sql`create table slips (id bigint generated always as identity, slip text unique, account_id bigint)`.execute(
    server.context.db,
  );
});

// Each test starts at noon in Berlin, on a day of its own, so that nothing that an earlier one left is still due.
let day = 0;
beforeEach(async () => {
  server.clock.set(new Date(Date.parse('2031-01-01T11:00:00Z') + (day += 4) * DAY));
  await server.deliver();
  for (const list of [
    server.sandbox.fcm.sent,
    server.sandbox.relay.received,
    server.sandbox.webPush.received,
  ])
    list.length = 0;
});

let keys = 0;
const tell = (kind, to, more = {}) =>
  server.context.db
    .transaction()
    .execute((trx) => notify(server.context, trx, kind, { to, key: ++keys, data: {}, ...more }));
const bind = (token, phone) =>
  server.call('PUT', '/v1/session/push-token', { token, body: { token: phone } });
async function withPhone() {
  const customer = await server.addCustomer(['mobile', 'mobile']);
  await bind(customer.token, `phone-${customer.id}`);
  return { ...customer, phone: `phone-${customer.id}`, account: { accountId: customer.id } };
}
const pushes = ({ phone }) => server.sandbox.fcm.sent.filter(({ token }) => token === phone);
const mails = ({ email }) => server.sandbox.relay.received.filter(({ to }) => to[0].address === email);
const header = (mail, name) => mail.headers.find(({ key }) => key === name)?.value;

describe('one notification', () => {
  test("reaches the inbox, the phone and the mailbox by itself, in its reader's language", async () => {
    const anna = await withPhone();
    await server.context.db.updateTable('people').set({ language: 'de' }).where('id', '=', anna.id).execute();
    await tell(paid, anna.account);
    await expect.poll(() => [pushes(anna).length, mails(anna).length]).toEqual([1, 1]);

    const [item] = await server.inbox(anna);
    expect(item).toMatchObject({
      kind: 'test-paid',
      body: 'Paid €16.10 ',
      path: '/account/bills',
      read: false,
    });
    expect(pushes(anna)[0]).toMatchObject({
      notification: { title: 'Etwas ist geschehen' },
      data: { notificationId: item.id },
      apns: { payload: { aps: { sound: 'default' } } },
    });
    expect(JSON.stringify(pushes(anna)[0].notification)).not.toMatch(/\d/);
    expect(mails(anna)[0].text).toMatch(/Gezahlt 16,10\s€/);
  });

  test('is written once for a key, and not at all when its transaction fails', async () => {
    const anna = await withPhone();
    await Promise.all([1, 2, 3].map(() => tell(paid, anna.account, { key: 'same' })));
    const failing = server.context.db.transaction().execute(async (trx) => {
      await notify(server.context, trx, paid, { to: anna.account, key: 'lost', data: {} });
      throw new Error('The cause failed');
    });
    await expect(failing).rejects.toThrow('The cause failed');
    await server.deliver();
    expect([await server.inbox(anna), pushes(anna), mails(anna)].map(({ length }) => length)).toEqual([
      1, 1, 1,
    ]);
  });

  test('goes by role and line, and leaves the inbox of someone who has left the account', async () => {
    const [owner, member, other] = [await withPhone(), await withPhone(), await withPhone()];
    const [mine, theirs] = owner.connections.map(({ id }) => id);
    const { db } = server.context;
    await db
      .insertInto('memberships')
      .values({ personId: member.id, accountId: owner.id, role: 'member', connectionId: mine })
      .execute();
    await tell(paid, owner.account);
    await tell(ofLine, { ...owner.account, connectionId: theirs });
    await tell(ofLine, { ...owner.account, connectionId: mine });
    const counts = () =>
      Promise.all([owner, member, other].map(async (each) => (await server.inbox(each)).length));
    expect(await counts()).toEqual([3, 1, 0]);
    await db.deleteFrom('memberships').where('role', '=', 'member').execute();
    expect(await counts()).toEqual([3, 0, 0]);
  });

  test("keeps a customer's text as text, and security also goes to the address that was replaced", async () => {
    const anna = await withPhone();
    const name = 'Anna <a@evil.example>\r\nBcc: b@evil.example';
    await server.context.db.updateTable('people').set({ name }).where('id', '=', anna.id).execute();
    await tell(
      alarm,
      { personId: anna.id },
      { data: { text: '<b>\r\n.\r\nQUIT', alsoMailTo: 'old@example.test' } },
    );
    await server.deliver();
    const [mail] = mails(anna);
    expect(mail).toMatchObject({
      to: [{ address: anna.email }],
      text: expect.stringContaining('<b>\n.\nQUIT'),
    });
    expect([mail.html, mail.bcc, header(mail, 'list-unsubscribe')]).toEqual([
      undefined,
      undefined,
      undefined,
    ]);
    expect(mails({ email: 'old@example.test' })).toHaveLength(1);
  });
});

test('the inbox pages, counts what is unread, and keeps read marks for every device', async () => {
  const [anna, ben] = [await withPhone(), await withPhone()];
  for (let count = 0; count < 5; count++) await tell(paid, anna.account);
  const page = async (query = '') =>
    (await server.call('GET', `/v1/notifications?limit=2${query}`, anna)).body;
  const first = await page();
  const second = await page(`&cursor=${first.next}`);
  expect([first.unread, second.unread, second.items.length]).toEqual([5, 5, 2]);

  const mark = ({ token }, body) => server.call('POST', '/v1/notifications/read', { token, body });
  await mark(ben, { ids: [first.items[1].id], upTo: first.items[0].id });
  await mark(anna, { ids: [first.items[0].id], upTo: second.items[1].id });
  const { accessToken } = await openSession(server.context, server.context.db, anna.id);
  expect((await server.inbox({ token: accessToken })).map(({ read }) => read)).toEqual([
    true,
    false,
    false,
    true,
    true,
  ]);
  expect((await page()).unread).toBe(2);
});

describe('push', () => {
  test('waits for the morning unless it is about security, and is dropped if it has become untrue', async () => {
    const anna = await withPhone();
    server.clock.advance(11 * HOUR);
    await sql`insert into slips (slip) values ('stays'), ('goes')`.execute(server.context.db);
    for (const key of ['stays', 'goes']) await tell(slipDue, anna.account, { key });
    await tell(alarm, { personId: anna.id });
    await server.deliver();
    expect(pushes(anna)).toHaveLength(1);

    await sql`delete from slips where slip = 'goes'`.execute(server.context.db);
    server.clock.advance(8.9 * HOUR);
    await server.deliver();
    expect(pushes(anna)).toHaveLength(1);
    server.clock.advance(0.2 * HOUR);
    await server.deliver();
    expect(pushes(anna)).toHaveLength(2);
  });

  test('stops at a sign-out, at the end of a session, and when someone else signs in on the phone', async () => {
    const [anna, ben, cem, dana] = [
      await withPhone(),
      await withPhone(),
      await withPhone(),
      await withPhone(),
    ];
    server.clock.advance(11 * HOUR);
    for (const each of [anna, ben, cem]) await tell(paid, each.account);
    await server.call('DELETE', '/v1/session', anna);
    await server.context.db
      .updateTable('sessions')
      .set({ expiresAt: server.clock.now() })
      .where('personId', '=', ben.id)
      .execute();
    await bind(dana.token, cem.phone);
    server.clock.advance(12 * HOUR);
    await tell(paid, dana.account);
    await server.deliver();
    const [{ id }] = await server.inbox(dana);
    expect(server.sandbox.fcm.sent).toMatchObject([{ token: cem.phone, data: { notificationId: id } }]);
  });

  test('and e-mail fail alone, a retry carries the same tag, and a dead token is forgotten', async () => {
    const { fcm, relay } = server.sandbox;
    const anna = await withPhone();
    fcm.faults.push(...Array(50).fill({ status: 503 }));
    await tell(paid, anna.account);
    await server.deliver();
    expect([pushes(anna).length, mails(anna).length]).toEqual([0, 1]);

    fcm.faults.length = 0;
    relay.isDown = true;
    server.clock.advance(5 * MINUTE);
    await tell(paid, anna.account);
    await server.deliver();
    expect(mails(anna)).toHaveLength(1);
    const tags = (await server.inbox(anna)).map(({ id }) => `notification-${id}`);
    expect(
      pushes(anna)
        .map(({ android }) => android.notification.tag)
        .sort(),
    ).toEqual(tags.sort());

    relay.isDown = false;
    fcm.unregistered.add(anna.phone);
    server.clock.advance(5 * MINUTE);
    await tell(paid, anna.account);
    await server.deliver();
    expect(mails(anna)).toHaveLength(3);
    expect(
      await server.context.db.selectFrom('pushTokens').select('id').where('token', '=', anna.phone).execute(),
    ).toEqual([]);
  });

  test('reaches a browser, encrypted, only through a known push service', async () => {
    const { webPush } = server.sandbox;
    const anna = await server.addCustomer();
    const subscription = webPush.subscribe((await server.call('GET', '/v1/web-push-key')).body.publicKey);
    const subscribe = (body) => server.call('PUT', '/v1/session/web-push', { token: anna.token, body });
    // Another of this test's own servers, which is no push service.
    expect((await subscribe({ ...subscription, endpoint: `${server.url}/push` })).body.code).toBe(
      'unknown-push-service',
    );
    expect(
      (await subscribe({ ...subscription, keys: { ...subscription.keys, p256dh: 'A'.repeat(87) } })).body
        .code,
    ).toBe('bad-push-key');
    expect((await subscribe(subscription)).status).toBe(204);

    webPush.faults.push(503);
    await tell(paid, { accountId: anna.id });
    await server.deliver();
    server.clock.advance(MINUTE);
    await server.deliver();
    const [{ id }] = await server.inbox(anna);
    const tag = `notification-${id}`;
    expect(webPush.received).toMatchObject([
      { topic: tag, payload: { notification: { title: 'Something happened', tag } } },
    ]);

    webPush.faults.push(410);
    for (let count = 0; count < 2; count++) {
      await tell(paid, { accountId: anna.id });
      await server.deliver();
    }
    expect(webPush.received).toHaveLength(1);
  });
});

describe('choices', () => {
  test('turn off one subject on one channel, but never security; bills are not mailed by default', async () => {
    const anna = await withPhone();
    const choose = (subject, body) =>
      server.call('PATCH', `/v1/notification-choices/${subject}`, { token: anna.token, body });
    expect((await choose('security', { push: false })).status).toBe(422);
    const { items } = (await choose('payments', { push: false })).body;
    expect(items.slice(0, 2)).toEqual([
      { subject: 'bills', push: true },
      { subject: 'payments', push: false, email: true },
    ]);
    await sql`insert into slips (slip) values ('chosen')`.execute(server.context.db);
    await tell(paid, anna.account);
    await tell(slipDue, anna.account, { key: 'chosen' });
    await server.deliver();
    expect([await server.inbox(anna), pushes(anna), mails(anna)].map(({ length }) => length)).toEqual([
      2, 1, 1,
    ]);
  });

  test('one click in a mail program unsubscribes, and fetching the link does not', async () => {
    const anna = await withPhone();
    await tell(paid, anna.account);
    await server.deliver();
    const [mail] = mails(anna);
    expect(header(mail, 'list-unsubscribe-post')).toBe('List-Unsubscribe=One-Click');
    const link = header(mail, 'list-unsubscribe').slice(1, -1);
    const isMailed = async () =>
      (await server.call('GET', '/v1/notification-choices', anna)).body.items[1].email;
    const click = (url) =>
      fetch(url, { method: 'POST', body: new URLSearchParams('List-Unsubscribe=One-Click') });

    expect(await (await fetch(link)).text()).toContain('Stop e-mail about payments?');
    expect((await click(link.replace('.payments.', '.data.'))).status).toBe(404);
    expect(await isMailed()).toBe(true);
    expect((await click(link)).status).toBe(200);
    expect(await isMailed()).toBe(false);
  });
});

describe('an import', () => {
  const slips = tableKind({
    name: 'slips',
    scope: 'billing',
    table: 'slips',
    noun: ['slip', 'slips'],
    key: ['slip'],
    fields: { slip: { type: identifier(20) }, username: customerField },
    tells: ({ added }) => [
      {
        kind: slipDue,
        causes: sql`select account_id, slip as key, '{}'::jsonb as data, 'infinity'::timestamptz as at from ${added} s`,
      },
    ],
  });
  const run = (rows: string[], options = {}) =>
    runImport(server.context, slips, [Buffer.from(['slip,username', ...rows].join('\n'))], {
      actor: 'test',
      options,
    });

  test('counts people in its dry run, tells them after 15 minutes, and nobody when it is repeated', async () => {
    const [anna, ben] = [await withPhone(), await withPhone()];
    const rows = [`A1,${anna.username}`, `A2,${anna.username}`, `B1,${ben.username}`];
    expect((await run(rows, { dryRun: true })).peopleToTell).toBe(2);
    await run(rows);
    await sql`delete from slips where slip = 'B1'`.execute(server.context.db);
    server.clock.advance(14 * MINUTE);
    await server.deliver();
    expect([await server.inbox(anna), pushes(anna)]).toEqual([[], []]);

    server.clock.advance(MINUTE);
    await server.deliver();
    expect(
      [await server.inbox(anna), pushes(anna), await server.inbox(ben)].map(({ length }) => length),
    ).toEqual([2, 2, 0]);
    expect((await run(rows.slice(0, 2), { dryRun: true })).peopleToTell).toBe(0);
  });

  test('tells nobody when it is undone in time, or is silent', async () => {
    const anna = await withPhone();
    await undoImport(server.context, slips, Number((await run([`U1,${anna.username}`])).id));
    await run([`U1,${anna.username}`], { silent: true });
    server.clock.advance(HOUR);
    await server.deliver();
    expect([await server.inbox(anna), pushes(anna)]).toEqual([[], []]);
  });
});

test('history, and what happened before a restore, is told to nobody', async () => {
  const anna = await withPhone();
  const { db } = server.context;
  const happened = (key: string, agoMs: number) =>
    notifyAll(
      server.context,
      db,
      paid,
      sql`
      select ${anna.id}::bigint as account_id, ${key}::text as key, '{}'::jsonb as data, ${new Date(server.clock.now().getTime() - agoMs)}::timestamptz as at`,
    );
  server.clock.advance(11 * HOUR);
  expect([await happened('last week', 7 * DAY), await happened('today', HOUR)]).toEqual([0, 1]);
  await silenceThePast(db, server.clock.now());
  expect(await happened('before the restore', HOUR)).toBe(0);
  server.clock.advance(12 * HOUR);
  await server.deliver();
  expect(pushes(anna)).toEqual([]);
});

test("the demo's clock moves by command, and runs what falls due on the way", async () => {
  const anna = await withPhone();
  server.clock.advance(11 * HOUR);
  await tell(paid, anna.account);
  const start = server.context.now().getTime();
  const publishAt = new Date(start + 2 * DAY).toISOString();
  await server.admin.post('/news', { topic: 'news', title: 'Later', body: 'In two days', publishAt });
  const { stdout } = await server.telecare(['demo-clock', '3']);
  expect(Math.floor((Date.parse(/now (.*)\./.exec(stdout)[1]) - start) / DAY)).toBe(3);
  expect(pushes(anna)).toHaveLength(1);
  await expect.poll(async () => (await server.call('GET', '/v1/news')).body.items).toHaveLength(1);
});
