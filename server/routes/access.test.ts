import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { DEMO_MAILBOX } from '../../sandbox/stand-ins/mailbox';
import { AdminScope } from '../../src/shared/contract/admin';
import { StaffRole } from '../../src/shared/contract/staff';
import { importRecords } from '../cli/import-client';
import { openSession } from '../services/sign-in/open-session';
import { KINDS } from '../services/imports/kinds';
import { insertMembership } from '../storage/accounts/memberships.queries';
import { insertCollection } from '../storage/autopay/collections.queries';
import {
  KEPT_FROM_MANAGERS,
  KEPT_FROM_MEMBERS,
  KIND_SCOPES,
  ROLE_RULES,
  ROUTE_RULES,
} from '../testing/access-rules';
import { addToHousehold } from '../testing/test-customers';
import { openMailbox, plainMail } from '../testing/test-mail';
import { addStaff } from '../testing/test-staff';
import { useTestServer } from '../testing/test-server';

const METRICS_TOKEN = 'the-token-for-metrics';
const ADDRESS = '203.0.113.77';
const UNKNOWN_ID = '999999';
const [BILL, FAULT, SUBJECT] = ['R-OWNERS-BILL', 'The router in my attic blinks', 'A private letter'];

const server = useTestServer({
  settings: { TELECARE_METRICS_TOKEN: METRICS_TOKEN, TELECARE_TRUSTED_PROXIES: '127.0.0.1' },
});
/** These callers name the owner's account in every request. */
const IN_THE_ACCOUNT = ['manager', 'member', 'removed', 'intruder'];
let household, document, owner, stranger, tokens, ids, bodies, personal;

const call = (route: string, token?: string, body?: unknown, headers = {}) =>
  server.call(...route.split(' '), { token, body, headers: { 'x-forwarded-for': ADDRESS, ...headers } });

async function succeed(route: string, token?: string, body?: unknown) {
  const reply = await call(route, token, body);
  expect(reply.status, `${route} ${JSON.stringify(reply.body)}`).toBeLessThan(300);
  return reply.body;
}

/** A customer with one of everything, and a stranger who may do all that a customer may. */
beforeAll(async () => {
  document = await succeed('GET /openapi.json');
  [owner, stranger] = [await server.addCustomer(['mobile', 'mobile']), await server.addCustomer()];
  const { username, token, connections } = owner;
  const month = { period: '2026-10', dueDate: '2026-11-20', currency: 'EUR' };
  const bill = { username, ...month, description: 'Calls', amount: '9.99' };
  await importRecords(server.admin, 'bills', [{ ...bill, bill: BILL }]);
  const undoable = await importRecords(server.admin, 'bills', [{ ...bill, bill: 'R-2', period: '2026-09' }]);
  const extra = { kind: 'mobile', name: 'Extra', description: 'More', monthlyPrice: '1.00' };
  await importRecords(server.admin, 'services', [{ ...extra, code: 'EXTRA' }]);
  await importRecords(server.admin, 'subscriptions', [{ number: connections[0].number, code: 'EXTRA' }]);
  server.sandbox.provisioning.decide = () => undefined;

  const [{ id: billId }] = (await succeed('GET /v1/bills', token)).items;
  await succeed('PUT /v1/forum/profile', token, { nickname: 'Owner', acceptsTerms: true });
  await succeed('PUT /v1/forum/profile', stranger.token, { nickname: 'Stranger', acceptsTerms: true });
  const question = { category: 'general', title: 'A question', body: 'Is anyone here?' };
  const discussion = await succeed('POST /v1/discussions', token, question);
  await openSession(server.context, server.context.db, owner.id);
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const attachments = [{ name: 'router.png', data: photo.toString('base64') }];
  const report = await succeed('POST /v1/reports', token, {
    kind: 'other',
    topic: 'Router',
    description: FAULT,
    attachments,
  });
  await server.admin.post(`/reports/${report.id}/updates`, { reply: 'Mended', state: 'resolved' });
  // The table fills every parameter of a path with one id.
  expect(report.messages[0].attachments[0].id).toBe(report.id);
  await server.deliver();
  const join = (role, line?) => addToHousehold(server.context, owner, role, line);
  household = { manager: await join('manager'), member: await join('member', connections[1]) };
  const [removed, spare] = [await join('manager'), await join('manager')];
  await succeed(`DELETE /v1/household/people/${removed.id}`, token);
  const proof = { role: 'manager', password: owner.password };
  const { invitations } = await succeed('POST /v1/household/invitations', token, {
    ...proof,
    email: 'invited@example.test',
  });
  for (const [nickname, person] of Object.entries(household))
    await succeed('PUT /v1/forum/profile', person.token, { nickname: `The ${nickname}`, acceptsTerms: true });
  const collection = await insertCollection(server.context.db, {
    ...{ ...month, accountId: owner.id, billId, collectOn: month.dueDate, amount: 999 },
    ...{ state: 'skipped', isRetry: false, attemptKey: randomUUID() },
  });
  ids = {
    '/v1/autopay/collections/': collection.id,
    '/v1/household/people/': spare.id,
    '/v1/household/invitations/': invitations[0].id,
    '/v1/services/{id}/wish': (await succeed('GET /v1/services', household.member.token)).items[0].id,
    '/v1/reports/': report.id,
    '/v1/notifications/': (await succeed('GET /v1/notifications', token)).items[0].id,
    '/v1/bills/': billId,
    '/v1/connections/': connections[0].id,
    '/v1/payments/': (await succeed(`POST /v1/bills/${billId}/payments`, token)).id,
    '/v1/services/': (await succeed('GET /v1/services', token)).items[0].id,
    '/v1/sessions/': (await succeed('GET /v1/sessions', token)).items.find(({ current }) => !current).id,
    '/v1/discussions/': discussion.id,
    '/v1/posts/': (await succeed(`POST /v1/discussions/${discussion.id}/posts`, token, { body: 'Hello?' }))
      .id,
    '/admin/v1/imports/': undoable.id,
  };
  bodies = {
    'POST /v1/reports/{id}/messages': { body: 'It blinks again' },
    'POST /v1/reports/{id}/read': { upTo: '0' },
    'PUT /v1/reports/{id}/rating': { helped: true },
    'POST /v1/connections/{id}/orders': { action: 'roaming-off' },
    'DELETE /v1/connections/{id}/block': { password: owner.password },
    'POST /v1/connections/{id}/checks': { action: 'line-test' },
    'POST /v1/connections/{id}/contract-requests': { action: 'cancel' },
    'PUT /v1/reports/{id}/visit': { slotId: 'morning' },
    'POST /v1/payments': { amount: '1.00' },
    'PUT /v1/household/people/{id}': proof,
    'POST /v1/sessions/{id}/removal': { password: owner.password },
    'POST /v1/services/{id}/activation': { monthlyPrice: '1.00' },
    'PUT /v1/posts/{id}': { body: 'Changed' },
    'PUT /v1/discussions/{id}/solution': { postId: null },
    'POST /v1/reports': { kind: 'fault', connectionId: String(connections[0].id), description: FAULT },
  };

  server.sandbox.mailbox.refill([{ raw: plainMail(SUBJECT) }]);
  const mailbox = await openMailbox(server, DEMO_MAILBOX);
  tokens = {
    guest: undefined,
    forger: 'tcs_made-up',
    stranger: stranger.token,
    intruder: stranger.token,
    removed: removed.token,
    member: household.member.token,
    manager: household.manager.token,
    mailbox: mailbox.token,
    metrics: METRICS_TOKEN,
  };
  for (const scope of AdminScope.options) {
    tokens[scope] = (await server.admin.post('/tokens', { name: scope, scopes: [scope] })).token;
  }
  for (const role of StaffRole.options) tokens[`role ${role}`] = (await addStaff(server, role)).token;
  Object.assign(tokens, { 'all-scopes': server.admin.token, owner: token });
  personal = [username, connections[0].number.slice(3), BILL, FAULT, SUBJECT];
});

const operations = () =>
  Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => [`${method.toUpperCase()} ${path}`, operation]),
  );

function isAdmitted(caller: string, callers: string[], route: string) {
  if (callers.includes('anyone') || callers.includes(caller)) return true;
  const forAll = callers.includes('customer');
  if (caller === 'member') return forAll && !KEPT_FROM_MEMBERS.test(route);
  if (caller === 'manager')
    return (
      callers.includes('guest') || ((forAll || callers.includes('owner')) && !KEPT_FROM_MANAGERS.test(route))
    );
  if (caller === 'owner' || caller === 'stranger') return callers.includes('customer');
  const isStaff = caller.startsWith('role ') || ['all-scopes', ...AdminScope.options].includes(caller);
  if (callers.includes('any-staff')) return isStaff;
  const hasAll = caller === 'all-scopes' || caller === 'role admin';
  const scopes = hasAll
    ? ['all-scopes', ...AdminScope.options]
    : (ROLE_RULES[caller.replace('role ', '')] ?? []);
  return isStaff && (hasAll || caller.startsWith('role ')) && scopes.some((scope) => callers.includes(scope));
}

/** Routes for every kind become one for each. Those that end something come last. */
function cases() {
  const endsSomething = ({ route }) =>
    Number(route.startsWith('DELETE')) + Number(/DELETE .*session$/.test(route));
  return ROUTE_RULES.flatMap(({ route, callers }) =>
    callers.includes('by-kind')
      ? Object.entries(KIND_SCOPES).map(([kind, scope]) => ({
          route: route.replace('{kind}', kind),
          callers: [scope],
        }))
      : [{ route, callers }],
  ).sort((a, b) => endsSomething(a) - endsSomething(b));
}

test('every route and every import kind has one rule', () => {
  const described = operations().map(([route]) => route);
  expect(ROUTE_RULES.map(({ route }) => route).sort()).toEqual(described.sort());
  expect(Object.keys(KIND_SCOPES).sort()).toEqual(KINDS.map(({ name }) => name).sort());
});

test('every list states its largest page, and refuses a larger one', async () => {
  const paged = operations().flatMap(([route, { parameters = [], security }]) => {
    const limit = parameters.find(({ name }) => name === 'limit');
    return limit
      ? [{ route, most: limit.schema.maximum, caller: Object.keys(security.at(-1) ?? {})[0] }]
      : [];
  });
  expect(paged.length).toBeGreaterThan(15);
  for (const { route, most, caller } of paged) {
    expect(most, route).toBeLessThanOrEqual(1000);
    const token = { admin: server.admin.token, mailbox: tokens.mailbox }[caller] ?? owner.token;
    const { body } = await call(`${route.replace(/\{\w+\}/, '1')}?limit=${most + 1}`, token);
    expect(body.errors, route).toContainEqual(expect.objectContaining({ field: 'limit', code: 'too_big' }));
  }
});

test("each route takes exactly the callers of its rule, and shows no one else a customer's data", async () => {
  const wrong: string[] = [];
  for (const { route, callers } of cases()) {
    const id = ids[Object.keys(ids).find((prefix) => route.includes(` ${prefix}`))] ?? UNKNOWN_ID;
    const body = route.startsWith('GET') ? undefined : (bodies[route] ?? {});
    const isOwned = callers.includes('owner');
    // The owner is last, and shows that the id and the body were good.
    for (const [caller, token] of Object.entries<string>(tokens)) {
      const headers = IN_THE_ACCOUNT.includes(caller) ? { 'telecare-account': String(owner.id) } : {};
      const reply = await call(route.replace(/\{\w+\}/g, id), token, body, headers);
      // Those who have just left come back for the remaining routes.
      if (route === 'DELETE /v1/membership' && caller in household)
        await insertMembership(server.context.db, {
          personId: household[caller].id,
          accountId: owner.id,
          role: caller,
          connectionId: owner.connections[1].id,
        });
      const { status } = reply;
      const isAllowed = isAdmitted(caller, callers, route);
      const gotIn = isOwned
        ? ![401, 403, 404].includes(status) && status !== 422
        : ![401, 403].includes(status);
      const isStaff = route.includes(' /admin/') && isAllowed;
      const mayRead =
        isStaff ||
        caller === 'owner' ||
        caller === 'manager' ||
        (caller === 'mailbox' && callers.includes('mailbox'));
      // Whoever is in an account knows its name.
      const shown = JSON.stringify(reply.body).replace(caller === 'member' ? owner.name : '', '');
      const leaks = !mayRead && personal.some((text) => shown.includes(text));
      if (gotIn !== isAllowed || leaks || status >= 500) {
        wrong.push(`${route} as ${caller}: ${status} ${JSON.stringify(reply.body).slice(0, 200)}`);
      }
    }
  }
  expect(wrong).toEqual([]);
});

test('after all that, the logs and the metrics hold no secret and nothing personal', async () => {
  const { username, password, email } = owner;
  await call('POST /v1/session', undefined, { username, password: 'a mistyped password' });
  const { accessToken } = await succeed('POST /v1/session', undefined, { username, password });
  const { pdfUrl } = await succeed(`GET /v1/bills/${ids['/v1/bills/']}`, accessToken);
  await succeed(`GET ${pdfUrl.replace(server.url, '')}`);
  await succeed('GET /v1/forum/search?q=embarrassing');
  await succeed(`POST /admin/v1/customers/${username}/export`, server.admin.token);
  await succeed('POST /v1/password-resets', undefined, { username });
  const codeMails = () => server.sandbox.relay.received.filter(({ subject }) => subject.includes('code'));
  await expect.poll(codeMails).toHaveLength(1);

  const { MOLLIE_API_KEY, TELECARE_WEBHOOK_SECRET } = server.context.settings;
  const secrets = [
    ...[password, 'a mistyped password', accessToken, MOLLIE_API_KEY, TELECARE_WEBHOOK_SECRET],
    ...Object.values(tokens).filter(Boolean),
    /\d{8}/.exec(codeMails()[0].text)[0],
    new URL(pdfUrl).searchParams.get('link'),
  ];
  const logs = server.logs.join('');
  const metrics = await succeed('GET /metrics', METRICS_TOKEN);
  // Without the measurements, whose digits could spell the code by chance.
  const written = (logs + metrics).replace(/ [\d.e+-]+$/gm, '');
  for (const text of [logs, metrics]) expect(text).toContain('/v1/bills/:id/pdf');
  const hidden = [...secrets, ...personal, email, DEMO_MAILBOX.username, ADDRESS, 'embarrassing'];
  expect(hidden.filter((text) => written.includes(text))).toEqual([]);
});
