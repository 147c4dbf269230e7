import { Injectable } from '@angular/core';
import { Subject } from 'rxjs';
import { isPhone } from '../../shared/platform';

/**
 * The in-app browser. For `tel:`, `mailto:`, maps and other sites, a screen uses a plain link with
 * `target="_blank"`, which the phone hands to the system.
 */
@Injectable({ providedIn: 'root' })
export class Links {
  private listening: Promise<unknown> | undefined;

  /** The customer closed the in-app browser. It says nothing of what they did there. Phones only. */
  readonly closed = new Subject<void>();
  /** How another site sends the customer back: by deep link, or to the web app's address. */
  readonly returnsTo: 'app' | 'web' = isPhone() ? 'app' : 'web';

  /** Opens a page over the app; in a browser, in a new tab. */
  async open(url: string): Promise<void> {
    if (isPhone()) return this.openOverApp(url);
    const tab = window.open(url, '_blank');
    // A pop-up blocker refuses a tab that was not opened straight from the tap.
    if (tab) tab.opener = null;
    else location.assign(url);
  }

  /** For a page that sends the customer back. A browser stays in this tab, which holds the session. */
  async visit(url: string): Promise<void> {
    if (isPhone()) return this.openOverApp(url);
    location.assign(url);
  }

  async close(): Promise<void> {
    if (!this.listening) return;
    const { Browser } = await import('@capacitor/browser');
    // iOS rejects when the customer has already closed it.
    await Browser.close().catch(() => undefined);
  }

  private async openOverApp(url: string): Promise<void> {
    const { Browser } = await import('@capacitor/browser');
    await (this.listening ??= Browser.addListener('browserFinished', () => this.closed.next()));
    await Browser.open({ url });
  }
}
