import { inject, Injectable } from '@angular/core';
import { ConnectionsApi } from '../../services/api/connections.api';
import type { ConnectionDetail, NewChange } from '../../shared/contract/connections';
import { CONNECTION } from '../../storage/keys/connections.keys';
import { Cache } from '../cache/cache';
import { Poller } from '../cache/poller';
import { ServicesStore } from './services.store';
import type { CheckAction } from '../../shared/contract/orders';

function isPending({ orders }: ConnectionDetail): boolean {
  return Object.values(orders).some(({ state }) => state === 'pending');
}

/** Orders changes to a connection itself, and follows each to its result. */
@Injectable({ providedIn: 'root' })
export class ConnectionsStore {
  private readonly api = inject(ConnectionsApi);
  private readonly poller = inject(Poller);
  private readonly list = inject(ServicesStore).connections;

  readonly detail = inject(Cache).family(CONNECTION, (id) => this.api.detail(id), { isChanging: isPending });

  order(id: string, change: NewChange): Promise<void> {
    return this.place(id, this.api.order(id, change));
  }

  check(id: string, action: CheckAction): Promise<void> {
    return this.place(id, this.api.check(id, action));
  }

  block(id: string): Promise<void> {
    return this.place(id, this.api.block(id));
  }

  unblock(id: string, password: string): Promise<void> {
    return this.place(id, this.api.unblock(id, password));
  }

  private async place(id: string, request: Promise<ConnectionDetail>): Promise<void> {
    const detail = this.detail(id);
    try {
      await detail.set(await request);
    } catch (error) {
      // The price may have changed, or the order been placed with only its reply lost.
      await detail.reload();
      throw error;
    }
    void this.follow(id);
  }

  private async follow(id: string): Promise<void> {
    const outcome = await this.poller.run(`connection ${id}`, async () => {
      await this.detail(id).reload();
      const detail = this.detail(id).value();
      return !detail || !isPending(detail);
    });
    if (outcome === 'done') await this.list.reload();
  }
}
