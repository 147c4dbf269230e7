import { computed, effect, inject, Injectable, untracked } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { ActivatedRoute } from '@angular/router';
import type { Attachment, ReportState } from '../../src/shared/contract/reports';
import { toBase64 } from '../../src/utils/base64';
import { ConversationsApi, type ConversationUpdate } from '../services/api/conversations.api';
import { download } from '../services/downloads';
import { PagedQuery, Query } from '../shared/query';
import { ConversationsStore } from './conversations.store';
import { DraftsStore, type Draft } from './drafts.store';
import { SessionStore } from './session.store';

const LIVE = { everyMs: 3000 };

/** The conversation that the address names. */
@Injectable()
export class ConversationStore {
  private readonly api = inject(ConversationsApi);
  private readonly drafts = inject(DraftsStore);
  private readonly queue = inject(ConversationsStore).list;
  private readonly session = inject(SessionStore);
  private readonly parameters = toSignal(inject(ActivatedRoute).paramMap, { requireSync: true });

  readonly id = computed(() => this.parameters().get('id') ?? '');
  readonly conversation = new Query(() => this.api.read(this.id()), LIVE);
  readonly draft = computed(() => this.drafts.of(this.id()));
  private readonly isAnswering = computed(() => !this.draft().isNote && this.draft().text.trim() !== '');
  readonly colleagues = new PagedQuery(
    () => this.api.sharePresence(this.id(), untracked(this.isAnswering)),
    LIVE,
  );
  private readonly lastMessageId = computed(() => this.conversation.value()?.messages.at(-1)?.id);

  constructor() {
    effect(() => {
      const conversation = this.conversation.value();
      // A failure needs no word: the next poll finds the message unread, and tries again.
      if (conversation?.unread)
        this.api.markRead(conversation.id, this.lastMessageId() ?? '0').catch(() => undefined);
    });
  }

  edit(changes: Partial<Draft>): void {
    this.drafts.change(this.id(), changes);
  }

  /** Refused, with the draft kept, if a message has come that this person has not seen. Whoever answers first takes it. */
  async send(state?: ReportState): Promise<void> {
    const [id, { text, isNote, files }, lastSeen] = [this.id(), this.draft(), this.lastMessageId()];
    const assignee = this.conversation.value()?.assignee ? undefined : this.session.profile()?.member.name;
    const attachments = await Promise.all(
      files.map(async (file) => ({
        name: file.name,
        data: toBase64(new Uint8Array(await file.arrayBuffer())),
      })),
    );
    await this.write(
      isNote
        ? this.api.addNote(id, text)
        : this.api.update(id, { reply: text, attachments, state, assignee, assignedTo: null, lastSeen }),
    );
    this.drafts.discard(id);
  }

  change(update: Pick<ConversationUpdate, 'state' | 'assignee'>): Promise<void> {
    return this.write(
      this.api.update(this.id(), {
        ...update,
        assignedTo: this.conversation.value()?.assignee ?? null,
        lastSeen: update.state && this.lastMessageId(),
      }),
    );
  }

  readAttachment({ id }: Attachment): Promise<Blob> {
    return this.api.attachment(this.id(), id);
  }

  async download(attachment: Attachment): Promise<void> {
    download(attachment.name, await this.readAttachment(attachment));
  }

  private async write(work: Promise<unknown>): Promise<void> {
    await work.finally(() => Promise.all([this.conversation.reload(), this.queue.reload()]));
  }
}
