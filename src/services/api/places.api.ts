import { inject, Injectable } from '@angular/core';
import type { List } from '../../shared/contract/common';
import type { PlaceKind, Places } from '../../shared/contract/places';
import { ApiClient } from './api-client';
import type { Reply } from './exchange';

@Injectable({ providedIn: 'root' })
export class PlacesApi {
  private readonly api = inject(ApiClient);

  list<K extends PlaceKind>(kind: K, etag: string | undefined): Promise<Reply<List<Places[K]> | undefined>> {
    return this.api.getIfChanged(`/${kind}`, etag);
  }
}
