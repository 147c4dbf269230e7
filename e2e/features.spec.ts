import { join } from 'node:path';
import { expect, test } from './support/desk';
import { button, heading } from './support/screens';

test.use({
  demoOptions: { operatorFile: join(import.meta.dirname, 'fixtures/fibre-only.json'), empty: true },
});

test('an operator who sells only fibre shows and serves nothing else', async ({
  phone,
  page,
  demo,
  customer,
  shot,
}) => {
  await phone.launch('/account', { firstRun: true });
  await button(page, 'Not now').click();
  await expect(page.locator('ion-tab-button')).toHaveText(['Account', 'Help', 'More']);
  await expect(page.locator('app-sign-in-invitation .row')).toHaveCount(1);
  expect(phone.location.permission.timesAsked).toBe(0);

  await phone.launch('/more', { as: customer });
  await expect(page.getByRole('link', { name: /Contact/ })).toBeVisible();
  await expect(page.getByRole('link', { name: /^(News|Data usage|E-mail)/ })).toHaveCount(0);
  await shot('fibre-only');
  await page.getByRole('link', { name: /Settings/ }).click();
  await expect(heading(page, 'Settings')).toBeVisible();
  await expect(page.getByText(/hotspot|offers/i)).toHaveCount(0);
  await page.getByRole('tab', { name: 'Help' }).click();
  await expect(page.locator('app-more-help').getByRole('link', { name: /Contact/ })).toBeVisible();
  await expect(page.getByRole('link', { name: /Forum/ })).toHaveCount(0);

  await phone.restart('/tv/reminders');
  await expect(heading(page, 'Account')).toBeVisible();
  for (const path of [
    'channels',
    'shops',
    'hotspots',
    'usage',
    'discussions',
    'contests',
    'news',
    'mail/messages',
  ])
    expect((await fetch(`${demo.url}/v1/${path}`)).status, path).toBe(404);
});

test('staff are offered no screen for what is switched off', async ({ openDesk }) => {
  const { page } = await openDesk('admin', { path: 'content?tab=movies' });
  await expect(page.locator('ion-segment-button')).toHaveText(['FAQs', 'Catalogue']);
  await expect(page.getByRole('button', { name: 'Add a question' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Forum' })).toHaveCount(0);
});
