import { inject, Injectable } from '@angular/core';
import { BalanceApi } from '../../services/api/balance.api';
import { BALANCE } from '../../storage/keys/bills.keys';
import { Cache } from '../cache/cache';

/** What is due, as the server works it out. The phone adds nothing up. */
@Injectable({ providedIn: 'root' })
export class BalanceStore {
  private readonly api = inject(BalanceApi);

  readonly balance = inject(Cache).resource(BALANCE, () => this.api.balance(), {
    isChanging: ({ items }) => items.some(({ checkouts }) => checkouts.length > 0),
  });
}
