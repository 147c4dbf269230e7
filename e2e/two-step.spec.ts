import { codeFrom, turnOnSecondFactor } from '../server/testing/test-second-factor';
import { expect, expectAccessible, expectNothingCutOff, test } from './support/fixtures';
import { button, heading, signIn } from './support/screens';

test('two-step sign-in is turned on with an authenticator app, and off with a recovery code', async ({
  phone,
  page,
  customer,
  demo,
  shot,
}) => {
  await phone.launch('/more/settings', { as: customer, theme: 'dark' });
  await page.getByRole('link', { name: 'Two-step sign-in' }).click();
  await page.getByLabel('Current password').fill(customer.password);
  await shot('two-step-off');
  await button(page, 'Set up').click();
  await page.getByRole('link', { name: 'Open in authenticator' }).click();
  await expect.poll(() => phone.openedLinks).toEqual([expect.stringMatching(/^otpauth:\/\/totp\/Auroria:/)]);
  const [uri] = phone.openedLinks;
  const key = new URL(uri).searchParams.get('secret');
  await expect(page.locator('.key')).toHaveText(key.match(/.{4}/g).join(' '));
  await expect(page.getByRole('img', { name: 'QR code of the key' })).toHaveJSProperty('complete', true);
  const codes = await page.locator('app-two-step-setup li').allTextContents();
  await shot('two-step-setup');

  // The phone ends the app while the customer fetches the code from the other one.
  await phone.restart('/more/settings/two-step');
  await expect(page.locator('app-two-step-setup li')).toHaveText(codes);
  const code = page.getByLabel('Authenticator code');
  await code.fill('12345');
  await button(page, 'Turn on').click();
  await expect(code).toHaveAccessibleDescription('This code is wrong or has already been used.');
  await expectAccessible(page);
  await expectNothingCutOff(page);
  await shot('two-step-confirm');
  await code.fill(codeFrom(demo.context, uri));
  await button(page, 'Turn on').click();
  await expect(page.getByText('10 recovery codes left')).toBeVisible();
  await expect(heading(page, 'Two-step sign-in')).toBeFocused();
  await expectAccessible(page);
  await shot('two-step-on');
  const kept = () => JSON.stringify([...phone.secureStorage.values, ...phone.preferences.values]);
  for (const secret of [key, codes[0]]) await expect.poll(kept).not.toContain(secret);

  await page.getByLabel('Current password').fill(customer.password);
  await button(page, 'Use a recovery code').click();
  await page.getByLabel('Recovery code').fill(codes[0]);
  await button(page, 'Turn off').click();
  await expect(page.getByText('Two-step sign-in is off')).toBeVisible();
  await expect(page.getByLabel('Current password')).toBeEmpty();
});

test('signing in asks for the code after the password, and returns to the screen', async ({
  phone,
  page,
  customer,
  demo,
  shot,
}) => {
  const { nextCode } = await turnOnSecondFactor(demo.context, customer);
  await phone.launch('/account/bills');
  await signIn(page, { ...customer, password: 'not the password' });
  await expect(page.getByRole('alert')).toHaveText('Wrong username or password');
  await signIn(page, customer);
  const code = page.getByLabel('Authenticator code');
  await expect(code).toBeFocused();
  await expect(code).not.toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);
  await shot('two-step-sign-in');
  await code.press('Enter');
  await expect(code).toHaveAccessibleDescription('Enter the code from your authenticator app.');
  await code.fill(nextCode().replace(/^.../, '$& '));
  await code.press('Enter');
  await expect(heading(page, 'Bills')).toBeVisible();
});

test('a forgotten password is reset only with the second step too', async ({
  phone,
  page,
  customer,
  demo,
}) => {
  const { recoveryCodes } = await turnOnSecondFactor(demo.context, customer);
  const mailedCode = () =>
    demo.sandbox.relay.received
      .findLast(({ to, subject }) => to[0].address === customer.email && subject.includes('Code'))
      ?.text.match(/\d{8}/)[0];
  await phone.launch('/sign-in/password', { language: 'de' });
  await page.getByLabel('Benutzername').fill(customer.username);
  await button(page, 'Code senden').click();
  await expect.poll(mailedCode).toBeDefined();
  await expect(page.getByLabel('Neues Passwort')).toBeVisible();
  await phone.restart('/sign-in/password');
  await page.getByLabel('Code', { exact: true }).fill(mailedCode());
  await page.getByLabel('Neues Passwort').fill('ein ganz neues Passwort');
  await button(page, 'Speichern und anmelden').click();
  await button(page, 'Notfallcode verwenden').click();
  await expect(page.getByLabel('Notfallcode')).toHaveAttribute('inputmode', 'text');
  await page.getByLabel('Notfallcode').fill(recoveryCodes[0].toLowerCase());
  // The server does it, and its reply is lost.
  const loseReply = async (route) => {
    const request = route.request();
    await fetch(request.url(), { method: 'POST', headers: request.headers(), body: request.postData() });
    await route.abort();
  };
  await page.route('**/password-resets/confirmation', loseReply, { times: 1 });
  await button(page, 'Speichern und anmelden').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await button(page, 'Speichern und anmelden').click();
  await expect(page.getByText('Ihr Passwort ist gespeichert')).toBeVisible();
});
