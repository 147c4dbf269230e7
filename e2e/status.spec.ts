import { importRecords } from '../server/cli/import-client';
import { addCustomer } from '../server/testing/test-customers';
import type { StaffReport } from '../src/shared/contract/reports';
import { expect, expectAccessible, expectNothingCutOff, test } from './support/fixtures';
import { select, signIn } from './support/screens';

const TEXT = 'The router shows <script>no light</script>';
const reportsOf = async (demo, { username }): Promise<StaffReport[]> =>
  (await demo.admin.all('/reports')).filter((report) => report.username === username);

const savedOn = (phone) => [...phone.secureStorage.values.values()].join();

test.beforeEach(({ demo }) => void (demo.sandbox.provisioning.answer = () => undefined));

async function writeOffline(phone, page, customer) {
  await phone.launch('/help/status/report', { as: customer });
  await page.getByLabel('What is wrong?').fill(TEXT);
  await phone.setNetwork('offline');
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Waiting to send')).toBeVisible();
}

test('a guest sees outages by area, and the last known state offline', async ({ phone, page, shot }) => {
  await phone.launch('/help');
  await page.getByRole('link', { name: /Service status.*1 known outage/ }).click();
  await expect(page.getByRole('article')).toHaveText([
    /Damaged fibre cable.*Hamburg/,
    /Mast upgrade.*Planned/,
  ]);
  await shot('status');

  await page.getByRole('searchbox', { name: 'Town or postcode' }).pressSequentially('leipzig');
  await expect(page.getByRole('heading', { name: 'No known problems' })).toBeVisible();
  await page.getByRole('button', { name: 'Show 1 notice for other areas' }).click();
  await expect(page.getByRole('searchbox')).toHaveValue('');
  await expect.poll(() => savedOn(phone)).not.toContain('"value":"l');

  await phone.setNetwork('offline');
  await phone.restart('/help');
  await page.getByRole('link', { name: /1 known outage.*Last known state/ }).click();
  await expect(page.getByRole('article').first()).toContainText('Damaged fibre cable');
});

test('a fault report shows a known outage first, and its reply comes back', async ({
  device,
  page,
  demo,
  network,
  shot,
}) => {
  const customer = await addCustomer(demo.context, ['mobile', 'internet']);
  await device.launch('/help/status/report');
  await signIn(page, customer);
  await select(page, 'Connection', 1);
  await expect(page.getByText('Damaged fibre cable')).toBeVisible();
  await page.getByLabel('What is wrong?').fill('Down');
  await page.getByRole('button', { name: 'Send report anyway' }).click();
  await expect(page.getByText('Use at least 10 characters')).toBeVisible();
  expect(network.requests).not.toContain('POST /v1/reports');
  await shot('report');
  await expectAccessible(page);
  await expectNothingCutOff(page);

  await page.getByLabel('Town or postcode').fill('Bremen');
  await expect(page.getByText('Damaged fibre cable')).toBeHidden();
  await page.getByLabel('What is wrong?').fill(TEXT);
  await page.getByRole('button', { name: 'Send report', exact: true }).click();
  await expect(page.getByRole('article')).toContainText(/Internet.*Received.*Bremen/);

  const [report] = await reportsOf(demo, customer);
  await demo.admin.post(`/reports/${report!.id}/updates`, {
    state: 'resolved',
    reply: 'We replaced a splitter.',
  });
  await expect(page.getByRole('article')).toContainText(/Resolved.*<script>no light.*We replaced a splitter/);
  await shot('reports');
});

test(
  'a report written offline outlives a restart, and is sent once',
  { tag: '@phones' },
  async ({ phone, page, demo, customer, shot }) => {
    await writeOffline(phone, page, customer);
    await shot('reports-waiting');
    await phone.restart('/help');
    await page.getByRole('link', { name: /My reports.*1 not sent/ }).click();
    expect(await reportsOf(demo, customer)).toEqual([]);

    // The server takes the first attempt, but its reply is lost.
    await page.route('**/v1/reports', async (route) => {
      const request = route.request();
      if (request.method() !== 'POST') return route.fallback();
      const { authorization, 'idempotency-key': key } = request.headers();
      const headers = {
        authorization: authorization!,
        'idempotency-key': key!,
        'content-type': 'application/json',
      };
      if ((await reportsOf(demo, customer)).length > 0) return route.fallback();
      await fetch(`${demo.url}/v1/reports`, { method: 'POST', headers, body: request.postData() });
      await route.abort();
    });
    await phone.setNetwork('online');
    await expect.poll(() => reportsOf(demo, customer)).toHaveLength(1);
    await phone.background();
    await phone.foreground();
    await expect(page.getByRole('article')).toHaveText([/Received/]);
    expect(await reportsOf(demo, customer)).toMatchObject([{ description: TEXT }]);
  },
);

test("a waiting report is never sent under another customer's account", async ({
  phone,
  page,
  demo,
  customer,
  network,
}) => {
  const other = await addCustomer(demo.context);
  await writeOffline(phone, page, customer);
  await demo.context.db.deleteFrom('sessions').where('personId', '=', customer.id).execute();
  await phone.setNetwork('online');
  await expect(page.getByLabel('Username')).toBeVisible();
  const before = network.requests.length;

  await signIn(page, other);
  await expect(page.getByLabel('Username')).toBeHidden();
  await phone.restart('/help/status/reports');
  await expect(page.getByRole('heading', { name: 'No reports yet' })).toBeVisible();
  expect(network.requests.slice(before)).not.toContain('POST /v1/reports');
  expect([await reportsOf(demo, customer), await reportsOf(demo, other)]).toEqual([[], []]);
});

test('a question about a bill line keeps its draft through a restart', async ({
  phone,
  page,
  demo,
  customer,
  shot,
}) => {
  const { username } = customer;
  const bill = { bill: username, username, period: '2026-10', dueDate: '2026-11-15', currency: 'EUR' };
  const lines = [
    { description: 'Plan', amount: '20.00' },
    { description: 'Roaming', amount: '12.50' },
  ];
  await importRecords(
    demo.admin,
    'bills',
    lines.map((line) => ({ ...bill, ...line })),
  );
  const { id } = await demo.context.db
    .selectFrom('bills')
    .select('id')
    .where('number', '=', username)
    .executeTakeFirstOrThrow();
  const path = `/help/status/report?bill=${id}&line=1`;

  await phone.launch(path, { as: customer });
  await page.getByLabel('Your question').fill('I was not abroad in October.');
  await expect.poll(() => savedOn(phone)).toContain('not abroad');
  await shot('question');
  await phone.restart(path);
  await expect(page.getByLabel('Your question')).toHaveValue('I was not abroad in October.');
  await page.getByRole('button', { name: 'Send question' }).click();
  await expect(page.getByRole('article')).toContainText(/Roaming.*12[.,]50.*Received.*October 2026/);

  await expect.poll(() => savedOn(phone)).not.toContain('"value":"I was');
  await phone.restart(path);
  await expect(page.getByLabel('Your question')).toHaveValue('');
});
