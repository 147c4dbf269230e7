import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { Router } from '@angular/router';
import type { AdminScope } from '../../../src/shared/contract/admin';
import type { List } from '../../../src/shared/contract/common';
import { MONEY } from '../../shared/texts/money.texts';
import { Screen } from '../../shared/ui/screen';
import { Tabs } from '../../shared/ui/tabs';
import { MoneyStore } from '../../store/money.store';
import { SessionStore } from '../../store/session.store';
import { BillReviews } from './bill-reviews';
import { Exports } from './exports';
import { Reconciliation } from './reconciliation';
import { StuckOrders } from './stuck-orders';
import { UndeliveredEvents } from './undelivered-events';

const TABS = [
  ['reviews', 'billing'],
  ['reconciliation', 'billing'],
  ['orders', 'orders'],
  ['events', 'system'],
  ['exports', 'billing'],
] as const satisfies [string, AdminScope][];

function withCount(label: string, list?: List<unknown>): string {
  return list?.items.length ? `${label} · ${list.items.length}${list.next ? '+' : ''}` : label;
}

@Component({
  selector: 'staff-money',
  imports: [BillReviews, Exports, Reconciliation, Screen, StuckOrders, Tabs, UndeliveredEvents],
  providers: [MoneyStore],
  template: `
    <staff-screen [heading]="t.money">
      <staff-tabs
        [label]="t.money"
        [choices]="tabs()"
        [value]="shown()"
        (valueChange)="router.navigate([], { queryParams: { tab: $event } })"
      />
      @switch (shown()) {
        @case ('reviews') {
          <staff-bill-reviews />
        }
        @case ('reconciliation') {
          <staff-reconciliation />
        }
        @case ('orders') {
          <staff-stuck-orders />
        }
        @case ('events') {
          <staff-undelivered-events />
        }
        @case ('exports') {
          <staff-exports />
        }
      }
    </staff-screen>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class MoneyPage {
  readonly tab = input<string>();

  private readonly session = inject(SessionStore);
  private readonly store = inject(MoneyStore);

  protected readonly router = inject(Router);
  protected readonly t = MONEY;
  protected readonly tabs = computed(() => {
    const { reviews, orders, events } = this.store;
    const lists: Partial<Record<string, List<unknown>>> = {
      reviews: reviews.value(),
      orders: orders.value(),
      events: events.value(),
    };
    return TABS.filter(([, scope]) => this.session.may(scope)).map(([value]) => ({
      value,
      label: withCount(MONEY[value], lists[value]),
    }));
  });
  protected readonly shown = computed(
    () => (this.tabs().find(({ value }) => value === this.tab()) ?? this.tabs()[0])?.value ?? 'reviews',
  );
}
