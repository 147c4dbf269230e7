import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import tls from 'node:tls';
import { SMTPServer } from 'smtp-server';
import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { DOVECOT, startDovecot } from '../../testing/dovecot';
import { freePort } from '../../testing/free-port';
import { smtpTransport } from '../plumbing/smtp';
import { createImapClient, isWrongLogin } from './imap-client';

// The servers below are on loopback, and are treated as if they were not.
vi.mock('../../utils/loopback', () => ({ isLoopback: () => false }));

const folder = mkdtempSync(join(tmpdir(), 'telecare-tls-'));
const [key, cert] = ['key.pem', 'cert.pem'].map((name) => join(folder, name));
beforeAll(() => {
  const flags = '-x509 -newkey rsa:2048 -nodes -days 2 -subj /CN=mail -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', ['req', ...flags.split(' '), '-keyout', key, '-out', cert], { stdio: 'ignore' });
});
afterAll(() => rmSync(folder, { recursive: true }));
afterEach(() => void vi.restoreAllMocks());

/** Does what NODE_EXTRA_CA_CERTS does, which a running process no longer reads. */
function trustCertificate() {
  const create = tls.createSecureContext;
  vi.spyOn(tls, 'createSecureContext').mockImplementation((options) =>
    create({ ...options, ca: readFileSync(cert) }),
  );
}

describe('SMTP off loopback', () => {
  async function smtpServer(protocol, options = {}) {
    const logins = [];
    const server = new SMTPServer({
      secure: protocol === 'smtps',
      key: readFileSync(key),
      cert: readFileSync(cert),
      allowInsecureAuth: true,
      disableReverseLookup: true,
      closeTimeout: 100,
      onAuth({ username }, { secure }, done) {
        logins.push({ secure });
        done(null, { user: username });
      },
      ...options,
    }).on('error', () => undefined);
    const listener = server.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    onTestFinished(() => server.close());
    const transport = smtpTransport(`${protocol}://ann:secret@127.0.0.1:${listener.address().port}`);
    return {
      logins,
      send: () => transport.sendMail({ from: 'a@example.test', to: 'b@example.test', text: 'Hi' }),
    };
  }

  test.each(['smtp', 'smtps'])(
    '%s:// signs in over TLS, and only to a trusted certificate',
    async (protocol) => {
      const { logins, send } = await smtpServer(protocol);
      await expect(send()).rejects.toThrow(/self.signed/);
      expect(logins).toEqual([]);
      trustCertificate();
      expect((await send()).accepted).toEqual(['b@example.test']);
      expect(logins).toEqual([{ secure: true }]);
    },
  );

  test('a server without STARTTLS gets no password', async () => {
    const { logins, send } = await smtpServer('smtp', { disabledCommands: ['STARTTLS'] });
    await expect(send()).rejects.toMatchObject({ code: 'ETLS' });
    expect(logins).toEqual([]);
  });
});

describe.skipIf(!DOVECOT && process.env.CI !== 'true')('IMAP off loopback', () => {
  async function dovecotWith(extra) {
    const dovecot = await startDovecot(extra);
    onTestFinished(() => dovecot.close());
    return dovecot;
  }
  async function connect(url, login) {
    const client = createImapClient(url, login);
    onTestFinished(() => client.close());
    await client.connect();
    return client;
  }

  test('imap:// and imaps:// sign in over TLS, and a bad certificate is no wrong password', async () => {
    const port = await freePort();
    const dovecot = await dovecotWith(
      `ssl = yes\nssl_cert = <${cert}\nssl_key = <${key}\nservice imap-login {\ninet_listener imaps {\nport = ${port}\n}\n}`,
    );
    const urls = [dovecot.url, `imaps://127.0.0.1:${port}`];
    for (const url of urls) {
      const error = await connect(url, dovecot.user('ann')).catch((thrown) => thrown);
      expect([error.message, isWrongLogin(error)]).toEqual([expect.stringMatching(/self.signed/), false]);
    }
    trustCertificate();
    for (const url of urls) {
      const client = await connect(url, dovecot.user('ann'));
      expect([client.secureConnection, (await client.mailboxOpen('INBOX')).path]).toEqual([true, 'INBOX']);
    }
  });

  test('a server without STARTTLS gets no password', async () => {
    const dovecot = await dovecotWith('');
    await expect(connect(dovecot.url, dovecot.user('ann'))).rejects.toThrow(/STARTTLS/);
    expect(await dovecot.log()).not.toContain('ann@');
  });
});
