import type { Page } from '@playwright/test';
import { addBill, payElsewhere } from '../server/testing/test-bills';
import { expect, expectAccessible, expectNothingCutOff, test } from './support/fixtures';

const panel = (page: Page) => page.locator('app-bill-console');
const lamp = (page: Page) => panel(page).locator('.lamp');
const pay = (page: Page) => panel(page).getByRole('button', { name: /^Pay / });
/** The app asks every three seconds. */
const POLLS = { timeout: 20_000 };

test.afterEach(({ demo }) => demo.sandbox.mollie.heal());

test(
  'Acceptance check 7: Payment success',
  { tag: '@phones' },
  async ({ phone, page, demo, customer, shot }) => {
    await addBill(demo.context, customer);
    await phone.launch('/account', { as: customer });
    await page.getByRole('button', { name: 'Pay €16.10' }).click();
    const checkout = await phone.browser.page();
    await expect(lamp(page)).toHaveText('Processing');
    await expect(pay(page)).toBeDisabled();
    await shot('bill-processing');

    await checkout.getByRole('button', { name: 'Pay' }).click();
    await expect(lamp(page)).toHaveText('Paid', POLLS);
    await expect.poll(() => phone.browser.isOpen).toBe(false);
    await shot('bill-paid');
    await page.getByRole('link', { name: 'View receipt' }).click();
    await expect(page.getByText(demo.sandbox.mollie.payments().at(-1)!.id)).toBeVisible();
    await shot('receipt');
    for (const left of ['app-receipt-page', 'app-bill-page'])
      await page.locator(left).getByRole('button', { name: 'Back' }).click();
    await expect(page.getByText('All settled')).toBeVisible();
  },
);

test(
  'Acceptance check 8: Payment cancelled',
  { tag: '@phones' },
  async ({ phone, page, demo, customer, shot }) => {
    const bill = await addBill(demo.context, customer);
    await phone.launch(`/account/bills/${bill.id}`, { as: customer });
    await pay(page).click();
    await (await phone.browser.page()).getByRole('button', { name: 'Cancel' }).click();
    await expect(lamp(page)).toHaveText('Unpaid', POLLS);
    await expect(panel(page)).toContainText('The payment was cancelled. Nothing was charged.');
    await expect(pay(page)).toBeEnabled();
    await shot('bill-cancelled');
  },
);

test(
  'a browser goes to the checkout and comes back to the paid bill',
  { tag: '@web' },
  async ({ device, page, demo, customer, shot }) => {
    const bill = await addBill(demo.context, customer);
    await device.launch(`/account/bills/${bill.id}`, { as: customer });
    await pay(page).click();
    await page.getByRole('button', { name: 'Pay', exact: true }).click();
    await expect(lamp(page)).toHaveText('Paid', POLLS);
    await page.goto(`${demo.url}/account/payments`);
    await expect(page.getByRole('link', { name: /Payment.*−€16.10.*Balance €0.00/ })).toBeVisible();
    await shot('statement');
  },
);

test(
  'a checkout closed and paid 90 s later shows as paid on resume',
  { tag: '@phones' },
  async ({ phone, page, demo, customer, network, shot }) => {
    const bill = await addBill(demo.context, customer);
    await phone.launch(`/account/bills/${bill.id}`, { as: customer, now: new Date() });
    await pay(page).click();
    await expect.poll(() => phone.browser.isOpen).toBe(true);
    const { url } = phone.browser;
    const polls = () => network.requests.filter((request) => request === `GET /v1/bills/${bill.id}`).length;
    const closeAndPoll = async () => {
      const before = polls();
      await phone.browser.dismiss();
      await expect.poll(polls).toBeGreaterThan(before);
    };
    await closeAndPoll();
    await expect(panel(page)).toContainText('Your payment of €16.10 is not finished');

    await page.getByRole('button', { name: 'Continue payment' }).click();
    await expect.poll(() => phone.browser.url).toBe(url);
    await demo.sandbox.mollie.setStatus(demo.sandbox.mollie.payments().at(-1)!.id, 'pending');
    demo.clock.advance(60_000);
    await closeAndPoll();
    await expect(panel(page)).toContainText('Waiting for your payment to be confirmed', POLLS);
    await expect(async () => {
      await phone.advanceClock(61_000);
      await expect(page.getByText("We'll update this shortly")).toBeVisible({ timeout: 1000 });
    }).toPass();
    await expect(pay(page)).toBeDisabled();
    await shot('bill-slow');
    await expectAccessible(page);

    await phone.background();
    await phone.advanceClock(30_000);
    await demo.sandbox.mollie.setStatus(demo.sandbox.mollie.payments().at(-1)!.id, 'paid');
    await phone.foreground();
    await expect(lamp(page)).toHaveText('Paid', POLLS);
  },
);

test('a payment is followed up after a cold start on another screen, with its webhook lost', async ({
  phone,
  page,
  demo,
  customer,
}) => {
  const { mollie } = demo.sandbox;
  mollie.webhooks.fate = 'drop';
  const bill = await addBill(demo.context, customer);
  await phone.launch(`/account/bills/${bill.id}`, { as: customer });
  await pay(page).click();
  await expect.poll(() => phone.browser.isOpen).toBe(true);
  await phone.kill();
  await mollie.setStatus(mollie.payments().at(-1)!.id, 'paid');
  await phone.restart('/more');
  await expect(page.getByText('Payment received. Thank you.').first()).toBeVisible(POLLS);
});

test('when Mollie is unreachable there is an error, and Pay stays enabled', async ({
  phone,
  page,
  demo,
  customer,
  pageErrors,
  shot,
}) => {
  pageErrors.allow(/503/);
  const bill = await addBill(demo.context, customer);
  demo.sandbox.mollie.failNext('create', { answer: 'reset' });
  await phone.launch(`/account/bills/${bill.id}`, { as: customer });
  await pay(page).click();
  await expect(page.getByRole('alert').filter({ hasText: 'Nothing was charged' })).toBeVisible();
  await expect(lamp(page)).toHaveText('Unpaid');
  await shot('bill-unreachable');
  await phone.background();
  await phone.foreground();
  await expect(page.getByText('Nothing was charged')).toBeHidden();
  await pay(page).click();
  await expect.poll(() => phone.browser.isOpen).toBe(true);
});

test('a changed amount is shown again, and a checkout for the old one cannot be continued', async ({
  phone,
  page,
  demo,
  customer,
  pageErrors,
  shot,
}) => {
  pageErrors.allow(/409/);
  const bill = await addBill(demo.context, customer);
  await phone.launch(`/account/bills/${bill.id}`, { as: customer });
  await expect(pay(page)).toHaveAccessibleName('Pay €16.10');
  await payElsewhere(demo.context, bill, 600);
  await pay(page).click();
  await expect(panel(page)).toContainText('The amount has changed');
  await expect(pay(page)).toHaveAccessibleName('Pay €10.10');
  expect(phone.browser.isOpen).toBe(false);

  await pay(page).click();
  await expect.poll(() => phone.browser.isOpen).toBe(true);
  await payElsewhere(demo.context, bill, 1000);
  await phone.browser.dismiss();
  await expect(panel(page)).toContainText('Please do not finish that payment', POLLS);
  await expect(page.getByRole('button', { name: 'Continue payment' })).toBeHidden();
  await expect(pay(page)).toBeDisabled();
  await shot('bill-outdated');
  await expectNothingCutOff(page);
});
