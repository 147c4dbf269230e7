import { computed, inject, Injectable, linkedSignal } from '@angular/core';
import { MailApi } from '../../services/api/mail.api';
import { ReceivedFiles } from '../../services/device/received-files';
import type { MailAttachment, MailFolder, MailMessage, MailSummary } from '../../shared/contract/mail';
import { problemCode } from '../../shared/failure';
import { Cache } from '../cache/cache';
import { MailSessionStore } from './mail-session.store';
import { PagedList } from '../cache/paged-list';
import type { Resource } from '../cache/resource';

/** The mailbox's contents. They are held in memory only, and for one mailbox at a time. */
@Injectable({ providedIn: 'root' })
export class MailStore {
  private readonly api = inject(MailApi);
  private readonly cache = inject(Cache);
  private readonly session = inject(MailSessionStore);
  private readonly receivedFiles = inject(ReceivedFiles);

  private readonly folders = computed(() => {
    this.session.address();
    return { inbox: this.newList('inbox'), sent: this.newList('sent') };
  });

  readonly folder = linkedSignal({ source: this.session.address, computation: (): MailFolder => 'inbox' });
  readonly search = linkedSignal({ source: this.session.address, computation: () => '' });
  readonly list = computed(() => {
    const whole = this.folders()[this.folder()];
    return this.search() ? this.newList(this.folder(), this.search()) : whole;
  });

  /** A message never changes, so it is fetched once. The caller holds it, since it may be large. */
  message(id: string): Resource<MailMessage> {
    const fetch = async (): Promise<MailMessage> => {
      const message = await this.session.withToken((token) => this.api.message(token, id));
      await this.noteSeen(message, message.seen);
      return message;
    };
    return this.cache.resource('memory', fetch, { isFresh: () => true });
  }

  async openAttachment(message: MailSummary, { id, name }: MailAttachment): Promise<void> {
    const content = await this.session.withToken((token) => this.api.attachment(token, message.id, id));
    await this.receivedFiles.open(name, content);
  }

  async markUnread(message: MailSummary): Promise<void> {
    await this.session.withToken((token) => this.api.markUnread(token, message.id));
    await this.noteSeen(message, false);
  }

  async delete({ id, folder }: MailSummary): Promise<void> {
    try {
      await this.session.withToken((token) => this.api.delete(token, id));
    } catch (error) {
      if (problemCode(error) !== 'not-found') throw error;
    }
    await this.changeLists(folder, (items) => items.filter((item) => item.id !== id));
  }

  noteSent(): void {
    const { sent } = this.folders();
    if (sent.state().snapshot) void sent.reload();
  }

  private noteSeen({ id, folder }: MailSummary, seen: boolean): Promise<void> {
    return this.changeLists(folder, (items) =>
      items.map((item) => (item.id === id ? { ...item, seen } : item)),
    );
  }

  private async changeLists(
    folder: MailFolder,
    change: (items: MailSummary[]) => MailSummary[],
  ): Promise<void> {
    await Promise.all([...new Set([this.folders()[folder], this.list()])].map((list) => list.update(change)));
  }

  private newList(folder: MailFolder, search?: string): PagedList<MailSummary> {
    return new PagedList<MailSummary>(this.cache, 'memory', (cursor) =>
      this.session.withToken((token) => this.api.list(token, { folder, search, cursor })),
    );
  }
}
