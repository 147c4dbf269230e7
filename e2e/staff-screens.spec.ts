import { expect, expectAccessible, expectLoaded, test } from './support/desk';
import { STAFF_SCREENS } from './support/staff-screens';

test(
  'every staff screen loads in German, is accessible, and fits a narrow window',
  { tag: '@web' },
  async ({ openDesk, demo }) => {
    test.slow();
    const { page, shot } = await openDesk('admin', { locale: 'de-DE' });
    await expectLoaded(page);
    const paths = await Promise.all(
      STAFF_SCREENS.map(({ path }) => (typeof path === 'string' ? path : path(demo))),
    );
    const sections = await page
      .locator('nav.graphite > a')
      .evaluateAll((links) => links.map((link) => link.pathname));
    expect(paths.map((path) => `/staff/${path.split(/[/?]/)[0]}`)).toEqual(expect.arrayContaining(sections));

    const only = process.env.STAFF_SCREENS?.split(',');
    for (const [index, { name }] of STAFF_SCREENS.entries()) {
      if (only && !only.includes(name)) continue;
      await test.step(name, async () => {
        await page.goto(paths[index]);
        await expectLoaded(page);
        await expect(page.locator('staff-notice[role=alert]')).toHaveCount(0);
        await shot(name);
        await expectAccessible(page);

        // As a desk at 400% zoom. Only a table or a strip of tabs may scroll sideways.
        await page.setViewportSize({ width: 320, height: 640 });
        const overflow = () => page.getByRole('main').evaluate((main) => main.scrollWidth - main.clientWidth);
        await expect.poll(overflow, { message: `${name} is wider than 320 px` }).toBe(0);
        await page.setViewportSize({ width: 1366, height: 860 });
      });
    }
  },
);
