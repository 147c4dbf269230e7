import { inject, Injectable } from '@angular/core';
import { dequal } from 'dequal/lite';
import { newIdempotencyKey } from '../../services/api/idempotency-key';
import type { NewDiscussion } from '../../shared/contract/forum';
import { problemCode, toFailure } from '../../shared/failure';
import { FORUM_DRAFT, type Draft } from '../../storage/keys/help.keys';
import { memberKey } from '../../storage/storage-key';
import type { Draft as KeptValue } from '../cache/drafts';
import { Persistence, type Persisted } from '../cache/persistence';

/** Sends a post once. If it was `reworded` after a lost reply, what the forum has may be an earlier wording. */
export type Posting = <T>(
  post: (wording: NewDiscussion, idempotencyKey: string) => Promise<T>,
) => Promise<{ posted: T; reworded: boolean }>;

@Injectable({ providedIn: 'root' })
export class ForumDraftsStore {
  private readonly persistence = inject(Persistence);

  draft(name: string): Persisted<Draft | undefined> {
    return this.persistence.value(memberKey(FORUM_DRAFT, name), undefined);
  }

  /** The place for `Drafts.keep`. */
  keeping(name: string): KeptValue<NewDiscussion> {
    const draft = this.draft(name);
    return {
      load: async () => (await draft.load())?.fields,
      set: (fields) => draft.update((saved) => ({ idempotencyKey: newIdempotencyKey(), ...saved, fields })),
      clear: () => draft.clear(),
    };
  }

  /**
   * The server refuses a key that it knows with other words. An earlier wording has then arrived, and
   * repeating that one names the post, which the caller corrects instead of posting a second.
   */
  posting(name: string, fields: NewDiscussion): Posting {
    const draft = this.draft(name);
    return async (post) => {
      const { idempotencyKey = newIdempotencyKey(), unanswered = [] } = (await draft.load()) ?? {};
      const wordings = [fields, ...unanswered.filter((each) => !dequal(each, fields))];
      await draft.set({ fields, idempotencyKey, unanswered: wordings });
      let refusal: unknown;
      for (const wording of wordings) {
        try {
          return { posted: await post(wording, idempotencyKey), reworded: wordings.length > 1 };
        } catch (error) {
          refusal = error;
          if (problemCode(error) === 'idempotency-key-reused') continue;
          if (toFailure(error).kind === 'refused') await draft.set({ fields, idempotencyKey, unanswered });
          throw error;
        }
      }
      // A draft from version 1.0.0 does not know what it sent. The customer is told, and may still send this.
      await draft.set({ fields, idempotencyKey: newIdempotencyKey() });
      throw refusal;
    };
  }
}
