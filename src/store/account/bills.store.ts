import { inject, Injectable } from '@angular/core';
import { BillsApi } from '../../services/api/bills.api';
import type { Bill } from '../../shared/contract/bills';
import { BILL, BILLS } from '../../storage/keys/bills.keys';
import { Cache } from '../cache/cache';
import { PagedList } from '../cache/paged-list';

const LACKING_IN_1_0 = { movements: [] };

@Injectable({ providedIn: 'root' })
export class BillsStore {
  private readonly api = inject(BillsApi);
  private readonly cache = inject(Cache);

  readonly list = new PagedList<Bill>(this.cache, BILLS, (cursor) => this.api.list(cursor));
  readonly bill = this.cache.family(BILL, (id) => this.api.detail(id), {
    fromSaved: (saved) => ({ ...LACKING_IN_1_0, ...saved }),
    isChanging: ({ checkout }) => checkout !== undefined,
  });
}
