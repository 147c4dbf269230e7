import { inject, Injectable } from '@angular/core';
import type { List } from '../../shared/contract/common';
import type { VerificationAnswer, VerificationPrompt } from '../../shared/contract/verifications';
import { ApiClient } from './api-client';

@Injectable({ providedIn: 'root' })
export class VerificationsApi {
  private readonly api = inject(ApiClient);

  prompts(): Promise<List<VerificationPrompt>> {
    return this.api.get('/verifications');
  }

  answer(id: string, answer: VerificationAnswer): Promise<void> {
    return this.api.post(`/verifications/${id}/answer`, answer);
  }
}
