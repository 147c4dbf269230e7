import { inject, Injectable } from '@angular/core';
import type { MoreTime, MoreTimeAnswer, NewAgreement } from '../../shared/contract/agreements';
import { ApiClient } from './api-client';

@Injectable({ providedIn: 'root' })
export class AgreementsApi {
  private readonly api = inject(ApiClient);

  read(): Promise<MoreTime> {
    return this.api.get('/more-time');
  }

  ask(wish: NewAgreement): Promise<MoreTimeAnswer> {
    return this.api.post('/more-time', wish);
  }
}
