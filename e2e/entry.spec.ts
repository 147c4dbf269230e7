import { callAt } from '../server/testing/call';
import { addCustomer } from '../server/testing/test-customers';
import { expect, expectAccessible, expectNothingCutOff, test } from './support/fixtures';
import { mailed } from './support/mailed';
import { button, dialog, heading, signIn } from './support/screens';

test(
  'the first launch asks for notifications and location, once',
  { tag: '@phones' },
  async ({ phone, page, shot }) => {
    await phone.launch('/', { firstRun: true, theme: 'dark' });
    await expect(heading(page, 'Welcome to Auroria')).toBeFocused();
    expect(phone.notifications.permission.timesAsked).toBe(0);
    await shot('welcome');
    await button(page, 'Allow notifications').click();
    await button(page, 'Allow location').click();
    await expect(page.getByRole('link', { name: 'Sign in' })).toBeVisible();
    await shot('guest');
    expect([phone.notifications.permission.state, phone.location.permission.state]).toEqual([
      'granted',
      'granted',
    ]);

    await phone.restart();
    await expect(heading(page, 'Account')).toBeVisible();
  },
);

test('both prompts can be skipped, and the system then asks nothing', async ({ phone, page }) => {
  await phone.launch('/more/contact', { firstRun: true, language: 'de' });
  await button(page, 'Jetzt nicht').click();
  await expect(page.getByText('Schritt 2 von 2')).toBeVisible();
  await button(page, 'Jetzt nicht').click();
  await expect(heading(page, 'Kontakt')).toBeVisible();
  expect([phone.notifications.permission.timesAsked, phone.location.permission.timesAsked]).toEqual([0, 0]);
});

test('signing in says what is wrong, and keeps the token in secure storage', async ({
  phone,
  page,
  customer,
  network,
  shot,
}) => {
  await phone.launch('/sign-in');
  await button(page, 'Sign in').click();
  await expect(page.getByLabel('Username')).toBeFocused();
  await expect(page.getByLabel('Username')).toHaveAccessibleDescription('This is required');
  expect(network.requests).not.toContain('POST /v1/session');

  await signIn(page, { ...customer, password: 'not the password' });
  await expect(page.getByRole('alert')).toHaveText('Wrong username or password');
  await shot('sign-in');
  await expectAccessible(page);
  await expectNothingCutOff(page);
  for (const mode of ['offline', 'captive'] as const) {
    await phone.setNetwork(mode);
    // The last attempt's alert may still be up, so the end of this one is awaited too.
    const failed = page.waitForEvent(mode === 'offline' ? 'requestfailed' : 'response', (it) =>
      it.url().endsWith('/v1/session'),
    );
    await signIn(page, customer);
    await failed;
    await expect(page.getByRole('alert')).toHaveText('No connection');
  }

  await phone.setNetwork('online');
  await signIn(page, customer);
  await expect(page).toHaveURL('/account');
  expect([...phone.preferences.values.values()].join()).not.toContain('accessToken');
  await phone.restart('/more');
  await expect(page.getByText(customer.name)).toBeVisible();
});

test(
  'a browser signs in by keyboard, and keeps the session over a reload only',
  { tag: '@web' },
  async ({ device, page, customer }) => {
    await device.launch('/more/settings/devices');
    await expect(heading(page, 'Sign in')).toBeFocused();
    await page.keyboard.press('Tab');
    await page.keyboard.type(customer.username);
    await page.keyboard.press('Tab');
    await page.keyboard.type(`${customer.password}\n`);
    await expect(page.getByText('This device')).toBeVisible();
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/accessToken|customer-/);
    await page.reload();
    await expect(page.getByText('This device')).toBeVisible();
    await device.restart('/more/settings/devices');
    await expect(heading(page, 'Sign in')).toBeVisible();
  },
);

test('a forgotten password is replaced with a code from an e-mail', async ({
  phone,
  page,
  customer,
  demo,
  shot,
}) => {
  await phone.launch('/sign-in?returnUrl=/more');
  await page.getByLabel('Username').fill(customer.username);
  await button(page, 'Forgot password?').click();
  await button(page, 'Send code').click();
  await expect(page.getByLabel('Code')).toBeFocused();
  const code = await mailed(demo, customer.email, /\b\d{8}\b/);

  await page.getByLabel('Code').fill(code === '00000000' ? '11111111' : '00000000');
  await page.getByLabel('New password').fill('short');
  await button(page, 'Save and sign in').click();
  await expect(page.getByLabel('New password')).toHaveAccessibleDescription('Use at least 10 characters');
  await page.getByLabel('New password').fill('a new and longer one');
  await button(page, 'Save and sign in').click();
  await expect(page.getByLabel('Code')).toHaveAccessibleDescription('This code is wrong or has expired.');
  await shot('set-password');
  await expectAccessible(page);
  await expectNothingCutOff(page);

  await page.getByLabel('Code').fill(`${code.slice(0, 4)} ${code.slice(4)}`);
  await button(page, 'Save and sign in').click();
  await expect(page.getByText(customer.name)).toBeVisible();
});

test('a rejected session goes to Sign in and back to the same screen', async ({
  phone,
  page,
  customer,
  demo,
}) => {
  await phone.launch('/more/settings/devices', { as: customer });
  await expect(page.getByText('This device')).toBeVisible();
  await phone.background();
  await fetch(`${demo.url}/v1/session`, {
    method: 'DELETE',
    headers: { authorization: `Bearer ${customer.token}` },
  });
  await phone.foreground();
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await signIn(page, customer);
  await expect(heading(page, 'Signed-in devices')).toBeVisible();
  await expect(page.getByText('This device')).toBeVisible();
});

test('a session that ran out while the app was closed goes to Sign in, offline too', async ({
  phone,
  page,
  customer,
}) => {
  await phone.setNetwork('offline');
  await phone.launch('/more', {
    as: { ...customer, session: { ...customer.session, expiresAt: '2020-01-01T00:00:00Z' } },
  });
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await phone.pressBack();
  await expect(heading(page, 'More')).toBeVisible();
});

test('after one customer signs out and another in, nothing of the first is left', async ({
  phone,
  page,
  customer,
  demo,
}) => {
  const attachment = 'CACHE/received/Opened before this launch.txt';
  phone.filesystem.folders.add('CACHE/received');
  phone.filesystem.files.set(attachment, Buffer.from('Private'));
  await phone.launch('/more', { as: customer });
  await expect(page.getByText(customer.name)).toBeVisible();
  await page.getByRole('link', { name: 'Settings' }).click();
  await page.getByLabel('Hotspot username').fill(`${customer.username}@net`);
  await button(page, 'Sign out').click();
  await button(dialog(page), 'Sign out').click();
  await expect(page.getByText('You are signed out')).toBeVisible();
  expect([...phone.secureStorage.values.keys()]).toEqual([]);
  await expect.poll(() => phone.filesystem.files.has(attachment)).toBe(false);

  const other = await addCustomer(demo.context);
  await signIn(page, other);
  await expect(page).toHaveURL('/account');
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByText(other.name)).toBeVisible();
  expect(await page.content()).not.toContain(customer.username);
  await page.getByRole('link', { name: 'Settings' }).click();
  await expect(page.getByLabel('Hotspot username')).toHaveValue('');
});

test('signing in again ends the session that the phone signed out of offline', async ({
  phone,
  page,
  customer,
  demo,
}) => {
  const sessions = async () =>
    (await callAt(demo.url, 'GET', '/v1/sessions', { token: customer.token })).body.items.flatMap(
      ({ id, current }) => (current ? [] : id),
    );
  await phone.launch('/sign-in?returnUrl=/more/settings');
  await signIn(page, customer);
  await expect(heading(page, 'Settings')).toBeVisible();
  const [first] = await sessions();
  await phone.setNetwork('offline');
  await button(page, 'Sign out').click();
  await button(dialog(page), 'Sign out').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await phone.restart('/sign-in');
  await phone.setNetwork('online');
  expect(await sessions()).toEqual([first]);

  await signIn(page, customer);
  await expect(heading(page, 'Account')).toBeVisible();
  expect(await sessions()).toHaveLength(1);
  expect(await sessions()).not.toContain(first);
});
