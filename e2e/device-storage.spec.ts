import type { Page } from '@playwright/test';
import PostalMime from 'postal-mime';
import { expect, test } from './support/fixtures';
import { button, field, segment } from './support/screens';
import { openMailbox } from './support/walk';

const star = (page: Page, name: string) => button(page, `Favourite: ${name}`);
const expectStarred = (page: Page, name: string) =>
  expect(star(page, name)).toHaveAttribute('aria-pressed', 'true');

test('a corrupt cache and a full disk lose no favourite, reminder or draft', async ({
  phone,
  page,
  customer,
  demo,
}) => {
  const subject = `Plans of ${customer.username}`;
  const cached = () => [...phone.filesystem.files.keys()].filter((name) => name.includes('tv-'));
  await phone.launch('/tv', { as: customer });
  await star(page, 'Meridian One').click();
  await page.getByRole('link', { name: /Meridian One/ }).click();
  await page.getByRole('button', { name: 'Tomorrow' }).click();
  await page.getByRole('list', { name: 'Tomorrow' }).getByRole('button').nth(3).click();
  await expect.poll(() => phone.localNotifications.pending).toHaveLength(1);
  await openMailbox(page);
  await button(page, 'New message').click();
  await field(page, 'To').fill('bo@example.org');
  await field(page, 'Subject').fill(subject);
  await page
    .locator('input[type=file]')
    .setInputFiles({ name: 'plan.txt', mimeType: 'text/plain', buffer: Buffer.from('A plan') });
  await expect.poll(() => [...phone.secureStorage.values.values()].join()).toContain('plan.txt');

  await phone.setNetwork('offline');
  await phone.kill();
  phone.filesystem.corrupt(/tv-/);
  await phone.restart('/tv');
  await expect(page.getByText('No connection')).toBeVisible();
  await segment(page, 'Favourites').click();
  await expect(page.getByRole('list', { name: 'Favourites' })).toContainText('Meridian One');

  // With no room, the guide still shows. The next thing that the customer saves costs the cache.
  phone.filesystem.diskFull = true;
  await phone.setNetwork('online');
  await segment(page, 'Channels').click();
  await expectStarred(page, 'Meridian One');
  const [before] = cached();
  phone.preferences.refusesOnce = 'device.favourites';
  await star(page, 'Meridian Two').click();
  await expect.poll(() => phone.preferences.values.get('device.favourites')).toContain('Meridian Two');
  expect(phone.calls('Filesystem.deleteFile').map(({ path }) => `LIBRARY_NO_CLOUD/${path}`)).toContain(
    before,
  );

  await phone.restart('/tv');
  for (const name of ['Meridian One', 'Meridian Two']) await expectStarred(page, name);
  await page.getByRole('link', { name: 'My reminders' }).click();
  await expect(page.getByText('1 of 60 reminders set')).toBeVisible();
  expect(phone.localNotifications.pending).toHaveLength(1);
  await phone.restart('/more/mail');
  await page.getByRole('link', { name: subject }).click();
  await button(page, 'Send').click();
  await expect(page.getByText('Message sent').first()).toBeVisible();
  const sent = await PostalMime.parse(demo.sandbox.mailbox.submitted.at(-1)!.raw);
  expect([sent.subject, Buffer.from(sent.attachments[0].content).toString()]).toEqual([subject, 'A plan']);
});

test(
  'two tabs of a browser keep each other’s favourites',
  { tag: '@web' },
  async ({ device, page, context }) => {
    await device.launch('/tv');
    await expect(star(page, 'Meridian One')).toBeVisible();
    const other = await context.newPage();
    await other.goto('/tv');
    await star(other, 'Meridian One').click();
    await expectStarred(page, 'Meridian One');
    await star(page, 'Meridian Two').click();
    await expectStarred(other, 'Meridian Two');
    await expectStarred(other, 'Meridian One');
  },
);
