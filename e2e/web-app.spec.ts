import { expect, test } from './support/fixtures';
import { heading } from './support/screens';

test(
  'the server sends the app compressed, cached and under a strict policy',
  { tag: '@web' },
  async ({ demo }) => {
    const get = (path, headers = {}) =>
      fetch(demo.url + path, { headers: { 'accept-encoding': 'br', ...headers } });
    const page = await get('/tv/channels/one.example');
    const html = await page.text();
    expect(html).toContain('<title>Auroria</title>');
    expect(page.headers.get('content-security-policy')).toContain(`script-src 'self';`);
    expect((await get('/', { 'if-none-match': page.headers.get('etag') })).status).toBe(304);

    const script = await get(`/${/main-\w+\.js/.exec(html)}`);
    expect(script.headers.get('content-encoding')).toBe('br');
    expect(script.headers.get('cache-control')).toContain('immutable');
    for (const path of ['/chunk-gone.js', '/v1/nothing', '/..%2f..%2fpackage.json']) {
      expect((await get(path)).status).toBe(404);
    }
  },
);

test(
  'the first screen is within 190 kB, and a return visit within 10',
  { tag: '@web' },
  async ({ device, page, customer }) => {
    const transferred = (names: RegExp) =>
      page.evaluate((names) => {
        const [shown] = performance.getEntriesByName('first-screen');
        const loads = [
          ...performance.getEntriesByType('navigation'),
          ...performance.getEntriesByType('resource'),
        ];
        return loads
          .filter((load) => load.startTime <= shown.startTime && names.test(load.name))
          .reduce((bytes, load) => bytes + load.transferSize, 0);
      }, names);

    await device.launch('/account', { as: customer });
    expect(await transferred(/\.(js|css)$/)).toBeGreaterThan(100_000);
    expect(await transferred(/\.(js|css)$/)).toBeLessThanOrEqual(190_000);
    await page.goto('about:blank');
    await page.goto('/account');
    await expect(page.locator('#splash')).toHaveCount(0);
    expect(await transferred(/./)).toBeLessThanOrEqual(10_000);
  },
);

/** Waits until the service worker holds the whole app, and leaves it the only one who does. */
async function untilKept(page, url: string) {
  const { assetGroups } = await (await fetch(`${url}/ngsw.json`)).json();
  const notKept = () =>
    page.evaluate(async (urls) => {
      const kept = await Promise.all(urls.map((url) => caches.match(url, { ignoreVary: true })));
      return urls.filter((_, index) => !kept[index]).length;
    }, assetGroups[0].urls);
  await expect.poll(notKept, { timeout: 90_000 }).toBe(0);
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
}

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test(
    'an offline start works after a first visit that lost its connection',
    { tag: '@web' },
    async ({ device, page, demo, network }) => {
      const scripts = () => network.requests.filter((request) => request.includes('/chunk-')).length;
      await device.launch();
      await expect.poll(() => network.requests).toContainEqual(expect.stringContaining('/ngsw.json'));
      const before = scripts();
      await expect.poll(scripts, { intervals: [5], timeout: 90_000 }).toBeGreaterThan(before + 30);
      await device.setNetwork('offline');
      const state = () => page.evaluate(async () => (await fetch('/ngsw/state')).text());
      await expect.poll(state).not.toContain('Driver state: NORMAL');

      await device.setNetwork('online');
      await untilKept(page, demo.url);
      await device.setNetwork('offline');
      await device.restart('/more/contact');
      await expect(heading(page, 'Contact')).toBeVisible();
    },
  );

  test(
    'the browser build opens offline, with screens it never showed',
    { tag: '@web' },
    async ({ device, page, demo }) => {
      await device.launch();
      await untilKept(page, demo.url);
      const cdp = await page.context().newCDPSession(page);
      expect((await cdp.send('Page.getAppManifest')).errors).toEqual([]);

      await device.setNetwork('offline');
      await device.restart('/more/contact');
      await expect(heading(page, 'Contact')).toBeVisible();
      await page.goto('/sign-in');
      await page.getByLabel('Username').fill('anna');
      await page.getByLabel('Password').fill('a password');
      await page.keyboard.press('Enter');
      await expect(page.getByRole('alert')).toHaveText('No connection');
    },
  );
});
