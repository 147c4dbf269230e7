import { inject, Injectable } from '@angular/core';
import { BRAND } from '../../shared/brand';
import { isPhone, platform } from '../../shared/platform';

const WORKER = 'ngsw-worker.js';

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
    try {
      const { serviceWorker } = navigator;
      const current = serviceWorker.controller?.scriptURL;
      // Angular's worker gives up when its first download breaks off. Under a new address it starts afresh.
      const gaveUp = current && !(await (await fetch('ngsw/state')).text()).includes('Driver state: NORMAL');
      await serviceWorker.register(gaveUp ? `${WORKER}?attempt=${Date.now()}` : (current ?? WORKER));
    } catch {
      // Offline, the next wake-up tries again. A private window refuses, and the app works as any page does.
    }
  }

  async reloadNewest(): Promise<void> {
    // The worker would first serve the version that it has.
    if ('serviceWorker' in navigator && navigator.onLine) {
      await (await navigator.serviceWorker.getRegistration())?.unregister();
    }
    location.reload();
  }
}
