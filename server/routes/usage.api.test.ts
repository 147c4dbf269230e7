import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { importFile, importRecords } from '../cli/import-client';
import { useTestServer } from '../testing/test-server';
import { after, DAY, HOUR, MINUTE } from '../utils/durations';

const PROXY = '10.0.0.1';
const GATEWAY = '10.9.0.7';
const server = useTestServer({
  settings: {
    TELECARE_TRUSTED_PROXIES: PROXY,
    TELECARE_GATEWAY_ADDRESSES: '10.9.0.0/24',
    TELECARE_GATEWAY_HEADER: 'X-MSISDN',
  },
});
const [ONE, TWO] = ['+491713920011', '+491713920022'];
const FIGURES = { allowanceMb: 5000, resetDate: '2027-02-01', measuredAt: '2026-01-05T01:00:00.000Z' };
const USAGE = [
  { number: ONE, usedMb: 1, ...FIGURES },
  { number: TWO, usedMb: 2, ...FIGURES },
];
const OFF = 'not on the network';

beforeAll(() => importRecords(server.admin, 'usage', USAGE));
beforeEach(() => server.clock.reset());

const fromNow = (ms) => after(server.clock.now(), ms).toISOString();
const session = (number, address, fields = {}) => ({ number, address, expiresAt: fromNow(HOUR), ...fields });
const report = (...args: Parameters<typeof session>) =>
  server.admin.post('/mobile-sessions', session(...args));

/** The megabytes that a caller is shown, which also tell the lines apart. No socket is opened. */
async function seenFrom(remoteAddress, headers = {}, on = server) {
  const body = (await on.api.inject({ url: '/v1/usage', remoteAddress, headers })).json();
  return body.notOnNetwork ? OFF : body.usedMb;
}
const viaProxy = (address, port?: number | string) =>
  seenFrom(PROXY, { 'x-forwarded-for': address, ...(port && { 'x-forwarded-source-port': String(port) }) });

describe('with default settings', () => {
  const plain = useTestServer();

  test('forged headers reveal nothing, a session shows figures only, and no reply may be cached', async () => {
    await importRecords(plain.admin, 'usage', USAGE);
    await plain.admin.post('/mobile-sessions', session(ONE, '100.64.0.1'));
    const headers = {
      'x-forwarded-for': '100.64.0.1',
      forwarded: 'for=100.64.0.1',
      'x-real-ip': '100.64.0.1',
      'x-msisdn': ONE,
    };
    const off = await plain.call('GET', '/v1/usage', { headers });
    expect(off.body).toEqual({ notOnNetwork: true });

    await plain.admin.post('/mobile-sessions', session(TWO, '127.0.0.1', { portFrom: 1, portTo: 9 }));
    expect(
      (await plain.call('GET', '/v1/usage', { headers: { 'x-forwarded-source-port': '5' } })).body,
    ).toEqual(off.body);

    await plain.telecare(['mobile-session', '0171 3920022', '127.0.0.1', '--ports', '1024-65535']);
    const on = await plain.call('GET', '/v1/usage', { headers });
    expect(on.body).toEqual({ usedMb: 2, ...FIGURES });
    expect([off, on].map((reply) => reply.headers.get('cache-control'))).toEqual(['no-store', 'no-store']);
  });
});

describe('mobile sessions', () => {
  test('end when they expire', async () => {
    await report(ONE, '100.64.1.1');
    expect(await seenFrom('::ffff:100.64.1.1')).toBe(1);
    server.clock.advance(HOUR + MINUTE);
    expect(await seenFrom('100.64.1.1')).toBe(OFF);
  });

  test('behind carrier NAT the port decides, and without a port nothing is shown', async () => {
    await report(ONE, '100.64.2.1', { portFrom: 1000, portTo: 1999 });
    await report(TWO, '100.64.2.1', { portFrom: 2000, portTo: 2999 });
    const ports = [999, 1000, 1999, 2000, 3000, undefined, '1000, 2000', 99_999];
    expect(await Promise.all(ports.map((port) => viaProxy('100.64.2.1', port)))).toEqual([
      OFF,
      1,
      1,
      2,
      OFF,
      OFF,
      OFF,
      OFF,
    ]);
  });

  test('only the address that the trusted proxy saw counts', async () => {
    await report(ONE, '100.64.3.1');
    expect(await viaProxy('100.64.3.1')).toBe(1);
    expect(await viaProxy('100.64.3.1, 198.51.100.9')).toBe(OFF);
    expect(await viaProxy('nonsense')).toBe(OFF);
    expect(await seenFrom('198.51.100.9', { 'x-forwarded-for': '100.64.3.1' })).toBe(OFF);
  });

  test("an address given to a new line never shows the old line's figures", async () => {
    await report(ONE, '100.64.4.1', { expiresAt: fromNow(9 * HOUR) });
    await report(TWO, '100.64.4.1', { portFrom: 2000, portTo: 2999 });
    expect([await viaProxy('100.64.4.1', 2500), await viaProxy('100.64.4.1', 80)]).toEqual([2, OFF]);
    server.clock.advance(2 * HOUR);
    expect(await viaProxy('100.64.4.1', 2500)).toBe(OFF);

    await report(ONE, '100.64.4.2');
    await report('+491713920099', '100.64.4.2');
    expect(await seenFrom('100.64.4.2')).toBe(OFF);
  });

  test('a late report of an earlier session loses, and a batch counts in its order', async () => {
    await report(TWO, '100.64.5.1', { startedAt: fromNow(-MINUTE) });
    await report(ONE, '100.64.5.1', { startedAt: fromNow(-HOUR) });
    const items = [session(TWO, '100.64.5.2'), session(ONE, '100.64.5.2')];
    await server.admin.post('/mobile-sessions/batch', { items });
    expect([await seenFrom('100.64.5.1'), await seenFrom('100.64.5.2')]).toEqual([2, 1]);
  });

  test('simultaneous reports leave one line on an address', async () => {
    await Promise.all(Array.from({ length: 12 }, (_, index) => report(index % 2 ? ONE : TWO, '100.64.6.1')));
    const rows = await server.context.db
      .selectFrom('mobileSessions')
      .selectAll()
      .where('network', '=', '100.64.6.1')
      .execute();
    expect(rows).toHaveLength(1);
  });

  test('an IPv6 prefix covers its addresses, and an address only itself', async () => {
    await report(ONE, '2001:DB8:0:1::/64');
    expect([await seenFrom('2001:db8:0:1:a::5'), await seenFrom('2001:db8:0:2::5')]).toEqual([1, OFF]);
    await report(TWO, '2001:db8:0:1:0:0:0:7');
    expect([await seenFrom('2001:db8:0:1::7'), await seenFrom('2001:db8:0:1:a::5')]).toEqual([2, OFF]);
  });

  test.each([
    [{ address: '100.64' }, 'is not an IPv4 address'],
    [{ address: '100.64.0.0/64' }, 'is not an IPv4 address'],
    [{ portFrom: 5 }, 'both portFrom and portTo'],
    [{ portFrom: 5, portTo: 4 }, 'must not be below'],
  ])('%o is refused', async (fields, message) => {
    await expect(report(ONE, '100.64.7.1', fields)).rejects.toThrow(message);
  });
});

test("the line header counts only from the gateway, and not against the network's own report", async () => {
  const headers = { 'x-msisdn': ONE.slice(1) };
  expect(await seenFrom(GATEWAY, headers)).toBe(1);
  expect(await seenFrom(PROXY, { ...headers, 'x-forwarded-for': GATEWAY })).toBe(1);
  expect(await seenFrom(GATEWAY, { 'x-msisdn': `${ONE}, ${TWO}` })).toBe(OFF);
  expect(await seenFrom('198.51.100.9', { ...headers, 'x-forwarded-for': GATEWAY })).toBe(OFF);
  expect(await seenFrom(PROXY, { ...headers, 'x-forwarded-for': `${GATEWAY}, 198.51.100.9` })).toBe(OFF);
  await report(TWO, GATEWAY);
  expect(await seenFrom(GATEWAY, headers)).toBe(OFF);
});

test("the import gives a customer their own line's figures on any network", async () => {
  const { token, connections } = await server.addCustomer();
  const load = (header, row) =>
    importFile(server.admin, 'usage', `${header}\n${connections[0]!.number};${row}`);
  const usage = async () => (await server.call('GET', '/v1/connections', { token })).body.items[0].usage;
  const full = 'MSISDN;Used (MB);Allowance MB;Reset date;Measured at';

  await load(full, '-12,5;2000 MB;21.02.2027;2026-01-05 10:00');
  expect(await usage()).toEqual({
    usedMb: 0,
    allowanceMb: 2000,
    resetDate: '2027-02-21',
    measuredAt: '2026-01-05T09:00:00.000Z',
  });
  expect((await load(full, '7;unlimited;21.02.2027;2026-01-04 10:00')).notes.join()).toContain(
    'newer figures',
  );
  expect((await usage()).allowanceMb).toBe(2000);

  const short = ['number;usedMb;resetDate', '30;2027-02-21'] as const;
  await load(...short);
  const unlimited = await usage();
  expect(unlimited).toEqual({
    usedMb: 30,
    resetDate: '2027-02-21',
    measuredAt: expect.not.stringContaining('2026-01-05'),
  });
  expect(await load(...short)).toMatchObject({ changed: 0, unchanged: 1 });
});

test('an allowance of −1 is unlimited', async () => {
  const { token, connections } = await server.addCustomer();
  await importRecords(server.admin, 'usage', [
    { ...FIGURES, number: connections[0]!.number, usedMb: 9, allowanceMb: -1 },
  ]);
  const { usage } = (await server.call('GET', '/v1/connections', { token })).body.items[0];
  expect(usage).toEqual({ usedMb: 9, resetDate: FIGURES.resetDate, measuredAt: FIGURES.measuredAt });
});

test("a number's next holder is told that it has no figures yet, not the last holder's", async () => {
  const [last, next] = [await server.addCustomer(), await server.addCustomer([])];
  const { number, kind, plan } = last.connections[0]!;
  const measure = (usedMb) =>
    importRecords(server.admin, 'usage', [{ number, usedMb, resetDate: '2027-02-01' }]);
  const usageOf = async ({ token }) =>
    (await server.call('GET', '/v1/connections', { token })).body.items[0].usage;
  await measure(700);
  await report(number, '100.64.9.9');
  const move = await importRecords(server.admin, 'connections', [
    { username: next.username, number, kind, plan },
  ]);

  await measure(700);
  expect(await usageOf(next)).toBeUndefined();
  const onNetwork = await server.api.inject({ url: '/v1/usage', remoteAddress: '100.64.9.9' });
  expect(onNetwork.json()).toEqual({ notOnNetwork: true, notMeasured: true });

  await server.admin.post(`/imports/${move.id}/undo`);
  expect(await usageOf(last)).toMatchObject({ usedMb: 700 });
  await importRecords(server.admin, 'connections', [{ username: next.username, number, kind, plan }]);
  server.clock.advance(HOUR);
  await measure(3);
  expect(await usageOf(next)).toMatchObject({ usedMb: 3 });
});

test('a line is told of its pace, of 80% and of 100%, each once a period', async () => {
  const customer = await server.addCustomer();
  const { number, id } = customer.connections[0]!;
  const resetDate = fromNow(20 * DAY).slice(0, 10);
  async function measure(usedMb, fields = {}) {
    await importRecords(server.admin, 'usage', [{ number, usedMb, allowanceMb: 5000, resetDate, ...fields }]);
    server.clock.advance(HOUR);
    await server.runDueWork();
    return (await server.inbox(customer)).map(({ kind }) => kind).join(' ');
  }
  expect(await measure(500)).toBe('');
  expect(await measure(3000)).toBe('usage-pace');
  expect(await measure(4000)).toBe('usage-high usage-pace');
  expect(await measure(4995)).toBe('usage-high usage-pace');
  expect(await measure(5000)).toBe('usage-full usage-high usage-pace');
  expect(await measure(6000)).toBe('usage-full usage-high usage-pace');
  expect((await server.inbox(customer))[1]).toMatchObject({
    body: expect.stringContaining('has 1,000 MB left until'),
    path: `/account/connections/${id}`,
  });
  expect(await measure(5000, { resetDate: fromNow(50 * DAY).slice(0, 10) })).toMatch(
    /^usage-full usage-full/,
  );
});

test('a warning is dropped if more data arrived during its wait', async () => {
  const customer = await server.addCustomer();
  const figures = {
    number: customer.connections[0]!.number,
    usedMb: 900,
    resetDate: fromNow(2 * DAY).slice(0, 10),
  };
  await importRecords(server.admin, 'usage', [{ ...figures, allowanceMb: 1000 }]);
  await importRecords(server.admin, 'usage', [{ ...figures, allowanceMb: 5000 }]);
  server.clock.advance(HOUR);
  await server.runDueWork();
  expect(await server.inbox(customer)).toEqual([]);
});
