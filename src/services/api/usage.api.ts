import { inject, Injectable } from '@angular/core';
import type { UsageReply } from '../../shared/contract/usage';
import { ApiClient } from './api-client';

@Injectable({ providedIn: 'root' })
export class UsageApi {
  private readonly api = inject(ApiClient);

  ofThisLine(): Promise<UsageReply> {
    return this.api.get('/usage', { auth: 'none' });
  }
}
