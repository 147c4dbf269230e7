import { expect, test } from './support/fixtures';
import { segment } from './support/screens';

test('FAQs, hotspots and my connections are there offline without ever having been opened', async ({
  phone,
  page,
  customer,
}) => {
  await phone.launch('/more', { as: customer });
  await expect.poll(() => [...phone.preferences.values.keys()].join()).toContain('essentials-kept-at');
  await phone.background();
  await phone.foreground();
  await phone.setNetwork('offline');

  await phone.restart('/help/faqs/internet');
  await expect(page.locator('app-faq-row').first()).toBeVisible();
  expect(phone.calls('Geolocation.getCurrentPosition'), 'only Find locates the customer').toEqual([]);
  await phone.restart('/find');
  await segment(page, 'Hotspots').click();
  await expect(page.locator('app-place-row').first()).toBeVisible();
  await phone.restart('/help/status/report');
  await expect(page.getByRole('textbox', { name: /What/ })).toBeVisible();
});
