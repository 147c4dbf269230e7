import { inject, Injectable } from '@angular/core';
import type { Balances, StatementRow } from '../../shared/contract/balance';
import type { List } from '../../shared/contract/common';
import { ApiClient } from './api-client';

@Injectable({ providedIn: 'root' })
export class BalanceApi {
  private readonly api = inject(ApiClient);

  balance(): Promise<Balances> {
    return this.api.get('/balance');
  }

  statement(cursor?: string): Promise<List<StatementRow>> {
    return this.api.get('/statement', { query: { cursor } });
  }
}
