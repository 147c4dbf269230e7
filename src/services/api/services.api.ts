import { inject, Injectable } from '@angular/core';
import type { List } from '../../shared/contract/common';
import type { Connection, Service, ServiceDetail } from '../../shared/contract/services';
import { ApiClient } from './api-client';

const pathOf = (id: string): string => `/services/${encodeURIComponent(id)}`;

@Injectable({ providedIn: 'root' })
export class ServicesApi {
  private readonly api = inject(ApiClient);

  connections(): Promise<Connection[]> {
    return this.all('/connections');
  }

  services(): Promise<Service[]> {
    return this.all('/services');
  }

  service(id: string): Promise<ServiceDetail> {
    return this.api.get(pathOf(id));
  }

  activate({ id, monthlyPrice }: Service): Promise<Service> {
    return this.api.post(`${pathOf(id)}/activation`, { monthlyPrice });
  }

  deactivate({ id }: Service): Promise<Service> {
    return this.api.post(`${pathOf(id)}/deactivation`);
  }

  /** One request, but for a business account with over a thousand items. */
  private async all<T>(path: string): Promise<T[]> {
    const items: T[] = [];
    let cursor: string | undefined;
    do {
      const page = await this.api.get<List<T>>(path, { query: { cursor } });
      items.push(...page.items);
      cursor = page.next;
    } while (cursor);
    return items;
  }
}
