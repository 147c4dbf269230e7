import { computed, inject, Injectable } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { ActivatedRoute } from '@angular/router';
import { ConversationsApi } from '../services/api/conversations.api';
import { PagedQuery } from '../shared/query';

export const QUEUES = ['mine', 'unassigned', 'waiting', 'all'] as const;

/** The queue that the address names, and what all conversations share. */
@Injectable()
export class ConversationsStore {
  private readonly api = inject(ConversationsApi);
  private readonly parameters = toSignal(inject(ActivatedRoute).queryParamMap, { requireSync: true });

  readonly username = computed(() => this.parameters().get('customer') ?? undefined);
  readonly queue = computed(
    () =>
      QUEUES.find((queue) => queue === this.parameters().get('queue')) ??
      (this.username() ? 'all' : 'waiting'),
  );
  readonly list = new PagedQuery(
    (cursor) => {
      const queue = this.queue();
      return this.api.list({ cursor, username: this.username(), queue: queue === 'all' ? undefined : queue });
    },
    { everyMs: 5000 },
  );

  readonly colleagues = new PagedQuery(() => this.api.colleagues());
  readonly savedReplies = new PagedQuery(() => this.api.savedReplies());
  readonly readSavedReply = this.api.savedReply;
  readonly saveReply = this.savedReplies.after(this.api.saveReply);
  readonly removeReply = this.savedReplies.after(this.api.removeReply);
}
