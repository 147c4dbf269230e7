import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterAll, expect, test, vi } from 'vitest';
import { createLogger } from '../../services/plumbing/logger';
import { isLoopbackHost } from '../../utils/loopback';
import { openDatabase } from '../database';

// Tests reach only loopback, so it has to pass for another machine.
vi.mock('../../utils/loopback');

const SSL_REQUEST = 80877103;
let askedForTls;

/** A PostgreSQL without TLS, as far as the first message. */
const database = createServer((socket) =>
  socket.once('data', (message) => {
    askedForTls = message.readInt32BE(4) === SSL_REQUEST;
    socket.end(askedForTls ? 'N' : '');
  }),
).listen(0, '127.0.0.1');
await once(database, 'listening');
afterAll(() => database.close());

function open(query, { local }) {
  vi.mocked(isLoopbackHost).mockReturnValue(local);
  const url = `postgres://me:secret@127.0.0.1:${database.address().port}/care${query}`;
  return openDatabase({ url, poolSize: 2 }, createLogger('silent'));
}

test('PostgreSQL on another machine needs TLS, and the refusal says what to set', async () => {
  await expect(open('', { local: false })).rejects.toThrow(/does not support SSL.*sslmode=disable/);
  expect(askedForTls).toBe(true);
});

test('a missing CA file is named as a fault of the setting', async () => {
  await expect(open('?sslrootcert=absent.pem', { local: false })).rejects.toThrow(
    /^DATABASE_URL cannot be used: .*absent\.pem/,
  );
});

test.for([
  ['on this machine', '', true],
  ['with sslmode=disable', '?sslmode=disable', false],
])('PostgreSQL %s is not asked for TLS', async ([, query, local]) => {
  await expect(open(query, { local })).rejects.toThrow('Connection terminated');
  expect(askedForTls).toBe(false);
});
