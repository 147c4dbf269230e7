import { effect, inject } from '@angular/core';
import { Router } from '@angular/router';
import { Toasts } from '../../shared/ui/toasts';
import { NewsStore } from '../../store/more/news.store';
import { PushStore } from '../../store/more/push.store';
import { UNREAD_NEWS } from '../../store/more/unread-news';

/** Registers for push, opens a tapped item, and keeps the unread badge right. */
export function startNews(): void {
  const news = inject(NewsStore);
  const badge = inject(UNREAD_NEWS);
  const router = inject(Router);
  const toasts = inject(Toasts);

  news.archive.watch();
  effect(() => badge.set(news.badgeCount()));

  inject(PushStore).arrivals.subscribe(({ item, tapped }) => {
    const open = (): void => void router.navigate(['/more/news', item.id]);
    // The system shows nothing for a push that arrives while the app is open.
    if (tapped) open();
    else toasts.show('news.arrived', { title: item.title }, { label: 'news.open', run: open });
  });
}
