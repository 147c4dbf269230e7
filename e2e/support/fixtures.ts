import { test as base, expect } from '@playwright/test';
import { join } from 'node:path';
import { startDemo, type Demo, type DemoOptions } from '../../sandbox/demo-server';
import { createTestClock } from '../../server/testing/test-clock';
import { addCustomer } from '../../server/testing/test-customers';
import { settle } from './checks';
import { Device, type Platform } from './device';
import { Network } from './network';
import { PageErrors } from './page-errors';
import { APP_ORIGIN } from './phone/bridge';
import { PhoneBuild } from './phone/build';
import { Phone } from './phone/phone';

export { expect };
export { expectAccessible, expectNothingCutOff } from './checks';

export interface WorkerOptions {
  platform: Platform;
  /** A file that sets this with `test.use` gets a server of its own. */
  demoOptions: Partial<DemoOptions>;
}

interface WorkerFixtures {
  demo: Demo & { clock: ReturnType<typeof createTestClock> };
  phoneBuild: PhoneBuild;
}

interface TestFixtures {
  network: Network;
  pageErrors: PageErrors;
  device: Device;
  phone: Phone;
  customer: Awaited<ReturnType<typeof addCustomer>>;
  shot: (name: string) => Promise<void>;
}

export const test = base.extend<TestFixtures, WorkerOptions & WorkerFixtures>({
  platform: ['android', { scope: 'worker', option: true }],
  demoOptions: [{}, { scope: 'worker', option: true }],

  demo: [
    async ({ demoOptions }, use) => {
      const clock = createTestClock();
      const demo = await startDemo({ port: 0, clock: clock.now, ...demoOptions });
      await use({ ...demo, clock });
      await demo.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  phoneBuild: [({ demo }, use) => use(new PhoneBuild(demo.context.operator, demo.url)), { scope: 'worker' }],

  // It names the server so that it closes first.
  network: async ({ demo: _demo }, use) => {
    const network = await new Network().listen();
    await use(network);
    network.close();
  },

  proxy: ({ network }, use) => use({ server: network.proxyUrl, bypass: '<-loopback>' }),

  baseURL: ({ platform, demo }, use) => use(platform === 'web' ? demo.url : APP_ORIGIN),

  pageErrors: [
    async ({ context }, use) => {
      const errors = new PageErrors(context);
      await use(errors);
      expect(errors.unexpected, 'console errors and uncaught errors').toEqual([]);
    },
    { auto: true },
  ],

  device: [
    async ({ platform, page, network, demo, phoneBuild }, use) => {
      const device =
        platform === 'web'
          ? new Device(platform, page, network, demo.url)
          : new Phone(platform, page, network, phoneBuild);
      await use(await device.switchOn());
      demo.clock.reset();
    },
    { auto: true },
  ],

  phone: async ({ device }, use) => {
    if (!(device instanceof Phone)) throw new Error('A test that runs in the browser takes `device`.');
    await use(device);
  },

  customer: async ({ demo }, use) => use(await addCustomer(demo.context)),

  shot: ({ page, platform }, use) =>
    use(async (name) => {
      const folder = process.env.SCREENSHOTS;
      if (!folder) return;
      await settle(page);
      await page.screenshot({ path: join(folder, `${name}-${platform}.png`) });
    }),
});
