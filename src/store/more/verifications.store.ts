import { computed, inject, Injectable, linkedSignal } from '@angular/core';
import { VerificationsApi } from '../../services/api/verifications.api';
import { Cache } from '../cache/cache';
import { SessionStore } from '../shell/session.store';

type Outcome = 'confirmed' | 'declined';

@Injectable({ providedIn: 'root' })
export class VerificationsStore {
  private readonly api = inject(VerificationsApi);
  private readonly epoch = inject(SessionStore).epoch;

  readonly prompts = inject(Cache).resource('memory', () => this.api.prompts(), { isChanging: () => true });
  readonly prompt = computed(() => this.prompts.value()?.items[0]);
  /** What the customer has just answered. A new prompt or another session ends it. */
  readonly outcome = linkedSignal<{ epoch: unknown; id: string | undefined }, Outcome | undefined>({
    source: () => ({ epoch: this.epoch(), id: this.prompt()?.id }),
    computation: ({ epoch, id }, previous) =>
      !id && previous && previous.source.epoch === epoch ? previous.value : undefined,
  });

  /** With null, the customer says that they are not the caller. */
  async answer(number: string | null): Promise<void> {
    const id = this.prompt()?.id;
    if (!id) return;
    try {
      await this.api.answer(id, { number });
      this.outcome.set(number === null ? 'declined' : 'confirmed');
    } finally {
      await this.prompts.reload();
    }
  }
}
