import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  Injector,
  input,
  signal,
  untracked,
  viewChild,
  type ElementRef,
} from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import packageX from 'lucide-static/icons/package-x.svg';
import type { ServiceAction } from '../../../shared/contract/orders';
import type { Service } from '../../../shared/contract/services';
import { problemCode } from '../../../shared/failure';
import { action } from '../../../shared/action';
import { Clock } from '../../../shared/clock';
import { Translator } from '../../../shared/i18n/translator';
import { Confirm } from '../../../shared/ui/confirm';
import { EmptyState } from '../../../shared/ui/empty-state';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { Page } from '../../../shared/ui/page';
import { InstantPipe, MoneyPipe, TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { Ring } from '../../../shared/ui/ring';
import { OrdersStore } from '../../../store/account/orders.store';
import { ServicesStore } from '../../../store/account/services.store';
import { formatDay } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { isOrderLate } from '../../../utils/orders';
import { SessionStore } from '../../../store/shell/session.store';
import { AskOwner } from '../ask-owner';
import { ActivationDialog, type Offer } from './activation-dialog';
import { ConnectionRow } from '../connections/connection-row';
import { ServiceLamp } from './service-lamp';

@Component({
  selector: 'app-service-page',
  imports: [
    ActivationDialog,
    AskOwner,
    ConnectionRow,
    EmptyState,
    FailureBanner,
    IonButton,
    IonRouterLink,
    InstantPipe,
    MoneyPipe,
    Page,
    ResourceView,
    Ring,
    RouterLink,
    ServiceLamp,
    TextPipe,
  ],
  templateUrl: './service.page.html',
  styles: `
    .progress-note {
      flex-wrap: nowrap;
      --gap: 12px;
      --size: 24px;
      --stroke: 8;
    }
    .description {
      padding: 0 var(--margin);
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ServicePage {
  readonly id = input.required<string>();

  private readonly now = inject(Clock).now;
  private readonly locale = inject(Translator).locale;
  private readonly confirm = inject(Confirm);
  private readonly injector = inject(Injector);
  private readonly status = viewChild<ElementRef<HTMLElement>>('status');
  protected readonly session = inject(SessionStore);
  protected readonly store = inject(ServicesStore);
  protected readonly orders = inject(OrdersStore);
  protected readonly icons = { packageX };
  protected readonly service = computed(() =>
    this.store.services.value()?.find(({ id }) => id === this.id()),
  );
  protected readonly connection = computed(() => this.store.connection(this.service()?.connectionId ?? ''));
  protected readonly lateOrder = computed(() => {
    const { state, order } = this.service() ?? {};
    return state === 'pending' && order && isOrderLate(order.placedAt, this.now()) ? order : undefined;
  });
  protected readonly offer = signal<Offer | undefined>(undefined);

  /** The main button: it asks whether to end an active service, or to activate any other. */
  protected readonly ask = action((service: Service) =>
    service.state === 'active' ? this.askToEnd(service) : this.makeOffer(service),
  );

  protected readonly accept = action(async ({ service }: Offer) => {
    this.tried.set(true);
    try {
      await this.order('activate', service);
    } catch (error) {
      if (problemCode(error) !== 'price-changed') throw error;
      await this.makeOffer(service);
    }
  });
  /** Keeps the failure of an earlier dialog out of a new one. */
  protected readonly tried = signal(false);

  constructor() {
    const state = computed(() => this.service()?.state);
    effect(() => {
      if (state() === 'pending') untracked(() => this.orders.follow(this.id()));
      if (state() === 'pending' || state() === 'active') this.offer.set(undefined);
    });
  }

  private async order(kind: ServiceAction, service: Service): Promise<void> {
    await this.orders.order(kind, service);
    this.offer.set(undefined);
    // The button that had the focus is gone while the order is pending.
    afterNextRender(() => this.status()?.nativeElement.focus(), { injector: this.injector });
  }

  private async makeOffer(seen: Service): Promise<void> {
    const service = await this.orders.check(seen.id);
    const formerPrice = service.monthlyPrice === seen.monthlyPrice ? undefined : seen.monthlyPrice;
    this.tried.set(false);
    this.offer.set(service.quote && { service, quote: service.quote, formerPrice });
  }

  private async askToEnd(seen: Service): Promise<void> {
    const { chargedUntil, ...service } = await this.orders.check(seen.id);
    if (!chargedUntil) return;
    const confirmed = await this.confirm.ask({
      title: 'services.end.title',
      message: service.onSale ? 'services.end.text' : 'services.end.forGood',
      confirm: 'services.deactivate',
      params: {
        name: service.name,
        number: this.connection()?.displayNumber,
        until: formatDay(chargedUntil, this.locale()),
        price: formatMoney(service.monthlyPrice, service.currency, this.locale()),
      },
      danger: true,
    });
    if (confirmed) await this.order('deactivate', service);
  }
}
