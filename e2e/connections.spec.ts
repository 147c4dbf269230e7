import { usualResult } from '../sandbox/stand-ins/provisioning';
import { importRecords } from '../server/cli/import-client';
import { expect, expectAccessible, expectNothingCutOff, test } from './support/fixtures';
import { button, dialog } from './support/screens';
import { HOUSEHOLD } from './support/walk';

test.beforeEach(
  ({ demo }) => void Object.assign(demo.sandbox.provisioning, { delayMs: 0, decide: usualResult }),
);

test('a lost phone is blocked in two taps, shown as pending until confirmed, and unblocked with the password', async ({
  phone,
  page,
  demo,
  customer,
  shot,
}) => {
  demo.sandbox.provisioning.decide = () => undefined;
  await phone.launch('/account', { as: customer });
  await page.getByRole('button', { name: /Lost your phone/ }).click();
  await button(dialog(page), 'Block').click();
  const sim = page.locator('app-sim-block');
  await expect(sim).toContainText('Ordered, and not yet confirmed');
  await expect(sim).not.toContainText('is blocked');

  const order = (await demo.admin.all('/orders')).find(({ username }) => username === customer.username);
  await demo.admin.post(`/orders/${order.id}/result`, { state: 'done' });
  await expect(sim).toContainText('This SIM is blocked.');
  await shot('sim-blocked');

  demo.sandbox.provisioning.decide = usualResult;
  await button(page, 'Unblock this SIM').click();
  await dialog(page).getByLabel('Current password').fill(customer.password);
  await button(dialog(page), 'Unblock').click();
  await expect(button(page, 'Block this SIM')).toBeVisible();
});

test('a pack, a cap, roaming and another plan are each confirmed first and followed', async ({
  phone,
  page,
  demo,
  customer,
  shot,
}) => {
  const { id, number } = customer.connections[0];
  await importRecords(demo.admin, 'connections', [
    { username: customer.username, number, kind: 'mobile', plan: 'Mobile M, 20 GB' },
  ]);
  await phone.launch(`/account/connections/${id}`, { as: customer });
  await page.getByRole('button', { name: /1 GB pack/ }).click();
  await expect(dialog(page, 'Buy 1 GB pack?')).toContainText(/Added to your next bill.*€2.99/);
  await expectAccessible(page);
  await button(page, 'Confirm purchase').click();
  await expect(page.locator('app-data-packs')).toContainText(/1 GB pack\s*Done/);

  await page.getByRole('button', { name: /Spending cap/ }).click();
  await shot('cap');
  await expectNothingCutOff(page);
  await button(dialog(page), '€25.00').click();
  await expect(page.getByRole('button', { name: /Spending cap.*€25.00/ })).toBeEnabled();
  await page.getByRole('button', { name: /^Roaming.*On/ }).click();
  await button(dialog(page), 'Confirm').click();
  await expect(page.getByRole('button', { name: /^Roaming.*Off/ })).toBeEnabled();

  await page.getByRole('link', { name: 'My plan' }).click();
  await page.getByRole('button', { name: /Mobile S/ }).click();
  await expect(dialog(page, 'Change to Mobile S?')).toContainText(
    /€12.99.*Difference for the rest of this month.*-€/,
  );
  await shot('plan-change');
  await button(page, 'Confirm purchase').click();
  await expect(page.locator('app-plan-page .console')).toContainText(/Mobile S.*€12.99/);
});

test("the demo's household sees its usage by day and a cheaper plan", async ({ phone, page, shot }) => {
  await phone.launch('/account', { as: HOUSEHOLD });
  await page.locator('app-data-left').getByRole('link').click();
  await expect(page.getByRole('button', { name: /5 GB pack/ })).toBeVisible();
  await shot('connection');
  await page.getByRole('link', { name: 'Usage history' }).click();
  await expect(page.getByRole('list', { name: 'MB by day' }).getByRole('listitem').last()).toContainText(
    '960 MB',
  );
  await shot('usage-history');
  await expectAccessible(page);
  await phone.pressBack();
  await page.getByRole('link', { name: 'My plan' }).click();
  await expect(page.getByText('last 3 months, Mobile M, 15 GB would have cost €18.00 less')).toBeVisible();
  await shot('plan');
});
