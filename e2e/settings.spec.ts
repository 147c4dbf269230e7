import { expect, expectAccessible, test } from './support/fixtures';
import { button, dialog, heading, segment } from './support/screens';

test(
  'Contact opens its six targets, offline on a fresh install',
  { tag: '@phones' },
  async ({ phone, page, shot }) => {
    await phone.setNetwork('offline');
    await phone.launch('/more/contact', { theme: 'dark' });
    for (const name of ['Call', 'E-mail', 'Website', 'Facebook', 'Instagram', 'YouTube']) {
      await page.getByRole('link', { name: new RegExp(`^${name}`) }).click();
    }
    await shot('contact');
    await expect
      .poll(() => phone.openedLinks)
      .toEqual([
        'tel:+493023125000',
        'mailto:care@auroria.example',
        'https://auroria.example/',
        'https://social.example/auroria',
        'https://photos.example/auroria',
        'https://video.example/auroria',
      ]);
  },
);

test(
  'settings take effect at once and outlive a restart',
  { tag: '@phones' },
  async ({ phone, page, shot }) => {
    await phone.launch('/more/settings');
    await expect(page.getByRole('switch', { name: 'Offers' })).not.toBeChecked();
    // Up to Android 14 the bars are graphite, whatever the theme.
    await expect
      .poll(() => phone.systemBars.style.StatusBar)
      .toBe(phone.platform === 'ios' ? 'LIGHT' : 'DARK');
    await phone.extendUnderBars();
    await expect.poll(() => phone.systemBars.style).toEqual({ StatusBar: 'LIGHT', NavigationBar: 'DARK' });
    await page.getByRole('switch', { name: 'Offers' }).click();
    await page.getByLabel('Hotspot username').fill('anna@net');
    await segment(page, 'Dark').click();
    await segment(page, 'Deutsch').click();
    await expect(page).toHaveTitle('Einstellungen · Auroria');
    await expect.poll(() => phone.systemBars.style.StatusBar).toBe('DARK');

    await phone.restart('/more/settings');
    await expect(page.getByRole('switch', { name: 'Angebote' })).toBeChecked();
    await expect(page.getByLabel('Hotspot-Benutzername')).toHaveValue('anna@net');
    await expect(page.locator('html')).toHaveAttribute('lang', 'de');
    await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(12, 15, 19)');
    await shot('settings');
  },
);

test('Settings says when the system blocks notifications', async ({ phone, page }) => {
  await phone.launch('/more/settings');
  await phone.background();
  phone.notifications.permission.state = 'denied';
  await phone.foreground();
  await expect(page.getByText('Notifications are blocked')).toBeVisible();
});

test('changing the password needs the current one', async ({ phone, page, customer, demo }) => {
  await phone.launch('/more/settings/password', { as: customer });
  await page.getByLabel('Current password').fill('not the password');
  await page.getByLabel('New password').fill('a new and longer one');
  await button(page, 'Change password').click();
  await expect(page.getByLabel('Current password')).toHaveAttribute('aria-invalid', 'true');
  await page.getByLabel('Current password').fill(customer.password);
  await button(page, 'Change password').click();
  await expect(page.getByText('Password changed')).toBeVisible();
  await expect(heading(page, 'Settings')).toBeVisible();

  const data = { username: customer.username, password: 'a new and longer one' };
  const reply = await fetch(`${demo.url}/v1/session`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(data),
  });
  expect(reply.ok).toBe(true);
});

test('another device is signed out from here, with the password', async ({
  phone,
  page,
  customer,
  demo,
  shot,
}) => {
  await phone.launch('/more/settings/devices', { as: { ...customer, session: undefined } });
  await expect(page.getByRole('listitem')).toHaveCount(2);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByLabel('Current password').fill('not the password');
  await button(dialog(page), 'Sign out').click();
  await expect(page.getByLabel('Current password')).toHaveAccessibleDescription(
    'This is not your current password.',
  );
  await expectAccessible(page);
  await shot('device-sign-out');
  await page.getByLabel('Current password').fill(customer.password);
  await button(dialog(page), 'Sign out').click();
  await expect(page.getByRole('listitem')).toHaveCount(1);
  const reply = await fetch(`${demo.url}/v1/session`, {
    headers: { authorization: `Bearer ${customer.token}` },
  });
  expect(reply.status).toBe(401);
});
