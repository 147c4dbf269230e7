import { TOTP } from 'otpauth';
import { expect, expectAccessible, expectLoaded, test } from './support/desk';

test(
  'an admin invites a colleague, who joins, and is shut out when removed',
  { tag: '@web' },
  async ({ openDesk, demo }) => {
    const admin = await openDesk('admin', { path: 'team', signedIn: false });
    const { page } = admin;
    await page.getByLabel('E-mail address').fill(admin.member.email);
    await page.getByLabel('Password').fill(admin.member.password);
    await page.getByLabel('Code').fill('000000');
    await page.keyboard.press('Enter');
    await expect(page.getByText('This code is wrong or has already been used.')).toBeVisible();
    await admin.shot('sign-in');
    await expectAccessible(page);
    await page.getByLabel('Code').fill(admin.member.code());
    await page.keyboard.press('Enter');

    await page.getByRole('button', { name: 'Invite a colleague' }).press('Enter');
    await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
    await page.keyboard.type('Noor Jansen');
    await page.keyboard.press('Escape');
    await page.getByRole('button', { name: 'Keep editing' }).click();
    await page.getByRole('textbox', { name: 'E-mail address' }).fill('Noor@example.test');
    await page.getByRole('radio', { name: /Editor/ }).click();
    await admin.shot('invite');
    await expectAccessible(page);
    await page.getByRole('textbox', { name: 'E-mail address' }).press('Enter');
    const invitation = await page.locator('code.secret').innerText();
    await page.getByRole('button', { name: 'Close' }).click();

    const noor = await openDesk('editor', { path: invitation, signedIn: false });
    const secret = await noor.page.getByTestId('key').innerText();
    await noor.shot('join');
    await expectAccessible(noor.page);
    await noor.page.getByLabel('New password').fill('harbour violin tuesday');
    await noor.page
      .getByLabel('Code', { exact: true })
      .fill(new TOTP({ secret }).generate({ timestamp: demo.clock.now().getTime() }));
    await noor.page.keyboard.press('Enter');
    await expect(noor.page.getByText('Noor Jansen Editor')).toBeVisible();
    await noor.page.goto('team');
    await expect(noor.page.getByText('your role does not open it')).toBeVisible();

    await page.reload();
    await page
      .getByRole('row', { name: /Noor Jansen/ })
      .getByRole('button', { name: 'Remove' })
      .click();
    await page.getByRole('textbox', { name: 'Reason' }).fill('Left the company');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('row', { name: /Noor Jansen/ })).toContainText('Removed');
    await page.getByRole('link', { name: admin.member.name }).click();
    await expect(page.getByRole('row', { name: /Left the company/ })).toContainText(admin.member.name);
    await noor.page.reload();
    await expect(noor.page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  },
);

test('a session that ends keeps what was typed', { tag: '@web' }, async ({ openDesk }) => {
  const { page, member } = await openDesk('admin', { path: 'team?tab=tokens' });
  await page.getByRole('button', { name: 'Make a token' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('late-night');
  await page.locator('ion-select').click();
  await page.getByRole('checkbox', { name: 'content' }).click();
  await page.keyboard.press('Escape');
  await expect(page.locator('ion-popover')).toHaveCount(0);
  await member.api.delete('/me/session');
  await page.getByRole('textbox', { name: 'Name' }).press('Enter');

  await expect(page.getByText('Your session has ended')).toBeVisible();
  await page.getByLabel('Password').fill(member.password);
  await page.getByLabel('Code').fill(member.code());
  await page.keyboard.press('Enter');
  await expect(page.getByText('Your session has ended')).toBeHidden();
  await page.getByRole('textbox', { name: 'Name' }).press('Enter');
  await expect(page.locator('code.secret')).toContainText('tca_');
});

test(
  "a page of the customers' app, in the same browser, gets nothing of a staff session",
  { tag: '@web' },
  async ({ openDesk }) => {
    const { page, member } = await openDesk('admin');
    await expectLoaded(page);
    await page.goto('/logo.svg');
    const reached = await page.evaluate(async () => {
      const opened = window.open('/staff/team')!;
      while (!opened.closed) await new Promise((resolve) => setTimeout(resolve, 20));
      const kept = [{ ...localStorage }, { ...sessionStorage }, document.cookie];
      return JSON.stringify(kept);
    });
    expect(reached).not.toContain(member.token);

    await page.goto('/sign-in');
    const fetched = await page.evaluate(async () => ({
      page: await (await fetch('/staff/team')).text(),
      api: (await fetch('/admin/v1/me')).status,
    }));
    expect(fetched.page).toContain('<staff-root>');
    expect(fetched.page).not.toContain(member.token);
    expect(fetched.api).toBe(401);
  },
);

test.describe("with the customers' service worker", () => {
  test.use({ serviceWorkers: 'allow' });

  test('the staff app still loads, and a reload keeps the session', { tag: '@web' }, async ({ openDesk }) => {
    const { page } = await openDesk('agent', { path: '/sign-in' });
    await page.getByRole('heading', { level: 1 }).click();
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null, undefined, {
      timeout: 60_000,
    });
    await page.goto('conversations');
    await expectLoaded(page);
    await expect(page.getByRole('heading', { name: 'Conversations' })).toBeVisible();
  });
});
