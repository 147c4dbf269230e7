import { once } from 'node:events';
import { createServer } from 'node:net';
import PostalMime from 'postal-mime';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { startSubmission } from '../../sandbox/stand-ins/mailbox/submission';
import { DOVECOT, dovecotPassword, startDovecot } from '../testing/dovecot';
import { openMailbox, plainMail } from '../testing/test-mail';
import { startTestServer } from '../testing/test-server';

const LIMITS = `
mail_max_userip_connections = 2
mail_plugins = quota
plugin {
  quota = count:quota
  quota_vsizes = yes
  quota_rule = *:storage=200K
  quota_grace = 0
}`;

// In CI a missing Dovecot is a failure, not a reason to skip.
describe.skipIf(!DOVECOT && process.env.CI !== 'true')('mail on Dovecot', () => {
  let dovecot, smtp, server;
  let onSubmit = () => undefined;
  const submitted = [];

  beforeAll(async () => {
    dovecot = await startDovecot(LIMITS);
    smtp = await startSubmission({
      passwordOf: dovecotPassword,
      accept(message) {
        submitted.push(message);
        return onSubmit();
      },
    });
    server = await startTestServer({
      settings: {
        MAILBOX_IMAP_URL: dovecot.url,
        MAILBOX_SMTP_URL: smtp.url,
        MAILBOX_DOMAIN: 'example.test',
        TELECARE_TRUSTED_PROXIES: '127.0.0.1',
      },
    });
  });
  afterAll(async () => {
    for (const running of [server, smtp, dovecot]) await running?.close();
  });

  async function mailboxWith(name, subjects = []) {
    const login = dovecot.user(name);
    await dovecot.fill(
      login,
      subjects.map((subject) => plainMail(subject)),
    );
    return { login, ...(await openMailbox(server, login)) };
  }
  async function otherProgram(login) {
    const client = await dovecot.connect(login);
    onTestFinished(() => client.close());
    return client;
  }
  async function signIn(body, headers) {
    const { token } = await server.addCustomer([]);
    return (await server.call('POST', '/v1/mail/session', { token, body, headers })).body;
  }
  function whenSubmitted(action) {
    onSubmit = action;
    onTestFinished(() => void (onSubmit = () => undefined));
  }
  const subjectsOf = ({ items }) => items.map(({ subject }) => subject);

  test('pages neither skip nor repeat while mail comes and goes, all on one connection', async () => {
    const { login, list } = await mailboxWith('pages', ['1', '2', '3', '4', '5']);
    const first = await list('limit=2');
    expect(subjectsOf(first)).toEqual(['5', '4']);
    await expect.poll(async () => (await dovecot.log()).match(/Login: user=<pages@/g)).toHaveLength(1);

    const other = await otherProgram(login);
    await other.mailboxOpen('INBOX');
    await other.append('INBOX', plainMail('6'));
    await other.messageDelete('4', { uid: true });
    await other.messageFlagsAdd('5', ['\\Seen'], { uid: true });
    const second = await list(`limit=2&cursor=${first.next}`);
    expect(subjectsOf(second)).toEqual(['3', '2']);
    expect(await list(`limit=2&cursor=${second.next}`)).toEqual({
      items: [expect.objectContaining({ subject: '1' })],
    });
    expect((await list('limit=3')).items).toMatchObject([
      { subject: '6', seen: false },
      { subject: '5', seen: true },
      { subject: '3', seen: false },
    ]);
  });

  test('search needs every word, in any script, and takes its input as text', async () => {
    const { list } = await mailboxWith('search', [
      'Λογαριασμός May',
      'Bill May',
      'Bill June',
      'Köln',
      'Koeln',
    ]);
    const search = (words, more = '') => list(`search=${encodeURIComponent(words)}${more}`);
    expect(subjectsOf(await search('λογαριασμός'))).toEqual(['Λογαριασμός May']);
    expect(subjectsOf(await search('may ANN bill'))).toEqual(['Bill May']);
    for (const town of ['koeln', 'KÖLN']) expect(subjectsOf(await search(town))).toEqual(['Koeln', 'Köln']);
    expect(await search('") ALL\r\nx LOGOUT {5}')).toEqual({ items: [] });
    const { next } = await search('bill', '&limit=1');
    expect(subjectsOf(await search('bill', `&cursor=${next}`))).toEqual(['Bill May']);
  });

  test('opening marks as read, and another mailbox cannot use the id', async () => {
    const { list, call } = await mailboxWith('reader', ['Private']);
    const [{ id }] = (await list()).items;
    expect((await (await mailboxWith('stranger')).call('GET', `/messages/${id}`)).status).toBe(404);
    expect((await call('GET', `/messages/${id}`)).body).toMatchObject({
      from: 'Ann <ann@example.org>',
      body: 'Some text',
    });
    expect((await list()).items[0].seen).toBe(true);
    await call('PATCH', `/messages/${id}`, { body: { seen: false } });
    expect((await list()).items[0].seen).toBe(false);
  });

  test("delete moves to the existing Trash, and spares other programs' flagged mail", async () => {
    const { login, list, call } = await mailboxWith('trash', ['Flagged', 'Unwanted']);
    const other = await otherProgram(login);
    await other.mailboxCreate('Papierkorb');
    await other.mailboxOpen('INBOX');
    await other.messageFlagsAdd('1', ['\\Deleted']);
    const { items } = await list();
    expect(subjectsOf({ items })).toEqual(['Unwanted']);
    expect((await call('DELETE', `/messages/${items[0].id}`)).status).toBe(204);
    expect((await other.mailboxOpen('Papierkorb')).exists).toBe(1);
    expect((await other.mailboxOpen('INBOX')).exists).toBe(1);
  });

  test('after UIDVALIDITY changes, an old id deletes nothing', async () => {
    const { login, list, call, send } = await mailboxWith('rebuilt');
    expect(await list('folder=sent')).toEqual({ items: [] });
    await send({ subject: 'Old' });
    const [old] = (await list('folder=sent')).items;
    const other = await otherProgram(login);
    await other.mailboxDelete('Sent');
    await other.mailboxCreate('Sent');
    await other.append('Sent', plainMail('New, with the same UID'));

    expect((await call('DELETE', `/messages/${old.id}`)).status).toBe(404);
    const { items } = await list('folder=sent');
    expect(items).toMatchObject([{ subject: 'New, with the same UID', id: expect.stringMatching(/-1$/) }]);
  });

  test('a reply joins its thread and is filed in Sent', async () => {
    const { list, send } = await mailboxWith('replier', ['Question']);
    await send({ subject: 'Re: Question', inReplyTo: (await list()).items[0].id });
    expect((await PostalMime.parse(submitted.at(-1).raw)).inReplyTo).toBe('<Question@example.org>');
    expect((await list('folder=sent')).items).toMatchObject([{ from: 'replier@example.test', seen: true }]);
  });

  test('a send retried after a timeout goes out once', async () => {
    const { token, send, list } = await mailboxWith('impatient');
    const before = submitted.length;
    const giveUp = new AbortController();
    let confirm;
    whenSubmitted(() => new Promise((resolve) => giveUp.abort(void (confirm = resolve))));
    const first = fetch(`${server.url}/v1/mail/messages`, {
      method: 'POST',
      signal: giveUp.signal,
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        'idempotency-key': 'key',
      },
      body: JSON.stringify({ to: ['friend@example.org'], subject: 'Hello', body: 'Hello there' }),
    });
    await expect(first).rejects.toThrow();
    const retry = send({}, 'key');
    confirm();
    expect((await retry).status).toBe(200);
    expect(submitted).toHaveLength(before + 1);
    expect((await list('folder=sent')).items).toHaveLength(1);
  });

  test('a deferred message may be tried again, and a full mailbox loses only the copy', async () => {
    const { send } = await mailboxWith('full');
    const mail = { attachments: [{ name: 'a.bin', data: Buffer.alloc(300_000).toString('base64') }] };
    whenSubmitted(() => Promise.reject(Object.assign(new Error('Out of space'), { responseCode: 452 })));
    expect((await send(mail, 'key')).body).toMatchObject({ status: 503, code: 'mail-unavailable' });
    whenSubmitted(() => undefined);
    expect((await send(mail, 'key')).body).toEqual({ refused: [], copyFailed: true });
  });

  test('a full server is not a wrong password', async () => {
    const login = dovecot.user('crowded');
    for (let count = 0; count < 2; count++) await otherProgram(login);
    expect(await signIn(login)).toMatchObject({ status: 503, code: 'mail-unavailable' });
    // From an address of its own, since Dovecot now slows every sign-in from there.
    const guesser = { 'x-forwarded-for': '203.0.113.9' };
    expect((await signIn({ ...login, password: 'wrong' }, guesser)).code).toBe('wrong-mail-credentials');
  });

  test("nobody signs in under another domain, and Dovecot learns the customer's address", async () => {
    const { password } = dovecot.user('ann');
    expect((await signIn({ username: 'ann@bank.example', password })).status).toBe(401);
    const session = await signIn({ username: 'ann', password }, { 'x-forwarded-for': '198.51.100.7' });
    expect(session.address).toBe('ann@example.test');
    await expect.poll(() => dovecot.log()).toMatch(/Login: user=<ann>.*rip=198\.51\.100\.7/);
  });

  test('a message that SMTP took without confirming is not sent again', async () => {
    let messages = 0;
    const dropper = createServer((socket) => {
      socket.write('220 ready\r\n');
      socket.on('data', (chunk) => {
        const text = chunk.toString();
        if (text.endsWith('.\r\n')) socket.destroy(void messages++);
        else if (/^(EHLO|MAIL|RCPT|DATA)\b/.test(text))
          socket.write(text.startsWith('DATA') ? '354 go\r\n' : '250 ok\r\n');
      });
    }).listen(0, '127.0.0.1');
    await once(dropper, 'listening');
    const { settings } = server.context;
    settings.MAILBOX_SMTP_URL = `smtp://127.0.0.1:${dropper.address().port}`;
    onTestFinished(() => void (settings.MAILBOX_SMTP_URL = smtp.url));

    const { send } = await mailboxWith('unsure');
    for (let attempt = 0; attempt < 2; attempt++)
      expect((await send({}, 'key')).body.code).toBe('send-unconfirmed');
    expect(messages).toBe(1);
    await once(dropper.close(), 'close');
    expect((await send({}, 'another key')).body.code).toBe('mail-unavailable');
  });

  // Last, since it stops Dovecot.
  test('a server that is down is not a wrong password, however often it is tried', async () => {
    const { login, customer, call } = await mailboxWith('outage');
    await dovecot.close();
    for (let attempt = 0; attempt < 7; attempt++) {
      expect((await call('POST', '/session', { token: customer.token, body: login })).body.code).toBe(
        'mail-unavailable',
      );
    }
    expect((await call('GET', '/messages')).body).toMatchObject({ status: 503, code: 'mail-unavailable' });
  });
});
