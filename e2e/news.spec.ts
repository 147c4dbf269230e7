import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';

/** Publishes an item, and gives the message that FCM got for it. */
async function publish(demo, fields = {}) {
  const wanted = {
    topic: 'news',
    title: `Item ${randomUUID().slice(0, 8)}`,
    body: 'Some text.',
    url: 'https://news.example/a',
    ...fields,
  };
  const item = await demo.admin.post('/news', wanted);
  const pushed = () => demo.sandbox.fcm.sent.find(({ data }) => data.id === item.id);
  await expect.poll(pushed).toBeDefined();
  return { ...item, message: pushed() };
}

const topicsOf = (demo, phone) => [...(demo.sandbox.fcm.subscriptions.get(phone.push.token) ?? [])].sort();

test('Acceptance check 11: News share', { tag: '@phones' }, async ({ phone, page, demo, shot }) => {
  await phone.launch('/more/news');
  await expect.poll(() => topicsOf(demo, phone)).toEqual(['news']);
  const { title, url, message } = await publish(demo);
  await phone.push.deliver(message);
  const row = page.getByRole('link', { name: title });
  await expect(row).toContainText('Unread');
  await shot('news');
  await row.click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await shot('news-item');
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await expect.poll(() => phone.share.sheets).toMatchObject([{ text: `${title}\n${url}` }]);

  phone.share.cancels = true;
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await expect.poll(() => phone.share.sheets).toHaveLength(2);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(row).not.toContainText('Unread');
  await expect(page.getByText(/Copied|could not/)).toHaveCount(0);
});

test(
  'items published while the app was killed appear once each, and a tap opens the right one whole',
  { tag: '@phones' },
  async ({ phone, page, demo }) => {
    await phone.launch('/more/news');
    await expect.poll(() => topicsOf(demo, phone)).toEqual(['news']);
    await page.getByRole('button', { name: 'Mark all as read' }).click();
    await expect(page.getByText('All marked as read')).toBeAttached();
    await phone.kill();
    const body = `${'Καλημέρα σας. '.repeat(357)}Τέλος`;
    const items = await Promise.all([publish(demo), publish(demo, { body }), publish(demo)]);
    await phone.push.deliver(items[1].message);
    await phone.tapNotification();
    await expect(page.getByRole('heading', { name: items[1].title })).toBeVisible();
    await expect(page.getByRole('article')).toContainText('Τέλος');
    await expect(page.getByRole('tab', { name: /\b2 unread/ })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    for (const { title } of items) await expect(page.getByRole('link', { name: title })).toHaveCount(1);
  },
);

test('the archive loads without permission or a token, stays offline, and drops what was withdrawn', async ({
  phone,
  page,
  demo,
}) => {
  const { id, title } = await publish(demo);
  const row = page.getByRole('link', { name: title });
  phone.notifications.permission.state = 'denied';
  await phone.launch('/more/news');
  await expect(row).toBeVisible();
  expect(phone.calls('PushNotifications.register')).toEqual([]);

  phone.notifications.permission.state = 'granted';
  phone.push.fails = true;
  await phone.restart('/more/news');
  await expect.poll(() => phone.calls('PushNotifications.register')).not.toEqual([]);
  await phone.setNetwork('offline');
  await phone.restart('/more/news');
  await expect(page.getByText('Last updated')).toBeVisible();
  await expect(row).toBeVisible();

  await demo.admin.delete(`/news/${id}`);
  await phone.setNetwork('online');
  await expect(row).toHaveCount(0);
  await phone.restart(`/more/news/${id}`);
  await expect(page.getByText('This item is no longer available')).toBeVisible();
});

test('turning Offers off while offline takes effect on reconnection', async ({ phone, page, demo }) => {
  await phone.launch('/more/settings');
  const offers = page.getByRole('switch', { name: /Offers/ });
  await offers.click();
  await expect.poll(() => topicsOf(demo, phone)).toEqual(['news', 'offers']);
  await phone.setNetwork('offline');
  await offers.click();
  await expect(offers).not.toBeChecked();
  await expect.poll(() => phone.preferences.values.get('device.settings')).toContain('"notifyOffers":false');
  await phone.restart('/account');
  expect(topicsOf(demo, phone)).toEqual(['news', 'offers']);
  await phone.setNetwork('online');
  await expect.poll(() => topicsOf(demo, phone)).toEqual(['news']);
});

test(
  'without a share sheet, the title and URL are copied',
  { tag: '@web' },
  async ({ device, page, demo }) => {
    const { title, url } = await publish(demo);
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await page.addInitScript(() => delete Navigator.prototype.share);
    await device.launch('/more/news');
    await page.getByRole('button', { name: `Share: ${title}` }).click();
    await expect(page.getByText('Copied, ready to paste')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(`${title}\n${url}`);
  },
);

test('a token that FCM renews is subscribed in turn', async ({ phone, demo }) => {
  await phone.launch('/account');
  await expect.poll(() => topicsOf(demo, phone)).toEqual(['news']);
  await phone.push.renewToken();
  await expect.poll(() => topicsOf(demo, phone)).toEqual(['news']);
});

test('Mark all as read covers pages that are not loaded, and addresses in the text are links', async ({
  phone,
  page,
  demo,
}) => {
  for (let index = 0; index <= 50; index++)
    await demo.admin.post('/news', {
      topic: 'news',
      title: `Bulk ${index}.`,
      body: 'See https://news.example/more.',
    });
  await phone.launch('/more/news');
  const markAll = page.getByRole('button', { name: 'Mark all as read' });
  await markAll.click();
  const oldest = page.getByRole('link', { name: /Bulk 0\./ });
  await expect(async () => {
    await page.getByRole('listitem').last().scrollIntoViewIfNeeded();
    await expect(oldest).toBeVisible({ timeout: 500 });
  }).toPass();
  await expect(oldest).not.toHaveClass(/unread/);
  await oldest.click();
  await expect(page.getByRole('link', { name: 'https://news.example/more', exact: true })).toBeVisible();
});
