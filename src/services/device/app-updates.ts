import { inject, Injectable } from '@angular/core';
import { BRAND } from '../../shared/brand';
import { isPhone, platform } from '../../shared/platform';

/** How a newer app arrives: from a store on phones, through the service worker in browsers. */
@Injectable({ providedIn: 'root' })
export class AppUpdates {
  private readonly brand = inject(BRAND);

  /** Missing in a browser, where reloading is the update. */
  readonly storeUrl = isPhone()
    ? (this.brand.stores[platform() as 'android' | 'ios'] ?? this.brand.contacts.website)
    : undefined;

  /** Has the browser keep the whole app, so that it opens offline. A phone has it on disk. */
  async keepOffline(): Promise<void> {
    if (isPhone() || !('serviceWorker' in navigator)) return;
    // Private windows refuse, and the app then works as any web page does.
    await navigator.serviceWorker.register('ngsw-worker.js').catch(() => undefined);
  }

  async reloadNewest(): Promise<void> {
    // The worker would first serve the version that it has.
    if ('serviceWorker' in navigator && navigator.onLine) {
      await (await navigator.serviceWorker.getRegistration())?.unregister();
    }
    location.reload();
  }
}
