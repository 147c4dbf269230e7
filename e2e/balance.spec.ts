import { importRecords } from '../server/cli/import-client';
import { addBill } from '../server/testing/test-bills';
import { addCustomer } from '../server/testing/test-customers';
import { expect, expectAccessible, expectNothingCutOff, test } from './support/fixtures';
import { button } from './support/screens';

const overview = (page) => page.locator('app-amount-due');
const OLD = { period: '2025-10', dueDate: '2025-11-20' };

test(
  'one checkout pays everything, and an unfinished one stays visibly overdue',
  { tag: '@phones' },
  async ({ phone, page, demo, customer, shot }) => {
    await addBill(demo.context, customer, { ...OLD, amount: 5000, paidElsewhere: 1000 });
    await addBill(demo.context, customer, { period: '2025-11', dueDate: '2025-12-01', amount: -500 });
    await addBill(demo.context, customer, { amount: 2000 });
    await phone.launch('/account', { as: customer });
    await expect(overview(page)).toContainText(
      /Amount due, 2 bills\s*€55.00\s*€35.00 of it overdue since 20 November 2025/,
    );
    await expect(
      page.getByRole('link', { name: /October 2025.*€35.00 left to pay.*€50.00.*Overdue/ }),
    ).toBeVisible();
    await shot('overview-several');

    await button(page, 'Pay €55.00').click();
    await expect.poll(() => phone.browser.isOpen).toBe(true);
    const { url } = phone.browser;
    await phone.browser.dismiss();
    await expect(overview(page)).toContainText(
      /€35.00 of it overdue.*Your payment of €55.00 is not finished/,
    );
    await shot('overview-unfinished');
    await expectAccessible(page);

    await button(page, 'Continue payment').click();
    await expect.poll(() => phone.browser.url).toBe(url);
    await expect(page.locator('app-bill-console .lamp')).toHaveText('Overdue');
    await shot('bill-part-paid');
    await (await phone.browser.page()).getByRole('button', { name: 'Pay' }).click();
    await expect(overview(page)).toContainText('All settled');
    await expect.poll(() => phone.browser.isOpen).toBe(false);

    await page.getByRole('link', { name: 'Statement' }).click();
    const rows = page.getByRole('list', { name: 'Movements' });
    await expect(rows.getByRole('link', { name: /Credit note.*−€5.00/ })).toBeVisible();
    await expect(rows.getByRole('link', { name: /Paid by other means.*−€10.00/ })).toBeVisible();
    await shot('statement');
    await rows.getByRole('link', { name: /^Payment.*−€55.00.*Balance €0.00/ }).click();
    await expect(page.locator('app-receipt-page').getByRole('link', { name: /Bill for/ })).toHaveText([
      /€35.00/,
      /€20.00/,
    ]);
  },
);

test('credit shows on the overview and in the chart', async ({ device, page, demo, customer, shot }) => {
  await addBill(demo.context, customer, { ...OLD, amount: 3000 });
  await addBill(demo.context, customer, { period: '2025-11', amount: -7000 });
  await device.launch('/account', { as: customer });
  await expect(overview(page)).toContainText(/€0.00.*You are €40.00 in credit/);
  await shot('overview-credit');
  await page.getByRole('link', { name: /All bills and spending/ }).click();
  await shot('bills-credit');
  await page
    .getByRole('list', { name: 'Spending by month' })
    .getByRole('link', { name: /October 2025: €30.00/ })
    .click();
  await expect(page.locator('app-bill-lines')).toContainText(/Covered by your credit\s*-€30.00/);
});

test("the operator's own debit has no Pay button, and a void bill says so", async ({
  device,
  page,
  demo,
  customer,
  shot,
}) => {
  const dueDate = new Date(Date.now() + 10 * 86_400_000).toISOString().slice(0, 10);
  const bill = {
    username: customer.username,
    dueDate,
    currency: 'EUR',
    description: 'Plan',
    amount: '39.99',
  };
  await importRecords(demo.admin, 'bills', [
    { ...bill, bill: `${customer.username}-1`, period: '2026-10', status: 'void' },
    { ...bill, bill: `${customer.username}-2`, period: '2026-11', collection: 'direct debit' },
  ]);
  await device.launch('/account', { as: customer });
  await expect(overview(page)).toContainText(/€0.00.*We will collect €39.99 by direct debit on/);
  await expect(page.getByRole('link', { name: /October 2026.*Cancelled/ })).toBeVisible();
  await shot('overview-debit');
  await page.getByRole('link', { name: /November 2026.*Direct debit/ }).click();
  await expect(page.locator('app-bill-console')).toContainText('You need do nothing');
  await expect(page.getByRole('button', { name: /^Pay/ })).toHaveCount(0);
});

test('a seven-digit amount stays on one line, and a bill that has moved is gone', async ({
  phone,
  page,
  demo,
  customer,
  pageErrors,
}) => {
  pageErrors.allow(/404/);
  const bill = await addBill(demo.context, customer, { amount: 123_456_789 });
  await page.setViewportSize({ width: 320, height: 640 });
  await phone.launch(`/account/bills/${bill.id}`, { as: customer, language: 'de' });
  const figure = page.locator('app-bill-console app-console-amount');
  await expect(figure).toHaveText(/1.234.567,89/);
  expect(await figure.evaluate((it) => it.scrollWidth <= it.clientWidth && it.clientHeight < 50)).toBe(true);
  await expectNothingCutOff(page);

  const { id: accountId } = await addCustomer(demo.context);
  await demo.context.db.updateTable('bills').set({ accountId }).where('id', '=', bill.id).execute();
  await phone.restart(`/account/bills/${bill.id}`);
  await expect(page.getByText('Das konnten wir nicht finden.')).toBeVisible();
  await expect(page.getByText(/1.234.567,89/)).toHaveCount(0);
  expect(JSON.stringify([...phone.secureStorage.values])).not.toContain(bill.number);
});
