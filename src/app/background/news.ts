import { effect, inject } from '@angular/core';
import { Router } from '@angular/router';
import { Toasts } from '../../shared/ui/toasts';
import { NewsStore } from '../../store/more/news.store';
import { PushStore, type Arrival } from '../../store/more/push.store';
import { Badges } from '../../store/shell/badges';
import { fromPushData } from '../../utils/news';

/** Opens a tapped item, and keeps the unread badge right. */
export function startNews(): void {
  const news = inject(NewsStore);
  const badge = inject(Badges).news;
  const router = inject(Router);
  const toasts = inject(Toasts);

  news.archive.watch();
  effect(() => badge.set(news.badgeCount()));

  async function arrive({ data, how }: Arrival): Promise<void> {
    const item = fromPushData(data, Date.now());
    if (!item) return;
    await news.receive(item);
    const open = (): void => void router.navigate(['/more/news', item.id]);
    // The system shows nothing for a push that arrives while the app is open.
    if (how === 'tapped') open();
    else toasts.show('news.arrived', { title: item.title }, { label: 'news.open', run: open });
  }
  inject(PushStore).arrivals.subscribe((arrival) => void arrive(arrival));
}
