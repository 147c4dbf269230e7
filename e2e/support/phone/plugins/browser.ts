import { expect, type BrowserContext, type Page } from '@playwright/test';
import { isLoopback } from '../../network';
import { Rejection, type Bridge } from '../bridge';
import { handLinksToSystem } from '../links';

interface System {
  context: BrowserContext;
  background(): Promise<void>;
  foreground(): Promise<void>;
  openLink(url: string): Promise<void>;
}

/** A Custom Tab on Android, which pauses the app, and a Safari view on iOS, which does not. */
export class BrowserPlugin {
  readonly name = 'Browser';
  /** The address that the open browser was given. */
  url?: string;
  private tab?: Promise<Page>;

  constructor(
    private readonly bridge: Bridge,
    private readonly system: System,
  ) {}

  readonly methods = {
    open: async ({ url }) => {
      if (!url) throw new Rejection('Must provide a URL to open');
      const busy = this.bridge.platform === 'ios' && this.isOpen;
      if (busy || !/^https?:\/\//i.test(url)) throw new Rejection('Unable to display URL');
      this.url = url;
      this.tab = undefined;
      if (this.bridge.platform === 'android') await this.system.background();
    },
    close: async () => {
      if (this.bridge.platform === 'android') return this.dismiss();
      if (!this.isOpen) throw new Rejection('No active window to close!');
      this.url = undefined;
    },
  };

  get isOpen() {
    return this.url !== undefined;
  }

  /** Waits until the app has opened the browser, and loads its page. Only loopback pages load. */
  async page() {
    await expect.poll(() => this.isOpen, 'the app opens the browser').toBe(true);
    return (this.tab ??= this.load(new URL(this.url!)));
  }

  /** The customer closes the browser. */
  async dismiss() {
    if (!this.isOpen) return;
    this.url = undefined;
    await this.system.foreground();
    await this.bridge.emit('Browser', 'browserFinished');
  }

  // A tab stays until the test ends: closing it under a click that is still returning would fail the click.
  private async load(url: URL) {
    if (!isLoopback(url)) throw new Error(`Tests load no page from ${url.host}. Check browser.url instead.`);
    const page = await this.system.context.newPage();
    await handLinksToSystem(page, 'browser', (link) => void this.system.openLink(link));
    await this.followRedirectsToApps(page);
    await page.goto(url.href);
    await this.bridge.emit('Browser', 'browserPageLoaded');
    return page;
  }

  private async followRedirectsToApps(page: Page) {
    const cdp = await this.system.context.newCDPSession(page);
    cdp.on('Fetch.requestPaused', async ({ requestId, responseHeaders = [] }) => {
      const target = responseHeaders.find(({ name }) => name.toLowerCase() === 'location')?.value ?? '';
      const toApp = /^(?!https?:)[a-z][a-z\d+.-]*:/i.test(target);
      const answer = toApp
        ? cdp.send('Fetch.fulfillRequest', { requestId, responseCode: 204, body: '' })
        : cdp.send('Fetch.continueRequest', { requestId });
      // The test may have ended meanwhile.
      await answer.catch(() => undefined);
      if (toApp) await this.system.openLink(target);
    });
    await cdp.send('Fetch.enable', { patterns: [{ resourceType: 'Document', requestStage: 'Response' }] });
  }
}
