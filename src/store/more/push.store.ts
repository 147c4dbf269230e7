import { computed, effect, inject, Injectable, signal, untracked } from '@angular/core';
import { Subject } from 'rxjs';
import { PushApi } from '../../services/api/push.api';
import { NotificationPermission } from '../../services/device/notification-permission';
import { Push } from '../../services/device/push';
import { WebPush } from '../../services/device/web-push';
import type { NewsTopic } from '../../shared/contract/news';
import { Translator } from '../../shared/i18n/translator';
import { PUSH_REGISTRATION } from '../../storage/keys/news.keys';
import { PUSH_IS_PERSONAL } from '../../storage/keys/notifications.keys';
import { DAY_MS } from '../../utils/dates';
import { Persistence } from '../cache/persistence';
import { WAKE_UPS } from '../cache/wake-ups';
import { SessionStore } from '../shell/session.store';
import { SettingsStore } from './settings.store';

/** The server forgets a token that it has not heard from for months. */
const REPEAT_AFTER_MS = 7 * DAY_MS;

/** A push's data, and what became of it. `shown` is a browser's, which the system has displayed already. */
export interface Arrival {
  data: unknown;
  how: 'tapped' | 'in-foreground' | 'shown';
}

/** Tells the server what to push to this device: the topics from Settings, and the notifications of whoever is signed in. */
@Injectable({ providedIn: 'root' })
export class PushStore {
  private readonly api = inject(PushApi);
  private readonly push = inject(Push);
  private readonly webPush = inject(WebPush);
  private readonly session = inject(SessionStore);
  private readonly settings = inject(SettingsStore);
  private readonly translator = inject(Translator);
  private readonly permission = inject(NotificationPermission);
  private readonly told = inject(Persistence).value(PUSH_REGISTRATION, undefined);
  private readonly isPersonal = inject(Persistence).value(PUSH_IS_PERSONAL, false);
  private readonly token = signal<string | undefined>(undefined);
  private readonly wakeUps = signal(0);
  private readonly topics = computed(() => {
    const wanted = { news: this.settings.notifyNews(), offers: this.settings.notifyOffers() };
    return (['news', 'offers'] as const).filter((topic) => wanted[topic]);
  });
  private turn = Promise.resolve();
  /** The session and address that the server has tied together since the app started. */
  private bound: string | undefined;

  readonly available = this.push.available || this.webPush.available;
  readonly arrivals = new Subject<Arrival>();

  constructor() {
    if (!this.available) return;
    inject(WAKE_UPS).subscribe(() => this.wakeUps.update((count) => count + 1));
    effect(() => {
      this.wakeUps();
      void this.permission.check();
    });
    if (this.push.available) this.startOnPhone();
    else this.startInBrowser();
  }

  private startOnPhone(): void {
    const listening = this.push.listen({
      token: (token) => this.token.set(token),
      received: (data) => this.arrivals.next({ data, how: 'in-foreground' }),
      tapped: (data) => this.arrivals.next({ data, how: 'tapped' }),
    });
    effect(() => {
      this.wakeUps();
      if (this.permission.state() !== 'granted' || untracked(this.token)) return;
      // Whatever fails here is tried again at the next wake-up, and the inbox loads without it.
      listening.then(() => this.register()).catch(() => undefined);
    });
    effect(() => {
      this.wakeUps();
      this.session.epoch();
      const [token, topics] = [this.token(), this.topics()];
      if (!token) return;
      this.inTurn(() => this.tellTopics(token, topics));
      this.inTurn(() =>
        this.followSession(token, {
          bind: () => this.api.bindToken(token),
          // The sign-out itself may never have reached the server.
          unbind: () =>
            Promise.all([this.push.clearDelivered(), this.api.register({ token, topics, signedOut: true })]),
        }),
      );
    });
  }

  private startInBrowser(): void {
    this.webPush.listen((data) => this.arrivals.next({ data, how: 'shown' }));
    effect(() => {
      this.wakeUps();
      this.session.epoch();
      if (this.permission.state() !== 'granted') return;
      this.inTurn(() =>
        this.followSession('browser', {
          bind: async () =>
            this.api.bindBrowser(await this.webPush.subscribe((await this.api.webPushKey()).publicKey)),
          unbind: () => this.webPush.unsubscribe(),
        }),
      );
    });
  }

  /** So that an earlier wish cannot overtake a later one. What fails is tried again at the next wake-up. */
  private inTurn(step: () => Promise<void>): void {
    this.turn = this.turn.then(step).catch(() => undefined);
  }

  private async register(): Promise<void> {
    await Promise.all([this.translator.load('news'), this.translator.load('notifications')]);
    await this.push.register({
      account: this.translator.t('notifications.channel'),
      news: this.translator.t('news.topic.news'),
      offers: this.translator.t('news.topic.offers'),
    });
  }

  private async tellTopics(token: string, topics: NewsTopic[]): Promise<void> {
    const told = await this.told.load();
    const current = told?.token === token && told.topics.join() === topics.join();
    if (current && Date.now() - told.at < REPEAT_AFTER_MS) return;
    // A request that gets no answer may still have arrived.
    await this.told.clear();
    await this.api.register({ token, topics });
    await this.told.set({ token, topics, at: Date.now() });
  }

  private async followSession(
    address: string,
    { bind, unbind }: Record<'bind' | 'unbind', () => Promise<unknown>>,
  ): Promise<void> {
    if (this.session.signedIn()) {
      const binding = `${this.session.epoch()} ${address}`;
      if (this.bound === binding) return;
      await this.isPersonal.set(true);
      await bind();
      this.bound = binding;
    } else if (await this.isPersonal.load()) {
      await unbind();
      await this.isPersonal.clear();
    }
  }
}
