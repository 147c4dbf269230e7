import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, test } from 'vitest';
import { importFile, importRecords, undoImport } from '../cli/import-client';
import { sendWelcomes, startWelcomeRun } from '../services/people/welcome';
import { hashSecret } from '../services/sign-in/password-hash';
import { addBill } from '../testing/test-bills';
import { addToHousehold } from '../testing/test-customers';
import { turnOnSecondFactor } from '../testing/test-second-factor';
import { useTestServer } from '../testing/test-server';
import { DAY, MINUTE } from '../utils/durations';

const server = useTestServer();
afterEach(() => server.clock.reset());

const PASSWORD = 'chosen by the invited person';
const as =
  ({ token }, account?) =>
  async (route, body?, headers = {}) => {
    const inAccount = account && { 'telecare-account': String(account.id) };
    const [method, path] = route.split(' ');
    const reply = await server.call(method, `/v1${path}`, {
      token,
      body,
      headers: { ...inAccount, ...headers },
    });
    return reply.body || reply.status;
  };
const guest = as({});
const mailsTo = (email) => server.sandbox.relay.received.filter(({ to }) => to[0].address === email);
const send = (kind, lines, options = {}) => importFile(server.admin, kind, lines.join('\n'), options);
const detailsOf = (username) => server.admin.get(`/customers/${username}`);
const kindsTold = async (person) => (await server.inbox(person)).map(({ kind }) => kind).reverse();
const newAddress = () => `${randomUUID()}@example.test`;

async function invite(owner, email, place = { role: 'manager' }) {
  const household = await as(owner)('POST /household/invitations', {
    email,
    password: owner.password,
    ...place,
  });
  return { ...household, code: household.code ?? /\/join#(\S+)/.exec(mailsTo(email).at(-1).text)[1] };
}

describe('a household', () => {
  test('gains a member who has a sign-in of their own, sees one line and no bill, and asks for a pack', async () => {
    const owner = await server.addCustomer(['mobile', 'mobile']);
    const [other, line] = owner.connections;
    await addBill(server.context, owner);
    await importRecords(server.admin, 'services', [
      { code: 'PACK', kind: 'mobile', name: 'Pack', description: 'More', monthlyPrice: '5.00' },
    ]);
    await as(owner)('POST /reports', {
      kind: 'fault',
      connectionId: String(line.id),
      description: 'Written by the owner',
    });
    const email = newAddress();
    expect((await invite(owner, email, { role: 'member' })).code).toBe('line-needed');
    const { code } = await invite(owner, email, { role: 'member', connectionId: String(line.id) });
    expect(await guest('POST /invitations/lookup', { code: code.toLowerCase() })).toEqual({
      accountName: owner.name,
      role: 'member',
      email,
      hasSignIn: false,
    });

    const signUp = (key) =>
      guest(
        'POST /invitations/sign-up',
        { code, name: 'Kim', newPassword: PASSWORD },
        { 'idempotency-key': key },
      );
    const key = randomUUID();
    await signUp(key);
    const session = await signUp(key);
    expect(session.accounts).toEqual([
      {
        id: String(owner.id),
        name: owner.name,
        state: 'active',
        role: 'member',
        connectionId: String(line.id),
      },
    ]);
    expect((await signUp(randomUUID())).code).toBe('wrong-invitation');
    for (const username of [email, line.number])
      expect((await guest('POST /session', { username, password: PASSWORD })).userId).toBe(session.userId);

    const member = as({ token: session.accessToken });
    expect((await member('GET /connections')).items.map(({ id }) => id)).toEqual([String(line.id)]);
    expect([(await member('GET /bills')).code, (await member('GET /reports')).items]).toEqual([
      'role-forbids',
      [],
    ]);
    expect(await member('GET /details')).toEqual({ name: 'Kim', email, language: 'en' });
    const [{ id }] = (await member('GET /services')).items;
    expect((await member(`POST /services/${id}/activation`, { monthlyPrice: '5.00' })).code).toBe(
      'role-forbids',
    );
    expect((await member(`POST /services/${id.replace(/^\d+/, other.id)}/wish`)).status).toBe(404);
    for (let taps = 0; taps < 2; taps++) expect(await member(`POST /services/${id}/wish`)).toBe(204);
    expect(await kindsTold(owner)).toEqual(['person-joined', 'service-wished']);

    await as(owner)(`DELETE /household/people/${session.userId}`);
    expect(await member('GET /connections')).toMatchObject({ status: 401, code: 'not-a-member' });
    expect((await guest('POST /session', { username: email, password: PASSWORD })).status).toBe(401);
    const again = { code: (await invite(owner, email)).code, name: 'Kim', newPassword: `${PASSWORD} anew` };
    expect(await guest('POST /invitations/sign-up', again)).toMatchObject({ userId: session.userId });
    expect((await member('GET /session')).code).toBe('session-ended');
  });

  test("takes a customer into a parent's account, where a change of role and a removal hold at once", async () => {
    const [parent, child] = [await server.addCustomer(), await server.addCustomer()];
    await addBill(server.context, parent);
    const { code } = await invite(parent, child.email);
    const signUp = { code, name: 'Twin', newPassword: PASSWORD };
    expect((await guest('POST /invitations/sign-up', signUp)).code).toBe('sign-in-first');
    expect((await as(parent)('POST /invitations/acceptance', { code })).code).toBe('already-in-account');
    for (let taps = 0; taps < 2; taps++)
      expect(await as(child)('POST /invitations/acceptance', { code })).toMatchObject({ role: 'manager' });
    const visiting = as(child, parent);
    expect([
      (await as(child)('GET /bills')).items.length,
      (await visiting('GET /bills')).items.length,
    ]).toEqual([0, 1]);

    const place = {
      role: 'member',
      connectionId: String(parent.connections[0].id),
      password: parent.password,
    };
    const change = (id, changes = {}) => as(parent)(`PUT /household/people/${id}`, { ...place, ...changes });
    expect((await change(child.id, { password: 'not it' })).code).toBe('wrong-password');
    expect((await change(child.id, { connectionId: String(child.connections[0].id) })).code).toBe(
      'line-needed',
    );
    expect([
      (await change(parent.id)).status,
      (await as(parent)(`DELETE /household/people/${parent.id}`)).status,
    ]).toEqual([404, 404]);
    await change(child.id);
    expect((await visiting('GET /bills')).code).toBe('role-forbids');
    expect(await visiting('DELETE /membership')).toBe(204);
    expect(await visiting('GET /connections')).toMatchObject({ status: 403, code: 'not-a-member' });
    expect((await as(child)('POST /invitations/acceptance', { code })).code).toBe('wrong-invitation');
    expect((await as(child)('GET /session')).accounts).toHaveLength(1);
  });

  test('has invitations that end when replaced, withdrawn or a week old, and room for ten', async () => {
    const owner = await server.addCustomer();
    const opens = async ({ code }) => (await guest('POST /invitations/lookup', { code })).code === undefined;
    const email = newAddress();
    const [replaced, withdrawn] = [await invite(owner, email), await invite(owner, email)];
    server.sandbox.relay.isDown = true;
    expect((await invite(owner, email)).code).toBe('relay-down');
    server.sandbox.relay.isDown = false;
    expect([await opens(replaced), await opens(withdrawn)]).toEqual([false, true]);
    await as(owner)(`DELETE /household/invitations/${withdrawn.invitations[0].id}`);
    expect([await opens(withdrawn), (await invite(owner, owner.email.toUpperCase())).code]).toEqual([
      false,
      'already-in-account',
    ]);

    for (let n = 0; n < 8; n++) await addToHousehold(server.context, owner, 'manager');
    const last = await invite(owner, newAddress());
    expect((await invite(owner, newAddress())).code).toBe('household-full');
    server.clock.advance(7 * DAY + MINUTE);
    expect(await opens(last)).toBe(false);
  });
});

describe('details', () => {
  test('a new e-mail address needs the password and its code, and stands until the export changes it', async () => {
    const customer = await server.addCustomer();
    const { username, name, password } = customer;
    const [me, email] = [as(customer), newAddress()];
    expect((await me('POST /details/email', { email, password: 'not it' })).code).toBe('wrong-password');
    expect(await me('POST /details/email', { email, password })).toMatchObject({
      email: customer.email,
      awaitedEmail: email,
    });
    const [code] = /\d{8}/.exec(mailsTo(email)[0].text);
    expect((await me('POST /details/email/confirmation', { email: newAddress(), code })).code).toBe(
      'wrong-code',
    );
    for (let taps = 0; taps < 2; taps++)
      expect((await me('POST /details/email/confirmation', { email, code })).email).toBe(email);
    await me('PUT /details/address', { address: 'Neuer Weg 2', postcode: '01067', city: 'Dresden' });
    await server.deliver();
    for (const address of [customer.email, email])
      await expect.poll(() => mailsTo(address).at(-1)?.subject).toBe('Your e-mail address was changed');
    const events = (await server.admin.all('/events')).filter(({ data }) => data.username === username);
    expect(events.map(({ type, data }) => [type, Object.keys(data.changes).sort()])).toEqual([
      ['record.corrected', ['address', 'city', 'postcode']],
      ['record.corrected', ['email']],
    ]);

    const exportOf = (address) =>
      importRecords(server.admin, 'customers', [{ username, name, email: address, city: '' }]);
    expect(await exportOf(customer.email)).toMatchObject({ unchanged: 1 });
    expect(await detailsOf(username)).toMatchObject({
      email,
      city: 'Dresden',
      corrected: expect.arrayContaining(['email', 'city']),
    });
    await exportOf('billing@example.test');
    expect(await me('GET /details')).toMatchObject({
      email: 'billing@example.test',
      postal: { city: 'Dresden' },
    });
  });

  test('a suspended account reads and pays but cannot order, until staff lift that', async () => {
    const customer = await server.addCustomer();
    const bill = await addBill(server.context, customer);
    const order = async () =>
      (await as(customer)('POST /services/1-1/activation', { monthlyPrice: '1.00' })).code;
    for (const state of ['suspended', 'closed']) {
      await server.admin.send('PATCH', `/customers/${customer.username}`, { state });
      expect(await order()).toBe(`account-${state}`);
      expect(await as(customer)(`POST /bills/${bill.id}/payments`)).toHaveProperty('checkoutUrl');
    }
    await server.admin.send('PATCH', `/customers/${customer.username}`, { state: 'active' });
    expect(await order()).toBe('not-found');
  });
});

describe('security notifications', () => {
  test('tell of a new device, but of neither the first nor a known one, and of each change to the way in', async () => {
    const { username, password } = await server.addCustomer();
    const [phone, tablet] = [randomUUID(), randomUUID()];
    const signIn = async (installation, typed = password) => ({
      password: typed,
      token: (await guest('POST /session', { username, password: typed, installation, deviceName: 'Tablet' }))
        .accessToken,
    });
    for (const installation of [phone, phone, tablet]) await signIn(installation);
    const person = await signIn(tablet);
    await turnOnSecondFactor(server.context, person);
    await as(person)('PUT /password', { currentPassword: password, newPassword: PASSWORD });
    for (let times = 0; times < 2; times++) await server.admin.delete(`/customers/${username}/second-factor`);
    await server.admin.put(`/customers/${username}/password`, { password });
    await server.admin.send('PATCH', `/customers/${username}`, { email: newAddress() });
    expect((await server.inbox(await signIn(phone))).map(({ body }) => body).reverse()).toEqual(
      [
        /new device \(Tablet\)/,
        /turned on/,
        /password was changed/,
        /staff have turned off/,
        /staff have set/,
        /e-mail address/,
      ].map((text) => expect.stringMatching(text)),
    );
  });

  test("tell both addresses of an import's change once it can no longer be undone unnoticed", async () => {
    const [used, unused] = [await server.addCustomer(), await server.addCustomer()];
    await guest('POST /session', { username: used.username, password: used.password });
    const rows = [used, unused].map(({ username }) => ({ username, name: 'Renamed', email: newAddress() }));
    expect(await importRecords(server.admin, 'customers', rows, { dryRun: true })).toMatchObject({
      peopleToTell: 1,
    });
    await importRecords(server.admin, 'customers', rows);
    server.clock.advance(16 * MINUTE);
    await server.deliver();
    await expect
      .poll(() => [used.email, rows[0].email].map((address) => mailsTo(address).length))
      .toEqual([1, 1]);
    expect(await kindsTold(unused)).toEqual([]);
  });
});

describe('importing customers', () => {
  test("reads other systems' names, states, languages and addresses", async () => {
    await send('customers', [
      'Kundennummer;Name;Vorname;Straße;Hausnummer;PLZ;Ort;Sprache;Status',
      'de-1;Müller;Jörg;Beispielweg;1a;01067;Dresden;Deutsch;Gesperrt',
    ]);
    await send('customers', [
      'Account,First name,Last name,Locale,Company',
      'en-1,Ann,Lee,en_GB,',
      'en-2,,,fr,Example Ltd',
    ]);
    await send('customers', ['Account,First name,Last name', 'en-1,Ann,Park']);
    expect(await Promise.all(['de-1', 'en-1', 'en-2'].map(detailsOf))).toMatchObject([
      {
        name: 'Jörg Müller',
        address: 'Beispielweg 1a',
        postcode: '01067',
        language: 'de',
        state: 'suspended',
      },
      { name: 'Ann Park', language: 'en', state: 'active' },
      { name: 'Example Ltd', language: null },
    ]);
    await expect(send('customers', ['username,firstName', 'en-3,Ann'])).rejects.toThrow(
      'No column holds name',
    );
    await expect(send('customers', ['username,firstName,lastName', 'en-3,,'])).rejects.toThrow('invalid');
  });

  test('undone, takes back the first password that it gave', async () => {
    await send('customers', ['username,name', 'hashed,Ann']);
    const { id } = await send('customers', [
      'username,name,passwordHash',
      `hashed,Ann,"${await hashSecret(PASSWORD)}"`,
    ]);
    const signIn = () => guest('POST /session', { username: 'hashed', password: PASSWORD });
    expect(await signIn()).toHaveProperty('accessToken');
    await undoImport(server.admin, id);
    expect((await signIn()).status).toBe(401);
  });

  test('keeps an erased customer out of every file until they are readmitted, and keeps their bills', async () => {
    const customer = await server.addCustomer();
    const { username } = customer;
    const { number } = customer.connections[0];
    const [manager, other] = [
      await addToHousehold(server.context, customer, 'manager'),
      await server.addCustomer(),
    ];
    await addBill(server.context, customer);
    const { keptAs } = await server.admin.post(`/customers/${username}/erasure`);
    expect((await as(manager)('GET /bills')).code).toBe('not-a-member');

    const bill = {
      period: '2026-10',
      dueDate: '2026-11-20',
      currency: 'EUR',
      description: 'Calls',
      amount: '9.99',
    };
    const files = {
      customers: (who) => ({ username: who.username, name: 'Back again' }),
      connections: (who) => ({
        username: who.username,
        number: who.connections[0].number,
        kind: 'mobile',
        plan: 'M',
      }),
      bills: (who) => ({ ...bill, username: who.username, bill: `R-${who.id}` }),
      usage: (who) => ({ number: who.connections[0].number, usedMb: 1, resetDate: '2099-01-01' }),
    };
    for (const [kind, row] of Object.entries(files)) {
      const { added, changed, warnings } = await importRecords(server.admin, kind, [
        row(customer),
        row(other),
      ]);
      expect(
        [added + changed, warnings.filter(({ reason }) => reason.includes('erased')).length],
        kind,
      ).toEqual([1, 1]);
    }
    await expect(server.admin.delete(`/records/customers/${keptAs}`)).rejects.toThrow('an erasure keeps');

    await server.admin.delete(`/customers/${username}/erasure`);
    await importRecords(server.admin, 'customers', [files.customers(customer)]);
    expect(await importRecords(server.admin, 'connections', [files.connections(customer)])).toMatchObject({
      added: 1,
    });
    expect(await server.admin.post(`/customers/${username}/export`)).toMatchObject({
      bills: [],
      connections: [{ number }],
    });
    await server.admin.post(`/customers/${manager.email}/erasure`);
    await expect(server.admin.post(`/customers/${manager.email}/export`)).rejects.toThrow(
      'There is no customer',
    );
  });

  test('with --replace closes those whom it cannot remove, removes no invited person, and reopens who comes back', async () => {
    const [stays, payer, helper, plain, erased] = await Promise.all(
      Array.from({ length: 5 }, () => server.addCustomer()),
    );
    const invited = await addToHousehold(server.context, stays, 'manager');
    await as(helper)('POST /invitations/acceptance', { code: (await invite(stays, helper.email)).code });
    await as(payer)(`POST /bills/${(await addBill(server.context, payer)).id}/payments`);
    await addBill(server.context, erased);
    const { keptAs } = await server.admin.post(`/customers/${erased.username}/erasure`);

    const list = (...customers) =>
      send('customers', ['username,name', ...customers.map(({ username, name }) => `${username},${name}`)], {
        replace: true,
        force: true,
      });
    const states = () =>
      Promise.all(
        [payer, helper, plain].map(({ username }) =>
          detailsOf(username).then(
            ({ state }) => state,
            () => 'gone',
          ),
        ),
      );
    const { id } = await list(stays);
    expect(await states()).toEqual(['closed', 'closed', 'gone']);
    for (const person of [invited, helper])
      expect((await as(person, stays)('GET /connections')).items).toHaveLength(1);
    expect((await server.admin.post(`/customers/${keptAs}/export`)).bills).toHaveLength(1);
    await undoImport(server.admin, id);
    expect(await states()).toEqual(['active', 'active', 'active']);
    expect((await as(plain)('GET /connections')).items).toHaveLength(1);
    await list(stays);
    await list(stays, payer);
    expect(await states()).toEqual(['active', 'closed', 'gone']);
  });
});

test('staff invite all who have never signed in, each once and at the rate asked for', async () => {
  await server.context.db.updateTable('people').set({ firstSignedInAt: new Date() }).execute();
  const rows = Array.from({ length: 6 }, (_, n) => ({
    username: `new-${n}`,
    name: 'New',
    email: `new-${n}@example.test`,
    language: 'de',
    state: n === 5 ? 'closed' : 'active',
  }));
  await importRecords(server.admin, 'customers', rows);
  const counts = () => rows.map(({ email }) => mailsTo(email).length).join('');
  // In a transaction, where the schedule's own runs cannot see it.
  await server.context.db.transaction().execute(async (db) => {
    const context = { ...server.context, db };
    expect(await startWelcomeRun(context, 120)).toMatchObject({ running: true, waiting: 5 });
    const minute = () => sendWelcomes.run(context, {});
    await minute();
    expect(counts()).toBe('110000');
    server.sandbox.relay.isDown = true;
    await expect(minute()).rejects.toThrow();
    server.sandbox.relay.isDown = false;
    for (let n = 0; n < 3; n++) await minute();
  });
  expect(counts()).toBe('111110');
  expect(mailsTo('new-0@example.test')[0].text).toMatch(/Benutzername ist:\s+new-0/);
  expect((await server.telecare(['customer', 'invite-all', '--status'])).stdout).toBe(
    'Not inviting. Sent: 5. Waiting: 0.\n',
  );
  await server.admin.post('/customers/new-0/invitation');
  expect(counts()).toBe('211110');
});
