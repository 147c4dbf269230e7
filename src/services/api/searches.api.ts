import { inject, Injectable } from '@angular/core';
import type { EmptySearch } from '../../shared/contract/searches';
import { ApiClient } from './api-client';

@Injectable({ providedIn: 'root' })
export class SearchesApi {
  private readonly api = inject(ApiClient);

  countEmpty = (search: EmptySearch): Promise<void> =>
    this.api.post('/empty-searches', search, { auth: 'none' });
}
