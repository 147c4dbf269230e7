import { computed, effect, inject, Injectable, signal, untracked } from '@angular/core';
import { Subject } from 'rxjs';
import { NewsApi } from '../../services/api/news.api';
import { NotificationPermission } from '../../services/device/notification-permission';
import { Push } from '../../services/device/push';
import type { NewsTopic } from '../../shared/contract/news';
import { Translator } from '../../shared/i18n/translator';
import { PUSH_REGISTRATION } from '../../storage/keys/news.keys';
import { DAY_MS } from '../../utils/dates';
import { fromPushData, type PushedItem } from '../../utils/news';
import { NewsStore } from './news.store';
import { Persistence } from '../cache/persistence';
import { SettingsStore } from './settings.store';
import { WAKE_UPS } from '../cache/wake-ups';

/** The server forgets a device that it has not heard from for months. */
const REPEAT_AFTER_MS = 7 * DAY_MS;

/** Keeps the server's topics for this device in step with Settings, and hands pushes to the inbox. */
@Injectable({ providedIn: 'root' })
export class PushStore {
  private readonly api = inject(NewsApi);
  private readonly push = inject(Push);
  private readonly news = inject(NewsStore);
  private readonly settings = inject(SettingsStore);
  private readonly translator = inject(Translator);
  private readonly permission = inject(NotificationPermission);
  private readonly told = inject(Persistence).value(PUSH_REGISTRATION, undefined);
  private readonly token = signal<string | undefined>(undefined);
  private readonly wakeUps = signal(0);
  private readonly topics = computed(() => {
    const wanted = { news: this.settings.notifyNews(), offers: this.settings.notifyOffers() };
    return (['news', 'offers'] as const).filter((topic) => wanted[topic]);
  });
  private telling = Promise.resolve();

  readonly arrivals = new Subject<{ item: PushedItem; tapped: boolean }>();

  constructor() {
    if (!this.push.available) return;
    const listening = this.push.listen({
      token: (token) => this.token.set(token),
      received: (data) => void this.arrive(data, false),
      tapped: (data) => void this.arrive(data, true),
    });
    inject(WAKE_UPS).subscribe(() => this.wakeUps.update((count) => count + 1));

    effect(() => {
      this.wakeUps();
      void this.permission.check();
    });
    effect(() => {
      this.wakeUps();
      if (this.permission.state() !== 'granted' || untracked(this.token)) return;
      // Whatever fails here is tried again at the next wake-up, and the archive loads without it.
      listening.then(() => this.register()).catch(() => undefined);
    });
    effect(() => {
      this.wakeUps();
      const [token, topics] = [this.token(), this.topics()];
      // In turn, so that an earlier choice cannot overtake a later one.
      if (token)
        this.telling = this.telling.then(() => this.tellServer(token, topics)).catch(() => undefined);
    });
  }

  private async register(): Promise<void> {
    await this.translator.load('news');
    await this.push.register({
      news: this.translator.t('news.topic.news'),
      offers: this.translator.t('news.topic.offers'),
    });
  }

  private async tellServer(token: string, topics: NewsTopic[]): Promise<void> {
    const told = await this.told.load();
    const current = told?.token === token && told.topics.join() === topics.join();
    if (current && Date.now() - told.at < REPEAT_AFTER_MS) return;
    // A request that gets no answer may still have arrived.
    await this.told.clear();
    await this.api.register({ token, topics });
    await this.told.set({ token, topics, at: Date.now() });
  }

  private async arrive(data: unknown, tapped: boolean): Promise<void> {
    const item = fromPushData(data, Date.now());
    if (!item) return;
    await this.news.receive(item);
    this.arrivals.next({ item, tapped });
  }
}
