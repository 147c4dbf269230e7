import { randomBytes } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { DOVECOT, startDovecot } from '../testing/dovecot';
import { freePort } from '../testing/free-port';
import { CAN_RUN_POSTFIX, saslListener, startPostfix } from '../testing/postfix';
import { openMailbox } from '../testing/test-mail';
import { startTestServer } from '../testing/test-server';

// This Dovecot checks a login's domain, except for the user "loose", whom it lets in under any.
const DOMAINS = `passdb {
  driver = static
  deny = yes
  args = nopassword=y
  username_filter = *@*.invalid !loose@*
}`;

describe.skipIf(!(DOVECOT && CAN_RUN_POSTFIX) && process.env.CI !== 'true')('mail through Postfix', () => {
  let dovecot, postfix, server, ann, bob;

  beforeAll(async () => {
    const saslPort = await freePort();
    dovecot = await startDovecot(saslListener(saslPort), DOMAINS);
    postfix = await startPostfix({ dovecot, saslPort, users: ['ann', 'bob'] });
    server = await startTestServer({
      settings: { MAILBOX_IMAP_URL: dovecot.url, MAILBOX_SMTP_URL: postfix.url },
    });
    [ann, bob] = [
      await openMailbox(server, dovecot.user('ann')),
      await openMailbox(server, dovecot.user('bob')),
    ];
  });
  afterAll(async () => {
    for (const running of [server, postfix, dovecot]) await running?.close();
  });

  async function arrived(mailbox, subject) {
    const find = async () => (await mailbox.list()).items.find((item) => item.subject === subject);
    await expect.poll(find).toBeDefined();
    return (await mailbox.call('GET', `/messages/${(await find()).id}`)).body;
  }

  test('a message arrives whole and once, past a recipient who does not exist, and its reply comes back', async () => {
    const body = `Grüße 📶\n.\n..dots\n${'long '.repeat(400)}end`;
    const attachments = [{ name: 'Zähler.bin', data: randomBytes(30_000).toString('base64') }];
    const mail = {
      to: ['bob@example.test', 'nobody@example.test'],
      subject: 'Λογαριασμός',
      body,
      attachments,
    };
    for (let attempt = 0; attempt < 2; attempt++)
      expect((await ann.send(mail, 'once')).body).toEqual({
        refused: ['nobody@example.test'],
        copyFailed: false,
      });

    const message = await arrived(bob, mail.subject);
    expect(message).toMatchObject({
      from: 'ann@example.test',
      attachments: [{ name: 'Zähler.bin', size: 30_000 }],
    });
    expect(message.body.trimEnd()).toBe(body);

    await bob.send({ to: ['ann@example.test'], subject: 'Re: Λογαριασμός', inReplyTo: message.id });
    await arrived(ann, 'Re: Λογαριασμός');
    expect((await bob.list()).items).toHaveLength(1);
  });

  test("Postfix's refusals are told apart", async () => {
    expect((await ann.send({ to: ['nobody@example.test'] })).body.code).toBe('recipients-refused');
    const attachments = [{ name: 'large.bin', data: randomBytes(300_000).toString('base64') }];
    expect((await ann.send({ to: ['bob@example.test'], attachments })).body.code).toBe('message-refused');
  });

  test("without MAILBOX_DOMAIN, a login whose domain the mail server ignores is nobody's sender", async () => {
    const loose = await openMailbox(server, { ...dovecot.user('loose'), username: 'loose@bank.example' });
    const refusal = await loose.send({ to: ['bob@example.test'] });
    expect([refusal.status, refusal.body.code]).toEqual([503, 'not-configured']);
    expect(await postfix.log()).not.toContain('bank.example');
  });
});
