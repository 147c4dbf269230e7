import { computed, inject, Injectable } from '@angular/core';
import { ReportsApi } from '../../services/api/reports.api';
import type { Conversation, NewReport, Report, ReportSubject } from '../../shared/contract/reports';
import {
  CONVERSATION,
  REPORT_DRAFT,
  REPORTS,
  type KeptFile,
  type WaitingMessage,
} from '../../storage/keys/reports.keys';
import { memberKey } from '../../storage/storage-key';
import { Cache } from '../cache/cache';
import type { Draft } from '../cache/drafts';
import { PagedList } from '../cache/paged-list';
import { Persistence } from '../cache/persistence';
import { Poller } from '../cache/poller';
import { InboxStore } from '../more/inbox.store';
import { SessionStore } from '../shell/session.store';
import { Outbox } from './outbox';

function summaryOf({ messages: _messages, ...report }: Conversation): Report {
  return report;
}

/** The customer's conversations with the operator, each of which began as a report. */
@Injectable({ providedIn: 'root' })
export class ReportsStore {
  private readonly api = inject(ReportsApi);
  private readonly cache = inject(Cache);
  private readonly inbox = inject(InboxStore);
  private readonly persistence = inject(Persistence);
  private readonly poller = inject(Poller);
  private readonly userId = inject(SessionStore).userId;

  readonly outbox = inject(Outbox);
  readonly supportTimes = this.cache.resource('memory', () => this.api.supportTimes());
  readonly sent = new PagedList<Report>(this.cache, REPORTS, (cursor) => this.api.list(cursor));
  readonly conversation = this.cache.family(CONVERSATION, (id) => this.api.conversation(id), {
    isChanging: ({ state }) => state !== 'closed',
  });
  readonly waitingReports = computed(() => this.outbox.waiting().filter((item) => 'report' in item));
  /** How many conversations have an answer that the customer has not read. */
  readonly answered = computed(() => this.sent.items().filter(({ unread }) => unread > 0).length);

  constructor() {
    this.outbox.delivered.subscribe((conversation) => {
      void this.conversation(conversation.id).set(conversation);
      void this.list(conversation);
      this.awaitAnswer(conversation);
    });
    this.outbox.withdrawn.subscribe(({ reportId }) => {
      void this.sent.reload();
      if (reportId !== undefined) void this.conversation(reportId).reload();
    });
  }

  /** Where a report's form is kept. */
  draft<T extends { description: string }>(name: string): Draft<T> {
    const saved = this.persistence.value(memberKey(REPORT_DRAFT, name), '');
    return {
      ...saved,
      load: async () => {
        const value = await saved.load();
        if (typeof value === 'object') return value;
        return value ? ({ description: value } as Partial<T>) : undefined;
      },
    };
  }

  /** False when the session ended first, and the report was not taken. */
  submit(report: NewReport, subject: ReportSubject, files: KeptFile[]): Promise<boolean> {
    return this.outbox.add({ report: { ...report, author: this.userId() }, subject, files });
  }

  write(reportId: string, body: string, files: KeptFile[]): Promise<boolean> {
    return this.outbox.add({ reportId, message: { body, author: this.userId() }, files });
  }

  waitingMessages(reportId: string): WaitingMessage[] {
    return this.outbox
      .waiting()
      .filter((item): item is WaitingMessage => 'reportId' in item && item.reportId === reportId);
  }

  /** Offline it stays unread, and is marked when it is next shown. */
  async markRead(conversation: Conversation): Promise<void> {
    const { id, messages } = conversation;
    await this.api.markRead(id, messages.at(-1)?.id ?? '0');
    await this.conversation(id).update((held) =>
      held.messages.length === messages.length ? { ...held, unread: 0 } : held,
    );
    await Promise.all([this.list({ ...conversation, unread: 0 }), this.inbox.list.reload()]);
  }

  async rate(id: string, helped: boolean | null): Promise<void> {
    await this.api.rate(id, helped);
    await this.conversation(id).update((held) => ({ ...held, asksForRating: false }));
  }

  private list(conversation: Conversation): Promise<void> {
    const report = summaryOf(conversation);
    return this.sent.update((all) =>
      all.some(({ id }) => id === report.id)
        ? all.map((each) => (each.id === report.id ? report : each))
        : [report, ...all],
    );
  }

  /** A ticket system often answers within the minute, while the customer is still looking. */
  private awaitAnswer({ id, replies }: Conversation): void {
    void this.poller.run('report', async () => {
      const conversation = this.conversation(id);
      await conversation.refresh();
      const latest = conversation.value();
      if (!latest || latest.replies.length === replies.length) return false;
      await Promise.all([this.list(latest), this.inbox.list.reload()]);
      return true;
    });
  }
}
