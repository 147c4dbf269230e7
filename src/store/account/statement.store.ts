import { inject, Injectable } from '@angular/core';
import { BalanceApi } from '../../services/api/balance.api';
import type { StatementRow } from '../../shared/contract/balance';
import { STATEMENT } from '../../storage/keys/bills.keys';
import { Cache } from '../cache/cache';
import { PagedList } from '../cache/paged-list';

@Injectable({ providedIn: 'root' })
export class StatementStore {
  private readonly api = inject(BalanceApi);

  readonly rows = new PagedList<StatementRow>(inject(Cache), STATEMENT, (cursor) =>
    this.api.statement(cursor),
  );
}
