import type { Locator, Page } from '@playwright/test';
import { SCREENS, type Screen } from './support/every-screen';
import { expect, expectAccessible, expectNothingCutOff, test } from './support/fixtures';
import { Phone } from './support/phone/phone';
import { furnish, HOUSEHOLD, openMailbox, visit, WAITING } from './support/walk';

// The walks change the demo household, so they get a server of their own.
test.use({ demoOptions: { empty: false } });
test.describe.configure({ timeout: 480_000 });

const GUESTS = SCREENS.filter(({ guest }) => guest);
const CUSTOMERS = SCREENS.filter(({ guest }) => !guest);
/** Longer than the app waits for any answer. */
const PATIENCE = 31_000;
const UNTIL_STALE = 20 * 60_000;
const ANY_VERDICT = /silent|saved copy|no connection/;

for (const [who, screens, as] of [
  ['a guest', GUESTS, undefined],
  ['a customer', CUSTOMERS, HOUSEHOLD],
] as const) {
  test(`each screen of ${who} is accessible, and whole in large German`, async ({
    device,
    page,
    demo,
    shot,
  }) => {
    const ids = await furnish(demo);
    await device.launch('/account', { as, language: 'de' });
    if (as) await openMailbox(page);
    for (const screen of screens) {
      await test.step(screen.name, async () => {
        const shown = await visit(page, screen, ids);
        await expect(shown.locator(WAITING)).toHaveCount(0);
        await expect(shown.getByRole('alert')).toHaveCount(0);
        // A key that has no text is a console error, which fails any test.
        await expect(shown).not.toContainText(/{{|undefined|NaN|\[object/);
        await shot(screen.name);
        await expectAccessible(page);
        await expectNothingCutOff(page);
      });
    }
  });
}

/** What a screen says about the connection, once it has stopped waiting. */
async function verdictOf(shown: Locator) {
  const { waiting, text } = await shown.evaluate(
    (screen: HTMLElement, WAITING) => ({ waiting: !!screen.querySelector(WAITING), text: screen.innerText }),
    WAITING,
  );
  if (waiting || text.includes('Loading')) return 'waiting';
  // A portal's network is Wi-Fi, where Data usage asks for mobile data and calls no server.
  if (!/No connection[^]*Try again|Turn off Wi-Fi[^]*Check again/.test(text)) return 'silent';
  return text.includes('Last updated') ? 'saved copy' : 'no connection';
}

test(
  'each screen says when the server is out of reach, and none waits for ever',
  { tag: '@everywhere' },
  async ({ device, page, demo, shot }) => {
    const ids = await furnish(demo);
    // Before the launch: a file that the app had already asked for would hang with the network.
    if (!(device instanceof Phone)) await serveAppAsInstalled(page, demo.url);
    await device.launch('/account', { as: HOUSEHOLD, now: new Date() });
    await openMailbox(page);

    async function walk(
      state: string,
      expected: (screen: Screen) => RegExp,
      beforeLook?: () => Promise<void>,
    ) {
      for (const screen of CUSTOMERS) {
        const shown = await visit(page, screen, ids);
        const look = async () => {
          await beforeLook?.();
          return verdictOf(shown);
        };
        await expect
          .poll(look, { message: `${screen.name}, ${state}`, intervals: [10, 50, 100] })
          .toMatch(expected(screen));
        await shot(`${state}-${screen.name}`);
      }
    }
    const orLocal = (usual: RegExp) => (screen: Screen) => (screen.local ? ANY_VERDICT : usual);

    if (device instanceof Phone) await device.setNetwork('online', 'cellular');

    // Little has been saved yet.
    await device.setNetwork('hanging');
    await walk('hanging', orLocal(/saved copy|no connection/), () => device.advanceClock(PATIENCE));

    await device.setNetwork('online');
    await walk('online', () => /silent/);

    for (const mode of ['captive', 'offline'] as const) {
      await device.setNetwork(mode);
      await device.advanceClock(UNTIL_STALE);
      // Only what reached storage is left after this. A browser would lose its session by a restart.
      await (device instanceof Phone ? device.restart('/account') : page.goto('/account'));
      await expect(page.getByRole('tab').first()).toBeVisible();
      await walk(mode, (screen) => orLocal(screen.unsaved ? /no connection/ : /saved copy/)(screen));
    }
  },
);

/** Stands in for the service worker, which web-app.spec.ts tests, so that only the API goes away. */
function serveAppAsInstalled(page: Page, serverUrl: string) {
  return page.route(
    ({ pathname }) => !pathname.startsWith('/v1/'),
    async (route) => {
      const reply = await fetch(serverUrl + new URL(route.request().url()).pathname);
      const headers = { 'content-type': reply.headers.get('content-type')! };
      await route.fulfill({ headers, body: Buffer.from(await reply.arrayBuffer()) });
    },
  );
}
