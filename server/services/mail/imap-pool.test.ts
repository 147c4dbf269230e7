import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { imapOptions } from './imap-client';
import { ImapPool } from './imap-pool';

const login = (username) => ({ username, password: 'secret', clientAddress: '127.0.0.1' });
afterEach(() => void vi.useRealTimers());

/** Answers LOGIN as told, and never answers NOOP. */
async function poolOn(loginReply, capacity = 2) {
  const seen = { opened: 0, open: 0, noops: 0 };
  const server = createServer((socket) => {
    seen.opened++;
    seen.open++;
    socket.on('close', () => seen.open--).on('error', () => undefined);
    socket.write('* OK [CAPABILITY IMAP4rev1] ready\r\n');
    socket.on('data', (line) => {
      const [tag, command] = line.toString().split(/\s/);
      if (command === 'NOOP') seen.noops++;
      else if (command === 'LIST') socket.write(`* LIST () "/" ""\r\n${tag} OK done\r\n`);
      else socket.write(`${tag} ${command === 'LOGIN' ? loginReply : 'OK done'}\r\n`);
    });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const pool = new ImapPool(`imap://127.0.0.1:${server.address().port}`, capacity);
  onTestFinished(() => {
    pool.close();
    server.close();
  });
  return { pool, seen };
}

test('TLS is required off this machine', () => {
  expect(imapOptions('imap://mail.example', login('a'))).toMatchObject({ port: 143, doSTARTTLS: true });
  expect(imapOptions('imaps://mail.example', login('a'))).toMatchObject({ port: 993, secure: true });
  expect(imapOptions('imap://[::1]:1143', login('a'))).toMatchObject({ host: '::1', doSTARTTLS: false });
});

test.each([
  ['NO [AUTHENTICATIONFAILED] No', 'wrong-mail-credentials'],
  ['NO Login failed', 'wrong-mail-credentials'],
  ['NO [UNAVAILABLE] User database is down', 'mail-unavailable'],
  ['NO [LIMIT] Full', 'mail-unavailable'],
  ['NO Too many connections', 'mail-unavailable'],
])('a login answered "%s" is %s', async (reply, code) => {
  const { pool } = await poolOn(reply);
  await expect(pool.use(login('a'), async () => 1)).rejects.toMatchObject({ code });
});

test('a mailbox reuses its connection, and the longest idle one makes room', async () => {
  const { pool, seen } = await poolOn('OK in');
  await Promise.all(Array.from({ length: 10 }, () => pool.use(login('a'), async () => 1)));
  for (const name of ['b', 'a', 'c', 'a']) await pool.use(login(name), async () => 1);
  expect(seen.opened).toBe(3);
  await expect.poll(() => seen.open).toBe(2);
});

test('a server that hangs ties up no more than the pool, and only until the deadline', async () => {
  const { pool, seen } = await poolOn('OK in');
  for (const name of ['a', 'b']) await pool.use(login(name), async () => 1);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'performance'] });
  const hang = (client) => client.noop().then(() => client.list());
  const outcomes = ['a', 'a', 'b'].map((name) =>
    pool.use(login(name), hang, { repeatable: true }).catch(({ code }) => code),
  );
  while (seen.noops < 2) await new Promise(setImmediate);
  await expect(pool.use(login('c'), async () => 1)).rejects.toMatchObject({ code: 'busy' });
  vi.advanceTimersByTime(26_000);
  expect(await Promise.all(outcomes)).toEqual(Array(3).fill('mail-unavailable'));
  expect(seen.opened).toBe(2);
});
