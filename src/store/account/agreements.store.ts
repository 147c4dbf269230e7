import { inject, Injectable } from '@angular/core';
import { AgreementsApi } from '../../services/api/agreements.api';
import type { MoreTimeAnswer, NewAgreement } from '../../shared/contract/agreements';
import { MORE_TIME } from '../../storage/keys/autopay.keys';
import { Cache } from '../cache/cache';
import { BalanceStore } from './balance.store';

@Injectable({ providedIn: 'root' })
export class AgreementsStore {
  private readonly api = inject(AgreementsApi);
  private readonly balance = inject(BalanceStore).balance;

  readonly moreTime = inject(Cache).resource(MORE_TIME, () => this.api.read());

  /** Reloads after a refusal too, since the amount may have changed. */
  ask(wish: NewAgreement): Promise<MoreTimeAnswer> {
    return this.api.ask(wish).finally(() => Promise.all([this.moreTime.reload(), this.balance.reload()]));
  }
}
