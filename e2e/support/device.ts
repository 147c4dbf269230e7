import { expect, type CDPSession, type Page } from '@playwright/test';
import type { Network, NetworkMode } from './network';
import { presetStorage, type LaunchOptions, type Preset } from './preset';

export type Platform = 'android' | 'ios' | 'web';

/** What a customer's browser and phone have in common. On its own, it is the browser. */
export class Device {
  protected cdp!: CDPSession;
  private clockOffset?: number;

  constructor(
    readonly platform: Platform,
    readonly page: Page,
    readonly network: Network,
    protected readonly serverUrl: string,
  ) {}

  async switchOn() {
    this.cdp = await this.page.context().newCDPSession(this.page);
    await this.setTimeZone('Europe/Berlin');
    return this;
  }

  /** Opens the app at a path, by default as a guest who has seen the welcome prompts. */
  async launch(path = '/', options: LaunchOptions = {}) {
    if (options.theme) await this.page.emulateMedia({ colorScheme: options.theme });
    if (options.timeZone) await this.setTimeZone(options.timeZone);
    if (options.now) {
      this.clockOffset = options.now.getTime() - Date.now();
      await this.page.context().clock.install({ time: options.now });
    }
    await this.store(await presetStorage(this.serverUrl, options), options);
    await this.start(path);
  }

  /** Ends the app without warning. What was stored stays, and what was in memory goes. */
  async kill() {
    if (this.page.url() === 'about:blank') return;
    await this.page.evaluate(() => sessionStorage.clear());
    await this.page.goto('about:blank');
  }

  async restart(path = '/') {
    await this.kill();
    await this.start(path);
  }

  background() {
    return this.setVisibility('hidden');
  }

  foreground() {
    return this.setVisibility('visible');
  }

  async setNetwork(mode: NetworkMode) {
    this.network.switchTo(mode);
    await this.page.context().setOffline(mode === 'offline');
  }

  async setTimeZone(timezoneId: string) {
    await this.cdp.send('Emulation.setTimezoneOverride', { timezoneId });
  }

  /** The device's time, in milliseconds. */
  now() {
    return Date.now() + (this.clockOffset ?? 0);
  }

  /** Jumps ahead, firing each timer that falls due once. The server's clock stays. */
  async advanceClock(milliseconds: number) {
    if (this.clockOffset === undefined) throw new Error('Launch with `now` to move the clock.');
    this.clockOffset += milliseconds;
    await this.page.context().clock.fastForward(milliseconds);
  }

  protected async start(path: string) {
    await this.page.goto(path);
    await expect(this.page.locator('#splash'), 'the app draws its first screen').toHaveCount(0);
    await this.cdp.send('Page.resetNavigationHistory');
  }

  protected async store(preset: Preset, _options: LaunchOptions) {
    // Any page of the app's origin can write its storage. This one is not the app, and needs no network.
    const blank = `${this.serverUrl}/blank`;
    await this.page.route(blank, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    await this.page.goto(blank);
    await this.page.unroute(blank);
    await this.page.evaluate(({ preferences, secrets }) => {
      for (const [key, value] of preferences) localStorage.setItem(`CapacitorStorage.${key}`, value);
      for (const [key, value] of secrets) sessionStorage.setItem(key, value);
    }, preset);
  }

  private setVisibility(state: 'hidden' | 'visible') {
    return this.page.evaluate((state) => {
      if (document.visibilityState === state) return;
      Object.defineProperties(document, {
        visibilityState: { value: state, configurable: true },
        hidden: { value: state === 'hidden', configurable: true },
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }
}
