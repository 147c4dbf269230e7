import { computed, inject, Injectable } from '@angular/core';
import { ServicesApi } from '../../services/api/services.api';
import type { Connection, Service, ServiceState } from '../../shared/contract/services';
import { CONNECTIONS, SERVICES } from '../../storage/keys/services.keys';
import { Cache } from '../cache/cache';

const RANK: Record<ServiceState, number> = { pending: 0, failed: 1, active: 2, available: 3 };

@Injectable({ providedIn: 'root' })
export class ServicesStore {
  private readonly api = inject(ServicesApi);
  private readonly cache = inject(Cache);

  readonly connections = this.cache.resource(CONNECTIONS, () => this.api.connections());
  readonly services = this.cache.resource(SERVICES, () => this.api.services(), {
    isChanging: (all) => all.some(({ state }) => state === 'pending'),
  });
  readonly sources = [this.connections, this.services];

  private readonly connectionsById = computed(
    () => new Map(this.connections.value()?.map((connection) => [connection.id, connection])),
  );
  private readonly displayNumbers = computed(
    () => new Map(this.connections.value()?.map(({ number, displayNumber }) => [number, displayNumber])),
  );
  /** What needs attention, then what the customer has, then what they could add. */
  readonly ranked = computed<Service[]>(() =>
    [...(this.services.value() ?? [])].sort((one, other) => RANK[one.state] - RANK[other.state]),
  );

  connection(id: string): Connection | undefined {
    return this.connectionsById().get(id);
  }

  /** Bills and reports name a connection by its bare number, which stays bare once the connection is gone. */
  displayNumber(number: string): string {
    return this.displayNumbers().get(number) ?? number;
  }

  async refresh(): Promise<void> {
    await Promise.all(this.sources.map((source) => source.refresh()));
  }
}
