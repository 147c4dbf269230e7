import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { afterEach, describe, expect, onTestFinished, test } from 'vitest';
import { importRecords } from '../cli/import-client';
import { sendResetCode } from '../services/sign-in/password-reset';
import { countUse } from '../services/plumbing/throttle';
import { useTestServer } from '../testing/test-server';
import { DAY, HOUR, MINUTE } from '../utils/durations';
import { sha256 } from '../utils/tokens';

const server = useTestServer({ settings: { TELECARE_TRUSTED_PROXIES: '127.0.0.1' } });
afterEach(() => server.clock.reset());

const signIn = (username, password, address = '198.51.100.1', headers = {}) =>
  server.call('POST', '/v1/session', {
    body: { username, password },
    headers: { 'x-forwarded-for': address, ...headers },
  });
const statusWith = async (token) => (await server.call('GET', '/v1/session', { token })).status;

async function sharingAnAddress() {
  const pair = [await server.addCustomer(), await server.addCustomer()];
  const { email } = pair[0];
  await importRecords(server.admin, 'customers', [{ username: pair[1].username, name: 'Second', email }]);
  return Object.assign(pair, { email });
}

describe('signing in', () => {
  test('takes the e-mail address or the mobile number, and counts tries for the account under any of them', async () => {
    const { id, username, email, password, connections } = await server.addCustomer(['mobile', 'fixed']);
    const [mobile, fixed] = connections.map(({ number }) => `0${number.slice(3, 6)} ${number.slice(6)}`);
    for (const name of [email.toUpperCase(), mobile, connections[0].number])
      expect((await signIn(name, password)).body.userId, name).toBe(String(id));
    expect((await signIn(fixed, password)).status).toBe(401);
    for (const name of [username, email, mobile, email, mobile]) await signIn(name, 'a guess');
    for (const name of [username, email, mobile]) expect((await signIn(name, password)).status).toBe(429);
  });

  test('an address that fits two accounts opens only the one whose password it is', async () => {
    const pair = await sharingAnAddress();
    expect((await signIn(pair.email, pair[0].password)).body.code).toBe('name-fits-several');
    await server.admin.put(`/customers/${pair[1].username}/password`, {
      password: 'only the second has this',
    });
    expect((await signIn(pair.email, pair[0].password)).body.userId).toBe(String(pair[0].id));
    expect((await signIn(pair.email, 'only the second has this')).body.userId).toBe(String(pair[1].id));
  });

  test('gives a token that is stored only as a hash, whatever the case of the name', async () => {
    const customer = await server.addCustomer();
    const { status, body } = await signIn(` ${customer.username.toUpperCase()}`, customer.password);
    expect(status).toBe(200);
    expect(body.userId).toBe(String(customer.id));
    const profile = await server.call('GET', '/v1/session', { token: body.accessToken });
    expect(profile.body).toMatchObject({ name: customer.name, expiresAt: body.expiresAt });
    const stored = JSON.stringify(await server.context.db.selectFrom('sessions').selectAll().execute());
    expect(stored + server.logs.join()).not.toContain(body.accessToken.slice(4));
    expect(server.logs.join()).not.toMatch(new RegExp(`${customer.password}|${customer.username}`, 'i'));
  });

  test('a wrong name and a wrong password look the same', async () => {
    const customer = await server.addCustomer();
    const wrongPassword = await signIn(customer.username, 'not it');
    const wrongName = await signIn('nobody', 'not it');
    expect(wrongPassword.body).toMatchObject({ status: 401, detail: 'Wrong username or password' });
    expect(wrongName.body).toEqual(wrongPassword.body);
  });

  test('refusals and field errors follow Accept-Language', async () => {
    const german = { 'accept-language': 'de-AT,de;q=0.9,en;q=0.5' };
    expect((await signIn('niemand', 'x', undefined, german)).body.detail).toMatch(/Passwort ist falsch/);
    expect((await signIn(' ', 'x', undefined, german)).body.errors).toEqual([
      { field: 'username', code: 'too_small', message: 'Diese Angabe fehlt.' },
    ]);
    expect((await signIn('a\0b', 'x')).status).toBe(422);
  });

  test('guesses sent side by side get five tries, and shut out neither neighbours nor the owner elsewhere', async () => {
    const [target, neighbour] = [await server.addCustomer(), await server.addCustomer()];
    const guesses = await Promise.all(
      Array.from({ length: 12 }, (_, n) => signIn(target.username, `guess ${n}`)),
    );
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(5);
    const refused = await signIn(target.username, target.password);
    expect(refused.status).toBe(429);
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await signIn(neighbour.username, neighbour.password)).status).toBe(200);
    expect((await signIn(target.username, target.password, '203.0.113.9')).status).toBe(200);
    server.clock.advance(16 * MINUTE);
    expect((await signIn(target.username, target.password)).status).toBe(200);
  });

  test('an address that guesses across accounts gets two tries at each, and right passwords still work', async () => {
    const failures = { name: 'sign-in-failures', limit: 300, windowMs: 15 * MINUTE };
    for (let n = 0; n < failures.limit; n++) await countUse(server.context, failures, '192.0.2.7');
    const statuses = [];
    for (let n = 0; n < 3; n++) statuses.push((await signIn('sprayed', 'guess', '192.0.2.7')).status);
    expect(statuses).toEqual([401, 401, 429]);
    const customer = await server.addCustomer();
    expect((await signIn(customer.username, customer.password, '192.0.2.7')).status).toBe(200);
  });
});

test('a weak imported hash gives way to a strong one at sign-in, also when two arrive together', async () => {
  const { id, username, password } = await server.addCustomer();
  const { db } = server.context;
  async function hashAfterSignIns(cost) {
    const passwordHash = await hash(password, cost);
    await db.updateTable('people').set({ passwordHash }).where('id', '=', id).execute();
    const replies = await Promise.all([1, 2, 3].map(() => signIn(username, password)));
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
    return (await db.selectFrom('people').selectAll().where('id', '=', id).executeTakeFirst()).passwordHash;
  }
  expect(await hashAfterSignIns({ memoryCost: 32_768, timeCost: 2 })).toContain('m=32768,t=2');
  expect(await hashAfterSignIns({ memoryCost: 19_456, timeCost: 1 })).toContain('m=19456,t=2');
  expect(await hashAfterSignIns({ memoryCost: 64, timeCost: 1 })).toContain('m=19456,t=2');
  expect((await signIn(username, password)).status).toBe(200);
});

describe('a session', () => {
  test("ends when its device signs in anew, unless it is another customer's", async () => {
    const [customer, stranger] = [await server.addCustomer(), await server.addCustomer()];
    const replace = async ({ username, password }) => {
      const body = { username, password, replaces: sha256(customer.token) };
      const { accessToken } = (await server.call('POST', '/v1/session', { body })).body;
      return [await statusWith(customer.token), await statusWith(accessToken)];
    };
    expect(await replace(stranger)).toEqual([200, 200]);
    expect(await replace(customer)).toEqual([401, 200]);
  });

  test('is ended by the hash of its token, which opens nothing', async () => {
    const [{ token }, other] = [await server.addCustomer(), await server.addCustomer()];
    const tokenHash = sha256(token);
    expect(await statusWith(tokenHash)).toBe(401);
    for (let times = 0; times < 2; times++)
      expect((await server.call('POST', '/v1/session/removal', { body: { tokenHash } })).status).toBe(204);
    expect([await statusWith(token), await statusWith(other.token)]).toEqual([401, 200]);
  });

  test('renews itself while in use, up to a year, and expires when left for 30 days', async () => {
    const [used, left] = [await server.addCustomer(), await server.addCustomer()];
    for (let month = 0; month < 12; month++) {
      server.clock.advance(29 * DAY);
      expect(await statusWith(used.token)).toBe(200);
    }
    expect(await statusWith(left.token)).toBe(401);
    server.clock.advance(18 * DAY);
    expect(await statusWith(used.token)).toBe(401);
  });

  test('can be ended from another device with the password, but not by another customer', async () => {
    const [customer, stranger] = [await server.addCustomer(), await server.addCustomer()];
    const { accessToken: token } = (await signIn(customer.username, customer.password)).body;
    const { items } = (await server.call('GET', '/v1/sessions', { token })).body;
    const path = `/v1/sessions/${items.find((device) => !device.current).id}/removal`;
    const end = async (as, password) =>
      (await server.call('POST', path, { token: as, body: { password } })).status;
    expect(await end(stranger.token, stranger.password)).toBe(404);
    for (let n = 0; n < 10; n++) expect(await end(token, 'not it')).toBe(422);
    expect(await end(token, customer.password)).toBe(429);
    server.clock.advance(16 * MINUTE);
    expect(await end(token, customer.password)).toBe(204);
    expect([await statusWith(customer.token), await statusWith(token)]).toEqual([401, 200]);
    await server.call('DELETE', '/v1/session', { token });
    expect(await statusWith(token)).toBe(401);
  });
});

describe('passwords', () => {
  const newPassword = 'a brand new password';
  const confirm = (username, code) =>
    server.call('POST', '/v1/password-resets/confirmation', { body: { username, code, newPassword } });
  const codeFor = ({ email }) =>
    server.sandbox.relay.received.findLast((mail) => mail.to[0].address === email)?.text.match(/\d{8}/)[0];

  test('a change needs the current one, and ends the other sessions', async () => {
    const { username, password, token } = await server.addCustomer();
    const other = (await signIn(username, password)).body.accessToken;
    const change = (currentPassword) =>
      server.call('PUT', '/v1/password', { token, body: { currentPassword, newPassword } });
    expect((await change('wrong')).body).toMatchObject({
      status: 422,
      errors: [{ field: 'currentPassword' }],
    });
    expect((await change(password)).status).toBe(204);
    expect([await statusWith(token), await statusWith(other)]).toEqual([200, 401]);
    expect([(await signIn(username, password)).status, (await signIn(username, newPassword)).status]).toEqual(
      [401, 200],
    );
  });

  test('a mailed code sets the first password, once', async () => {
    const customer = await server.addCustomer();
    await server.context.db
      .updateTable('people')
      .set({ passwordHash: null })
      .where('id', '=', customer.id)
      .execute();
    const ask = (username) => server.call('POST', '/v1/password-resets', { body: { username } });
    expect([(await ask(customer.username)).status, (await ask('nobody')).status]).toEqual([202, 202]);
    await expect.poll(() => codeFor(customer)).toBeDefined();
    const replies = await Promise.all([1, 2].map(() => confirm(customer.username, codeFor(customer))));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
    expect(await statusWith(customer.token)).toBe(401);
    expect((await signIn(customer.username, newPassword)).status).toBe(200);
  });

  test('one address may ask for 1,000 codes an hour', async () => {
    const requests = { name: 'reset-request-address', limit: 1000, windowMs: HOUR };
    await Promise.all(Array.from({ length: 999 }, () => countUse(server.context, requests, '192.0.2.8')));
    const ask = async (username, address) =>
      (
        await server.call('POST', '/v1/password-resets', {
          body: { username },
          headers: { 'x-forwarded-for': address },
        })
      ).status;
    expect([await ask('a', '192.0.2.8'), await ask('b', '192.0.2.8'), await ask('b', '192.0.2.9')]).toEqual([
      202, 429, 202,
    ]);
  });

  test('a code dies after five wrong tries or ten minutes', async () => {
    const customer = await server.addCustomer();
    const send = () => sendResetCode.run(server.context, { username: customer.username, language: 'de' });
    await send();
    const wrong = codeFor(customer) === '00000000' ? '11111111' : '00000000';
    for (let n = 0; n < 5; n++) await confirm(customer.username, wrong);
    expect((await confirm(customer.username, codeFor(customer))).body.code).toBe('wrong-code');
    await send();
    server.clock.advance(11 * MINUTE);
    expect((await confirm(customer.username, codeFor(customer))).body.code).toBe('wrong-code');
  });

  test('a code that was mailed before a change of password no longer works', async () => {
    const customer = await server.addCustomer();
    await sendResetCode.run(server.context, { username: customer.username, language: 'en' });
    const body = { currentPassword: customer.password, newPassword: 'changed before the code came' };
    expect((await server.call('PUT', '/v1/password', { token: customer.token, body })).status).toBe(204);
    expect((await confirm(customer.username, codeFor(customer))).body.code).toBe('wrong-code');
  });

  test('a code dies with the address that it was sent to', async () => {
    const customer = await server.addCustomer();
    await sendResetCode.run(server.context, { username: customer.username, language: 'en' });
    await importRecords(server.admin, 'customers', [
      { username: customer.username, name: customer.name, email: 'right@example.test' },
    ]);
    expect((await confirm(customer.username, codeFor(customer))).body.code).toBe('wrong-code');
  });

  test('with the relay down nobody is promised a code, and the last one still works', async () => {
    const customer = await server.addCustomer();
    const send = () => sendResetCode.run(server.context, { username: customer.username, language: 'en' });
    await send();
    server.sandbox.relay.isDown = true;
    onTestFinished(() => void (server.sandbox.relay.isDown = false));
    for (const username of [customer.username, 'nobody']) {
      const { body } = await server.call('POST', '/v1/password-resets', { body: { username } });
      expect(body).toMatchObject({ status: 503, code: 'relay-down' });
    }
    await expect(send()).rejects.toMatchObject({ code: 'relay-down' });
    expect((await confirm(customer.username, codeFor(customer))).status).toBe(200);
  });

  test('a reset whose reply was lost succeeds when the same device repeats it', async () => {
    const customer = await server.addCustomer();
    const { username } = customer;
    await sendResetCode.run(server.context, { username, language: 'en' });
    const reset = (key, password = newPassword) =>
      server.call('POST', '/v1/password-resets/confirmation', {
        body: { username, code: codeFor(customer), newPassword: password },
        headers: { 'idempotency-key': key },
      });
    const key = randomUUID();
    const [lost, repeated] = [await reset(key), await reset(key)];
    expect([await statusWith(lost.body.accessToken), await statusWith(repeated.body.accessToken)]).toEqual([
      401, 200,
    ]);
    expect((await reset(randomUUID())).body.code).toBe('wrong-code');
    expect((await reset(key, 'yet another password')).body.code).toBe('wrong-code');
  });

  test('a change whose reply was lost succeeds again, and the same password is no change', async () => {
    const { username, password, token } = await server.addCustomer();
    const change = async (currentPassword, as = token) =>
      (await server.call('PUT', '/v1/password', { token: as, body: { currentPassword, newPassword } })).body
        .code;
    expect([await change(password), await change(password)]).toEqual([undefined, undefined]);
    expect(await change(newPassword)).toBe('same-password');
    expect(await change(password, (await signIn(username, newPassword)).body.accessToken)).toBe(
      'wrong-password',
    );
  });

  test('an address that two accounts share gets a code for each, which opens only its own', async () => {
    const pair = await sharingAnAddress();
    await server.call('POST', '/v1/password-resets', { body: { username: pair.email } });
    const mailOf = ({ username }) =>
      server.sandbox.relay.received.find(({ text }) => text.includes(username));
    await expect.poll(() => pair.every(mailOf)).toBe(true);
    const { body } = await confirm(pair.email, /^\d{8}$/m.exec(mailOf(pair[1]).text)[0]);
    expect(body.userId).toBe(String(pair[1].id));
    expect(await statusWith(pair[0].token)).toBe(200);
  });

  test('staff set one from standard input', async () => {
    const { username } = await server.addCustomer();
    expect((await server.telecare(['customer', 'set-password', username], `${newPassword}\n`)).code).toBe(0);
    expect((await signIn(username, newPassword)).status).toBe(200);
    const short = await server.telecare(['customer', 'set-password', username], 'short');
    expect(short).toMatchObject({ code: 1, stderr: expect.stringContaining('at least 10 characters') });
  });
});

test('a password that a guesser would try first is refused, however it is set', async () => {
  const { username, password, token } = await server.addCustomer();
  const change = (newPassword) =>
    server.call('PUT', '/v1/password', { token, body: { currentPassword: password, newPassword } });
  const refused = (field) => [{ field, code: 'weak-password' }];
  const operator = `${server.context.operator.name} 2027`;
  for (const weak of [
    '1234567890',
    'Qwertyuiop',
    'Sunshine2027!',
    'xyxyxyxyxy',
    'SleepyHollow',
    username,
    operator,
  ]) {
    expect((await change(weak)).body.errors, weak).toMatchObject(refused('newPassword'));
  }
  const reset = { username, code: '00000000', newPassword: 'password123' };
  const confirmed = await server.call('POST', '/v1/password-resets/confirmation', { body: reset });
  expect(confirmed.body.errors).toMatchObject(refused('newPassword'));
  await expect(
    server.admin.put(`/customers/${username}/password`, { password: 'password123' }),
  ).rejects.toMatchObject({ problem: { errors: refused('password') } });
  expect((await change('sunshine over the harbour')).status).toBe(204);
});

test('staff sign one customer out of every device', async () => {
  const [customer, other] = [await server.addCustomer(), await server.addCustomer()];
  const second = (await signIn(customer.username, customer.password)).body.accessToken;
  expect((await server.telecare(['customer', 'sign-out', customer.username])).code).toBe(0);
  expect(await Promise.all([customer.token, second, other.token].map(statusWith))).toEqual([401, 401, 200]);
});

test('staff sign everyone out, but not by accident', async () => {
  const customers = [await server.addCustomer(), await server.addCustomer()];
  await expect(server.admin.post('/sessions/removal', {})).rejects.toMatchObject({
    problem: { status: 422 },
  });
  expect((await server.telecare(['customer', 'sign-out-everyone'])).stdout).toMatch(/^Sessions ended: \d+/);
  expect(await Promise.all(customers.map(({ token }) => statusWith(token)))).toEqual([401, 401]);
});

test("the log names a request's customer by id", async () => {
  const { id, token } = await server.addCustomer();
  await server.call('DELETE', '/v1/session', { token });
  await expect
    .poll(() => server.logs.map((line) => JSON.parse(line)))
    .toContainEqual(
      expect.objectContaining({ level: 30, req: { method: 'DELETE', route: '/v1/session' }, customer: id }),
    );
});
