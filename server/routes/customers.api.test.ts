import { sql } from 'kysely';
import { afterEach, beforeAll, describe, expect, test } from 'vitest';
import { importRecords } from '../cli/import-client';
import { addBill } from '../testing/test-bills';
import { addToHousehold } from '../testing/test-customers';
import { turnOnSecondFactor } from '../testing/test-second-factor';
import { useTestServer } from '../testing/test-server';
import { addStaff } from '../testing/test-staff';
import { MINUTE } from '../utils/durations';

const server = useTestServer();
let agent, colleague, billing;
afterEach(() => server.clock.reset());

beforeAll(async () => {
  [agent, colleague, billing] = await Promise.all(
    ['agent', 'agent', 'billing'].map((role) => addStaff(server, role)),
  );
});

const as = ({ token }, method, path, body?, headers = {}) =>
  server.call(method, `/admin/v1${path}`, { token, body, headers: { 'x-reason': 'They asked', ...headers } });
const find = async (search) => (await agent.api.get(`/customers?search=${encodeURIComponent(search)}`)).items;
const usernames = async (search) => (await find(search)).map(({ username }) => username);

async function payInApp(customer, amount) {
  const bill = await addBill(server.context, customer, { amount });
  const { body } = await server.call('POST', `/v1/bills/${bill.id}/payments`, {
    token: customer.token,
    body: {},
  });
  await server.sandbox.mollie.setStatus(body.providerPaymentId, 'paid');
  await expect.poll(async () => (await agent.api.get(`/payments/${body.id}`)).status).toBe('paid');
  return { ...body, bill };
}

describe('search', () => {
  beforeAll(async () => {
    await importRecords(server.admin, 'customers', [
      { username: 'k1', name: 'Jürgen Müller-Lüdenscheidt', email: 'J.Mueller@example.test' },
      { username: 'k2', name: 'Anna Schmidt', city: 'Hamburg' },
      { username: 'k3', name: 'Anna Schmidt', city: 'Köln' },
      { username: 'k4', name: "Seán O'Brien" },
      { username: 'k5', name: 'Ελένη Παπαδοπούλου' },
      { username: 'k6', name: 'Łukasz Groß' },
      { username: 'k7', name: 'Bäckerei Mayer GmbH' },
      { username: 'k8', name: 'Anna Schmitz' },
      { username: 'k9', name: 'Cher' },
    ]);
    await importRecords(server.admin, 'connections', [
      { username: 'k1', number: '+4915112345678', kind: 'mobile', plan: 'M' },
      { username: 'k2', number: '040 1234567', kind: 'fixed', plan: 'Home' },
      { username: 'k3', number: 'NET-77', kind: 'internet', plan: 'Fibre' },
    ]);
  });

  test.each([
    ...['0151 12345678', '+49 (0)151 123 456-78', '004915112345678', '4915112345678', '+49 0151 12345678'],
    ...['15112345678', 'tel:+4915112345678', '\u202a+49 151 12345678\u202c', 'K1', 'j.mueller@EXAMPLE.test'],
    ...[
      'jurgen muller',
      'MUELLER, Juergen',
      'lüdenscheidt',
      'Herr Müller',
      'J. Müller',
      'müller jü',
      'Jurgne Muler',
    ],
  ])('"%s" finds the one customer', async (typed) => expect(await usernames(typed)).toEqual(['k1']));

  test.each([
    ['(040) 123 45 67', ['k2']],
    ['40 1234567', ['k2']],
    ['net-77', ['k3']],
    ['schmidt anna', ['k2', 'k3']],
    ['anna schmidt koeln', ['k3', 'k2']],
    ['anna schmi', ['k2', 'k3', 'k8']],
    ['Ana Shmidt', ['k2', 'k3']],
    ['sean obrien', ['k4']],
    ['ΠΑΠΑΔΟΠΟΥΛΟΥ', ['k5']],
    ['lukasz gross', ['k6']],
    ['Meier', ['k7']],
    ['Sher', ['k9']],
    ...['%', '_', "'; --", '\\', 'k99', '0151 99999999', 'Xaver Unbekannt', '李'].map((typed) => [typed, []]),
  ])('"%s" finds %j', async (typed, expected) => expect(await usernames(typed)).toEqual(expected));

  test('a bill, a payment and someone in the household lead to the account', async () => {
    const customer = await server.addCustomer();
    const { id, providerPaymentId, bill } = await payInApp(customer, 1000);
    const { email } = await addToHousehold(server.context, customer, 'manager');
    for (const [typed, foundBy] of [
      [bill.number, 'bill'],
      [providerPaymentId, 'payment'],
      [id, 'payment'],
      [email, 'email'],
      ['test manager', 'name'],
    ])
      expect(await find(typed), typed).toMatchObject([{ username: customer.username, foundBy }]);
  });

  test('the index follows an import, its undo, a correction and an erasure', async () => {
    const added = await importRecords(server.admin, 'customers', [{ username: 'q1', name: 'Quentin Zappa' }]);
    const renamed = await importRecords(server.admin, 'customers', [
      { username: 'q1', name: 'Quentin Yilmaz' },
    ]);
    expect([await usernames('zappa'), await usernames('yilmaz')]).toEqual([[], ['q1']]);
    await server.admin.post(`/imports/${renamed.id}/undo`);
    expect([await usernames('zappa'), await usernames('yilmaz')]).toEqual([['q1'], []]);
    await server.admin.post(`/imports/${added.id}/undo`);
    await importRecords(server.admin, 'customers', [{ username: 'q2', name: 'Quentin Xavier' }]);
    await server.admin.send('PATCH', '/customers/q2', { name: 'Quentin Wolke' });
    expect(await find('quentin')).toMatchObject([{ username: 'q2', match: 'Quentin Wolke' }]);
    await server.admin.post('/customers/q2/erasure');
    const left = await sql`select key from name_index where key like '%quentin%'`.execute(server.context.db);
    expect(left.rows).toEqual([]);
  });
});

describe('verifying a caller', () => {
  const begin = async ({ username }, method) =>
    (await as(agent, 'POST', `/customers/${username}/verification`, { method })).body;
  const stateOf = async ({ username }) => (await agent.api.get(`/customers/${username}/verification`)).state;
  const answer = async ({ token }, { id }, number) =>
    (await server.call('POST', `/v1/verifications/${id}/answer`, { token, body: { number } })).status;

  async function changeEmail(staff, { username }, email) {
    const version = (await as(staff, 'GET', `/customers/${username}`)).headers.get('etag');
    const { status, body } = await as(
      staff,
      'PATCH',
      `/customers/${username}`,
      { email },
      { 'if-match': version },
    );
    return body.code ?? status;
  }

  test("only the holder's answer counts, for that agent, for half an hour", async () => {
    const [customer, stranger] = [await server.addCustomer(), await server.addCustomer()];
    const manager = await addToHousehold(server.context, customer, 'manager');
    const check = await begin(customer, 'app');
    const prompts = async ({ token }) =>
      (await server.call('GET', '/v1/verifications', { token })).body.items;
    expect(await prompts(customer)).toEqual([
      { id: check.id, createdAt: expect.any(String), expiresAt: check.expiresAt },
    ]);
    expect(await server.inbox(customer)).toContainEqual(expect.objectContaining({ path: '/more/verify' }));
    for (const other of [stranger, manager])
      expect([await prompts(other), await answer(other, check, check.number)]).toEqual([[], 404]);
    expect(
      (await as(agent, 'POST', `/customers/${customer.username}/verification/code`, { code: check.number }))
        .status,
    ).toBe(404);
    expect(await changeEmail(agent, customer, 'new@example.test')).toBe('verification-needed');

    for (let lostReply = 0; lostReply < 2; lostReply++)
      expect(await answer(customer, check, check.number)).toBe(204);
    expect(await changeEmail(colleague, customer, 'new@example.test')).toBe('verification-needed');
    expect(await changeEmail(agent, stranger, 'new@example.test')).toBe('verification-needed');
    expect(await changeEmail(agent, customer, 'new@example.test')).toBe(200);
    server.clock.advance(31 * MINUTE);
    expect(await changeEmail(agent, customer, null)).toBe('verification-needed');
    expect(await changeEmail(await addStaff(server, 'admin'), customer, null)).toBe(200);
  });

  test('a check ends when it is declined, guessed at three times, or left for ten minutes', async () => {
    const customer = await server.addCustomer();
    const declined = await begin(customer, 'app');
    expect([
      await answer(customer, declined, null),
      await answer(customer, declined, declined.number),
    ]).toEqual([204, 409]);
    expect(await stateOf(customer)).toBe('declined');
    const guessed = await begin(customer, 'app');
    const guesses = await Promise.all(Array.from({ length: 6 }, () => answer(customer, guessed, '000')));
    expect(guesses.toSorted()).toEqual([409, 409, 409, 422, 422, 422]);
    expect([await answer(customer, guessed, guessed.number), await stateOf(customer)]).toEqual([
      409,
      'failed',
    ]);
    const left = await begin(customer, 'app');
    server.clock.advance(11 * MINUTE);
    expect([await answer(customer, left, left.number), await stateOf(customer)]).toEqual([409, 'expired']);
  });

  test('a mailed code lets an agent clear the second step, with a reason', async () => {
    const customer = await server.addCustomer();
    await turnOnSecondFactor(server.context, customer);
    const path = `/customers/${customer.username}`;
    expect((await as(agent, 'DELETE', `${path}/second-factor`)).body.code).toBe('verification-needed');
    expect((await begin(customer, 'email')).number).toBeUndefined();
    const [code] = /\d{6}/.exec(
      server.sandbox.relay.received.findLast(({ subject }) => subject.includes('your call')).text,
    );
    expect((await as(agent, 'POST', `${path}/verification/code`, { code: 'nope' })).body.code).toBe(
      'wrong-code',
    );
    expect((await as(agent, 'POST', `${path}/verification/code`, { code })).body.state).toBe('confirmed');
    await expect(agent.api.delete(`${path}/second-factor`)).rejects.toThrow('Give a reason');
    expect((await as(agent, 'DELETE', `${path}/second-factor`)).status).toBe(204);
    expect((await agent.api.get(`${path}/summary`)).hasSecondStep).toBe(false);
  });
});

test("a role's ceiling holds for all the refunds of a payment together", async () => {
  const { id } = await payInApp(await server.addCustomer(), 60_000);
  const refund = async (staff, amount) => {
    const { status, body } = await as(staff, 'POST', `/payments/${id}/refunds`, {
      amount,
      reason: 'Goodwill',
    });
    return body.code ?? status;
  };
  const care = await server.admin.post('/tokens', { name: 'crm', scopes: ['care'] });
  for (const staff of [agent, care]) expect(await refund(staff, '25.01')).toBe('over-ceiling');
  expect((await Promise.all([refund(agent, '20.00'), refund(colleague, '19.00')])).toSorted()).toEqual([
    201,
    'over-ceiling',
  ]);
  expect([await refund(billing, '490.00'), await refund(billing, '400.00')]).toEqual(['over-ceiling', 201]);
  expect(await refund(server.admin, '150.00')).toBe(201);
});

test("the page shows what the customer's app does, and its timeline pages without a gap", async () => {
  const customer = await server.addCustomer();
  const { username, token } = customer;
  const path = `/customers/${username}`;
  await payInApp(customer, 1000);
  const bill = await addBill(server.context, customer, { amount: 2500, period: '2026-11' });
  const cash = { reference: 'CASH-1', amount: '5.00', currency: 'EUR', date: '2026-12-01' };
  expect((await as(billing, 'POST', `${path}/payments`, cash)).status).toBe(204);
  expect((await as(billing, 'POST', '/customers/k1/payments', cash)).body.code).toBe('reference-taken');
  const report = (
    await server.call('POST', '/v1/reports', {
      token,
      body: { kind: 'other', topic: 'Moving', description: 'I move in March.' },
    })
  ).body;
  await agent.api.post(`/reports/${report.id}/updates`, { reply: 'Gladly.' });
  await as(agent, 'POST', `${path}/export`);

  const own = async (route) => (await server.call('GET', `/v1${route}`, { token })).body;
  const summary = await agent.api.get(`${path}/summary`);
  expect(summary.balances).toEqual((await own('/balance')).items);
  expect(summary.balances[0].due).toBe('20.00');
  expect(summary.latestBill).toEqual({ ...(await own(`/bills/${bill.id}`)), pdfUrl: expect.any(String) });
  expect((await as(agent, 'GET', `/customers/k1/bills/${bill.id}`)).status).toBe(404);
  await server.deliver();

  const { items } = await agent.api.get(`${path}/timeline`);
  expect(await agent.api.all(`${path}/timeline?limit=2`)).toEqual(items);
  for (const item of [
    { type: 'staff', kind: 'export', by: agent.name, detail: 'They asked' },
    { type: 'staff', kind: 'payments', by: billing.name },
    { type: 'conversation', kind: 'staff', detail: 'Gladly.', reportId: report.id },
    { type: 'told', kind: 'report-answered', read: false },
    { type: 'money', kind: 'payment', amount: '-10.00' },
    { type: 'sign-in' },
  ])
    expect(items).toContainEqual(expect.objectContaining(item));
});

test("the customer's audit log has a view or a refund, however the request names them", async () => {
  const [admin, customer] = [await addStaff(server, 'admin'), await server.addCustomer()];
  const { username } = customer;
  const { id, providerPaymentId, bill } = await payInApp(customer, 1000);
  const cash = { username, reference: 'SEEN-1', amount: '5.00', currency: 'EUR', date: '2026-12-01' };
  await server.admin.post('/records/payments', cash);
  await server.admin.post('/records/connections', {
    username,
    number: '+4915187654321',
    kind: 'mobile',
    plan: 'M',
  });
  const paths = [
    `/payments/${providerPaymentId}`,
    `/payments/%3${id}`,
    `/%63ustomers/${username}/summary`,
    `/records/bills/${encodeURIComponent(bill.number)}`,
    '/records/payments/SEEN-1',
    '/records/connections/015187654321',
  ];
  for (const path of paths) expect((await as(admin, 'GET', path)).status, path).toBe(200);
  const refunds = `/payments/${providerPaymentId}/refunds`;
  await as(admin, 'POST', refunds, { amount: '1.00', reason: 'Goodwill' });
  const entries = await server.admin.all(`/audit-log?username=${username}&memberId=${admin.id}`);
  expect(entries.map(({ path }) => path.replace('/admin/v1', '')).reverse()).toEqual([...paths, refunds]);
});

test('of two payments recorded at once under one reference, the second does not replace the first', async () => {
  const cash = { reference: 'TWICE-1', amount: '5.00', currency: 'EUR', date: '2026-12-01' };
  const payers = [await server.addCustomer(), await server.addCustomer()];
  const replies = await Promise.all(
    payers.map(({ username }) => as(billing, 'POST', `/customers/${username}/payments`, cash)),
  );
  const outcomes = replies.map(({ status, body }) => body?.code ?? status);
  expect(outcomes.toSorted()).toEqual([204, 'reference-taken']);
  const { username } = await server.admin.get('/records/payments/TWICE-1');
  expect(username).toBe(payers[outcomes.indexOf(204)].username);
});

test('an agent suspends and resumes an account, but neither closes nor reopens one', async () => {
  const path = `/customers/${(await server.addCustomer()).username}`;
  const outcomes = [];
  for (const [staff, change] of [
    [agent, { state: 'suspended' }],
    [agent, { state: 'active' }],
    [agent, { state: 'closed' }],
    [server.admin, { state: 'closed' }],
    [agent, { state: 'active' }],
    [agent, { city: 'Bonn' }],
  ]) {
    const version = (await as(staff, 'GET', path)).headers.get('etag');
    outcomes.push((await as(staff, 'PATCH', path, change, { 'if-match': version })).status);
  }
  expect(outcomes).toEqual([200, 200, 403, 200, 403, 200]);
});

test('colleagues in one conversation see each other until they leave', async () => {
  const present = async (staff, isAnswering) =>
    (await staff.api.post('/reports/1/presence', { isAnswering })).items;
  expect(await present(agent, true)).toEqual([]);
  expect(await present(colleague, false)).toEqual([{ name: agent.name, isAnswering: true }]);
  server.clock.advance(MINUTE);
  expect(await present(colleague, false)).toEqual([]);
});
