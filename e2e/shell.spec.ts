import { expect, expectAccessible, expectNothingCutOff, test } from './support/fixtures';
import { button, dialog, heading } from './support/screens';

test('Back closes a dialog, then a screen, then a tab, then leaves the app', async ({
  phone,
  page,
  customer,
}) => {
  await phone.launch('/more', { as: customer });
  await page.getByRole('link', { name: 'Settings' }).click();
  await button(page, 'Sign out').click();
  await expect(dialog(page)).toBeVisible();
  await phone.pressBack();
  await expect(dialog(page)).toBeHidden();
  await expect(button(page, 'Sign out')).toBeFocused();
  await phone.pressBack();
  await expect(page.getByRole('link', { name: 'Settings' })).toBeFocused();
  await phone.pressBack();
  await expect(page.getByRole('tab', { name: 'Account' })).toHaveAttribute('aria-selected', 'true');
  await phone.pressBack();
  await expect.poll(() => phone.app.active).toBe(false);
});

test(
  'a question is accessible, and whole in large German',
  { tag: '@phones' },
  async ({ phone, page, customer, shot }) => {
    await phone.launch('/more/settings', { as: customer, language: 'de', theme: 'dark' });
    // An iPhone's toolbar has colours of its own.
    await expectAccessible(page);
    await button(page, 'Abmelden').click();
    await expect(dialog(page)).toBeVisible();
    await shot('question');
    await expectAccessible(page);
    await expectNothingCutOff(page);
  },
);

test('a deep link opens its screen, from a cold start too', { tag: '@phones' }, async ({ phone, page }) => {
  await phone.launch();
  await phone.openLink('auroria://app/more/contact');
  await expect(heading(page, 'Contact')).toBeVisible();
  await phone.kill();
  await phone.openLink('auroria://app/more/settings');
  await expect(heading(page, 'Settings')).toBeVisible();
  await button(page, 'Back').click();
  await expect(heading(page, 'More')).toBeVisible();
});

test('a screen gives up on a hanging connection, and catches up by itself', async ({
  phone,
  page,
  customer,
  network,
  shot,
}) => {
  await phone.setNetwork('hanging');
  await phone.launch('/more/settings/devices', { as: customer, now: new Date(), theme: 'dark' });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await shot('loading');
  await phone.advanceClock(10_000);
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
  await shot('no-connection');
  await expectAccessible(page);

  await phone.setNetwork('offline');
  await phone.setNetwork('online');
  await expect(page.getByText('This device')).toBeVisible();
  network.switchTo('captive');
  await phone.background();
  await phone.foreground();
  await expect(page.getByText('Last updated')).toBeVisible();
  await expect(page.getByText('This device')).toBeVisible();
});

test('pulling down refreshes', { tag: '@phones' }, async ({ phone, page, customer, shot }) => {
  await phone.launch('/more/settings/devices', { as: customer });
  await expect(page.getByText('This device')).toBeVisible();
  await expect(page.locator('ion-refresher')).toBeAttached();
  const cdp = await page.context().newCDPSession(page);
  const touch = (type, y?) =>
    cdp.send('Input.dispatchTouchEvent', { type, touchPoints: y ? [{ x: 180, y }] : [] });
  await expect(async () => {
    await touch('touchStart', 250);
    for (let y = 270; y < 600; y += 30) await touch('touchMove', y);
    await shot('pull');
    await touch('touchEnd');
    await expect(page.getByText('Up to date')).toBeAttached({ timeout: 3000 });
  }).toPass();
});

test(
  'a long list draws few rows of any height, and reaches its end',
  { tag: '@web' },
  async ({ device, page, customer }) => {
    const at = '2027-01-01T00:00:00Z';
    const items = Array.from({ length: 5000 }, (_, index) => ({
      ...{ id: String(index), createdAt: at, lastSeenAt: at, current: false },
      deviceName: `Device ${index} ${'with a long name '.repeat(index % 12)}`,
    }));
    await page.route('**/v1/sessions', (route) => route.fulfill({ json: { items } }));
    await device.launch('/more/settings/devices', { as: customer });
    const row = (position) => page.locator(`[aria-posinset="${position}"]`);
    await row(1).getByRole('button').focus();
    for (let position = 2; position <= 25; position++) {
      await expect(row(position)).toBeAttached();
      await page.keyboard.press('Tab');
    }
    await expect(row(25).getByRole('button')).toBeFocused();

    await page.addStyleTag({ content: 'html { font-size: 200% }' });
    await expect(async () => {
      await page.locator('.scroller').evaluate((scroller) => (scroller.scrollTop = scroller.scrollHeight));
      await expect(row(5000)).toBeInViewport({ ratio: 1, timeout: 500 });
    }).toPass();
    expect(await page.getByRole('listitem').count()).toBeLessThan(40);
  },
);

test('a field stays above a keyboard that covers the page', async ({ phone, page, shot }) => {
  await phone.launch('/more/settings');
  const field = page.getByLabel('Hotspot username');
  await field.focus();
  await expect(async () => {
    // What iOS reports: the visual viewport shrinks, and the page does not.
    await page.evaluate(() => {
      Object.defineProperty(visualViewport, 'height', { value: 400, configurable: true });
      visualViewport.dispatchEvent(new Event('resize'));
    });
    const { y, height } = await field.boundingBox();
    expect(y + height).toBeLessThanOrEqual(400);
  }).toPass();
  await shot('keyboard');
  await expect(page.getByRole('navigation')).toBeHidden();
});

test('an app that is too old asks to be updated', async ({ phone, page, demo, shot }) => {
  const { app } = demo.context.operator;
  const { minimumVersion } = app;
  try {
    app.minimumVersion = '10.0.0';
    await phone.launch();
    await expect(page.getByRole('heading', { name: 'Please update' })).toBeVisible();
    await shot('update');
    await expectAccessible(page);
    await page.getByRole('link', { name: 'Get the update' }).click();
    await expect.poll(() => phone.openedLinks).toHaveLength(1);
    const { phone: hotline, email } = demo.context.operator.contacts;
    for (const name of [hotline, email]) await page.getByRole('link', { name }).click();
    await expect
      .poll(() => phone.openedLinks.slice(1))
      .toEqual([expect.stringMatching(/^tel:/), `mailto:${email}`]);
  } finally {
    app.minimumVersion = minimumVersion;
  }
});

test('an unexpected error shows a screen with a way back', async ({ phone, page, pageErrors, shot }) => {
  pageErrors.allow(/provoked/);
  await phone.launch('/more/contact');
  await page.evaluate(() => void Promise.reject(new Error('provoked')));
  await expect(page.getByRole('alert')).toContainText('Something went wrong');
  await shot('fault');
  await button(page, 'Go back').click();
  await expect(heading(page, 'Contact')).toBeVisible();
});

test(
  'a screen whose code does not arrive can be tried again',
  { tag: '@web' },
  async ({ device, page, pageErrors }) => {
    pageErrors.allow(/dynamically imported module/);
    await device.launch();
    await page.route('**/chunk-*', (route) => route.abort());
    await page.getByRole('tab', { name: 'More' }).click();
    await expect(page.getByRole('alert')).toContainText('This screen could not be opened');
    await page.unroute('**/chunk-*');
    await button(page, 'Try again').click();
    await expect(heading(page, 'More')).toBeVisible();
  },
);
