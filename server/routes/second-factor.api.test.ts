import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { afterEach, expect, test } from 'vitest';
import { findProgram } from '../../scripts/test/programs';
import { undoImport } from '../cli/import-client';
import { afterCode } from '../services/sign-in/one-time-codes';
import { sendResetCode } from '../services/sign-in/password-reset';
import { codeFrom, turnOnSecondFactor } from '../testing/test-second-factor';
import { useTestServer } from '../testing/test-server';
import { DAY, MINUTE } from '../utils/durations';

const server = useTestServer();
afterEach(() => server.clock.reset());

const signIn = ({ username, password }, oneTimeCode?: string) =>
  server.call('POST', '/v1/session', { body: { username, password, oneTimeCode } });
const outcome = async (reply) => (await reply).body.code ?? 'ok';
const post = ({ token }, step, body) => server.call('POST', `/v1/second-factor/${step}`, { token, body });
const stateOf = async ({ token }) => (await server.call('GET', '/v1/second-factor', { token })).body;
const logged = ({ id }) =>
  server.logs
    .map((line) => JSON.parse(line))
    .flatMap(({ event, customer }) => (event && customer === id ? event : []));

async function withTwoSteps() {
  const customer = await server.addCustomer();
  return { ...customer, ...(await turnOnSecondFactor(server.context, customer)) };
}

test("codes are those of RFC 6238's examples, one step either way", () => {
  // The key is "12345678901234567890", and the RFC's eight digits end in these six.
  const factor = { secret: 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ', lastStep: 0, recoveryHashes: [] };
  const stepAt = (seconds, code) => afterCode(factor, code, new Date(seconds * 1000))?.lastStep;
  expect(stepAt(59, '287082')).toBe(1);
  expect([-60, -30, 0, 30, 60].map((off) => stepAt(1234567890 + off, '005 924'))).toEqual([
    undefined,
    41152263,
    41152263,
    41152263,
    undefined,
  ]);
});

test("turning it on takes the password and the app's first code, and ends the other sessions", async () => {
  const customer = await server.addCustomer();
  expect(await outcome(post(customer, 'setup', { password: 'not it' }))).toBe('wrong-password');
  const abandoned = (await post(customer, 'setup', { password: customer.password })).body;
  const { uri, recoveryCodes, replacesEarlier } = (
    await post(customer, 'setup', { password: customer.password })
  ).body;
  expect([abandoned.replacesEarlier, replacesEarlier]).toEqual([false, true]);
  expect(new Set(recoveryCodes).size).toBe(10);
  const other = { token: (await signIn(customer)).body.accessToken };
  expect(await stateOf(other)).toEqual({ enabled: false, recoveryCodesLeft: 0 });

  const confirm = (oneTimeCode) => post(customer, 'confirmation', { oneTimeCode });
  for (const wrong of [codeFrom(server.context, abandoned.uri), recoveryCodes[0], 'abc'])
    expect(await outcome(confirm(wrong))).toBe('wrong-second-factor');
  const first = codeFrom(server.context, uri);
  expect((await confirm(first)).status).toBe(204);
  expect(await stateOf(customer)).toEqual({ enabled: true, recoveryCodesLeft: 10 });
  expect(await stateOf(other)).toMatchObject({ status: 401 });
  expect(await outcome(signIn(customer, first))).toBe('wrong-second-factor');
  expect(await outcome(signIn(customer, abandoned.recoveryCodes[0]))).toBe('wrong-second-factor');
  expect(await outcome(post(customer, 'setup', { password: customer.password }))).toBe('second-factor-on');
});

test('no sign-in by password alone outlives turning it on', async () => {
  const customer = await server.addCustomer();
  const { uri } = (await post(customer, 'setup', { password: customer.password })).body;
  const signIns = Array.from({ length: 4 }, () => signIn(customer));
  await Promise.race(signIns);
  await Promise.all([
    ...signIns,
    post(customer, 'confirmation', { oneTimeCode: codeFrom(server.context, uri) }),
  ]);
  expect((await server.call('GET', '/v1/sessions', { token: customer.token })).body.items).toHaveLength(1);
});

test('only the right password learns that a code is needed, and a wrong one spends none', async () => {
  const customer = await withTwoSteps();
  const code = customer.nextCode();
  for (const given of [undefined, code])
    expect((await signIn({ ...customer, password: 'not it' }, given)).body).toMatchObject({
      status: 401,
      detail: 'Wrong username or password',
    });
  expect((await signIn(customer)).body).toMatchObject({
    status: 422,
    errors: [{ field: 'oneTimeCode', code: 'second-factor-needed' }],
  });
  expect(await outcome(signIn(customer, code))).toBe('ok');
  expect(logged(customer)).toEqual([
    'second-factor-on',
    'wrong-password',
    'wrong-password',
    'second-factor-asked',
    'signed-in',
  ]);
});

test('a code of either kind works once, even when sent side by side', async () => {
  const customer = await withTwoSteps();
  const [first, second] = customer.recoveryCodes;
  for (const code of [customer.nextCode(), first]) {
    const outcomes = await Promise.all([1, 2, 3].map(() => outcome(signIn(customer, code))));
    expect(outcomes.sort()).toEqual(['ok', 'wrong-second-factor', 'wrong-second-factor']);
  }
  const misread = second.toLowerCase().replaceAll('-', ' ').replaceAll('o', '0').replaceAll('i', '1');
  expect(await outcome(signIn(customer, misread))).toBe('ok');
  expect(await stateOf(customer)).toEqual({ enabled: true, recoveryCodesLeft: 8 });
});

test('a recovery code whose reply was lost signs the same device in again, and no other', async () => {
  const { username, password, token, recoveryCodes } = await withTwoSteps();
  const send = (key, body = {}) =>
    server.call('POST', '/v1/session', {
      body: { username, password, oneTimeCode: recoveryCodes[0], ...body },
      headers: { 'idempotency-key': key },
    });
  const key = randomUUID();
  await send(key);
  expect(await stateOf({ token: (await send(key)).body.accessToken })).toMatchObject({
    recoveryCodesLeft: 9,
  });
  expect((await server.call('GET', '/v1/sessions', { token })).body.items).toHaveLength(2);
  expect(await outcome(send(randomUUID()))).toBe('wrong-second-factor');
  expect(await outcome(send(key, { password: 'not it' }))).toBe('wrong-credentials');
  server.clock.advance(61 * MINUTE);
  expect(await outcome(send(key))).toBe('wrong-second-factor');
});

test.skipIf(!findProgram('oathtool'))("oathtool's codes for the link turn it on and sign in", async () => {
  const customer = await server.addCustomer();
  const { uri, secret } = (await post(customer, 'setup', { password: customer.password })).body;
  // Read as the Key URI Format describes it, without the library that wrote it.
  const { protocol, host, pathname, searchParams } = new URL(uri);
  const link = Object.fromEntries(searchParams);
  const issuer = server.context.operator.name;
  expect([protocol, host, decodeURIComponent(pathname)]).toEqual([
    'otpauth:',
    'totp',
    `/${issuer}:${customer.username}`,
  ]);
  expect(link).toMatchObject({ secret, issuer });
  const code = () => {
    const options = [
      `--totp=${link.algorithm}`,
      `--digits=${link.digits}`,
      `--time-step-size=${link.period}s`,
    ];
    const now = `--now=@${Math.floor(server.clock.now().getTime() / 1000)}`;
    return execFileSync('oathtool', [...options, now, '--base32', link.secret], { encoding: 'utf8' }).trim();
  };
  expect((await post(customer, 'confirmation', { oneTimeCode: code() })).status).toBe(204);
  server.clock.advance(MINUTE);
  expect(await outcome(signIn(customer, code()))).toBe('ok');
});

test('guesses get 5 tries in 15 minutes and 20 a day, and a recovery code still lets the owner in', async () => {
  const customer = await withTwoSteps();
  for (let round = 0; round < 4; round++) {
    for (let n = 0; n < 5; n++) expect(await outcome(signIn(customer, '12345'))).toBe('wrong-second-factor');
    expect(await outcome(signIn(customer, customer.nextCode()))).toBe('too-many-attempts');
    server.clock.advance(16 * MINUTE);
  }
  const refused = await signIn(customer, customer.nextCode());
  expect(Number(refused.headers.get('retry-after')) * 1000).toBeGreaterThan(DAY / 2);
  expect(refused.body.detail).toBe('Too many attempts. Try again in 23 hours.');
  expect(await outcome(signIn(customer, customer.recoveryCodes[0]))).toBe('ok');
  expect(await outcome(signIn(customer, customer.nextCode()))).toBe('ok');
});

test('neither a mailed code nor a password from staff gets round it', async () => {
  const customer = await withTwoSteps();
  const { username } = customer;
  await sendResetCode.run(server.context, { username, language: 'en' });
  const [code] = server.sandbox.relay.received.at(-1).text.match(/\d{8}/);
  const password = 'a brand new password';
  const reset = (oneTimeCode?: string) =>
    outcome(
      server.call('POST', '/v1/password-resets/confirmation', {
        body: { username, code, newPassword: password, oneTimeCode },
      }),
    );
  // More often than the mailed code has tries, which only a wrong one spends.
  for (let n = 0; n < 3; n++)
    expect([await reset(), await reset('12345')]).toEqual(['second-factor-needed', 'wrong-second-factor']);
  expect(await outcome(signIn({ username, password }))).toBe('wrong-credentials');
  expect(await stateOf(customer)).toMatchObject({ enabled: true });
  expect(await reset(customer.nextCode())).toBe('ok');
  expect(await outcome(signIn({ username, password }))).toBe('second-factor-needed');

  await server.admin.put(`/customers/${username}/password`, { password: customer.password });
  expect(await outcome(signIn(customer))).toBe('second-factor-needed');
});

test('turning it off takes the password and a code', async () => {
  const customer = await withTwoSteps();
  const other = { token: (await signIn(customer, customer.recoveryCodes[0])).body.accessToken };
  const turnOff = (password, oneTimeCode?: string) =>
    outcome(post(customer, 'removal', { password, oneTimeCode }));
  expect(await turnOff('not it', customer.nextCode())).toBe('wrong-password');
  expect(await turnOff(customer.password)).toBe('invalid');
  expect(await turnOff(customer.password, '12345')).toBe('wrong-second-factor');
  expect(await turnOff(customer.password, customer.nextCode())).toBe('ok');
  expect(await stateOf(other)).toMatchObject({ status: 401 });
  expect(await outcome(signIn(customer))).toBe('ok');
});

test('staff clear it, which signs the customer out', async () => {
  const customer = await withTwoSteps();
  expect((await server.telecare(['customer', 'clear-two-step', customer.username])).code).toBe(0);
  expect(await stateOf(customer)).toMatchObject({ status: 401 });
  expect(await outcome(signIn(customer))).toBe('ok');
});

test('tries that were used up count neither after staff clear it, nor against a new key', async () => {
  const customer = await withTwoSteps();
  const useUpTries = async () => {
    for (let n = 0; n < 5; n++) await signIn(customer, '12345');
    expect(await outcome(signIn(customer, '12345'))).toBe('too-many-attempts');
  };
  await useUpTries();
  await server.admin.delete(`/customers/${customer.username}/second-factor`);
  const { status, body } = await signIn(customer, '12345');
  expect(status).toBe(200);

  await useUpTries();
  const { nextCode } = await turnOnSecondFactor(server.context, { ...customer, token: body.accessToken });
  expect(await outcome(signIn(customer, nextCode()))).toBe('ok');
});

test('a customer who is removed and brought back still has it', async () => {
  const customer = await withTwoSteps();
  await server.admin.delete(`/records/customers/${customer.username}`);
  await undoImport(server.admin, (await server.admin.get('/imports?limit=1')).items[0].id);
  expect(await outcome(signIn(customer))).toBe('second-factor-needed');
});

test('its secrets are in no log or export, recovery codes are only hashed, and erasing removes it', async () => {
  const customer = await server.addCustomer();
  const { body: setup } = await server.call('POST', '/v1/second-factor/setup', {
    token: customer.token,
    body: { password: customer.password },
    headers: { 'idempotency-key': 'as the app sends it' },
  });
  await post(customer, 'confirmation', { oneTimeCode: codeFrom(server.context, setup.uri) });
  await signIn(customer, setup.recoveryCodes[0]);
  const { db } = server.context;
  const stored = () =>
    db.selectFrom('secondFactors').selectAll().where('personId', '=', customer.id).execute();

  const exported = await server.admin.post(`/customers/${customer.username}/export`);
  expect(exported.second_factors).toEqual([{ person_id: customer.id, enabled_at: expect.any(String) }]);
  const elsewhere = JSON.stringify([
    server.logs,
    await db.selectFrom('idempotentWrites').selectAll().execute(),
  ]);
  expect(elsewhere).not.toContain(setup.secret);
  const everywhere = (elsewhere + JSON.stringify(await stored())).replaceAll('-', '');
  expect(setup.recoveryCodes.filter((code) => everywhere.includes(code.replaceAll('-', '')))).toEqual([]);

  await server.admin.post(`/customers/${customer.username}/erasure`);
  expect(await stored()).toEqual([]);
});
