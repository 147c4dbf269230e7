import { inject, Injectable } from '@angular/core';
import type { Autopay, AutopayChange } from '../../shared/contract/autopay';
import { ApiClient } from './api-client';

@Injectable({ providedIn: 'root' })
export class AutopayApi {
  private readonly api = inject(ApiClient);

  read(): Promise<Autopay> {
    return this.api.get('/autopay');
  }

  change(change: AutopayChange): Promise<Autopay> {
    return this.api.put('/autopay', change);
  }

  turnOff(): Promise<Autopay> {
    return this.api.delete('/autopay');
  }

  answer(id: string, answer: 'approval' | 'skip'): Promise<Autopay> {
    return this.api.put(`/autopay/collections/${encodeURIComponent(id)}/${answer}`);
  }
}
