import { DEMO_PASSWORD } from '../sandbox/demo/people';
import { addBill } from '../server/testing/test-bills';
import { addCustomer } from '../server/testing/test-customers';
import { expect, expectNothingCutOff, test } from './support/fixtures';
import { button, dialog, heading, signIn } from './support/screens';

const demoCustomer = (username: string) => ({ username, password: DEMO_PASSWORD });

test('the account shows what is due, the bill says why, and the chart has its figures in words', async ({
  device,
  page,

  shot,
}) => {
  await device.launch('/account', { as: demoCustomer('demo') });
  await expect(page.getByRole('button', { name: 'Pay €111.47' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Statement' })).toBeVisible();
  await expect(page.getByRole('link', { name: /Fibre 300/ })).toBeVisible();
  await shot('overview');

  await page.getByRole('link', { name: /All bills and spending/ }).click();
  const months = page.getByRole('list', { name: 'Spending by month' }).getByRole('listitem');
  await expect(months).toHaveCount(12);
  await expect(months.last()).toContainText('€111.47');
  await shot('bills');

  await months.last().getByRole('link').click();
  await expect(page.getByText('€24.26 more than in')).toBeVisible();
  await expect(page.locator('app-bill-changes li')).toHaveText([
    /“Welcome discount” has ended.*\+€10.00/,
    /“Sports pack” is new.*\+€9.99/,
    /More usage.*\+€7.26/,
    /“Handset insurance” is no longer charged.*−€4.99/,
    /“TV Family” went up from €12.99 to €14.99.*\+€2.00/,
  ]);
  await expect(page.getByRole('link', { name: 'Question this charge: Fibre 300' })).toHaveAttribute(
    'href',
    /\/help\/status\/report\?bill=\d+&line=4$/,
  );
  await shot('bill');
});

test('an overdue bill reads well in German', async ({ device, page, shot }) => {
  await device.launch('/account', { as: demoCustomer('demo2'), language: 'de' });
  await expect(page.getByText(/Überfällig seit/)).toBeVisible();
  await shot('overview-overdue');
  await expectNothingCutOff(page);
  await page.getByRole('link', { name: /Überfällig/ }).click();
  await expect(page.getByText('Warum ist meine Rechnung anders?')).toBeVisible();
  await expectNothingCutOff(page);
});

for (const timeZone of ['Pacific/Honolulu', 'Pacific/Tongatapu']) {
  test(`a bill due 2026-11-20 shows 20 November in ${timeZone}`, async ({ device, page, demo, customer }) => {
    await addBill(demo.context, customer, { dueDate: '2026-11-20' });
    await device.launch('/account', { as: customer, timeZone });
    await page.getByRole('link', { name: /October 2026.*Due 20 November/ }).click();
    await expect(page.getByText('Due 20 November 2026')).toBeVisible();
  });
}

test('the last-seen account stays readable offline, from secure storage only', async ({
  phone,
  page,
  demo,
  customer,
  shot,
}) => {
  const bill = await addBill(demo.context, customer);
  await phone.launch('/account', { as: customer });
  await page.getByRole('link', { name: /October 2026/ }).click();
  await expect(page.getByText(bill.number)).toBeVisible();

  await phone.setNetwork('offline');
  await phone.restart('/account');
  await expect(page.getByText(/Last updated/).first()).toBeVisible();
  await shot('overview-offline');
  await page.getByRole('button', { name: 'Pay €16.10' }).click();
  await expect(page.getByText(bill.number)).toBeVisible();
  await expect(page.locator('app-bill-console').getByRole('alert')).toHaveText('No connection');
  await phone.setNetwork('online');
  await expect(page.locator('app-bill-page').getByText('No connection')).toHaveCount(0);
  expect(JSON.stringify([[...phone.preferences.values], [...phone.filesystem.files]])).not.toContain(
    bill.number,
  );
});

test('the PDF opens in the in-app browser, by a link without the token', async ({
  phone,
  page,
  demo,
  customer,
}) => {
  const bill = await addBill(demo.context, customer);
  await phone.launch(`/account/bills/${bill.id}`, { as: customer });
  await page.getByRole('button', { name: /Open PDF/ }).click();
  await expect.poll(() => phone.browser.url).toContain(`/v1/bills/${bill.id}/pdf`);
  expect(phone.browser.url).not.toContain(customer.token);
  expect((await fetch(phone.browser.url!)).headers.get('content-type')).toBe('application/pdf');
});

test('a bill of 5,000 lines draws only what is near the screen', async ({ device, page, demo, customer }) => {
  const lines = Array.from({ length: 5000 }, (_, at) => ({
    description: `Call ${at}`,
    amount: 1,
    connection: `L${at % 9}`,
  }));
  const bill = await addBill(demo.context, customer, { lines });
  await device.launch(`/account/bills/${bill.id}`, { as: customer });
  await expect(page.getByText('Call 0', { exact: true })).toBeVisible();
  expect(await page.locator('app-bill-lines .row').count()).toBeLessThan(60);
});

test("after A signs out and B signs in, Back and a late reply show nothing of A's", async ({
  phone,
  page,
  demo,
  customer,
}) => {
  const b = await addCustomer(demo.context);
  const bill = await addBill(demo.context, customer, { amount: 7777 });
  await phone.launch('/account', { as: customer });
  await page.getByRole('link', { name: /October 2026/ }).click();

  // A's tap on Pay is answered only once B is signed in.
  const { mollie } = demo.sandbox;
  let answer = () => {};
  mollie.failNext('create', { wait: new Promise<void>((resolve) => (answer = resolve)) });
  const reply = page.waitForResponse(
    (response) =>
      response.request().method() === 'POST' && response.url().endsWith(`/bills/${bill.id}/payments`),
  );
  await page.locator('app-bill-console').getByRole('button', { name: 'Pay €77.77' }).click();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('link', { name: /Settings/ }).click();
  await button(page, 'Sign out').click();
  await button(dialog(page), 'Sign out').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await signIn(page, b);
  await expect(page.getByText('Your first bill will appear here.')).toBeVisible();
  answer();
  await reply;

  for (let step = 0; step < 3; step++) {
    await page.evaluate(() => history.back());
    await page.getByRole('tab', { name: 'Account' }).click();
    expect(await page.content()).not.toContain('77.77');
  }
  expect(phone.browser.isOpen).toBe(false);
  expect(JSON.stringify([...phone.secureStorage.values])).not.toContain(bill.number);
});

test('the Account tab needs one round of parallel requests', async ({ device, page, customer }) => {
  const waiting = new Set<string>();
  // None is answered, so none can have waited for another.
  await page.route(
    /\/v1\/(balance|bills|connections|services)/,
    (route) => void waiting.add(new URL(route.request().url()).pathname),
  );
  await device.launch('/account', { as: customer });
  await expect
    .poll(() => [...waiting].sort())
    .toEqual(['/v1/balance', '/v1/bills', '/v1/connections', '/v1/services']);
});
