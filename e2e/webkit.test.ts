import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startDemo } from '../sandbox/demo-server';
import { findProgram } from '../scripts/test/programs';
import { addBill } from '../server/testing/test-bills';
import { addCustomer } from '../server/testing/test-customers';
import { Bridge } from './support/phone/bridge';
import { APP_DIR, PhoneBuild } from './support/phone/build';
import { NotificationCentre } from './support/phone/notification-centre';
import { AppPlugin } from './support/phone/plugins/app';
import { FilesystemPlugin } from './support/phone/plugins/filesystem';
import { GeolocationPlugin } from './support/phone/plugins/geolocation';
import { LocalNotificationsPlugin } from './support/phone/plugins/local-notifications';
import { PreferencesPlugin } from './support/phone/plugins/preferences';
import { SecureStoragePlugin } from './support/phone/plugins/secure-storage';
import { SystemBarsPlugin } from './support/phone/plugins/system-bars';
import { presetStorage } from './support/preset';
import { WebKitView } from './support/webkit/webkit-view';

const ORIGIN = 'capacitor://localhost';
/** The screen that shows, once it has slid in. */
const SCREEN = '.ion-page:not(.ion-page-hidden, .ion-page-invisible) > app-page';

/** The engine and the origin of an iPhone's WebView, with the fake phone's plugins behind it. */
async function launch(demo) {
  const build = new PhoneBuild(demo.context.operator, demo.url);
  const folder = await mkdtemp(join(tmpdir(), 'telecare-webkit-'));
  await cp(APP_DIR, folder, { recursive: true });
  for (const file of ['index.html', 'logo.svg'])
    await writeFile(join(folder, file), (await build.read(file, false))!);
  const view = new WebKitView(folder);
  onTestFinished(() => view.close().then(() => rm(folder, { recursive: true })));

  const bridge = new Bridge(view, 'ios', ORIGIN);
  const app = new AppPlugin(bridge, { info: build.info, background: async () => undefined });
  const preferences = new PreferencesPlugin();
  for (const [key, value] of (await presetStorage(demo.url, { language: 'en' })).preferences)
    preferences.values.set(key, value);
  await bridge.install([
    app,
    preferences,
    new FilesystemPlugin(),
    new GeolocationPlugin('ios', Date.now),
    new LocalNotificationsPlugin(bridge, new NotificationCentre('ios'), Date.now),
    new SecureStoragePlugin(),
    new SystemBarsPlugin(),
    { name: 'Console', methods: { log: () => undefined } },
    { name: 'Browser', methods: { open: () => undefined, close: () => undefined } },
    { name: 'Network', methods: { getStatus: () => ({ connected: true, connectionType: 'wifi' }) } },
  ]);
  await view.goto(`${ORIGIN}/sign-in`);
  return { view, bridge, app };
}

/** Runs in the page. It taps or fills the first match that holds the text, and says whether there is one. */
function reach({ selector, text = '', tap, fill }) {
  const element = [...document.querySelectorAll(selector)].find(
    (each) => each.getClientRects().length > 0 && each.textContent.includes(text),
  );
  if (tap) element?.click();
  if (element && fill)
    Object.assign(element, { value: fill }).dispatchEvent(new Event('input', { bubbles: true }));
  return Boolean(element);
}

test.skipIf(!findProgram('gjs') || !findProgram('xvfb-run'))(
  'in WebKit, a customer signs in, pays and opens each tab',
  async () => {
    const demo = await startDemo({ port: 0 });
    onTestFinished(() => demo.close());
    const customer = await addCustomer(demo.context);
    await addBill(demo.context, customer);
    const { view, bridge, app } = await launch(demo);
    const until = (selector: string, options = {}) =>
      expect
        .poll(
          async () =>
            (await view.evaluate(reach, { selector, ...options })) || [
              ...view.errors,
              await view.evaluate(() => document.body.innerText),
            ],
          { message: selector },
        )
        .toBe(true);

    await until('h1', { text: 'Sign in' });
    await until('input[autocomplete="username"]', { fill: customer.username });
    await until('input[type="password"]', { fill: customer.password });
    await until('ion-button', { text: 'Sign in', tap: true });
    await until(`${SCREEN} ion-button`, { text: 'Pay €16.10', tap: true });

    await expect.poll(() => bridge.calls('Browser.open')).toHaveLength(1);
    const [{ url }] = bridge.calls('Browser.open');
    await fetch(url, { method: 'POST', body: new URLSearchParams({ status: 'paid' }), redirect: 'manual' });
    await app.setActive(false);
    await app.setActive(true);
    await until(`${SCREEN} app-bill-console .lamp`, { text: 'Paid' });

    const tabs = {
      Find: 'app-place-row',
      TV: 'app-channel-row',
      Help: 'a[href^="/help/faqs"]',
      More: 'a[href="/more/settings"]',
    };
    for (const [text, shows] of Object.entries(tabs)) {
      await until('ion-tab-button', { text, tap: true });
      await until(`${SCREEN} ${shows}`);
    }
    expect(await view.evaluate(() => [location.href, isSecureContext])).toEqual([`${ORIGIN}/more`, true]);
    expect(view.errors).toEqual([]);
  },
);
