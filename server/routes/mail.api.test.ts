import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import PostalMime from 'postal-mime';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { DEMO_MAILBOX, startMailbox } from '../../sandbox/stand-ins/mailbox';
import { MAX_MAIL_ATTACHMENT_BYTES } from '../../src/shared/limits';
import { pruneMailRecords } from '../services/mail/mail.jobs';
import { sealLogin, unsealLogin } from '../services/mail/sealed-login';
import { openMailbox, plainMail } from '../testing/test-mail';
import { useTestServer } from '../testing/test-server';
import { DAY, MINUTE } from '../utils/durations';
import { sha256 } from '../utils/tokens';

const mailDir = await mkdtemp(join(tmpdir(), 'mail-'));
await writeFile(
  join(mailDir, 'SAVED.EML'),
  'Subject: Saved with LF\nContent-Type: text/plain; charset=latin1\n\nGr\xfc\xdfe\n',
  'latin1',
);
const server = useTestServer({ mailDir });
afterEach(() => server.clock.reset());
afterAll(() => rm(mailDir, { recursive: true }));

const open = () => openMailbox(server, DEMO_MAILBOX);
const submitted = () => server.sandbox.mailbox.submitted;
const lastSent = () => PostalMime.parse(submitted().at(-1).raw);
const accountStatus = async (token) => (await server.call('GET', '/v1/session', { token })).status;
const storedSession = (token) =>
  server.context.db
    .selectFrom('mailSessions')
    .selectAll()
    .where('tokenHash', '=', sha256(token))
    .executeTakeFirst();

describe('the mail session', () => {
  test("needs an account, and neither token opens the other's routes", async () => {
    const { customer, token, call } = await open();
    expect((await server.call('POST', '/v1/mail/session', { body: DEMO_MAILBOX })).status).toBe(401);
    expect((await call('POST', '/session', { body: DEMO_MAILBOX })).status).toBe(401);
    expect(await accountStatus(token)).toBe(401);
    const crossed = await call('GET', '/messages', { token: customer.token });
    expect(crossed.body).toMatchObject({ status: 401, code: 'mail-session-ended' });
  });

  test('wrong passwords leave the account session alone, and are limited', async () => {
    const { token } = await server.addCustomer([]);
    const attempt = async (password) =>
      (await server.call('POST', '/v1/mail/session', { token, body: { ...DEMO_MAILBOX, password } })).body;
    await open();
    for (const guess of ['a', 'b', 'Demo', 'demo ', 'demo\0']) {
      expect(await attempt(guess)).toMatchObject({ status: 401, code: 'wrong-mail-credentials' });
    }
    expect((await attempt('demo')).status).toBe(429);
    expect(await accountStatus(token)).toBe(200);
    server.clock.advance(16 * MINUTE);
    expect((await attempt('demo')).address).toBe(DEMO_MAILBOX.username);
  });

  test('is stored so that only the token opens it', async () => {
    const { token } = await open();
    const row = await storedSession(token);
    expect(unsealLogin(token, row.sealedLogin)).toEqual(DEMO_MAILBOX);
    expect(() => unsealLogin(row.tokenHash, row.sealedLogin)).toThrow();
    const visible =
      JSON.stringify(row) + Buffer.from(row.sealedLogin, 'base64').toString() + server.logs.join();
    expect(visible).not.toMatch(new RegExp(`demo@|${token.slice(4)}`));
  });

  test('expires, and is then erased, while the account session goes on', async () => {
    const { customer, token, call } = await open();
    server.clock.advance(15 * DAY);
    expect((await call('GET', '/messages')).body.code).toBe('mail-session-ended');
    expect(await accountStatus(customer.token)).toBe(200);
    await pruneMailRecords.run(server.context, {});
    expect(await storedSession(token)).toBeUndefined();
  });

  test('ends at sign-out from the mailbox or the account, and when the password has changed', async () => {
    const [own, account, changed] = [await open(), await open(), await open()];
    await own.call('DELETE', '/session');
    await server.call('DELETE', '/v1/session', { token: account.customer.token });
    await server.context.db
      .updateTable('mailSessions')
      .set({ sealedLogin: sealLogin(changed.token, { ...DEMO_MAILBOX, password: 'the old one' }) })
      .where('tokenHash', '=', sha256(changed.token))
      .execute();
    for (const { send, token } of [own, account, changed]) {
      expect((await send({})).body.code).toBe('mail-session-ended');
      expect(await storedSession(token)).toBeUndefined();
    }
  });
});

describe('the demo mailbox', () => {
  test('is filled from .eml files, and names a folder that it cannot use', async () => {
    const { list, call } = await open();
    const { items } = await list('search=GRÜßE+saved');
    expect((await call('GET', `/messages/${items[0].id}`)).body).toMatchObject({
      subject: 'Saved with LF',
      body: 'Grüße',
    });
    await expect(startMailbox({ mailDir: join(mailDir, 'none') })).rejects.toThrow(
      /Cannot read the mail in .*none/,
    );
  });

  test('pages, and deletes', async () => {
    const { list, call } = await open();
    for (const subject of ['One', 'Two', 'Three'])
      server.sandbox.mailbox.deliver({ raw: plainMail(subject) });
    const first = await list('limit=2');
    expect((await call('DELETE', `/messages/${first.items[1].id}`)).status).toBe(204);
    expect((await list(`limit=1&cursor=${first.next}`)).items).toMatchObject([{ subject: 'One' }]);
    expect((await list('limit=2')).items).toMatchObject([{ subject: 'Three' }, { subject: 'One' }]);
    for (const id of [first.items[1].id, 'inbox-1-1:*', 'nonsense']) {
      expect((await call('DELETE', `/messages/${id}`)).status).toBe(404);
    }
  });
});

describe('sending', () => {
  test('is always from the mailbox, and a line break adds no header', async () => {
    const { send } = await open();
    const injected = '\r\nBcc: spy@example.org';
    const attachments = [{ name: `a${injected}`, type: `text/plain${injected}`, data: 'aGk=' }];
    await send({ from: 'boss@example.test', subject: `Hi${injected}`, body: 'a\r\n.\r\nb', attachments });
    expect(submitted().at(-1)).toMatchObject({ from: DEMO_MAILBOX.username, to: ['friend@example.org'] });
    expect(submitted().at(-1).raw.toString()).not.toMatch(/^Bcc|boss/im);
    expect(await lastSent()).toMatchObject({
      subject: 'Hi Bcc: spy@example.org',
      text: expect.stringMatching(/^a\n\.\nb/),
    });
  });

  test.each([
    [['friend@example.org\r\nBcc: spy@example.org']],
    [['friend']],
    [[]],
    [Array.from({ length: 51 }, (_, n) => `a${n}@example.org`)],
  ])('refuses bad recipients at their field (%#)', async (to) => {
    const before = submitted().length;
    expect((await (await open()).send({ to })).body).toMatchObject({
      status: 422,
      errors: [{ field: 'to' }],
    });
    expect(submitted()).toHaveLength(before);
  });

  test('names refused recipients, also to a retry, and lets a corrected message through', async () => {
    const { send } = await open();
    const before = submitted().length;
    expect((await send({ to: 'a@x.invalid' }, 'key')).body).toMatchObject({
      status: 422,
      refused: ['a@x.invalid'],
    });
    const to = 'friend@example.org, B@Köln.invalid';
    for (let attempt = 0; attempt < 2; attempt++) {
      expect((await send({ to }, 'key')).body).toEqual({ refused: ['B@Köln.invalid'], copyFailed: false });
    }
    expect(submitted()).toHaveLength(before + 1);
  });

  test('retries go out once, side by side or after a new sign-in, and an edited one is refused', async () => {
    const { send, call, customer } = await open();
    const before = submitted().length;
    const replies = await Promise.all([1, 2, 3].map(() => send({}, 'key')));
    const again = await call('POST', '/session', { token: customer.token, body: DEMO_MAILBOX });
    const body = { to: ['friend@example.org'], subject: 'Hello', body: 'Hello there' };
    replies.push(
      await call('POST', '/messages', {
        token: again.body.accessToken,
        body,
        headers: { 'idempotency-key': 'key' },
      }),
    );
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
    expect((await send({ body: 'Edited' }, 'key')).body.code).toBe('idempotency-key-reused');
    // What a retry finds when the server died before it could note the outcome.
    await server.context.db.updateTable('idempotentWrites').set({ status: null, body: null }).execute();
    server.clock.advance(3 * MINUTE);
    expect((await send({}, 'key')).body.code).toBe('send-unconfirmed');
    expect(submitted()).toHaveLength(before + 1);
  });

  test('carries attachments out, in and onward, byte for byte, up to the limit', async () => {
    const { send, list, token } = await open();
    const bytes = Buffer.from([0, 255, 10, 13, 10, 46, 10, 200]);
    const attachments = [{ name: 'Größe 😀.html', type: 'text/html', data: bytes.toString('base64') }];
    await send({ to: DEMO_MAILBOX.username, attachments });
    const [{ id, hasAttachments }] = (await list()).items;
    expect(hasAttachments).toBe(true);
    const file = await fetch(`${server.url}/v1/mail/messages/${id}/attachments/1`, {
      headers: { authorization: `Bearer ${token}` },
    });
    expect(file.headers.get('content-type')).toBe('application/octet-stream');
    expect(file.headers.get('content-disposition')).toContain(encodeURIComponent('Größe 😀.html'));
    expect(Buffer.from(await file.arrayBuffer())).toEqual(bytes);

    const forward = { id, attachmentIds: ['1'] };
    await send({ forward });
    const [forwarded] = (await lastSent()).attachments;
    expect([forwarded.filename, Buffer.from(forwarded.content)]).toEqual(['Größe 😀.html', bytes]);
    const full = [{ name: 'full.bin', data: Buffer.alloc(MAX_MAIL_ATTACHMENT_BYTES).toString('base64') }];
    expect((await send({ forward, attachments: full })).body).toMatchObject({
      status: 413,
      detail: expect.stringContaining('10 MB'),
    });
    expect((await send({ attachments: full })).body).toEqual({ refused: [], copyFailed: false });
  });
});
