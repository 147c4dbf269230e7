import { expect, test } from './support/fixtures';

test(
  'a push rings in the background, and shows once in the open app',
  { tag: '@phones' },
  async ({ phone, page, demo }) => {
    const { fcm } = demo.sandbox;
    await phone.launch('/more');
    await expect.poll(() => fcm.subscriptions.has(phone.push.token)).toBe(true);
    const { id } = await demo.admin.post('/news', {
      topic: 'news',
      title: 'Fibre in Aalen',
      body: 'From May.',
    });
    const pushed = () => fcm.sent.find(({ data }) => data.id === id);
    await expect.poll(pushed).toBeDefined();

    await phone.push.deliver(pushed());
    await expect(page.locator('ion-toast')).toContainText('Fibre in Aalen');
    expect(phone.notifications.shown).toEqual([]);
    await phone.background();
    await phone.push.deliver(pushed());
    expect(phone.notifications.shown).toMatchObject([{ title: 'Fibre in Aalen', silent: false }]);
  },
);

test('Android 7, which has no channels, gets push and reminders', async ({ phone, page, demo }) => {
  phone.notifications.hasChannels = false;
  await phone.launch('/tv', { now: new Date() });
  await expect.poll(() => demo.sandbox.fcm.subscriptions.has(phone.push.token)).toBe(true);
  await page.getByRole('link', { name: /Meridian One/ }).click();
  await page.getByRole('button', { name: 'Tomorrow' }).click();
  await page.getByRole('list', { name: 'Tomorrow' }).getByRole('button').nth(3).click();
  await expect.poll(() => phone.localNotifications.pending).toHaveLength(1);
  await phone.advanceClock(2 * 24 * 3_600_000);
  expect(phone.notifications.shown).toMatchObject([{ kind: 'local' }]);
});
