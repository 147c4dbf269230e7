import { computed, inject, Injectable } from '@angular/core';
import { NewsApi } from '../../services/api/news.api';
import { Sharing } from '../../services/device/sharing';
import type { NewsItem } from '../../shared/contract/news';
import { Toasts } from '../../shared/ui/toasts';
import { NEWS_ARCHIVE, NEWS_READ_UNTIL, PUSHED_NEWS, READ_NEWS } from '../../storage/keys/news.keys';
import { mergeInbox, shareText, type InboxItem, type PushedItem } from '../../utils/news';
import { Cache } from '../cache/cache';
import { PagedList } from '../cache/paged-list';
import { Persistence } from '../cache/persistence';
import { SettingsStore } from './settings.store';

const MAX_PUSHES = 20;
const MAX_READ_MARKS = 2000;

@Injectable({ providedIn: 'root' })
export class NewsStore {
  private readonly api = inject(NewsApi);
  private readonly cache = inject(Cache);
  private readonly sharing = inject(Sharing);
  private readonly toasts = inject(Toasts);
  private readonly settings = inject(SettingsStore);
  private readonly pushes = inject(Persistence).value(PUSHED_NEWS, []);
  private readonly readMarks = inject(Persistence).value(READ_NEWS, []);
  private readonly readUntil = inject(Persistence).value(NEWS_READ_UNTIL, '');

  readonly archive = new PagedList<NewsItem>(this.cache, NEWS_ARCHIVE, (cursor) => this.api.list(cursor));
  /** For an item that the loaded part of the archive lacks. */
  readonly single = this.cache.family('memory', (id) => this.api.item(id));

  readonly inbox = computed(() =>
    mergeInbox(this.archive.items(), this.pushes.value(), this.archive.state().snapshot?.fetchedAt ?? 0),
  );
  readonly read = computed(() => {
    const earlier = this.inbox().filter(({ receivedAt }) => receivedAt <= this.readUntil.value());
    return new Set([...this.readMarks.value(), ...earlier.map(({ id }) => id)]);
  });
  readonly unread = computed(() => this.inbox().filter(({ id }) => !this.read().has(id)));
  /** Offers call for attention only once the customer has agreed to them. */
  readonly badgeCount = computed(
    () => this.unread().filter(({ topic }) => topic !== 'offers' || this.settings.notifyOffers()).length,
  );

  async receive(item: PushedItem): Promise<void> {
    await this.pushes.update((pushes) => [item, ...pushes].slice(0, MAX_PUSHES));
    void this.archive.reload();
  }

  async markRead(ids: readonly string[]): Promise<void> {
    await this.readMarks.update((marks) => [...new Set([...ids, ...marks])].slice(0, MAX_READ_MARKS));
  }

  /** By the newest item's time, since the device's own clock may be wrong. */
  async markAllRead(): Promise<void> {
    const [newest] = this.archive.items();
    await Promise.all([
      this.markRead(this.unread().map(({ id }) => id)),
      newest && this.readUntil.set(newest.receivedAt),
    ]);
  }

  async share(item: InboxItem): Promise<void> {
    const outcome = await this.sharing.share(item.title, shareText(item));
    if (outcome !== 'done') this.toasts.show(outcome === 'copied' ? 'news.copied' : 'news.notShared');
  }
}
