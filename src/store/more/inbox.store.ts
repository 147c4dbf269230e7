import { computed, effect, inject, Injectable, untracked } from '@angular/core';
import { NotificationsApi } from '../../services/api/notifications.api';
import type {
  Inbox,
  InboxItem,
  NotificationChannel,
  NotificationSubject,
  ReadMarks,
} from '../../shared/contract/notifications';
import { INBOX, NOTIFICATION_CHOICES, UNSENT_READ_MARKS } from '../../storage/keys/notifications.keys';
import { withMarks } from '../../utils/read-marks';
import { Cache } from '../cache/cache';
import { PagedList } from '../cache/paged-list';
import { Persistence } from '../cache/persistence';
import { WAKE_UPS } from '../cache/wake-ups';
import { SessionStore } from '../shell/session.store';

const NO_MARKS: ReadMarks = { ids: [] };

/** A person's notifications. A read mark is saved first, so it holds offline and reaches their other devices later. */
@Injectable({ providedIn: 'root' })
export class InboxStore {
  private readonly api = inject(NotificationsApi);
  private readonly cache = inject(Cache);
  private readonly marks = inject(Persistence).value(UNSENT_READ_MARKS, NO_MARKS);
  private turn = Promise.resolve();

  readonly list = new PagedList<InboxItem, Inbox>(this.cache, INBOX, (cursor) => this.api.inbox(cursor));
  readonly choices = this.cache.resource(NOTIFICATION_CHOICES, () => this.api.choices());
  readonly shown = computed(() =>
    withMarks(this.list.items(), this.list.state().snapshot?.value.unread ?? 0, this.marks.value()),
  );

  constructor() {
    const { signedIn } = inject(SessionStore);
    inject(WAKE_UPS).subscribe(() => this.sendMarks());
    effect(() => {
      if (signedIn()) untracked(() => this.sendMarks());
    });
  }

  /** Finds an item, from the saved copy if it can, and marks it as read. */
  async open(id: string): Promise<InboxItem> {
    await this.list.restore();
    const item = this.list.items().find((each) => each.id === id) ?? (await this.api.item(id));
    if (!item.read) void this.mark((marks) => ({ ...marks, ids: [...marks.ids, id] }));
    return item;
  }

  /** Up to the newest that was shown, so that one which has just come stays unread. */
  markAllRead(): Promise<void> {
    const [newest] = this.list.items();
    return this.mark((marks) => (newest ? { ...marks, upTo: newest.id } : marks));
  }

  async choose(subject: NotificationSubject, channel: NotificationChannel, isOn: boolean): Promise<void> {
    const show = (value: boolean): Promise<void> =>
      this.choices.update(({ items }) => ({
        items: items.map((item) => (item.subject === subject ? { ...item, [channel]: value } : item)),
      }));
    await show(isOn);
    try {
      await this.api.choose(subject, { [channel]: isOn });
    } catch (error) {
      await show(!isOn);
      throw error;
    }
  }

  private async mark(change: (marks: ReadMarks) => ReadMarks): Promise<void> {
    await this.marks.update(change);
    this.sendMarks();
  }

  /** What fails is sent at the next wake-up. */
  private sendMarks(): void {
    this.turn = this.turn
      .then(async () => {
        const marks = await this.marks.load();
        if (marks.ids.length === 0 && marks.upTo === undefined) return;
        await this.api.markRead(marks);
        await this.list.reload();
        if (!this.list.state().failure) await this.marks.update((now) => (now === marks ? NO_MARKS : now));
      })
      .catch(() => undefined);
  }
}
