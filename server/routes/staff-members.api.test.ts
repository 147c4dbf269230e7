import { afterEach, expect, test } from 'vitest';
import { acceptInvitation } from '../../sandbox/demo/staff';
import { useTestServer } from '../testing/test-server';
import { addStaff } from '../testing/test-staff';
import { DAY, HOUR, MINUTE } from '../utils/durations';

const server = useTestServer();
afterEach(() => server.clock.reset());

const post = (path, body) => server.call('POST', `/admin/v1${path}`, { body });
const statusOf = async (token, path = '/me') =>
  (await server.call('GET', `/admin/v1${path}`, { token })).status;
const signIn = ({ email, password }, oneTimeCode) => post('/sign-in', { email, password, oneTimeCode });

test('an invitation works once, for three days, and only with a strong password and a second step', async () => {
  const invite = ['staff', 'invite', 'Kim@Example.test', '--name', 'Kim Novak', '--role', 'billing'];
  const token = new URL((await server.telecare(invite)).stdout).hash.slice(1);
  const email = 'kim@example.test';
  const { uri, recoveryCodes } = (await post('/sign-in/setup', { token })).body;
  server.sandbox.authenticator.add(email, uri);
  const code = () => server.sandbox.authenticator.codeOf(email);
  const password = 'harbour violin tuesday';
  const accept = async (newPassword, oneTimeCode) =>
    (await post('/sign-in/acceptance', { token, newPassword, oneTimeCode })).body;

  expect((await accept('password123', code())).code).toBe('weak-password');
  expect((await accept(password, recoveryCodes[0])).code).toBe('wrong-second-factor');
  expect((await accept(password, 'abcdef')).code).toBe('wrong-second-factor');
  expect((await signIn({ email, password }, code())).body.code).toBe('wrong-credentials');
  const spent = code();
  expect(await accept(password, spent)).toMatchObject({ member: { state: 'active' }, refundCeiling: '500' });
  expect((await accept(password, code())).code).toBe('invitation-ended');

  expect((await signIn({ email, password }, spent)).body.code).toBe('wrong-second-factor');
  expect((await signIn({ email, password }, recoveryCodes[0])).status).toBe(201);
  expect((await signIn({ email, password }, recoveryCodes[0])).body.code).toBe('wrong-second-factor');

  await expect(
    server.admin.post('/staff', { name: 'KIM NOVAK', email: 'k@example.test', role: 'agent' }),
  ).rejects.toThrow('already');
  const late = await server.admin.post('/staff', { name: 'Late', email: 'late@example.test', role: 'agent' });
  server.clock.advance(3 * DAY + MINUTE);
  await expect(acceptInvitation(server.admin, server.sandbox.authenticator, late)).rejects.toThrow('expired');
});

test('guesses at a password or a code are limited', async () => {
  const [first, second] = [await addStaff(server, 'agent'), await addStaff(server, 'agent')];
  for (let guess = 0; guess < 5; guess++) {
    await signIn({ ...first, password: 'a guess' }, '000000');
    await signIn(second, 'abcdef');
  }
  for (const member of [first, second]) expect((await signIn(member, member.code())).status).toBe(429);
});

test('a session ends with the shift, a new password, a new invitation or removal', async () => {
  const [admin, ...others] = await Promise.all(
    ['admin', 'agent', 'agent', 'agent'].map((role) => addStaff(server, role)),
  );
  const [changing, invited, removed] = others;
  const elsewhere = (await signIn(changing, changing.code())).body.accessToken;
  await changing.api.put('/me/password', {
    currentPassword: changing.password,
    newPassword: 'copper meadow signal',
  });
  await admin.api.post(`/staff/${invited.id}/invitation`);
  await admin.api.delete(`/staff/${removed.id}`);
  const statuses = await Promise.all(
    [changing.token, elsewhere, invited.token, removed.token].map((token) => statusOf(token)),
  );
  expect(statuses).toEqual([200, 401, 401, 401]);
  for (const member of others)
    expect((await signIn(member, member.code(1))).body.code).toBe('wrong-credentials');

  await expect(admin.api.delete(`/staff/${admin.id}`)).rejects.toThrow('Another admin');
  server.clock.advance(12 * HOUR + MINUTE);
  expect(await statusOf(admin.token)).toBe(401);
});

test('a token cannot invite, or take over, someone who may do more than it', async () => {
  const { token } = await server.admin.post('/tokens', { name: 'keeper', scopes: ['system'] });
  const admin = await addStaff(server, 'admin');
  const body = { name: 'More', email: 'more@example.test', role: 'admin' };
  expect((await server.call('POST', '/admin/v1/staff', { token, body })).status).toBe(403);
  expect((await server.call('POST', `/admin/v1/staff/${admin.id}/invitation`, { token })).status).toBe(403);
});

test('of two people who edit one record, only one succeeds, and a repeat of that edit is no conflict', async () => {
  const [one, other, agent] = await Promise.all(
    ['admin', 'admin', 'agent'].map((role) => addStaff(server, role)),
  );
  const path = `/admin/v1/staff/${agent.id}`;
  const seen = (await server.call('GET', path, { token: one.token })).headers.get('etag');
  const edit = async ({ token }, role, headers) =>
    (await server.call('PATCH', path, { token, body: { role }, headers })).status;
  const both = () =>
    Promise.all([
      edit(one, 'editor', { 'if-match': seen, 'idempotency-key': 'a' }),
      edit(other, 'moderator', { 'if-match': seen, 'idempotency-key': 'b' }),
    ]);

  expect(await edit(one, 'editor', {})).toBe(428);
  const outcome = await both();
  expect(outcome.toSorted()).toEqual([200, 412]);
  expect(await both()).toEqual(outcome);
  expect((await agent.api.get('/me')).member.role).toBe(outcome[0] === 200 ? 'editor' : 'moderator');
  expect(await statusOf(agent.token, '/colleagues')).toBe(403);
});

test('every admin route refuses a query parameter that it does not know', async () => {
  const { paths } = (await server.call('GET', '/openapi.json')).body;
  const reads = Object.keys(paths).filter((path) => path.startsWith('/admin/') && paths[path].get);
  expect(reads.length).toBeGreaterThan(20);
  for (const path of reads) {
    const url = `${path.replace('{kind}', 'customers').replace(/\{\w+\}/g, '1')}?usernmae=anna`;
    const { status, body } = await server.call('GET', url, { token: server.admin.token });
    expect(status, path).toBe(422);
    expect(JSON.stringify(body.errors), path).toContain('usernmae');
  }
});

test('the audit log is read by person and by customer, and erasure takes the reasons with it', async () => {
  const [admin, { username, id }] = [await addStaff(server, 'admin'), await server.addCustomer()];
  const write = (method, path, reason) =>
    server.call(method, `/admin/v1/customers/${username}${path}`, {
      token: admin.token,
      headers: { 'x-reason': encodeURIComponent(reason) },
    });
  for (let look = 0; look < 3; look++) await admin.api.get(`/records/customers/${username}`);
  await write('DELETE', '/sessions', 'Phone stolen in Köln');
  const entries = [
    { tokenName: admin.name, memberId: admin.id, username, method: 'DELETE', reason: 'Phone stolen in Köln' },
    { tokenName: admin.name, username, method: 'GET', status: 200 },
  ];
  expect(await server.admin.all(`/audit-log?username=${username.toUpperCase()}`)).toMatchObject(entries);
  expect(await server.admin.all(`/audit-log?memberId=${admin.id}`)).toMatchObject(entries);
  expect(await server.admin.all('/audit-log?username=nobody')).toEqual([]);

  await write('POST', '/erasure', 'Asked by letter');
  const left = await server.admin.all(`/audit-log?username=erased-${id}`);
  expect(left.map(({ reason }) => reason)).toEqual(['Asked by letter', undefined, undefined]);
});

test('a list that is filtered by customer is a view of each customer', async () => {
  const agent = await addStaff(server, 'agent');
  const usernames = [(await server.addCustomer()).username, (await server.addCustomer()).username];
  for (const username of usernames) await agent.api.get(`/reports?username=${username}`);
  const entries = await server.admin.all(`/audit-log?memberId=${agent.id}`);
  expect(entries.map(({ username }) => username).reverse()).toEqual(usernames);
});
