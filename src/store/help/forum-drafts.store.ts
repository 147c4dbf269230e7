import { inject, Injectable } from '@angular/core';
import { newIdempotencyKey } from '../../services/api/idempotency-key';
import type { NewDiscussion } from '../../shared/contract/forum';
import { problemCode } from '../../shared/failure';
import { FORUM_DRAFT, type Draft } from '../../storage/keys/help.keys';
import { memberKey } from '../../storage/storage-key';
import { Persistence, type Persisted } from '../cache/persistence';

@Injectable({ providedIn: 'root' })
export class ForumDraftsStore {
  private readonly persistence = inject(Persistence);

  draft(name: string): Persisted<Draft | undefined> {
    return this.persistence.value(memberKey(FORUM_DRAFT, name), undefined);
  }

  async save(name: string, fields: NewDiscussion): Promise<void> {
    await this.draft(name).update((draft) => ({
      fields,
      idempotencyKey: draft?.idempotencyKey ?? newIdempotencyKey(),
    }));
  }

  /** The draft stays until the server has it. */
  async send(
    name: string,
    fields: NewDiscussion,
    post: (idempotencyKey: string) => Promise<void>,
  ): Promise<void> {
    const draft = this.draft(name);
    await this.save(name, fields);
    try {
      await post(draft.value()?.idempotencyKey ?? newIdempotencyKey());
    } catch (error) {
      // An earlier wording did arrive. The customer is told, and may still send this one.
      if (problemCode(error) === 'idempotency-key-reused')
        await draft.set({ fields, idempotencyKey: newIdempotencyKey() });
      throw error;
    }
    await draft.clear();
  }
}
