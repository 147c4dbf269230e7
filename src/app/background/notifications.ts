import { effect, inject } from '@angular/core';
import { Router } from '@angular/router';
import { Toasts } from '../../shared/ui/toasts';
import { ReportsStore } from '../../store/help/reports.store';
import { StatusStore } from '../../store/help/status.store';
import { InboxStore } from '../../store/more/inbox.store';
import { PushStore, type Arrival } from '../../store/more/push.store';
import { Badges } from '../../store/shell/badges';
import { SessionStore } from '../../store/shell/session.store';

/** Keeps the inbox and its badges right, and acts on a personal push. Once it exists, `ReportsStore` sends what waits. */
export function startNotifications(): void {
  const [inbox, reports, status] = [inject(InboxStore), inject(ReportsStore), inject(StatusStore)];
  const [badges, router, toasts] = [inject(Badges), inject(Router), inject(Toasts)];
  const { signedIn } = inject(SessionStore);

  inbox.list.watch();
  reports.sent.watch();
  effect(() => badges.notifications.set(inbox.shown().unread));
  effect(() => badges.answers.set(reports.answered()));

  async function arrive({ data, how }: Arrival): Promise<void> {
    const { notificationId: id, path = '' } = (data ?? {}) as { notificationId?: string; path?: string };
    if (id === undefined) return;
    const open = (): void => void router.navigate(['/more/notifications', id], { queryParams: { path } });
    if (how === 'tapped') open();
    if (!signedIn()) return;
    const [, reportId] = /^\/help\/status\/reports\/(\d+)$/.exec(path) ?? [];
    const touched = reportId
      ? [reports.sent, reports.conversation(reportId)]
      : path === '/help/status'
        ? [status.mine, status.notices]
        : [];
    await Promise.all([inbox.list, ...touched].map((source) => source.reload()));
    const item = inbox.list.items().find((each) => each.id === id);
    // The system shows nothing for a push that arrives while the app is open.
    if (item && how === 'in-foreground' && router.url !== item.path) {
      toasts.show('notifications.arrived', { title: item.title }, { label: 'notifications.open', run: open });
    }
  }
  inject(PushStore).arrivals.subscribe((arrival) => void arrive(arrival));
}
