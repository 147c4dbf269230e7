import { addBill } from '../server/testing/test-bills';
import { addCustomer, addToHousehold } from '../server/testing/test-customers';
import { openSession } from '../server/services/sign-in/open-session';
import { callAs } from '../sandbox/demo/as-customer';
import { expect, expectAccessible, expectNothingCutOff, test } from './support/fixtures';
import { mailed } from './support/mailed';
import { button, dialog, heading, select, signIn } from './support/screens';

const link = (page, name) => page.getByRole('link', { name });
const saved = (phone) => JSON.stringify([...phone.secureStorage.values]);

test('an owner invites a member, who joins by the link, sees one line, and loses it all on being removed', async ({
  phone,
  page,
  demo,
  shot,
}) => {
  const owner = await addCustomer(demo.context, ['internet', 'mobile']);
  const line = owner.connections[1];
  const email = `kim-${owner.id}@example.test`;
  await addBill(demo.context, owner);
  await phone.launch('/more', { as: owner });
  await link(page, 'Household').click();
  await expect(page.getByText('Only you use this account')).toBeVisible();
  await shot('household-empty');
  await link(page, 'Invite someone').click();
  await page.getByLabel('Their e-mail address').fill(email);
  await page.getByLabel('Your password').fill(owner.password);
  await button(page, 'Send invitation').click();
  await expect(page.getByText('Choose the line that they use')).toBeVisible();
  await select(page, 'Their line', /mobile plan/);
  await expectAccessible(page);
  await shot('household-invite');
  await button(page, 'Send invitation').click();
  await expect(button(page, `Withdraw ${email}`)).toBeVisible();
  await shot('household-invited');
  await phone.restart('/more/settings');
  await button(page, 'Sign out').click();
  await button(dialog(page), 'Sign out').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await shot('sign-in');

  await phone.restart(await mailed(demo, email, /\/join#\S+/));
  await expect(page.getByRole('heading', { name: owner.name })).toBeVisible();
  await page.getByLabel('Your name').fill('Kim');
  await page.getByLabel('New password').fill('a password of her own');
  await expectAccessible(page);
  await expectNothingCutOff(page);
  await shot('household-join');
  await button(page, 'Accept invitation').click();
  await expect(link(page, /mobile plan/).first()).toBeVisible();
  await expect(page.getByText('internet plan')).toHaveCount(0);
  await shot('household-member');
  await expect.poll(() => saved(phone)).toContain(line.number);
  await link(page, /mobile plan/)
    .first()
    .click();
  await link(page, /Extra 5 GB/)
    .last()
    .click();
  await expect(button(page, 'Activate')).toHaveCount(0);
  await shot('household-wish');
  await button(page, 'Ask the owner for this').click();
  await expect(page.getByText('We have passed your request on')).toBeVisible();

  const asOwner = callAs(demo.url, (await openSession(demo.context, demo.context.db, owner.id)).accessToken);
  const { people } = await asOwner('GET', '/household');
  await asOwner('DELETE', `/household/people/${people[0].id}`);
  await phone.background();
  await phone.foreground();
  await expect(page.getByText('You no longer have access to the account')).toBeVisible();
  expect(saved(phone)).not.toContain(line.number);
});

test('a customer accepts with her own sign-in, switches accounts, and keeps nothing of the one she is removed from', async ({
  phone,
  page,
  demo,
  customer,
  shot,
}) => {
  const parent = await addCustomer(demo.context, ['internet']);
  const asParent = callAs(demo.url, parent.token);
  await asParent('POST', '/household/invitations', {
    email: customer.email,
    role: 'manager',
    password: parent.password,
  });
  await phone.launch('/sign-in', { theme: 'dark' });
  await button(page, 'I have an invitation').click();
  await page.getByLabel('Invitation code').fill(await mailed(demo, customer.email, /(?<=\/join#)\S+/));
  await button(page, 'Continue').click();
  await button(page, 'Sign in to accept').click();
  await signIn(page, { username: customer.connections[0].number, password: customer.password });
  await button(page, 'Accept invitation').click();
  const [parents, hers] = [page.getByText('internet plan'), page.getByText('mobile plan')];
  await expect(parents.first()).toBeVisible();
  await expect(hers).toHaveCount(0);

  await phone.restart('/accounts');
  await expectAccessible(page);
  await shot('accounts');
  await page.getByRole('button', { name: 'Your own account' }).click();
  await expect(hers.first()).toBeVisible();
  await expect(parents).toHaveCount(0);
  // As a notification about the other account does.
  await phone.openLink(
    `${demo.context.operator.app.urlScheme}://app/accounts?open=${parent.id}&returnUrl=/account/connections`,
  );
  await expect(heading(page, 'Connections')).toBeVisible();
  await expect(parents.first()).toBeVisible();
  await expect(hers).toHaveCount(0);

  await asParent('DELETE', `/household/people/${customer.id}`);
  await phone.background();
  await phone.foreground();
  await expect(page.getByText('Your access to an account has changed')).toBeVisible();
  await expect(page.getByText(parent.name)).toHaveCount(0);
  await expect.poll(() => saved(phone)).not.toContain(parent.connections[0].number);
  expect(saved(phone)).toContain(customer.connections[0].number);
});

test("an owner changes someone's role, her address and, across a restart, her e-mail address", async ({
  phone,
  page,
  demo,
  customer,
  shot,
}) => {
  const member = await addToHousehold(demo.context, customer, 'member', customer.connections[0]);
  await phone.launch('/more/household', { as: customer });
  await link(page, member.name).click();
  await shot('household-person');
  await page.getByRole('radio', { name: 'Manager' }).click();
  await page.getByLabel('Your password').fill(customer.password);
  await button(page, 'Save').click();
  await link(page, `${member.name} Manager`).click();
  await button(page, 'Remove from account').click();
  await button(dialog(page), 'Remove').click();
  await expect(page.getByText('Only you use this account')).toBeVisible();

  const email = `new-${customer.email}`;
  await phone.restart('/more/details');
  await link(page, 'Postal address').click();
  for (const [label, value] of [
    ['Street', 'Beispielweg 1'],
    ['Postcode', '01067'],
    ['Town', 'Dresden'],
  ])
    await page.getByLabel(label).fill(value);
  await button(page, 'Save').click();
  await expect(link(page, 'Beispielweg 1 01067 Dresden')).toBeVisible();
  await link(page, 'E-mail address').click();
  await page.getByLabel('New e-mail address').fill(email);
  await page.getByLabel('Your password').fill(customer.password);
  await button(page, 'Send code').click();
  await expect(page.getByText(`We have sent a code to ${email}`)).toBeVisible();
  await phone.restart('/more/details');
  await expect(link(page, 'Code sent')).toBeVisible();
  await shot('details');
  await link(page, 'Code sent').click();
  await page.getByLabel('Code', { exact: true }).fill(await mailed(demo, email, /\b\d{8}\b/));
  await button(page, 'Change address').click();
  await expect(link(page, email)).toBeVisible();
});

test('the lock asks the phone at a start and after a minute away, and the password is the last resort', async ({
  phone,
  page,
  customer,
  shot,
}) => {
  const lock = page.getByRole('switch', { name: 'Lock the app' });
  const locked = page.getByRole('heading', { name: 'Auroria is locked' });
  const prompts = () => phone.calls('BiometricAuthNative.internalAuthenticate').length;
  await phone.launch('/more/settings', { as: customer, now: new Date(), theme: 'dark' });
  phone.biometrics.holder = 'nothing';
  await lock.click();
  await expect.poll(prompts).toBe(1);
  await expect(lock).not.toBeChecked();
  phone.biometrics.holder = 'pin';
  await lock.click();
  await expect.poll(() => saved(phone)).toContain('app-lock');

  phone.biometrics.holder = 'nothing';
  async function leaveFor(seconds) {
    await phone.background();
    await phone.advanceClock(seconds * 1000);
    await phone.foreground();
  }
  await leaveFor(5);
  await link(page, 'Signed-in devices').click();
  expect(prompts()).toBe(2);
  await leaveFor(61);
  await expect(locked).toBeVisible();
  await expect(page.locator('ion-app > .ion-page')).toHaveAttribute('inert');
  await page.getByLabel('Your password').fill('not the password');
  await button(page, 'Unlock with password').click();
  await expect(page.getByText('This is not your current password.')).toBeVisible();
  await expectAccessible(page);
  await shot('lock');
  await page.getByLabel('Your password').fill(customer.password);
  await button(page, 'Unlock with password').click();
  await expect(locked).toBeHidden();

  await phone.setNetwork('offline');
  await phone.restart('/more');
  await expect(button(page, 'Unlock with password')).toBeVisible();
  phone.biometrics.holder = 'finger';
  await page.getByRole('button', { name: 'Unlock', exact: true }).click();
  await link(page, 'Settings').click();
  await expect(lock).toBeChecked();
});
