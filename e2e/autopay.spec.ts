import { autopayJobs } from '../server/services/autopay/autopay.jobs';
import { addBill } from '../server/testing/test-bills';
import { addDays } from '../src/utils/dates';
import { expect, expectAccessible, expectLoaded, test } from './support/desk';
import { expectNothingCutOff } from './support/fixtures';
import { button, dialog, field } from './support/screens';

const inDays = (demo, days: number) => addDays(demo.context.now().toISOString().slice(0, 10), days);

test('autopay is set up while paying, asks above the limit, and is turned off', async ({
  phone,
  page,
  demo,
  customer,
  shot,
}) => {
  test.slow();
  const bill = await addBill(demo.context, customer, {
    period: '2026-10',
    dueDate: inDays(demo, 3),
    amount: 4000,
  });
  await phone.launch(`/account/bills/${bill.id}`, { as: customer });
  await page.getByRole('link', { name: 'Pay and turn on autopay' }).click();
  await field(page, 'Ask me above (EUR)').fill('45,50');
  await button(page, 'Pay €40.00 and turn on').click();
  await expect(page.getByText('Please accept the mandate')).toBeVisible();
  await page.getByRole('checkbox', { name: 'I accept this mandate' }).click();
  await shot('autopay-set-up');
  await expectAccessible(page);
  await button(page, 'Pay €40.00 and turn on').click();
  await expect.poll(() => phone.browser.isOpen).toBe(true);
  await (await phone.browser.page()).getByRole('button', { name: 'Pay' }).click();
  await expect(page.locator('app-bill-console .lamp').last()).toHaveText('Paid');
  await expect.poll(() => phone.browser.isOpen).toBe(false);

  await addBill(demo.context, customer, { period: '2026-11', dueDate: inDays(demo, 20), amount: 5200 });
  for (const job of autopayJobs) await job.run(demo.context, {});
  await phone.launch('/account');
  await page.getByRole('link', { name: /Autopay.*Waiting for your approval/ }).click();
  await expect(page.getByText('Your November 2026 bill is over your limit.')).toBeVisible();
  await expect(page.getByRole('button', { name: /ending in 4242/ })).toBeVisible();
  await shot('autopay-held');
  await expectAccessible(page);
  await expectNothingCutOff(page);
  await button(page, 'Approve €52.00').click();
  await expect(page.locator('app-collection-console')).toContainText(/Next collection\s*€52.00/);

  await page.getByRole('button', { name: /Your limit.*€45.50/ }).click();
  await field(page, 'Ask me above (EUR)').fill('60');
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /Your limit.*€60.00/ })).toBeVisible();
  await page.getByRole('link', { name: 'View bill' }).click();
  await expect(page.getByText(/We will collect €52.00 on .*, unless you pay first/)).toBeVisible();
  await shot('autopay-bill');
  await page.getByRole('link', { name: /Autopay We will collect/ }).click();
  await button(page, 'Turn off').last().click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Turn off' }).click();
  await expect(page.getByRole('heading', { name: 'Never miss a bill' }).last()).toBeVisible();
  await shot('autopay-off');
});

test('a customer splits a bill and pays an instalment, and staff grant a later date', async ({
  phone,
  page,
  demo,
  customer,
  shot,
  openDesk,
}) => {
  test.slow();
  const bill = await addBill(demo.context, customer, { dueDate: inDays(demo, -2), amount: 9001 });
  await phone.launch(`/account/bills/${bill.id}`, { as: customer });
  await page.getByRole('link', { name: 'Need more time?' }).click();
  await expect(button(page, 'Move the due date')).toBeVisible();
  await page.getByLabel('New due date').fill(inDays(demo, 90));
  await expect(button(page, 'Ask our team')).toBeVisible();
  await shot('more-time-date');
  await page.getByRole('tab', { name: 'Instalments' }).click();
  await expect(page.locator('app-instalment-rows .figure')).toHaveText(['€45.01', '€45.00']);
  await shot('more-time-instalments');
  await expectAccessible(page);
  await button(page, 'Agree to these instalments').click();
  await expect(button(page, 'Pay instalment of €45.01').last()).toBeVisible();
  await shot('more-time-agreed');
  await expectNothingCutOff(page);
  await button(page, 'Pay instalment of €45.01').last().click();
  await expect.poll(() => phone.browser.isOpen).toBe(true);
  await (await phone.browser.page()).getByRole('button', { name: 'Pay' }).click();
  await expect(page.locator('app-overview-page app-amount-due')).toContainText('€45.00');

  const desk = await openDesk('agent', { path: `customers/${customer.username}` });
  await expectLoaded(desk.page);
  const panel = desk.page.locator('staff-arrangements-panel');
  await expect(panel).toContainText(/€45.01\s*Paid.*€45.00\s*Agreed/);
  await button(desk.page, 'Grant more time').click();
  await desk.page.getByLabel('New due date').fill(inDays(demo, 90));
  await field(desk.page, 'Reason').fill('In hospital until then');
  await desk.shot('grant-more-time');
  await dialog(desk.page).getByRole('button', { name: 'Grant more time' }).click();
  await expect(panel).not.toContainText('€45.01');
  await desk.shot('arrangements');
});
