import { inject, Injectable, Injector } from '@angular/core';
import { isYoungerThan } from '../../shared/source';
import { DeviceStorage } from '../../storage/device-storage';
import { ESSENTIALS_KEPT_AT } from '../../storage/keys/offline.keys';
import { DAY_MS } from '../../utils/dates';
import { ServicesStore } from '../account/services.store';
import { PlacesStore } from '../find/places.store';
import { FaqsStore } from '../help/faqs.store';
import { SessionStore } from './session.store';

/** Saves what a customer needs most when the connection is gone, whether or not they have opened it. */
@Injectable({ providedIn: 'root' })
export class OfflineEssentials {
  private readonly injector = inject(Injector);
  private readonly storage = inject(DeviceStorage);
  private readonly signedIn = inject(SessionStore).signedIn;
  private readonly connections = inject(ServicesStore).connections;

  async refill(): Promise<void> {
    await this.refillConnections();
    await this.refillPublicLists();
  }

  /** The fault form needs them. */
  private async refillConnections(): Promise<void> {
    if (!this.signedIn()) return;
    await this.connections.restore();
    if (!isYoungerThan(DAY_MS, this.connections.state().snapshot)) await this.connections.refresh();
  }

  /** They have a stamp of their own, so that most starts need not read the long lists. */
  private async refillPublicLists(): Promise<void> {
    const fetchedAt = await this.storage.read(ESSENTIALS_KEPT_AT);
    if (fetchedAt && isYoungerThan(DAY_MS, { fetchedAt })) return;
    const { kinds, lists } = this.injector.get(PlacesStore);
    // One at a time, so that the screen's own requests go first on a slow line.
    for (const source of [this.injector.get(FaqsStore).source, ...kinds.map((kind) => lists[kind].source)]) {
      await source.refresh();
      const { failure } = source.state();
      if (failure && failure.kind !== 'refused') return;
    }
    await this.storage.write(ESSENTIALS_KEPT_AT, Date.now());
  }
}
