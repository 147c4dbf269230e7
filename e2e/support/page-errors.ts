import type { BrowserContext } from '@playwright/test';
import { APP_ORIGIN } from './phone/bridge';

/** Collects every console error and uncaught error of a device. Any that is left fails the test. */
export class PageErrors {
  private readonly seen: string[] = [];
  private readonly allowed: RegExp[] = [];

  constructor(context: BrowserContext) {
    context.on('weberror', (event) => this.seen.push(event.error().stack ?? event.error().message));
    context.on('console', (message) => {
      if (message.type() !== 'error') return;
      const { url } = message.location();
      // Chromium itself logs each request that fails or is refused, however well the app handles it.
      const failedRequest = message.text().startsWith('Failed to load resource');
      const missingAppFile =
        url.startsWith(APP_ORIGIN) && !url.endsWith('/favicon.ico') && message.text().includes('404');
      if (!failedRequest || missingAppFile) this.seen.push(`${message.text()} (${url})`);
    });
  }

  /** For a test that provokes an error on purpose. */
  allow(pattern: RegExp) {
    this.allowed.push(pattern);
  }

  get unexpected() {
    return this.seen.filter((text) => !this.allowed.some((pattern) => pattern.test(text)));
  }
}
