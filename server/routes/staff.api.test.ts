import { afterEach, expect, test } from 'vitest';
import { pdfLink } from '../services/bills/pdf/pdf-link';
import { runChecks } from '../services/operations/doctor';
import { findBill } from '../storage/bills/bills.queries';
import { addBill } from '../testing/test-bills';
import { useTestServer } from '../testing/test-server';
import { DAY } from '../utils/durations';

const server = useTestServer();
afterEach(() => server.clock.reset());

test('a named token works for a year or the days asked, and the doctor warns a month ahead', async () => {
  const brief = (
    await server.telecare(['token', 'create', 'brief', 'content', '--days', '40'])
  ).stdout.trim();
  const { token: usual } = await server.admin.post('/tokens', { name: 'usual', scopes: ['content'] });
  async function after(days) {
    server.clock.advance(days * DAY);
    const replies = await Promise.all(
      [brief, usual, server.admin.token].map((token) => server.call('GET', '/admin/v1/news', { token })),
    );
    const failed = (await runChecks(server.context)).filter(({ name }) => name.startsWith('admin token'));
    return [...replies.map(({ status }) => status), ...failed.map(({ name, result }) => `${name} ${result}`)];
  }
  expect(await after(9)).toEqual([200, 200, 200]);
  expect(await after(2)).toEqual([200, 200, 200, 'admin token brief failed']);
  await server.admin.delete('/tokens/brief');
  expect(await after(353)).toEqual([401, 200, 200, 'admin token usual failed']);
  expect(await after(2)).toEqual([401, 401, 200, 'admin token usual failed']);
  await expect(
    server.admin.post('/tokens', { name: 'ever', scopes: ['content'], days: 731 }),
  ).rejects.toThrow(/days/);
});

test('reads of personal data are audited without their query, and erased with the customer', async () => {
  const { id, username } = await server.addCustomer();
  const latest = async () =>
    (await server.admin.get('/audit-log?limit=2')).items.map(
      ({ method, path, status }) => `${method} ${path} ${status}`,
    );
  for (const path of [`/records/customers/${username}`, '/orders?limit=1', '/news', '/tokens'])
    await server.admin.get(path);
  expect(await latest()).toEqual([
    'GET /admin/v1/orders 200',
    `GET /admin/v1/records/customers/${username} 200`,
  ]);
  await server.admin.post(`/customers/${username}/erasure`);
  expect(JSON.stringify(await server.admin.all('/audit-log'))).toContain(`/records/customers/erased-${id}`);
});

test('replacing the PDF key ends the links made with it, on every process', async () => {
  const { id } = await addBill(server.context, await server.addCustomer());
  const bill = await findBill(server.context.db, Number(id));
  // A context of its own has caches of its own, as another process does.
  const otherProcess = { ...server.context };
  const statusOf = async (link) => (await fetch(await link, { method: 'HEAD' })).status;
  const old = await pdfLink(otherProcess, bill, 'en');
  expect(await statusOf(old)).toBe(200);
  expect((await server.telecare(['replace-pdf-key'])).code).toBe(0);
  expect([await statusOf(old), await statusOf(pdfLink(server.context, bill, 'en'))]).toEqual([404, 200]);
  await expect.poll(() => statusOf(pdfLink(otherProcess, bill, 'en'))).toBe(200);
});
