import sharp from 'sharp';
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

test('a guest is told of outages in neutral words, and the last known state offline', async ({
  phone,
  page,
  shot,
}) => {
  await phone.launch('/help');
  await page.getByRole('link', { name: /Service status.*Outage in Hamburg-Altona.*Internet, TV/ }).click();
  await expect(page.getByRole('article')).toHaveText([
    /Damaged fibre cable.*Hamburg/,
    /Mast upgrade.*Planned/,
  ]);
  await shot('status');

  const [search, verdict] = [page.getByRole('searchbox'), page.locator('app-status-page app-status-verdict')];
  for (const [place, words] of [
    ['Hambrug', 'Outage in Hamburg-Altona'],
    ['Hauptstraße 2, Muenchen', 'No outage is listed for'],
    ['leipzig', 'No outage is listed for “leipzig”'],
  ]) {
    await search.fill(place);
    await expect(verdict).toContainText(words);
    await expect(verdict.locator('[data-tone]')).toHaveCount(0);
  }
  await shot('status-elsewhere');
  expect(savedOn(phone)).not.toContain('leipzig');
  await search.fill('22765');
  await page.getByRole('button', { name: 'Save “22765” as my place' }).click();
  await search.fill('Bremen');
  await expect(verdict).toContainText('Bremen');

  await phone.setNetwork('offline');
  await phone.restart('/help');
  await page.getByRole('link', { name: /Outage in Hamburg.*Last known state/ }).click();
  await expect(page.getByRole('heading', { name: '22765' })).toBeVisible();
  await expect(page.getByRole('article').first()).toContainText('Damaged fibre cable');
});

test('my outage stands on the overview and on its connection, and another customer is not alarmed', async ({
  phone,
  page,
  demo,
  shot,
}) => {
  const [touched, mobileOnly] = [
    await addCustomer(demo.context, ['internet']),
    await addCustomer(demo.context),
  ];
  const ids = [touched.id, mobileOnly.id];
  await demo.context.db
    .updateTable('accounts')
    .set({ postcode: '22765', city: 'Hamburg' })
    .where('id', 'in', ids)
    .execute();
  await phone.launch('/account', { as: touched });
  const outage = page.locator('app-page:visible').getByRole('article');
  await expect(outage).toContainText('Damaged fibre cable');
  await shot('overview-outage');
  await outage.getByRole('button', { name: 'Tell me when it is fixed' }).click();
  await expect(outage.getByRole('button', { name: /We will tell you/ })).toBeVisible();
  await expectAccessible(page);
  await phone.setNetwork('offline');
  await phone.restart(`/account/connections/${touched.connections[0].id}`);
  await expect(page.getByRole('heading', { name: 'On this connection' })).toBeVisible();
  await phone.setNetwork('online');
  await phone.restart('/help/status');
  await expect(page.getByText('An outage affects you')).toBeVisible();
  await shot('status-mine');

  await demo.context.db.deleteFrom('sessions').where('personId', '=', touched.id).execute();
  await phone.restart('/help/status/write');
  await signIn(page, mobileOnly);
  await expect(page.getByLabel('Subject')).toBeVisible();
  await phone.restart('/help/status');
  await expect(page.getByText('No known problems on your connections')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Other areas and services' })).toBeVisible();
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

  await expect.poll(() => [...phone.secureStorage.values.keys()].join()).not.toContain('report-draft');
  await phone.restart(path);
  await expect(page.getByLabel('Your question')).toHaveValue('');

  const [question] = await reportsOf(demo, customer);
  await demo.admin.post(`/reports/${question.id}/updates`, { reply: 'Your phone met a Swiss mast.' });
  await phone.restart(`/account/bills/${id}`);
  await expect(page.getByRole('listitem').filter({ hasText: 'Roaming' })).toContainText(
    'An answer is waiting',
  );
  await shot('bill-answer');
  await page.getByRole('link', { name: 'An answer is waiting' }).click();
  await expect(page.getByText('Your phone met a Swiss mast.')).toBeVisible();
});

test(
  'a conversation goes both ways with a photo, also offline, and asks once whether it helped',
  { tag: '@phones' },
  async ({ phone, page, demo, customer, shot }) => {
    const picture = sharp({
      create: {
        width: 4000,
        height: 3000,
        channels: 3,
        background: 'teal',
        noise: { type: 'gaussian', mean: 120, sigma: 9 },
      },
    });
    const photo = { name: 'router.jpg', mimeType: 'image/jpeg', buffer: await picture.jpeg().toBuffer() };
    const shown = page.locator('app-page:visible');
    await phone.launch('/help/status/write', { as: customer });
    await page.getByLabel('Subject').fill('Moving house');
    await page.getByLabel('Your message').fill('We move to Bonn in March. Can the line come with us?');
    await shown
      .locator('input[type=file]')
      .setInputFiles([photo, { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('x') }]);
    await expect(page.getByText('“notes.txt” was not added')).toBeVisible();
    await expect(page.getByText(/We expect to answer by/)).toBeVisible();
    await shot('write');
    await expect.poll(() => savedOn(phone)).toContain('router.jpg');
    await phone.restart('/help/status/write');
    await expect(page.getByRole('button', { name: 'Remove router.jpg' })).toBeVisible();
    await page.getByRole('button', { name: 'Send message' }).click();
    await expect(page.getByRole('article')).toContainText(/Moving house.*Received/);

    const [{ id }] = await reportsOf(demo, customer);
    await demo.admin.post(`/reports/${id}/updates`, { reply: 'Which day suits for an engineer?' });
    await phone.restart('/help');
    await expect(page.getByRole('tab', { name: /Help.*1 unread/ })).toBeVisible();
    await page.getByRole('link', { name: /My reports.*1 new answer/ }).click();
    await expect(page.getByRole('article')).toContainText('1 new answer');
    await page.getByRole('link', { name: 'Moving house' }).click();
    await expect(shown.locator('app-attachment img')).toHaveJSProperty('naturalWidth', 2048);
    await expect(page.getByRole('tab', { name: 'Help', exact: true })).toBeVisible();

    await phone.setNetwork('offline');
    await page.getByRole('textbox', { name: 'Your message' }).fill('Tuesday, please.');
    await page.getByRole('button', { name: 'Send message' }).click();
    await expect(page.getByText('Waiting to send')).toBeVisible();
    await shot('conversation-waiting');
    await phone.restart(`/help/status/reports/${id}`);
    await expect(page.getByRole('article').last()).toContainText(/Tuesday.*Waiting to send/);
    await phone.setNetwork('online');
    await expect(page.getByRole('article').last()).toContainText(/Tuesday.*Sent/);

    await demo.admin.post(`/reports/${id}/updates`, {
      reply: 'Booked for Tuesday, 9 to 12.',
      state: 'resolved',
    });
    await expect(page.getByRole('heading', { name: 'Did this help?' })).toBeInViewport();
    await shot('conversation');
    await expectAccessible(page);
    await expectNothingCutOff(page);
    await page.getByRole('button', { name: 'Yes' }).click();
    await expect(page.getByRole('heading', { name: 'Did this help?' })).toBeHidden();
    expect(await reportsOf(demo, customer)).toMatchObject([{ helped: true, replies: { length: 2 } }]);
  },
);

test('a report that is deleted while it is sending is not filed, whichever reaches the server first', async ({
  phone,
  page,
  demo,
  customer,
}) => {
  await phone.launch('/help/status/report', { as: customer });
  for (const isFiledFirst of [false, true]) {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    let attempt;
    await page.route('**/v1/reports', async (route) => {
      const request = route.request();
      if (request.method() !== 'POST') return route.fallback();
      const { authorization, 'idempotency-key': key } = request.headers();
      const headers = { authorization, 'idempotency-key': key, 'content-type': 'application/json' };
      attempt = () => fetch(`${demo.url}/v1/reports`, { method: 'POST', headers, body: request.postData() });
      await released;
      await route.abort();
    });
    await phone.restart('/help/status/report');
    await page.getByLabel('What is wrong?').fill(TEXT);
    await page.getByRole('button', { name: 'Send report' }).click();
    await expect.poll(() => attempt).toBeDefined();
    if (isFiledFirst) expect((await attempt()).status).toBe(201);
    await page.getByRole('button', { name: 'Delete' }).click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
    await expect.poll(() => savedOn(phone)).not.toContain('no light');
    expect((await attempt()).status).toBe(409);
    release();
    await expect(page.getByRole('heading', { name: 'No reports yet' })).toBeVisible();
    expect(await reportsOf(demo, customer)).toEqual([]);
    await page.unrouteAll({ behavior: 'wait' });
  }
});

test('after an ended session the fault form files for the line that was chosen', async ({
  phone,
  page,
  demo,
}) => {
  const customer = await addCustomer(demo.context, ['mobile', 'fixed']);
  await phone.launch('/help/status/report', { as: customer });
  await select(page, 'Connection', 1);
  await page.getByLabel('Town or postcode').fill('Bremen');
  await page.getByLabel('What is wrong?').fill(TEXT);
  await expect.poll(() => savedOn(phone)).toContain('no light');
  await demo.context.db.deleteFrom('sessions').where('personId', '=', customer.id).execute();
  await phone.background();
  await phone.foreground();
  await signIn(page, customer);
  await expect(page.getByLabel('What is wrong?')).toHaveValue(TEXT);
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect
    .poll(() => reportsOf(demo, customer))
    .toMatchObject([{ subject: { connectionKind: 'fixed', area: 'Bremen' } }]);
  expect([...phone.secureStorage.values.keys()].join()).not.toContain('status-place');
});
