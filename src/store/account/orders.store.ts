import { inject, Injectable } from '@angular/core';
import { ServicesApi } from '../../services/api/services.api';
import type { ServiceAction } from '../../shared/contract/orders';
import type { Service, ServiceDetail } from '../../shared/contract/services';
import { Poller } from '../cache/poller';
import { ServicesStore } from './services.store';

/** Starts and ends services, and follows each order to its result. */
@Injectable({ providedIn: 'root' })
export class OrdersStore {
  private readonly api = inject(ServicesApi);
  private readonly poller = inject(Poller);
  private readonly services = inject(ServicesStore).services;

  /** The service as it is now, with what it would cost today. Every list then shows the same. */
  async check(id: string): Promise<ServiceDetail> {
    const detail = await this.api.service(id);
    await this.show(detail);
    return detail;
  }

  /** Activates at the price that `service` holds, which must be the one that the customer saw. */
  async order(action: ServiceAction, service: Service): Promise<void> {
    try {
      await this.show(await this.api[action](service));
      this.follow(service.id);
    } catch (error) {
      // The order may have been placed with only its reply lost, or from another device.
      void this.services.reload();
      throw error;
    }
  }

  /** Reads a signal. */
  isFollowing(id: string): boolean {
    return this.poller.isPolling(`service ${id}`);
  }

  follow(id: string): void {
    if (this.isFollowing(id)) return;
    void this.poller.run(`service ${id}`, async () => {
      const service = await this.api.service(id);
      if (service.state === 'pending') return false;
      await this.show(service);
      return true;
    });
  }

  private show({ quote: _quote, chargedUntil: _until, ...service }: ServiceDetail): Promise<void> {
    return this.services.update((all) => all.map((each) => (each.id === service.id ? service : each)));
  }
}
