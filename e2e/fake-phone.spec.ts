import { test as base, expect } from '@playwright/test';
import { buildSync } from 'esbuild';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { expectNothingCutOff } from './support/checks';
import { Network } from './support/network';
import { APP_ORIGIN } from './support/phone/bridge';
import { Phone } from './support/phone/phone';

// The other browser tests trust the fake phone. These drive it through the real plugins, with no app between.
const probe = buildSync({
  stdin: {
    contents: [
      'app',
      'browser',
      'core',
      'filesystem',
      'geolocation',
      'local-notifications',
      'network',
      'push-notifications',
    ]
      .map((plugin) => `export * from '@capacitor/${plugin}';`)
      .join(''),
    resolveDir: import.meta.dirname,
  },
  bundle: true,
  globalName: 'plugins',
  write: false,
}).outputFiles[0].text;

const PAGE = `<!doctype html><meta name="viewport" content="width=device-width"><script src="/probe.js"></script>
  <script>
    const events = [];
    const hear = (plugin, name) => plugins[plugin].addListener(name, (data) => events.push({ name, data }));
  </script>
  <main><a href="tel:123">Call</a> <a href="https://operator.example/" target="_blank">Site</a></main>`;

const test = base.extend({
  platform: ['android', { scope: 'worker', option: true }],
  outside: async ({ platform: _platform }, use) => {
    const server = createServer((request, reply) => {
      if (request.method === 'POST') return reply.writeHead(303, { location: 'care://app/paid' }).end();
      if (request.url === '/open') reply.setHeader('access-control-allow-origin', APP_ORIGIN);
      reply.setHeader('content-type', 'text/html').end('<form method="post"><button>Pay</button></form>');
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const network = await new Network().listen();
    await use({ url: `http://127.0.0.1:${server.address().port}`, network });
    network.close();
    server.close();
  },
  proxy: ({ outside }, use) => use({ server: outside.network.proxyUrl, bypass: '<-loopback>' }),
  baseURL: APP_ORIGIN,
  phone: async ({ platform, page, outside }, use) => {
    const read = async (file) => (file === 'probe.js' ? probe : PAGE);
    const phone = new Phone(platform, page, outside.network, {
      apiUrl: outside.url,
      urlScheme: 'care',
      read,
    });
    await phone.switchOn();
    await phone.launch('/', { now: new Date('2030-01-01T12:00:00Z') });
    await use(phone);
  },
});

test.describe('the fake phone', { tag: '@phones' }, () => {
  test('applies CORS with its preflight, and starts with no network', async ({ phone, page, outside }) => {
    const get = (url, headers = {}) =>
      page.evaluate(
        ([url, headers]) =>
          fetch(url, { headers }).then(
            (it) => it.text(),
            () => 'failed',
          ),
        [url, headers],
      );
    expect(await get(`${outside.url}/open`)).toContain('Pay');
    expect(await get(`${outside.url}/closed`)).toBe('failed');
    expect(await get(`${outside.url}/open`, { authorization: 'Bearer x' })).toBe('failed');

    await phone.setNetwork('captive');
    expect(await get(`${outside.url}/open`, { authorization: 'Bearer x' })).toContain('Wi-Fi');
    expect(await page.evaluate('plugins.Network.getStatus()')).toMatchObject({
      connected: phone.platform === 'ios',
    });

    await phone.setNetwork('offline');
    await phone.restart();
    expect(await get(`${outside.url}/open`)).toBe('failed');
  });

  test('turns a redirect to the scheme into a deep link, and hands other links over', async ({
    phone,
    page,
    outside,
  }) => {
    await page.evaluate(`hear('App', 'appUrlOpen'); plugins.Browser.open({ url: '${outside.url}' })`);
    await (await phone.browser.page()).getByRole('button', { name: 'Pay' }).click();
    await expect
      .poll(() => page.evaluate('events'))
      .toEqual([{ name: 'appUrlOpen', data: { url: 'care://app/paid' } }]);
    await expect.poll(() => phone.browser.isOpen).toBe(phone.platform === 'ios');

    await page.getByRole('link', { name: 'Call' }).click();
    await page.getByRole('link', { name: 'Site' }).click();
    await page.evaluate(`open('geo:1,2'); location.href = 'mailto:a@b.example'`);
    await expect
      .poll(() => phone.openedLinks)
      .toEqual(['tel:123', 'https://operator.example/', 'geo:1,2', 'mailto:a@b.example']);
  });

  test('rings while the app is dead, and keeps the tap for the first listener', async ({ phone, page }) => {
    await page.evaluate(`plugins.LocalNotifications.schedule({ notifications: Array.from({ length: 65 }, (_, id) =>
      ({ id, title: 'Film', body: '', schedule: { at: new Date(Date.UTC(2030, 0, 1, 13 + id)) } })) })`);
    expect(phone.localNotifications.pending).toHaveLength(phone.platform === 'ios' ? 64 : 65);

    await phone.kill();
    await phone.advanceClock(90 * 60_000);
    expect(phone.notifications.shown).toMatchObject([{ id: 0, title: 'Film' }]);
    await phone.tapNotification();
    await page.evaluate(`hear('LocalNotifications', 'localNotificationActionPerformed')`);
    await expect.poll(() => page.evaluate('events')).toMatchObject([{ data: { notification: { id: 0 } } }]);
    expect(await page.evaluate('new Date().toISOString()')).toMatch(/^2030-01-01T13:3/);
  });

  test('refuses with the codes of the real plugins', async ({ phone, page }) => {
    const codeOf = (call) => page.evaluate(`plugins.${call}.then(() => 'done', (error) => error.code)`);
    const write = `Filesystem.writeFile({ directory: 'CACHE', path: 'a/b', data: 'ä', encoding: 'utf8'`;
    expect(await codeOf(`${write} })`)).toBe('OS-PLUG-FILE-0011');
    expect(await codeOf(`${write}, recursive: true })`)).toBe('done');
    phone.filesystem.diskFull = true;
    expect(await codeOf(`${write} })`)).toBe('OS-PLUG-FILE-0013');
    phone.location.enabled = false;
    expect(await codeOf('Geolocation.checkPermissions()')).toBe('OS-PLUG-GLOC-0007');
    expect(await codeOf('LocalNotifications.cancel({ notifications: [] })')).toBe('OS-PLUG-LNOT-0001');
  });
});

test('the check for cut-off text sees clipped text, and passes text that wraps or scrolls', async ({
  phone,
}) => {
  const show = (html) => phone.page.evaluate((html) => (document.body.innerHTML = html), html);
  const text = 'Rechnung und Zahlung im Überblick';
  await show(`<p>${text}</p><p style="overflow: auto; white-space: nowrap">${text}</p>`);
  await expectNothingCutOff(phone.page);
  await show(`<p style="overflow: hidden; white-space: nowrap">${text}</p>`);
  await expect(expectNothingCutOff(phone.page, { timeout: 500 })).rejects.toThrow(text);
});
