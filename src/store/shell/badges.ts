import { computed, Injectable, signal } from '@angular/core';

/** What is unread. The stores that know load after the first screen, and set these. */
@Injectable({ providedIn: 'root' })
export class Badges {
  readonly news = signal(0);
  readonly notifications = signal(0);
  readonly answers = signal(0);

  readonly byTab = computed<Partial<Record<string, number>>>(() => ({
    help: this.answers(),
    more: this.news() + this.notifications(),
  }));
}
