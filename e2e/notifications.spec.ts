import { signInAs } from '../sandbox/demo/as-customer';
import { expect, expectAccessible, expectNothingCutOff, test } from './support/fixtures';
import { signIn } from './support/screens';

test.beforeEach(({ demo }) => {
  demo.sandbox.provisioning.answer = () => undefined;
  // The tests must also pass at night.
  demo.context.operator.notifications.quietHours = { from: '00:00', until: '00:00' };
});

async function api(demo, { token }, method, path, body?) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  return (await fetch(`${demo.url}/v1${path}`, { method, headers, body: JSON.stringify(body) })).json();
}

/** Has staff answer a new report of the customer's. */
async function answer(demo, customer, reply: string) {
  const report = { kind: 'other', topic: 'My contract', description: 'When does my contract end?' };
  const { id } = await api(demo, customer, 'POST', '/reports', report);
  await demo.admin.post(`/reports/${id}/updates`, { reply });
}

const sessionOfToken = async (demo, phone) =>
  (
    await demo.context.db
      .selectFrom('pushTokens')
      .select('sessionId')
      .where('token', '=', phone.push.token)
      .executeTakeFirst()
  )?.sessionId ?? null;

/** The alert about a new device may reach the same phone, if it goes out late. */
async function nextPush(demo, phone) {
  const { sent } = demo.sandbox.fcm;
  const find = () =>
    sent.findIndex(
      ({ token, notification }) =>
        token === phone.push.token && notification?.title === 'We have answered you',
    );
  await expect.poll(find).not.toBe(-1);
  return sent.splice(find(), 1)[0];
}

test(
  'a push shows once in the foreground, opens its screen after a sign-in, and stops at a sign-out offline',
  { tag: '@phones' },
  async ({ phone, page, demo, customer }) => {
    await phone.launch('/sign-in');
    await signIn(page, customer);
    await expect.poll(() => sessionOfToken(demo, phone)).not.toBeNull();
    await answer(demo, customer, 'It ends in May.');
    await phone.push.deliver(await nextPush(demo, phone));
    await page.getByRole('button', { name: 'Open' }).click();
    await expect(page.getByRole('log')).toContainText('It ends in May.');
    expect(phone.notifications.shown).toEqual([]);

    await phone.kill();
    await answer(demo, customer, 'Or in June.');
    await phone.push.deliver(await nextPush(demo, phone));
    expect(phone.notifications.shown).toMatchObject([
      { title: 'We have answered you', body: 'Tap to see the details.' },
    ]);
    await demo.context.db
      .deleteFrom('sessions')
      .where('id', '=', await sessionOfToken(demo, phone))
      .execute();
    await phone.tapNotification();
    await signIn(page, customer);
    await expect(page.getByRole('log')).toContainText('Or in June.');
    await expect.poll(() => sessionOfToken(demo, phone)).not.toBeNull();

    await phone.setNetwork('offline');
    await phone.restart('/more/settings');
    await page.getByRole('button', { name: 'Sign out' }).click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
    await expect.poll(() => [...phone.secureStorage.values.keys()].join()).not.toContain('session');
    await phone.kill();
    await phone.setNetwork('online');
    await phone.launch('/more');
    await expect.poll(() => sessionOfToken(demo, phone)).toBeNull();
  },
);

test('the inbox opens offline, keeps what was read there, and its choices reach the server', async ({
  phone,
  page,
  demo,
  customer,
  shot,
}) => {
  for (const reply of ['First', 'Second', 'Third']) await answer(demo, customer, `${reply} answer.`);
  await signInAs(demo.url, customer.username, customer.password);
  const unread = async () => (await api(demo, customer, 'GET', '/notifications')).unread;
  await phone.launch('/more', { as: customer });
  await page.getByRole('link', { name: /Notifications.*\d unread/ }).click();
  await expect(page.getByRole('link', { name: /Unread.*Third answer/ })).toBeVisible();
  await shot('inbox');
  await expectAccessible(page);

  const before = await unread();
  await phone.setNetwork('offline');
  await phone.restart('/more/notifications');
  await page.getByRole('link', { name: /Second answer/ }).click();
  await expect(page).toHaveURL(/help\/status\/reports\/\d+/);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: `${before - 1} unread` })).toBeVisible();
  await phone.setNetwork('online');
  await expect.poll(unread).toBe(before - 1);
  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await expect.poll(unread).toBe(0);

  await page.getByRole('link', { name: 'Choose how we tell you' }).click();
  const toggle = page.getByRole('group', { name: 'Outages' }).getByRole('switch', { name: 'E-mail' });
  await toggle.click();
  const choices = async () => (await api(demo, customer, 'GET', '/notification-choices')).items;
  await expect.poll(choices).toContainEqual({ subject: 'outages', push: true, email: false });
  await expect(page.getByRole('group', { name: 'Security' }).getByRole('switch')).toHaveCount(0);
  await shot('choices');
  await expectAccessible(page);
  await expectNothingCutOff(page);
  await phone.setNetwork('offline');
  await toggle.click();
  await expect(page.getByText('No connection').last()).toBeVisible();
  await expect(toggle).not.toBeChecked();
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow', permissions: ['notifications'] });

  test(
    "a browser subscribes, and its service worker shows the server's push",
    { tag: '@web' },
    async ({ device, page, demo, customer }) => {
      const { webPush } = demo.sandbox;
      // Chromium would subscribe at Google's push service, so the stand-in plays that one call.
      await page.exposeFunction('subscribeAtStandIn', (key) =>
        webPush.subscribe(Buffer.from(key).toString('base64url')),
      );
      await page.addInitScript(() => {
        PushManager.prototype.getSubscription = async () => null;
        PushManager.prototype.subscribe = async ({ applicationServerKey }) => {
          const subscription = await window.subscribeAtStandIn([...applicationServerKey]);
          return { toJSON: () => subscription };
        };
      });
      const cdp = await page.context().newCDPSession(page);
      let registrationId;
      cdp.on(
        'ServiceWorker.workerRegistrationUpdated',
        ({ registrations }) => (registrationId ??= registrations[0]?.registrationId),
      );
      await cdp.send('ServiceWorker.enable');
      await device.launch('/more', { as: customer });
      await expect
        .poll(() => demo.context.db.selectFrom('webPushSubscriptions').selectAll().execute(), {
          timeout: 90_000,
        })
        .toHaveLength(1);

      await answer(demo, customer, 'It ends in May.');
      await expect.poll(() => webPush.received).toHaveLength(1);
      const [{ payload }] = webPush.received;
      await cdp.send('ServiceWorker.deliverPushMessage', {
        origin: demo.url,
        registrationId,
        data: JSON.stringify(payload),
      });
      const shown = () =>
        page.evaluate(async () =>
          (await (await navigator.serviceWorker.ready).getNotifications()).map(({ title, data }) => [
            title,
            data.onActionClick.default.url,
          ]),
        );
      await expect
        .poll(shown)
        .toEqual([['We have answered you', expect.stringContaining('/more/notifications/')]]);
      await page.goto((await shown())[0][1]);
      await expect(page.getByRole('log')).toContainText('It ends in May.');
    },
  );
});
