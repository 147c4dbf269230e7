import { usualResult } from '../sandbox/stand-ins/provisioning';
import { importRecords } from '../server/cli/import-client';
import { addCustomer } from '../server/testing/test-customers';
import type { Order } from '../src/shared/contract/orders';
import { expect, expectAccessible, expectNothingCutOff, test } from './support/fixtures';
import { button, dialog } from './support/screens';

const ordersOf = async (demo, { username }): Promise<Order[]> =>
  (await demo.admin.all('/orders')).filter((order) => order.username === username);
const stateOn = (page) => page.locator('app-service-page').getByRole('status').last();

async function confirmPurchase(page, opener = 'Activate') {
  await button(page, opener).click();
  await button(page, 'Confirm purchase').click();
}

test.beforeEach(
  ({ demo }) => void Object.assign(demo.sandbox.provisioning, { delayMs: 0, decide: usualResult }),
);

test(
  'Acceptance check 12: Service activation',
  { tag: '@everywhere' },
  async ({ device, page, demo, customer, shot }) => {
    demo.sandbox.provisioning.decide = () => undefined;
    demo.clock.set('2026-11-21T10:00:00Z');
    const { username } = customer;
    const bill = { bill: username, username, period: '2026-10', dueDate: '2026-11-15', currency: 'EUR' };
    await importRecords(demo.admin, 'bills', [{ ...bill, description: 'Plan', amount: '20.00' }]);

    await device.launch('/account', { as: customer });
    await page.getByRole('link', { name: /Extra 5 GB.*Available/ }).click();
    await expect(page.getByText('Five more gigabytes')).toBeVisible();
    await shot('service');
    await button(page, 'Activate').click();
    const sheet = dialog(page, 'Activate Extra 5 GB?');
    await expect(sheet).toContainText(
      /Monthly price.*4[.,]99.*Rest of this month.*1[.,]66.*Estimated next bill.*21[.,]66/,
    );
    await shot('service-confirm');
    expect(await ordersOf(demo, customer)).toEqual([]);

    await button(sheet, 'Confirm purchase').dblclick();
    await expect(stateOn(page)).toContainText('Pending');
    await expect(stateOn(page)).toBeFocused();
    await shot('service-pending');
    const orders = await ordersOf(demo, customer);
    expect(orders).toHaveLength(1);

    await demo.admin.post(`/orders/${orders[0]!.id}/result`, { state: 'active' });
    await expect(stateOn(page)).toContainText('Active');
    await button(page, 'Back').click();
    await expect(page.getByRole('link', { name: /Extra 5 GB.*Active/ })).toBeVisible();
  },
);

test('a failed order gives its reason, can be tried again, and the service can be ended', async ({
  device,
  page,
  demo,
  shot,
}) => {
  await device.launch('/account/services', { as: await addCustomer(demo.context, ['internet']) });
  await page.getByRole('link', { name: /Gigabit upgrade/ }).click();
  await confirmPurchase(page);
  await expect(stateOn(page)).toContainText(/Failed.*cannot carry this speed/);
  await shot('service-failed');
  await expectAccessible(page);
  await expectNothingCutOff(page);

  demo.sandbox.provisioning.decide = ({ action }) => ({ state: action === 'activate' ? 'active' : 'ended' });
  await confirmPurchase(page, 'Try again');
  await expect(stateOn(page)).toContainText('Active');
  await button(page, 'Deactivate').click();
  await expect(dialog(page)).toContainText(/still charged up to \d+ \w+ 20\d\d, at €\d/);
  await button(dialog(page), 'Deactivate').click();
  await expect(stateOn(page)).toContainText('Available');
});

test('a price that changes during the confirmation is asked about again', async ({
  device,
  page,
  demo,
  shot,
}) => {
  const customer = await addCustomer(demo.context, ['fixed']);
  const item = { code: customer.username, kind: 'fixed', name: customer.username, description: 'Made up' };
  const price = (monthlyPrice) => importRecords(demo.admin, 'services', [{ ...item, monthlyPrice }]);
  await price('5.00');
  await device.launch('/account/services', { as: customer });
  await page.getByRole('searchbox').fill(item.name);
  await page.getByRole('link', { name: item.name }).click();
  await button(page, 'Activate').click();
  await expect(dialog(page)).toBeVisible();

  await price('7.00');
  await button(page, 'Confirm purchase').click();
  await expect(dialog(page)).toContainText(/price has changed from .?5[.,]00.* to .?7[.,]00/);
  expect(await ordersOf(demo, customer)).toEqual([]);
  await shot('service-price-changed');
  await expectAccessible(page);
  await expectNothingCutOff(page);

  await button(page, 'Confirm purchase').click();
  await expect.poll(() => ordersOf(demo, customer)).toMatchObject([{ monthlyPrice: '7.00' }]);
});

test('a slow order says so after a minute, and its result shows on the next return', async ({
  device,
  page,
  demo,
  customer,
}) => {
  demo.sandbox.provisioning.decide = () => undefined;
  await device.launch('/account/services', { as: customer, now: new Date() });
  await page.getByRole('link', { name: /Second SIM/ }).click();
  await confirmPurchase(page);
  await expect(stateOn(page)).toContainText('We are switching it on');
  await device.advanceClock(61_000);
  await expect(stateOn(page)).toContainText("We'll update this shortly");

  await device.background();
  await demo.admin.post(`/orders/${(await ordersOf(demo, customer))[0]!.id}/result`, { state: 'active' });
  await device.foreground();
  await expect(stateOn(page)).toContainText('Active');
});

test('offline, services can be read but not ordered', async ({ phone, page, demo, shot }) => {
  const customer = await addCustomer(demo.context, ['mobile', 'tv', 'internet']);
  await phone.launch('/account/services', { as: customer });
  await expect(page.getByRole('link', { name: /Cinema pack/ })).toBeVisible();
  await shot('services');

  await phone.setNetwork('offline');
  await phone.restart('/account/connections');
  await expect(page.getByText('Last updated')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('link', { name: /Test tv plan/ }).click();
  await page.getByRole('link', { name: /Cinema pack/ }).click();
  await button(page, 'Activate').click();
  await expect(page.getByRole('alert')).toHaveText('No connection');
  await shot('service-offline');
});

test('a late order gives its date and a way to ask, and its result reaches the open screen', async ({
  phone,
  page,
  demo,
  customer,
  shot,
}) => {
  demo.sandbox.provisioning.decide = () => undefined;
  demo.clock.set('2026-11-01T10:00:00Z');
  await phone.launch('/account', { as: customer, now: new Date('2026-11-21T10:00:00Z') });
  await page.getByRole('link', { name: /Extra 5 GB.*Available/ }).click();
  await confirmPurchase(page);
  await expect(stateOn(page)).toContainText('You ordered this on 1 November 2026, and it is taking longer');
  await expect(page.getByRole('link', { name: 'Ask us about it' })).toBeVisible();
  await shot('service-late');

  await phone.advanceClock(120_000);
  const [order] = await ordersOf(demo, customer);
  await demo.admin.post(`/orders/${order.id}/result`, { state: 'active' });
  await expect(async () => {
    await phone.advanceClock(15_000);
    await expect(stateOn(page)).toContainText('Active', { timeout: 1000 });
  }).toPass();
});
