import type { BrowserContext, Page } from '@playwright/test';
import { join } from 'node:path';
import { addStaff } from '../../server/testing/test-staff';
import type { StaffRole } from '../../src/shared/contract/staff';
import { settle } from './checks';
import { test as base, expect } from './fixtures';
import { Network } from './network';
import { PageErrors } from './page-errors';

export { expect, expectAccessible } from './fixtures';

export interface Desk {
  page: Page;
  member: Awaited<ReturnType<typeof addStaff>>;
  /** Saves a picture in each theme, if `SCREENSHOTS` names a folder. */
  shot(name: string): Promise<void>;
}

interface DeskOptions {
  path?: string;
  locale?: string;
  /** False leaves the person at the sign-in form. */
  signedIn?: boolean;
}

/** Waits until every query on the screen has answered. */
export async function expectLoaded(page: Page) {
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await settle(page);
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
}

/** Adds `openDesk`: a new member of staff at a desktop browser of their own, beside the test's customer. */
export const test = base.extend<{ openDesk: (role: StaffRole, options?: DeskOptions) => Promise<Desk> }>({
  openDesk: async ({ browser, demo }, use) => {
    // Apart from the customer's network, which a test may switch off.
    const network = await new Network().listen();
    const opened: [BrowserContext, PageErrors][] = [];
    await use(async (role, { path = '', locale = 'en-GB', signedIn = true } = {}) => {
      const member = await addStaff(demo, role);
      const context = await browser.newContext({
        baseURL: `${demo.url}/staff/`,
        viewport: { width: 1366, height: 860 },
        isMobile: false,
        hasTouch: false,
        deviceScaleFactor: 1,
        locale,
        proxy: { server: network.proxyUrl, bypass: '<-loopback>' },
      });
      opened.push([context, new PageErrors(context)]);
      const cookie = { name: 'telecare-staff', value: member.token, domain: '127.0.0.1', path: '/staff' };
      if (signedIn) await context.addCookies([{ ...cookie, httpOnly: true }]);
      const page = await context.newPage();
      await page.goto(path);
      async function shot(name: string) {
        const folder = process.env.SCREENSHOTS;
        if (!folder) return;
        for (const colorScheme of ['dark', 'light'] as const) {
          await page.emulateMedia({ colorScheme });
          await settle(page);
          await page.screenshot({ path: join(folder, `staff-${name}-${colorScheme}.png`) });
        }
      }
      return { page, member, shot };
    });
    for (const [context] of opened) await context.close();
    network.close();
    expect(
      opened.flatMap(([, errors]) => errors.unexpected),
      'errors in the staff app',
    ).toEqual([]);
  },
});
