import type { Page } from '@playwright/test';
import { addBill } from '../server/testing/test-bills';
import { settle } from './support/checks';
import { expect, test } from './support/fixtures';
import { button, dialog, heading, segment } from './support/screens';

// Every other test asks for reduced motion.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

const tab = (page: Page, name: string) => page.getByRole('navigation').getByRole('tab', { name });

/** Until the screen has slid in, and is the only one. */
async function expectScreen(page: Page, title: string) {
  await expect(heading(page, title)).toBeVisible();
  await expect(page.locator('app-page:visible')).toHaveCount(1);
  await settle(page);
}

async function drag(page: Page, [x, y]: number[], [right, down]: number[]) {
  const cdp = await page.context().newCDPSession(page);
  const touch = (type, share) =>
    cdp.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{ x: x + right * share, y: y + down * share }],
    });
  await touch('touchStart', 0);
  for (let step = 1; step <= 10; step++) {
    await touch('touchMove', step / 10);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test(
  'screens and sheets move, and go back as the platform does',
  { tag: '@phones' },
  async ({ phone, page, shot }) => {
    await page.addInitScript(() => {
      const { animate } = Element.prototype;
      globalThis.moved = [];
      Element.prototype.animate = function (frames, options) {
        globalThis.moved.push(`${this.localName} ${JSON.stringify(frames)}`);
        return animate.call(this, frames, options);
      };
    });
    const goBack = () => (phone.platform === 'ios' ? drag(page, [5, 400], [330, 0]) : phone.pressBack());
    await phone.launch('/find');
    await segment(page, 'Hotspots').click();
    await page.locator('a[href^="/find/hotspots"]').first().click();
    await button(page, 'How to connect').click();
    const slides = phone.platform === 'ios' ? /app-page .*translateX/ : /app-hotspot-page .*translateY/;
    expect(await page.evaluate(() => globalThis.moved.join('\n'))).toMatch(slides);

    const sheet = page.getByRole('dialog', { name: 'How to connect' });
    await expect(sheet).toBeFocused();
    await shot('sheet');
    const { y } = (await sheet.boundingBox())!;
    await drag(page, [180, y + 8], [0, page.viewportSize()!.height - y - 20]);
    await expect(dialog(page)).toHaveCount(0);

    await button(page, 'How to connect').click();
    await expect(sheet).toBeFocused();
    await (phone.platform === 'ios' ? button(page, 'Close').click() : phone.pressBack());
    await expect(dialog(page)).toHaveCount(0);
    await expect(button(page, 'How to connect')).toBeFocused();

    await goBack();
    await expectScreen(page, 'Find');
    await expect(page).toHaveURL('/find');
  },
);

test(
  'Back retraces a link into another tab, and leaves that tab at its start',
  { tag: '@phones' },
  async ({ phone, page, demo, customer }) => {
    await addBill(demo.context, customer);
    await phone.launch('/account', { as: customer });
    await page.locator('app-bill-row a').click();
    await expect(page).toHaveURL(/bills/);
    const bill = page.url();

    await page.locator('app-bill-page a[href^="/help/"]').first().click();
    await expect(tab(page, 'Help')).toHaveAttribute('aria-selected', 'true');
    await expect(page.locator('app-page:visible')).toHaveCount(1);
    await (phone.platform === 'ios' ? button(page, 'Back').click() : phone.pressBack());
    await expect(page).toHaveURL(bill);
    await expect(page.locator('app-bill-console')).toBeVisible();

    // A tap on the tab bar is no such link.
    await tab(page, 'Help').click();
    await expectScreen(page, 'Help');
    await tab(page, 'Account').click();
    await expect(page).toHaveURL(bill);
    await button(page, 'Back').click();
    await expectScreen(page, 'Account');

    // From a sheet, into a tab that was never opened.
    await tab(page, 'Find').click();
    await segment(page, 'Hotspots').click();
    await page.locator('a[href^="/find/hotspots"]').first().click();
    await button(page, 'How to connect').click();
    await dialog(page).getByRole('link').click();
    await expectScreen(page, 'Settings');
    await button(page, 'Back').click();
    await expect(button(page, 'How to connect')).toBeVisible();
    await tab(page, 'More').click();
    await expectScreen(page, 'More');
  },
);

test('a screen whose id has a dot survives a reload', { tag: '@phones' }, async ({ phone, page }) => {
  await phone.launch('/tv');
  await page.getByRole('link', { name: /Meridian One/ }).click();
  await expectScreen(page, 'Meridian One');
  expect(new URL(page.url()).pathname).toContain('.');
  await page.reload();
  await expectScreen(page, 'Meridian One');
});
