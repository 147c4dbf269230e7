import type { Locator, Page } from '@playwright/test';
import { DEMO_MAILBOX } from '../sandbox/stand-ins/mailbox';
import { addBill } from '../server/testing/test-bills';
import { expect, test } from './support/fixtures';
import { button, dialog, field, heading, segment } from './support/screens';

const MOST_STOPS = 80;
const link = (page: Page, name: string | RegExp) => page.getByRole('link', { name }).first();

/** Presses Tab until the control has the focus, which must then be drawn. */
async function tabTo(control: Locator, key = 'Tab') {
  await expect(control).toBeVisible();
  const hasFocus = () => control.evaluate((element) => element.matches(':focus'));
  for (let stop = 0; stop < MOST_STOPS && !(await hasFocus()); stop++)
    await control.page().keyboard.press(key);
  await expect(control).toBeFocused();
  await expect(control).not.toHaveCSS('outline-style', 'none');
}

async function use(control: Locator, key = 'Enter') {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

async function type(control: Locator, text: string) {
  await tabTo(control);
  await control.page().keyboard.type(text);
}

/** Screen readers speak what appears in a live region. */
function expectAnnounced(page: Page, text: string | RegExp) {
  const regions = page.locator('[aria-live], [role="status"], [role="alert"]');
  return expect(regions.filter({ hasText: text }).first()).toBeVisible();
}

const expectFocusKept = (page: Page) => expect(page.locator('app-page:visible:focus-within')).toHaveCount(1);

test.describe('by keyboard alone', { tag: '@web' }, () => {
  test('a customer signs in, activates a service and pays', async ({ device, page, demo, customer }) => {
    await addBill(demo.context, customer);
    await device.launch('/account');
    await use(link(page, 'Sign in'));
    await expect(heading(page, 'Sign in')).toBeFocused();
    await type(field(page, 'Username'), `${customer.username}\n`);
    await expect(page.getByLabel('Password', { exact: true })).toBeFocused();
    await page.keyboard.type(`${customer.password}\n`);
    await expect(heading(page, 'Account')).toBeFocused();

    await use(link(page, /Extra 5 GB/));
    await expect(heading(page, 'Extra 5 GB')).toBeFocused();
    await use(button(page, 'Activate'));
    await expect(dialog(page)).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(button(page, 'Activate')).toBeFocused();
    await page.keyboard.press('Enter');
    await use(button(page, 'Confirm purchase'));
    await expectAnnounced(page, 'Active');
    await expectFocusKept(page);
    await use(button(page, 'Back'));
    await expect(link(page, /Extra 5 GB.*Active/)).toBeFocused();

    await use(button(page, 'Pay €16.10'));
    await use(button(page, 'Pay'));
    await expectAnnounced(page, 'Payment received');
    await expectFocusKept(page);
  });

  test('a guest sets a reminder and reorders favourites', async ({ device, page, context }) => {
    await context.grantPermissions(['notifications']);
    await device.launch('/account');
    await expect(heading(page, 'Account')).toBeFocused();
    const tab = page.getByRole('tab', { name: 'TV' });
    await tabTo(tab, 'Shift+Tab');
    await page.keyboard.press('Enter');
    await expect(heading(page, 'TV')).toBeFocused();
    for (const name of ['Meridian One', 'Meridian Two'])
      await use(button(page, `Favourite: ${name}`), 'Space');

    await tabTo(link(page, /Meridian One/), 'Shift+Tab');
    await page.keyboard.press('Enter');
    await use(page.getByRole('button', { name: 'Tomorrow' }));
    const bell = page.getByRole('list', { name: 'Tomorrow' }).getByRole('button').nth(3);
    await use(bell, 'Space');
    await expectAnnounced(page, 'Reminder set');
    await expect(bell).toHaveAttribute('aria-pressed', 'true');
    await expect(bell).toBeFocused();
    await tabTo(button(page, 'Back'), 'Shift+Tab');
    await page.keyboard.press('Enter');

    await tabTo(segment(page, 'Channels'), 'Shift+Tab');
    await page.keyboard.press('ArrowLeft');
    await use(button(page, 'Edit'));
    await use(button(page, 'Move Meridian Two up'));
    await expectAnnounced(page, 'Meridian Two is now 1 of 2');
    await expect(button(page, 'Move Meridian Two up')).toBeFocused();
    await use(button(page, 'Remove Meridian Two'));
    await expectAnnounced(page, 'Meridian Two removed');
    await expectFocusKept(page);
  });

  test('a customer posts in the forum and replies', async ({ device, page, customer }) => {
    await device.launch('/help/forum', { as: customer });
    await use(button(page, 'New discussion'));
    await use(button(page, 'Post'));
    await expect(field(page, 'Title')).toBeFocused();
    await page.keyboard.type('Zebra crossing');
    await type(field(page, 'Message'), 'Written without a mouse.');
    await use(button(page, 'Post'));
    await type(field(page, 'Nickname'), `Zebra ${customer.id}`);
    await use(page.getByRole('checkbox', { name: 'I accept the forum terms' }), 'Space');
    await use(button(page, 'Join and post'));
    await expect(heading(page, 'Discussion')).toBeFocused();

    await use(button(page, 'Reply'));
    await expect(field(page, 'Your reply')).toBeFocused();
    await page.keyboard.type('And answered without one.');
    await use(button(page, 'Send'));
    await expectAnnounced(page, 'Your reply is posted');
    await expectFocusKept(page);
  });

  test('a customer sends an e-mail', async ({ device, page, customer }) => {
    await device.launch('/more/mail', { as: customer });
    await type(field(page, 'E-mail address'), DEMO_MAILBOX.username);
    await type(page.getByLabel('Mailbox password'), `${DEMO_MAILBOX.password}\n`);
    await expectAnnounced(page, 'Signed in to your mailbox');
    await expectFocusKept(page);
    await use(button(page, 'New message'));
    await type(field(page, 'To'), 'bo@example.org');
    await type(field(page, 'Subject'), 'By keyboard');
    await type(field(page, 'Message'), 'Written without a mouse.');
    await use(button(page, 'Send'));
    await expectAnnounced(page, 'Message sent');
    await expect(heading(page, 'E-mail')).toBeVisible();
    await expectFocusKept(page);
  });
});
